package service

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"strings"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// File is an open file, which the receiver closes.
type File struct {
	Content     io.ReadSeekCloser
	ContentType string
	// Name is what a browser saves the file as. It is optional.
	Name string
}

// OpenFile opens the file of key, if the actor may see its owner. The rendition applies to photos.
func (s *Service) OpenFile(ctx context.Context, actor model.Actor, key string, rendition *model.GetFileParamsRendition) (File, error) {
	switch {
	case strings.HasPrefix(key, photoKeyPrefix):
		return s.openPhotoFile(ctx, actor, strings.TrimPrefix(key, photoKeyPrefix), rendition)
	case strings.HasPrefix(key, deliverableKeyPrefix):
		return s.openDeliverableFile(ctx, actor, key)
	case strings.HasPrefix(key, logoKeyPrefix):
		return s.openLogo(ctx, actor, key)
	default:
		return File{}, store.ErrNotFound
	}
}

var renditionsByName = map[model.GetFileParamsRendition]rendition{
	model.GetFileParamsRenditionThumbnail: thumbnailRendition,
	model.GetFileParamsRenditionPrint:     printRendition,
}

func (s *Service) openPhotoFile(ctx context.Context, actor model.Actor, photoID string, name *model.GetFileParamsRendition) (File, error) {
	if !model.IsID(photoID) {
		return File{}, store.ErrNotFound
	}
	photo, err := s.store.GetPhoto(ctx, photoID)
	if err != nil {
		return File{}, err
	}
	if _, err := s.GetRecord(ctx, actor, photo.RecordID); err != nil {
		return File{}, err
	}
	if photo.ContentType == nil {
		return File{}, model.NewError(model.ProblemCodeNotFound, "photo %s has not been uploaded", photoID)
	}

	rendition, contentType := originalRendition, *photo.ContentType
	if name != nil {
		rendition, contentType = renditionsByName[*name], "image/jpeg"
	}
	content, err := s.openPhoto(ctx, photo.ProjectID, photoID, rendition)
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, model.NewError(model.ProblemCodeNotFound, "the file of photo %s is missing", photoID)
	}
	return File{Content: content, ContentType: contentType}, convertImageError(err)
}

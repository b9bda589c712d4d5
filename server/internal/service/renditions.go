package service

import (
	"context"
	"errors"
	"io/fs"
	"os"

	"tramo/server/internal/imaging"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// rendition is a variant of a photo, and the suffix of its file name.
type rendition string

const (
	originalRendition  rendition = ""
	thumbnailRendition rendition = ".thumbnail.jpg"
	printRendition     rendition = ".print.jpg"
	// fullPageRendition is created only when a PDF prints one photo per page.
	fullPageRendition rendition = ".full-page.jpg"
)

const dueRenditionLimit = 500

// ListDueRenditionIDs returns the photos that await CreateRenditions.
func (s *Service) ListDueRenditionIDs(ctx context.Context) ([]string, error) {
	return s.store.ListPendingRenditionIDs(ctx, dueRenditionLimit)
}

// CreateRenditions is the job that follows the upload of a photo.
func (s *Service) CreateRenditions(ctx context.Context, photoID string) error {
	photo, err := s.store.GetPhoto(ctx, photoID)
	if errors.Is(err, store.ErrNotFound) || (err == nil && !photo.IsRenditionPending) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.writeRenditions(ctx, photo)
}

// openPhoto opens a stored photo without checking access, and creates the rendition if it is missing.
func (s *Service) openPhoto(ctx context.Context, projectID, photoID model.ID, rendition rendition) (*os.File, error) {
	photo := store.Photo{ID: photoID, ProjectID: projectID}
	name := getPhotoFileName(photo, rendition)
	file, err := s.files.Open(name)
	if rendition == originalRendition || !errors.Is(err, fs.ErrNotExist) {
		return file, err
	}
	write := s.writeRenditions
	if rendition == fullPageRendition {
		write = s.writeFullPageRendition
	}
	if err := write(ctx, photo); err != nil {
		return nil, err
	}
	return s.files.Open(name)
}

// writeRenditions also ends the job of a photo whose original is missing or cannot be decoded, since
// another attempt would fail again.
func (s *Service) writeRenditions(ctx context.Context, photo store.Photo) error {
	writeErr := s.writeRenditionFiles(ctx, photo)
	isPermanent := errors.Is(writeErr, imaging.ErrInvalidImage) || errors.Is(writeErr, fs.ErrNotExist)
	if writeErr != nil && !isPermanent {
		return writeErr
	}
	exists, err := s.store.FinishRendition(ctx, photo.ID)
	if err == nil && !exists {
		// The record was deleted in the meantime.
		err = s.removePhotoFiles(photo)
	}
	return errors.Join(writeErr, err)
}

func (s *Service) writeRenditionFiles(ctx context.Context, photo store.Photo) error {
	original, err := s.files.Open(getPhotoFileName(photo, originalRendition))
	if err != nil {
		return err
	}
	defer original.Close()
	renditions, err := imaging.CreateRenditions(ctx, original)
	if err != nil {
		return err
	}
	return errors.Join(
		s.files.WriteFile(getPhotoFileName(photo, thumbnailRendition), renditions.Thumbnail),
		s.files.WriteFile(getPhotoFileName(photo, printRendition), renditions.Print),
	)
}

func (s *Service) writeFullPageRendition(ctx context.Context, photo store.Photo) error {
	original, err := s.files.Open(getPhotoFileName(photo, originalRendition))
	if err != nil {
		return err
	}
	defer original.Close()
	content, err := imaging.Resize(ctx, original, imaging.FullPageSide)
	if err != nil {
		return err
	}
	return s.files.WriteFile(getPhotoFileName(photo, fullPageRendition), content)
}

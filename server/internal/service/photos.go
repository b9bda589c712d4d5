package service

import (
	"bufio"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"
	"net/http"
	"slices"
	"time"

	"tramo/server/internal/filestore"
	"tramo/server/internal/imaging"
	"tramo/server/internal/model"
	"tramo/server/internal/queue"
	"tramo/server/internal/store"
)

const (
	photoKeyPrefix = "photo-"
	// sniffedByteCount is what http.DetectContentType reads.
	sniffedByteCount = 512
)

// UploadPhoto durably stores the file of a photo that the record lists, in any status. Repeating an
// upload changes nothing.
func (s *Service) UploadPhoto(
	ctx context.Context, actor model.Actor, recordID, photoID model.ID, content io.Reader,
) (model.PhotoUploadResult, error) {
	photo, err := s.getPhotoForUpload(ctx, actor, recordID, photoID)
	if err != nil {
		return model.PhotoUploadResult{}, err
	}
	contentType, err := s.storeOriginal(photo, content)
	if err != nil {
		return model.PhotoUploadResult{}, err
	}
	err = s.writeRecord(ctx, &recordWrite{
		projectID: photo.ProjectID,
		recordID:  recordID,
		apply: func(ctx context.Context, tx *store.Tx, locked lockedRecord) (store.RecordChange, error) {
			return s.publishPhoto(ctx, tx, locked.record, photoID, contentType)
		},
	})
	if model.HasCode(err, model.ProblemCodeNotFound) {
		err = errors.Join(err, s.removePhotoFiles(photo))
	}
	return model.PhotoUploadResult{RemoteKey: photoKeyPrefix + photoID}, err
}

func (s *Service) getPhotoForUpload(ctx context.Context, actor model.Actor, recordID, photoID model.ID) (store.Photo, error) {
	record, err := s.store.GetRecord(ctx, recordID)
	if err != nil {
		return store.Photo{}, err
	}
	if err := requireAuthor(ctx, s.store.Queries, actor, record); err != nil {
		return store.Photo{}, err
	}
	photo, err := s.store.GetPhoto(ctx, photoID)
	if err == nil && photo.RecordID != recordID {
		return photo, store.ErrNotFound
	}
	return photo, err
}

// storeOriginal streams content to the file store, and keeps it only if it is the expected image.
func (s *Service) storeOriginal(photo store.Photo, content io.Reader) (contentType string, err error) {
	reader := bufio.NewReaderSize(io.LimitReader(content, imaging.MaxFileBytes+1), 64<<10)
	start, err := reader.Peek(sniffedByteCount)
	if err != nil && !errors.Is(err, io.EOF) {
		return "", err
	}
	if contentType = http.DetectContentType(start); contentType != "image/jpeg" && contentType != "image/png" {
		return "", model.NewError(model.ProblemCodeInvalidImage, "the file is %s, expected image/jpeg or image/png", contentType)
	}

	file, err := s.files.CreateTemporary()
	if err != nil {
		return "", err
	}
	defer file.Discard()
	hash := sha256.New()
	byteCount, err := reader.WriteTo(io.MultiWriter(file, hash))
	if err != nil {
		return "", err
	}
	if byteCount > imaging.MaxFileBytes {
		return "", &http.MaxBytesError{Limit: imaging.MaxFileBytes}
	}
	if hex.EncodeToString(hash.Sum(nil)) != photo.Sha256 {
		return "", model.NewError(model.ProblemCodeHashMismatch, "the SHA-256 of the file differs from the one that the record lists")
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return "", err
	}
	if _, err := imaging.ReadHeader(file); err != nil {
		return "", convertImageError(err)
	}
	return contentType, file.Commit(getPhotoFileName(photo, originalRendition))
}

func convertImageError(err error) error {
	if limitError, ok := errors.AsType[*imaging.PixelLimitError](err); ok {
		rejection := model.NewError(model.ProblemCodeLimitExceeded, "%v", limitError)
		rejection.Limit = &limitError.Limit
		return rejection
	}
	if errors.Is(err, imaging.ErrInvalidImage) {
		return model.NewError(model.ProblemCodeInvalidImage, "the file is not a valid JPEG or PNG image")
	}
	return err
}

// publishPhoto advances the change feed but not updatedAt, so that the arrival of a photo puts no edit
// or review in conflict.
func (s *Service) publishPhoto(
	ctx context.Context, tx *store.Tx, record *model.Record, photoID model.ID, contentType string,
) (noChange store.RecordChange, err error) {
	if record == nil {
		return noChange, model.NewError(model.ProblemCodeNotFound, "the record was deleted during the upload")
	}
	now := s.now()
	if isFirstUpload, err := tx.MarkPhotoStored(ctx, photoID, contentType, now); err != nil || !isFirstUpload {
		return noChange, err
	}
	s.enqueueAfterCommit(tx, queue.KindRendition, photoID)
	index := slices.IndexFunc(record.Photos, func(listed model.Photo) bool { return listed.ID == photoID })
	if index < 0 {
		return noChange, nil
	}
	markPhotoReceived(&record.Photos[index], now)
	return store.RecordChange{Record: record, HasSameFacts: true}, nil
}

func markPhotoReceived(photo *model.Photo, storedAt time.Time) {
	photo.RemoteKey = new(photoKeyPrefix + photo.ID)
	if photo.TakenAt != nil && photo.TakenAt.After(storedAt.Add(maxClockSkew)) {
		photo.HasClockError = new(true)
	}
}

func getPhotoFileName(photo store.Photo, rendition rendition) string {
	return filestore.Name(photo.ProjectID, filestore.KindPhoto, photo.ID, string(rendition))
}

func (s *Service) removePhotoFiles(photo store.Photo) error {
	return s.files.Remove(
		getPhotoFileName(photo, originalRendition),
		getPhotoFileName(photo, thumbnailRendition),
		getPhotoFileName(photo, printRendition),
		getPhotoFileName(photo, fullPageRendition),
	)
}

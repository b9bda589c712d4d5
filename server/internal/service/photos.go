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
	writeBufferBytes = 64 << 10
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
		photoIDs:  []model.ID{photoID},
		apply: func(_ context.Context, tx *store.Tx, state batchState) (store.RecordChange, error) {
			return s.publishPhoto(tx, state, photoID, contentType)
		},
	})
	if model.HasCode(err, model.ProblemCodeNotFound) {
		err = errors.Join(err, s.removePhotoFiles(photo))
	}
	return model.PhotoUploadResult{RemoteKey: photoKeyPrefix + photoID}, err
}

func (s *Service) getPhotoForUpload(ctx context.Context, actor model.Actor, recordID, photoID model.ID) (store.Photo, error) {
	photo, authorID, err := s.store.GetPhotoWithAuthor(ctx, recordID, photoID)
	if err != nil {
		return photo, err
	}
	return photo, requireAuthor(ctx, s.store.Queries, actor, photo.ProjectID, authorID)
}

// storeOriginal streams content to the file store, and keeps it only if it is the expected image.
func (s *Service) storeOriginal(photo store.Photo, content io.Reader) (contentType string, err error) {
	reader := bufio.NewReaderSize(io.LimitReader(content, imaging.MaxFileBytes+1), sniffedByteCount)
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
	// A multipart part yields 4 KB at a time, which would take one system call each.
	writer := bufio.NewWriterSize(io.MultiWriter(file, hash), writeBufferBytes)
	byteCount, err := reader.WriteTo(writer)
	if err != nil {
		return "", err
	}
	if err := writer.Flush(); err != nil {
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
func (s *Service) publishPhoto(tx *store.Tx, state batchState, photoID model.ID, contentType string) (store.RecordChange, error) {
	photo := state.Photos[photoID]
	record := state.Records[photo.RecordID]
	if record == nil {
		return store.RecordChange{}, model.NewError(model.ProblemCodeNotFound, "the record was deleted during the upload")
	}
	if photo.StoredAt != nil {
		return store.RecordChange{}, nil
	}
	photo.ContentType, photo.StoredAt = &contentType, new(s.now())
	s.enqueueAfterCommit(tx, queue.KindRendition, photo.ID)
	// An edit can have removed the photo from the record, which keeps its file all the same.
	if index := slices.IndexFunc(record.Photos, func(listed model.Photo) bool { return listed.ID == photo.ID }); index >= 0 {
		markPhotoReceived(&record.Photos[index], *photo.StoredAt)
	}
	return store.RecordChange{Record: record, HasSameFacts: true, UploadedPhotos: []store.Photo{photo}}, nil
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

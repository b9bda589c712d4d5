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
	file, err := s.files.CreateTemporary()
	if err != nil {
		return model.PhotoUploadResult{}, err
	}
	defer file.Discard()
	contentType, err := receiveImage(file, content, photo.Sha256)
	if err != nil {
		return model.PhotoUploadResult{}, err
	}
	// During the transfer, the record can have been deleted and photoID given to the file of another.
	if _, err := s.getPhotoForUpload(ctx, actor, recordID, photoID); err != nil {
		return model.PhotoUploadResult{}, err
	}
	if err := file.Commit(getPhotoFileName(photo, originalRendition)); err != nil {
		return model.PhotoUploadResult{}, err
	}
	err = s.writeRecord(ctx, &recordWrite{
		projectID: photo.ProjectID,
		recordID:  recordID,
		photoIDs:  []model.ID{photoID},
		apply: func(_ context.Context, tx *store.Tx, state batchState) (store.RecordChange, error) {
			return s.publishPhoto(tx, state.Records[recordID], state.Photos[photoID], contentType)
		},
	})
	return model.PhotoUploadResult{RemoteKey: photoKeyPrefix + photoID}, err
}

func (s *Service) getPhotoForUpload(ctx context.Context, actor model.Actor, recordID, photoID model.ID) (store.Photo, error) {
	photo, err := s.store.GetAuthoredPhoto(ctx, recordID, photoID)
	switch {
	case err != nil:
		return store.Photo{}, err
	case photo.AuthorID != actor.UserID:
		return store.Photo{}, errNotAuthor
	case !photo.IsAuthorMember:
		return store.Photo{}, errNotMember
	}
	return photo.Photo, nil
}

// receiveImage streams content to file, and rejects it unless it is the image with expectedSha256.
func receiveImage(file io.ReadWriteSeeker, content io.Reader, expectedSha256 string) (contentType string, err error) {
	reader := bufio.NewReaderSize(io.LimitReader(content, imaging.MaxFileBytes+1), sniffedByteCount)
	start, err := reader.Peek(sniffedByteCount)
	if err != nil && !errors.Is(err, io.EOF) {
		return "", err
	}
	if contentType = http.DetectContentType(start); contentType != "image/jpeg" && contentType != "image/png" {
		return "", model.NewError(model.ProblemCodeInvalidImage, "the file is %s, expected image/jpeg or image/png", contentType)
	}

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
	if hex.EncodeToString(hash.Sum(nil)) != expectedSha256 {
		return "", model.NewError(model.ProblemCodeHashMismatch, "the SHA-256 of the file differs from the one that the record lists")
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return "", err
	}
	_, err = imaging.ReadHeader(file)
	return contentType, convertImageError(err)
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
func (s *Service) publishPhoto(tx *store.Tx, record *model.Record, photo store.Photo, contentType string) (store.RecordChange, error) {
	if record == nil {
		// The periodic clean-up removes the file.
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
	return filestore.BuildName(photo.ProjectID, filestore.KindPhoto, photo.ID, string(rendition))
}

func (s *Service) removePhotoFiles(photo store.Photo) error {
	return s.files.Remove(
		getPhotoFileName(photo, originalRendition),
		getPhotoFileName(photo, thumbnailRendition),
		getPhotoFileName(photo, printRendition),
		getPhotoFileName(photo, fullPageRendition),
	)
}

package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
)

// Photo is the file of a photo or signature that a record lists or once listed.
type Photo struct {
	ID        model.ID
	ProjectID model.ID
	RecordID  model.ID
	Sha256    string
	// ContentType and StoredAt are nil until the file is stored.
	ContentType        *string
	StoredAt           *time.Time
	IsRenditionPending bool
}

const selectPhotos = `SELECT id, project_id, record_id, sha256, content_type, stored_at, is_rendition_pending FROM photos `

// GetPhoto returns one photo.
func (q *Queries) GetPhoto(ctx context.Context, photoID model.ID) (Photo, error) {
	var photo Photo
	err := q.get(ctx, &photo, selectPhotos+`WHERE id = ?`, photoID)
	return photo, err
}

// FindPhotos returns the photos that exist for photoIDs, in any record.
func (q *Queries) FindPhotos(ctx context.Context, photoIDs []model.ID) (map[model.ID]Photo, error) {
	photosByID := make(map[model.ID]Photo, len(photoIDs))
	if len(photoIDs) == 0 {
		return photosByID, nil
	}
	var photos []Photo
	err := q.listIn(ctx, &photos, selectPhotos+`WHERE id IN (?)`, photoIDs)
	for _, photo := range photos {
		photosByID[photo.ID] = photo
	}
	return photosByID, err
}

// insertPhotos registers photos whose files are yet to be uploaded.
func (tx *Tx) insertPhotos(ctx context.Context, photos []Photo) error {
	rows := make([][]any, len(photos))
	for index, photo := range photos {
		rows[index] = []any{photo.ID, photo.ProjectID, photo.RecordID, photo.Sha256}
	}
	return tx.insertRows(ctx, `INSERT INTO photos (id, project_id, record_id, sha256) VALUES %s`, rows)
}

// MarkPhotoStored notes that the file is stored and awaits its renditions. It reports false when
// an earlier upload did so.
func (tx *Tx) MarkPhotoStored(ctx context.Context, photoID model.ID, contentType string, now time.Time) (bool, error) {
	rowCount, err := tx.exec(ctx, `
		UPDATE photos SET content_type = ?, stored_at = ?, is_rendition_pending = TRUE WHERE id = ? AND stored_at IS NULL`,
		contentType, now, photoID)
	return rowCount > 0, err
}

// FinishRendition ends the rendition job of a photo. It reports false when the photo was deleted.
func (q *Queries) FinishRendition(ctx context.Context, photoID model.ID) (bool, error) {
	rowCount, err := q.exec(ctx, `UPDATE photos SET is_rendition_pending = FALSE WHERE id = ?`, photoID)
	return rowCount > 0, err
}

// ListPendingRenditionIDs returns the photos that await their renditions, oldest first.
func (q *Queries) ListPendingRenditionIDs(ctx context.Context, limit int) ([]model.ID, error) {
	var photoIDs []model.ID
	err := q.list(ctx, &photoIDs, `SELECT id FROM photos WHERE is_rendition_pending = TRUE ORDER BY stored_at LIMIT ?`, limit)
	return photoIDs, err
}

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

const (
	photoColumns = `id, project_id, record_id, sha256, content_type, stored_at, is_rendition_pending`
	selectPhotos = `SELECT ` + photoColumns + ` FROM photos `
)

// GetPhoto returns one photo.
func (q *Queries) GetPhoto(ctx context.Context, photoID model.ID) (Photo, error) {
	var photo Photo
	err := q.get(ctx, &photo, selectPhotos+`WHERE id = ?`, photoID)
	return photo, err
}

// GetPhotoWithAuthor returns one photo of a record, and the author of the record.
func (q *Queries) GetPhotoWithAuthor(ctx context.Context, recordID, photoID model.ID) (photo Photo, authorID model.ID, err error) {
	var row struct {
		Photo
		AuthorID model.ID
	}
	err = q.get(ctx, &row, `
		SELECT `+photoColumns+`, (SELECT author_id FROM records WHERE id = ?) AS author_id
		FROM photos WHERE id = ? AND record_id = ?`, recordID, photoID, recordID)
	return row.Photo, row.AuthorID, err
}

// insertPhotos registers photos whose files are yet to be uploaded.
func (p *pipeline) insertPhotos(photos []Photo) {
	rows := make([][]any, len(photos))
	for index, photo := range photos {
		rows[index] = []any{photo.ID, photo.ProjectID, photo.RecordID, photo.Sha256}
	}
	p.insertRows(`INSERT INTO photos (id, project_id, record_id, sha256) VALUES %s`, rows)
}

// markPhotosUploaded notes that the files are stored and await their renditions. The rows exist: the
// upsert is there to update them all in one statement.
func (p *pipeline) markPhotosUploaded(photos []Photo) {
	rows := make([][]any, len(photos))
	for index, photo := range photos {
		rows[index] = []any{photo.ID, photo.ProjectID, photo.RecordID, photo.Sha256, photo.ContentType, photo.StoredAt}
	}
	p.insertRows(`
		INSERT INTO photos (id, project_id, record_id, sha256, content_type, stored_at) VALUES %s
		ON DUPLICATE KEY UPDATE content_type = VALUES(content_type), stored_at = VALUES(stored_at), is_rendition_pending = TRUE`, rows)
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

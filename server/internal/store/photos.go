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
	photoColumns = `p.id, p.project_id, p.record_id, p.sha256, p.content_type, p.stored_at, p.is_rendition_pending`
	selectPhotos = `SELECT ` + photoColumns + ` FROM photos p `
)

// GetPhoto returns one photo.
func (q *Queries) GetPhoto(ctx context.Context, photoID model.ID) (Photo, error) {
	var photo Photo
	err := q.get(ctx, &photo, selectPhotos+`WHERE id = ?`, photoID)
	return photo, err
}

// AuthoredPhoto is a photo with the author of its record.
type AuthoredPhoto struct {
	Photo
	AuthorID model.ID
	// IsAuthorMember means that the author is an active member of the project.
	IsAuthorMember bool
}

// GetAuthoredPhoto returns one photo of a record.
func (q *Queries) GetAuthoredPhoto(ctx context.Context, recordID, photoID model.ID) (AuthoredPhoto, error) {
	var photo AuthoredPhoto
	err := q.get(ctx, &photo, `
		SELECT `+photoColumns+`, r.author_id, m.id IS NOT NULL AS is_author_member
		FROM photos p JOIN records r ON r.id = p.record_id
			LEFT JOIN memberships m ON m.user_id = r.author_id AND m.project_id = r.project_id AND m.status = 'active'
		WHERE p.id = ? AND p.record_id = ?`, photoID, recordID)
	return photo, err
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

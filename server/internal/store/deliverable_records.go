package store

import (
	"context"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"tramo/server/internal/model"
)

const (
	sourceBatchSize         = 200
	maxConcurrentBatchCount = 4
)

// DeliverableRecord is a record as the files of a deliverable show it.
type DeliverableRecord struct {
	DeliverableID model.ID
	RecordID      model.ID
	AuthorID      model.ID
	Label         string
	Photos        JSON[[]DeliverablePhoto]
}

// DeliverablePhoto is a photo that a link may open, with the capture metadata of its watermark.
type DeliverablePhoto struct {
	ID            model.ID   `json:"id"`
	TakenAt       *time.Time `json:"takenAt,omitempty"`
	Lat           *float64   `json:"lat,omitempty"`
	Lng           *float64   `json:"lng,omitempty"`
	HasClockError *bool      `json:"hasClockError,omitempty"`
	IsSignature   bool       `json:"isSignature,omitempty"`
}

// ListDeliverableSources is ListRecordsByID in concurrent batches, since decoding the records of a
// deliverable takes as long as rendering them.
func (s *Store) ListDeliverableSources(ctx context.Context, projectID model.ID, recordIDs []model.ID) ([]model.Record, error) {
	idBatches := slices.Collect(slices.Chunk(recordIDs, sourceBatchSize))
	batches := make([][]model.Record, len(idBatches))
	var group errgroup.Group
	group.SetLimit(maxConcurrentBatchCount)
	for index, ids := range idBatches {
		group.Go(func() (err error) {
			batches[index], err = s.ListRecordsByID(ctx, projectID, ids)
			return err
		})
	}
	err := group.Wait()
	return slices.Concat(batches...), err
}

// LockDeliverableSources reports whether all of records still exist, and keeps them from being
// deleted until the end of the transaction.
func (tx *Tx) LockDeliverableSources(ctx context.Context, records []DeliverableRecord) (bool, error) {
	recordIDs := make([]model.ID, len(records))
	for index, record := range records {
		recordIDs[index] = record.RecordID
	}
	var existingIDs []model.ID
	err := tx.listIn(ctx, &existingIDs, `SELECT id FROM records FORCE INDEX (PRIMARY) WHERE id IN (?) LOCK IN SHARE MODE`, recordIDs)
	return len(existingIDs) == len(recordIDs), err
}

// InsertDeliverableRecords stores the content of a finished deliverable.
func (tx *Tx) InsertDeliverableRecords(ctx context.Context, records []DeliverableRecord) error {
	rows := make([][]any, len(records))
	for index, record := range records {
		rows[index] = []any{record.DeliverableID, record.RecordID, record.AuthorID, record.Label, record.Photos}
	}
	return tx.insertRows(ctx, `INSERT INTO deliverable_records (deliverable_id, record_id, author_id, label, photos) VALUES %s`, rows)
}

// DeleteDeliverableRecords forgets the content of a deliverable.
func (tx *Tx) DeleteDeliverableRecords(ctx context.Context, deliverableID model.ID) error {
	_, err := tx.exec(ctx, `DELETE FROM deliverable_records WHERE deliverable_id = ?`, deliverableID)
	return err
}

// GetDeliverablePhoto returns a photo with the label of its record, or ErrNotFound unless the
// deliverable holds that photo.
func (q *Queries) GetDeliverablePhoto(ctx context.Context, deliverableID, photoID model.ID) (DeliverablePhoto, string, error) {
	var record DeliverableRecord
	err := q.get(ctx, &record, `
		SELECT d.label, d.photos FROM photos p JOIN deliverable_records d ON d.record_id = p.record_id
		WHERE p.id = ? AND d.deliverable_id = ?`, photoID, deliverableID)
	if err != nil {
		return DeliverablePhoto{}, "", err
	}
	for _, photo := range record.Photos.V {
		if photo.ID == photoID {
			return photo, record.Label, nil
		}
	}
	return DeliverablePhoto{}, "", ErrNotFound
}

// CountAuthorDeliverables returns how many deliverables of the project hold a record of the author.
func (q *Queries) CountAuthorDeliverables(ctx context.Context, projectID, authorID model.ID) (int, error) {
	var count int
	err := q.get(ctx, &count, `
		SELECT COUNT(DISTINCT r.deliverable_id) FROM deliverable_records r JOIN deliverables d ON d.id = r.deliverable_id
		WHERE r.author_id = ? AND d.project_id = ?`, authorID, projectID)
	return count, err
}

// ListAuthorDeliverableIDs returns the deliverables that hold a record of the author.
func (q *Queries) ListAuthorDeliverableIDs(ctx context.Context, authorID model.ID) ([]model.ID, error) {
	var deliverableIDs []model.ID
	err := q.list(ctx, &deliverableIDs, `SELECT DISTINCT deliverable_id FROM deliverable_records WHERE author_id = ?`, authorID)
	return deliverableIDs, err
}

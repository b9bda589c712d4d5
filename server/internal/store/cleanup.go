package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
)

// deletionBatchSize keeps each statement's locks short.
const deletionBatchSize = 1000

// DeleteExpiredRows deletes the credentials, rate limits and mails that have expired at now.
func (q *Queries) DeleteExpiredRows(ctx context.Context, now time.Time) error {
	for _, table := range []string{"sessions", "sign_in_codes", "rate_limits", "mails"} {
		if err := q.deleteInBatches(ctx, `DELETE FROM `+table+` WHERE expires_at <= ?`, now); err != nil {
			return err
		}
	}
	return nil
}

// DeleteOperationsBefore forgets the operations that were applied before cutoff.
func (q *Queries) DeleteOperationsBefore(ctx context.Context, cutoff time.Time) error {
	return q.deleteInBatches(ctx, `DELETE FROM operations WHERE created_at < ?`, cutoff)
}

func (q *Queries) deleteInBatches(ctx context.Context, statement string, cutoff time.Time) error {
	for {
		rowCount, err := q.exec(ctx, statement+` LIMIT ?`, cutoff, deletionBatchSize)
		if err != nil || rowCount < deletionBatchSize {
			return err
		}
	}
}

// ListExistingPhotoIDs returns those of photoIDs, which must not be empty, that have a row.
func (q *Queries) ListExistingPhotoIDs(ctx context.Context, photoIDs []model.ID) ([]model.ID, error) {
	var existingIDs []model.ID
	err := q.listIn(ctx, &existingIDs, `SELECT id FROM photos WHERE id IN (?)`, photoIDs)
	return existingIDs, err
}

// ListExistingDeliverableIDs returns those of deliverableIDs, which must not be empty, that have a
// row and were not withdrawn.
func (q *Queries) ListExistingDeliverableIDs(ctx context.Context, deliverableIDs []model.ID) ([]model.ID, error) {
	var existingIDs []model.ID
	err := q.listIn(ctx, &existingIDs, `SELECT id FROM deliverables WHERE id IN (?) AND withdrawn_at IS NULL`, deliverableIDs)
	return existingIDs, err
}

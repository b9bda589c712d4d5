package service

import (
	"context"
	"errors"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

const removalBatchSize = 200

// removeUserRecords deletes the user's records with their photos. Its transactions are short, so that
// sync continues, and it can be repeated.
func (s *Service) removeUserRecords(ctx context.Context, userID model.ID) error {
	for {
		recordCount, err := transactWithResult(ctx, s, func(tx *store.Tx) (int, error) {
			return s.removeRecordBatch(ctx, tx, userID)
		})
		if err != nil || recordCount == 0 {
			return err
		}
	}
}

// removeUserFromHistory removes the user's name from the records of others. It can be repeated.
func (s *Service) removeUserFromHistory(ctx context.Context, userID model.ID) error {
	recordIDs, err := s.store.ListRecordIDsByActor(ctx, userID)
	if err != nil {
		return err
	}
	for _, recordID := range recordIDs {
		err := s.transact(ctx, func(tx *store.Tx) error { return removeReviewer(ctx, tx, recordID, userID) })
		if err != nil && !errors.Is(err, store.ErrNotFound) {
			return err
		}
	}
	return nil
}

func (s *Service) removeRecordBatch(ctx context.Context, tx *store.Tx, userID model.ID) (recordCount int, err error) {
	records, err := tx.LockAuthorRecords(ctx, userID, removalBatchSize)
	if err != nil || len(records) == 0 {
		return 0, err
	}
	if err := s.deleteRecords(ctx, tx, records); err != nil {
		return 0, err
	}
	recordIDs := make([]model.ID, len(records))
	for index, record := range records {
		recordIDs[index] = record.ID
	}
	return len(records), tx.InsertTombstones(ctx, records[0].ProjectID, model.TombstoneEntityRecord, nil, recordIDs...)
}

func removeReviewer(ctx context.Context, tx *store.Tx, recordID, userID model.ID) error {
	record, err := tx.LockRecord(ctx, recordID)
	if err != nil {
		return err
	}
	wasLastReviewer, err := tx.RemoveEventActor(ctx, recordID, userID)
	if err != nil || !wasLastReviewer {
		return err
	}
	record.ReviewerName = nil
	return tx.SaveRecords(ctx, store.RecordChange{Record: &record, HasSameFacts: true})
}

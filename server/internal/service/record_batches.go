package service

import (
	"context"
	"errors"
	"runtime/debug"
	"slices"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// A project's counter stays locked until the commit, which limits the project to one commit at a time.
// Concurrent saves and photo arrivals therefore share a transaction.
const (
	maxRecordBatchSize = 32
	// One batch prepares its rows while the other holds the counter.
	maxRecordBatchesPerProject = 2
	recordBatchTimeout         = 30 * time.Second
)

// recordWrite is one request's part of a batch.
type recordWrite struct {
	projectID model.ID
	recordID  model.ID
	// photoIDs selects lockedRecord.photos.
	photoIDs []model.ID
	// operation, when set, is stored with a model.RecordResult as its outcome.
	operation *store.Operation
	// apply returns the change to save, with a nil Record for none. It can be called more than once, and
	// must not write before it returns a *model.Error, which rejects this write alone.
	apply func(ctx context.Context, tx *store.Tx, locked lockedRecord) (store.RecordChange, error)

	isCommitted bool
	saved       *model.Record
	rejection   error
}

// lockedRecord is the stored state that a write applies to.
type lockedRecord struct {
	// record is nil when it does not exist.
	record    *model.Record
	isDeleted bool
	photos    map[model.ID]store.Photo
}

// writeRecord commits write in a batch. When the batch fails, or already holds a write to the same
// record, it commits write alone, so that no request fails because of another.
func (s *Service) writeRecord(ctx context.Context, write *recordWrite) error {
	s.recordBatches.Submit(write.projectID, write)
	if !write.isCommitted {
		if err := s.commitRecordWrites(ctx, []*recordWrite{write}); err != nil {
			return err
		}
	}
	return write.rejection
}

// runRecordBatch runs outside any request, so it has its own timeout and recovers from a panic.
func (s *Service) runRecordBatch(writes []*recordWrite) {
	ctx, cancel := context.WithTimeout(context.Background(), recordBatchTimeout)
	defer cancel()
	defer func() {
		if value := recover(); value != nil {
			s.logger.Error("record batch panicked", "panic", value, "stack", string(debug.Stack()))
		}
	}()
	var distinctWrites []*recordWrite
	for _, write := range writes {
		if !slices.ContainsFunc(distinctWrites, func(other *recordWrite) bool { return other.recordID == write.recordID }) {
			distinctWrites = append(distinctWrites, write)
		}
	}
	if err := s.commitRecordWrites(ctx, distinctWrites); err != nil {
		s.logger.Debug("record batch failed", "writeCount", len(distinctWrites), "error", err)
	}
}

func (s *Service) commitRecordWrites(ctx context.Context, writes []*recordWrite) error {
	err := s.transact(ctx, func(tx *store.Tx) error {
		changes, err := applyRecordWrites(ctx, tx, writes)
		if err != nil {
			return err
		}
		if err := tx.SaveRecords(ctx, changes...); err != nil {
			return err
		}
		var operations []store.Operation
		for _, write := range writes {
			if write.operation != nil && write.saved != nil {
				write.operation.Outcome = newRecordResult(*write.saved)
				operations = append(operations, *write.operation)
			}
		}
		return tx.InsertOperations(ctx, s.now(), operations...)
	})
	for _, write := range writes {
		write.isCommitted = err == nil
	}
	return err
}

func applyRecordWrites(ctx context.Context, tx *store.Tx, writes []*recordWrite) ([]store.RecordChange, error) {
	var recordIDs, photoIDs []model.ID
	for _, write := range writes {
		recordIDs, photoIDs = append(recordIDs, write.recordID), append(photoIDs, write.photoIDs...)
	}
	records, deletedIDs, err := tx.LockRecords(ctx, recordIDs)
	if err != nil {
		return nil, err
	}
	photos, err := tx.FindPhotos(ctx, photoIDs)
	if err != nil {
		return nil, err
	}

	var changes []store.RecordChange
	for _, write := range writes {
		locked := lockedRecord{record: records[write.recordID], isDeleted: slices.Contains(deletedIDs, write.recordID), photos: photos}
		change, err := write.apply(ctx, tx, locked)
		if _, isRejection := errors.AsType[*model.Error](err); err != nil && !isRejection {
			return nil, err
		}
		write.saved, write.rejection = nil, err
		if err == nil && change.Record != nil {
			write.saved = change.Record
			changes = append(changes, change)
		}
	}
	return changes, nil
}

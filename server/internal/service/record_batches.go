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
	// photoIDs selects batchState.Photos.
	photoIDs []model.ID
	// save, when set, selects the member, version and catalog items of batchState. Its operation is
	// stored with a model.RecordResult as the outcome.
	save *recordSave
	// apply returns the change to save, with a nil Record for none. It can be called more than once, and
	// must not write before it returns a *model.Error, which rejects this write alone.
	apply func(ctx context.Context, tx *store.Tx, state batchState) (store.RecordChange, error)

	isCommitted bool
	saved       *model.Record
	rejection   error
}

// recordSave is the content that a user sent for a record.
type recordSave struct {
	userID      model.ID
	operationID model.ID
	input       model.RecordInput
}

// batchState is the stored state that the writes of a batch apply to.
type batchState struct {
	store.RecordBatch
	catalogItems map[store.CatalogItemKey]model.CatalogItem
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
			if save := write.save; save != nil && write.saved != nil {
				operations = append(operations, store.Operation{UserID: save.userID, ID: save.operationID, Outcome: newRecordResult(*write.saved)})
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
	state, err := lockBatchState(ctx, tx, writes)
	if err != nil {
		return nil, err
	}
	var changes []store.RecordChange
	for _, write := range writes {
		change, err := write.apply(ctx, tx, state)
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

// lockBatchState takes two round trips for any number of writes.
func lockBatchState(ctx context.Context, tx *store.Tx, writes []*recordWrite) (state batchState, err error) {
	keys := store.RecordBatchKeys{ProjectID: writes[0].projectID}
	var saves []*recordSave
	for _, write := range writes {
		keys.RecordIDs, keys.PhotoIDs = append(keys.RecordIDs, write.recordID), append(keys.PhotoIDs, write.photoIDs...)
		if save := write.save; save != nil {
			keys.UserIDs, keys.VersionIDs = append(keys.UserIDs, save.userID), append(keys.VersionIDs, save.input.TemplateVersionID)
			saves = append(saves, save)
		}
	}
	if state.RecordBatch, err = tx.LockRecordBatch(ctx, keys); err != nil {
		return state, err
	}
	var itemKeys []store.CatalogItemKey
	for _, save := range saves {
		// A non-member must not be able to delay the batch with a large lookup.
		if state.IsActiveMember[save.userID] {
			itemKeys = append(itemKeys, listCatalogItemKeys(state.Versions[save.input.TemplateVersionID].Fields, save.input.Values)...)
		}
	}
	state.catalogItems, err = tx.FindCatalogItems(ctx, itemKeys)
	return state, err
}

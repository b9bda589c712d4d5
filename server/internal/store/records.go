package store

import (
	"context"

	"tramo/server/internal/model"
)

// GetRecord returns one record.
func (q *Queries) GetRecord(ctx context.Context, recordID model.ID) (model.Record, error) {
	var document JSON[model.Record]
	err := q.get(ctx, &document, `SELECT document FROM records WHERE id = ?`, recordID)
	return document.V, err
}

// LockRecord returns one record and locks it until the end of the transaction.
func (tx *Tx) LockRecord(ctx context.Context, recordID model.ID) (model.Record, error) {
	var document JSON[model.Record]
	err := tx.get(ctx, &document, `SELECT document FROM records WHERE id = ? FOR UPDATE`, recordID)
	return document.V, err
}

// ListRecordsByID returns the project's records in the order of recordIDs, without the deleted ones.
func (q *Queries) ListRecordsByID(ctx context.Context, projectID model.ID, recordIDs []model.ID) ([]model.Record, error) {
	records := make([]model.Record, 0, len(recordIDs))
	if len(recordIDs) == 0 {
		return records, nil
	}
	var documents []JSON[*model.Record]
	if err := q.listIn(ctx, &documents, `SELECT document FROM records WHERE id IN (?)`, recordIDs); err != nil {
		return nil, err
	}
	recordsByID := make(map[model.ID]*model.Record, len(documents))
	for _, document := range documents {
		recordsByID[document.V.ID] = document.V
	}
	for _, recordID := range recordIDs {
		if record := recordsByID[recordID]; record != nil && record.ProjectID == projectID {
			records = append(records, *record)
		}
	}
	return records, nil
}

// MeasureRecords returns the total size in bytes of the records as JSON, without transferring them.
func (q *Queries) MeasureRecords(ctx context.Context, recordIDs []model.ID) (int, error) {
	if len(recordIDs) == 0 {
		return 0, nil
	}
	var sizes []int
	if err := q.listIn(ctx, &sizes, `SELECT COALESCE(SUM(LENGTH(document)), 0) FROM records WHERE id IN (?)`, recordIDs); err != nil {
		return 0, err
	}
	return sizes[0], nil
}

// DeleteRecords deletes locked records with their history, and returns their photos, whose files the
// caller removes after the commit. It writes no tombstone.
func (tx *Tx) DeleteRecords(ctx context.Context, records []model.Record) ([]Photo, error) {
	recordIDs := make([]model.ID, len(records))
	for index, record := range records {
		recordIDs[index] = record.ID
		if err := tx.deleteRecordFactsAndText(ctx, record); err != nil {
			return nil, err
		}
	}
	var photos []Photo
	if err := tx.listIn(ctx, &photos, selectPhotos+`WHERE record_id IN (?)`, recordIDs); err != nil {
		return nil, err
	}
	for _, statement := range []string{
		`DELETE FROM record_choices WHERE record_id IN (?)`,
		`DELETE FROM record_events WHERE record_id IN (?)`,
		`DELETE FROM photos WHERE record_id IN (?)`,
		`DELETE FROM records WHERE id IN (?)`,
	} {
		if _, err := tx.execIn(ctx, statement, recordIDs); err != nil {
			return nil, err
		}
	}
	return photos, nil
}

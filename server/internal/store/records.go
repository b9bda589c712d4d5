package store

import (
	"context"
	"encoding/json"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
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

// SaveRecord inserts record, or updates it when it has a Sequence, and gives it the next Sequence and,
// at its first submission, the next RecordNumber. It locks the project's counter, so call it last.
func (tx *Tx) SaveRecord(ctx context.Context, record *model.Record) error {
	isNew := record.Sequence == 0
	if err := tx.advanceCounters(ctx, record); err != nil {
		return err
	}
	document, err := json.Marshal(record)
	if err != nil {
		return err
	}
	searchText := rules.BuildSearchText(record)
	if isNew {
		_, err = tx.exec(ctx, `
			INSERT INTO records (id, project_id, author_id, sequence, document, search_text) VALUES (?, ?, ?, ?, ?, ?)`,
			record.ID, record.ProjectID, record.AuthorID, record.Sequence, document, searchText)
	} else {
		_, err = tx.exec(ctx, `UPDATE records SET sequence = ?, document = ?, search_text = ? WHERE id = ?`,
			record.Sequence, document, searchText, record.ID)
	}
	return err
}

func (tx *Tx) advanceCounters(ctx context.Context, record *model.Record) (err error) {
	if record.Sequence, err = tx.NextSequence(ctx, record.ProjectID); err != nil {
		return err
	}
	if record.RecordNumber != nil || record.Status == model.RecordStatusDraft {
		return nil
	}
	result, err := tx.db.ExecContext(ctx,
		`UPDATE project_sequences SET record_number = LAST_INSERT_ID(record_number + 1) WHERE project_id = ?`, record.ProjectID)
	if err != nil {
		return err
	}
	recordNumber, err := result.LastInsertId()
	record.RecordNumber = new(int(recordNumber))
	return err
}

// DeleteRecords deletes locked records with their history, and returns their photos, whose files the
// caller removes after the commit. It writes no tombstone.
func (tx *Tx) DeleteRecords(ctx context.Context, records []model.Record) ([]Photo, error) {
	recordIDs := make([]model.ID, len(records))
	for index, record := range records {
		recordIDs[index] = record.ID
		if err := tx.deleteRecordFacts(ctx, record); err != nil {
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

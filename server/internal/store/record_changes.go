package store

import (
	"context"
	"encoding/json"

	"tramo/server/internal/model"
)

// RecordChange is the new state of a record, with the rows that accompany it.
type RecordChange struct {
	// Record has the Sequence of the locked copy, or none when it is new.
	Record *model.Record
	// HasSameFacts means that nothing changed that queries filter or aggregate.
	HasSameFacts bool
	NewPhotos    []Photo
	Events       []RecordEvent
}

// SaveRecords writes changes to distinct records of one project, in a fixed number of statements. It
// gives each record the next Sequence and, at its first submission, the next RecordNumber. It locks the
// project's counter, so call it last.
func (tx *Tx) SaveRecords(ctx context.Context, changes ...RecordChange) error {
	if len(changes) == 0 {
		return nil
	}
	var records, recordsWithNewFacts []*model.Record
	var newPhotos []Photo
	for _, change := range changes {
		records = append(records, change.Record)
		newPhotos = append(newPhotos, change.NewPhotos...)
		if !change.HasSameFacts {
			recordsWithNewFacts = append(recordsWithNewFacts, change.Record)
		}
	}
	if err := tx.insertPhotos(ctx, newPhotos); err != nil {
		return err
	}
	if err := tx.insertRecordEvents(ctx, changes); err != nil {
		return err
	}
	if err := tx.saveRecordFacts(ctx, recordsWithNewFacts); err != nil {
		return err
	}
	if err := tx.saveRecordChoices(ctx, recordsWithNewFacts); err != nil {
		return err
	}
	if err := tx.saveDocuments(ctx, records); err != nil {
		return err
	}
	// The text includes the record number, which saveDocuments assigns.
	return tx.saveRecordTexts(ctx, recordsWithNewFacts)
}

func (tx *Tx) saveDocuments(ctx context.Context, records []*model.Record) error {
	firstSequence, err := tx.ReserveSequences(ctx, records[0].ProjectID, len(records))
	if err != nil {
		return err
	}
	if err := tx.assignRecordNumbers(ctx, records); err != nil {
		return err
	}
	var newRows, changedRows [][]any
	for index, record := range records {
		isNew := record.Sequence == 0
		record.Sequence = firstSequence + int64(index)
		document, err := json.Marshal(record)
		if err != nil {
			return err
		}
		row := []any{record.ID, record.ProjectID, record.AuthorID, record.Sequence, document}
		if isNew {
			newRows = append(newRows, row)
		} else {
			changedRows = append(changedRows, row)
		}
	}
	// A new record must fail on its key when another transaction has created it since it was read.
	const insert = `INSERT INTO records (id, project_id, author_id, sequence, document) VALUES %s`
	if err := tx.insertRows(ctx, insert, newRows); err != nil {
		return err
	}
	return tx.insertRows(ctx, insert+`
		ON DUPLICATE KEY UPDATE sequence = VALUES(sequence), document = VALUES(document)`, changedRows)
}

func (tx *Tx) assignRecordNumbers(ctx context.Context, records []*model.Record) error {
	var unnumbered []*model.Record
	for _, record := range records {
		if record.RecordNumber == nil && record.Status != model.RecordStatusDraft {
			unnumbered = append(unnumbered, record)
		}
	}
	if len(unnumbered) == 0 {
		return nil
	}
	result, err := tx.db.ExecContext(ctx,
		`UPDATE project_sequences SET record_number = LAST_INSERT_ID(record_number + ?) WHERE project_id = ?`,
		len(unnumbered), records[0].ProjectID)
	if err != nil {
		return err
	}
	lastNumber, err := result.LastInsertId()
	for index, record := range unnumbered {
		record.RecordNumber = new(int(lastNumber) - len(unnumbered) + index + 1)
	}
	return err
}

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
	// UploadedPhotos have their ContentType and StoredAt for the first time.
	UploadedPhotos []Photo
	Events         []RecordEvent
}

// SaveRecords writes changes to distinct records of one project, in two pipelines. It gives each record
// the next Sequence and, at its first submission, the next RecordNumber. It locks the
// project's counter, so call it last.
func (tx *Tx) SaveRecords(ctx context.Context, changes ...RecordChange) error {
	if len(changes) == 0 {
		return nil
	}
	var records, recordsWithNewFacts, unnumberedRecords []*model.Record
	var newPhotos, uploadedPhotos []Photo
	for _, change := range changes {
		record := change.Record
		records = append(records, record)
		newPhotos, uploadedPhotos = append(newPhotos, change.NewPhotos...), append(uploadedPhotos, change.UploadedPhotos...)
		if !change.HasSameFacts {
			recordsWithNewFacts = append(recordsWithNewFacts, record)
		}
		if record.RecordNumber == nil && record.Status != model.RecordStatusDraft {
			unnumberedRecords = append(unnumberedRecords, record)
		}
	}

	var beforeLock pipeline
	beforeLock.insertPhotos(newPhotos)
	beforeLock.markPhotosUploaded(uploadedPhotos)
	beforeLock.insertRecordEvents(changes)
	beforeLock.saveRecordFacts(recordsWithNewFacts)
	beforeLock.saveRecordChoices(recordsWithNewFacts)
	first, err := tx.reserveCounters(ctx, &beforeLock, records[0].ProjectID, len(records), len(unnumberedRecords))
	if err != nil {
		return err
	}
	for index, record := range unnumberedRecords {
		record.RecordNumber = new(first.RecordNumber + index)
	}

	// These rows hold the sequence or the record number.
	var underLock pipeline
	if err := underLock.saveDocuments(records, first.Sequence); err != nil {
		return err
	}
	underLock.saveRecordTexts(recordsWithNewFacts)
	return tx.runPipeline(ctx, &underLock)
}

func (p *pipeline) saveDocuments(records []*model.Record, firstSequence int64) error {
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
	p.insertRows(insert, newRows)
	p.insertRows(insert+` ON DUPLICATE KEY UPDATE sequence = VALUES(sequence), document = VALUES(document)`, changedRows)
	return nil
}

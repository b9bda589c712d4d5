package store

import (
	"context"

	"tramo/server/internal/model"
)

// CountAuthorRecords counts the user's records in a project and their stored photos and signatures.
func (q *Queries) CountAuthorRecords(ctx context.Context, projectID, userID model.ID) (recordCount, photoCount int, err error) {
	var counts struct{ RecordCount, PhotoCount int }
	err = q.get(ctx, &counts, `
		SELECT COUNT(DISTINCT r.id) AS record_count, COUNT(p.stored_at) AS photo_count
		FROM records r LEFT JOIN photos p ON p.record_id = r.id
		WHERE r.author_id = ? AND r.project_id = ?`, userID, projectID)
	return counts.RecordCount, counts.PhotoCount, err
}

// HasRecordsOfOtherAuthors reports whether anyone but the user has a record in the project.
func (q *Queries) HasRecordsOfOtherAuthors(ctx context.Context, projectID, userID model.ID) (bool, error) {
	var exists bool
	err := q.get(ctx, &exists,
		`SELECT EXISTS (SELECT 1 FROM record_facts WHERE project_id = ? AND author_id <> ?)`, projectID, userID)
	return exists, err
}

// LockAuthorRecords locks and returns at most limit records of the user, all from one project.
func (tx *Tx) LockAuthorRecords(ctx context.Context, userID model.ID, limit int) ([]model.Record, error) {
	var documents []JSON[model.Record]
	err := tx.list(ctx, &documents, `
		SELECT document FROM records
		WHERE author_id = ? AND project_id = (SELECT MIN(project_id) FROM records WHERE author_id = ?)
		LIMIT ? FOR UPDATE`, userID, userID, limit)
	records := make([]model.Record, len(documents))
	for index, document := range documents {
		records[index] = document.V
	}
	return records, err
}

// ListRecordIDsByActor returns the records whose history names the user.
func (q *Queries) ListRecordIDsByActor(ctx context.Context, userID model.ID) ([]model.ID, error) {
	var recordIDs []model.ID
	err := q.list(ctx, &recordIDs, `SELECT DISTINCT record_id FROM record_events WHERE actor_id = ?`, userID)
	return recordIDs, err
}

// RemoveEventActor removes the user from the history of a record, and reports whether the user made
// its latest review.
func (tx *Tx) RemoveEventActor(ctx context.Context, recordID, userID model.ID) (wasLastReviewer bool, err error) {
	err = tx.get(ctx, &wasLastReviewer, `
		SELECT EXISTS (SELECT 1 FROM record_events WHERE actor_id = ? AND id = (
			SELECT MAX(id) FROM record_events WHERE record_id = ? AND type IN ('returned', 'approved')))`, userID, recordID)
	if err != nil {
		return false, err
	}
	_, err = tx.exec(ctx, `UPDATE record_events SET actor_id = NULL WHERE record_id = ? AND actor_id = ?`, recordID, userID)
	return wasLastReviewer, err
}

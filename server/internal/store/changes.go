package store

import (
	"context"
	"errors"
	"time"

	"tramo/server/internal/model"
)

// maxDocumentPageBytes ends a page of large records early, to bound memory here and on the device.
const maxDocumentPageBytes = 4 << 20

// ChangeRange selects the rows of a project with a sequence in (After, UpTo].
type ChangeRange struct {
	ProjectID model.ID
	After     int64
	UpTo      int64
}

// whereChanged takes ChangeRange.args.
const whereChanged = `WHERE project_id = ? AND sequence > ? AND sequence <= ? `

func (r ChangeRange) args() []any {
	return []any{r.ProjectID, r.After, r.UpTo}
}

// LimitChangeRange lowers UpTo until changes holds at most limit catalog items and limit tombstones.
func (q *Queries) LimitChangeRange(ctx context.Context, changes ChangeRange, limit int) (ChangeRange, error) {
	if changes.UpTo-changes.After <= int64(limit) {
		return changes, nil
	}
	for _, table := range []string{"catalog_items", "tombstones"} {
		err := q.get(ctx, &changes.UpTo,
			`SELECT sequence FROM `+table+` `+whereChanged+`ORDER BY sequence LIMIT 1 OFFSET ?`, append(changes.args(), limit-1)...)
		if err != nil && !errors.Is(err, ErrNotFound) {
			return changes, err
		}
	}
	return changes, nil
}

// DocumentPage is a page of records as JSON.
type DocumentPage struct {
	Documents [][]byte
	// IsFull means that the page ended at a limit, so that more records can follow.
	IsFull bool
}

// ListChangedRecords returns the first records in changes and the sequence of the last one returned.
// With an authorID, it returns only the records of that agent.
func (q *Queries) ListChangedRecords(
	ctx context.Context, changes ChangeRange, authorID *model.ID, limit int,
) (page DocumentPage, lastSequence int64, err error) {
	query, args := `SELECT document, sequence FROM records FORCE INDEX (records_by_sequence) `+whereChanged, changes.args()
	if authorID != nil {
		query = `SELECT document, sequence FROM records FORCE INDEX (records_by_author) ` + whereChanged + `AND author_id = ? `
		args = append(args, *authorID)
	}
	page, err = q.listDocuments(ctx, query+`ORDER BY sequence`, args, limit, &lastSequence)
	return page, lastSequence, err
}

// RecordKey is the position of a record in the order of creation.
type RecordKey struct {
	CreatedAt time.Time `json:"createdAt"`
	RecordID  model.ID  `json:"id"`
}

// SnapshotQuery selects the records of a snapshot, newest first.
type SnapshotQuery struct {
	ProjectID      model.ID
	UserID         model.ID
	CanSupervise   bool
	UpToSequence   int64
	Before         *RecordKey
	AwaitsUserOnly bool
}

func (s SnapshotQuery) buildConditions() conditions {
	var where conditions
	where.add(`f.project_id = ?`, s.ProjectID)
	if !s.CanSupervise {
		where.add(`f.author_id = ?`, s.UserID)
	}
	if s.Before != nil {
		where.addKeyset("f.created_at", "<", s.Before.CreatedAt, s.Before.RecordID)
	}
	return where
}

// awaitsUser takes UserID and CanSupervise.
const awaitsUser = `((f.author_id = ? AND f.status IN ('draft', 'returned')) OR (? AND f.status = 'submitted'))`

// ListSnapshotRecords returns the first records of snapshot and the key of the last one returned. With
// AwaitsUserOnly, it returns only the records that await an action of the user.
func (q *Queries) ListSnapshotRecords(
	ctx context.Context, snapshot SnapshotQuery, limit int,
) (page DocumentPage, lastKey RecordKey, err error) {
	where := snapshot.buildConditions()
	where.add(`r.sequence <= ?`, snapshot.UpToSequence)
	if snapshot.AwaitsUserOnly {
		where.add(awaitsUser, snapshot.UserID, snapshot.CanSupervise)
	}
	// The hints keep MySQL from sorting the documents.
	query := `
		SELECT r.document, f.created_at, f.record_id
		FROM record_facts f FORCE INDEX (PRIMARY) STRAIGHT_JOIN records r ON r.id = f.record_id
		WHERE ` + where.String() + ` ORDER BY f.created_at DESC, f.record_id DESC`
	page, err = q.listDocuments(ctx, query, where.args, limit, &lastKey.CreatedAt, &lastKey.RecordID)
	return page, lastKey, err
}

// HasOmittedRecords reports whether AwaitsUserOnly leaves any record out of snapshot.
func (q *Queries) HasOmittedRecords(ctx context.Context, snapshot SnapshotQuery) (bool, error) {
	where := snapshot.buildConditions()
	where.add(`NOT `+awaitsUser, snapshot.UserID, snapshot.CanSupervise)
	var exists bool
	err := q.get(ctx, &exists, `SELECT EXISTS (SELECT 1 FROM record_facts f WHERE `+where.String()+`)`, where.args...)
	return exists, err
}

// listDocuments runs a query for a document and its key, and scans the key of the last row into lastKey.
func (q *Queries) listDocuments(ctx context.Context, query string, args []any, limit int, lastKey ...any) (DocumentPage, error) {
	rows, err := q.db.QueryContext(ctx, query+` LIMIT ?`, append(args, limit)...)
	if err != nil {
		return DocumentPage{}, err
	}
	defer rows.Close()

	var page DocumentPage
	var document []byte
	destinations := append([]any{&document}, lastKey...)
	for byteCount := 0; !page.IsFull && rows.Next(); {
		if err := rows.Scan(destinations...); err != nil {
			return DocumentPage{}, err
		}
		page.Documents = append(page.Documents, document)
		byteCount += len(document)
		page.IsFull = len(page.Documents) == limit || byteCount >= maxDocumentPageBytes
	}
	return page, rows.Err()
}

package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
)

const dueDeliverableLimit = 100

// Deliverable is a job with its scheduling state.
type Deliverable struct {
	model.DeliverableJob
	IsLarge bool
	// AttemptID names the attempt that holds the lease, or that wrote the files.
	AttemptID    *model.ID
	AttemptCount int
	// DueAt is when a worker may claim the job. It is nil once the job has ended.
	DueAt    *time.Time
	Sequence int64
}

// The name of the creator comes from a subquery, so that FOR UPDATE does not lock the user.
const selectDeliverables = `
	SELECT id, project_id, format, status, name, query_filters AS filter_values, record_count, is_large, progress,
		files AS file_values, notes AS note_values, error, attempt_id, attempt_count, due_at, created_at,
		link_expires_at, link_revoked_at, withdrawn_at, sequence,
		COALESCE((SELECT display_name FROM users u WHERE u.id = d.created_by), '') AS created_by_name
	FROM deliverables d `

type deliverableRow struct {
	Deliverable
	FilterValues JSON[model.QueryFilters]
	FileValues   JSON[[]model.DeliverableFile]
	NoteValues   JSON[[]model.DeliverableNote]
}

func (row deliverableRow) toDeliverable() Deliverable {
	row.QueryFilters = row.FilterValues.V
	row.Files = append([]model.DeliverableFile{}, row.FileValues.V...)
	row.Notes = append([]model.DeliverableNote{}, row.NoteValues.V...)
	if len(row.Files) > 0 {
		row.FileKey = &row.Files[0].Key
	}
	return row.Deliverable
}

// GetDeliverable returns one job.
func (q *Queries) GetDeliverable(ctx context.Context, deliverableID model.ID) (Deliverable, error) {
	var row deliverableRow
	err := q.get(ctx, &row, selectDeliverables+`WHERE id = ?`, deliverableID)
	return row.toDeliverable(), err
}

// LockDeliverable returns one job and locks it until the end of the transaction.
func (tx *Tx) LockDeliverable(ctx context.Context, deliverableID model.ID) (Deliverable, error) {
	var row deliverableRow
	err := tx.get(ctx, &row, selectDeliverables+`WHERE id = ? FOR UPDATE`, deliverableID)
	return row.toDeliverable(), err
}

// ListChangedDeliverables returns the jobs in changes.
func (q *Queries) ListChangedDeliverables(ctx context.Context, changes ChangeRange) ([]model.DeliverableJob, error) {
	var rows []deliverableRow
	err := q.list(ctx, &rows, selectDeliverables+whereChanged, changes.args()...)
	jobs := make([]model.DeliverableJob, len(rows))
	for index, row := range rows {
		jobs[index] = row.toDeliverable().DeliverableJob
	}
	return jobs, err
}

// GetDeliverableRecordIDs returns the records that matched when the job was created.
func (q *Queries) GetDeliverableRecordIDs(ctx context.Context, deliverableID model.ID) ([]model.ID, error) {
	var recordIDs JSON[[]model.ID]
	err := q.get(ctx, &recordIDs, `SELECT record_ids FROM deliverables WHERE id = ?`, deliverableID)
	return recordIDs.V, err
}

// InsertDeliverable stores a queued job and advances the change feed.
func (tx *Tx) InsertDeliverable(ctx context.Context, job Deliverable, createdBy model.ID, recordIDs []model.ID) error {
	_, err := tx.exec(ctx, `
		INSERT INTO deliverables (id, project_id, format, status, name, query_filters, record_ids, record_count, is_large,
			files, notes, created_by, created_at, link_expires_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, '[]', '[]', ?, ?, ?)`,
		job.ID, job.ProjectID, job.Format, job.Status, job.Name, JSON[model.QueryFilters]{job.QueryFilters},
		JSON[[]model.ID]{recordIDs}, job.RecordCount, job.IsLarge, createdBy, job.CreatedAt, job.LinkExpiresAt)
	if err != nil {
		return err
	}
	// The row comes first, because its foreign key locks the project, which precedes the counter.
	return tx.UpdateDeliverable(ctx, job)
}

// UpdateDeliverable writes a job that LockDeliverable returned, and advances the change feed.
func (tx *Tx) UpdateDeliverable(ctx context.Context, job Deliverable) error {
	sequence, err := tx.NextSequence(ctx, job.ProjectID)
	if err != nil {
		return err
	}
	_, err = tx.exec(ctx, `
		UPDATE deliverables SET status = ?, record_count = ?, progress = ?, files = ?, notes = ?, error = ?, attempt_id = ?,
			attempt_count = ?, due_at = ?, link_expires_at = ?, link_revoked_at = ?, withdrawn_at = ?, sequence = ?
		WHERE id = ?`,
		job.Status, job.RecordCount, job.Progress, JSON[[]model.DeliverableFile]{job.Files}, JSON[[]model.DeliverableNote]{job.Notes},
		job.Error, job.AttemptID, job.AttemptCount, job.DueAt, job.LinkExpiresAt, job.LinkRevokedAt, job.WithdrawnAt, sequence, job.ID)
	return err
}

// DeleteDeliverable deletes a job and publishes that in the change feed.
func (tx *Tx) DeleteDeliverable(ctx context.Context, job Deliverable) error {
	if _, err := tx.exec(ctx, `DELETE FROM deliverables WHERE id = ?`, job.ID); err != nil {
		return err
	}
	return tx.InsertTombstones(ctx, job.ProjectID, model.TombstoneEntityDeliverableJob, nil, job.ID)
}

// ListDueDeliverableIDs returns the jobs that are queued or whose lease has ended, oldest first.
func (q *Queries) ListDueDeliverableIDs(ctx context.Context, isLarge bool, now time.Time) ([]model.ID, error) {
	var deliverableIDs []model.ID
	err := q.list(ctx, &deliverableIDs,
		`SELECT id FROM deliverables WHERE is_large = ? AND due_at <= ? ORDER BY due_at LIMIT ?`, isLarge, now, dueDeliverableLimit)
	return deliverableIDs, err
}

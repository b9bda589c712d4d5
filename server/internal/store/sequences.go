package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
)

// FeedPosition is the end of a project's change feed.
type FeedPosition struct {
	Sequence int64
	Epoch    string
}

// NextSequence reserves one position in the project's change feed. See ReserveSequences.
func (tx *Tx) NextSequence(ctx context.Context, projectID model.ID) (int64, error) {
	return tx.ReserveSequences(ctx, projectID, 1)
}

// ReserveSequences reserves count consecutive positions in the project's change feed and returns
// the first. The counter stays locked until the commit, which makes sequence order equal to commit
// order and serializes the project's writers: lock the entities first and call this last.
func (tx *Tx) ReserveSequences(ctx context.Context, projectID model.ID, count int) (int64, error) {
	first, err := tx.reserveCounters(ctx, &pipeline{}, projectID, count, 0)
	return first.Sequence, err
}

type projectCounters struct {
	Sequence     int64
	RecordNumber int
}

// reserveCounters runs p and, as its last step, reserves sequences and record numbers. It
// returns the first of each.
func (tx *Tx) reserveCounters(
	ctx context.Context, p *pipeline, projectID model.ID, sequenceCount, numberCount int,
) (projectCounters, error) {
	var last []projectCounters
	p.exec(`UPDATE project_sequences SET sequence = sequence + ?, record_number = record_number + ? WHERE project_id = ?`,
		sequenceCount, numberCount, projectID)
	p.list(&last, `SELECT sequence, record_number FROM project_sequences WHERE project_id = ?`, projectID)
	if err := tx.runPipeline(ctx, p); err != nil {
		return projectCounters{}, err
	}
	if len(last) == 0 {
		return projectCounters{}, ErrNotFound
	}
	tx.markProjectChanged(projectID)
	return projectCounters{Sequence: last[0].Sequence - int64(sequenceCount) + 1, RecordNumber: last[0].RecordNumber - numberCount + 1}, nil
}

// GetFeedPosition returns the last committed sequence of the project.
func (q *Queries) GetFeedPosition(ctx context.Context, projectID model.ID) (FeedPosition, error) {
	var position FeedPosition
	err := q.get(ctx, &position,
		`SELECT s.sequence, e.epoch FROM project_sequences s CROSS JOIN database_epoch e WHERE s.project_id = ?`, projectID)
	return position, err
}

// Epoch identifies the history of the database. Sequences are comparable within one epoch only.
type Epoch struct {
	Epoch      string
	RestoredAt *time.Time
}

// GetEpoch returns the current epoch.
func (q *Queries) GetEpoch(ctx context.Context) (Epoch, error) {
	var epoch Epoch
	err := q.get(ctx, &epoch, `SELECT epoch, restored_at FROM database_epoch`)
	return epoch, err
}

// ResetEpoch invalidates every feed cursor, after the database was restored from a backup.
func (q *Queries) ResetEpoch(ctx context.Context, now time.Time) error {
	_, err := q.exec(ctx, `UPDATE database_epoch SET epoch = ?, restored_at = ?`, model.NewID(), now)
	return err
}

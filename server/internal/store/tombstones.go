package store

import (
	"context"

	"tramo/server/internal/model"
)

// InsertTombstones publishes the deletion of entityIDs, which must not be empty, in the change feed. Of
// the agents, only ownerID receives them.
func (tx *Tx) InsertTombstones(
	ctx context.Context, projectID model.ID, entity model.TombstoneEntity, ownerID *model.ID, entityIDs ...model.ID,
) error {
	firstSequence, err := tx.ReserveSequences(ctx, projectID, len(entityIDs))
	if err != nil {
		return err
	}
	rows := make([][]any, len(entityIDs))
	for index, entityID := range entityIDs {
		rows[index] = []any{projectID, firstSequence + int64(index), entity, entityID, ownerID}
	}
	return tx.insertRows(ctx, `INSERT INTO tombstones (project_id, sequence, entity, entity_id, owner_id) VALUES %s`, rows)
}

// HasTombstone reports whether the entity was deleted.
func (q *Queries) HasTombstone(ctx context.Context, entity model.TombstoneEntity, entityID model.ID) (bool, error) {
	var exists bool
	err := q.get(ctx, &exists, `SELECT EXISTS (SELECT 1 FROM tombstones WHERE entity_id = ? AND entity = ?)`, entityID, entity)
	return exists, err
}

// ListChangedTombstones returns the tombstones in changes; with an ownerID, only those of that agent.
func (q *Queries) ListChangedTombstones(ctx context.Context, changes ChangeRange, ownerID *model.ID) ([]model.Tombstone, error) {
	var tombstones []model.Tombstone
	err := q.list(ctx, &tombstones,
		`SELECT entity, entity_id AS id FROM tombstones `+whereChanged+`AND (? IS NULL OR owner_id = ?)`,
		append(changes.args(), ownerID, ownerID)...)
	return tombstones, err
}

package store

import (
	"context"

	"tramo/server/internal/model"
)

const selectSavedQueries = `SELECT id, project_id, name, filters AS query_filters, created_by FROM saved_queries `

type savedQueryRow struct {
	model.SavedQuery
	QueryFilters JSON[model.QueryFilters]
}

func (row savedQueryRow) toSavedQuery() model.SavedQuery {
	row.Filters = row.QueryFilters.V
	return row.SavedQuery
}

// GetSavedQuery returns one saved query.
func (q *Queries) GetSavedQuery(ctx context.Context, queryID model.ID) (model.SavedQuery, error) {
	var row savedQueryRow
	err := q.get(ctx, &row, selectSavedQueries+`WHERE id = ?`, queryID)
	return row.toSavedQuery(), err
}

// ListChangedSavedQueries returns the saved queries in changes.
func (q *Queries) ListChangedSavedQueries(ctx context.Context, changes ChangeRange) ([]model.SavedQuery, error) {
	var rows []savedQueryRow
	err := q.list(ctx, &rows, selectSavedQueries+whereChanged, changes.args()...)
	queries := make([]model.SavedQuery, len(rows))
	for index, row := range rows {
		queries[index] = row.toSavedQuery()
	}
	return queries, err
}

// SaveQuery inserts or updates a saved query and advances the change feed.
func (tx *Tx) SaveQuery(ctx context.Context, query model.SavedQuery) error {
	sequence, err := tx.NextSequence(ctx, query.ProjectID)
	if err != nil {
		return err
	}
	_, err = tx.exec(ctx, `
		INSERT INTO saved_queries (id, project_id, name, filters, created_by, sequence) VALUES (?, ?, ?, ?, ?, ?)
		ON DUPLICATE KEY UPDATE name = VALUES(name), filters = VALUES(filters), sequence = VALUES(sequence)`,
		query.ID, query.ProjectID, query.Name, JSON[model.QueryFilters]{query.Filters}, query.CreatedBy, sequence)
	return err
}

// DeleteSavedQuery replaces a saved query with a tombstone, unless it is already deleted.
func (tx *Tx) DeleteSavedQuery(ctx context.Context, query model.SavedQuery) error {
	rowCount, err := tx.exec(ctx, `DELETE FROM saved_queries WHERE id = ?`, query.ID)
	if err != nil || rowCount == 0 {
		return err
	}
	return tx.InsertTombstones(ctx, query.ProjectID, model.TombstoneEntitySavedQuery, nil, query.ID)
}

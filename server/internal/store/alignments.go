package store

import (
	"context"

	"tramo/server/internal/model"
)

// GetAlignment returns the alignment of a project.
func (q *Queries) GetAlignment(ctx context.Context, projectID model.ID) (model.Alignment, error) {
	var row struct{ Document JSON[model.Alignment] }
	err := q.get(ctx, &row, `SELECT document FROM alignments WHERE project_id = ?`, projectID)
	return row.Document.V, err
}

// ReplaceAlignment stores the alignment of a project in place of any previous one.
func (tx *Tx) ReplaceAlignment(ctx context.Context, projectID model.ID, alignment model.Alignment) error {
	_, err := tx.exec(ctx, `REPLACE INTO alignments (project_id, document) VALUES (?, ?)`,
		projectID, JSON[model.Alignment]{alignment})
	return err
}

// DeleteAlignment removes the alignment of a project, if it has one.
func (tx *Tx) DeleteAlignment(ctx context.Context, projectID model.ID) error {
	_, err := tx.exec(ctx, `DELETE FROM alignments WHERE project_id = ?`, projectID)
	return err
}

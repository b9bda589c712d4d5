package store

import (
	"context"
	"errors"
	"time"

	"tramo/server/internal/model"
)

// errOperationApplied replaces the duplicate key error, after which Transact would start again.
var errOperationApplied = errors.New("operation already applied")

// Operation is an applied write of a user.
type Operation struct {
	UserID model.ID
	ID     model.ID
	// Outcome is stored as JSON.
	Outcome model.Outcome
}

// InsertOperations stores operations in the transaction that applies them. It fails when a user has
// already applied one.
func (tx *Tx) InsertOperations(ctx context.Context, now time.Time, operations ...Operation) error {
	rows := make([][]any, len(operations))
	for index, operation := range operations {
		rows[index] = []any{operation.UserID, operation.ID, model.GetOutcomeProjectID(operation.Outcome), JSON[any]{operation.Outcome}, now}
	}
	err := tx.insertRows(ctx, `INSERT INTO operations (user_id, id, project_id, outcome, created_at) VALUES %s`, rows)
	if hasErrorNumber(err, errorNumberDuplicateKey) {
		return errOperationApplied
	}
	return err
}

// GetOperationOutcome returns the JSON outcome of an applied operation.
func (q *Queries) GetOperationOutcome(ctx context.Context, userID, operationID model.ID) ([]byte, error) {
	var outcome []byte
	err := q.get(ctx, &outcome, `SELECT outcome FROM operations WHERE user_id = ? AND id = ?`, userID, operationID)
	return outcome, err
}

package store

import (
	"context"
	"errors"
	"time"

	"tramo/server/internal/model"
)

// ErrOperationApplied is returned when the user has already applied the operation.
var ErrOperationApplied = errors.New("operation already applied")

// InsertOperation stores the outcome of a write, as JSON, in the transaction of that write.
func (tx *Tx) InsertOperation(ctx context.Context, userID, operationID model.ID, outcome any, now time.Time) error {
	_, err := tx.exec(ctx, `INSERT INTO operations (user_id, id, outcome, created_at) VALUES (?, ?, ?, ?)`,
		userID, operationID, JSON[any]{outcome}, now)
	if hasErrorNumber(err, errorNumberDuplicateKey) {
		return ErrOperationApplied
	}
	return err
}

// GetOperationOutcome returns the JSON outcome of an applied operation.
func (q *Queries) GetOperationOutcome(ctx context.Context, userID, operationID model.ID) ([]byte, error) {
	var outcome []byte
	err := q.get(ctx, &outcome, `SELECT outcome FROM operations WHERE user_id = ? AND id = ?`, userID, operationID)
	return outcome, err
}

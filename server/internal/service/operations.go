package service

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// applyOperation runs write at most once per user and operationID, and returns the original outcome
// to a replay. To keep a first attempt at one extra statement, a replay is detected afterwards: it
// fails in write or on the key of the operation, and is rolled back.
func applyOperation[T model.Outcome](
	ctx context.Context, s *Service, actor model.Actor, operationID model.ID, write func(tx *store.Tx) (T, error),
) (T, error) {
	outcome, writeErr := transactWithResult(ctx, s, func(tx *store.Tx) (T, error) {
		outcome, err := write(tx)
		if err != nil {
			return outcome, err
		}
		return outcome, tx.InsertOperations(ctx, s.now(), store.Operation{UserID: actor.UserID, ID: operationID, Outcome: outcome})
	})
	if writeErr == nil {
		return outcome, nil
	}
	return replayOperation[T](ctx, s, actor, operationID, writeErr)
}

// replayOperation returns the original outcome of an operation that failed with writeErr because it
// was already applied, and writeErr for any other. It does not check the membership again: the
// outcome is what this user was already sent, and a rejection would tell the device that the write is lost.
func replayOperation[T any](ctx context.Context, s *Service, actor model.Actor, operationID model.ID, writeErr error) (T, error) {
	var original T
	encoded, err := s.store.GetOperationOutcome(ctx, actor.UserID, operationID)
	if errors.Is(err, store.ErrNotFound) {
		return original, writeErr
	}
	if err != nil {
		return original, fmt.Errorf("read operation %s: %w", operationID, err)
	}
	return original, json.Unmarshal(encoded, &original)
}

package service

import (
	"context"
	"errors"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// requireNotDeleted keeps a repeated request from creating a deleted entity again.
func requireNotDeleted(ctx context.Context, tx *store.Tx, entity model.TombstoneEntity, entityID model.ID) error {
	isDeleted, err := tx.HasTombstone(ctx, entity, entityID)
	if isDeleted {
		return model.NewError(model.ProblemCodeNotFound, "%s %s was deleted", entity, entityID)
	}
	return err
}

// ignoreIfDeleted returns readErr, unless another device has already deleted the entity.
func ignoreIfDeleted(ctx context.Context, tx *store.Tx, readErr error, entity model.TombstoneEntity, entityID model.ID) error {
	if !errors.Is(readErr, store.ErrNotFound) {
		return readErr
	}
	if isDeleted, err := tx.HasTombstone(ctx, entity, entityID); err != nil || isDeleted {
		return err
	}
	return readErr
}

package service

import (
	"context"
	"errors"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// SaveQuery creates or edits a query that the project's supervisors share.
func (s *Service) SaveQuery(
	ctx context.Context, actor model.Actor, operationID, queryID model.ID, input model.SavedQueryInput,
) (model.SavedQuery, error) {
	return applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (model.SavedQuery, error) {
		if _, err := lockProjectAs(ctx, tx, actor, input.ProjectID, model.RoleSupervisor); err != nil {
			return model.SavedQuery{}, err
		}
		query, err := tx.GetSavedQuery(ctx, queryID)
		if errors.Is(err, store.ErrNotFound) {
			query = model.SavedQuery{ID: queryID, ProjectID: input.ProjectID, CreatedBy: actor.UserID}
			err = requireNotDeleted(ctx, tx, model.TombstoneEntitySavedQuery, queryID)
		}
		if err := requireProjectOrMissing(err, query.ProjectID, input.ProjectID); err != nil {
			return query, err
		}
		if query.Name, err = requireName("name", input.Name); err != nil {
			return query, err
		}
		if input.Filters.Date != nil {
			if _, err := s.resolveDateFilter(*input.Filters.Date, time.UTC); err != nil {
				return query, err
			}
		}
		query.Filters = input.Filters
		return query, tx.SaveQuery(ctx, query)
	})
}

// DeleteSavedQuery deletes a saved query. Deleting it again succeeds.
func (s *Service) DeleteSavedQuery(ctx context.Context, actor model.Actor, operationID, queryID model.ID) error {
	_, err := applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (none model.EmptyOutcome, err error) {
		query, err := tx.GetSavedQuery(ctx, queryID)
		if err != nil {
			return none, ignoreIfDeleted(ctx, tx, err, model.TombstoneEntitySavedQuery, queryID)
		}
		if _, err := lockProjectAs(ctx, tx, actor, query.ProjectID, model.RoleSupervisor); err != nil {
			return none, err
		}
		return none, tx.DeleteSavedQuery(ctx, query)
	})
	return err
}

package service

import (
	"context"
	"errors"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/queue"
	"tramo/server/internal/store"
)

// CreateDeliverable queues a job for the records that match now. Repeating an id returns its job.
func (s *Service) CreateDeliverable(ctx context.Context, actor model.Actor, input model.DeliverableInput) (model.DeliverableJob, error) {
	if job, err := s.GetDeliverable(ctx, actor, input.ID); !errors.Is(err, store.ErrNotFound) {
		return job, err
	}
	// Read before the selection, so that any later edit has a later updatedAt.
	now := s.now()
	selection, err := s.selectRecords(ctx, actor, input.ProjectID, input.QueryFilters)
	if err != nil {
		return model.DeliverableJob{}, err
	}
	if err := selection.checkLimits(input.Format); err != nil {
		return model.DeliverableJob{}, err
	}

	job := store.Deliverable{
		DeliverableJob: model.DeliverableJob{
			ID:            input.ID,
			ProjectID:     input.ProjectID,
			Format:        input.Format,
			Status:        model.DeliverableStatusQueued,
			Name:          selection.document.BuildFileName(),
			QueryFilters:  selection.filters,
			RecordCount:   selection.recordCount,
			CreatedAt:     now,
			LinkExpiresAt: getLinkExpiry(now),
		},
		IsLarge: selection.isLarge(input.Format),
		DueAt:   &now,
	}
	return transactWithResult(ctx, s, func(tx *store.Tx) (model.DeliverableJob, error) {
		// A concurrent request with this id can have won since the first check.
		if stored, err := getDeliverableAs(ctx, tx.Queries, actor, job.ID); !errors.Is(err, store.ErrNotFound) {
			return stored.DeliverableJob, err
		}
		// The links of a deleted job must not open a new job with its id.
		if err := requireNotDeleted(ctx, tx, model.TombstoneEntityDeliverableJob, job.ID); err != nil {
			return model.DeliverableJob{}, err
		}
		if err := tx.InsertDeliverable(ctx, job, actor.UserID, selection.recordIDs); err != nil {
			return model.DeliverableJob{}, err
		}
		s.enqueueDeliverable(tx, job)
		stored, err := tx.GetDeliverable(ctx, job.ID)
		return stored.DeliverableJob, err
	})
}

// GetDeliverable returns a job with its progress.
func (s *Service) GetDeliverable(ctx context.Context, actor model.Actor, deliverableID model.ID) (model.DeliverableJob, error) {
	job, err := getDeliverableAs(ctx, s.store.Queries, actor, deliverableID)
	return job.DeliverableJob, err
}

// RetryDeliverable queues a failed job again. A job in another status is returned as it is.
func (s *Service) RetryDeliverable(ctx context.Context, actor model.Actor, deliverableID model.ID) (model.DeliverableJob, error) {
	return s.changeDeliverable(ctx, actor, deliverableID, func(tx *store.Tx, job *store.Deliverable) error {
		if job.Status == model.DeliverableStatusFailed {
			job.Status, job.Error, job.Progress = model.DeliverableStatusQueued, nil, 0
			job.AttemptCount, job.DueAt = 0, new(s.now())
			s.enqueueDeliverable(tx, *job)
		}
		return nil
	})
}

// DeleteDeliverable deletes a job with its files and links. A running attempt stops by itself.
func (s *Service) DeleteDeliverable(ctx context.Context, actor model.Actor, deliverableID model.ID) error {
	return s.transact(ctx, func(tx *store.Tx) error {
		job, err := lockDeliverableAs(ctx, tx, actor, deliverableID)
		if err != nil {
			return err
		}
		tx.AfterCommit(func() { s.removeDeliverableFiles(job, "") })
		return tx.DeleteDeliverable(ctx, job)
	})
}

// withdrawUserDeliverables removes the files and links of every deliverable that holds a record of
// the user. Call it after the records are removed, so that no later job can hold one.
func (s *Service) withdrawUserDeliverables(ctx context.Context, userID model.ID) error {
	deliverableIDs, err := s.store.ListAuthorDeliverableIDs(ctx, userID)
	if err != nil {
		return err
	}
	for _, deliverableID := range deliverableIDs {
		err := s.transact(ctx, func(tx *store.Tx) error {
			job, err := tx.LockDeliverable(ctx, deliverableID)
			if err != nil {
				return err
			}
			// The files go first: the rows of the records are what makes a later call find them again.
			if err := s.files.RemoveByPrefix(getDeliverableFileName(job, "")); err != nil {
				return err
			}
			if err := tx.DeleteDeliverableRecords(ctx, job.ID); err != nil {
				return err
			}
			job.Files, job.WithdrawnAt = nil, new(s.now())
			revokeLink(&job, s.now())
			return tx.UpdateDeliverable(ctx, job)
		})
		if err != nil && !errors.Is(err, store.ErrNotFound) {
			return err
		}
	}
	return nil
}

func (s *Service) changeDeliverable(
	ctx context.Context, actor model.Actor, deliverableID model.ID, change func(tx *store.Tx, job *store.Deliverable) error,
) (model.DeliverableJob, error) {
	return transactWithResult(ctx, s, func(tx *store.Tx) (model.DeliverableJob, error) {
		job, err := lockDeliverableAs(ctx, tx, actor, deliverableID)
		if err != nil {
			return model.DeliverableJob{}, err
		}
		if err := change(tx, &job); err != nil {
			return model.DeliverableJob{}, err
		}
		return job.DeliverableJob, tx.UpdateDeliverable(ctx, job)
	})
}

func getDeliverableAs(ctx context.Context, queries *store.Queries, actor model.Actor, deliverableID model.ID) (store.Deliverable, error) {
	job, err := queries.GetDeliverable(ctx, deliverableID)
	if err == nil {
		_, err = requireRole(ctx, queries, actor, job.ProjectID, model.RoleSupervisor)
	}
	return job, err
}

func lockDeliverableAs(ctx context.Context, tx *store.Tx, actor model.Actor, deliverableID model.ID) (store.Deliverable, error) {
	job, err := tx.LockDeliverable(ctx, deliverableID)
	if err == nil {
		_, err = requireRole(ctx, tx.Queries, actor, job.ProjectID, model.RoleSupervisor)
	}
	return job, err
}

func (s *Service) enqueueDeliverable(tx *store.Tx, job store.Deliverable) {
	kind := queue.KindDeliverable
	if job.IsLarge {
		kind = queue.KindLargeDeliverable
	}
	s.enqueueAfterCommit(tx, kind, job.ID)
}

func getLinkExpiry(now time.Time) time.Time { return now.AddDate(1, 0, 0) }

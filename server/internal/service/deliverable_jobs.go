package service

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"sync"
	"sync/atomic"
	"time"

	"tramo/server/internal/filestore"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// DeliverableTimeout allows for 40,000 photos that have no renditions yet, on one core.
const DeliverableTimeout = 3 * time.Hour

const (
	// deliverableLease is how long a job stays with a worker that has stopped renewing it.
	deliverableLease  = 20 * time.Second
	heartbeatInterval = time.Second
	// maxDeliverableAttemptCount ends a job that keeps killing its worker.
	maxDeliverableAttemptCount = 5
)

// errAttemptSuperseded means that the job was deleted or is now with another attempt.
var errAttemptSuperseded = errors.New("the attempt no longer holds the deliverable")

// ListDueDeliverableIDs returns the small jobs that await a worker.
func (s *Service) ListDueDeliverableIDs(ctx context.Context) ([]model.ID, error) {
	return s.store.ListDueDeliverableIDs(ctx, false, s.now())
}

// ListDueLargeDeliverableIDs returns the large jobs that await a worker.
func (s *Service) ListDueLargeDeliverableIDs(ctx context.Context) ([]model.ID, error) {
	return s.store.ListDueDeliverableIDs(ctx, true, s.now())
}

// GenerateDeliverable renders a job if it is due. Each attempt writes files of its own, and only
// the attempt that holds the lease publishes them, so repeated calls end in one set of files.
func (s *Service) GenerateDeliverable(ctx context.Context, deliverableID model.ID) error {
	job, isClaimed, err := s.claimDeliverable(ctx, deliverableID)
	if err != nil || !isClaimed {
		return err
	}
	result, err := s.renderWithHeartbeat(ctx, job)
	if err == nil {
		err = s.finishDeliverable(ctx, job, result)
	}

	switch {
	case err == nil:
		return nil
	case errors.Is(err, errAttemptSuperseded):
		s.removeDeliverableFiles(job, getAttemptPrefix(job))
		return nil
	case errors.Is(ctx.Err(), context.Canceled), store.IsUnavailable(err):
		// The job is due again when its lease ends.
		return err
	default:
		return errors.Join(err, s.failDeliverable(context.WithoutCancel(ctx), job, err))
	}
}

func (s *Service) claimDeliverable(ctx context.Context, deliverableID model.ID) (job store.Deliverable, isClaimed bool, err error) {
	err = s.transact(ctx, func(tx *store.Tx) error {
		isClaimed = false
		if job, err = tx.LockDeliverable(ctx, deliverableID); err != nil || job.DueAt == nil || job.DueAt.After(s.now()) {
			return err
		}
		if previous := job; previous.AttemptID != nil {
			tx.AfterCommit(func() { s.removeDeliverableFiles(previous, getAttemptPrefix(previous)) })
		}
		if job.AttemptCount >= maxDeliverableAttemptCount {
			markFailed(&job, model.ProblemCodeInternal)
			return tx.UpdateDeliverable(ctx, job)
		}
		isClaimed = true
		job.Status, job.Progress = model.DeliverableStatusRunning, 0
		job.AttemptID, job.AttemptCount = new(model.NewID()), job.AttemptCount+1
		job.DueAt = new(s.now().Add(deliverableLease))
		return tx.UpdateDeliverable(ctx, job)
	})
	if errors.Is(err, store.ErrNotFound) {
		return job, false, nil
	}
	return job, isClaimed, err
}

// updateAttempt changes the job, unless attempt no longer holds it.
func (s *Service) updateAttempt(ctx context.Context, attempt store.Deliverable, change func(tx *store.Tx, job *store.Deliverable) error) error {
	return s.transact(ctx, func(tx *store.Tx) error {
		job, err := tx.LockDeliverable(ctx, attempt.ID)
		if err != nil && !errors.Is(err, store.ErrNotFound) {
			return err
		}
		if job.Status != model.DeliverableStatusRunning || *job.AttemptID != *attempt.AttemptID {
			return errAttemptSuperseded
		}
		if err := change(tx, &job); err != nil {
			return err
		}
		return tx.UpdateDeliverable(ctx, job)
	})
}

// renderWithHeartbeat renews the lease and publishes the progress while the job renders.
func (s *Service) renderWithHeartbeat(ctx context.Context, job store.Deliverable) (result renderResult, err error) {
	renderCtx, cancelRender := context.WithCancelCause(ctx)
	var percent atomic.Int32
	var heartbeat sync.WaitGroup
	heartbeat.Go(func() { cancelRender(s.renewLease(renderCtx, job, &percent)) })
	defer func() {
		// Without this, a defect in a renderer would leave the job running until its lease ends.
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
		cancelRender(nil)
		heartbeat.Wait()
		if cause := context.Cause(renderCtx); errors.Is(cause, errAttemptSuperseded) {
			err = cause
		}
	}()
	return s.renderDeliverable(renderCtx, job, func(progress float64) { percent.Store(int32(progress * 100)) })
}

// renewLease runs until ctx ends or the attempt is superseded.
func (s *Service) renewLease(ctx context.Context, attempt store.Deliverable, percent *atomic.Int32) error {
	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-ticker.C:
		}
		err := s.updateAttempt(ctx, attempt, func(_ *store.Tx, job *store.Deliverable) error {
			job.Progress, job.DueAt = float64(percent.Load())/100, new(s.now().Add(deliverableLease))
			return nil
		})
		if errors.Is(err, errAttemptSuperseded) {
			return err
		}
		if err != nil && ctx.Err() == nil {
			s.logger.Warn("lease was not renewed", "deliverableId", attempt.ID, "error", err)
		}
	}
}

func (s *Service) finishDeliverable(ctx context.Context, attempt store.Deliverable, result renderResult) error {
	return s.updateAttempt(ctx, attempt, func(tx *store.Tx, job *store.Deliverable) error {
		isComplete, err := tx.LockDeliverableSources(ctx, result.records)
		if err != nil {
			return err
		}
		if !isComplete {
			// The files show a record that was deleted meanwhile, such as with the account of its author.
			job.Status, job.DueAt = model.DeliverableStatusQueued, new(s.now())
			return nil
		}
		job.Status, job.Progress, job.DueAt = model.DeliverableStatusDone, 1, nil
		job.Files, job.Notes, job.RecordCount = result.files, result.notes, len(result.records)
		return tx.InsertDeliverableRecords(ctx, result.records)
	})
}

func (s *Service) failDeliverable(ctx context.Context, attempt store.Deliverable, cause error) error {
	code := model.ProblemCodeInternal
	if rejection, ok := errors.AsType[*model.Error](cause); ok {
		code = rejection.Code
	} else if filestore.IsFull(cause) {
		code = model.ProblemCodeStorageFull
	}
	return s.updateAttempt(ctx, attempt, func(tx *store.Tx, job *store.Deliverable) error {
		markFailed(job, code)
		tx.AfterCommit(func() { s.removeDeliverableFiles(attempt, getAttemptPrefix(attempt)) })
		return nil
	})
}

func markFailed(job *store.Deliverable, code model.ProblemCode) {
	job.Status, job.Error, job.DueAt = model.DeliverableStatusFailed, &code, nil
}

// Package service holds the use cases. Each exported method checks access and owns its transaction.
package service

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"tramo/server/internal/auth"
	"tramo/server/internal/batch"
	"tramo/server/internal/clock"
	"tramo/server/internal/config"
	"tramo/server/internal/events"
	"tramo/server/internal/filestore"
	"tramo/server/internal/mail"
	"tramo/server/internal/model"
	"tramo/server/internal/queue"
	"tramo/server/internal/store"
)

// Dependencies holds what a Service is built from.
type Dependencies struct {
	Config config.Config
	Clock  clock.Clock
	Logger *slog.Logger
	Store  *store.Store
	Files  *filestore.Store
	Queue  *queue.Queue
	Events *events.Broker
	Mail   mail.Sender
}

// Service implements the API and the background jobs.
type Service struct {
	config    config.Config
	clock     clock.Clock
	logger    *slog.Logger
	store     *store.Store
	files     *filestore.Store
	queue     *queue.Queue
	events    *events.Broker
	mail      mail.Sender
	tokens    *auth.Tokens
	passwords *auth.Passwords

	recordBatches *batch.Group[*recordWrite]
}

// New returns a Service.
func New(dependencies Dependencies) *Service {
	s := &Service{
		config:    dependencies.Config,
		clock:     dependencies.Clock,
		logger:    dependencies.Logger,
		store:     dependencies.Store,
		files:     dependencies.Files,
		queue:     dependencies.Queue,
		events:    dependencies.Events,
		mail:      dependencies.Mail,
		tokens:    auth.NewTokens(dependencies.Config.JWTSecret, dependencies.Clock),
		passwords: auth.NewPasswords(dependencies.Config.BcryptCost),
	}
	s.recordBatches = batch.NewGroup(maxRecordBatchSize, maxRecordBatchesPerProject, s.runRecordBatch)
	return s
}

// CheckReadiness fails when the database is unreachable. Requests are served without Redis.
func (s *Service) CheckReadiness(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, 2*time.Second)
	defer cancel()
	if err := s.store.Ping(ctx); err != nil {
		return model.NewError(model.ProblemCodeUnavailable, "the database is unreachable")
	}
	return nil
}

// now has the precision of a JavaScript Date, so that an instant survives a round trip to a device.
func (s *Service) now() time.Time {
	return s.clock.Now().UTC().Truncate(time.Millisecond)
}

// transact runs a transaction, and then notifies the members of the projects that it changed. run can
// be called more than once, so effects outside the database belong in tx.AfterCommit.
func (s *Service) transact(ctx context.Context, run func(tx *store.Tx) error) error {
	return s.store.Transact(ctx, func(tx *store.Tx) error {
		tx.AfterCommit(func() {
			for _, projectID := range tx.ChangedProjectIDs() {
				s.events.Publish(projectID)
			}
		})
		return run(tx)
	})
}

// transactWithResult is transact for a function that returns a value.
func transactWithResult[T any](ctx context.Context, s *Service, run func(tx *store.Tx) (T, error)) (T, error) {
	var result T
	err := s.transact(ctx, func(tx *store.Tx) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}

// applyOperation runs write at most once per user and operationID, and returns the original outcome
// to a replay. To keep a first attempt at one extra statement, a replay is detected afterwards: it
// fails in write or on the key of the operation, and is rolled back.
func applyOperation[T any](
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
// was already applied, and writeErr for any other.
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

func (s *Service) enqueueAfterCommit(tx *store.Tx, kind queue.Kind, id string) {
	tx.AfterCommit(func() { s.queue.Enqueue(kind, id) })
}

// requireRole returns the actor's membership if it is active and has at least minimumRole. An unknown
// project is forbidden too, so that the response does not reveal which ids exist.
func requireRole(
	ctx context.Context, queries *store.Queries, actor model.Actor, projectID model.ID, minimumRole model.Role,
) (store.Membership, error) {
	membership, err := queries.GetActiveMembership(ctx, projectID, actor.UserID)
	switch {
	case errors.Is(err, store.ErrNotFound):
		return membership, model.NewError(model.ProblemCodeForbidden, "the user is not a member of the project")
	case err != nil:
		return membership, err
	case !membership.Role.Includes(minimumRole):
		return membership, model.NewError(model.ProblemCodeForbidden, "the role is %s, expected %s", membership.Role, minimumRole)
	}
	return membership, nil
}

// lockProjectAs locks the project and then checks the actor's role. Every change to the members takes
// this lock, so the role cannot change before the commit.
func lockProjectAs(
	ctx context.Context, tx *store.Tx, actor model.Actor, projectID model.ID, minimumRole model.Role,
) (model.ProjectAccess, error) {
	project, err := tx.LockProject(ctx, projectID)
	if err != nil && !errors.Is(err, store.ErrNotFound) {
		return model.ProjectAccess{}, err
	}
	membership, err := requireRole(ctx, tx.Queries, actor, projectID, minimumRole)
	return model.ProjectAccess{Project: project.Project, MembershipID: membership.ID, Role: membership.Role}, err
}

// Package service holds the use cases. Each exported method checks access and owns its transaction.
package service

import (
	"context"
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

func (s *Service) enqueueAfterCommit(tx *store.Tx, kind queue.Kind, id string) {
	tx.AfterCommit(func() { s.queue.Enqueue(kind, id) })
}

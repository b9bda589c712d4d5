package store

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/go-sql-driver/mysql"

	"tramo/server/internal/model"
)

const (
	maxTransactionAttempts = 8
	retryDelayStep         = 5 * time.Millisecond

	errorNumberDuplicateKey = 1062
	errorNumberDeadlock     = 1213
)

// Tx is a READ COMMITTED transaction.
type Tx struct {
	*Queries
	commitHooks       []func()
	changedProjectIDs []model.ID
}

// AfterCommit runs hook once the transaction has committed, and never after a rollback.
func (tx *Tx) AfterCommit(hook func()) {
	tx.commitHooks = append(tx.commitHooks, hook)
}

// ChangedProjectIDs lists the projects whose change feed the transaction advanced.
func (tx *Tx) ChangedProjectIDs() []model.ID {
	return tx.changedProjectIDs
}

func (tx *Tx) markProjectChanged(projectID model.ID) {
	if !slices.Contains(tx.changedProjectIDs, projectID) {
		tx.changedProjectIDs = append(tx.changedProjectIDs, projectID)
	}
}

// Transact commits the work of run, or rolls it back when run fails. It starts again after a
// deadlock, and after a duplicate key: READ COMMITTED cannot lock a missing row, so the loser of two
// concurrent inserts finds the winner's row on its next attempt.
func (s *Store) Transact(ctx context.Context, run func(tx *Tx) error) error {
	for attempt := 1; ; attempt++ {
		err := s.attemptTransaction(ctx, run)
		if attempt == maxTransactionAttempts || !hasErrorNumber(err, errorNumberDeadlock, errorNumberDuplicateKey) {
			return err
		}
		time.Sleep(rand.N(time.Duration(attempt) * retryDelayStep)) //nolint:gosec // Jitter is not a secret.
	}
}

func (s *Store) attemptTransaction(ctx context.Context, run func(tx *Tx) error) error {
	sqlTx, err := s.pool.BeginTxx(ctx, nil)
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	defer sqlTx.Rollback()

	tx := &Tx{Queries: &Queries{db: sqlTx}}
	if err := run(tx); err != nil {
		return err
	}
	if err := sqlTx.Commit(); err != nil {
		return fmt.Errorf("commit transaction: %w", err)
	}
	for _, hook := range tx.commitHooks {
		hook()
	}
	return nil
}

func hasErrorNumber(err error, numbers ...uint16) bool {
	mysqlError, ok := errors.AsType[*mysql.MySQLError](err)
	return ok && slices.Contains(numbers, mysqlError.Number)
}

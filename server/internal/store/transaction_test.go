package store_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

func TestMain(m *testing.M) {
	apitest.Main(m)
}

func openStore(t *testing.T, databaseURL string) *store.Store {
	t.Helper()
	pool, err := store.OpenPool(t.Context(), databaseURL, 4)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	return store.New(pool)
}

func insertProject(t *testing.T, database *store.Store) model.ID {
	t.Helper()
	project := model.Project{ID: model.NewID(), OwnerID: model.NewID(), CreatedAt: time.Now()}
	require.NoError(t, database.Transact(t.Context(), func(tx *store.Tx) error { return tx.InsertProject(t.Context(), project) }))
	return project.ID
}

func TestDeadlockedTransactionIsRetried(t *testing.T) {
	database := openStore(t, apitest.AcquireDatabase(t))
	firstID, secondID := insertProject(t, database), insertProject(t, database)
	var attemptCount atomic.Int32
	var firstLocks sync.WaitGroup
	firstLocks.Add(2)
	lockInOrder := func(ctx context.Context, projectID, otherProjectID model.ID) error {
		reportFirstLock := sync.OnceFunc(firstLocks.Done)
		return database.Transact(ctx, func(tx *store.Tx) error {
			attemptCount.Add(1)
			_, err := tx.LockProject(ctx, projectID)
			reportFirstLock()
			firstLocks.Wait()
			if err == nil {
				_, err = tx.LockProject(ctx, otherProjectID)
			}
			return err
		})
	}

	var group errgroup.Group
	group.Go(func() error { return lockInOrder(t.Context(), firstID, secondID) })
	group.Go(func() error { return lockInOrder(t.Context(), secondID, firstID) })

	require.NoError(t, group.Wait())
	require.Greater(t, attemptCount.Load(), int32(2))
}

func TestCommitHookDoesNotRunAfterARollback(t *testing.T) {
	database := openStore(t, apitest.AcquireDatabase(t))
	errRejected := errors.New("rejected")
	hasRun := false

	err := database.Transact(t.Context(), func(tx *store.Tx) error {
		tx.AfterCommit(func() { hasRun = true })
		return errRejected
	})

	require.ErrorIs(t, err, errRejected)
	require.False(t, hasRun)
}

func TestTransactionReadsWhatOthersHaveCommitted(t *testing.T) {
	database := openStore(t, apitest.AcquireDatabase(t))

	err := database.Transact(t.Context(), func(tx *store.Tx) error {
		_, err := tx.GetEpoch(t.Context())
		require.NoError(t, err)
		_, err = tx.GetProject(t.Context(), insertProject(t, database))
		return err
	})

	require.NoError(t, err)
}

func TestReservedSequencesAreConsecutive(t *testing.T) {
	database := openStore(t, apitest.AcquireDatabase(t))
	projectID := insertProject(t, database)

	require.NoError(t, database.Transact(t.Context(), func(tx *store.Tx) error {
		first, err := tx.ReserveSequences(t.Context(), projectID, 3)
		require.NoError(t, err)
		next, err := tx.NextSequence(t.Context(), projectID)
		require.Equal(t, []int64{2, 5}, []int64{first, next})
		return err
	}))
}

package store_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/store"
)

func TestDownMigrationsRemoveEveryTable(t *testing.T) {
	databaseURL := apitest.CreateDatabase(t)
	migrator, err := store.NewMigrator(t.Context(), databaseURL)
	require.NoError(t, err)
	defer migrator.Close()
	require.NoError(t, migrator.Up())

	require.NoError(t, migrator.Down())

	pool, err := store.OpenPool(t.Context(), databaseURL, 1)
	require.NoError(t, err)
	defer pool.Close()
	require.Empty(t, apitest.ListTables(t, pool))
}

func TestCheckSchemaRejectsAnUnmigratedDatabase(t *testing.T) {
	err := openStore(t, apitest.CreateDatabase(t)).CheckSchema(t.Context())

	require.ErrorContains(t, err, "tramo migrate")
}

func TestCheckSchemaRejectsAnInterruptedMigration(t *testing.T) {
	pool, err := store.OpenPool(t.Context(), apitest.CreateDatabase(t), 1)
	require.NoError(t, err)
	defer pool.Close()
	pool.MustExec("CREATE TABLE schema_migrations AS SELECT 7 AS version, TRUE AS dirty")

	require.ErrorContains(t, store.New(pool).CheckSchema(t.Context()), "migration 7 did not finish")
}

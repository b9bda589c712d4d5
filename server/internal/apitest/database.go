package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jmoiron/sqlx"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/store"
)

// Migrating is slow, so a test acquires a migrated database and releases it empty.
var databases struct {
	sync.Mutex
	allNames  []string
	idleNames []string
}

// Main runs the tests of a package and then drops their databases. Call it from TestMain.
func Main(m *testing.M) {
	exitCode := m.Run()
	for _, name := range databases.allNames {
		if err := execOnServer("DROP DATABASE " + name); err != nil {
			fmt.Fprintf(os.Stderr, "drop database %s: %v\n", name, err)
			exitCode = 1
		}
	}
	os.Exit(exitCode)
}

// CreateDatabase returns the URL of a new database without tables.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return buildDatabaseURL(createDatabase(t))
}

// AcquireDatabase returns the URL of a migrated database without data, for the duration of the test.
func AcquireDatabase(t testing.TB) string {
	t.Helper()
	name, isMigrated := takeIdleDatabase()
	if !isMigrated {
		name = createDatabase(t)
		require.NoError(t, store.Migrate(t.Context(), buildDatabaseURL(name)))
	}
	t.Cleanup(func() {
		deleteAllRows(t, buildDatabaseURL(name))
		databases.Lock()
		defer databases.Unlock()
		databases.idleNames = append(databases.idleNames, name)
	})
	return buildDatabaseURL(name)
}

// ListTables returns the names of the tables that hold users' data.
func ListTables(t testing.TB, db *sqlx.DB) []string {
	t.Helper()
	var tables []string
	require.NoError(t, db.Select(&tables, `
		SELECT table_name FROM information_schema.tables
		WHERE table_schema = DATABASE() AND table_name NOT IN ('schema_migrations', 'database_epoch')`))
	return tables
}

func takeIdleDatabase() (string, bool) {
	databases.Lock()
	defer databases.Unlock()
	if len(databases.idleNames) == 0 {
		return "", false
	}
	name := databases.idleNames[0]
	databases.idleNames = databases.idleNames[1:]
	return name, true
}

func createDatabase(t testing.TB) string {
	t.Helper()
	name := "tramo_test_" + strings.ToLower(rand.Text())
	require.NoError(t, execOnServer("CREATE DATABASE "+name), "the tests need MySQL at DATABASE_URL")
	databases.Lock()
	defer databases.Unlock()
	databases.allNames = append(databases.allNames, name)
	return name
}

func deleteAllRows(t testing.TB, databaseURL string) {
	t.Helper()
	db, err := store.OpenPool(context.Background(), databaseURL, 1)
	require.NoError(t, err)
	defer db.Close()
	db.MustExec("SET foreign_key_checks = 0")
	tables := ListTables(t, db)
	tx := db.MustBegin()
	tx.MustExec("UPDATE database_epoch SET restored_at = NULL")
	for _, table := range tables {
		tx.MustExec("DELETE FROM " + table)
	}
	require.NoError(t, tx.Commit())
}

func execOnServer(statement string) error {
	db, err := store.OpenPool(context.Background(), buildDatabaseURL(""), 1)
	if err != nil {
		return err
	}
	defer db.Close()
	_, err = db.Exec(statement)
	return err
}

func buildDatabaseURL(name string) string {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "mysql://root@127.0.0.1:3306/tramo_dev"))
	if err != nil {
		panic("DATABASE_URL is not a URL")
	}
	serverURL.Path = "/" + name
	return serverURL.String()
}

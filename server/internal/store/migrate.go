package store

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratemysql "github.com/golang-migrate/migrate/v4/database/mysql"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"tramo/server/migrations"
)

const errorNumberUnknownTable = 1146

// Migrate applies the pending migrations to an existing database.
func Migrate(ctx context.Context, databaseURL string) error {
	migrator, err := NewMigrator(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer migrator.Close()
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// NewMigrator opens the embedded migrations on a connection that the migrator's Close closes.
func NewMigrator(ctx context.Context, databaseURL string) (*migrate.Migrate, error) {
	files, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read migrations: %w", err)
	}
	pool, err := OpenPool(ctx, databaseURL, 1)
	if err != nil {
		return nil, err
	}
	database, err := migratemysql.WithInstance(pool.DB, &migratemysql.Config{})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("prepare migrations: %w", err), pool.Close())
	}
	return migrate.NewWithInstance("iofs", files, "mysql", database)
}

// CheckSchema fails when a migration is pending or was interrupted. A newer schema is accepted, so
// that instances can be upgraded one at a time.
func (s *Store) CheckSchema(ctx context.Context) error {
	expectedVersion, err := findLatestVersion()
	if err != nil {
		return err
	}
	var schema struct {
		Version uint
		Dirty   bool
	}
	err = s.get(ctx, &schema, `SELECT version, dirty FROM schema_migrations`)
	switch {
	case err != nil && !errors.Is(err, ErrNotFound) && !hasErrorNumber(err, errorNumberUnknownTable):
		return fmt.Errorf("read schema version: %w", err)
	case schema.Dirty:
		return fmt.Errorf("migration %d did not finish; see Upgrades in docs/operation.md", schema.Version)
	case schema.Version < expectedVersion:
		return fmt.Errorf("schema version is %d, expected %d; run `tramo migrate`", schema.Version, expectedVersion)
	}
	return nil
}

func findLatestVersion() (uint, error) {
	names, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return 0, err
	}
	latest, err := source.Parse(names[len(names)-1])
	if err != nil {
		return 0, err
	}
	return latest.Version, nil
}

package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/jmoiron/sqlx"
)

// ErrNotFound is returned by a read of one row that does not exist.
var ErrNotFound = errors.New("row not found")

// Queries holds the statements that run both on the pool and in a transaction.
type Queries struct {
	db sqlx.ExtContext
}

func (q *Queries) get(ctx context.Context, destination any, query string, args ...any) error {
	err := sqlx.GetContext(ctx, q.db, destination, query, args...)
	if errors.Is(err, sql.ErrNoRows) {
		return ErrNotFound
	}
	return err
}

func (q *Queries) list(ctx context.Context, destination any, query string, args ...any) error {
	return sqlx.SelectContext(ctx, q.db, destination, query, args...)
}

// exec returns the number of matched rows.
func (q *Queries) exec(ctx context.Context, query string, args ...any) (int64, error) {
	result, err := q.db.ExecContext(ctx, query, args...)
	if err != nil {
		return 0, err
	}
	return result.RowsAffected()
}

// listIn is list with each slice argument, which must not be empty, expanded for IN (?).
func (q *Queries) listIn(ctx context.Context, destination any, query string, args ...any) error {
	query, args, err := sqlx.In(query, args...)
	if err != nil {
		return err
	}
	return q.list(ctx, destination, query, args...)
}

// execIn is exec with each slice argument, which must not be empty, expanded for IN (?).
func (q *Queries) execIn(ctx context.Context, query string, args ...any) (int64, error) {
	query, args, err := sqlx.In(query, args...)
	if err != nil {
		return 0, err
	}
	return q.exec(ctx, query, args...)
}

// JSON is a column that holds V as JSON text. NULL scans as the zero value.
type JSON[T any] struct {
	V T
}

// Value implements driver.Valuer. It returns a string, since MySQL rejects binary data as JSON.
func (j JSON[T]) Value() (driver.Value, error) {
	encoded, err := json.Marshal(j.V)
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (j *JSON[T]) Scan(source any) error {
	*j = JSON[T]{}
	switch encoded := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(encoded, &j.V)
	default:
		return fmt.Errorf("cannot scan %T as JSON", source)
	}
}

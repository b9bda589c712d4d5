// Package store holds the SQL. Every statement runs on MySQL 8.4 and MariaDB 10.11.
package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"net"
	"regexp"
	"strings"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"

	"tramo/server/internal/config"
)

// Store is the connection pool.
type Store struct {
	*Queries
	pool *sqlx.DB
}

// New returns a Store on a pool from OpenPool.
func New(pool *sqlx.DB) *Store {
	return &Store{Queries: &Queries{db: pool}, pool: pool}
}

// Ping checks that the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// OpenPool connects to databaseURL, mysql://user:password@host:port/database[?tls=true].
func OpenPool(ctx context.Context, databaseURL string, maxConnections int) (*sqlx.DB, error) {
	driverConfig, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	connector, err := mysql.NewConnector(driverConfig)
	if err != nil {
		return nil, fmt.Errorf("configure MySQL: %w", err)
	}
	pool := sqlx.NewDb(sql.OpenDB(readCommittedConnector{connector}), "mysql")
	pool.MapperFunc(convertToSnakeCase)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(30 * time.Minute)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to MySQL at %s: %w", driverConfig.Addr, err), pool.Close())
	}
	return pool, nil
}

func parseDatabaseURL(databaseURL string) (*mysql.Config, error) {
	parsed, err := config.ParseURL("DATABASE_URL", databaseURL, "mysql")
	if err != nil {
		return nil, err
	}
	driverConfig := mysql.NewConfig()
	driverConfig.User = parsed.User.Username()
	driverConfig.Passwd, _ = parsed.User.Password()
	driverConfig.Net = "tcp"
	driverConfig.Addr = parsed.Host
	driverConfig.DBName = strings.TrimPrefix(parsed.Path, "/")
	driverConfig.TLSConfig = parsed.Query().Get("tls")
	driverConfig.Timeout = 5 * time.Second
	driverConfig.ParseTime = true
	driverConfig.ClientFoundRows = true
	// One round trip per statement, instead of prepare, execute and close.
	driverConfig.InterpolateParams = true
	// For a pipeline. The text of a statement never holds user input, which goes in its arguments.
	driverConfig.MultiStatements = true
	driverConfig.Params = map[string]string{"time_zone": "'+00:00'"}
	return driverConfig, nil
}

// readCommittedConnector sets the isolation level once per connection, which saves a round trip per
// transaction. A DSN parameter cannot: MySQL and MariaDB name the variable differently.
type readCommittedConnector struct {
	driver.Connector
}

func (c readCommittedConnector) Connect(ctx context.Context) (driver.Conn, error) {
	connection, err := c.Connector.Connect(ctx)
	if err != nil {
		return nil, err
	}
	const statement = "SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED"
	if _, err := connection.(driver.ExecerContext).ExecContext(ctx, statement, nil); err != nil {
		return nil, errors.Join(err, connection.Close())
	}
	return connection, nil
}

var wordBoundary = regexp.MustCompile(`([a-z0-9])([A-Z])`)

func convertToSnakeCase(fieldName string) string {
	return strings.ToLower(wordBoundary.ReplaceAllString(fieldName, "${1}_${2}"))
}

// IsUnavailable reports whether err is a lost or rejected database connection.
func IsUnavailable(err error) bool {
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, mysql.ErrInvalidConn) || errors.Is(err, driver.ErrBadConn)
}

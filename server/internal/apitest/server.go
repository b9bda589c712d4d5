// Package apitest runs the real server in a test, on MySQL and Redis, with a fake clock and inbox.
package apitest

import (
	"cmp"
	"context"
	"log/slog"
	"net/http/httptest"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jmoiron/sqlx"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/app"
	"tramo/server/internal/config"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

const (
	waitTimeout  = 60 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Server is a running server with a database of its own.
type Server struct {
	URL    string
	Config config.Config
	Clock  *FakeClock
	Inbox  *FakeInbox
	DB     *sqlx.DB
	App    *app.App

	t          testing.TB
	httpServer *httptest.Server
	logs       *logBuffer
	hasWorker  bool
}

// Option changes a Server before it starts.
type Option func(*Server)

// WithoutWorker leaves jobs waiting until RunDueJobs.
func WithoutWorker() Option {
	return func(s *Server) { s.hasWorker = false }
}

// WithConfig changes the settings.
func WithConfig(change func(*config.Config)) Option {
	return func(s *Server) { change(&s.Config) }
}

// NewEnvironment returns the settings of a server on databaseURL, as environment variables.
func NewEnvironment(t testing.TB, databaseURL string) map[string]string {
	t.Helper()
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
	namespace := "tramo_test_" + model.NewID()
	t.Cleanup(func() {
		require.NoError(t, DeleteQueues(context.Background(), redisURL, namespace), "the tests need Redis at REDIS_URL")
	})
	return map[string]string{
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": "12",
		"REDIS_URL":                redisURL,
		"REDIS_NAMESPACE":          namespace,
		"LISTEN_ADDRESS":           "127.0.0.1:0",
		"PUBLIC_URL":               "http://127.0.0.1",
		"JWT_SECRET":               model.NewID(),
		"LINK_SECRET":              model.NewID(),
		"FILES_DIRECTORY":          t.TempDir(),
		"SMTP_URL":                 "smtp://127.0.0.1:25",
		"MAIL_FROM":                "Tramo <no-reply@example.com>",
		"BCRYPT_COST":              "4",
		"AUTH_REQUESTS_PER_MINUTE": "100000",
		// Clients stay signed in while a test advances the clock.
		"ACCESS_TOKEN_TTL": "87600h",
	}
}

// NewServer starts a server that stops at the end of the test.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	cfg, err := config.Load(NewEnvironment(t, AcquireDatabase(t)))
	require.NoError(t, err)
	db, err := store.OpenPool(t.Context(), cfg.DatabaseURL, 4)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })

	server := &Server{Config: cfg, Clock: &FakeClock{}, Inbox: &FakeInbox{}, DB: db, t: t, logs: &logBuffer{}, hasWorker: true}
	t.Cleanup(server.printErrorLogs)
	server.start(options)
	return server
}

// StartInstance starts another server, with a worker, on the same database, Redis namespace, files,
// clock and inbox.
func (s *Server) StartInstance(options ...Option) *Server {
	s.t.Helper()
	instance := *s
	instance.hasWorker = true
	instance.start(options)
	return &instance
}

func (s *Server) start(options []Option) {
	s.t.Helper()
	s.httpServer = httptest.NewUnstartedServer(nil)
	s.URL = "http://" + s.httpServer.Listener.Addr().String()
	s.Config.PublicURL = s.URL
	for _, option := range options {
		option(s)
	}
	logger := slog.New(slog.NewJSONHandler(s.logs, &slog.HandlerOptions{Level: slog.LevelDebug}))
	var err error
	s.App, err = app.Open(s.t.Context(), s.Config, s.Clock, s.Inbox, logger)
	require.NoError(s.t, err)
	s.httpServer.Config.Handler = s.App.Handler
	s.httpServer.Start()

	var workers sync.WaitGroup
	if s.hasWorker {
		workers.Go(func() { s.App.Worker.Run(s.t.Context()) })
	}
	s.t.Cleanup(func() {
		s.httpServer.Close()
		workers.Wait()
		require.NoError(s.t, s.App.Close())
	})
}

// RunDueJobs runs every due job and requires that none fails.
func (s *Server) RunDueJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.Worker.RunDueJobs(s.t.Context()))
}

// WaitUntil polls condition, and fails the test when it stays false.
func (s *Server) WaitUntil(condition func() bool) {
	s.t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(s.t, time.Now().Before(deadline), "the condition is still false after %s", waitTimeout)
	}
}

// WaitForStatements waits until at least count running statements match the regular expression pattern.
func (s *Server) WaitForStatements(count int, pattern string) {
	s.t.Helper()
	s.WaitUntil(func() bool {
		var runningCount int
		require.NoError(s.t, s.DB.Get(&runningCount, `
			SELECT COUNT(*) FROM information_schema.processlist
			WHERE db = DATABASE() AND id <> CONNECTION_ID() AND info REGEXP ?`, pattern))
		return runningCount >= count
	})
}

// Logs returns everything that the server has logged.
func (s *Server) Logs() string {
	return s.logs.String()
}

func (s *Server) printErrorLogs() {
	for line := range strings.Lines(s.Logs()) {
		if s.t.Failed() && strings.Contains(line, `"level":"ERROR"`) {
			s.t.Log(line)
		}
	}
}

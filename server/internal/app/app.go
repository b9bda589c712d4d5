// Package app connects the server's parts, for the command and for the tests.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"
	_ "time/tzdata" // Projects name IANA time zones, which the host may lack.

	"github.com/jmoiron/sqlx"
	"github.com/redis/go-redis/v9"

	"tramo/server/internal/clock"
	"tramo/server/internal/config"
	"tramo/server/internal/events"
	"tramo/server/internal/filestore"
	"tramo/server/internal/httpapi"
	"tramo/server/internal/mail"
	"tramo/server/internal/metrics"
	"tramo/server/internal/queue"
	"tramo/server/internal/service"
	"tramo/server/internal/store"
	"tramo/server/internal/worker"
)

// App is one server process.
type App struct {
	Handler http.Handler
	Service *service.Service
	Worker  *worker.Worker
	Metrics *metrics.Metrics

	pool          *sqlx.DB
	redis         *redis.Client
	files         *filestore.Store
	stopMessaging context.CancelFunc
	messaging     sync.WaitGroup
}

// Open connects to MySQL, checks its schema, and starts publishing tasks and events. Redis does not
// have to be reachable.
func Open(ctx context.Context, cfg config.Config, clock clock.Clock, sender mail.Sender, logger *slog.Logger) (*App, error) {
	app := &App{}
	if err := app.openResources(ctx, cfg); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	database := store.New(app.pool)
	tasks := queue.New(app.redis, cfg.RedisNamespace, logger)
	broker := events.NewBroker(app.redis, cfg.RedisNamespace, database.ListActiveUserIDs, logger)
	app.Metrics = metrics.New(app.pool.DB)
	app.Service = service.New(service.Dependencies{
		Config: cfg,
		Clock:  clock,
		Logger: logger,
		Store:  database,
		Files:  app.files,
		Queue:  tasks,
		Events: broker,
		Mail:   sender,
	})
	app.Worker = worker.New(app.Service, tasks, app.redis, app.Metrics, logger)
	handler, err := httpapi.NewHandler(app.Service, cfg, app.Metrics, logger)
	if err != nil {
		return nil, errors.Join(err, app.Close())
	}
	app.Handler = handler

	// Requests and jobs that finish during a shutdown still publish, so only Close ends this context.
	messagingContext, stopMessaging := context.WithCancel(context.WithoutCancel(ctx))
	app.stopMessaging = stopMessaging
	app.messaging.Go(func() { tasks.Run(messagingContext) })
	app.messaging.Go(func() { broker.Run(messagingContext) })
	return app, nil
}

func (a *App) openResources(ctx context.Context, cfg config.Config) error {
	if _, err := config.ParseURL("REDIS_URL", cfg.RedisURL, "redis", "rediss"); err != nil {
		return err
	}
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.DialTimeout = 2 * time.Second
	redisOptions.ContextTimeoutEnabled = true
	a.redis = redis.NewClient(redisOptions)

	if a.files, err = filestore.Open(cfg.FilesDirectory); err != nil {
		return err
	}
	if a.pool, err = store.OpenPool(ctx, cfg.DatabaseURL, cfg.DatabaseMaxConnections); err != nil {
		return err
	}
	return store.New(a.pool).CheckSchema(ctx)
}

// Close ends the WebSockets and releases the connections. Stop the HTTP server and the worker first.
func (a *App) Close() error {
	if a.stopMessaging != nil {
		a.stopMessaging()
		a.messaging.Wait()
	}
	var errs []error
	if a.pool != nil {
		errs = append(errs, a.pool.Close())
	}
	if a.files != nil {
		errs = append(errs, a.files.Close())
	}
	if a.redis != nil {
		errs = append(errs, a.redis.Close())
	}
	return errors.Join(errs...)
}

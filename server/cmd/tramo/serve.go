package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"runtime/debug"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"tramo/server/internal/app"
	"tramo/server/internal/clock"
	"tramo/server/internal/config"
	"tramo/server/internal/mail"
)

const shutdownTimeout = 20 * time.Second

// GOGC and GOMEMLIMIT override these.
const (
	// The API's live heap is a few megabytes, which the default of 100 collects every few dozen requests.
	gcPercent = 300
	// memoryLimit keeps a worker under 400 MiB while a PDF volume is in memory.
	memoryLimit = 320 << 20
)

// components selects what a process runs.
type components struct {
	hasAPI    bool
	hasWorker bool
}

// runServer runs until ctx ends, then lets the running requests and jobs finish.
func runServer(ctx context.Context, environment map[string]string, selected components) error {
	cfg, err := config.Load(environment)
	if err != nil {
		return err
	}
	configureGarbageCollector(environment)
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: cfg.LogLevel}))
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})
	sender, err := mail.NewSMTPSender(cfg.SMTPURL, cfg.MailFrom)
	if err != nil {
		return err
	}
	application, err := app.Open(ctx, cfg, clock.System{}, sender, logger)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	if selected.hasAPI {
		group.Go(func() error { return serveHTTP(ctx, "api", cfg.ListenAddress, application.Handler, logger) })
	}
	if cfg.MetricsAddress != "" {
		group.Go(func() error {
			return serveHTTP(ctx, "metrics", cfg.MetricsAddress, application.Metrics.Handler(), logger)
		})
	}
	if selected.hasWorker {
		group.Go(func() error {
			logger.Info("worker started")
			application.Worker.Run(ctx)
			return nil
		})
	}
	return errors.Join(group.Wait(), application.Close())
}

func configureGarbageCollector(environment map[string]string) {
	if environment["GOGC"] == "" {
		debug.SetGCPercent(gcPercent)
	}
	if environment["GOMEMLIMIT"] == "" {
		debug.SetMemoryLimit(memoryLimit)
	}
}

func serveHTTP(ctx context.Context, name, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("open the %s listener: %w", name, err)
	}
	logger.Info("listening", "listener", name, "address", listener.Addr().String())
	server := &http.Server{
		Handler:           handler,
		MaxHeaderBytes:    32 << 10,
		ReadHeaderTimeout: 20 * time.Second,
		// Long enough for a photo, or a PDF volume, on a rural connection.
		ReadTimeout:  10 * time.Minute,
		WriteTimeout: 2 * time.Hour,
		IdleTimeout:  2 * time.Minute,
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}

	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		logger.Warn("closing the requests that outlasted the shutdown timeout", "listener", name)
		return server.Close()
	}
	return nil
}

// redisLogger keeps the messages of go-redis in the JSON log.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}

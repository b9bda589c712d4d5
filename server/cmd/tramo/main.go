// Command tramo is the Tramo server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"tramo/server/internal/config"
	"tramo/server/internal/store"
)

const usage = `usage: tramo <command>

  serve              Serve the API and run the background jobs
  serve --no-worker  Serve the API only
  worker             Run the background jobs only
  migrate            Apply the pending schema migrations
  reset-epoch        Make devices sync again, after the database was restored

Settings come from the environment; see docs/operation.md`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without waiting for the shutdown.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ())); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string) error {
	switch strings.Join(args, " ") {
	case "serve":
		return runServer(ctx, environment, components{hasAPI: true, hasWorker: true})
	case "serve --no-worker":
		return runServer(ctx, environment, components{hasAPI: true})
	case "worker":
		return runServer(ctx, environment, components{hasWorker: true})
	case "migrate":
		return migrateDatabase(ctx, environment)
	case "reset-epoch":
		return resetEpoch(ctx, environment)
	case "help", "--help", "-h":
		fmt.Println(usage)
		return nil
	default:
		return errors.New(usage)
	}
}

func migrateDatabase(ctx context.Context, environment map[string]string) error {
	cfg, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	return store.Migrate(ctx, cfg.DatabaseURL)
}

func resetEpoch(ctx context.Context, environment map[string]string) error {
	cfg, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	pool, err := store.OpenPool(ctx, cfg.DatabaseURL, 1)
	if err != nil {
		return err
	}
	defer pool.Close()
	return store.New(pool).ResetEpoch(ctx, time.Now())
}

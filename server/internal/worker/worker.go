// Package worker runs the background jobs.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"tramo/server/internal/metrics"
	"tramo/server/internal/queue"
	"tramo/server/internal/service"
)

const (
	requeueInterval   = 10 * time.Second
	taskCheckInterval = 100 * time.Millisecond
	shutdownTimeout   = 10 * time.Second
)

// Worker takes tasks from Redis and runs their jobs.
type Worker struct {
	service *service.Service
	jobs    []job
	queue   *queue.Queue
	redis   redis.UniversalClient
	metrics *metrics.Metrics
	logger  *slog.Logger
}

// New returns a Worker, which takes no tasks until Run.
func New(s *service.Service, q *queue.Queue, redisClient redis.UniversalClient, m *metrics.Metrics, logger *slog.Logger) *Worker {
	return &Worker{service: s, jobs: listJobs(s), queue: q, redis: redisClient, metrics: m, logger: logger}
}

// Run processes tasks until ctx ends, then waits up to shutdownTimeout for the running jobs.
func (w *Worker) Run(ctx context.Context) {
	var group sync.WaitGroup
	for _, job := range w.jobs {
		group.Go(func() { w.consumeTasks(ctx, job) })
	}
	group.Go(func() { w.runPeriodically(ctx, "requeue", requeueInterval, w.enqueueDueJobs) })
	group.Go(func() { w.runPeriodically(ctx, "expired rows", time.Hour, w.service.DeleteExpiredRows) })
	group.Go(func() { w.runPeriodically(ctx, "unused files", 24*time.Hour, w.service.RemoveUnusedFiles) })
	group.Wait()
}

// RunDueJobs runs every due job once, in the calling goroutine and without Redis.
func (w *Worker) RunDueJobs(ctx context.Context) error {
	return w.visitDueJobs(ctx, func(job job, id string) error { return w.runJob(ctx, job, id) })
}

func (w *Worker) enqueueDueJobs(ctx context.Context) error {
	return w.visitDueJobs(ctx, func(job job, id string) error {
		w.queue.Enqueue(job.kind, id)
		return nil
	})
}

func (w *Worker) visitDueJobs(ctx context.Context, visit func(job job, id string) error) error {
	var errs []error
	for _, job := range w.jobs {
		ids, err := job.listDue(ctx)
		errs = append(errs, err)
		w.metrics.SetDueJobCount(string(job.kind), len(ids))
		for _, id := range ids {
			errs = append(errs, visit(job, id))
		}
	}
	return errors.Join(errs...)
}

// consumeTasks gives each kind its own asynq server, since a server has one concurrency limit.
func (w *Worker) consumeTasks(ctx context.Context, job job) {
	server := asynq.NewServerFromRedisClient(w.redis, asynq.Config{
		Concurrency:       job.concurrency,
		Queues:            map[string]int{w.queue.Name(job.kind): 1},
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{w.logger},
		LogLevel:          asynq.WarnLevel,
	})
	err := server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		id := string(task.Payload())
		if err := w.runJob(ctx, job, id); err != nil {
			w.logger.Error("job failed", "kind", job.kind, "id", id, "error", err)
		}
		// The row, not asynq, schedules the retry.
		return nil
	}))
	if err != nil {
		w.logger.Error("worker did not start", "kind", job.kind, "error", err)
		return
	}
	<-ctx.Done()
	server.Shutdown()
}

func (w *Worker) runJob(ctx context.Context, job job, id string) error {
	ctx, cancel := context.WithTimeout(ctx, job.timeout)
	defer cancel()
	start := time.Now()
	err := job.run(ctx, id)
	w.metrics.ObserveJob(string(job.kind), err, time.Since(start))
	return err
}

func (w *Worker) runPeriodically(ctx context.Context, name string, interval time.Duration, run func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		if err := run(ctx); err != nil && ctx.Err() == nil {
			w.logger.Error("periodic task failed", "task", name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }

// Package queue tells the workers, through Redis, that a MySQL row awaits them. A lost task only
// delays its job, since the workers periodically enqueue every row that is due.
package queue

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// Kind is a type of job. Each kind has its own queue and concurrency limit.
type Kind string

// The kinds of job.
const (
	KindMail             Kind = "mail"
	KindRendition        Kind = "rendition"
	KindDeliverable      Kind = "deliverable"
	KindLargeDeliverable Kind = "large-deliverable"
	KindDeletion         Kind = "deletion"
)

const (
	bufferSize = 4096
	// A uniqueness lock expires by itself. A task id would block its row forever after a worker
	// crash, because asynq keeps the id of an archived task.
	uniquenessTTL = time.Minute
	// maxTaskDuration replaces asynq's default of 30 minutes; each job has its own, shorter timeout.
	maxTaskDuration = 6 * time.Hour
)

type task struct {
	kind Kind
	id   string
}

// Queue sends tasks to Redis in the background.
type Queue struct {
	client    *asynq.Client
	namespace string
	logger    *slog.Logger
	buffer    chan task
}

// New returns a Queue, which sends nothing until Run.
func New(redisClient redis.UniversalClient, namespace string, logger *slog.Logger) *Queue {
	return &Queue{
		client:    asynq.NewClientFromRedisClient(redisClient),
		namespace: namespace,
		logger:    logger,
		buffer:    make(chan task, bufferSize),
	}
}

// Name returns the name in Redis of the queue for kind.
func (q *Queue) Name(kind Kind) string {
	return q.namespace + ":" + string(kind)
}

// Enqueue asks for the job of row id. It never blocks: when the buffer is full it drops the task.
func (q *Queue) Enqueue(kind Kind, id string) {
	select {
	case q.buffer <- task{kind, id}:
	default:
	}
}

// Run sends the buffered tasks until ctx ends.
func (q *Queue) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case next := <-q.buffer:
			_, err := q.client.EnqueueContext(ctx, asynq.NewTask(string(next.kind), []byte(next.id)),
				asynq.Queue(q.Name(next.kind)), asynq.Unique(uniquenessTTL), asynq.MaxRetry(0), asynq.Timeout(maxTaskDuration))
			if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) && ctx.Err() == nil {
				q.logger.Warn("enqueue failed", "kind", next.kind, "id", next.id, "error", err)
			}
		}
	}
}

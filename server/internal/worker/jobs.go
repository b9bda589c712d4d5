package worker

import (
	"context"
	"runtime"
	"time"

	"tramo/server/internal/queue"
	"tramo/server/internal/service"
)

// job is a kind of background work. Its state is a MySQL row, which also schedules its retries.
type job struct {
	kind        queue.Kind
	concurrency int
	timeout     time.Duration
	// run can be called more than once for an id, also concurrently.
	run func(ctx context.Context, id string) error
	// listDue returns the rows that are waiting or stalled.
	listDue func(ctx context.Context) ([]string, error)
}

func listJobs(s *service.Service) []job {
	return []job{
		{kind: queue.KindMail, concurrency: 4, timeout: service.MailTimeout, run: s.SendMail, listDue: s.ListDueMailIDs},
		// Decoding is CPU-bound, and half of the cores stay free for requests.
		{kind: queue.KindRendition, concurrency: max(1, runtime.GOMAXPROCS(0)/2), timeout: time.Minute, run: s.CreateRenditions, listDue: s.ListDueRenditionIDs},
		{kind: queue.KindDeliverable, concurrency: 2, timeout: service.DeliverableTimeout, run: s.GenerateDeliverable, listDue: s.ListDueDeliverableIDs},
		{kind: queue.KindLargeDeliverable, concurrency: 1, timeout: service.DeliverableTimeout, run: s.GenerateDeliverable, listDue: s.ListDueLargeDeliverableIDs},
		{kind: queue.KindDeletion, concurrency: 1, timeout: time.Hour, run: s.DeleteAccount, listDue: s.ListDueDeletionIDs},
	}
}

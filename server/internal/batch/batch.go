// Package batch groups concurrent work, so that its items can share a fixed cost such as a commit.
package batch

import "sync"

// Group runs items of one key together. An item never waits for others to arrive: batches form only
// from the items that arrive while all runners of their key are busy.
type Group[T any] struct {
	maxBatchSize   int
	maxRunnerCount int
	run            func(items []T)

	mutex  sync.Mutex
	queues map[string]*queue[T]
}

type queue[T any] struct {
	waiting     []entry[T]
	runnerCount int
}

type entry[T any] struct {
	item T
	done chan struct{}
}

// NewGroup returns a Group that calls run from at most maxRunnerCount goroutines per key.
func NewGroup[T any](maxBatchSize, maxRunnerCount int, run func(items []T)) *Group[T] {
	return &Group[T]{maxBatchSize: maxBatchSize, maxRunnerCount: maxRunnerCount, run: run, queues: map[string]*queue[T]{}}
}

// Submit returns once the batch that holds item has run.
func (g *Group[T]) Submit(key string, item T) {
	done := make(chan struct{})
	g.mutex.Lock()
	if g.queues[key] == nil {
		g.queues[key] = &queue[T]{}
	}
	q := g.queues[key]
	q.waiting = append(q.waiting, entry[T]{item, done})
	if q.runnerCount < g.maxRunnerCount {
		q.runnerCount++
		go g.runBatches(key)
	}
	g.mutex.Unlock()
	<-done
}

func (g *Group[T]) runBatches(key string) {
	for entries := g.takeBatch(key); len(entries) > 0; entries = g.takeBatch(key) {
		items := make([]T, len(entries))
		for index, entry := range entries {
			items[index] = entry.item
		}
		g.run(items)
		for _, entry := range entries {
			close(entry.done)
		}
	}
}

// takeBatch retires the calling runner when nothing waits.
func (g *Group[T]) takeBatch(key string) []entry[T] {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	q := g.queues[key]
	size := min(len(q.waiting), g.maxBatchSize)
	entries := q.waiting[:size]
	q.waiting = q.waiting[size:]
	if size == 0 {
		if q.runnerCount--; q.runnerCount == 0 {
			delete(g.queues, key)
		}
	}
	return entries
}

// Package memory bounds what image decoding and PDF painting hold at once in one process.
package memory

import (
	"context"
	"fmt"

	"golang.org/x/sync/semaphore"
)

// BudgetBytes holds one full PDF volume, and leaves room for the records of the running jobs.
const BudgetBytes = 225_000_000

var budget = semaphore.NewWeighted(BudgetBytes)

type reservationKey struct{}

// WithReservation calls run once sizeBytes of the budget are free; a size above the budget runs alone.
// A nested call with the context of run does not wait, since it could wait for its own caller.
func WithReservation(ctx context.Context, sizeBytes int64, run func(ctx context.Context) error) error {
	if ctx.Value(reservationKey{}) != nil {
		return run(ctx)
	}
	sizeBytes = min(sizeBytes, BudgetBytes)
	if err := budget.Acquire(ctx, sizeBytes); err != nil {
		return fmt.Errorf("wait for %d bytes of the memory budget: %w", sizeBytes, err)
	}
	defer budget.Release(sizeBytes)
	return run(context.WithValue(ctx, reservationKey{}, true))
}

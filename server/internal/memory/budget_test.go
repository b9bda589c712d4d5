package memory_test

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"tramo/server/internal/memory"
)

func doNothing(context.Context) error { return nil }

func TestReservationWaitsWhileTheBudgetIsInUse(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		otherCtx, cancel := context.WithTimeout(t.Context(), time.Hour)
		defer cancel()

		err := memory.WithReservation(t.Context(), memory.BudgetBytes, func(context.Context) error {
			return memory.WithReservation(otherCtx, 1, doNothing)
		})

		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestNestedReservationDoesNotWaitForItsCaller(t *testing.T) {
	err := memory.WithReservation(t.Context(), memory.BudgetBytes, func(ctx context.Context) error {
		return memory.WithReservation(ctx, 1, doNothing)
	})

	assert.NoError(t, err)
}

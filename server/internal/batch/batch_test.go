package batch

import (
	"sync"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

func TestItemsThatArriveDuringABatchFormTheNextOnes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		var batches [][]int
		group := NewGroup(3, 1, func(items []int) {
			<-release
			batches = append(batches, items)
		})
		var submissions sync.WaitGroup
		for item := range 5 {
			submissions.Go(func() { group.Submit("project", item) })
			synctest.Wait()
		}

		close(release)
		submissions.Wait()

		assert.Equal(t, [][]int{{0}, {1, 2, 3}, {4}}, batches)
	})
}

func TestBusyKeyDoesNotDelayAnother(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		defer close(release)
		hasRun := false
		group := NewGroup(3, 1, func(items []func()) { items[0]() })
		go group.Submit("busy", func() { <-release })
		synctest.Wait()

		group.Submit("other", func() { hasRun = true })

		assert.True(t, hasRun)
	})
}

func TestIdleKeyIsRemoved(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		group := NewGroup(3, 2, func([]int) {})

		group.Submit("project", 1)
		synctest.Wait()

		assert.Empty(t, group.queues)
	})
}

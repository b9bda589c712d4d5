package httpapi_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

const oneDay = 24 * time.Hour

// startProject starts a server with one project and returns its administrator.
func startProject(t *testing.T, options ...apitest.Option) (*apitest.Server, *apitest.Client, model.ID) {
	t.Helper()
	server := apitest.NewServer(t, options...)
	admin := server.Register("Ana Ruiz")
	return server, admin, admin.CreateProject().ID
}

// callConcurrently invokes call count times at once and returns the results.
func callConcurrently[T any](count int, call func(index int) T) []T {
	results := make([]T, count)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() { results[index] = call(index) })
	}
	group.Wait()
	return results
}

func countSuccesses(responses []apitest.Response) int {
	successCount := 0
	for _, response := range responses {
		if response.StatusCode < http.StatusMultipleChoices {
			successCount++
		}
	}
	return successCount
}

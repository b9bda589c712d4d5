package main

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func TestMain(m *testing.M) {
	apitest.Main(m)
}

func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

// fetchWhenListening returns the status and body of the first response from the URL.
func fetchWhenListening(t *testing.T, url string) (int, string) {
	t.Helper()
	for deadline := time.Now().Add(time.Minute); ; time.Sleep(10 * time.Millisecond) {
		response, err := http.Get(url)
		if err == nil {
			body, err := io.ReadAll(response.Body)
			require.NoError(t, err)
			require.NoError(t, response.Body.Close())
			return response.StatusCode, string(body)
		}
		require.True(t, time.Now().Before(deadline), "GET %s: %v", url, err)
	}
}

// startServe runs the serve command, and requires that it stops without an error at the end of the test.
func startServe(t *testing.T) (apiURL, metricsURL string) {
	t.Helper()
	environment := apitest.NewEnvironment(t, apitest.AcquireDatabase(t))
	environment["LISTEN_ADDRESS"], environment["METRICS_ADDRESS"] = findFreeAddress(t), findFreeAddress(t)
	result := make(chan error, 1)
	go func() { result <- runCommand(t.Context(), []string{"serve"}, environment) }()
	t.Cleanup(func() { require.NoError(t, <-result) })
	return "http://" + environment["LISTEN_ADDRESS"], "http://" + environment["METRICS_ADDRESS"]
}

func TestMetricsAreServedOnTheirOwnListenerOnly(t *testing.T) {
	apiURL, metricsURL := startServe(t)

	status, _ := fetchWhenListening(t, apiURL+"/metrics")
	_, metrics := fetchWhenListening(t, metricsURL+"/metrics")

	require.Equal(t, http.StatusNotFound, status)
	require.Contains(t, metrics, `tramo_http_request_duration_seconds_count{route="unmatched",status="404"} 1`)
}

func TestServeRejectsAnUnmigratedDatabase(t *testing.T) {
	environment := apitest.NewEnvironment(t, apitest.CreateDatabase(t))

	require.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, environment), "tramo migrate")
}

func TestMigrateSucceedsOnAMigratedDatabase(t *testing.T) {
	environment := map[string]string{"DATABASE_URL": apitest.AcquireDatabase(t)}

	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, environment))
}

func TestResetEpochChangesTheEpochThatDevicesSee(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.Register("Ana Ruiz")
	before := apitest.Decode[model.ProjectList](user.Get("/projects")).Epoch

	require.NoError(t, runCommand(t.Context(), []string{"reset-epoch"}, map[string]string{"DATABASE_URL": server.Config.DatabaseURL}))

	require.NotEqual(t, before, apitest.Decode[model.ProjectList](user.Get("/projects")).Epoch)
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	address := findFreeAddress(t)
	ctx, stop := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		stop()
		waitUntilNotListening(address)
		_, _ = io.WriteString(w, "finished")
	})
	result := make(chan error, 1)
	go func() { result <- serveHTTP(ctx, "api", address, handler, slog.New(slog.DiscardHandler)) }()

	_, body := fetchWhenListening(t, "http://"+address)

	require.Equal(t, "finished", body)
	require.NoError(t, <-result)
}

func waitUntilNotListening(address string) {
	for {
		connection, err := net.Dial("tcp", address)
		if err != nil {
			return
		}
		_ = connection.Close()
		time.Sleep(10 * time.Millisecond)
	}
}

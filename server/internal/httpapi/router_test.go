package httpapi_test

import (
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/config"
	"tramo/server/internal/model"
)

// withUnresponsiveRedis points the server at a listener that accepts connections and never answers.
func withUnresponsiveRedis(t *testing.T) apitest.Option {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	// The test's context ends before the server stops, which then does not wait for a timeout.
	go func() {
		<-t.Context().Done()
		_ = listener.Close()
	}()
	return apitest.WithConfig(func(cfg *config.Config) { cfg.RedisURL = "redis://" + listener.Addr().String() })
}

func TestUnknownRouteIsAProblem(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).Anonymous().Get("/missing").RequireProblem(model.ProblemCodeNotFound)
}

func TestHeadIsAuthorizedAndAnsweredLikeGet(t *testing.T) {
	f := newPopulatedFixture(t)
	viewer := f.server.Anonymous()

	require.Equal(t, http.StatusOK, viewer.Send(http.MethodHead, f.sharePath, nil).StatusCode)
	require.Equal(t, http.StatusUnauthorized, viewer.Send(http.MethodHead, "/files/"+*f.job.FileKey, nil).StatusCode)
}

func TestMalformedBodyIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	for _, body := range []string{"", "{", "[]", "null", "<html>"} {
		client.Post("/auth/login", strings.NewReader(body)).RequireProblem(model.ProblemCodeInvalidRequest)
	}
}

func TestMalformedIDIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).Register("Ana Ruiz")

	user.Put("/projects/señal", apitest.NewProjectInput()).RequireProblem(model.ProblemCodeInvalidRequest)
	user.Put("/projects/"+model.NewID(), apitest.NewProjectInput(), apitest.WithOperationID("1")).RequireProblem(model.ProblemCodeInvalidRequest)
}

func TestSchemaViolationNamesTheFieldAndTheLimit(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).Register("Ana Ruiz")

	response := user.Put("/me", model.ProfileInput{DisplayName: strings.Repeat("🚧", 101), Language: model.LanguageEn})

	expected := []model.FieldError{{Field: "displayName", Code: model.FieldErrorCodeTooLong, Limit: new(100.0)}}
	require.Equal(t, &expected, response.RequireProblem(model.ProblemCodeValidationFailed).Errors)
}

// countingReader yields spaces without end.
type countingReader struct {
	byteCount int
}

func (r *countingReader) Read(buffer []byte) (int, error) {
	for index := range buffer {
		buffer[index] = ' '
	}
	r.byteCount += len(buffer)
	return len(buffer), nil
}

func TestOversizedBodyIsRejectedWithoutReadingPastTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.Register("Ana Ruiz")
	const limit = 4 << 20

	for contentLength, maxReadBytes := range map[int64]int{limit + 1: 0, -1: limit + 1} {
		body := &countingReader{}
		request := httptest.NewRequest(http.MethodPut, "/me", io.NopCloser(body))
		request.ContentLength = contentLength
		request.Header.Set("Authorization", "Bearer "+user.Session.AccessToken)
		response := httptest.NewRecorder()

		server.App.Handler.ServeHTTP(response, request)

		require.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
		require.LessOrEqual(t, body.byteCount, maxReadBytes)
	}
}

func TestLargeJSONResponseIsCompressed(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).Register("Ana Ruiz")
	for range 10 {
		user.CreateProject()
	}

	response := user.Get("/projects", apitest.WithHeader("Accept-Encoding", "gzip"))

	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestCORSAllowsOnlyTheConfiguredOrigins(t *testing.T) {
	t.Parallel()
	const allowedOrigin = "https://app.example.com"
	server := apitest.NewServer(t, apitest.WithConfig(func(cfg *config.Config) { cfg.CORSAllowedOrigins = []string{allowedOrigin} }))

	for origin, expected := range map[string]string{allowedOrigin: allowedOrigin, "https://other.example.com": ""} {
		response := server.Anonymous().Send(http.MethodOptions, "/me", nil,
			apitest.WithHeader("Origin", origin), apitest.WithHeader("Access-Control-Request-Method", http.MethodPut))
		require.Equal(t, expected, response.Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestRequestIDOfTheResponseIsInTheLog(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requestID := server.Anonymous().Get("/healthz").Header.Get("X-Request-Id")

	server.WaitUntil(func() bool { return strings.Contains(server.Logs(), `"requestId":"`+requestID+`"`) })
}

func TestRequestsAndLocalEventsWorkWhileRedisIsUnresponsive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithoutWorker(), withUnresponsiveRedis(t))
	user := server.Register("Ana Ruiz")
	socket := user.OpenSocket()

	server.Anonymous().Get("/readyz").RequireSuccess()
	require.Empty(t, readEventsUntil(t, socket, user.CreateProject().ID))
}

func TestJobQueuedWithoutRedisRunsOnceAWorkerCanReachIt(t *testing.T) {
	t.Parallel()
	var redisURL string
	captureRedisURL := apitest.WithConfig(func(cfg *config.Config) { redisURL = cfg.RedisURL })
	server := apitest.NewServer(t, apitest.WithoutWorker(), captureRedisURL, withUnresponsiveRedis(t))
	sendCodeRequest(server, "ana@example.com").RequireSuccess()

	server.StartInstance(apitest.WithConfig(func(cfg *config.Config) { cfg.RedisURL = redisURL }))

	server.WaitUntil(func() bool { return hasMail(server, "ana@example.com") })
}

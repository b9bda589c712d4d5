package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/config"
	"tramo/server/internal/model"
)

func exhaustPasswordAttempts(server *apitest.Server, email string) {
	for range 20 {
		sendLogin(server, email, "wrong password").RequireProblem(model.ProblemCodeInvalidCredentials)
	}
}

func sendCodeRequest(server *apitest.Server, email string, options ...apitest.RequestOption) apitest.Response {
	return server.Anonymous().Post("/auth/code", model.CodeRequest{Email: email, Language: model.LanguageEn}, options...)
}

func withIPAddressLimit(trustedProxyCount int) apitest.Option {
	return apitest.WithConfig(func(cfg *config.Config) { cfg.AuthRequestsPerMinute, cfg.TrustedProxyCount = 1, trustedProxyCount })
}

func TestFailedLoginsBlockThePasswordUntilTheWindowEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Register("Ana Ruiz").User.Email
	exhaustPasswordAttempts(server, email)

	blocked := sendLogin(server, email, apitest.Password)
	blocked.RequireProblem(model.ProblemCodeRateLimited)
	require.NotEmpty(t, blocked.Header.Get("Retry-After"))

	server.Clock.Advance(15 * time.Minute)
	sendLogin(server, email, apitest.Password).RequireSuccess()
}

func TestFailedLoginsAreLimitedForAnUnknownEmailToo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	exhaustPasswordAttempts(server, "ana@example.com")

	sendLogin(server, "ana@example.com", "wrong password").RequireProblem(model.ProblemCodeRateLimited)
}

func TestFailedLoginsDoNotBlockTheSignInLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Register("Ana Ruiz").User.Email
	exhaustPasswordAttempts(server, email)

	sendLinkToken(server, server.RequestCode(email).Token).RequireSuccess()
}

func TestSuccessfulLoginsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Register("Ana Ruiz").User.Email

	for range 25 {
		sendLogin(server, email, apitest.Password).RequireSuccess()
	}
}

func TestConcurrentCodeRequestsForOneEmailStopAtFive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	responses := callConcurrently(8, func(int) apitest.Response { return sendCodeRequest(server, "ana@example.com") })

	require.Equal(t, 5, countSuccesses(responses))
}

func TestCodeRequestsForOneEmailStopAt20ADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 20 {
		sendCodeRequest(server, "ana@example.com").RequireSuccess()
		server.Clock.Advance(30 * time.Minute)
	}

	sendCodeRequest(server, "ana@example.com").RequireProblem(model.ProblemCodeRateLimited)
}

func TestIPAddressLimitIgnoresForwardedForWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withIPAddressLimit(0))

	var lastStatus int
	// The third request is over the limit even when a window ends after the first.
	for _, ipAddress := range []string{"192.0.2.1", "192.0.2.2", "192.0.2.3"} {
		lastStatus = sendCodeRequest(server, apitest.NewEmail(), apitest.WithHeader("X-Forwarded-For", ipAddress)).StatusCode
	}

	require.Equal(t, http.StatusTooManyRequests, lastStatus)
}

func TestIPAddressLimitSeparatesTheClientsOfATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withIPAddressLimit(1))

	for _, ipAddress := range []string{"192.0.2.1", "192.0.2.2", "192.0.2.3"} {
		sendCodeRequest(server, apitest.NewEmail(), apitest.WithHeader("X-Forwarded-For", ipAddress)).RequireSuccess()
	}
}

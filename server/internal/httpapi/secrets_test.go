package httpapi_test

import (
	"net/http"
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

// readLogs returns the logs once they have the line of every earlier request.
func readLogs(server *apitest.Server) string {
	requestID := server.Anonymous().Get("/healthz").Header.Get("X-Request-Id")
	server.WaitUntil(func() bool { return strings.Contains(server.Logs(), requestID) })
	return server.Logs()
}

func TestSignInSecretsNeverReachTheLogs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.Register("Ana Ruiz")
	secrets := server.RequestCode(user.User.Email)

	user.Get("/auth/open?token=" + secrets.Token).RequireSuccess()
	user.Get("/auth/open?token=" + strings.Repeat(secrets.Token, 10)).RequireProblem(model.ProblemCodeInvalidRequest)
	sendLinkToken(server, strings.Repeat(secrets.Token, 10)).RequireProblem(model.ProblemCodeValidationFailed)
	sendCode(server, user.User.Email, secrets.Code).RequireSuccess()
	sendLogin(server, apitest.NewEmail(), apitest.Password).RequireProblem(model.ProblemCodeInvalidCredentials)
	sendRefresh(server, user.Session).RequireSuccess()
	require.NoError(t, user.OpenSocket().Close())
	server.WaitUntil(func() bool { return strings.Contains(server.Logs(), "GET /events") })

	logs := readLogs(server)
	for _, secret := range []string{secrets.Token, apitest.Password, user.Session.AccessToken, user.Session.RefreshToken} {
		require.NotContains(t, logs, secret)
	}
	// Timestamps and ids can hold the same digits within a longer word.
	require.NotRegexp(t, `[^\w.]`+secrets.Code+`\W`, logs)
}

func TestShareTokensNeverReachTheLogs(t *testing.T) {
	f := newPopulatedFixture(t)
	viewer := f.server.Anonymous()

	viewer.Get(f.sharePath).RequireSuccess()
	viewer.Get(getTokenPath(f.sharePath) + "/photos/" + f.record.Photos[0].ID).RequireSuccess()
	viewer.Get(getTokenPath(f.sharePath) + "/photos/malformed")
	viewer.Get(getTokenPath(f.sharePath) + "/unknown-route")
	viewer.Send(http.MethodDelete, f.sharePath, nil)

	logs := readLogs(f.server)
	require.Contains(t, logs, "GET /shared/{token}/files/{key}")
	require.NotContains(t, logs, path.Base(getTokenPath(f.sharePath)))
}

func TestDatabaseHoldsNoUsableSecret(t *testing.T) {
	f := newPopulatedFixture(t)
	token := f.server.RequestCode(f.admin.User.Email).Token

	for _, secret := range []string{token, apitest.Password, f.admin.Session.RefreshToken, path.Base(getTokenPath(f.sharePath))} {
		require.Empty(t, f.server.FindInDatabase(secret))
	}
}

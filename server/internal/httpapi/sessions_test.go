package httpapi_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/config"
	"tramo/server/internal/model"
)

func sendRefresh(server *apitest.Server, session model.Session) apitest.Response {
	return server.Anonymous().Post("/auth/refresh", model.RefreshRequest{RefreshToken: session.RefreshToken})
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithConfig(func(cfg *config.Config) { cfg.AccessTokenTTL = time.Hour }))
	user := server.Register("Ana Ruiz")
	server.Clock.Advance(2 * time.Hour)
	user.Get("/me").RequireProblem(model.ProblemCodeUnauthorized)

	user.Session = apitest.Decode[model.Session](sendRefresh(server, user.Session))

	user.Get("/me").RequireSuccess()
}

func TestLostRefreshResponseCanBeRetriedDaysLater(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.Register("Ana Ruiz").Session
	sendRefresh(server, session).RequireSuccess()
	server.Clock.Advance(14 * oneDay)

	retried := apitest.Decode[model.Session](sendRefresh(server, session))

	sendRefresh(server, retried).RequireSuccess()
}

func TestEveryResponseToConcurrentRefreshesIsUsable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.Register("Ana Ruiz").Session

	responses := callConcurrently(5, func(int) apitest.Response { return sendRefresh(server, session) })

	for _, response := range responses {
		sendRefresh(server, apitest.Decode[model.Session](response)).RequireSuccess()
	}
}

func TestReusingATokenAfterItsSuccessorRevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	device := server.Register("Ana Ruiz")
	otherDevice := device.SignInAgain()
	second := apitest.Decode[model.Session](sendRefresh(server, device.Session))
	third := apitest.Decode[model.Session](sendRefresh(server, second))

	sendRefresh(server, device.Session).RequireProblem(model.ProblemCodeInvalidRefreshToken)

	sendRefresh(server, third).RequireProblem(model.ProblemCodeInvalidRefreshToken)
	server.NewClient(third).Get("/me").RequireProblem(model.ProblemCodeUnauthorized)
	otherDevice.Get("/me").RequireSuccess()
}

func TestRefreshTokenLasts90Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.Register("Ana Ruiz").Session

	server.Clock.Advance(89 * oneDay)
	successor := apitest.Decode[model.Session](sendRefresh(server, session))
	server.Clock.Advance(2 * oneDay)

	sendRefresh(server, session).RequireProblem(model.ProblemCodeInvalidRefreshToken)
	sendRefresh(server, successor).RequireSuccess()
}

func TestAccessAndRefreshTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.Register("Ana Ruiz").Session
	swapped := model.Session{AccessToken: session.RefreshToken, RefreshToken: session.AccessToken}

	server.NewClient(swapped).Get("/me").RequireProblem(model.ProblemCodeUnauthorized)
	sendRefresh(server, swapped).RequireProblem(model.ProblemCodeInvalidRefreshToken)
}

func TestLogoutRevokesBothTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.Register("Ana Ruiz")

	server.Anonymous().Post("/auth/logout", model.RefreshRequest{RefreshToken: user.Session.RefreshToken}).RequireSuccess()

	user.Get("/me").RequireProblem(model.ProblemCodeUnauthorized)
	sendRefresh(server, user.Session).RequireProblem(model.ProblemCodeInvalidRefreshToken)
}

func TestPasswordChangeRevokesOnlyTheOtherDevices(t *testing.T) {
	t.Parallel()
	device := apitest.NewServer(t).Register("Ana Ruiz")
	otherDevice := device.SignInAgain()

	device.Put("/me/password", model.PasswordInput{CurrentPassword: apitest.Password, NewPassword: "a new password"}).RequireSuccess()

	device.Get("/me").RequireSuccess()
	otherDevice.Get("/me").RequireProblem(model.ProblemCodeUnauthorized)
}

func TestPasswordChangeRequiresTheCurrentPassword(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).Register("Ana Ruiz")

	response := user.Put("/me/password", model.PasswordInput{CurrentPassword: "wrong password", NewPassword: "a new password"})

	response.RequireFieldError("currentPassword", model.FieldErrorCodeInvalid)
}

func TestPasswordChangeDoesNotUndoAConcurrentReset(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithoutWorker())
	device := server.Register("Ana Ruiz")
	token := server.RequestCode(device.User.Email).Token
	change := model.PasswordInput{CurrentPassword: apitest.Password, NewPassword: "changed password"}
	// Both requests wait for this lock, the change after it has verified the old password.
	lock := server.DB.MustBegin()
	defer lock.Rollback()
	lock.MustExec(`UPDATE users SET language = language WHERE id = ?`, device.User.ID)
	var requests sync.WaitGroup
	requests.Go(func() { sendPasswordReset(server, token, "reset password") })
	server.WaitForStatements(1, `FROM users.*FOR UPDATE`)
	requests.Go(func() { device.Put("/me/password", change) })
	server.WaitForStatements(2, `FROM users.*FOR UPDATE`)

	require.NoError(t, lock.Commit())
	requests.Wait()

	sendLogin(server, device.User.Email, "reset password").RequireSuccess()
}

func TestProfileKeepsUnicodeAndDropsExtraWhiteSpace(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).Register("Ana Ruiz")

	user.Put("/me", model.ProfileInput{DisplayName: "  Íñigo\n ሰላም 🚧 ", Language: model.LanguageEs}).RequireSuccess()

	require.Equal(t, "Íñigo ሰላም 🚧", apitest.Decode[model.User](user.Get("/me")).DisplayName)
}

func TestProfileRejectsABlankName(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).Register("Ana Ruiz")

	user.Put("/me", model.ProfileInput{DisplayName: "  ", Language: model.LanguageEn}).RequireFieldError("displayName", model.FieldErrorCodeRequired)
}

package httpapi_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/mail"
	"tramo/server/internal/model"
)

var errMailServerDown = errors.New("connection refused")

func hasMail(server *apitest.Server, recipient string) bool {
	_, isFound := server.Inbox.Take(recipient, "")
	return isFound
}

func TestWorkerSendsMailThroughRedis(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	sendCodeRequest(server, "ana@example.com").RequireSuccess()

	server.WaitUntil(func() bool { return hasMail(server, "ana@example.com") })
}

func TestInvitationUsesTheLanguageOfTheRecipient(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t)
	user := server.Register("Luis Mora")
	user.Put("/me", model.ProfileInput{DisplayName: "Luis Mora", Language: model.LanguageEs}).RequireSuccess()

	admin.Invite(projectID, model.RoleAgent, user.User.Email)

	require.Equal(t, "Ana Ruiz te invitó a Route 15 upkeep en Tramo", server.WaitForMail(user.User.Email).Subject)
}

func TestFailedMailIsRetriedAfterADelay(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t, apitest.WithoutWorker())
	admin.Invite(projectID, model.RoleAgent, "luis@example.com")
	server.Inbox.SetFailure(errMailServerDown)
	// The fourth failure sets a delay of 80 seconds.
	for range 4 {
		server.Clock.Advance(time.Hour)
		server.SendDueMail()
	}
	server.Inbox.SetFailure(nil)

	server.SendDueMail()
	require.False(t, hasMail(server, "luis@example.com"))

	server.Clock.Advance(2 * time.Minute)
	server.SendDueMail()
	require.True(t, hasMail(server, "luis@example.com"))
}

func TestMailIsNotRetriedForARejectedRecipient(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t, apitest.WithoutWorker())
	admin.Invite(projectID, model.RoleAgent, "luis@example.com")
	server.Inbox.SetFailure(mail.ErrRecipientRejected)
	server.SendDueMail()
	server.Inbox.SetFailure(nil)

	server.Clock.Advance(time.Hour)
	server.SendDueMail()

	require.False(t, hasMail(server, "luis@example.com"))
}

func TestSignInMailIsNotSentAnHourLate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithoutWorker())
	sendCodeRequest(server, "ana@example.com").RequireSuccess()

	server.Clock.Advance(time.Hour)
	server.SendDueMail()

	require.False(t, hasMail(server, "ana@example.com"))
}

package httpapi_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func renameProject(admin *apitest.Client, projectID model.ID) {
	admin.Put("/projects/"+projectID, newNamedProjectInput(model.NewID())).RequireSuccess()
}

// readEventsUntil returns the project ids of the events that precede the first one of projectID.
func readEventsUntil(t *testing.T, socket *websocket.Conn, projectID model.ID) []model.ID {
	t.Helper()
	var precedingIDs []model.ID
	for {
		var event model.ServerEvent
		require.NoError(t, socket.ReadJSON(&event))
		require.Equal(t, model.ServerEventTypeProjectChanged, event.Type)
		if event.ProjectID == projectID {
			return precedingIDs
		}
		precedingIDs = append(precedingIDs, event.ProjectID)
	}
}

// readAllEvents returns the project ids of the events for every change so far. It relies on two marker
// projects: the second is changed after the flush that carried the first.
func readAllEvents(t *testing.T, client *apitest.Client, socket *websocket.Conn) []model.ID {
	t.Helper()
	var projectIDs []model.ID
	for range 2 {
		markerID := model.NewID()
		client.Put("/projects/"+markerID, apitest.NewProjectInput()).RequireSuccess()
		projectIDs = append(projectIDs, readEventsUntil(t, socket, markerID)...)
	}
	return projectIDs
}

func TestSocketReportsAChangeToAMember(t *testing.T) {
	t.Parallel()
	_, admin, projectID := startProject(t)
	agent := admin.AddMember(projectID, model.RoleAgent, "Luis Mora")
	socket := agent.OpenSocket()
	readAllEvents(t, agent, socket)

	renameProject(admin, projectID)

	require.Contains(t, readAllEvents(t, agent, socket), projectID)
}

func TestSocketReportsAChangeMadeOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherInstance := server.StartInstance()
	server.WaitForEventSubscriptions(2)
	user := server.Register("Ana Ruiz")
	socket := otherInstance.NewClient(user.Session).OpenSocket()

	require.Empty(t, readEventsUntil(t, socket, user.CreateProject().ID))
}

func TestSocketReportsAnInvitationToItsRecipient(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t)
	user := server.Register("Luis Mora")
	socket := user.OpenSocket()

	admin.Invite(projectID, model.RoleAgent, user.User.Email)

	require.Contains(t, readAllEvents(t, user, socket), projectID)
}

func TestSocketReportsTheRemovalOfAMemberAndNothingAfterIt(t *testing.T) {
	t.Parallel()
	_, admin, projectID := startProject(t)
	agent := admin.AddMember(projectID, model.RoleAgent, "Luis Mora")
	socket := agent.OpenSocket()
	readAllEvents(t, agent, socket)

	sendRemoval(admin, agent).RequireSuccess()
	require.Contains(t, readAllEvents(t, agent, socket), projectID)

	renameProject(admin, projectID)
	require.NotContains(t, readAllEvents(t, agent, socket), projectID)
}

func TestSocketOfARevokedSessionClosesInsteadOfReporting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	device := server.Register("Ana Ruiz")
	socket := device.OpenSocket()
	device.Post("/auth/logout", model.RefreshRequest{RefreshToken: device.Session.RefreshToken}).RequireSuccess()

	device.SignInAgain().CreateProject()

	_, _, err := socket.ReadMessage()
	require.True(t, websocket.IsCloseError(err, websocket.ClosePolicyViolation), "error: %v", err)
}

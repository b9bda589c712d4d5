package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func sendRoleChange(actor, member *apitest.Client, previousRole, role model.Role) apitest.Response {
	return actor.Put("/memberships/"+member.MembershipID+"/role", model.RoleInput{Role: role, PreviousRole: previousRole})
}

func sendRemoval(actor, member *apitest.Client, options ...apitest.RequestOption) apitest.Response {
	return actor.Delete("/memberships/"+member.MembershipID, options...)
}

func listMembersByID(admin *apitest.Client, projectID model.ID) map[model.ID]model.Membership {
	memberships := map[model.ID]model.Membership{}
	for _, membership := range apitest.Decode[model.MembershipList](admin.Get("/projects/" + projectID + "/members")).Memberships {
		memberships[membership.ID] = membership
	}
	return memberships
}

func TestRegisteringAcceptsTheInvitationOfTheEmail(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t)
	invitation := admin.Invite(projectID, model.RoleSupervisor, " Luis@Example.com ")

	server.RegisterEmail("luis@example.com", "Luis Mora")

	membership := listMembersByID(admin, projectID)[invitation.ID]
	require.Equal(t, model.MembershipStatusActive, membership.Status)
	require.Equal(t, new("Luis Mora"), membership.DisplayName)
}

func TestListingProjectsAcceptsTheInvitationOfASignedInUser(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t)
	user := server.Register("Luis Mora")

	admin.Invite(projectID, model.RoleSupervisor, user.User.Email)

	require.Equal(t, model.RoleSupervisor, listProjects(user)[0].Role)
}

func TestInvitationDoesNotRevealWhetherTheAccountExists(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t)

	invitation := admin.Invite(projectID, model.RoleAgent, server.Register("Luis Mora").User.Email)

	listed := listMembersByID(admin, projectID)[invitation.ID]
	require.Equal(t, invitation, listed)
	require.Nil(t, listed.UserID)
	require.Nil(t, listed.DisplayName)
}

func TestInvitingAnActiveMemberIsRejected(t *testing.T) {
	t.Parallel()
	_, admin, projectID := startProject(t)

	response := admin.Post("/projects/"+projectID+"/invitations", model.InvitationInput{Email: admin.User.Email, Role: model.RoleAgent})

	response.RequireProblem(model.ProblemCodeAlreadyMember)
}

func TestCanceledInvitationGrantsNothing(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t)
	invitation := admin.Invite(projectID, model.RoleAgent, "luis@example.com")

	admin.Delete("/memberships/" + invitation.ID).RequireSuccess()

	require.Empty(t, listProjects(server.RegisterEmail("luis@example.com", "Luis Mora")))
}

func TestResendSendsTheInvitationAgain(t *testing.T) {
	t.Parallel()
	server, admin, projectID := startProject(t)
	invitation := admin.Invite(projectID, model.RoleAgent, "luis@example.com")
	first := server.WaitForMail("luis@example.com")

	admin.Post("/memberships/"+invitation.ID+"/resend", nil).RequireSuccess()

	require.Equal(t, first, server.WaitForMail("luis@example.com"))
}

func TestRemovedMemberCanBeInvitedAgain(t *testing.T) {
	t.Parallel()
	_, admin, projectID := startProject(t)
	agent := admin.AddMember(projectID, model.RoleAgent, "Luis Mora")
	sendRemoval(admin, agent).RequireSuccess()
	require.Empty(t, listProjects(agent))

	admin.Invite(projectID, model.RoleAgent, agent.User.Email)

	require.Equal(t, agent.MembershipID, listProjects(agent)[0].MembershipID)
}

func TestLeavingAProjectCanBeReplayed(t *testing.T) {
	t.Parallel()
	_, admin, projectID := startProject(t)
	agent := admin.AddMember(projectID, model.RoleAgent, "Luis Mora")
	operationID := apitest.WithOperationID(model.NewID())
	sendRemoval(agent, agent, operationID).RequireSuccess()

	replay := apitest.Decode[model.Membership](sendRemoval(agent, agent, operationID))

	require.Equal(t, model.MembershipStatusRemoved, replay.Status)
}

func TestRoleChangeFromAStaleRoleIsAConflict(t *testing.T) {
	t.Parallel()
	_, admin, projectID := startProject(t)
	member := admin.AddMember(projectID, model.RoleSupervisor, "Luis Mora")

	sendRoleChange(admin, member, model.RoleAgent, model.RoleAdmin).RequireProblem(model.ProblemCodeConflict)
}

func TestLastAdministratorCanNeitherLeaveNorBeDemoted(t *testing.T) {
	t.Parallel()
	_, admin, projectID := startProject(t)
	admin.Invite(projectID, model.RoleAdmin, "not-signed-in@example.com")

	sendRemoval(admin, admin).RequireProblem(model.ProblemCodeLastAdministrator)
	sendRoleChange(admin, admin, model.RoleAdmin, model.RoleAgent).RequireProblem(model.ProblemCodeLastAdministrator)
}

func TestConcurrentRequestsLeaveOneAdministrator(t *testing.T) {
	t.Parallel()
	first := apitest.NewServer(t).Register("Ana Ruiz")

	for range 10 {
		second := first.AddMember(first.CreateProject().ID, model.RoleAdmin, "Luis Mora")
		requests := []func() apitest.Response{
			func() apitest.Response { return sendRemoval(first, first) },
			func() apitest.Response { return sendRoleChange(second, second, model.RoleAdmin, model.RoleAgent) },
		}

		responses := callConcurrently(len(requests), func(index int) apitest.Response { return requests[index]() })

		require.Equal(t, 1, countSuccesses(responses))
	}
}

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func sendDeletionRequest(user *apitest.Client) apitest.Response {
	return user.Post("/me/deletion-request", nil)
}

// deleteAccount requests the deletion and runs the jobs of day 28.
func (f *populatedFixture) deleteAccount(user *apitest.Client) {
	sendDeletionRequest(user).RequireSuccess()
	f.server.SendDueMail()
	f.server.Clock.Advance(28 * oneDay)
	f.server.RunDueJobs()
}

// requireErased requires that remove takes every one of texts out of the database and the files.
func requireErased(t *testing.T, server *apitest.Server, texts []string, remove func()) {
	t.Helper()
	find := func(text string) []string { return append(server.FindInDatabase(text), server.FindInFiles(text)...) }
	for _, text := range texts {
		require.NotEmpty(t, find(text), "%q is not stored before the deletion", text)
	}
	remove()
	for _, text := range texts {
		require.Empty(t, find(text), "%q remains", text)
	}
}

func TestDeletionPreviewCountsTheAffectedDataPerProject(t *testing.T) {
	f := newPopulatedFixture(t)
	f.agent.CreateRecord(f.newDraftInput())

	preview := apitest.Decode[model.DeletionPreview](f.agent.Get("/me/deletion-preview"))

	expected := model.DeletionImpact{ProjectID: f.projectID, ProjectName: "Route 15 upkeep", RecordCount: 2, PhotoCount: 1, DeliverableCount: 1}
	require.Equal(t, []model.DeletionImpact{expected}, preview.Projects)
	require.WithinDuration(t, f.server.Clock.Now().Add(28*oneDay), preview.DeletesAt, time.Hour)
}

func TestDeletionPreviewIncludesAFormerProjectThatHoldsRecords(t *testing.T) {
	f := newPopulatedFixture(t)
	sendRemoval(f.admin, f.agent).RequireSuccess()

	preview := apitest.Decode[model.DeletionPreview](f.agent.Get("/me/deletion-preview"))

	require.Len(t, preview.Projects, 1)
	require.Equal(t, 1, preview.Projects[0].RecordCount)
}

func TestSoleAdministratorMustTransferTheRoleBeforeDeletion(t *testing.T) {
	f := newRecordFixture(t)

	problem := sendDeletionRequest(f.admin).RequireProblem(model.ProblemCodeSoleAdministrator)
	require.Equal(t, &[]model.ID{f.projectID}, problem.ProjectIds)

	sendRoleChange(f.admin, f.supervisor, model.RoleSupervisor, model.RoleAdmin).RequireSuccess()
	sendDeletionRequest(f.admin).RequireSuccess()
}

func TestConcurrentDeletionRequestsLeaveOneAdministrator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 5 {
		first := server.Register("Ana Ruiz")
		admins := []*apitest.Client{first, first.AddMember(first.CreateProject().ID, model.RoleAdmin, "Luis Mora")}

		responses := callConcurrently(2, func(index int) apitest.Response { return sendDeletionRequest(admins[index]) })

		require.Equal(t, 1, countSuccesses(responses))
	}
}

func TestDeletionRequestEndsEveryWayToSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.Register("Ana Ruiz")
	otherDevice, email := user.SignInAgain(), user.User.Email

	sendDeletionRequest(user).RequireSuccess()

	otherDevice.Get("/me").RequireProblem(model.ProblemCodeUnauthorized)
	sendRefresh(server, otherDevice.Session).RequireProblem(model.ProblemCodeInvalidRefreshToken)
	sendLogin(server, email, apitest.Password).RequireProblem(model.ProblemCodeForbidden)
	sendLinkToken(server, server.RequestCode(email).Token).RequireProblem(model.ProblemCodeForbidden)
}

func TestDeletionRequestEndsTheMembershipsAtOnce(t *testing.T) {
	f := newRecordFixture(t)

	sendDeletionRequest(f.agent).RequireSuccess()

	require.Equal(t, model.MembershipStatusRemoved, listMembersByID(f.admin, f.projectID)[f.agent.MembershipID].Status)
}

func TestDeletionNoticeHasTheCountsAndTheDate(t *testing.T) {
	f := newPopulatedFixture(t)
	// In Mexico City it is still 28 February.
	f.server.Clock.Set(time.Date(2030, time.March, 1, 2, 0, 0, 0, time.UTC))

	sendDeletionRequest(f.agent).RequireSuccess()

	notice := f.server.WaitForMail(f.admin.User.Email)
	require.Equal(t, "Luis Mora’s data in Route 15 upkeep will be deleted on 28 March 2030", notice.Subject)
	require.Contains(t, notice.Text, "Records: 1\nPhotos: 1\nDeliverables: 1\n")
}

func TestRecordsStayUntilDay28(t *testing.T) {
	f := newPopulatedFixture(t)
	sendDeletionRequest(f.agent).RequireSuccess()

	f.server.Clock.Advance(28*oneDay - time.Hour)
	require.NoError(t, f.server.App.Service.DeleteAccount(t.Context(), f.agent.User.ID))

	require.Equal(t, f.record, f.admin.GetRecord(f.record.ID))
}

func TestDeletionOfAnAgentLeavesNothingInTheDatabaseOrTheFiles(t *testing.T) {
	f := newPopulatedFixture(t)
	f.supervisor.Return(f.record, "Measure it again")
	agent := f.agent.User
	texts := []string{agent.ID, agent.Email, agent.DisplayName, confidentialNote, "Measure it again", f.record.Photos[0].ID, f.record.Photos[0].Sha256}

	requireErased(t, f.server, texts, func() { f.deleteAccount(f.agent) })
}

func TestDeletionOfAReviewerRemovesTheirNameFromTheRecordsOfOthers(t *testing.T) {
	f := newPopulatedFixture(t)
	f.editRecord(f.supervisor.Return(f.record, "Measure it again"), f.newDraftInput()).RequireSuccess()
	f.admin.Exclude(f.supervisor.Approve(f.agent.CreateRecord(f.newInput())).ID, "Duplicate")
	reviewer := f.supervisor.User
	f.supervisor.Put("/me", model.ProfileInput{DisplayName: "Sofía Ibarra", Language: model.LanguageEs}).RequireSuccess()

	requireErased(t, f.server, []string{reviewer.Email, reviewer.DisplayName, "Sofía Ibarra"}, func() { f.deleteAccount(f.supervisor) })

	require.Equal(t, model.RecordStatusReturned, f.agent.GetRecord(f.record.ID).Status)
}

func TestDeletionKeepsTheRecordsAndDeliverablesOfOthers(t *testing.T) {
	f := newPopulatedFixture(t)
	record := f.submitWithStoredPhoto(f.supervisor, "Another note")
	job := f.addFinishedJob(model.QueryFilters{AuthorIds: &[]model.ID{f.supervisor.User.ID}})

	f.deleteAccount(f.agent)

	require.Equal(t, record, f.admin.GetRecord(record.ID))
	require.Equal(t, f.jpeg, f.admin.Get("/files/"+*record.Photos[0].RemoteKey).Body)
	f.admin.Get("/files/" + *job.FileKey).RequireSuccess()
}

func TestDeletionWithdrawsTheDeliverablesThatHoldTheRecords(t *testing.T) {
	f := newPopulatedFixture(t)

	f.deleteAccount(f.agent)

	require.NotNil(t, f.getDeliverable(f.job.ID).WithdrawnAt)
	require.Empty(t, f.server.FindInFiles(f.job.ID))
	require.Equal(t, http.StatusGone, f.server.Anonymous().Get(f.sharePath).StatusCode)
}

func TestOtherDevicesDropTheDeletedRecordsAndMembership(t *testing.T) {
	f := newPopulatedFixture(t)
	cursor := f.admin.Pull(f.projectID, "").Cursor

	f.deleteAccount(f.agent)

	require.ElementsMatch(t, []model.Tombstone{
		{Entity: model.TombstoneEntityRecord, ID: f.record.ID},
		{Entity: model.TombstoneEntityMembership, ID: f.agent.MembershipID},
	}, f.admin.Pull(f.projectID, cursor).Tombstones)
}

func TestOtherDevicesDropTheNameOnTheJobsOfADeletedUser(t *testing.T) {
	f := newPopulatedFixture(t)
	cursor := f.admin.Pull(f.projectID, "").Cursor

	f.deleteAccount(f.supervisor)

	jobs := f.admin.Pull(f.projectID, cursor).DeliverableJobs
	require.Len(t, jobs, 1)
	require.Empty(t, jobs[0].CreatedByName)
}

func TestDeletionJobCanRunConcurrentlyAndAgain(t *testing.T) {
	f := newPopulatedFixture(t)
	sendDeletionRequest(f.agent).RequireSuccess()
	f.server.Clock.Advance(28 * oneDay)
	runJob := func() error { return f.server.App.Service.DeleteAccount(t.Context(), f.agent.User.ID) }

	var group errgroup.Group
	group.Go(runJob)
	group.Go(runJob)

	require.NoError(t, group.Wait())
	require.NoError(t, runJob())
	require.Empty(t, f.server.FindInDatabase(f.agent.User.ID))
}

func TestEmailCanRegisterAgainAfterTheDeletion(t *testing.T) {
	f := newPopulatedFixture(t)
	f.deleteAccount(f.agent)

	require.Empty(t, listProjects(f.server.RegisterEmail(f.agent.User.Email, "Luis Mora")))
}

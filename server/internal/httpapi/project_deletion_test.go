package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func TestProjectWithRecordsOfOthersCannotBeDeleted(t *testing.T) {
	f := newRecordFixture(t)
	f.agent.CreateRecord(f.newDraftInput())

	f.admin.Delete("/projects/" + f.projectID).RequireProblem(model.ProblemCodeProjectHasRecords)
}

func TestDeletedProjectLeavesOnlyItsID(t *testing.T) {
	base := newRecordFixture(t)
	base.agent = base.admin
	f := populateProject(base)

	f.admin.Delete(f.getProjectPath()).RequireSuccess()

	require.Empty(t, f.server.FindInFiles(f.projectID))
	require.Equal(t, []string{"project_sequences.project_id"}, f.server.FindInDatabase(f.projectID))
}

func TestQueuedEditDoesNotCreateADeletedProjectAgain(t *testing.T) {
	t.Parallel()
	_, admin, projectID := startProject(t)
	admin.Delete("/projects/" + projectID).RequireSuccess()

	admin.Put("/projects/"+projectID, apitest.NewProjectInput()).RequireProblem(model.ProblemCodeNotFound)
}

func TestProjectDeletionNeverDeletesAConcurrentRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithoutWorker())

	for range 5 {
		f := createRecordFixture(t, server)
		requests := []func() apitest.Response{
			func() apitest.Response { return f.agent.Put("/records/"+model.NewID(), f.newInput()) },
			func() apitest.Response { return f.admin.Delete("/projects/" + f.projectID) },
		}

		responses := callConcurrently(len(requests), func(index int) apitest.Response { return requests[index]() })

		require.Equal(t, 1, countSuccesses(responses))
	}
}

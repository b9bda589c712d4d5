package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func listProjects(client *apitest.Client) []model.ProjectAccess {
	return apitest.Decode[model.ProjectList](client.Get("/projects")).Projects
}

func newNamedProjectInput(name string) model.ProjectInput {
	input := apitest.NewProjectInput()
	input.Name = name
	return input
}

func TestCreatorOfAProjectIsItsAdministrator(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).Register("Ana Ruiz")

	project := user.CreateProject()

	require.Equal(t, []model.ProjectAccess{{Project: project, MembershipID: user.MembershipID, Role: model.RoleAdmin}}, listProjects(user))
}

func TestProjectListIsAnEmptyArrayForANewUser(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).Register("Ana Ruiz").Get("/projects")

	require.Contains(t, string(response.Body), `"projects":[]`)
}

func TestEditingAProjectKeepsItsReportSettings(t *testing.T) {
	t.Parallel()
	_, admin, projectID := startProject(t)
	path := "/projects/" + projectID
	settings := model.ReportSettings{
		Language:       model.LanguageEs,
		PaperSize:      model.ReportSettingsPaperSizeA4,
		ContractorName: "Caminos del Bajío",
		SignOffs:       []model.SignOff{{Role: model.SignOffRolePrepared, Name: "Ana Ruiz", Title: "Residente"}},
	}
	admin.Put(path+"/report-settings", settings).RequireSuccess()

	admin.Put(path, newNamedProjectInput("Route 57")).RequireSuccess()

	project := listProjects(admin)[0].Project
	require.Equal(t, "Route 57", project.Name)
	require.Equal(t, settings, project.ReportSettings)
}

func TestSaveProjectNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).Register("Ana Ruiz")

	for _, testCase := range []struct {
		field  string
		code   model.FieldErrorCode
		change func(*model.ProjectInput)
	}{
		{"name", model.FieldErrorCodeRequired, func(input *model.ProjectInput) { input.Name = " " }},
		{"contractNumber", model.FieldErrorCodeRequired, func(input *model.ProjectInput) { input.ContractNumber = "" }},
		{"kmStart", model.FieldErrorCodeBelowMinimum, func(input *model.ProjectInput) { input.KmStart = new(-1.0) }},
		{"kmEnd", model.FieldErrorCodeBelowMinimum, func(input *model.ProjectInput) { input.KmStart, input.KmEnd = new(9.0), new(8.0) }},
		{"timeZone", model.FieldErrorCodeInvalid, func(input *model.ProjectInput) { input.TimeZone = "America/Tramo" }},
		{"timeZone", model.FieldErrorCodeInvalid, func(input *model.ProjectInput) { input.TimeZone = "Local" }},
	} {
		input := apitest.NewProjectInput()
		testCase.change(&input)
		user.Put("/projects/"+model.NewID(), input).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestReplayReturnsTheOriginalOutcomeAndUndoesNoLaterEdit(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).Register("Ana Ruiz")
	path, operationID := "/projects/"+model.NewID(), apitest.WithOperationID(model.NewID())
	original := user.Put(path, newNamedProjectInput("First"), operationID).RequireSuccess()
	user.Put(path, newNamedProjectInput("Second")).RequireSuccess()

	replay := user.Put(path, newNamedProjectInput("First"), operationID)

	require.JSONEq(t, string(original.Body), string(replay.Body))
	require.Equal(t, "Second", listProjects(user)[0].Project.Name)
}

func TestConcurrentDuplicatesOfAnOperationShareOneOutcome(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).Register("Ana Ruiz")
	path, operationID := "/projects/"+model.NewID(), apitest.WithOperationID(model.NewID())

	responses := callConcurrently(10, func(int) apitest.Response { return user.Put(path, apitest.NewProjectInput(), operationID) })

	for _, response := range responses {
		require.Equal(t, listProjects(user), []model.ProjectAccess{apitest.Decode[model.ProjectAccess](response)})
	}
}

func TestOperationIDOfAnotherUserReturnsNothingOfTheirs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path, operationID := "/projects/"+model.NewID(), apitest.WithOperationID(model.NewID())
	server.Register("Ana Ruiz").Put(path, apitest.NewProjectInput(), operationID).RequireSuccess()

	server.Register("Luis Mora").Put(path, apitest.NewProjectInput(), operationID).RequireProblem(model.ProblemCodeForbidden)
}

func TestRejectedOperationCanSucceedLater(t *testing.T) {
	t.Parallel()
	_, admin, projectID := startProject(t)
	member := admin.AddMember(projectID, model.RoleAgent, "Luis Mora")
	path, operationID := "/projects/"+projectID, apitest.WithOperationID(model.NewID())
	member.Put(path, apitest.NewProjectInput(), operationID).RequireProblem(model.ProblemCodeForbidden)

	sendRoleChange(admin, member, model.RoleAgent, model.RoleAdmin).RequireSuccess()

	member.Put(path, apitest.NewProjectInput(), operationID).RequireSuccess()
}

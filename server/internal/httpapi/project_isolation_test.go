package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

// These tests use an administrator of both projects, so that only the mismatch of ids is wrong.
func newTwoProjectFixture(t *testing.T) (f *recordFixture, otherProjectID model.ID) {
	t.Helper()
	f = newRecordFixture(t)
	return f, f.admin.CreateProject().ID
}

func TestEntityCannotMoveToAnotherProject(t *testing.T) {
	f, otherProjectID := newTwoProjectFixture(t)
	queryID := model.NewID()
	f.admin.Put("/saved-queries/"+queryID, model.SavedQueryInput{ProjectID: f.projectID, Name: "All"}).RequireSuccess()
	draft := f.admin.CreateRecord(f.newDraftInput())
	otherVersion := f.admin.CreateTemplate(otherProjectID, "Sign", f.version.Fields[1])
	recordInput := f.server.NewRecordInput(otherProjectID, otherVersion.ID, model.FieldValues{})
	recordInput.UpdatedAt = &draft.UpdatedAt

	for path, input := range map[string]any{
		"/catalogs/" + f.catalog.ID:          model.CatalogInput{ProjectID: otherProjectID, Name: "Moved", Items: newCatalogItems(1)},
		"/templates/" + f.version.TemplateID: apitest.NewTemplateInput(otherProjectID, "Moved"),
		"/template-versions/" + f.version.ID: model.TemplateVersionInput{TemplateID: otherVersion.TemplateID, Fields: otherVersion.Fields},
		"/saved-queries/" + queryID:          model.SavedQueryInput{ProjectID: otherProjectID, Name: "Moved"},
		"/records/" + draft.ID:               recordInput,
	} {
		f.admin.Put(path, input).RequireProblem(model.ProblemCodeForbidden)
	}
}

func TestRecordCannotUseVersionOfAnotherProject(t *testing.T) {
	f, otherProjectID := newTwoProjectFixture(t)
	input := f.newInput()
	input.ProjectID = otherProjectID

	f.admin.Put("/records/"+model.NewID(), input).RequireFieldError("templateVersionId", model.FieldErrorCodeInvalid)
}

func TestVersionCannotUseCatalogOfAnotherProject(t *testing.T) {
	f, otherProjectID := newTwoProjectFixture(t)
	field := f.version.Fields[0]
	field.CatalogID = new(f.admin.CreateCatalog(otherProjectID, "Other").ID)

	f.publishVersion(model.NewID(), nil, field).RequireFieldError("fields.severity.catalogId", model.FieldErrorCodeInvalid)
}

func TestRecordCannotListPhotoOfAnotherRecord(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInputWithPhoto(f.jpeg)
	f.admin.CreateRecord(input)

	f.agent.Put("/records/"+model.NewID(), input).RequireFieldError("values.photos", model.FieldErrorCodeDuplicate)
}

func TestPhotoCannotBeUploadedThroughAnotherRecord(t *testing.T) {
	f := newRecordFixture(t)
	other := f.admin.CreateRecord(f.newInputWithPhoto(f.jpeg))
	own := f.agent.CreateRecord(f.newInput())

	f.agent.UploadPhoto(own.ID, other.Photos[0].ID, f.jpeg).RequireProblem(model.ProblemCodeNotFound)
}

func TestQueryFiltersDoNotReachAnotherProject(t *testing.T) {
	f, otherProjectID := newTwoProjectFixture(t)
	f.agent.CreateRecord(f.newInput())
	filters := model.QueryFilters{TemplateIds: &[]model.ID{f.version.TemplateID}, AuthorIds: &[]model.ID{f.agent.User.ID}}

	result := apitest.Decode[model.QueryResult](f.admin.Post("/queries/run", model.QueryRequest{ProjectID: otherProjectID, Filters: filters}))

	assert.Equal(t, model.QueryResult{Records: []model.Record{}}, result)
}

func TestCursorOfAnotherProjectRequiresSnapshot(t *testing.T) {
	f, otherProjectID := newTwoProjectFixture(t)

	f.admin.GetChanges(f.projectID, f.admin.Pull(otherProjectID, "").Cursor).RequireProblem(model.ProblemCodeCursorExpired)
}

func TestRemovedAgentCanResendAfterNewInvitation(t *testing.T) {
	f := newRecordFixture(t)
	path, operation, input := "/records/"+model.NewID(), apitest.WithOperationID(model.NewID()), f.newInput()
	sendRemoval(f.admin, f.agent).RequireSuccess()
	f.agent.Put(path, input, operation).RequireProblem(model.ProblemCodeForbidden)

	f.admin.Invite(f.projectID, model.RoleAgent, f.agent.User.Email)
	f.agent.Get("/projects").RequireSuccess()

	f.agent.Put(path, input, operation).RequireSuccess()
}

func TestReplayByRemovedSupervisorRevealsNoLaterChange(t *testing.T) {
	f := newRecordFixture(t)
	record := f.agent.CreateRecord(f.newInput())
	path, operation := "/records/"+record.ID+"/review", apitest.WithOperationID(model.NewID())
	input := model.ReviewInput{Decision: model.ReviewInputDecisionApprove, UpdatedAt: record.UpdatedAt}
	original := f.supervisor.Post(path, input, operation).RequireSuccess()
	sendRemoval(f.admin, f.supervisor).RequireSuccess()
	f.admin.Exclude(record.ID, "Duplicate")

	replay := f.supervisor.Post(path, input, operation)

	assert.JSONEq(t, string(original.Body), string(replay.Body))
}

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func TestSubmittedRecordHasDerivedProperties(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInput()
	input.Values["position"] = model.FieldValue{Position: &model.Position{Lat: 19.4326077, Lng: -99.13}}

	record := f.agent.CreateRecord(input)

	assert.Equal(t, model.RecordStatusSubmitted, record.Status)
	assert.Equal(t, "Pothole · High", record.Title)
	assert.Equal(t, "Luis Mora", record.AuthorName)
	assert.Equal(t, 1, record.TemplateVersion)
	assert.Equal(t, []*float64{new(19.4326077), new(-99.13)}, []*float64{record.Lat, record.Lng})
	assert.Equal(t, record, f.supervisor.GetRecord(record.ID))
}

func TestRecordNumberIsAssignedAtFirstSubmission(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.agent.CreateRecord(f.newDraftInput())
	first := f.agent.CreateRecord(f.newInput())
	second := decodeRecord(f.editRecord(draft, f.newInput()))
	resubmitted := decodeRecord(f.editRecord(f.supervisor.Return(first, "Again"), f.newInput()))

	assert.Nil(t, draft.RecordNumber)
	assert.Equal(t, []int{1, 2, 1}, []int{*first.RecordNumber, *second.RecordNumber, *resubmitted.RecordNumber})
}

func TestSubmissionRequiresRequiredFields(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInput()
	clear(input.Values)

	f.agent.Put("/records/"+model.NewID(), input).RequireFieldError("values.severity", model.FieldErrorCodeRequired)
}

func TestDraftMayBeIncomplete(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newDraftInput()
	clear(input.Values)

	assert.Equal(t, model.RecordStatusDraft, f.agent.CreateRecord(input).Status)
}

func TestServerRecomputesFormula(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInput()
	input.Values["length"] = model.FieldValue{Number: new(1.1)}
	input.Values["area"] = model.FieldValue{Number: new(999.0)}

	assert.Equal(t, new(3.85), f.agent.CreateRecord(input).Values["area"].Number)
}

func TestTextIsStoredUnchanged(t *testing.T) {
	f := newRecordFixture(t)
	const text = "Señal dañada ሰላም 🚧 '\"\\ ? %s <b>&\x00"
	input := f.newInput()
	input.Values["note"] = model.FieldValue{Text: new(text)}
	f.agent.CreateRecord(input)

	assert.Equal(t, text, *f.supervisor.Pull(f.projectID, "").Records[0].Values["note"].Text)
}

func TestUnknownCatalogCodeIsRejected(t *testing.T) {
	f := newRecordFixture(t)
	for _, code := range []string{"medium", "HIGH", "high "} {
		input := f.newInput()
		input.Values["severity"] = apitest.Choose(code)

		f.agent.Put("/records/"+model.NewID(), input).RequireFieldError("values.severity", model.FieldErrorCodeUnknownCatalogItem)
	}
}

func TestItemDeactivatedWhileOfflineIsAccepted(t *testing.T) {
	f := newRecordFixture(t)
	f.saveCatalogItems(model.CatalogItemInput{Code: "high", Label: "High", Active: false}).RequireSuccess()

	assert.Equal(t, model.RecordStatusSubmitted, f.agent.CreateRecord(f.newInput()).Status)
}

func TestCatalogEditDoesNotAlterApprovedRecord(t *testing.T) {
	f := newRecordFixture(t)
	approved := f.supervisor.Approve(f.agent.CreateRecord(f.newInput()))

	f.saveCatalogItems(model.CatalogItemInput{Code: "high", Label: "Critical", Active: true}).RequireSuccess()

	assert.Equal(t, approved, f.agent.GetRecord(approved.ID))
}

func TestRecordIsValidatedAgainstItsOwnVersionOfArchivedTemplate(t *testing.T) {
	f := newRecordFixture(t)
	depth := model.Field{Key: "depth", Label: "Depth", Type: model.FieldTypeNumber, Required: true, Order: 7}
	f.admin.PublishVersion(f.version.TemplateID, append(f.version.Fields, depth)...)
	template := apitest.NewTemplateInput(f.projectID, "Pothole")
	template.Archived = true
	f.admin.Put("/templates/"+f.version.TemplateID, template).RequireSuccess()

	assert.Equal(t, 1, f.agent.CreateRecord(f.newInput()).TemplateVersion)
}

func TestRecordCannotMoveToAnotherVersion(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.agent.CreateRecord(f.newDraftInput())
	input := f.newInput()
	input.TemplateVersionID = f.admin.PublishVersion(f.version.TemplateID, f.version.Fields...).ID

	f.editRecord(draft, input).RequireFieldError("templateVersionId", model.FieldErrorCodeInvalid)
}

func TestConcurrentReplaysCreateOneRecord(t *testing.T) {
	f := newRecordFixture(t)
	path, operationID, input := "/records/"+model.NewID(), model.NewID(), f.newInputWithPhoto(f.jpeg)

	responses := callConcurrently(10, func(int) apitest.Response { return f.agent.Put(path, input, apitest.WithOperationID(operationID)) })

	stored := f.agent.Pull(f.projectID, "").Records
	require.Len(t, stored, 1)
	for _, response := range responses {
		assert.Equal(t, stored[0], decodeRecord(response))
	}
}

func TestReplayReturnsOriginalOutcomeAfterReview(t *testing.T) {
	f := newRecordFixture(t)
	path, operation, input := "/records/"+model.NewID(), apitest.WithOperationID(model.NewID()), f.newInput()
	original := decodeRecord(f.agent.Put(path, input, operation))
	f.supervisor.Return(original, "Add a photo")

	assert.Equal(t, original, decodeRecord(f.agent.Put(path, input, operation)))
}

func TestStaleEditIsConflictWithServerCopy(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.agent.CreateRecord(f.newDraftInput())
	current := decodeRecord(f.editRecord(draft, f.newDraftInput()))

	problem := f.editRecord(draft, f.newDraftInput()).RequireProblem(model.ProblemCodeConflict)

	assert.Equal(t, &current, problem.Record)
}

func TestOneOfConcurrentEditsWins(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.agent.CreateRecord(f.newDraftInput())

	statusCodes := callConcurrently(4, func(int) int { return f.editRecord(draft, f.newDraftInput()).StatusCode })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statusCodes)
}

func TestUpdatedAtIncreasesWhenServerClockGoesBack(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.agent.CreateRecord(f.newDraftInput())
	f.server.Clock.Advance(-time.Hour)

	assert.True(t, decodeRecord(f.editRecord(draft, f.newDraftInput())).UpdatedAt.After(draft.UpdatedAt))
}

func TestSubmittedAndApprovedRecordsAreLocked(t *testing.T) {
	f := newRecordFixture(t)
	submitted := f.agent.CreateRecord(f.newInput())
	f.editRecord(submitted, f.newInput()).RequireProblem(model.ProblemCodeRecordLocked)

	f.editRecord(f.supervisor.Approve(submitted), f.newDraftInput()).RequireProblem(model.ProblemCodeRecordLocked)
}

func TestOfflineRecordKeepsDeviceTime(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInput()
	input.CreatedAt = input.CreatedAt.AddDate(0, 0, -14).UTC().Truncate(time.Millisecond)

	record := f.agent.CreateRecord(input)

	assert.Equal(t, input.CreatedAt, record.CreatedAt)
	assert.Nil(t, record.HasClockError)
}

func TestImplausibleDeviceTimeIsReplacedAndFlagged(t *testing.T) {
	f := newRecordFixture(t)
	for _, yearOffset := range []int{9, -25} {
		input := f.newInput()
		input.CreatedAt = input.CreatedAt.AddDate(yearOffset, 0, 0)

		record := f.agent.CreateRecord(input)

		assert.Equal(t, record.ReceivedAt, record.CreatedAt)
		assert.Equal(t, new(true), record.HasClockError)
	}
}

func TestWrongDeviceClocksCauseNoConflict(t *testing.T) {
	f := newRecordFixture(t)
	record := f.agent.CreateRecord(f.newDraftInput())
	for _, year := range []int{2035, 2001} {
		input := f.newDraftInput()
		input.CreatedAt = time.Date(year, time.March, 1, 0, 0, 0, 0, time.UTC)
		input.Km = new(float64(year))
		record = decodeRecord(f.editRecord(record, input))
	}

	assert.Equal(t, new(2001.0), record.Km)
}

func TestRecordThatServerLacksIsCreated(t *testing.T) {
	f := newRecordFixture(t)
	lost := model.Record{ID: model.NewID(), UpdatedAt: f.server.Clock.Now()}

	assert.Equal(t, lost.ID, decodeRecord(f.editRecord(lost, f.newInput())).ID)
}

func TestDeletedDraftIsNotCreatedAgain(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.agent.CreateRecord(f.newDraftInput())
	f.agent.Delete("/records/" + draft.ID).RequireSuccess()

	f.editRecord(draft, f.newInput()).RequireProblem(model.ProblemCodeNotFound)
}

func TestDraftEditedOnAnotherDeviceIsNotDeleted(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.agent.CreateRecord(f.newDraftInput())
	f.editRecord(draft, f.newDraftInput()).RequireSuccess()

	f.agent.Delete("/records/" + draft.ID + "?updatedAt=" + draft.UpdatedAt.Format(time.RFC3339Nano)).RequireProblem(model.ProblemCodeConflict)
}

func TestSecondDeviceCanDeleteDeletedDraft(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.agent.CreateRecord(f.newDraftInput())
	f.agent.Delete("/records/" + draft.ID).RequireSuccess()

	f.agent.Delete("/records/" + draft.ID).RequireSuccess()
}

func TestSubmittedRecordCannotBeDeleted(t *testing.T) {
	f := newRecordFixture(t)
	record := f.agent.CreateRecord(f.newInput())

	f.agent.Delete("/records/" + record.ID).RequireProblem(model.ProblemCodeRecordLocked)
}

func TestConcurrentSubmissionsGetConsecutiveNumbers(t *testing.T) {
	f := newRecordFixture(t)

	numbers := callConcurrently(24, func(int) int { return *f.agent.CreateRecord(f.newInput()).RecordNumber })

	expected := make([]int, len(numbers))
	for index := range expected {
		expected[index] = index + 1
	}
	assert.ElementsMatch(t, expected, numbers)
}

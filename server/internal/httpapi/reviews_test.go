package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func (f *recordFixture) getHistory(recordID model.ID) []model.RecordEvent {
	return apitest.Decode[model.RecordHistory](f.agent.Get("/records/" + recordID + "/history")).Events
}

func TestReturnRequiresComment(t *testing.T) {
	f := newRecordFixture(t)
	record := f.agent.CreateRecord(f.newInput())
	input := model.ReviewInput{Decision: model.ReviewInputDecisionReturn, Comment: new(" \n"), UpdatedAt: record.UpdatedAt}

	f.supervisor.Post("/records/"+record.ID+"/review", input).RequireFieldError("comment", model.FieldErrorCodeRequired)
}

func TestSavingReturnedRecordKeepsItReturned(t *testing.T) {
	f := newRecordFixture(t)
	returned := f.supervisor.Return(f.agent.CreateRecord(f.newInput()), "Add a photo")

	saved := decodeRecord(f.editRecord(returned, f.newDraftInput()))

	assert.Equal(t, model.RecordStatusReturned, saved.Status)
	assert.Equal(t, new("Add a photo"), saved.ReturnComment)
	assert.Equal(t, new("Sofía Vega"), saved.ReviewerName)
}

func TestResubmissionClearsReview(t *testing.T) {
	f := newRecordFixture(t)
	returned := f.supervisor.Return(f.agent.CreateRecord(f.newInput()), "Add a photo")

	resubmitted := decodeRecord(f.editRecord(returned, f.newInput()))

	assert.Nil(t, resubmitted.ReturnComment)
	assert.Nil(t, resubmitted.ReviewerName)
	assert.Nil(t, resubmitted.ReviewedAt)
}

func TestReviewOfChangedRecordIsRejected(t *testing.T) {
	f := newRecordFixture(t)
	seen := f.agent.CreateRecord(f.newInput())
	current := decodeRecord(f.editRecord(f.admin.Return(seen, "Again"), f.newInput()))
	input := model.ReviewInput{Decision: model.ReviewInputDecisionApprove, UpdatedAt: seen.UpdatedAt}

	problem := f.supervisor.Post("/records/"+seen.ID+"/review", input).RequireProblem(model.ProblemCodeConflict)

	assert.Equal(t, &current, problem.Record)
}

func TestOnlySubmittedRecordCanBeReviewed(t *testing.T) {
	f := newRecordFixture(t)
	draft, approved := f.agent.CreateRecord(f.newDraftInput()), f.supervisor.Approve(f.agent.CreateRecord(f.newInput()))
	for _, record := range []model.Record{draft, approved} {
		input := model.ReviewInput{Decision: model.ReviewInputDecisionReturn, Comment: new("No"), UpdatedAt: record.UpdatedAt}

		f.supervisor.Post("/records/"+record.ID+"/review", input).RequireProblem(model.ProblemCodeInvalidTransition)
	}
}

func TestExclusionRequiresReason(t *testing.T) {
	f := newRecordFixture(t)
	record := f.agent.CreateRecord(f.newInput())

	f.supervisor.Put("/records/"+record.ID+"/exclusion", model.ExclusionInput{Excluded: true}).
		RequireFieldError("reason", model.FieldErrorCodeRequired)
}

func TestExclusionChangesOnlyTheReason(t *testing.T) {
	f := newRecordFixture(t)
	expected := f.supervisor.Approve(f.agent.CreateRecord(f.newInput()))

	excluded := f.supervisor.Exclude(expected.ID, "Duplicate")

	expected.ExclusionReason, expected.Sequence = new("Duplicate"), expected.Sequence+1
	assert.Equal(t, expected, excluded)
}

func TestAuthorCannotUndoExclusionByEditing(t *testing.T) {
	f := newRecordFixture(t)
	returned := f.supervisor.Return(f.agent.CreateRecord(f.newInput()), "Again")
	f.supervisor.Exclude(returned.ID, "Duplicate")

	assert.Equal(t, new("Duplicate"), decodeRecord(f.editRecord(returned, f.newInput())).ExclusionReason)
}

func TestHistoryListsEveryEventWithActorAndComment(t *testing.T) {
	f := newRecordFixture(t)
	returned := f.supervisor.Return(f.agent.CreateRecord(f.newInput()), "Add a photo")
	record := f.admin.Approve(decodeRecord(f.editRecord(returned, f.newInput())))
	f.supervisor.Exclude(record.ID, "Duplicate")
	f.supervisor.Put("/records/"+record.ID+"/exclusion", model.ExclusionInput{}).RequireSuccess()

	var lines []string
	for _, event := range f.getHistory(record.ID) {
		line := string(event.Type) + " by " + event.ActorName
		if event.Comment != nil {
			line += ": " + *event.Comment
		}
		lines = append(lines, line)
	}

	assert.Equal(t, []string{
		"created by Luis Mora", "submitted by Luis Mora", "returned by Sofía Vega: Add a photo", "submitted by Luis Mora",
		"approved by Ana Ruiz", "excluded by Sofía Vega: Duplicate", "included by Sofía Vega",
	}, lines)
}

func TestHistoryComparesResubmissionWithPreviousSubmission(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInput()
	input.Km = new(12.345)
	returned := f.supervisor.Return(f.agent.CreateRecord(input), "Wrong km")
	input = f.newDraftInput()
	input.Km = new(13.0)
	saved := decodeRecord(f.editRecord(returned, input))
	input = f.newInputWithPhoto(f.jpeg)
	input.Km = new(13.0)
	input.Values["note"] = model.FieldValue{Text: new("Deep")}

	f.editRecord(saved, input).RequireSuccess()

	assert.Equal(t, &[]model.ValueChange{
		{Field: "km", Before: &model.FieldValue{Number: new(12.345)}, After: &model.FieldValue{Number: new(13.0)}},
		{Field: "note", After: &model.FieldValue{Text: new("Deep")}},
		{Field: "photos", Before: &model.FieldValue{Number: new(0.0)}, After: &model.FieldValue{Number: new(1.0)}},
	}, f.getHistory(saved.ID)[3].Changes)
}

func TestRenamedCatalogItemIsNoChangeInHistory(t *testing.T) {
	f := newRecordFixture(t)
	returned := f.supervisor.Return(f.agent.CreateRecord(f.newInput()), "Again")
	f.saveCatalogItems(model.CatalogItemInput{Code: "high", Label: "Critical", Active: true}).RequireSuccess()

	f.editRecord(returned, f.newInput()).RequireSuccess()

	assert.Empty(t, *f.getHistory(returned.ID)[3].Changes)
}

package httpapi_test

import (
	"testing"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

// confidentialNote is a value of the agent's record in a populatedFixture.
const confidentialNote = "Confidential pothole note"

// populatedFixture is a recordFixture with one entity of every kind.
type populatedFixture struct {
	*recordFixture
	// record is the agent's submission, with one stored photo.
	record       model.Record
	savedQueryID model.ID
	// job is a finished KML deliverable of record.
	job       model.DeliverableJob
	sharePath string
	logoKey   string
}

func newPopulatedFixture(t *testing.T) *populatedFixture {
	t.Helper()
	return populateProject(newRecordFixture(t))
}

func populateProject(base *recordFixture) *populatedFixture {
	f := &populatedFixture{recordFixture: base}
	f.record = f.submitWithStoredPhoto(f.agent, confidentialNote)
	f.savedQueryID = f.addSavedQuery()
	f.job = f.addFinishedJob(model.QueryFilters{})
	f.sharePath = f.getSharePath(f.job)
	f.logoKey = *apitest.Decode[model.Project](f.uploadLogo("client", f.jpeg)).ClientLogoKey
	return f
}

func (f *populatedFixture) getProjectPath() string {
	return "/projects/" + f.projectID
}

func (f *populatedFixture) submitWithStoredPhoto(author *apitest.Client, note string) model.Record {
	input := f.newInputWithPhoto(f.jpeg)
	input.Values["note"] = model.FieldValue{Text: &note}
	input.Values["position"] = model.FieldValue{Position: &model.Position{Lat: 19.43, Lng: -99.13}}
	record := author.CreateRecord(input)
	author.UploadPhoto(record.ID, record.Photos[0].ID, f.jpeg).RequireSuccess()
	return author.GetRecord(record.ID)
}

func (f *populatedFixture) newSavedQueryInput() model.SavedQueryInput {
	return model.SavedQueryInput{ProjectID: f.projectID, Name: "Monthly"}
}

func (f *populatedFixture) addSavedQuery() model.ID {
	return apitest.Decode[model.SavedQuery](f.supervisor.Put("/saved-queries/"+model.NewID(), f.newSavedQueryInput())).ID
}

func (f *populatedFixture) newJobInput(filters model.QueryFilters) model.DeliverableInput {
	input := f.newDeliverableInput(model.DeliverableFormatKml)
	input.QueryFilters = filters
	return input
}

func (f *populatedFixture) addFinishedJob(filters model.QueryFilters) model.DeliverableJob {
	job := f.queueDeliverable(f.newJobInput(filters))
	f.server.RunDueJobs()
	return f.getDeliverable(job.ID)
}

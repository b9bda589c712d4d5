package httpapi_test

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

// submitWithPhotos submits a record at 19.43, -99.13 that lists photoCount photos, and uploads the
// first uploadCount of them.
func (f *recordFixture) submitWithPhotos(photoCount, uploadCount int) model.Record {
	input := f.newInput()
	input.Km = new(12.345)
	input.Values["position"] = model.FieldValue{Position: &model.Position{Lat: 19.43, Lng: -99.13}}
	for range photoCount {
		photo := apitest.NewPhotoInput("photos", f.jpeg)
		photo.TakenAt, photo.Lat, photo.Lng = &input.CreatedAt, new(19.43), new(-99.13)
		input.Photos = append(input.Photos, photo)
	}
	record := f.agent.CreateRecord(input)
	for _, photo := range record.Photos[:uploadCount] {
		f.agent.UploadPhoto(record.ID, photo.ID, f.jpeg).RequireSuccess()
	}
	return record
}

func (f *recordFixture) newDeliverableInput(format model.DeliverableFormat) model.DeliverableInput {
	return model.DeliverableInput{ID: model.NewID(), ProjectID: f.projectID, Format: format}
}

func (f *recordFixture) queueDeliverable(input model.DeliverableInput) model.DeliverableJob {
	return apitest.Decode[model.DeliverableJob](f.supervisor.Post("/deliverables", input))
}

func (f *recordFixture) getDeliverable(deliverableID model.ID) model.DeliverableJob {
	return apitest.Decode[model.DeliverableJob](f.supervisor.Get("/deliverables/" + deliverableID))
}

// generateDeliverable returns the finished deliverable of every record but the drafts.
func (f *recordFixture) generateDeliverable(format model.DeliverableFormat) model.DeliverableJob {
	job := f.queueDeliverable(f.newDeliverableInput(format))
	f.server.RunDueJobs()
	return f.getDeliverable(job.ID)
}

func (f *recordFixture) downloadFile(job model.DeliverableJob) []byte {
	return f.supervisor.Get("/files/" + *job.FileKey).RequireSuccess().Body
}

// getSharePath returns the path of the share link of the first file of job.
func (f *recordFixture) getSharePath(job model.DeliverableJob) string {
	link := apitest.Decode[model.ShareLink](f.supervisor.Post("/files/"+*job.FileKey+"/link", nil))
	return strings.TrimPrefix(link.URL, f.server.URL)
}

// getTokenPath returns sharePath up to and including its token.
func getTokenPath(sharePath string) string {
	tokenPath, _, _ := strings.Cut(sharePath, "/files/")
	return tokenPath
}

func (f *recordFixture) getProjectFilePath(name string) string {
	return filepath.Join(f.server.Config.FilesDirectory, f.projectID, name)
}

func (f *recordFixture) listProjectFiles(t *testing.T, directory string) []string {
	t.Helper()
	paths, err := filepath.Glob(f.getProjectFilePath(directory + "/*"))
	require.NoError(t, err)
	return paths
}

// allowPhotoCount publishes a version whose photo field takes maxCount photos.
func (f *recordFixture) allowPhotoCount(maxCount float64) {
	for index, field := range f.version.Fields {
		if field.Type == model.FieldTypePhoto {
			f.version.Fields[index].Max = &maxCount
		}
	}
	f.version = f.admin.PublishVersion(f.version.TemplateID, f.version.Fields...)
}

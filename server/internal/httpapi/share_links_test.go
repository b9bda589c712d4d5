package httpapi_test

import (
	"mime"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/imaging/imagingtest"
	"tramo/server/internal/model"
	"tramo/server/internal/report/reporttest"
)

const overAYear = 367 * oneDay

// newSharedKML returns a finished KML of one record with one photo, and the paths of its two links.
func newSharedKML(t *testing.T, f *recordFixture) (job model.DeliverableJob, filePath, photoPath string) {
	t.Helper()
	f.submitWithPhotos(1, 1)
	job = f.generateDeliverable(model.DeliverableFormatKml)
	description := reporttest.ParseKML(t, f.downloadFile(job))[0].Placemarks[0].Description
	return job, f.getSharePath(job), regexp.MustCompile(`/shared/[^"]+`).FindString(description)
}

func TestShareLinkOpensEachFormatWithItsTypeAndName(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(1, 1)
	contentTypes := map[model.DeliverableFormat]string{
		model.DeliverableFormatPdf:  "application/pdf",
		model.DeliverableFormatXlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
		model.DeliverableFormatKml:  "application/vnd.google-earth.kml+xml",
	}
	for format, contentType := range contentTypes {
		job := f.generateDeliverable(format)

		response := f.server.Anonymous().Get(f.getSharePath(job)).RequireSuccess()

		_, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
		require.NoError(t, err)
		assert.Equal(t, job.Files[0].Name, parameters["filename"])
		assert.Equal(t, contentType, response.Header.Get("Content-Type"))
		assert.Len(t, response.Body, int(job.Files[0].SizeBytes))
	}
}

func TestShareLinkServesARange(t *testing.T) {
	f := newRecordFixture(t)
	_, filePath, _ := newSharedKML(t, f)

	response := f.server.Anonymous().Get(filePath, apitest.WithHeader("Range", "bytes=2-4"))

	assert.Equal(t, http.StatusPartialContent, response.StatusCode)
	assert.Equal(t, "xml", string(response.Body))
}

func TestPhotoLinkOpensTheWatermarkedPhotoWithoutEXIF(t *testing.T) {
	f := newRecordFixture(t)
	f.jpeg = imagingtest.AddOrientation(f.jpeg, 1)
	_, _, photoPath := newSharedKML(t, f)

	response := f.server.Anonymous().Get(photoPath).RequireSuccess()

	photo := imagingtest.Decode(t, response.Body)
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Less(t, imagingtest.GetLuminance(photo, 635, 475), imagingtest.GetLuminance(photo, 635, 5)/2)
	assert.NotContains(t, string(response.Body), "Exif")
}

func TestShareTokenOpensNothingOfAnotherDeliverable(t *testing.T) {
	f := newRecordFixture(t)
	_, filePath, _ := newSharedKML(t, f)
	otherRecord := f.submitWithPhotos(1, 1)
	otherJob := f.generateDeliverable(model.DeliverableFormatKml)
	tokenPath := getTokenPath(filePath)

	for _, path := range []string{
		"/photos/" + otherRecord.Photos[0].ID,
		"/files/" + *otherJob.FileKey,
		"/files/photo-" + otherRecord.Photos[0].ID,
	} {
		assert.Equal(t, http.StatusNotFound, f.server.Anonymous().Get(tokenPath+path).StatusCode, path)
	}
}

func TestPhotoAddedToARecordLaterIsNotShared(t *testing.T) {
	f := newRecordFixture(t)
	record := f.supervisor.Return(f.submitWithPhotos(1, 1), "Retake the photo")
	tokenPath := getTokenPath(f.getSharePath(f.generateDeliverable(model.DeliverableFormatXlsx)))
	input := f.newInputWithPhoto(f.jpeg)
	f.editRecord(record, input).RequireSuccess()
	f.agent.UploadPhoto(record.ID, input.Photos[0].ID, f.jpeg).RequireSuccess()

	assert.Equal(t, http.StatusOK, f.server.Anonymous().Get(tokenPath+"/photos/"+record.Photos[0].ID).StatusCode)
	assert.Equal(t, http.StatusNotFound, f.server.Anonymous().Get(tokenPath+"/photos/"+input.Photos[0].ID).StatusCode)
}

func TestMistypedShareTokenShowsAPageInTheLanguageOfTheBrowser(t *testing.T) {
	f := newRecordFixture(t)
	_, filePath, _ := newSharedKML(t, f)
	tokenPath, key, _ := strings.Cut(filePath, "/files/")
	const signatureSuffixLength = 11

	for _, suffix := range []string{"", strings.Repeat("A", signatureSuffixLength)} {
		path := tokenPath[:len(tokenPath)-signatureSuffixLength] + suffix + "/files/" + key
		response := f.server.Anonymous().Get(path, apitest.WithHeader("Accept-Language", "es-MX"))

		assert.Equal(t, http.StatusNotFound, response.StatusCode)
		assert.Contains(t, string(response.Body), "Este enlace no funciona")
	}
}

func TestExpiredLinksShowAPageInTheLanguageOfTheProject(t *testing.T) {
	f := newRecordFixture(t)
	settings := model.ReportSettings{Language: model.LanguageEs, PaperSize: model.ReportSettingsPaperSizeA4, SignOffs: []model.SignOff{}}
	f.admin.Put("/projects/"+f.projectID+"/report-settings", settings).RequireSuccess()
	_, filePath, photoPath := newSharedKML(t, f)

	f.server.Clock.Advance(overAYear)

	for _, path := range []string{filePath, photoPath} {
		response := f.server.Anonymous().Get(path)
		assert.Equal(t, http.StatusGone, response.StatusCode)
		assert.Equal(t, "text/html; charset=utf-8", response.Header.Get("Content-Type"))
		assert.Contains(t, string(response.Body), "Este enlace venció")
	}
}

func TestExtensionReactivatesTheSameLink(t *testing.T) {
	f := newRecordFixture(t)
	job, filePath, _ := newSharedKML(t, f)
	f.server.Clock.Advance(overAYear)

	f.supervisor.Post("/deliverables/"+job.ID+"/link/extension", nil).RequireSuccess()

	f.server.Anonymous().Get(filePath).RequireSuccess()
}

func TestRevocationEndsTheFileAndPhotoLinks(t *testing.T) {
	f := newRecordFixture(t)
	job, filePath, photoPath := newSharedKML(t, f)

	f.supervisor.Delete("/deliverables/" + job.ID + "/link").RequireSuccess()

	assert.Equal(t, http.StatusGone, f.server.Anonymous().Get(filePath).StatusCode)
	assert.Equal(t, http.StatusGone, f.server.Anonymous().Get(photoPath).StatusCode)
}

func TestRevocationIsFinal(t *testing.T) {
	f := newRecordFixture(t)
	job, _, _ := newSharedKML(t, f)

	f.supervisor.Delete("/deliverables/" + job.ID + "/link").RequireSuccess()

	f.supervisor.Post("/deliverables/"+job.ID+"/link/extension", nil).RequireProblem(model.ProblemCodeLinkRevoked)
	f.supervisor.Post("/files/"+*job.FileKey+"/link", nil).RequireProblem(model.ProblemCodeLinkRevoked)
}

func TestMembersKeepTheFileAfterARevocation(t *testing.T) {
	f := newRecordFixture(t)
	job, _, _ := newSharedKML(t, f)

	f.supervisor.Delete("/deliverables/" + job.ID + "/link").RequireSuccess()

	assert.Len(t, f.downloadFile(job), int(job.Files[0].SizeBytes))
}

func TestMalformedFileKeyHasNoLink(t *testing.T) {
	f := newRecordFixture(t)
	job, _, _ := newSharedKML(t, f)

	for _, key := range []string{"x", "deliverable-", "deliverable-%C3%B1-1", "deliverable-" + job.ID + "-2"} {
		f.supervisor.Post("/files/"+key+"/link", nil).RequireProblem(model.ProblemCodeNotFound)
	}
}

package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tramo/server/internal/apitest"
	"tramo/server/internal/imaging/imagingtest"
	"tramo/server/internal/model"
	"tramo/server/internal/report/reporttest"
)

var approvedOnly = model.QueryFilters{Statuses: &[]model.RecordStatus{model.RecordStatusApproved}}

func TestAcceptance9PDFHasEachRecordsPhotosInACaptionedGrid(t *testing.T) {
	f := newRecordFixture(t)
	for range 3 {
		f.submitWithPhotos(4, 4)
	}

	job := f.generateDeliverable(model.DeliverableFormatPdf)

	require.Equal(t, model.DeliverableStatusDone, job.Status)
	file := reporttest.ParsePDF(t, f.downloadFile(job))
	require.Equal(t, []int{0, 4, 4, 4}, file.CountImagesByPage())
	for _, page := range file.Pages[1:] {
		topLeft, topRight, bottomLeft := page.Images[0], page.Images[1], page.Images[2]
		assert.InDelta(t, topLeft.Top, topRight.Top, 0.01)
		assert.InDelta(t, topLeft.X, bottomLeft.X, 0.01)
		assert.Regexp(t, `Photos 4/4 \d+ \w+ \d{4}, \d\d:\d\d 19.430000, -99.130000`, page.Text)
	}
}

func TestAcceptance10KMLSkipsAndCountsTheRecordWithoutCoordinates(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)
	f.submitWithPhotos(0, 0)
	f.agent.CreateRecord(f.newInput())

	job := f.generateDeliverable(model.DeliverableFormatKml)

	assert.Len(t, reporttest.ParseKML(t, f.downloadFile(job))[0].Placemarks, 2)
	assert.Equal(t, []model.DeliverableNote{{Code: model.DeliverableNoteCodeRecordsWithoutCoordinates, Count: 1}}, job.Notes)
}

func TestPhotosThatHaveNotArrivedAreCountedInTheJobNote(t *testing.T) {
	f := newRecordFixture(t)
	f.supervisor.Approve(f.submitWithPhotos(7, 3))

	job := f.generateDeliverable(model.DeliverableFormatPdf)

	assert.Equal(t, []model.DeliverableNote{{Code: model.DeliverableNoteCodeMissingPhotos, Count: 4}}, job.Notes)
}

func TestPhotoWithAnEXIFRotationIsUprightInThePDF(t *testing.T) {
	f := newRecordFixture(t)
	f.jpeg = imagingtest.AddOrientation(f.jpeg, 6)
	f.submitWithPhotos(1, 1)

	image := reporttest.ParsePDF(t, f.downloadFile(f.generateDeliverable(model.DeliverableFormatPdf))).Pages[1].Images[0]

	assert.Equal(t, []int{480, 640}, []int{image.PixelWidth, image.PixelHeight})
}

func TestFullPagePhotoUsesALargerRendition(t *testing.T) {
	f := newRecordFixture(t)
	template := apitest.NewTemplateInput(f.projectID, "Pothole")
	template.PhotosPerPage = 1
	f.admin.Put("/templates/"+f.version.TemplateID, template).RequireSuccess()
	f.jpeg = imagingtest.EncodeJPEG(t, imagingtest.NewImage(1920, 1080, imagingtest.Decode(t, f.jpeg).At(0, 0)))
	f.submitWithPhotos(1, 1)

	image := reporttest.ParsePDF(t, f.downloadFile(f.generateDeliverable(model.DeliverableFormatPdf))).Pages[1].Images[0]

	assert.Equal(t, 1440, image.PixelWidth)
}

func TestQueryPDFAndXLSXAgreeOnAQuantityTotal(t *testing.T) {
	f := newRecordFixture(t)
	for _, length := range []float64{0.1, 0.2, 1.01} {
		input := f.newInput()
		input.Values["length"] = model.FieldValue{Number: &length}
		f.supervisor.Approve(f.agent.CreateRecord(input))
	}

	query := apitest.Decode[model.QueryResult](f.supervisor.Post("/queries/run", model.QueryRequest{ProjectID: f.projectID, IncludeAggregates: new(true)}))
	summary := reporttest.ParsePDF(t, f.downloadFile(f.generateDeliverable(model.DeliverableFormatPdf))).Pages[0].Text
	workbook, err := excelize.OpenReader(bytes.NewReader(f.downloadFile(f.generateDeliverable(model.DeliverableFormatXlsx))))
	require.NoError(t, err)
	rows, err := workbook.GetRows("Quantities")
	require.NoError(t, err)

	assert.Contains(t, query.Aggregates.QuantityTotals, model.QuantityTotal{
		TemplateID: f.version.TemplateID, FieldKey: "area", Unit: "m²", Approved: "4.59", Unapproved: "0",
	})
	assert.Contains(t, summary, "Length (m) Area (m²) Total approved 1.31 4.59")
	assert.Contains(t, rows, []string{"Pothole", "Area", "Total", "", "m²", "4.59", "0.00"})
}

func TestSummaryNamesTheAgentAndCatalogValuesOfTheFilters(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)
	input := f.newDeliverableInput(model.DeliverableFormatPdf)
	input.QueryFilters.AuthorIds = &[]model.ID{f.agent.User.ID}
	input.QueryFilters.CatalogValues = &[]model.CatalogFilter{{FieldKey: "severity", Codes: []string{"low", "high"}}}

	f.queueDeliverable(input)
	f.server.RunDueJobs()

	assert.Contains(t, reporttest.ParsePDF(t, f.downloadFile(f.getDeliverable(input.ID))).Pages[0].Text, "Agent: Luis Mora Severity: Low, High")
}

func TestDeliverablePreviewCountsWhatIsIncludedAndLeftOut(t *testing.T) {
	f := newRecordFixture(t)
	f.supervisor.Approve(f.submitWithPhotos(3, 1))
	f.supervisor.Approve(f.agent.CreateRecord(f.newInput()))
	f.supervisor.Return(f.submitWithPhotos(1, 1), "Add the depth")
	f.submitWithPhotos(0, 0)
	f.submitWithPhotos(0, 0)
	f.agent.CreateRecord(f.newDraftInput())

	response := f.supervisor.Post("/deliverables/preview", model.DeliverablePreviewRequest{ProjectID: f.projectID, QueryFilters: approvedOnly})

	assert.Equal(t, model.DeliverablePreview{
		RecordCount: 2, PhotoCount: 3, MissingPhotoCount: 2, WithoutCoordinatesCount: 1, OmittedSubmittedCount: 2, OmittedReturnedCount: 1,
	}, apitest.Decode[model.DeliverablePreview](response))
}

func TestDeliverableWithoutMatchesIsRejected(t *testing.T) {
	f := newRecordFixture(t)
	f.agent.CreateRecord(f.newDraftInput())

	f.supervisor.Post("/deliverables", f.newDeliverableInput(model.DeliverableFormatPdf)).RequireProblem(model.ProblemCodeNoRecords)
}

func TestDeliverableOverTheRecordLimitIsRejectedWithTheCount(t *testing.T) {
	f := newRecordFixture(t)
	f.storeRecords(t, f.newStoredRecords(2002))

	problem := f.supervisor.Post("/deliverables", f.newDeliverableInput(model.DeliverableFormatXlsx)).RequireProblem(model.ProblemCodeTooManyRecords)

	assert.Equal(t, []int{2002, 2000}, []int{*problem.Count, *problem.Limit})
}

func TestDeliverableHoldsTheRecordsOfEveryBatch(t *testing.T) {
	f := newRecordFixture(t)
	f.storeRecords(t, f.newStoredRecords(210))

	assert.Equal(t, 210, f.generateDeliverable(model.DeliverableFormatXlsx).RecordCount)
}

func TestRepeatedDeliverableRequestsCreateOneJob(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)
	input := f.newDeliverableInput(model.DeliverableFormatKml)

	responses := callConcurrently(5, func(int) apitest.Response { return f.supervisor.Post("/deliverables", input) })

	assert.Equal(t, 5, countSuccesses(responses))
	assert.Len(t, f.supervisor.Pull(f.projectID, "").DeliverableJobs, 1)
}

func TestDeliverableKeepsTheRecordsOfItsCreation(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)
	job := f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatKml))

	f.submitWithPhotos(0, 0)
	f.server.RunDueJobs()

	assert.Len(t, reporttest.ParseKML(t, f.downloadFile(f.getDeliverable(job.ID)))[0].Placemarks, 1)
}

func TestDeliverableKeepsThePeriodOfItsCreation(t *testing.T) {
	f := newRecordFixture(t)
	f.server.Clock.Set(time.Date(2026, time.March, 10, 18, 0, 0, 0, time.UTC))
	f.submitWithPhotos(0, 0)
	input := f.newDeliverableInput(model.DeliverableFormatKml)
	input.QueryFilters.Date = &model.DateFilter{Basis: model.DateFilterBasisCreated, Preset: new(model.DatePresetLast7Days)}
	f.queueDeliverable(input)

	f.server.Clock.Advance(30 * oneDay)
	f.server.RunDueJobs()

	job := f.getDeliverable(input.ID)
	assert.Len(t, reporttest.ParseKML(t, f.downloadFile(job))[0].Placemarks, 1)
	assert.Contains(t, job.Files[0].Name, "_Pothole_2026-03-04_2026-03-10.kml")
}

func TestChangeFeedCarriesEachStatusOfAJob(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)
	f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatKml))
	queued := f.supervisor.Pull(f.projectID, "")

	f.server.RunDueJobs()

	finished := f.supervisor.Pull(f.projectID, queued.Cursor)
	assert.Equal(t, model.DeliverableStatusQueued, queued.DeliverableJobs[0].Status)
	assert.Equal(t, []model.DeliverableJob{f.getDeliverable(queued.DeliverableJobs[0].ID)}, finished.DeliverableJobs)
}

func TestAgentFeedOmitsJobs(t *testing.T) {
	f := newPopulatedFixture(t)

	assert.Empty(t, f.agent.Pull(f.projectID, "").DeliverableJobs)
}

func TestAgentCannotReadAJobByRepeatingItsRequest(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)
	input := f.newDeliverableInput(model.DeliverableFormatKml)
	f.queueDeliverable(input)

	f.agent.Post("/deliverables", input).RequireProblem(model.ProblemCodeForbidden)
}

func TestDeletingADeliverableRemovesItsFilesAndLinks(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)
	job := f.generateDeliverable(model.DeliverableFormatKml)
	sharePath := f.getSharePath(job)

	f.supervisor.Delete("/deliverables/" + job.ID).RequireSuccess()

	assert.Empty(t, f.listProjectFiles(t, "deliverables"))
	assert.Equal(t, http.StatusNotFound, f.server.Anonymous().Get(sharePath).StatusCode)
}

func TestDeletedDeliverableLeavesTombstone(t *testing.T) {
	f := newPopulatedFixture(t)
	cursor := f.supervisor.Pull(f.projectID, "").Cursor

	f.supervisor.Delete("/deliverables/" + f.job.ID).RequireSuccess()

	assert.Equal(t, []model.Tombstone{{Entity: model.TombstoneEntityDeliverableJob, ID: f.job.ID}}, f.supervisor.Pull(f.projectID, cursor).Tombstones)
}

func TestIDOfADeletedDeliverableCannotBeReused(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)
	input := f.newDeliverableInput(model.DeliverableFormatKml)
	f.supervisor.Delete("/deliverables/" + f.queueDeliverable(input).ID).RequireSuccess()

	f.supervisor.Post("/deliverables", input).RequireProblem(model.ProblemCodeNotFound)
}

func TestRecordsTooLargeForOneJobAreRejected(t *testing.T) {
	f := newRecordFixture(t)
	for range 4 {
		f.agent.CreateRecord(f.newInput())
	}
	// JSON ignores trailing spaces.
	f.server.DB.MustExec(`UPDATE records SET document = CONCAT(document, SPACE(12000000))`)

	response := f.supervisor.Post("/deliverables", f.newDeliverableInput(model.DeliverableFormatXlsx))

	assert.Equal(t, new(48_000_000), response.RequireProblem(model.ProblemCodeTooMuchContent).Limit)
}

package httpapi_test

import (
	"errors"
	"os"
	"path/filepath"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/config"
	"tramo/server/internal/model"
	"tramo/server/internal/report/reporttest"
)

func (f *recordFixture) waitForStatus(deliverableID model.ID, status model.DeliverableStatus) {
	f.server.WaitUntil(func() bool { return f.getDeliverable(deliverableID).Status == status })
}

// simulatedLease is long enough not to end while a test runs.
const simulatedLease = time.Hour

// simulateKilledWorker leaves what a worker leaves when it dies: a lease and a volume.
func (f *recordFixture) simulateKilledWorker(t *testing.T, deliverableID model.ID, attemptCount int) {
	t.Helper()
	attemptID := model.NewID()
	f.server.DB.MustExec(`UPDATE deliverables SET status = 'running', attempt_id = ?, attempt_count = ?, due_at = ? WHERE id = ?`,
		attemptID, attemptCount, f.server.Clock.Now().Add(simulatedLease), deliverableID)
	path := f.getProjectFilePath("deliverables/" + deliverableID + "-" + attemptID + "-1.pdf")
	require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o750))
	require.NoError(t, os.WriteFile(path, []byte("%PDF"), 0o600))
}

// blockPrintRendition replaces a rendition with a named pipe, which blocks its reader until the
// result is called.
func (f *recordFixture) blockPrintRendition(t *testing.T, photoID model.ID) (unblock func()) {
	t.Helper()
	path := f.getProjectFilePath("photos/" + photoID + ".print.jpg")
	require.NoError(t, os.Remove(path))
	require.NoError(t, syscall.Mkfifo(path, 0o600))
	pipe, err := os.OpenFile(path, os.O_RDWR, 0)
	require.NoError(t, err)
	return func() { assert.NoError(t, pipe.Close()) }
}

// interruptRendering runs the due PDF job, and calls interrupt after the job has read its records.
// It holds the job at that point by serving the logo through a named pipe.
func (f *recordFixture) interruptRendering(t *testing.T, interrupt func()) {
	t.Helper()
	f.uploadLogo("client", f.jpeg).RequireSuccess()
	path := f.listProjectFiles(t, "logos")[0]
	logo, err := os.ReadFile(path)
	require.NoError(t, err)
	require.NoError(t, errors.Join(os.Remove(path), syscall.Mkfifo(path, 0o600)))

	var worker sync.WaitGroup
	worker.Go(func() { assert.NoError(t, f.server.App.Worker.RunDueJobs(t.Context())) })
	pipe, err := os.OpenFile(path, os.O_WRONLY, 0)
	require.NoError(t, err)
	interrupt()
	_, err = pipe.Write(logo)
	require.NoError(t, errors.Join(err, pipe.Close(), os.Remove(path)))
	worker.Wait()
}

func TestJobDeletedWhileRenderingLeavesNoFile(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)
	job := f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatPdf))

	f.interruptRendering(t, func() { f.supervisor.Delete("/deliverables/" + job.ID).RequireSuccess() })

	assert.Empty(t, f.listProjectFiles(t, "deliverables"))
}

func TestRecordDeletedWhileRenderingIsNotPublished(t *testing.T) {
	f := newRecordFixture(t)
	f.agent.CreateRecord(f.newDraftInput())
	draft := f.agent.CreateRecord(f.newDraftInput())
	input := f.newDeliverableInput(model.DeliverableFormatPdf)
	input.QueryFilters.Statuses = &[]model.RecordStatus{model.RecordStatusDraft}
	f.queueDeliverable(input)

	f.interruptRendering(t, func() { f.agent.Delete("/records/" + draft.ID).RequireSuccess() })
	f.server.RunDueJobs()

	assert.Contains(t, reporttest.ParsePDF(t, f.downloadFile(f.getDeliverable(input.ID))).Text(), "1 record · 0 photos")
	assert.Len(t, f.listProjectFiles(t, "deliverables"), 1)
}

func TestJobOfAKilledWorkerEndsInOneCorrectFileAfterItsLease(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(2, 2)
	job := f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatPdf))
	f.simulateKilledWorker(t, job.ID, 1)

	f.server.RunDueJobs()
	require.Equal(t, model.DeliverableStatusRunning, f.getDeliverable(job.ID).Status)
	f.server.Clock.Advance(simulatedLease)
	f.server.RunDueJobs()

	assert.Equal(t, []int{0, 2}, reporttest.ParsePDF(t, f.downloadFile(f.getDeliverable(job.ID))).CountImagesByPage())
	assert.Len(t, f.listProjectFiles(t, "deliverables"), 1)
}

func TestJobFailsAfterItsWorkerCrashedRepeatedly(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(0, 0)
	job := f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatPdf))
	f.simulateKilledWorker(t, job.ID, 5)

	f.server.Clock.Advance(simulatedLease)
	f.server.RunDueJobs()

	assert.Equal(t, model.DeliverableStatusFailed, f.getDeliverable(job.ID).Status)
	assert.Empty(t, f.listProjectFiles(t, "deliverables"))
}

func TestJobFinishesOnAWorkerWhoseRedisHasNoTaskForIt(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(1, 1)
	job := f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatPdf))

	f.server.StartInstance(apitest.WithConfig(func(cfg *config.Config) { cfg.RedisNamespace += "_empty" }))

	f.waitForStatus(job.ID, model.DeliverableStatusDone)
	assert.Len(t, f.listProjectFiles(t, "deliverables"), 1)
}

func TestConcurrentWorkersWriteOneFile(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(1, 1)
	job := f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatPdf))

	errs := callConcurrently(4, func(int) error { return f.server.App.Worker.RunDueJobs(t.Context()) })

	assert.NoError(t, errors.Join(errs...))
	assert.Equal(t, model.DeliverableStatusDone, f.getDeliverable(job.ID).Status)
	assert.Len(t, f.listProjectFiles(t, "deliverables"), 1)
}

func TestSmallJobFinishesWhileLargePDFsAreBlocked(t *testing.T) {
	f := newRecordFixture(t)
	f.allowPhotoCount(200)
	record := f.submitWithPhotos(200, 1)
	f.server.RunDueJobs()
	defer f.blockPrintRendition(t, record.Photos[0].ID)()
	f.server.StartInstance()
	largeJob := f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatPdf))
	f.waitForStatus(largeJob.ID, model.DeliverableStatusRunning)
	for range 3 {
		f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatPdf))
	}

	smallJob := f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatKml))

	f.waitForStatus(smallJob.ID, model.DeliverableStatusDone)
	assert.Equal(t, model.DeliverableStatusRunning, f.getDeliverable(largeJob.ID).Status)
}

func TestFailedJobSucceedsOnRetry(t *testing.T) {
	f := newRecordFixture(t)
	f.submitWithPhotos(1, 1)
	// A file in place of the directory makes every write fail.
	blockingFilePath := f.getProjectFilePath("deliverables")
	require.NoError(t, os.WriteFile(blockingFilePath, nil, 0o600))
	job := f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatPdf))
	f.requireJobFailure(t, job.ID, model.ProblemCodeInternal)
	require.NoError(t, os.Remove(blockingFilePath))

	f.supervisor.Post("/deliverables/"+job.ID+"/retry", nil).RequireSuccess()
	f.server.RunDueJobs()

	retried := f.getDeliverable(job.ID)
	assert.Equal(t, model.DeliverableStatusDone, retried.Status)
	assert.Nil(t, retried.Error)
}

func TestRecordDeletedBeforeRenderingIsCountedInTheJobNote(t *testing.T) {
	f := newRecordFixture(t)
	f.agent.CreateRecord(f.newDraftInput())
	draft := f.agent.CreateRecord(f.newDraftInput())
	input := f.newDeliverableInput(model.DeliverableFormatXlsx)
	input.QueryFilters.Statuses = &[]model.RecordStatus{model.RecordStatusDraft}
	f.queueDeliverable(input)

	f.agent.Delete("/records/" + draft.ID).RequireSuccess()
	f.server.RunDueJobs()

	job := f.getDeliverable(input.ID)
	assert.Equal(t, 1, job.RecordCount)
	assert.Equal(t, []model.DeliverableNote{{Code: model.DeliverableNoteCodeRecordsDeleted, Count: 1}}, job.Notes)
}

func (f *recordFixture) requireJobFailure(t *testing.T, deliverableID model.ID, code model.ProblemCode) {
	t.Helper()
	require.Error(t, f.server.App.Worker.RunDueJobs(t.Context()))
	require.Equal(t, &code, f.getDeliverable(deliverableID).Error)
}

func TestRecordExcludedBeforeRenderingFailsTheJob(t *testing.T) {
	f := newRecordFixture(t)
	record := f.supervisor.Approve(f.agent.CreateRecord(f.newInput()))
	job := f.queueDeliverable(f.newDeliverableInput(model.DeliverableFormatXlsx))

	f.supervisor.Exclude(record.ID, "Duplicate")

	f.requireJobFailure(t, job.ID, model.ProblemCodeRecordsChanged)
}

func TestRecordEditedOutOfTheFiltersBeforeRenderingFailsTheJob(t *testing.T) {
	f := newRecordFixture(t)
	record := f.supervisor.Return(f.agent.CreateRecord(f.newInput()), "Check the severity")
	input := f.newDeliverableInput(model.DeliverableFormatXlsx)
	input.QueryFilters.CatalogValues = &[]model.CatalogFilter{{FieldKey: "severity", Codes: []string{"high"}}}
	job := f.queueDeliverable(input)

	correction := f.newInput()
	correction.Values["severity"] = apitest.Choose("low")
	f.editRecord(record, correction).RequireSuccess()

	f.requireJobFailure(t, job.ID, model.ProblemCodeRecordsChanged)
}

func TestRecordReviewedBeforeRenderingIsPrintedWithItsNewStatus(t *testing.T) {
	f := newRecordFixture(t)
	record := f.agent.CreateRecord(f.newInput())
	input := f.newDeliverableInput(model.DeliverableFormatPdf)
	input.QueryFilters.Statuses = &[]model.RecordStatus{model.RecordStatusSubmitted}
	job := f.queueDeliverable(input)

	f.supervisor.Return(record, "Measure it again")
	f.server.RunDueJobs()

	assert.Contains(t, reporttest.ParsePDF(t, f.downloadFile(f.getDeliverable(job.ID))).Text(), "Measure it again")
}

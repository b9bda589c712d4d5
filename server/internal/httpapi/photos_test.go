package httpapi_test

import (
	"bytes"
	"errors"
	"image/color"
	"image/png"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/imaging"
	"tramo/server/internal/imaging/imagingtest"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// createRecordWithPhoto submits a record that lists file, and returns the response to its upload.
func (f *recordFixture) createRecordWithPhoto(file []byte) (model.Record, apitest.Response) {
	record := f.agent.CreateRecord(f.newInputWithPhoto(file))
	return record, f.agent.UploadPhoto(record.ID, record.Photos[0].ID, file)
}

func getFilePath(upload apitest.Response) string {
	return "/files/" + apitest.Decode[model.PhotoUploadResult](upload).RemoteKey
}

// listStoredFiles includes temporary files.
func (f *recordFixture) listStoredFiles(t *testing.T) []string {
	t.Helper()
	var names []string
	require.NoError(t, filepath.WalkDir(f.server.Config.FilesDirectory, func(name string, entry os.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			names = append(names, name)
		}
		return err
	}))
	return names
}

func TestUploadedPhotoIsServedUnchanged(t *testing.T) {
	f := newRecordFixture(t)
	_, upload := f.createRecordWithPhoto(f.jpeg)

	response := f.supervisor.Get(getFilePath(upload)).RequireSuccess()

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, f.jpeg, response.Body)
}

func TestSignatureIsServedAsPNG(t *testing.T) {
	f := newRecordFixture(t)
	var signature bytes.Buffer
	require.NoError(t, png.Encode(&signature, imagingtest.NewImage(60, 20, color.White)))
	input := f.newInput()
	input.Photos = []model.PhotoInput{apitest.NewPhotoInput("signature", signature.Bytes())}
	record := f.agent.CreateRecord(input)

	upload := f.agent.UploadPhoto(record.ID, input.Photos[0].ID, signature.Bytes())

	assert.Equal(t, "image/png", f.agent.Get(getFilePath(upload)).Header.Get("Content-Type"))
}

func TestSaveReportsOnlyPhotosThatAreMissing(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newDraftInput()
	input.Photos = []model.PhotoInput{apitest.NewPhotoInput("photos", f.jpeg), apitest.NewPhotoInput("photos", f.jpeg)}
	draft := f.agent.CreateRecord(input)
	f.agent.UploadPhoto(draft.ID, input.Photos[0].ID, f.jpeg).RequireSuccess()

	result := apitest.Decode[model.RecordResult](f.editRecord(draft, input))

	assert.Equal(t, []model.ID{input.Photos[1].ID}, result.MissingPhotoIds)
}

func TestPhotoArrivalAdvancesFeedButNotUpdatedAt(t *testing.T) {
	f := newRecordFixture(t)
	record := f.agent.CreateRecord(f.newInputWithPhoto(f.jpeg))
	cursor := f.supervisor.Pull(f.projectID, "").Cursor

	f.agent.UploadPhoto(record.ID, record.Photos[0].ID, f.jpeg).RequireSuccess()

	changed := f.supervisor.Pull(f.projectID, cursor).Records
	require.Len(t, changed, 1)
	assert.NotNil(t, changed[0].Photos[0].RemoteKey)
	assert.Equal(t, record.UpdatedAt, changed[0].UpdatedAt)
}

func TestConcurrentUploadsAllReachTheRecord(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInput()
	for range 7 {
		input.Photos = append(input.Photos, apitest.NewPhotoInput("photos", f.jpeg))
	}
	record := f.agent.CreateRecord(input)

	callConcurrently(len(input.Photos), func(index int) apitest.Response {
		return f.agent.UploadPhoto(record.ID, input.Photos[index].ID, f.jpeg)
	})

	photos := f.agent.GetRecord(record.ID).Photos
	require.Len(t, photos, len(input.Photos))
	for _, photo := range photos {
		assert.NotNil(t, photo.RemoteKey)
	}
}

func TestRepeatedUploadStoresOnePhoto(t *testing.T) {
	f := newRecordFixture(t)
	record, first := f.createRecordWithPhoto(f.jpeg)
	expected := f.agent.GetRecord(record.ID)

	second := f.agent.UploadPhoto(record.ID, record.Photos[0].ID, f.jpeg)

	assert.Equal(t, getFilePath(first), getFilePath(second))
	assert.Equal(t, expected, f.agent.GetRecord(record.ID))
	assert.Len(t, f.listStoredFiles(t), 1)
}

func TestLatePhotoIsAcceptedAfterApproval(t *testing.T) {
	f := newRecordFixture(t)
	record := f.supervisor.Approve(f.agent.CreateRecord(f.newInputWithPhoto(f.jpeg)))

	f.agent.UploadPhoto(record.ID, record.Photos[0].ID, f.jpeg).RequireSuccess()

	assert.NotNil(t, f.supervisor.GetRecord(record.ID).Photos[0].RemoteKey)
}

func TestCaptureTimeAfterUploadIsFlagged(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInputWithPhoto(f.jpeg)
	input.Photos[0].TakenAt = new(f.server.Clock.Now().AddDate(9, 0, 0))
	record := f.agent.CreateRecord(input)

	f.agent.UploadPhoto(record.ID, record.Photos[0].ID, f.jpeg).RequireSuccess()

	assert.Equal(t, new(true), f.agent.GetRecord(record.ID).Photos[0].HasClockError)
}

func TestUploadWithWrongHashStoresNothing(t *testing.T) {
	f := newRecordFixture(t)
	record := f.agent.CreateRecord(f.newInputWithPhoto(f.jpeg))

	f.agent.UploadPhoto(record.ID, record.Photos[0].ID, f.jpeg[:len(f.jpeg)-1]).RequireProblem(model.ProblemCodeHashMismatch)

	assert.Empty(t, f.listStoredFiles(t))
}

func TestUploadOfUnlistedPhotoIsRejected(t *testing.T) {
	f := newRecordFixture(t)
	record := f.agent.CreateRecord(f.newInput())

	f.agent.UploadPhoto(record.ID, model.NewID(), f.jpeg).RequireProblem(model.ProblemCodeNotFound)
}

func TestUploadThatIsNoImageIsRejected(t *testing.T) {
	f := newRecordFixture(t)
	for _, file := range [][]byte{{}, []byte("<html>Sign in to the Wi-Fi</html>"), f.jpeg[:20]} {
		_, upload := f.createRecordWithPhoto(file)

		upload.RequireProblem(model.ProblemCodeInvalidImage)
	}
}

func TestUploadOverSizeLimitIsRejected(t *testing.T) {
	f := newRecordFixture(t)
	file := make([]byte, imaging.MaxFileBytes+1)
	copy(file, f.jpeg)

	_, upload := f.createRecordWithPhoto(file)

	assert.Equal(t, new(imaging.MaxFileBytes), upload.RequireProblem(model.ProblemCodePayloadTooLarge).Limit)
	assert.Empty(t, f.listStoredFiles(t))
}

func TestUploadOverPixelLimitIsRejected(t *testing.T) {
	f := newRecordFixture(t)
	// The frame header states 640 x 480 pixels; this makes it 10,000 x 10,000.
	file := bytes.Replace(f.jpeg, []byte{0x01, 0xe0, 0x02, 0x80}, []byte{0x27, 0x10, 0x27, 0x10}, 1)

	_, upload := f.createRecordWithPhoto(file)

	assert.Equal(t, new(imaging.MaxPixelCount), upload.RequireProblem(model.ProblemCodeLimitExceeded).Limit)
}

func TestPhotoIDCannotBeReusedForAnotherFile(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInputWithPhoto(f.jpeg)
	returned := f.supervisor.Return(f.agent.CreateRecord(input), "Again")
	input.Photos[0].Sha256 = strings.Repeat("0", 64)

	f.editRecord(returned, input).RequireFieldError("values.photos", model.FieldErrorCodeDuplicate)
}

func TestPhotoRemovedFromRecordIsKept(t *testing.T) {
	f := newRecordFixture(t)
	record, upload := f.createRecordWithPhoto(f.jpeg)

	f.editRecord(f.supervisor.Return(record, "Wrong photo"), f.newInput()).RequireSuccess()

	assert.Equal(t, f.jpeg, f.supervisor.Get(getFilePath(upload)).Body)
}

func TestDeletingDraftRemovesItsFiles(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.createDraftWithPhoto()
	f.agent.UploadPhoto(draft.ID, draft.Photos[0].ID, f.jpeg).RequireSuccess()
	f.server.RunDueJobs()

	f.agent.Delete("/records/" + draft.ID).RequireSuccess()

	assert.Empty(t, f.listStoredFiles(t))
}

// uploadWithPause uploads f.jpeg as the photo of record, and calls duringPause halfway through.
func (f *recordFixture) uploadWithPause(t *testing.T, record model.Record, duringPause func()) error {
	t.Helper()
	reader, writer := io.Pipe()
	result := make(chan error)
	go func() {
		_, err := f.server.App.Service.UploadPhoto(t.Context(), f.getAgentActor(), record.ID, record.Photos[0].ID, reader)
		reader.Close()
		result <- err
	}()
	_, err := writer.Write(f.jpeg[:len(f.jpeg)/2])
	require.NoError(t, err)
	duringPause()
	_, err = writer.Write(f.jpeg[len(f.jpeg)/2:])
	require.NoError(t, errors.Join(err, writer.Close()))
	return <-result
}

func (f *recordFixture) createDraftWithPhoto() model.Record {
	input := f.newInputWithPhoto(f.jpeg)
	input.Status = model.RecordInputStatusDraft
	return f.agent.CreateRecord(input)
}

func TestUploadToDraftDeletedMeanwhileStoresNothing(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.createDraftWithPhoto()

	err := f.uploadWithPause(t, draft, func() { f.agent.Delete("/records/" + draft.ID).RequireSuccess() })

	assert.ErrorIs(t, err, store.ErrNotFound)
	assert.Empty(t, f.listStoredFiles(t))
}

func TestUploadToDeletedDraftKeepsThePhotoThatReusedItsID(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.createDraftWithPhoto()
	expected := imagingtest.EncodeJPEG(t, imagingtest.NewImage(64, 48, color.White))
	input := f.newInputWithPhoto(expected)
	input.Photos[0].ID = draft.Photos[0].ID
	var filePath string

	err := f.uploadWithPause(t, draft, func() {
		f.agent.Delete("/records/" + draft.ID).RequireSuccess()
		filePath = getFilePath(f.agent.UploadPhoto(f.agent.CreateRecord(input).ID, input.Photos[0].ID, expected))
	})

	assert.ErrorIs(t, err, store.ErrNotFound)
	assert.Equal(t, expected, f.supervisor.Get(filePath).RequireSuccess().Body)
}

func TestUploadOfMemberRemovedMeanwhileIsRejected(t *testing.T) {
	f := newRecordFixture(t)

	err := f.uploadWithPause(t, f.createDraftWithPhoto(), func() { sendRemoval(f.admin, f.agent).RequireSuccess() })

	assert.True(t, model.HasCode(err, model.ProblemCodeForbidden), "the error is %v", err)
}

func TestPhotoRemovedFromRecordBeforeItsUploadIsKept(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.createDraftWithPhoto()
	f.editRecord(draft, f.newDraftInput()).RequireSuccess()

	upload := f.agent.UploadPhoto(draft.ID, draft.Photos[0].ID, f.jpeg)

	assert.Equal(t, f.jpeg, f.agent.Get(getFilePath(upload)).Body)
}

func TestUnknownFileKeyIsNotFound(t *testing.T) {
	f := newRecordFixture(t)
	for _, key := range []string{"other", "photo-" + model.NewID(), "photo-ñ", "photo-..%2F..%2Ftmp"} {
		f.agent.Get("/files/" + key).RequireProblem(model.ProblemCodeNotFound)
	}
}

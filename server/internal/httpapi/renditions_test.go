package httpapi_test

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/imaging"
	"tramo/server/internal/imaging/imagingtest"
)

func TestJobCreatesRenditions(t *testing.T) {
	f := newRecordFixture(t)
	f.createRecordWithPhoto(f.jpeg)

	f.server.RunDueJobs()

	assert.Len(t, f.listStoredFiles(t), 3)
}

func TestMissingThumbnailIsCreatedUprightOnRequest(t *testing.T) {
	f := newRecordFixture(t)
	const rotatedClockwise = 6
	_, upload := f.createRecordWithPhoto(imagingtest.AddOrientation(f.jpeg, rotatedClockwise))

	response := f.agent.Get(getFilePath(upload) + "?rendition=thumbnail").RequireSuccess()

	assert.Equal(t, image.Pt(240, 320), imagingtest.Decode(t, response.Body).Bounds().Size())
}

func TestRenditionJobOfTruncatedPhotoIsNotRepeated(t *testing.T) {
	f := newRecordFixture(t)
	_, upload := f.createRecordWithPhoto(f.jpeg[:len(f.jpeg)/2])
	upload.RequireSuccess()

	require.ErrorIs(t, f.server.App.Worker.RunDueJobs(t.Context()), imaging.ErrInvalidImage)

	require.NoError(t, f.server.App.Worker.RunDueJobs(t.Context()))
}

package imaging_test

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/imaging"
	"tramo/server/internal/imaging/imagingtest"
)

func createRenditions(t *testing.T, data []byte) imaging.Renditions {
	t.Helper()
	renditions, err := imaging.CreateRenditions(t.Context(), bytes.NewReader(data))
	require.NoError(t, err)
	return renditions
}

func TestReadHeaderReportsUprightDimensions(t *testing.T) {
	data := imagingtest.AddOrientation(imagingtest.CreateJPEG(t, 80, 40), 6)

	header, err := imaging.ReadHeader(bytes.NewReader(data))

	require.NoError(t, err)
	assert.Equal(t, "image/jpeg", header.ContentType)
	assert.Equal(t, image.Pt(40, 80), image.Pt(header.Width, header.Height))
}

func TestReadHeaderRejectsOtherFormats(t *testing.T) {
	_, err := imaging.ReadHeader(bytes.NewReader([]byte("<svg/>")))

	assert.ErrorIs(t, err, imaging.ErrInvalidImage)
}

func TestTruncatedJPEGIsInvalid(t *testing.T) {
	data := imagingtest.CreateJPEG(t, 800, 600)

	_, err := imaging.CreateRenditions(t.Context(), bytes.NewReader(data[:len(data)/2]))

	assert.ErrorIs(t, err, imaging.ErrInvalidImage)
}

func TestRenditionsKeepTheAspectRatio(t *testing.T) {
	renditions := createRenditions(t, imagingtest.CreateJPEG(t, 1440, 1920))

	assert.Equal(t, image.Pt(720, 960), imagingtest.Decode(t, renditions.Print).Bounds().Size())
	assert.Equal(t, image.Pt(240, 320), imagingtest.Decode(t, renditions.Thumbnail).Bounds().Size())
}

func TestSmallPhotoIsNotEnlarged(t *testing.T) {
	renditions := createRenditions(t, imagingtest.CreateJPEG(t, 200, 100))

	assert.Equal(t, image.Pt(200, 100), imagingtest.Decode(t, renditions.Print).Bounds().Size())
}

func TestOnePixelCrackSurvivesScaling(t *testing.T) {
	for _, width := range []int{1280, 1920, 3840} {
		for crackX := 1000; crackX < 1004; crackX++ {
			source := imagingtest.NewImage(width, 64, color.White)
			draw.Draw(source, image.Rect(crackX, 0, crackX+1, 64), image.Black, image.Point{}, draw.Src)

			scaled := imagingtest.Decode(t, createRenditions(t, imagingtest.EncodeJPEG(t, source)).Print)

			scaledX := (2*crackX + 1) * imaging.PrintSide / (2 * width)
			assert.Less(t, imagingtest.GetLuminance(scaled, scaledX, 8), 215, "crack at x=%d of %d", crackX, width)
		}
	}
}

func TestTransparentSignatureGetsAWhiteBackground(t *testing.T) {
	var signature bytes.Buffer
	require.NoError(t, png.Encode(&signature, image.NewNRGBA(image.Rect(0, 0, 60, 30))))

	rendition := imagingtest.Decode(t, createRenditions(t, signature.Bytes()).Print)

	assert.Equal(t, 255, imagingtest.GetLuminance(rendition, 10, 10))
}

func TestEveryOrientationPutsTheMarkedCornerAtTheTopLeft(t *testing.T) {
	// The corner of the stored 80x40 image that each orientation displays at the top left.
	storedCorners := map[byte]image.Point{
		1: {0, 0}, 2: {64, 0}, 3: {64, 24}, 4: {0, 24}, 5: {0, 0}, 6: {0, 24}, 7: {64, 24}, 8: {64, 0},
	}
	for orientation, corner := range storedCorners {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			source := imagingtest.NewImage(80, 40, color.White)
			draw.Draw(source, image.Rect(0, 0, 16, 16).Add(corner), image.Black, image.Point{}, draw.Src)
			data := imagingtest.AddOrientation(imagingtest.EncodeJPEG(t, source), orientation)

			rendition := imagingtest.Decode(t, createRenditions(t, data).Print)

			assert.Less(t, imagingtest.GetLuminance(rendition, 8, 8), 30)
			assert.Equal(t, orientation >= 5, rendition.Bounds().Dy() > rendition.Bounds().Dx())
		})
	}
}

func TestOrientedSampleFilesMatchTheUprightOne(t *testing.T) {
	directory := os.Getenv("TEST_DATA_DIR")
	if directory == "" {
		t.Skip("TEST_DATA_DIR is not set")
	}
	loadThumbnail := func(orientation int) image.Image {
		data, err := os.ReadFile(filepath.Join(directory, "exif/orientation", fmt.Sprintf("Landscape_%d.jpg", orientation)))
		require.NoError(t, err)
		return imagingtest.Decode(t, createRenditions(t, data).Thumbnail)
	}
	expected := loadThumbnail(1)
	size := expected.Bounds().Size()

	for orientation := range 9 {
		actual := loadThumbnail(orientation)

		require.Equal(t, size, actual.Bounds().Size(), "orientation %d", orientation)
		totalDifference := 0
		for index := range size.X * size.Y {
			x, y := index%size.X, index/size.X
			difference := imagingtest.GetLuminance(expected, x, y) - imagingtest.GetLuminance(actual, x, y)
			totalDifference += max(difference, -difference)
		}
		assert.Less(t, totalDifference/(size.X*size.Y), 8, "orientation %d", orientation)
	}
}

func TestWatermarkDarkensOnlyTheBottomEdge(t *testing.T) {
	source := bytes.NewReader(imagingtest.CreateJPEG(t, 1000, 750))

	data, err := imaging.DrawWatermark(t.Context(), source, []string{"km 12+345", "1 Mar 2026 09:30"})

	require.NoError(t, err)
	photo := imagingtest.Decode(t, data)
	assert.Less(t, imagingtest.GetLuminance(photo, 990, 740), 128)
	assert.Equal(t, 255, imagingtest.GetLuminance(photo, 990, 600))
}

func TestWatermarkedPhotoHasNoEXIF(t *testing.T) {
	source := bytes.NewReader(imagingtest.AddOrientation(imagingtest.CreateJPEG(t, 80, 40), 6))

	data, err := imaging.DrawWatermark(t.Context(), source, []string{"km 12+345"})

	require.NoError(t, err)
	assert.NotContains(t, string(data), "Exif")
}

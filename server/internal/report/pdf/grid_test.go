package pdf

import (
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/imaging"
	"tramo/server/internal/model"
	"tramo/server/internal/report/reporttest"
)

func TestPagesHoldPhotosPerPagePhotos(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		for photosPerPage := 1; photosPerPage <= 6; photosPerPage++ {
			f := newFixture(t)
			f.addRecordsWithPhotos(1, 2*photosPerPage+1)
			f.SetLayout(layout, photosPerPage)

			counts := slices.DeleteFunc(f.render(t).CountImagesByPage(), func(count int) bool { return count == 0 })

			assert.Equal(t, []int{photosPerPage, photosPerPage, 1}, counts)
		}
	})
}

func TestRecordsShareAPageWhileTheirPhotosFit(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		f := newFixture(t)
		f.addRecordsWithPhotos(3, 3)
		f.SetLayout(layout, 6)

		counts := slices.DeleteFunc(f.render(t).CountImagesByPage(), func(count int) bool { return count == 0 })

		assert.Equal(t, []int{6, 3}, counts)
	})
}

func TestCaptionHoldsFieldLabelTimeAndCoordinates(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 2)

	assert.Contains(t, f.render(t).Pages[1].Text, "Damage 2/2 2 Mar 2026, 09:30 19.430000, -99.130000")
}

func TestGalleryPhotoWithoutMetadataSaysSo(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 1)
	photo := &f.Records[0].Photos[0]
	photo.TakenAt, photo.Lat, photo.Lng = nil, nil, nil

	assert.Contains(t, f.render(t).Pages[1].Text, "Damage Time unknown No position")
}

func TestCaptureTimeAfterTheUploadIsFlagged(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 1)
	f.Records[0].Photos[0].HasClockError = new(true)

	assert.Contains(t, f.render(t).Pages[1].Text, "09:30 (phone clock was wrong)")
}

func TestPhotoLinksToItsFullSize(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 1)

	assert.Equal(t, []string{reporttest.PhotoURLPrefix + f.Records[0].Photos[0].ID}, f.render(t).Pages[1].Links)
}

var repairLabels = []string{"Before", "During", "After"}

func newRepairFields() []model.Field {
	var fields []model.Field
	for _, label := range repairLabels {
		fields = append(fields, reporttest.NewField(label, model.FieldTypePhoto))
	}
	return fields
}

func TestEachPhotoFieldGetsAColumnInFieldOrder(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		f := newFixture(t)
		record := f.AddRecord(f.AddTemplate("Pothole", newRepairFields()...), nil)
		f.SetLayout(layout, 6)
		for _, label := range slices.Backward(repairLabels) {
			f.AddPhotos(record, label, 2)
		}
		// The pixel height of a photo identifies its field.
		for _, photo := range record.Photos {
			f.photos[photo.ID] = createJPEG(t, 64, 40+slices.Index(repairLabels, photo.FieldKey))
		}

		pages := f.render(t).Pages

		images := pages[len(pages)-1].Images
		require.Len(t, images, 6)
		for _, image := range images {
			columnIndex := int((image.X + image.Width/2) / (612.0 / 3))
			assert.Equal(t, 40+columnIndex, image.PixelHeight)
		}
	})
}

// addRepairRecords adds records in the table layout with one photo in each of three fields.
func (f *fixture) addRepairRecords(recordCount int, image []byte) {
	version := f.AddTemplate("Pothole", newRepairFields()...)
	f.SetLayout(model.PdfLayoutTable, 6)
	for range recordCount {
		record := f.AddRecord(version, nil)
		for index, label := range repairLabels {
			f.AddPhotos(record, label, 1)
			f.photos[record.Photos[index].ID] = image
		}
	}
}

func TestAnnexStacksThreeLandscapePhotosInAColumnPerRecord(t *testing.T) {
	f := newFixture(t)
	f.addRepairRecords(3, createJPEG(t, 64, 48))

	file := f.render(t)

	assert.Equal(t, []int{0, 0, 6, 3}, file.CountImagesByPage())
	assert.Regexp(t, "No. 1 .* Before .* No. 2 .* Before .* No. 1 .* During .* No. 2 .* During", file.Pages[2].Text)
}

func TestAnnexFitsThreePairsOfPhotosOnAPage(t *testing.T) {
	f := newFixture(t)
	version := f.AddTemplate("Pothole", newRepairFields()...)
	f.SetLayout(model.PdfLayoutTable, 6)
	for range 3 {
		record := f.AddRecord(version, nil)
		f.AddPhotos(record, "Before", 1)
		f.AddPhotos(record, "After", 1)
	}

	assert.Equal(t, []int{0, 0, 6}, f.render(t).CountImagesByPage())
}

func TestAnnexKeepsThreePortraitPhotosInARowPerRecord(t *testing.T) {
	f := newFixture(t)
	f.addRepairRecords(2, createJPEG(t, 48, 64))

	assert.Regexp(t, "No. 1 .* Before .* During .* After .* No. 2", f.render(t).Pages[2].Text)
}

func TestPrintRenditionsAreUncroppedAt150DotsPerInchOrMore(t *testing.T) {
	renditions := [][]byte{createJPEG(t, imaging.PrintSide, 720), createJPEG(t, 720, imaging.PrintSide)}
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		for photosPerPage := 1; photosPerPage <= 6; photosPerPage++ {
			f := newFixture(t)
			f.addRecordsWithPhotos(2, 1)
			f.SetLayout(layout, photosPerPage)
			for index, record := range f.Records {
				f.photos[record.Photos[0].ID] = renditions[index]
			}

			for _, page := range f.render(t).Pages {
				for _, image := range page.Images {
					assert.InEpsilon(t, float64(image.PixelWidth)/float64(image.PixelHeight), image.Width/image.Height, 0.001)
					assert.GreaterOrEqual(t, float64(image.PixelWidth)/image.Width*pointsPerInch, 149.99)
				}
			}
		}
	})
}

func TestPhotoThatWasNotReceivedGetsAPlaceholderAndIsCounted(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 4)
	f.Records[0].Photos[1].RemoteKey = nil

	volumes, result := f.renderVolumes(t)

	file := reporttest.ParsePDF(t, volumes[0])
	assert.Equal(t, 1, result.MissingPhotoCount)
	assert.Contains(t, file.Pages[0].Text, "1 photo was not available")
	assert.Contains(t, file.Pages[1].Text, "Not received yet Damage 2/4")
}

func TestDamagedPhotoGetsAPlaceholderInsteadOfFailingTheReport(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 1)
	f.options.OpenPhoto = func(context.Context, model.ID, bool) (io.ReadSeekCloser, error) {
		return nil, fmt.Errorf("create rendition: %w", imaging.ErrInvalidImage)
	}

	assert.Contains(t, f.render(t).Pages[1].Text, "Unreadable image")
}

func TestSignatureIsPrintedOutsideTheGridAndThePhotoCount(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		f := newFixture(t)
		record := f.addRecordWithValue(reporttest.NewField("Foreman", model.FieldTypeSignature), model.FieldValue{})
		f.AddPhotos(record, "Foreman", 1)
		f.SetLayout(layout, 1)

		page := f.render(t).Pages[1]

		require.Len(t, page.Images, 1)
		assert.Less(t, page.Images[0].Height, signatureHeight)
		assert.Contains(t, page.Text, "1 record · 0 photos")
		assert.Equal(t, 1, strings.Count(page.Text, "Foreman"))
	})
}

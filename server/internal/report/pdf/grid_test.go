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
	"tramo/server/internal/imaging/imagingtest"
	"tramo/server/internal/model"
	"tramo/server/internal/report/reporttest"
)

var halfPageHeight = paperSizes[model.ReportSettingsPaperSizeLetter].height / 2

// countPhotosByPage skips the pages without photos.
func countPhotosByPage(file reporttest.PDF) []int {
	return slices.DeleteFunc(file.CountImagesByPage(), func(count int) bool { return count == 0 })
}

// measureGridHeight returns the distance from the top of the first image to the bottom of the last.
func measureGridHeight(page reporttest.Page) float64 {
	first, last := page.Images[0], page.Images[len(page.Images)-1]
	return first.Top - (last.Top - last.Height)
}

func TestPagesHoldPhotosPerPagePhotos(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		for photosPerPage := 1; photosPerPage <= 6; photosPerPage++ {
			f := newFixture(t)
			f.addRecordsWithPhotos(1, 2*photosPerPage+1)
			f.SetLayout(layout, photosPerPage)

			assert.Equal(t, []int{photosPerPage, photosPerPage, 1}, countPhotosByPage(f.renderPDF(t)))
		}
	})
}

func TestRecordsShareAPageWhileTheirPhotosFit(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		f := newFixture(t)
		f.addRecordsWithPhotos(3, 3)
		f.SetLayout(layout, 6)

		assert.Equal(t, []int{6, 3}, countPhotosByPage(f.renderPDF(t)))
	})
}

func TestCaptionHoldsFieldLabelTimeAndCoordinates(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 2)

	assert.Contains(t, f.renderPDF(t).Pages[1].Text, "Damage 2/2 2 Mar 2026, 09:30 19.430000, -99.130000")
}

func TestGalleryPhotoWithoutMetadataSaysSo(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 1)
	photo := &f.Records[0].Photos[0]
	photo.TakenAt, photo.Lat, photo.Lng = nil, nil, nil

	assert.Contains(t, f.renderPDF(t).Pages[1].Text, "Damage Time unknown No position")
}

func TestCaptureTimeAfterTheUploadIsFlagged(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 1)
	f.Records[0].Photos[0].HasClockError = new(true)

	assert.Contains(t, f.renderPDF(t).Pages[1].Text, "09:30 (phone clock was wrong)")
}

func TestPhotoLinksToItsFullSize(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 1)

	assert.Equal(t, []string{reporttest.PhotoURLPrefix + f.Records[0].Photos[0].ID}, f.renderPDF(t).Pages[1].Links)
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
			f.photos[photo.ID] = imagingtest.CreateJPEG(t, 64, 40+slices.Index(repairLabels, photo.FieldKey))
		}

		file := f.renderPDF(t)

		images := file.LastPage().Images
		require.Len(t, images, 6)
		for _, image := range images {
			columnIndex := int((image.X + image.Width/2) / (file.Width / 3))
			assert.Equal(t, 40+columnIndex, image.PixelHeight)
		}
	})
}

func TestRecordWithThreePhotoFieldsFillsItsPage(t *testing.T) {
	images := map[string][]byte{"landscape": imagingtest.CreateJPEG(t, 64, 48), "portrait": imagingtest.CreateJPEG(t, 48, 64)}
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		for orientation, image := range images {
			for photosPerPage := 3; photosPerPage <= 5; photosPerPage++ {
				f := newFixture(t)
				f.addRepairRecords(2, 1, 1, 1)
				f.setAllPhotos(image)
				f.SetLayout(layout, photosPerPage)

				file := f.renderPDF(t)

				assert.Greater(t, measureGridHeight(file.LastPage()), halfPageHeight, "%s at photosPerPage %d", orientation, photosPerPage)
			}
		}
	})
}

func TestRecordWithSeveralPhotoFieldsHasPhotosPerPagePhotosOnAPage(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		for photosPerPage, expectedCounts := range map[int][]int{3: {3, 3}, 4: {4, 2}, 5: {5, 1}} {
			f := newFixture(t)
			f.addRepairRecords(1, 2, 2, 2)
			f.SetLayout(layout, photosPerPage)

			assert.Equal(t, expectedCounts, countPhotosByPage(f.renderPDF(t)), "photosPerPage %d", photosPerPage)
		}
	})
}

func TestFieldsWithUnequalPhotoCountsFollowEachOtherInFieldOrder(t *testing.T) {
	f := newFixture(t)
	f.addRepairRecords(1, 4, 1, 1)
	f.SetLayout(model.PdfLayoutCard, 6)

	assert.Regexp(t, "Before 1/4 .* Before 4/4 .* During .* After", f.renderPDF(t).Pages[1].Text)
}

func TestThreePhotosStayOnThePageOfALongText(t *testing.T) {
	f := newFixture(t)
	record := f.AddRecord(
		f.AddTemplate("Pothole", reporttest.NewField("Notes", model.FieldTypeText), reporttest.NewField("Damage", model.FieldTypePhoto)),
		model.FieldValues{"Notes": {Text: new(strings.Repeat("crack\n", 32))}})
	f.AddPhotos(record, "Damage", 3)

	assert.Equal(t, []int{0, 3}, f.renderPDF(t).CountImagesByPage())
}

func TestRemainingPhotosOnTheLastPageArePrintedLarger(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		f := newFixture(t)
		f.addRecordsWithPhotos(1, 6)
		f.SetLayout(layout, 4)

		assert.Greater(t, measureGridHeight(f.renderPDF(t).LastPage()), halfPageHeight)
	})
}

func TestOnlyPhotoOfARecordIsNotReducedToAThumbnail(t *testing.T) {
	const minPhotoHeight = 1.75 * pointsPerInch
	for photosPerPage := 1; photosPerPage <= 6; photosPerPage++ {
		f := newFixture(t)
		f.addRecordsWithPhotos(6, 1)
		f.SetLayout(model.PdfLayoutPhotoSheet, photosPerPage)

		assert.Greater(t, f.renderPDF(t).Pages[1].Images[0].Height, minPhotoHeight, "photosPerPage %d", photosPerPage)
	}
}

func TestIncompleteRowIsCentered(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 3)

	file := f.renderPDF(t)

	lastImage := file.Pages[1].Images[2]
	assert.InDelta(t, file.Width/2, lastImage.X+lastImage.Width/2, 0.1)
}

func TestAnnexStacksThreeLandscapePhotosInAColumnPerRecord(t *testing.T) {
	f := newFixture(t)
	f.addRepairRecords(3, 1, 1, 1)
	f.SetLayout(model.PdfLayoutTable, 6)

	file := f.renderPDF(t)

	assert.Equal(t, []int{0, 0, 6, 3}, file.CountImagesByPage())
	assert.Regexp(t, "No. 1 .* Before .* No. 2 .* Before .* No. 1 .* During .* No. 2 .* During", file.Pages[2].Text)
}

func TestAnnexPageWithOneRecordHasNoEmptyColumn(t *testing.T) {
	renderLastPage := func(photosPerPage int) reporttest.Page {
		f := newFixture(t)
		f.addRepairRecords(3, 1, 1, 1)
		f.SetLayout(model.PdfLayoutTable, photosPerPage)
		return f.renderPDF(t).LastPage()
	}

	assert.Equal(t, renderLastPage(3).Images, renderLastPage(6).Images)
}

func TestAnnexFitsThreePairsOfPhotosOnAPage(t *testing.T) {
	f := newFixture(t)
	f.addRepairRecords(3, 1, 0, 1)
	f.SetLayout(model.PdfLayoutTable, 6)

	assert.Equal(t, []int{0, 0, 6}, f.renderPDF(t).CountImagesByPage())
}

func TestAnnexKeepsThreePortraitPhotosInARowPerRecord(t *testing.T) {
	f := newFixture(t)
	f.addRepairRecords(2, 1, 1, 1)
	f.setAllPhotos(imagingtest.CreateJPEG(t, 48, 64))
	f.SetLayout(model.PdfLayoutTable, 6)

	assert.Regexp(t, "No. 1 .* Before .* During .* After .* No. 2", f.renderPDF(t).Pages[2].Text)
}

// renderPrintRenditions returns a landscape and a portrait photo as printed at each photosPerPage.
func renderPrintRenditions(t *testing.T, layout model.PdfLayout) []reporttest.Image {
	t.Helper()
	renditions := [][]byte{imagingtest.CreateJPEG(t, imaging.PrintSide, 720), imagingtest.CreateJPEG(t, 720, imaging.PrintSide)}
	var images []reporttest.Image
	for photosPerPage := 1; photosPerPage <= 6; photosPerPage++ {
		f := newFixture(t)
		f.addRecordsWithPhotos(len(renditions), 1)
		f.SetLayout(layout, photosPerPage)
		for index, record := range f.Records {
			f.photos[record.Photos[0].ID] = renditions[index]
		}
		for _, page := range f.renderPDF(t).Pages {
			images = append(images, page.Images...)
		}
	}
	require.Len(t, images, 6*len(renditions))
	return images
}

func TestPhotosKeepTheirAspectRatio(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		for _, image := range renderPrintRenditions(t, layout) {
			assert.InEpsilon(t, float64(image.PixelWidth)/float64(image.PixelHeight), image.Width/image.Height, 0.001)
		}
	})
}

func TestPrintRenditionsHave150DotsPerInchOrMore(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		for _, image := range renderPrintRenditions(t, layout) {
			assert.GreaterOrEqual(t, float64(image.PixelWidth)/image.Width*pointsPerInch, 149.99)
		}
	})
}

func TestPhotoThatWasNotReceivedGetsAPlaceholder(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 4)
	f.Records[0].Photos[1].RemoteKey = nil

	assert.Contains(t, f.renderPDF(t).Pages[1].Text, "Not received yet Damage 2/4")
}

func TestPhotoThatWasNotReceivedIsCountedAsMissing(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 4)
	f.Records[0].Photos[1].RemoteKey = nil

	volumes, result := f.renderVolumes(t)

	assert.Equal(t, 1, result.MissingPhotoCount)
	assert.Contains(t, reporttest.ParsePDF(t, volumes[0]).Pages[0].Text, "1 photo was not available")
}

func TestDamagedPhotoGetsAPlaceholderInsteadOfFailingTheReport(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 1)
	f.options.OpenPhoto = func(context.Context, model.ID, bool) (io.ReadSeekCloser, error) {
		return nil, fmt.Errorf("create rendition: %w", imaging.ErrInvalidImage)
	}

	assert.Contains(t, f.renderPDF(t).Pages[1].Text, "Unreadable image")
}

func TestSignatureIsPrintedOutsideTheGridAndThePhotoCount(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		f := newFixture(t)
		record := f.addRecordWithValue(reporttest.NewField("Foreman", model.FieldTypeSignature), model.FieldValue{})
		f.AddPhotos(record, "Foreman", 1)
		f.SetLayout(layout, 1)

		page := f.renderPDF(t).Pages[1]

		require.Len(t, page.Images, 1)
		assert.Less(t, page.Images[0].Height, signatureHeight)
		assert.Contains(t, page.Text, "1 record · 0 photos")
		assert.Equal(t, 1, strings.Count(page.Text, "Foreman"))
	})
}

package pdf

import (
	"bytes"
	"fmt"
	"io"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/imaging"
	"tramo/server/internal/imaging/imagingtest"
	"tramo/server/internal/model"
	"tramo/server/internal/report/reporttest"
)

func TestEveryPageNamesTheProjectAndContract(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(2, 4)

	pages := f.renderPDF(t).Pages

	require.Len(t, pages, 3)
	for _, page := range pages {
		assert.Contains(t, page.Text, "Route 15 upkeep Contract SCT-2026/015")
	}
}

func TestEveryPageHasItsNumber(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(2, 4)

	pages := f.renderPDF(t).Pages

	require.Len(t, pages, 3)
	for index, page := range pages {
		assert.Contains(t, page.Text, fmt.Sprintf("Page %d of 3", index+1))
	}
}

func TestBothLogosAreOnEveryPage(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 0)
	logo, err := imaging.NormalizeLogo(t.Context(), bytes.NewReader(imagingtest.CreateJPEG(t, 300, 100)))
	require.NoError(t, err)
	f.options.ContractorLogo, f.options.ClientLogo = logo, logo

	assert.Equal(t, []int{2, 2}, f.renderPDF(t).CountImagesByPage())
}

func TestSettingsSelectThePaperSize(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 0)
	f.Project.ReportSettings.PaperSize = model.ReportSettingsPaperSizeA4

	assert.InDelta(t, 595.28, f.renderPDF(t).Width, 0.01)
}

func TestSettingsSelectTheLanguage(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 0)
	f.Project.ReportSettings.Language = model.LanguageEs
	f.Project.ReportSettings.ContractorName = "Caminos del Valle"

	pages := f.renderPDF(t).Pages

	assert.Contains(t, pages[0].Text, "Contratista Caminos del Valle")
	assert.Contains(t, pages[1].Text, "Página 2 de 2")
}

func TestSignOffLineHasItsRoleNameAndTitle(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 0)
	f.Project.ReportSettings.Language = model.LanguageEs
	f.Project.ReportSettings.SignOffs = []model.SignOff{{Role: model.SignOffRolePrepared, Name: "Eva Sol", Title: "Residente"}}

	assert.Contains(t, f.renderPDF(t).Pages[0].Text, "Elaboró Eva Sol Residente")
}

func TestContentsCiteTheFirstPageOfEachTemplate(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(2, 4)
	f.AddRecord(f.AddTemplate("Sign"), nil).Status = model.RecordStatusSubmitted

	assert.Contains(t, f.renderPDF(t).Pages[0].Text, "Pothole 2 2 0 8 2 Sign 1 0 1 0 4")
}

func TestRecordBookmarksAreNestedUnderTheirTemplate(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(2, 4)
	f.AddRecord(f.AddTemplate("Señal"), nil)

	assert.Equal(t, []string{
		"Summary",
		"Pothole", "\tkm 12+345 · No. 1 · Pothole", "\tkm 12+345 · No. 2 · Pothole",
		"Señal", "\tkm 12+345 · No. 3 · Señal",
	}, f.renderPDF(t).Bookmarks)
}

func TestSummaryTotalsQuantitiesExactlyWithUnapprovedRecordsApart(t *testing.T) {
	f := newFixture(t)
	volume := reporttest.NewField("Volume", model.FieldTypeNumber)
	volume.Unit = new("m³")
	version := f.AddTemplate("Pothole", reporttest.NewField("Severity", model.FieldTypeList), volume)
	for _, amount := range []float64{0.1, 0.2, 4} {
		f.AddRecord(version, model.FieldValues{"Severity": reporttest.NewChoice("H", "High"), "Volume": {Number: &amount}})
	}
	f.Records[2].Status = model.RecordStatusSubmitted

	assert.Contains(t, f.renderPDF(t).Pages[0].Text,
		"Volume (m³) Total approved 0.3 Severity High 0.3 Total not approved 4.0 Severity High 4.0")
}

func TestBreakdownThatExceedsTheFirstPageEndsTheReport(t *testing.T) {
	f := newFixture(t)
	length := reporttest.NewField("Length", model.FieldTypeNumber)
	length.Unit = new("m")
	version := f.AddTemplate("Pothole", reporttest.NewField("Cause", model.FieldTypeList), length)
	for index := range 20 {
		f.AddRecord(version, model.FieldValues{"Cause": reporttest.NewChoice(fmt.Sprint(index), "Rain"), "Length": {Number: new(1.0)}})
	}

	pages := f.renderPDF(t).Pages

	assert.Contains(t, pages[0].Text, fmt.Sprintf("Breakdown on page %d", len(pages)))
	assert.Contains(t, pages[1].Text, "Pothole 20 records")
	assert.Contains(t, pages[len(pages)-1].Text, "Breakdown · Pothole")
}

func TestFirstPageListsACalculatedQuantityButNotItsDimensions(t *testing.T) {
	f := newFixture(t)
	length, area := reporttest.NewField("Length", model.FieldTypeNumber), reporttest.NewField("Area", model.FieldTypeNumber)
	length.Unit, area.Unit = new("m"), new("m²")
	area.Formula = &model.Formula{FieldKeys: []string{"Length"}, Decimals: 2}
	f.AddRecord(f.AddTemplate("Pothole", length, area), model.FieldValues{"Length": {Number: new(2.0)}, "Area": {Number: new(7.0)}})

	assert.Contains(t, f.renderPDF(t).Pages[0].Text, "Unit Approved Not approved Pothole Area m² 7.00 0.00 Records along the road")
}

func TestStripChartCountsRecordsAndNotesThoseWithoutAKm(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(4, 0)
	f.Records[3].Km = nil

	assert.Contains(t, f.renderPDF(t).Pages[0].Text, "Records along the road 1 record has no km 3 12+")
}

func TestRecordShowsItsLocationStatusAndPeople(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		f := newFixture(t)
		record := f.addRecordWithValue(reporttest.NewField("Due", model.FieldTypeDate), model.FieldValue{Date: new("2026-03-01")})
		record.KmEnd = new(12.9)
		record.LinearReference = &model.LinearReference{Side: new(model.SideLeft), OffsetMeters: 4.5}
		f.SetLayout(layout, 4)

		text := f.renderPDF(t).Pages[1].Text

		for _, expected := range []string{"km 12+345 – 12+900", "Left, 4.5 m", "Approved", "Ana Ruiz", "Luis Mora", "1 Mar 2026"} {
			assert.Contains(t, text, expected)
		}
	})
}

func TestFieldWithoutAValueIsLeftOut(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		f := newFixture(t)
		f.AddRecord(f.AddTemplate("Pothole", reporttest.NewField("Hidden depth", model.FieldTypeNumber)), nil)
		f.SetLayout(layout, 4)

		assert.NotContains(t, f.renderPDF(t).Text(), "Hidden depth")
	})
}

func TestMissingGlyphsAreMarkedAndTheRestIsPrinted(t *testing.T) {
	f := newFixture(t)
	f.addRecordWithValue(reporttest.NewField("Notes", model.FieldTypeText), model.FieldValue{Text: new("Señal dañada ሰላም 🚧 ☂")})

	assert.Contains(t, f.renderPDF(t).Text(), "Señal dañada ��� � ☂")
}

func TestArabicAndHebrewLettersPrintAsReplacementCharacters(t *testing.T) {
	f := newFixture(t)
	f.addRecordWithValue(reporttest.NewField("Notes", model.FieldTypeText), model.FieldValue{Text: new("Lane 2 طريق כביש")})

	assert.Contains(t, f.renderPDF(t).Text(), "Lane 2 ���� ����")
}

func TestTextLongerThanAPageContinuesUnderTheNameOfItsRecord(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout model.PdfLayout) {
		f := newFixture(t)
		f.addRecordWithValue(reporttest.NewField("Notes", model.FieldTypeText), model.FieldValue{Text: new(strings.Repeat("crack\n", 80))})
		f.SetLayout(layout, 4)

		file := f.renderPDF(t)

		assert.Equal(t, 80, strings.Count(file.Text(), "crack"))
		assert.Contains(t, file.Pages[2].Text, "No. 1 · Pothole (continued)")
	})
}

func TestLargeReportIsSplitBetweenRecordsIntoVolumesUnderTheLimit(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(5, 2)
	f.setAllPhotos(append(imagingtest.CreateJPEG(t, 64, 48), make([]byte, 300_000)...))
	f.options.MaxVolumeBytes = 2_000_000

	volumes, _ := f.renderVolumes(t)

	require.Len(t, volumes, 3)
	for index, expectedImageCounts := range [][]int{{0, 4}, {0, 4}, {0, 2}} {
		file := reporttest.ParsePDF(t, volumes[index])
		assert.Less(t, len(volumes[index]), 2_000_000)
		assert.Equal(t, expectedImageCounts, file.CountImagesByPage())
		assert.Contains(t, file.Pages[1].Text, fmt.Sprintf("Volume %d of 3 · Page 2 of 2", index+1))
		assert.Equal(t, index == 0, strings.Contains(file.Pages[0].Text, "5 Records 5 Approved"), "full summary in volume %d", index+1)
	}
}

func TestLongTextIsSplitIntoVolumesThatFitTheMemoryBudget(t *testing.T) {
	f := newFixture(t)
	version := f.AddTemplate("Pothole", reporttest.NewField("Notes", model.FieldTypeText))
	for range 300 {
		f.AddRecord(version, model.FieldValues{"Notes": {Text: new(strings.Repeat("a\n", 1000))}})
	}

	r, err := newRenderer(t.Context(), f.Build(t), f.options)

	require.NoError(t, err)
	assert.Len(t, r.volumes, 2)
}

func TestProgressIncreasesToOne(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(2, 2)
	var values []float64
	f.options.OnProgress = func(progress float64) { values = append(values, progress) }

	f.renderVolumes(t)

	assert.IsIncreasing(t, values)
	assert.InDelta(t, 1, values[len(values)-1], 0)
}

type failingWriter struct{}

func (failingWriter) Write([]byte) (int, error) { return 0, syscall.ENOSPC }

func TestWriteErrorFailsTheReport(t *testing.T) {
	f := newFixture(t)
	f.addRecordsWithPhotos(1, 1)
	f.options.SaveVolume = func(_, _ int, write func(io.Writer) error) error { return write(failingWriter{}) }

	_, err := Render(t.Context(), f.Build(t), f.options)

	assert.ErrorIs(t, err, syscall.ENOSPC)
}

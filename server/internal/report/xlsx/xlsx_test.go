package xlsx_test

import (
	"archive/zip"
	"bytes"
	"io"
	"io/fs"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/report/reporttest"
	"tramo/server/internal/report/xlsx"
)

func renderXLSX(t *testing.T, document *report.Document) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, xlsx.Render(t.Context(), &output, document))
	return output.Bytes()
}

func openWorkbook(t *testing.T, builder *reporttest.Builder) *excelize.File {
	t.Helper()
	file, err := excelize.OpenReader(bytes.NewReader(renderXLSX(t, builder.Build(t))))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, file.Close()) })
	return file
}

func readSheetXML(t *testing.T, document *report.Document) string {
	t.Helper()
	data := renderXLSX(t, document)
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	require.NoError(t, err)
	content, err := fs.ReadFile(archive, "xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	return string(content)
}

func getRows(t *testing.T, file *excelize.File, sheetIndex int) [][]string {
	t.Helper()
	rows, err := file.GetRows(file.GetSheetName(sheetIndex))
	require.NoError(t, err)
	return rows
}

type parsedCell struct {
	text, rawValue, formula string
}

// getCell returns the cell of the first sheet under heading, in the row of the record at recordIndex.
func getCell(t *testing.T, file *excelize.File, heading string, recordIndex int) parsedCell {
	t.Helper()
	sheet := file.GetSheetName(0)
	name, err := excelize.CoordinatesToCellName(slices.Index(getRows(t, file, 0)[0], heading)+1, recordIndex+2)
	require.NoError(t, err, "column %q", heading)
	var cell parsedCell
	cell.text, err = file.GetCellValue(sheet, name)
	require.NoError(t, err)
	cell.rawValue, err = file.GetCellValue(sheet, name, excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	cell.formula, err = file.GetCellFormula(sheet, name)
	require.NoError(t, err)
	return cell
}

func TestLeadingColumnsIdentifyTheRecordInProjectTime(t *testing.T) {
	rows := getRows(t, openWorkbook(t, reporttest.NewBuilderWithValues(model.FieldTypeText, model.FieldValue{})), 0)

	assert.Equal(t, []string{"No.", "Date", "km", "Latitude", "Longitude", "Status", "Agent", "Approver"}, rows[0][:8])
	assert.Equal(t, []string{"1", "2026-03-02 09:30", "12.345", "19.430000", "-99.130000", "Approved", "Ana Ruiz", "Luis Mora"}, rows[1][:8])
}

func TestHeaderIsFrozen(t *testing.T) {
	sheetXML := readSheetXML(t, reporttest.NewBuilderWithValues(model.FieldTypeText, model.FieldValue{}).Build(t))

	assert.Regexp(t, `<pane [^>]*state="frozen"`, sheetXML)
}

func TestHeaderHasAFilter(t *testing.T) {
	sheetXML := readSheetXML(t, reporttest.NewBuilderWithValues(model.FieldTypeText, model.FieldValue{}).Build(t))

	assert.Contains(t, sheetXML, `<autoFilter ref="$A$1:$J$2"`)
}

func TestColumnsAreMergedAcrossVersionsByFieldKey(t *testing.T) {
	builder := reporttest.NewBuilder()
	note := reporttest.NewField("Note", model.FieldTypeText)
	first := builder.AddTemplate("Pothole", reporttest.NewField("Depth", model.FieldTypeNumber), note)
	note.Label = "Remarks"
	second := builder.AddVersion(first, reporttest.NewField("Width", model.FieldTypeNumber), note)
	builder.AddRecord(first, model.FieldValues{"Depth": {Number: new(5.0)}, "Note": {Text: new("old")}})
	builder.AddRecord(second, model.FieldValues{"Width": {Number: new(7.0)}, "Note": {Text: new("new")}})

	rows := getRows(t, openWorkbook(t, builder), 0)

	const leadingColumnCount = 9
	assert.Equal(t, []string{"Depth", "Width", "Remarks"}, rows[0][leadingColumnCount:])
	assert.Equal(t, []string{"5", "", "old"}, rows[1][leadingColumnCount:])
	assert.Equal(t, []string{"", "7", "new"}, rows[2][leadingColumnCount:])
}

func TestFieldThatRepeatsAHeadingIsNumbered(t *testing.T) {
	builder := reporttest.NewBuilder()
	builder.AddRecord(builder.AddTemplate("Pothole", reporttest.NewField("Status", model.FieldTypeText)), model.FieldValues{"Status": {Text: new("open")}})

	assert.Equal(t, "open", getCell(t, openWorkbook(t, builder), "Status (2)", 0).text)
}

func TestTextStaysText(t *testing.T) {
	for _, text := range []string{"007", "=1+1", "Señal dañada ሰላም 🚧", "A & B <5 cm ]]>\nnext line", "_x0041_"} {
		file := openWorkbook(t, reporttest.NewBuilderWithValues(model.FieldTypeText, model.FieldValue{Text: &text}))

		assert.Equal(t, parsedCell{text: text, rawValue: text}, getCell(t, file, "Value", 0))
	}
}

func TestListHasItsLabelAndADistinctCode(t *testing.T) {
	file := openWorkbook(t, reporttest.NewBuilderWithValues(model.FieldTypeList, reporttest.NewChoice("01", "Low"), reporttest.NewChoice("1", "Low")))

	assert.Equal(t, "Low", getCell(t, file, "Value", 0).text)
	assert.Equal(t, "01", getCell(t, file, "Value (code)", 0).text)
	assert.Equal(t, "1", getCell(t, file, "Value (code)", 1).text)
}

func TestNumberIsATypedCell(t *testing.T) {
	sheetXML := readSheetXML(t, reporttest.NewBuilderWithValues(model.FieldTypeNumber, model.FieldValue{Number: new(12.5)}).Build(t))

	assert.Regexp(t, `<c r="J2" s="\d+"><v>12.5</v>`, sheetXML)
}

func TestDateIsATypedCellThatTheTimeZoneDoesNotShift(t *testing.T) {
	file := openWorkbook(t, reporttest.NewBuilderWithValues(model.FieldTypeDate, model.FieldValue{Date: new("2026-03-01")}))

	assert.Equal(t, parsedCell{text: "2026-03-01", rawValue: "46082"}, getCell(t, file, "Value", 0))
}

func TestTimeIsATypedCell(t *testing.T) {
	file := openWorkbook(t, reporttest.NewBuilderWithValues(model.FieldTypeTime, model.FieldValue{Time: new("06:00")}))

	assert.Equal(t, parsedCell{text: "06:00", rawValue: "0.25"}, getCell(t, file, "Value", 0))
}

func TestSheetNamesAreValidAndDistinct(t *testing.T) {
	builder := reporttest.NewBuilder()
	longName := strings.Repeat("x", 39)
	for _, name := range []string{"'Km 12/15: signs [N]'", longName + "a", longName + "b", "pothole", "POTHOLE", "???", "History", "Sheet1"} {
		builder.AddRecord(builder.AddTemplate(name), nil)
	}

	assert.ElementsMatch(t,
		[]string{"Km 12 15 signs N", longName[:31], longName[:27] + " (2)", "pothole", "POTHOLE (2)", "-", "History (2)", "Sheet1"},
		openWorkbook(t, builder).GetSheetList())
}

func TestApostropheInATemplateNameKeepsTheFilterRangeValid(t *testing.T) {
	builder := reporttest.NewBuilder()
	builder.AddRecord(builder.AddTemplate("Foreman's log"), nil)

	assert.Contains(t, openWorkbook(t, builder).GetDefinedName(),
		excelize.DefinedName{Name: "_xlnm._FilterDatabase", Scope: "Foreman’s log", RefersTo: "'Foreman’s log'!$A$1:$I$2"})
}

func TestSheetPrintsInLandscapeOnThePaperOfTheProject(t *testing.T) {
	builder := reporttest.NewBuilder()
	builder.AddRecord(builder.AddTemplate("Pothole"), nil)
	builder.Project.ReportSettings.PaperSize = model.ReportSettingsPaperSizeA4

	assert.Regexp(t, `<pageSetup [^>]*orientation="landscape" paperSize="9"`, readSheetXML(t, builder.Build(t)))
}

func TestEachReceivedPhotoHasALink(t *testing.T) {
	builder := reporttest.NewBuilderWithValues(model.FieldTypePhoto, model.FieldValue{})
	record := &builder.Records[0]
	builder.AddPhotos(record, "Value", 2)
	record.Photos[1].RemoteKey = nil

	file := openWorkbook(t, builder)

	assert.Equal(t, `HYPERLINK("`+reporttest.PhotoURLPrefix+record.Photos[0].ID+`","View photo")`, getCell(t, file, "Value 1", 0).formula)
	assert.Equal(t, "Not received yet", getCell(t, file, "Value 2", 0).text)
}

func TestWorkbookHoldsAll80000Links(t *testing.T) {
	sheetXML := readSheetXML(t, reporttest.NewLargeDocument(t, 2000, 40))

	assert.Equal(t, 80_000, strings.Count(sheetXML, "<f>HYPERLINK("))
}

func TestQuantitiesAreTotalledExactlyWithUnapprovedRecordsApart(t *testing.T) {
	builder := reporttest.NewBuilder()
	volume := reporttest.NewField("Volume", model.FieldTypeNumber)
	volume.Unit = new("m³")
	version := builder.AddTemplate("Pothole", reporttest.NewField("Severity", model.FieldTypeList), volume)
	for _, amount := range []float64{0.1, 0.2, 4} {
		builder.AddRecord(version, model.FieldValues{"Severity": reporttest.NewChoice("H", "High"), "Volume": {Number: &amount}})
	}
	builder.Records[2].Status = model.RecordStatusSubmitted

	rows, err := openWorkbook(t, builder).GetRows("Quantities", excelize.Options{RawCellValue: true})

	require.NoError(t, err)
	assert.Equal(t, [][]string{
		{"Template", "Quantity", "Breakdown", "Value", "Unit", "Approved", "Not approved"},
		{"Pothole", "Volume", "Total", "", "m³", "0.3", "4"},
		{"Pothole", "Volume", "Severity", "High", "m³", "0.3", "4"},
	}, rows)
}

func TestKeyReusedWithAnotherUnitGetsItsOwnColumn(t *testing.T) {
	builder := reporttest.NewBuilder()
	meters := reporttest.NewField("Depth", model.FieldTypeNumber)
	centimeters := meters
	meters.Unit, centimeters.Unit = new("m"), new("cm")
	first := builder.AddTemplate("Pothole", meters)
	builder.AddRecord(first, model.FieldValues{"Depth": {Number: new(2.0)}})
	builder.AddRecord(builder.AddVersion(first, centimeters), model.FieldValues{"Depth": {Number: new(30.0)}})

	file := openWorkbook(t, builder)

	assert.Equal(t, "2", getCell(t, file, "Depth (m)", 0).text)
	assert.Equal(t, "30", getCell(t, file, "Depth (cm)", 1).text)
}

func TestExcludedRecordShowsItsReason(t *testing.T) {
	builder := reporttest.NewBuilder()
	builder.AddRecord(builder.AddTemplate("Pothole"), nil).ExclusionReason = new("Duplicate")

	assert.Equal(t, "Duplicate", getCell(t, openWorkbook(t, builder), "Reason for exclusion", 0).text)
}

func BenchmarkRender2000Records(b *testing.B) {
	document := reporttest.NewLargeDocument(b, 2000, 4)
	for b.Loop() {
		require.NoError(b, xlsx.Render(b.Context(), io.Discard, document))
	}
}

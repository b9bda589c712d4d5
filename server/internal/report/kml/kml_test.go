package kml_test

import (
	"bytes"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/model"
	"tramo/server/internal/report/kml"
	"tramo/server/internal/report/reporttest"
)

func renderKML(t *testing.T, builder *reporttest.Builder) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, kml.Render(&output, builder.Build(t)))
	return output.Bytes()
}

func renderPlacemark(t *testing.T, builder *reporttest.Builder) reporttest.Placemark {
	t.Helper()
	return reporttest.ParseKML(t, renderKML(t, builder))[0].Placemarks[0]
}

func TestPlacemarksAreGroupedByTemplate(t *testing.T) {
	builder := reporttest.NewBuilder()
	builder.AddRecord(builder.AddTemplate("Pothole"), nil)
	builder.AddRecord(builder.AddTemplate("Sign"), nil)

	folders := reporttest.ParseKML(t, renderKML(t, builder))

	require.Len(t, folders, 2)
	assert.Equal(t, "Pothole", folders[0].Name)
	assert.Len(t, folders[0].Placemarks, 1)
	assert.Equal(t, "Sign", folders[1].Name)
}

func TestRecordWithoutCoordinatesHasNoPlacemark(t *testing.T) {
	builder := reporttest.NewBuilder()
	version := builder.AddTemplate("Pothole")
	builder.AddRecord(version, nil)
	builder.AddRecord(version, nil).Lat = nil

	assert.Len(t, reporttest.ParseKML(t, renderKML(t, builder))[0].Placemarks, 1)
}

func TestPlacemarkIsNamedByTitle(t *testing.T) {
	builder := reporttest.NewBuilder()
	builder.AddRecord(builder.AddTemplate("Pothole"), nil)

	assert.Equal(t, "Pothole · No. 1 · km 12+345", renderPlacemark(t, builder).Name)
}

func TestPlacemarkIsStyledByStatus(t *testing.T) {
	builder := reporttest.NewBuilder()
	builder.AddRecord(builder.AddTemplate("Pothole"), nil).Status = model.RecordStatusReturned

	assert.Equal(t, "#returned", renderPlacemark(t, builder).StyleURL)
}

func TestCoordinatesAreLongitudeFirstWithPointsInSpanish(t *testing.T) {
	builder := reporttest.NewBuilderWithValues(model.FieldTypeText, model.FieldValue{})
	builder.Project.ReportSettings.Language = model.LanguageEs

	assert.Equal(t, "-99.13,19.43", renderPlacemark(t, builder).Coordinates)
}

func TestMarkupInTextStaysText(t *testing.T) {
	placemark := renderPlacemark(t, reporttest.NewBuilderWithValues(model.FieldTypeText, model.FieldValue{Text: new("A & B <5 cm ]]>")}))

	assert.Equal(t, "A & B <5 cm ]]>", placemark.GetValue("Value"))
	assert.Contains(t, placemark.Description, "A &amp; B &lt;5 cm ]]&gt;")
}

func TestTextInAnyScriptIsIdentical(t *testing.T) {
	placemark := renderPlacemark(t, reporttest.NewBuilderWithValues(model.FieldTypeText, model.FieldValue{Text: new("Señal dañada ሰላም 🚧")}))

	assert.Equal(t, "Señal dañada ሰላም 🚧", placemark.GetValue("Value"))
}

func TestDateFieldIsNotShiftedByTheTimeZone(t *testing.T) {
	placemark := renderPlacemark(t, reporttest.NewBuilderWithValues(model.FieldTypeDate, model.FieldValue{Date: new("2026-03-01")}))

	assert.Equal(t, "2026-03-01", placemark.GetValue("Value"))
	assert.Contains(t, placemark.Description, "1 Mar 2026")
}

func TestExtendedDataHoldsEndKmSideAndOffset(t *testing.T) {
	builder := reporttest.NewBuilder()
	record := builder.AddRecord(builder.AddTemplate("Mowing"), nil)
	record.KmEnd = new(12.9)
	record.LinearReference = &model.LinearReference{Side: new(model.SideLeft), OffsetMeters: 4.5}

	placemark := renderPlacemark(t, builder)

	assert.Equal(t, "12.9", placemark.GetValue("End km"))
	assert.Equal(t, "Left", placemark.GetValue("Side"))
	assert.Equal(t, "4.5", placemark.GetValue("Offset (m)"))
}

func TestDescriptionShowsReceivedPhotosAndNamesMissingOnes(t *testing.T) {
	builder := reporttest.NewBuilder()
	record := builder.AddRecord(builder.AddTemplate("Pothole", reporttest.NewField("Before", model.FieldTypePhoto)), nil)
	builder.AddPhotos(record, "Before", 2)
	record.Photos[1].RemoteKey = nil

	description := renderPlacemark(t, builder).Description

	assert.Contains(t, description, `<img src="`+reporttest.PhotoURLPrefix+record.Photos[0].ID)
	assert.NotContains(t, description, record.Photos[1].ID)
	assert.Contains(t, description, "Before · Not received yet")
}

func TestOutputIsValidAgainstTheKMLSchema(t *testing.T) {
	directory := os.Getenv("TEST_DATA_DIR")
	if directory == "" {
		t.Skip("TEST_DATA_DIR is not set")
	}
	builder := reporttest.NewBuilderWithValues(model.FieldTypeText, model.FieldValue{Text: new("A & B <5 cm ]]> \x01")})
	builder.Project.ReportSettings.Language = model.LanguageEs

	command := exec.CommandContext(t.Context(), "xmllint", "--noout", "--nonet", "--schema", filepath.Join(directory, "kml-xsd/ogckml22.xsd"), "-")
	command.Stdin = bytes.NewReader(renderKML(t, builder))
	output, err := command.CombinedOutput()

	assert.NoError(t, err, "%s", output)
}

func BenchmarkRender2000Records(b *testing.B) {
	document := reporttest.NewLargeDocument(b, 2000, 4)
	for b.Loop() {
		require.NoError(b, kml.Render(io.Discard, document))
	}
}

package pdf

import (
	"bytes"
	"context"
	"io"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/imaging/imagingtest"
	"tramo/server/internal/model"
	"tramo/server/internal/report/reporttest"
)

var allLayouts = []model.PdfLayout{model.PdfLayoutTable, model.PdfLayoutCard, model.PdfLayoutPhotoSheet}

type memoryFile struct{ *bytes.Reader }

func (memoryFile) Close() error { return nil }

// fixture renders a document whose photos are all landscape, unless photos holds another file.
type fixture struct {
	*reporttest.Builder
	options Options
	photos  map[model.ID][]byte
}

func newFixture(t testing.TB) *fixture {
	result := &fixture{Builder: reporttest.NewBuilder(), photos: map[model.ID][]byte{}}
	landscape := imagingtest.CreateJPEG(t, 64, 48)
	result.options = Options{
		MaxVolumeBytes: MaxVolumeBytes,
		OnProgress:     func(float64) {},
		OpenPhoto: func(_ context.Context, photoID model.ID, _ bool) (io.ReadSeekCloser, error) {
			if data, ok := result.photos[photoID]; ok {
				return memoryFile{bytes.NewReader(data)}, nil
			}
			return memoryFile{bytes.NewReader(landscape)}, nil
		},
	}
	return result
}

// addRecordsWithPhotos adds a template with one photo field, and records of it.
func (f *fixture) addRecordsWithPhotos(recordCount, photoCount int) {
	version := f.AddTemplate("Pothole", reporttest.NewField("Damage", model.FieldTypePhoto))
	for range recordCount {
		f.AddPhotos(f.AddRecord(version, nil), "Damage", photoCount)
	}
}

var repairLabels = []string{"Before", "During", "After"}

func newRepairFields() []model.Field {
	var fields []model.Field
	for _, label := range repairLabels {
		fields = append(fields, reporttest.NewField(label, model.FieldTypePhoto))
	}
	return fields
}

// addRepairRecords adds a template with the fields of repairLabels, and records of it.
func (f *fixture) addRepairRecords(recordCount, beforeCount, duringCount, afterCount int) {
	version := f.AddTemplate("Pothole", newRepairFields()...)
	for range recordCount {
		record := f.AddRecord(version, nil)
		for index, photoCount := range []int{beforeCount, duringCount, afterCount} {
			f.AddPhotos(record, repairLabels[index], photoCount)
		}
	}
}

func (f *fixture) setAllPhotos(image []byte) {
	for _, record := range f.Records {
		for _, photo := range record.Photos {
			f.photos[photo.ID] = image
		}
	}
}

func (f *fixture) addRecordWithValue(field model.Field, value model.FieldValue) *model.Record {
	return f.AddRecord(f.AddTemplate("Pothole", field), model.FieldValues{field.Key: value})
}

func (f *fixture) renderVolumes(t testing.TB) ([][]byte, Result) {
	t.Helper()
	var volumes [][]byte
	f.options.SaveVolume = func(_, _ int, write func(io.Writer) error) error {
		var output bytes.Buffer
		err := write(&output)
		volumes = append(volumes, output.Bytes())
		return err
	}
	result, err := Render(t.Context(), f.Build(t), f.options)
	require.NoError(t, err)
	return volumes, result
}

func (f *fixture) renderPDF(t testing.TB) reporttest.PDF {
	t.Helper()
	volumes, _ := f.renderVolumes(t)
	require.Len(t, volumes, 1)
	return reporttest.ParsePDF(t, volumes[0])
}

func runForEachLayout(t *testing.T, test func(t *testing.T, layout model.PdfLayout)) {
	for _, layout := range allLayouts {
		t.Run(string(layout), func(t *testing.T) { test(t, layout) })
	}
}

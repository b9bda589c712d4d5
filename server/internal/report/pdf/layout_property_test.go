package pdf

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tramo/server/internal/imaging/imagingtest"
	"tramo/server/internal/model"
)

var allFieldTypes = []model.FieldType{
	model.FieldTypeText, model.FieldTypeNumber, model.FieldTypeList, model.FieldTypePhoto, model.FieldTypePhoto, model.FieldTypeSignature,
}

// generateText returns short text, or text of maxLength in the shapes that are hardest to wrap.
func generateText(t *rapid.T, maxLength int) string {
	pattern := rapid.SampledFrom([]string{"Lane 2 ", "W", "WWW ", "a\n", "ሰ🚧 "}).Draw(t, "pattern")
	length := rapid.SampledFrom([]int{4, 20, maxLength}).Draw(t, "length")
	return string([]rune(strings.Repeat(pattern, length))[:length])
}

func generateProject(t *rapid.T, project *model.Project) {
	project.Name, project.ContractNumber, project.RoadName = generateText(t, 200), generateText(t, 100), new(generateText(t, 200))
	settings := &project.ReportSettings
	settings.Language = rapid.SampledFrom([]model.Language{model.LanguageEn, model.LanguageEs}).Draw(t, "language")
	settings.PaperSize = rapid.SampledFrom([]model.ReportSettingsPaperSize{"letter", "a4"}).Draw(t, "paperSize")
	settings.ContractorName, settings.ClientName = generateText(t, 200), generateText(t, 200)
	settings.SignOffs = []model.SignOff{{Role: model.SignOffRolePrepared, Name: generateText(t, 100), Title: generateText(t, 100)}}
}

func generateRecord(t *rapid.T, f *fixture, version model.TemplateVersion, images [][]byte) {
	record := f.AddRecord(version, model.FieldValues{})
	record.Title, record.AuthorName = generateText(t, 400), generateText(t, 100)
	record.Km = rapid.Ptr(rapid.SampledFrom([]float64{0, 12.345, 99_999}), true).Draw(t, "km")
	record.KmEnd = rapid.Ptr(rapid.Just(100_000.0), true).Draw(t, "kmEnd")
	for _, field := range version.Fields {
		switch field.Type {
		case model.FieldTypeText:
			record.Values[field.Key] = model.FieldValue{Text: new(generateText(t, 2000))}
		case model.FieldTypeNumber:
			record.Values[field.Key] = model.FieldValue{Number: new(rapid.SampledFrom([]float64{1.5, -999_999_999.25}).Draw(t, "number"))}
		case model.FieldTypeList:
			record.Values[field.Key] = model.FieldValue{Choices: &[]model.CatalogChoice{{Code: record.ID, Label: generateText(t, 200)}}}
		case model.FieldTypePhoto:
			f.AddPhotos(record, field.Key, rapid.IntRange(0, 5).Draw(t, "photoCount"))
		default:
			f.AddPhotos(record, field.Key, 1)
		}
	}
	for index := range record.Photos {
		record.Photos[index].Caption = new(generateText(t, 200))
		f.photos[record.Photos[index].ID] = rapid.SampledFrom(images).Draw(t, "image")
	}
}

func generateDocument(t *rapid.T, f *fixture, images [][]byte) {
	generateProject(t, &f.Project)
	fields := make([]model.Field, rapid.IntRange(0, 7).Draw(t, "fieldCount"))
	for index := range fields {
		fields[index] = model.Field{Key: fmt.Sprint(index), Label: generateText(t, 200), Type: rapid.SampledFrom(allFieldTypes).Draw(t, "type")}
		if fields[index].Type == model.FieldTypeNumber {
			fields[index].Unit = new(generateText(t, 20))
		}
	}
	version := f.AddTemplate(generateText(t, 200), fields...)
	f.SetLayout(rapid.SampledFrom(allLayouts).Draw(t, "layout"), rapid.IntRange(1, 6).Draw(t, "photosPerPage"))
	for range rapid.IntRange(1, 3).Draw(t, "recordCount") {
		generateRecord(t, f, version, images)
	}
}

// getPaintedBounds returns the area that text or an image covers.
func (r *renderer) getPaintedBounds(item element) (box, bool) {
	switch typed := item.(type) {
	case imageElement:
		return typed.box, true
	case textElement:
		return box{typed.x, typed.baseline - 0.8*typed.style.size, r.measure(typed.text, typed.style), typed.style.size}, true
	default:
		return box{}, false
	}
}

func TestNothingOverlapsOrLeavesThePageForAnyInputWithinTheLimits(t *testing.T) {
	const tolerance = 0.1
	images := [][]byte{imagingtest.CreateJPEG(t, 64, 48), imagingtest.CreateJPEG(t, 48, 64), imagingtest.CreateJPEG(t, 400, 8), imagingtest.CreateJPEG(t, 8, 400)}

	rapid.Check(t, func(check *rapid.T) {
		f := newFixture(t)
		generateDocument(check, f, images)
		r, err := newRenderer(t.Context(), f.Build(check), f.options)
		require.NoError(check, err)

		imageCount := 0
		for pageIndex, content := range r.layOutVolume(0) {
			var previous []box
			for _, item := range content.elements {
				bounds, ok := r.getPaintedBounds(item)
				if !ok {
					continue
				}
				if _, isImage := item.(imageElement); isImage {
					imageCount++
				}
				if bounds.x < marginSide-tolerance || bounds.right() > r.paper.width-marginSide+tolerance || bounds.bottom() > r.paper.height-20 {
					check.Fatalf("page %d: %+v is outside the margins", pageIndex+1, item)
				}
				for _, other := range previous {
					overlapX := min(bounds.right(), other.right()) - max(bounds.x, other.x)
					overlapY := min(bounds.bottom(), other.bottom()) - max(bounds.y, other.y)
					if overlapX > tolerance && overlapY > tolerance {
						check.Fatalf("page %d: %+v overlaps %+v", pageIndex+1, item, other)
					}
				}
				previous = append(previous, bounds)
			}
		}
		require.Len(check, f.photos, imageCount)
	})
}

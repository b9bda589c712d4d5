package rules

import (
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tramo/server/internal/model"
)

func TestTextLengthIsMeasuredInCodePoints(t *testing.T) {
	validateText := func(length int) []model.FieldError {
		values := model.FieldValues{"note": {Text: new(strings.Repeat("🚧", length))}}
		return ValidateRecord([]model.Field{{Key: "note", Type: model.FieldTypeText}}, model.RecordInput{Values: values})
	}

	require.Empty(t, validateText(2000))
	requireErrors(t, []model.FieldError{{Field: "values.note", Code: model.FieldErrorCodeTooLong, Limit: new(2000.0)}}, validateText(2001))
}

func TestNormalizeContentDropsOnlyPhotosOfHiddenFields(t *testing.T) {
	condition := &model.Condition{FieldKey: "depth", Operator: model.ConditionOperatorAbove, Number: new(5.0)}
	fields := []model.Field{
		{Key: "depth", Type: model.FieldTypeNumber},
		{Key: "shown", Type: model.FieldTypePhoto},
		{Key: "hidden", Type: model.FieldTypePhoto, Condition: condition},
	}

	content := NormalizeContent(fields, model.RecordInput{Photos: []model.PhotoInput{{FieldKey: "hidden"}, {FieldKey: "shown"}}})

	require.Equal(t, []model.PhotoInput{{FieldKey: "shown"}}, content.Photos)
}

func TestGetDateBoundsRejectsNonexistentDate(t *testing.T) {
	_, _, err := GetDateBounds(model.DateFilter{To: new("2026-02-30")}, time.Time{}, time.UTC)

	require.ErrorContains(t, err, "2026-02-30")
}

func TestBuildSearchTextCoversTitleAuthorNumberAndValues(t *testing.T) {
	record := model.Record{Title: "Bache", AuthorName: "López", RecordNumber: new(12), Values: model.FieldValues{
		"cause": {Choices: &[]model.CatalogChoice{{Code: "r", Label: "Erosión"}}},
		"note":  {Text: new("Señal")},
	}}

	require.Equal(t, "bache\nlopez\n12\nerosion\nsenal", BuildSearchText(&record))
}

func TestDecimalSumEqualsArbitraryPrecisionSum(t *testing.T) {
	thousandths := rapid.Map(rapid.Int32(), func(value int32) float64 { return float64(value) / 1000 })
	numbers := rapid.SliceOf(rapid.OneOf(thousandths, rapid.Float64Range(-MaxNumber, MaxNumber)))

	rapid.Check(t, func(t *rapid.T) {
		var sum decimalSum
		expected := decimal.Zero
		for _, number := range numbers.Draw(t, "numbers") {
			sum.add(number)
			expected = expected.Add(decimal.NewFromFloat(number))
		}
		require.Equal(t, expected.String(), sum.total().String())
	})
}

func TestDecimalSumDoesNotOverflow(t *testing.T) {
	var sum decimalSum
	for range 10_000 {
		sum.add(999_999_999.999999)
	}

	require.Equal(t, "9999999999999.99", sum.total().String())
}

func BenchmarkAggregate50000Records(b *testing.B) {
	version := model.TemplateVersion{ID: "v1"}
	for _, key := range []string{"severity", "lane"} {
		version.Fields = append(version.Fields, model.Field{Key: key, Type: model.FieldTypeList})
	}
	for _, key := range []string{"length", "width", "depth", "volume"} {
		version.Fields = append(version.Fields, model.Field{Key: key, Type: model.FieldTypeNumber, Unit: new("m")})
	}
	records := make([]model.Record, 50_000)
	for index := range records {
		values := model.FieldValues{}
		for _, field := range version.Fields {
			if field.Type == model.FieldTypeList {
				values[field.Key] = model.FieldValue{Choices: &[]model.CatalogChoice{{Code: strconv.Itoa(index % 5)}}}
			} else {
				values[field.Key] = model.FieldValue{Number: new(float64(index%997) / 100)}
			}
		}
		createdAt := time.Date(2026, time.January, 1, 0, index*10, 0, 0, time.UTC)
		records[index] = model.Record{TemplateVersionID: "v1", Values: values, Km: new(float64(index) / 500), CreatedAt: createdAt}
	}
	location := loadLocation(b, "America/Mexico_City")

	for b.Loop() {
		aggregator := NewAggregator([]model.TemplateVersion{version}, location)
		for index := range records {
			aggregator.Add(&records[index])
		}
		aggregator.Result()
	}
}

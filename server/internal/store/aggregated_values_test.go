package store

import (
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tramo/server/internal/model"
)

func TestAggregatedValuesRoundTrip(t *testing.T) {
	choice := rapid.Make[model.CatalogChoice]()
	value := rapid.OneOf(
		rapid.Map(rapid.Float64(), func(number float64) model.FieldValue { return model.FieldValue{Number: &number} }),
		rapid.Map(rapid.SliceOfN(choice, 1, 5), func(choices []model.CatalogChoice) model.FieldValue {
			return model.FieldValue{Choices: &choices}
		}),
	)
	rapid.Check(t, func(t *rapid.T) {
		expected := model.FieldValues(rapid.MapOf(rapid.String(), value).Draw(t, "values"))
		decoded := model.FieldValues{"previous": {Number: new(1.0)}}

		require.NoError(t, decodeAggregatedValues(string(encodeAggregatedValues(expected)), decoded))

		require.Equal(t, expected, decoded)
	})
}

func TestTruncatedAggregatedValuesAreAnError(t *testing.T) {
	encoded := encodeAggregatedValues(model.FieldValues{"length": {Number: new(1.5)}})

	require.ErrorIs(t, decodeAggregatedValues(string(encoded[:len(encoded)-1]), model.FieldValues{}), errTruncatedValues)
}

package rules

import (
	"math"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"

	"tramo/server/internal/model"
)

const (
	microsPerUnit = 1e6
	// Up to 15 digits, a decimal is the only one that converts to its float64.
	maxExactMicros = 1e15
	maxSumMicros   = math.MaxInt64 / 2
)

// FormatNumber formats a value for display, as English and Mexican Spanish both do: "1,234.50".
// A calculated field shows the decimals of its formula.
func FormatNumber(field model.Field, value float64) string {
	return FormatQuantity(field, convertToDecimal(value))
}

// FormatQuantity formats a total of the aggregates like FormatNumber. It never drops a digit.
func FormatQuantity(field model.Field, total model.Decimal) string {
	if field.Formula == nil {
		return FormatDecimal(total, 0)
	}
	return FormatDecimal(total, field.Formula.Decimals)
}

// FormatDecimal adds thousands separators to value, and pads it with zeros to minDecimalCount decimals.
func FormatDecimal(value model.Decimal, minDecimalCount int) string {
	whole, fraction, _ := strings.Cut(value, ".")
	firstDigitIndex := strings.LastIndex(whole, "-") + 1
	for index := len(whole) - 3; index > firstDigitIndex; index -= 3 {
		whole = whole[:index] + "," + whole[index:]
	}
	fraction += strings.Repeat("0", max(minDecimalCount-len(fraction), 0))
	if fraction == "" {
		return whole
	}
	return whole + "." + fraction
}

func convertToDecimal(value float64) model.Decimal {
	if value == 0 { // Negative zero has no sign.
		return "0"
	}
	return strconv.FormatFloat(value, 'f', -1, 64)
}

// decimalSum is an exact sum of decimals. Values with up to six decimals are added as integers,
// which allocates nothing.
type decimalSum struct {
	micros    int64
	remainder decimal.Decimal
}

func (s *decimalSum) add(value float64) {
	micros := math.Round(value * microsPerUnit)
	isExact := math.Abs(micros) < maxExactMicros && micros/microsPerUnit == value
	if isExact && s.micros < maxSumMicros && s.micros > -maxSumMicros {
		s.micros += int64(micros)
		return
	}
	s.remainder = s.remainder.Add(decimal.NewFromFloat(value))
}

func (s *decimalSum) total() decimal.Decimal {
	return decimal.New(s.micros, -6).Add(s.remainder)
}

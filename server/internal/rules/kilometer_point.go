package rules

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
)

var (
	kmAffixPattern = regexp.MustCompile(`(?i)^(?:kil[oó]met(?:ro|er|re)|km|kp|p\.? ?k|pr|k)[.:]? *| *km\.?$`)
	// Colombian posts pad the meters to four digits: "12+0345".
	kmPlusMetersPattern = regexp.MustCompile(`^(\d+) *\+ *0?(\d{1,3})(?:[.,](\d+))?$`)
	decimalKmPattern    = regexp.MustCompile(`^(\d+[.,]?\d*|[.,]\d+)$`)
)

// ParseKilometerPoint parses "km 12+345", "PK 12+345", "12.345" or "12,345" as 12.345.
func ParseKilometerPoint(text string) (km float64, isValid bool) {
	digits := kmAffixPattern.ReplaceAllString(strings.Join(strings.FieldsFunc(text, isSpace), " "), "")
	if match := kmPlusMetersPattern.FindStringSubmatch(digits); match != nil {
		digits = fmt.Sprintf("%s.%03s%s", match[1], match[2], match[3])
	}
	if !decimalKmPattern.MatchString(digits) {
		return 0, false
	}
	km, err := strconv.ParseFloat(strings.Replace(digits, ",", ".", 1), 64)
	return km, err == nil
}

// FormatKilometerPoint formats 12.345 as "12+345", to the nearest meter.
func FormatKilometerPoint(km float64) string {
	meters := int64(math.Round(math.Abs(km) * 1000))
	sign := ""
	if km < 0 && meters > 0 {
		sign = "-"
	}
	return fmt.Sprintf("%s%d+%03d", sign, meters/1000, meters%1000)
}

// FormatKilometerRange formats "12+345 – 12+900", or a single point when the range has no length.
func FormatKilometerRange(km float64, kmEnd *float64) string {
	start, end := FormatKilometerPoint(km), FormatKilometerPoint(getValueOr(kmEnd, km))
	if start == end {
		return start
	}
	return start + " – " + end
}

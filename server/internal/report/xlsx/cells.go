package xlsx

import (
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"tramo/server/internal/model"
)

const (
	// maxExactDigitCount is the precision of a spreadsheet number.
	maxExactDigitCount = 15
	minutesPerDay      = 24 * 60
)

// firstTypedDate follows 29 February 1900, a day that Excel has and the calendar lacks.
var firstTypedDate = time.Date(1900, time.March, 1, 0, 0, 0, 0, time.UTC)

// newTextCell has the text format, so that "007" and "=1+1" stay text when the cell is edited.
func newTextCell(text string) cell {
	if text == "" {
		return cell{}
	}
	return cell{value: text, style: cellStyle{numberFormat: textFormat}}
}

func newNumberCell[T int | float64](value *T, format string) cell {
	if value == nil {
		return cell{}
	}
	return cell{value: *value, style: cellStyle{numberFormat: format}}
}

// newDecimalCell falls back to text for a total that a spreadsheet number would round.
func newDecimalCell(text model.Decimal, displayText string) cell {
	value, err := decimal.NewFromString(text)
	if err != nil || value.NumDigits() > maxExactDigitCount {
		return newTextCell(displayText)
	}
	_, fraction, _ := strings.Cut(displayText, ".")
	return cell{value: value.InexactFloat64(), style: cellStyle{numberFormat: buildDecimalFormat(len(fraction))}}
}

// newInstantCell holds the wall-clock time of instant, since spreadsheets have no time zones.
func newInstantCell(instant time.Time, location *time.Location) cell {
	local := instant.In(location)
	wallClock := time.Date(local.Year(), local.Month(), local.Day(), local.Hour(), local.Minute(), local.Second(), 0, time.UTC)
	return cell{value: wallClock, style: cellStyle{numberFormat: "yyyy-mm-dd hh:mm"}}
}

func newDateCell(text string) cell {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil || date.Before(firstTypedDate) {
		return newTextCell(text)
	}
	return cell{value: date, style: cellStyle{numberFormat: "yyyy-mm-dd"}}
}

func newTimeCell(text string) cell {
	clock, err := time.Parse("15:04", text)
	if err != nil {
		return newTextCell(text)
	}
	return cell{value: float64(clock.Hour()*60+clock.Minute()) / minutesPerDay, style: cellStyle{numberFormat: "hh:mm"}}
}

// newLinkCell uses a formula, since a sheet holds only 65,530 hyperlink objects.
// Neither url nor label may hold user text.
func newLinkCell(url, label string) cell {
	return cell{value: label, formula: `HYPERLINK("` + url + `","` + label + `")`, style: cellStyle{isLink: true}}
}

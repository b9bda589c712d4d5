package pdf

import (
	"fmt"
	"slices"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/rules"
)

const quantityColumnWidth = 84.0

// drawTotals lists the quantities that the client pays for, on the page that is signed. Every total
// comes from the query aggregator, so that the app and the files agree to the last digit.
func (l *layout) drawTotals(breakdownPageNumber int) {
	var rows [][]string
	for _, section := range l.document.Sections {
		for _, total := range l.document.GetQuantityTotals(section) {
			if field := section.GetField(total.FieldKey); isHeadlineTotal(section, total) {
				approved, unapproved := rules.FormatQuantity(field, total.Approved), rules.FormatQuantity(field, total.Unapproved)
				rows = append(rows, []string{section.Template.Name, field.Label, total.Unit, approved, unapproved})
			}
		}
	}
	if len(rows) == 0 {
		return
	}
	note := ""
	if breakdownPageNumber > 0 {
		note = fmt.Sprintf(l.locale.BreakdownPageFormat, breakdownPageNumber)
	}
	totals := l.startSummaryTable(l.locale.Quantities, note, []tableColumn{
		{heading: l.locale.Template},
		{heading: l.locale.Quantity, width: 130},
		{heading: l.locale.Unit, width: 48},
		{l.locale.Approved, quantityColumnWidth, alignRight},
		{l.locale.Unapproved, quantityColumnWidth, alignRight},
	}, 0)
	for _, row := range rows {
		totals.drawRuledRow(row, styleSmallStrong)
	}
}

// isHeadlineTotal leaves out subtotals, and the dimensions from which another quantity is calculated.
func isHeadlineTotal(section report.Section, total model.QuantityTotal) bool {
	return total.GroupFieldKey == nil && !slices.ContainsFunc(section.Fields, func(field model.Field) bool {
		return field.Unit != nil && field.Formula != nil && slices.Contains(field.Formula.FieldKeys, total.FieldKey)
	})
}

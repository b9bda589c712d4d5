package pdf

import (
	"slices"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/rules"
)

const (
	quantityColumnWidth    = 84.0
	maxQuantityColumnCount = 4
)

// breakdownKey identifies the row of one catalog value. The zero value is the row of the total.
type breakdownKey struct{ fieldKey, code string }

// quantityMatrix has one column per quantity of a template and one row per catalog value.
type quantityMatrix struct {
	fields []model.Field
	rows   []breakdownKey
	labels map[breakdownKey]string
	totals map[breakdownKey]map[model.FieldKey]model.QuantityTotal
}

func newQuantityMatrix(section report.Section, totals []model.QuantityTotal) quantityMatrix {
	matrix := quantityMatrix{labels: map[breakdownKey]string{}, totals: map[breakdownKey]map[model.FieldKey]model.QuantityTotal{}}
	for _, total := range totals {
		var key breakdownKey
		if total.GroupFieldKey == nil {
			matrix.fields = append(matrix.fields, section.GetField(total.FieldKey))
		} else {
			key = breakdownKey{*total.GroupFieldKey, *total.Code}
			matrix.labels[key] = section.GetField(key.fieldKey).Label + ": " + *total.Label
		}
		if matrix.totals[key] == nil {
			matrix.totals[key] = map[model.FieldKey]model.QuantityTotal{}
			matrix.rows = append(matrix.rows, key)
		}
		matrix.totals[key][total.FieldKey] = total
	}
	getFieldIndex := func(key breakdownKey) int {
		return slices.IndexFunc(section.Fields, func(field model.Field) bool { return field.Key == key.fieldKey })
	}
	slices.SortStableFunc(matrix.rows, func(a, b breakdownKey) int { return getFieldIndex(a) - getFieldIndex(b) })
	return matrix
}

// drawTotals lists the quantities that the client pays for, on the page that is signed. Every total
// comes from the query aggregator, so that the app and the files agree to the last digit.
func (l *layout) drawTotals() {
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
	totals := l.startSummaryTable(l.locale.Quantities, []tableColumn{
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

// drawBreakdowns draws every total and subtotal of the templates that drawTotals does not cover.
func (l *layout) drawBreakdowns() {
	for _, section := range l.document.Sections {
		totals := l.document.GetQuantityTotals(section)
		if !slices.ContainsFunc(totals, func(total model.QuantityTotal) bool { return !isHeadlineTotal(section, total) }) {
			continue
		}
		matrix := newQuantityMatrix(section, totals)
		for fields := range slices.Chunk(matrix.fields, maxQuantityColumnCount) {
			l.repeatHeading = nil
			l.keepTogether(func() { l.drawQuantityTable(section, matrix, fields) })
		}
	}
}

func (l *layout) drawQuantityTable(section report.Section, matrix quantityMatrix, fields []model.Field) {
	columns := []tableColumn{{heading: l.locale.Records}}
	for _, field := range fields {
		columns = append(columns, tableColumn{report.FormatHeading(field), quantityColumnWidth, alignRight})
	}
	quantities := l.startSummaryTable(report.Join(l.locale.Breakdown, flatten(section.Template.Name)), columns, 0)

	drawRows := func(totalLabel string, totalColor color, getAmount func(model.QuantityTotal) model.Decimal) {
		for _, key := range matrix.rows {
			texts, hasAmount := []string{matrix.labels[key]}, false
			for _, field := range fields {
				text := ""
				if total, ok := matrix.totals[key][field.Key]; ok {
					text = rules.FormatQuantity(field, getAmount(total))
					hasAmount = hasAmount || getAmount(total) != "0"
				}
				texts = append(texts, text)
			}
			if key == (breakdownKey{}) {
				texts[0] = totalLabel
				quantities.drawRow(texts, styleSmallStrong, totalColor)
			} else if hasAmount {
				quantities.drawRuledRow(texts, styleSmall)
			}
		}
	}
	drawRows(l.locale.TotalApproved, colorPrimaryTint, func(total model.QuantityTotal) model.Decimal { return total.Approved })
	if counts := report.Count(section); counts.Approved < counts.Records {
		drawRows(l.locale.TotalUnapproved, colorsWarning.background, func(total model.QuantityTotal) model.Decimal { return total.Unapproved })
	}
}

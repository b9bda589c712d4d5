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

// drawQuantities prints the totals of the query aggregator, so that both agree to the last digit.
func (l *layout) drawQuantities() {
	for _, section := range l.document.Sections {
		matrix := newQuantityMatrix(section, l.document.GetQuantityTotals(section))
		for fields := range slices.Chunk(matrix.fields, maxQuantityColumnCount) {
			l.repeatHeading = nil
			l.keepTogether(func() { l.drawQuantityTable(section, matrix, fields) })
		}
	}
}

func (l *layout) drawQuantityTable(section report.Section, matrix quantityMatrix, fields []model.Field) {
	columns := []tableColumn{{heading: l.locale.Breakdown}}
	for _, field := range fields {
		columns = append(columns, tableColumn{report.FormatHeading(field), quantityColumnWidth, alignRight})
	}
	quantities := l.startSummaryTable(report.Join(l.locale.Quantities, flatten(section.Template.Name)), columns, 0)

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

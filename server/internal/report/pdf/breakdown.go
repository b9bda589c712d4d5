package pdf

import (
	"slices"
	"strings"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/rules"
)

const (
	groupColumnWidth       = 104.0
	maxQuantityColumnCount = 4
	// amountAreaWidth is what the quantity columns share.
	amountAreaWidth = 288.0
)

// breakdownKey identifies the row of one catalog value. The zero value is the row of the total.
type breakdownKey struct{ fieldKey, code string }

// quantityMatrix has one column per quantity of a template and one row per catalog value.
type quantityMatrix struct {
	section report.Section
	fields  []model.Field
	rows    []breakdownKey
	labels  map[breakdownKey]string
	totals  map[breakdownKey]map[model.FieldKey]model.QuantityTotal
}

func newQuantityMatrix(section report.Section, totals []model.QuantityTotal) quantityMatrix {
	matrix := quantityMatrix{section: section, labels: map[breakdownKey]string{}, totals: map[breakdownKey]map[model.FieldKey]model.QuantityTotal{}}
	for _, total := range totals {
		var key breakdownKey
		if total.GroupFieldKey == nil {
			matrix.fields = append(matrix.fields, section.GetField(total.FieldKey))
		} else {
			key = breakdownKey{*total.GroupFieldKey, *total.Code}
			matrix.labels[key] = *total.Label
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

// countDecimals returns the most decimals that an amount of field is printed with.
func (m quantityMatrix) countDecimals(field model.Field) int {
	count := 0
	for _, totals := range m.totals {
		for _, amount := range []model.Decimal{totals[field.Key].Approved, totals[field.Key].Unapproved} {
			_, fraction, _ := strings.Cut(rules.FormatQuantity(field, amount), ".")
			count = max(count, len(fraction))
		}
	}
	return count
}

// drawBreakdownAnnex ends the first volume when its summary has no room for the breakdown.
func (l *layout) drawBreakdownAnnex() {
	l.repeatHeading = nil
	l.startPage()
	l.add(bookmarkElement{title: l.locale.Quantities, y: l.y})
	l.drawSectionHeading(l.locale.Quantities, "")
	l.drawBreakdowns()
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
			l.keepTogether(func() { l.drawBreakdown(matrix, fields) })
		}
	}
}

// breakdownTable shows some of the fields of a matrix, each with one number of decimals.
type breakdownTable struct {
	table
	matrix        quantityMatrix
	fields        []model.Field
	decimalCounts []int
}

func (l *layout) drawBreakdown(matrix quantityMatrix, fields []model.Field) {
	breakdown := breakdownTable{matrix: matrix, fields: fields}
	columns := []tableColumn{{heading: l.locale.Records, width: groupColumnWidth}, {}}
	for _, field := range fields {
		columns = append(columns, tableColumn{report.FormatHeading(field), amountAreaWidth / float64(max(len(fields), 2)), alignRight})
		breakdown.decimalCounts = append(breakdown.decimalCounts, matrix.countDecimals(field))
	}
	breakdown.table = l.startSummaryTable(report.Join(l.locale.Breakdown, collapseSpaces(matrix.section.Template.Name)), "", columns, 1)

	breakdown.drawAmounts(l.locale.TotalApproved, colorPrimaryTint, func(total model.QuantityTotal) model.Decimal { return total.Approved })
	if counts := report.Count(matrix.section); counts.Approved < counts.Records {
		breakdown.drawAmounts(l.locale.TotalUnapproved, colorsWarning.background,
			func(total model.QuantityTotal) model.Decimal { return total.Unapproved })
	}
}

// drawAmounts draws a total, then its subtotals. The first subtotal by each list field names that field.
func (t breakdownTable) drawAmounts(totalLabel string, totalColor color, getAmount func(model.QuantityTotal) model.Decimal) {
	previousFieldKey := ""
	for _, key := range t.matrix.rows {
		texts, hasAmount := []string{"", t.matrix.labels[key]}, false
		for index, field := range t.fields {
			text := ""
			if total, ok := t.matrix.totals[key][field.Key]; ok {
				text = rules.FormatDecimal(getAmount(total), t.decimalCounts[index])
				hasAmount = hasAmount || getAmount(total) != "0"
			}
			texts = append(texts, text)
		}
		switch {
		case key == breakdownKey{}:
			texts[0] = totalLabel
			t.drawRow(texts, styleSmallStrong, totalColor)
		case hasAmount:
			if key.fieldKey != previousFieldKey {
				texts[0], previousFieldKey = t.matrix.section.GetField(key.fieldKey).Label, key.fieldKey
			}
			t.drawRuledRow(texts, styleSmall)
		}
	}
}

package xlsx

import (
	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/rules"
)

const totalWidth = 18

// buildTotalsSheet lists the quantity totals and their subtotals by catalog value. They are stored
// as values, since a SUM in floating point could differ from the PDF in the last digit.
func buildTotalsSheet(document *report.Document) sheet {
	locale := document.Locale
	var rows [][]cell
	for _, section := range document.Sections {
		for _, total := range document.GetQuantityTotals(section) {
			rows = append(rows, buildTotalRow(locale, section, total))
		}
	}

	columns := []column{
		{heading: locale.Template},
		{heading: locale.Quantity},
		{heading: locale.Breakdown},
		{heading: locale.Value},
		{heading: locale.Unit},
		{heading: locale.Approved, minWidth: totalWidth},
		{heading: locale.Unapproved, minWidth: totalWidth},
	}
	for columnIndex := range columns {
		columns[columnIndex].getCell = func(rowIndex int) cell { return rows[rowIndex][columnIndex] }
	}
	return sheet{name: locale.Quantities, columns: columns, rowCount: len(rows), frozenColumnCount: 1}
}

func buildTotalRow(locale *report.Locale, section report.Section, total model.QuantityTotal) []cell {
	field := section.GetField(total.FieldKey)
	breakdown := locale.Total
	if total.GroupFieldKey != nil {
		breakdown = section.GetField(*total.GroupFieldKey).Label
	}
	row := []cell{
		newTextCell(section.Template.Name),
		newTextCell(field.Label),
		newTextCell(breakdown),
		convertOptional(total.Label, newTextCell),
		newTextCell(total.Unit),
		newDecimalCell(total.Approved, rules.FormatQuantity(field, total.Approved)),
		newDecimalCell(total.Unapproved, rules.FormatQuantity(field, total.Unapproved)),
	}
	for index := range row {
		row[index].style.isBold = total.GroupFieldKey == nil
	}
	return row
}

package pdf

import (
	"slices"
	"strconv"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

// Leading columns of the register. The field columns follow, and the status is last.
const (
	numberColumnIndex = iota
	kilometerColumnIndex
	dateColumnIndex
	firstFieldColumnIndex
)

const (
	maxFieldColumnWidth = 110.0
	// maxHeadingLineCount sends a field with a longer label to the text below the row.
	maxHeadingLineCount = 3
)

var columnFieldTypes = []model.FieldType{model.FieldTypeList, model.FieldTypeNumber, model.FieldTypeDate, model.FieldTypeTime}

// register is the table of the records of one template.
type register struct {
	table
	// fields have a column. The other values of a record follow its row as running text.
	fields []model.Field
}

// drawTableSection draws one table row per record, then all their photos as an annex.
func (l *layout) drawTableSection(section report.Section) {
	records := l.newRegister(section)
	drawHeader := func() { records.drawHeader(colorPrimaryDark, colorWhite) }
	drawHeader()
	l.isPageEmpty = true
	for _, record := range section.Records {
		l.repeatHeading = drawHeader
		l.keepTogether(func() { records.drawRecord(record) })
	}
	l.repeatHeading = nil
	l.drawPhotoAnnex(section)
}

func (l *layout) newRegister(section report.Section) register {
	columns := []tableColumn{
		numberColumnIndex:    {heading: l.locale.RecordNumber, width: 40},
		kilometerColumnIndex: {heading: "km"},
		dateColumnIndex:      {heading: l.locale.Date, width: 62},
	}
	status := tableColumn{heading: l.locale.Status, width: 62}
	for _, record := range section.Records {
		columns[kilometerColumnIndex].width = max(columns[kilometerColumnIndex].width, l.newKilometerBadge(record).width+2*cellPadding)
	}
	freeWidth := l.width - status.width
	for _, column := range columns {
		freeWidth -= column.width
	}

	// Calculated quantities are what the client pays for, so they are the first to get a column.
	candidates := slices.SortedStableFunc(slices.Values(section.Fields), func(a, b model.Field) int {
		return getColumnPriority(a) - getColumnPriority(b)
	})
	columnsByKey := map[model.FieldKey]tableColumn{}
	for _, field := range candidates {
		if column, ok := l.newFieldColumn(section, field); ok && column.width <= freeWidth {
			columnsByKey[field.Key] = column
			freeWidth -= column.width
		}
	}

	var fields []model.Field
	for _, field := range section.Fields {
		if column, ok := columnsByKey[field.Key]; ok {
			column.width += freeWidth / float64(len(columnsByKey))
			columns, fields = append(columns, column), append(fields, field)
		}
	}
	return register{l.newTable(append(columns, status), dateColumnIndex), fields}
}

func getColumnPriority(field model.Field) int {
	if field.Formula != nil {
		return 0
	}
	return 1
}

// newFieldColumn reports false for a field that is empty throughout or too long for a column.
func (l *layout) newFieldColumn(section report.Section, field model.Field) (tableColumn, bool) {
	if !slices.Contains(columnFieldTypes, field.Type) {
		return tableColumn{}, false
	}
	width := 0.0
	for _, record := range section.Records {
		width = max(width, l.measure(l.formatCell(record, field.Key), styleSmallStrong))
	}
	if width == 0 {
		return tableColumn{}, false
	}
	column := tableColumn{heading: collapseSpaces(report.FormatHeading(field))}
	width = max(width, l.measureLongestWord(column.heading, styleChip), l.measure(column.heading, styleChip)/2)
	width = min(width+1, maxFieldColumnWidth)
	column.width = width + 2*cellPadding
	if field.Type == model.FieldTypeNumber {
		column.align = alignRight
	}
	return column, len(l.wrap(column.heading, styleChip, width).lines) <= maxHeadingLineCount
}

// formatCell leaves the unit to the column heading.
func (l *layout) formatCell(record report.Record, key model.FieldKey) string {
	for _, field := range record.Fields {
		if field.Key == key {
			field.Unit = nil
			return l.locale.FormatValue(field, record.Values[key])
		}
	}
	return ""
}

func (r register) drawRecord(record report.Record) {
	r.bookmarkRecord(record)
	texts := make([]string, len(r.columns))
	if record.RecordNumber != nil {
		texts[numberColumnIndex] = strconv.Itoa(*record.RecordNumber)
	}
	texts[dateColumnIndex] = r.locale.FormatDate(record.CreatedAt)
	for index, field := range r.fields {
		texts[firstFieldColumnIndex+index] = r.formatCell(record, field.Key)
	}
	r.reserve(2)
	row := r.drawRow(texts, styleSmallStrong, colorWhite)
	r.newKilometerBadge(record).draw(r.page, r.getCellX(kilometerColumnIndex), row.y+1.5)
	r.newStatusBadge(record.Status).draw(r.page, r.getCellX(len(r.columns)-1)-1, row.y+1.5)

	r.repeatHeading = func() { r.drawContinuation(record) }
	r.drawDetails(record)
	r.drawFullRule(colorBorder)
}

// drawDetails draws the values that have no column. A single signature goes beside them.
func (r register) drawDetails(record report.Record) {
	signatures := r.listSignatures(record, compactSignatureHeight)
	x := r.getCellX(kilometerColumnIndex)
	width := marginSide + r.width - cellPadding - x
	if len(signatures) == 1 {
		width -= r.getSignatureWidth() + gapMedium
	}
	record.Fields = slices.DeleteFunc(slices.Clone(record.Fields), func(field model.Field) bool {
		return slices.ContainsFunc(r.fields, func(other model.Field) bool { return other.Key == field.Key })
	})

	r.y += 2
	firstPage, top := r.page, r.y
	r.flowText(r.joinEntries(slices.Concat(r.locale.ListDetails(record), r.locale.ListPeople(record.Record)), styleSmall, width), x)
	r.y += 6
	if len(signatures) == 1 && r.page == firstPage {
		r.y = max(top, r.y-measureSignatureRow(signatures)-gapMedium)
	}
	r.drawSignatures(signatures, alignRight)
}

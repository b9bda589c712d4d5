package pdf

const (
	cellPadding         = 5.0
	cellVerticalPadding = 4.0
)

type tableColumn struct {
	heading string
	width   float64
	align   alignment
}

// table draws rows of wrapped cells across the content width.
type table struct {
	*layout
	columns []tableColumn
}

// newTable gives the column at flexibleIndex the width that the others leave.
func (l *layout) newTable(columns []tableColumn, flexibleIndex int) table {
	freeWidth := l.width
	for _, column := range columns {
		freeWidth -= column.width
	}
	columns[flexibleIndex].width += freeWidth
	return table{l, columns}
}

// getCellX returns where the text of a column starts.
func (t table) getCellX(columnIndex int) float64 {
	x := marginSide + cellPadding
	for _, column := range t.columns[:columnIndex] {
		x += column.width
	}
	return x
}

func (t table) drawHeader(background, text color) {
	headings := make([]string, len(t.columns))
	for index, column := range t.columns {
		headings[index] = column.heading
	}
	t.drawRow(headings, styleChip.withColor(text), background)
}

// drawRow draws one cell per column and returns the bounds of the row. A row is never split.
func (t table) drawRow(texts []string, style textStyle, background color) box {
	cells := make([]*paragraph, len(texts))
	height := 0.0
	for index, text := range texts {
		cells[index] = t.wrap(collapseSpaces(text), style, t.columns[index].width-2*cellPadding)
		height = max(height, cells[index].height()+2*cellVerticalPadding)
	}
	bounds := box{marginSide, t.reserve(height), t.width, height}
	if background != colorWhite {
		t.fill(bounds, background, 0)
	}
	for index, cell := range cells {
		t.drawText(cell, t.getCellX(index), bounds.y+cellVerticalPadding, t.columns[index].align)
	}
	return bounds
}

// drawRuledRow draws a row on a white background with a hairline below it.
func (t table) drawRuledRow(texts []string, style textStyle) box {
	bounds := t.drawRow(texts, style, colorWhite)
	t.drawFullRule(colorBorder)
	return bounds
}

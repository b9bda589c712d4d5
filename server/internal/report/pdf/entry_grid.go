package pdf

import (
	"strings"

	"tramo/server/internal/report"
)

const (
	entryColumnCount = 4
	entryPadding     = 6.0
)

type entryGridStyle struct {
	background color
	isRuled    bool
}

type entryCell struct {
	entry report.Entry
	span  int
}

// drawEntryGrid packs entries into rows in field order. An entry spans the columns that it needs
// to stay on one line, and the last entry of a row takes the columns that are left.
func (l *layout) drawEntryGrid(entries []report.Entry, style entryGridStyle) {
	columnWidth := l.width / entryColumnCount
	var row []entryCell
	usedColumnCount := 0
	flushRow := func() {
		if len(row) > 0 {
			row[len(row)-1].span += entryColumnCount - usedColumnCount
			l.drawEntryRow(row, style)
		}
		row, usedColumnCount = nil, 0
	}
	for _, entry := range entries {
		width := max(l.measure(entry.Label, styleCaption), l.measure(entry.Value, styleValue)) + 2*entryPadding
		span := min(int(width/columnWidth)+1, entryColumnCount)
		if strings.Contains(entry.Value, "\n") {
			span = entryColumnCount
		}
		if usedColumnCount+span > entryColumnCount {
			flushRow()
		}
		row = append(row, entryCell{entry, span})
		usedColumnCount += span
	}
	flushRow()
}

// drawEntryRow continues on the next page when a long text does not fit on this one.
func (l *layout) drawEntryRow(row []entryCell, style entryGridStyle) {
	const verticalPadding, minLineCount = 4.0, 3
	columnWidth := l.width / entryColumnCount
	texts := make([]*paragraph, len(row))
	for index, cell := range row {
		texts[index] = l.wrap(collapseSpaces(cell.entry.Label), styleCaption, float64(cell.span)*columnWidth-2*entryPadding)
		texts[index].addLine(cell.entry.Value, selectValueStyle(cell.entry.Value, styleValue))
	}

	for len(texts[0].lines) > 0 {
		if l.remainingHeight() < min(texts[0].height(), minLineCount*styleValue.size*lineHeightRatio)+2*verticalPadding {
			l.startPage()
		}
		parts := make([]*paragraph, len(row))
		height := 0.0
		for index, text := range texts {
			parts[index] = text.takeLines(l.remainingHeight() - 2*verticalPadding)
			height = max(height, parts[index].height()+2*verticalPadding)
		}
		bounds := box{x: marginSide, y: l.reserve(height), height: height}
		if style.background != colorWhite {
			// The overlap hides the seam that viewers draw between adjacent fills.
			l.fill(box{marginSide, bounds.y - hairline/2, l.width, height + hairline/2}, style.background, 0)
		}
		for index, cell := range row {
			bounds.x, bounds.width = bounds.right(), float64(cell.span)*columnWidth
			if style.isRuled {
				l.stroke(bounds, colorBorder, 0)
			}
			l.drawText(parts[index], bounds.x+entryPadding, bounds.y+verticalPadding, alignLeft)
		}
	}
}

package pdf

import (
	"strings"

	"tramo/server/internal/report"
)

const (
	cardColumnCount = 4
	cardPadding     = 6.0
)

// drawCardSection gives each record its own page: a title band, a ruled form and the photos.
func (l *layout) drawCardSection(section report.Section) {
	for index, record := range section.Records {
		if index > 0 {
			l.repeatHeading = nil
			l.startPage()
		}
		l.beginRecord(record)
		l.drawCardBand(record)

		created := report.Entry{Label: l.locale.Date, Value: l.locale.FormatCreationTime(record.Record)}
		l.drawCardEntries(append([]report.Entry{created}, l.locale.ListPeople(record.Record)...), colorPrimaryTint)
		l.drawCardEntries(l.locale.ListDetails(record), colorWhite)
		l.y += 12

		// The page belongs to this record, so fewer photos than photosPerPage are printed larger.
		photoCount := report.Count(report.Section{Records: []report.Record{record}}).Photos
		l.drawPhotosAndSignatures(record, max(1, min(section.Template.PhotosPerPage, photoCount)))
	}
}

func (l *layout) drawCardBand(record report.Record) {
	const padding = 10.0
	kilometers, status := l.newKilometerBadge(record), l.newStatusBadge(record.Status)
	title := l.newParagraph(l.width - kilometers.width - status.width - 2*padding - 2*gapMedium)
	title.add(l.locale.FormatRecordNumber(record.Record), styleSmallStrong.withColor(colorPrimaryTint))
	title.addLine(flatten(record.Title), textStyle{fontBlack, 13, colorWhite})

	height := title.height() + 2*gapMedium
	band := box{marginSide, l.reserve(height), l.width, height}
	l.fill(band, colorPrimaryDark, 0)
	l.drawText(title, band.x+padding, band.y+gapMedium, alignLeft)
	badgeY := band.y + (height-badgeHeight)/2
	kilometers.draw(l.page, band.right()-padding-status.width-gapMedium-kilometers.width, badgeY)
	status.draw(l.page, band.right()-padding-status.width, badgeY)
}

type cardCell struct {
	entry report.Entry
	span  int
}

// drawCardEntries packs entries into rows in field order. An entry spans the columns that it needs
// to stay on one line, and the last entry of a row takes the columns that are left.
func (l *layout) drawCardEntries(entries []report.Entry, background color) {
	columnWidth := l.width / cardColumnCount
	var row []cardCell
	usedColumnCount := 0
	flushRow := func() {
		if len(row) > 0 {
			row[len(row)-1].span += cardColumnCount - usedColumnCount
			l.drawCardRow(row, background)
		}
		row, usedColumnCount = nil, 0
	}
	for _, entry := range entries {
		width := max(l.measure(entry.Label, styleCaption), l.measure(entry.Value, styleValue)) + 2*cardPadding
		span := min(int(width/columnWidth)+1, cardColumnCount)
		if strings.Contains(entry.Value, "\n") {
			span = cardColumnCount
		}
		if usedColumnCount+span > cardColumnCount {
			flushRow()
		}
		row = append(row, cardCell{entry, span})
		usedColumnCount += span
	}
	flushRow()
}

// drawCardRow continues on the next page when a long text does not fit on this one.
func (l *layout) drawCardRow(row []cardCell, background color) {
	const verticalPadding, minLineCount = 4.0, 3
	columnWidth := l.width / cardColumnCount
	texts := make([]*paragraph, len(row))
	for index, cell := range row {
		texts[index] = l.wrap(flatten(cell.entry.Label), styleCaption, float64(cell.span)*columnWidth-2*cardPadding)
		texts[index].addLine(cell.entry.Value, selectValueStyle(cell.entry.Value, styleValue))
	}

	for len(texts[0].lines) > 0 {
		if l.remainingHeight() < min(texts[0].height(), minLineCount*styleValue.size*lineHeightRatio)+2*verticalPadding {
			l.startPage()
		}
		parts := make([]*paragraph, len(row))
		height := 0.0
		for index, text := range texts {
			parts[index] = text.cut(l.remainingHeight() - 2*verticalPadding)
			height = max(height, parts[index].height()+2*verticalPadding)
		}
		bounds := box{x: marginSide, y: l.reserve(height), height: height}
		for index, cell := range row {
			bounds.x, bounds.width = bounds.right(), float64(cell.span)*columnWidth
			if background != colorWhite {
				l.fill(bounds, background, 0)
			}
			l.stroke(bounds, colorBorder, 0)
			l.drawText(parts[index], bounds.x+cardPadding, bounds.y+verticalPadding, alignLeft)
		}
	}
}

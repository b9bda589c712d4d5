package pdf

import "tramo/server/internal/report"

// drawCard draws a title band, a ruled form and the photos.
func (l *layout) drawCard(record report.Record, photosPerPage int) {
	l.bookmarkRecord(record)
	l.repeatHeading = func() { l.drawContinuation(record) }
	l.drawCardBand(record)

	created := report.Entry{Label: l.locale.Date, Value: l.locale.FormatCreationTime(record.Record)}
	l.drawEntryGrid(append([]report.Entry{created}, l.locale.ListPeople(record.Record)...), entryGridStyle{colorPrimaryTint, true})
	l.drawEntryGrid(l.locale.ListDetails(record), entryGridStyle{colorWhite, true})
	l.y += gapMedium
	l.drawPhotosAndSignatures(record, photosPerPage)
}

func (l *layout) drawCardBand(record report.Record) {
	const padding, verticalPadding = 10.0, 5.0
	kilometers, status := l.newKilometerBadge(record), l.newStatusBadge(record.Status)
	title := l.newParagraph(l.width - kilometers.width - status.width - 2*padding - 2*gapMedium)
	title.add(l.locale.FormatRecordNumber(record.Record), styleSmallStrong.withColor(colorPrimaryTint))
	title.addLine(collapseSpaces(record.Title), textStyle{fontBlack, 13, colorWhite})

	height := title.height() + 2*verticalPadding
	band := box{marginSide, l.reserve(height), l.width, height}
	l.fill(band, colorPrimaryDark, 0)
	l.drawText(title, band.x+padding, band.y+verticalPadding, alignLeft)
	badgeY := band.y + (height-badgeHeight)/2
	kilometers.draw(l.page, band.right()-padding-status.width-gapMedium-kilometers.width, badgeY)
	status.draw(l.page, band.right()-padding-status.width, badgeY)
}

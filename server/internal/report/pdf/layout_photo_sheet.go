package pdf

import "tramo/server/internal/report"

// drawPhotoSheet gives the page to the photos, below a light heading and the values without rules.
func (l *layout) drawPhotoSheet(record report.Record, photosPerPage int) {
	l.bookmarkRecord(record)
	l.drawRecordHeading(record)
	l.drawEntryGrid(l.locale.ListDetails(record), entryGridStyle{background: colorSurface})
	l.y += gapMedium
	l.drawPhotosAndSignatures(record, photosPerPage)
}

func (l *layout) drawRecordHeading(record report.Record) {
	kilometers, status := l.newKilometerBadge(record), l.newStatusBadge(record.Status)
	titleX := marginSide + kilometers.width + gapMedium
	title := l.newParagraph(l.width - kilometers.width - status.width - 2*gapMedium)
	title.add(l.locale.FormatRecordNumber(record.Record), styleHeading.withColor(colorPrimary))
	title.addSeparator(gapMedium, 0).add(collapseSpaces(record.Title), styleHeading)

	byline := []string{l.locale.FormatCreationTime(record.Record)}
	for _, person := range l.locale.ListPeople(record.Record) {
		byline = append(byline, person.Label+" "+person.Value)
	}
	bylineText := l.wrap(collapseSpaces(report.Join(byline...)), styleSmallLabel, l.width)

	titleHeight := max(badgeHeight, title.height()) + gapSmall
	l.repeatHeading = func() { l.drawContinuation(record) }
	y := l.reserve(titleHeight + bylineText.height() + gapSmall)
	kilometers.draw(l.page, marginSide, y)
	l.drawText(title, titleX, y, alignLeft)
	status.draw(l.page, marginSide+l.width-status.width, y)
	l.drawText(bylineText, marginSide, y+titleHeight, alignLeft)
}

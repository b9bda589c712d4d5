package pdf

import "tramo/server/internal/report"

// drawPhotoSheetSection gives the page to the photos: each record is a few lines of running text
// above its grid, and short records share a page.
func (l *layout) drawPhotoSheetSection(section report.Section) {
	photosPerPage := section.Template.PhotosPerPage
	for _, record := range section.Records {
		l.repeatHeading = nil
		start := l.save()
		l.keepTogether(func() { l.drawPhotoSheetRecord(record, photosPerPage) })

		// Records that share a page spread over it, in proportion to their photos.
		proportionalY := l.top + (l.bottom-l.top)*float64(start.page.photoCount)/float64(photosPerPage)
		hasAddedPhotos := l.page == start.layout.page && l.photoCount > start.page.photoCount
		if shift := min(proportionalY-start.layout.y, l.remainingHeight()); shift > 0 && hasAddedPhotos {
			l.restore(start)
			l.y += shift
			l.drawPhotoSheetRecord(record, photosPerPage)
		}
	}
}

func (l *layout) drawPhotoSheetRecord(record report.Record, photosPerPage int) {
	if !l.isPageEmpty {
		l.y += gapSmall
		l.drawFullRule(colorBorder)
		l.y += 12
	}
	l.drawPhotoSheetHeading(record)
	l.flowText(l.joinEntries(l.locale.ListDetails(record), styleSmallStrong, l.width), marginSide)
	l.y += gapMedium
	l.drawPhotosAndSignatures(record, photosPerPage)
}

func (l *layout) drawPhotoSheetHeading(record report.Record) {
	kilometers, status := l.newKilometerBadge(record), l.newStatusBadge(record.Status)
	titleX := marginSide + kilometers.width + gapMedium
	title := l.newParagraph(l.width - kilometers.width - status.width - 2*gapMedium)
	title.add(l.locale.FormatRecordNumber(record.Record), styleHeading.withColor(colorPrimary))
	title.addSeparator(gapMedium, 0).add(flatten(record.Title), styleHeading)

	byline := []string{l.locale.FormatCreationTime(record.Record)}
	for _, person := range l.locale.ListPeople(record.Record) {
		byline = append(byline, person.Label+" "+person.Value)
	}
	bylineText := l.wrap(flatten(report.Join(byline...)), styleSmallLabel, l.width)

	titleHeight := max(badgeHeight, title.height()) + gapSmall
	l.beginRecord(record)
	y := l.reserve(titleHeight + bylineText.height() + 2)
	kilometers.draw(l.page, marginSide, y)
	l.drawText(title, titleX, y, alignLeft)
	status.draw(l.page, marginSide+l.width-status.width, y)
	l.drawText(bylineText, marginSide, y+titleHeight, alignLeft)
}

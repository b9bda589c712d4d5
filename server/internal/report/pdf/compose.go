package pdf

import "tramo/server/internal/report"

const maxRecordsPerPage = 8

// drawRecordFunc draws a record at the cursor, with a grid for photosPerPage photos.
type drawRecordFunc func(record report.Record, photosPerPage int)

// composePages puts on each page as many whole records as fit with at most photosPerPage photos,
// starting with the current page. drawPageHeading, which can be nil, opens the later pages.
func (l *layout) composePages(records []report.Record, photosPerPage int, drawPageHeading func(), draw drawRecordFunc) {
	for len(records) > 0 {
		count := countPageCandidates(records, photosPerPage)
		for count > 1 {
			maxCount := l.dividePage(records[:count], photosPerPage, draw)
			if maxCount == count {
				break
			}
			count = maxCount
		}
		if count == 1 {
			// The page belongs to this record, so fewer photos than photosPerPage are printed larger.
			draw(records[0], max(1, min(photosPerPage, records[0].CountPhotos())))
		}
		if records = records[count:]; len(records) > 0 {
			l.repeatHeading = drawPageHeading
			l.startPage()
		}
	}
}

// countPageCandidates returns how many leading records stay within photosPerPage, and at least 1.
func countPageCandidates(records []report.Record, photosPerPage int) int {
	count, photoCount := 0, 0
	for _, record := range records[:min(len(records), maxRecordsPerPage)] {
		if photoCount += record.CountPhotos(); photoCount > photosPerPage {
			break
		}
		count++
	}
	return max(1, count)
}

// dividePage divides the rest of the page among records in proportion to their rows, and returns their
// count. When one does not fit in its part, it draws nothing and returns a lower count to try.
func (l *layout) dividePage(records []report.Record, photosPerPage int, draw drawRecordFunc) int {
	start := l.save()
	rowCount := 0
	for _, record := range records {
		rowCount += countRows(record, photosPerPage)
	}
	rowHeight := (l.remainingHeight() + gapLarge) / float64(rowCount)

	l.isPageShared = true
	nextTop := l.y
	for index, record := range records {
		nextTop += rowHeight * float64(countRows(record, photosPerPage))
		l.bottom = nextTop - gapLarge
		draw(record, photosPerPage)
		if addedPageCount := len(l.pages) - len(start.layout.pages); addedPageCount > 0 {
			l.restore(start)
			if addedPageCount > 1 {
				// No part of a page holds this record.
				return max(1, index)
			}
			return len(records) - 1
		}
		// Records without photos follow each other like the items of a list.
		if record.CountPhotos() == 0 {
			l.y = min(l.y+gapMedium, nextTop)
		} else {
			l.y = nextTop
		}
	}
	return len(records)
}

// countRows estimates the height of record: a row for its text, and the rows of its photos.
func countRows(record report.Record, photosPerPage int) int {
	grid := newPhotoGrid(record, photosPerPage)
	columnCounts := grid.listColumnCounts()
	return 1 + len(grid.peekRows(columnCounts[len(columnCounts)-1], photosPerPage))
}

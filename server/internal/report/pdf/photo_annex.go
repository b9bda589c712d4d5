package pdf

import (
	"slices"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

// stackedPhotoCount landscape photos, such as before, during and after, fill the height of a page.
// Side by side, the two rows that a page may hold would leave half of it empty.
const stackedPhotoCount = 3

// drawPhotoAnnex follows the table of section. It runs the photos of all records together, so that
// every page is full, unless the records have several photo fields to compare.
func (l *layout) drawPhotoAnnex(section report.Section) {
	records := slices.DeleteFunc(slices.Clone(section.Records), func(record report.Record) bool { return record.CountPhotos() == 0 })
	if len(records) == 0 {
		return
	}
	drawPageHeading := func() { l.drawSectionHeading(section.Template.Name, l.locale.Photos) }
	l.repeatHeading = drawPageHeading
	l.startPage()
	l.add(bookmarkElement{title: l.locale.Photos, y: l.top, isNested: true})

	photosPerPage := section.Template.PhotosPerPage
	fieldCount := 0
	for _, record := range records {
		fieldCount = max(fieldCount, len(record.GroupPhotos(model.FieldTypePhoto)))
	}
	switch {
	case fieldCount == 1 || fieldCount > photosPerPage:
		l.drawPhotoGrid(photoGrid{photosPerPage: photosPerPage, photos: listNamedPhotos(records...)})
	case fieldCount == stackedPhotoCount && l.canStackPhotos(records):
		l.drawRecordColumns(records, photosPerPage/stackedPhotoCount)
	default:
		l.composePages(records, photosPerPage, drawPageHeading, l.drawAnnexRecord)
	}
}

// canStackPhotos reports whether each record fits in one column, and most photos are landscape.
func (l *layout) canStackPhotos(records []report.Record) bool {
	if slices.ContainsFunc(records, func(record report.Record) bool { return record.CountPhotos() > stackedPhotoCount }) {
		return false
	}
	photos, portraitCount := listNamedPhotos(records...), 0
	for _, item := range photos {
		if pixels := l.photos[item.photo().ID].pixels; pixels.height > pixels.width {
			portraitCount++
		}
	}
	return 2*portraitCount < len(photos)
}

// drawRecordColumns gives each record a column, with its photos from top to bottom in field order.
func (l *layout) drawRecordColumns(records []report.Record, columnCount int) {
	for pageRecords := range slices.Chunk(records, columnCount) {
		if !l.isPageEmpty {
			l.startPage()
		}
		grid := photoGrid{photosPerPage: len(pageRecords) * stackedPhotoCount}
		for _, record := range pageRecords {
			grid.columns = append(grid.columns, listNamedPhotos(record))
		}
		l.drawPhotoGrid(grid)
	}
}

func (l *layout) drawAnnexRecord(record report.Record, photosPerPage int) {
	l.drawRecordHeading(record)
	l.y += gapSmall
	l.drawPhotoGrid(newPhotoGrid(record, photosPerPage))
}

// listNamedPhotos returns photos whose captions name their record.
func listNamedPhotos(records ...report.Record) []gridPhoto {
	var photos []gridPhoto
	for _, record := range records {
		for _, item := range slices.Concat(listPhotosByField(record)...) {
			item.namesRecord = true
			photos = append(photos, item)
		}
	}
	return photos
}

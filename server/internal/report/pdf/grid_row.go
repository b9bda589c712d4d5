package pdf

import (
	"fmt"

	"tramo/server/internal/imaging"
	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

const (
	captionGap       = 3.0
	sideCaptionWidth = 140.0
	pointsPerInch    = 72.0
	minDotsPerInch   = 150.0
	// minFrameRatio is the height of the flattest frame, relative to its width.
	minFrameRatio = 0.4
)

var placeholderSize = size{4, 3}

// gridPhoto is one photo of a field.
type gridPhoto struct {
	record report.Record
	group  report.PhotoGroup
	index  int
	// namesRecord adds the number and km of the record to the caption.
	namesRecord bool
}

func (p gridPhoto) photo() model.Photo { return p.group.Photos[p.index] }

type gridCell struct {
	photo   model.Photo
	x       float64
	caption *paragraph
	// maxSize is the size of the photo in a frame of unlimited height.
	maxSize size
}

// gridRow is a row of frames of equal size. Each photo is centered in its frame, uncropped.
type gridRow struct {
	cells                []gridCell
	hasSideCaption       bool
	frameWidth           float64
	frameHeight          float64
	preferredFrameHeight float64
	captionHeight        float64
}

func (l *layout) getColumnWidth(columnCount int) float64 {
	return (l.width - gridGap*float64(columnCount-1)) / float64(columnCount)
}

func (l *layout) newGridRow(photos []*gridPhoto, hasSideCaption bool, maxHeight float64) gridRow {
	row := gridRow{hasSideCaption: hasSideCaption, frameWidth: l.getColumnWidth(len(photos))}
	captionWidth := row.frameWidth
	if hasSideCaption {
		captionWidth = sideCaptionWidth
		row.frameWidth -= sideCaptionWidth + gridGap
	} else if len(photos) == 1 {
		captionWidth = l.width / 2
	}

	tallestPhoto := row.frameWidth * minFrameRatio
	for column, item := range photos {
		if item == nil {
			continue
		}
		cell := gridCell{
			photo:   item.photo(),
			x:       marginSide + float64(column)*(row.frameWidth+gridGap),
			caption: l.buildCaption(*item, captionWidth),
			maxSize: l.getMaxPhotoSize(item.photo(), row.frameWidth),
		}
		tallestPhoto = max(tallestPhoto, cell.maxSize.height)
		row.captionHeight = max(row.captionHeight, cell.caption.height())
		row.cells = append(row.cells, cell)
	}
	row.preferredFrameHeight = min(tallestPhoto, maxHeight)
	return row
}

// getMaxPhotoSize keeps a rendition at 150 dpi or more. A source that is smaller than the rendition
// fills its frame, since nothing sharper exists.
func (l *layout) getMaxPhotoSize(photo model.Photo, frameWidth float64) size {
	bounds := size{frameWidth, l.pageHeight()}
	source, ok := l.photos[photo.ID]
	if !ok {
		return placeholderSize.fit(bounds)
	}
	if max(source.pixels.width, source.pixels.height) >= imaging.PrintSide {
		bounds.width = min(bounds.width, source.pixels.width*pointsPerInch/minDotsPerInch)
	}
	return source.pixels.fit(bounds)
}

func (l *layout) buildCaption(item gridPhoto, maxWidth float64) *paragraph {
	photo := item.photo()
	caption := l.newParagraph(maxWidth)
	if item.namesRecord {
		name := report.Join(l.locale.FormatRecordNumber(item.record.Record), report.FormatKilometers(item.record.Record))
		caption.add(name, styleSmallStrong.withColor(colorPrimary))
	}

	label := collapseSpaces(item.group.Field.Label)
	position := ""
	if len(item.group.Photos) > 1 {
		position = fmt.Sprintf(" %d/%d", item.index+1, len(item.group.Photos))
	}
	caption.addSeparator(gapMedium, l.measure(label+position, styleSmallStrong))
	caption.add(label, styleSmallStrong).add(position, styleSmallLabel)
	if photo.Caption != nil {
		caption.addSeparator(gapMedium, l.measure(*photo.Caption, styleSmall)).add(collapseSpaces(*photo.Caption), styleSmall)
	}

	coordinates := l.locale.FormatCapturePosition(photo)
	caption.addLine(l.locale.FormatCaptureTime(photo), styleCaption)
	return caption.addSeparator(gapMedium, l.measure(coordinates, styleCaption)).add(coordinates, styleCaption)
}

// centerCells moves the cells of a row that has fewer than columnCount to the middle of the page.
func (r gridRow) centerCells(columnCount int) {
	offset := float64(columnCount-len(r.cells)) * (r.frameWidth + gridGap) / 2
	for index := range r.cells {
		r.cells[index].x += offset
	}
}

func (r gridRow) height() float64 {
	if r.hasSideCaption {
		return max(r.frameHeight, r.captionHeight)
	}
	return r.frameHeight + captionGap + r.captionHeight
}

func (r gridRow) getPhotoSize(cell gridCell) size {
	return cell.maxSize.fit(size{cell.maxSize.width, r.frameHeight})
}

func (r gridRow) measurePhotoArea() float64 {
	area := 0.0
	for _, cell := range r.cells {
		photoSize := r.getPhotoSize(cell)
		area += photoSize.width * photoSize.height
	}
	return area
}

func (l *layout) drawGridRow(row gridRow) {
	for _, cell := range row.cells {
		frame := box{cell.x, l.y, row.frameWidth, row.frameHeight}
		if row.frameWidth == l.width {
			// A full-page photo has no neighbor to line up with, so its caption starts at its edge.
			frame = frame.center(row.getPhotoSize(cell))
			frame.y = l.y
		}
		l.fill(frame, colorSurface, 0)
		l.drawPhoto(cell.photo, frame, row.getPhotoSize(cell))
		if row.hasSideCaption {
			l.drawText(cell.caption, frame.right()+gridGap, frame.y, alignLeft)
		} else {
			l.drawText(cell.caption, frame.x, frame.bottom()+captionGap, alignLeft)
		}
	}
	l.y += row.height() + gridGap
	l.isPageEmpty = false
}

// drawPhoto draws photo in the middle of frame with a link to its full size, or a placeholder.
func (l *layout) drawPhoto(photo model.Photo, frame box, photoSize size) {
	if source, ok := l.photos[photo.ID]; ok {
		l.add(imageElement{frame.center(photoSize), source})
		l.add(linkElement{box: frame.center(photoSize), url: l.document.BuildPhotoURL(photo.ID)})
		return
	}
	label := l.locale.NotReceived
	if photo.RemoteKey != nil {
		label = l.locale.Unreadable
	}
	text := l.wrap(label, styleSmallStrong.withColor(colorsWarning.text), frame.width)
	l.stroke(frame, colorBorder, 0)
	l.drawText(text, frame.x, frame.y+(frame.height-text.height())/2, alignCenter)
}

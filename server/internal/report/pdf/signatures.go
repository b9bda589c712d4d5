package pdf

import (
	"slices"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

const (
	signatureHeight        = 42.0
	compactSignatureHeight = 24.0
	signatureColumnCount   = 3
)

// signature is a line to sign on, with a captured image above it or blank space for a handwritten one.
type signature struct {
	photo   *model.Photo
	caption *paragraph
	// height is the space above the line.
	height float64
}

func (l *layout) getSignatureWidth() float64 {
	return (l.width - gapLarge*(signatureColumnCount-1)) / signatureColumnCount
}

func (l *layout) listSignatures(record report.Record, height float64) []signature {
	var signatures []signature
	for _, group := range record.GroupPhotos(model.FieldTypeSignature) {
		for index := range group.Photos {
			caption := l.wrap(collapseSpaces(group.Field.Label), styleSmallLabel, l.getSignatureWidth())
			signatures = append(signatures, signature{&group.Photos[index], caption, height})
		}
	}
	return signatures
}

// measureSignatureRow returns the height of the first row of signatures.
func measureSignatureRow(signatures []signature) float64 {
	height := 0.0
	for _, item := range signatures[:min(len(signatures), signatureColumnCount)] {
		height = max(height, item.height+gapSmall+item.caption.height())
	}
	return height
}

func (l *layout) drawSignatures(signatures []signature, align alignment) {
	width := l.getSignatureWidth()
	for row := range slices.Chunk(signatures, signatureColumnCount) {
		y := l.reserve(measureSignatureRow(row))
		x := marginSide + (l.width-float64(len(row))*(width+gapLarge)+gapLarge)*float64(align)
		for _, item := range row {
			frame := box{x, y, width, item.height - 2}
			if item.photo != nil {
				l.drawPhoto(*item.photo, frame, l.photos[item.photo.ID].pixels.fit(size{frame.width, frame.height}))
			}
			l.drawRule(x, y+item.height, width, colorSecondary)
			l.drawText(item.caption, x, y+item.height+gapSmall, alignCenter)
			x += width + gapLarge
		}
		l.y += gapMedium
	}
}

// drawPhotosAndSignatures keeps the signatures on the page of the last photos.
func (l *layout) drawPhotosAndSignatures(record report.Record, photosPerPage int) {
	signatures := l.listSignatures(record, signatureHeight)
	grid := newPhotoGrid(record, photosPerPage)
	if len(signatures) > 0 {
		grid.trailerHeight = gridGap + measureSignatureRow(signatures)
	}
	l.drawPhotoGrid(grid)
	l.drawSignatures(signatures, alignCenter)
}

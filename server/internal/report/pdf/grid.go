package pdf

import (
	"math"
	"slices"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

const (
	gridGap        = 10.0
	maxColumnCount = 3
	// minFieldRowCount rows must be allowed on a page for each field to get a column. A single row
	// leaves more than half of the page empty.
	minFieldRowCount = 2
	// To avoid a page break, frames shrink to a height of these ratios of their width. They shrink
	// further to keep one record on its page than to share a page.
	minOwnPageRatio    = 0.4
	minSharedPageRatio = 0.5
	// legibleFrameHeight is enough for a frame of any width.
	legibleFrameHeight = 160.0
)

// columnCountsByPhotosPerPage lists the grids that are tried. Landscape photos suit fewer columns.
var columnCountsByPhotosPerPage = map[int][]int{1: {1}, 2: {1, 2}, 3: {1, 2, 3}, 4: {2}, 5: {2, 3}, 6: {2, 3}}

// photoGrid holds the photos that remain to be drawn.
type photoGrid struct {
	photosPerPage int
	// Either photos fills rows from left to right, or columns holds one column per field or record.
	photos  []gridPhoto
	columns [][]gridPhoto
	// trailerHeight is kept free below the last row, for signatures.
	trailerHeight float64
}

// newPhotoGrid gives each photo field a column where that fills the page. Otherwise the photos
// follow each other in field order.
func newPhotoGrid(record report.Record, photosPerPage int) photoGrid {
	photosByField := listPhotosByField(record)
	if count := len(photosByField); count > 1 && count*minFieldRowCount <= photosPerPage && areColumnsBalanced(photosByField) {
		return photoGrid{photosPerPage: photosPerPage, columns: photosByField}
	}
	return photoGrid{photosPerPage: photosPerPage, photos: slices.Concat(photosByField...)}
}

// areColumnsBalanced reports whether only the last row has empty cells.
func areColumnsBalanced(columns [][]gridPhoto) bool {
	minLength, maxLength := len(columns[0]), len(columns[0])
	for _, column := range columns {
		minLength, maxLength = min(minLength, len(column)), max(maxLength, len(column))
	}
	return maxLength-minLength <= 1
}

func listPhotosByField(record report.Record) [][]gridPhoto {
	var photosByField [][]gridPhoto
	for _, group := range record.GroupPhotos(model.FieldTypePhoto) {
		photos := make([]gridPhoto, len(group.Photos))
		for index := range photos {
			photos[index] = gridPhoto{record: record, group: group, index: index}
		}
		photosByField = append(photosByField, photos)
	}
	return photosByField
}

func (g *photoGrid) count() int {
	count := len(g.photos)
	for _, column := range g.columns {
		count += len(column)
	}
	return count
}

// listColumnCounts returns the grids to choose from, in ascending order.
func (g *photoGrid) listColumnCounts() []int {
	if g.columns != nil {
		return []int{len(g.columns)}
	}
	columnCounts := columnCountsByPhotosPerPage[g.photosPerPage]
	if last := len(columnCounts) - 1; columnCounts[last] == maxColumnCount && len(g.photos) < maxColumnCount {
		// The narrowest frames would reduce these photos to thumbnails beside an empty column.
		return columnCounts[:last]
	}
	return columnCounts
}

// peekRows returns the leading rows that hold at most maxPhotoCount photos. A nil cell is empty.
func (g *photoGrid) peekRows(columnCount, maxPhotoCount int) [][]*gridPhoto {
	var rows [][]*gridPhoto
	for photoCount := 0; ; {
		row := make([]*gridPhoto, columnCount)
		countBefore := photoCount
		for column := range row {
			switch {
			case g.columns != nil && len(rows) < len(g.columns[column]):
				row[column] = &g.columns[column][len(rows)]
				photoCount++
			case photoCount < min(len(g.photos), maxPhotoCount):
				row[column] = &g.photos[photoCount]
				photoCount++
			}
		}
		if photoCount == countBefore || photoCount > maxPhotoCount {
			return rows
		}
		rows = append(rows, row)
	}
}

func (g *photoGrid) remove(drawn arrangement) {
	g.photos = g.photos[min(drawn.photoCount, len(g.photos)):]
	for index, column := range g.columns {
		g.columns[index] = column[min(len(drawn.rows), len(column)):]
	}
}

// fitRemainingPhotos switches to a grid of larger photos when fewer than photosPerPage remain.
func (g *photoGrid) fitRemainingPhotos() {
	if count := g.count(); count < g.photosPerPage {
		g.photosPerPage = count
		g.photos, g.columns = append(g.photos, slices.Concat(g.columns...)...), nil
	}
}

// arrangement is one way to fill the rest of a page.
type arrangement struct {
	rows       []gridRow
	photoCount int
	photoArea  float64
}

func (a arrangement) hasPhotoNarrowerThan(width float64) bool {
	for _, row := range a.rows {
		for _, cell := range row.cells {
			if row.getPhotoSize(cell).width < width {
				return true
			}
		}
	}
	return false
}

// drawPhotoGrid fills page after page, never with more than photosPerPage photos.
func (l *layout) drawPhotoGrid(grid photoGrid) {
	for grid.count() > 0 {
		best := l.selectArrangement(&grid)
		if best.photoCount == 0 {
			l.startPage()
			grid.fitRemainingPhotos()
			continue
		}
		for _, row := range best.rows {
			l.drawGridRow(row)
		}
		l.photoCount += best.photoCount
		grid.remove(best)
	}
}

// selectArrangement prefers the most photos on this page, then the largest ones.
func (l *layout) selectArrangement(grid *photoGrid) arrangement {
	var best arrangement
	for _, columnCount := range grid.listColumnCounts() {
		// Frames that are narrower than every photo of best cannot improve on it.
		if best.photoCount == grid.count() && !best.hasPhotoNarrowerThan(l.getColumnWidth(columnCount)) {
			break
		}
		candidate := l.arrange(grid, columnCount)
		if candidate.photoCount > best.photoCount || (candidate.photoCount == best.photoCount && candidate.photoArea > best.photoArea) {
			best = candidate
		}
	}
	return best
}

// arrange fits as many rows as it can below the cursor, shrinking them where that helps.
func (l *layout) arrange(grid *photoGrid, columnCount int) arrangement {
	rowsPerPage := math.Ceil(float64(grid.photosPerPage) / float64(columnCount))
	hasSideCaption := columnCount == 1 && grid.photosPerPage > 1
	var rows []gridRow
	for _, photos := range grid.peekRows(columnCount, grid.photosPerPage-l.photoCount) {
		row := l.newGridRow(photos, hasSideCaption, l.pageHeight()/rowsPerPage)
		if grid.columns == nil {
			row.centerCells(columnCount)
		}
		rows = append(rows, row)
	}

	for ; len(rows) > 0; rows = rows[:len(rows)-1] {
		result := arrangement{rows: rows}
		for _, row := range rows {
			result.photoCount += len(row.cells)
		}
		availableHeight := l.remainingHeight()
		if result.photoCount == grid.count() {
			availableHeight -= grid.trailerHeight
		}
		minRatio := minOwnPageRatio
		if l.isPageShared {
			minRatio = minSharedPageRatio
		}
		// No page has more room for a row than an empty one, so that row is always accepted.
		if shrinkRows(rows, availableHeight, min(rows[0].frameWidth*minRatio, legibleFrameHeight)) || (l.isPageEmpty && len(rows) == 1) {
			for _, row := range rows {
				result.photoArea += row.measurePhotoArea()
			}
			return result
		}
	}
	return arrangement{}
}

// shrinkRows lowers the tallest frames, down to minFrameHeight, and reports whether rows then fit.
func shrinkRows(rows []gridRow, availableHeight, minFrameHeight float64) bool {
	const step = 2.0
	maxFrameHeight := minFrameHeight
	for _, row := range rows {
		maxFrameHeight = max(maxFrameHeight, row.preferredFrameHeight)
	}
	for ; maxFrameHeight >= minFrameHeight; maxFrameHeight -= step {
		totalHeight := -gridGap
		for index := range rows {
			rows[index].frameHeight = min(rows[index].preferredFrameHeight, maxFrameHeight)
			totalHeight += rows[index].height() + gridGap
		}
		if totalHeight <= availableHeight {
			return true
		}
	}
	return false
}

package pdf

import "tramo/server/internal/model"

// page is a display list. Layout fills every page before any is painted, so that page counts and
// page references are known, and so that a record can be laid out again on the next page.
type page struct {
	elements   []element
	photoCount int
	// isPageShared is true when the page is divided among several records.
	isPageShared bool
}

type box struct{ x, y, width, height float64 }

func (b box) right() float64  { return b.x + b.width }
func (b box) bottom() float64 { return b.y + b.height }

func (b box) inset(distance float64) box {
	return box{b.x + distance, b.y + distance, b.width - 2*distance, b.height - 2*distance}
}

// center returns a box of the given size in the middle of b.
func (b box) center(content size) box {
	return box{b.x + (b.width-content.width)/2, b.y + (b.height-content.height)/2, content.width, content.height}
}

// fit scales s to the largest size within bounds, keeping its aspect ratio.
func (s size) fit(bounds size) size {
	scale := min(bounds.width/s.width, bounds.height/s.height)
	return size{s.width * scale, s.height * scale}
}

// element is one item of a display list.
type element interface {
	paint(p *painter) error
}

type textElement struct {
	text        string
	style       textStyle
	x, baseline float64
}

// shapeElement is a filled rectangle, or its outline when lineWidth is positive.
type shapeElement struct {
	box
	color     color
	radius    float64
	lineWidth float64
}

type imageElement struct {
	box
	source imageSource
}

// linkElement opens url, or else goes to the bookmark of templateID.
type linkElement struct {
	box
	url        string
	templateID model.ID
}

// bookmarkElement is nested under the preceding top-level bookmark when isNested is set.
type bookmarkElement struct {
	title      string
	y          float64
	isNested   bool
	templateID model.ID
}

type alignment float64

// The value of an alignment is the share of the free width that goes to the left of a line.
const (
	alignLeft   alignment = 0
	alignCenter alignment = 0.5
	alignRight  alignment = 1
)

func (p *page) add(item element) { p.elements = append(p.elements, item) }

func (p *page) fill(bounds box, fill color, radius float64) {
	p.add(shapeElement{box: bounds, color: fill, radius: radius})
}

func (p *page) stroke(bounds box, line color, radius float64) {
	p.add(shapeElement{box: bounds, color: line, radius: radius, lineWidth: hairline})
}

// drawRule draws a horizontal hairline.
func (p *page) drawRule(x, y, width float64, line color) {
	p.fill(box{x, y - hairline/2, width, hairline}, line, 0)
}

// drawText draws text with the top left corner of its column at x and y.
func (p *page) drawText(text *paragraph, x, y float64, align alignment) {
	for _, line := range text.lines {
		p.drawLine(line, x+(text.maxWidth-line.width)*float64(align), y)
		y += line.height()
	}
}

func (p *page) drawLine(line textLine, x, y float64) {
	for _, run := range line.runs {
		p.add(textElement{string(run.text), run.style, x + run.x, y + line.fontSize*baselineRatio})
	}
}

package pdf

import (
	"math"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

const badgeHeight = 16.0

// badge is one line of text on a rounded background.
type badge struct {
	line       textLine
	width      float64
	background color
	// isSign adds the dark inner border of a road sign.
	isSign bool
}

func (r *renderer) newBadge(text string, style textStyle, background color) badge {
	line := r.wrap(text, style, math.Inf(1)).lines[0]
	return badge{line: line, width: line.width + 13, background: background}
}

func (r *renderer) newKilometerBadge(record report.Record) badge {
	if record.Km == nil {
		return r.newBadge(r.locale.NoKm, styleChip.withColor(colorSecondary), colorSurface)
	}
	result := r.newBadge(report.FormatKilometers(record.Record), styleBadge, colorWhite)
	result.isSign = true
	return result
}

func (r *renderer) newStatusBadge(status model.RecordStatus) badge {
	colors := colorsByStatus[status]
	return r.newBadge(r.locale.Statuses[status], styleChip.withColor(colors.text), colors.background)
}

func (b badge) draw(target *page, x, y float64) {
	bounds := box{x, y, b.width, badgeHeight}
	if b.isSign {
		target.fill(bounds, b.background, 3.5)
		target.add(shapeElement{box: bounds.inset(1.5), color: colorHeading, radius: 2.5, lineWidth: 1})
	} else {
		target.fill(bounds.inset(1), b.background, badgeHeight/2-1)
	}
	text := bounds.center(size{b.line.width, b.line.height()})
	target.drawLine(b.line, text.x, text.y)
}

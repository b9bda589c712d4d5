package pdf

import (
	"math"
	"strconv"

	"tramo/server/internal/rules"
)

const (
	stripChartHeight = 72.0
	maxBarHeight     = 38.0
	maxBarWidth      = 36.0
	roadHeight       = 7.0
	axisLabelWidth   = 48.0
)

// drawStripChart draws the road as a strip, with a bar for the records of each km bin.
func (l *layout) drawStripChart() {
	bins := l.document.Aggregates.KmBins
	if len(bins) == 0 {
		return
	}
	maxCount, withoutKmCount := 0, len(l.document.Records)
	for _, bin := range bins {
		maxCount = max(maxCount, bin.Count)
		withoutKmCount -= bin.Count
	}
	note := ""
	if withoutKmCount > 0 {
		note = l.locale.NoKmNote.Format(withoutKmCount)
	}
	l.drawSummaryHeading(l.locale.StripChart, note, stripChartHeight)

	top := l.reserve(stripChartHeight)
	road := box{marginSide, top + 11 + maxBarHeight, l.width, roadHeight}
	left := marginSide + axisLabelWidth/2
	binWidth := (l.width - axisLabelWidth) / float64(len(bins))
	l.drawRoad(road)

	for index, bin := range bins {
		if bin.Count == 0 {
			continue
		}
		width := min(binWidth-2, maxBarWidth)
		height := max(1, maxBarHeight*float64(bin.Count)/float64(maxCount))
		centerX := left + (float64(index)+0.5)*binWidth
		l.fill(box{centerX - width/2, road.y - 1.5 - height, width, height}, colorPrimary, 0)
		label := strconv.Itoa(bin.Count)
		style := styleChip
		style.size *= min(1, (binWidth-1)/l.measure(label, style))
		text := l.wrap(label, style, axisLabelWidth)
		l.drawText(text, centerX-axisLabelWidth/2, road.y-2-height-text.height(), alignCenter)
	}

	binsPerLabel := int(math.Ceil(axisLabelWidth / binWidth))
	for index := 0; index <= len(bins); index += binsPerLabel {
		km := bins[len(bins)-1].KmEnd
		if index < len(bins) {
			km = bins[index].KmStart
		}
		x := left + float64(index)*binWidth
		l.fill(box{x - hairline/2, road.bottom(), hairline, 3}, colorSecondary, 0)
		l.drawText(l.wrap(rules.FormatKilometerPoint(km), styleCaption, axisLabelWidth), x-axisLabelWidth/2, road.bottom()+4, alignCenter)
	}
}

func (l *layout) drawRoad(road box) {
	const dashLength, dashPeriod, dashHeight = 7.0, 13.0, 0.8
	l.fill(road, colorSecondary, 1.5)
	for x := road.x + gapSmall; x+dashLength < road.right(); x += dashPeriod {
		l.fill(box{x, road.y + (road.height-dashHeight)/2, dashLength, dashHeight}, colorWhite, 0)
	}
}

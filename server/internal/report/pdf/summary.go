package pdf

import (
	"fmt"
	"strconv"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/rules"
)

// pageReferences holds the page numbers that the summary cites.
type pageReferences struct {
	// sections holds the first page of each template in this volume.
	sections map[model.ID]int
	// breakdown is the first page of the breakdown annex, or 0 when there is none.
	breakdown int
}

// drawSummary opens a volume. Only the first has the counts and totals, which cover the whole report.
// It leaves out a breakdown that would need another page, and reports that.
func (l *layout) drawSummary(volumeIndex int, references pageReferences) (isBreakdownPending bool) {
	l.startPage()
	l.add(bookmarkElement{title: l.locale.Summary, y: l.y})
	l.drawSignOffs()
	l.drawTitle(volumeIndex)
	l.drawFacts()
	if volumeIndex > 0 {
		l.drawVolumes(volumeIndex)
		return false
	}
	l.drawFigures()
	l.drawWarnings()
	l.drawContents(references.sections)
	l.drawTotals(references.breakdown)
	l.drawStripChart()
	l.drawVolumes(volumeIndex)
	return !l.drawIfFitting(l.drawBreakdowns)
}

func (l *layout) drawTitle(volumeIndex int) {
	title := l.wrap(l.locale.Title, styleTitle, l.width).addLine(report.Join(l.period, l.formatVolume(volumeIndex)), styleSubtitle)
	l.flowText(title, marginSide)
	l.y += 12
}

func (l *layout) drawFacts() {
	const labelWidth = 72.0
	project := l.document.Project
	var road []string
	if project.RoadName != nil {
		road = append(road, *project.RoadName)
	}
	if project.KmStart != nil {
		road = append(road, "km "+rules.FormatKilometerRange(*project.KmStart, project.KmEnd))
	}
	valueWidth := l.width - labelWidth
	wrapValue := func(value string) *paragraph { return l.wrap(collapseSpaces(value), styleValue, valueWidth) }
	generated := l.locale.FormatDateTime(l.document.GeneratedAt)

	facts := []struct {
		label string
		value *paragraph
	}{
		{l.locale.Contract, wrapValue(project.ContractNumber)},
		{l.locale.Road, wrapValue(report.Join(road...))},
		{l.locale.Contractor, wrapValue(project.ReportSettings.ContractorName)},
		{l.locale.Client, wrapValue(project.ReportSettings.ClientName)},
		{l.locale.Filters, l.joinEntries(l.document.DescribeFilters(), styleValue, valueWidth)},
		{l.locale.Generated, wrapValue(generated).add(" "+fmt.Sprintf(l.locale.TimeZoneFormat, project.TimeZone), styleSmallLabel)},
	}
	for _, fact := range facts {
		if len(fact.value.lines) == 0 {
			continue
		}
		l.keepTogether(func() {
			l.drawText(l.wrap(fact.label, styleBody.withColor(colorSecondary), labelWidth), marginSide, l.y, alignLeft)
			l.flowText(fact.value, marginSide+labelWidth)
		})
		l.y += 2.5
	}
	l.y += gapMedium
}

func (l *layout) drawFigures() {
	const height, padding = 48.0, 10.0
	counts := report.Count(l.document.Sections...)
	figures := []struct {
		label string
		count int
	}{
		{l.locale.Records, counts.Records},
		{l.locale.Approved, counts.Approved},
		{l.locale.Unapproved, counts.Records - counts.Approved},
		{l.locale.Photos, counts.Photos},
	}
	width := (l.width+gapMedium)/float64(len(figures)) - gapMedium
	y := l.reserve(height)
	for index, figure := range figures {
		tile := box{marginSide + float64(index)*(width+gapMedium), y, width, height}
		text := l.wrap(formatCount(figure.count), styleFigure, width).addLine(figure.label, styleSmallLabel)
		l.fill(tile, colorPrimaryTint, 5)
		l.drawText(text, tile.x+padding, tile.y+(height-text.height())/2-1, alignLeft)
	}
}

func formatCount(count int) string { return rules.FormatQuantity(model.Field{}, strconv.Itoa(count)) }

func (l *layout) drawWarnings() {
	if l.missingPhotoCount == 0 {
		return
	}
	text := l.wrap(l.locale.MissingPhotosNote.Format(l.missingPhotoCount), styleSmallStrong.withColor(colorsWarning.text), l.width-20)
	l.y += gapMedium
	height := text.height() + 2*cellPadding
	bounds := box{marginSide, l.reserve(height), l.width, height}
	l.fill(bounds, colorsWarning.background, 5)
	l.drawText(text, bounds.x+10, bounds.y+cellPadding, alignLeft)
}

// drawSummaryHeading starts a page unless contentHeight fits below the heading.
func (l *layout) drawSummaryHeading(title, note string, contentHeight float64) {
	l.repeatHeading = nil
	if !l.isPageEmpty {
		l.y += gapLarge
	}
	text := l.wrap(title, styleHeading, l.width).addSeparator(gapMedium, 0).add(note, styleSmallLabel)
	if text.height()+gapSmall+contentHeight > l.remainingHeight() {
		l.startPage()
	}
	l.flowText(text, marginSide)
	l.y += gapSmall
}

// drawSignOffs puts the lines at the foot of the first page, and keeps other content above them.
func (l *layout) drawSignOffs() {
	var lines []signature
	for _, signOff := range l.document.Project.ReportSettings.SignOffs {
		caption := l.wrap(l.locale.SignOffRoles[signOff.Role], styleSmallLabel, l.getSignatureWidth())
		caption.addLine(collapseSpaces(signOff.Name), styleValue).addLine(collapseSpaces(signOff.Title), styleSmallLabel)
		lines = append(lines, signature{caption: caption, height: signatureHeight})
	}
	if len(lines) == 0 {
		return
	}
	top := l.bottom - measureSignatureRow(lines) - gapSmall
	l.y = top
	l.drawSignatures(lines, alignCenter)
	l.y, l.bottom = l.top, top
}

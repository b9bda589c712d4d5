package pdf

import (
	"fmt"
	"strings"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

// layout flows content down a sequence of pages.
type layout struct {
	*renderer
	pages []*page
	// page is the last of pages.
	*page
	top, bottom, width float64
	y                  float64
	// repeatHeading draws what a page needs at its top to be understood, such as a table header.
	repeatHeading func()
	// isPageEmpty is true while the page holds only headings, so that a page break would orphan them.
	isPageEmpty bool
}

func (r *renderer) newLayout(top float64) *layout {
	return &layout{renderer: r, top: top, width: r.contentWidth()}
}

func (l *layout) remainingHeight() float64 { return l.bottom - l.y }

// pageHeight is the height between header and footer, also while bottom ends a part of the page.
func (l *layout) pageHeight() float64 { return l.paper.height - marginBottom - l.top }

func (l *layout) startPage() {
	l.page = &page{}
	l.pages = append(l.pages, l.page)
	l.y, l.bottom = l.top, l.paper.height-marginBottom
	if repeat := l.repeatHeading; repeat != nil {
		// A heading never breaks the page that it opens.
		l.repeatHeading = nil
		repeat()
		l.repeatHeading = repeat
	}
	l.isPageEmpty = true
}

// reserve starts a page unless height fits on this one. It returns the y of the reserved space.
func (l *layout) reserve(height float64) float64 {
	if height > l.remainingHeight() {
		l.startPage()
	}
	y := l.y
	l.y += height
	l.isPageEmpty = false
	return y
}

// checkpoint is a state of the layout to return to.
type checkpoint struct {
	layout layout
	page   page
}

func (l *layout) save() checkpoint { return checkpoint{*l, *l.page} }

func (l *layout) restore(saved checkpoint) {
	*l = saved.layout
	*l.page = saved.page
}

// drawIfFitting runs draw, and undoes it if it did not fit on this page.
func (l *layout) drawIfFitting(draw func()) (hasDrawn bool) {
	start := l.save()
	draw()
	if l.page == start.layout.page {
		return true
	}
	l.restore(start)
	return false
}

// keepTogether runs draw, and runs it again on a new page if it did not fit on this one.
func (l *layout) keepTogether(draw func()) {
	if l.isPageEmpty {
		draw()
	} else if !l.drawIfFitting(draw) {
		l.startPage()
		draw()
	}
}

// flowText draws text at the cursor, breaking the page between lines.
func (l *layout) flowText(text *paragraph, x float64) {
	for _, line := range text.lines {
		y := l.reserve(line.height())
		l.drawLine(line, x, y)
	}
}

// drawFullRule draws a hairline across the content width at the cursor.
func (l *layout) drawFullRule(line color) { l.drawRule(marginSide, l.y, l.width, line) }

// drawSection starts a page with the heading of section, then draws its records.
func (l *layout) drawSection(section report.Section) {
	l.repeatHeading = nil
	l.startPage()
	l.add(bookmarkElement{title: section.Template.Name, y: l.y, templateID: section.Template.ID})
	counts := report.Count(section)
	l.drawSectionHeading(section.Template.Name, report.Join(l.locale.RecordCount.Format(counts.Records), l.locale.PhotoCount.Format(counts.Photos)))

	switch section.Template.PdfLayout {
	case model.PdfLayoutTable:
		l.drawTableSection(section)
	case model.PdfLayoutCard:
		l.composePages(section.Records, section.Template.PhotosPerPage, nil, l.drawCard)
	case model.PdfLayoutPhotoSheet:
		l.composePages(section.Records, section.Template.PhotosPerPage, nil, l.drawPhotoSheet)
	}
}

func (l *layout) drawSectionHeading(title, note string) {
	text := l.wrap(collapseSpaces(title), styleSection, l.width)
	text.addSeparator(gapMedium, l.measure(note, styleSmallLabel)).add(note, styleSmallLabel)
	l.drawText(text, marginSide, l.y, alignLeft)
	l.y += text.height() + gapMedium
}

func (l *layout) bookmarkRecord(record report.Record) {
	title := report.Join(report.FormatKilometers(record.Record), l.locale.FormatRecordNumber(record.Record), record.Title)
	l.add(bookmarkElement{title: title, y: l.y, isNested: true})
}

// drawContinuation names record at the top of a page that it continues on.
func (l *layout) drawContinuation(record report.Record) {
	badge := l.newKilometerBadge(record)
	text := l.wrap(collapseSpaces(report.Join(l.locale.FormatRecordNumber(record.Record), record.Title)), styleValue, l.width-badge.width-gapMedium)
	text.add(fmt.Sprintf(" (%s)", l.locale.Continued), styleSmallLabel)
	badge.draw(l.page, marginSide, l.y)
	l.drawText(text, marginSide+badge.width+gapMedium, l.y+1.5, alignLeft)
	l.y += max(badgeHeight, text.height()) + gapMedium
}

// joinEntries returns labels and values as running text that breaks between entries.
func (l *layout) joinEntries(entries []report.Entry, valueStyle textStyle, maxWidth float64) *paragraph {
	text := l.newParagraph(maxWidth)
	for _, entry := range entries {
		label := strings.TrimSuffix(collapseSpaces(entry.Label), ":") + ": "
		text.addSeparator(12, l.measure(label, styleSmallLabel)+l.measure(entry.Value, valueStyle))
		text.add(label, styleSmallLabel).add(entry.Value, selectValueStyle(entry.Value, valueStyle))
	}
	return text
}

// selectValueStyle sets prose in the regular weight, since a bold paragraph is hard to read.
func selectValueStyle(value string, style textStyle) textStyle {
	const maxBoldLength = 60
	if len(value) > maxBoldLength {
		style.font = fontRegular
	}
	return style
}

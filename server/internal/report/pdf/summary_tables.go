package pdf

import (
	"fmt"
	"strconv"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/rules"
)

const (
	countColumnWidth = 66.0
	// minTableHeight is a header and two rows, which a heading keeps on its page.
	minTableHeight = 60.0
)

// startSummaryTable draws a heading and a table header that repeats on later pages.
func (l *layout) startSummaryTable(title, note string, columns []tableColumn, flexibleIndex int) table {
	l.drawSummaryHeading(title, note, minTableHeight)
	result := l.newTable(columns, flexibleIndex)
	drawHeader := func() { result.drawHeader(colorSurface, colorSecondary) }
	drawHeader()
	l.repeatHeading = drawHeader
	return result
}

// drawContents draws nothing for one template, whose row would repeat the figures above it.
func (l *layout) drawContents(firstPages map[model.ID]int) {
	if len(l.document.Sections) == 1 {
		return
	}
	locale := l.locale
	contents := l.startSummaryTable(locale.Contents, "", []tableColumn{
		{heading: locale.Template},
		{locale.Records, countColumnWidth, alignRight},
		{locale.Approved, countColumnWidth, alignRight},
		{locale.Unapproved, countColumnWidth, alignRight},
		{locale.Photos, countColumnWidth, alignRight},
		{locale.Page, countColumnWidth, alignRight},
	}, 0)
	for _, section := range l.document.Sections {
		counts := report.Count(section)
		pageNumber, isInThisVolume := firstPages[section.Template.ID]
		location := strconv.Itoa(pageNumber)
		if !isInThisVolume {
			location = fmt.Sprintf("%s %d", locale.Volume, l.findFirstVolume(section.Template.ID)+1)
		}
		row := contents.drawRuledRow([]string{
			section.Template.Name, formatCount(counts.Records), formatCount(counts.Approved),
			formatCount(counts.Records - counts.Approved), formatCount(counts.Photos), location,
		}, styleSmall)
		if isInThisVolume {
			l.add(linkElement{box: row, templateID: section.Template.ID})
		}
	}
}

func (l *layout) findFirstVolume(templateID model.ID) int {
	index := 0
	for !l.volumes[index].hasTemplate(templateID) {
		index++
	}
	return index
}

func (l *layout) drawVolumes(currentIndex int) {
	if len(l.volumes) == 1 {
		return
	}
	locale := l.locale
	volumes := l.startSummaryTable(locale.Volumes, "", []tableColumn{
		{heading: locale.Volume, width: 48},
		{heading: locale.Contents},
		{locale.Records, countColumnWidth, alignRight},
		{locale.Photos, countColumnWidth, alignRight},
	}, 1)
	for index, item := range l.volumes {
		style := styleSmallLabel
		if index == currentIndex {
			style = styleSmallStrong
		}
		for _, section := range item.sections {
			counts := report.Count(section)
			volumes.drawRuledRow([]string{strconv.Itoa(index + 1), describeSection(section), formatCount(counts.Records), formatCount(counts.Photos)}, style)
		}
	}
}

// describeSection returns the name of the template and the km range of its records.
func describeSection(section report.Section) string {
	first := section.Records[0].Km
	if first == nil {
		return section.Template.Name
	}
	var last *float64
	for _, record := range section.Records {
		if record.Km != nil && *record.Km > *first {
			last = record.Km
		}
	}
	return report.Join(section.Template.Name, "km "+rules.FormatKilometerRange(*first, last))
}

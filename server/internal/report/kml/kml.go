// Package kml renders a report as a KML 2.2 map.
package kml

import (
	"bufio"
	"encoding/xml"
	"fmt"
	"html"
	"io"
	"strconv"
	"strings"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

// ContentType is the media type of the output.
const ContentType = "application/vnd.google-earth.kml+xml"

// The order of the struct fields below is the element order that the KML schema requires.

type root struct {
	XMLName     xml.Name `xml:"http://www.opengis.net/kml/2.2 kml"`
	Name        string   `xml:"Document>name"`
	Description string   `xml:"Document>description"`
	Styles      []style  `xml:"Document>Style"`
	Folders     []folder `xml:"Document>Folder"`
}

type style struct {
	ID string `xml:"id,attr"`
	// Color is in the KML byte order: alpha, blue, green, red.
	Color       string `xml:"IconStyle>color"`
	BalloonText string `xml:"BalloonStyle>text"`
}

type folder struct {
	Name       string            `xml:"name"`
	Placemarks []recordPlacemark `xml:"Placemark"`
}

// recordPlacemark builds its placemark when it is encoded, so that one description is in memory at a time.
type recordPlacemark struct {
	document *report.Document
	record   report.Record
}

// MarshalXML implements xml.Marshaler.
func (p recordPlacemark) MarshalXML(encoder *xml.Encoder, start xml.StartElement) error {
	return encoder.EncodeElement(buildPlacemark(p.document, p.record), start)
}

type placemark struct {
	Name        string `xml:"name"`
	Description string `xml:"description"`
	StyleURL    string `xml:"styleUrl"`
	Data        []data `xml:"ExtendedData>Data"`
	Coordinates string `xml:"Point>coordinates"`
}

type data struct {
	Name        string `xml:"name,attr"`
	DisplayName string `xml:"displayName"`
	Value       string `xml:"value"`
}

// balloonText keeps viewers from repeating ExtendedData below the description.
const balloonText = "$[description]"

var styles = []style{
	{string(model.RecordStatusDraft), "ff857066", balloonText},
	{string(model.RecordStatusSubmitted), "ff0b9ef5", balloonText},
	{string(model.RecordStatusReturned), "ff2213cf", balloonText},
	{string(model.RecordStatusApproved), "ff4aa316", balloonText},
}

// Render writes one folder per template, with one placemark per record that has coordinates.
func Render(output io.Writer, document *report.Document) error {
	locale := document.Locale
	content := root{
		Name:        document.Project.Name,
		Description: html.EscapeString(report.Join(locale.Contract+" "+document.Project.ContractNumber, document.FormatPeriod())),
		Styles:      styles,
	}
	for _, section := range document.Sections {
		group := folder{Name: section.Template.Name}
		for _, record := range section.Records {
			if record.HasCoordinates() {
				group.Placemarks = append(group.Placemarks, recordPlacemark{document, record})
			}
		}
		if len(group.Placemarks) > 0 {
			content.Folders = append(content.Folders, group)
		}
	}

	buffered := bufio.NewWriterSize(output, 64<<10)
	if _, err := buffered.WriteString(xml.Header); err != nil {
		return fmt.Errorf("write the XML header: %w", err)
	}
	if err := xml.NewEncoder(buffered).Encode(content); err != nil {
		return fmt.Errorf("encode KML: %w", err)
	}
	return buffered.Flush()
}

func buildPlacemark(document *report.Document, record report.Record) placemark {
	return placemark{
		Name:        document.Locale.FormatRecordName(record.Record),
		Description: buildDescription(document, record),
		StyleURL:    "#" + string(record.Status),
		Data:        buildData(document.Locale, record),
		Coordinates: formatFloat(*record.Lng) + "," + formatFloat(*record.Lat),
	}
}

// buildData returns values as GIS programs read them: plain numbers and ISO dates.
func buildData(locale *report.Locale, record report.Record) []data {
	var items []data
	add := func(name, displayName, value string) { items = append(items, data{name, displayName, value}) }

	if record.RecordNumber != nil {
		add("recordNumber", locale.RecordNumber, strconv.Itoa(*record.RecordNumber))
	}
	add("createdAt", locale.Date, record.CreatedAt.In(locale.Location).Format(time.RFC3339))
	if record.Km != nil {
		add("km", "km", formatFloat(*record.Km))
	}
	if record.KmEnd != nil {
		add("kmEnd", locale.EndKm, formatFloat(*record.KmEnd))
	}
	if reference := record.LinearReference; reference != nil {
		if reference.Side != nil {
			add("side", locale.Side, locale.Sides[*reference.Side])
		}
		add("offsetMeters", locale.Offset, formatFloat(reference.OffsetMeters))
	}
	add("status", locale.Status, locale.Statuses[record.Status])
	add("author", locale.Agent, record.AuthorName)
	if reviewer, ok := locale.GetReviewer(record.Record); ok {
		add("reviewer", reviewer.Label, reviewer.Value)
	}
	for _, field := range record.Fields {
		if value, ok := record.Values[field.Key]; ok {
			add("field_"+field.Key, report.FormatHeading(field), formatDataValue(locale, field, value))
		}
	}
	return items
}

func formatDataValue(locale *report.Locale, field model.Field, value model.FieldValue) string {
	switch {
	case value.Number != nil:
		return formatFloat(*value.Number)
	case value.Date != nil:
		return *value.Date
	default:
		return locale.FormatValue(field, value)
	}
}

func formatFloat(value float64) string { return strconv.FormatFloat(value, 'f', -1, 64) }

func buildDescription(document *report.Document, record report.Record) string {
	locale := document.Locale
	entries := []report.Entry{
		{Label: locale.Status, Value: locale.Statuses[record.Status]},
		{Label: locale.Date, Value: locale.FormatCreationTime(record.Record)},
	}
	entries = append(entries, locale.ListDetails(record)...)
	entries = append(entries, locale.ListPeople(record.Record)...)

	var description strings.Builder
	fmt.Fprintf(&description, "<h3>%s</h3><table cellpadding=3>", escapeHTML(locale.FormatRecordName(record.Record)))
	for _, entry := range entries {
		fmt.Fprintf(&description, "<tr valign=top><td>%s</td><td><b>%s</b></td></tr>", escapeHTML(entry.Label), escapeHTML(entry.Value))
	}
	description.WriteString("</table>")

	for _, field := range record.Fields {
		for _, photo := range record.GetPhotos(field.Key) {
			if photo.RemoteKey == nil {
				fmt.Fprintf(&description, "<p>%s</p>", escapeHTML(report.Join(field.Label, locale.NotReceived)))
				continue
			}
			caption := field.Label
			if field.Type == model.FieldTypePhoto {
				caption = report.Join(report.FormatPhotoLabel(field, photo), locale.FormatCaptureTime(photo))
			}
			fmt.Fprintf(&description, `<p><a href="%[1]s"><img src="%[1]s" width=360></a><br>%[2]s</p>`,
				html.EscapeString(document.BuildPhotoURL(photo.ID)), escapeHTML(caption))
		}
	}
	return description.String()
}

func escapeHTML(text string) string {
	return strings.ReplaceAll(html.EscapeString(text), "\n", "<br>")
}

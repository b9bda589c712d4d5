package xlsx

import (
	"fmt"
	"slices"
	"strings"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
)

// Widths of typed columns, in characters.
const (
	instantWidth = 17
	numberWidth  = 12
	linkWidth    = 18
)

const (
	kilometerFormat = "0.000"
	degreeFormat    = "0.000000"
)

// recordSheetBuilder collects the columns of one template.
type recordSheetBuilder struct {
	document *report.Document
	records  []report.Record
	columns  []column
	// headingCounts numbers repeated headings, as when a field changed its type between versions.
	headingCounts map[string]int
}

func buildRecordSheet(document *report.Document, section report.Section) sheet {
	builder := recordSheetBuilder{document: document, records: section.Records, headingCounts: map[string]int{}}
	builder.addLocationColumns()
	builder.addReviewColumns()
	for _, field := range section.Fields {
		builder.addFieldColumns(field)
	}
	return sheet{name: section.Template.Name, columns: builder.columns, rowCount: len(section.Records), frozenColumnCount: 1}
}

func (b *recordSheetBuilder) add(heading string, minWidth int, getCell func(report.Record) cell) {
	key := strings.ToLower(heading)
	if b.headingCounts[key]++; b.headingCounts[key] > 1 {
		heading = fmt.Sprintf("%s (%d)", heading, b.headingCounts[key])
	}
	b.columns = append(b.columns, column{heading, minWidth, func(rowIndex int) cell { return getCell(b.records[rowIndex]) }})
}

// addUnlessEmpty adds a column that most projects never fill in.
func (b *recordSheetBuilder) addUnlessEmpty(heading string, minWidth int, getCell func(report.Record) cell) {
	if slices.ContainsFunc(b.records, func(r report.Record) bool { return getCell(r).value != nil }) {
		b.add(heading, minWidth, getCell)
	}
}

func (b *recordSheetBuilder) addLocationColumns() {
	locale := b.document.Locale
	b.add(locale.RecordNumber, minColumnWidth, func(r report.Record) cell { return newNumberCell(r.RecordNumber, "0") })
	b.add(locale.Date, instantWidth, func(r report.Record) cell { return newInstantCell(r.CreatedAt, locale.Location) })
	b.add("km", minColumnWidth, func(r report.Record) cell { return newNumberCell(r.Km, kilometerFormat) })
	b.addUnlessEmpty(locale.EndKm, minColumnWidth, func(r report.Record) cell { return newNumberCell(r.KmEnd, kilometerFormat) })
	b.add(locale.Latitude, numberWidth, func(r report.Record) cell { return newNumberCell(r.Lat, degreeFormat) })
	b.add(locale.Longitude, numberWidth, func(r report.Record) cell { return newNumberCell(r.Lng, degreeFormat) })
}

func (b *recordSheetBuilder) addReviewColumns() {
	locale := b.document.Locale
	b.add(locale.Status, 0, func(r report.Record) cell { return newTextCell(locale.Statuses[r.Status]) })
	b.add(locale.Agent, 0, func(r report.Record) cell { return newTextCell(r.AuthorName) })
	b.add(locale.Approver, 0, func(r report.Record) cell {
		if r.Status != model.RecordStatusApproved || r.ReviewerName == nil {
			return cell{}
		}
		return newTextCell(*r.ReviewerName)
	})
	b.addUnlessEmpty(locale.ApprovedOn, instantWidth, func(r report.Record) cell {
		if r.Status != model.RecordStatusApproved || r.ReviewedAt == nil {
			return cell{}
		}
		return newInstantCell(*r.ReviewedAt, locale.Location)
	})
	b.addUnlessEmpty(locale.ExclusionReason, 0, func(r report.Record) cell { return convertOptional(r.ExclusionReason, newTextCell) })
	b.addUnlessEmpty(locale.Side, 0, func(r report.Record) cell {
		if r.LinearReference == nil || r.LinearReference.Side == nil {
			return cell{}
		}
		return newTextCell(locale.Sides[*r.LinearReference.Side])
	})
	b.addUnlessEmpty(locale.Offset, numberWidth, func(r report.Record) cell {
		if r.LinearReference == nil {
			return cell{}
		}
		return newNumberCell(&r.LinearReference.OffsetMeters, "0.0")
	})
}

func (b *recordSheetBuilder) addFieldColumns(field model.Field) {
	locale := b.document.Locale
	heading := report.FormatHeading(field)
	getTextCell := func(r report.Record) cell { return newTextCell(locale.FormatValue(field, r.Values[field.Key])) }

	switch field.Type {
	case model.FieldTypePhoto:
		b.addLinkColumns(field, locale.ViewPhoto)
	case model.FieldTypeSignature:
		b.addLinkColumns(field, locale.ViewSignature)
	case model.FieldTypeNumber:
		b.add(heading, numberWidth, func(r report.Record) cell { return newFieldNumberCell(r, field.Key) })
	case model.FieldTypeDate:
		b.add(heading, numberWidth, func(r report.Record) cell { return convertOptional(r.Values[field.Key].Date, newDateCell) })
	case model.FieldTypeTime:
		b.add(heading, minColumnWidth, func(r report.Record) cell { return convertOptional(r.Values[field.Key].Time, newTimeCell) })
	case model.FieldTypeList, model.FieldTypeMultiList:
		b.add(heading, 0, getTextCell)
		// The code is what stays the same when a label is edited.
		b.add(heading+" ("+locale.Code+")", 0, func(r report.Record) cell {
			return convertOptional(r.Values[field.Key].Choices, newCodeCell)
		})
	case model.FieldTypeText, model.FieldTypeCoordinates:
		b.add(heading, 0, getTextCell)
	}
}

// addLinkColumns adds one column per photo, since a cell holds one link.
func (b *recordSheetBuilder) addLinkColumns(field model.Field, linkLabel string) {
	photosByRecord := make(map[model.ID][]model.Photo, len(b.records))
	columnCount := 1
	for _, record := range b.records {
		photosByRecord[record.ID] = record.GetPhotos(field.Key)
		columnCount = max(columnCount, len(photosByRecord[record.ID]))
	}
	for index := range columnCount {
		heading := field.Label
		if columnCount > 1 {
			heading = fmt.Sprintf("%s %d", field.Label, index+1)
		}
		b.add(heading, linkWidth, func(r report.Record) cell {
			photos := photosByRecord[r.ID]
			switch {
			case index >= len(photos):
				return cell{}
			case photos[index].RemoteKey == nil:
				return newTextCell(b.document.Locale.NotReceived)
			default:
				return newLinkCell(b.document.BuildPhotoURL(photos[index].ID), linkLabel)
			}
		})
	}
}

// newFieldNumberCell takes the decimals from the version of record, so that no digit is hidden.
func newFieldNumberCell(record report.Record, key model.FieldKey) cell {
	for _, field := range record.Fields {
		if field.Key == key && field.Formula != nil {
			return newNumberCell(record.Values[key].Number, buildDecimalFormat(field.Formula.Decimals))
		}
	}
	return newNumberCell(record.Values[key].Number, "")
}

func newCodeCell(choices []model.CatalogChoice) cell {
	return newTextCell(report.JoinChoices(choices, func(choice model.CatalogChoice) string { return choice.Code }))
}

func convertOptional[T any](value *T, newCell func(T) cell) cell {
	if value == nil {
		return cell{}
	}
	return newCell(*value)
}

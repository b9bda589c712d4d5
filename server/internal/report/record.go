package report

import (
	"fmt"
	"slices"
	"strings"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
)

// Record is a record with the fields of its own template version.
type Record struct {
	*model.Record
	Fields []model.Field
}

// PhotoGroup holds the photos of one field.
type PhotoGroup struct {
	Field  model.Field
	Photos []model.Photo
}

// Entry is a label with its display text.
type Entry struct {
	Label string
	Value string
}

// HasCoordinates reports whether the record can be shown on a map.
func (r Record) HasCoordinates() bool { return r.Lat != nil && r.Lng != nil }

// GetPhotos returns the photos or the signature of one field.
func (r Record) GetPhotos(key model.FieldKey) []model.Photo {
	var photos []model.Photo
	for _, photo := range r.Photos {
		if photo.FieldKey == key {
			photos = append(photos, photo)
		}
	}
	return photos
}

// GroupPhotos returns the non-empty fields of fieldType in field order.
func (r Record) GroupPhotos(fieldType model.FieldType) []PhotoGroup {
	var groups []PhotoGroup
	for _, field := range r.Fields {
		if field.Type != fieldType {
			continue
		}
		if photos := r.GetPhotos(field.Key); len(photos) > 0 {
			groups = append(groups, PhotoGroup{Field: field, Photos: photos})
		}
	}
	return groups
}

// CountPhotos leaves signatures out.
func (r Record) CountPhotos() int {
	count := 0
	for _, photo := range r.Photos {
		if slices.ContainsFunc(r.Fields, func(field model.Field) bool {
			return field.Key == photo.FieldKey && field.Type == model.FieldTypePhoto
		}) {
			count++
		}
	}
	return count
}

// FormatKilometers returns "km 12+345", a range, or "" for a record without a km.
func FormatKilometers(record *model.Record) string {
	if record.Km == nil {
		return ""
	}
	return "km " + rules.FormatKilometerRange(*record.Km, record.KmEnd)
}

// FormatPosition returns latitude and longitude to about 0.1 m.
func FormatPosition(lat, lng float64) string {
	return fmt.Sprintf("%.6f, %.6f", lat, lng)
}

// Join joins the non-empty parts with a middle dot.
func Join(parts ...string) string {
	nonEmpty := make([]string, 0, len(parts))
	for _, part := range parts {
		if part != "" {
			nonEmpty = append(nonEmpty, part)
		}
	}
	return strings.Join(nonEmpty, " · ")
}

// FormatRecordNumber returns "No. 12", or "" for a draft.
func (l *Locale) FormatRecordNumber(record *model.Record) string {
	if record.RecordNumber == nil {
		return ""
	}
	return fmt.Sprintf("%s %d", l.RecordNumber, *record.RecordNumber)
}

// FormatRecordName returns the title of record with its number and km.
func (l *Locale) FormatRecordName(record *model.Record) string {
	return Join(record.Title, l.FormatRecordNumber(record), FormatKilometers(record))
}

// formatOffset returns the side and the distance from the alignment, or "" when they are unknown.
func (l *Locale) formatOffset(record *model.Record) string {
	reference := record.LinearReference
	if reference == nil {
		return ""
	}
	distance := fmt.Sprintf("%.1f m", reference.OffsetMeters)
	if reference.Side == nil {
		return distance
	}
	return l.Sides[*reference.Side] + ", " + distance
}

// FormatValue returns the display text of value with its unit, or "" when it is empty.
func (l *Locale) FormatValue(field model.Field, value model.FieldValue) string {
	switch {
	case value.Text != nil:
		return *value.Text
	case value.Number != nil && field.Unit != nil:
		return rules.FormatNumber(field, *value.Number) + " " + *field.Unit
	case value.Number != nil:
		return rules.FormatNumber(field, *value.Number)
	case value.Date != nil:
		return l.FormatLocalDate(*value.Date)
	case value.Time != nil:
		return *value.Time
	case value.Position != nil:
		return FormatPosition(value.Position.Lat, value.Position.Lng)
	case value.Choices != nil:
		return JoinChoices(*value.Choices, func(choice model.CatalogChoice) string { return choice.Label })
	default:
		return ""
	}
}

// JoinChoices separates with semicolons, since labels often hold commas.
func JoinChoices(choices []model.CatalogChoice, getText func(model.CatalogChoice) string) string {
	texts := make([]string, len(choices))
	for index, choice := range choices {
		texts[index] = getText(choice)
	}
	return strings.Join(texts, "; ")
}

// FormatHeading returns the label of field with its unit, for a column of bare numbers.
func FormatHeading(field model.Field) string {
	if field.Unit == nil {
		return field.Label
	}
	return field.Label + " (" + *field.Unit + ")"
}

// FormatPhotoLabel returns the label of field and the caption that the agent typed for photo.
func FormatPhotoLabel(field model.Field, photo model.Photo) string {
	if photo.Caption == nil {
		return field.Label
	}
	return Join(field.Label, *photo.Caption)
}

// ListDetails returns the offset of record, its filled-in fields, and why it was returned or
// excluded. Hidden fields have no value, so they are absent.
func (l *Locale) ListDetails(record Record) []Entry {
	entries := make([]Entry, 0, len(record.Values)+1)
	if offset := l.formatOffset(record.Record); offset != "" {
		entries = append(entries, Entry{l.SideAndOffset, offset})
	}
	for _, field := range record.Fields {
		if text := l.FormatValue(field, record.Values[field.Key]); text != "" {
			entries = append(entries, Entry{field.Label, text})
		}
	}
	if record.Status == model.RecordStatusReturned && record.ReturnComment != nil {
		entries = append(entries, Entry{l.ReturnComment, *record.ReturnComment})
	}
	if record.ExclusionReason != nil {
		entries = append(entries, Entry{l.ExclusionReason, *record.ExclusionReason})
	}
	return entries
}

// ListPeople returns the author of record and its reviewer, if it has one.
func (l *Locale) ListPeople(record *model.Record) []Entry {
	entries := []Entry{{l.RecordedBy, record.AuthorName}}
	if reviewer, ok := l.GetReviewer(record); ok {
		entries = append(entries, reviewer)
	}
	return entries
}

// GetReviewer returns who approved or returned record. A resubmitted record has no reviewer.
func (l *Locale) GetReviewer(record *model.Record) (Entry, bool) {
	if record.ReviewerName == nil || *record.ReviewerName == "" {
		return Entry{}, false
	}
	label, ok := l.ReviewedBy[record.Status]
	return Entry{label, *record.ReviewerName}, ok
}

// FormatCreationTime returns when record was created, flagged when the device clock was wrong.
func (l *Locale) FormatCreationTime(record *model.Record) string {
	return l.flagClockError(l.FormatDateTime(record.CreatedAt), record.HasClockError)
}

// FormatCaptureTime returns when photo was taken, flagged when the device clock was wrong.
func (l *Locale) FormatCaptureTime(photo model.Photo) string {
	if photo.TakenAt == nil {
		return l.UnknownTime
	}
	return l.flagClockError(l.FormatDateTime(*photo.TakenAt), photo.HasClockError)
}

// FormatCapturePosition returns where photo was taken.
func (l *Locale) FormatCapturePosition(photo model.Photo) string {
	if photo.Lat == nil || photo.Lng == nil {
		return l.UnknownPosition
	}
	return FormatPosition(*photo.Lat, *photo.Lng)
}

func (l *Locale) flagClockError(text string, hasClockError *bool) string {
	if hasClockError != nil && *hasClockError {
		return text + " (" + l.ClockError + ")"
	}
	return text
}

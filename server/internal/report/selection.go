package report

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
)

// maxNamePartBytes keeps a file name under the 255 bytes that file systems allow.
const maxNamePartBytes = 80

// getPeriod returns the days of the date filter. The records bound an open end.
func (d *Document) getPeriod() (from, to model.LocalDate) {
	var first, last time.Time
	for _, record := range d.Records {
		instant := record.CreatedAt
		if d.isFilteredByApprovalDate() && record.ReviewedAt != nil {
			instant = *record.ReviewedAt
		}
		if first.IsZero() || instant.Before(first) {
			first = instant
		}
		if instant.After(last) {
			last = instant
		}
	}
	from = first.In(d.Locale.Location).Format(time.DateOnly)
	to = last.In(d.Locale.Location).Format(time.DateOnly)
	if filter := d.Filters.Date; filter != nil {
		return *cmp.Or(filter.From, &from), *cmp.Or(filter.To, &to)
	}
	return from, to
}

func (d *Document) isFilteredByApprovalDate() bool {
	return d.Filters.Date != nil && d.Filters.Date.Basis == model.DateFilterBasisApproved
}

// FormatPeriod returns the days that the document covers.
func (d *Document) FormatPeriod() string {
	from, to := d.getPeriod()
	period := d.Locale.FormatLocalDate(from)
	if to != from {
		period += " – " + d.Locale.FormatLocalDate(to)
	}
	if d.isFilteredByApprovalDate() {
		period += " (" + d.Locale.ByApprovalDate + ")"
	}
	return period
}

// BuildFileName returns contract, template and period, such as "SCT-015_Pothole_2026-03-01_2026-03-31".
func (d *Document) BuildFileName() string {
	subject := d.Locale.Records
	if len(d.Sections) == 1 {
		subject = d.Sections[0].Template.Name
	}
	from, to := d.getPeriod()
	parts := []string{sanitizeNamePart(d.Project.ContractNumber), sanitizeNamePart(subject), from}
	if to != from {
		parts = append(parts, to)
	}
	return strings.TrimLeft(strings.Join(parts, "_"), "_")
}

func sanitizeNamePart(text string) string {
	words := strings.FieldsFunc(text, func(r rune) bool { return !unicode.In(r, unicode.Letter, unicode.Number, unicode.Mark) })
	name := strings.Join(words, "-")
	return strings.Trim(strings.ToValidUTF8(name[:min(len(name), maxNamePartBytes)], ""), "-")
}

// DescribeFilters returns every filter but the period in words.
func (d *Document) DescribeFilters() []Entry {
	filters, locale := d.Filters, d.Locale
	statuses := joinNames(filters.Statuses, func(status model.RecordStatus) string { return locale.Statuses[status] })
	entries := []Entry{
		{locale.Status, cmp.Or(statuses, locale.AllButDrafts)},
		{locale.Template, joinNames(filters.TemplateIds, d.getTemplateName)},
		{"km", d.describeKilometerFilter()},
		{locale.Agent, joinNames(filters.AuthorIds, func(id model.ID) string { return d.MemberNames[id] })},
	}
	if filters.CatalogValues != nil {
		for _, filter := range *filters.CatalogValues {
			entries = append(entries, d.describeCatalogFilter(filter))
		}
	}
	if filters.Text != nil {
		entries = append(entries, Entry{locale.Search, strings.TrimSpace(*filters.Text)})
	}
	if filters.Excluded != nil && *filters.Excluded {
		entries = append(entries, Entry{locale.Records, locale.OnlyExcluded})
	}
	return slices.DeleteFunc(entries, func(entry Entry) bool { return entry.Value == "" })
}

func (d *Document) getTemplateName(id model.ID) string {
	for _, template := range d.Templates {
		if template.ID == id {
			return template.Name
		}
	}
	return ""
}

func (d *Document) describeKilometerFilter() string {
	from, to := d.Filters.KmFrom, d.Filters.KmTo
	switch {
	case from != nil:
		if to != nil {
			return rules.FormatKilometerRange(*from, to)
		}
		return fmt.Sprintf(d.Locale.FromFormat, rules.FormatKilometerPoint(*from))
	case to != nil:
		return fmt.Sprintf(d.Locale.UntilFormat, rules.FormatKilometerPoint(*to))
	default:
		return ""
	}
}

func (d *Document) describeCatalogFilter(filter model.CatalogFilter) Entry {
	var field model.Field
	for _, section := range d.Sections {
		if candidate := section.GetField(filter.FieldKey); candidate.CatalogID != nil {
			field = candidate
		}
	}
	return Entry{field.Label, joinNames(&filter.Codes, func(code string) string {
		for _, item := range d.CatalogItems {
			if field.CatalogID != nil && item.CatalogID == *field.CatalogID && item.Code == code {
				return item.Label
			}
		}
		return code
	})}
}

func joinNames[T any](values *[]T, getName func(T) string) string {
	if values == nil {
		return ""
	}
	var names []string
	for _, value := range *values {
		if name := getName(value); name != "" {
			names = append(names, name)
		}
	}
	return strings.Join(names, ", ")
}

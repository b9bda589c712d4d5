// Package report prepares records for the PDF, XLSX and KML renderers in its subpackages.
package report

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"golang.org/x/text/collate"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
)

// Input is the data of one deliverable.
type Input struct {
	Project model.Project
	// Filters selected Records. A date preset must already be resolved to days.
	Filters   model.QueryFilters
	Records   []model.Record
	Templates []model.Template
	Versions  []model.TemplateVersion
	// MemberNames, by user id, and CatalogItems name the values of Filters.
	MemberNames  map[model.ID]string
	CatalogItems []model.CatalogItem
	GeneratedAt  time.Time
	// BuildPhotoURL returns the URL that opens a photo without an account.
	BuildPhotoURL func(photoID model.ID) string
}

// Document is an Input with its records grouped, sorted and totalled.
type Document struct {
	Input
	Locale     *Locale
	Sections   []Section
	Aggregates model.QueryAggregates
}

// Section holds the records of one template in km order.
type Section struct {
	Template model.Template
	// Fields merges by key the fields of the template versions that Records use.
	Fields  []model.Field
	Records []Record
}

// NewDocument groups the records of input by template and computes their totals.
func NewDocument(input Input) (*Document, error) {
	locale, err := NewLocale(input.Project)
	if err != nil {
		return nil, err
	}
	input = separateReusedKeys(input)
	versionsByID := make(map[model.ID]model.TemplateVersion, len(input.Versions))
	for _, version := range input.Versions {
		versionsByID[version.ID] = version
	}

	aggregator := rules.NewAggregator(input.Versions, locale.Location)
	recordsByTemplate := map[model.ID][]Record{}
	for index := range input.Records {
		record := &input.Records[index]
		version, ok := versionsByID[record.TemplateVersionID]
		if !ok {
			return nil, fmt.Errorf("record %s uses unknown template version %s", record.ID, record.TemplateVersionID)
		}
		aggregator.Add(record)
		recordsByTemplate[record.TemplateID] = append(recordsByTemplate[record.TemplateID], Record{record, version.Fields})
	}

	var sections []Section
	for _, template := range input.Templates {
		if records := recordsByTemplate[template.ID]; len(records) > 0 {
			slices.SortFunc(records, compareRecords)
			sections = append(sections, Section{Template: template, Fields: mergeFields(records), Records: records})
		}
	}
	collator := collate.New(locale.tag, collate.Numeric)
	slices.SortFunc(sections, func(a, b Section) int {
		return cmp.Or(collator.CompareString(a.Template.Name, b.Template.Name), cmp.Compare(a.Template.ID, b.Template.ID))
	})
	return &Document{Input: input, Locale: locale, Sections: sections, Aggregates: aggregator.Result()}, nil
}

func compareRecords(a, b Record) int {
	return cmp.Or(
		compareOptional(a.Km, b.Km),
		compareOptional(a.RecordNumber, b.RecordNumber),
		a.CreatedAt.Compare(b.CreatedAt),
		cmp.Compare(a.ID, b.ID),
	)
}

// compareOptional sorts nil last.
func compareOptional[T cmp.Ordered](a, b *T) int {
	switch {
	case a != nil && b != nil:
		return cmp.Compare(*a, *b)
	case a != nil:
		return -1
	case b != nil:
		return 1
	default:
		return 0
	}
}

// mergeFields takes labels and order from the newest version. A field that it dropped keeps its
// position after the field that preceded it.
func mergeFields(records []Record) []model.Field {
	newestFirst := slices.SortedFunc(slices.Values(records), func(a, b Record) int {
		return cmp.Compare(b.TemplateVersion, a.TemplateVersion)
	})
	newestFirst = slices.CompactFunc(newestFirst, func(a, b Record) bool { return a.TemplateVersionID == b.TemplateVersionID })

	var merged []model.Field
	for _, record := range newestFirst {
		insertIndex := 0
		for _, field := range record.Fields {
			index := slices.IndexFunc(merged, func(other model.Field) bool { return other.Key == field.Key })
			if index < 0 {
				index = insertIndex
				merged = slices.Insert(merged, index, field)
			}
			insertIndex = index + 1
		}
	}
	return merged
}

// GetField returns the merged field with the given key.
func (s Section) GetField(key model.FieldKey) model.Field {
	for _, field := range s.Fields {
		if field.Key == key {
			return field
		}
	}
	return model.Field{Key: key}
}

// Counts summarizes a set of records.
type Counts struct {
	Records            int
	Approved           int
	WithoutCoordinates int
	// Photos leaves signatures out.
	Photos int
	// MissingPhotos counts the photos and signatures whose files the server has not received.
	MissingPhotos int
}

// Count summarizes the records of sections.
func Count(sections ...Section) Counts {
	var counts Counts
	for _, section := range sections {
		for _, record := range section.Records {
			counts.add(record)
		}
	}
	return counts
}

func (c *Counts) add(record Record) {
	c.Records++
	if record.Status == model.RecordStatusApproved {
		c.Approved++
	}
	if !record.HasCoordinates() {
		c.WithoutCoordinates++
	}
	c.Photos += record.CountPhotos()
	for _, photo := range record.Photos {
		if photo.RemoteKey == nil {
			c.MissingPhotos++
		}
	}
}

// GetQuantityTotals returns each total of the section, followed by its subtotals.
func (d *Document) GetQuantityTotals(section Section) []model.QuantityTotal {
	var totals []model.QuantityTotal
	for _, total := range d.Aggregates.QuantityTotals {
		if total.TemplateID == section.Template.ID {
			totals = append(totals, total)
		}
	}
	return totals
}

package rules

import (
	"cmp"
	"slices"
	"time"

	"tramo/server/internal/model"
)

// Aggregator computes the counts and totals of the query API, the PDF summary and the XLSX, so that
// they agree to the last digit. It is not safe for concurrent use.
type Aggregator struct {
	location *time.Location
	// all is ordered by template, then by field order with the newest version first.
	all         columnSet
	byVersionID map[string]*columnSet

	statusCounts    map[model.RecordStatus]int
	weeks           histogram
	kilometerPoints histogram

	// recordGroups is a buffer for the single-choice groups of the current record.
	recordGroups []*choiceGroup
}

type columnSet struct {
	numbers []*numberColumn
	choices []*choiceColumn
}

// columnID identifies a field across the versions of a template. It includes the type and unit, so
// that no total mixes units.
type columnID struct {
	templateID string
	fieldKey   string
	fieldType  model.FieldType
	unit       string
}

type numberColumn struct {
	columnID
	total     quantity
	minimum   float64
	maximum   float64
	subtotals map[*choiceGroup]*quantity
}

type choiceColumn struct {
	columnID
	groups map[string]*choiceGroup
}

// choiceGroup counts the records that hold one catalog value.
type choiceGroup struct {
	column *choiceColumn
	code   string
	count  int
	// label is as stored in the newest record, which was created at labelMillis.
	label       string
	labelMillis int64
}

type quantity struct {
	count      int
	approved   decimalSum
	unapproved decimalSum
}

// NewAggregator takes every template version that the records use. Weeks are counted in location.
func NewAggregator(versions []model.TemplateVersion, location *time.Location) *Aggregator {
	a := &Aggregator{
		location:        location,
		byVersionID:     make(map[string]*columnSet, len(versions)),
		statusCounts:    map[model.RecordStatus]int{},
		weeks:           histogram{},
		kilometerPoints: histogram{},
	}
	sortedVersions := slices.SortedFunc(slices.Values(versions), func(x, y model.TemplateVersion) int {
		return cmp.Or(cmp.Compare(x.TemplateID, y.TemplateID), y.Version-x.Version)
	})
	numbers, choices := map[columnID]*numberColumn{}, map[columnID]*choiceColumn{}
	for _, version := range sortedVersions {
		columns := &columnSet{}
		a.byVersionID[version.ID] = columns
		for _, field := range version.Fields {
			id := columnID{version.TemplateID, field.Key, field.Type, getValueOr(field.Unit, "")}
			switch {
			case field.Type == model.FieldTypeNumber:
				if numbers[id] == nil {
					numbers[id] = &numberColumn{columnID: id, subtotals: map[*choiceGroup]*quantity{}}
					a.all.numbers = append(a.all.numbers, numbers[id])
				}
				columns.numbers = append(columns.numbers, numbers[id])
			case holdsChoices(field):
				if choices[id] == nil {
					choices[id] = &choiceColumn{columnID: id, groups: map[string]*choiceGroup{}}
					a.all.choices = append(a.all.choices, choices[id])
				}
				columns.choices = append(columns.choices, choices[id])
			}
		}
	}
	return a
}

// Add reads the TemplateVersionID, Status, Values, Km and CreatedAt of record. The caller may reuse
// record and its Values afterwards.
func (a *Aggregator) Add(record *model.Record) {
	a.statusCounts[record.Status]++
	a.weeks[getWeekIndex(record.CreatedAt, a.location)]++
	if record.Km != nil {
		a.kilometerPoints[getKmIndex(*record.Km)]++
	}
	columns := a.byVersionID[record.TemplateVersionID]
	if columns == nil {
		return
	}

	a.recordGroups = a.recordGroups[:0]
	for _, column := range columns.choices {
		for _, choice := range getValueOr(record.Values[column.fieldKey].Choices, nil) {
			group := column.add(choice, record.CreatedAt.UnixMilli())
			// Subtotals by a multi-list would count one quantity under several values.
			if column.fieldType == model.FieldTypeList {
				a.recordGroups = append(a.recordGroups, group)
			}
		}
	}
	for _, column := range columns.numbers {
		if number := record.Values[column.fieldKey].Number; number != nil {
			column.add(*number, record.Status, a.recordGroups)
		}
	}
}

func (c *choiceColumn) add(choice model.CatalogChoice, createdMillis int64) *choiceGroup {
	group := c.groups[choice.Code]
	if group == nil {
		group = &choiceGroup{column: c, code: choice.Code}
		c.groups[choice.Code] = group
	}
	if group.count == 0 || createdMillis > group.labelMillis || (createdMillis == group.labelMillis && choice.Label > group.label) {
		group.label, group.labelMillis = choice.Label, createdMillis
	}
	group.count++
	return group
}

func (c *numberColumn) add(number float64, status model.RecordStatus, groups []*choiceGroup) {
	if c.total.count == 0 {
		c.minimum, c.maximum = number, number
	}
	c.minimum, c.maximum = min(c.minimum, number), max(c.maximum, number)
	c.total.add(number, status)
	if c.unit == "" {
		return
	}
	for _, group := range groups {
		subtotal := c.subtotals[group]
		if subtotal == nil {
			subtotal = &quantity{}
			c.subtotals[group] = subtotal
		}
		subtotal.add(number, status)
	}
}

func (q *quantity) add(number float64, status model.RecordStatus) {
	q.count++
	if status == model.RecordStatusApproved {
		q.approved.add(number)
	} else {
		q.unapproved.add(number)
	}
}

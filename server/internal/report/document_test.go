package report_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tramo/server/internal/model"
	"tramo/server/internal/report"
	"tramo/server/internal/report/reporttest"
)

func TestRecordsAreInKmOrderWithThoseLackingAKmLast(t *testing.T) {
	builder := reporttest.NewBuilder()
	version := builder.AddTemplate("Pothole")
	for _, km := range []*float64{nil, new(100.0), new(9.5), new(0.0)} {
		builder.AddRecord(version, nil).Km = km
	}

	var numbers []int
	for _, record := range builder.Build(t).Sections[0].Records {
		numbers = append(numbers, *record.RecordNumber)
	}

	assert.Equal(t, []int{4, 3, 2, 1}, numbers)
}

func TestSectionsAreInAlphabeticalOrderIgnoringAccents(t *testing.T) {
	builder := reporttest.NewBuilder()
	for _, name := range []string{"Señal", "bacheo", "Árbol caído"} {
		builder.AddRecord(builder.AddTemplate(name), nil)
	}
	builder.AddTemplate("Without records")

	var names []string
	for _, section := range builder.Build(t).Sections {
		names = append(names, section.Template.Name)
	}

	assert.Equal(t, []string{"Árbol caído", "bacheo", "Señal"}, names)
}

func TestFileNameHoldsContractTemplateAndPeriod(t *testing.T) {
	builder := reporttest.NewBuilder()
	builder.AddRecord(builder.AddTemplate(`Señal "N": km 12/15`), nil)
	builder.Filters.Date = &model.DateFilter{From: new("2026-03-01"), To: new("2026-03-31")}

	assert.Equal(t, "SCT-2026-015_Señal-N-km-12-15_2026-03-01_2026-03-31", builder.Build(t).BuildFileName())
}

func TestFileNameOfLongNamesFitsInAFileSystem(t *testing.T) {
	builder := reporttest.NewBuilder()
	builder.Project.ContractNumber = strings.Repeat("ሰ", 100)
	builder.AddRecord(builder.AddTemplate(strings.Repeat("ሰ", 200)), nil)

	assert.Less(t, len(builder.Build(t).BuildFileName()), 200)
}

func TestPeriodWithoutADateFilterSpansTheRecordsInProjectTime(t *testing.T) {
	builder := reporttest.NewBuilder()
	version := builder.AddTemplate("Pothole")
	builder.AddRecord(version, nil)
	builder.AddRecord(version, nil).CreatedAt = time.Date(2026, time.April, 1, 5, 30, 0, 0, time.UTC)

	assert.Equal(t, "2 Mar 2026 – 31 Mar 2026", builder.Build(t).FormatPeriod())
}

func TestFiltersAreDescribedByName(t *testing.T) {
	builder := reporttest.NewBuilder()
	severity := reporttest.NewField("Severity", model.FieldTypeList)
	severity.CatalogID = new("catalog")
	version := builder.AddTemplate("Pothole", severity)
	builder.AddRecord(version, nil)
	builder.MemberNames = map[model.ID]string{"user": "Ana Ruiz"}
	builder.CatalogItems = []model.CatalogItem{{CatalogID: "catalog", Code: "H", Label: "High"}}
	builder.Filters = model.QueryFilters{
		Statuses:      &[]model.RecordStatus{model.RecordStatusApproved},
		TemplateIds:   &[]model.ID{version.TemplateID},
		KmFrom:        new(10.0),
		AuthorIds:     &[]model.ID{"user"},
		CatalogValues: &[]model.CatalogFilter{{FieldKey: "Severity", Codes: []string{"H"}}},
	}

	assert.Equal(t, []report.Entry{
		{Label: "Status", Value: "Approved"},
		{Label: "Template", Value: "Pothole"},
		{Label: "km", Value: "from 10+000"},
		{Label: "Agent", Value: "Ana Ruiz"},
		{Label: "Severity", Value: "High"},
	}, builder.Build(t).DescribeFilters())
}

func TestResubmittedRecordNamesNoReviewer(t *testing.T) {
	builder := reporttest.NewBuilder()
	record := builder.AddRecord(builder.AddTemplate("Pothole"), nil)
	record.Status = model.RecordStatusSubmitted

	assert.Equal(t, []report.Entry{{Label: "Recorded by", Value: "Ana Ruiz"}}, builder.Build(t).Locale.ListPeople(record))
}

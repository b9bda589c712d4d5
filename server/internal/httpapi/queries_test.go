package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
	"tramo/server/internal/rules"
)

func (f *recordFixture) runQuery(client *apitest.Client, request model.QueryRequest) model.QueryResult {
	request.ProjectID = f.projectID
	return apitest.Decode[model.QueryResult](client.Post("/queries/run", request))
}

// listQueryPages follows the cursor to the last page. Pages of one record put a cursor between every two matches.
func (f *recordFixture) listQueryPages(filters model.QueryFilters, sort model.QuerySort) []model.QueryResult {
	request := model.QueryRequest{Filters: filters, Sort: &sort, Limit: new(1)}
	var pages []model.QueryResult
	for len(pages) == 0 || request.Cursor != nil {
		page := f.runQuery(f.supervisor, request)
		pages, request.Cursor = append(pages, page), page.NextCursor
	}
	return pages
}

func TestAgentQueryMatchesOnlyOwnRecords(t *testing.T) {
	f := newRecordFixture(t)
	own := f.agent.CreateRecord(f.newInput())
	f.admin.CreateRecord(f.newInput())
	filters := model.QueryFilters{AuthorIds: &[]model.ID{f.admin.User.ID, f.agent.User.ID}}

	result := f.runQuery(f.agent, model.QueryRequest{Filters: filters, IncludeAggregates: new(true)})

	assert.Equal(t, []model.Record{own}, result.Records)
	assert.Equal(t, 1, result.Aggregates.CatalogCounts[0].Count)
}

func TestQueryAggregatesEqualThoseOfItsRecords(t *testing.T) {
	f := newRecordFixture(t)
	for index, length := range []float64{0.1, 0.2, 1.005, 7} {
		input := f.newInput()
		input.Km = new(float64(index) * 2.5)
		input.Values["length"] = model.FieldValue{Number: &length}
		input.Values["severity"] = apitest.Choose([]string{"low", "high"}[index%2])
		if record := f.agent.CreateRecord(input); index < 3 {
			f.supervisor.Approve(record)
		}
	}

	result := f.runQuery(f.supervisor, model.QueryRequest{IncludeAggregates: new(true)})

	location, err := time.LoadLocation(apitest.NewProjectInput().TimeZone)
	require.NoError(t, err)
	aggregator := rules.NewAggregator([]model.TemplateVersion{f.version}, location)
	for _, record := range result.Records {
		aggregator.Add(&record)
	}
	assert.Equal(t, 4, result.Count)
	assert.Equal(t, aggregator.Result(), *result.Aggregates)
}

func TestQueryFollowsEditOfRecord(t *testing.T) {
	f := newRecordFixture(t)
	input := f.newInput()
	input.Values["severity"] = apitest.Choose("low")
	f.editRecord(f.agent.CreateRecord(f.newDraftInput()), input).RequireSuccess()

	for code, expectedCount := range map[string]int{"high": 0, "low": 1} {
		filters := model.QueryFilters{CatalogValues: &[]model.CatalogFilter{{FieldKey: "severity", Codes: []string{code}}}}
		assert.Equal(t, expectedCount, f.runQuery(f.supervisor, model.QueryRequest{Filters: filters}).Count, code)
	}
}

func TestQueryOmitsDeletedDraft(t *testing.T) {
	f := newRecordFixture(t)
	f.agent.Delete("/records/" + f.agent.CreateRecord(f.newDraftInput()).ID).RequireSuccess()
	filters := model.QueryFilters{Statuses: &[]model.RecordStatus{model.RecordStatusDraft}}

	assert.Zero(t, f.runQuery(f.supervisor, model.QueryRequest{Filters: filters}).Count)
}

func TestQueryWithLimitZeroOnlyCounts(t *testing.T) {
	f := newRecordFixture(t)
	f.agent.CreateRecord(f.newInput())

	assert.Equal(t, model.QueryResult{Count: 1, Records: []model.Record{}}, f.runQuery(f.supervisor, model.QueryRequest{Limit: new(0)}))
}

func TestNewRecordDoesNotShiftNextPage(t *testing.T) {
	f := newRecordFixture(t)
	older := f.agent.CreateRecord(f.newInput())
	f.server.Clock.Advance(time.Second)
	f.agent.CreateRecord(f.newInput())
	firstPage := f.runQuery(f.supervisor, model.QueryRequest{Limit: new(1)})
	f.server.Clock.Advance(time.Second)
	f.agent.CreateRecord(f.newInput())

	secondPage := f.runQuery(f.supervisor, model.QueryRequest{Limit: new(1), Cursor: firstPage.NextCursor})

	assert.Equal(t, []model.Record{older}, secondPage.Records)
	assert.Nil(t, secondPage.NextCursor)
}

func TestPagesOfOneCatalogItemFollowTheUnfilteredOrder(t *testing.T) {
	f := newRecordFixture(t)
	for range 2 {
		// Records with the same creation time, one of which the default statuses leave out.
		input := f.newInput()
		f.agent.CreateRecord(input)
		f.agent.CreateRecord(input)
		input.Status = model.RecordInputStatusDraft
		f.agent.CreateRecord(input)
		f.server.Clock.Advance(time.Second)
	}
	filters := model.QueryFilters{CatalogValues: &[]model.CatalogFilter{{FieldKey: "severity", Codes: []string{"high"}}}}

	for _, sort := range []model.QuerySort{model.QuerySortNewest, model.QuerySortOldest} {
		var records []model.Record
		for _, page := range f.listQueryPages(filters, sort) {
			records = append(records, page.Records...)
		}
		assert.Equal(t, f.runQuery(f.supervisor, model.QueryRequest{Sort: &sort}).Records, records, sort)
	}
}

func TestQueryCursorOfAnotherSortIsRejected(t *testing.T) {
	f := newRecordFixture(t)
	f.agent.CreateRecord(f.newInput())
	f.agent.CreateRecord(f.newInput())
	cursor := f.runQuery(f.supervisor, model.QueryRequest{Limit: new(1)}).NextCursor
	request := model.QueryRequest{ProjectID: f.projectID, Sort: new(model.QuerySortKmAscending), Cursor: cursor}

	f.supervisor.Post("/queries/run", request).RequireFieldError("cursor", model.FieldErrorCodeInvalid)
}

func TestQueryRejectsDateThatDoesNotExist(t *testing.T) {
	f := newRecordFixture(t)
	filters := model.QueryFilters{Date: &model.DateFilter{Basis: model.DateFilterBasisCreated, From: new("2026-02-30")}}

	f.supervisor.Post("/queries/run", model.QueryRequest{ProjectID: f.projectID, Filters: filters}).
		RequireFieldError("filters.date", model.FieldErrorCodeInvalid)
}

func TestQueryAcceptsExtremeDates(t *testing.T) {
	f := newRecordFixture(t)
	f.agent.CreateRecord(f.newInput())
	for _, testCase := range []struct {
		from, to      string
		expectedCount int
	}{{"0000-01-01", "9999-12-31", 1}, {"0000-01-01", "0000-01-02", 0}, {"9999-12-31", "9999-12-31", 0}} {
		filters := model.QueryFilters{Date: &model.DateFilter{Basis: model.DateFilterBasisCreated, From: &testCase.from, To: &testCase.to}}

		assert.Equal(t, testCase.expectedCount, f.runQuery(f.supervisor, model.QueryRequest{Filters: filters}).Count, testCase)
	}
}

func TestEditOfSavedQueryChangesOnlyItsContent(t *testing.T) {
	f := newRecordFixture(t)
	queryID := model.NewID()
	filters := model.QueryFilters{Date: &model.DateFilter{Basis: model.DateFilterBasisCreated, Preset: new(model.DatePresetLast7Days)}}
	f.supervisor.Put("/saved-queries/"+queryID, model.SavedQueryInput{ProjectID: f.projectID, Name: "Week", Filters: filters}).RequireSuccess()

	f.admin.Put("/saved-queries/"+queryID, model.SavedQueryInput{ProjectID: f.projectID, Name: "Recent", Filters: filters}).RequireSuccess()

	expected := model.SavedQuery{ID: queryID, ProjectID: f.projectID, Name: "Recent", Filters: filters, CreatedBy: f.supervisor.User.ID}
	assert.Equal(t, []model.SavedQuery{expected}, f.supervisor.Pull(f.projectID, "").SavedQueries)
}

func TestDeletedQueryLeavesTombstone(t *testing.T) {
	f := newRecordFixture(t)
	queryID := model.NewID()
	f.supervisor.Put("/saved-queries/"+queryID, model.SavedQueryInput{ProjectID: f.projectID, Name: "All"}).RequireSuccess()
	cursor := f.admin.Pull(f.projectID, "").Cursor

	f.supervisor.Delete("/saved-queries/" + queryID).RequireSuccess()

	assert.Equal(t, []model.Tombstone{{Entity: model.TombstoneEntitySavedQuery, ID: queryID}}, f.admin.Pull(f.projectID, cursor).Tombstones)
}

func TestDeletedQueryIsNotCreatedAgain(t *testing.T) {
	f := newRecordFixture(t)
	path, input := "/saved-queries/"+model.NewID(), model.SavedQueryInput{ProjectID: f.projectID, Name: "All"}
	f.supervisor.Put(path, input).RequireSuccess()
	f.supervisor.Delete(path).RequireSuccess()

	f.admin.Put(path, input).RequireProblem(model.ProblemCodeNotFound)
}

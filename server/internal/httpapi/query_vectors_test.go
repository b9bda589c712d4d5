package httpapi_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

// queryVectors is api/testdata/queries.json, which the app's filters also run.
type queryVectors struct {
	TimeZone string
	Now      time.Time
	Records  []model.Record
	Cases    []struct {
		Name        string
		Filters     model.QueryFilters
		Sort        model.QuerySort
		ExpectedIDs []model.ID
	}
}

// readQueryVectors replaces each short id with a UUID that sorts the same.
func readQueryVectors(t *testing.T) queryVectors {
	t.Helper()
	content, err := os.ReadFile("../../api/testdata/queries.json")
	require.NoError(t, err)
	var vectors queryVectors
	require.NoError(t, json.Unmarshal(content, &vectors))

	expandIDs := func(ids *[]model.ID) {
		if ids != nil {
			for index, id := range *ids {
				(*ids)[index] = expandID(id)
			}
		}
	}
	for index := range vectors.Records {
		record := &vectors.Records[index]
		record.ID, record.AuthorID = expandID(record.ID), expandID(record.AuthorID)
		record.TemplateID, record.TemplateVersionID = expandID(record.TemplateID), expandID(record.TemplateVersionID)
	}
	for _, testCase := range vectors.Cases {
		expandIDs(testCase.Filters.AuthorIds)
		expandIDs(testCase.Filters.TemplateIds)
		expandIDs(&testCase.ExpectedIDs)
	}
	return vectors
}

func expandID(name string) model.ID {
	var id uuid.UUID
	copy(id[:], name)
	return id.String()
}

func TestQueryPassesSharedVectors(t *testing.T) {
	f := newRecordFixture(t)
	vectors := readQueryVectors(t)
	require.Equal(t, apitest.NewProjectInput().TimeZone, vectors.TimeZone)
	f.storeRecords(t, vectors.Records)
	f.server.Clock.Set(vectors.Now)

	for _, testCase := range vectors.Cases {
		recordIDs := []model.ID{}
		for _, page := range f.listQueryPages(testCase.Filters, testCase.Sort) {
			assert.Equal(t, len(testCase.ExpectedIDs), page.Count, testCase.Name)
			recordIDs = append(recordIDs, getRecordIDs(page.Records)...)
		}
		assert.Equal(t, testCase.ExpectedIDs, recordIDs, testCase.Name)
	}
}

package httpapi_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

// newStoredRecords returns approved records of the agent, newest first and a minute apart.
func (f *recordFixture) newStoredRecords(recordCount int) []model.Record {
	records := make([]model.Record, recordCount)
	for index := range records {
		records[index] = model.Record{
			ID:                model.NewID(),
			TemplateID:        f.version.TemplateID,
			TemplateVersionID: f.version.ID,
			AuthorID:          f.agent.User.ID,
			Status:            model.RecordStatusApproved,
			RecordNumber:      new(index + 1),
			CreatedAt:         f.server.Clock.Now().Truncate(time.Second).Add(-time.Duration(index) * time.Minute),
		}
	}
	return records
}

func TestSnapshotHoldsNewestRecordsAndThoseThatAwaitTheUser(t *testing.T) {
	f := newRecordFixture(t)
	records := f.newStoredRecords(5004)
	records[5001].Status = model.RecordStatusSubmitted
	records[5002].Status = model.RecordStatusReturned
	records[5003].Status = model.RecordStatusDraft
	f.storeRecords(t, records)
	recordIDs := getRecordIDs(records)

	for client, expectedIDs := range map[*apitest.Client][]model.ID{
		f.supervisor: slices.Concat(recordIDs[:5000], recordIDs[5001:5002]),
		f.agent:      slices.Concat(recordIDs[:5000], recordIDs[5002:]),
	} {
		snapshot := client.Pull(f.projectID, "")

		assert.Equal(t, expectedIDs, getRecordIDs(snapshot.Records))
		assert.Equal(t, new(true), snapshot.HasOlderRecords)
	}
}

func TestSnapshotEndsWithChangesMadeBetweenItsPages(t *testing.T) {
	f := newRecordFixture(t)
	records := f.newStoredRecords(1002)
	records[0].Status = model.RecordStatusDraft
	f.storeRecords(t, records)
	firstPage := apitest.Decode[model.ChangePage](f.supervisor.GetChanges(f.projectID, ""))
	require.True(t, firstPage.HasMore)
	f.agent.Delete("/records/" + records[0].ID).RequireSuccess()
	excluded := f.supervisor.Exclude(records[1001].ID, "Duplicate")
	created := f.agent.CreateRecord(f.newInput())

	rest := f.supervisor.Pull(f.projectID, firstPage.Cursor)

	assert.Equal(t, []model.ID{records[1000].ID, excluded.ID, created.ID}, getRecordIDs(rest.Records))
	assert.Equal(t, []model.Tombstone{{Entity: model.TombstoneEntityRecord, ID: records[0].ID}}, rest.Tombstones)
}

func TestPagesOfLargeRecordsAreBoundedAndComplete(t *testing.T) {
	f := newRecordFixture(t)
	cursor := f.supervisor.Pull(f.projectID, "").Cursor
	records := f.newStoredRecords(16)
	for index := range records {
		records[index].Values = model.FieldValues{"note": {Text: new(strings.Repeat("x", 400_000))}}
	}
	f.storeRecords(t, records)

	for _, since := range []string{"", cursor} {
		assert.Less(t, len(f.supervisor.GetChanges(f.projectID, since).Body), 5<<20)
		assert.Equal(t, getRecordIDs(records), getRecordIDs(f.supervisor.Pull(f.projectID, since).Records))
	}
}

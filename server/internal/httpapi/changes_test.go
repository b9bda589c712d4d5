package httpapi_test

import (
	"fmt"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

func TestSnapshotHoldsDefinitionsAndRecords(t *testing.T) {
	f := newRecordFixture(t)
	record := f.agent.CreateRecord(f.newInput())

	page := apitest.Decode[model.ChangePage](f.supervisor.GetChanges(f.projectID, ""))

	assert.False(t, page.HasMore)
	assert.Equal(t, new(false), page.HasOlderRecords)
	assert.Equal(t, f.projectID, page.Project.ID)
	assert.Len(t, page.Memberships, 3)
	assert.Equal(t, []model.Catalog{f.catalog}, page.Catalogs)
	assert.Len(t, page.CatalogItems, 2)
	assert.Len(t, page.Templates, 1)
	assert.Equal(t, []model.TemplateVersion{f.version}, page.TemplateVersions)
	assert.Equal(t, []model.Record{record}, page.Records)
}

func TestFeedWithoutChangesHasEmptyListsAndSameCursor(t *testing.T) {
	f := newRecordFixture(t)
	snapshot := f.agent.Pull(f.projectID, "")

	response := f.agent.GetChanges(f.projectID, snapshot.Cursor)

	assert.JSONEq(t, fmt.Sprintf(`{
		"cursor": %q, "epoch": %q, "hasMore": false, "memberships": [], "catalogs": [], "catalogItems": [], "templates": [],
		"templateVersions": [], "records": [], "savedQueries": [], "deliverableJobs": [], "tombstones": []
	}`, snapshot.Cursor, snapshot.Epoch), string(response.Body))
}

func TestAgentFeedOmitsTheEntitiesOfOthers(t *testing.T) {
	f := newRecordFixture(t)
	cursor := f.agent.Pull(f.projectID, "").Cursor
	own := f.agent.CreateRecord(f.newInput())
	f.admin.CreateRecord(f.newInput())
	f.admin.Delete("/records/" + f.admin.CreateRecord(f.newDraftInput()).ID).RequireSuccess()
	f.admin.Invite(f.projectID, model.RoleAgent, apitest.NewEmail())
	f.admin.Put("/saved-queries/"+model.NewID(), model.SavedQueryInput{ProjectID: f.projectID, Name: "All"}).RequireSuccess()

	for _, since := range []string{"", cursor} {
		page := f.agent.Pull(f.projectID, since)

		assert.Equal(t, []model.Record{own}, page.Records)
		assert.Empty(t, page.Tombstones)
		assert.Empty(t, page.SavedQueries)
		for _, membership := range page.Memberships {
			assert.Equal(t, f.agent.MembershipID, membership.ID)
		}
	}
}

func TestTemplateDraftReachesOnlyAdministrators(t *testing.T) {
	f := newRecordFixture(t)
	input := apitest.NewTemplateInput(f.projectID, "Pothole")
	input.DraftFields, input.DraftBaseVersionID = &f.version.Fields, &f.version.ID
	f.admin.Put("/templates/"+f.version.TemplateID, input).RequireSuccess()

	assert.Equal(t, input.DraftFields, f.admin.Pull(f.projectID, "").Templates[0].DraftFields)
	assert.Equal(t, input.DraftBaseVersionID, f.admin.Pull(f.projectID, "").Templates[0].DraftBaseVersionID)
	assert.Nil(t, f.supervisor.Pull(f.projectID, "").Templates[0].DraftFields)
}

func TestDeletedDraftLeavesTombstone(t *testing.T) {
	f := newRecordFixture(t)
	draft := f.agent.CreateRecord(f.newDraftInput())
	cursor := f.agent.Pull(f.projectID, "").Cursor

	f.agent.Delete("/records/" + draft.ID).RequireSuccess()

	assert.Equal(t, []model.Tombstone{{Entity: model.TombstoneEntityRecord, ID: draft.ID}}, f.agent.Pull(f.projectID, cursor).Tombstones)
}

func TestCatalogSyncsPerItem(t *testing.T) {
	f := newRecordFixture(t)
	cursor := f.agent.Pull(f.projectID, "").Cursor

	f.saveCatalogItems(model.CatalogItemInput{Code: "high", Label: "Critical"}).RequireSuccess()

	expected := []model.CatalogItem{{CatalogID: f.catalog.ID, Code: "high", Label: "Critical", Order: 1}}
	assert.Equal(t, expected, f.agent.Pull(f.projectID, cursor).CatalogItems)
}

func TestLargeCatalogArrivesWholeInSeveralPages(t *testing.T) {
	f := newRecordFixture(t)
	f.saveCatalogItems(newCatalogItems(2500)...).RequireSuccess()

	assert.True(t, apitest.Decode[model.ChangePage](f.agent.GetChanges(f.projectID, "")).HasMore)
	assert.Len(t, f.agent.Pull(f.projectID, "").CatalogItems, 2502)
}

func TestRoleChangeExpiresCursor(t *testing.T) {
	f := newRecordFixture(t)
	cursor := f.agent.Pull(f.projectID, "").Cursor
	sendRoleChange(f.admin, f.agent, model.RoleAgent, model.RoleSupervisor).RequireSuccess()

	f.agent.GetChanges(f.projectID, cursor).RequireProblem(model.ProblemCodeCursorExpired)
}

func TestNewEpochExpiresCursor(t *testing.T) {
	f := newRecordFixture(t)
	cursor := f.agent.Pull(f.projectID, "").Cursor
	require.NoError(t, store.New(f.server.DB).ResetEpoch(t.Context(), f.server.Clock.Now()))

	f.agent.GetChanges(f.projectID, cursor).RequireProblem(model.ProblemCodeCursorExpired)
}

func TestForeignOrMalformedCursorRequiresSnapshot(t *testing.T) {
	f := newRecordFixture(t)
	for _, cursor := range []string{f.supervisor.Pull(f.projectID, "").Cursor, "12", "e30"} {
		f.agent.GetChanges(f.projectID, cursor).RequireProblem(model.ProblemCodeCursorExpired)
	}
}

func TestFeedRequestReportsLastSyncAndPendingCount(t *testing.T) {
	f := newRecordFixture(t)
	for _, pendingCount := range []int{7, 0} {
		f.agent.Get(fmt.Sprintf("/projects/%s/changes?pendingCount=%d", f.projectID, pendingCount)).RequireSuccess()

		agent := listMembersByID(f.admin, f.projectID)[f.agent.MembershipID]
		assert.Equal(t, &pendingCount, agent.PendingCount)
		assert.NotNil(t, agent.LastSyncAt)
	}
}

func TestFeedMissesNoChangeOfConcurrentWriters(t *testing.T) {
	f := newRecordFixture(t)
	const writerCount, roundCount = 16, 8
	var writers sync.WaitGroup
	var isFinished atomic.Bool
	for writerIndex := range writerCount {
		writers.Go(func() {
			for round := range roundCount {
				draft := f.agent.CreateRecord(f.newDraftInput())
				switch round % 4 {
				case 0:
					f.agent.Delete("/records/" + draft.ID).RequireSuccess()
				case 1:
					f.saveCatalogItems(model.CatalogItemInput{Code: fmt.Sprint(writerIndex, "-", round), Label: "Item"}).RequireSuccess()
				default:
					f.supervisor.Approve(decodeRecord(f.editRecord(draft, f.newInput())))
				}
			}
		})
	}
	go func() {
		writers.Wait()
		isFinished.Store(true)
	}()

	var device deviceCopy
	for isLastPull := false; !isLastPull; {
		isLastPull = isFinished.Load()
		device.apply(f.supervisor.Pull(f.projectID, device.cursor))
	}

	var expected deviceCopy
	expected.apply(f.supervisor.Pull(f.projectID, ""))
	require.Len(t, expected.records, writerCount*roundCount*3/4)
	assert.Equal(t, expected, device)
}

// deviceCopy is what a device holds after applying pages of the change feed.
type deviceCopy struct {
	cursor  string
	records map[model.ID]model.Record
	items   map[string]model.CatalogItem
}

func (d *deviceCopy) apply(page model.ChangePage) {
	if d.cursor == "" {
		d.records, d.items = map[model.ID]model.Record{}, map[string]model.CatalogItem{}
	}
	d.cursor = page.Cursor
	for _, record := range page.Records {
		d.records[record.ID] = record
	}
	for _, item := range page.CatalogItems {
		d.items[item.Code] = item
	}
	for _, tombstone := range page.Tombstones {
		delete(d.records, tombstone.ID)
	}
}

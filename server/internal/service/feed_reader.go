package service

import (
	"context"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
	"tramo/server/internal/store"
)

const (
	feedPageSize        = 1000
	snapshotRecordCount = 5000
)

// feedReader fills one page of the change feed with what a member may see, and advances the cursor.
type feedReader struct {
	queries      *store.Queries
	membership   store.Membership
	lastSequence int64
	cursor       feedCursor
	page         ChangePage
}

func newFeedReader(queries *store.Queries, membership store.Membership, lastSequence int64, cursor feedCursor) *feedReader {
	page := ChangePage{
		ChangePage: model.ChangePage{
			Memberships:      []model.Membership{},
			Catalogs:         []model.Catalog{},
			CatalogItems:     []model.CatalogItem{},
			Templates:        []model.Template{},
			TemplateVersions: []model.TemplateVersion{},
			SavedQueries:     []model.SavedQuery{},
			DeliverableJobs:  []model.DeliverableJob{},
			Tombstones:       []model.Tombstone{},
		},
	}
	return &feedReader{queries: queries, membership: membership, lastSequence: lastSequence, cursor: cursor, page: page}
}

// readPage continues through the stages until one fills the page or the feed ends.
func (r *feedReader) readPage(ctx context.Context) error {
	for {
		read := r.readChanges
		if r.cursor.Stage == newestRecordStage || r.cursor.Stage == awaitingRecordStage {
			read = r.readSnapshotRecords
		}
		if err := read(ctx); err != nil || r.page.HasMore {
			return err
		}
		if r.cursor.Stage >= changeStage {
			break
		}
		r.cursor.Stage++
	}
	if r.cursor.Snapshot != nil {
		r.page.HasOlderRecords = &r.cursor.Snapshot.HasOlderRecords
		r.cursor.Snapshot = nil
	}
	return nil
}

func (r *feedReader) canSupervise() bool {
	return rules.CanSupervise(r.membership.Role)
}

// getVisibleAuthorID returns the only author whose records a member may see, or nil for all.
func getVisibleAuthorID(membership store.Membership) *model.ID {
	if rules.CanSupervise(membership.Role) {
		return nil
	}
	return membership.UserID
}

func (r *feedReader) readChanges(ctx context.Context) error {
	if r.cursor.Sequence == r.lastSequence {
		return nil
	}
	changes := store.ChangeRange{ProjectID: r.membership.ProjectID, After: r.cursor.Sequence, UpTo: r.lastSequence}
	changes, err := r.queries.LimitChangeRange(ctx, changes, feedPageSize)
	if err != nil {
		return err
	}
	if r.cursor.Stage == changeStage {
		records, lastSequence, err := r.queries.ListChangedRecords(ctx, changes, getVisibleAuthorID(r.membership), feedPageSize)
		if err != nil {
			return err
		}
		r.page.RecordDocuments = append(r.page.RecordDocuments, records.Documents...)
		if records.IsFull {
			changes.UpTo = lastSequence
		}
	}
	for _, read := range []func(context.Context, store.ChangeRange) error{
		r.readProject, r.readMemberships, r.readCatalogs, r.readTemplates, r.readSavedQueries, r.readDeliverables, r.readTombstones,
	} {
		if err := read(ctx, changes); err != nil {
			return err
		}
	}
	r.cursor.Sequence = changes.UpTo
	r.page.HasMore = changes.UpTo < r.lastSequence
	return nil
}

// readSnapshotRecords leaves a record that changed during the snapshot to changeStage, which also
// carries any new template version of it.
func (r *feedReader) readSnapshotRecords(ctx context.Context) error {
	progress := r.cursor.Snapshot
	query := store.SnapshotQuery{
		ProjectID:      r.membership.ProjectID,
		UserID:         *r.membership.UserID,
		CanSupervise:   r.canSupervise(),
		UpToSequence:   r.cursor.Sequence,
		Before:         progress.LastRecord,
		AwaitsUserOnly: r.cursor.Stage == awaitingRecordStage,
	}
	limit := feedPageSize
	isNewestComplete := progress.RecordCount >= snapshotRecordCount
	switch {
	case query.AwaitsUserOnly && !isNewestComplete:
		// The previous stage reached the oldest record.
		return nil
	case !query.AwaitsUserOnly && isNewestComplete:
		var err error
		progress.HasOlderRecords, err = r.queries.HasOmittedRecords(ctx, query)
		return err
	case !query.AwaitsUserOnly:
		limit = min(limit, snapshotRecordCount-max(progress.RecordCount, 0))
	}

	records, lastKey, err := r.queries.ListSnapshotRecords(ctx, query, limit)
	if len(records.Documents) > 0 {
		progress.RecordCount += len(records.Documents)
		progress.LastRecord = &lastKey
	}
	r.page.RecordDocuments = append(r.page.RecordDocuments, records.Documents...)
	r.page.HasMore = records.IsFull
	return err
}

func (r *feedReader) readProject(ctx context.Context, changes store.ChangeRange) error {
	project, err := r.queries.GetProject(ctx, changes.ProjectID)
	// No upper bound, so that the first page of a snapshot always has the project.
	if project.Sequence > changes.After {
		r.page.Project = &project.Project
	}
	return err
}

func (r *feedReader) readMemberships(ctx context.Context, changes store.ChangeRange) error {
	memberships, err := r.queries.ListChangedMemberships(ctx, changes)
	for _, membership := range memberships {
		if r.canSupervise() || membership.ID == r.membership.ID {
			r.page.Memberships = append(r.page.Memberships, membership.Membership)
		}
	}
	return err
}

func (r *feedReader) readCatalogs(ctx context.Context, changes store.ChangeRange) error {
	catalogs, err := r.queries.ListChangedCatalogs(ctx, changes)
	if err != nil {
		return err
	}
	r.page.Catalogs = append(r.page.Catalogs, catalogs...)
	items, err := r.queries.ListChangedCatalogItems(ctx, changes)
	r.page.CatalogItems = append(r.page.CatalogItems, items...)
	return err
}

func (r *feedReader) readTemplates(ctx context.Context, changes store.ChangeRange) error {
	templates, err := r.queries.ListChangedTemplates(ctx, changes)
	if err != nil {
		return err
	}
	for _, template := range templates {
		if !rules.CanManageProject(r.membership.Role) {
			template.DraftFields, template.DraftBaseVersionID = nil, nil
		}
		r.page.Templates = append(r.page.Templates, template)
	}
	versions, err := r.queries.ListChangedTemplateVersions(ctx, changes)
	r.page.TemplateVersions = append(r.page.TemplateVersions, versions...)
	return err
}

func (r *feedReader) readSavedQueries(ctx context.Context, changes store.ChangeRange) error {
	if !r.canSupervise() {
		return nil
	}
	queries, err := r.queries.ListChangedSavedQueries(ctx, changes)
	r.page.SavedQueries = append(r.page.SavedQueries, queries...)
	return err
}

func (r *feedReader) readDeliverables(ctx context.Context, changes store.ChangeRange) error {
	if !r.canSupervise() {
		return nil
	}
	jobs, err := r.queries.ListChangedDeliverables(ctx, changes)
	r.page.DeliverableJobs = append(r.page.DeliverableJobs, jobs...)
	return err
}

func (r *feedReader) readTombstones(ctx context.Context, changes store.ChangeRange) error {
	tombstones, err := r.queries.ListChangedTombstones(ctx, changes, getVisibleAuthorID(r.membership))
	for _, tombstone := range tombstones {
		if r.cursor.Stage == changeStage || tombstone.Entity != model.TombstoneEntityRecord {
			r.page.Tombstones = append(r.page.Tombstones, tombstone)
		}
	}
	return err
}

package store

import (
	"context"

	"tramo/server/internal/model"
)

// RecordBatchKeys selects what a batch of writes to the records of one project depends on.
type RecordBatchKeys struct {
	ProjectID  model.ID
	RecordIDs  []model.ID
	PhotoIDs   []model.ID
	UserIDs    []model.ID
	VersionIDs []model.ID
}

// RecordBatch holds the rows that exist for RecordBatchKeys. Records, photos and versions can belong
// to any project.
type RecordBatch struct {
	Records         map[model.ID]*model.Record
	IsRecordDeleted map[model.ID]bool
	Photos          map[model.ID]Photo
	IsActiveMember  map[model.ID]bool
	Versions        map[model.ID]TemplateVersion
}

// LockRecordBatch locks the records until the end of the transaction and reads the rest, in one round trip.
func (tx *Tx) LockRecordBatch(ctx context.Context, keys RecordBatchKeys) (RecordBatch, error) {
	var p pipeline
	var records []struct{ Document JSON[*model.Record] }
	var tombstones, members []struct{ ID model.ID }
	var photos []Photo
	var versions []templateVersionRow
	p.list(&records, `SELECT document FROM records WHERE id IN (?) FOR UPDATE`, keys.RecordIDs)
	p.list(&tombstones,
		`SELECT entity_id AS id FROM tombstones WHERE entity_id IN (?) AND entity = ?`, keys.RecordIDs, model.TombstoneEntityRecord)
	if len(keys.PhotoIDs) > 0 {
		p.list(&photos, selectPhotos+`WHERE id IN (?)`, keys.PhotoIDs)
	}
	if len(keys.UserIDs) > 0 {
		p.list(&members,
			`SELECT user_id AS id FROM memberships WHERE user_id IN (?) AND project_id = ? AND status = 'active'`, keys.UserIDs, keys.ProjectID)
	}
	if len(keys.VersionIDs) > 0 {
		p.list(&versions, selectTemplateVersions+`WHERE v.id IN (?)`, keys.VersionIDs)
	}
	if err := tx.runPipeline(ctx, &p); err != nil {
		return RecordBatch{}, err
	}

	batch := RecordBatch{
		Records:         map[model.ID]*model.Record{},
		IsRecordDeleted: map[model.ID]bool{},
		Photos:          map[model.ID]Photo{},
		IsActiveMember:  map[model.ID]bool{},
		Versions:        map[model.ID]TemplateVersion{},
	}
	for _, row := range records {
		batch.Records[row.Document.V.ID] = row.Document.V
	}
	for _, row := range tombstones {
		batch.IsRecordDeleted[row.ID] = true
	}
	for _, photo := range photos {
		batch.Photos[photo.ID] = photo
	}
	for _, row := range members {
		batch.IsActiveMember[row.ID] = true
	}
	for _, row := range versions {
		batch.Versions[row.ID] = row.toTemplateVersion()
	}
	return batch, nil
}

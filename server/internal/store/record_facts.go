package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
)

// SaveRecordFacts writes what queries filter and aggregate, except the chosen catalog items.
func (tx *Tx) SaveRecordFacts(ctx context.Context, record model.Record) error {
	var approvedAt *time.Time
	if record.Status == model.RecordStatusApproved {
		approvedAt = record.ReviewedAt
	}
	_, err := tx.exec(ctx, `
		INSERT INTO record_facts (project_id, created_at, record_id, status, is_excluded, template_id, template_version_id,
			author_id, km, km_end, approved_at, aggregated_values)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
		ON DUPLICATE KEY UPDATE status = VALUES(status), is_excluded = VALUES(is_excluded), km = VALUES(km),
			km_end = VALUES(km_end), approved_at = VALUES(approved_at), aggregated_values = VALUES(aggregated_values)`,
		record.ProjectID, record.CreatedAt, record.ID, record.Status, record.ExclusionReason != nil, record.TemplateID,
		record.TemplateVersionID, record.AuthorID, record.Km, record.KmEnd, approvedAt,
		encodeAggregatedValues(record.Values))
	return err
}

func (tx *Tx) deleteRecordFacts(ctx context.Context, record model.Record) error {
	_, err := tx.exec(ctx, `DELETE FROM record_facts WHERE project_id = ? AND created_at = ? AND record_id = ?`,
		record.ProjectID, record.CreatedAt, record.ID)
	return err
}

// SaveRecordChoices replaces the catalog items by which queries find record.
func (tx *Tx) SaveRecordChoices(ctx context.Context, record model.Record) error {
	if isStored := record.Sequence != 0; isStored {
		if _, err := tx.exec(ctx, `DELETE FROM record_choices WHERE record_id = ?`, record.ID); err != nil {
			return err
		}
	}
	var rows [][]any
	for fieldKey, value := range record.Values {
		if value.Choices == nil {
			continue
		}
		for _, choice := range *value.Choices {
			rows = append(rows, []any{record.ProjectID, fieldKey, choice.Code, record.CreatedAt, record.ID})
		}
	}
	return tx.insertRows(ctx, `INSERT INTO record_choices (project_id, field_key, code, created_at, record_id) VALUES %s`, rows)
}

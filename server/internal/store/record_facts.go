package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
)

// saveRecordFacts writes what queries filter and aggregate, except the chosen catalog items.
func (p *pipeline) saveRecordFacts(records []*model.Record) {
	rows := make([][]any, len(records))
	for index, record := range records {
		var approvedAt *time.Time
		if record.Status == model.RecordStatusApproved {
			approvedAt = record.ReviewedAt
		}
		rows[index] = []any{
			record.ProjectID, record.CreatedAt, record.ID, record.Status, record.ExclusionReason != nil, record.TemplateID,
			record.TemplateVersionID, record.AuthorID, record.Km, record.KmEnd, approvedAt, encodeAggregatedValues(record.Values),
		}
	}
	p.insertRows(`
		INSERT INTO record_facts (project_id, created_at, record_id, status, is_excluded, template_id, template_version_id,
			author_id, km, km_end, approved_at, aggregated_values)
		VALUES %s
		ON DUPLICATE KEY UPDATE status = VALUES(status), is_excluded = VALUES(is_excluded), km = VALUES(km),
			km_end = VALUES(km_end), approved_at = VALUES(approved_at), aggregated_values = VALUES(aggregated_values)`, rows)
}

func (p *pipeline) saveRecordTexts(records []*model.Record) {
	rows := make([][]any, len(records))
	for index, record := range records {
		rows[index] = []any{record.ProjectID, record.CreatedAt, record.ID, rules.BuildSearchText(record)}
	}
	p.insertRows(`
		INSERT INTO record_texts (project_id, created_at, record_id, search_text) VALUES %s
		ON DUPLICATE KEY UPDATE search_text = VALUES(search_text)`, rows)
}

func (tx *Tx) deleteRecordFactsAndText(ctx context.Context, record model.Record) error {
	for _, table := range []string{"record_facts", "record_texts"} {
		_, err := tx.exec(ctx, `DELETE FROM `+table+` WHERE project_id = ? AND created_at = ? AND record_id = ?`,
			record.ProjectID, record.CreatedAt, record.ID)
		if err != nil {
			return err
		}
	}
	return nil
}

// saveRecordChoices replaces the catalog items by which queries find records.
func (p *pipeline) saveRecordChoices(records []*model.Record) {
	var storedIDs []model.ID
	var rows [][]any
	for _, record := range records {
		if record.Sequence != 0 {
			storedIDs = append(storedIDs, record.ID)
		}
		for fieldKey, value := range record.Values {
			if value.Choices == nil {
				continue
			}
			for _, choice := range *value.Choices {
				rows = append(rows, []any{record.ProjectID, fieldKey, choice.Code, record.CreatedAt, record.ID})
			}
		}
	}
	if len(storedIDs) > 0 {
		p.exec(`DELETE FROM record_choices WHERE record_id IN (?)`, storedIDs)
	}
	p.insertRows(`INSERT INTO record_choices (project_id, field_key, code, created_at, record_id) VALUES %s`, rows)
}

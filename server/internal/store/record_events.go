package store

import (
	"context"

	"tramo/server/internal/model"
)

// RecordEvent is an entry to append to the history of a record. Its ActorName is not stored.
type RecordEvent struct {
	model.RecordEvent
	ActorID model.ID
	// ReturnedContent is the record as its reviewer saw it, on a return.
	ReturnedContent *RecordContent
}

// RecordContent is the part of a record that a resubmission is compared with.
type RecordContent struct {
	Values model.FieldValues `json:"values"`
	Km     *float64          `json:"km,omitempty"`
	KmEnd  *float64          `json:"kmEnd,omitempty"`
	// PhotoIDs is indexed by field key.
	PhotoIDs map[string][]model.ID `json:"photoIds"`
}

func (p *pipeline) insertRecordEvents(changes []RecordChange) {
	var rows [][]any
	for _, change := range changes {
		for _, event := range change.Events {
			rows = append(rows, []any{
				change.Record.ProjectID, change.Record.ID, event.Type, event.ActorID, event.OccurredAt, event.Comment,
				JSON[*[]model.ValueChange]{event.Changes}, JSON[*RecordContent]{event.ReturnedContent},
			})
		}
	}
	p.insertRows(`
		INSERT INTO record_events (project_id, record_id, type, actor_id, occurred_at, comment, changes, returned_content)
		VALUES %s`, rows)
}

// ListRecordEvents returns the history of a record, oldest first.
func (q *Queries) ListRecordEvents(ctx context.Context, recordID model.ID) ([]model.RecordEvent, error) {
	var rows []struct {
		model.RecordEvent
		ValueChanges JSON[*[]model.ValueChange]
	}
	err := q.list(ctx, &rows, `
		SELECT e.type, COALESCE(u.display_name, '') AS actor_name, e.occurred_at, e.comment, e.changes AS value_changes
		FROM record_events e LEFT JOIN users u ON u.id = e.actor_id
		WHERE e.record_id = ? ORDER BY e.id`, recordID)
	events := make([]model.RecordEvent, len(rows))
	for index, row := range rows {
		events[index] = row.RecordEvent
		events[index].Changes = row.ValueChanges.V
	}
	return events, err
}

// GetReturnedContent returns the content of a record when it was last returned.
func (q *Queries) GetReturnedContent(ctx context.Context, recordID model.ID) (RecordContent, error) {
	var content JSON[RecordContent]
	err := q.get(ctx, &content, `
		SELECT returned_content FROM record_events
		WHERE id = (SELECT MAX(id) FROM record_events WHERE record_id = ? AND type = 'returned')`, recordID)
	return content.V, err
}

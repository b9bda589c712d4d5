package service

import (
	"context"
	"reflect"
	"slices"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// GetRecordHistory returns the events of a record that the actor may see.
func (s *Service) GetRecordHistory(ctx context.Context, actor model.Actor, recordID model.ID) (model.RecordHistory, error) {
	if _, err := s.GetRecord(ctx, actor, recordID); err != nil {
		return model.RecordHistory{}, err
	}
	events, err := s.store.ListRecordEvents(ctx, recordID)
	return model.RecordHistory{Events: events}, err
}

func newRecordEvent(eventType model.RecordEventType, actorID model.ID, occurredAt time.Time, comment *string) store.RecordEvent {
	return store.RecordEvent{RecordEvent: model.RecordEvent{Type: eventType, OccurredAt: occurredAt, Comment: comment}, ActorID: actorID}
}

// listSaveEvents takes a record that has its new content and still its previous status.
func listSaveEvents(
	ctx context.Context, tx *store.Tx, record model.Record, newStatus model.RecordStatus, fields []model.Field, now time.Time,
) ([]store.RecordEvent, error) {
	var events []store.RecordEvent
	if record.Status == "" {
		events = append(events, newRecordEvent(model.RecordEventTypeCreated, record.AuthorID, record.CreatedAt, nil))
	}
	if newStatus == model.RecordStatusSubmitted {
		event := newRecordEvent(model.RecordEventTypeSubmitted, record.AuthorID, now, nil)
		if record.Status == model.RecordStatusReturned {
			returnedContent, err := tx.GetReturnedContent(ctx, record.ID)
			if err != nil {
				return nil, err
			}
			event.Changes = new(listValueChanges(fields, returnedContent, getRecordContent(record)))
		}
		events = append(events, event)
	}
	return events, nil
}

func getRecordContent(record model.Record) store.RecordContent {
	photoIDs := map[string][]model.ID{}
	for _, photo := range record.Photos {
		photoIDs[photo.FieldKey] = append(photoIDs[photo.FieldKey], photo.ID)
	}
	return store.RecordContent{Values: record.Values, Km: record.Km, KmEnd: record.KmEnd, PhotoIDs: photoIDs}
}

// listValueChanges lists the differences in form order. A replaced photo is a change, although the
// count stays the same.
func listValueChanges(fields []model.Field, before, after store.RecordContent) []model.ValueChange {
	changes := []model.ValueChange{}
	compareValues := func(field string, beforeValue, afterValue model.FieldValue) {
		if !isSameValue(beforeValue, afterValue) {
			changes = append(changes, model.ValueChange{Field: field, Before: omitEmpty(beforeValue), After: omitEmpty(afterValue)})
		}
	}
	compareValues("km", model.FieldValue{Number: before.Km}, model.FieldValue{Number: after.Km})
	compareValues("kmEnd", model.FieldValue{Number: before.KmEnd}, model.FieldValue{Number: after.KmEnd})
	for _, field := range fields {
		compareValues(field.Key, before.Values[field.Key], after.Values[field.Key])
		beforeIDs, afterIDs := before.PhotoIDs[field.Key], after.PhotoIDs[field.Key]
		if !slices.Equal(slices.Sorted(slices.Values(beforeIDs)), slices.Sorted(slices.Values(afterIDs))) {
			changes = append(changes, model.ValueChange{
				Field:  field.Key,
				Before: &model.FieldValue{Number: new(float64(len(beforeIDs)))},
				After:  &model.FieldValue{Number: new(float64(len(afterIDs)))},
			})
		}
	}
	return changes
}

// isSameValue ignores labels, which change with the catalog and not by the author's hand.
func isSameValue(a, b model.FieldValue) bool {
	if a.Choices != nil && b.Choices != nil {
		return slices.EqualFunc(*a.Choices, *b.Choices, func(x, y model.CatalogChoice) bool { return x.Code == y.Code })
	}
	return reflect.DeepEqual(a, b)
}

func omitEmpty(value model.FieldValue) *model.FieldValue {
	if value == (model.FieldValue{}) {
		return nil
	}
	return &value
}

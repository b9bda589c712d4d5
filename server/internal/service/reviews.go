package service

import (
	"context"
	"strings"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
	"tramo/server/internal/store"
)

// ReviewRecord approves or returns a submitted record, provided that it is the copy that the actor saw.
func (s *Service) ReviewRecord(
	ctx context.Context, actor model.Actor, operationID, recordID model.ID, input model.ReviewInput,
) (model.Record, error) {
	return applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (model.Record, error) {
		record, err := lockRecordAsSupervisor(ctx, tx, actor, recordID)
		if err != nil {
			return record, err
		}
		if err := rejectFieldErrors(rules.ValidateReview(input)); err != nil {
			return record, err
		}
		if err := requireUnchanged(record, input.UpdatedAt); err != nil {
			return record, err
		}
		status, isAllowed := rules.GetStatusAfterReview(record.Status, input.Decision)
		if !isAllowed {
			return record, newRecordConflict(model.ProblemCodeInvalidTransition, record, "the record is %s, expected submitted", record.Status)
		}

		now := s.now()
		event := newRecordEvent(model.RecordEventTypeApproved, actor.UserID, now, trimComment(input.Comment))
		if status == model.RecordStatusReturned {
			event.Type, event.ReturnedContent = model.RecordEventTypeReturned, new(getRecordContent(record))
			record.ReturnComment = event.Comment
		}
		record.Status, record.ReviewedAt, record.ReviewerName = status, &now, &actor.DisplayName
		advanceUpdatedAt(&record, now)
		err = tx.SaveRecords(ctx, store.RecordChange{Record: &record, Events: []store.RecordEvent{event}})
		return record, err
	})
}

// SetRecordExclusion excludes a record from queries and deliverables, or includes it again. It keeps
// updatedAt, so that it puts no pending edit or review in conflict.
func (s *Service) SetRecordExclusion(
	ctx context.Context, actor model.Actor, operationID, recordID model.ID, input model.ExclusionInput,
) (model.Record, error) {
	return applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (model.Record, error) {
		record, err := lockRecordAsSupervisor(ctx, tx, actor, recordID)
		if err != nil {
			return record, err
		}
		event := newRecordEvent(model.RecordEventTypeIncluded, actor.UserID, s.now(), trimComment(input.Reason))
		var reason *string
		if input.Excluded {
			if reason = event.Comment; reason == nil {
				return record, model.NewFieldError("reason", model.FieldErrorCodeRequired)
			}
			event.Type = model.RecordEventTypeExcluded
		}
		if getValue(reason) == getValue(record.ExclusionReason) {
			return record, nil
		}
		record.ExclusionReason = reason
		err = tx.SaveRecords(ctx, store.RecordChange{Record: &record, Events: []store.RecordEvent{event}})
		return record, err
	})
}

func lockRecordAsSupervisor(ctx context.Context, tx *store.Tx, actor model.Actor, recordID model.ID) (model.Record, error) {
	record, err := tx.LockRecord(ctx, recordID)
	if err != nil {
		return record, err
	}
	_, err = requireRole(ctx, tx.Queries, actor, record.ProjectID, model.RoleSupervisor)
	return record, err
}

// trimComment returns nil for a blank comment.
func trimComment(comment *string) *string {
	if text := strings.TrimSpace(getValue(comment)); text != "" {
		return &text
	}
	return nil
}

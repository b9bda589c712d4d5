package service

import (
	"context"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/rules"
	"tramo/server/internal/store"
)

// maxClockSkew is how far a device's clock may be ahead before its times are flagged.
const maxClockSkew = 5 * time.Minute

// GetRecord returns a record that the actor may see.
func (s *Service) GetRecord(ctx context.Context, actor model.Actor, recordID model.ID) (model.Record, error) {
	record, err := s.store.GetRecord(ctx, recordID)
	if err != nil {
		return record, err
	}
	membership, err := requireRole(ctx, s.store.Queries, actor, record.ProjectID, model.RoleAgent)
	if err == nil && !rules.CanViewRecord(membership.Role, actor.UserID, record.AuthorID) {
		err = model.NewError(model.ProblemCodeForbidden, "an agent can read only their own records")
	}
	return record, err
}

// SaveRecord creates or edits a record of the actor, and submits it when input.Status says so.
func (s *Service) SaveRecord(
	ctx context.Context, actor model.Actor, operationID, recordID model.ID, input model.RecordInput,
) (model.RecordResult, error) {
	write := &recordWrite{
		projectID: input.ProjectID,
		recordID:  recordID,
		save:      &recordSave{userID: actor.UserID, operationID: operationID, input: input},
		apply: func(ctx context.Context, tx *store.Tx, state batchState) (store.RecordChange, error) {
			return applyRecordInput(ctx, tx, actor, recordID, input, state, s.now())
		},
	}
	for _, photo := range input.Photos {
		write.photoIDs = append(write.photoIDs, photo.ID)
	}
	if err := s.writeRecord(ctx, write); err != nil {
		return replayOperation[model.RecordResult](ctx, s, actor, operationID, err)
	}
	return newRecordResult(*write.saved), nil
}

func applyRecordInput(
	ctx context.Context, tx *store.Tx, actor model.Actor, recordID model.ID, input model.RecordInput, state batchState, now time.Time,
) (change store.RecordChange, err error) {
	if !state.IsActiveMember[actor.UserID] {
		return change, errNotMember
	}
	content, err := validateRecordInput(state, input)
	if err != nil {
		return change, err
	}
	record, err := getEditedRecord(actor, recordID, input, state, now)
	if err != nil {
		return change, err
	}
	status, isAllowed := rules.GetStatusAfterSave(record.Status, model.RecordStatus(input.Status))
	if !isAllowed {
		return change, newRecordConflict(model.ProblemCodeRecordLocked, record, "the record is %s", record.Status)
	}
	if change.NewPhotos, err = content.copyTo(&record, state.Photos); err != nil {
		return change, err
	}
	if change.Events, err = listSaveEvents(ctx, tx, record, status, content.version.Fields, now); err != nil {
		return change, err
	}

	record.AuthorName, record.Status = actor.DisplayName, status
	if status == model.RecordStatusSubmitted {
		record.SubmittedAt = &now
		record.ReviewedAt, record.ReviewerName, record.ReturnComment = nil, nil, nil
	}
	advanceUpdatedAt(&record, now)
	change.Record = &record
	return change, nil
}

// getEditedRecord returns the stored copy that input was edited from, or a record without content.
func getEditedRecord(actor model.Actor, recordID model.ID, input model.RecordInput, state batchState, now time.Time) (model.Record, error) {
	switch record := state.Records[recordID]; {
	case state.IsRecordDeleted[recordID]:
		return model.Record{}, model.NewError(model.ProblemCodeNotFound, "record %s was deleted", recordID)
	case record == nil:
		return newRecord(actor, recordID, input, now), nil
	case record.ProjectID != input.ProjectID || record.AuthorID != actor.UserID:
		return model.Record{}, model.NewError(model.ProblemCodeForbidden, "the record belongs to another project or author")
	case record.TemplateVersionID != input.TemplateVersionID:
		return model.Record{}, model.NewFieldError("templateVersionId", model.FieldErrorCodeInvalid)
	default:
		return *record, requireUnchanged(*record, getValue(input.UpdatedAt))
	}
}

func newRecord(actor model.Actor, recordID model.ID, input model.RecordInput, now time.Time) model.Record {
	record := model.Record{
		ID:                recordID,
		ProjectID:         input.ProjectID,
		TemplateVersionID: input.TemplateVersionID,
		AuthorID:          actor.UserID,
		CreatedAt:         input.CreatedAt.UTC().Truncate(time.Millisecond),
		ReceivedAt:        now,
	}
	if record.CreatedAt.After(now.Add(maxClockSkew)) || record.CreatedAt.Before(now.AddDate(-1, 0, 0)) {
		record.CreatedAt, record.HasClockError = now, new(true)
	}
	return record
}

// DeleteRecord deletes a draft of the actor, with its photos, unless it has changed since the copy
// with updatedAt. Deleting it again succeeds.
func (s *Service) DeleteRecord(ctx context.Context, actor model.Actor, operationID, recordID model.ID, updatedAt *time.Time) error {
	_, err := applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (none model.EmptyOutcome, err error) {
		record, err := tx.LockRecord(ctx, recordID)
		if err != nil {
			return none, ignoreIfDeleted(ctx, tx, err, model.TombstoneEntityRecord, recordID)
		}
		if record.AuthorID != actor.UserID {
			return none, errNotAuthor
		}
		if _, err := requireRole(ctx, tx.Queries, actor, record.ProjectID, model.RoleAgent); err != nil {
			return none, err
		}
		if record.Status != model.RecordStatusDraft {
			return none, newRecordConflict(model.ProblemCodeRecordLocked, record, "the record is %s, expected draft", record.Status)
		}
		if updatedAt != nil {
			if err := requireUnchanged(record, *updatedAt); err != nil {
				return none, err
			}
		}
		if err := s.deleteRecords(ctx, tx, []model.Record{record}); err != nil {
			return none, err
		}
		return none, tx.InsertTombstones(ctx, record.ProjectID, model.TombstoneEntityRecord, &record.AuthorID, recordID)
	})
	return err
}

// deleteRecords deletes locked records, and their files after the commit. The periodic clean-up
// removes a file that is left behind.
func (s *Service) deleteRecords(ctx context.Context, tx *store.Tx, records []model.Record) error {
	photos, err := tx.DeleteRecords(ctx, records)
	tx.AfterCommit(func() {
		for _, photo := range photos {
			if err := s.removePhotoFiles(photo); err != nil {
				s.logger.Warn("removing the files of a photo failed", "photoId", photo.ID, "error", err)
			}
		}
	})
	return err
}

// requireUnchanged rejects a write that started from another copy than the stored record.
func requireUnchanged(record model.Record, updatedAt time.Time) error {
	if !record.UpdatedAt.Equal(updatedAt) {
		return newRecordConflict(model.ProblemCodeConflict, record, "updatedAt differs from that of the stored record")
	}
	return nil
}

func newRecordConflict(code model.ProblemCode, record model.Record, format string, args ...any) error {
	rejection := model.NewError(code, format, args...)
	rejection.Record = &record
	return rejection
}

// advanceUpdatedAt gives each copy its own updatedAt, also within one millisecond or across servers
// whose clocks differ.
func advanceUpdatedAt(record *model.Record, now time.Time) {
	if now.After(record.UpdatedAt) {
		record.UpdatedAt = now
	} else {
		record.UpdatedAt = record.UpdatedAt.Add(time.Millisecond)
	}
}

func newRecordResult(record model.Record) model.RecordResult {
	result := model.RecordResult{Record: record, MissingPhotoIds: []model.ID{}}
	for _, photo := range record.Photos {
		if photo.RemoteKey == nil {
			result.MissingPhotoIds = append(result.MissingPhotoIds, photo.ID)
		}
	}
	return result
}

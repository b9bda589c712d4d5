package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
)

const dueDeletionLimit = 100

// DeleteProject deletes a locked project and, by cascade, everything in it.
func (tx *Tx) DeleteProject(ctx context.Context, projectID model.ID) error {
	_, err := tx.exec(ctx, `DELETE FROM projects WHERE id = ?`, projectID)
	return err
}

// ListUserIDsByDeletionRequest returns the users who requested their deletion at or before cutoff.
func (q *Queries) ListUserIDsByDeletionRequest(ctx context.Context, cutoff time.Time) ([]model.ID, error) {
	var userIDs []model.ID
	err := q.list(ctx, &userIDs, `SELECT id FROM users WHERE deletion_requested_at <= ? LIMIT ?`, cutoff, dueDeletionLimit)
	return userIDs, err
}

// DeleteUserOperations deletes the user's operations, and those of others whose outcome is a copy of
// the user's record or membership, or of a record that the user reviewed. It scans the table.
func (q *Queries) DeleteUserOperations(ctx context.Context, user model.User) error {
	_, err := q.exec(ctx, `
		DELETE FROM operations
		WHERE user_id = ?
			OR JSON_VALUE(outcome, '$.authorId') = ?
			OR JSON_VALUE(outcome, '$.invitedEmail') = ?
			OR (INSTR(outcome, '"reviewerName":') > 0 AND COALESCE(JSON_VALUE(outcome, '$.record.id'), JSON_VALUE(outcome, '$.id'))
				IN (SELECT record_id FROM record_events WHERE actor_id = ?))`,
		user.ID, user.ID, user.Email, user.ID)
	return err
}

// DeleteMembership deletes a membership of a locked project and publishes that in the change feed.
func (tx *Tx) DeleteMembership(ctx context.Context, membership model.Membership) error {
	if _, err := tx.exec(ctx, `DELETE FROM memberships WHERE id = ?`, membership.ID); err != nil {
		return err
	}
	return tx.InsertTombstones(ctx, membership.ProjectID, model.TombstoneEntityMembership, nil, membership.ID)
}

// ListDeliverableIDsByCreator returns the jobs that the user created in a project.
func (q *Queries) ListDeliverableIDsByCreator(ctx context.Context, projectID, userID model.ID) ([]model.ID, error) {
	var deliverableIDs []model.ID
	err := q.list(ctx, &deliverableIDs, `SELECT id FROM deliverables WHERE project_id = ? AND created_by = ?`, projectID, userID)
	return deliverableIDs, err
}

// DeleteUser deletes an account with its sessions, sign-in codes and undelivered mail.
func (tx *Tx) DeleteUser(ctx context.Context, user model.User) error {
	if err := tx.DeleteSignInCodes(ctx, user.Email); err != nil {
		return err
	}
	if _, err := tx.exec(ctx, `DELETE FROM mails WHERE recipient = ?`, user.Email); err != nil {
		return err
	}
	_, err := tx.exec(ctx, `DELETE FROM users WHERE id = ?`, user.ID)
	return err
}

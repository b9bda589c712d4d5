package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
)

// Membership is a membership with its position in the change feed.
type Membership struct {
	model.Membership
	// Revision increases with each change of role or status.
	Revision int
	Sequence int64
}

const selectMemberships = `
	SELECT m.id, m.project_id, m.user_id, u.display_name, m.invited_email, m.role, m.status, m.revision, m.sequence,
		m.last_sync_at, m.pending_count
	FROM memberships m LEFT JOIN users u ON u.id = m.user_id `

func (q *Queries) getMembership(ctx context.Context, condition string, args ...any) (Membership, error) {
	var membership Membership
	err := q.get(ctx, &membership, selectMemberships+condition, args...)
	return membership, err
}

func (q *Queries) listMemberships(ctx context.Context, condition string, args ...any) ([]Membership, error) {
	var memberships []Membership
	err := q.list(ctx, &memberships, selectMemberships+condition, args...)
	return memberships, err
}

// GetMembership returns one membership in any status.
func (q *Queries) GetMembership(ctx context.Context, membershipID model.ID) (Membership, error) {
	return q.getMembership(ctx, `WHERE m.id = ?`, membershipID)
}

// GetActiveMembership returns the user's membership in the project, if it is active.
func (q *Queries) GetActiveMembership(ctx context.Context, projectID, userID model.ID) (Membership, error) {
	return q.getMembership(ctx, `WHERE m.user_id = ? AND m.project_id = ? AND m.status = 'active'`, userID, projectID)
}

// GetMembershipByEmail returns the membership of email in the project, in any status.
func (q *Queries) GetMembershipByEmail(ctx context.Context, projectID model.ID, email string) (Membership, error) {
	return q.getMembership(ctx, `WHERE m.invited_email = ? AND m.project_id = ?`, email, projectID)
}

// ListProjectMemberships returns the memberships of a project in any status.
func (q *Queries) ListProjectMemberships(ctx context.Context, projectID model.ID) ([]Membership, error) {
	return q.listMemberships(ctx, `WHERE m.project_id = ? ORDER BY m.invited_email`, projectID)
}

// ListMembershipsByEmail returns the memberships of email in any status, ordered by project id so
// that callers lock the projects in one order.
func (q *Queries) ListMembershipsByEmail(ctx context.Context, email string) ([]Membership, error) {
	return q.listMemberships(ctx, `WHERE m.invited_email = ? ORDER BY m.project_id`, email)
}

// ListChangedMemberships returns the memberships in changes, in feed order.
func (q *Queries) ListChangedMemberships(ctx context.Context, changes ChangeRange) ([]Membership, error) {
	return q.listMemberships(ctx, whereChanged+`ORDER BY sequence`, changes.args()...)
}

// ListActiveUserIDs returns the users who are active members of the project.
func (q *Queries) ListActiveUserIDs(ctx context.Context, projectID model.ID) ([]model.ID, error) {
	var userIDs []model.ID
	err := q.list(ctx, &userIDs, `SELECT user_id FROM memberships WHERE project_id = ? AND status = 'active'`, projectID)
	return userIDs, err
}

// SaveMembership inserts or updates a membership and advances the change feed. The caller holds the
// lock of the project, which serializes the changes to its members.
func (tx *Tx) SaveMembership(ctx context.Context, membership model.Membership) error {
	sequence, err := tx.NextSequence(ctx, membership.ProjectID)
	if err != nil {
		return err
	}
	// Assignments apply from left to right, so revision sees the previous role and status.
	_, err = tx.exec(ctx, `
		INSERT INTO memberships (id, project_id, user_id, invited_email, role, status, revision, sequence)
		VALUES (?, ?, ?, ?, ?, ?, 1, ?)
		ON DUPLICATE KEY UPDATE revision = revision + (role <> VALUES(role) OR status <> VALUES(status)),
			user_id = VALUES(user_id), role = VALUES(role), status = VALUES(status), sequence = VALUES(sequence)`,
		membership.ID, membership.ProjectID, membership.UserID, membership.InvitedEmail, membership.Role,
		membership.Status, sequence)
	return err
}

// RecordMemberSync notes a sync without advancing the change feed. A nil pendingCount keeps the
// last reported count.
func (q *Queries) RecordMemberSync(ctx context.Context, membershipID model.ID, now time.Time, pendingCount *int) error {
	_, err := q.exec(ctx, `
		UPDATE memberships SET last_sync_at = ?, pending_count = COALESCE(LEAST(?, 2147483647), pending_count)
		WHERE id = ?`, now, pendingCount, membershipID)
	return err
}

// ListAdministrators returns the active administrators of the project.
func (q *Queries) ListAdministrators(ctx context.Context, projectID model.ID) ([]model.User, error) {
	var users []model.User
	err := q.list(ctx, &users, `
		SELECT u.id, u.email, u.display_name, u.language, u.created_at
		FROM memberships m JOIN users u ON u.id = m.user_id
		WHERE m.project_id = ? AND m.role = 'admin' AND m.status = 'active'`, projectID)
	return users, err
}

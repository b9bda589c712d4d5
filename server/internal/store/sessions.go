package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
)

// Session is one sign-in of a user on a device.
type Session struct {
	ID     model.ID
	UserID model.ID
	// Generation is the highest generation of the refresh tokens that were used.
	Generation int
	ExpiresAt  time.Time
}

// GetActor returns the user of a session that was not revoked.
func (q *Queries) GetActor(ctx context.Context, sessionID model.ID) (model.Actor, error) {
	var actor model.Actor
	err := q.get(ctx, &actor, `
		SELECT s.id AS session_id, s.user_id, u.email, u.display_name, u.language
		FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.id = ?`, sessionID)
	return actor, err
}

// LockSession returns one session and locks it until the end of the transaction.
func (tx *Tx) LockSession(ctx context.Context, sessionID model.ID) (Session, error) {
	var session Session
	err := tx.get(ctx, &session, `SELECT id, user_id, generation, expires_at FROM sessions WHERE id = ? FOR UPDATE`, sessionID)
	return session, err
}

// InsertSession stores a new session.
func (tx *Tx) InsertSession(ctx context.Context, session Session) error {
	_, err := tx.exec(ctx, `INSERT INTO sessions (id, user_id, generation, expires_at) VALUES (?, ?, ?, ?)`,
		session.ID, session.UserID, session.Generation, session.ExpiresAt)
	return err
}

// UpdateSession writes a session that LockSession returned.
func (tx *Tx) UpdateSession(ctx context.Context, session Session) error {
	_, err := tx.exec(ctx, `UPDATE sessions SET generation = ?, expires_at = ? WHERE id = ?`,
		session.Generation, session.ExpiresAt, session.ID)
	return err
}

// DeleteSession revokes one session.
func (q *Queries) DeleteSession(ctx context.Context, sessionID model.ID) error {
	_, err := q.exec(ctx, `DELETE FROM sessions WHERE id = ?`, sessionID)
	return err
}

// DeleteUserSessions revokes the sessions of a user, except keptSessionID, which may be empty.
func (tx *Tx) DeleteUserSessions(ctx context.Context, userID, keptSessionID model.ID) error {
	_, err := tx.exec(ctx, `DELETE FROM sessions WHERE user_id = ? AND id <> ?`, userID, keptSessionID)
	return err
}

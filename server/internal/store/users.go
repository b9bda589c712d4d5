package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
)

// User is a user with their credentials.
type User struct {
	model.User
	PasswordHash string
}

func (q *Queries) getUser(ctx context.Context, condition string, args ...any) (User, error) {
	var user User
	err := q.get(ctx, &user, `
		SELECT id, email, display_name, language, password_hash, created_at, deletion_requested_at
		FROM users `+condition, args...)
	return user, err
}

// GetUser returns one user.
func (q *Queries) GetUser(ctx context.Context, userID model.ID) (User, error) {
	return q.getUser(ctx, `WHERE id = ?`, userID)
}

// GetUserByEmail returns the user with a normalized email.
func (q *Queries) GetUserByEmail(ctx context.Context, email string) (User, error) {
	return q.getUser(ctx, `WHERE email = ?`, email)
}

// LockUser returns one user and locks them until the end of the transaction.
func (tx *Tx) LockUser(ctx context.Context, userID model.ID) (User, error) {
	return tx.getUser(ctx, `WHERE id = ? FOR UPDATE`, userID)
}

// InsertUser stores a new user.
func (tx *Tx) InsertUser(ctx context.Context, user User) error {
	_, err := tx.exec(ctx, `
		INSERT INTO users (id, email, display_name, language, password_hash, created_at) VALUES (?, ?, ?, ?, ?, ?)`,
		user.ID, user.Email, user.DisplayName, user.Language, user.PasswordHash, user.CreatedAt)
	return err
}

// UpdateUser writes a user that LockUser returned.
func (tx *Tx) UpdateUser(ctx context.Context, user User) error {
	_, err := tx.exec(ctx, `
		UPDATE users SET display_name = ?, language = ?, password_hash = ?, deletion_requested_at = ? WHERE id = ?`,
		user.DisplayName, user.Language, user.PasswordHash, user.DeletionRequestedAt, user.ID)
	return err
}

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

package store

import (
	"context"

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

package store

import (
	"context"
	"time"
)

// SignInCode holds the hashes of the link token and the code of one sign-in mail.
type SignInCode struct {
	TokenHash    []byte
	CodeHash     []byte
	Email        string
	FailureCount int
	ExpiresAt    time.Time
}

const selectSignInCodes = `SELECT token_hash, code_hash, email, failure_count, expires_at FROM sign_in_codes `

// InsertSignInCode stores a new code.
func (q *Queries) InsertSignInCode(ctx context.Context, code SignInCode) error {
	_, err := q.exec(ctx, `INSERT INTO sign_in_codes (token_hash, code_hash, email, expires_at) VALUES (?, ?, ?, ?)`,
		code.TokenHash, code.CodeHash, code.Email, code.ExpiresAt)
	return err
}

// GetSignInCode returns the unexpired code of a link token.
func (q *Queries) GetSignInCode(ctx context.Context, tokenHash []byte, now time.Time) (SignInCode, error) {
	var code SignInCode
	err := q.get(ctx, &code, selectSignInCodes+`WHERE token_hash = ? AND expires_at > ?`, tokenHash, now)
	return code, err
}

// LockSignInCodes returns the unexpired codes of email and locks them until the end of the transaction.
func (tx *Tx) LockSignInCodes(ctx context.Context, email string, now time.Time) ([]SignInCode, error) {
	var codes []SignInCode
	err := tx.list(ctx, &codes, selectSignInCodes+`WHERE email = ? AND expires_at > ? FOR UPDATE`, email, now)
	return codes, err
}

// RecordCodeFailure counts a wrong guess against every code of email.
func (tx *Tx) RecordCodeFailure(ctx context.Context, email string) error {
	_, err := tx.exec(ctx, `UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email = ?`, email)
	return err
}

// DeleteSignInCode deletes one code, or returns ErrNotFound when another request has deleted it.
func (q *Queries) DeleteSignInCode(ctx context.Context, tokenHash []byte) error {
	rowCount, err := q.exec(ctx, `DELETE FROM sign_in_codes WHERE token_hash = ?`, tokenHash)
	if err == nil && rowCount == 0 {
		return ErrNotFound
	}
	return err
}

// DeleteSignInCodes deletes every code of email.
func (tx *Tx) DeleteSignInCodes(ctx context.Context, email string) error {
	_, err := tx.exec(ctx, `DELETE FROM sign_in_codes WHERE email = ?`, email)
	return err
}

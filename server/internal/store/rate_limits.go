package store

import (
	"context"
	"time"
)

// RateLimitWindow counts the attempts of one key until ExpiresAt.
type RateLimitWindow struct {
	AttemptCount int
	ExpiresAt    time.Time
}

// CountAttempt adds an attempt to the key's window, starting a new window when it has expired.
func (tx *Tx) CountAttempt(ctx context.Context, keyHash []byte, now time.Time, duration time.Duration) (RateLimitWindow, error) {
	var window RateLimitWindow
	_, err := tx.exec(ctx, `
		INSERT INTO rate_limits (key_hash, attempt_count, expires_at) VALUES (?, 1, ?)
		ON DUPLICATE KEY UPDATE attempt_count = IF(expires_at > ?, attempt_count + 1, 1),
			expires_at = IF(expires_at > ?, expires_at, VALUES(expires_at))`,
		keyHash, now.Add(duration), now, now)
	if err != nil {
		return window, err
	}
	err = tx.get(ctx, &window, `SELECT attempt_count, expires_at FROM rate_limits WHERE key_hash = ?`, keyHash)
	return window, err
}

// ResetAttempts forgets the attempts of a key.
func (tx *Tx) ResetAttempts(ctx context.Context, keyHash []byte) error {
	_, err := tx.exec(ctx, `DELETE FROM rate_limits WHERE key_hash = ?`, keyHash)
	return err
}

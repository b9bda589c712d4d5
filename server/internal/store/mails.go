package store

import (
	"context"
	"time"

	"tramo/server/internal/model"
)

const dueMailLimit = 500

// PendingMail is a mail that has not been delivered.
type PendingMail struct {
	model.Mail
	AttemptCount int
}

// InsertMail stores a mail for delivery from now until expiresAt.
func (tx *Tx) InsertMail(ctx context.Context, mailID model.ID, mail model.Mail, now, expiresAt time.Time) error {
	_, err := tx.exec(ctx, `
		INSERT INTO mails (id, kind, recipient, language, parameters, next_attempt_at, expires_at)
		VALUES (?, ?, ?, ?, ?, ?, ?)`,
		mailID, mail.Kind, mail.Recipient, mail.Language, JSON[model.MailParameters]{mail.Parameters}, now, expiresAt)
	return err
}

// ClaimMail starts a delivery attempt, and reserves the mail for it until leaseEnd. It returns
// ErrNotFound when the mail is not due.
func (q *Queries) ClaimMail(ctx context.Context, mailID model.ID, now, leaseEnd time.Time) (PendingMail, error) {
	rowCount, err := q.exec(ctx, `
		UPDATE mails SET attempt_count = attempt_count + 1, next_attempt_at = ?
		WHERE id = ? AND next_attempt_at <= ? AND expires_at > ?`, leaseEnd, mailID, now, now)
	if err != nil {
		return PendingMail{}, err
	}
	if rowCount == 0 {
		return PendingMail{}, ErrNotFound
	}
	var row struct {
		PendingMail
		ParameterValues JSON[model.MailParameters]
	}
	err = q.get(ctx, &row, `
		SELECT kind, recipient, language, parameters AS parameter_values, attempt_count
		FROM mails WHERE id = ?`, mailID)
	row.Parameters = row.ParameterValues.V
	return row.PendingMail, err
}

// RescheduleMail sets the time of the next delivery attempt.
func (q *Queries) RescheduleMail(ctx context.Context, mailID model.ID, nextAttemptAt time.Time) error {
	_, err := q.exec(ctx, `UPDATE mails SET next_attempt_at = ? WHERE id = ?`, nextAttemptAt, mailID)
	return err
}

// DeleteMail forgets a mail.
func (q *Queries) DeleteMail(ctx context.Context, mailID model.ID) error {
	_, err := q.exec(ctx, `DELETE FROM mails WHERE id = ?`, mailID)
	return err
}

// ListDueMailIDs returns the mails that await a delivery attempt.
func (q *Queries) ListDueMailIDs(ctx context.Context, now time.Time) ([]model.ID, error) {
	var mailIDs []model.ID
	err := q.list(ctx, &mailIDs, `
		SELECT id FROM mails WHERE next_attempt_at <= ? AND expires_at > ? ORDER BY next_attempt_at LIMIT ?`,
		now, now, dueMailLimit)
	return mailIDs, err
}

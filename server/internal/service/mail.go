package service

import (
	"context"
	"errors"
	"time"

	"tramo/server/internal/mail"
	"tramo/server/internal/model"
	"tramo/server/internal/queue"
	"tramo/server/internal/store"
)

const (
	// MailTimeout bounds one delivery attempt.
	MailTimeout = 30 * time.Second

	// notificationTTL is how long the delivery of an invitation or notice is retried.
	notificationTTL     = 7 * 24 * time.Hour
	firstMailRetryDelay = 10 * time.Second
	maxMailRetryDelay   = 15 * time.Minute
)

// SendMail makes one delivery attempt, if the mail is due, and schedules the next when it fails.
func (s *Service) SendMail(ctx context.Context, mailID model.ID) error {
	now := s.now()
	pending, err := s.store.ClaimMail(ctx, mailID, now, now.Add(2*MailTimeout))
	if errors.Is(err, store.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}

	if pending.Kind == model.MailKindSignIn {
		err = s.sendSignInMail(ctx, pending.Mail)
	} else {
		err = s.deliverMail(ctx, pending.Mail)
	}

	// The result is recorded even when the attempt has used up the deadline.
	ctx = context.WithoutCancel(ctx)
	if err == nil || errors.Is(err, mail.ErrRecipientRejected) {
		return errors.Join(err, s.store.DeleteMail(ctx, mailID))
	}
	retryDelay := min(firstMailRetryDelay<<min(pending.AttemptCount-1, 10), maxMailRetryDelay)
	return errors.Join(err, s.store.RescheduleMail(ctx, mailID, s.now().Add(retryDelay)))
}

// ListDueMailIDs returns the mails that await a delivery attempt.
func (s *Service) ListDueMailIDs(ctx context.Context) ([]model.ID, error) {
	return s.store.ListDueMailIDs(ctx, s.now())
}

// queueMail stores a mail with the transaction. Delivery is retried for ttl.
func (s *Service) queueMail(ctx context.Context, tx *store.Tx, outgoing model.Mail, ttl time.Duration) error {
	mailID := model.NewID()
	s.enqueueAfterCommit(tx, queue.KindMail, mailID)
	return tx.InsertMail(ctx, mailID, outgoing, s.now(), s.now().Add(ttl))
}

func (s *Service) deliverMail(ctx context.Context, outgoing model.Mail) error {
	message, err := mail.Render(outgoing)
	if err != nil {
		return err
	}
	return s.mail.Send(ctx, message)
}

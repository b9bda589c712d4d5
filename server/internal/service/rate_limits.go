package service

import (
	"context"
	"time"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// rateLimit bounds the attempts per email in a fixed window. The counts are in MySQL, so they hold
// across instances and while Redis is down, and they do not depend on whether an account exists.
type rateLimit struct {
	name        string
	maxAttempts int
	window      time.Duration
}

var (
	passwordLimit  = rateLimit{"password", 20, 15 * time.Minute}
	codeBurstLimit = rateLimit{"code-burst", 5, 15 * time.Minute}
	// With maxCodeFailures, codeDailyLimit bounds the guesses at an account's codes to 100 a day.
	codeDailyLimit           = rateLimit{"code-daily", 20, 24 * time.Hour}
	invitationRecipientLimit = rateLimit{"invitation-recipient", 20, time.Hour}
	invitationSenderLimit    = rateLimit{"invitation-sender", 300, time.Hour}
)

func (s *Service) hashRateLimitKey(limit rateLimit, email string) []byte {
	return s.tokens.Hash(limit.name + ":" + email)
}

// countAttempt fails with rate_limited when email has used up the limit. The attempt counts only if
// the transaction commits.
func (s *Service) countAttempt(ctx context.Context, tx *store.Tx, limit rateLimit, email string) error {
	now := s.now()
	window, err := tx.CountAttempt(ctx, s.hashRateLimitKey(limit, email), now, limit.window)
	if err != nil || window.AttemptCount <= limit.maxAttempts {
		return err
	}
	rejection := model.NewError(model.ProblemCodeRateLimited, "the limit is %d attempts in %s", limit.maxAttempts, limit.window)
	rejection.RetryAfter = window.ExpiresAt.Sub(now)
	return rejection
}

package service

import (
	"context"
	"crypto/hmac"
	"errors"
	"strings"
	"time"

	"tramo/server/internal/auth"
	"tramo/server/internal/mail"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

const (
	signInCodeTTL   = 15 * time.Minute
	maxCodeFailures = 5
)

var (
	errInvalidCode = model.NewError(model.ProblemCodeInvalidCode, "the link or code is wrong, expired or used")
	codeSeparators = strings.NewReplacer(" ", "", "\u00a0", "", "-", "")
)

// RequestCode queues a sign-in mail. It does the same work whether or not the account exists.
func (s *Service) RequestCode(ctx context.Context, request model.CodeRequest) error {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return err
	}
	return s.transact(ctx, func(tx *store.Tx) error {
		for _, limit := range []rateLimit{codeBurstLimit, codeDailyLimit} {
			if err := s.countAttempt(ctx, tx, limit, email); err != nil {
				return err
			}
		}
		return s.queueMail(ctx, tx, model.Mail{
			Kind:       model.MailKindSignIn,
			Recipient:  email,
			Language:   request.Language,
			Parameters: model.MailParameters{CodePurpose: request.Purpose},
		}, signInCodeTTL)
	})
}

// sendSignInMail generates the secrets just before delivery, so that only their hashes are ever stored.
func (s *Service) sendSignInMail(ctx context.Context, signInMail model.Mail) error {
	token, code, err := auth.GenerateSignInSecrets()
	if err != nil {
		return err
	}
	tokenHash := s.tokens.Hash(token)
	err = s.store.InsertSignInCode(ctx, store.SignInCode{
		TokenHash: tokenHash,
		CodeHash:  s.hashCode(signInMail.Recipient, code),
		Email:     signInMail.Recipient,
		ExpiresAt: s.now().Add(signInCodeTTL),
	})
	if err != nil {
		return err
	}
	signInMail.Parameters = model.MailParameters{
		Code:            code,
		SignInURL:       s.config.PublicURL + "/auth/open?" + mail.EncodeSignInQuery(token, signInMail.Parameters.CodePurpose),
		ValidityMinutes: int(signInCodeTTL.Minutes()),
	}
	if err := s.deliverMail(ctx, signInMail); err != nil {
		// Codes of failed attempts would otherwise add to the chance of a correct guess.
		return errors.Join(err, s.store.DeleteSignInCode(context.WithoutCancel(ctx), tokenHash))
	}
	return nil
}

// verifySignInCode checks a link token, or else an email and a code, without consuming it.
func (s *Service) verifySignInCode(ctx context.Context, token, email, code *string) (store.SignInCode, error) {
	if token != nil {
		stored, err := s.store.GetSignInCode(ctx, s.tokens.Hash(*token), s.now())
		if errors.Is(err, store.ErrNotFound) {
			return stored, errInvalidCode
		}
		return stored, err
	}
	if email == nil || code == nil {
		return store.SignInCode{}, model.NewError(model.ProblemCodeInvalidRequest, "token, or email and code, are required")
	}
	normalizedEmail, err := normalizeEmail(*email)
	if err != nil {
		return store.SignInCode{}, err
	}
	return s.verifyTypedCode(ctx, normalizedEmail, codeSeparators.Replace(strings.TrimSpace(*code)))
}

// verifyTypedCode accepts the code of any unexpired mail, since mails can arrive out of order.
func (s *Service) verifyTypedCode(ctx context.Context, email, code string) (store.SignInCode, error) {
	codeHash := s.hashCode(email, code)
	match, err := transactWithResult(ctx, s, func(tx *store.Tx) (*store.SignInCode, error) {
		candidates, err := tx.LockSignInCodes(ctx, email, s.now())
		if err != nil {
			return nil, err
		}
		for _, candidate := range candidates {
			if candidate.FailureCount < maxCodeFailures && hmac.Equal(candidate.CodeHash, codeHash) {
				return &candidate, nil
			}
		}
		return nil, tx.RecordCodeFailure(ctx, email)
	})
	if err != nil {
		return store.SignInCode{}, err
	}
	if match == nil {
		return store.SignInCode{}, errInvalidCode
	}
	return *match, nil
}

// consumeSignInCode succeeds once per code, and invalidates the other codes of its email.
func consumeSignInCode(ctx context.Context, tx *store.Tx, code store.SignInCode) error {
	err := tx.DeleteSignInCode(ctx, code.TokenHash)
	if errors.Is(err, store.ErrNotFound) {
		return errInvalidCode
	}
	if err != nil {
		return err
	}
	return tx.DeleteSignInCodes(ctx, code.Email)
}

func (s *Service) hashCode(email, code string) []byte {
	return s.tokens.Hash("code:" + email + ":" + code)
}

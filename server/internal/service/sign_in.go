package service

import (
	"context"
	"errors"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

var (
	errInvalidCredentials = model.NewError(model.ProblemCodeInvalidCredentials, "the email or password is wrong")
	errDeletionRequested  = model.NewError(model.ProblemCodeForbidden, "the account is scheduled for deletion")
)

// Register creates the account of an email that a link token or code has verified, and signs it in.
func (s *Service) Register(ctx context.Context, request model.RegisterRequest) (model.Session, error) {
	displayName, err := requireName("displayName", request.DisplayName)
	if err != nil {
		return model.Session{}, err
	}
	code, err := s.verifySignInCode(ctx, request.Token, request.Email, request.Code)
	if err != nil {
		return model.Session{}, err
	}
	passwordHash, err := s.passwords.Hash("password", request.Password)
	if err != nil {
		return model.Session{}, err
	}
	user := model.User{ID: model.NewID(), Email: code.Email, DisplayName: displayName, Language: request.Language, CreatedAt: s.now()}

	return transactWithResult(ctx, s, func(tx *store.Tx) (model.Session, error) {
		if err := consumeSignInCode(ctx, tx, code); err != nil {
			return model.Session{}, err
		}
		_, err := tx.GetUserByEmail(ctx, user.Email)
		if err == nil {
			return model.Session{}, model.NewError(model.ProblemCodeAccountExists, "the email already has an account")
		}
		if !errors.Is(err, store.ErrNotFound) {
			return model.Session{}, err
		}
		if err := tx.InsertUser(ctx, store.User{User: user, PasswordHash: passwordHash}); err != nil {
			return model.Session{}, err
		}
		return s.startSession(ctx, tx, user)
	})
}

// Login signs in with a password.
func (s *Service) Login(ctx context.Context, request model.LoginRequest) (model.Session, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return model.Session{}, err
	}
	verified, err := s.verifyPassword(ctx, email, request.Password)
	if err != nil {
		return model.Session{}, err
	}
	return transactWithResult(ctx, s, func(tx *store.Tx) (model.Session, error) {
		user, err := tx.LockUser(ctx, verified.ID)
		if err != nil {
			return model.Session{}, err
		}
		// A password change that committed during the comparison has to revoke this sign-in too.
		if user.PasswordHash != verified.PasswordHash {
			return model.Session{}, errInvalidCredentials
		}
		return s.startSession(ctx, tx, user.User)
	})
}

// ExchangeLink signs in with a link token or code, and sets the new password if the request has one.
func (s *Service) ExchangeLink(ctx context.Context, request model.LinkRequest) (model.Session, error) {
	code, err := s.verifySignInCode(ctx, request.Token, request.Email, request.Code)
	if err != nil {
		return model.Session{}, err
	}
	account, err := s.store.GetUserByEmail(ctx, code.Email)
	if errors.Is(err, store.ErrNotFound) {
		return model.Session{}, model.NewError(model.ProblemCodeAccountRequired, "the email has no account")
	}
	if err != nil {
		return model.Session{}, err
	}
	var passwordHash string
	if request.NewPassword != nil {
		if passwordHash, err = s.passwords.Hash("newPassword", *request.NewPassword); err != nil {
			return model.Session{}, err
		}
	}

	return transactWithResult(ctx, s, func(tx *store.Tx) (model.Session, error) {
		user, err := tx.LockUser(ctx, account.ID)
		if err != nil {
			return model.Session{}, err
		}
		if err := consumeSignInCode(ctx, tx, code); err != nil {
			return model.Session{}, err
		}
		if passwordHash != "" {
			if err := replacePassword(ctx, tx, user, passwordHash, ""); err != nil {
				return model.Session{}, err
			}
		}
		return s.startSession(ctx, tx, user.User)
	})
}

// verifyPassword counts the attempt before comparing, so that concurrent guesses cannot pass the limit.
func (s *Service) verifyPassword(ctx context.Context, email, password string) (store.User, error) {
	err := s.transact(ctx, func(tx *store.Tx) error { return s.countAttempt(ctx, tx, passwordLimit, email) })
	if err != nil {
		return store.User{}, err
	}
	user, err := s.store.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, store.ErrNotFound) {
		return store.User{}, err
	}
	if !s.passwords.Matches(user.PasswordHash, password) {
		return store.User{}, errInvalidCredentials
	}
	return user, nil
}

// replacePassword also revokes every session except keptSessionID, which may be empty.
func replacePassword(ctx context.Context, tx *store.Tx, user store.User, passwordHash string, keptSessionID model.ID) error {
	user.PasswordHash = passwordHash
	if err := tx.UpdateUser(ctx, user); err != nil {
		return err
	}
	return tx.DeleteUserSessions(ctx, user.ID, keptSessionID)
}

package service

import (
	"context"
	"errors"
	"time"

	"tramo/server/internal/auth"
	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

const refreshTokenTTL = 90 * 24 * time.Hour

var (
	errUnauthorized        = model.NewError(model.ProblemCodeUnauthorized, "the access token is missing, expired or revoked")
	errInvalidRefreshToken = model.NewError(model.ProblemCodeInvalidRefreshToken, "the refresh token is expired or revoked")
)

// Authenticate returns the user of an access token. It reads the session, so that a revocation takes
// effect at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (model.Actor, error) {
	sessionID, err := s.tokens.ParseAccessToken(accessToken)
	if err != nil {
		return model.Actor{}, errUnauthorized
	}
	return s.GetActor(ctx, sessionID)
}

// GetActor returns the user of a session, unless the session was revoked.
func (s *Service) GetActor(ctx context.Context, sessionID model.ID) (model.Actor, error) {
	actor, err := s.store.GetActor(ctx, sessionID)
	if errors.Is(err, store.ErrNotFound) {
		return actor, errUnauthorized
	}
	return actor, err
}

// RefreshSession exchanges a refresh token for its successor. The token stays valid until the
// successor is used, because the response can be lost. After that it can only be a copy, and its use
// revokes the session.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (model.Session, error) {
	claims, err := s.tokens.ParseRefreshToken(refreshToken)
	if err != nil {
		return model.Session{}, errInvalidRefreshToken
	}
	var isReused bool
	session, err := transactWithResult(ctx, s, func(tx *store.Tx) (store.Session, error) {
		session, err := tx.LockSession(ctx, claims.SessionID)
		if err != nil {
			return session, err
		}
		if isReused = claims.Generation < session.Generation; isReused {
			return session, tx.DeleteSession(ctx, session.ID)
		}
		session.Generation = claims.Generation
		session.ExpiresAt = s.now().Add(refreshTokenTTL)
		return session, tx.UpdateSession(ctx, session)
	})
	if isReused || errors.Is(err, store.ErrNotFound) {
		return model.Session{}, errInvalidRefreshToken
	}
	if err != nil {
		return model.Session{}, err
	}
	user, err := s.store.GetUser(ctx, session.UserID)
	if err != nil {
		return model.Session{}, err
	}
	return s.issueTokens(session, user.User)
}

// Logout revokes the session of a refresh token. An invalid token has nothing to revoke.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	if claims, err := s.tokens.ParseRefreshToken(refreshToken); err == nil {
		return s.store.DeleteSession(ctx, claims.SessionID)
	}
	return nil
}

// startSession signs in a user whom the transaction has locked or inserted.
func (s *Service) startSession(ctx context.Context, tx *store.Tx, user model.User) (model.Session, error) {
	if user.DeletionRequestedAt != nil {
		return model.Session{}, errDeletionRequested
	}
	session := store.Session{ID: model.NewID(), UserID: user.ID, ExpiresAt: s.now().Add(refreshTokenTTL)}
	if err := tx.InsertSession(ctx, session); err != nil {
		return model.Session{}, err
	}
	if err := tx.ResetAttempts(ctx, s.hashRateLimitKey(passwordLimit, user.Email)); err != nil {
		return model.Session{}, err
	}
	if err := acceptInvitations(ctx, tx, user); err != nil {
		return model.Session{}, err
	}
	return s.issueTokens(session, user)
}

func (s *Service) issueTokens(session store.Session, user model.User) (model.Session, error) {
	accessToken, err := s.tokens.SignAccessToken(session.ID, s.now().Add(s.config.AccessTokenTTL))
	if err != nil {
		return model.Session{}, err
	}
	successor := auth.RefreshClaims{SessionID: session.ID, Generation: session.Generation + 1}
	refreshToken, err := s.tokens.SignRefreshToken(successor, session.ExpiresAt)
	return model.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user}, err
}

package service

import (
	"context"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

// errInvalidCurrentPassword is not a 401, which the app would answer by refreshing its tokens.
var errInvalidCurrentPassword = model.NewFieldError("currentPassword", model.FieldErrorCodeInvalid)

// GetProfile returns the actor's account.
func (s *Service) GetProfile(ctx context.Context, actor model.Actor) (model.User, error) {
	user, err := s.store.GetUser(ctx, actor.UserID)
	return user.User, err
}

// UpdateProfile changes the actor's name and language.
func (s *Service) UpdateProfile(ctx context.Context, actor model.Actor, input model.ProfileInput) (model.User, error) {
	displayName, err := requireName("displayName", input.DisplayName)
	if err != nil {
		return model.User{}, err
	}
	return transactWithResult(ctx, s, func(tx *store.Tx) (model.User, error) {
		user, err := tx.LockUser(ctx, actor.UserID)
		if err != nil {
			return model.User{}, err
		}
		isRenamed := user.DisplayName != displayName
		user.DisplayName, user.Language = displayName, input.Language
		if err := tx.UpdateUser(ctx, user); err != nil {
			return model.User{}, err
		}
		if !isRenamed {
			return user.User, nil
		}
		// Saving a membership puts it, with the new name, in the change feed.
		return user.User, visitLockedMemberships(ctx, tx, user.Email, isActive,
			func(membership model.Membership) error { return tx.SaveMembership(ctx, membership) })
	})
}

// ChangePassword replaces the actor's password and revokes their other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor model.Actor, input model.PasswordInput) error {
	verified, err := s.verifyPassword(ctx, actor.Email, input.CurrentPassword)
	if model.HasCode(err, model.ProblemCodeInvalidCredentials) {
		return errInvalidCurrentPassword
	}
	if err != nil {
		return err
	}
	passwordHash, err := s.passwords.Hash("newPassword", input.NewPassword)
	if err != nil {
		return err
	}
	return s.transact(ctx, func(tx *store.Tx) error {
		user, err := lockActiveUser(ctx, tx, actor)
		if err != nil {
			return err
		}
		// A reset that committed after the comparison must not be undone with the old password.
		if user.PasswordHash != verified.PasswordHash {
			return errInvalidCurrentPassword
		}
		if err := tx.ResetAttempts(ctx, s.hashRateLimitKey(passwordLimit, user.Email)); err != nil {
			return err
		}
		return replacePassword(ctx, tx, user, passwordHash, actor.SessionID)
	})
}

// lockActiveUser keeps a concurrent deletion request from missing what the transaction gives the user.
func lockActiveUser(ctx context.Context, tx *store.Tx, actor model.Actor) (store.User, error) {
	user, err := tx.LockUser(ctx, actor.UserID)
	if err == nil && user.DeletionRequestedAt != nil {
		return user, errUnauthorized
	}
	return user, err
}

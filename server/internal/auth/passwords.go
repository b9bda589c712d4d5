package auth

import (
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"tramo/server/internal/model"
)

const (
	minPasswordLength = 8
	// bcrypt rejects a longer password when hashing, but ignores the excess when comparing.
	maxPasswordBytes = 72
)

// Passwords hashes and compares passwords with bcrypt.
type Passwords struct {
	cost int
}

// NewPasswords returns a Passwords that hashes with cost.
func NewPasswords(cost int) *Passwords {
	return &Passwords{cost: cost}
}

// Hash validates a new password, reporting a violation as an error of field, and hashes it.
func (p *Passwords) Hash(field, password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", model.NewValidationError(
			model.FieldError{Field: field, Code: model.FieldErrorCodeTooShort, Limit: new(float64(minPasswordLength))})
	}
	if len(password) > maxPasswordBytes {
		return "", model.NewValidationError(
			model.FieldError{Field: field, Code: model.FieldErrorCodeTooLong, Limit: new(float64(maxPasswordBytes))})
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), p.cost)
	return string(hash), err
}

// Matches reports whether password has the hash. An empty hash stands for an unknown account: it
// never matches and takes the same time.
func (p *Passwords) Matches(hash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if hash == "" {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), p.cost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}

package service

import (
	"net/mail"
	"strings"

	"tramo/server/internal/model"
)

// normalizeEmail returns the form in which an email is stored and compared.
func normalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	if email == "" {
		return "", model.NewFieldError("email", model.FieldErrorCodeRequired)
	}
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") {
		return "", model.NewFieldError("email", model.FieldErrorCodeInvalid)
	}
	return email, nil
}

// normalizeName trims text and reduces each run of white space, line breaks included, to one space.
func normalizeName(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// requireName is normalizeName for a field that must not be blank.
func requireName(field, text string) (string, error) {
	name := normalizeName(text)
	if name == "" {
		return "", model.NewFieldError(field, model.FieldErrorCodeRequired)
	}
	return name, nil
}

// rejectFieldErrors returns nil when fieldErrors is empty.
func rejectFieldErrors(fieldErrors []model.FieldError) error {
	if len(fieldErrors) == 0 {
		return nil
	}
	return model.NewValidationError(fieldErrors...)
}

// getValue returns the zero value for an omitted property.
func getValue[T any](optional *T) (value T) {
	if optional != nil {
		value = *optional
	}
	return value
}

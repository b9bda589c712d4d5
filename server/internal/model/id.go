package model

import "github.com/google/uuid"

// NewID returns a random ID.
func NewID() ID {
	return uuid.NewString()
}

// IsID reports whether text is a lowercase UUID in its canonical form.
func IsID(text string) bool {
	parsed, err := uuid.Parse(text)
	return err == nil && parsed.String() == text
}

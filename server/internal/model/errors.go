package model

import (
	"errors"
	"fmt"
	"time"
)

// Error is a rejection that the API reports to the client as a Problem.
type Error struct {
	Code           ProblemCode
	Detail         string
	FieldErrors    []FieldError
	Limit          *int
	Count          *int
	ProjectIDs     []ID
	Record         *Record
	AlignmentError *AlignmentError
	RetryAfter     time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// NewError returns an Error with a formatted detail, which must not hold a secret.
func NewError(code ProblemCode, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewValidationError rejects the input because of fieldErrors.
func NewValidationError(fieldErrors ...FieldError) *Error {
	return &Error{Code: ProblemCodeValidationFailed, Detail: "the input has invalid fields", FieldErrors: fieldErrors}
}

// NewFieldError rejects the input because of one field.
func NewFieldError(field string, code FieldErrorCode) *Error {
	return NewValidationError(FieldError{Field: field, Code: code})
}

// HasCode reports whether err wraps an Error with the code.
func HasCode(err error, code ProblemCode) bool {
	rejection, ok := errors.AsType[*Error](err)
	return ok && rejection.Code == code
}

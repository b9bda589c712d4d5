package rules

import (
	"unicode/utf8"

	"tramo/server/internal/model"
)

// violation is a model.FieldError before it is attributed to a field. The zero value means valid.
type violation struct {
	code  model.FieldErrorCode
	limit *float64
}

func (v violation) isPresent() bool {
	return v.code != ""
}

type errorList []model.FieldError

func (l *errorList) add(field string, v violation) {
	if v.isPresent() {
		*l = append(*l, model.FieldError{Field: field, Code: v.code, Limit: v.limit})
	}
}

func checkCondition(isValid bool, code model.FieldErrorCode) violation {
	if isValid {
		return violation{}
	}
	return violation{code: code}
}

func checkLimit(isValid bool, code model.FieldErrorCode, limit float64) violation {
	if isValid {
		return violation{}
	}
	return violation{code: code, limit: &limit}
}

func checkRange(value, minimum, maximum float64) violation {
	if value < minimum {
		return violation{code: model.FieldErrorCodeBelowMinimum, limit: &minimum}
	}
	return checkLimit(value <= maximum, model.FieldErrorCodeAboveMaximum, maximum)
}

func checkLength(text string, maxLength int) violation {
	return checkLimit(utf8.RuneCountInString(text) <= maxLength, model.FieldErrorCodeTooLong, float64(maxLength))
}

func checkRequiredText(text string, maxLength int) violation {
	if isBlank(text) {
		return violation{code: model.FieldErrorCodeRequired}
	}
	return checkLength(text, maxLength)
}

package rules

import (
	"strings"

	"tramo/server/internal/model"
)

const (
	titleSeparator     = " · "
	titleExcerptLength = 40
)

// GetRecordPosition returns the value of the first coordinates field that has one, or nil.
func GetRecordPosition(fields []model.Field, values model.FieldValues) *model.Position {
	for _, field := range fields {
		if position := values[field.Key].Position; position != nil {
			return position
		}
	}
	return nil
}

// BuildRecordTitle returns the template name plus the first list value, else the start of the first
// text value.
func BuildRecordTitle(templateName string, fields []model.Field, values model.FieldValues) string {
	for _, field := range fields {
		if choices := getValueOr(values[field.Key].Choices, nil); len(choices) > 0 && choices[0].Label != "" {
			return templateName + titleSeparator + choices[0].Label
		}
	}
	for _, field := range fields {
		if text := getValueOr(values[field.Key].Text, ""); !isBlank(text) {
			return templateName + titleSeparator + buildExcerpt(text)
		}
	}
	return templateName
}

func buildExcerpt(text string) string {
	codePoints := []rune(strings.Join(strings.FieldsFunc(text, isSpace), " "))
	if len(codePoints) <= titleExcerptLength {
		return string(codePoints)
	}
	return strings.TrimSuffix(string(codePoints[:titleExcerptLength]), " ") + "…"
}

package rules

import (
	"maps"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"tramo/server/internal/model"
)

// NormalizeSearchText removes case and accents: "Señal" becomes "senal".
func NormalizeSearchText(text string) string {
	return strings.Map(func(r rune) rune {
		if isCombiningMark := r >= '\u0300' && r <= '\u036f'; isCombiningMark {
			return -1
		}
		return r
	}, norm.NFD.String(strings.ToLower(text)))
}

// SplitSearchWords returns the normalized words of a text filter.
func SplitSearchWords(query string) []string {
	return strings.FieldsFunc(NormalizeSearchText(query), isSpace)
}

// BuildSearchText returns the text in which each word of a text filter must occur.
func BuildSearchText(record *model.Record) string {
	lines := []string{record.Title, record.AuthorName}
	if record.RecordNumber != nil {
		lines = append(lines, strconv.Itoa(*record.RecordNumber))
	}
	for _, key := range slices.Sorted(maps.Keys(record.Values)) {
		value := record.Values[key]
		if value.Text != nil {
			lines = append(lines, *value.Text)
		}
		for _, choice := range getValueOr(value.Choices, nil) {
			lines = append(lines, choice.Label)
		}
	}
	return NormalizeSearchText(strings.Join(lines, "\n"))
}

// isSpace matches JavaScript's white space, so that the app and the server agree on blank text.
func isSpace(r rune) bool {
	return r == '\ufeff' || (unicode.IsSpace(r) && r != '\u0085')
}

func isBlank(text string) bool {
	return strings.TrimFunc(text, isSpace) == ""
}

func getValueOr[T any](pointer *T, fallback T) T {
	if pointer == nil {
		return fallback
	}
	return *pointer
}

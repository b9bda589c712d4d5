package xlsx

import (
	"cmp"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf16"

	"github.com/xuri/excelize/v2"
)

// reserveSheetName returns a valid sheet name that differs from usedNames, ignoring case.
func reserveSheetName(usedNames map[string]bool, name string) string {
	words := strings.FieldsFunc(name, func(r rune) bool {
		return strings.ContainsRune(`:\/?*[]`, r) || unicode.IsSpace(r) || unicode.IsControl(r)
	})
	// excelize does not escape an apostrophe in the range of a filter, which Excel then reports as damage.
	base := strings.ReplaceAll(strings.Trim(strings.Join(words, " "), "' "), "'", "’")
	for number := 1; ; number++ {
		suffix := ""
		if number > 1 {
			suffix = fmt.Sprintf(" (%d)", number)
		}
		prefix := truncateUTF16(base, excelize.MaxSheetNameLength-len(suffix))
		candidate := cmp.Or(strings.TrimSpace(prefix), "-") + suffix
		// Excel reserves "History" for change tracking.
		if key := strings.ToUpper(candidate); !usedNames[key] && key != "HISTORY" {
			usedNames[key] = true
			return candidate
		}
	}
}

func truncateUTF16(text string, maxUnitCount int) string {
	unitCount := 0
	for offset, r := range text {
		if unitCount += utf16.RuneLen(r); unitCount > maxUnitCount {
			return text[:offset]
		}
	}
	return text
}

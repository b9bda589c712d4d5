package alignment

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"tramo/server/internal/rules"
)

// Words that identify a column or property, most specific first.
var (
	kmHeadings = []string{
		"km", "pk", "pr", "kp", "postereferencia", "cadenamiento", "abscisa", "chainage", "kilometro", "kilometraje",
		"kilometer", "kilometre", "poste", "post", "distance", "distancia", //nolint:misspell // Users write both spellings.
	}
	nameHeadings = []string{"name", "nombre"}
	latHeadings  = []string{"lat", "latitude", "latitud", "y"}
	lngHeadings  = []string{"lng", "lon", "long", "longitude", "longitud", "x"}
)

// A name holds a km when it has a prefix or a plus sign ("Bridge km 12.5", "12+500"), or is only a
// number. Numbers with a leading zero are the default waypoint names of GPS receivers.
var nameKmPattern = regexp.MustCompile(
	`(?i)\b(?:km|kp|pk|pr|k)[.:]?\s*\d+(?:\s*\+\s*\d+)?(?:[.,]\d+)?|\b\d+\+\d{3,}(?:[.,]\d+)?|^(?:0|[1-9]\d*)(?:[.,]\d+)?(?:\s*km)?$`,
)

type property struct{ name, value string }

// attributes is what the properties of a feature say about its geometry.
type attributes struct {
	name string
	km   *float64
}

func newAttributes(properties []property) attributes {
	var result attributes
	names := make([]string, len(properties))
	for index, p := range properties {
		names[index] = p.name
		if result.name == "" && slices.Contains(nameHeadings, strings.ToLower(p.name)) {
			result.name = strings.TrimSpace(p.value)
		}
	}
	if index := findHeading(names, kmHeadings); index >= 0 {
		if km, isValid := parseKm(properties[index].value); isValid {
			result.km = &km
			return result
		}
	}
	if km, isValid := parseKm(nameKmPattern.FindString(result.name)); isValid {
		result.km = &km
	}
	return result
}

func parseKm(text string) (km float64, isValid bool) {
	km, isValid = rules.ParseKilometerPoint(text)
	return km, isValid && km <= rules.MaxKm
}

// findHeading returns the index of the name that contains the earliest of headings as a word, or -1.
func findHeading(names, headings []string) int {
	bestIndex, bestRank := -1, len(headings)
	for index, name := range names {
		for word := range strings.FieldsFuncSeq(rules.NormalizeSearchText(name), func(r rune) bool { return !unicode.IsLetter(r) }) {
			if rank := slices.Index(headings, word); rank >= 0 && rank < bestRank {
				bestIndex, bestRank = index, rank
			}
		}
	}
	return bestIndex
}

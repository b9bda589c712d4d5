package pdf

import (
	"fmt"
	"unicode"
	"unicode/utf8"

	"golang.org/x/image/font"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"

	"tramo/server/internal/fonts"
)

type fontID int

const (
	fontRegular fontID = iota
	fontBold
	fontBlack
	fontFallback
	fontCount
)

var fontFiles = [fontCount]struct {
	family string
	data   []byte
}{
	fontRegular:  {"Lato-Regular", fonts.Regular},
	fontBold:     {"Lato-Bold", fonts.Bold},
	fontBlack:    {"Lato-Black", fonts.Black},
	fontFallback: {"DejaVuSans", fonts.Fallback},
}

// glyph is how one character is printed.
type glyph struct {
	character rune
	font      fontID
	// advance is the width at font size 1.
	advance float64
}

// typesetter measures and wraps text. It is not safe for concurrent use.
type typesetter struct {
	fonts  [fontCount]*sfnt.Font
	glyphs [fontCount]map[rune]glyph
	// asciiGlyphs saves the map lookup for most characters.
	asciiGlyphs [fontCount][utf8.RuneSelf]glyph
	buffer      sfnt.Buffer
}

func newTypesetter() (*typesetter, error) {
	result := &typesetter{}
	for id, file := range fontFiles {
		parsed, err := sfnt.Parse(file.data)
		if err != nil {
			return nil, fmt.Errorf("parse font %s: %w", file.family, err)
		}
		result.fonts[id] = parsed
		result.glyphs[id] = map[rune]glyph{}
	}
	for id := range fontCount {
		for character := range rune(utf8.RuneSelf) {
			result.asciiGlyphs[id][character] = result.selectGlyph(id, character)
		}
	}
	return result, nil
}

// getGlyph caches the results of selectGlyph.
func (t *typesetter) getGlyph(preferred fontID, character rune) glyph {
	if character < utf8.RuneSelf {
		return t.asciiGlyphs[preferred][character]
	}
	result, ok := t.glyphs[preferred][character]
	if !ok {
		result = t.selectGlyph(preferred, character)
		t.glyphs[preferred][character] = result
	}
	return result
}

// selectGlyph tries preferred, then the fallback font, then the replacement character.
func (t *typesetter) selectGlyph(preferred fontID, character rune) glyph {
	// Without shaping, right-to-left text would print reversed and say something else.
	if !unicode.In(character, unicode.Arabic, unicode.Hebrew) {
		for _, id := range []fontID{preferred, fontFallback} {
			if result, ok := t.findGlyph(id, character); ok {
				return result
			}
		}
	}
	result, _ := t.findGlyph(fontFallback, unicode.ReplacementChar)
	return result
}

func (t *typesetter) findGlyph(id fontID, character rune) (glyph, bool) {
	typeface := t.fonts[id]
	index, err := typeface.GlyphIndex(&t.buffer, character)
	if err != nil || index == 0 {
		return glyph{}, false
	}
	unitsPerEm := typeface.UnitsPerEm()
	advance, err := typeface.GlyphAdvance(&t.buffer, index, fixed.Int26_6(unitsPerEm), font.HintingNone)
	return glyph{character, id, float64(advance) / float64(unitsPerEm)}, err == nil
}

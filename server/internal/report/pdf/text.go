package pdf

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

type textStyle struct {
	font  fontID
	size  float64
	color color
}

func (s textStyle) withColor(value color) textStyle {
	s.color = value
	return s
}

// Ratios to the font size.
const (
	lineHeightRatio = 1.32
	baselineRatio   = 1.02
)

// initialRunCapacity holds a label, a time or a position without growing.
const initialRunCapacity = 24

// textRun is text in one font and style.
type textRun struct {
	text  []byte
	style textStyle
	x     float64
	endX  float64
}

type textLine struct {
	runs     []textRun
	width    float64
	fontSize float64
}

func (l textLine) height() float64 { return l.fontSize * lineHeightRatio }

// paragraph wraps text of several styles to a width, as the text is added.
type paragraph struct {
	typesetter *typesetter
	maxWidth   float64
	lines      []textLine
}

func (t *typesetter) newParagraph(maxWidth float64) *paragraph {
	return &paragraph{typesetter: t, maxWidth: maxWidth}
}

// wrap returns a paragraph of one style.
func (t *typesetter) wrap(text string, style textStyle, maxWidth float64) *paragraph {
	return t.newParagraph(maxWidth).add(text, style)
}

func (t *typesetter) measure(text string, style textStyle) float64 {
	width := 0.0
	for _, character := range text {
		if !unicode.IsControl(character) {
			width += t.getGlyph(style.font, character).advance * style.size
		}
	}
	return width
}

func (t *typesetter) measureLongestWord(text string, style textStyle) float64 {
	width := 0.0
	for word := range strings.FieldsSeq(text) {
		width = max(width, t.measure(word, style))
	}
	return width
}

// add continues the last line. It breaks at spaces, and inside a word that is wider than a line.
func (p *paragraph) add(text string, style textStyle) *paragraph {
	if text == "" {
		return p
	}
	needsNewLine := len(p.lines) == 0
	for line := range strings.SplitSeq(cleanText(text), "\n") {
		if needsNewLine {
			p.lines = append(p.lines, textLine{fontSize: style.size})
		}
		separator := ""
		for word := range strings.SplitSeq(line, " ") {
			if p.reserve(p.typesetter.measure(separator, style) + p.typesetter.measure(word, style)) {
				p.appendCharacters(separator, style)
			}
			p.appendCharacters(word, style)
			separator = " "
		}
		needsNewLine = true
	}
	return p
}

// addLine starts text on a line of its own.
func (p *paragraph) addLine(text string, style textStyle) *paragraph {
	if text != "" && len(p.lines) > 0 {
		p.lines = append(p.lines, textLine{})
	}
	return p.add(text, style)
}

// addSeparator puts spacing before an item of itemWidth, or starts a line when the item would wrap.
func (p *paragraph) addSeparator(spacing, itemWidth float64) *paragraph {
	if len(p.lines) > 0 && p.reserve(spacing+itemWidth) {
		p.lastLine().width += spacing
	}
	return p
}

// reserve starts a line unless width fits on the last one. It reports whether the line continues.
func (p *paragraph) reserve(width float64) bool {
	line := p.lastLine()
	if line.width == 0 {
		return false
	}
	if line.width+width <= p.maxWidth {
		return true
	}
	p.lines = append(p.lines, textLine{})
	return false
}

func (p *paragraph) appendCharacters(text string, style textStyle) {
	for _, character := range text {
		shape := p.typesetter.getGlyph(style.font, character)
		advance := shape.advance * style.size
		p.reserve(advance)

		line := p.lastLine()
		runStyle := textStyle{shape.font, style.size, style.color}
		if last := len(line.runs) - 1; last < 0 || line.runs[last].style != runStyle || line.runs[last].endX != line.width {
			line.runs = append(line.runs, textRun{text: make([]byte, 0, initialRunCapacity), style: runStyle, x: line.width})
		}
		line.width += advance
		line.fontSize = max(line.fontSize, style.size)
		run := &line.runs[len(line.runs)-1]
		run.text = utf8.AppendRune(run.text, shape.character)
		run.endX = line.width
	}
}

func (p *paragraph) lastLine() *textLine { return &p.lines[len(p.lines)-1] }

func (p *paragraph) height() float64 {
	total := 0.0
	for _, line := range p.lines {
		total += line.height()
	}
	return total
}

// takeLines removes the leading lines that fit in maxHeight and returns them.
func (p *paragraph) takeLines(maxHeight float64) *paragraph {
	head := p.typesetter.newParagraph(p.maxWidth)
	for len(p.lines) > 0 && p.lines[0].height() <= maxHeight {
		maxHeight -= p.lines[0].height()
		head.lines, p.lines = append(head.lines, p.lines[0]), p.lines[1:]
	}
	return head
}

// cleanText composes accents, turns other spacing into spaces and drops invisible characters.
func cleanText(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character == '\n' || (character >= ' ' && character < unicode.MaxASCII):
			return character
		case character == '\r':
			return -1
		case unicode.IsSpace(character):
			return ' '
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			return -1
		default:
			return character
		}
	}, norm.NFC.String(text))
}

// collapseSpaces puts text on one line, where a line break has no meaning.
func collapseSpaces(text string) string { return strings.Join(strings.Fields(text), " ") }

package reporttest

import (
	"bytes"
	"strings"
	"testing"

	"github.com/ledongthuc/pdf"
	"github.com/stretchr/testify/require"
)

// PDF is the content of a parsed PDF file.
type PDF struct {
	Pages []Page
	// Bookmarks holds the titles in order, with one leading tab for a nested one.
	Bookmarks []string
	// Width is the page width in points.
	Width float64
}

// Page is the content of one page.
type Page struct {
	// Text holds the text runs in drawing order, separated by single spaces.
	Text   string
	Images []Image
	Links  []string
}

// Image is one placement of an image. X and Top are points from the left and bottom page edges.
type Image struct {
	X, Top, Width, Height   float64
	PixelWidth, PixelHeight int
}

// ParsePDF reads data with a parser that is independent of the writer.
func ParsePDF(t testing.TB, data []byte) PDF {
	t.Helper()
	reader, err := pdf.NewReader(bytes.NewReader(data), int64(len(data)))
	require.NoError(t, err)

	result := PDF{Width: reader.Trailer().Key("Root").Key("Pages").Key("MediaBox").Index(2).Float64()}
	for number := 1; number <= reader.NumPage(); number++ {
		result.Pages = append(result.Pages, parsePage(reader.Page(number)))
	}
	for _, parent := range reader.Outline().Child {
		result.Bookmarks = append(result.Bookmarks, parent.Title)
		for _, child := range parent.Child {
			result.Bookmarks = append(result.Bookmarks, "\t"+child.Title)
		}
	}
	return result
}

// Text returns the text of every page.
func (p PDF) Text() string {
	texts := make([]string, len(p.Pages))
	for index, page := range p.Pages {
		texts[index] = page.Text
	}
	return strings.Join(texts, "\n")
}

// LastPage returns the last page.
func (p PDF) LastPage() Page { return p.Pages[len(p.Pages)-1] }

// CountImagesByPage returns the number of images on each page.
func (p PDF) CountImagesByPage() []int {
	counts := make([]int, len(p.Pages))
	for index, page := range p.Pages {
		counts[index] = len(page.Images)
	}
	return counts
}

func parsePage(source pdf.Page) Page {
	var page Page
	var words []string
	var encoding pdf.TextEncoding
	var placement Image
	encodings := map[string]pdf.TextEncoding{}

	pdf.Interpret(source.V.Key("Contents"), func(stack *pdf.Stack, operator string) {
		operands := make([]pdf.Value, stack.Len())
		for index := len(operands) - 1; index >= 0; index-- {
			operands[index] = stack.Pop()
		}
		switch operator {
		case "Tf":
			name := operands[0].Name()
			if encodings[name] == nil {
				font := source.Font(name)
				encodings[name] = font.Encoder()
			}
			encoding = encodings[name]
		case "TJ":
			words = append(words, strings.Fields(encoding.Decode(operands[0].Index(0).RawString()))...)
		case "cm":
			placement = Image{X: operands[4].Float64(), Width: operands[0].Float64(), Height: operands[3].Float64()}
			placement.Top = operands[5].Float64() + placement.Height
		case "Do":
			object := source.Resources().Key("XObject").Key(operands[0].Name())
			placement.PixelWidth, placement.PixelHeight = int(object.Key("Width").Int64()), int(object.Key("Height").Int64())
			page.Images = append(page.Images, placement)
		}
	})
	page.Text = strings.Join(words, " ")

	annotations := source.V.Key("Annots")
	for index := range annotations.Len() {
		if url := annotations.Index(index).Key("A").Key("URI").RawString(); url != "" {
			page.Links = append(page.Links, url)
		}
	}
	return page
}

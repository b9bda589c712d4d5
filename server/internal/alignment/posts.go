package alignment

import (
	"encoding/csv"
	"errors"
	"io"
	"math"
	"regexp"
	"slices"
	"strings"

	"tramo/server/internal/model"
)

// The comma follows the delimiters that are used together with decimal commas.
var delimiters = []rune{'\t', ';', '|', ',', ' '}

var (
	degreesPattern  = regexp.MustCompile(`^([NSEWO]?)\s*([-+]?\d+(?:\.\d+)?(?:E[-+]?\d+)?)\s*°?\s*([NSEWO]?)$`)
	degreesReplacer = strings.NewReplacer(",", ".", "\u2212", "-", "\u2013", "-", "º", "°")
)

type post struct {
	km float64
	point
}

type row struct {
	lineNumber int
	cells      []string
}

// postColumns holds the indexes of a table's cells.
type postColumns struct{ km, lat, lng int }

func newPostLimitError() *Error {
	return newError(model.AlignmentErrorCodeInvalidPosts, "more than %d posts", MaxPostCount)
}

// parsePosts reads a table of km, latitude and longitude, or the text of a file of markers.
func parsePosts(text string) ([]post, error) {
	if len(text) > MaxPostsBytes {
		return nil, newError(model.AlignmentErrorCodeTooLarge, "postsCsv exceeds %d bytes", MaxPostsBytes)
	}
	text = strings.TrimPrefix(text, "\ufeff")
	if content, err := parseFile([]byte(text)); err == nil && len(content.posts) > 0 {
		return content.posts, nil
	}

	text = strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(text)
	for _, delimiter := range delimiters {
		rows := readRows(text, delimiter)
		if columns, firstIndex, isFound := findPostColumns(rows); isFound {
			return readPosts(rows[firstIndex:], columns)
		}
	}
	return nil, newError(model.AlignmentErrorCodeInvalidPosts, "postsCsv has no km, latitude and longitude columns")
}

func readRows(text string, delimiter rune) []row {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	// Trimming would swallow the tab that ends an empty cell.
	reader.TrimLeadingSpace = delimiter != '\t'
	var rows []row
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows
		}
		if err != nil {
			return nil
		}
		lineNumber, _ := reader.FieldPos(0)
		rows = append(rows, row{lineNumber: lineNumber, cells: cells})
	}
}

// findPostColumns takes the columns from a header. Without one, they are the first three filled
// cells of the first row that is a post. firstIndex is the row at which to start reading.
func findPostColumns(rows []row) (columns postColumns, firstIndex int, isFound bool) {
	for index, r := range rows {
		columns = postColumns{
			km:  findHeading(r.cells, slices.Concat(kmHeadings, nameHeadings)),
			lat: findHeading(r.cells, latHeadings),
			lng: findHeading(r.cells, lngHeadings),
		}
		areDistinct := columns.km != columns.lat && columns.km != columns.lng && columns.lat != columns.lng
		if areDistinct && min(columns.km, columns.lat, columns.lng) >= 0 {
			return columns, index + 1, true
		}
		if filled := r.listFilledIndexes(); len(filled) >= 3 {
			columns = postColumns{km: filled[0], lat: filled[1], lng: filled[2]}
			if _, parsedCount := r.parsePost(columns); parsedCount == 3 {
				return columns, 0, true
			}
		}
	}
	return postColumns{}, 0, false
}

func readPosts(rows []row, columns postColumns) ([]post, error) {
	var posts []post
	for _, r := range rows {
		p, parsedCount := r.parsePost(columns)
		if parsedCount == 0 { // A title, note or blank row.
			continue
		}
		if parsedCount < 3 || !p.isValid() {
			return nil, newError(model.AlignmentErrorCodeInvalidPosts,
				"postsCsv line %d: km %.40q, latitude %.40q or longitude %.40q is invalid",
				r.lineNumber, r.getCell(columns.km), r.getCell(columns.lat), r.getCell(columns.lng),
			).withLineNumber(r.lineNumber)
		}
		if posts = append(posts, p); len(posts) > MaxPostCount {
			return nil, newPostLimitError()
		}
	}
	if len(posts) == 0 {
		return nil, newError(model.AlignmentErrorCodeInvalidPosts, "postsCsv has a header but no posts")
	}
	return posts, nil
}

func (r row) getCell(index int) string {
	if index >= len(r.cells) {
		return ""
	}
	return strings.TrimSpace(r.cells[index])
}

func (r row) listFilledIndexes() []int {
	var indexes []int
	for index := range r.cells {
		if r.getCell(index) != "" {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// parsePost also returns how many of the three cells are numbers.
func (r row) parsePost(columns postColumns) (p post, parsedCount int) {
	km, isKmValid := parseKm(r.getCell(columns.km))
	p = post{km: km, point: point{lat: parseTypedDegrees(r.getCell(columns.lat)), lng: parseTypedDegrees(r.getCell(columns.lng))}}
	for _, isParsed := range []bool{isKmValid, !math.IsNaN(p.lat), !math.IsNaN(p.lng)} {
		if isParsed {
			parsedCount++
		}
	}
	return p, parsedCount
}

// parseTypedDegrees parses "-99.13", "−99,13" or "99.13° W". It returns NaN when text is invalid.
func parseTypedDegrees(text string) float64 {
	match := degreesPattern.FindStringSubmatch(degreesReplacer.Replace(strings.ToUpper(text)))
	if match == nil {
		return math.NaN()
	}
	degrees := parseDegrees(match[2])
	if strings.ContainsAny(match[1]+match[3], "SWO") { // O is "oeste".
		return -math.Abs(degrees)
	}
	return degrees
}

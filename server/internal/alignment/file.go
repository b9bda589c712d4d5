package alignment

import (
	"archive/zip"
	"bytes"
	"io"
	"path"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"tramo/server/internal/model"
)

// maxElementCount bounds the memory of decoding. A file within MaxVertexCount stays below it.
const maxElementCount = 2_000_000

// fileContent collects the geometry of a file, whatever its format.
type fileContent struct {
	lines       []sourceLine
	posts       []post
	vertexCount int
}

type sourceLine struct {
	name   string
	points []point
}

func (c *fileContent) addLine(name string, points []point) error {
	if c.vertexCount += len(points); c.vertexCount > MaxVertexCount {
		return newVertexLimitError()
	}
	if err := validatePoints(points...); err != nil {
		return err
	}
	if points = slices.Compact(points); len(points) > 1 {
		c.lines = append(c.lines, sourceLine{name: name, points: points})
	}
	return nil
}

// addMarker adds a post when feature has a kilometer point, and ignores any other marker.
func (c *fileContent) addMarker(feature attributes, position point) error {
	if feature.km == nil {
		return nil
	}
	if len(c.posts) == MaxPostCount {
		return newPostLimitError()
	}
	c.posts = append(c.posts, post{km: *feature.km, point: position})
	return validatePoints(position)
}

func validatePoints(points ...point) error {
	for _, p := range points {
		if !p.isValid() {
			return newError(model.AlignmentErrorCodeInvalidCoordinates, "lat %g, lng %g are not WGS 84 degrees", p.lat, p.lng)
		}
	}
	return nil
}

func newVertexLimitError() *Error {
	return newError(model.AlignmentErrorCodeTooManyVertices, "file has more than %d vertices", MaxVertexCount)
}

func newFormatError(cause error) *Error {
	return newError(model.AlignmentErrorCodeUnsupportedFormat, "file is not valid KML, KMZ, GeoJSON or GPX: %.200v", cause)
}

func parseFile(file []byte) (*fileContent, error) {
	if bytes.HasPrefix(file, []byte("PK\x03\x04")) && len(file) <= MaxFileBytes {
		var err error
		if file, err = extractKML(file); err != nil {
			return nil, newFormatError(err)
		}
	}
	if len(file) > MaxFileBytes {
		return nil, newError(model.AlignmentErrorCodeTooLarge, "file exceeds %d bytes uncompressed", MaxFileBytes)
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), file)
	if err != nil {
		return nil, newFormatError(err)
	}
	if bytes.Count(text, []byte("<"))+bytes.Count(text, []byte("{"))+bytes.Count(text, []byte("[")) > maxElementCount {
		return nil, newVertexLimitError()
	}

	content := &fileContent{}
	if text = bytes.TrimSpace(text); bytes.HasPrefix(text, []byte("{")) {
		return content, parseGeoJSON(text, content)
	}
	return content, parseXML(text, content)
}

// extractKML returns the first KML of a KMZ, which the format defines as its main document. It
// reads at most one byte more than MaxFileBytes.
func extractKML(kmz []byte) ([]byte, error) {
	archive, err := zip.NewReader(bytes.NewReader(kmz), int64(len(kmz)))
	if err != nil {
		return nil, err
	}
	index := slices.IndexFunc(archive.File, func(entry *zip.File) bool {
		isResourceFork := strings.HasPrefix(path.Base(entry.Name), "._")
		return strings.EqualFold(path.Ext(entry.Name), ".kml") && !isResourceFork
	})
	if index < 0 {
		return nil, errNoDocument
	}
	reader, err := archive.File[index].Open()
	if err != nil {
		return nil, err
	}
	defer func() { _ = reader.Close() }()
	return io.ReadAll(io.LimitReader(reader, MaxFileBytes+1))
}

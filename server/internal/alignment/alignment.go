// Package alignment turns an uploaded alignment file into vertices with calibrated kilometer points.
package alignment

import (
	"fmt"
	"math"
	"slices"
	"strings"

	"tramo/server/internal/model"
)

// Limits of an upload. MaxFileBytes also applies to the KML inside a KMZ.
const (
	MaxFileBytes   = 20 << 20
	MaxPostsBytes  = 2 << 20
	MaxVertexCount = 200_000
	MaxPostCount   = 5000
)

// Upload is an alignment file with the administrator's choices.
type Upload struct {
	// File is KML, KMZ, GeoJSON or GPX.
	File []byte
	// PostsText replaces the posts in File unless it is blank.
	PostsText  string
	RouteIndex *int
	// IsReversed is ignored when posts calibrate the line.
	IsReversed bool
	// KmStart and KmEnd calibrate a line that has fewer than two posts.
	KmStart, KmEnd *float64
}

// Result has no Summary or Vertices while there are several routes and none is chosen.
type Result struct {
	model.AlignmentPreview
	// Vertices holds flat triples of lat, lng and km, in order of increasing km.
	Vertices []float64
}

// Error is the reason that an upload is rejected.
type Error struct {
	model.AlignmentError
	message string
}

func (e *Error) Error() string {
	return e.message
}

func newError(code model.AlignmentErrorCode, format string, args ...any) *Error {
	return &Error{AlignmentError: model.AlignmentError{Code: code}, message: fmt.Sprintf(format, args...)}
}

func (e *Error) withPosition(p point) *Error {
	e.Position = new(p.toPosition())
	return e
}

func (e *Error) withDistance(meters float64) *Error {
	e.DistanceMeters = new(math.Round(meters))
	return e
}

func (e *Error) withLineNumber(lineNumber int) *Error {
	e.LineNumber = &lineNumber
	return e
}

// Import parses, joins and calibrates upload. Every error is an *Error.
func Import(upload Upload) (Result, error) {
	content, err := parseFile(upload.File)
	if err != nil {
		return Result{}, err
	}
	if strings.TrimSpace(upload.PostsText) != "" {
		if content.posts, err = parsePosts(upload.PostsText); err != nil {
			return Result{}, err
		}
	}
	routes, err := findRoutes(content.lines)
	if err != nil {
		return Result{}, err
	}

	var result Result
	for _, route := range routes {
		result.Routes = append(result.Routes, model.AlignmentRoute{
			Name:         route.name,
			LengthMeters: math.Round(route.length()),
			Outline:      route.buildOutline(),
		})
	}
	routeIndex := 0
	if upload.RouteIndex != nil {
		routeIndex = *upload.RouteIndex
	} else if len(routes) > 1 {
		return result, nil
	}
	if routeIndex < 0 || routeIndex >= len(routes) {
		return Result{}, newError(model.AlignmentErrorCodeRouteRequired, "routeIndex %d is not one of %d routes", routeIndex, len(routes))
	}

	line := routes[routeIndex].polyline
	if position, isFound := line.findOverlap(); isFound {
		return Result{}, newError(model.AlignmentErrorCodeOverlap, "the line runs back along itself").withPosition(position)
	}
	calibrated, err := calibrate(line, content.posts, upload)
	if err != nil {
		return Result{}, err
	}
	result.Summary, result.Vertices = buildAlignment(calibrated)
	return result, nil
}

// buildAlignment keeps the line between the first and last anchor, and adds a vertex at each
// anchor, so that interpolating between vertices reproduces the calibration.
func buildAlignment(c calibration) (*model.AlignmentSummary, []float64) {
	var points []point
	var vertices []float64
	addVertex := func(p point, km float64) {
		points = append(points, p)
		position := p.toPosition()
		vertices = append(vertices, position.Lat, position.Lng, roundTo(km, 6))
	}

	first, last := c.anchors[0], c.anchors[len(c.anchors)-1]
	addVertex(c.line.interpolate(first.distance), first.km)
	for anchorIndex, to := range c.anchors[1:] {
		from := c.anchors[anchorIndex]
		index, _ := slices.BinarySearch(c.line.distances, from.distance)
		for ; c.line.distances[index] < to.distance; index++ {
			if distance := c.line.distances[index]; distance > from.distance {
				addVertex(c.line.points[index], interpolateKm(from, to, distance))
			}
		}
		addVertex(c.line.interpolate(to.distance), to.km)
	}

	return &model.AlignmentSummary{
		Outline:      newPolyline(points).buildOutline(),
		LengthMeters: math.Round(last.distance - first.distance),
		KmStart:      roundTo(first.km, 3),
		KmEnd:        roundTo(last.km, 3),
		Calibration:  c.method,
		Posts:        c.posts,
	}, vertices
}

package alignment

import (
	"encoding/json"
	"fmt"
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tramo/server/internal/model"
)

// toPoint converts meters east and north of an origin near Mexico City.
func toPoint(east, north float64) point {
	scale := getMetersPerDegree(19.43)
	return point{lat: 19.43 + north/scale.y, lng: -99.13 + east/scale.x}
}

// encodeLines returns GeoJSON. Each line is flat pairs of meters east and north.
func encodeLines(lines ...[]float64) []byte {
	coordinates := make([][][]float64, len(lines))
	for index, line := range lines {
		for pair := range slices.Chunk(line, 2) {
			p := toPoint(pair[0], pair[1])
			coordinates[index] = append(coordinates[index], []float64{p.lng, p.lat})
		}
	}
	file, _ := json.Marshal(map[string]any{"type": "MultiLineString", "coordinates": coordinates})
	return file
}

// encodePosts returns CSV. Each post is km, meters east and meters north.
func encodePosts(posts ...[3]float64) string {
	var text strings.Builder
	for _, values := range posts {
		p := toPoint(values[1], values[2])
		fmt.Fprintf(&text, "%g,%f,%f\n", values[0], p.lat, p.lng)
	}
	return text.String()
}

// newUpload is for a project from km 10 to 13.
func newUpload(lines ...[]float64) Upload {
	return Upload{File: encodeLines(lines...), KmStart: new(10.0), KmEnd: new(13.0)}
}

func mustImport(t testing.TB, upload Upload) Result {
	t.Helper()
	result, err := Import(upload)
	require.NoError(t, err)
	return result
}

func requireRejection(t *testing.T, upload Upload, expected model.AlignmentErrorCode) *Error {
	t.Helper()
	_, err := Import(upload)
	var rejection *Error
	require.ErrorAs(t, err, &rejection)
	require.Equal(t, expected, rejection.Code, rejection.Error())
	return rejection
}

// lookUpKm interpolates between the vertices, as the app does.
func lookUpKm(t require.TestingT, result Result, p point) float64 {
	var points []point
	var anchors []anchor
	for vertex := range slices.Chunk(result.Vertices, 3) {
		points = append(points, point{lat: vertex[0], lng: vertex[1]})
		anchors = append(anchors, anchor{km: vertex[2]})
	}
	line := newPolyline(points)
	for index := range anchors {
		anchors[index].distance = line.distances[index]
	}
	distance, isFound := line.project(p, 500)
	require.True(t, isFound)
	index, _ := slices.BinarySearch(line.distances, distance)
	return interpolateKm(anchors[max(index, 1)-1], anchors[max(index, 1)], distance)
}

func listRouteLengths(result Result) []float64 {
	var lengths []float64
	for _, route := range result.Routes {
		lengths = append(lengths, route.LengthMeters)
	}
	return lengths
}

var eastboundLine = []float64{0, 0, 3000, 0}

func TestJoinsLinesInAnyOrderAndDirection(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		lines := rapid.Permutation([][]float64{{0, 0, 900, 0}, {900, 0, 900, 20}, {900, 20, 900, 1000, 1500, 1000}, {1500, 1000, 2000, 1000}}).Draw(t, "lines")
		for index, line := range lines {
			if rapid.Bool().Draw(t, "isReversed") {
				pairs := slices.Collect(slices.Chunk(line, 2))
				slices.Reverse(pairs)
				lines[index] = slices.Concat(pairs...)
			}
		}

		result, err := Import(Upload{File: encodeLines(lines...), PostsText: encodePosts([3]float64{0, 0, 0}, [3]float64{3, 2000, 1000})})

		require.NoError(t, err)
		require.InDelta(t, 1.4, lookUpKm(t, result, toPoint(900, 500)), 0.001)
	})
}

func TestFindsRoutes(t *testing.T) {
	tests := map[string]struct {
		lines           [][]float64
		expectedLengths []float64
	}{
		"bridges a small gap":              {[][]float64{{0, 0, 1000, 0}, {1040, 0, 3000, 0}}, []float64{3000}},
		"does not count an overlap twice":  {[][]float64{{0, 0, 1020, 0}, {1000, 0, 3000, 0}}, []float64{3000}},
		"ignores a duplicated line":        {[][]float64{eastboundLine, {3000, 0, 0, 0}}, []float64{3000}},
		"crosses a roundabout":             {[][]float64{{0, 0, 1000, 0}, {1000, 0, 1020, 15, 1040, 0, 1020, -20, 1000, 0}, {1040, 0, 3000, 0}}, []float64{3010}},
		"ends at a roundabout":             {[][]float64{eastboundLine, {3000, 0, 3020, 15, 3040, 0, 3000, 0}}, []float64{3000}},
		"follows a ring road":              {[][]float64{{0, 0, 750, 0, 750, 750}, {750, 750, 0, 750, 0, 0}}, []float64{3000}},
		"follows switchbacks":              {[][]float64{{0, 0, 570, 0, 570, 30, 0, 30, 0, 60, 570, 60, 570, 90, 0, 90, 0, 120, 600, 120}}, []float64{3000}},
		"offers each way through a branch": {[][]float64{{0, 0, 1000, 0, 3000, 0}, {1000, 0, 1000, 500}}, []float64{3000, 2500, 1500}},
		"offers parallel carriageways":     {[][]float64{eastboundLine, {2990, 15, 0, 15}}, []float64{3000, 2990}},
		"offers carriageways that meet":    {[][]float64{eastboundLine, {3000, 0, 2980, 15, 20, 15, 0, 0}}, []float64{3010, 3000}},
		"offers both sides of a divided section": {
			[][]float64{{0, 0, 1000, 0, 2000, 0, 3000, 0}, {2000, 0, 1980, 15, 1020, 15, 1000, 0}}, []float64{3010, 3000},
		},
		"offers separate roads": {[][]float64{{9000, 0, 10_000, 0}, eastboundLine}, []float64{3000, 1000}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			result := mustImport(t, newUpload(test.lines...))

			require.Equal(t, test.expectedLengths, listRouteLengths(result))
			require.Equal(t, len(test.expectedLengths) == 1, result.Summary != nil)
		})
	}
}

func TestCalibratesTheChosenRoute(t *testing.T) {
	upload := newUpload(eastboundLine, []float64{2990, 15, 0, 15})
	upload.RouteIndex = new(1)

	require.InDelta(t, 2990, mustImport(t, upload).Summary.LengthMeters, 0)
}

func TestRejectsUnknownRouteIndex(t *testing.T) {
	upload := newUpload(eastboundLine)
	upload.RouteIndex = new(1)

	_ = requireRejection(t, upload, model.AlignmentErrorCodeRouteRequired)
}

func TestReportsPositionAndLengthOfGap(t *testing.T) {
	rejection := requireRejection(t, newUpload([]float64{0, 0, 1000, 0}, []float64{1200, 0, 3000, 0}), model.AlignmentErrorCodeGap)

	require.Equal(t, new(200.0), rejection.DistanceMeters)
	require.Equal(t, new(toPoint(1000, 0).toPosition()), rejection.Position)
}

func TestRejectsAmbiguousLines(t *testing.T) {
	tests := map[string]struct {
		lines    [][]float64
		expected model.AlignmentErrorCode
	}{
		"round trip":     {[][]float64{{0, 0, 1500, 0, 1500, 5, 0, 5}}, model.AlignmentErrorCodeOverlap},
		"ring with spur": {[][]float64{{0, 0, 750, 0, 750, 750, 0, 750, 0, 0}, {0, 0, -400, 0}}, model.AlignmentErrorCodeBranch},
		"network": {
			[][]float64{{0, 0, 900, 0}, {0, 0, -900, 0}, {0, 0, 0, 900}, {0, 0, 0, -900}, {0, 0, 900, 900}, {0, 0, -900, 900}},
			model.AlignmentErrorCodeBranch,
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			require.NotNil(t, requireRejection(t, newUpload(test.lines...), test.expected).Position)
		})
	}
}

func TestSpreadsProjectRangeOverLine(t *testing.T) {
	result := mustImport(t, newUpload([]float64{0, 0, 2700, 0}))

	require.Equal(t, model.AlignmentSummaryCalibrationProjectRange, result.Summary.Calibration)
	require.InDelta(t, 11, lookUpKm(t, result, toPoint(900, 0)), 0.001)
}

func TestReversesDirectionOnRequest(t *testing.T) {
	upload := newUpload(eastboundLine)
	upload.IsReversed = true

	require.InDelta(t, 12, lookUpKm(t, mustImport(t, upload), toPoint(1000, 0)), 0.001)
}

func TestRequiresPostsOrProjectRange(t *testing.T) {
	_ = requireRejection(t, Upload{File: encodeLines(eastboundLine)}, model.AlignmentErrorCodeCalibrationRequired)
}

func TestRejectsLineThatCoversPartOfProjectRange(t *testing.T) {
	rejection := requireRejection(t, newUpload([]float64{0, 0, 1000, 0}), model.AlignmentErrorCodeRangeMismatch)

	require.Equal(t, new(1000.0), rejection.DistanceMeters)
}

func importWithPosts(t *testing.T, posts ...[3]float64) Result {
	t.Helper()
	return mustImport(t, Upload{File: encodeLines([]float64{0, 0, 5000, 0}), PostsText: encodePosts(posts...)})
}

func TestInterpolatesBetweenPosts(t *testing.T) {
	result := importWithPosts(t, [3]float64{21, 1000, 5}, [3]float64{22, 1900, -5}, [3]float64{23, 2950, 5})

	require.InDelta(t, 21.5, lookUpKm(t, result, toPoint(1450, 0)), 0.001)
	require.InDelta(t, 22.0, lookUpKm(t, result, toPoint(1900, 0)), 0.001)
}

func TestExtendsBeyondOuterPostsByDistance(t *testing.T) {
	summary := importWithPosts(t, [3]float64{21, 1000, 0}, [3]float64{22, 1900, 0}).Summary

	require.Equal(t, []float64{20, 25.1}, []float64{summary.KmStart, summary.KmEnd})
}

func TestCutsLineAtKmZero(t *testing.T) {
	summary := importWithPosts(t, [3]float64{1, 2000, 0}, [3]float64{2, 3000, 0}).Summary

	require.Equal(t, []float64{0, 4000}, []float64{summary.KmStart, summary.LengthMeters})
}

func TestTakesDirectionFromPosts(t *testing.T) {
	result := importWithPosts(t, [3]float64{22, 1000, 0}, [3]float64{21, 2000, 0})

	require.Equal(t, toPoint(5000, 0).toPosition(), result.Summary.Outline[0])
}

func TestClassifiesInconsistentPosts(t *testing.T) {
	tests := map[string]struct {
		post          [3]float64
		expectedIssue *model.ReferencePostIssue
		isUsed        bool
	}{
		"is off the line":              {[3]float64{2, 2000, 150}, new(model.ReferencePostIssueOffLine), false},
		"has a mistyped km":            {[3]float64{20, 2000, 0}, new(model.ReferencePostIssueOutOfOrder), false},
		"is far from its position":     {[3]float64{2, 2700, 0}, new(model.ReferencePostIssueSpacing), false},
		"is irregularly spaced":        {[3]float64{2, 2200, 0}, new(model.ReferencePostIssueSpacing), true},
		"repeats one across the road":  {[3]float64{3, 3005, -8}, nil, false},
		"repeats the km of a far post": {[3]float64{3, 500, 0}, new(model.ReferencePostIssueOutOfOrder), false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			posts := importWithPosts(t, [3]float64{0, 0, 0}, [3]float64{1, 1000, 0}, [3]float64{3, 3000, 0}, [3]float64{4, 4000, 0}, test.post).Summary.Posts

			index := slices.IndexFunc(posts, func(p model.ReferencePost) bool {
				return math.Abs(p.Lng-toPoint(test.post[1], 0).lng) < 1e-5
			})
			require.Equal(t, test.expectedIssue, posts[index].Issue)
			require.Equal(t, test.isUsed, posts[index].IsUsed)
		})
	}
}

func TestRejectsUnusablePosts(t *testing.T) {
	for expected, posts := range map[model.AlignmentErrorCode]string{
		model.AlignmentErrorCodePostsOffLine:      encodePosts([3]float64{0, 0, 900}, [3]float64{1, 1000, 900}),
		model.AlignmentErrorCodePostsInconsistent: encodePosts([3]float64{0, 0, 0}, [3]float64{1000, 1000, 0}, [3]float64{2000, 2000, 0}),
	} {
		t.Run(string(expected), func(t *testing.T) {
			upload := newUpload(eastboundLine)
			upload.PostsText = posts

			_ = requireRejection(t, upload, expected)
		})
	}
}

func BenchmarkImport200000Vertices(b *testing.B) {
	var line []float64
	var posts [][3]float64
	for index := range MaxVertexCount {
		east, north := float64(index)*2.5, 200*math.Sin(float64(index)/400)
		line = append(line, east, north)
		if index%400 == 0 {
			posts = append(posts, [3]float64{east / 1000, east, north})
		}
	}
	upload := Upload{File: encodeLines(line), PostsText: encodePosts(posts...)}

	for b.Loop() {
		mustImport(b, upload)
	}
}

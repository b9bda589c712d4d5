package alignment

import (
	"cmp"
	"math"
	"slices"

	"tramo/server/internal/model"
)

const (
	maxPostOffsetMeters = 100
	// maxPostShiftMeters is how far a post may lie from where its neighbors put it without an issue.
	maxPostShiftMeters = 100
	// maxScaleFactor bounds the ratio between a span in km and its length on the line. Real posts are
	// up to a quarter off; a mistyped km, or a line that covers part of the project, is further.
	maxScaleFactor = 1.5
)

// anchor assigns km to a distance along the line.
type anchor struct {
	distance, km float64
	// postIndex refers to calibration.posts, for the anchor of a post.
	postIndex int
}

type calibration struct {
	// line runs in the direction of increasing km.
	line polyline
	// anchors increase strictly in distance and km. There are at least two.
	anchors []anchor
	method  model.AlignmentSummaryCalibration
	posts   []model.ReferencePost
}

func interpolateKm(from, to anchor, distance float64) float64 {
	return from.km + (to.km-from.km)*(distance-from.distance)/(to.distance-from.distance)
}

func isPlausibleSpan(from, to anchor) bool {
	meters, nominalMeters := to.distance-from.distance, (to.km-from.km)*1000
	return meters > 0 && meters <= nominalMeters*maxScaleFactor && nominalMeters <= meters*maxScaleFactor
}

func calibrate(line polyline, posts []post, upload Upload) (calibration, error) {
	slices.SortStableFunc(posts, func(a, b post) int { return cmp.Compare(a.km, b.km) })
	c := calibration{line: line, posts: make([]model.ReferencePost, len(posts))}
	for index, p := range posts {
		position := p.toPosition()
		c.posts[index] = model.ReferencePost{Km: p.km, Lat: position.Lat, Lng: position.Lng}
	}
	var err error
	if len(posts) >= 2 {
		err = c.applyPosts(posts)
	} else {
		err = c.applyProjectRange(upload)
	}
	return c, err
}

func (c *calibration) applyProjectRange(upload Upload) error {
	if upload.KmStart == nil || upload.KmEnd == nil {
		return newError(model.AlignmentErrorCodeCalibrationRequired, "calibration needs two posts, or the project's kmStart and kmEnd")
	}
	if upload.IsReversed {
		c.line = c.line.reversed()
	}
	c.method = model.AlignmentSummaryCalibrationProjectRange
	c.anchors = []anchor{{km: *upload.KmStart}, {distance: c.line.length(), km: *upload.KmEnd}}
	if !isPlausibleSpan(c.anchors[0], c.anchors[1]) {
		return newError(model.AlignmentErrorCodeRangeMismatch,
			"a line of %.0f m cannot span km %g to %g", c.line.length(), *upload.KmStart, *upload.KmEnd,
		).withDistance(c.line.length())
	}
	return nil
}

// applyPosts calibrates on the largest set of posts that agree, in whichever direction it runs.
func (c *calibration) applyPosts(posts []post) error {
	var located []anchor
	for index, p := range posts {
		if distance, isFound := c.line.project(p.point, maxPostOffsetMeters); isFound {
			located = append(located, anchor{distance: distance, km: p.km, postIndex: index})
		} else {
			c.posts[index].Issue = new(model.ReferencePostIssueOffLine)
		}
	}
	if len(located) < 2 {
		return newError(model.AlignmentErrorCodePostsOffLine, "%d of %d posts are within %d m of the line", len(located), len(posts), maxPostOffsetMeters)
	}

	reversedLine, mirrored := c.line.reversed(), slices.Clone(located)
	for index := range mirrored {
		mirrored[index].distance = max(reversedLine.length()-mirrored[index].distance, 0)
	}
	used := findLongestChain(located)
	if reversedChain := findLongestChain(mirrored); len(reversedChain) > len(used) {
		c.line, located, used = reversedLine, mirrored, reversedChain
	}
	if rejectedCount := c.markPosts(located, used); len(used) < 2 || rejectedCount >= len(used) {
		return newError(model.AlignmentErrorCodePostsInconsistent, "only %d of %d posts agree with their distances along the line", len(used), len(located))
	}

	c.method = model.AlignmentSummaryCalibrationPosts
	c.anchors = extendToEnds(used, c.line.length())
	return nil
}

// findLongestChain returns the longest subsequence of anchors in which every span is plausible.
// anchors is sorted by km.
func findLongestChain(anchors []anchor) []anchor {
	counts, predecessors := make([]int, len(anchors)), make([]int, len(anchors))
	lastIndex := 0
	for index, current := range anchors {
		counts[index], predecessors[index] = 1, -1
		for earlierIndex, earlier := range anchors[:index] {
			if counts[earlierIndex] >= counts[index] && isPlausibleSpan(earlier, current) {
				counts[index], predecessors[index] = counts[earlierIndex]+1, earlierIndex
			}
		}
		if counts[index] > counts[lastIndex] {
			lastIndex = index
		}
	}
	var chain []anchor
	for index := lastIndex; index >= 0; index = predecessors[index] {
		chain = append(chain, anchors[index])
	}
	slices.Reverse(chain)
	return chain
}

// markPosts records how each located post compares with its used neighbors, and returns how many
// are both unused and in disagreement. A second post for the same km and position is neither.
func (c *calibration) markPosts(located, used []anchor) (rejectedCount int) {
	for _, a := range located {
		index, hasSameKm := slices.BinarySearchFunc(used, a.km, func(u anchor, km float64) int { return cmp.Compare(u.km, km) })
		post := &c.posts[a.postIndex]
		post.IsUsed = hasSameKm && used[index] == a
		switch {
		case post.IsUsed:
			// It still calibrates the line, because the km on the road is what the post says.
			if index > 0 && index < len(used)-1 && isShifted(used[index-1], a, used[index+1]) {
				post.Issue = new(model.ReferencePostIssueSpacing)
			}
		case hasSameKm && math.Abs(used[index].distance-a.distance) <= maxPostShiftMeters:
		case (index > 0 && a.distance < used[index-1].distance) || (index < len(used) && a.distance > used[index].distance):
			post.Issue = new(model.ReferencePostIssueOutOfOrder)
			rejectedCount++
		default:
			post.Issue = new(model.ReferencePostIssueSpacing)
			rejectedCount++
		}
	}
	return rejectedCount
}

func isShifted(previous, current, next anchor) bool {
	return math.Abs(interpolateKm(previous, next, current.distance)-current.km)*1000 > maxPostShiftMeters
}

// extendToEnds continues the km beyond the outer posts by plain distance. The line is cut at km 0.
func extendToEnds(anchors []anchor, lengthMeters float64) []anchor {
	first, last := anchors[0], &anchors[len(anchors)-1]
	last.distance = min(last.distance, lengthMeters)
	if last.distance < lengthMeters {
		anchors = append(anchors, anchor{distance: lengthMeters, km: last.km + (lengthMeters-last.distance)/1000})
	}
	if meters := min(first.distance, first.km*1000); meters > 0 {
		anchors = slices.Insert(anchors, 0, anchor{distance: first.distance - meters, km: max(first.km-meters/1000, 0)})
	}
	return anchors
}

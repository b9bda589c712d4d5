package alignment

import (
	"cmp"
	"math"
	"slices"

	"tramo/server/internal/model"
)

const (
	// minDetourMeters separates roundabouts and islands, which are dropped, from carriageways.
	minDetourMeters = 300
	// A gap up to maxBridgedGapMeters is closed. One up to maxReportedGapMeters is an error, and lines
	// that are further apart are separate roads.
	maxBridgedGapMeters  = 50
	maxReportedGapMeters = 5000
	// maxDanglingNodeCount bounds the pairwise search for gaps.
	maxDanglingNodeCount = 2000
	// headingSampleMeters is the length over which the direction of a line's end is measured.
	headingSampleMeters = 30
)

// node is a position where lines end or meet.
type node struct {
	point
	edges []*edge
	// parent links the nodes of a connected component to its root, which has no parent.
	parent *node
}

// edge is a part of a source line between two nodes, in the direction in which it was drawn.
type edge struct {
	polyline
	name     string
	from, to *node
}

// danglingNode is a node with one edge.
type danglingNode struct {
	node *node
	// heading points out of the line.
	heading vector
}

type gap struct {
	first, second danglingNode
	meters        float64
}

func (e *edge) getOpposite(n *node) *node {
	if e.from == n {
		return e.to
	}
	return e.from
}

func (n *node) findRoot() *node {
	root := n
	for root.parent != nil {
		root = root.parent
	}
	for current := n; current != root; {
		current.parent, current = root, current.parent
	}
	return root
}

func mergeComponents(first, second *node) {
	if firstRoot, secondRoot := first.findRoot(), second.findRoot(); firstRoot != secondRoot {
		secondRoot.parent = firstRoot
	}
}

// buildComponents joins lines in any order and direction, and returns the nodes of each connected
// component in file order.
func buildComponents(lines []sourceLine) ([][]*node, error) {
	nodes := buildNodes(lines)
	if err := closeGaps(nodes); err != nil {
		return nil, err
	}
	var components [][]*node
	indexes := map[*node]int{}
	for _, n := range nodes {
		if len(n.edges) == 0 {
			continue
		}
		index, isKnown := indexes[n.findRoot()]
		if !isKnown {
			index = len(components)
			indexes[n.findRoot()] = index
			components = append(components, nil)
		}
		components[index] = append(components[index], n)
	}
	return components, nil
}

// buildNodes puts a node at the ends of each line, and splits the lines that pass through one.
func buildNodes(lines []sourceLine) []*node {
	// Points within about a meter share a key.
	getKey := func(p point) point { return point{lat: math.Round(p.lat * 1e5), lng: math.Round(p.lng * 1e5)} }
	var nodes []*node
	nodesByKey := map[point]*node{}
	for _, line := range lines {
		for _, p := range []point{line.points[0], line.points[len(line.points)-1]} {
			if nodesByKey[getKey(p)] == nil {
				nodesByKey[getKey(p)] = &node{point: p}
				nodes = append(nodes, nodesByKey[getKey(p)])
			}
		}
	}

	type edgeKey struct {
		from, to *node
		middle   point
	}
	knownEdges := map[edgeKey]bool{}
	for _, line := range lines {
		from, startIndex := nodesByKey[getKey(line.points[0])], 0
		for index := 1; index < len(line.points); index++ {
			to := nodesByKey[getKey(line.points[index])]
			if to == nil {
				continue
			}
			e := &edge{polyline: newPolyline(line.points[startIndex : index+1]), name: line.name, from: from, to: to}
			middle := getKey(e.interpolate(e.length() / 2))
			isDuplicate := knownEdges[edgeKey{from, to, middle}] || knownEdges[edgeKey{to, from, middle}]
			if isSmallLoop := from == to && e.length() < minDetourMeters; !isSmallLoop && !isDuplicate {
				knownEdges[edgeKey{from, to, middle}] = true
				from.edges = append(from.edges, e)
				to.edges = append(to.edges, e)
				mergeComponents(from, to)
			}
			from, startIndex = to, index
		}
	}
	return nodes
}

// closeGaps merges the dangling nodes that continue each other, nearest first.
func closeGaps(nodes []*node) error {
	var ends []danglingNode
	for _, n := range nodes {
		if len(n.edges) == 1 {
			ends = append(ends, newDanglingNode(n))
		}
	}
	if len(ends) > maxDanglingNodeCount {
		return newError(model.AlignmentErrorCodeBranch, "the lines have more than %d dangling nodes", maxDanglingNodeCount)
	}

	for _, g := range listGaps(ends) {
		kept, merged := g.first.node, g.second.node
		if len(kept.edges) != 1 || len(merged.edges) != 1 || kept.findRoot() == merged.findRoot() {
			continue
		}
		if g.meters > maxBridgedGapMeters {
			return newError(model.AlignmentErrorCodeGap, "the line has a gap of %.0f m", g.meters).
				withPosition(kept.point).withDistance(g.meters)
		}
		e := merged.edges[0]
		if e.from == merged {
			e.from = kept
		} else {
			e.to = kept
		}
		kept.edges, merged.edges = append(kept.edges, e), nil
		mergeComponents(kept, merged)
	}
	return nil
}

func newDanglingNode(n *node) danglingNode {
	e := n.edges[0]
	distance := float64(headingSampleMeters)
	if e.to == n {
		distance = e.length() - headingSampleMeters
	}
	return danglingNode{node: n, heading: getVector(e.interpolate(distance), n.point)}
}

func listGaps(ends []danglingNode) []gap {
	var gaps []gap
	for index, first := range ends {
		scale := getMetersPerDegree(first.node.lat)
		for _, second := range ends[index+1:] {
			span := subtractPoints(second.node.point, first.node.point, scale)
			// Two carriageways end side by side with the same heading, and must stay apart.
			isTurnBack := first.heading.cosineTo(second.heading) > 0.5
			areFacing := first.heading.dot(span) > 0 && second.heading.dot(span) < 0
			meters := span.length()
			if !isTurnBack && (meters <= maxBridgedGapMeters || (areFacing && meters <= maxReportedGapMeters)) {
				gaps = append(gaps, gap{first: first, second: second, meters: meters})
			}
		}
	}
	slices.SortFunc(gaps, func(a, b gap) int { return cmp.Compare(a.meters, b.meters) })
	return gaps
}

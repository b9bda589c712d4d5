package alignment

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"tramo/server/internal/model"
)

const (
	maxRouteCount = 20
	// maxTerminalCount is the number of dangling nodes above which a component is a network, not a road.
	maxTerminalCount  = 5
	maxRouteNameCount = 3
	minRouteMeters    = 10
)

// route is a continuous line that the administrator can choose.
type route struct {
	polyline
	name string
}

// findRoutes returns the longest routes along lines, longest first.
func findRoutes(lines []sourceLine) ([]route, error) {
	components, err := buildComponents(lines)
	if err != nil {
		return nil, err
	}
	var routes []route
	for _, component := range components {
		walks, err := listWalks(component)
		if err != nil {
			return nil, err
		}
		for _, w := range walks {
			routes = append(routes, w.buildRoutes()...)
		}
	}
	routes = slices.DeleteFunc(routes, func(r route) bool { return r.length() < minRouteMeters })
	if len(routes) == 0 {
		return nil, newError(model.AlignmentErrorCodeNoLine, "file has no line, track or route")
	}
	slices.SortStableFunc(routes, func(a, b route) int { return cmp.Compare(b.length(), a.length()) })
	return routes[:min(len(routes), maxRouteCount)], nil
}

// listWalks returns the ways through a component, from each of its ends to each other.
func listWalks(component []*node) ([]walk, error) {
	terminals := slices.DeleteFunc(slices.Clone(component), func(n *node) bool { return len(n.edges) != 1 })
	junctionIndex := slices.IndexFunc(component, func(n *node) bool { return len(n.edges) > 2 })
	if junctionIndex < 0 {
		// A chain starts at an end, and a ring at the start of its first line.
		return []walk{followChain(append(terminals, component[0])[0])}, nil
	}

	branchError := newError(model.AlignmentErrorCodeBranch, "the line branches, with %d ends", len(terminals)).
		withPosition(component[junctionIndex].point)
	if len(terminals) > maxTerminalCount {
		return nil, branchError
	}
	// A road that ends in a roundabout or two carriageways has no dangling node there.
	for len(terminals) < 2 {
		terminals = append(terminals, buildPathTree(append(terminals, component[0])[0], nil).farthest)
	}

	var walks []walk
	for index, start := range terminals {
		for _, end := range terminals[index+1:] {
			walks = append(walks, listCarriageways(start, end)...)
		}
	}
	// A single route is accepted without a choice, so it must account for most of what was drawn.
	if len(walks) == 1 && sumLengths(walks[0].edges) < 0.75*sumComponentLength(component) {
		return nil, branchError
	}
	return walks, nil
}

// followChain walks a component that has no junction.
func followChain(start *node) walk {
	w := walk{start: start, edges: []*edge{start.edges[0]}}
	for n := start.edges[0].getOpposite(start); n != start && len(n.edges) == 2; {
		next := n.edges[0]
		if next == w.edges[len(w.edges)-1] {
			next = n.edges[1]
		}
		w.edges = append(w.edges, next)
		n = next.getOpposite(n)
	}
	return w
}

// listCarriageways returns the shortest walk, and a second one when it leaves the first for long.
func listCarriageways(start, end *node) []walk {
	shortest := buildPathTree(start, nil).getWalk(end)
	usedEdges := map[*edge]bool{}
	for _, e := range shortest.edges {
		usedEdges[e] = true
	}
	alternative := buildPathTree(start, usedEdges).getWalk(end)
	detourMeters := 0.0
	for _, e := range alternative.edges {
		if usedEdges[e] {
			detourMeters = 0
		} else if detourMeters += e.length(); detourMeters >= minDetourMeters {
			return []walk{shortest, alternative}
		}
	}
	return []walk{shortest}
}

func sumLengths(edges []*edge) float64 {
	meters := 0.0
	for _, e := range edges {
		meters += e.length()
	}
	return meters
}

func sumComponentLength(component []*node) float64 {
	meters := 0.0
	for _, n := range component {
		meters += sumLengths(n.edges) / 2
	}
	return meters
}

// buildRoutes returns one route, or two when the walk is two carriageways that share an end.
func (w walk) buildRoutes() []route {
	joined := route{polyline: w.joinEdges(), name: w.buildName()}
	if len(w.edges) == 2 {
		if _, isOverlapping := joined.findOverlap(); isOverlapping {
			return []route{
				{polyline: w.edges[0].polyline, name: walk{edges: w.edges[:1]}.buildName()},
				{polyline: w.edges[1].polyline, name: walk{edges: w.edges[1:]}.buildName()},
			}
		}
	}
	return []route{joined}
}

// joinEdges returns the line in the direction in which most of it was drawn.
func (w walk) joinEdges() polyline {
	var points []point
	forwardMeters := 0.0
	n := w.start
	for _, e := range w.edges {
		part := slices.Clone(e.points)
		if e.from == n {
			forwardMeters += e.length()
		} else {
			slices.Reverse(part)
		}
		// Lines that overlap at a joint would make the route step back.
		if count := len(points); count > 1 {
			last := points[count-1]
			if getVector(points[count-2], last).dot(getVector(last, part[0])) <= 0 {
				part = part[1:]
			}
		}
		points = append(points, part...)
		n = e.getOpposite(n)
	}
	if forwardMeters < sumLengths(w.edges)/2 {
		slices.Reverse(points)
	}
	return newPolyline(slices.Compact(points))
}

func (w walk) buildName() string {
	var names []string
	for _, e := range w.edges {
		name := fmt.Sprintf("%.60s", e.name)
		if name != "" && len(names) < maxRouteNameCount && !slices.Contains(names, name) {
			names = append(names, name)
		}
	}
	return strings.Join(names, " – ")
}

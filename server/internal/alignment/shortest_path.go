package alignment

import (
	"container/heap"
	"slices"
)

// avoidedEdgeCostFactor makes a path use an avoided edge only where no parallel one exists.
const avoidedEdgeCostFactor = 10

// walk is a sequence of connected edges that begins at start.
type walk struct {
	start *node
	edges []*edge
}

// pathTree holds the shortest paths from start.
type pathTree struct {
	start    *node
	farthest *node
	// arrivals holds the last edge of the path to each node.
	arrivals map[*node]*edge
}

// buildPathTree runs Dijkstra's algorithm.
func buildPathTree(start *node, avoidedEdges map[*edge]bool) pathTree {
	tree := pathTree{start: start, arrivals: map[*node]*edge{}}
	queue := &visitQueue{{node: start}}
	for queue.Len() > 0 {
		current := heap.Pop(queue).(visit)
		if _, isVisited := tree.arrivals[current.node]; isVisited {
			continue
		}
		tree.arrivals[current.node], tree.farthest = current.arrival, current.node
		for _, e := range current.node.edges {
			cost := e.length()
			if avoidedEdges[e] {
				cost *= avoidedEdgeCostFactor
			}
			heap.Push(queue, visit{node: e.getOpposite(current.node), arrival: e, cost: current.cost + cost})
		}
	}
	return tree
}

func (t pathTree) getWalk(end *node) walk {
	var edges []*edge
	for n := end; n != t.start; n = t.arrivals[n].getOpposite(n) {
		edges = append(edges, t.arrivals[n])
	}
	slices.Reverse(edges)
	return walk{start: t.start, edges: edges}
}

type visit struct {
	node    *node
	arrival *edge
	cost    float64
}

// visitQueue implements heap.Interface.
type visitQueue []visit

func (q *visitQueue) Len() int           { return len(*q) }
func (q *visitQueue) Less(i, j int) bool { return (*q)[i].cost < (*q)[j].cost }
func (q *visitQueue) Swap(i, j int)      { (*q)[i], (*q)[j] = (*q)[j], (*q)[i] }
func (q *visitQueue) Push(item any)      { *q = append(*q, item.(visit)) }

func (q *visitQueue) Pop() any {
	last := (*q)[len(*q)-1]
	*q = (*q)[:len(*q)-1]
	return last
}

package alignment

import "math"

const (
	overlapCellMeters     = 30
	maxOverlapSampleCount = 100_000
	// minOverlapSeparationMeters is how much earlier along the line a nearby part must be.
	minOverlapSeparationMeters = 500
	// maxOverlapJumpMeters is how far the nearby part may move between two samples of one overlap.
	maxOverlapJumpMeters = 200
	maxOverlapMeters     = 1000
)

type cell struct{ x, y int }

// findOverlap finds where the line runs back along an earlier part of itself, as joined carriageways and
// a round trip do. Such a line would give one position two kilometer points. Switchbacks do not
// count, because they follow an earlier part only as far as the next bend.
func (l polyline) findOverlap() (position point, isFound bool) {
	firstDistances := map[cell]float64{}
	scale := getMetersPerDegree(l.points[0].lat)
	step := max(overlapCellMeters/2, l.length()/maxOverlapSampleCount)
	// These are distances of the nearby part, which decrease during an overlap.
	var overlapStart, previousNearby float64
	for distance := 0.0; distance < l.length(); distance += step {
		offset := subtractPoints(l.interpolate(distance), l.points[0], scale)
		current := cell{int(math.Floor(offset.x / overlapCellMeters)), int(math.Floor(offset.y / overlapCellMeters))}
		if _, isVisited := firstDistances[current]; !isVisited {
			firstDistances[current] = distance
		}
		nearby := findEarliestNearby(firstDistances, current)
		isSeparate := distance-nearby >= minOverlapSeparationMeters
		if !isSeparate || nearby > overlapStart || previousNearby-nearby > maxOverlapJumpMeters {
			overlapStart = nearby
		}
		if overlapStart-nearby > min(maxOverlapMeters, l.length()/4) {
			return l.interpolate(overlapStart), true
		}
		previousNearby = nearby
	}
	return point{}, false
}

// findEarliestNearby returns the distance at which the line first entered center or a cell around it.
func findEarliestNearby(firstDistances map[cell]float64, center cell) float64 {
	earliest := math.Inf(1)
	for x := center.x - 1; x <= center.x+1; x++ {
		for y := center.y - 1; y <= center.y+1; y++ {
			if distance, isVisited := firstDistances[cell{x, y}]; isVisited {
				earliest = min(earliest, distance)
			}
		}
	}
	return earliest
}

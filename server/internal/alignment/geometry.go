package alignment

import (
	"math"
	"slices"

	"tramo/server/internal/model"
)

const maxOutlineSegmentCount = 500

type point struct{ lat, lng float64 }

// vector is in meters east and north.
type vector struct{ x, y float64 }

func (p point) isValid() bool {
	return math.Abs(p.lat) <= 90 && math.Abs(p.lng) <= 180
}

// toPosition rounds to about a centimeter.
func (p point) toPosition() model.Position {
	return model.Position{Lat: roundTo(p.lat, 7), Lng: roundTo(p.lng, 7)}
}

func roundTo(value float64, decimals int) float64 {
	return math.Round(value*math.Pow10(decimals)) / math.Pow10(decimals)
}

// getMetersPerDegree returns the scale of the WGS 84 ellipsoid at lat.
func getMetersPerDegree(lat float64) vector {
	radians := lat * math.Pi / 180
	return vector{
		x: 111_412.84*math.Cos(radians) - 93.5*math.Cos(3*radians),
		y: 111_132.92 - 559.82*math.Cos(2*radians) + 1.175*math.Cos(4*radians),
	}
}

func subtractPoints(to, from point, scale vector) vector {
	return vector{x: (to.lng - from.lng) * scale.x, y: (to.lat - from.lat) * scale.y}
}

func getVector(from, to point) vector {
	return subtractPoints(to, from, getMetersPerDegree((from.lat+to.lat)/2))
}

func (v vector) dot(other vector) float64 {
	return v.x*other.x + v.y*other.y
}

func (v vector) length() float64 {
	return math.Sqrt(v.dot(v))
}

// cosineTo returns the cosine of the angle between v and other.
func (v vector) cosineTo(other vector) float64 {
	return v.dot(other) / (v.length() * other.length())
}

type polyline struct {
	points []point
	// distances holds the meters from the first point to each point.
	distances []float64
}

func newPolyline(points []point) polyline {
	distances := make([]float64, len(points))
	for index := 1; index < len(points); index++ {
		distances[index] = distances[index-1] + getVector(points[index-1], points[index]).length()
	}
	return polyline{points: points, distances: distances}
}

func (l polyline) length() float64 {
	return l.distances[len(l.distances)-1]
}

func (l polyline) reversed() polyline {
	points := slices.Clone(l.points)
	slices.Reverse(points)
	return newPolyline(points)
}

// interpolate returns the point at distance, clamped to the ends of the line.
func (l polyline) interpolate(distance float64) point {
	index, _ := slices.BinarySearch(l.distances, min(distance, l.length()))
	if index == 0 {
		return l.points[0]
	}
	from, to := l.points[index-1], l.points[index]
	fraction := min((distance-l.distances[index-1])/(l.distances[index]-l.distances[index-1]), 1)
	return point{lat: from.lat + fraction*(to.lat-from.lat), lng: from.lng + fraction*(to.lng-from.lng)}
}

// project returns the distance along the line of its nearest point within maxOffset meters of p.
func (l polyline) project(p point, maxOffset float64) (distance float64, isFound bool) {
	scale := getMetersPerDegree(p.lat)
	for index := 0; index < len(l.points)-1; index++ {
		origin := subtractPoints(l.points[index], p, scale)
		// The line cannot come within maxOffset before it covers the excess. Half of it is skipped,
		// because scale is exact only near p.
		if excess := origin.length() - maxOffset; excess > 2*(l.distances[index+1]-l.distances[index]) {
			nextIndex, _ := slices.BinarySearch(l.distances, l.distances[index]+excess/2)
			index = max(index, nextIndex-2)
			continue
		}
		segment := subtractPoints(l.points[index+1], l.points[index], scale)
		fraction := min(max(-origin.dot(segment)/segment.dot(segment), 0), 1)
		offset := vector{x: origin.x + fraction*segment.x, y: origin.y + fraction*segment.y}.length()
		if offset < maxOffset {
			maxOffset, isFound = offset, true
			distance = min(l.distances[index]+fraction*(l.distances[index+1]-l.distances[index]), l.length())
		}
	}
	return distance, isFound
}

// buildOutline thins the line for drawing.
func (l polyline) buildOutline() []model.Position {
	var outline []model.Position
	nextDistance := 0.0
	for index, p := range l.points {
		if l.distances[index] >= nextDistance || index == len(l.points)-1 {
			outline = append(outline, p.toPosition())
			nextDistance = l.distances[index] + l.length()/maxOutlineSegmentCount
		}
	}
	return outline
}

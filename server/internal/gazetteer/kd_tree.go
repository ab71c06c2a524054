package gazetteer

import (
	"math"

	"rimeline/server/internal/geo"
)

const maxLeafSize = 48

// vector is a point in Earth-centred space. The straight-line distance between unit vectors grows
// with the great-circle distance, so the poles and the antimeridian need no special case.
type vector [3]float64

func toUnitVector(position geo.Position) vector {
	sinLat, cosLat := math.Sincos(position.Lat * math.Pi / 180)
	sinLon, cosLon := math.Sincos(position.Lon * math.Pi / 180)
	return vector{cosLat * cosLon, cosLat * sinLon, sinLat}
}

func getSquaredDistance(a, b vector) float64 {
	x, y, z := a[0]-b[0], a[1]-b[1], a[2]-b[2]
	return x*x + y*y + z*z
}

type treePoint struct {
	vector     vector
	placeIndex int32
}

// treeNode is a node of a k-d tree: a bounding box with either points or two children.
type treeNode struct {
	minCorner, maxCorner vector
	points               []treePoint
	left, right          *treeNode
}

type neighbor struct {
	placeIndex      int32
	squaredDistance float64
}

// buildTree reorders and retains points, which must not be empty.
func buildTree(points []treePoint) *treeNode {
	minCorner, maxCorner := points[0].vector, points[0].vector
	for _, point := range points {
		for axis, value := range point.vector {
			minCorner[axis], maxCorner[axis] = min(minCorner[axis], value), max(maxCorner[axis], value)
		}
	}
	node := &treeNode{minCorner: minCorner, maxCorner: maxCorner}
	leftCount := 0
	if len(points) > maxLeafSize {
		leftCount = node.partitionPoints(points)
	}
	if leftCount == 0 {
		node.points = points
	} else {
		node.left, node.right = buildTree(points[:leftCount]), buildTree(points[leftCount:])
	}
	return node
}

// partitionPoints moves the points below the middle of the box's longest axis to the front.
func (n *treeNode) partitionPoints(points []treePoint) (leftCount int) {
	longestAxis := 0
	for axis := range n.minCorner {
		if n.maxCorner[axis]-n.minCorner[axis] > n.maxCorner[longestAxis]-n.minCorner[longestAxis] {
			longestAxis = axis
		}
	}
	middle := (n.minCorner[longestAxis] + n.maxCorner[longestAxis]) / 2
	for index := range points {
		if points[index].vector[longestAxis] < middle {
			points[index], points[leftCount] = points[leftCount], points[index]
			leftCount++
		}
	}
	return leftCount
}

func (n *treeNode) findNearest(position geo.Position) (placeIndex int32) {
	nearest := neighbor{squaredDistance: math.Inf(1)}
	n.updateNearest(toUnitVector(position), &nearest)
	return nearest.placeIndex
}

func (n *treeNode) updateNearest(target vector, nearest *neighbor) {
	if n.getSquaredBoxDistance(target) >= nearest.squaredDistance {
		return
	}
	if n.left == nil {
		for _, point := range n.points {
			if distance := getSquaredDistance(point.vector, target); distance < nearest.squaredDistance {
				*nearest = neighbor{point.placeIndex, distance}
			}
		}
		return
	}
	first, second := n.left, n.right
	if second.getSquaredBoxDistance(target) < first.getSquaredBoxDistance(target) {
		first, second = second, first
	}
	first.updateNearest(target, nearest)
	second.updateNearest(target, nearest)
}

func (n *treeNode) getSquaredBoxDistance(target vector) float64 {
	var clamped vector
	for axis, value := range target {
		clamped[axis] = min(max(value, n.minCorner[axis]), n.maxCorner[axis])
	}
	return getSquaredDistance(clamped, target)
}

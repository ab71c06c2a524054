package postgres

import (
	"math"

	"rimeline/server/internal/geo"
)

// Observations are indexed by a grid of cubes in Earth-centred Cartesian space. Unlike a grid of
// latitudes and longitudes, it has no discontinuity at the antimeridian or the poles.
//
// Cell numbers are stored, so changing these constants requires a migration.
const (
	gridEdgeKm       = 20
	gridCellsPerAxis = 1000
)

// GetGridCell returns the value of the grid_cell column for position.
func GetGridCell(position geo.Position) int32 {
	x, y, z := toGridCoordinates(position)
	return encodeGridCell(x, y, z)
}

// listNearbyGridCells returns the cells that contain every point within gridEdgeKm / 2 of position.
func listNearbyGridCells(position geo.Position) []int32 {
	x, y, z := toGridCoordinates(position)
	offsets := [...]float64{-0.5, 0.5}
	cells := make([]int32, 0, 8)
	for _, offsetX := range offsets {
		for _, offsetY := range offsets {
			for _, offsetZ := range offsets {
				cells = append(cells, encodeGridCell(x+offsetX, y+offsetY, z+offsetZ))
			}
		}
	}
	return cells
}

// toGridCoordinates returns Cartesian coordinates in units of gridEdgeKm.
func toGridCoordinates(position geo.Position) (x, y, z float64) {
	const radius = geo.EarthRadiusKm / gridEdgeKm
	sinLat, cosLat := math.Sincos(position.Lat * math.Pi / 180)
	sinLon, cosLon := math.Sincos(position.Lon * math.Pi / 180)
	return radius * cosLat * cosLon, radius * cosLat * sinLon, radius * sinLat
}

func encodeGridCell(x, y, z float64) int32 {
	var cell int32
	for _, coordinate := range [...]float64{x, y, z} {
		cell = cell*gridCellsPerAxis + int32(math.Floor(coordinate)) + gridCellsPerAxis/2
	}
	return cell
}

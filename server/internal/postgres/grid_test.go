package postgres

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/rapidtest"
	"rimeline/server/internal/surface"
)

func TestMain(m *testing.M) { rapidtest.RunWithFixedSeed(m) }

func computeDestination(start geo.Position, bearingRadians, distanceKm float64) geo.Position {
	const degreesPerRadian = 180 / math.Pi
	sinLat, cosLat := math.Sincos(start.Lat / degreesPerRadian)
	sinAngle, cosAngle := math.Sincos(distanceKm / geo.EarthRadiusKm)
	sinBearing, cosBearing := math.Sincos(bearingRadians)
	return geo.Position{
		Lat: math.Asin(max(-1, min(1, sinLat*cosAngle+cosLat*sinAngle*cosBearing))) * degreesPerRadian,
		Lon: start.Lon + math.Atan2(sinAngle*sinBearing, cosLat*cosAngle-sinLat*sinAngle*cosBearing)*degreesPerRadian,
	}
}

func TestNearbyGridCellsCoverTheObservationRadius(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		centre := geo.Position{Lat: rapid.Float64Range(-90, 90).Draw(t, "lat"), Lon: rapid.Float64Range(-180, 180).Draw(t, "lon")}
		cells := listNearbyGridCells(centre)

		for bearingRadians := 0.0; bearingRadians < 2*math.Pi; bearingRadians += 0.1 {
			assert.Contains(t, cells, GetGridCell(computeDestination(centre, bearingRadians, surface.ObservationRadiusKm)))
		}
	})
}

func TestGridCellNumbersMatchThoseInExistingDatabases(t *testing.T) {
	t.Parallel()

	assert.Equal(t, int32(652_526_778), GetGridCell(geo.Position{Lat: 61, Lon: 10}))
	assert.Equal(t, int32(304_672_317), GetGridCell(geo.Position{Lat: -34.92, Lon: 138.6}))
}

package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/geo"
)

func TestDistanceKm(t *testing.T) {
	testCases := []struct {
		name       string
		from, to   geo.Position
		expectedKm float64
	}{
		{"same position", geo.Position{Lat: 61, Lon: 10}, geo.Position{Lat: 61, Lon: 10}, 0},
		{"one degree of latitude", geo.Position{Lat: 60}, geo.Position{Lat: 61}, 111.195},
		{"across the antimeridian", geo.Position{Lon: 179.5}, geo.Position{Lon: -179.5}, 111.195},
		{"across the pole", geo.Position{Lat: 89.5}, geo.Position{Lat: 89.5, Lon: 180}, 111.195},
		{"antipodes", geo.Position{}, geo.Position{Lon: 180}, 20015.114},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedKm, geo.DistanceKm(testCase.from, testCase.to), 0.001)
		})
	}
}

package gazetteer

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/geo"
)

func TestNearestReturnsThePlaceAndItsDistance(t *testing.T) {
	const kmPerDegree = 111.195
	index := loadIndex(t)
	expected := index.Search("Yellowknife")[0]

	entry, distanceKm := index.FindNearest(geo.Position{Lat: expected.Position.Lat + 0.1, Lon: expected.Position.Lon})

	assert.Equal(t, expected, entry)
	assert.InDelta(t, 0.1*kmPerDegree, distanceKm, 0.001)
}

func TestNearestAgreesWithALinearScan(t *testing.T) {
	index := loadIndex(t)
	positions := []geo.Position{
		{Lat: 90},
		{Lat: -90},
		{},
		{Lat: -48.88, Lon: -123.39},
		{Lat: -16.5, Lon: 180},
		{Lat: -16.5, Lon: -180},
		{Lat: 66.3, Lon: 179.99},
		{Lat: 64.7, Lon: -179.99},
	}
	random := rand.New(rand.NewPCG(1, 2))
	for range 10 {
		town := index.places[random.IntN(len(index.places))].position
		positions = append(positions,
			geo.Position{Lat: random.Float64()*180 - 90, Lon: random.Float64()*360 - 180},
			geo.Position{Lat: town.Lat + 0.05, Lon: town.Lon - 0.05},
		)
	}
	for _, position := range positions {
		expectedKm := math.Inf(1)
		for _, place := range index.places {
			expectedKm = min(expectedKm, geo.DistanceKm(position, place.position))
		}

		_, distanceKm := index.FindNearest(position)

		assert.InDelta(t, expectedKm, distanceKm, 1e-6, "position %v", position)
	}
}

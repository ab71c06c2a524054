package surface

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/geo"
)

func TestSolarElevation(t *testing.T) {
	tests := []struct {
		name        string
		position    geo.Position
		time        string
		expectedDeg float64
	}{
		{"noon at the June solstice", geo.Position{Lat: 60, Lon: 0}, "2026-06-21T12:00:00Z", 90 - 60 + 23.44},
		{"noon at the December solstice, east", geo.Position{Lat: 60, Lon: 30}, "2026-12-21T10:00:00Z", 90 - 60 - 23.44},
		{"midnight sun, west", geo.Position{Lat: -80, Lon: -90}, "2026-12-21T06:00:00Z", 23.44 - 10},
		{"pole at the equinox", geo.Position{Lat: 90, Lon: 0}, "2026-03-20T15:00:00Z", 0},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			instant, err := time.Parse(time.RFC3339, test.time)
			require.NoError(t, err)

			assert.InDelta(t, test.expectedDeg, computeSolarElevationDeg(test.position, instant.Unix()), 0.1)
		})
	}
}

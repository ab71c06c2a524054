package gazetteer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/geo"
)

func TestSearchReturnsPastedCoordinatesExactly(t *testing.T) {
	for expected, queries := range map[geo.Position][]string{
		{Lat: 61.125, Lon: 10.51}: {
			"61.125, 10.51", "61.125,10.51", "61.125 10.51", "61.125\t10.51", "61.125/10.51", "+61.125 +10.51",
			"61,125; 10,51", "61,125 10,51", "61,125, 10,51", "61,125,10,51", "６１．１２５，１０．５１",
			"(61.125, 10.51)", "[61.125, 10.51]", "\u202a61.125,\u00a010.51\u202c", "61.125, 10.51, 180",
			"61.125N10.51E", "61.125° n, 10.51° e", "N61.125 E10.51", "10.51E 61.125N", "61,125° N 10,51° Ø",
			"lat: 61.125, lon: 10.51", "lng=10.51 lat=61.125",
			`61°7'30"N 10°30'36"E`, "61º 07′ 30″ N, 10º 30′ 36″ E", "61°7’30,0”N 10°30’36,0”E", `61°7'30" 10°30'36"`,
			"N 61° 07.5' E 010° 30.6'", "61 7 30 N 10 30 36 E", "61:07:30N 10:30:36E",
			"geo:61.125,10.51", "geo:61.125,10.51,180;u=35", "geo:0,0?q=61.125,10.51(Depot)",
			"https://maps.example/@61.125,10.51,12z", "https://maps.example/?ll=61.125%2C10.51",
		},
		{Lat: -41.15, Lon: -71.3}: {
			"-41.15, -71.3", "−41.15, −71.3", "–41,15 –71,3", "41.15 S 71.3 W", "-41.15 S, -71.3 W",
			"41.15 south, 71.3 west", "S41°9' W71°18'", "-41°9', -71°18'", "geo:-41.15,-71.3",
		},
		{Lat: -0.5, Lon: -0.25}: {"-0°30', -0°15'"},
		{Lat: 61, Lon: 10}:      {"61,10", "61 10", "61°N 10°E"},
		{Lat: -90, Lon: 180}:    {"-90, 180"},
		{}:                      {"0, 0"},
	} {
		for _, query := range queries {
			t.Run(query, func(t *testing.T) {
				entries := loadIndex(t).Search(query)

				require.Len(t, entries, 1)
				assert.InDelta(t, expected.Lat, entries[0].Position.Lat, 1e-9)
				assert.InDelta(t, expected.Lon, entries[0].Position.Lon, 1e-9)
			})
		}
	}
}

func TestSearchNamesCoordinatesAfterTheNearestPlace(t *testing.T) {
	assertFirstResults(t, map[string]string{"61.12, 10.47": "Lillehammer, Innlandet, Norway"})
}

func TestSearchReturnsNothingForInvalidCoordinates(t *testing.T) {
	for _, query := range []string{
		"90.01, 10", "45, -180.5", "151.21, -33.87", "91°N 10°E", "N 95, E 10", "lat 95, lon 10", "geo:95,10",
		"61°75'N 10°E", "N 61°75', E 10°", "61.5°30'N 10°E", "61N 10S", "47,26° N, 11,39° O",
		"61.125", "61.125,", "61.1253 N", "N 61.1253", "N61.1253, 10.51", "1e3, 5", "geo:0,0?q=Storgata",
	} {
		assert.Empty(t, loadIndex(t).Search(query), "query %q", query)
	}
}

package surface_test

import (
	"testing"

	"rimeline/server/internal/surface"
)

func TestMemoNeverChangesTheResult(t *testing.T) {
	weather := newWinterScenario().weather
	observed := newWinterScenario().observe(12, surface.StateIce, withTemp(-8), withDepth(12)).options
	otherWeather := newFrozenScenario().weather
	plain := surface.Options{Now: toTime(12), Position: spot}
	var memo surface.Memo

	for _, call := range []struct {
		name    string
		weather *surface.Weather
		options surface.Options
	}{
		{"observed, filling the memo", &weather, observed},
		{"observed, from the memo", &weather, observed},
		{"plain after observed", &weather, plain},
		{"refined", &weather, surface.Options{Now: toTime(12), Position: spot, ExactElevationM: new(900.0)}},
		{"plain after refined", &weather, plain},
		{"other weather", &otherWeather, plain},
		{"next day", &otherWeather, surface.Options{Now: toTime(36), Position: spot}},
	} {
		t.Run(call.name, func(t *testing.T) {
			expected := surface.Compute(call.weather, call.options)
			call.options.Memo = &memo

			actual := surface.Compute(call.weather, call.options)

			assertEqualValues(t, expected.Steps, actual.Steps)
			assertEqualValues(t, expected.Hazards, actual.Hazards)
		})
	}
}

package surface_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/surface"
)

func findStepIndexes(forecast surface.Forecast, matches func(surface.Step) bool) []int {
	var indexes []int
	for index, step := range forecast.Steps {
		if matches(step) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

func TestMeasuredTemperature(t *testing.T) {
	at300M := func(o *surface.Observation) { o.ElevationM = new(300.0) }
	tests := []struct {
		name         string
		observations [][]observationChange
		expectedC    float64
	}{
		{"within 0.5 km", [][]observationChange{{withTemp(0), withDistance(0.5)}}, 0},
		{"half weight at 5.25 km", [][]observationChange{{withTemp(1), withDistance(5.25)}}, 3},
		{"at most 10 °C colder", [][]observationChange{{withTemp(-40)}}, -5},
		{"at most 10 °C warmer", [][]observationChange{{withTemp(40)}}, 15},
		{"measured 200 m higher", [][]observationChange{{withTemp(1), at300M}}, 2.3},
		{"mean of two users", [][]observationChange{{withTemp(1)}, {withTemp(3), withOtherUser(1)}}, 2},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			s := newScenario()
			for _, changes := range test.observations {
				s.observe(10, surface.StateDry, changes...)
			}

			assertEqualValues(t, test.expectedC, s.computeStep(3).SurfaceTempC)
		})
	}
}

func TestTemperatureIsComparedWithTheFirstRowAfterIt(t *testing.T) {
	step := newScenario().setHour(11, func(h *surface.Hour) { h.GroundTempC = 8 }).
		observe(10, surface.StateDry, withTemp(6)).computeStep(3)

	assertEqualValues(t, 3, step.SurfaceTempMinC)
}

func TestTemperatureOffsetDecaysLinearlyFromTheEndOfItsStep(t *testing.T) {
	steps := newScenario().observe(9, surface.StateDry, withTemp(14)).compute().Steps

	// The offset of 9 °C falls by 0.2 °C in each of the 45 hours from 12:00.
	for index, expectedC := range map[int]float64{2: 5, 3: 14, 4: 13.6, 11: 9.4, 18: 5.2, 19: 5} {
		assertEqualValues(t, expectedC, steps[index].SurfaceTempC)
	}
}

func TestTemperatureMeasuredInSunshineCountsLessAtNight(t *testing.T) {
	steps := newFrozenScenario().
		setAll(func(h *surface.Hour) { h.ShortwaveWPerM2 = 0 }).
		setHours(10, 12, func(h *surface.Hour) { h.ShortwaveWPerM2 = 400 }).
		observe(9, surface.StateDry, withTemp(4)).
		compute().Steps

	assertEqualValues(t, 4, steps[3].SurfaceTempC)
	assertEqualValues(t, -4.1, steps[7].SurfaceTempC) // −5 + 6.8 × e⁻²
}

func TestReportedDepthIsWeightedByDistance(t *testing.T) {
	for distanceKm, expectedCm := range map[float64]float64{0: 12, 5.25: 16} {
		step := newFrozenScenario().setAll(func(h *surface.Hour) { h.SnowDepthM = 0.2 }).
			observe(10, surface.StateSnow, withDepth(12), withDistance(distanceKm)).computeStep(3)

		assertEqualValues(t, expectedCm, step.SnowDepthCm)
	}
}

func TestReportedDepthDecaysLinearly(t *testing.T) {
	steps := newFrozenScenario().observe(9, surface.StateSnow, withDepth(45)).compute().Steps

	for index, expectedCm := range map[int]float64{2: 0, 3: 45, 4: 42, 5: 39, 17: 3, 18: 0} {
		assertEqualValues(t, expectedCm, steps[index].SnowDepthCm)
	}
}

func TestReportedDepthMelts(t *testing.T) {
	step := newScenario().observe(9, surface.StateSnow, withDepth(12)).computeStep(4)

	assertEqualValues(t, 6.3, step.SnowDepthCm) // (12 − 0.7 × 7.5) × 42/45
}

func TestReportedStateSetsWaterAndRoadSnow(t *testing.T) {
	newSnowyScenario := func(rainMm float64) *scenario {
		return newFrozenScenario().setHour(9, func(h *surface.Hour) { h.PrecipMm, h.SnowfallCm = 1+rainMm, 0.7 })
	}
	tests := []struct {
		name                    string
		scenario                *scenario
		reported, expectedState surface.State
		expectedWaterMm         float64
	}{
		{"dry clears both", newSnowyScenario(0.4), surface.StateDry, surface.StateDry, 0},
		{"wet adds water", newScenario(), surface.StateWet, surface.StateWet, 0.3},
		{"wet keeps more water", newSnowyScenario(0.4), surface.StateWet, surface.StateIce, 0.4},
		{"slush adds both", newScenario(), surface.StateSlush, surface.StateSlush, 0.5},
		{"snow adds no water", newFrozenScenario(), surface.StateSnow, surface.StateSnow, 0},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := test.scenario.observe(11.5, test.reported).computeStep(3)

			assert.Equal(t, test.expectedState, step.SurfaceState)
			assertEqualValues(t, test.expectedWaterMm, step.SurfaceWaterMm)
		})
	}
}

func TestDryReportKeepsRainThatFallsLaterInItsStep(t *testing.T) {
	step := newFrozenScenario().setHours(10, 11, func(h *surface.Hour) { h.PrecipMm = 0.2 }).
		observe(9.5, surface.StateDry).computeStep(3)

	assertEqualValues(t, 0.2, step.SurfaceWaterMm)
}

func TestIceIsForcedOnEveryStepThatOverlapsThreeHours(t *testing.T) {
	isBlackIce := func(step surface.Step) bool { return step.IceLevel == surface.IceBlack }
	for observedHours, expectedSteps := range map[float64][]int{9: {3}, 9.0001: {3, 4}, 11.99: {3, 4}, -1: {0}, -3: nil} {
		forecast := newScenario().observe(observedHours, surface.StateIce, withDistance(9)).compute()

		assert.Equal(t, expectedSteps, findStepIndexes(forecast, isBlackIce), "observed at %g h", observedHours)
	}
}

func TestForcedFrostOutlastsALaterDryReport(t *testing.T) {
	step := newScenario().observe(10, surface.StateFrost).observe(11, surface.StateDry).computeStep(4)

	assert.Equal(t, surface.StateFrost, step.SurfaceState)
	assert.Equal(t, []surface.Alert{surface.AlertFrost}, step.Alerts)
}

func TestOnlyTheCallerRemovesAWarning(t *testing.T) {
	tests := []struct {
		change        func(*surface.Hour)
		expectedState surface.State
		expectedIce   surface.IceLevel
	}{
		{func(h *surface.Hour) { h.AirTempC, h.PrecipMm = 2, 0.3 }, surface.StateIce, surface.IceLocal},
		{func(h *surface.Hour) { h.DewPointC = -4 }, surface.StateFrost, surface.IceNone},
		{func(h *surface.Hour) { h.PrecipMm, h.SnowfallCm = 1, 0.7 }, surface.StateSnow, surface.IceNone},
	}
	for _, test := range tests {
		t.Run(string(test.expectedState), func(t *testing.T) {
			own := newFrozenScenario().setHours(9, 12, test.change).
				observe(11.5, surface.StateDry, withTemp(-2)).computeStep(3)
			shared := newFrozenScenario().setHours(9, 12, test.change).
				observe(11.5, surface.StateDry, withTemp(-2), withOtherUser(1)).computeStep(3)

			assert.Contains(t, []surface.State{surface.StateDry, surface.StateWet}, own.SurfaceState)
			assert.Equal(t, test.expectedState, shared.SurfaceState)
			assert.Equal(t, test.expectedIce, shared.IceLevel)
		})
	}
}

func TestAdjustedSteps(t *testing.T) {
	tests := []struct {
		name     string
		scenario *scenario
		expected []int
	}{
		{"no observation", newScenario(), nil},
		{"its own step, although nothing changes", newScenario().observe(10, surface.StateDry), []int{3}},
		{"later steps whose values change", newScenario().observe(9, surface.StateWet), []int{3, 4, 5, 6}},
		{
			"forced steps, although nothing changes",
			newFrozenScenario().setHour(1, func(h *surface.Hour) { h.PrecipMm = 0.3 }).observe(10, surface.StateIce),
			[]int{3, 4},
		},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			adjusted := findStepIndexes(test.scenario.compute(), func(step surface.Step) bool { return step.ObservationAdjusted })

			assert.Equal(t, test.expected, adjusted)
		})
	}
}

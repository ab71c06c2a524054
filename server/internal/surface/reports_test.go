package surface_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/surface"
)

func TestObservationsApplyByAgeAndDistance(t *testing.T) {
	tests := []struct {
		name          string
		ageHours      float64
		change        observationChange
		expectedCount int
	}{
		{"own, 48 h old", 48, withDistance(0), 1},
		{"own, older", 48.01, withDistance(0), 0},
		{"another user's, 6 h old", 6, withOtherUser(1), 1},
		{"another user's, older", 6.01, withOtherUser(1), 0},
		{"from a clock that runs ahead", -0.08, withOtherUser(1), 1},
		{"within 10 km", 1, withDistance(9.99), 1},
		{"beyond 10 km", 1, withDistance(10.01), 0},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			s := newScenario().observe(-test.ageHours, surface.StateIce, test.change)
			s.options.Now, s.weather.Hours = midnight, s.weather.Hours[pastHourCount:]

			assert.Equal(t, test.expectedCount, s.compute().ObservationCount)
		})
	}
}

func TestLatestObservationIsTheNewestApplied(t *testing.T) {
	s := newScenario().observe(11, surface.StateWet).observe(9, surface.StateDry).observe(12, surface.StateIce, withDistance(11))

	assert.Equal(t, new(toTime(11)), s.compute().LatestObservationAt)
	assert.Nil(t, newScenario().compute().LatestObservationAt)
}

func TestNewerValuesReplaceTheSameUsersOlderOnes(t *testing.T) {
	steps := newFrozenScenario().
		observe(10, surface.StateDry, withTemp(-6), withDepth(2)).
		observe(4, surface.StateSnow, withTemp(-12), withDepth(30)).
		compute().Steps

	assertEqualValues(t, []float64{-5, 0}, []float64{steps[1].SurfaceTempC, steps[1].SnowDepthCm})
	assert.Equal(t, surface.StateDry, steps[1].SurfaceState)
	assertEqualValues(t, []float64{-6, 2}, []float64{steps[3].SurfaceTempC, steps[3].SnowDepthCm})
}

func TestNewerReportWithoutValuesKeepsTheOlderValues(t *testing.T) {
	step := newFrozenScenario().
		observe(10, surface.StateSnow, withTemp(-8), withDepth(12)).
		observe(11, surface.StateSnow).
		computeStep(3)

	assertEqualValues(t, []float64{-8, 12}, []float64{step.SurfaceTempC, step.SnowDepthCm})
}

func TestLaterElementIsNewerAtEqualTimes(t *testing.T) {
	step := newFrozenScenario().observe(10, surface.StateSnow, withDepth(5)).observe(10, surface.StateSnow, withDepth(8)).computeStep(3)

	assertEqualValues(t, 8, step.SnowDepthCm)
}

func TestComputeLeavesItsInputUnchanged(t *testing.T) {
	s := newWinterScenario().observe(11, surface.StateIce, withTemp(-4)).observe(9, surface.StateSnow, withTemp(1))
	s.options.ExactElevationM = new(500.0)
	hours, observations := slices.Clone(s.weather.Hours), slices.Clone(s.options.Observations)

	s.compute()

	assert.Equal(t, hours, s.weather.Hours)
	assert.Equal(t, observations, s.options.Observations)
}

package surface_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/surface"
)

func TestNoHazardGivesAnEmptyList(t *testing.T) {
	assert.Equal(t, []surface.HazardPeriod{}, newScenario().compute().Hazards)
}

func TestPeriodHasItsHoursWorstLevelAndLowestTemperature(t *testing.T) {
	hazards := newScenario().
		setHours(3, 9, func(h *surface.Hour) { h.GroundTempC, h.PrecipMm = 0.5, 0.3 }).
		setHour(6, func(h *surface.Hour) { h.GroundTempC = -2.34 }).
		compute().Hazards

	assert.Equal(t, []surface.HazardPeriod{{
		Type: surface.HazardIce, IceLevel: surface.IceBlack, StartTime: toTime(2), EndTime: toTime(9),
		MinSurfaceTempC: -2.3, Cause: surface.CauseWetRoad,
	}}, hazards)
}

func TestPeriodsOverlapAndStayWithinTheSteps(t *testing.T) {
	hazards := newFrozenScenario().
		setHours(-10, 5, func(h *surface.Hour) { h.PrecipMm, h.SnowfallCm = 1, 0.7 }).
		setHour(6, func(h *surface.Hour) { h.PrecipMm = 0.3 }).
		compute().Hazards

	require.Len(t, hazards, 2)
	assert.Equal(t, surface.HazardSnow, hazards[0].Type)
	assert.Equal(t, toTime(0), hazards[0].StartTime)
	assert.Equal(t, surface.HazardIce, hazards[1].Type)
	assert.Equal(t, toTime(forecastHourCount), hazards[1].EndTime)
}

func TestFirstPeriodTypeAndCause(t *testing.T) {
	freezingRain := func(h *surface.Hour) { h.PrecipMm = 0.3 }
	tests := []struct {
		name          string
		scenario      *scenario
		expectedType  surface.HazardType
		expectedCause surface.HazardCause
	}{
		{"freezing rain", newFrozenScenario().setHour(1, freezingRain), surface.HazardIce, surface.CauseFreezingRain},
		{
			"dew just above 0 °C", newScenario().setHour(1, func(h *surface.Hour) { h.GroundTempC = 0.5 }),
			surface.HazardIce, surface.CauseCondensation,
		},
		{
			"frost", newScenario().setHour(1, func(h *surface.Hour) { h.GroundTempC = -2 }),
			surface.HazardFrost, surface.CauseCondensation,
		},
		{
			"snowfall", newFrozenScenario().setHour(1, func(h *surface.Hour) { h.PrecipMm, h.SnowfallCm = 1, 0.7 }),
			surface.HazardSnow, surface.CauseSnowfall,
		},
		{"reported ice", newScenario().observe(10, surface.StateIce), surface.HazardIce, surface.CauseObservation},
		{"reported frost", newScenario().observe(10, surface.StateFrost), surface.HazardFrost, surface.CauseObservation},
		{"reported snow", newFrozenScenario().observe(10, surface.StateSnow), surface.HazardSnow, surface.CauseObservation},
		{"snow reported yesterday", newFrozenScenario().observe(-2, surface.StateSnow), surface.HazardSnow, surface.CauseObservation},
		{
			"ice that another user reports as dry",
			newFrozenScenario().
				setHour(10, func(h *surface.Hour) { h.AirTempC, h.PrecipMm = 2, 0.3 }).
				observe(9.5, surface.StateDry, withOtherUser(1)),
			surface.HazardIce, surface.CauseWetRoad,
		},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			hazards := test.scenario.compute().Hazards

			require.NotEmpty(t, hazards)
			assert.Equal(t, test.expectedType, hazards[0].Type)
			assert.Equal(t, test.expectedCause, hazards[0].Cause)
		})
	}
}

func TestReportedIceHoldsOnHoursWithoutData(t *testing.T) {
	s := newScenario().observe(9, surface.StateIce, withTemp(-3))
	s.weather.Hours = nil

	forecast := s.compute()

	assert.Equal(t, surface.StateIce, forecast.Steps[3].SurfaceState)
	assertEqualValues(t, []surface.HazardPeriod{{
		Type: surface.HazardIce, IceLevel: surface.IceBlack, StartTime: toTime(9), EndTime: toTime(12),
		MinSurfaceTempC: missing, Cause: surface.CauseObservation,
	}}, forecast.Hazards)
}

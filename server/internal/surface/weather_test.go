package surface_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/surface"
)

func TestPrecipitationPhase(t *testing.T) {
	tests := []struct {
		name                                           string
		precipMm, snowfallCm, airTempC, code, typeCode float64
		expectedType                                   surface.PrecipType
		expectedSnowCm, expectedRainMm                 float64
	}{
		{"none", 0, 0, 5, 66, 0, surface.PrecipNone, 0, 0},
		{"negative amounts", -0.1, -0.07, 5, 0, 0, surface.PrecipNone, 0, 0},
		{"rain", 0.9, 0, 0.1, 61, 1, surface.PrecipRain, 0, 0.9},
		{"heavy snow leaves no liquid", 3.6, 2.52, -2, 75, 5, surface.PrecipSnow, 2.52, 0},
		{"light snow leaves no liquid", 1.4, 0.98, -2, 71, 5, surface.PrecipSnow, 0.98, 0},
		{"trace beside snow", 1.14, 0.7, 1, 71, 5, surface.PrecipSnow, 0.8, 0},
		{"0.15 mm beside snow is rain", 1.15, 0.7, 1, 71, 5, surface.PrecipSnow, 0.7, 0.15},
		{"trace in cold air", 0.1, 0, -13.8, 51, 1, surface.PrecipSnow, 0.07, 0},
		{"trace at −5 °C", 0.1, 0, -5, 51, 1, surface.PrecipFreezingRain, 0, 0.1},
		{"cold trace with a freezing code", 0.1, 0, -13.8, 56, missing, surface.PrecipFreezingRain, 0, 0.1},
		{"cold trace with a freezing type", 0.1, 0, -13.8, 51, 12, surface.PrecipFreezingRain, 0, 0.1},
		{"rain in air at 0 °C", 1.5, 0, 0, 61, 1, surface.PrecipFreezingRain, 0, 1.5},
		{"freezing type in mild air", 1, 0, 2, 61, 3, surface.PrecipFreezingRain, 0, 1},
		{"snow share of 0.2", 1, 0.14, -1, 61, 7, surface.PrecipSleet, 0.14, 0.8},
		{"snow share of 0.8", 1, 0.56, 1, 71, 7, surface.PrecipSleet, 0.56, 0.2},
		{"no snowfall data at 0.5 °C", 1, missing, 0.5, 61, 1, surface.PrecipSnow, 0.7, 0},
		{"no snowfall data at 0.6 °C", 1, missing, 0.6, 61, 1, surface.PrecipRain, 0, 1},
		{"no snowfall data with a freezing code", 1, missing, -2, 67, missing, surface.PrecipFreezingRain, 0, 1},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := newFrozenScenario().
				setAll(func(h *surface.Hour) { h.AirTempC = test.airTempC }).
				setHour(3, func(h *surface.Hour) {
					h.PrecipMm, h.SnowfallCm = test.precipMm, test.snowfallCm
					h.WeatherCode, h.PrecipTypeCode = test.code, test.typeCode
				}).
				computeStep(0)

			assert.Equal(t, test.expectedType, step.PrecipType)
			assertEqualValues(t, test.expectedSnowCm, step.NewSnowCm)
			assert.InDelta(t, test.expectedRainMm, step.SurfaceWaterMm+step.RunoffMm, 1e-9)
		})
	}
}

func TestOneHourOfFreezingRainMarksASnowyStep(t *testing.T) {
	step := newFrozenScenario().
		setHours(1, 2, func(h *surface.Hour) { h.PrecipMm, h.SnowfallCm = 5, 3.5 }).
		setHour(3, func(h *surface.Hour) { h.PrecipMm = 0.2 }).
		computeStep(0)

	assert.Equal(t, surface.PrecipFreezingRain, step.PrecipType)
}

func TestAirTemperatureStandsInForGroundTemperature(t *testing.T) {
	for _, groundTempC := range []float64{missing, -999} {
		step := newScenario().setAll(func(h *surface.Hour) { h.AirTempC, h.GroundTempC = 7, groundTempC }).computeStep(0)

		assertEqualValues(t, 7, step.SurfaceTempC)
	}
}

func TestGroundTemperatureStandsInForAirTemperatureInTheModelOnly(t *testing.T) {
	step := newFrozenScenario().setAll(func(h *surface.Hour) { h.AirTempC, h.PrecipMm = missing, 1 }).computeStep(0)

	assert.Equal(t, surface.PrecipFreezingRain, step.PrecipType)
	assertEqualValues(t, missing, step.AirTempC)
}

func TestNoFrostWithoutADewPoint(t *testing.T) {
	step := newFrozenScenario().setAll(func(h *surface.Hour) { h.DewPointC = missing }).computeStep(0)

	assert.False(t, step.Frost)
	assertEqualValues(t, missing, step.DewDeficitC)
}

func TestWaterCarriesOverSkippedHours(t *testing.T) {
	gaps := map[string]func(*surface.Hour){
		"no temperature":   func(h *surface.Hour) { h.AirTempC, h.GroundTempC = missing, missing },
		"no precipitation": func(h *surface.Hour) { h.GroundTempC, h.PrecipMm = 20, missing },
	}
	for name, gap := range gaps {
		t.Run(name, func(t *testing.T) {
			steps := newFrozenScenario().setHour(0, func(h *surface.Hour) { h.PrecipMm = 0.3 }).setHours(1, 3, gap).compute().Steps

			assert.Equal(t, surface.StateUnknown, steps[0].SurfaceState)
			assertEqualValues(t, 0.3, steps[1].SurfaceWaterMm)
		})
	}
}

func TestRefineAppliesTheLapseRateToEveryTemperature(t *testing.T) {
	s := newScenario()
	s.options.ExactElevationM = new(1100.0)

	step := s.computeStep(0)

	assertEqualValues(t, []float64{-1.5, -1.5, -1.5}, []float64{step.SurfaceTempC, step.AirTempC, step.DewPointC})
	assert.True(t, step.Frost)
}

func TestRefineNeedsBothElevations(t *testing.T) {
	tests := []struct {
		name                         string
		responseM, exactM, expectedM *float64
		expectedRefined              bool
		expectedTempC                float64
	}{
		{"sea level", new(200.0), new(0.0), new(0.0), true, 6.3},
		{"equal elevations", new(1200.0), new(1200.0), new(1200.0), true, 5},
		{"no exact elevation", new(200.0), nil, new(200.0), false, 5},
		{"no response elevation", nil, new(900.0), nil, false, 5},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			s := newScenario()
			s.weather.ElevationM, s.options.ExactElevationM = test.responseM, test.exactM

			forecast := s.compute()

			assert.Equal(t, test.expectedRefined, forecast.Refined)
			assert.Equal(t, test.expectedM, forecast.ElevationM)
			assertEqualValues(t, test.expectedTempC, forecast.Steps[0].SurfaceTempC)
		})
	}
}

package surface_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/surface"
)

func TestFrostIceAndStateThresholds(t *testing.T) {
	tests := []struct {
		name                             string
		surfaceTempC, dewPointC, waterMm float64
		expectedFrost                    bool
		expectedIce                      surface.IceLevel
		expectedState                    surface.State
	}{
		{"frozen and dry", -3, -20, 0, false, surface.IceNone, surface.StateDry},
		{"frozen at the dew point", -3, -3, 0, true, surface.IceNone, surface.StateFrost},
		{"frozen just above the dew point", -3, -3.1, 0, false, surface.IceNone, surface.StateDry},
		{"too little water to freeze", -3, -20, 0.01, false, surface.IceNone, surface.StateWet},
		{"least water for moderate ice", -3, -20, 0.02, false, surface.IceModerate, surface.StateIce},
		{"most water for moderate ice", -3, -20, 0.1, false, surface.IceModerate, surface.StateIce},
		{"least water for black ice", -3, -20, 0.11, false, surface.IceBlack, surface.StateIce},
		{"black ice at exactly 0 °C", 0, -20, 0.3, false, surface.IceBlack, surface.StateIce},
		{"black ice where 0.0 °C is shown", 0.04, -20, 0.3, false, surface.IceBlack, surface.StateIce},
		{"black ice outranks frost", -1, -1, 0.3, true, surface.IceBlack, surface.StateIce},
		{"frost at 0 °C outranks its local ice", 0, 0, 0, true, surface.IceLocal, surface.StateFrost},
		{"moist just above 0 °C", 0.1, -20, 0.3, false, surface.IceLocal, surface.StateIce},
		{"condensation at 1 °C", 1, 1, 0, false, surface.IceLocal, surface.StateIce},
		{"dry at 1 °C", 1, -20, 0, false, surface.IceNone, surface.StateDry},
		{"wet above 1 °C", 1.1, 1.1, 0.3, false, surface.IceNone, surface.StateWet},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := newScenario().
				setAll(func(h *surface.Hour) {
					h.GroundTempC, h.DewPointC, h.WindMs = test.surfaceTempC, test.dewPointC, missing
				}).
				setHour(3, func(h *surface.Hour) { h.PrecipMm = test.waterMm }).
				computeStep(0)

			assert.Equal(t, test.expectedFrost, step.Frost)
			assert.Equal(t, test.expectedIce, step.IceLevel)
			assert.Equal(t, test.expectedState, step.SurfaceState)
		})
	}
}

func TestRainOnAFrozenRoadStaysAsBlackIce(t *testing.T) {
	step := newScenario().
		setHours(1, 3, func(h *surface.Hour) { h.GroundTempC, h.DewPointC, h.WindMs, h.PrecipMm = -1, -1, 8, 0.1 }).
		computeStep(0)

	assertEqualValues(t, -1, step.SurfaceTempC)
	assertEqualValues(t, 0.3, step.SurfaceWaterMm)
	assert.Equal(t, surface.IceBlack, step.IceLevel)
	assert.Equal(t, []surface.Alert{surface.AlertIce, surface.AlertFrost}, step.Alerts)
}

func TestOneFreezingHourMarksAMildStep(t *testing.T) {
	step := newScenario().setHour(2, func(h *surface.Hour) { h.GroundTempC, h.PrecipMm = -1, 0.3 }).computeStep(0)

	assertEqualValues(t, 3, step.SurfaceTempC)
	assertEqualValues(t, -1, step.SurfaceTempMinC)
	assert.Equal(t, surface.IceBlack, step.IceLevel)
}

func TestStepValuesRaiseAnAlertThatNoHourRaises(t *testing.T) {
	forecast := newFrozenScenario().
		setHour(3, func(h *surface.Hour) { h.AirTempC, h.GroundTempC, h.PrecipMm = 2, 2, 0.3 }).
		setHours(4, forecastHourCount, func(h *surface.Hour) { h.GroundTempC = 2 }).
		compute()

	assert.Equal(t, surface.IceBlack, forecast.Steps[0].IceLevel)
	assert.Empty(t, forecast.Hazards)
}

func TestFreezingRainOnAWarmRoadIsLocalIce(t *testing.T) {
	step := newScenario().setHour(1, func(h *surface.Hour) { h.PrecipMm, h.WeatherCode = 1, 66 }).computeStep(0)

	assert.Equal(t, surface.IceLocal, step.IceLevel)
}

func TestAnyFreezingRainOnAFrozenRoadIsBlackIce(t *testing.T) {
	step := newFrozenScenario().setHour(1, func(h *surface.Hour) { h.PrecipMm, h.WeatherCode = 0.01, 61 }).computeStep(0)

	assert.Equal(t, surface.IceBlack, step.IceLevel)
}

func TestRoadIsWetUntilItsWaterIsBelowTheThreshold(t *testing.T) {
	steps := newScenario().setHour(0, func(h *surface.Hour) { h.PrecipMm = 0.2 }).compute().Steps

	assert.Equal(t, surface.StateWet, steps[0].SurfaceState)
	assert.Equal(t, surface.StateDry, steps[1].SurfaceState, "0.2 × 0.7⁵ is under 0.05 mm")
}

func TestHalfOfTheExcessWaterRunsOffEachHour(t *testing.T) {
	step := newFrozenScenario().setHour(2, func(h *surface.Hour) { h.PrecipMm = 4.5 }).computeStep(0)

	assertEqualValues(t, 2+1, step.RunoffMm)
	assertEqualValues(t, 1.5, step.SurfaceWaterMm)
}

func TestEvaporation(t *testing.T) {
	tests := []struct {
		name                                         string
		tempC, dewPointC, windMs, rainMm, expectedMm float64
	}{
		{"traffic alone in saturated air", 5, 5, 4, 1, 0.3},
		{"traffic alone without a dew point", 10, missing, 4, 1, 0.3},
		{"traffic alone without wind", 10, 0, missing, 1, 0.3},
		{"dry air and traffic", 10, 0, 4, 1, 0.45},
		{"sublimation without traffic", -10, -30, 20, 1, 0.2},
		{"condensation adds no water", -5, 0, 4, 1, 0},
		{"at most the water present", 30, 0, 20, 0.2, 0.2},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := newScenario().setHour(3, func(h *surface.Hour) {
				h.AirTempC, h.GroundTempC, h.DewPointC = test.tempC, test.tempC, test.dewPointC
				h.WindMs, h.PrecipMm = test.windMs, test.rainMm
			}).computeStep(0)

			assertEqualValues(t, test.expectedMm, step.EvaporationMm)
		})
	}
}

func TestMelt(t *testing.T) {
	tests := []struct {
		name                                          string
		surfaceTempC, expectedMeltMm, expectedDepthCm float64
		expectedState                                 surface.State
	}{
		{"none at 0 °C", 0, 0, 7, surface.StateSnow},
		{"0.5 mm per degree and hour", 2, 3, 4.9, surface.StateSlush},
		{"at most the snow present", 20, 10, 0, surface.StateWet},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := newFrozenScenario().
				setHour(0, func(h *surface.Hour) { h.PrecipMm, h.SnowfallCm = 10, 7 }).
				setHours(1, 3, func(h *surface.Hour) { h.GroundTempC = test.surfaceTempC }).
				computeStep(0)

			assertEqualValues(t, test.expectedMeltMm, step.MeltMm)
			assertEqualValues(t, test.expectedDepthCm, step.SnowDepthCm)
			assert.Equal(t, test.expectedState, step.SurfaceState)
		})
	}
}

func TestRoadSnowWearsOffWhileTheCoverStays(t *testing.T) {
	steps := newFrozenScenario().setHour(1, func(h *surface.Hour) { h.PrecipMm, h.SnowfallCm = 1, 0.7 }).compute().Steps

	assert.Equal(t, surface.StateSnow, steps[10].SurfaceState, "0.95³¹ is 0.204 mm")
	assert.Equal(t, surface.StateDry, steps[11].SurfaceState)
	assertEqualValues(t, 0.7, steps[11].SnowDepthCm)
}

func TestSnowCoverStartsFromTheFirstProvidedDepth(t *testing.T) {
	tests := []struct {
		name                                      string
		firstDepthM, laterDepthM, expectedDepthCm float64
	}{
		{"later depths are ignored", 0.12, 0.5, 12},
		{"missing depths are passed over", missing, 0.5, 50},
		{"no depth", missing, missing, 0},
		{"negative depth", -0.01, 0.5, 0},
		{"largest plausible depth", 10, 10, 1000},
		{"glacier", 33.33, 0.5, 0},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			s := newFrozenScenario().setAll(func(h *surface.Hour) { h.SnowDepthM = test.laterDepthM })
			s.weather.Hours[0].SnowDepthM = test.firstDepthM

			assertEqualValues(t, test.expectedDepthCm, s.computeStep(0).SnowDepthCm)
		})
	}
}

func TestPastRainFreezesInTheFirstStep(t *testing.T) {
	step := newFrozenScenario().setHour(-95, func(h *surface.Hour) { h.PrecipMm = 0.3 }).computeStep(0)

	assert.Equal(t, surface.IceBlack, step.IceLevel)
}

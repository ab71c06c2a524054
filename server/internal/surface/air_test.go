package surface_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/surface"
)

// computeFirstStep calls change for each of the step's hours, with an index from 0 to 2.
func computeFirstStep(change func(h *surface.Hour, index int)) surface.Step {
	s := newScenario()
	for index := range 3 {
		s.setHour(index+1, func(h *surface.Hour) { change(h, index) })
	}
	return s.computeStep(0)
}

func TestMeans(t *testing.T) {
	tests := []struct {
		name     string
		values   [3]float64
		expected float64
	}{
		{"rounded to 0.1", [3]float64{1, 2, 4}, 2.3},
		{"missing values are left out", [3]float64{1, missing, 4}, 2.5},
		{"half rounds up", [3]float64{1.1, 1.2, missing}, 1.2},
		{"no negative zero", [3]float64{-0.1, 0, 0}, 0},
		{"no value", [3]float64{missing, missing, missing}, missing},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := computeFirstStep(func(h *surface.Hour, index int) {
				value := test.values[index]
				h.AirTempC, h.DewPointC, h.HumidityPct = value, value, value
				h.PressureHpa, h.WindMs, h.CloudCoverPct = value, value, value
			})

			for _, actual := range []float64{
				step.AirTempC, step.DewPointC, step.HumidityPct, step.PressureHpa, step.WindMs, step.CloudCoverPct,
			} {
				assertEqualValues(t, test.expected, actual)
			}
		})
	}
}

func TestVisibilityIsTheMinimum(t *testing.T) {
	for expectedM, valuesM := range map[float64][3]float64{24140: {82340, 24140, missing}, 0: {500, -20, 500}} {
		step := computeFirstStep(func(h *surface.Hour, index int) { h.VisibilityM = valuesM[index] })

		assertEqualValues(t, expectedM, step.VisibilityM)
	}
}

func TestGust(t *testing.T) {
	tests := []struct {
		name           string
		windMs, gustMs [3]float64
		expectedMs     float64
	}{
		{"largest gust", [3]float64{5, 5, 5}, [3]float64{9, 14, 11}, 14},
		{"wind above every gust", [3]float64{5, 22, 5}, [3]float64{15, missing, 15}, 22},
		{"no wind data", [3]float64{missing, missing, missing}, [3]float64{9, 14, 11}, 14},
		{"no gust data", [3]float64{5, 5, 5}, [3]float64{missing, missing, missing}, missing},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := computeFirstStep(func(h *surface.Hour, index int) { h.WindMs, h.GustMs = test.windMs[index], test.gustMs[index] })

			assertEqualValues(t, test.expectedMs, step.GustMs)
		})
	}
}

func TestWindDirection(t *testing.T) {
	tests := []struct {
		name            string
		windMs, degrees [3]float64
		expectedDeg     float64
	}{
		{"across north", [3]float64{5, 5, 5}, [3]float64{350, 360, 10}, 0},
		{"weighted by speed", [3]float64{1, 1, 2}, [3]float64{180, 180, 270}, 225},
		{"calm", [3]float64{0, 0, 0}, [3]float64{80, 90, 100}, 90},
		{"no direction data", [3]float64{5, 5, 5}, [3]float64{missing, missing, missing}, missing},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := computeFirstStep(func(h *surface.Hour, index int) {
				h.WindMs, h.WindDirDeg = test.windMs[index], test.degrees[index]
			})

			assertEqualValues(t, test.expectedDeg, step.WindDirDeg)
		})
	}
}

func TestCloudTypeFromOneHour(t *testing.T) {
	tests := []struct {
		name     string
		change   func(*surface.Hour)
		expected surface.CloudType
	}{
		{"fog code", func(h *surface.Hour) { h.WeatherCode = 48 }, surface.CloudFog},
		{"visibility of 999 m", func(h *surface.Hour) { h.VisibilityM = 999 }, surface.CloudFog},
		{"visibility of 1 km", func(h *surface.Hour) { h.VisibilityM = 1000 }, surface.CloudCumulus},
		{"low visibility in rain", func(h *surface.Hour) { h.VisibilityM, h.PrecipMm = 200, 1 }, surface.CloudCumulus},
		{"thunderstorm code", func(h *surface.Hour) { h.WeatherCode = 95 }, surface.CloudCumulonimbus},
		{"violent shower code", func(h *surface.Hour) { h.WeatherCode = 82 }, surface.CloudCumulonimbus},
		{"CAPE with rain", func(h *surface.Hour) { h.CapeJPerKg, h.PrecipMm = 1000, 1 }, surface.CloudCumulonimbus},
		{"CAPE without rain", func(h *surface.Hour) { h.CapeJPerKg = 3000 }, surface.CloudCumulus},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, newScenario().setHour(2, test.change).computeStep(0).CloudType)
		})
	}
}

func TestCloudTypeFromCover(t *testing.T) {
	tests := []struct {
		name                           string
		coverPct, lowPct, midPct, code float64
		expected                       surface.CloudType
	}{
		{"cover under 15%", 14, missing, missing, 0, surface.CloudClear},
		{"thin lower layers", 15, 19, 19, 1, surface.CloudCirrus},
		{"low layer of 20%", 50, 20, 0, 2, surface.CloudCumulus},
		{"layers under 75%", 100, 74, 74, 3, surface.CloudCumulus},
		{"mid layer of 75%", 100, 0, 75, 3, surface.CloudStratus},
		{"overcast with showers", 100, 100, 100, 80, surface.CloudCumulus},
		{"one layer decides", 100, 80, missing, 3, surface.CloudStratus},
		{"the missing layer decides", 100, 50, missing, 3, ""},
		{"no total cover", missing, 80, 80, 3, ""},
		{"fog needs no cover", missing, missing, missing, 45, surface.CloudFog},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := newScenario().setAll(func(h *surface.Hour) {
				h.CloudCoverPct, h.CloudCoverLowPct, h.CloudCoverMidPct = test.coverPct, test.lowPct, test.midPct
				h.WeatherCode = test.code
			}).computeStep(0)

			assert.Equal(t, test.expected, step.CloudType)
		})
	}
}

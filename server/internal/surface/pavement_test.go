package surface_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/surface"
)

// newNightScenario returns a calm night without end, with every input of the heat balance.
func newNightScenario(cloudCoverPct float64) *scenario {
	return newScenario().setAll(func(h *surface.Hour) {
		h.ShortwaveWPerM2, h.CloudCoverPct, h.DewPointC = 0, cloudCoverPct, 0
	})
}

func TestClearCalmNightCoolsTheRoadBelowTheAir(t *testing.T) {
	step := newNightScenario(100).setHours(-5, 6, func(h *surface.Hour) { h.CloudCoverPct = 0 }).computeStep(1)

	assert.Less(t, step.SurfaceTempC, step.AirTempC-2)
}

func TestCloudAndWindReduceTheCooling(t *testing.T) {
	clearAndCalm := newNightScenario(0).computeStep(0)
	overcast := newNightScenario(100).computeStep(0)
	windy := newNightScenario(0).setAll(func(h *surface.Hour) { h.WindMs = 15 }).computeStep(0)

	assert.Greater(t, overcast.SurfaceTempC, clearAndCalm.SurfaceTempC+1)
	assert.Greater(t, windy.SurfaceTempC, clearAndCalm.SurfaceTempC+1)
}

func TestSunWarmsTheRoadAboveTheAir(t *testing.T) {
	step := newNightScenario(100).setHours(10, 15, func(h *surface.Hour) { h.ShortwaveWPerM2 = 400 }).computeStep(4)

	assert.Greater(t, step.SurfaceTempC, step.AirTempC+3)
}

func TestLowSunWarmsLessThanHighSunOfEqualRadiation(t *testing.T) {
	computeNoonTempC := func(lat float64) float64 {
		s := newNightScenario(100).setHours(10, 12, func(h *surface.Hour) { h.ShortwaveWPerM2 = 400 })
		s.weather.Position.Lat = lat
		return s.computeStep(3).SurfaceTempC
	}
	darkC := newNightScenario(100).computeStep(3).SurfaceTempC

	assert.InDelta(t, 0.55, (computeNoonTempC(62)-darkC)/(computeNoonTempC(-20)-darkC), 0.03)
}

func TestCorrectionIsIncludedInTheSurfaceTemperature(t *testing.T) {
	step := newNightScenario(0).computeStep(0)

	assert.Negative(t, step.PavementCorrectionC)
	assert.InDelta(t, 5+step.PavementCorrectionC, step.SurfaceTempC, 1e-9)
}

func TestPavementReplaces70PercentOfTheGroundTemperature(t *testing.T) {
	reference := newNightScenario(0).computeStep(0)
	warmerGround := newNightScenario(0).setAll(func(h *surface.Hour) { h.GroundTempC += 10 }).computeStep(0)

	assert.InDelta(t, 3, warmerGround.SurfaceTempC-reference.SurfaceTempC, 1e-9)
}

func TestCorrectionIsZeroWithoutOneOfItsInputs(t *testing.T) {
	gaps := map[string]func(*surface.Hour){
		"shortwave":   func(h *surface.Hour) { h.ShortwaveWPerM2 = missing },
		"cloud cover": func(h *surface.Hour) { h.CloudCoverPct = missing },
		"dew point":   func(h *surface.Hour) { h.DewPointC = missing },
		"wind":        func(h *surface.Hour) { h.WindMs = missing },
	}
	for name, gap := range gaps {
		t.Run(name, func(t *testing.T) {
			steps := newNightScenario(0).setHours(1, 3, gap).compute().Steps

			assertEqualValues(t, 0, steps[0].PavementCorrectionC)
			assertEqualValues(t, newNightScenario(0).computeStep(0).PavementCorrectionC, steps[1].PavementCorrectionC)
		})
	}
}

func TestHeatBalanceIsStableInExtremeWeather(t *testing.T) {
	for _, finalC := range []float64{-50, 50} {
		for _, windMs := range []float64{0, 60} {
			t.Run(fmt.Sprintf("jump to %g °C at %g m/s", finalC, windMs), func(t *testing.T) {
				setWeather := func(tempC float64) func(*surface.Hour) {
					return func(h *surface.Hour) { h.AirTempC, h.GroundTempC, h.DewPointC, h.WindMs = tempC, tempC, tempC, windMs }
				}

				steps := newNightScenario(100).setAll(setWeather(-finalC)).setHours(1, forecastHourCount, setWeather(finalC)).compute().Steps

				for index := 1; index < len(steps); index++ {
					changeC := steps[index].SurfaceTempC - steps[index-1].SurfaceTempC
					assert.GreaterOrEqual(t, changeC*finalC, 0.0, "oscillation at step %d", index)
				}
				assert.InDelta(t, finalC, steps[len(steps)-1].SurfaceTempC, 7)
			})
		}
	}
}

package surface_test

import (
	"fmt"
	"math"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/surface"
)

const (
	pastHourCount     = 96
	forecastHourCount = 384
)

var (
	midnight = time.Date(2027, time.January, 8, 0, 0, 0, 0, time.UTC)
	spot     = geo.Position{Lat: 45, Lon: 0}
	missing  = surface.Missing()
	callerID = uuid.UUID{0: 1}
)

// scenario is an input of Compute. Its hours are numbered by their end: hour 1 ends at 01:00 on
// the first day, so step 0 is hours 1 to 3.
type scenario struct {
	weather surface.Weather
	options surface.Options
}

// newScenario returns a dry road at 5 °C in calm, saturated air. Nothing evaporates into that
// air, and without shortwave radiation the surface temperature equals the ground temperature.
func newScenario() *scenario {
	s := &scenario{
		weather: surface.Weather{Position: spot, ElevationM: new(100.0)},
		options: surface.Options{Now: toTime(12), Position: spot},
	}
	for number := -pastHourCount + 1; number <= forecastHourCount; number++ {
		s.weather.Hours = append(s.weather.Hours, surface.Hour{
			EndUnix:  toTime(float64(number)).Unix(),
			AirTempC: 5, GroundTempC: 5, DewPointC: 5, HumidityPct: 100, PressureHpa: 1013,
			VisibilityM: 20000, CloudCoverPct: 50, CloudCoverLowPct: 50, ShortwaveWPerM2: missing,
		})
	}
	return s
}

// newFrozenScenario returns a dry road at −5 °C. Without wind data, nothing evaporates.
func newFrozenScenario() *scenario {
	return newScenario().setAll(func(h *surface.Hour) {
		h.AirTempC, h.GroundTempC, h.DewPointC, h.WindMs = -5, -5, -20, missing
	})
}

// newWinterScenario returns daily cycles through 0 °C, with sunshine, rain and snow.
func newWinterScenario() *scenario {
	return newScenario().setAll(func(h *surface.Hour) {
		elapsedHours := float64(h.EndUnix-midnight.Unix()) / 3600
		daily, synoptic := -math.Cos(elapsedHours*math.Pi/12), math.Sin(elapsedHours/17)
		h.AirTempC = 3*daily + 4*synoptic
		h.GroundTempC, h.DewPointC = h.AirTempC+daily, h.AirTempC-1.5
		h.WindMs, h.GustMs, h.WindDirDeg = 4+3*synoptic, 9+5*synoptic, 180+170*synoptic
		h.ShortwaveWPerM2 = max(0, 300*daily)
		h.PrecipMm = max(0, math.Sin(elapsedHours/7)-0.5)
		if h.AirTempC < 0 {
			h.SnowfallCm = 0.7 * h.PrecipMm
		}
	})
}

func toTime(hoursAfterMidnight float64) time.Time {
	return midnight.Add(time.Duration(hoursAfterMidnight * float64(time.Hour)))
}

func (s *scenario) setHours(first, last int, change func(*surface.Hour)) *scenario {
	for number := first; number <= last; number++ {
		change(&s.weather.Hours[number+pastHourCount-1])
	}
	return s
}

func (s *scenario) setHour(number int, change func(*surface.Hour)) *scenario {
	return s.setHours(number, number, change)
}

func (s *scenario) setAll(change func(*surface.Hour)) *scenario {
	return s.setHours(-pastHourCount+1, forecastHourCount, change)
}

// observe adds the caller's observation at the spot, with changes applied.
func (s *scenario) observe(hoursAfterMidnight float64, state surface.State, changes ...observationChange) *scenario {
	observation := surface.Observation{
		UserID: callerID, IsOwn: true, Position: spot, ObservedAt: toTime(hoursAfterMidnight), State: state,
	}
	for _, change := range changes {
		change(&observation)
	}
	s.options.Observations = append(s.options.Observations, observation)
	return s
}

func (s *scenario) compute() surface.Forecast {
	return surface.Compute(&s.weather, s.options)
}

func (s *scenario) computeStep(index int) surface.Step {
	return s.compute().Steps[index]
}

type observationChange func(*surface.Observation)

func withOtherUser(number int) observationChange {
	return func(o *surface.Observation) {
		o.UserID, o.IsOwn = uuid.NewSHA1(uuid.Nil, fmt.Append(nil, number)), false
	}
}

func withDistance(distanceKm float64) observationChange {
	return func(o *surface.Observation) { o.Position.Lat += distanceKm / geo.EarthRadiusKm * 180 / math.Pi }
}

func withTemp(tempC float64) observationChange {
	return func(o *surface.Observation) { o.SurfaceTempC = &tempC }
}

func withDepth(depthCm float64) observationChange {
	return func(o *surface.Observation) { o.SnowDepthCm = &depthCm }
}

// assertEqualValues compares as text, under which two missing values are equal and −0 is not 0.
func assertEqualValues[T any](t assert.TestingT, expected, actual T) {
	if helper, ok := t.(testing.TB); ok {
		helper.Helper()
	}
	assert.Equal(t, fmt.Sprintf("%+v", expected), fmt.Sprintf("%+v", actual))
}

func listAmounts(step surface.Step) []surface.Value {
	return []surface.Value{
		step.PrecipMm, step.SurfaceWaterMm, step.EvaporationMm, step.NewSnowCm, step.SnowDepthCm,
		step.MeltMm, step.RunoffMm, step.VisibilityM,
	}
}

func listMeasurements(step surface.Step) []surface.Value {
	return append(listAmounts(step),
		step.AirTempC, step.DewPointC, step.HumidityPct, step.PressureHpa, step.WindMs, step.GustMs,
		step.WindDirDeg, step.CloudCoverPct, step.SurfaceTempC, step.SurfaceTempMinC,
		step.PavementCorrectionC, step.DewDeficitC,
	)
}

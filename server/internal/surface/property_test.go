package surface_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rimeline/server/internal/rapidtest"
	"rimeline/server/internal/surface"
)

func TestMain(m *testing.M) { rapidtest.RunWithFixedSeed(m) }

// drawRandom returns a generator for bulk data, which rapid would be slow to draw value by value.
func drawRandom(t *rapid.T, label string) *rand.Rand {
	return rand.New(rand.NewPCG(rapid.Uint64().Draw(t, label), 0))
}

// drawWeather returns complete weather that varies from hour to hour around a drawn temperature.
func drawWeather(t *rapid.T) *scenario {
	random := drawRandom(t, "weatherSeed")
	meanTempC := rapid.Float64Range(-30, 30).Draw(t, "meanTempC")
	wetShare := rapid.Float64Range(0, 1).Draw(t, "wetShare")
	snowDepthM := rapid.Float64Range(-0.1, 2).Draw(t, "snowDepthM")
	sample := func(lowest, highest float64) float64 { return lowest + random.Float64()*(highest-lowest) }

	s := newScenario().setAll(func(h *surface.Hour) {
		h.AirTempC = meanTempC + sample(-4, 4)
		h.GroundTempC, h.DewPointC = h.AirTempC+sample(-3, 3), h.AirTempC-sample(0, 5)
		h.WindMs, h.WindDirDeg, h.VisibilityM = sample(0, 20), sample(0, 360), sample(-100, 30000)
		h.CloudCoverPct, h.ShortwaveWPerM2, h.SnowDepthM = sample(0, 100), max(0, sample(-500, 500)), snowDepthM
		if random.Float64() < wetShare {
			h.PrecipMm = sample(-0.1, 3)
			h.SnowfallCm = 0.7 * h.PrecipMm * min(1, max(0, sample(-1, 2)))
		}
	})
	s.options.Now = midnight.Add(time.Duration(rapid.IntRange(0, 86399).Draw(t, "secondOfDay")) * time.Second)
	return s
}

// drawObservations adds observations by the caller and three other users, up to s.options.Now.
func drawObservations(t *rapid.T, s *scenario) {
	states := []surface.State{
		surface.StateDry, surface.StateWet, surface.StateSlush,
		surface.StateSnow, surface.StateFrost, surface.StateIce,
	}
	for range rapid.IntRange(1, 8).Draw(t, "observationCount") {
		changes := []observationChange{withDistance(rapid.Float64Range(0, 9.9).Draw(t, "distanceKm"))}
		maxAgeMinutes := 48 * 60
		if user := rapid.IntRange(0, 3).Draw(t, "user"); user > 0 {
			changes, maxAgeMinutes = append(changes, withOtherUser(user)), 6*60
		}
		age := time.Duration(rapid.IntRange(0, maxAgeMinutes).Draw(t, "ageMinutes")) * time.Minute
		changes = append(changes, func(o *surface.Observation) {
			o.ObservedAt = s.options.Now.Add(-age)
			o.SurfaceTempC = rapid.Ptr(rapid.Float64Range(-60, 80), true).Draw(t, "tempC")
			o.SnowDepthCm = rapid.Ptr(rapid.Float64Range(0, 1000), true).Draw(t, "depthCm")
		})
		s.observe(0, rapid.SampledFrom(states).Draw(t, "state"), changes...)
	}
}

// drawGaps removes rows, blanks variables and shifts the series by any number of seconds.
func drawGaps(t *rapid.T, s *scenario) {
	random := drawRandom(t, "gapSeed")
	gapShare := rapid.Float64Range(0, 1).Draw(t, "gapShare")
	shiftSeconds := rapid.Int64Range(-30*86400, 30*86400).Draw(t, "shiftSeconds")
	s.setAll(func(h *surface.Hour) {
		h.EndUnix += shiftSeconds
		for _, value := range []*surface.Value{
			&h.AirTempC, &h.GroundTempC, &h.DewPointC, &h.WindMs, &h.PrecipMm, &h.SnowfallCm,
			&h.SnowDepthM, &h.CloudCoverPct, &h.ShortwaveWPerM2,
		} {
			if random.Float64() < gapShare {
				*value = missing
			}
		}
	})
	s.weather.Hours = slices.DeleteFunc(s.weather.Hours, func(surface.Hour) bool { return random.Float64() < gapShare })
}

func TestWaterIsConserved(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		steps := drawWeather(t).compute().Steps
		for index := 1; index < len(steps); index++ {
			previous, step := steps[index-1], steps[index]
			storedMm := step.SurfaceWaterMm - previous.SurfaceWaterMm + (step.SnowDepthCm-previous.SnowDepthCm)/0.7
			// Each of the seven terms is rounded to 0.01.
			require.InDelta(t, step.PrecipMm-step.EvaporationMm-step.RunoffMm, storedMm, 0.04)
		}
	})
}

func TestNoAmountIsNegative(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		s := drawWeather(t)
		drawObservations(t, s)
		for _, step := range s.compute().Steps {
			require.False(t, slices.ContainsFunc(listAmounts(step), math.Signbit), "step %+v", step)
		}
	})
}

func TestCompleteWeatherGivesFiniteValues(t *testing.T) {
	isNotFinite := func(value float64) bool { return math.IsNaN(value) || math.IsInf(value, 0) }
	rapid.Check(t, func(t *rapid.T) {
		s := drawWeather(t)
		drawObservations(t, s)
		for _, step := range s.compute().Steps {
			require.False(t, slices.ContainsFunc(listMeasurements(step), isNotFinite), "step %+v", step)
		}
	})
}

func TestMissingInputNeverReachesTheStateVariables(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		s := drawWeather(t)
		drawObservations(t, s)
		drawGaps(t, s)
		for _, step := range s.compute().Steps {
			total := step.SurfaceWaterMm + step.SnowDepthCm + step.MeltMm + step.EvaporationMm + step.RunoffMm
			require.Equal(t, surface.IsMissing(step.SurfaceTempC), surface.IsMissing(total), "step %+v", step)
		}
	})
}

func TestShownValuesThatMeetARuleShowItsState(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		s := drawWeather(t)
		drawObservations(t, s)
		for _, step := range s.compute().Steps {
			if step.SurfaceTempC <= 0 && step.SurfaceWaterMm > 0.1 {
				require.Equal(t, surface.IceBlack, step.IceLevel, "step %+v", step)
			}
			if step.SurfaceTempC <= 0 && step.DewDeficitC <= 0 {
				require.True(t, step.Frost, "step %+v", step)
			}
		}
	})
}

func TestOtherUsersRemoveNoWarning(t *testing.T) {
	safeStates := []surface.State{surface.StateDry, surface.StateWet}
	rapid.Check(t, func(t *rapid.T) {
		s := drawWeather(t)
		drawObservations(t, s)
		shared := s.compute()
		s.options.Observations = slices.DeleteFunc(s.options.Observations, func(o surface.Observation) bool { return !o.IsOwn })

		for index, own := range s.compute().Steps {
			require.Subset(t, shared.Steps[index].Alerts, own.Alerts)
			if !slices.Contains(safeStates, own.SurfaceState) {
				require.NotContains(t, safeStates, shared.Steps[index].SurfaceState)
			}
		}
	})
}

func TestCorrectionsEnd48HoursAfterTheNewestObservation(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		s := drawWeather(t)
		uncorrected := s.compute()
		drawObservations(t, s)
		corrected := s.compute()

		expiry := corrected.LatestObservationAt.Add(48 * time.Hour)
		first := slices.IndexFunc(corrected.Steps, func(step surface.Step) bool { return !step.Time.Before(expiry) })
		assertEqualValues(t, uncorrected.Steps[first:], corrected.Steps[first:])
	})
}

func TestNewestDepthAtTheSpotReadsBackExactly(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		s := drawWeather(t)
		drawObservations(t, s)
		depthCm := float64(rapid.IntRange(0, 100_000).Draw(t, "depthHundredthsCm")) / 100
		s.observe(0, surface.StateSnow, withDepth(depthCm), func(o *surface.Observation) { o.ObservedAt = s.options.Now })

		step := s.computeStep(int(s.options.Now.Sub(midnight) / surface.StepDuration))

		assertEqualValues(t, depthCm, step.SnowDepthCm)
	})
}

package surface_test

import (
	"slices"
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/surface"
)

func TestStepsStartAtLocalMidnight(t *testing.T) {
	tests := []struct {
		name                                      string
		offsetHours, nowHours, expectedStartHours float64
	}{
		{"at midnight", 0, 0, 0},
		{"just before midnight", 0, 23.999, 0},
		{"west, on the previous date", -5, 3, -19},
		{"east, on the next date", 13, 12, 11},
		{"fractional offset", 5.75, 12, -5.75},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			s := newScenario()
			s.weather.UTCOffsetSeconds, s.options.Now = int(test.offsetHours*3600), toTime(test.nowHours)

			steps := s.compute().Steps

			require.Len(t, steps, 128)
			assert.Equal(t, toTime(test.expectedStartHours), steps[0].Time)
			assert.Equal(t, toTime(test.expectedStartHours+127*3), steps[127].Time)
			assert.Equal(t, s.weather.UTCOffsetSeconds, steps[127].UTCOffsetSeconds)
		})
	}
}

func TestOffsetFollowsDaylightSavingWhileStepsStayEven(t *testing.T) {
	rome, err := time.LoadLocation("Europe/Rome")
	require.NoError(t, err)
	weather := &surface.Weather{UTCOffsetSeconds: 7200, Location: rome}

	steps := surface.Compute(weather, surface.Options{Now: time.Date(2026, time.October, 21, 9, 0, 0, 0, rome)}).Steps

	assert.Equal(t, 7200, steps[32].UTCOffsetSeconds)
	assert.Equal(t, 3600, steps[33].UTCOffsetSeconds)
	assert.Equal(t, 3*time.Hour, steps[33].Time.Sub(steps[32].Time))
}

func TestRowBelongsToTheStepInWhichItEnds(t *testing.T) {
	tests := []struct {
		name         string
		shiftMinutes int64
		expectedStep int
	}{
		{"03:00", 0, 0},
		{"02:30", -30, 0},
		{"03:15", 15, 1},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := newScenario().
				setHour(3, func(h *surface.Hour) { h.PrecipMm = 1 }).
				setAll(func(h *surface.Hour) { h.EndUnix += test.shiftMinutes * 60 }).
				computeStep(test.expectedStep)

			assertEqualValues(t, 1, step.PrecipMm)
		})
	}
}

func TestAbsentRowsShiftNoLaterRow(t *testing.T) {
	s := newScenario().setHour(7, func(h *surface.Hour) { h.PrecipMm = 1 })
	s.weather.Hours = slices.Delete(s.weather.Hours, pastHourCount+3, pastHourCount+6)

	steps := s.compute().Steps

	assertEqualValues(t, []float64{0, missing, 1}, []float64{steps[0].PrecipMm, steps[1].PrecipMm, steps[2].PrecipMm})
}

func TestStepsWithoutDataAreUnknown(t *testing.T) {
	clearRow := func(h *surface.Hour) { *h = surface.NewHour(h.EndUnix) }
	tests := []struct {
		name               string
		change             func(*scenario)
		expectedKnownCount int
	}{
		{"last 10 hours null", func(s *scenario) { s.setHours(375, 384, clearRow) }, 125},
		{"last 44 hours null", func(s *scenario) { s.setHours(341, 384, clearRow) }, 114},
		{"short series", func(s *scenario) { s.weather.Hours = s.weather.Hours[pastHourCount:][:4] }, 2},
		{"no rows", func(s *scenario) { s.weather.Hours = nil }, 0},
		{"response 3 days old", func(s *scenario) { s.options.Now = toTime(3 * 24) }, 104},
		{"response a year old", func(s *scenario) { s.options.Now = toTime(365 * 24) }, 0},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			s := newFrozenScenario().setAll(func(h *surface.Hour) { h.PrecipMm = 1 })
			test.change(s)

			steps := s.compute().Steps

			for _, step := range steps[:test.expectedKnownCount] {
				assert.Equal(t, surface.StateIce, step.SurfaceState)
			}
			for _, step := range steps[test.expectedKnownCount:] {
				assertUnknown(t, step)
			}
		})
	}
}

func assertUnknown(t *testing.T, step surface.Step) {
	t.Helper()
	measurements := listMeasurements(step)
	assertEqualValues(t, slices.Repeat([]float64{missing}, len(measurements)), measurements)
	assert.Equal(t, surface.StateUnknown, step.SurfaceState)
	assert.Equal(t, surface.IceNone, step.IceLevel)
	assert.Equal(t, []surface.Alert{}, step.Alerts)
	assert.Empty(t, step.PrecipType)
	assert.Empty(t, step.CloudType)
}

func TestTempTrend(t *testing.T) {
	tests := []struct {
		name       string
		dayBeforeC float64
		expected   surface.TempTrend
	}{
		{"rise of 1.1", 1.1, surface.TrendWarm},
		{"rise of exactly 1", 1.2, surface.TrendNeutral},
		{"fall of exactly 1", 3.2, surface.TrendNeutral},
		{"fall of 1.1", 3.3, surface.TrendCold},
		{"no earlier value", missing, surface.TrendNeutral},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			step := newScenario().
				setHours(-23, -21, func(h *surface.Hour) { h.AirTempC = test.dayBeforeC }).
				setHours(1, 3, func(h *surface.Hour) { h.AirTempC = 2.2 }).
				computeStep(0)

			assert.Equal(t, test.expected, step.TempTrend)
		})
	}
}

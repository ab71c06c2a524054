package forecast_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/openmeteo/openmeteotest"
)

const (
	osloQuery = "lat=59.9139&lon=10.7522"
	cacheTTL  = 30 * time.Minute
	day       = 24 * time.Hour
	// tomorrowStepIndex is the step from 00:00 to 03:00 of the second day.
	tomorrowStepIndex = 8
)

type values = openmeteotest.Values

// computeRun returns the run for a provider response that edit has changed. tomorrow is 00:00 of the second day.
func computeRun(t *testing.T, edit func(forecast *openmeteotest.Forecast, tomorrow time.Time)) oapi.ForecastRun {
	t.Helper()
	server, provider := apitest.StartWithProvider(t)
	forecast := server.NewForecast()
	edit(forecast, server.Clock.Now().Truncate(day).Add(day))
	provider.SetForecast(forecast)
	return server.GetRun(t, osloQuery)
}

// computeStep returns a step whose three rows hold rowValues.
func computeStep(t *testing.T, rowValues ...values) oapi.ForecastStep {
	t.Helper()
	return computeRun(t, func(forecast *openmeteotest.Forecast, tomorrow time.Time) {
		for index, row := range rowValues {
			forecast.SetRow(tomorrow.Add(time.Duration(index+1)*time.Hour), row)
		}
	}).Steps[tomorrowStepIndex]
}

func setClock(now time.Time) apitest.Option {
	return func(server *apitest.Server) { server.Clock = apitest.NewClock(now) }
}

func TestRunDescribesItsOrigin(t *testing.T) {
	t.Parallel()
	server, _ := apitest.StartWithProvider(t, func(server *apitest.Server) { server.Config.ForecastSourceName = "Sample data" })

	run := server.GetRun(t, osloQuery)

	assert.Equal(t, server.Clock.Now().Truncate(day), run.Steps[0].Time)
	run.Steps = nil
	assert.Equal(t, oapi.ForecastRun{
		Lat: 59.9139, Lon: 10.7522, ElevationM: new(100.0), TimeZone: "GMT",
		FetchedAt: server.Clock.Now(), Source: "Sample data", Hazards: []oapi.HazardPeriod{},
	}, run)
}

func TestNullTailGivesUnknownSteps(t *testing.T) {
	t.Parallel()
	// The last row is 09:00 on day 17, 9 h after the end of the last step.
	for nullRowCount, expectedUnknownCount := range map[int]int{10: 0, 12: 1, 44: 11} {
		t.Run(fmt.Sprint(nullRowCount, " rows"), func(t *testing.T) {
			t.Parallel()
			run := computeRun(t, func(forecast *openmeteotest.Forecast, _ time.Time) { forecast.ClearLastRows(nullRowCount) })

			firstUnknownIndex := len(run.Steps) - expectedUnknownCount
			assert.Equal(t, new(5.0), run.Steps[firstUnknownIndex-1].SurfaceTempC)
			assert.Equal(t, new(20000.0), run.Steps[firstUnknownIndex-1].VisibilityM)
			for _, step := range run.Steps[firstUnknownIndex:] {
				assert.Equal(t, oapi.ForecastStep{
					Time: step.Time, SurfaceState: oapi.SurfaceStateUnknown, IceLevel: oapi.IceLevelNone,
					TempTrend: oapi.TempTrendNeutral, Alerts: []oapi.SurfaceAlert{},
				}, step)
			}
		})
	}
}

func TestNullVariablesStayNull(t *testing.T) {
	t.Parallel()
	row := values{"wind_gusts_10m": nil, "visibility": nil}

	step := computeStep(t, row, row, row)

	assert.Nil(t, step.GustMs)
	assert.Nil(t, step.VisibilityM)
}

func TestGustIsAtLeastTheWindSpeed(t *testing.T) {
	t.Parallel()
	row := values{"wind_speed_10m": 22, "wind_gusts_10m": 15}

	assert.Equal(t, new(22.0), computeStep(t, row, row, row).GustMs)
}

func TestAirTemperatureReplacesNullGroundTemperature(t *testing.T) {
	t.Parallel()
	row := values{"surface_temperature": nil, "temperature_2m": 7}

	assert.Equal(t, new(7.0), computeStep(t, row, row, row).SurfaceTempC)
}

func TestImplausibleSnowDepthProducesNoMelt(t *testing.T) {
	t.Parallel()
	run := computeRun(t, func(forecast *openmeteotest.Forecast, _ time.Time) {
		forecast.SetAllRows(values{"snow_depth": 33.33})
	})

	assert.Equal(t, new(0.0), run.Steps[0].MeltMm)
	assert.Equal(t, new(0.0), run.Steps[0].SnowDepthCm)
}

func TestSnowWaterIsNotLiquid(t *testing.T) {
	t.Parallel()
	cold := values{"temperature_2m": -3, "surface_temperature": -3}

	step := computeStep(t, cold, cold, values{"temperature_2m": -3, "surface_temperature": -3, "precipitation": 3.6, "snowfall": 2.52})

	assert.Equal(t, new(oapi.PrecipTypeSnow), step.PrecipType)
	assert.Equal(t, new(0.0), step.SurfaceWaterMm)
	assert.Equal(t, oapi.IceLevelNone, step.IceLevel)
}

func TestPrecipitationWithoutSnowfallIsLiquid(t *testing.T) {
	t.Parallel()
	step := computeStep(t, nil, nil, values{"precipitation": 0.9})

	assert.Equal(t, new(oapi.PrecipTypeRain), step.PrecipType)
	assert.InDelta(t, 0.9, *step.SurfaceWaterMm+*step.EvaporationMm+*step.RunoffMm, 0.015)
}

func TestTraceRainInDeepColdIsSnow(t *testing.T) {
	t.Parallel()
	step := computeStep(t, nil, nil, values{"precipitation": 0.1, "temperature_2m": -13.8, "surface_temperature": -13.8})

	assert.Equal(t, new(oapi.PrecipTypeSnow), step.PrecipType)
	assert.Equal(t, oapi.IceLevelNone, step.IceLevel)
}

func TestRainBelowFreezingIsBlackIceWithoutAFreezingCode(t *testing.T) {
	t.Parallel()
	step := computeStep(t, values{"weather_code": 61, "precipitation": 1.5, "temperature_2m": -2, "surface_temperature": -3})

	assert.Equal(t, new(oapi.PrecipTypeFreezingRain), step.PrecipType)
	assert.Equal(t, oapi.IceLevelBlack, step.IceLevel)
	assert.Equal(t, []oapi.SurfaceAlert{oapi.SurfaceAlertIce}, step.Alerts)
}

func TestSnowUnitsAreConverted(t *testing.T) {
	t.Parallel()
	run := computeRun(t, func(forecast *openmeteotest.Forecast, tomorrow time.Time) {
		forecast.SetAllRows(values{"temperature_2m": -3, "surface_temperature": -3, "snow_depth": 0.12})
		forecast.SetRow(tomorrow.Add(time.Hour), values{"precipitation": 1.4, "snowfall": 0.98})
	})

	step := run.Steps[tomorrowStepIndex]
	assert.Equal(t, new(12.0), run.Steps[0].SnowDepthCm)
	assert.Equal(t, new(1.4), step.PrecipMm)
	assert.Equal(t, new(0.98), step.NewSnowCm)
	assert.Equal(t, new(0.0), step.SurfaceWaterMm)
}

func TestVisibilityIsTheMinimumOfTheStep(t *testing.T) {
	t.Parallel()
	step := computeStep(t, values{"visibility": 82340}, values{"visibility": 24140}, values{"visibility": 82340})

	assert.Equal(t, new(24140.0), step.VisibilityM)
}

func TestRowBelongsToTheStepThatEndsAtItsTimestamp(t *testing.T) {
	t.Parallel()
	run := computeRun(t, func(forecast *openmeteotest.Forecast, tomorrow time.Time) {
		forecast.SetRow(tomorrow.Add(3*time.Hour), values{"precipitation": 1})
	})

	assert.Equal(t, new(1.0), run.Steps[tomorrowStepIndex].PrecipMm)
	assert.Equal(t, new(0.0), run.Steps[tomorrowStepIndex+1].PrecipMm)
}

func TestResponseCoordinatesAreIgnored(t *testing.T) {
	t.Parallel()
	run := computeRun(t, func(forecast *openmeteotest.Forecast, _ time.Time) { forecast.Latitude = nil })

	assert.InDelta(t, 59.9139, run.Lat, 0)
}

func TestStepsKeepTheirLengthAcrossADaylightSavingChange(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t, setClock(time.Date(2026, time.October, 21, 10, 0, 0, 0, time.UTC)))
	forecast := server.NewForecast()
	forecast.TimeZone, forecast.UTCOffsetSeconds = "Europe/Rome", 7200
	provider.SetForecast(forecast)
	localMidnight := time.Date(2026, time.October, 20, 22, 0, 0, 0, time.UTC)
	transition := time.Date(2026, time.October, 25, 1, 0, 0, 0, time.UTC)

	for index, step := range server.GetRun(t, "lat=41.9&lon=12.5").Steps {
		expectedOffset := 3600
		if step.Time.Before(transition) {
			expectedOffset = 7200
		}
		assert.Equal(t, localMidnight.Add(time.Duration(index)*3*time.Hour), step.Time)
		assert.Equal(t, expectedOffset, step.UtcOffsetSeconds, "step %d", index)
	}
}

func TestRowsOfAFractionalZoneReachTheirStep(t *testing.T) {
	t.Parallel()
	localMidnight := time.Date(2027, time.January, 11, 18, 30, 0, 0, time.UTC)
	server, provider := apitest.StartWithProvider(t, setClock(localMidnight.Add(10*time.Minute)))
	forecast := openmeteotest.NewForecast(localMidnight)
	forecast.TimeZone, forecast.UTCOffsetSeconds = "Asia/Kolkata", 19800
	forecast.SetRow(localMidnight.Add(3*time.Hour), values{"precipitation": 1})
	provider.SetForecast(forecast)

	firstStep := server.GetRun(t, "lat=28.6&lon=77.2").Steps[0]

	assert.Equal(t, localMidnight, firstStep.Time)
	assert.Equal(t, new(1.0), firstStep.PrecipMm)
}

func TestZoneNamesResolveOrFallBackToTheFixedOffset(t *testing.T) {
	t.Parallel()
	const fixedOffset = 3600
	for zone, expectedOffset := range map[string]int{"Europe/Kiev": 7200, "America/Godthab": -7200, "Mars/Olympus": fixedOffset, "": fixedOffset} {
		t.Run(zone, func(t *testing.T) {
			t.Parallel()
			run := computeRun(t, func(forecast *openmeteotest.Forecast, _ time.Time) {
				forecast.TimeZone, forecast.UTCOffsetSeconds = zone, fixedOffset
			})

			assert.Equal(t, expectedOffset, run.Steps[0].UtcOffsetSeconds)
		})
	}
}

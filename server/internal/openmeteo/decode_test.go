package openmeteo_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/forecast"
	"rimeline/server/internal/openmeteo"
	"rimeline/server/internal/surface"
)

const everyVariableBody = `{"elevation":38,"utc_offset_seconds":3600,"timezone":"Europe/Stockholm","hourly":{
	"time":[1799748000],"temperature_2m":[1],"dew_point_2m":[2],"relative_humidity_2m":[3],"pressure_msl":[4],
	"visibility":[5],"wind_speed_10m":[6],"wind_gusts_10m":[7],"wind_direction_10m":[8],"precipitation":[9],
	"snowfall":[10],"snow_depth":[11],"weather_code":[12],"precipitation_type":[13],"cloud_cover":[14],
	"cloud_cover_low":[15],"cloud_cover_mid":[16],"cloud_cover_high":[17],"cape":[18],"surface_temperature":[19],
	"shortwave_radiation":[20]}}`

func decodeBody(body string) (*forecast.Weather, error) {
	return new(openmeteo.Client).DecodeForecast(forecast.Response{Body: []byte(body)})
}

func TestEachVariableReachesItsField(t *testing.T) {
	t.Parallel()
	weather, err := decodeBody(everyVariableBody)

	require.NoError(t, err)
	assert.Equal(t, []surface.Hour{{
		EndUnix: 1799748000, AirTempC: 1, DewPointC: 2, HumidityPct: 3, PressureHpa: 4, VisibilityM: 5, WindMs: 6,
		GustMs: 7, WindDirDeg: 8, PrecipMm: 9, SnowfallCm: 10, SnowDepthM: 11, WeatherCode: 12, PrecipTypeCode: 13,
		CloudCoverPct: 14, CloudCoverLowPct: 15, CloudCoverMidPct: 16, CloudCoverHighPct: 17, CapeJPerKg: 18,
		GroundTempC: 19, ShortwaveWPerM2: 20,
	}}, weather.Hours)
}

func TestUnusableValueIsMissing(t *testing.T) {
	t.Parallel()
	for name, column := range map[string]string{
		"null":          `"temperature_2m":[1,null]`,
		"short column":  `"temperature_2m":[1]`,
		"absent column": `"cape":[1,2,3]`,
		"huge value":    `"temperature_2m":[1,1e308]`,
	} {
		weather, err := decodeBody(`{"hourly":{"time":[3600,7200],` + column + `}}`)

		require.NoError(t, err, name)
		assert.True(t, surface.IsMissing(weather.Hours[1].AirTempC), name)
	}
}

func TestBareNaNIsMissingAndZoneNamesAreIntact(t *testing.T) {
	t.Parallel()
	weather, err := decodeBody(`{"latitude":-nan,"elevation":nan,"timezone":"Indian/Antananarivo","hourly":{"time":[0]}}`)

	require.NoError(t, err)
	assert.Nil(t, weather.ElevationM)
	assert.Equal(t, "Indian/Antananarivo", weather.Location.String())
}

func TestCorruptTimeAxisIsAnError(t *testing.T) {
	t.Parallel()
	for body, expectedError := range map[string]string{
		`{"error":true}`:                  "has 0 rows",
		`{"hourly":{"time":[null]}}`:      "time[0] is not a Unix time",
		`{"hourly":{"time":[0,1e30]}}`:    "time[1] is not a Unix time",
		`{"hourly":{"time":[7200,3600]}}`: "not in ascending order",
		`{"utc_offset_seconds":100000}`:   "utc_offset_seconds 100000",
	} {
		_, err := decodeBody(body)
		require.ErrorContains(t, err, expectedError)
	}
}

// FuzzDecodeForecast checks that every accepted body gives a whole run that JSON can encode.
func FuzzDecodeForecast(f *testing.F) {
	f.Add(everyVariableBody)
	f.Add(`{"elevation":nan,"utc_offset_seconds":20700,"timezone":"../x","hourly":{"time":[0,1799748900,1799748901,8589934592]}}`)
	f.Add(`{"hourly":{"time":[1799748000,1799751600],"temperature_2m":[-243.12,120],"dew_point_2m":[-273.15,-120],` +
		`"precipitation":[1e7,1e308],"snowfall":[-1,1e7],"wind_speed_10m":[-1e7,1e7],"shortwave_radiation":[1e7,1e7],"cloud_cover":[-1e7,1e7]}}`)
	f.Add("Unexpected error while streaming data: timeoutReached")

	f.Fuzz(func(t *testing.T, body string) {
		weather, err := decodeBody(body)
		if err != nil {
			return
		}
		run := surface.Compute(&weather.Weather, surface.Options{Now: startTime, ExactElevationM: new(0.0)})

		require.Len(t, run.Steps, surface.StepCount)
		require.WithinDuration(t, startTime, run.Steps[0].Time, 24*time.Hour)
		require.NotContains(t, fmt.Sprint(run.Steps, run.Hazards), "Inf")
	})
}

package openmeteo_test

import (
	"net/http"
	"net/url"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/openmeteo"
	"rimeline/server/internal/openmeteo/openmeteotest"
)

const forecastPath = openmeteotest.ForecastPath

var (
	stockholm = geo.Position{Lat: 59.33, Lon: 18.07}
	startTime = time.Date(2027, time.January, 12, 10, 20, 0, 0, time.UTC)
)

func startClient(t *testing.T, apiKey string) (*openmeteo.Client, *openmeteotest.Server) {
	t.Helper()
	provider := openmeteotest.Start(t)
	provider.SetResponse(forecastPath, http.StatusOK, "body")
	return openmeteo.NewClient(provider.URL, apiKey, func() time.Time { return startTime }), provider
}

func TestFetchForecastSendsTheDocumentedQuery(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t, "")

	_, err := client.FetchForecast(t.Context(), stockholm)

	require.NoError(t, err)
	assert.Equal(t, url.Values{
		"latitude": {"59.33"}, "longitude": {"18.07"}, "past_hours": {"96"}, "forecast_hours": {"384"},
		"wind_speed_unit": {"ms"}, "timeformat": {"unixtime"}, "timezone": {"auto"},
		"hourly": {"temperature_2m,dew_point_2m,relative_humidity_2m,pressure_msl,visibility,wind_speed_10m," +
			"wind_gusts_10m,wind_direction_10m,precipitation,snowfall,snow_depth,weather_code,precipitation_type," +
			"cloud_cover,cloud_cover_low,cloud_cover_mid,cloud_cover_high,cape,surface_temperature,shortwave_radiation"},
	}, provider.GetRequests(forecastPath)[0].URL.Query())
}

func TestAPIKeyIsSentAsAHeaderAndRedactedInErrors(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t, "hunter2")
	provider.SetResponse(forecastPath, http.StatusBadRequest, `{"error":true,"reason":"Invalid key hunter2"}`)

	_, err := client.FetchForecast(t.Context(), stockholm)

	require.EqualError(t, err, `fetch forecast: status 400, reason "Invalid key [redacted]"`)
	assert.Equal(t, "hunter2", provider.GetRequests(forecastPath)[0].Header.Get("X-Api-Key"))
}

func TestInvalidTimeZoneIsRetriedWithGMT(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t, "")
	handlerByZone := map[string]http.HandlerFunc{
		"auto": openmeteotest.NewHandler(http.StatusBadRequest, `{"error":true,"reason":"Invalid timezone"}`),
		"GMT":  openmeteotest.NewHandler(http.StatusOK, "body in GMT"),
	}
	provider.SetHandler(forecastPath, func(writer http.ResponseWriter, request *http.Request) {
		handlerByZone[request.URL.Query().Get("timezone")](writer, request)
	})

	body, err := client.FetchForecast(t.Context(), stockholm)

	require.NoError(t, err)
	assert.Equal(t, "body in GMT", string(body))
}

func TestOversizedBodyIsAnError(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t, "")
	provider.SetResponse(forecastPath, http.StatusOK, strings.Repeat(" ", 1<<20+1))

	_, err := client.FetchForecast(t.Context(), stockholm)

	assert.ErrorAs(t, err, new(*http.MaxBytesError))
}

func TestConcurrentCallsStayWithinTheFreeTierLimit(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t, "")
	var inFlightCount atomic.Int64
	provider.SetHandler(forecastPath, func(writer http.ResponseWriter, _ *http.Request) {
		defer inFlightCount.Add(-1)
		if inFlightCount.Add(1) > 5 {
			writer.WriteHeader(http.StatusTooManyRequests)
		}
		time.Sleep(20 * time.Millisecond)
	})

	var group sync.WaitGroup
	for lat := range 20 {
		group.Go(func() {
			_, err := client.FetchForecast(t.Context(), geo.Position{Lat: float64(lat)})
			assert.NoError(t, err)
		})
	}
	group.Wait()
}

func TestStatus429SuspendsCalls(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		period, retryAfter string
		expectedSuspension time.Duration
	}{
		"Retry-After":           {"Daily", "120", 2 * time.Minute},
		"excessive Retry-After": {"Daily", "999999999", 24 * time.Hour},
		"daily":                 {"Daily", "", 13*time.Hour + 40*time.Minute},
		"hourly":                {"Hourly", "", 40 * time.Minute},
		"minutely":              {"Minutely", "", time.Minute},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			now := startTime
			provider := openmeteotest.Start(t)
			client := openmeteo.NewClient(provider.URL, "", func() time.Time { return now })
			provider.SetHandler(forecastPath, func(writer http.ResponseWriter, _ *http.Request) {
				if testCase.retryAfter != "" {
					writer.Header().Set("Retry-After", testCase.retryAfter)
				}
				http.Error(writer, `{"reason":"`+testCase.period+` API request limit exceeded."}`, http.StatusTooManyRequests)
			})
			_, err := client.FetchForecast(t.Context(), stockholm)
			require.ErrorContains(t, err, "status 429")
			provider.SetResponse(forecastPath, http.StatusOK, "body")

			now = startTime.Add(testCase.expectedSuspension - time.Second)
			_, err = client.FetchForecast(t.Context(), stockholm)
			require.ErrorContains(t, err, "suspended")
			_, err = client.FetchElevation(t.Context(), stockholm)
			require.ErrorContains(t, err, "suspended")

			now = startTime.Add(testCase.expectedSuspension)
			_, err = client.FetchForecast(t.Context(), stockholm)
			assert.NoError(t, err)
		})
	}
}

func TestConcurrencyRejectionDoesNotSuspendCalls(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t, "")
	provider.SetResponse(openmeteotest.ElevationPath, http.StatusTooManyRequests, `{"reason":"Too many concurrent requests"}`)
	_, err := client.FetchElevation(t.Context(), stockholm)
	require.ErrorContains(t, err, "status 429")

	_, err = client.FetchForecast(t.Context(), stockholm)

	assert.NoError(t, err)
}

func TestNaNElevationIsMissingAndNotAnError(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t, "")
	provider.SetResponse(openmeteotest.ElevationPath, http.StatusOK, `{"elevation":[-nan]}`)

	elevationM, err := client.FetchElevation(t.Context(), geo.Position{Lat: 90})

	require.NoError(t, err)
	assert.Nil(t, elevationM)
}

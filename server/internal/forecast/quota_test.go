package forecast_test

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/forecast"
	"rimeline/server/internal/geo"
	"rimeline/server/internal/openmeteo/openmeteotest"
)

const (
	freeTierDailyCallCount = 3500
	// smallQuota is the number of provider calls that a rate limit of 9 allows at once.
	smallQuota = 6
)

// countingBackend is a provider that counts calls and a store that keeps nothing, for simulating a whole day.
type countingBackend struct {
	forecast.ResponseStore

	callCount atomic.Int64
}

func (b *countingBackend) FetchForecast(context.Context, geo.Position) ([]byte, error) {
	b.callCount.Add(1)
	return nil, nil
}

func (b *countingBackend) FetchElevation(context.Context, geo.Position) (*float64, error) {
	b.callCount.Add(1)
	return new(0.0), nil
}

func (*countingBackend) DecodeForecast(response forecast.Response) (*forecast.Weather, error) {
	return &forecast.Weather{FetchedAt: response.FetchedAt}, nil
}

func (*countingBackend) FindResponse(context.Context, forecast.Key, time.Time) (*forecast.Response, error) {
	return nil, nil
}

func (*countingBackend) SaveResponse(context.Context, forecast.Response) error { return nil }

func newCountingCache(clock *apitest.Clock) (*forecast.WeatherCache, *countingBackend) {
	backend := &countingBackend{}
	return forecast.NewWeatherCache(forecast.CacheOptions{
		Provider: backend, Store: backend, TTL: cacheTTL, RateLimitPerMinute: 300,
		Logger: slog.New(slog.DiscardHandler), Now: clock.Now,
	}), backend
}

func startWithSmallQuota(t *testing.T) (*apitest.Server, *openmeteotest.Server) {
	t.Helper()
	return apitest.StartWithProvider(t, func(server *apitest.Server) {
		server.Config.RateLimitPerMinute = 9
		server.Config.TrustedProxies = []string{"127.0.0.1"}
	})
}

// requestQuotaOfPlaces requests smallQuota places, from latitude 0 upward, and resets the request limit.
func requestQuotaOfPlaces(t *testing.T, server *apitest.Server, expectedStatus int) {
	t.Helper()
	for lat := range smallQuota {
		require.Equal(t, expectedStatus, server.Get(t, fmt.Sprintf("/forecast?lat=%d&lon=0", lat)).Status)
	}
	server.Clock.Advance(time.Minute)
}

func TestFiftyPlacesPolledAllDayStayUnderAnHourOld(t *testing.T) {
	t.Parallel()
	const pollInterval = 5 * time.Minute
	clock := newClock()
	cache, _ := newCountingCache(clock)

	for elapsed := time.Duration(0); elapsed < 2*day; elapsed += pollInterval {
		for placeIndex := range int32(50) {
			weather, err := cache.GetWeather(t.Context(), forecast.Key{LatHundredths: placeIndex}, "client")
			require.NoError(t, err)
			require.Less(t, clock.Now().Sub(weather.FetchedAt), time.Hour)
		}
		currentPositionKey := forecast.Key{LonHundredths: int32(elapsed / (10 * time.Minute))}
		_, err := cache.GetWeather(t.Context(), currentPositionKey, "client")
		require.NoError(t, err)
		clock.Advance(pollInterval)
	}
}

func TestOneClientCannotSpendHalfOfTheDailyQuota(t *testing.T) {
	t.Parallel()
	clock := newClock()
	cache, backend := newCountingCache(clock)

	for index := range int32(freeTierDailyCallCount) {
		key := forecast.Key{LatHundredths: index}
		_, _ = cache.GetWeather(t.Context(), key, "client")
		_, _ = cache.GetElevation(t.Context(), key.Position(), "client")
		clock.Advance(day / freeTierDailyCallCount)
	}

	assert.InDelta(t, 1700, backend.callCount.Load(), 1)
}

func TestClientWithoutQuotaGets429ForANewPlace(t *testing.T) {
	t.Parallel()
	server, provider := startWithSmallQuota(t)
	requestQuotaOfPlaces(t, server, http.StatusOK)

	response := server.Get(t, "/forecast?"+osloQuery)

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
	assert.Equal(t, "1860", response.Header.Get("Retry-After"))
	assert.Len(t, provider.GetRequests(forecastPath), smallQuota)
}

func TestClientWithoutQuotaGetsTheStoredAreaRun(t *testing.T) {
	t.Parallel()
	server, provider := startWithSmallQuota(t)
	provider.SetResponse(elevationPath, http.StatusOK, `{"elevation":[500.0]}`)
	fetchedAt := server.Clock.Now()
	requestQuotaOfPlaces(t, server, http.StatusOK)
	server.Clock.Advance(cacheTTL)

	run := server.GetRun(t, "lat=0&lon=0&refine=true")

	assert.Equal(t, fetchedAt, run.FetchedAt)
	assert.False(t, run.Refined)
}

func TestQuotaIsPerClient(t *testing.T) {
	t.Parallel()
	server, _ := startWithSmallQuota(t)
	requestQuotaOfPlaces(t, server, http.StatusOK)

	response := server.Send(t, apitest.Request{Path: "/forecast?" + osloQuery, Header: http.Header{"X-Forwarded-For": {"192.0.2.1"}}})

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestProviderOutageSpendsNoQuota(t *testing.T) {
	t.Parallel()
	server, provider := startWithSmallQuota(t)
	provider.SetResponse(forecastPath, http.StatusBadGateway, "")
	requestQuotaOfPlaces(t, server, http.StatusServiceUnavailable)

	provider.SetForecast(server.NewForecast())

	requestQuotaOfPlaces(t, server, http.StatusOK)
}

func TestRejectedProviderCallsSpendQuota(t *testing.T) {
	t.Parallel()
	server, provider := startWithSmallQuota(t)
	provider.SetResponse(forecastPath, http.StatusBadRequest, `{"error":true,"reason":"No data is available for this location"}`)
	requestQuotaOfPlaces(t, server, http.StatusServiceUnavailable)

	assert.Equal(t, http.StatusTooManyRequests, server.Get(t, "/forecast?"+osloQuery).Status)
}

package forecast_test

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/forecast"
	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/openmeteo"
	"rimeline/server/internal/openmeteo/openmeteotest"
	"rimeline/server/internal/postgres"
	"rimeline/server/internal/postgres/postgrestest"
)

const (
	forecastPath  = openmeteotest.ForecastPath
	elevationPath = openmeteotest.ElevationPath
)

func newCacheOptions(t *testing.T, provider *openmeteotest.Server, clock *apitest.Clock) forecast.CacheOptions {
	t.Helper()
	database, err := postgres.Open(t.Context(), postgrestest.NewDatabase(t))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close()) })
	return forecast.CacheOptions{
		Provider:           openmeteo.NewClient(provider.URL, "", clock.Now),
		Store:              postgres.NewResponseStore(database),
		TTL:                cacheTTL,
		RateLimitPerMinute: 300,
		Logger:             slog.New(slog.DiscardHandler),
		Now:                clock.Now,
	}
}

func newClock() *apitest.Clock {
	return apitest.NewClock(time.Date(2027, time.January, 12, 0, 0, 0, 0, time.UTC))
}

func TestNearbyPositionsShareOneProviderCall(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)

	server.GetRun(t, "lat=59.9139&lon=10.7522")
	server.GetRun(t, "lat=59.9051&lon=10.7451")

	assert.Len(t, provider.GetRequests(forecastPath), 1)
}

func TestResponseIsRefreshedWhenItsTTLEnds(t *testing.T) {
	t.Parallel()
	server, _ := apitest.StartWithProvider(t)
	first := server.GetRun(t, osloQuery)

	server.Clock.Advance(cacheTTL - time.Second)
	assert.Equal(t, first.FetchedAt, server.GetRun(t, osloQuery).FetchedAt)
	server.Clock.Advance(time.Second)
	assert.Equal(t, server.Clock.Now(), server.GetRun(t, osloQuery).FetchedAt)
}

func TestConcurrentRequestsShareOneProviderCall(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() { assert.Equal(t, http.StatusOK, server.Get(t, "/forecast?"+osloQuery).Status) })
	}
	group.Wait()

	assert.Len(t, provider.GetRequests(forecastPath), 1)
}

func TestCancelledCallerDoesNotCancelTheSharedCall(t *testing.T) {
	t.Parallel()
	provider, clock := openmeteotest.Start(t), newClock()
	cache := forecast.NewWeatherCache(newCacheOptions(t, provider, clock))
	firstCtx, cancelFirst := context.WithCancel(t.Context())
	defer cancelFirst()
	firstReturned := make(chan struct{})
	provider.SetHandler(forecastPath, func(writer http.ResponseWriter, _ *http.Request) {
		cancelFirst()
		<-firstReturned
		_, _ = writer.Write(openmeteotest.NewForecast(clock.Now()).Encode())
	})

	_, firstErr := cache.GetWeather(firstCtx, forecast.Key{}, "first")
	close(firstReturned)
	_, secondErr := cache.GetWeather(t.Context(), forecast.Key{}, "second")

	require.ErrorIs(t, firstErr, context.Canceled)
	require.NoError(t, secondErr)
	assert.Len(t, provider.GetRequests(forecastPath), 1)
}

func TestRestartedServerServesTheStoredRun(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	server.Clock.Advance(123456789 * time.Nanosecond)
	expected := server.GetRun(t, osloQuery)
	server.Stop()
	server.Clock.Advance(time.Minute)

	assert.Equal(t, expected, server.StartReplica().GetRun(t, osloQuery))
	assert.Len(t, provider.GetRequests(forecastPath), 1)
}

func TestReplicaUsesTheResponseThatAnotherRefreshed(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	replica := server.StartReplica()
	replica.GetRun(t, osloQuery)
	server.Clock.Advance(cacheTTL)

	refreshed := server.GetRun(t, osloQuery)

	assert.Equal(t, refreshed.FetchedAt, replica.GetRun(t, osloQuery).FetchedAt)
	assert.Len(t, provider.GetRequests(forecastPath), 2)
}

func TestProviderFailureGivesTheStoredRunOr503(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	validBody := string(server.NewForecast().Encode())
	expected := server.GetRun(t, osloQuery)
	server.Clock.Advance(cacheTTL)

	for name, handler := range map[string]http.HandlerFunc{
		"empty body":       openmeteotest.NewHandler(http.StatusOK, ""),
		"truncated JSON":   openmeteotest.NewHandler(http.StatusOK, validBody[:1000]),
		"aborted stream":   openmeteotest.NewHandler(http.StatusOK, "Unexpected error while streaming data: timeoutReached"),
		"no rows":          openmeteotest.NewHandler(http.StatusOK, `{"hourly":{"time":[]}}`),
		"proxy error page": openmeteotest.NewHandler(http.StatusBadGateway, "<html>Bad Gateway</html>"),
		"rejected key":     openmeteotest.NewHandler(http.StatusUnauthorized, `{"error":true,"reason":"API key required."}`),
	} {
		provider.SetHandler(forecastPath, handler)

		assert.Equal(t, expected, server.GetRun(t, osloQuery), name)
		body := apitest.Decode[oapi.Error](t, server.Get(t, "/forecast?lat=1&lon=1"), http.StatusServiceUnavailable)
		assert.Equal(t, "unavailable", body.Code, name)
	}
	assert.Equal(t, expected, server.StartReplica().GetRun(t, osloQuery), "the stored response must be unchanged")
}

func TestStaleRunStartsToday(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	original := server.GetRun(t, osloQuery)
	provider.SetResponse(forecastPath, http.StatusServiceUnavailable, "")
	server.Clock.Advance(3 * day)

	run := server.GetRun(t, osloQuery)

	assert.Equal(t, original.FetchedAt, run.FetchedAt)
	assert.Equal(t, original.Steps[24], run.Steps[0])
	assert.Equal(t, oapi.SurfaceStateUnknown, run.Steps[127].SurfaceState)
}

func TestResponseBeyondTheHorizonIsNotServed(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	server.GetRun(t, osloQuery)
	provider.SetResponse(forecastPath, http.StatusServiceUnavailable, "")
	server.Clock.Advance(16 * day)

	assert.Equal(t, http.StatusServiceUnavailable, server.Get(t, "/forecast?"+osloQuery).Status)
}

func TestOnlyResponsesOlderThanThreeDaysAreDeleted(t *testing.T) {
	t.Parallel()
	clock := newClock()
	options := newCacheOptions(t, openmeteotest.Start(t), clock)
	expired := forecast.Response{Key: forecast.Key{LatHundredths: 1}, FetchedAt: clock.Now().Add(-3*day - time.Second), Body: []byte("{}")}
	usable := forecast.Response{FetchedAt: clock.Now().Add(-3 * day), Body: []byte("{}")}
	require.NoError(t, options.Store.SaveResponse(t.Context(), expired))
	require.NoError(t, options.Store.SaveResponse(t.Context(), usable))

	require.NoError(t, forecast.NewWeatherCache(options).DeleteExpiredResponses(t.Context()))

	for key, isExpected := range map[forecast.Key]bool{expired.Key: false, usable.Key: true} {
		stored, err := options.Store.FindResponse(t.Context(), key, time.Time{})
		require.NoError(t, err)
		assert.Equal(t, isExpected, stored != nil)
	}
}

func TestStoreKeepsTheNewerResponse(t *testing.T) {
	t.Parallel()
	clock := newClock()
	store := newCacheOptions(t, openmeteotest.Start(t), clock).Store
	require.NoError(t, store.SaveResponse(t.Context(), forecast.Response{FetchedAt: clock.Now(), Body: []byte("newer")}))
	require.NoError(t, store.SaveResponse(t.Context(), forecast.Response{FetchedAt: clock.Now().Add(-time.Second), Body: []byte("older")}))

	stored, err := store.FindResponse(t.Context(), forecast.Key{}, time.Time{})

	require.NoError(t, err)
	assert.Equal(t, "newer", string(stored.Body))
}

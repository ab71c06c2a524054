package forecast

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/maypok86/otter/v2"

	"rimeline/server/internal/geo"
)

const (
	// maxCachedWeatherCount bounds the decoded responses in memory, at 125 kB each. The others are read from the store.
	maxCachedWeatherCount   = 1024
	maxCachedElevationCount = 50_000
	// maxResponseAge is the forecast horizon: an older response covers no step.
	maxResponseAge = 16 * 24 * time.Hour
	// responseRetention bounds the store's size. It spans a provider outage over a weekend.
	responseRetention = 3 * 24 * time.Hour
	saveTimeout       = 2 * time.Second
)

// Provider is the upstream source of weather and elevation. Its calls end within their own timeout.
type Provider interface {
	FetchForecast(ctx context.Context, position geo.Position) (body []byte, err error)
	DecodeForecast(response Response) (*Weather, error)
	// FetchElevation returns nil where the provider has no data.
	FetchElevation(ctx context.Context, position geo.Position) (*float64, error)
}

// ResponseStore keeps the newest Response per Key.
type ResponseStore interface {
	// FindResponse returns nil unless the stored response was fetched after fetchedAfter.
	FindResponse(ctx context.Context, key Key, fetchedAfter time.Time) (*Response, error)
	SaveResponse(ctx context.Context, response Response) error
	DeleteResponses(ctx context.Context, fetchedBefore time.Time) error
}

// CacheOptions configures a WeatherCache.
type CacheOptions struct {
	Provider           Provider
	Store              ResponseStore
	TTL                time.Duration
	RateLimitPerMinute int
	Logger             *slog.Logger
	Now                func() time.Time
}

// WeatherCache reads provider data from memory, then from the store, then from the provider.
type WeatherCache struct {
	options    CacheOptions
	gate       *providerGate
	weather    *otter.Cache[Key, *Weather]
	elevations *otter.Cache[geo.Position, *float64]
}

// NewWeatherCache returns an empty WeatherCache.
func NewWeatherCache(options CacheOptions) *WeatherCache {
	return &WeatherCache{
		options:    options,
		gate:       newProviderGate(options),
		weather:    otter.Must(&otter.Options[Key, *Weather]{MaximumSize: maxCachedWeatherCount}),
		elevations: otter.Must(&otter.Options[geo.Position, *float64]{MaximumSize: maxCachedElevationCount}),
	}
}

// GetWeather returns the weather for key. If the provider fails or clientKey's quota is spent,
// it returns the last response where one exists, however stale.
func (c *WeatherCache) GetWeather(ctx context.Context, key Key, clientKey string) (*Weather, error) {
	latest, err := c.findLatest(ctx, key)
	if err != nil {
		return nil, err
	}
	if c.isFresh(latest) || latest != nil && c.gate.shouldDeferRefresh(clientKey, c.getAge(latest)) {
		return latest, nil
	}
	fetched, err := callProvider(ctx, c.gate, fmt.Sprint("forecast", key), clientKey,
		func(ctx context.Context) (*Weather, error) { return c.fetchWeather(ctx, key) })
	if err != nil && latest != nil {
		return latest, nil
	}
	return fetched, err
}

// GetElevation returns the elevation of position in metres, or nil where the provider has none.
func (c *WeatherCache) GetElevation(ctx context.Context, position geo.Position, clientKey string) (*float64, error) {
	if elevationM, ok := c.elevations.GetIfPresent(position); ok {
		return elevationM, nil
	}
	loader := otter.LoaderFunc[geo.Position, *float64](c.options.Provider.FetchElevation)
	return callProvider(ctx, c.gate, fmt.Sprint("elevation", position), clientKey,
		func(ctx context.Context) (*float64, error) { return c.elevations.Get(ctx, position, loader) })
}

// DeleteExpiredResponses deletes the stored responses that are older than responseRetention.
func (c *WeatherCache) DeleteExpiredResponses(ctx context.Context) error {
	return c.options.Store.DeleteResponses(ctx, c.options.Now().Add(-responseRetention))
}

// findLatest returns the newest known weather for key, or nil. Another replica may have stored it.
func (c *WeatherCache) findLatest(ctx context.Context, key Key) (*Weather, error) {
	var latest *Weather
	fetchedAfter := c.options.Now().Add(-maxResponseAge)
	if cached, ok := c.weather.GetIfPresent(key); ok && cached.FetchedAt.After(fetchedAfter) {
		latest, fetchedAfter = cached, cached.FetchedAt
	}
	if c.isFresh(latest) {
		return latest, nil
	}

	response, err := c.options.Store.FindResponse(ctx, key, fetchedAfter)
	if err != nil || response == nil {
		return latest, err
	}
	stored, err := c.options.Provider.DecodeForecast(*response)
	if err != nil {
		c.options.Logger.WarnContext(ctx, "stored provider response is invalid", "error", err)
		return latest, nil
	}
	return c.cacheNewest(key, stored), nil
}

func (c *WeatherCache) fetchWeather(ctx context.Context, key Key) (*Weather, error) {
	// Another call may have finished since the caller read the cache.
	if cached, _ := c.weather.GetIfPresent(key); c.isFresh(cached) {
		return cached, nil
	}
	body, err := c.options.Provider.FetchForecast(ctx, key.Position())
	if err != nil {
		return nil, err
	}
	// The store keeps less than nanosecond precision, and fetchedAt must be the same after a restart.
	response := Response{Key: key, FetchedAt: c.options.Now().Truncate(time.Millisecond), Body: body}
	weather, err := c.options.Provider.DecodeForecast(response)
	if err != nil {
		return nil, err
	}

	ctx, cancel := context.WithTimeout(ctx, saveTimeout)
	defer cancel()
	if err := c.options.Store.SaveResponse(ctx, response); err != nil {
		c.options.Logger.WarnContext(ctx, "provider response was not stored", "error", err)
	}
	return c.cacheNewest(key, weather), nil
}

// cacheNewest caches weather unless a concurrent request has cached a newer one, and returns the newer of the two.
func (c *WeatherCache) cacheNewest(key Key, weather *Weather) *Weather {
	newest, _ := c.weather.Compute(key, func(cached *Weather, found bool) (*Weather, otter.ComputeOp) {
		if found && cached.FetchedAt.After(weather.FetchedAt) {
			return cached, otter.CancelOp
		}
		return weather, otter.WriteOp
	})
	return newest
}

func (c *WeatherCache) isFresh(weather *Weather) bool {
	return weather != nil && c.getAge(weather) < c.options.TTL
}

func (c *WeatherCache) getAge(weather *Weather) time.Duration {
	return c.options.Now().Sub(weather.FetchedAt)
}

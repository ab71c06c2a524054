package app

import (
	"rimeline/server/internal/forecast"
	"rimeline/server/internal/httpapi"
	"rimeline/server/internal/openmeteo"
	"rimeline/server/internal/postgres"
)

func wireWeatherCache(options Options, database *postgres.Database) *forecast.WeatherCache {
	return forecast.NewWeatherCache(forecast.CacheOptions{
		Provider:           openmeteo.NewClient(options.Config.OpenMeteoURL, options.Config.OpenMeteoAPIKey, options.Now),
		Store:              postgres.NewResponseStore(database),
		TTL:                options.Config.ForecastCacheTTL,
		RateLimitPerMinute: options.Config.RateLimitPerMinute,
		Logger:             options.Logger,
		Now:                options.Now,
	})
}

func wireForecast(options Options, weather *forecast.WeatherCache, observations forecast.ObservationSource) *httpapi.ForecastHandlers {
	return &httpapi.ForecastHandlers{Forecasts: &forecast.Service{
		Weather:      weather,
		Observations: observations,
		SourceName:   options.Config.ForecastSourceName,
		Now:          options.Now,
	}}
}

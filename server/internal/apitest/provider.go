package apitest

import (
	"net/http"
	"testing"
	"time"

	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/openmeteo/openmeteotest"
)

// StartWithProvider is like Start with UseDryWeather, and also returns the stand-in.
func StartWithProvider(tb testing.TB, options ...Option) (*Server, *openmeteotest.Server) {
	tb.Helper()
	server := Start(tb, append([]Option{UseDryWeather}, options...)...)
	return server, server.provider
}

// UseDryWeather is an Option that connects the server to a stand-in for Open-Meteo that serves NewForecast.
func UseDryWeather(server *Server) {
	server.provider = openmeteotest.Start(server.tb)
	server.provider.SetForecast(server.NewForecast())
	server.Config.OpenMeteoURL = server.provider.URL
}

// NewForecast returns constant dry weather around the server's current hour.
func (s *Server) NewForecast() *openmeteotest.Forecast {
	return openmeteotest.NewForecast(s.Clock.Now().Truncate(time.Hour))
}

// GetRun requests an anonymous forecast with the given query string and requires status 200.
func (s *Server) GetRun(tb testing.TB, query string) oapi.ForecastRun {
	tb.Helper()
	return Decode[oapi.ForecastRun](tb, s.Get(tb, "/forecast?"+query), http.StatusOK)
}

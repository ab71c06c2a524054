package apitest

import (
	"net/http"
	"testing"
	"time"

	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/openmeteo/openmeteotest"
)

// StartWithProvider is like Start, with a stand-in for Open-Meteo that serves NewForecast.
func StartWithProvider(tb testing.TB, options ...Option) (*Server, *openmeteotest.Server) {
	tb.Helper()
	provider := openmeteotest.Start(tb)
	useProvider := func(server *Server) { server.Config.OpenMeteoURL = provider.URL }
	server := Start(tb, append([]Option{useProvider}, options...)...)
	provider.SetForecast(server.NewForecast())
	return server, provider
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

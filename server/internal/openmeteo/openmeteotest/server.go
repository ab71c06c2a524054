// Package openmeteotest is a loopback stand-in for Open-Meteo, for tests and benchmarks.
package openmeteotest

import (
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
)

// The paths that Server answers.
const (
	ForecastPath  = "/v1/forecast"
	ElevationPath = "/v1/elevation"
)

// Server records requests and answers them with the handler that is set for their path, or else with 503.
type Server struct {
	URL string

	mutex    sync.Mutex
	handlers map[string]http.HandlerFunc
	requests map[string][]*http.Request
}

// Start starts a Server and stops it when the test ends.
func Start(tb testing.TB) *Server {
	tb.Helper()
	server := &Server{handlers: map[string]http.HandlerFunc{}, requests: map[string][]*http.Request{}}
	httpServer := httptest.NewServer(http.HandlerFunc(server.serveHTTP))
	tb.Cleanup(func() {
		httpServer.CloseClientConnections()
		httpServer.Close()
	})
	server.URL = httpServer.URL
	return server
}

// NewHandler returns a handler that always answers with status and body.
func NewHandler(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

// SetHandler replaces the handler of path.
func (s *Server) SetHandler(path string, handler http.HandlerFunc) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.handlers[path] = handler
}

// SetResponse makes path answer with status and body.
func (s *Server) SetResponse(path string, status int, body string) {
	s.SetHandler(path, NewHandler(status, body))
}

// SetForecast makes ForecastPath answer with forecast at every position.
func (s *Server) SetForecast(forecast *Forecast) {
	s.SetResponse(ForecastPath, http.StatusOK, string(forecast.Encode()))
}

// GetRequests returns the requests for path, oldest first.
func (s *Server) GetRequests(path string) []*http.Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests[path])
}

func (s *Server) serveHTTP(writer http.ResponseWriter, request *http.Request) {
	path := request.URL.Path
	s.mutex.Lock()
	s.requests[path] = append(s.requests[path], request.Clone(request.Context()))
	handler, ok := s.handlers[path]
	s.mutex.Unlock()
	if !ok {
		handler = NewHandler(http.StatusServiceUnavailable, "")
	}
	handler(writer, request)
}

// Package apitest runs the fully wired server on loopback and checks its responses against the OpenAPI contract.
package apitest

import (
	"cmp"
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rimeline/server/internal/app"
	"rimeline/server/internal/config"
	"rimeline/server/internal/faultproxy"
	"rimeline/server/internal/openmeteo/openmeteotest"
	"rimeline/server/internal/postgres/postgrestest"
)

// clientTimeout turns a hanging request into a test failure.
const clientTimeout = 30 * time.Second

// Server is a running server.
type Server struct {
	// URL is the server's origin.
	URL    string
	Config config.Config
	Clock  *Clock
	// PasswordHashCost defaults to the minimum, because the race detector makes bcrypt take seconds.
	PasswordHashCost int

	tb       testing.TB
	client   *http.Client
	logs     logBuffer
	provider *openmeteotest.Server
	stop     func()
}

// Option changes the exported fields before the server starts.
type Option func(server *Server)

// GetRedisURL returns TEST_REDIS_URL or its default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")
}

// Start starts a server and stops it when the test ends. By default the server has a new database and a
// rate limit that no test reaches, while Redis, SMTP and the forecast provider refuse connections.
func Start(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	refusingProxy := faultproxy.Start(tb, "//127.0.0.1:0")
	refusingProxy.Refuse()
	server := &Server{
		Config: config.Config{
			RedisURL:           "redis:" + refusingProxy.URL,
			JWTSecret:          strings.Repeat("s", 32),
			SMTPURL:            "smtp:" + refusingProxy.URL,
			MailFrom:           "Rimeline <no-reply@rimeline.test>",
			HTTPAddr:           "127.0.0.1:0",
			OpenMeteoURL:       "http:" + refusingProxy.URL,
			ForecastSourceName: "Open-Meteo",
			ForecastCacheTTL:   30 * time.Minute,
			RateLimitPerMinute: 1_000_000,
		},
		Clock:            NewClock(time.Date(2027, time.January, 12, 10, 20, 0, 0, time.UTC)),
		PasswordHashCost: bcrypt.MinCost,
		tb:               tb,
		client:           &http.Client{Timeout: clientTimeout, Transport: &http.Transport{DisableKeepAlives: true}},
	}
	for _, applyOption := range options {
		applyOption(server)
	}
	if server.Config.DatabaseURL == "" {
		server.Config.DatabaseURL = postgrestest.NewDatabase(tb)
	}
	server.run()
	return server
}

// StartReplica starts another server with the same Config and Clock. After Stop, it acts as a restart.
func (s *Server) StartReplica() *Server {
	s.tb.Helper()
	return Start(s.tb, func(replica *Server) { replica.Config, replica.Clock = s.Config, s.Clock })
}

// Stop shuts the server down gracefully and waits for it.
func (s *Server) Stop() { s.stop() }

// GetLogs returns everything that the server has logged.
func (s *Server) GetLogs() string { return s.logs.String() }

func (s *Server) run() {
	s.tb.Helper()
	ctx, cancel := context.WithCancel(context.Background())
	s.tb.Cleanup(cancel)
	addresses := make(chan net.Addr, 1)
	runErrors := make(chan error, 1)
	go func() {
		runErrors <- app.Run(ctx, app.Options{
			Config:           s.Config,
			Logger:           slog.New(slog.NewJSONHandler(&s.logs, nil)),
			Now:              s.Clock.Now,
			PasswordHashCost: s.PasswordHashCost,
			OnListen:         func(address net.Addr) { addresses <- address },
		})
	}()
	select {
	case err := <-runErrors:
		require.FailNow(s.tb, "the server did not start", "error: %v", err)
	case address := <-addresses:
		s.URL = "http://" + address.String()
	}

	s.stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(s.tb, <-runErrors)
	})
	s.tb.Cleanup(func() {
		s.stop()
		if s.tb.Failed() {
			s.printProblemLogs()
		}
	})
}

func (s *Server) printProblemLogs() {
	for line := range strings.Lines(s.GetLogs()) {
		if !strings.Contains(line, `"level":"INFO"`) {
			s.tb.Log(strings.TrimSpace(line))
		}
	}
}

type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

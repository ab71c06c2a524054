// Package app wires the domain packages to their adapters and runs the server.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"

	"rimeline/server/internal/config"
	"rimeline/server/internal/gazetteer"
	"rimeline/server/internal/httpapi"
	"rimeline/server/internal/postgres"
)

const shutdownTimeout = 10 * time.Second

// Options holds everything that the server takes from its process.
type Options struct {
	Config config.Config
	Logger *slog.Logger
	Now    func() time.Time
	// PasswordHashCost is the bcrypt cost of new password hashes.
	PasswordHashCost int
	// OnListen receives the bound address once the server accepts connections.
	OnListen func(address net.Addr)
}

// worker is a background task that returns after ctx is cancelled.
type worker func(ctx context.Context)

// Run serves the API until ctx is cancelled. It then drains HTTP requests, stops the workers and closes the database.
func Run(ctx context.Context, options Options) (err error) {
	database, err := postgres.Open(ctx, options.Config.DatabaseURL)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer func() { err = errors.Join(err, database.Close()) }()

	handlers, workers, err := wireHandlers(options, database)
	if err != nil {
		return err
	}
	stopWorkers := startWorkers(context.WithoutCancel(ctx), workers)
	defer stopWorkers()

	return serveHTTP(ctx, handlers, options)
}

func wireHandlers(options Options, database *postgres.Database) (httpapi.Handlers, []worker, error) {
	weather := wireWeatherCache(options, database)
	accounts, err := wireAccounts(options, database, weather)
	if err != nil {
		return httpapi.Handlers{}, nil, err
	}
	return httpapi.Handlers{
		HealthHandlers:   &httpapi.HealthHandlers{Database: database},
		ForecastHandlers: wireForecast(options, weather, accounts.observations),
		SearchHandlers:   &httpapi.SearchHandlers{LoadIndex: gazetteer.Load},
		AccountHandlers:  accounts.handlers,
	}, accounts.workers, nil
}

func startWorkers(ctx context.Context, workers []worker) (stop func()) {
	ctx, cancel := context.WithCancel(ctx)
	var group sync.WaitGroup
	for _, runWorker := range workers {
		group.Go(func() { runWorker(ctx) })
	}
	return func() {
		cancel()
		group.Wait()
	}
}

func serveHTTP(ctx context.Context, handlers httpapi.Handlers, options Options) error {
	server := httpapi.NewServer(handlers, httpapi.Options{
		Logger:             options.Logger,
		Now:                options.Now,
		RateLimitPerMinute: options.Config.RateLimitPerMinute,
		TrustedProxies:     options.Config.TrustedProxies,
		CORSOrigins:        options.Config.CORSOrigins,
	})
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", options.Config.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	// A shutdown that precedes the start of the accept loop does not close the listener.
	defer listener.Close()

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	options.OnListen(listener.Addr())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
		if err := server.ShutdownWithTimeout(shutdownTimeout); err != nil {
			options.Logger.WarnContext(ctx, "connections were still open at shutdown", "error", err)
		}
		return nil
	}
}

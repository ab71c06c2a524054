// Command server runs the Rimeline API. Environment variables configure it; see docs/deployment.md.
package main

import (
	"context"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"rimeline/server/internal/app"
	"rimeline/server/internal/config"
	"rimeline/server/internal/gazetteer"
)

// defaultGCPercent replaces Go's 100, which doubles the memory. The heap is mostly arrays without pointers,
// so frequent collections cost little.
const defaultGCPercent = 30

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	// The index is built in the background, so that forecasts are served without that delay.
	go gazetteer.Load() //nolint:errcheck // Load returns the same error to every handler that calls it.
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, env.ToMap(os.Environ()), logger)
	stop()
	if err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
	logger.Info("server stopped")
}

func run(ctx context.Context, environment map[string]string, logger *slog.Logger) error {
	cfg, err := config.Parse(environment)
	if err != nil {
		return err
	}
	return app.Run(ctx, app.Options{
		Config:           cfg,
		Logger:           logger,
		Now:              time.Now,
		PasswordHashCost: bcrypt.DefaultCost,
		OnListen:         func(address net.Addr) { logger.Info("server listening", "address", address.String()) },
	})
}

package main

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/faultproxy"
)

func TestRunNamesAnUnreachableDatabaseWithoutItsPassword(t *testing.T) {
	t.Parallel()
	proxy := faultproxy.Start(t, "postgres://rimeline:hunter2@127.0.0.1:0/rimeline")
	proxy.Refuse()

	err := run(t.Context(), map[string]string{
		"DATABASE_URL": proxy.URL,
		"REDIS_URL":    "redis://127.0.0.1:0",
		"JWT_SECRET":   strings.Repeat("s", 32),
		"SMTP_URL":     "smtp://127.0.0.1:0",
		"MAIL_FROM":    "no-reply@rimeline.test",
	}, slog.New(slog.DiscardHandler))

	require.ErrorContains(t, err, "open DATABASE_URL: failed to connect")
	assert.NotContains(t, err.Error(), "hunter2")
}

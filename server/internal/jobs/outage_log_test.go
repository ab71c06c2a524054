package jobs

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/faultproxy"
)

func TestRedisOutageIsLoggedOnce(t *testing.T) {
	t.Parallel()
	proxy := faultproxy.Start(t, "redis://127.0.0.1:0")
	proxy.Refuse()
	var logs strings.Builder
	runner, err := NewRunner(Options{RedisURL: proxy.URL, Logger: slog.New(slog.NewTextHandler(&logs, nil))})
	require.NoError(t, err)
	defer runner.redisClient.Close()

	for range 3 {
		require.NoError(t, runner.enqueueDueTasks(t.Context()))
	}

	assert.Equal(t, 1, strings.Count(logs.String(), "\n"), logs.String())
}

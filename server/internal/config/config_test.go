package config_test

import (
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL": "postgres://127.0.0.1/rimeline",
	"REDIS_URL":    "redis://127.0.0.1",
	"JWT_SECRET":   "0123456789abcdef0123456789abcdef",
	"SMTP_URL":     "smtp://127.0.0.1:1025",
	"MAIL_FROM":    "Rimeline <no-reply@rimeline.test>",
}

func parseWithOverride(name, value string) (config.Config, error) {
	environment := maps.Clone(requiredVariables)
	environment[name] = value
	return config.Parse(environment)
}

func TestParseAppliesDefaults(t *testing.T) {
	t.Parallel()
	parsed, err := config.Parse(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, ":8080", parsed.HTTPAddr)
	assert.Equal(t, "https://api.open-meteo.com", parsed.OpenMeteoURL)
	assert.Equal(t, "Open-Meteo", parsed.ForecastSourceName)
	assert.Equal(t, 30*time.Minute, parsed.ForecastCacheTTL)
	assert.Equal(t, 300, parsed.RateLimitPerMinute)
	assert.Empty(t, parsed.TrustedProxies)
	assert.Empty(t, parsed.CORSOrigins)
}

func TestParseNamesAMissingVariable(t *testing.T) {
	t.Parallel()
	for name := range requiredVariables {
		_, err := parseWithOverride(name, "")
		require.ErrorContains(t, err, name)
	}
}

func TestParseNamesAnInvalidVariableWithoutQuotingSecrets(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ name, value string }{
		{"JWT_SECRET", "hunter2"},
		{"REDIS_URL", "http://user:hunter2@127.0.0.1"},
		{"SMTP_URL", "smtp://user:hunter2@127.0.0.1:port"},
		{"MAIL_FROM", "Rimeline"},
		{"OPEN_METEO_URL", "https://weather.test/v1/forecast"},
		{"OPEN_METEO_API_KEY", "hunter2"},
		{"FORECAST_CACHE_TTL", "30"},
		{"FORECAST_CACHE_TTL", "-1m"},
		{"RATE_LIMIT_PER_MINUTE", "many"},
		{"RATE_LIMIT_PER_MINUTE", "0"},
		{"TRUSTED_PROXIES", "proxy.test"},
		{"CORS_ORIGINS", "app.test"},
	} {
		_, err := parseWithOverride(testCase.name, testCase.value)

		require.ErrorContains(t, err, testCase.name, "value %q", testCase.value)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestParseTrimsListItems(t *testing.T) {
	t.Parallel()
	parsed, err := parseWithOverride("TRUSTED_PROXIES", " 10.0.0.0/8, ::1 ,")

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, parsed.TrustedProxies)
}

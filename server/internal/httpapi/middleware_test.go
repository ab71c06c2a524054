package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
)

const nearbyPath = "/observations?lat=59.9139&lon=10.7522"

func limitToOneRequestPerMinute(server *apitest.Server) { server.Config.RateLimitPerMinute = 1 }

func TestRateLimitEndsAfterRetryAfter(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, func(server *apitest.Server) { server.Config.RateLimitPerMinute = 3 })
	for range 3 {
		require.Equal(t, http.StatusOK, server.Get(t, nearbyPath).Status)
	}

	limited := server.Get(t, nearbyPath)
	server.Clock.Advance(20 * time.Second)

	assert.Equal(t, http.StatusTooManyRequests, limited.Status)
	assert.Equal(t, "20", limited.Header.Get("Retry-After"))
	assert.Equal(t, http.StatusOK, server.Get(t, nearbyPath).Status)
}

func TestHealthCheckIsNotRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, limitToOneRequestPerMinute)
	server.Get(t, nearbyPath)

	assert.Equal(t, http.StatusOK, server.Get(t, "/healthz").Status)
}

func TestClientIsIdentifiedThroughTrustedProxiesOnly(t *testing.T) {
	t.Parallel()
	loopback := []string{"127.0.0.0/8"}
	for name, testCase := range map[string]struct {
		trustedProxies       []string
		first, second        string
		expectedSecondStatus int
	}{
		"untrusted header":        {nil, "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		"two clients":             {loopback, "192.0.2.1", "192.0.2.2", http.StatusOK},
		"client-supplied address": {loopback, "192.0.2.1", "192.0.2.2, 192.0.2.1", http.StatusTooManyRequests},
		"same IPv6 prefix":        {loopback, "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		"other IPv6 prefix":       {loopback, "2001:db8::1", "2001:db8:0:1::1", http.StatusOK},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.Start(t, limitToOneRequestPerMinute, func(server *apitest.Server) {
				server.Config.TrustedProxies = testCase.trustedProxies
			})
			getStatus := func(forwardedFor string) int {
				return server.Send(t, apitest.Request{Path: nearbyPath, Header: http.Header{"X-Forwarded-For": {forwardedFor}}}).Status
			}

			require.Equal(t, http.StatusOK, getStatus(testCase.first))
			assert.Equal(t, testCase.expectedSecondStatus, getStatus(testCase.second))
		})
	}
}

func TestCORSExposesRetryAfterToConfiguredOriginsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, limitToOneRequestPerMinute, func(server *apitest.Server) {
		server.Config.CORSOrigins = []string{"https://app.test"}
	})

	other := server.Send(t, apitest.Request{Path: nearbyPath, Header: http.Header{"Origin": {"https://other.test"}}})
	limited := server.Send(t, apitest.Request{Path: nearbyPath, Header: http.Header{"Origin": {"https://app.test"}}})

	assert.Empty(t, other.Header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, http.StatusTooManyRequests, limited.Status)
	assert.Equal(t, "https://app.test", limited.Header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "Retry-After", limited.Header.Get("Access-Control-Expose-Headers"))
}

func TestCORSAllowsTheHeadersThatTheAppSends(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, func(server *apitest.Server) { server.Config.CORSOrigins = []string{"https://app.test"} })
	header := http.Header{"Origin": {"https://app.test"}, "Access-Control-Request-Method": {http.MethodPut}}

	preflight := server.Send(t, apitest.Request{Method: http.MethodOptions, Path: "/places/1", Header: header})

	assert.Equal(t, "Authorization, Content-Type, If-Match", preflight.Header.Get("Access-Control-Allow-Headers"))
}

func TestResponseIsNotCacheable(t *testing.T) {
	t.Parallel()
	server, _ := apitest.StartWithProvider(t)

	assert.Equal(t, "no-store", server.Get(t, "/forecast?lat=0&lon=0").Header.Get("Cache-Control"))
}

func TestRequestIsLoggedOnceWithoutItsQuery(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, func(server *apitest.Server) { server.Config.OpenMeteoAPIKey = "hunter2" })

	server.Get(t, nearbyPath)
	server.Get(t, "/forecast?lat=78.2232&lon=115.6469")

	logs := server.GetLogs()
	assert.Equal(t, 1, strings.Count(logs, `"route":"/observations","status":200`))
	assert.Equal(t, 1, strings.Count(logs, `"route":"/forecast","status":503`))
	for _, secret := range []string{"lat=", "78.22", "115.6", "hunter2"} {
		assert.NotContains(t, logs, secret)
	}
}

package app_test

import (
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/faultproxy"
	"rimeline/server/internal/openmeteo/openmeteotest"
	"rimeline/server/internal/postgres/postgrestest"
)

const (
	storedPlaceQuery = "lat=60&lon=10"
	newPlaceQuery    = "lat=61&lon=11"
)

var networkFaults = map[string]func(*faultproxy.Proxy){
	"refused":     (*faultproxy.Proxy).Refuse,
	"black-holed": (*faultproxy.Proxy).BlackHole,
}

func TestServerRecoversFromADatabaseOutage(t *testing.T) {
	t.Parallel()
	for name, injectFault := range networkFaults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			proxy := faultproxy.Start(t, postgrestest.NewDatabase(t))
			server, _ := apitest.StartWithProvider(t, apitest.LoadGazetteer, func(server *apitest.Server) {
				server.Config.DatabaseURL = proxy.URL
			})
			expected := server.GetRun(t, storedPlaceQuery)

			injectFault(proxy)
			// The weather is in memory, but the run would lack the reported hazards.
			assert.Equal(t, http.StatusServiceUnavailable, server.Get(t, "/forecast?"+storedPlaceQuery).Status)
			assert.Equal(t, http.StatusServiceUnavailable, server.Get(t, "/healthz").Status)
			assert.Equal(t, http.StatusOK, server.Get(t, "/places/search?q=oslo").Status)

			proxy.Restore()
			assert.Equal(t, expected, server.GetRun(t, storedPlaceQuery))
			assert.Equal(t, http.StatusOK, server.Get(t, "/healthz").Status)
		})
	}
}

func TestServerRecoversFromAProviderOutage(t *testing.T) {
	t.Parallel()
	for name, injectFault := range networkFaults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			var proxy *faultproxy.Proxy
			server, _ := apitest.StartWithProvider(t, func(server *apitest.Server) {
				proxy = faultproxy.Start(t, server.Config.OpenMeteoURL)
				server.Config.OpenMeteoURL = proxy.URL
			})
			stored := server.GetRun(t, storedPlaceQuery)
			server.Clock.Advance(time.Hour)

			injectFault(proxy)
			var group sync.WaitGroup
			group.Go(func() {
				response := server.Get(t, "/forecast?"+newPlaceQuery)
				assert.JSONEq(t, `{"code":"unavailable","message":"the forecast provider is unavailable"}`, string(response.Body))
			})
			assert.Equal(t, stored, server.GetRun(t, storedPlaceQuery+"&refine=true"))
			group.Wait()

			proxy.Restore()
			assert.Equal(t, server.Clock.Now(), server.GetRun(t, storedPlaceQuery).FetchedAt)
			assert.Equal(t, server.Clock.Now(), server.GetRun(t, newPlaceQuery).FetchedAt)
		})
	}
}

func TestReplicasStartTogetherOnAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabase(t)

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() {
			replica, _ := apitest.StartWithProvider(t, func(server *apitest.Server) { server.Config.DatabaseURL = databaseURL })
			assert.Equal(t, http.StatusOK, replica.Get(t, "/forecast?"+newPlaceQuery).Status)
		})
	}
	group.Wait()
}

func TestShutdownCompletesARequestInFlight(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	isListenerClosed := func() bool {
		conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
		return err != nil || conn.Close() != nil
	}
	provider.SetHandler(openmeteotest.ForecastPath, func(writer http.ResponseWriter, _ *http.Request) {
		go server.Stop()
		assert.Eventually(t, isListenerClosed, 5*time.Second, 10*time.Millisecond)
		_, _ = writer.Write(server.NewForecast().Encode())
	})

	require.Equal(t, http.StatusOK, server.Get(t, "/forecast?"+newPlaceQuery).Status)
}

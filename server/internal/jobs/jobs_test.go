package jobs_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/faultproxy"
	"rimeline/server/internal/observation"
	"rimeline/server/internal/openmeteo/openmeteotest"
	"rimeline/server/internal/postgres"
)

const outageLogMessage = "Redis is unavailable"

// jobServer is a server with a working Redis and a provider that reports an elevation of 640 m.
type jobServer struct {
	apitest.AccountServer
	provider   *openmeteotest.Server
	redisProxy *faultproxy.Proxy
}

func startJobServer(t *testing.T, initialFaults ...func(*faultproxy.Proxy)) jobServer {
	t.Helper()
	provider, redisProxy := openmeteotest.Start(t), faultproxy.Start(t, apitest.GetRedisURL())
	provider.SetResponse(openmeteotest.ElevationPath, http.StatusOK, `{"elevation":[640]}`)
	for _, injectFault := range initialFaults {
		injectFault(redisProxy)
	}
	server := apitest.StartWithMail(t, func(server *apitest.Server) {
		server.Config.OpenMeteoURL, server.Config.RedisURL = provider.URL, redisProxy.URL
	})
	queueName := apitest.QueryValue[string](t, server.Server, "SELECT current_database()")
	t.Cleanup(func() {
		server.Stop()
		deleteQueue(t, queueName)
	})
	return jobServer{AccountServer: server, provider: provider, redisProxy: redisProxy}
}

// deleteQueue deletes the keys of one queue. asynq's Inspector would leave its counters behind.
func deleteQueue(t *testing.T, queueName string) {
	t.Helper()
	ctx := context.WithoutCancel(t.Context())
	redisOptions, err := redis.ParseURL(apitest.GetRedisURL())
	require.NoError(t, err)
	client := redis.NewClient(redisOptions)
	defer client.Close()

	keys, err := client.Keys(ctx, "asynq:{"+queueName+"}:*").Result()
	require.NoError(t, err)
	for _, key := range keys {
		require.NoError(t, client.Del(ctx, key).Err())
	}
	require.NoError(t, client.SRem(ctx, "asynq:queues", queueName).Err())
}

func (s jobServer) waitUntilTrue(t *testing.T, query string, args ...any) {
	t.Helper()
	apitest.WaitUntil(t, query, func() bool { return apitest.QueryValue[bool](t, s.Server, query, args...) })
}

// waitForElevation waits until the lookup for an observation has completed, and returns its result.
func (s jobServer) waitForElevation(t *testing.T, id uuid.UUID) *float64 {
	t.Helper()
	s.waitUntilTrue(t, "SELECT elevation_due_at IS NULL AND elevation_client_key = '' FROM observations WHERE id = $1", id)
	return apitest.QueryValue[*float64](t, s.Server, "SELECT elevation_m FROM observations WHERE id = $1", id)
}

func (s jobServer) waitForLog(t *testing.T, message string) {
	t.Helper()
	apitest.WaitUntil(t, "the log contains "+message, func() bool { return strings.Contains(s.GetLogs(), message) })
}

func TestNewObservationGetsTheElevationOfItsPosition(t *testing.T) {
	t.Parallel()
	server := startJobServer(t)

	id := server.CreateObservation(t, server.CreateUser(t), apitest.Fields{"lat": 61.2345}).Id

	assert.Equal(t, new(640.0), server.waitForElevation(t, id))
	assert.Equal(t, "61.2345", server.provider.GetRequests(openmeteotest.ElevationPath)[0].URL.Query().Get("latitude"))
}

func TestMovedObservationGetsANewElevation(t *testing.T) {
	t.Parallel()
	server := startJobServer(t)
	token := server.CreateUser(t)
	id := server.CreateObservation(t, token, nil).Id
	server.waitForElevation(t, id)
	server.provider.SetResponse(openmeteotest.ElevationPath, http.StatusOK, `{"elevation":[0]}`)

	server.PatchObservation(t, token, id, apitest.Fields{"lat": 63})

	assert.Equal(t, new(0.0), server.waitForElevation(t, id))
}

func TestMoveDuringALookupDiscardsItsResult(t *testing.T) {
	t.Parallel()
	server := startJobServer(t)
	token, id := server.CreateUser(t), uuid.New()
	server.provider.SetHandler(openmeteotest.ElevationPath, func(writer http.ResponseWriter, request *http.Request) {
		server.provider.SetResponse(openmeteotest.ElevationPath, http.StatusOK, `{"elevation":[15]}`)
		server.PatchObservation(t, token, id, apitest.Fields{"lat": 63})
		openmeteotest.NewHandler(http.StatusOK, `{"elevation":[640]}`)(writer, request)
	})

	server.CreateObservation(t, token, apitest.Fields{"id": id})

	assert.Equal(t, new(15.0), server.waitForElevation(t, id))
}

func TestFailedLookupIsRetried(t *testing.T) {
	t.Parallel()
	server := startJobServer(t)
	server.provider.SetResponse(openmeteotest.ElevationPath, http.StatusInternalServerError, "")
	id := server.CreateObservation(t, server.CreateUser(t), nil).Id
	server.waitForLog(t, "background job failed")

	server.provider.SetResponse(openmeteotest.ElevationPath, http.StatusOK, `{"elevation":[640]}`)
	server.Clock.Advance(time.Minute)

	assert.Equal(t, new(640.0), server.waitForElevation(t, id))
}

func TestObservationTooOldForAnyForecastCausesNoProviderCall(t *testing.T) {
	t.Parallel()
	server := startJobServer(t)

	id := server.CreateObservation(t, server.CreateUser(t), apitest.Fields{"observedAt": server.Clock.Now().Add(-49 * time.Hour)}).Id

	assert.Nil(t, server.waitForElevation(t, id))
	assert.Empty(t, server.provider.GetRequests(openmeteotest.ElevationPath))
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := startJobServer(t)
	addOneRowToEachTable := func(query string) {
		server.CreateUser(t)
		server.provider.SetForecast(openmeteotest.NewForecast(server.Clock.Now()))
		require.Equal(t, http.StatusOK, server.Get(t, "/forecast?"+query).Status)
	}
	server.redisProxy.Refuse()
	addOneRowToEachTable("lat=61&lon=10")
	server.Clock.Advance(90 * 24 * time.Hour)
	addOneRowToEachTable("lat=62&lon=10")

	server.redisProxy.Restore()

	for _, table := range []string{"sign_in_codes", "sessions", "quota_uses"} {
		server.waitUntilTrue(t, "SELECT count(*) = 1 AND min(expires_at) > $1 FROM "+table, server.Clock.Now())
	}
	server.waitUntilTrue(t, "SELECT count(*) = 1 AND min(fetched_at) = $1 FROM provider_responses", server.Clock.Now())
}

func TestServerStartsWithoutRedisAndRunsJobsOnceItIsUp(t *testing.T) {
	t.Parallel()
	server := startJobServer(t, (*faultproxy.Proxy).Refuse)
	id := server.CreateObservation(t, server.CreateUser(t), nil).Id
	server.waitForLog(t, outageLogMessage)

	server.redisProxy.Restore()

	assert.Equal(t, new(640.0), server.waitForElevation(t, id))
}

func TestLookupMissedDuringARedisOutageRunsLater(t *testing.T) {
	t.Parallel()
	faults := map[string]func(*faultproxy.Proxy){"refused": (*faultproxy.Proxy).Refuse, "unresponsive": (*faultproxy.Proxy).BlackHole}
	for name, injectFault := range faults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startJobServer(t)
			token := server.CreateUser(t)
			server.waitForElevation(t, server.CreateObservation(t, token, nil).Id)
			injectFault(server.redisProxy)
			server.waitForLog(t, outageLogMessage)
			id := server.CreateObservation(t, token, nil).Id

			server.redisProxy.Restore()

			assert.Equal(t, new(640.0), server.waitForElevation(t, id))
		})
	}
}

func TestLookupWhoseTaskWasLostRunsAfterItsLease(t *testing.T) {
	t.Parallel()
	server := startJobServer(t, (*faultproxy.Proxy).Refuse)
	id := server.CreateObservation(t, server.CreateUser(t), nil).Id
	database, err := postgres.Open(t.Context(), server.Config.DatabaseURL)
	require.NoError(t, err)
	defer database.Close()
	crashedReplica := observation.NewElevationService(postgres.NewObservationStore(database), nil, server.Clock.Now)
	claimedIDs, err := crashedReplica.ClaimLookups(t.Context())
	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{id}, claimedIDs)

	server.redisProxy.Restore()
	server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, new(640.0), server.waitForElevation(t, id))
}

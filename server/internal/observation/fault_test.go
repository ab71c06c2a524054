package observation_test

import (
	"fmt"
	"net/http"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/config"
	"rimeline/server/internal/faultproxy"
	"rimeline/server/internal/postgres/postgrestest"
)

const (
	writeCount = 60
	// statusNoResponse stands for a request that failed without a response.
	statusNoResponse = 0
)

var databaseFaults = map[string]func(*faultproxy.Proxy){
	"refused":      (*faultproxy.Proxy).Refuse,
	"unresponsive": (*faultproxy.Proxy).BlackHole,
}

func startWithDatabaseProxy(t *testing.T) (apitest.AccountServer, *faultproxy.Proxy) {
	t.Helper()
	proxy := faultproxy.Start(t, postgrestest.NewDatabase(t))
	return apitest.StartWithMail(t, func(server *apitest.Server) { server.Config.DatabaseURL = proxy.URL }), proxy
}

// postDuringFault posts writeCount observations concurrently, calls injectFault after the fifth response,
// and returns the ids by status. The last request waits for the fault, so at least one write fails.
func postDuringFault(t *testing.T, server apitest.AccountServer, token string, injectFault func()) map[int][]uuid.UUID {
	t.Helper()
	client := &http.Client{Timeout: 30 * time.Second, Transport: &http.Transport{DisableKeepAlives: true}}
	var (
		group         sync.WaitGroup
		mutex         sync.Mutex
		responseCount int
		idsByStatus   = map[int][]uuid.UUID{}
		faultInjected = make(chan struct{})
	)
	for index := range writeCount {
		id := uuid.New()
		body := fmt.Sprintf(`{"id":%q,"lat":61,"lon":10,"observedAt":%q,"surfaceState":"ice"}`, id, server.Clock.Now().Format(time.RFC3339))
		request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+"/observations", strings.NewReader(body))
		require.NoError(t, err)
		request.Header = http.Header{"Authorization": {"Bearer " + token}, "Content-Type": {"application/json"}}
		group.Go(func() {
			if index == writeCount-1 {
				<-faultInjected
			}
			status := statusNoResponse
			if response, err := client.Do(request); err == nil {
				defer response.Body.Close()
				status = response.StatusCode
			}
			mutex.Lock()
			defer mutex.Unlock()
			idsByStatus[status] = append(idsByStatus[status], id)
			if responseCount++; responseCount == 5 {
				injectFault()
				close(faultInjected)
			}
		})
	}
	group.Wait()
	return idsByStatus
}

// assertStoredOnceAfterRetry repeats the failed writes, as the app's queue does, and checks what is stored.
func assertStoredOnceAfterRetry(t *testing.T, server apitest.AccountServer, token string, acknowledgedIDs, failedIDs []uuid.UUID) {
	t.Helper()
	require.NotEmpty(t, acknowledgedIDs)
	require.NotEmpty(t, failedIDs)
	require.Equal(t, writeCount, len(acknowledgedIDs)+len(failedIDs), "some writes had an unexpected status")
	assert.Subset(t, listIDs(t, server, token, "/observations/mine"), acknowledgedIDs)

	for _, id := range failedIDs {
		apitest.WaitUntil(t, "the retry succeeds", func() bool {
			return server.PostObservation(t, token, apitest.Fields{"id": id}).Status < http.StatusMultipleChoices
		})
	}
	assert.ElementsMatch(t, append(acknowledgedIDs, failedIDs...), listIDs(t, server, token, "/observations/mine"))
}

// startProcess runs executable with cfg and returns its process and origin.
func startProcess(t *testing.T, executable string, cfg config.Config) (command *exec.Cmd, origin string) {
	t.Helper()
	command = exec.CommandContext(t.Context(), executable)
	command.Env = []string{
		"DATABASE_URL=" + cfg.DatabaseURL, "REDIS_URL=" + cfg.RedisURL, "JWT_SECRET=" + cfg.JWTSecret, "SMTP_URL=" + cfg.SMTPURL,
		"MAIL_FROM=" + cfg.MailFrom, "HTTP_ADDR=" + cfg.HTTPAddr, "OPEN_METEO_URL=" + cfg.OpenMeteoURL,
	}
	logs, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	origin, err = apitest.ReadOrigin(logs)
	require.NoError(t, err)
	return command, origin
}

func TestKillingTheServerDuringWritesLosesAndDoublesNothing(t *testing.T) {
	t.Parallel()
	executable := filepath.Join(t.TempDir(), "server")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", executable, "rimeline/server/cmd/server").CombinedOutput()
	require.NoError(t, err, "%s", output)
	server := apitest.StartWithMail(t, func(server *apitest.Server) { server.Clock = apitest.NewClock(time.Now()) })
	token := server.CreateUser(t)
	server.Stop()
	var command *exec.Cmd
	command, server.URL = startProcess(t, executable, server.Config)

	idsByStatus := postDuringFault(t, server, token, func() { assert.NoError(t, command.Process.Kill()) })
	_, server.URL = startProcess(t, executable, server.Config)

	assertStoredOnceAfterRetry(t, server, token, idsByStatus[http.StatusCreated], idsByStatus[statusNoResponse])
}

func TestDatabaseOutageDuringWritesLosesAndDoublesNothing(t *testing.T) {
	t.Parallel()
	for name, injectFault := range databaseFaults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, proxy := startWithDatabaseProxy(t)
			token := server.CreateUser(t)

			idsByStatus := postDuringFault(t, server, token, func() { injectFault(proxy) })
			proxy.Restore()
			apitest.WaitUntil(t, "the server is healthy", func() bool { return server.Get(t, "/healthz").Status == http.StatusOK })

			assertStoredOnceAfterRetry(t, server, token, idsByStatus[http.StatusCreated], idsByStatus[http.StatusServiceUnavailable])
		})
	}
}

func TestLiveUpdatesCloseDuringADatabaseOutageAndRecover(t *testing.T) {
	t.Parallel()
	for name, injectFault := range databaseFaults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, proxy := startWithDatabaseProxy(t)
			token := server.CreateUser(t)
			socket := server.OpenSocket(t, "lat=61&lon=10")

			injectFault(proxy)
			assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode(t))
			_, refusal := server.DialSocket(t, "lat=61&lon=10", nil)
			assert.Equal(t, http.StatusServiceUnavailable, refusal.Status)

			proxy.Restore()
			apitest.WaitUntil(t, "the server has recovered", func() bool {
				socket, _ = server.DialSocket(t, "lat=61&lon=10", nil)
				return socket != nil && server.Get(t, "/healthz").Status == http.StatusOK
			})
			id := server.CreateObservation(t, token, nil).Id
			assert.Equal(t, id, socket.ReadChange(t).Id)
		})
	}
}

func TestDatabaseOutageIsNeverReportedAsWrongCredentials(t *testing.T) {
	t.Parallel()
	server, proxy := startWithDatabaseProxy(t)
	token := server.CreateUser(t)

	proxy.Refuse()

	for _, request := range []apitest.Request{
		{Method: http.MethodGet, Path: "/observations/mine", Token: token},
		{Method: http.MethodGet, Path: "/forecast?lat=61&lon=10", Token: token},
		{Method: http.MethodPost, Path: "/auth/verify", Body: `{"email":"kari@example.test","code":"123456"}`},
		{Method: http.MethodPost, Path: "/auth/password", Body: `{"email":"kari@example.test","password":"12345678"}`},
	} {
		assert.Equal(t, http.StatusServiceUnavailable, server.Send(t, request).Status, request.Path)
	}
}

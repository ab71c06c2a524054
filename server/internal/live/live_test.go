package live_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/httpapi/oapi"
)

const defaultPosition = "lat=61&lon=10"

func allowTwoSocketsPerClient(server *apitest.Server) { server.Config.RateLimitPerMinute = 29 }

func TestChangesReachAnotherReplicaOnceAndInOrder(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	socket := server.StartReplica().OpenSocket(t, defaultPosition)

	id := server.CreateObservation(t, token, nil).Id
	server.PostObservation(t, token, apitest.Fields{"id": id})
	server.PatchObservation(t, token, id, apitest.Fields{"surfaceState": "ice"})
	server.Delete(t, token, "/observations/"+id.String())

	for _, expectedType := range []oapi.ObservationChangeType{"created", "updated", "deleted"} {
		assert.Equal(t, oapi.ObservationChange{Type: expectedType, Id: id}, socket.ReadChange(t))
	}
}

func TestMessageHoldsNoPositionOrAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	socket := server.OpenSocket(t, defaultPosition)

	id := server.CreateObservation(t, server.CreateUser(t), nil).Id

	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	assert.JSONEq(t, fmt.Sprintf(`{"type": "created", "id": %q}`, id), string(message))
}

func TestChangeBeyond10KmIsNotSent(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	socket := server.OpenSocket(t, defaultPosition)

	server.CreateObservation(t, token, apitest.Fields{"lat": 61.09})
	inside := server.CreateObservation(t, token, apitest.Fields{"lat": 61.0899})

	assert.Equal(t, inside.Id, socket.ReadChange(t).Id)
}

func TestMoveNotifiesBothPositions(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	oldPositionSocket, newPositionSocket := server.OpenSocket(t, defaultPosition), server.OpenSocket(t, "lat=63&lon=10")
	server.CreateObservation(t, token, nil)
	expected := oapi.ObservationChange{Type: "updated", Id: oldPositionSocket.ReadChange(t).Id}

	server.PatchObservation(t, token, expected.Id, apitest.Fields{"lat": 63})

	assert.Equal(t, expected, oldPositionSocket.ReadChange(t))
	assert.Equal(t, expected, newPositionSocket.ReadChange(t))
}

func TestAccountDeletionNotifies(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	socket := server.OpenSocket(t, defaultPosition)
	server.CreateObservation(t, token, nil)
	id := socket.ReadChange(t).Id

	server.Delete(t, token, "/account")

	assert.Equal(t, oapi.ObservationChange{Type: "deleted", Id: id}, socket.ReadChange(t))
}

func TestNativeClientsHeadersAreAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, func(server *apitest.Server) { server.Config.CORSOrigins = []string{"https://web.example.test"} })

	for _, header := range []http.Header{{}, {"Origin": {server.URL}, "Accept-Encoding": {"gzip"}}} {
		socket, response := server.DialSocket(t, defaultPosition, header)
		assert.NotNil(t, socket, "status %d for %v", response.Status, header)
	}
}

func TestOpenSocketsAreLimitedPerClient(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, allowTwoSocketsPerClient)
	server.OpenSocket(t, defaultPosition)
	server.OpenSocket(t, defaultPosition)

	_, refusal := server.DialSocket(t, defaultPosition, nil)

	assert.Equal(t, http.StatusTooManyRequests, refusal.Status)
	assert.Equal(t, "30", refusal.Header.Get("Retry-After"))
}

func TestClosedSocketNoLongerCountsTowardTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, allowTwoSocketsPerClient)
	server.OpenSocket(t, defaultPosition)

	require.NoError(t, server.OpenSocket(t, defaultPosition).Close())

	apitest.WaitUntil(t, "a new socket is accepted", func() bool {
		socket, _ := server.DialSocket(t, defaultPosition, nil)
		return socket != nil
	})
}

func TestRequestWithoutAnUpgradeDoesNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, allowTwoSocketsPerClient)

	for range 3 {
		assert.Equal(t, http.StatusBadRequest, server.Get(t, "/observations/live?"+defaultPosition).Status)
	}
}

func TestLargeClientMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := apitest.Start(t).OpenSocket(t, defaultPosition)

	require.NoError(t, socket.WriteMessage(websocket.BinaryMessage, make([]byte, 257)))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode(t))
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	socket := server.OpenSocket(t, defaultPosition)

	server.Stop()

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode(t))
}

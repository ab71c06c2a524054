package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/httpapi/oapi"
)

// Socket is a client's WebSocket for live updates.
type Socket struct {
	*websocket.Conn
}

// DialSocket requests /observations/live?query. The Socket is nil unless the status is 101.
func (s *Server) DialSocket(tb testing.TB, query string, header http.Header) (*Socket, Response) {
	tb.Helper()
	socketURL := strings.Replace(s.URL, "http", "ws", 1) + "/observations/live?" + query
	conn, httpResponse, err := websocket.DefaultDialer.DialContext(tb.Context(), socketURL, header)
	require.NotNil(tb, httpResponse, "error: %v", err)
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header}
	if err != nil {
		return nil, response
	}
	tb.Cleanup(func() { _ = conn.Close() })
	return &Socket{conn}, response
}

// OpenSocket is like DialSocket, and requires the upgrade to succeed.
func (s *Server) OpenSocket(tb testing.TB, query string) *Socket {
	tb.Helper()
	socket, response := s.DialSocket(tb, query, nil)
	require.NotNil(tb, socket, "status %d", response.Status)
	return socket
}

// ReadChange returns the next message.
func (s *Socket) ReadChange(tb testing.TB) oapi.ObservationChange {
	tb.Helper()
	require.NoError(tb, s.SetReadDeadline(time.Now().Add(clientTimeout)))
	var change oapi.ObservationChange
	require.NoError(tb, s.ReadJSON(&change))
	return change
}

// ReadCloseCode discards messages until the server closes the socket, and returns the close code.
func (s *Socket) ReadCloseCode(tb testing.TB) int {
	tb.Helper()
	err := s.SetReadDeadline(time.Now().Add(clientTimeout))
	for err == nil {
		_, _, err = s.NextReader()
	}
	var closeErr *websocket.CloseError
	require.ErrorAs(tb, err, &closeErr)
	return closeErr.Code
}

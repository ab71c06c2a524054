package httpapi

import (
	"net"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/live"
)

func dialChangeStream(t *testing.T, pingInterval, pongTimeout time.Duration) *websocket.Conn {
	t.Helper()
	hub := live.NewHub(1)
	hub.Open()
	subscription, err := hub.Subscribe("client", geo.Position{})
	require.NoError(t, err)
	server := fiber.New()
	server.Get("/", changeStream{subscription, pingInterval, pongTimeout}.VisitWatchObservationsResponse)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	t.Cleanup(func() { assert.NoError(t, server.Shutdown()) })

	conn, response, err := websocket.DefaultDialer.DialContext(t.Context(), "ws://"+listener.Addr().String(), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { _ = conn.Close() })
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(time.Minute)))
	return conn
}

func TestSocketStaysOpenOnlyWhileTheClientAnswersPings(t *testing.T) {
	t.Parallel()
	const (
		pingInterval      = 100 * time.Millisecond
		pongTimeout       = 20 * pingInterval
		answeredPingCount = 25
	)
	conn := dialChangeStream(t, pingInterval, pongTimeout)
	pingCount := 0
	conn.SetPingHandler(func(string) error {
		if pingCount++; pingCount > answeredPingCount {
			return nil
		}
		return conn.WriteMessage(websocket.PongMessage, nil)
	})

	_, _, err := conn.ReadMessage()

	assert.Greater(t, pingCount, answeredPingCount)
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "error: %v", err)
}

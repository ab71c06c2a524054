package httpapi

import (
	"context"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/live"
)

const (
	socketPingInterval = 25 * time.Second
	socketPongTimeout  = 60 * time.Second
	socketWriteTimeout = 10 * time.Second
	// socketBufferBytes holds a control frame or one change.
	socketBufferBytes = 256
)

// WatchObservations serves GET /observations/live. It subscribes before the upgrade, so a client whose
// socket is open receives every later change.
func (h *AccountHandlers) WatchObservations(
	ctx context.Context, request oapi.WatchObservationsRequestObject,
) (oapi.WatchObservationsResponseObject, error) {
	subscription, err := h.Hub.Subscribe(getClientKey(ctx), geo.Position{Lat: request.Params.Lat, Lon: request.Params.Lon})
	if err != nil {
		return nil, err
	}
	return changeStream{subscription: subscription, pingInterval: socketPingInterval, pongTimeout: socketPongTimeout}, nil
}

// changeStream is the response that upgrades to a WebSocket and sends a subscription's changes.
type changeStream struct {
	subscription *live.Subscription
	pingInterval time.Duration
	pongTimeout  time.Duration
}

// VisitWatchObservationsResponse accepts any Origin, or none: the socket is anonymous and its data is public.
func (s changeStream) VisitWatchObservationsResponse(c fiber.Ctx) error {
	// If writing the handshake response fails, the socket handler never runs.
	handshakeTimer := time.AfterFunc(socketWriteTimeout, s.subscription.Close)
	err := websocket.New(func(conn *websocket.Conn) {
		handshakeTimer.Stop()
		defer s.subscription.Close()
		defer conn.Close()
		go s.readUntilClosed(conn)
		s.writeChanges(conn)
	}, websocket.Config{ReadBufferSize: socketBufferBytes, WriteBufferSize: socketBufferBytes})(c)
	if err != nil {
		s.subscription.Close()
	}
	return err
}

// readUntilClosed processes pongs and close frames, discards messages, and then ends the subscription.
func (s changeStream) readUntilClosed(conn *websocket.Conn) {
	defer s.subscription.Close()
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(s.pongTimeout)) }
	conn.SetPongHandler(extendDeadline)
	conn.SetReadLimit(socketBufferBytes)
	err := extendDeadline("")
	for err == nil {
		_, _, err = conn.NextReader()
	}
}

// writeChanges returns when the subscription ends or a write fails.
func (s changeStream) writeChanges(conn *websocket.Conn) {
	pingTicker := time.NewTicker(s.pingInterval)
	defer pingTicker.Stop()
	var err error
	for err == nil {
		select {
		case <-pingTicker.C:
			err = conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case change, isOpen := <-s.subscription.Changes():
			_ = conn.SetWriteDeadline(time.Now().Add(socketWriteTimeout))
			if !isOpen {
				_ = conn.WriteMessage(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
				return
			}
			err = conn.WriteJSON(oapi.ObservationChange{Type: oapi.ObservationChangeType(change.Type), Id: change.ID})
		}
	}
}

// Package live delivers observation changes to the subscribers of one server process.
//
// A subscriber receives every change near its position or loses its subscription; it never
// misses a change silently.
package live

import (
	"sync"
	"time"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/geo"
	"rimeline/server/internal/observation"
)

const (
	// bufferSize is how many changes a subscriber may leave unread before it is dropped.
	bufferSize = 128

	subscriptionRetryAfter = 30 * time.Second
)

// Hub is the set of subscriptions. It is safe for concurrent use.
type Hub struct {
	maxPerClient int

	mutex          sync.Mutex
	isOpen         bool
	subscriptions  map[*Subscription]struct{}
	countsByClient map[string]int
}

// Subscription receives the changes near one position.
type Subscription struct {
	hub       *Hub
	clientKey string
	position  geo.Position
	changes   chan *observation.Change
}

// Changes returns the channel of changes, which is closed when the subscription ends.
func (s *Subscription) Changes() <-chan *observation.Change { return s.changes }

// Close ends the subscription. It does nothing if the subscription has already ended.
func (s *Subscription) Close() {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	if _, isActive := s.hub.subscriptions[s]; isActive {
		s.hub.removeLocked(s)
	}
}

// NewHub returns a closed Hub that allows maxPerClient subscriptions for each client key.
func NewHub(maxPerClient int) *Hub {
	return &Hub{
		maxPerClient:   maxPerClient,
		subscriptions:  map[*Subscription]struct{}{},
		countsByClient: map[string]int{},
	}
}

// Open starts accepting subscriptions. Call it once every change is certain to be published.
func (h *Hub) Open() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isOpen = true
}

// Close ends all subscriptions and refuses new ones until the next Open.
func (h *Hub) Close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isOpen = false
	for subscription := range h.subscriptions {
		h.removeLocked(subscription)
	}
}

// Subscribe starts a subscription for the changes near position. The caller must close it.
func (h *Hub) Subscribe(clientKey string, position geo.Position) (*Subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isOpen {
		return nil, apperror.New(apperror.CodeUnavailable, "live updates are unavailable")
	}
	if h.countsByClient[clientKey] >= h.maxPerClient {
		return nil, apperror.NewRateLimited("too many open WebSockets", subscriptionRetryAfter)
	}
	subscription := &Subscription{
		hub:       h,
		clientKey: clientKey,
		position:  position,
		changes:   make(chan *observation.Change, bufferSize),
	}
	h.subscriptions[subscription] = struct{}{}
	h.countsByClient[clientKey]++
	return subscription, nil
}

// Publish sends change to the subscribers near it, and drops those whose buffer is full.
func (h *Hub) Publish(change observation.Change) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions {
		if !change.IsNear(subscription.position) {
			continue
		}
		select {
		case subscription.changes <- &change:
		default:
			h.removeLocked(subscription)
		}
	}
}

func (h *Hub) removeLocked(subscription *Subscription) {
	delete(h.subscriptions, subscription)
	close(subscription.changes)
	h.countsByClient[subscription.clientKey]--
	if h.countsByClient[subscription.clientKey] == 0 {
		delete(h.countsByClient, subscription.clientKey)
	}
}

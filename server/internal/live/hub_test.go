package live

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/observation"
)

func TestSlowSubscriberIsDroppedWithoutDelayingOthers(t *testing.T) {
	t.Parallel()
	hub := NewHub(1)
	hub.Open()
	slow, err := hub.Subscribe("slow client", geo.Position{})
	require.NoError(t, err)
	fast, err := hub.Subscribe("fast client", geo.Position{})
	require.NoError(t, err)

	for range bufferSize + 1 {
		hub.Publish(observation.Change{Positions: []geo.Position{{}}})
		require.NotNil(t, <-fast.Changes())
	}

	receivedCount := 0
	for range slow.Changes() {
		receivedCount++
	}
	assert.Equal(t, bufferSize, receivedCount)
}

package apitest

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const conditionPollInterval = 50 * time.Millisecond

// CountStatuses calls send requestCount times concurrently, and returns how often each status occurred.
func CountStatuses(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}

// WaitUntil polls condition until it is true. Unlike require.Eventually, it calls condition on the test's
// goroutine, so condition may use require.
func WaitUntil(tb testing.TB, description string, condition func() bool) {
	tb.Helper()
	deadline := time.Now().Add(clientTimeout)
	for !condition() {
		require.True(tb, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(conditionPollInterval)
	}
}

package postgrestest

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const (
	// A test opens at most 15 connections, and a waiting package one. With slotCount tests at once, go test
	// stays below PostgreSQL's default limit of 100 on any number of cores.
	slotCount        = 5
	slotPollInterval = 50 * time.Millisecond
)

var (
	waiterMutex   sync.Mutex
	testsWithSlot sync.Map
)

// acquireSlot waits for one of slotCount slots and holds it until the test ends. Each package is a process of
// its own, so a slot is an advisory lock.
func acquireSlot(tb testing.TB) {
	tb.Helper()
	if _, hasSlot := testsWithSlot.LoadOrStore(tb, true); hasSlot {
		return
	}
	waiterMutex.Lock()
	defer waiterMutex.Unlock()
	conn, err := pgx.Connect(tb.Context(), getAdminURL())
	require.NoError(tb, err, "connect to TEST_DATABASE_URL")
	tb.Cleanup(func() { require.NoError(tb, conn.Close(context.Background())) })
	for {
		for slot := range slotCount {
			var isAcquired bool
			row := conn.QueryRow(tb.Context(), "SELECT pg_try_advisory_lock(hashtext('rimeline_test'), $1)", slot)
			require.NoError(tb, row.Scan(&isAcquired))
			if isAcquired {
				return
			}
		}
		time.Sleep(slotPollInterval)
	}
}

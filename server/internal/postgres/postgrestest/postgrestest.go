// Package postgrestest creates temporary PostgreSQL databases for tests and benchmarks.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const (
	defaultAdminURL  = "postgres://postgres@127.0.0.1:5432/postgres"
	statementTimeout = 2 * time.Minute
	// maxConcurrentTestCount applies per package. Without it, go test on a machine with many cores
	// exceeds PostgreSQL's default of 100 connections.
	maxConcurrentTestCount = 3
)

var (
	testSlots     = make(chan struct{}, maxConcurrentTestCount)
	testsWithSlot sync.Map
)

// NewDatabase returns the URL of an empty database that is dropped when the test ends.
// The test fails if the server at TEST_DATABASE_URL is unreachable.
func NewDatabase(tb testing.TB) string {
	tb.Helper()
	if _, hasSlot := testsWithSlot.LoadOrStore(tb, true); !hasSlot {
		testSlots <- struct{}{}
		// Registered last, so that the slot is released before the slow DROP DATABASE.
		defer tb.Cleanup(func() { <-testSlots })
	}
	databaseURL, drop, err := CreateDatabase()
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, drop()) })
	return databaseURL
}

// CreateDatabase creates an empty database on the server at TEST_DATABASE_URL.
func CreateDatabase() (databaseURL string, drop func() error, err error) {
	adminURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultAdminURL)
	parsed, err := url.Parse(adminURL)
	if err != nil {
		return "", nil, errors.New("TEST_DATABASE_URL is not a URL")
	}
	name := "rimeline_test_" + strings.ToLower(rand.Text())
	if err := executeStatement(adminURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, err
	}
	parsed.Path = "/" + name
	drop = func() error { return executeStatement(adminURL, "DROP DATABASE "+name+" WITH (FORCE)") }
	return parsed.String(), drop, nil
}

func executeStatement(adminURL, statement string) error {
	ctx, cancel := context.WithTimeout(context.Background(), statementTimeout)
	defer cancel()
	conn, err := pgx.Connect(ctx, adminURL)
	if err != nil {
		return fmt.Errorf("connect to TEST_DATABASE_URL: %w", err)
	}
	_, err = conn.Exec(ctx, statement)
	return errors.Join(err, conn.Close(ctx))
}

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
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const (
	defaultAdminURL  = "postgres://postgres@127.0.0.1:5432/postgres"
	statementTimeout = 2 * time.Minute
)

// NewDatabase returns the URL of an empty database that is dropped when the test ends.
// The test fails if the server at TEST_DATABASE_URL is unreachable.
func NewDatabase(tb testing.TB) string {
	tb.Helper()
	acquireSlot(tb)
	databaseURL, drop, err := CreateDatabase()
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, drop()) })
	// Otherwise, on a slow disk, serialized commits wait for other tests' checkpoints until a request times out.
	config, err := pgx.ParseConfig(databaseURL)
	require.NoError(tb, err)
	require.NoError(tb, executeStatement("ALTER DATABASE "+config.Database+" SET synchronous_commit = off"))
	return databaseURL
}

// CreateDatabase creates an empty database on the server at TEST_DATABASE_URL.
func CreateDatabase() (databaseURL string, drop func() error, err error) {
	parsed, err := url.Parse(getAdminURL())
	if err != nil {
		return "", nil, errors.New("TEST_DATABASE_URL is not a URL")
	}
	name := "rimeline_test_" + strings.ToLower(rand.Text())
	if err := executeStatement("CREATE DATABASE " + name); err != nil {
		return "", nil, err
	}
	parsed.Path = "/" + name
	drop = func() error { return executeStatement("DROP DATABASE " + name + " WITH (FORCE)") }
	return parsed.String(), drop, nil
}

func getAdminURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultAdminURL)
}

func executeStatement(statement string) error {
	ctx, cancel := context.WithTimeout(context.Background(), statementTimeout)
	defer cancel()
	conn, err := pgx.Connect(ctx, getAdminURL())
	if err != nil {
		return fmt.Errorf("connect to TEST_DATABASE_URL: %w", err)
	}
	_, err = conn.Exec(ctx, statement)
	return errors.Join(err, conn.Close(ctx))
}

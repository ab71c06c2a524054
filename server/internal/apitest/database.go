package apitest

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// QueryValue returns the single value that query selects from the server's database.
func QueryValue[T any](tb testing.TB, server *Server, query string, args ...any) T {
	tb.Helper()
	conn, err := pgx.Connect(tb.Context(), server.Config.DatabaseURL)
	require.NoError(tb, err)
	defer conn.Close(tb.Context())
	var value T
	require.NoError(tb, conn.QueryRow(tb.Context(), query, args...).Scan(&value))
	return value
}

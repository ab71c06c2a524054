package postgres

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"

	"rimeline/server/internal/apperror"
)

// transientSQLStatePrefixes are the SQLSTATE classes and codes after which a retry can succeed.
var transientSQLStatePrefixes = []string{
	"08",    // connection exception
	"25006", // read-only transaction, during a failover
	"40",    // transaction rollback
	"53",    // insufficient resources
	"57",    // operator intervention
}

var connectionErrors = []error{
	context.Canceled,
	context.DeadlineExceeded,
	driver.ErrBadConn,
	io.EOF,
	io.ErrUnexpectedEOF,
	pgconn.ErrConnClosed,
	sql.ErrConnDone,
	sql.ErrTxDone, // database/sql rolls a transaction back when its context expires.
}

// wrapError adds operation to err and reports a transient failure as unavailable. It returns nil for nil.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	wrapped := fmt.Errorf("%s: %w", operation, err)
	if isTransient(err) {
		return apperror.NewUnavailable("the database is unavailable", wrapped)
	}
	return wrapped
}

func isTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(transientSQLStatePrefixes, func(prefix string) bool {
			return strings.HasPrefix(pgErr.Code, prefix)
		})
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}

// Package postgres stores the server's durable data in PostgreSQL through GORM.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"rimeline/server/migrations"
)

const (
	maxConnectionCount    = 10
	maxConnectionIdleTime = 5 * time.Minute
	defaultConnectTimeout = 5 * time.Second

	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 300
)

// Database is a connection pool to a migrated database.
type Database struct {
	pool *sql.DB
	orm  *gorm.DB
}

// Open connects to databaseURL and applies pending migrations. Concurrent replicas wait for an advisory lock.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error quotes the connection string, whose password it cannot always redact.
		return nil, errors.New("invalid PostgreSQL connection string")
	}
	if connConfig.ConnectTimeout == 0 {
		connConfig.ConnectTimeout = defaultConnectTimeout
	}
	// A replica that is partitioned during a transaction would otherwise hold its row locks until TCP times out.
	connConfig.RuntimeParams["idle_in_transaction_session_timeout"] = "15s"
	pool := stdlib.OpenDB(*connConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	if err := migrate(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	orm, err := gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		// GORM's log would contain coordinates and e-mail addresses. Callers log the returned errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return &Database{pool: pool, orm: orm}, nil
}

// Ping verifies that the database answers.
func (d *Database) Ping(ctx context.Context) error {
	return wrapError("ping database", d.pool.PingContext(ctx))
}

// Close closes every pooled connection.
func (d *Database) Close() error {
	return d.pool.Close()
}

func migrate(ctx context.Context, pool *sql.DB) error {
	if err := pool.PingContext(ctx); err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

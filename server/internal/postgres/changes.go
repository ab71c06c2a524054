package postgres

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/observation"
)

const (
	changeChannel = "observation_changes"

	listenerPingInterval   = 10 * time.Second
	listenerCommandTimeout = 5 * time.Second
	listenerRetryInterval  = 500 * time.Millisecond
)

// ChangeSink receives every change that commits between a call to Open and the next call to Close.
type ChangeSink interface {
	Open()
	Publish(change observation.Change)
	Close()
}

// ChangeListener forwards the observation changes of all replicas to a ChangeSink, on a connection of its own.
type ChangeListener struct {
	databaseURL string
	sink        ChangeSink
	logger      *slog.Logger
	conn        *pgx.Conn
}

// publishChange notifies the listeners if and when tx commits.
func publishChange(tx *gorm.DB, changeType observation.ChangeType, id uuid.UUID, positions ...geo.Position) error {
	payload, err := json.Marshal(observation.Change{Type: changeType, ID: id, Positions: positions})
	if err != nil {
		return fmt.Errorf("encode change: %w", err)
	}
	return tx.Exec("SELECT pg_notify(?, ?)", changeChannel, string(payload)).Error
}

// ListenForChanges connects to databaseURL and opens sink. The caller must call Run.
func ListenForChanges(ctx context.Context, databaseURL string, sink ChangeSink, logger *slog.Logger) (*ChangeListener, error) {
	listener := &ChangeListener{databaseURL: databaseURL, sink: sink, logger: logger}
	if err := listener.connect(ctx); err != nil {
		return nil, fmt.Errorf("listen for observation changes: %w", err)
	}
	return listener, nil
}

// Run forwards changes until ctx is cancelled. While the connection is lost, the sink is closed.
func (l *ChangeListener) Run(ctx context.Context) {
	for {
		err := l.forwardNextChange(ctx)
		if err == nil {
			continue
		}
		l.sink.Close()
		_ = l.conn.Close(ctx)
		if ctx.Err() != nil {
			return
		}
		l.logger.WarnContext(ctx, "live updates are interrupted", "error", err)
		for l.connect(ctx) != nil {
			select {
			case <-ctx.Done():
				return
			case <-time.After(listenerRetryInterval):
			}
		}
		l.logger.InfoContext(ctx, "live updates resume")
	}
}

func (l *ChangeListener) connect(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, listenerCommandTimeout)
	defer cancel()
	conn, err := pgx.Connect(ctx, l.databaseURL)
	if err != nil {
		return err
	}
	if _, err := conn.Exec(ctx, "LISTEN "+changeChannel); err != nil {
		return errors.Join(err, conn.Close(ctx))
	}
	l.conn = conn
	l.sink.Open()
	return nil
}

// forwardNextChange waits for one notification. If none arrives, it pings, which detects a half-open connection.
func (l *ChangeListener) forwardNextChange(ctx context.Context) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
	defer cancelWait()
	notification, err := l.conn.WaitForNotification(waitCtx)
	if notification != nil {
		var change observation.Change
		if err := json.Unmarshal([]byte(notification.Payload), &change); err != nil {
			return fmt.Errorf("decode change: %w", err)
		}
		l.sink.Publish(change)
		return nil
	}
	if !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	pingCtx, cancelPing := context.WithTimeout(ctx, listenerCommandTimeout)
	defer cancelPing()
	return l.conn.Ping(pingCtx)
}

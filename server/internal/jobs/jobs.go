// Package jobs runs elevation lookups and the periodic clean-up as asynq tasks on Redis.
//
// Requests never wait for Redis. They record pending work in the database, and the Runner enqueues it
// whenever Redis is reachable.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	taskTypeElevation = "observation:elevation"
	taskTypeCleanup   = "database:cleanup"

	pollInterval    = time.Second
	pollTimeout     = 5 * time.Second
	redisTimeout    = time.Second
	cleanupInterval = 10 * time.Minute

	workerCount   = 4
	taskTimeout   = time.Minute
	maxRetryCount = 7
)

// ElevationLookups is the pending elevation work.
type ElevationLookups interface {
	ClaimLookups(ctx context.Context) ([]uuid.UUID, error)
	RunLookup(ctx context.Context, observationID uuid.UUID) error
}

// Options configures a Runner.
type Options struct {
	RedisURL string
	// QueueName must be the same for all replicas of one database, and differ between databases.
	QueueName     string
	Elevations    ElevationLookups
	DeleteExpired func(ctx context.Context) error
	Logger        *slog.Logger
	Now           func() time.Time
}

// Runner enqueues and processes tasks. Every replica runs one, so all tasks are idempotent.
type Runner struct {
	options     Options
	redisClient *redis.Client
	taskClient  *asynq.Client

	isRedisDown   bool
	nextCleanupAt time.Time
}

// NewRunner returns a Runner without connecting to Redis.
func NewRunner(options Options) (*Runner, error) {
	redisOptions, err := redis.ParseURL(options.RedisURL)
	if err != nil {
		// The parser's error can quote the URL with its password.
		return nil, errors.New("invalid Redis URL")
	}
	redisOptions.DialTimeout, redisOptions.ReadTimeout = redisTimeout, redisTimeout
	silenceRedisLogger()
	redisClient := redis.NewClient(redisOptions)
	return &Runner{options: options, redisClient: redisClient, taskClient: asynq.NewClientFromRedisClient(redisClient)}, nil
}

// Run works until ctx is cancelled, and then waits for the running tasks.
func (r *Runner) Run(ctx context.Context) {
	defer r.redisClient.Close()
	server := asynq.NewServerFromRedisClient(r.redisClient, asynq.Config{
		Queues:                   map[string]int{r.options.QueueName: 1},
		Concurrency:              workerCount,
		DelayedTaskCheckInterval: pollInterval,
		RetryDelayFunc:           func(retryCount int, _ error, _ *asynq.Task) time.Duration { return time.Second << retryCount },
		ErrorHandler:             asynq.ErrorHandlerFunc(r.logTaskError),
		// asynq logs every failed poll of an outage, which checkRedis reports once.
		LogLevel: asynq.FatalLevel,
	})
	mux := asynq.NewServeMux()
	mux.HandleFunc(taskTypeElevation, r.handleElevationTask)
	mux.HandleFunc(taskTypeCleanup, func(ctx context.Context, _ *asynq.Task) error { return r.options.DeleteExpired(ctx) })
	if err := server.Start(mux); err != nil {
		r.options.Logger.ErrorContext(ctx, "background jobs did not start", "error", err)
		return
	}
	defer server.Shutdown()

	for {
		if err := r.enqueueDueTasks(ctx); err != nil && ctx.Err() == nil {
			r.options.Logger.WarnContext(ctx, "background jobs were not enqueued", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(pollInterval):
		}
	}
}

func (r *Runner) enqueueDueTasks(ctx context.Context) error {
	if !r.checkRedis(ctx) {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()

	if now := r.options.Now(); !now.Before(r.nextCleanupAt) {
		if err := r.enqueueTask(ctx, asynq.NewTask(taskTypeCleanup, nil)); err != nil {
			return err
		}
		r.nextCleanupAt = now.Add(cleanupInterval)
	}
	observationIDs, err := r.options.Elevations.ClaimLookups(ctx)
	if err != nil {
		return err
	}
	for _, observationID := range observationIDs {
		if err := r.enqueueTask(ctx, asynq.NewTask(taskTypeElevation, []byte(observationID.String()))); err != nil {
			return err
		}
	}
	return nil
}

// checkRedis reports whether Redis answers, and logs each change of that state.
func (r *Runner) checkRedis(ctx context.Context) bool {
	err := r.redisClient.Ping(ctx).Err()
	switch {
	case ctx.Err() != nil:
		return false
	case err != nil && !r.isRedisDown:
		r.options.Logger.WarnContext(ctx, "Redis is unavailable; background jobs are paused", "error", err)
	case err == nil && r.isRedisDown:
		r.options.Logger.InfoContext(ctx, "Redis is available again; background jobs resume")
	}
	r.isRedisDown = err != nil
	return err == nil
}

func (r *Runner) enqueueTask(ctx context.Context, task *asynq.Task) error {
	_, err := r.taskClient.EnqueueContext(ctx, task,
		asynq.Queue(r.options.QueueName), asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	if err != nil {
		return fmt.Errorf("enqueue %s: %w", task.Type(), err)
	}
	return nil
}

func (r *Runner) handleElevationTask(ctx context.Context, task *asynq.Task) error {
	observationID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return errors.Join(err, asynq.SkipRetry)
	}
	return r.options.Elevations.RunLookup(ctx, observationID)
}

func (r *Runner) logTaskError(ctx context.Context, task *asynq.Task, err error) {
	r.options.Logger.WarnContext(ctx, "background job failed", "type", task.Type(), "error", err)
}

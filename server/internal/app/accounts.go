package app

import (
	"context"
	"errors"
	"fmt"
	"time"

	"rimeline/server/internal/account"
	"rimeline/server/internal/httpapi"
	"rimeline/server/internal/jobs"
	"rimeline/server/internal/live"
	"rimeline/server/internal/mail"
	"rimeline/server/internal/observation"
	"rimeline/server/internal/place"
	"rimeline/server/internal/postgres"
	"rimeline/server/internal/ratelimit"
)

const accountStartupTimeout = 10 * time.Second

// weatherSource is what the background jobs need from the forecast provider and its cache.
type weatherSource interface {
	observation.ElevationSource
	DeleteExpiredResponses(ctx context.Context) error
}

type accountComponents struct {
	handlers     *httpapi.AccountHandlers
	observations *observation.Service
	workers      []worker
}

func wireAccounts(options Options, database *postgres.Database, weather weatherSource) (accountComponents, error) {
	ctx, cancel := context.WithTimeout(context.Background(), accountStartupTimeout)
	defer cancel()
	requestLimit := options.Config.RateLimitPerMinute

	sender, err := mail.NewSender(options.Config.SMTPURL, options.Config.MailFrom)
	if err != nil {
		return accountComponents{}, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	jobRunner, err := wireJobs(ctx, options, database, weather)
	if err != nil {
		return accountComponents{}, err
	}
	hub := live.NewHub(max(1, requestLimit/10))
	listener, err := postgres.ListenForChanges(ctx, options.Config.DatabaseURL, hub, options.Logger)
	if err != nil {
		return accountComponents{}, err
	}

	handlers := &httpapi.AccountHandlers{
		Accounts: account.NewService(
			postgres.NewAccountStore(database), sender, []byte(options.Config.JWTSecret), options.PasswordHashCost, options.Now,
		),
		Observations: observation.NewService(postgres.NewObservationStore(database), options.Now),
		Places:       place.NewService(postgres.NewPlaceStore(database), options.Now),
		Hub:          hub,
		CodeLimiter: ratelimit.New(ratelimit.Policy{
			Burst:   requestLimit / 5,
			Count:   requestLimit / 5,
			Period:  time.Hour,
			Message: "too many codes were requested from this IP address",
		}, options.Now),
		PasswordLimiter: ratelimit.New(ratelimit.Policy{
			Burst:   requestLimit / 5,
			Count:   requestLimit / 5,
			Period:  time.Minute,
			Message: "too many passwords were sent from this IP address",
		}, options.Now),
	}
	return accountComponents{handlers: handlers, observations: handlers.Observations, workers: []worker{listener.Run, jobRunner.Run}}, nil
}

func wireJobs(ctx context.Context, options Options, database *postgres.Database, weather weatherSource) (*jobs.Runner, error) {
	// With a queue per database, deployments that share a Redis never process each other's tasks.
	queueName, err := database.GetName(ctx)
	if err != nil {
		return nil, err
	}
	accountStore := postgres.NewAccountStore(database)
	runner, err := jobs.NewRunner(jobs.Options{
		RedisURL:   options.Config.RedisURL,
		QueueName:  queueName,
		Elevations: observation.NewElevationService(postgres.NewObservationStore(database), weather, options.Now),
		DeleteExpired: func(ctx context.Context) error {
			return errors.Join(accountStore.DeleteExpired(ctx, options.Now()), weather.DeleteExpiredResponses(ctx))
		},
		Logger: options.Logger,
		Now:    options.Now,
	})
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	return runner, nil
}

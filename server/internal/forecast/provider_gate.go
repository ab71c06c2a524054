package forecast

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"golang.org/x/sync/singleflight"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/ratelimit"
)

const (
	// At the default rate limit of 300, a client may cause 200 provider calls at once and 1,500 more per day.
	// That refreshes 50 places hourly and is under half of the free tier's 3,500 daily calls.
	quotaBurstPerRateLimit = 2.0 / 3
	dailyQuotaPerRateLimit = 5

	// Below reservedQuotaShare, responses younger than maxDeferredAge are not refreshed. A client that polls
	// many places therefore keeps enough quota for every place's hourly refresh and for new places.
	reservedQuotaShare = 0.5
	maxDeferredAge     = time.Hour
)

// providerGate deduplicates concurrent provider calls and counts each against one client's quota.
type providerGate struct {
	quota   *ratelimit.Limiter
	flights singleflight.Group
	logger  *slog.Logger
}

func newProviderGate(options CacheOptions) *providerGate {
	return &providerGate{
		quota: ratelimit.New(ratelimit.Policy{
			Burst:   int(quotaBurstPerRateLimit * float64(options.RateLimitPerMinute)),
			Count:   dailyQuotaPerRateLimit * options.RateLimitPerMinute,
			Period:  24 * time.Hour,
			Message: "too many new places from this IP address",
		}, options.Now),
		logger: options.Logger,
	}
}

func (g *providerGate) shouldDeferRefresh(clientKey string, responseAge time.Duration) bool {
	return responseAge < maxDeferredAge && g.quota.GetFillRatio(clientKey) < reservedQuotaShare
}

// callProvider runs call once for all concurrent callers with the same flightKey.
// The call outlives a cancelled caller, so that the others still receive its result.
func callProvider[T any](
	ctx context.Context, gate *providerGate, flightKey, clientKey string, call func(context.Context) (*T, error),
) (*T, error) {
	const unavailableMessage = "the forecast provider is unavailable"

	// The quota is checked outside the flight, so that one client's limit never fails another client.
	refund, err := gate.quota.TakeRefundable(clientKey)
	if err != nil {
		return nil, err
	}
	results := make(chan singleflight.Result, 1)
	go func() {
		isBilled := false // It stays false for a caller that joins another's flight.
		value, err, _ := gate.flights.Do(flightKey, func() (any, error) {
			value, err := call(context.WithoutCancel(ctx))
			if err != nil {
				gate.logger.WarnContext(ctx, "provider call failed", "error", err)
			}
			isBilled = !errors.Is(err, ErrNotBilled)
			return value, err
		})
		if !isBilled {
			refund()
		}
		results <- singleflight.Result{Val: value, Err: err}
	}()

	select {
	case <-ctx.Done():
		return nil, apperror.NewUnavailable(unavailableMessage, ctx.Err())
	case result := <-results:
		if result.Err != nil {
			return nil, apperror.NewUnavailable(unavailableMessage, result.Err)
		}
		value, _ := result.Val.(*T)
		return value, nil
	}
}

// Package ratelimit limits how often one client uses a resource, per process.
package ratelimit

import (
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/time/rate"

	"rimeline/server/internal/apperror"
)

const maxTrackedKeys = 100_000

// Policy describes a token bucket that holds Burst tokens and gains Count tokens in each Period.
// Burst and Count are raised to 1, so that a fraction of a small limit never blocks a client forever.
type Policy struct {
	Burst  int
	Count  int
	Period time.Duration
	// Message is sent to a client whose bucket is empty.
	Message string
}

// Limiter keeps one token bucket per key.
type Limiter struct {
	limit   rate.Limit
	burst   int
	message string
	now     func() time.Time
	buckets *otter.Cache[string, *rate.Limiter]
}

// New returns a Limiter whose buckets start full.
func New(policy Policy, now func() time.Time) *Limiter {
	return &Limiter{
		limit:   rate.Limit(float64(max(1, policy.Count)) / policy.Period.Seconds()),
		burst:   max(1, policy.Burst),
		message: policy.Message,
		now:     now,
		buckets: otter.Must(&otter.Options[string, *rate.Limiter]{MaximumSize: maxTrackedKeys}),
	}
}

// Take removes one token from key's bucket, or returns a rate_limited error with the time until the next token.
func (l *Limiter) Take(key string) error {
	_, err := l.TakeRefundable(key)
	return err
}

// TakeRefundable is like Take, and also returns a function that puts the token back.
func (l *Limiter) TakeRefundable(key string) (refund func(), err error) {
	now := l.now()
	reservation := l.getBucket(key).ReserveN(now, 1)
	refund = func() { reservation.CancelAt(now) }
	if delay := reservation.DelayFrom(now); delay > 0 {
		refund()
		return nil, apperror.NewRateLimited(l.message, delay)
	}
	return refund, nil
}

// GetFillRatio returns the share of tokens left in key's bucket, from 0 to 1.
func (l *Limiter) GetFillRatio(key string) float64 {
	return l.getBucket(key).TokensAt(l.now()) / float64(l.burst)
}

func (l *Limiter) getBucket(key string) *rate.Limiter {
	bucket, _ := l.buckets.ComputeIfAbsent(key, func() (*rate.Limiter, bool) {
		return rate.NewLimiter(l.limit, l.burst), false
	})
	return bucket
}

// Package quota defines sliding-window limits whose counts all replicas share.
package quota

import (
	"time"

	"rimeline/server/internal/apperror"
)

// Limit allows Count uses within any Window.
type Limit struct {
	Count  int
	Window time.Duration
}

// Quota limits one action of one subject. Key identifies both, and Message describes a refusal.
type Quota struct {
	Key     string
	Message string
	Limits  []Limit
}

// Check returns a rate-limit error if one more use at now would exceed a limit.
// useTimes holds the earlier uses, newest first.
func (q Quota) Check(useTimes []time.Time, now time.Time) error {
	var retryAfter time.Duration
	for _, limit := range q.Limits {
		if len(useTimes) >= limit.Count {
			retryAfter = max(retryAfter, useTimes[limit.Count-1].Add(limit.Window).Sub(now))
		}
	}
	if retryAfter > 0 {
		return apperror.NewRateLimited(q.Message, retryAfter)
	}
	return nil
}

// GetLongestWindow returns how long a use counts toward any limit.
func (q Quota) GetLongestWindow() time.Duration {
	var longest time.Duration
	for _, limit := range q.Limits {
		longest = max(longest, limit.Window)
	}
	return longest
}

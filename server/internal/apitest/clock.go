package apitest

import (
	"sync/atomic"
	"time"
)

// Clock is a clock that moves only when a test advances it.
type Clock struct {
	unixNanos atomic.Int64
}

// NewClock returns a Clock that shows start.
func NewClock(start time.Time) *Clock {
	clock := &Clock{}
	clock.unixNanos.Store(start.UnixNano())
	return clock
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time { return time.Unix(0, c.unixNanos.Load()).UTC() }

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) { c.unixNanos.Add(int64(duration)) }

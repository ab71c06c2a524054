package openmeteo

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"

	"rimeline/server/internal/forecast"
)

const day = 24 * time.Hour

// statusError is a response with a status other than 200.
type statusError struct {
	status     int
	reason     string
	retryAfter string
}

func newStatusError(response *http.Response, body []byte, apiKey string) *statusError {
	var decoded struct {
		Reason string `json:"reason"`
	}
	_ = json.Unmarshal(body, &decoded) // A proxy's HTML error page has no reason.
	if apiKey != "" {
		decoded.Reason = strings.ReplaceAll(decoded.Reason, apiKey, "[redacted]")
	}
	return &statusError{status: response.StatusCode, reason: decoded.Reason, retryAfter: response.Header.Get("Retry-After")}
}

func (e *statusError) Error() string {
	return fmt.Sprintf("status %d, reason %.200q", e.status, e.reason)
}

// Unwrap returns forecast.ErrNotBilled for the statuses that a request's parameters cannot cause.
func (e *statusError) Unwrap() error {
	if e.status == http.StatusTooManyRequests || e.status >= http.StatusBadGateway {
		return forecast.ErrNotBilled
	}
	return nil
}

func (e *statusError) isInvalidTimeZone() bool {
	return e.status == http.StatusBadRequest && strings.Contains(e.reason, "Invalid timezone")
}

// isQuotaExceeded excludes the concurrency limit, which ends as soon as another request does.
func (e *statusError) isQuotaExceeded() bool {
	return e.status == http.StatusTooManyRequests && !strings.Contains(e.reason, "concurrent")
}

// getQuotaResetTime follows Retry-After, or else returns the end of the UTC period that the reason names.
func (e *statusError) getQuotaResetTime(now time.Time) time.Time {
	if seconds, err := strconv.ParseInt(e.retryAfter, 10, 32); err == nil {
		return now.Add(min(time.Duration(seconds)*time.Second, day))
	}
	switch {
	case strings.HasPrefix(e.reason, "Daily"):
		return now.Truncate(day).Add(day)
	case strings.HasPrefix(e.reason, "Hourly"):
		return now.Truncate(time.Hour).Add(time.Hour)
	default:
		return now.Add(time.Minute)
	}
}

// Package openmeteo is the client for Open-Meteo's forecast and elevation APIs.
package openmeteo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"sync/atomic"
	"time"

	"golang.org/x/sync/semaphore"

	"rimeline/server/internal/forecast"
	"rimeline/server/internal/geo"
)

const (
	// The free tier runs one request per IP address, queues four and rejects the rest.
	freeTierConcurrency = 4
	paidTierConcurrency = 32

	// callTimeout includes queueing and is below the server's request timeout. queueTimeout is shorter, so that
	// under overload a call is dropped before it is sent and billed, instead of timing out just afterwards.
	callTimeout  = 7 * time.Second
	queueTimeout = 4 * time.Second

	maxBodyBytes = 1 << 20
)

// Client calls Open-Meteo. Its errors contain neither the API key nor coordinates.
type Client struct {
	origin         string
	apiKey         string
	now            func() time.Time
	httpClient     *http.Client
	slots          *semaphore.Weighted
	suspendedUntil atomic.Pointer[time.Time]
}

// NewClient returns a Client for origin. apiKey is empty on the free tier.
func NewClient(origin, apiKey string, now func() time.Time) *Client {
	concurrency := freeTierConcurrency
	if apiKey != "" {
		concurrency = paidTierConcurrency
	}
	return &Client{
		origin: strings.TrimSuffix(origin, "/"),
		apiKey: apiKey,
		now:    now,
		httpClient: &http.Client{
			Transport: &http.Transport{
				Proxy:               http.ProxyFromEnvironment,
				MaxIdleConnsPerHost: concurrency,
				IdleConnTimeout:     time.Minute,
				TLSHandshakeTimeout: callTimeout,
				// Without pings, HTTP/2 keeps using a connection whose peer has vanished.
				HTTP2: &http.HTTP2Config{SendPingTimeout: callTimeout, PingTimeout: callTimeout},
			},
			// A redirect would forward the API key to another host.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
		slots: semaphore.NewWeighted(int64(concurrency)),
	}
}

// FetchForecast returns the response body for the past 96 and the next 384 hours at position.
func (c *Client) FetchForecast(ctx context.Context, position geo.Position) ([]byte, error) {
	const path = "/v1/forecast"
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()

	query := newPositionQuery(position)
	query.Set("hourly", joinVariableNames())
	query.Set("past_hours", "96")
	query.Set("forecast_hours", "384")
	query.Set("wind_speed_unit", "ms")
	query.Set("timeformat", "unixtime")
	query.Set("timezone", "auto")

	body, err := c.getBody(ctx, path, query)
	if statusErr, ok := errors.AsType[*statusError](err); ok && statusErr.isInvalidTimeZone() {
		query.Set("timezone", "GMT")
		body, err = c.getBody(ctx, path, query)
	}
	if err != nil {
		return nil, fmt.Errorf("fetch forecast: %w", err)
	}
	return body, nil
}

// FetchElevation returns the elevation of position in metres, or nil where Open-Meteo has none.
func (c *Client) FetchElevation(ctx context.Context, position geo.Position) (*float64, error) {
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()

	body, err := c.getBody(ctx, "/v1/elevation", newPositionQuery(position))
	if err != nil {
		return nil, fmt.Errorf("fetch elevation: %w", err)
	}
	return decodeElevation(body)
}

func newPositionQuery(position geo.Position) url.Values {
	return url.Values{
		"latitude":  {strconv.FormatFloat(position.Lat, 'f', -1, 64)},
		"longitude": {strconv.FormatFloat(position.Lon, 'f', -1, 64)},
	}
}

// getBody sends one request within the concurrency limit, unless a 429 has suspended calls.
func (c *Client) getBody(ctx context.Context, path string, query url.Values) ([]byte, error) {
	queueCtx, cancel := context.WithTimeout(ctx, queueTimeout)
	defer cancel()
	if err := c.slots.Acquire(queueCtx, 1); err != nil {
		return nil, fmt.Errorf("%w: wait in queue: %w", forecast.ErrNotBilled, err)
	}
	defer c.slots.Release(1)

	if until := c.suspendedUntil.Load(); until != nil && c.now().Before(*until) {
		return nil, fmt.Errorf("%w: calls are suspended until %s", forecast.ErrNotBilled, until.Format(time.RFC3339))
	}
	body, err := c.sendRequest(ctx, c.origin+path+"?"+query.Encode())
	if statusErr, ok := errors.AsType[*statusError](err); ok && statusErr.isQuotaExceeded() {
		c.suspendedUntil.Store(new(statusErr.getQuotaResetTime(c.now())))
	}
	return body, err
}

func (c *Client) sendRequest(ctx context.Context, requestURL string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, http.NoBody)
	if err != nil {
		return nil, removeURL(err)
	}
	request.Header.Set("User-Agent", "Rimeline")
	if c.apiKey != "" {
		request.Header.Set("X-Api-Key", c.apiKey)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", forecast.ErrNotBilled, removeURL(err))
	}
	defer response.Body.Close()

	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxBodyBytes))
	if response.StatusCode != http.StatusOK {
		return nil, newStatusError(response, body, c.apiKey)
	}
	if err != nil {
		return nil, fmt.Errorf("read body: %w", err)
	}
	return body, nil
}

// removeURL drops the request URL, which contains coordinates, from err.
func removeURL(err error) error {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		return urlErr.Err
	}
	return err
}

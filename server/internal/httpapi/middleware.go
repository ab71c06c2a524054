package httpapi

import (
	"context"
	"log/slog"
	"net/netip"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	recoverer "github.com/gofiber/fiber/v3/middleware/recover"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/ratelimit"
)

const (
	// requestTimeout is below the app's timeout of 10 s, so the app always receives a response.
	requestTimeout = 8 * time.Second
	// ipv6ClientPrefixBits groups IPv6 addresses, because one subscriber controls at least a /64.
	ipv6ClientPrefixBits = 64
)

type clientKeyContextKey struct{}

// getClientKey returns the key under which per-IP limits count the request.
func getClientKey(ctx context.Context) string {
	clientKey, _ := ctx.Value(clientKeyContextKey{}).(string)
	return clientKey
}

func toClientKey(ip string) string {
	address, err := netip.ParseAddr(ip)
	if err != nil {
		return ip
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
}

// setRequestContext gives handlers a context with the request's deadline and client key.
func setRequestContext(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), requestTimeout)
	defer cancel()
	c.SetContext(context.WithValue(ctx, clientKeyContextKey{}, toClientKey(c.IP())))
	return c.Next()
}

func newRequestLimiter(limitPerMinute int, now func() time.Time) fiber.Handler {
	limiter := ratelimit.New(ratelimit.Policy{
		Burst:   limitPerMinute,
		Count:   limitPerMinute,
		Period:  time.Minute,
		Message: "too many requests from this IP address",
	}, now)
	return func(c fiber.Ctx) error {
		if c.Path() == "/healthz" {
			return c.Next()
		}
		if err := limiter.Take(getClientKey(c.Context())); err != nil {
			return err
		}
		return c.Next()
	}
}

// requireJSONBody rejects the other formats that Fiber's binder would decode, such as XML and forms.
func requireJSONBody(c fiber.Ctx) error {
	if c.HasBody() && !c.Is("json") {
		return apperror.New(apperror.CodeBadRequest, "Content-Type must be application/json")
	}
	return c.Next()
}

// disableCaching keeps proxies and the phone's HTTP cache from storing tokens or serving a run without the newest report.
func disableCaching(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Next()
}

func newPanicRecovery(logger *slog.Logger) fiber.Handler {
	return recoverer.New(recoverer.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(_ fiber.Ctx, value any) {
			logger.Error("handler panicked", "value", value, "stack", string(debug.Stack()))
		},
	})
}

// newRequestLogger logs successful requests. The error handler logs the others, once their status is known.
func newRequestLogger(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		err := c.Next()
		if err == nil && c.Response().StatusCode() < fiber.StatusBadRequest {
			logRequest(logger, c, slog.LevelInfo)
		}
		return err
	}
}

// logRequest logs the route pattern instead of the URL, which contains coordinates and search text.
func logRequest(logger *slog.Logger, c fiber.Ctx, level slog.Level, extraAttrs ...slog.Attr) {
	attrs := append([]slog.Attr{
		slog.String("method", c.Method()),
		slog.String("route", c.Route().Path),
		slog.Int("status", c.Response().StatusCode()),
		slog.Int64("durationMs", time.Since(c.RequestCtx().Time()).Milliseconds()),
	}, extraAttrs...)
	logger.LogAttrs(c.Context(), level, "request", attrs...)
}

// Package httpapi serves the operations of api/openapi.yaml with Fiber.
package httpapi

import (
	"log/slog"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	"github.com/gofiber/fiber/v3/middleware/cors"
	"github.com/valyala/fasthttp"

	"rimeline/server/internal/httpapi/oapi"
)

const (
	maxBodyBytes   = 16 * 1024
	maxHeaderBytes = 8 * 1024
	readTimeout    = 10 * time.Second
	writeTimeout   = 30 * time.Second
	idleTimeout    = 75 * time.Second
	corsMaxAge     = time.Hour
)

// Handlers implements every operation.
type Handlers struct {
	*HealthHandlers
	*ForecastHandlers
	*SearchHandlers
	*AccountHandlers
}

// Options configures the middleware.
type Options struct {
	Logger             *slog.Logger
	Now                func() time.Time
	RateLimitPerMinute int
	TrustedProxies     []string
	CORSOrigins        []string
}

// NewServer returns a Fiber app that routes requests to handlers.
func NewServer(handlers Handlers, options Options) *fiber.App {
	server := fiber.New(fiber.Config{
		BodyLimit:      maxBodyBytes,
		ReadBufferSize: maxHeaderBytes,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		ErrorHandler:   newErrorHandler(options.Logger),
		// Request strings outlive their request as cache keys and in WebSocket handlers.
		Immutable:          true,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: options.TrustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
	})

	server.Use(newRequestLogger(options.Logger), newPanicRecovery(options.Logger), disableCaching)
	if len(options.CORSOrigins) > 0 {
		server.Use(cors.New(cors.Config{
			AllowOrigins:  options.CORSOrigins,
			AllowHeaders:  []string{fiber.HeaderAuthorization, fiber.HeaderContentType, fiber.HeaderIfMatch},
			ExposeHeaders: []string{fiber.HeaderRetryAfter},
			MaxAge:        int(corsMaxAge.Seconds()),
		}))
	}
	server.Use(setRequestContext, newRequestLimiter(options.RateLimitPerMinute, options.Now), requireJSONBody, compress.New())
	server.Use("/forecast", newGzipCache())

	// The last middleware runs first, so a 401 takes precedence over a 422.
	middlewares := []oapi.StrictMiddlewareFunc{newValidationMiddleware(), handlers.authenticate}
	oapi.RegisterHandlers(server, oapi.NewStrictHandler(handlers, middlewares))
	routeUnknownMethods(server)
	return server
}

// routeUnknownMethods makes the router answer an unknown method with 404 or 405, like TRACE, which no route has.
// Fiber would answer 501 as plain text, before any middleware runs.
func routeUnknownMethods(server *fiber.App) {
	knownMethods, handleRequest := server.Config().RequestMethods, server.Server().Handler
	server.Server().Handler = func(ctx *fasthttp.RequestCtx) {
		if !slices.Contains(knownMethods, string(ctx.Method())) {
			ctx.Request.Header.SetMethod(fiber.MethodTrace)
		}
		handleRequest(ctx)
	}
}

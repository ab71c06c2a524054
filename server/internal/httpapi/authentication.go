package httpapi

import (
	"context"
	"slices"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/extractors"
	"github.com/google/uuid"

	"rimeline/server/internal/account"
	"rimeline/server/internal/httpapi/oapi"
)

// optionalTokenOperationID accepts anonymous callers, but rejects an invalid token.
const optionalTokenOperationID = "GetForecast"

// publicOperationIDs ignore the Authorization header. All other operations require a token.
var publicOperationIDs = []string{
	"GetHealth", "SearchPlaces", "GetNearestPlace",
	"RequestCode", "VerifyCode", "SignInWithPassword",
	"ListNearbyObservations", "WatchObservations",
}

var bearerExtractor = extractors.FromAuthHeader("Bearer")

type sessionContextKey struct{}

// authenticate verifies the bearer token of the operations that accept one.
func (h *AccountHandlers) authenticate(next oapi.StrictHandlerFunc, operationID string) oapi.StrictHandlerFunc {
	if slices.Contains(publicOperationIDs, operationID) {
		return next
	}
	return func(c fiber.Ctx, request any) (any, error) {
		if operationID == optionalTokenOperationID && c.Get(fiber.HeaderAuthorization) == "" {
			return next(c, request)
		}
		token, err := bearerExtractor.Extract(c)
		if err != nil {
			return nil, account.ErrInvalidToken
		}
		session, err := h.Accounts.Authenticate(c.Context(), token)
		if err != nil {
			return nil, err
		}
		c.SetContext(context.WithValue(c.Context(), sessionContextKey{}, session))
		return next(c, request)
	}
}

// getSession returns the caller's session, or the zero Session for an anonymous request.
func getSession(ctx context.Context) account.Session {
	session, _ := ctx.Value(sessionContextKey{}).(account.Session)
	return session
}

// getCallerID returns the authenticated user's id, or uuid.Nil for an anonymous request.
func getCallerID(ctx context.Context) uuid.UUID {
	return getSession(ctx).UserID
}

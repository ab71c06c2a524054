package app

import (
	"context"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/httpapi"
	"rimeline/server/internal/postgres"
)

// weatherSource is what the background jobs need from the forecast provider and its cache.
type weatherSource interface {
	// GetElevation returns nil where the provider has no elevation. A provider call counts against clientKey's quota.
	GetElevation(ctx context.Context, position geo.Position, clientKey string) (*float64, error)
	DeleteExpiredResponses(ctx context.Context) error
}

type accountComponents struct {
	handlers *httpapi.AccountHandlers
	workers  []worker
}

func wireAccounts(_ Options, _ *postgres.Database, _ weatherSource) (accountComponents, error) {
	return accountComponents{handlers: &httpapi.AccountHandlers{}}, nil
}

package httpapi

import (
	"context"
	"time"

	"rimeline/server/internal/httpapi/oapi"
)

const healthCheckTimeout = 2 * time.Second

// Pinger reports whether a dependency answers.
type Pinger interface {
	Ping(ctx context.Context) error
}

// HealthHandlers serves the readiness check.
type HealthHandlers struct {
	Database Pinger
}

// GetHealth checks only the database, because the server keeps serving without its other dependencies.
func (h *HealthHandlers) GetHealth(ctx context.Context, _ oapi.GetHealthRequestObject) (oapi.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if err := h.Database.Ping(ctx); err != nil {
		return nil, err
	}
	return oapi.GetHealth200JSONResponse{Status: "ok"}, nil
}

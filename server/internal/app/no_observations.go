package app

import (
	"context"

	"github.com/google/uuid"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/surface"
)

type noObservations struct{}

func (noObservations) ListApplicable(context.Context, geo.Position, uuid.UUID) ([]surface.Observation, error) {
	return nil, nil
}

// Package observation manages users' reports of the road surface.
package observation

import (
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/geo"
	"rimeline/server/internal/surface"
)

const (
	maxObservedAtAge  = 30 * 24 * time.Hour
	maxObservedAtLead = 5 * time.Minute
)

// The errors for an id that the caller does not own.
var (
	ErrNotFound = apperror.New(apperror.CodeNotFound, "the caller has no observation with this id")
	ErrIDTaken  = apperror.New(apperror.CodeConflict, "the id belongs to another user's observation")
)

// Observation is one report. ElevationM is nil until a background job has looked it up.
type Observation struct {
	ID     uuid.UUID
	UserID uuid.UUID
	geo.Position
	ObservedAt   time.Time
	SurfaceState surface.State
	SurfaceTempC *float64
	SnowDepthCm  *float64
	Note         *string
	ElevationM   *float64
	ElevationLookup
	CreatedAt time.Time
	UpdatedAt time.Time
}

// ChangeType names what happened to an observation.
type ChangeType string

// The values of ChangeType.
const (
	ChangeCreated ChangeType = "created"
	ChangeUpdated ChangeType = "updated"
	ChangeDeleted ChangeType = "deleted"
)

// Change is a committed write. For an update, Positions holds both the old and the new position.
type Change struct {
	Type      ChangeType
	ID        uuid.UUID
	Positions []geo.Position
}

// IsNear reports whether the change can affect the forecast at position.
func (c Change) IsNear(position geo.Position) bool {
	return slices.ContainsFunc(c.Positions, func(changed geo.Position) bool {
		return geo.DistanceKm(changed, position) <= surface.ObservationRadiusKm
	})
}

func checkObservedAt(observedAt, now time.Time) error {
	switch {
	case observedAt.Before(now.Add(-maxObservedAtAge)):
		return apperror.NewInvalidInput(map[string]string{"observedAt": "Must be within the last 30 days."})
	case observedAt.After(now.Add(maxObservedAtLead)):
		return apperror.NewInvalidInput(map[string]string{"observedAt": "Must not be in the future."})
	default:
		return nil
	}
}

// trimNote returns note without surrounding white space, or nil if nothing remains.
func trimNote(note *string) *string {
	if note == nil {
		return nil
	}
	if trimmed := strings.TrimSpace(*note); trimmed != "" {
		return &trimmed
	}
	return nil
}

package observation

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/surface"
)

const (
	// lookupLease is how long a claimed lookup may take, retries included, before it is due again.
	lookupLease     = 10 * time.Minute
	lookupBatchSize = 500
)

// ElevationLookup is an observation's pending lookup, or the zero value. It is stored with the observation,
// so an outage of the job queue loses none.
type ElevationLookup struct {
	ElevationDueAt     *time.Time
	ElevationClientKey string
}

// ElevationStore persists the state of elevation lookups.
type ElevationStore interface {
	Get(ctx context.Context, id uuid.UUID) (Observation, error)
	// ClaimElevationLookups returns up to limit observations whose lookup is due, and postpones them to nextDueAt.
	ClaimElevationLookups(ctx context.Context, now, nextDueAt time.Time, limit int) ([]uuid.UUID, error)
	// CompleteElevationLookup stores elevationM, unless the observation has moved away from position.
	CompleteElevationLookup(ctx context.Context, id uuid.UUID, position geo.Position, elevationM *float64) error
}

// ElevationSource returns the elevation at position, or nil where none is known.
type ElevationSource interface {
	GetElevation(ctx context.Context, position geo.Position, clientKey string) (*float64, error)
}

// ElevationService adds elevations to stored observations.
type ElevationService struct {
	store  ElevationStore
	source ElevationSource
	now    func() time.Time
}

// NewElevationService returns an ElevationService.
func NewElevationService(store ElevationStore, source ElevationSource, now func() time.Time) *ElevationService {
	return &ElevationService{store: store, source: source, now: now}
}

// ClaimLookups returns the ids of observations to pass to RunLookup. An id is returned again after
// lookupLease unless its lookup has succeeded.
func (s *ElevationService) ClaimLookups(ctx context.Context) ([]uuid.UUID, error) {
	now := s.now()
	return s.store.ClaimElevationLookups(ctx, now, now.Add(lookupLease), lookupBatchSize)
}

// RunLookup stores the elevation of the observation id. It does nothing if no lookup is pending.
func (s *ElevationService) RunLookup(ctx context.Context, id uuid.UUID) error {
	stored, err := s.store.Get(ctx, id)
	if errors.Is(err, ErrNotFound) {
		return nil
	}
	if err != nil || stored.ElevationDueAt == nil {
		return err
	}
	if s.now().Sub(stored.ObservedAt) > surface.OwnObservationMaxAge {
		// No forecast uses the observation any more.
		return s.store.CompleteElevationLookup(ctx, id, stored.Position, nil)
	}
	elevationM, err := s.source.GetElevation(ctx, stored.Position, stored.ElevationClientKey)
	if err != nil {
		return err
	}
	return s.store.CompleteElevationLookup(ctx, id, stored.Position, elevationM)
}

package observation

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/quota"
	"rimeline/server/internal/surface"
)

const (
	maxNearbyCount = 200
	// maxApplicableCount bounds the work for one forecast. It exceeds what one user can submit in 48 hours.
	maxApplicableCount = 5000
)

var creationLimits = []quota.Limit{{Count: 60, Window: time.Hour}}

// NearbyQuery selects observations within surface.ObservationRadiusKm of Position: everyone's from Since,
// and those of CallerID, unless it is uuid.Nil, from CallerSince.
type NearbyQuery struct {
	Position    geo.Position
	Since       time.Time
	CallerID    uuid.UUID
	CallerSince time.Time
	// HazardsFirst sorts ice and frost before other states, so that newer reports cannot push them past Limit.
	HazardsFirst bool
	Limit        int
}

// Store persists observations. Create, Update and Delete publish a Change to all replicas when they commit.
type Store interface {
	// Create stores candidate and uses allowance once. If the author has already stored the id, it returns
	// that observation and leaves allowance unused. If another user has, it returns ErrIDTaken.
	Create(ctx context.Context, candidate Observation, allowance quota.Quota) (stored Observation, isNew bool, err error)
	// Update atomically applies edit to an observation of userID, or returns ErrNotFound.
	Update(ctx context.Context, userID, id uuid.UUID, edit func(*Observation) error) (Observation, error)
	// Delete deletes an observation of userID, or returns ErrNotFound.
	Delete(ctx context.Context, userID, id uuid.UUID) error
	// Get returns an observation of any user, or ErrNotFound.
	Get(ctx context.Context, id uuid.UUID) (Observation, error)
	// ListByUser returns the newest first.
	ListByUser(ctx context.Context, userID uuid.UUID, limit, offset int) ([]Observation, error)
	// ListNearby returns the caller's observations and then the others, each newest first.
	ListNearby(ctx context.Context, query NearbyQuery) ([]Observation, error)
}

// Service implements the rules for observations. Its clientKey parameters name the client whose provider
// quota an elevation lookup counts against.
type Service struct {
	store Store
	now   func() time.Time
}

// NewService returns a Service.
func NewService(store Store, now func() time.Time) *Service {
	return &Service{store: store, now: now}
}

// Create stores candidate. The author's repeat of an id returns the stored observation with isNew false.
func (s *Service) Create(ctx context.Context, candidate Observation, clientKey string) (stored Observation, isNew bool, err error) {
	now := s.now()
	if invalidErr := checkObservedAt(candidate.ObservedAt, now); invalidErr != nil {
		// An offline queue may repeat an observation that was still recent enough when it was stored.
		stored, err = s.store.Get(ctx, candidate.ID)
		if errors.Is(err, ErrNotFound) || (err == nil && stored.UserID != candidate.UserID) {
			return Observation{}, false, invalidErr
		}
		return stored, false, err
	}

	candidate.Note = trimNote(candidate.Note)
	candidate.ElevationLookup = ElevationLookup{ElevationDueAt: &now, ElevationClientKey: clientKey}
	candidate.CreatedAt, candidate.UpdatedAt = now, now
	return s.store.Create(ctx, candidate, quota.Quota{
		Key:     "observation:" + candidate.UserID.String(),
		Message: "too many observations within an hour",
		Limits:  creationLimits,
	})
}

// Update applies edit to an observation of userID. An unchanged ObservedAt is valid at any age.
func (s *Service) Update(ctx context.Context, userID, id uuid.UUID, edit func(*Observation), clientKey string) (Observation, error) {
	now := s.now()
	return s.store.Update(ctx, userID, id, func(edited *Observation) error {
		original := *edited
		edit(edited)
		if !edited.ObservedAt.Equal(original.ObservedAt) {
			if err := checkObservedAt(edited.ObservedAt, now); err != nil {
				return err
			}
		}
		if edited.Position != original.Position {
			edited.ElevationM = nil
		}
		if edited.ElevationM == nil {
			edited.ElevationLookup = ElevationLookup{ElevationDueAt: &now, ElevationClientKey: clientKey}
		}
		edited.Note = trimNote(edited.Note)
		edited.UpdatedAt = now
		return nil
	})
}

// Delete deletes an observation of userID.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	return s.store.Delete(ctx, userID, id)
}

// ListOwn returns one page of the observations of userID, newest first.
func (s *Service) ListOwn(ctx context.Context, userID uuid.UUID, limit, offset int) ([]Observation, error) {
	return s.store.ListByUser(ctx, userID, limit, offset)
}

// ListNearby returns the observations near position that everyone may see, newest first.
// A non-nil since can only narrow the period.
func (s *Service) ListNearby(ctx context.Context, position geo.Position, since *time.Time) ([]Observation, error) {
	query := NearbyQuery{Position: position, Since: s.now().Add(-surface.SharedObservationMaxAge), Limit: maxNearbyCount}
	if since != nil && since.After(query.Since) {
		query.Since = *since
	}
	return s.store.ListNearby(ctx, query)
}

// ListApplicable returns the observations that correct the forecast of callerID at position.
// callerID is uuid.Nil for an anonymous caller.
func (s *Service) ListApplicable(ctx context.Context, position geo.Position, callerID uuid.UUID) ([]surface.Observation, error) {
	now := s.now()
	nearby, err := s.store.ListNearby(ctx, NearbyQuery{
		Position:     position,
		Since:        now.Add(-surface.SharedObservationMaxAge),
		CallerID:     callerID,
		CallerSince:  now.Add(-surface.OwnObservationMaxAge),
		HazardsFirst: true,
		Limit:        maxApplicableCount,
	})
	if err != nil {
		return nil, err
	}
	// Of two observations with the same ObservedAt, the model takes the later element as the newer.
	slices.SortStableFunc(nearby, func(a, b Observation) int { return a.CreatedAt.Compare(b.CreatedAt) })
	applicable := make([]surface.Observation, 0, len(nearby))
	for _, stored := range nearby {
		applicable = append(applicable, surface.Observation{
			UserID:       stored.UserID,
			IsOwn:        stored.UserID == callerID,
			Position:     stored.Position,
			ElevationM:   stored.ElevationM,
			ObservedAt:   stored.ObservedAt.UTC(),
			State:        stored.SurfaceState,
			SurfaceTempC: stored.SurfaceTempC,
			SnowDepthCm:  stored.SnowDepthCm,
		})
	}
	return applicable, nil
}

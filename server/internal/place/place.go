// Package place manages the saved places of accounts.
package place

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/geo"
)

// maxCount only prevents abuse. The app allows far fewer, but merging several phones' places can exceed its limit.
const maxCount = 500

// ErrTooMany reports that an account cannot hold another place.
var ErrTooMany = apperror.NewInvalidInput(map[string]string{
	"id": fmt.Sprintf("An account can hold at most %d places.", maxCount),
})

// ErrNotFound reports that a place has been deleted or never existed.
var ErrNotFound = apperror.New(apperror.CodePreconditionFailed, "the caller has no place with this id")

// Place is a saved place. Its ID is unique for one user.
type Place struct {
	UserID uuid.UUID
	ID     uuid.UUID
	Name   string
	geo.Position
	CreatedAt time.Time
}

// Store persists places.
type Store interface {
	// Put inserts candidate, or replaces the name and position of the stored place. It returns ErrTooMany
	// if the user would then have more than limit places.
	Put(ctx context.Context, candidate Place, limit int) (Place, error)
	// Replace replaces the name and position of the stored place, or returns ErrNotFound.
	Replace(ctx context.Context, candidate Place) (Place, error)
	Delete(ctx context.Context, userID, id uuid.UUID) error
	// List returns the oldest first.
	List(ctx context.Context, userID uuid.UUID) ([]Place, error)
}

// Service implements the rules for saved places.
type Service struct {
	store Store
	now   func() time.Time
}

// NewService returns a Service.
func NewService(store Store, now func() time.Time) *Service {
	return &Service{store: store, now: now}
}

// Put creates or replaces a place. A replaced place keeps its CreatedAt.
func (s *Service) Put(ctx context.Context, candidate Place) (Place, error) {
	candidate.Name = strings.TrimSpace(candidate.Name)
	candidate.CreatedAt = s.now()
	return s.store.Put(ctx, candidate, maxCount)
}

// Replace is like Put, but returns ErrNotFound instead of creating a place.
func (s *Service) Replace(ctx context.Context, candidate Place) (Place, error) {
	candidate.Name = strings.TrimSpace(candidate.Name)
	return s.store.Replace(ctx, candidate)
}

// Delete deletes a place of userID. A missing place is not an error.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	return s.store.Delete(ctx, userID, id)
}

// List returns the places of userID, oldest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]Place, error) {
	return s.store.List(ctx, userID)
}

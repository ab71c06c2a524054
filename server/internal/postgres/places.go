package postgres

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rimeline/server/internal/place"
)

var editablePlaceColumns = []string{"name", "lat", "lon"}

// PlaceStore implements place.Store.
type PlaceStore struct {
	orm *gorm.DB
}

// NewPlaceStore returns a PlaceStore on database.
func NewPlaceStore(database *Database) *PlaceStore {
	return &PlaceStore{orm: database.orm}
}

// Put implements place.Store.
func (s *PlaceStore) Put(ctx context.Context, candidate place.Place, limit int) (place.Place, error) {
	err := runUserTransaction(ctx, s.orm, candidate.UserID, func(tx *gorm.DB) error {
		var otherCount int64
		err := tx.Model(&place.Place{}).Where("user_id = ? AND id <> ?", candidate.UserID, candidate.ID).Count(&otherCount).Error
		if err != nil {
			return err
		}
		if otherCount >= int64(limit) {
			return place.ErrTooMany
		}
		replaceExisting := clause.OnConflict{
			Columns:   []clause.Column{{Name: "user_id"}, {Name: "id"}},
			DoUpdates: clause.AssignmentColumns(editablePlaceColumns),
		}
		return tx.Clauses(replaceExisting, clause.Returning{}).Create(&candidate).Error
	})
	return candidate, wrapError("put place", err)
}

// Replace implements place.Store.
func (s *PlaceStore) Replace(ctx context.Context, candidate place.Place) (place.Place, error) {
	var stored place.Place
	update := s.orm.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
		Where("user_id = ? AND id = ?", candidate.UserID, candidate.ID).
		Select(editablePlaceColumns).Updates(candidate)
	if update.Error == nil && update.RowsAffected == 0 {
		return place.Place{}, place.ErrNotFound
	}
	return stored, wrapError("replace place", update.Error)
}

// Delete implements place.Store.
func (s *PlaceStore) Delete(ctx context.Context, userID, id uuid.UUID) error {
	return wrapError("delete place", s.orm.WithContext(ctx).Delete(&place.Place{}, "user_id = ? AND id = ?", userID, id).Error)
}

// List implements place.Store.
func (s *PlaceStore) List(ctx context.Context, userID uuid.UUID) ([]place.Place, error) {
	var places []place.Place
	err := s.orm.WithContext(ctx).Order("created_at, id").Find(&places, "user_id = ?", userID).Error
	return places, wrapError("list places", err)
}

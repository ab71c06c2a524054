package postgres

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/observation"
	"rimeline/server/internal/quota"
	"rimeline/server/internal/surface"
)

const newestFirst = "observed_at DESC, created_at DESC, id"

// nearbySQL narrows by grid cell and time on an index, and then applies the spherical law of cosines.
// It avoids the usual product of sines, which PostgreSQL rejects as an underflow for tiny latitudes.
const nearbySQL = `
	SELECT id, user_id, lat, lon, observed_at, surface_state, surface_temp_c, snow_depth_cm, note, elevation_m, created_at
	FROM observations
	WHERE grid_cell IN @cells
		AND observed_at >= @earliest
		AND (observed_at >= @since OR user_id = @callerID)
		AND cosd(lat - @lat) - cosd(lat) * cosd(@lat) * (1 - cosd(lon - @lon)) >= @minCosine
	ORDER BY user_id = @callerID DESC, (@hazardsFirst AND surface_state IN ('ice', 'frost')) DESC, ` + newestFirst + `
	LIMIT @limit`

type observationRow struct {
	observation.Observation
	GridCell int32
}

func (observationRow) TableName() string { return "observations" }

// ObservationStore implements observation.Store and observation.ElevationStore.
type ObservationStore struct {
	orm *gorm.DB
}

// NewObservationStore returns an ObservationStore on database.
func NewObservationStore(database *Database) *ObservationStore {
	return &ObservationStore{orm: database.orm}
}

// Create implements observation.Store.
func (s *ObservationStore) Create(
	ctx context.Context, candidate observation.Observation, allowance quota.Quota,
) (stored observation.Observation, isNew bool, err error) {
	row := observationRow{Observation: candidate, GridCell: GetGridCell(candidate.Position)}
	err = runUserTransaction(ctx, s.orm, candidate.UserID, func(tx *gorm.DB) error {
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}, clause.Returning{}).Create(&row)
		if insertion.Error != nil {
			return insertion.Error
		}
		if insertion.RowsAffected == 0 {
			err := tx.Take(&stored, "id = ? AND user_id = ?", candidate.ID, candidate.UserID).Error
			return replaceNotFound(err, observation.ErrIDTaken)
		}
		stored, isNew = row.Observation, true
		if err := useQuota(tx, uuid.New(), allowance, candidate.CreatedAt); err != nil {
			return err
		}
		return publishChange(tx, observation.ChangeCreated, stored.ID, stored.Position)
	})
	return stored, isNew, wrapError("create observation", err)
}

// Update implements observation.Store.
func (s *ObservationStore) Update(
	ctx context.Context, userID, id uuid.UUID, edit func(*observation.Observation) error,
) (observation.Observation, error) {
	var row observationRow
	err := runUserTransaction(ctx, s.orm, userID, func(tx *gorm.DB) error {
		// The row lock keeps an elevation that a job stores concurrently from being overwritten.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&row, "id = ? AND user_id = ?", id, userID).Error
		if err != nil {
			return replaceNotFound(err, observation.ErrNotFound)
		}
		oldPosition := row.Position
		if err := edit(&row.Observation); err != nil {
			return err
		}
		row.GridCell = GetGridCell(row.Position)
		// Select("*") includes zero values, and UpdateColumns keeps the UpdatedAt that edit has set.
		if err := tx.Model(&row).Clauses(clause.Returning{}).Select("*").UpdateColumns(&row).Error; err != nil {
			return err
		}
		return publishChange(tx, observation.ChangeUpdated, id, oldPosition, row.Position)
	})
	return row.Observation, wrapError("update observation", err)
}

// Delete implements observation.Store.
func (s *ObservationStore) Delete(ctx context.Context, userID, id uuid.UUID) error {
	err := runUserTransaction(ctx, s.orm, userID, func(tx *gorm.DB) error {
		deletedCount, err := deleteObservations(tx, "id = ? AND user_id = ?", id, userID)
		if err == nil && deletedCount == 0 {
			return observation.ErrNotFound
		}
		return err
	})
	return wrapError("delete observation", err)
}

// Get implements observation.Store.
func (s *ObservationStore) Get(ctx context.Context, id uuid.UUID) (observation.Observation, error) {
	var stored observation.Observation
	err := s.orm.WithContext(ctx).Take(&stored, "id = ?", id).Error
	return stored, wrapError("get observation", replaceNotFound(err, observation.ErrNotFound))
}

// ListByUser implements observation.Store.
func (s *ObservationStore) ListByUser(ctx context.Context, userID uuid.UUID, limit, offset int) ([]observation.Observation, error) {
	var page []observation.Observation
	err := s.orm.WithContext(ctx).Order(newestFirst).Limit(limit).Offset(offset).Find(&page, "user_id = ?", userID).Error
	return page, wrapError("list observations by user", err)
}

// ListNearby implements observation.Store.
func (s *ObservationStore) ListNearby(ctx context.Context, query observation.NearbyQuery) ([]observation.Observation, error) {
	earliest := query.Since
	if query.CallerID != uuid.Nil {
		earliest = query.CallerSince
	}
	var nearby []observation.Observation
	err := s.orm.WithContext(ctx).Raw(nearbySQL, map[string]any{
		"cells":        listNearbyGridCells(query.Position),
		"earliest":     earliest,
		"since":        query.Since,
		"callerID":     query.CallerID,
		"lat":          query.Position.Lat,
		"lon":          query.Position.Lon,
		"minCosine":    math.Cos(surface.ObservationRadiusKm / geo.EarthRadiusKm),
		"hazardsFirst": query.HazardsFirst,
		"limit":        query.Limit,
	}).Find(&nearby).Error
	return nearby, wrapError("list nearby observations", err)
}

// ClaimElevationLookups implements observation.ElevationStore.
func (s *ObservationStore) ClaimElevationLookups(ctx context.Context, now, nextDueAt time.Time, limit int) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.orm.WithContext(ctx).Raw(`
		UPDATE observations SET elevation_due_at = ?
		WHERE id = ANY (ARRAY(
			SELECT id FROM observations WHERE elevation_due_at <= ?
			ORDER BY elevation_due_at LIMIT ? FOR UPDATE SKIP LOCKED
		))
		RETURNING id`, nextDueAt, now, limit).Scan(&ids).Error
	return ids, wrapError("claim elevation lookups", err)
}

// CompleteElevationLookup implements observation.ElevationStore.
func (s *ObservationStore) CompleteElevationLookup(ctx context.Context, id uuid.UUID, position geo.Position, elevationM *float64) error {
	err := s.orm.WithContext(ctx).Model(&observationRow{}).
		Where("id = ? AND lat = ? AND lon = ?", id, position.Lat, position.Lon).
		UpdateColumns(map[string]any{"elevation_m": elevationM, "elevation_due_at": nil, "elevation_client_key": ""}).Error
	return wrapError("complete elevation lookup", err)
}

// deleteObservations deletes the observations that match condition and publishes a change for each.
func deleteObservations(tx *gorm.DB, condition string, args ...any) (deletedCount int, err error) {
	var deleted []observation.Observation
	if err := tx.Clauses(clause.Returning{}).Where(condition, args...).Delete(&deleted).Error; err != nil {
		return 0, err
	}
	for _, row := range deleted {
		if err := publishChange(tx, observation.ChangeDeleted, row.ID, row.Position); err != nil {
			return 0, err
		}
	}
	return len(deleted), nil
}

package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rimeline/server/internal/forecast"
)

type providerResponse struct {
	LatHundredths int32
	LonHundredths int32
	FetchedAt     time.Time
	Body          []byte
}

// ResponseStore implements forecast.ResponseStore.
type ResponseStore struct {
	orm *gorm.DB
}

// NewResponseStore returns a ResponseStore on database.
func NewResponseStore(database *Database) *ResponseStore {
	return &ResponseStore{orm: database.orm}
}

// FindResponse returns the response for key, or nil unless it was fetched after fetchedAfter.
func (s *ResponseStore) FindResponse(ctx context.Context, key forecast.Key, fetchedAfter time.Time) (*forecast.Response, error) {
	rows, err := gorm.G[providerResponse](s.orm).
		Where("lat_hundredths = ? AND lon_hundredths = ? AND fetched_at > ?", key.LatHundredths, key.LonHundredths, fetchedAfter).
		Find(ctx)
	if err != nil || len(rows) == 0 {
		return nil, wrapError("find provider response", err)
	}
	return &forecast.Response{Key: key, FetchedAt: rows[0].FetchedAt, Body: rows[0].Body}, nil
}

// SaveResponse stores response, unless another replica has stored a newer one for its key.
func (s *ResponseStore) SaveResponse(ctx context.Context, response forecast.Response) error {
	keepNewest := clause.OnConflict{
		Columns:   []clause.Column{{Name: "lat_hundredths"}, {Name: "lon_hundredths"}},
		DoUpdates: clause.AssignmentColumns([]string{"fetched_at", "body"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("provider_responses.fetched_at <= excluded.fetched_at")}},
	}
	return wrapError("save provider response", gorm.G[providerResponse](s.orm, keepNewest).Create(ctx, &providerResponse{
		LatHundredths: response.Key.LatHundredths,
		LonHundredths: response.Key.LonHundredths,
		FetchedAt:     response.FetchedAt,
		Body:          response.Body,
	}))
}

// DeleteResponses deletes the responses that were fetched before fetchedBefore.
func (s *ResponseStore) DeleteResponses(ctx context.Context, fetchedBefore time.Time) error {
	_, err := gorm.G[providerResponse](s.orm).Where("fetched_at < ?", fetchedBefore).Delete(ctx)
	return wrapError("delete provider responses", err)
}

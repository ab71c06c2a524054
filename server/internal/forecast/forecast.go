// Package forecast combines cached provider data with users' observations into a forecast run.
package forecast

import (
	"context"
	"errors"
	"math"
	"time"

	"github.com/google/uuid"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/surface"
)

const hundredthsPerDegree = 100

// ErrNotBilled marks a provider failure that is independent of the request, such as an outage.
// Such a call does not count against the client's quota.
var ErrNotBilled = errors.New("provider did not process the request")

// Key identifies one provider response: a position rounded to two decimals.
type Key struct {
	LatHundredths int32
	LonHundredths int32
}

// NewKey rounds position to its Key.
func NewKey(position geo.Position) Key {
	return Key{
		LatHundredths: int32(math.Round(position.Lat * hundredthsPerDegree)),
		LonHundredths: int32(math.Round(position.Lon * hundredthsPerDegree)),
	}
}

// Position returns the rounded position.
func (k Key) Position() geo.Position {
	return geo.Position{
		Lat: float64(k.LatHundredths) / hundredthsPerDegree,
		Lon: float64(k.LonHundredths) / hundredthsPerDegree,
	}
}

// Response is a provider response as received. It is stored undecoded, so that it outlives changes to the model.
type Response struct {
	Key       Key
	FetchedAt time.Time
	Body      []byte
}

// Weather is a decoded Response. Requests share it and must not modify it.
type Weather struct {
	surface.Weather

	TimeZone  string
	FetchedAt time.Time

	memo surface.Memo
}

// ObservationSource lists the observations that may apply to a position. callerID is uuid.Nil if anonymous.
type ObservationSource interface {
	ListApplicable(ctx context.Context, position geo.Position, callerID uuid.UUID) ([]surface.Observation, error)
}

// Query describes one forecast request.
type Query struct {
	Position geo.Position
	Refine   bool
	// CallerID is uuid.Nil for an anonymous request.
	CallerID uuid.UUID
	// ClientKey identifies the quota that provider calls count against.
	ClientKey string
}

// Run is a forecast with its provenance.
type Run struct {
	surface.Forecast

	Position  geo.Position
	TimeZone  string
	FetchedAt time.Time
	Source    string
}

// Service computes runs.
type Service struct {
	Weather      *WeatherCache
	Observations ObservationSource
	SourceName   string
	Now          func() time.Time
}

// GetRun computes the run for query. It reads the observations on every call, so a change shows at once,
// and fails if it cannot: a run without them could show a safe road where users have reported ice.
func (s *Service) GetRun(ctx context.Context, query Query) (*Run, error) {
	observations, err := s.Observations.ListApplicable(ctx, query.Position, query.CallerID)
	if err != nil {
		return nil, err
	}
	weather, err := s.Weather.GetWeather(ctx, NewKey(query.Position), query.ClientKey)
	if err != nil {
		return nil, err
	}

	options := surface.Options{Now: s.Now(), Position: query.Position, Observations: observations, Memo: &weather.memo}
	if query.Refine && weather.ElevationM != nil {
		// After a failed lookup the elevation is nil, which the run reports as Refined == false.
		options.ExactElevationM, _ = s.Weather.GetElevation(ctx, query.Position, query.ClientKey)
	}
	return &Run{
		Forecast:  surface.Compute(&weather.Weather, options),
		Position:  query.Position,
		TimeZone:  weather.TimeZone,
		FetchedAt: weather.FetchedAt,
		Source:    s.SourceName,
	}, nil
}

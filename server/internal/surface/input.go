package surface

import (
	"time"

	"github.com/google/uuid"

	"rimeline/server/internal/geo"
)

const (
	// ObservationRadiusKm is the distance at which an observation's weight reaches 0.
	ObservationRadiusKm = 10.0
	// OwnObservationMaxAge is how long the caller's observations apply.
	OwnObservationMaxAge = 48 * time.Hour
	// SharedObservationMaxAge is how long other users' observations apply.
	SharedObservationMaxAge = 6 * time.Hour
)

// Weather is one provider response. Compute only reads it, so requests may share it.
type Weather struct {
	Position geo.Position
	// ElevationM is the elevation that the provider corrected its temperatures to.
	ElevationM *float64
	// UTCOffsetSeconds is the provider's fixed offset. It locates the first step.
	UTCOffsetSeconds int
	// Location gives each step its own offset. If nil, UTCOffsetSeconds applies throughout.
	Location *time.Location
	// Hours is in ascending order of time, and may be short or have gaps.
	Hours []Hour
}

// Hour is one provider row. It describes the hour that ends at EndUnix.
type Hour struct {
	EndUnix           int64
	AirTempC          Value
	DewPointC         Value
	HumidityPct       Value
	PressureHpa       Value
	VisibilityM       Value
	WindMs            Value
	GustMs            Value
	WindDirDeg        Value
	PrecipMm          Value
	SnowfallCm        Value
	SnowDepthM        Value
	WeatherCode       Value // WMO code
	PrecipTypeCode    Value // ECMWF code
	CloudCoverPct     Value
	CloudCoverLowPct  Value
	CloudCoverMidPct  Value
	CloudCoverHighPct Value
	CapeJPerKg        Value
	GroundTempC       Value
	ShortwaveWPerM2   Value
}

// NewHour returns the row that ends at endUnix, with every variable missing.
func NewHour(endUnix int64) Hour {
	missing := Missing()
	return Hour{
		EndUnix:  endUnix,
		AirTempC: missing, DewPointC: missing, HumidityPct: missing, PressureHpa: missing,
		VisibilityM: missing, WindMs: missing, GustMs: missing, WindDirDeg: missing,
		PrecipMm: missing, SnowfallCm: missing, SnowDepthM: missing,
		WeatherCode: missing, PrecipTypeCode: missing, CloudCoverPct: missing,
		CloudCoverLowPct: missing, CloudCoverMidPct: missing, CloudCoverHighPct: missing,
		CapeJPerKg: missing, GroundTempC: missing, ShortwaveWPerM2: missing,
	}
}

// Observation is a user's report of the road.
type Observation struct {
	UserID uuid.UUID
	// IsOwn is true if the caller of the forecast is the author.
	IsOwn        bool
	Position     geo.Position
	ElevationM   *float64
	ObservedAt   time.Time
	State        State
	SurfaceTempC *float64
	SnowDepthCm  *float64
}

// Options are the inputs of Compute that vary by request.
type Options struct {
	// Now selects the first day and the observations that are recent enough.
	Now time.Time
	// Position is the requested, unrounded position. Distances to observations start here.
	Position geo.Position
	// ExactElevationM, if set, refines the temperatures to that elevation.
	ExactElevationM *float64
	// Observations may be in any order, but of two with the same ObservedAt the later element is
	// the newer. Those too distant or too old are ignored.
	Observations []Observation
	// Memo, if set, speeds up repeated calls. It never changes the result.
	Memo *Memo
}

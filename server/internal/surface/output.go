package surface

import "time"

const (
	// StepCount is the number of steps in every Forecast: 16 days.
	StepCount = 128
	// StepDuration is the length of one Step.
	StepDuration = 3 * time.Hour
)

// Forecast is the result of Compute. Its values are rounded for output.
type Forecast struct {
	// ElevationM is the elevation that the temperatures apply to.
	ElevationM *float64
	// Refined is true if ElevationM is Options.ExactElevationM.
	Refined bool
	Steps   []Step
	// Hazards is sorted by StartTime and never nil.
	Hazards []HazardPeriod
	// ObservationCount is the number of observations applied.
	ObservationCount    int
	LatestObservationAt *time.Time
}

// Step describes the three hours from Time.
type Step struct {
	Time                time.Time
	UTCOffsetSeconds    int
	AirTempC            Value
	DewPointC           Value
	HumidityPct         Value
	PressureHpa         Value
	VisibilityM         Value
	WindMs              Value
	GustMs              Value
	WindDirDeg          Value
	PrecipMm            Value
	PrecipType          PrecipType // empty if missing
	CloudCoverPct       Value
	CloudType           CloudType // empty if missing
	SurfaceTempC        Value
	SurfaceTempMinC     Value
	PavementCorrectionC Value
	DewDeficitC         Value
	Frost               bool
	IceLevel            IceLevel
	SurfaceState        State
	SurfaceWaterMm      Value
	EvaporationMm       Value
	NewSnowCm           Value
	SnowDepthCm         Value
	MeltMm              Value
	RunoffMm            Value
	TempTrend           TempTrend
	Alerts              []Alert // never nil
	ObservationAdjusted bool
}

// HazardPeriod is a sequence of consecutive hours with one type of hazard.
type HazardPeriod struct {
	Type HazardType
	// IceLevel is the worst of the hours.
	IceLevel        IceLevel
	StartTime       time.Time
	EndTime         time.Time
	MinSurfaceTempC Value
	// Cause is that of the first hour.
	Cause HazardCause
}

// State is the condition of the road. Like the other enumerations here, it holds the API's string.
type State string

// The states of the road. An Observation has any but StateUnknown.
const (
	StateUnknown State = "unknown"
	StateDry     State = "dry"
	StateWet     State = "wet"
	StateFrost   State = "frost"
	StateSlush   State = "slush"
	StateSnow    State = "snow"
	StateIce     State = "ice"
)

// IceLevel grades the ice on the road.
type IceLevel string

// The ice levels, from the least to the most severe.
const (
	IceNone     IceLevel = "none"
	IceLocal    IceLevel = "local"
	IceModerate IceLevel = "moderate"
	IceBlack    IceLevel = "black"
)

// PrecipType is the phase of a step's precipitation.
type PrecipType string

// The precipitation types.
const (
	PrecipNone         PrecipType = "none"
	PrecipRain         PrecipType = "rain"
	PrecipSleet        PrecipType = "sleet"
	PrecipSnow         PrecipType = "snow"
	PrecipFreezingRain PrecipType = "freezingRain"
)

// CloudType is the dominant cloud of a step.
type CloudType string

// The cloud types.
const (
	CloudClear        CloudType = "clear"
	CloudCumulus      CloudType = "cumulus"
	CloudStratus      CloudType = "stratus"
	CloudCirrus       CloudType = "cirrus"
	CloudCumulonimbus CloudType = "cumulonimbus"
	CloudFog          CloudType = "fog"
)

// TempTrend is the change of air temperature over 24 hours.
type TempTrend string

// The temperature trends.
const (
	TrendCold    TempTrend = "cold"
	TrendNeutral TempTrend = "neutral"
	TrendWarm    TempTrend = "warm"
)

// Alert is a warning whose threshold users cannot edit.
type Alert string

// The alerts that the model raises.
const (
	AlertIce   Alert = "ice"
	AlertFrost Alert = "frost"
)

// HazardType is the type of a HazardPeriod.
type HazardType string

// The hazard types.
const (
	HazardIce   HazardType = "ice"
	HazardSnow  HazardType = "snow"
	HazardFrost HazardType = "frost"
)

// HazardCause is the reason that a HazardPeriod begins.
type HazardCause string

// The hazard causes.
const (
	CauseObservation  HazardCause = "observation"
	CauseSnowfall     HazardCause = "snowfall"
	CauseFreezingRain HazardCause = "freezingRain"
	CauseWetRoad      HazardCause = "wetRoad"
	CauseCondensation HazardCause = "condensation"
)

package surface

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"rimeline/server/internal/geo"
)

const (
	// fullWeightRadiusKm is the distance within which an observation is at the spot.
	fullWeightRadiusKm = 0.5
	// correctionSeconds is the time after an observation at which its weight reaches 0.
	correctionSeconds = int64(OwnObservationMaxAge / time.Second)
)

// report is an Observation that applies to the requested position.
type report struct {
	*Observation
	inputIndex     int
	observedUnix   int64
	distanceWeight float64
	// Only each user's newest temperature, depth and state correct the model. In older reports,
	// tempC and depthCm are missing and isNewest is false. tempC is at the forecast's elevation.
	tempC    Value
	depthCm  Value
	isNewest bool
}

// selectReports returns the observations that are near and recent enough, oldest first.
func selectReports(options Options, elevationM *float64) []report {
	reports := make([]report, 0, len(options.Observations))
	for index := range options.Observations {
		observation := &options.Observations[index]
		maxAge := SharedObservationMaxAge
		if observation.IsOwn {
			maxAge = OwnObservationMaxAge
		}
		distanceKm := geo.DistanceKm(options.Position, observation.Position)
		if options.Now.Sub(observation.ObservedAt).Abs() > maxAge || distanceKm > ObservationRadiusKm {
			continue
		}
		lapseC := lapseRateCPerM * (FromNullable(elevationM) - FromNullable(observation.ElevationM))
		reports = append(reports, report{
			Observation:    observation,
			inputIndex:     index,
			observedUnix:   observation.ObservedAt.Unix(),
			distanceWeight: min(1, (ObservationRadiusKm-distanceKm)/(ObservationRadiusKm-fullWeightRadiusKm)),
			tempC:          FromNullable(observation.SurfaceTempC) + coalesce(lapseC, 0),
			depthCm:        FromNullable(observation.SnowDepthCm),
		})
	}
	slices.SortFunc(reports, func(a, b report) int {
		return cmp.Or(a.ObservedAt.Compare(b.ObservedAt), a.inputIndex-b.inputIndex)
	})
	dropSupersededValues(reports)
	return reports
}

func dropSupersededValues(reports []report) {
	type newerValues struct{ hasTemp, hasDepth bool }
	newerByUser := make(map[uuid.UUID]newerValues, len(reports))
	for index := len(reports) - 1; index >= 0; index-- {
		r := &reports[index]
		newer, hasNewer := newerByUser[r.UserID]
		newerByUser[r.UserID] = newerValues{
			hasTemp:  newer.hasTemp || !IsMissing(r.tempC),
			hasDepth: newer.hasDepth || !IsMissing(r.depthCm),
		}
		r.isNewest = !hasNewer
		if newer.hasTemp {
			r.tempC = Missing()
		}
		if newer.hasDepth {
			r.depthCm = Missing()
		}
	}
}

// decay is a report's time weight from the start of its step onward.
type decay struct {
	stepEndUnix, expiryUnix int64
}

func newDecay(series timeline, r *report) decay {
	stepEnd := series.findStepStart(r.observedUnix) + hoursPerStep
	return decay{
		stepEndUnix: series.startUnix + int64(stepEnd)*secondsPerHour,
		expiryUnix:  r.observedUnix + correctionSeconds,
	}
}

// computeWeight returns 1 up to stepEndUnix, and falls linearly to 0 at expiryUnix.
func (d decay) computeWeight(unix int64) float64 {
	span := d.expiryUnix - d.stepEndUnix
	return float64(min(max(d.expiryUnix-unix, 0), span)) / float64(span)
}

package surface

import (
	"slices"
	"time"
)

// tempTrendThresholdC is the change over 24 hours up to which the trend is neutral.
const tempTrendThresholdC = 1.0

func buildSteps(road simulation, startUnix int64, weather *Weather) []Step {
	location := weather.Location
	if location == nil {
		location = time.FixedZone("", weather.UTCOffsetSeconds)
	}
	steps := make([]Step, StepCount)
	for index := range steps {
		step := &steps[index]
		step.Time = time.Unix(startUnix+int64(index)*secondsPerStep, 0).UTC()
		_, step.UTCOffsetSeconds = step.Time.In(location).Zone()

		start := road.findStepStart(step.Time.Unix())
		hours := road.sliceStep(start)
		step.setAirValues(hours.weather)
		step.setRoadValues(hours, noIcing)
		step.TempTrend = classifyTempTrend(hours.weather, road.sliceStep(start-hoursPerDay).weather)
	}
	return steps
}

func classifyTempTrend(current, dayBefore []weatherHour) TempTrend {
	var currentC, dayBeforeC aggregate
	for index := range current {
		currentC.add(current[index].providedAirTempC)
		dayBeforeC.add(dayBefore[index].providedAirTempC)
	}
	switch changeC := trimResidue(currentC.mean() - dayBeforeC.mean()); {
	case changeC > tempTrendThresholdC:
		return TrendWarm
	case changeC < -tempTrendThresholdC:
		return TrendCold
	default:
		return TrendNeutral
	}
}

// setRoadValues sets every field that an observation can change, from the step's three hours.
// The step's icing is at least minimum. It reads PrecipType, so setAirValues comes first.
func (s *Step) setRoadValues(road simulation, minimum icing) {
	var surfaceTempC, dewPointC, correctionC, meltMm, evaporationMm, runoffMm aggregate
	worstIcing, worstCover := minimum, cover{}
	for index := range road.hours {
		hour, weather := &road.hours[index], &road.weather[index]
		worstIcing, worstCover = worstIcing.merge(hour.icing), worstCover.merge(hour.cover)
		dewPointC.add(weather.dewPointC)
		if weather.isSkipped {
			continue
		}
		surfaceTempC.add(hour.surfaceTempC)
		correctionC.add(weather.pavementCorrectionC)
		meltMm.add(hour.meltMm)
		evaporationMm.add(hour.evaporationMm)
		runoffMm.add(hour.runoffMm)
	}
	final := road.hours[hoursPerStep-1].storage
	if !worstCover.isKnown {
		final.waterMm, final.snowCoverMm = Missing(), Missing()
	}
	meanTempC := surfaceTempC.mean()
	dewDeficitC := meanTempC - dewPointC.mean()

	s.SurfaceTempC = roundTo(tenths, meanTempC)
	s.SurfaceTempMinC = roundTo(tenths, surfaceTempC.min())
	s.PavementCorrectionC = roundTo(tenths, correctionC.mean())
	s.DewDeficitC = roundTo(tenths, dewDeficitC)
	s.SurfaceWaterMm = roundTo(hundredths, final.waterMm)
	s.SnowDepthCm = roundTo(hundredths, final.snowCoverMm*snowCmPerMm)
	s.MeltMm = roundTo(hundredths, meltMm.sum())
	s.EvaporationMm = roundTo(hundredths, evaporationMm.sum())
	s.RunoffMm = roundTo(hundredths, runoffMm.sum())

	// The rules also apply to the step's own values, both exact and as shown: a wet road at
	// 0.04 °C reads "0.0 °C", and must then read "black ice" too.
	hasFreezingRain := s.PrecipType == PrecipFreezingRain
	worstIcing = classifyIcing(icingInput{meanTempC, dewDeficitC, final.waterMm, hasFreezingRain}, worstIcing)
	worstIcing = classifyIcing(icingInput{s.SurfaceTempC, s.DewDeficitC, s.SurfaceWaterMm, hasFreezingRain}, worstIcing)
	final.waterMm = s.SurfaceWaterMm
	worstCover = worstCover.merge(classifyCover(meanTempC, final, false))

	s.Frost, s.IceLevel = worstIcing.frost, worstIcing.ice
	s.SurfaceState = deriveState(worstIcing, worstCover)
	s.Alerts = listAlerts(worstIcing)
}

// hasSameRoadValues compares the fields that setRoadValues sets.
func (s *Step) hasSameRoadValues(other *Step) bool {
	listValues := func(step *Step) [8]Value {
		return [...]Value{
			step.SurfaceTempC, step.SurfaceTempMinC, step.DewDeficitC, step.SurfaceWaterMm,
			step.SnowDepthCm, step.MeltMm, step.EvaporationMm, step.RunoffMm,
		}
	}
	values, otherValues := listValues(s), listValues(other)
	// Unlike ==, slices.Compare treats two missing values as equal.
	return slices.Compare(values[:], otherValues[:]) == 0 &&
		s.Frost == other.Frost && s.IceLevel == other.IceLevel && s.SurfaceState == other.SurfaceState
}

func listAlerts(worst icing) []Alert {
	alerts := []Alert{}
	if worst.ice != IceNone {
		alerts = append(alerts, AlertIce)
	}
	if worst.frost {
		alerts = append(alerts, AlertFrost)
	}
	return alerts
}

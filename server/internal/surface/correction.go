package surface

import (
	"math"
	"time"
)

const (
	maxTempDifferenceC = 10.0
	// sunshineScaleWPerM2 is the change of shortwave radiation that divides a temperature's weight
	// by e, so that a reading in sunshine does not warm the night.
	sunshineScaleWPerM2 = 200.0
	// forcingDuration is how long a report of ice or frost holds, whatever the model says.
	forcingDuration = 3 * time.Hour

	// The least amounts that a reported state implies.
	reportedWetMm   = 0.3
	reportedSlushMm = 0.5
	reportedSnowMm  = 1.0
)

// applyReports corrects road and its steps in place. reports is not empty, and oldest first.
func applyReports(road simulation, steps []Step, reports []report) {
	// Outside these steps, every weight is 0.
	window := road.slice(
		road.findStepStart(reports[0].observedUnix)-hoursPerStep,
		road.findStepStart(reports[len(reports)-1].observedUnix+correctionSeconds)+hoursPerStep,
	)
	var ownReports []report
	for index := range reports {
		if reports[index].IsOwn {
			ownReports = append(ownReports, reports[index])
		}
	}
	own := simulateCorrectedRoad(window, ownReports)
	corrected := own
	if len(ownReports) < len(reports) {
		corrected = simulateCorrectedRoad(window, reports)
		retainWarnings(corrected, own)
	}

	for index := range steps {
		step := &steps[index]
		start := window.findStepStart(step.Time.Unix())
		if start < 0 || start >= len(window.hours) {
			continue
		}
		uncorrected := *step
		step.setRoadValues(own.sliceStep(start), noIcing)
		step.setRoadValues(corrected.sliceStep(start), icing{step.Frost, step.IceLevel}.lowerToWarning())
		step.ObservationAdjusted = corrected.hours[start].isReported || !step.hasSameRoadValues(&uncorrected)
	}
	copy(window.hours, corrected.hours)
}

// simulateCorrectedRoad runs the model again with reports, which begin after the first step of
// uncorrected. Without reports, it returns uncorrected itself.
func simulateCorrectedRoad(uncorrected simulation, reports []report) simulation {
	if len(reports) == 0 {
		return uncorrected
	}
	offsetsC := computeTempOffsets(uncorrected, reports)
	reportedSteps := groupByStep(uncorrected.timeline, reports)
	newest := newDecay(uncorrected.timeline, &reports[len(reports)-1])

	hours := make([]roadHour, len(uncorrected.hours))
	copy(hours, uncorrected.hours[:hoursPerStep])
	previous := hours[hoursPerStep-1].storage
	for index := hoursPerStep; index < len(hours); index++ {
		hour, weather, step := &hours[index], &uncorrected.weather[index], &reportedSteps[index/hoursPerStep]
		hour.balanceWater(previous, weather, offsetsC[index])
		for _, r := range step.reports {
			if r.isNewest && index <= uncorrected.findHourAfter(r.observedUnix) {
				hour.adjustToState(r.State, r.distanceWeight)
			}
			if isStepEnd := (index+1)%hoursPerStep == 0; isStepEnd && !IsMissing(r.depthCm) {
				hour.snowCoverMm = interpolate(hour.snowCoverMm, r.depthCm/snowCmPerMm, r.distanceWeight)
			}
		}
		// The next hour continues from the full correction. Otherwise the decay would compound.
		previous = hour.storage

		hour.decayToward(&uncorrected.hours[index], newest.computeWeight(weather.endUnix))
		hour.classify(weather, step.forced)
		hour.isReported = len(step.reports) > 0 || step.forced != noIcing
		hour.observed = listObservedHazards(hour, &uncorrected.hours[index], weather, step)
	}
	return simulation{timeline: uncorrected.timeline, hours: hours}
}

// computeTempOffsets returns each hour's weighted mean of measured minus modelled temperature.
func computeTempOffsets(uncorrected simulation, reports []report) []float64 {
	hourCount := len(uncorrected.hours)
	offsetsC, weightSums := make([]float64, hourCount), make([]float64, hourCount)
	// Reports of the same hour share their sunshine weights.
	sunshineWeightsByHour := make([][]float64, hourCount)

	for reportIndex := range reports {
		r := &reports[reportIndex]
		reportHour := uncorrected.findHourAfter(r.observedUnix)
		differenceC := clamp(r.tempC-uncorrected.hours[reportHour].surfaceTempC, -maxTempDifferenceC, maxTempDifferenceC)
		if IsMissing(differenceC) {
			continue
		}
		if sunshineWeightsByHour[reportHour] == nil {
			sunshineWeightsByHour[reportHour] = computeSunshineWeights(uncorrected.weather, reportHour)
		}
		sunshineWeights, timeDecay := sunshineWeightsByHour[reportHour], newDecay(uncorrected.timeline, r)
		for index := uncorrected.findStepStart(r.observedUnix); index < hourCount; index++ {
			weight := r.distanceWeight * timeDecay.computeWeight(uncorrected.weather[index].endUnix) * sunshineWeights[index]
			offsetsC[index] += weight * differenceC
			weightSums[index] += weight
		}
	}
	for index := range offsetsC {
		offsetsC[index] /= max(1, weightSums[index])
	}
	return offsetsC
}

func computeSunshineWeights(weather []weatherHour, reportHour int) []float64 {
	weights := make([]float64, len(weather))
	for index := range weather {
		change := weather[index].row.ShortwaveWPerM2 - weather[reportHour].row.ShortwaveWPerM2
		weights[index] = coalesce(math.Exp(-math.Abs(change)/sunshineScaleWPerM2), 1)
	}
	return weights
}

// reportedStep holds the reports made during a step, and the icing that reports force on it.
type reportedStep struct {
	reports []report
	forced  icing
}

// groupByStep returns one reportedStep for each step of series. reports is oldest first.
func groupByStep(series timeline, reports []report) []reportedStep {
	steps := make([]reportedStep, len(series.weather)/hoursPerStep)
	for index := range steps {
		steps[index].forced = noIcing
	}
	for index := range reports {
		r := &reports[index]
		first := series.findStepStart(r.observedUnix) / hoursPerStep
		steps[first].reports = reports[index-len(steps[first].reports) : index+1]

		lastInstant := r.ObservedAt.Add(forcingDuration - time.Nanosecond)
		for forced := first; forced <= series.findStepStart(lastInstant.Unix())/hoursPerStep; forced++ {
			if r.State == StateIce {
				steps[forced].forced.ice = IceBlack
			}
			if r.State == StateFrost {
				steps[forced].forced.frost = true
			}
		}
	}
	return steps
}

// adjustToState moves water and road snow toward the amounts that state implies.
func (s *storage) adjustToState(state State, weight float64) {
	waterMm, roadSnowMm := s.waterMm, s.roadSnowMm
	switch state {
	case StateDry:
		waterMm, roadSnowMm = 0, 0
	case StateWet:
		waterMm, roadSnowMm = max(waterMm, reportedWetMm), 0
	case StateSlush:
		waterMm, roadSnowMm = max(waterMm, reportedSlushMm), max(roadSnowMm, reportedSlushMm)
	case StateSnow:
		roadSnowMm = max(roadSnowMm, reportedSnowMm)
	case StateIce, StateFrost, StateUnknown:
		return
	}
	s.waterMm = interpolate(s.waterMm, waterMm, weight)
	s.roadSnowMm = interpolate(s.roadSnowMm, roadSnowMm, weight)
}

// decayToward keeps the share weight of each amount's difference from uncorrected.
func (h *roadHour) decayToward(uncorrected *roadHour, weight float64) {
	h.waterMm = interpolate(uncorrected.waterMm, h.waterMm, weight)
	h.roadSnowMm = interpolate(uncorrected.roadSnowMm, h.roadSnowMm, weight)
	h.snowCoverMm = interpolate(uncorrected.snowCoverMm, h.snowCoverMm, weight)
	h.meltMm = interpolate(uncorrected.meltMm, h.meltMm, weight)
	h.evaporationMm = interpolate(uncorrected.evaporationMm, h.evaporationMm, weight)
	h.runoffMm = interpolate(uncorrected.runoffMm, h.runoffMm, weight)
}

// listObservedHazards returns the hazards of hour whose cause is an observation: those forced,
// those that appear in a report's own step, and road snow that no snowfall explains. Ice that
// forms hours after a report keeps its physical cause.
func listObservedHazards(hour, uncorrected *roadHour, weather *weatherHour, step *reportedStep) hazardSet {
	var observed hazardSet
	added := hour.listHazards() &^ uncorrected.listHazards()
	if len(step.reports) > 0 {
		observed = added
	} else if weather.snowWaterMm == 0 {
		observed = added & snowBit
	}
	if step.forced.ice != IceNone {
		observed |= iceBit
	}
	if step.forced.frost {
		observed |= frostBit
	}
	return observed
}

// retainWarnings restores to corrected each warning of own, the run without other users' reports.
// Anyone can open an account, and a salted valley road says little about a pass.
func retainWarnings(corrected, own simulation) {
	for index := range corrected.hours {
		hour, ownHour := &corrected.hours[index], &own.hours[index]
		removed := ownHour.listHazards() &^ hour.listHazards()

		hour.roadSnowMm = max(hour.roadSnowMm, ownHour.roadSnowMm)
		hour.classify(&corrected.weather[index], hour.icing.merge(ownHour.icing.lowerToWarning()))

		hour.observed |= ownHour.observed & removed
		if removed&iceBit != 0 {
			hour.iceCause = ownHour.iceCause
		}
	}
}

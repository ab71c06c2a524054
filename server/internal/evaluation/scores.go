package evaluation

import (
	"math"

	"rimeline/server/internal/surface"
)

// warningStates are the states that count as a warning of a slippery road.
var warningStates = [...]surface.State{surface.StateIce, surface.StateFrost, surface.StateSnow, surface.StateSlush}

// leadHours are the times after an observation at which its effect is scored.
var leadHours = [...]int{3, 12, 24}

// Scores compares the model with the baselines.
type Scores struct {
	stationCount int

	model, withoutPavement, airTemp, groundTemp, freezingPrecip methodScores

	// The absolute errors of the same steps, by index into leadHours.
	errorWithObservationC, errorWithoutObservationC [len(leadHours)]mean
}

type methodScores struct {
	absoluteErrorC, biasC, frozenHitRate               mean
	slipperyHitRate, falseAlarmRate, unsaltedAlarmRate mean
	// These are by index into warningStates, and add up to the total rates.
	hitRateByState, falseAlarmRateByState [len(warningStates)]mean
}

// prediction is what one method says about a step. A baseline has no state.
type prediction struct {
	meanTempC, minTempC surface.Value
	isWarned            bool
	state               surface.State
}

// measuredStep is what the sensors recorded in a step.
type measuredStep struct {
	meanTempC                         surface.Value
	hasFriction, isSlippery, isSalted bool
}

func (m *methodScores) addStep(predicted prediction, measured measuredStep) {
	errorC := predicted.meanTempC - measured.meanTempC
	m.absoluteErrorC.add(math.Abs(errorC))
	m.biasC.add(errorC)
	if measured.meanTempC <= 0 && !surface.IsMissing(predicted.minTempC) {
		m.frozenHitRate.addOutcome(predicted.minTempC <= 0)
	}
	if !measured.hasFriction {
		return
	}

	total, byState := &m.falseAlarmRate, &m.falseAlarmRateByState
	if measured.isSlippery {
		total, byState = &m.slipperyHitRate, &m.hitRateByState
	} else if !measured.isSalted {
		m.unsaltedAlarmRate.addOutcome(predicted.isWarned)
	}
	total.addOutcome(predicted.isWarned)
	if predicted.state != "" {
		for index, state := range warningStates {
			byState[index].addOutcome(predicted.state == state)
		}
	}
}

// mean is the running mean of the values that are not missing.
type mean struct {
	sum   float64
	count int
}

func (m *mean) add(value surface.Value) {
	if !surface.IsMissing(value) {
		m.sum += value
		m.count++
	}
}

// addOutcome makes the mean the share of true outcomes.
func (m *mean) addOutcome(outcome bool) {
	if outcome {
		m.sum++
	}
	m.count++
}

// compute returns a missing Value if nothing was added.
func (m *mean) compute() surface.Value {
	return m.sum / float64(m.count)
}

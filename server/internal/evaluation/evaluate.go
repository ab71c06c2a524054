package evaluation

import (
	"maps"
	"math"
	"slices"
	"time"

	"rimeline/server/internal/surface"
)

const (
	day          = 24 * time.Hour
	stepsPerDay  = int(day / surface.StepDuration)
	hoursPerStep = int(surface.StepDuration / time.Hour)

	// spinUp is the past weather that the server requests. Days with under minSpinUp are not scored.
	spinUp    = 96 * time.Hour
	minSpinUp = 72 * time.Hour

	// slipperyFriction is the friction coefficient below which a road is slippery.
	slipperyFriction = 0.6
)

// Evaluate runs the model once per station and UTC day, as the server would at midnight, and
// scores that day's steps.
func Evaluate(stations []Station) *Scores {
	scores := &Scores{stationCount: len(stations)}
	for _, station := range stations {
		scores.addStation(station)
	}
	return scores
}

func (s *Scores) addStation(station Station) {
	// The files hold no snow depth, so the model's own earlier result stands in for the provider's.
	snowDepthsM := map[time.Time]surface.Value{}
	days := station.listDays()
	for _, midnight := range days {
		weather := station.buildWeather(midnight, snowDepthsM[midnight.Add(-spinUp)])
		options := surface.Options{Now: midnight, Position: station.position}
		steps := surface.Compute(weather, options).Steps
		snowDepthsM[midnight.Add(day)] = steps[stepsPerDay-1].SnowDepthCm / 100
		if midnight.Sub(days[0]) < minSpinUp {
			continue
		}

		stepsWithoutPavement := surface.Compute(removeShortwave(weather), options).Steps
		for index := range stepsPerDay {
			if steps[index].SurfaceState != surface.StateUnknown {
				s.addStep(station, &steps[index], &stepsWithoutPavement[index])
				s.addObservation(station, weather, steps, index)
			}
		}
	}
}

func (s *Scores) addStep(station Station, step, withoutPavement *surface.Step) {
	measured := station.measureStep(step.Time)
	airTemp := station.predictFromTemp(step.Time, func(hour surface.Hour) surface.Value { return hour.AirTempC })
	groundTemp := station.predictFromTemp(step.Time, func(hour surface.Hour) surface.Value { return hour.GroundTempC })
	freezingPrecip := prediction{
		meanTempC: surface.Missing(),
		minTempC:  surface.Missing(),
		isWarned:  airTemp.isWarned && step.PrecipMm > 0,
	}
	s.model.addStep(predictFromStep(step), measured)
	s.withoutPavement.addStep(predictFromStep(withoutPavement), measured)
	s.airTemp.addStep(airTemp, measured)
	s.groundTemp.addStep(groundTemp, measured)
	s.freezingPrecip.addStep(freezingPrecip, measured)
}

// addObservation reports the temperature measured in the middle hour of steps[index], and scores
// the later steps with and without that observation.
func (s *Scores) addObservation(station Station, weather *surface.Weather, steps []surface.Step, index int) {
	rowUnix := listRowTimes(steps[index].Time)[hoursPerStep/2]
	measured, exists := station.measurements[rowUnix]
	if !exists || surface.IsMissing(measured.roadTempC) {
		return
	}
	// The model compares an observation with the first row after it. Its state changes no temperature.
	observedAt := time.Unix(rowUnix-1, 0)
	corrected := surface.Compute(weather, surface.Options{
		Now:      observedAt,
		Position: station.position,
		Observations: []surface.Observation{{
			IsOwn: true, Position: station.position, ObservedAt: observedAt,
			State: surface.StateDry, SurfaceTempC: &measured.roadTempC,
		}},
	}).Steps

	for leadIndex, hours := range leadHours {
		later := index + hours/hoursPerStep
		measuredC := station.measureStep(steps[later].Time).meanTempC
		s.errorWithObservationC[leadIndex].add(math.Abs(corrected[later].SurfaceTempC - measuredC))
		s.errorWithoutObservationC[leadIndex].add(math.Abs(steps[later].SurfaceTempC - measuredC))
	}
}

func predictFromStep(step *surface.Step) prediction {
	return prediction{
		meanTempC: step.SurfaceTempC,
		minTempC:  step.SurfaceTempMinC,
		isWarned:  slices.Contains(warningStates[:], step.SurfaceState),
		state:     step.SurfaceState,
	}
}

// removeShortwave returns a copy of weather in which the pavement correction is 0.
func removeShortwave(weather *surface.Weather) *surface.Weather {
	result := *weather
	result.Hours = slices.Clone(weather.Hours)
	for index := range result.Hours {
		result.Hours[index].ShortwaveWPerM2 = surface.Missing()
	}
	return &result
}

// listRowTimes returns the Unix times of the rows that the step from start aggregates.
func listRowTimes(start time.Time) (times [hoursPerStep]int64) {
	for index := range times {
		times[index] = start.Add(time.Duration(index+1) * time.Hour).Unix()
	}
	return times
}

// listDays returns the start of each UTC day that has weather, in ascending order.
func (s Station) listDays() []time.Time {
	days := map[time.Time]bool{}
	for unix := range s.weather {
		days[time.Unix(unix, 0).UTC().Truncate(day)] = true
	}
	return slices.SortedFunc(maps.Keys(days), time.Time.Compare)
}

// buildWeather returns the rows from spinUp before midnight, one of listDays, to two days after it.
func (s Station) buildWeather(midnight time.Time, initialSnowDepthM surface.Value) *surface.Weather {
	weather := &surface.Weather{Position: s.position}
	for offset := time.Hour - spinUp; offset <= 2*day; offset += time.Hour {
		if hour, exists := s.weather[midnight.Add(offset).Unix()]; exists {
			weather.Hours = append(weather.Hours, hour)
		}
	}
	weather.Hours[0].SnowDepthM = initialSnowDepthM
	return weather
}

// predictFromTemp is the baseline that takes one input for the road's temperature, and warns at 0 °C.
func (s Station) predictFromTemp(start time.Time, getTempC func(surface.Hour) surface.Value) prediction {
	var meanTempC mean
	minTempC := surface.Missing()
	for _, unix := range listRowTimes(start) {
		if hour, exists := s.weather[unix]; exists {
			tempC := getTempC(hour)
			meanTempC.add(tempC)
			if surface.IsMissing(minTempC) || tempC < minTempC {
				minTempC = tempC
			}
		}
	}
	return prediction{meanTempC: meanTempC.compute(), minTempC: minTempC, isWarned: minTempC <= 0}
}

func (s Station) measureStep(start time.Time) measuredStep {
	var step measuredStep
	var tempC mean
	for _, unix := range listRowTimes(start) {
		if measured, exists := s.measurements[unix]; exists {
			tempC.add(measured.roadTempC)
			step.hasFriction = step.hasFriction || !surface.IsMissing(measured.friction)
			step.isSlippery = step.isSlippery || measured.friction < slipperyFriction
			step.isSalted = step.isSalted || measured.freezingPointC < 0
		}
	}
	// Rounding removes floating-point residue, so that the mean of 0.1, 0.2 and −0.3 is frozen.
	step.meanTempC = math.Round(tempC.compute()*1e6) / 1e6
	return step
}

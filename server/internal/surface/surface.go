// Package surface turns hourly weather and users' observations into a road forecast.
// It is pure: it has no I/O and no clock. docs/model.md explains the rules.
package surface

// lapseRateCPerM is the change of temperature with elevation.
const lapseRateCPerM = -0.0065

// Compute returns StepCount steps from 00:00 of the local day that contains options.Now.
func Compute(weather *Weather, options Options) Forecast {
	forecast := Forecast{ElevationM: weather.ElevationM}
	lapseC := 0.0
	if weather.ElevationM != nil && options.ExactElevationM != nil {
		forecast.ElevationM, forecast.Refined = options.ExactElevationM, true
		lapseC = lapseRateCPerM * (*options.ExactElevationM - *weather.ElevationM)
	}

	startUnix := findLocalMidnight(options.Now, weather.UTCOffsetSeconds)
	series := newTimeline(weather.Hours, startUnix, lapseC)
	var road simulation
	if options.Memo != nil && !forecast.Refined {
		road, forecast.Steps = options.Memo.simulateUncorrected(series, startUnix, weather)
	} else {
		road, forecast.Steps = simulateUncorrected(series, startUnix, weather)
	}

	if reports := selectReports(options, forecast.ElevationM); len(reports) > 0 {
		latest := reports[len(reports)-1].ObservedAt.UTC()
		forecast.ObservationCount, forecast.LatestObservationAt = len(reports), &latest
		applyReports(road, forecast.Steps, reports)
	}
	forecast.Hazards = findHazards(road.slice(road.findStepStart(startUnix), len(road.hours)))
	return forecast
}

// simulateUncorrected returns the hours and steps without observations.
func simulateUncorrected(series timeline, startUnix int64, weather *Weather) (simulation, []Step) {
	setPavementCorrections(series.weather, weather.Position)
	road := simulateRoad(series)
	return road, buildSteps(road, startUnix, weather)
}

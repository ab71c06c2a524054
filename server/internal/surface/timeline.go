package surface

import "time"

const (
	secondsPerHour = 3600
	hoursPerStep   = 3
	hoursPerDay    = 24
	secondsPerStep = hoursPerStep * secondsPerHour
	secondsPerDay  = hoursPerDay * secondsPerHour

	// minLookbackSeconds covers the oldest observation that applies and the step before it.
	minLookbackSeconds = int64(OwnObservationMaxAge/time.Second) + secondsPerStep
	// maxLookbackSeconds is the length of a provider response: one that starts earlier also ends
	// before the first step.
	maxLookbackSeconds = 20 * secondsPerDay
)

// timeline is the weather as whole steps without gaps: index i is the i-th hour from startUnix.
type timeline struct {
	startUnix int64
	weather   []weatherHour
}

// emptyRow stands in for the rows that a response lacks.
var emptyRow = NewHour(0)

// newTimeline lays rows out from the first one, for spin-up, to the end of the last step.
func newTimeline(rows []Hour, firstStepUnix int64, lapseC float64) timeline {
	firstRowUnix := firstStepUnix
	if len(rows) > 0 {
		firstRowUnix = rows[0].EndUnix
	}
	lookbackSeconds := floorTo(secondsPerStep, firstStepUnix-firstRowUnix) + secondsPerStep
	lookbackSeconds = min(max(lookbackSeconds, minLookbackSeconds), maxLookbackSeconds)
	startUnix := firstStepUnix - lookbackSeconds

	// In a zone with a fractional offset, rows need not fall on the hours of the steps.
	endUnix := firstRowUnix - floorTo(secondsPerHour, firstRowUnix-startUnix-1)
	weather := make([]weatherHour, lookbackSeconds/secondsPerHour+StepCount*hoursPerStep)
	for index := range weather {
		row := &emptyRow
		for ; len(rows) > 0 && rows[0].EndUnix <= endUnix; rows = rows[1:] {
			if rows[0].EndUnix > endUnix-secondsPerHour {
				row = &rows[0]
			}
		}
		weather[index] = newWeatherHour(row, endUnix, lapseC)
		endUnix += secondsPerHour
	}
	return timeline{startUnix: startUnix, weather: weather}
}

// findStepStart returns the index of the first hour of the step that contains unix.
func (t timeline) findStepStart(unix int64) int {
	return int(floorTo(secondsPerStep, unix-t.startUnix) / secondsPerHour)
}

// findHourAfter returns the index of the first hour that ends after unix.
func (t timeline) findHourAfter(unix int64) int {
	return int(floorTo(secondsPerHour, unix-t.weather[0].endUnix)/secondsPerHour) + 1
}

func findLocalMidnight(now time.Time, utcOffsetSeconds int) int64 {
	offset := int64(utcOffsetSeconds)
	return floorTo(secondsPerDay, now.Unix()+offset) - offset
}

// floorTo returns the largest multiple of interval that does not exceed seconds.
func floorTo(interval, seconds int64) int64 {
	return seconds - (seconds%interval+interval)%interval
}

package surface

import (
	"slices"
	"sync/atomic"
)

// Memo keeps the costly results that all unrefined forecasts from one Weather share during a day,
// which halves the time of Compute. Its zero value is empty, and it is safe for concurrent use.
type Memo struct {
	latest atomic.Pointer[memoEntry]
}

type memoEntry struct {
	weather              *Weather
	startUnix            int64
	pavementCorrectionsC []float64
	steps                []Step
}

// simulateUncorrected returns the same values as the function of that name, for an unrefined series.
func (m *Memo) simulateUncorrected(series timeline, startUnix int64, weather *Weather) (simulation, []Step) {
	if entry := m.latest.Load(); entry != nil && entry.weather == weather && entry.startUnix == startUnix {
		for index, correctionC := range entry.pavementCorrectionsC {
			series.weather[index].pavementCorrectionC = correctionC
		}
		return simulateRoad(series), slices.Clone(entry.steps)
	}

	road, steps := simulateUncorrected(series, startUnix, weather)
	correctionsC := make([]float64, len(series.weather))
	for index := range series.weather {
		correctionsC[index] = series.weather[index].pavementCorrectionC
	}
	m.latest.Store(&memoEntry{weather: weather, startUnix: startUnix, pavementCorrectionsC: correctionsC, steps: slices.Clone(steps)})
	return road, steps
}

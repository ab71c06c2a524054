package surface

import "time"

// hazardSet is a bit set of hazard types.
type hazardSet uint8

const (
	iceBit hazardSet = 1 << iota
	snowBit
	frostBit
)

// listHazards returns the types of period that the hour belongs to.
func (h *roadHour) listHazards() hazardSet {
	var hazards hazardSet
	if h.icing.ice != IceNone {
		hazards |= iceBit
	}
	if h.cover.hasSnow {
		hazards |= snowBit
	}
	if deriveState(h.icing, h.cover) == StateFrost {
		hazards |= frostBit
	}
	return hazards
}

// findHazards returns the periods of road, in order of their first hour.
func findHazards(road simulation) []HazardPeriod {
	periods := []HazardPeriod{}
	var previous hazardSet
	for start := range road.hours {
		current := road.hours[start].listHazards()
		for _, hazard := range [...]hazardSet{iceBit, snowBit, frostBit} {
			if current&hazard != 0 && previous&hazard == 0 {
				periods = append(periods, buildPeriod(road, start, hazard))
			}
		}
		previous = current
	}
	return periods
}

// buildPeriod describes the consecutive hours with hazard from the index start.
func buildPeriod(road simulation, start int, hazard hazardSet) HazardPeriod {
	var surfaceTempC aggregate
	worst := noIcing
	end := start
	for ; end < len(road.hours) && road.hours[end].listHazards()&hazard != 0; end++ {
		surfaceTempC.add(road.hours[end].surfaceTempC)
		worst = worst.merge(road.hours[end].icing)
	}

	period := HazardPeriod{
		IceLevel:        worst.ice,
		StartTime:       time.Unix(road.weather[start].endUnix-secondsPerHour, 0).UTC(),
		EndTime:         time.Unix(road.weather[end-1].endUnix, 0).UTC(),
		MinSurfaceTempC: roundTo(tenths, surfaceTempC.min()),
	}
	switch hazard {
	case iceBit:
		period.Type, period.Cause = HazardIce, road.hours[start].iceCause
	case snowBit:
		period.Type, period.Cause = HazardSnow, CauseSnowfall
	case frostBit:
		period.Type, period.Cause = HazardFrost, CauseCondensation
	}
	if road.hours[start].observed&hazard != 0 {
		period.Cause = CauseObservation
	}
	return period
}

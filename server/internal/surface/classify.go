package surface

const (
	// Ice is moderate from minIceWaterMm to maxModerateIceWaterMm, both inclusive, and black above.
	minIceWaterMm         = 0.02
	maxModerateIceWaterMm = 0.1
	// maxLocalIceTempC allows for bridges and shade, which are colder than the modelled road.
	maxLocalIceTempC = 1.0
	minRoadSnowMm    = 0.2
	minWetWaterMm    = 0.05
)

// icing is the frost and ice of an hour or a step.
type icing struct {
	frost bool
	ice   IceLevel
}

var noIcing = icing{ice: IceNone}

// merge returns the worse frost and the worse ice level of i and other.
func (i icing) merge(other icing) icing {
	i.frost = i.frost || other.frost
	if rankIce(other.ice) > rankIce(i.ice) {
		i.ice = other.ice
	}
	return i
}

// lowerToWarning returns the mildest icing that raises the same alerts as i.
func (i icing) lowerToWarning() icing {
	if i.ice != IceNone {
		i.ice = IceLocal
	}
	return i
}

func rankIce(level IceLevel) int {
	switch level {
	case IceBlack:
		return 3
	case IceModerate:
		return 2
	case IceLocal:
		return 1
	default:
		return 0
	}
}

// icingInput holds the values of an hour or a step that decide its icing.
type icingInput struct {
	surfaceTempC    Value
	dewDeficitC     Value
	waterMm         Value
	hasFreezingRain bool
}

// classifyIcing applies the frost and ice rules. The result is at least minimum.
func classifyIcing(input icingInput, minimum icing) icing {
	if IsMissing(input.surfaceTempC) {
		return minimum
	}
	waterMm := trimResidue(input.waterMm)
	isFrozen := input.surfaceTempC <= 0
	isNearFreezing := input.surfaceTempC >= 0 && input.surfaceTempC <= maxLocalIceTempC
	isCondensing := trimResidue(input.dewDeficitC) <= 0

	result := icing{frost: minimum.frost || isFrozen && isCondensing, ice: IceNone}
	switch {
	case isFrozen && (waterMm > maxModerateIceWaterMm || input.hasFreezingRain):
		result.ice = IceBlack
	case isFrozen && waterMm >= minIceWaterMm:
		result.ice = IceModerate
	case input.hasFreezingRain, isNearFreezing && (result.frost || isCondensing || waterMm >= minIceWaterMm):
		result.ice = IceLocal
	}
	return result.merge(minimum)
}

// cover is what lies on the road besides frost and ice.
type cover struct {
	isKnown, hasSlush, hasSnow, isWet bool
}

func classifyCover(surfaceTempC Value, amounts storage, hasRain bool) cover {
	if IsMissing(surfaceTempC) {
		return cover{}
	}
	hasSnow := trimResidue(amounts.roadSnowMm) >= minRoadSnowMm
	return cover{
		isKnown:  true,
		hasSlush: hasSnow && surfaceTempC > 0,
		hasSnow:  hasSnow,
		isWet:    hasRain || trimResidue(amounts.waterMm) >= minWetWaterMm,
	}
}

// merge returns what lies on the road in either c or other.
func (c cover) merge(other cover) cover {
	return cover{
		isKnown:  c.isKnown || other.isKnown,
		hasSlush: c.hasSlush || other.hasSlush,
		hasSnow:  c.hasSnow || other.hasSnow,
		isWet:    c.isWet || other.isWet,
	}
}

func deriveState(i icing, c cover) State {
	switch {
	case i.ice == IceModerate || i.ice == IceBlack:
		return StateIce
	case c.hasSlush:
		return StateSlush
	case c.hasSnow:
		return StateSnow
	case i.frost:
		return StateFrost
	case i.ice == IceLocal:
		return StateIce
	case c.isWet:
		return StateWet
	case c.isKnown:
		return StateDry
	default:
		return StateUnknown
	}
}

// classify sets the hour's icing, which is at least minimum, its cover and the cause of any ice.
func (h *roadHour) classify(weather *weatherHour, minimum icing) {
	h.icing = classifyIcing(icingInput{
		surfaceTempC:    h.surfaceTempC,
		dewDeficitC:     h.surfaceTempC - weather.dewPointC,
		waterMm:         h.waterMm,
		hasFreezingRain: weather.hasFreezingRain,
	}, minimum)
	h.cover = classifyCover(h.surfaceTempC, h.storage, weather.rainMm > 0)

	switch {
	case weather.hasFreezingRain:
		h.iceCause = CauseFreezingRain
	case trimResidue(h.waterMm) >= minIceWaterMm:
		h.iceCause = CauseWetRoad
	default:
		h.iceCause = CauseCondensation
	}
}

package surface

import "math"

const (
	meltMmPerDegreeHour = 0.5
	// Each hour, runoffShare of the water above retainedWaterMm drains off.
	retainedWaterMm = 0.5
	runoffShare     = 0.5

	calmVapourTransferMs  = 0.003
	vapourTransferPerWind = 0.0015
	vapourGasConstant     = 461.5 // J/kg/K
	// trafficDryingShare is the share of unfrozen water that tyres remove each hour.
	trafficDryingShare = 0.3
	// roadSnowWearShare is the share of road snow that traffic and ploughs remove each hour.
	roadSnowWearShare = 0.05

	// maxPlausibleSnowDepthM rejects the depths that weather models assign to glaciers.
	maxPlausibleSnowDepthM = 10.0
)

// simulation is one run of the model. hours[i] is the road in weather[i].
type simulation struct {
	timeline
	hours []roadHour
}

// storage holds the state variables, in millimetres of water.
type storage struct {
	waterMm float64
	// roadSnowMm sets the state only. Melt water comes from snowCoverMm, the unploughed snow.
	roadSnowMm  float64
	snowCoverMm float64
}

// roadHour is the road at the end of one hour. In a skipped hour, surfaceTempC is missing.
type roadHour struct {
	storage
	surfaceTempC  Value
	meltMm        float64
	evaporationMm float64
	runoffMm      float64

	icing icing
	cover cover
	// iceCause is the physical cause of any ice.
	iceCause HazardCause
	// observed marks the hazards that an observation is the cause of.
	observed hazardSet
	// isReported is true in the step of an observation and in the steps that it forces.
	isReported bool
}

// simulateRoad runs the model without observations, from a dry road.
func simulateRoad(series timeline) simulation {
	hours := make([]roadHour, len(series.weather))
	previous := storage{snowCoverMm: findInitialSnowCoverMm(series.weather)}
	for index := range hours {
		hour, weather := &hours[index], &series.weather[index]
		hour.balanceWater(previous, weather, 0)
		hour.classify(weather, noIcing)
		previous = hour.storage
	}
	return simulation{timeline: series, hours: hours}
}

// slice returns the hours from start to end, which share their memory with s.
func (s simulation) slice(start, end int) simulation {
	return simulation{
		timeline: timeline{startUnix: s.startUnix + int64(start)*secondsPerHour, weather: s.weather[start:end]},
		hours:    s.hours[start:end],
	}
}

// sliceStep returns the step whose first hour has the index start.
func (s simulation) sliceStep(start int) simulation {
	return s.slice(start, start+hoursPerStep)
}

// findInitialSnowCoverMm reads only the provider's first depth: later ones jump between models.
func findInitialSnowCoverMm(weather []weatherHour) float64 {
	for index := range weather {
		depthM := weather[index].row.SnowDepthM
		if depthM > maxPlausibleSnowDepthM {
			return 0
		}
		if !IsMissing(depthM) {
			return max(0, depthM) * 100 / snowCmPerMm
		}
	}
	return 0
}

// balanceWater sets the temperature, the fluxes and the storage of a zero roadHour.
func (h *roadHour) balanceWater(previous storage, weather *weatherHour, offsetC float64) {
	h.storage = previous
	if weather.isSkipped {
		h.surfaceTempC = Missing()
		return
	}
	h.surfaceTempC = trimResidue(weather.groundTempC + weather.pavementCorrectionC + offsetC)

	potentialMeltMm := meltMmPerDegreeHour * max(0, h.surfaceTempC)
	h.roadSnowMm = (1 - roadSnowWearShare) * max(0, h.roadSnowMm+weather.snowWaterMm-potentialMeltMm)
	h.snowCoverMm += weather.snowWaterMm
	h.meltMm = min(potentialMeltMm, h.snowCoverMm)
	h.snowCoverMm -= h.meltMm

	h.waterMm += weather.rainMm + h.meltMm
	h.evaporationMm = computeEvaporationMm(h.waterMm, h.surfaceTempC, weather)
	h.waterMm -= h.evaporationMm
	h.runoffMm = runoffShare * max(0, h.waterMm-retainedWaterMm)
	h.waterMm -= h.runoffMm
}

func computeEvaporationMm(waterMm, surfaceTempC float64, weather *weatherHour) float64 {
	if waterMm == 0 {
		return 0
	}
	var saturationPa, trafficDryingMm float64
	if surfaceTempC > 0 {
		saturationPa, trafficDryingMm = computeSaturationOverWaterPa(surfaceTempC), trafficDryingShare*waterMm
	} else {
		saturationPa = computeSaturationOverIcePa(surfaceTempC)
	}
	deficitKgPerM3 := (saturationPa - weather.vapourPressurePa) / (vapourGasConstant * (weather.airTempC + zeroCelsiusK))
	transferMs := calmVapourTransferMs + vapourTransferPerWind*weather.windMs
	airDryingMm := max(0, coalesce(secondsPerHour*transferMs*deficitKgPerM3, 0))
	return min(waterMm, airDryingMm+trafficDryingMm)
}

// computeSaturationOverWaterPa is the Magnus formula for saturation vapour pressure.
func computeSaturationOverWaterPa(tempC Value) Value {
	return 611.2 * math.Exp(17.62*tempC/(243.12+tempC))
}

func computeSaturationOverIcePa(tempC float64) float64 {
	return 611.2 * math.Exp(22.46*tempC/(272.62+tempC))
}

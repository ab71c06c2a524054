package surface

import (
	"math"
	"slices"

	"rimeline/server/internal/geo"
)

const (
	// pavementBlend is the pavement's share of the surface temperature. The rest is the provider's.
	pavementBlend = 0.7

	zeroCelsiusK    = 273.15
	stefanBoltzmann = 5.670374419e-8 // W/m²/K⁴

	conductivityWPerMK  = 1.4
	heatCapacityJPerM3K = 2.0e6
	nodeCount           = 7
	// initialMeanHours is the span of the mean air temperature that every node starts at.
	initialMeanHours = 72

	shortwaveAbsorptivity = 0.88
	pavementEmissivity    = 0.95
	cloudEmissivity       = 0.8
	trafficHeatWPerM2     = 3.0

	airHeatCapacityJPerM3K = 1280.0
	calmHeatTransferMs     = 0.005
	heatTransferPerWind    = 0.0007

	// Trees and terrain shade a road from a low sun.
	lowSunExposure      = 0.55
	lowSunElevationDeg  = 10.0
	highSunElevationDeg = 30.0
)

var nodeDepthsM = [nodeCount]float64{0, 0.04, 0.12, 0.28, 0.6, 1.2, 2.4}

// pavement is one-dimensional heat conduction, with no flux below the last node.
// It is solved by backward Euler, which is stable at a time step of one hour.
type pavement struct {
	tempsK [nodeCount]float64
	// storage is a node's heat capacity per time step, in W/m²/K.
	storage [nodeCount]float64
	// conductance links a node to the one above it, in W/m²/K.
	conductance [nodeCount]float64
	// pivots is the diagonal of the system after elimination from the bottom up. Only the
	// surface's equation depends on the weather, so the elimination is done once.
	pivots [nodeCount]float64
}

// setPavementCorrections sets pavementCorrectionC in every hour that has all the inputs.
func setPavementCorrections(weather []weatherHour, position geo.Position) {
	road := newPavement(computeInitialTempC(weather) + zeroCelsiusK)
	for index := range weather {
		hour := &weather[index]
		radiationWPerM2 := computeAbsorbedRadiation(hour, position)
		if hour.isSkipped || IsMissing(radiationWPerM2) || IsMissing(hour.windMs) {
			continue
		}
		road.advanceHour(radiationWPerM2, hour.airTempC+zeroCelsiusK, hour.windMs)
		hour.pavementCorrectionC = pavementBlend * (road.tempsK[0] - zeroCelsiusK - hour.groundTempC)
	}
}

func computeInitialTempC(weather []weatherHour) Value {
	first := max(0, slices.IndexFunc(weather, func(hour weatherHour) bool { return !IsMissing(hour.airTempC) }))
	var airTempC aggregate
	for index := first; index < min(first+initialMeanHours, len(weather)); index++ {
		airTempC.add(weather[index].airTempC)
	}
	return airTempC.mean()
}

func newPavement(tempK float64) pavement {
	var p pavement
	for node := 1; node < nodeCount; node++ {
		thicknessM := nodeDepthsM[node] - nodeDepthsM[node-1]
		halfLayerStorage := heatCapacityJPerM3K * thicknessM / 2 / secondsPerHour
		p.storage[node-1] += halfLayerStorage
		p.storage[node] += halfLayerStorage
		p.conductance[node] = conductivityWPerMK / thicknessM
	}
	conductanceBelow := 0.0
	for node := nodeCount - 1; node >= 0; node-- {
		p.tempsK[node] = tempK
		p.pivots[node] = p.storage[node] + p.conductance[node] + conductanceBelow
		conductanceBelow = p.conductance[node] * (1 - p.conductance[node]/p.pivots[node])
	}
	return p
}

func (p *pavement) advanceHour(radiationWPerM2, airTempK, windMs float64) {
	var rightSide [nodeCount]float64
	fromBelow := 0.0
	for node := nodeCount - 1; node >= 0; node-- {
		rightSide[node] = p.storage[node]*p.tempsK[node] + fromBelow
		fromBelow = p.conductance[node] / p.pivots[node] * rightSide[node]
	}

	// The surface flux is gain − lossPerK·T, with emission linearised about the previous hour.
	previousK := p.tempsK[0]
	emissionPerK := pavementEmissivity * stefanBoltzmann * previousK * previousK * previousK
	convectionPerK := airHeatCapacityJPerM3K * (calmHeatTransferMs + heatTransferPerWind*windMs)
	gain := radiationWPerM2 + trafficHeatWPerM2 + convectionPerK*airTempK + 3*emissionPerK*previousK
	lossPerK := convectionPerK + 4*emissionPerK

	p.tempsK[0] = (rightSide[0] + gain) / (p.pivots[0] + lossPerK)
	for node := 1; node < nodeCount; node++ {
		p.tempsK[node] = (rightSide[node] + p.conductance[node]*p.tempsK[node-1]) / p.pivots[node]
	}
}

// computeAbsorbedRadiation returns W/m². It is missing if any of its inputs is.
func computeAbsorbedRadiation(hour *weatherHour, position geo.Position) Value {
	shortwave := max(0, hour.row.ShortwaveWPerM2)
	if shortwave > 0 {
		// Shortwave radiation is the hour's mean, so the sun is taken at the middle of the hour.
		shortwave *= computeSunExposure(computeSolarElevationDeg(position, hour.endUnix-secondsPerHour/2))
	}
	return shortwaveAbsorptivity*shortwave + pavementEmissivity*computeLongwave(hour)
}

func computeSunExposure(elevationDeg float64) float64 {
	weight := (elevationDeg - lowSunElevationDeg) / (highSunElevationDeg - lowSunElevationDeg)
	return interpolate(lowSunExposure, 1, clamp(weight, 0, 1))
}

// computeLongwave returns the sky's radiation in W/m², from Prata's clear-sky emissivity.
func computeLongwave(hour *weatherHour) Value {
	airTempK := hour.airTempC + zeroCelsiusK
	precipitableWaterCm := 0.465 * hour.vapourPressurePa / airTempK
	clearEmissivity := 1 - (1+precipitableWaterCm)*math.Exp(-math.Sqrt(1.2+3*precipitableWaterCm))
	cloudFraction := clamp(hour.row.CloudCoverPct/100, 0, 1)
	skyEmissivity := interpolate(clearEmissivity, 1, cloudEmissivity*cloudFraction)
	return skyEmissivity * stefanBoltzmann * airTempK * airTempK * airTempK * airTempK
}

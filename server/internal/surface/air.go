package surface

import "math"

const (
	fogMaxVisibilityM    = 1000.0
	stormMinCapeJPerKg   = 1000.0
	clearMaxCoverPct     = 15.0
	thinLayerMaxCoverPct = 20.0
	stratusMinCoverPct   = 75.0
	// calmWindWeight lets hours without a wind speed set the direction when no hour has one.
	calmWindWeight = 1e-6
)

// airAggregates accumulates the weather of one step.
type airAggregates struct {
	providedAirTempC, airTempC, dewPointC, humidityPct, pressureHpa, visibilityM aggregate
	windMs, gustMs, windFromEast, windFromNorth                                  aggregate
	precipMm, rainMm, snowWaterMm                                                aggregate
	coverPct, lowCoverPct, midCoverPct, capeJPerKg                               aggregate

	hasFreezingRain, hasFreezingCode, hasFogCode, hasShowerCode, hasStormCode bool
}

// setAirValues sets the fields that depend on the weather alone, from the step's three hours.
func (s *Step) setAirValues(weather []weatherHour) {
	var air airAggregates
	for index := range weather {
		air.addHour(&weather[index])
	}
	s.AirTempC = roundTo(tenths, air.providedAirTempC.mean())
	s.DewPointC = roundTo(tenths, air.dewPointC.mean())
	s.HumidityPct = roundTo(tenths, air.humidityPct.mean())
	s.PressureHpa = roundTo(tenths, air.pressureHpa.mean())
	s.VisibilityM = roundTo(wholeUnits, air.visibilityM.min())
	s.WindMs = roundTo(tenths, air.windMs.mean())
	// The provider's gust can be below its wind speed. Without any gust, the field stays missing.
	s.GustMs = roundTo(tenths, max(air.gustMs.max(), coalesce(air.windMs.max(), 0)))
	s.WindDirDeg = air.computeWindDirDeg()
	s.PrecipMm = roundTo(hundredths, air.precipMm.sum())
	s.NewSnowCm = roundTo(hundredths, air.snowWaterMm.sum()*snowCmPerMm)
	s.PrecipType = air.classifyPrecip()
	s.CloudCoverPct = roundTo(tenths, air.coverPct.mean())
	s.CloudType = air.classifyCloud()
}

func (a *airAggregates) addHour(hour *weatherHour) {
	row := hour.row
	a.providedAirTempC.add(hour.providedAirTempC)
	a.airTempC.add(hour.airTempC)
	a.dewPointC.add(hour.dewPointC)
	a.humidityPct.add(row.HumidityPct)
	a.pressureHpa.add(row.PressureHpa)
	a.visibilityM.add(max(0, row.VisibilityM))

	a.windMs.add(hour.windMs)
	a.gustMs.add(row.GustMs)
	weight := max(coalesce(hour.windMs, 0), calmWindWeight)
	east, north := math.Sincos(row.WindDirDeg * radiansPerDegree)
	a.windFromEast.add(weight * east)
	a.windFromNorth.add(weight * north)

	a.precipMm.add(hour.precipMm)
	a.rainMm.add(hour.rainMm)
	a.snowWaterMm.add(hour.snowWaterMm)

	a.coverPct.add(row.CloudCoverPct)
	a.lowCoverPct.add(row.CloudCoverLowPct)
	a.midCoverPct.add(row.CloudCoverMidPct)
	a.capeJPerKg.add(row.CapeJPerKg)

	a.hasFreezingRain = a.hasFreezingRain || hour.hasFreezingRain
	a.hasFreezingCode = a.hasFreezingCode || hour.hasFreezingCode
	a.hasFogCode = a.hasFogCode || isFogCode(row.WeatherCode)
	a.hasShowerCode = a.hasShowerCode || isShowerCode(row.WeatherCode)
	a.hasStormCode = a.hasStormCode || isStormCode(row.WeatherCode)
}

// computeWindDirDeg returns the speed-weighted vector mean, in whole degrees from 0 to 359.
func (a *airAggregates) computeWindDirDeg() Value {
	degrees := roundTo(wholeUnits, math.Atan2(a.windFromEast.sum(), a.windFromNorth.sum())/radiansPerDegree)
	if degrees < 0 {
		return degrees + 360
	}
	return degrees
}

func (a *airAggregates) classifyPrecip() PrecipType {
	rainMm, snowWaterMm := a.rainMm.sum(), a.snowWaterMm.sum()
	switch snowShare := computeSnowShare(rainMm, snowWaterMm); {
	case IsMissing(a.precipMm.sum()):
		return ""
	case a.precipMm.sum() == 0:
		return PrecipNone
	case a.hasFreezingRain || isFreezingRain(rainMm, snowWaterMm, a.airTempC.mean(), a.hasFreezingCode):
		return PrecipFreezingRain
	case snowShare > snowMinSnowShare:
		return PrecipSnow
	case snowShare < rainMaxSnowShare:
		return PrecipRain
	default:
		return PrecipSleet
	}
}

// classifyCloud returns the empty CloudType where a missing cover could change the result.
func (a *airAggregates) classifyCloud() CloudType {
	hasPrecip := a.precipMm.sum() > 0
	coverPct, lowPct, midPct := a.coverPct.mean(), a.lowCoverPct.mean(), a.midCoverPct.mean()
	isLayerMissing := IsMissing(lowPct) || IsMissing(midPct)
	knownLayerPct := max(coalesce(lowPct, 0), coalesce(midPct, 0))

	switch {
	case a.hasFogCode || a.visibilityM.min() < fogMaxVisibilityM && !hasPrecip:
		return CloudFog
	case a.hasStormCode || hasPrecip && a.capeJPerKg.max() >= stormMinCapeJPerKg:
		return CloudCumulonimbus
	case IsMissing(coverPct):
		return ""
	case coverPct < clearMaxCoverPct:
		return CloudClear
	case isLayerMissing && a.classifyLayer(knownLayerPct) != a.classifyLayer(100):
		return ""
	default:
		return a.classifyLayer(knownLayerPct)
	}
}

// classifyLayer names the cloud from layerPct, the larger of the low and mid-level covers.
func (a *airAggregates) classifyLayer(layerPct float64) CloudType {
	switch {
	case layerPct < thinLayerMaxCoverPct:
		return CloudCirrus
	case layerPct >= stratusMinCoverPct && !a.hasShowerCode:
		return CloudStratus
	default:
		return CloudCumulus
	}
}

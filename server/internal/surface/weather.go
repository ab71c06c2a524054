package surface

import "math"

const (
	// snowCmPerMm is the provider's depth of snow per millimetre of water.
	snowCmPerMm = 0.7
	// traceRainMm bounds the liquid remainder that the provider's rounding can leave.
	traceRainMm = 0.15
	// traceRainMinAirTempC is the air temperature below which trace rain counts as snow.
	traceRainMinAirTempC = -5.0
	// snowMaxAirTempC separates snow from rain where the provider gives no snowfall.
	snowMaxAirTempC = 0.5
	// Precipitation is rain below rainMaxSnowShare and snow above snowMinSnowShare.
	rainMaxSnowShare = 0.2
	snowMinSnowShare = 0.8
	// maxPlausibleTempC rejects sentinels such as −999, for which the formulas are undefined.
	maxPlausibleTempC = 120.0
)

// weatherHour is a provider row with the model's inputs derived from it.
// Its temperatures include the lapse-rate correction.
type weatherHour struct {
	row     *Hour
	endUnix int64

	// providedAirTempC is for output. In airTempC and groundTempC, each stands in for the other.
	providedAirTempC    Value
	airTempC            Value
	groundTempC         Value
	dewPointC           Value
	vapourPressurePa    Value
	windMs              Value
	precipMm            Value
	rainMm              Value
	snowWaterMm         Value
	pavementCorrectionC float64

	hasFreezingCode bool
	hasFreezingRain bool
	// isSkipped is true without any temperature or without precipitation data.
	isSkipped bool
}

func newWeatherHour(row *Hour, endUnix int64, lapseC float64) weatherHour {
	airTempC := dropImplausibleTemp(row.AirTempC + lapseC)
	groundTempC := dropImplausibleTemp(row.GroundTempC + lapseC)
	dewPointC := dropImplausibleTemp(row.DewPointC + lapseC)
	hour := weatherHour{
		row:              row,
		endUnix:          endUnix,
		providedAirTempC: airTempC,
		airTempC:         trimResidue(coalesce(airTempC, groundTempC)),
		groundTempC:      coalesce(groundTempC, airTempC),
		dewPointC:        dewPointC,
		vapourPressurePa: computeSaturationOverWaterPa(dewPointC),
		windMs:           max(0, row.WindMs),
		precipMm:         max(0, row.PrecipMm),
		hasFreezingCode:  hasFreezingCode(row),
	}
	hour.isSkipped = IsMissing(hour.airTempC) || IsMissing(hour.precipMm)
	hour.rainMm, hour.snowWaterMm = splitPrecip(&hour)
	hour.hasFreezingRain = isFreezingRain(hour.rainMm, hour.snowWaterMm, hour.airTempC, hour.hasFreezingCode)
	return hour
}

func dropImplausibleTemp(tempC Value) Value {
	if math.Abs(tempC) > maxPlausibleTempC {
		return Missing()
	}
	return tempC
}

// splitPrecip divides the hour's precipitation into its liquid and solid parts.
func splitPrecip(hour *weatherHour) (rainMm, snowWaterMm Value) {
	if IsMissing(hour.precipMm) {
		return Missing(), Missing()
	}
	if IsMissing(hour.row.SnowfallCm) {
		if hour.airTempC <= snowMaxAirTempC && !hour.hasFreezingCode {
			return 0, hour.precipMm
		}
		return hour.precipMm, 0
	}

	snowWaterMm = max(0, hour.row.SnowfallCm) / snowCmPerMm
	rainMm = max(0, trimResidue(hour.precipMm-snowWaterMm))
	isTooColdForRain := hour.airTempC < traceRainMinAirTempC && !hour.hasFreezingCode
	if rainMm < traceRainMm && (snowWaterMm > 0 || isTooColdForRain) {
		return 0, snowWaterMm + rainMm
	}
	return rainMm, snowWaterMm
}

// isFreezingRain also tests the air temperature, because some weather models emit no freezing code.
func isFreezingRain(rainMm, snowWaterMm, airTempC Value, hasFreezingCode bool) bool {
	return rainMm > 0 &&
		(hasFreezingCode || airTempC <= 0 && computeSnowShare(rainMm, snowWaterMm) < rainMaxSnowShare)
}

func computeSnowShare(rainMm, snowWaterMm Value) Value {
	return trimResidue(snowWaterMm / (rainMm + snowWaterMm))
}

// hasFreezingCode reports whether either code of row means freezing drizzle or freezing rain.
func hasFreezingCode(row *Hour) bool {
	switch row.WeatherCode {
	case 56, 57, 66, 67:
		return true
	}
	return row.PrecipTypeCode == 3 || row.PrecipTypeCode == 12
}

func isFogCode(code Value) bool {
	return code == 45 || code == 48
}

func isShowerCode(code Value) bool {
	return code >= 80 && code <= 86
}

// isStormCode reports whether code means violent showers or a thunderstorm.
func isStormCode(code Value) bool {
	return code == 82 || code == 86 || code >= 95 && code <= 99
}

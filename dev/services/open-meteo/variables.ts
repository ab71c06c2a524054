import { roundTo } from './geography.ts';
import type { Weather } from './weather.ts';

interface Variable {
  unit: string;
  readValue: (weather: Weather) => number | null;
}

const SNOW_CM_PER_WATER_MM = 0.7;
const FOG_CODE = 45;
/** Noon tomorrow. Null radiation disables the pavement correction, so −1 °C stays exact. */
const LAST_HOUR_WITHOUT_SHORTWAVE = 36;
/** A mid-latitude winter day at every position and date, to match the temperatures. */
const DAYLIGHT = { sunriseHour: 8, durationHours: 8, peakWPerM2: 220 };

function computeCloudCover({ lowCloudPct, midCloudPct, highCloudPct }: Weather): number {
  return 100 - ((100 - lowCloudPct) * (100 - midCloudPct) * (100 - highCloudPct)) / 100 ** 2;
}

function computeVaporPressure(tempC: number): number {
  return 611.2 * Math.exp((17.62 * tempC) / (243.12 + tempC));
}

function computeHumidity({ airTempC, dewDepressionC }: Weather): number {
  return (100 * computeVaporPressure(airTempC - dewDepressionC)) / computeVaporPressure(airTempC);
}

function computePrecipitation({ precipitation }: Weather): number {
  return precipitation ? precipitation.rainMm + precipitation.snowCm / SNOW_CM_PER_WATER_MM : 0;
}

function computeWeatherCode(weather: Weather): number {
  if (weather.precipitation) return weather.precipitation.weatherCode;
  if (weather.visibilityM < 1000) return FOG_CODE;
  return [20, 50, 80].filter((coverPct) => computeCloudCover(weather) >= coverPct).length;
}

function computeShortwave(weather: Weather): number | null {
  if (weather.hour <= LAST_HOUR_WITHOUT_SHORTWAVE) return null;
  // The value is the mean of the preceding hour.
  const hoursSinceSunrise = (weather.hour % 24) - 0.5 - DAYLIGHT.sunriseHour;
  if (hoursSinceSunrise < 0 || hoursSinceSunrise > DAYLIGHT.durationHours) return 0;
  const sunFactor = Math.sin((Math.PI * hoursSinceSunrise) / DAYLIGHT.durationHours);
  const cloudFactor = 1 - 0.75 * (computeCloudCover(weather) / 100) ** 3.4;
  return DAYLIGHT.peakWPerM2 * sunFactor * cloudFactor;
}

function defineVariable(
  unit: string,
  decimalCount: number,
  computeValue: Variable['readValue'],
): Variable {
  return {
    unit,
    readValue: (weather) => {
      const value = computeValue(weather);
      return value === null ? null : roundTo(value, decimalCount);
    },
  };
}

/** Open-Meteo's hourly variables, in its units for `wind_speed_unit=ms`. */
export const VARIABLES: Record<string, Variable> = {
  temperature_2m: defineVariable('°C', 1, (row) => row.airTempC),
  dew_point_2m: defineVariable('°C', 1, (row) => row.airTempC - row.dewDepressionC),
  relative_humidity_2m: defineVariable('%', 0, computeHumidity),
  pressure_msl: defineVariable('hPa', 1, (row) => row.pressureHpa),
  visibility: defineVariable('m', 0, (row) => 10 * Math.round(row.visibilityM / 10)),
  wind_speed_10m: defineVariable('m/s', 1, (row) => row.windMs),
  wind_gusts_10m: defineVariable('m/s', 1, (row) => row.gustMs),
  wind_direction_10m: defineVariable('°', 0, (row) => row.windDirDeg % 360),
  precipitation: defineVariable('mm', 1, computePrecipitation),
  snowfall: defineVariable('cm', 2, (row) => row.precipitation?.snowCm ?? 0),
  // The surface model reads only the first row, four days before any snow falls.
  snow_depth: defineVariable('m', 2, () => 0),
  weather_code: defineVariable('wmo code', 0, computeWeatherCode),
  precipitation_type: defineVariable('', 0, (row) => row.precipitation?.typeCode ?? 0),
  cloud_cover: defineVariable('%', 0, computeCloudCover),
  cloud_cover_low: defineVariable('%', 0, (row) => row.lowCloudPct),
  cloud_cover_mid: defineVariable('%', 0, (row) => row.midCloudPct),
  cloud_cover_high: defineVariable('%', 0, (row) => row.highCloudPct),
  cape: defineVariable('J/kg', 0, (row) => row.capeJPerKg),
  surface_temperature: defineVariable('°C', 1, (row) => row.airTempC + row.groundOffsetC),
  shortwave_radiation: defineVariable('W/m²', 0, computeShortwave),
};

import type { Conditions, Episode, Precipitation } from './episodes.ts';
import { DRY_DAY, type AirMass, type Day } from './scenario.ts';

export interface Weather extends Conditions {
  /** Hours since 00:00 today at the position. */
  hour: number;
  precipitation?: Precipitation;
}

/** An episode's conditions fade in and out over this many hours. */
const TRANSITION_HOURS = 4;
const WARMEST_HOUR = 14;

function interpolate(start: number, end: number, fraction: number): number {
  return start + ((end - start) * (1 - Math.cos(Math.PI * fraction))) / 2;
}

function computeBaseConditions(days: Day[], hour: number): Conditions {
  const daysSinceFirstNoon = (hour - 12) / 24;
  const dayIndex = Math.floor(daysSinceFirstNoon);
  const readValue = (key: keyof AirMass): number =>
    interpolate(
      (days[dayIndex] ?? DRY_DAY)[key],
      (days[dayIndex + 1] ?? DRY_DAY)[key],
      daysSinceFirstNoon - dayIndex,
    );
  const diurnalPhase = Math.cos((2 * Math.PI * (hour - WARMEST_HOUR)) / 24);
  const amplitudeC = 3 - 0.022 * readValue('lowCloudPct');
  const windMs = readValue('windMs') * (1 + 0.2 * diurnalPhase);
  return {
    airTempC: readValue('meanTempC') + amplitudeC * diurnalPhase,
    dewDepressionC: readValue('minDewDepressionC') + 0.6 * amplitudeC * (1 + diurnalPhase),
    groundOffsetC: 0.4 * amplitudeC * diurnalPhase - 0.4,
    lowCloudPct: readValue('lowCloudPct'),
    midCloudPct: readValue('midCloudPct'),
    highCloudPct: readValue('highCloudPct'),
    windMs,
    gustMs: 1.7 * windMs,
    windDirDeg: readValue('windDirDeg'),
    pressureHpa: readValue('pressureHpa'),
    visibilityM: 32_000 - 180 * readValue('lowCloudPct'),
    capeJPerKg: 0,
  };
}

function applyEpisode(weather: Weather, episode: Episode, hourOfDay: number): Weather {
  const distanceHours = Math.max(0, episode.startHour + 1 - hourOfDay, hourOfDay - episode.endHour);
  if (distanceHours >= TRANSITION_HOURS) return weather;
  const result = { ...weather };
  for (const [key, value] of Object.entries(episode.conditions) as [keyof Conditions, number][]) {
    result[key] = interpolate(value, weather[key], distanceHours / TRANSITION_HOURS);
  }
  if (distanceHours === 0 && episode.precipitation) result.precipitation = episode.precipitation;
  return result;
}

/** The weather `hour` hours after 00:00 today. A later episode overrides an earlier one. */
export function computeWeather(days: Day[], hour: number): Weather {
  let weather: Weather = { ...computeBaseConditions(days, hour), hour };
  for (const [dayIndex, day] of days.entries()) {
    for (const episode of day.episodes) {
      weather = applyEpisode(weather, episode, hour - 24 * dayIndex);
    }
  }
  return weather;
}

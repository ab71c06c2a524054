import { readFile } from 'node:fs/promises';

import { tzOffset } from '@date-fns/tz';
import { range } from 'd3-array';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { findCell, findTimeZone, getCellElevation } from './geography.ts';
import type { ForecastQuery } from './query.ts';
import { buildScenario } from './scenario.ts';
import { VARIABLES } from './variables.ts';
import { computeWeather } from './weather.ts';

/** Noon on the 16th day. Later rows are null, as at the end of a real response. */
const LAST_HOUR_WITH_DATA = 15 * 24 + 12;

const responseSchema = z.looseObject({
  utc_offset_seconds: z.number(),
  hourly_units: z.record(z.string(), z.string()),
  hourly: z.object({ time: z.array(z.number()) }).catchall(z.array(z.number().nullable())),
});

export type ForecastResponse = z.infer<typeof responseSchema>;

function getLocalMidnight(unixSeconds: number, utcOffsetSeconds: number): number {
  const dayCount = Math.floor((unixSeconds + utcOffsetSeconds) / secondsInDay);
  return dayCount * secondsInDay - utcOffsetSeconds;
}

export function generateForecast(query: ForecastQuery, now: Date): ForecastResponse {
  const cell = findCell({ lat: query.latitude, lon: query.longitude });
  const timeZone = query.timezone === 'auto' ? findTimeZone(cell) : query.timezone;
  const utcOffsetSeconds = 60 * tzOffset(timeZone, now);
  const midnight = getLocalMidnight(now.getTime() / 1000, utcOffsetSeconds);
  const currentHour = Math.floor((now.getTime() / 1000 - midnight) / secondsInHour);
  const hours = range(currentHour - query.past_hours, currentHour + query.forecast_hours);
  const days = buildScenario(cell);
  const rows = hours.map((hour) =>
    hour > LAST_HOUR_WITH_DATA ? null : computeWeather(days, hour),
  );

  const response: ForecastResponse = {
    latitude: cell.lat,
    longitude: cell.lon,
    utc_offset_seconds: utcOffsetSeconds,
    timezone: timeZone,
    elevation: getCellElevation(cell),
    hourly_units: { time: 'unixtime' },
    hourly: { time: hours.map((hour) => midnight + hour * secondsInHour) },
  };
  for (const [name, { unit, readValue }] of Object.entries(VARIABLES)) {
    response.hourly_units[name] = unit;
    response.hourly[name] = rows.map((row) => row && readValue(row));
  }
  return response;
}

export async function readRecording(path: string): Promise<ForecastResponse> {
  const result = responseSchema.safeParse(JSON.parse(await readFile(path, 'utf8')));
  if (result.success) return result.data;
  throw new Error(`${path} is not an hourly Open-Meteo response with timeformat=unixtime.`);
}

/** Shifts a recording by whole days, so that it starts today. */
export function shiftRecording(recording: ForecastResponse, now: Date): ForecastResponse {
  const { hourly, utc_offset_seconds: utcOffsetSeconds } = recording;
  const shiftSeconds =
    getLocalMidnight(now.getTime() / 1000, utcOffsetSeconds) -
    getLocalMidnight(Math.min(...hourly.time), utcOffsetSeconds);
  return {
    ...recording,
    hourly: { ...hourly, time: hourly.time.map((time) => time + shiftSeconds) },
  };
}

/** Keeps the requested variables. One that the response lacks is all null, as upstream. */
export function selectVariables(response: ForecastResponse, names: string[]): ForecastResponse {
  const { time } = response.hourly;
  const result: ForecastResponse = {
    ...response,
    hourly_units: { time: 'unixtime' },
    hourly: { time },
  };
  for (const name of names) {
    result.hourly_units[name] = response.hourly_units[name] ?? 'undefined';
    result.hourly[name] = response.hourly[name] ?? time.map(() => null);
  }
  return result;
}

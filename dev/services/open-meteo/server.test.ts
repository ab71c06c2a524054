import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pairs } from 'd3-array';
import { describe, expect, it, onTestFinished } from 'vitest';

import type { ForecastResponse } from './forecast.ts';
import { startFakeOpenMeteo } from './server.ts';
import { VARIABLES } from './variables.ts';

interface RequestOptions {
  query?: Record<string, string>;
  now?: string;
  recordingPath?: string;
}

const DEFAULT_QUERY = {
  latitude: '59.91',
  longitude: '10.75',
  hourly: Object.keys(VARIABLES).join(','),
  past_hours: '96',
  forecast_hours: '384',
  wind_speed_unit: 'ms',
  timeformat: 'unixtime',
  timezone: 'auto',
};

async function sendRequest(
  pathname: string,
  { query, now = '2027-01-08T10:20+01:00', recordingPath }: RequestOptions = {},
): Promise<Response> {
  const server = await startFakeOpenMeteo({ getNow: () => new Date(now), recordingPath });
  onTestFinished(server.close);
  const parameters = new URLSearchParams({ ...DEFAULT_QUERY, ...query });
  return fetch(`${server.url}${pathname}?${parameters.toString()}`);
}

async function fetchForecast(options?: RequestOptions): Promise<ForecastResponse> {
  const response = await sendRequest('/v1/forecast', options);
  return (await response.json()) as ForecastResponse;
}

function parseUnixTime(time: string): number {
  return Date.parse(time) / 1000;
}

function readRows({ hourly }: ForecastResponse, name: string, time: string, rowCount: number) {
  const index = hourly.time.indexOf(parseUnixTime(time));
  return hourly[name]?.slice(index, index + rowCount);
}

async function writeRecording(content: object): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'rimeline-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const recordingPath = path.join(directory, 'recording.json');
  await writeFile(recordingPath, JSON.stringify(content));
  return recordingPath;
}

describe('protocol', () => {
  it('counts past_hours and forecast_hours from the current hour', async () => {
    const { hourly } = await fetchForecast();
    expect(hourly.time).toHaveLength(480);
    expect(hourly.time[96]).toBe(parseUnixTime('2027-01-08T10:00+01:00'));
  });

  it('returns only the requested variables', async () => {
    const forecast = await fetchForecast({ query: { hourly: 'snowfall' } });
    expect(Object.keys(forecast.hourly)).toEqual(['time', 'snowfall']);
    expect(forecast.hourly_units).toEqual({ time: 'unixtime', snowfall: 'cm' });
  });

  it.each([
    ['latitude', '91'],
    ['longitude', 'east'],
    ['hourly', 'road_temperature'],
    ['forecast_hours', '385'],
    ['wind_speed_unit', 'kmh'],
  ])('rejects %s=%s', async (name, value) => {
    const response = await sendRequest('/v1/forecast', { query: { [name]: value } });
    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({
      error: true,
      reason: expect.stringContaining(name) as string,
    });
  });

  it.each([
    ['69.65', '18.96', 'Europe/Oslo', 3600],
    ['65.01', '25.47', 'Europe/Helsinki', 7200],
    ['39.74', '-104.99', 'America/Denver', -25_200],
    ['28.61', '77.21', 'Asia/Kolkata', 19_800],
    ['-33', '-70', 'Etc/GMT+5', -18_000],
    ['0', '0', 'Etc/GMT+0', 0],
    ['0', '180', 'Etc/GMT-12', 43_200],
  ])('puts %s, %s in %s', async (latitude, longitude, timezone, offsetSeconds) => {
    const forecast = await fetchForecast({ query: { latitude, longitude } });
    expect([forecast.timezone, forecast.utc_offset_seconds]).toEqual([timezone, offsetSeconds]);
  });

  it("gives an exact elevation above the cell's", async () => {
    const forecast = await fetchForecast();
    const response = await sendRequest('/v1/elevation', { query: { latitude: '59.9127' } });
    const { elevation } = (await response.json()) as { elevation: [number] };
    expect(elevation[0] - Number(forecast.elevation)).toBeGreaterThanOrEqual(80);
  });
});

describe('sample weather', () => {
  it.each(['00:00', '12:30', '23:59'])("has tomorrow's drizzle at −1 °C at %s", async (time) => {
    const forecast = await fetchForecast({ now: `2027-01-08T${time}+01:00` });
    const readStep = (name: string) => readRows(forecast, name, '2027-01-09T04:00+01:00', 3);
    expect(readStep('surface_temperature')).toEqual([-1, -1, -1]);
    expect(readStep('dew_point_2m')).toEqual([-1, -1, -1]);
    expect(readStep('precipitation')).toEqual([0.1, 0.1, 0.1]);
  });

  it('has shortwave radiation only after noon tomorrow', async () => {
    const forecast = await fetchForecast();
    const values = readRows(forecast, 'shortwave_radiation', '2027-01-08T00:00+01:00', 38);
    expect(values?.findIndex((value) => value !== null)).toBe(37);
    expect(values?.[37]).toBeGreaterThan(40);
  });

  it('ends in null rows', async () => {
    const forecast = await fetchForecast();
    const values = readRows(forecast, 'temperature_2m', '2027-01-23T12:00+01:00', 3);
    expect(values).toEqual([expect.any(Number), null, null]);
  });

  it('changes air temperature by at most 3 °C an hour', async () => {
    const { hourly } = await fetchForecast();
    const temperatures = hourly.temperature_2m?.filter((value) => value !== null) ?? [];
    const largestChange = Math.max(...pairs(temperatures, (a, b) => Math.abs(b - a)));
    expect(largestChange).toBeGreaterThan(0);
    expect(largestChange).toBeLessThanOrEqual(3);
  });

  it('repeats for the same position', async () => {
    expect(await fetchForecast()).toEqual(await fetchForecast());
  });

  it('differs between positions', async () => {
    const oslo = await fetchForecast();
    const lillehammer = await fetchForecast({ query: { latitude: '61.12' } });
    expect(lillehammer.hourly.temperature_2m).not.toEqual(oslo.hourly.temperature_2m);
    expect(lillehammer.elevation).not.toBe(oslo.elevation);
  });
});

describe('replay', () => {
  const RECORDING = {
    utc_offset_seconds: 20_700,
    hourly_units: { time: 'unixtime', temperature_2m: '°C' },
    hourly: {
      time: ['2024-03-01T00:00+05:45', '2024-03-01T01:00+05:45'].map(parseUnixTime),
      temperature_2m: [-3.5, null],
    },
  };

  it('shifts the recording to start today in its own zone', async () => {
    const recordingPath = await writeRecording(RECORDING);
    const forecast = await fetchForecast({ recordingPath, now: '2027-01-08T20:00Z' });
    expect(readRows(forecast, 'temperature_2m', '2027-01-09T00:00+05:45', 2)).toEqual([-3.5, null]);
  });

  it('returns null for a variable that the recording lacks', async () => {
    const { hourly } = await fetchForecast({ recordingPath: await writeRecording(RECORDING) });
    expect(hourly.snowfall).toEqual([null, null]);
  });

  it('names a file that is not a response', async () => {
    const recordingPath = await writeRecording({ error: true });
    await expect(startFakeOpenMeteo({ recordingPath })).rejects.toThrow(recordingPath);
  });
});

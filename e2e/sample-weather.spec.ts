import { cross, mean, range } from 'd3-array';

import {
  expect,
  fetchForecast,
  getStep,
  test,
  type Position,
  type Schemas,
} from './support/index.ts';

type Run = Schemas['ForecastRun'];

const POSITIONS: Position[] = [
  { lat: 59.91, lon: 10.75 },
  { lat: 69.65, lon: 18.96 },
  { lat: 39.74, lon: -104.99 },
  { lat: 27.72, lon: 85.32 },
  { lat: 0, lon: 0 },
  { lat: -90, lon: 180 },
  ...range(24).map((index) => ({ lat: -50 + 5 * index, lon: -170 + 14 * index })),
];

async function checkEveryRun(checkRun: (run: Run) => void): Promise<void> {
  for (const position of POSITIONS) {
    await test.step(`${position.lat}, ${position.lon}`, async () => {
      checkRun(await fetchForecast(position));
    });
  }
}

test('tomorrow at 03:00 is black ice at exactly −1 °C with 0.3 mm of water', async () => {
  await checkEveryRun((run) => {
    expect(getStep(run, 1, 3)).toMatchObject({
      surfaceTempC: -1,
      surfaceWaterMm: 0.3,
      iceLevel: 'black',
      surfaceState: 'ice',
    });
  });
});

for (const [field, expectedValues] of [
  ['surfaceState', ['dry', 'wet', 'frost', 'slush', 'snow', 'ice', 'unknown']],
  ['iceLevel', ['none', 'local', 'moderate', 'black']],
  ['precipType', ['none', 'rain', 'sleet', 'snow', 'freezingRain', null]],
  ['cloudType', ['clear', 'cumulus', 'stratus', 'cirrus', 'cumulonimbus', 'fog', null]],
  ['tempTrend', ['cold', 'neutral', 'warm']],
] as const) {
  test(`the run passes through every ${field}`, async () => {
    await checkEveryRun(({ steps }) => {
      expect(new Set(steps.map((step) => step[field]))).toEqual(new Set(expectedValues));
    });
  });
}

test('gusts of 17 m/s occur on a dry step without an alert', async () => {
  await checkEveryRun((run) => {
    const step = getStep(run, 2, 12);
    expect(step).toMatchObject({ gustMs: 17, surfaceState: 'dry', newSnowCm: 0, alerts: [] });
    expect(step.visibilityM).toBeGreaterThan(10_000);
  });
});

test('the run crosses every default alert threshold', async () => {
  await checkEveryRun(({ steps }) => {
    expect(Math.max(...steps.map((step) => step.gustMs ?? 0))).toBeGreaterThan(20);
    expect(Math.max(...steps.map((step) => step.newSnowCm ?? 0))).toBeGreaterThan(5);
    expect(Math.max(...steps.map((step) => step.surfaceWaterMm ?? 0))).toBeGreaterThan(1);
    expect(Math.min(...steps.map((step) => step.visibilityM ?? Infinity))).toBeLessThan(200);
  });
});

test('a snow period overlaps an ice period', async () => {
  await checkEveryRun(({ hazards }) => {
    const icePeriods = hazards.filter(({ type }) => type === 'ice');
    const snowPeriods = hazards.filter(({ type }) => type === 'snow');
    const overlaps = cross(snowPeriods, icePeriods).filter(
      ([snow, ice]) => snow.startTime < ice.endTime && ice.startTime < snow.endTime,
    );
    expect(overlaps).not.toHaveLength(0);
  });
});

test('most steps are dry', async () => {
  await checkEveryRun(({ steps }) => {
    expect(mean(steps, (step) => Number(step.surfaceState === 'dry'))).toBeGreaterThan(0.5);
  });
});

test('the pavement correction starts at noon tomorrow', async () => {
  await checkEveryRun((run) => {
    const corrections = run.steps.map((step) => Math.abs(step.pavementCorrectionC ?? 0));
    const noonIndex = run.steps.indexOf(getStep(run, 1, 12));
    expect(Math.max(...corrections.slice(0, noonIndex))).toBe(0);
    expect(Math.max(...corrections.slice(noonIndex))).toBeGreaterThan(1);
  });
});

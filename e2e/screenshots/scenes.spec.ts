import { openHome, selectStep } from '../support/home.ts';
import {
  captureScreen,
  expect,
  fetchForecast,
  getStep,
  test,
  type Schemas,
} from '../support/index.ts';

type Run = Schemas['ForecastRun'];
type StepValues = Partial<Schemas['ForecastStep']>;
type Weather = [
  cloudType: Schemas['CloudType'],
  coverPct: number,
  precipType?: Schemas['PrecipType'],
];

/** Far enough south for a high sun at noon and full darkness at midnight in every season. */
const GARMISCH = { lat: 47.4917, lon: 11.0955 };

const BASE: StepValues = {
  airTempC: 4,
  surfaceTempC: 3,
  surfaceTempMinC: 3,
  surfaceState: 'dry',
  iceLevel: 'none',
  frost: false,
  alerts: [],
  surfaceWaterMm: 0,
  snowDepthCm: 0,
  newSnowCm: 0,
  visibilityM: 20_000,
};
const FREEZING: StepValues = { airTempC: -3, surfaceTempC: -2, surfaceTempMinC: -2 };
const WET: StepValues = { surfaceState: 'wet', surfaceWaterMm: 0.5 };
const ICE: StepValues = {
  ...FREEZING,
  surfaceState: 'ice',
  iceLevel: 'black',
  surfaceWaterMm: 0.3,
  alerts: ['ice'],
};
const FROST: StepValues = { ...FREEZING, surfaceState: 'frost', frost: true, alerts: ['frost'] };
const SNOW: StepValues = { ...FREEZING, surfaceState: 'snow', snowDepthCm: 12, visibilityM: 1500 };

const SCENES: [name: string, values: StepValues, weather: Weather][] = [
  ['dry', {}, ['cumulus', 40]],
  ['dry-fog', { visibilityM: 250 }, ['fog', 100]],
  ['wet', WET, ['stratus', 100, 'rain']],
  ['wet-storm', WET, ['cumulonimbus', 90, 'rain']],
  ['frost', FROST, ['clear', 0]],
  ['slush', { surfaceState: 'slush', snowDepthCm: 1 }, ['cumulus', 90, 'sleet']],
  ['snow', SNOW, ['stratus', 100, 'snow']],
  ['glazed-snow', { ...ICE, snowDepthCm: 5 }, ['cumulus', 20]],
  ['local-ice', { ...ICE, iceLevel: 'local' }, ['clear', 5]],
  ['moderate-ice', { ...ICE, iceLevel: 'moderate' }, ['cumulus', 70]],
  ['black-ice', ICE, ['cirrus', 60]],
  ['freezing-rain', ICE, ['stratus', 100, 'freezingRain']],
];

/** Applies `values` and `weather` to every step, with hazard periods to match. */
function rewriteRun(run: Run, values: StepValues, weather: Weather): Run {
  const [cloudType, cloudCoverPct, precipType = 'none'] = weather;
  const precipMm = precipType === 'none' ? 0 : 3;
  const overrides = { ...BASE, ...values, cloudType, cloudCoverPct, precipType, precipMm };
  const causes = { ice: 'wetRoad', frost: 'condensation', snow: 'snowfall' } as const;
  const hazardTypes = [...(values.alerts ?? []), ...(values.snowDepthCm ? ['snow' as const] : [])];
  return {
    ...run,
    steps: run.steps.map((step) => ({ ...step, ...overrides })),
    hazards: hazardTypes.map((type) => ({
      type,
      iceLevel: type === 'ice' ? (overrides.iceLevel ?? 'none') : 'none',
      startTime: getStep(run, 0, 0).time,
      endTime: getStep(run, 15, 21).time,
      minSurfaceTempC: overrides.surfaceTempMinC ?? null,
      cause: causes[type],
    })),
  };
}

test.use({ reducedMotion: 'reduce' });

for (const [name, values, weather] of SCENES) {
  test(`scene: ${name}`, async ({ page }) => {
    const run = rewriteRun(await fetchForecast(GARMISCH), values, weather);
    await page.route('**/api/forecast*', (route) => route.fulfill({ json: run }));
    await openHome(page, GARMISCH);

    await selectStep(page, run, getStep(run, 1, 0));
    await expect(page.getByRole('img', { name: /road.* at night/i })).toBeVisible();
    await captureScreen(page, `scene-${name}-night`);

    await selectStep(page, run, getStep(run, 1, 12));
    await expect(page.getByRole('img', { name: /road.* by day/i })).toBeVisible();
    await captureScreen(page, `scene-${name}-day`);
  });
}

test('scene: unknown', async ({ page }) => {
  const run = await fetchForecast(GARMISCH);
  await openHome(page, GARMISCH);

  await selectStep(page, run, getStep(run, 15, 12));
  await expect(page.getByTestId('road-scene-unknown')).toBeVisible();
  await captureScreen(page, 'scene-unknown-day');

  await selectStep(page, run, getStep(run, 15, 21));
  await captureScreen(page, 'scene-unknown-night');
});

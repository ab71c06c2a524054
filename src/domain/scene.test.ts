import {
  BLACK_ICE_STEP,
  createHazardPeriod,
  createRun,
  createStep,
  getStepTime,
  UNKNOWN_STEP,
} from '@test/fixtures';
import { describe, expect, it } from 'vitest';

import type { ForecastStep } from './forecast';
import { getScene, type Scene } from './scene';

type Case<Expected> = [overrides: Partial<ForecastStep>, expected: Expected];

const NOON_INDEX = 4;
const TROMSO = { lat: 69.65, lon: 18.96 };

function createScene(overrides: Partial<ForecastStep>, run = createRun()): Scene {
  return getScene(run, createStep({ time: getStepTime(NOON_INDEX), ...overrides }));
}

function createSnowRun(startIndex: number, endIndex: number) {
  return createRun({
    hazards: [createHazardPeriod(startIndex, endIndex, { type: 'snow', iceLevel: 'none' })],
  });
}

describe('road surface', () => {
  it.each<Case<Scene['surface']>>([
    [{ surfaceState: 'wet' }, 'wet'],
    [{ surfaceState: 'ice', iceLevel: 'local' }, 'localIce'],
    [{ surfaceState: 'ice', iceLevel: 'moderate' }, 'moderateIce'],
    [{ surfaceState: 'ice', iceLevel: 'black' }, 'blackIce'],
  ])('maps %o to %s', (overrides, expected) => {
    expect(createScene(overrides).surface).toBe(expected);
  });

  it('glazes the snow when a snow period overlaps an icy step', () => {
    const scene = createScene(BLACK_ICE_STEP, createSnowRun(2, NOON_INDEX + 1));

    expect(scene).toMatchObject({ surface: 'glazedSnow', groundCover: 'snow' });
  });

  it('ignores a snow period that ends when the icy step starts', () => {
    expect(createScene(BLACK_ICE_STEP, createSnowRun(2, NOON_INDEX)).surface).toBe('blackIce');
  });

  it('shows neither a dry road nor fair weather for a step without data', () => {
    expect(createScene(UNKNOWN_STEP)).toMatchObject({
      surface: 'unknown',
      skyType: 'fog',
      lightSource: null,
      clouds: null,
      precipType: 'none',
      crosswindMs: 0,
    });
  });
});

describe('ground cover', () => {
  it.each<Case<Scene['groundCover']>>([
    [{ snowDepthCm: 0 }, 'dormant'],
    [{ snowDepthCm: 0.5 }, 'patchySnow'],
    [{ snowDepthCm: 2 }, 'snow'],
    [{ surfaceState: 'slush' }, 'patchySnow'],
    [{ surfaceState: 'snow', snowDepthCm: null }, 'snow'],
    [{ frost: true }, 'frost'],
    [{ surfaceState: 'ice', iceLevel: 'black' }, 'frost'],
  ])('maps %o to %s', (overrides, expected) => {
    expect(createScene(overrides).groundCover).toBe(expected);
  });

  it('stays green on a cold step of a warm run', () => {
    const run = createRun({ everyStep: { airTempC: 12 } });

    expect(createScene({ airTempC: 2 }, run).groundCover).toBe('green');
  });
});

describe('light', () => {
  it.each([
    ['2027-06-21T00:00:00+02:00', 'lowSun'],
    ['2027-06-21T12:00:00+02:00', 'highSun'],
    ['2027-12-21T12:00:00+01:00', 'afterglow'],
    ['2027-12-21T18:00:00+01:00', 'moon'],
  ])('lights Tromsø at %s with %s', (time, expected) => {
    expect(createScene({ time }, createRun(TROMSO)).lightSource).toBe(expected);
  });

  it('uses the sun position in the middle of the step', () => {
    const run = createRun({ lat: 0, lon: 0 });

    expect(createScene({ time: '2027-03-20T05:30:00Z' }, run).colorPhase).toBe('day');
  });

  it.each<Partial<ForecastStep>>([
    { cloudType: 'stratus' },
    { cloudType: 'cumulonimbus' },
    { cloudType: 'fog' },
    { cloudType: null },
    { cloudType: 'cumulus', cloudCoverPct: 90 },
    { cloudType: 'cumulus', precipType: 'rain' },
  ])('hides the sun for %o', (overrides) => {
    expect(createScene(overrides).lightSource).toBeNull();
  });
});

describe('clouds', () => {
  it.each<Case<string | undefined>>([
    [{ cloudType: 'clear' }, undefined],
    [{ cloudType: 'fog' }, undefined],
    [{ cloudType: 'cirrus' }, 'cirrus'],
    [{ cloudType: 'stratus' }, 'stratus'],
    [{ cloudType: 'cumulonimbus' }, 'cumulonimbus'],
    [{ cloudType: 'cumulus', cloudCoverPct: 20 }, 'fewCumulus'],
    [{ cloudType: 'cumulus', cloudCoverPct: 45 }, 'scatteredCumulus'],
    [{ cloudType: 'cumulus', cloudCoverPct: 75 }, 'brokenCumulus'],
  ])('maps %o to the texture %s', (overrides, expected) => {
    expect(createScene(overrides).clouds?.texture).toBe(expected);
  });

  it.each([
    [20, 0.48],
    [100, 1],
  ])('gives cirrus with %d percent cover an opacity of %d', (cloudCoverPct, expected) => {
    expect(createScene({ cloudType: 'cirrus', cloudCoverPct }).clouds?.opacity).toBeCloseTo(
      expected,
    );
  });

  it.each([
    [270, 10],
    [90, -10],
    [350, 3.5],
  ])('turns 10 m/s from %d° into a crosswind of %d m/s', (windDirDeg, expected) => {
    expect(createScene({ windMs: 10, windDirDeg }).crosswindMs).toBeCloseTo(expected);
  });
});

describe('fog and precipitation', () => {
  it.each<Case<number>>([
    [{ visibilityM: 20_000 }, 0],
    [{ visibilityM: null }, 0],
    [{ visibilityM: 1100 }, 0.5],
    [{ visibilityM: 0 }, 1],
    [{ visibilityM: 20_000, cloudType: 'fog' }, 0.75],
  ])('maps %o to a fog density of %d', (overrides, expected) => {
    expect(createScene(overrides).fogDensity).toBeCloseTo(expected);
  });

  it.each([
    [1.5, 0.5],
    [40, 1],
  ])('maps %d mm to an intensity of %d', (precipMm, expected) => {
    expect(createScene({ precipType: 'rain', precipMm }).precipIntensity).toBe(expected);
  });
});

describe('label', () => {
  it('names the surface, the light, the clouds and the precipitation', () => {
    const scene = createScene({ surfaceState: 'slush', cloudType: 'stratus', precipType: 'sleet' });

    expect(scene.label).toBe('Road with slush by day, under stratus clouds, with sleet falling');
  });

  it('names no weather for a step without data', () => {
    expect(createScene(UNKNOWN_STEP).label).toBe('Road without a forecast by day');
  });
});

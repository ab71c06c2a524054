import type { ForecastRun, ForecastStep, HazardPeriod } from '@/domain/forecast';
import type { Place } from '@/domain/place';
import { STEP_COUNT, STEP_DURATION_MS } from '@/domain/steps';

/** Friday 8 January 2027, 00:00 in Oslo. */
export const RUN_START_MS = Date.parse('2027-01-07T23:00:00Z');

/** 14:00 on the same day, in step 4. */
export const NOW_MS = Date.parse('2027-01-08T13:00:00Z');

export const LILLEHAMMER = { lat: 61.1153, lon: 10.4662 };

/** The values of a step with 0.3 mm of water on a road at −1 °C. */
export const BLACK_ICE_STEP: Partial<ForecastStep> = {
  surfaceTempC: -1,
  surfaceTempMinC: -1,
  airTempC: -2.6,
  surfaceWaterMm: 0.3,
  iceLevel: 'black',
  surfaceState: 'ice',
  alerts: ['ice'],
};

/** The values of a step after the provider's data ends. */
export const UNKNOWN_STEP: Partial<ForecastStep> = {
  airTempC: null,
  dewPointC: null,
  humidityPct: null,
  pressureHpa: null,
  visibilityM: null,
  windMs: null,
  gustMs: null,
  windDirDeg: null,
  precipMm: null,
  precipType: null,
  cloudCoverPct: null,
  cloudType: null,
  surfaceTempC: null,
  surfaceTempMinC: null,
  pavementCorrectionC: null,
  dewDeficitC: null,
  surfaceWaterMm: null,
  evaporationMm: null,
  newSnowCm: null,
  snowDepthCm: null,
  meltMm: null,
  runoffMm: null,
  surfaceState: 'unknown',
};

export function getStepTime(index: number, runStartMs = RUN_START_MS): string {
  return new Date(runStartMs + index * STEP_DURATION_MS).toISOString();
}

/** Creates a dry step without alerts. */
export function createStep(overrides: Partial<ForecastStep> = {}): ForecastStep {
  return {
    time: getStepTime(0),
    utcOffsetSeconds: 3600,
    airTempC: 4,
    dewPointC: -2,
    humidityPct: 65,
    pressureHpa: 1013,
    visibilityM: 15_000,
    windMs: 4,
    gustMs: 7,
    windDirDeg: 315,
    precipMm: 0,
    precipType: 'none',
    cloudCoverPct: 40,
    cloudType: 'cumulus',
    surfaceTempC: 3,
    surfaceTempMinC: 2.5,
    pavementCorrectionC: 0,
    dewDeficitC: 5,
    frost: false,
    iceLevel: 'none',
    surfaceState: 'dry',
    surfaceWaterMm: 0,
    evaporationMm: 0,
    newSnowCm: 0,
    snowDepthCm: 0,
    meltMm: 0,
    runoffMm: 0,
    tempTrend: 'neutral',
    alerts: [],
    observationAdjusted: false,
    ...overrides,
  };
}

interface RunOptions extends Partial<Omit<ForecastRun, 'steps'>> {
  startMs?: number;
  /** Overrides for every step. */
  everyStep?: Partial<ForecastStep>;
  /** Overrides by step index. */
  steps?: Record<number, Partial<ForecastStep>>;
}

export function createRun({
  startMs,
  everyStep,
  steps,
  ...overrides
}: RunOptions = {}): ForecastRun {
  return {
    ...LILLEHAMMER,
    elevationM: 180,
    timeZone: 'Europe/Oslo',
    fetchedAt: new Date(NOW_MS).toISOString(),
    source: 'Open-Meteo',
    refined: false,
    observationCount: 0,
    latestObservationAt: null,
    hazards: [],
    steps: Array.from({ length: STEP_COUNT }, (_, index) =>
      createStep({ time: getStepTime(index, startMs), ...everyStep, ...steps?.[index] }),
    ),
    ...overrides,
  };
}

/** Creates a black ice period from the start of step `startIndex` to the start of step `endIndex`. */
export function createHazardPeriod(
  startIndex: number,
  endIndex: number,
  overrides: Partial<HazardPeriod> = {},
): HazardPeriod {
  return {
    type: 'ice',
    iceLevel: 'black',
    startTime: getStepTime(startIndex),
    endTime: getStepTime(endIndex),
    minSurfaceTempC: -1,
    cause: 'wetRoad',
    ...overrides,
  };
}

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    name: 'Dombås',
    lat: 62.0755,
    lon: 9.1278,
    isCurrent: false,
    createdAt: getStepTime(0),
    ...overrides,
  };
}

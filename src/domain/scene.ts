import type { ForecastRun, ForecastStep, PrecipType } from './forecast';
import { getGroundCover, getRoadSurface, type GroundCover, type RoadSurface } from './scene-ground';
import { getSceneLabel } from './scene-label';
import {
  getCloudLayer,
  getFogDensity,
  getSkyType,
  type CloudLayer,
  type SkyType,
} from './scene-sky';
import { getStepStartMs, STEP_DURATION_MS } from './steps';
import { getLightPhase, getSolarElevationDeg, type LightPhase } from './sun';

export type LightSource = 'highSun' | 'lowSun' | 'afterglow' | 'moon';

/** A translucent overlay that relights the daylight artwork. */
interface LightingLayer {
  texture: 'overcast' | 'twilight' | 'night';
  opacity: number;
}

export interface SceneLayers {
  surface: RoadSurface;
  groundCover: GroundCover;
  skyType: SkyType;
  /** Selects the colors of sky and clouds. A low sun has the colors of twilight. */
  colorPhase: LightPhase;
  lightSource: LightSource | null;
  lighting: LightingLayer | null;
  clouds: CloudLayer | null;
  fogDensity: number;
  precipType: PrecipType;
  /** From 0 for a trace to 1 for heavy precipitation. */
  precipIntensity: number;
  /** Wind across the picture, which faces north: positive toward the right. */
  crosswindMs: number;
}

export interface Scene extends SceneLayers {
  label: string;
}

export const NO_FORECAST_SCENE: SceneLayers = {
  surface: 'unknown',
  groundCover: 'frost',
  skyType: 'clear',
  colorPhase: 'twilight',
  lightSource: 'afterglow',
  lighting: { texture: 'twilight', opacity: 1 },
  clouds: null,
  fogDensity: 0.4,
  precipType: 'none',
  precipIntensity: 0,
  crosswindMs: 0,
};

const LOW_SUN_ELEVATION_DEG = 4;
const HEAVY_PRECIP_MM = 6;
const MIN_CROSSWIND_RATIO = 0.35;
const UNKNOWN_SURFACE_FOG_DENSITY = 0.8;

function getLightSource(elevationDeg: number): LightSource {
  const phase = getLightPhase(elevationDeg);
  if (phase === 'day') return elevationDeg < LOW_SUN_ELEVATION_DEG ? 'lowSun' : 'highSun';
  return phase === 'twilight' ? 'afterglow' : 'moon';
}

function getLightingLayer(colorPhase: LightPhase, skyType: SkyType): LightingLayer | null {
  if (colorPhase === 'night') return { texture: 'night', opacity: 1 };
  if (colorPhase === 'day') return skyType === 'clear' ? null : { texture: 'overcast', opacity: 1 };
  return skyType === 'clear'
    ? { texture: 'twilight', opacity: 1 }
    : { texture: 'night', opacity: 0.66 };
}

/** Wind along the road keeps a share of its speed, so that a northerly gale does not look calm. */
function getCrosswindMs({ windMs, windDirDeg }: ForecastStep): number {
  if (windMs === null || windDirDeg === null) return 0;
  const eastwardRatio = -Math.sin((windDirDeg * Math.PI) / 180);
  const speedMs = windMs * Math.max(Math.abs(eastwardRatio), MIN_CROSSWIND_RATIO);
  return eastwardRatio < 0 ? -speedMs : speedMs;
}

export function getScene(run: ForecastRun, step: ForecastStep): Scene {
  const elevationDeg = getSolarElevationDeg(getStepStartMs(step) + STEP_DURATION_MS / 2, run);
  const phase = getLightPhase(elevationDeg);
  const surface = getRoadSurface(run, step);
  const isUnknown = surface === 'unknown';
  const skyType = isUnknown ? 'fog' : getSkyType(step);
  const lightSource = skyType === 'clear' ? getLightSource(elevationDeg) : null;
  const colorPhase = lightSource === 'lowSun' ? 'twilight' : phase;
  return {
    label: getSceneLabel(step, surface, phase),
    surface,
    groundCover: getGroundCover(run, step, surface),
    skyType,
    colorPhase,
    lightSource,
    lighting: getLightingLayer(colorPhase, skyType),
    clouds: getCloudLayer(step),
    fogDensity: isUnknown ? UNKNOWN_SURFACE_FOG_DENSITY : getFogDensity(step),
    precipType: step.precipType ?? 'none',
    precipIntensity: Math.min(1, Math.sqrt((step.precipMm ?? 0) / HEAVY_PRECIP_MM)),
    crosswindMs: getCrosswindMs(step),
  };
}

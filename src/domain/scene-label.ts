import type { CloudType, ForecastStep, PrecipType } from './forecast';
import type { RoadSurface } from './scene-ground';
import type { LightPhase } from './sun';

const SURFACE_PHRASES: Record<RoadSurface, string> = {
  dry: 'Dry road',
  wet: 'Wet road',
  frost: 'Road with frost',
  slush: 'Road with slush',
  snow: 'Road with snow',
  glazedSnow: 'Road with snow and icy wheel tracks',
  localIce: 'Road with local ice',
  moderateIce: 'Road with moderate ice',
  blackIce: 'Road with black ice',
  unknown: 'Road without a forecast',
};

const PHASE_PHRASES: Record<LightPhase, string> = {
  day: 'by day',
  twilight: 'at twilight',
  night: 'at night',
};

const CLOUD_PHRASES: Record<CloudType, string> = {
  clear: 'under a clear sky',
  cumulus: 'under cumulus clouds',
  stratus: 'under stratus clouds',
  cirrus: 'under cirrus clouds',
  cumulonimbus: 'under storm clouds',
  fog: 'in fog',
};

const PRECIPITATION_PHRASES: Record<PrecipType, string | null> = {
  none: null,
  rain: 'with rain falling',
  sleet: 'with sleet falling',
  snow: 'with snow falling',
  freezingRain: 'with freezing rain falling',
};

export function getSceneLabel(step: ForecastStep, surface: RoadSurface, phase: LightPhase): string {
  return [
    `${SURFACE_PHRASES[surface]} ${PHASE_PHRASES[phase]}`,
    step.cloudType && CLOUD_PHRASES[step.cloudType],
    step.precipType && PRECIPITATION_PHRASES[step.precipType],
  ]
    .filter(Boolean)
    .join(', ');
}

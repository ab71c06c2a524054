import type { CloudType, ForecastStep } from './forecast';

export type SkyType = 'clear' | 'overcast' | 'storm' | 'fog';
export type CloudTexture =
  'fewCumulus' | 'scatteredCumulus' | 'brokenCumulus' | 'cumulonimbus' | 'stratus' | 'cirrus';

export interface CloudLayer {
  texture: CloudTexture;
  opacity: number;
}

const SKY_TYPES: Record<CloudType, SkyType> = {
  clear: 'clear',
  cirrus: 'clear',
  cumulus: 'clear',
  stratus: 'overcast',
  cumulonimbus: 'storm',
  fog: 'fog',
};

const SCATTERED_COVER_PCT = 35;
const BROKEN_COVER_PCT = 60;
const OVERCAST_COVER_PCT = 85;
const DEFAULT_COVER_PCT = 50;
const CLEAR_VISIBILITY_M = 8000;
const DENSE_FOG_VISIBILITY_M = 150;
const MIN_FOG_DENSITY = 0.75;

function hasPrecipitation({ precipType }: ForecastStep): boolean {
  return precipType !== null && precipType !== 'none';
}

/** A missing `cloudType` gives a featureless gray sky, because a blue one implies fair weather. */
export function getSkyType(step: ForecastStep): SkyType {
  if (step.cloudType === null) return 'overcast';
  const skyType = SKY_TYPES[step.cloudType];
  const isCovered = step.cloudType === 'cumulus' && (step.cloudCoverPct ?? 0) >= OVERCAST_COVER_PCT;
  return skyType === 'clear' && (isCovered || hasPrecipitation(step)) ? 'overcast' : skyType;
}

function getCumulusTexture(coverPct: number): CloudTexture {
  if (coverPct >= BROKEN_COVER_PCT) return 'brokenCumulus';
  return coverPct >= SCATTERED_COVER_PCT ? 'scatteredCumulus' : 'fewCumulus';
}

export function getCloudLayer({ cloudType, cloudCoverPct }: ForecastStep): CloudLayer | null {
  const coverPct = cloudCoverPct ?? DEFAULT_COVER_PCT;
  if (cloudType === 'cumulus') return { texture: getCumulusTexture(coverPct), opacity: 1 };
  if (cloudType === 'cumulonimbus') return { texture: cloudType, opacity: 1 };
  if (cloudType === 'stratus' || cloudType === 'cirrus') {
    return { texture: cloudType, opacity: 0.35 + (0.65 * coverPct) / 100 };
  }
  return null;
}

/** Returns 0 for clear air and 1 for dense fog, on a logarithmic scale of visibility. */
export function getFogDensity({ cloudType, visibilityM }: ForecastStep): number {
  const density =
    Math.log(CLEAR_VISIBILITY_M / (visibilityM ?? CLEAR_VISIBILITY_M)) /
    Math.log(CLEAR_VISIBILITY_M / DENSE_FOG_VISIBILITY_M);
  return Math.min(1, Math.max(density, cloudType === 'fog' ? MIN_FOG_DENSITY : 0));
}

import { getCompassPoint } from '@/utils/compass';
import { formatFixed } from '@/utils/numbers';
import {
  convertToDisplay,
  formatQuantity,
  getUnit,
  MISSING_VALUE,
  type Quantity,
  type UnitSystem,
} from '@/utils/units';

import type { CloudType, ForecastStep, IceLevel, PrecipType, TempTrend } from './forecast';
import { hasData } from './steps';

export interface StepVariable {
  field: keyof ForecastStep;
  label: string;
  formatValue: (step: ForecastStep, units: UnitSystem) => string;
}

/** The label and quantity of each measurement in a step. */
export const MEASUREMENTS = {
  surfaceTempC: { label: 'Road', quantity: 'temperature' },
  surfaceTempMinC: { label: 'Road low', quantity: 'temperature' },
  pavementCorrectionC: { label: 'Pavement correction', quantity: 'temperatureDifference' },
  dewPointC: { label: 'Dew point', quantity: 'temperature' },
  dewDeficitC: { label: 'Dew deficit', quantity: 'temperatureDifference' },
  surfaceWaterMm: { label: 'Water', quantity: 'water' },
  evaporationMm: { label: 'Evaporation', quantity: 'water' },
  newSnowCm: { label: 'New snow', quantity: 'snow' },
  snowDepthCm: { label: 'Snow cover', quantity: 'snow' },
  meltMm: { label: 'Melt', quantity: 'water' },
  runoffMm: { label: 'Run-off', quantity: 'water' },
  airTempC: { label: 'Air', quantity: 'temperature' },
  windMs: { label: 'Wind', quantity: 'speed' },
  gustMs: { label: 'Gusts', quantity: 'speed' },
  precipMm: { label: 'Precipitation', quantity: 'water' },
  humidityPct: { label: 'Humidity', quantity: 'percent' },
  pressureHpa: { label: 'Pressure', quantity: 'pressure' },
  visibilityM: { label: 'Visibility', quantity: 'visibility' },
  cloudCoverPct: { label: 'Cloud cover', quantity: 'percent' },
} as const satisfies Partial<Record<keyof ForecastStep, { label: string; quantity: Quantity }>>;

export type MeasurementField = keyof typeof MEASUREMENTS;

const ICE_LEVEL_LABELS: Record<IceLevel, string> = {
  none: 'None',
  local: 'Local',
  moderate: 'Moderate',
  black: 'Black',
};
export const TEMP_TREND_LABELS: Record<TempTrend, string> = {
  cold: 'Colder',
  neutral: 'Steady',
  warm: 'Warmer',
};
const PRECIP_TYPE_LABELS: Record<PrecipType, string> = {
  none: 'None',
  rain: 'Rain',
  sleet: 'Sleet',
  snow: 'Snow',
  freezingRain: 'Freezing rain',
};
const CLOUD_TYPE_LABELS: Record<CloudType, string> = {
  clear: 'Clear',
  cumulus: 'Cumulus',
  stratus: 'Stratus',
  cirrus: 'Cirrus',
  cumulonimbus: 'Storm cloud',
  fog: 'Fog',
};

export function getMeasurementVariable(field: MeasurementField): StepVariable {
  const { label, quantity } = MEASUREMENTS[field];
  return {
    field,
    label,
    formatValue: (step, units) => formatQuantity(quantity, step[field], units),
  };
}

/** A step without data has placeholder flags, such as `frost: false`, which must not be shown. */
function createTextVariable(
  field: keyof ForecastStep,
  label: string,
  getText: (step: ForecastStep) => string | null,
): StepVariable {
  return {
    field,
    label,
    formatValue: (step) => (hasData(step) ? getText(step) : null) ?? MISSING_VALUE,
  };
}

export const GROUND_VARIABLES: readonly StepVariable[] = [
  getMeasurementVariable('surfaceTempC'),
  getMeasurementVariable('surfaceTempMinC'),
  getMeasurementVariable('pavementCorrectionC'),
  createTextVariable('iceLevel', 'Ice', (step) => ICE_LEVEL_LABELS[step.iceLevel]),
  createTextVariable('frost', 'Frost', (step) => (step.frost ? 'Yes' : 'No')),
  getMeasurementVariable('dewPointC'),
  getMeasurementVariable('dewDeficitC'),
  getMeasurementVariable('surfaceWaterMm'),
  getMeasurementVariable('evaporationMm'),
  getMeasurementVariable('newSnowCm'),
  getMeasurementVariable('snowDepthCm'),
  getMeasurementVariable('meltMm'),
  getMeasurementVariable('runoffMm'),
  createTextVariable(
    'precipType',
    'Precipitation type',
    (step) => step.precipType && PRECIP_TYPE_LABELS[step.precipType],
  ),
];

const AIR_MINUS_VARIABLES: readonly StepVariable[] = [getMeasurementVariable('airTempC')];

const AIR_VARIABLES: readonly StepVariable[] = [
  ...AIR_MINUS_VARIABLES,
  createTextVariable('tempTrend', '24 h trend', (step) => TEMP_TREND_LABELS[step.tempTrend]),
  getMeasurementVariable('precipMm'),
  getMeasurementVariable('windMs'),
  getMeasurementVariable('gustMs'),
  createTextVariable('windDirDeg', 'Wind from', (step) =>
    step.windDirDeg === null ? null : getCompassPoint(step.windDirDeg),
  ),
  getMeasurementVariable('humidityPct'),
  getMeasurementVariable('pressureHpa'),
  getMeasurementVariable('visibilityM'),
  getMeasurementVariable('cloudCoverPct'),
  createTextVariable(
    'cloudType',
    'Sky',
    (step) => step.cloudType && CLOUD_TYPE_LABELS[step.cloudType],
  ),
];

/** Air- keeps only the temperature among the air variables. */
export function getAirVariables(airMinus: boolean): readonly StepVariable[] {
  return airMinus ? AIR_MINUS_VARIABLES : AIR_VARIABLES;
}

interface SumTerm {
  operator: '' | '+' | '=';
  label: string;
  value: string;
}

/**
 * Returns the terms of "before correction + pavement correction = road", or none without a road
 * temperature. The first is derived from the other two after rounding, so the shown sum is exact.
 */
export function getRoadTemperatureTerms(step: ForecastStep, units: UnitSystem): SumTerm[] {
  if (step.surfaceTempC === null || step.pavementCorrectionC === null) return [];
  const { label: unit, decimalCount } = getUnit('temperature', units);
  const roundForDisplay = (quantity: Quantity, metricValue: number): number =>
    Number(convertToDisplay(quantity, metricValue, units).toFixed(decimalCount));
  const formatTerm = (value: number): string => `${formatFixed(value, decimalCount)} ${unit}`;
  const road = roundForDisplay('temperature', step.surfaceTempC);
  const correction = roundForDisplay('temperatureDifference', step.pavementCorrectionC);
  return [
    { operator: '', label: 'Before correction', value: formatTerm(road - correction) },
    { operator: '+', label: MEASUREMENTS.pavementCorrectionC.label, value: formatTerm(correction) },
    { operator: '=', label: MEASUREMENTS.surfaceTempC.label, value: formatTerm(road) },
  ];
}

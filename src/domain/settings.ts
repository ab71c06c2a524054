import * as z from 'zod';

import type { UnitSystem } from '@/utils/units';

import { DEFAULT_THRESHOLDS, EDITABLE_ALERT_TYPES } from './alerts';
import { OVERLAY_DAY_OPTIONS } from './step-selection';
import { getAirVariables, GROUND_VARIABLES } from './step-variables';

export const DIAGRAM_VARIABLES = [
  'surfaceTempC',
  'airTempC',
  'dewPointC',
  'dewDeficitC',
  'surfaceWaterMm',
  'newSnowCm',
  'snowDepthCm',
  'evaporationMm',
  'windMs',
  'gustMs',
  'precipMm',
  'humidityPct',
  'cloudCoverPct',
  'pressureHpa',
  'visibilityM',
] as const;

export type DiagramVariable = (typeof DIAGRAM_VARIABLES)[number];

export const TREATMENT_LEAD_HOURS = { min: 0.5, max: 12, increment: 0.5 };

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  diagramVars: z.array(z.enum(DIAGRAM_VARIABLES)),
  /** Null follows the step mode. */
  overlayDays: z.literal(OVERLAY_DAY_OPTIONS).nullable(),
  airMinus: z.boolean(),
  autoUpdate: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
  thresholds: z.record(
    z.enum(EDITABLE_ALERT_TYPES),
    z.object({ value: z.number(), enabled: z.boolean() }),
  ),
  roadCrewTools: z.boolean(),
  treatmentLeadHours: z.number(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Returns the enabled diagram variables, without those that Air- hides. */
export function getVisibleDiagramVariables(
  diagramVars: readonly DiagramVariable[],
  airMinus: boolean,
): DiagramVariable[] {
  const variables = [...GROUND_VARIABLES, ...getAirVariables(airMinus)];
  return diagramVars.filter((field) => variables.some((variable) => variable.field === field));
}

/** Regions that use both °F and miles. */
const IMPERIAL_REGION_CODES = new Set([
  'US',
  'AS',
  'GU',
  'MP',
  'PR',
  'VI',
  'BS',
  'BZ',
  'KY',
  'LR',
  'PW',
]);

function getRegionUnits(regionCode: string | null): UnitSystem {
  return regionCode !== null && IMPERIAL_REGION_CODES.has(regionCode) ? 'imperial' : 'metric';
}

export function createDefaultSettings(regionCode: string | null): Settings {
  return {
    units: getRegionUnits(regionCode),
    diagramVars: [
      'surfaceTempC',
      'airTempC',
      'dewPointC',
      'dewDeficitC',
      'surfaceWaterMm',
      'newSnowCm',
      'snowDepthCm',
      'evaporationMm',
      'windMs',
      'gustMs',
    ],
    overlayDays: null,
    airMinus: false,
    autoUpdate: true,
    appearance: 'system',
    thresholds: DEFAULT_THRESHOLDS,
    roadCrewTools: false,
    treatmentLeadHours: 2,
  };
}

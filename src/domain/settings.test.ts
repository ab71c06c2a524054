import { expect, test } from 'vitest';

import {
  createDefaultSettings,
  DIAGRAM_VARIABLES,
  getVisibleDiagramVariables,
  settingsSchema,
} from './settings';

test.each([
  ['US', 'imperial'],
  ['NO', 'metric'],
  ['GB', 'metric'],
  [null, 'metric'],
])('region %s starts with %s units', (regionCode, expected) => {
  expect(createDefaultSettings(regionCode).units).toBe(expected);
});

test('the interval follows the step mode and road crew tools are off by default', () => {
  expect(createDefaultSettings('NO')).toMatchObject({
    overlayDays: null,
    roadCrewTools: false,
    treatmentLeadHours: 2,
  });
});

test('settings stored in format version 1 parse whole', () => {
  const storedSettings = {
    units: 'imperial',
    diagramVars: ['pressureHpa'],
    overlayDays: 14,
    airMinus: true,
    autoUpdate: false,
    appearance: 'dark',
    thresholds: {
      newSnow: { value: 2.54, enabled: true },
      surfaceWater: { value: 1, enabled: false },
      gust: { value: 15, enabled: true },
      lowVisibility: { value: 500, enabled: true },
    },
    roadCrewTools: true,
    treatmentLeadHours: 1.5,
  };

  expect(settingsSchema.parse(storedSettings)).toEqual(storedSettings);
});

test('every enabled diagram variable is visible without Air-', () => {
  expect(getVisibleDiagramVariables(DIAGRAM_VARIABLES, false)).toEqual(DIAGRAM_VARIABLES);
});

test('Air- keeps the air temperature and every ground variable in the diagram', () => {
  expect(getVisibleDiagramVariables(DIAGRAM_VARIABLES, true)).toEqual([
    'surfaceTempC',
    'airTempC',
    'dewPointC',
    'dewDeficitC',
    'surfaceWaterMm',
    'newSnowCm',
    'snowDepthCm',
    'evaporationMm',
  ]);
});

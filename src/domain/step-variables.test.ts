import { createStep, UNKNOWN_STEP } from '@test/fixtures';
import { expect, test } from 'vitest';

import type { UnitSystem } from '@/utils/units';

import type { ForecastStep } from './forecast';
import {
  getAirVariables,
  getMeasurementVariable,
  getRoadTemperatureTerms,
  GROUND_VARIABLES,
} from './step-variables';

const ALL_VARIABLES = [...GROUND_VARIABLES, ...getAirVariables(false)];

function formatSum(overrides: Partial<ForecastStep>, units: UnitSystem): string {
  return getRoadTemperatureTerms(createStep(overrides), units)
    .map(({ operator, value }) => `${operator} ${value}`)
    .join(' ')
    .trim();
}

test('every forecast field of a step is listed once', () => {
  const otherFields = ['time', 'utcOffsetSeconds', 'surfaceState', 'alerts', 'observationAdjusted'];
  const listedFields = ALL_VARIABLES.map((variable) => variable.field);

  expect(new Set([...listedFields, ...otherFields])).toEqual(new Set(Object.keys(createStep())));
  expect(new Set(listedFields).size).toBe(listedFields.length);
});

test('a step without data shows no value, not even "no frost"', () => {
  const values = ALL_VARIABLES.map((variable) =>
    variable.formatValue(createStep(UNKNOWN_STEP), 'metric'),
  );

  expect(new Set(values)).toEqual(new Set(['–']));
});

test('Air- keeps only the temperature among the air variables', () => {
  expect(getAirVariables(true).map((variable) => variable.field)).toEqual(['airTempC']);
});

test.each([
  ['dewPointC', -5, '23.0 °F'],
  ['dewDeficitC', 1, '1.8 °F'],
  ['pavementCorrectionC', 0, '0.0 °F'],
] as const)('%s of %d is %s in imperial units', (field, value, expected) => {
  expect(
    getMeasurementVariable(field).formatValue(createStep({ [field]: value }), 'imperial'),
  ).toBe(expected);
});

test('the road temperature is the uncorrected one plus the pavement correction', () => {
  expect(formatSum({ surfaceTempC: -0.4, pavementCorrectionC: -1.2 }, 'metric')).toBe(
    '0.8 °C + −1.2 °C = −0.4 °C',
  );
});

test('the imperial sum is exact where terms rounded separately would not add up', () => {
  expect(formatSum({ surfaceTempC: 0.4, pavementCorrectionC: 0.2 }, 'imperial')).toBe(
    '32.3 °F + 0.4 °F = 32.7 °F',
  );
});

test('a step without data has no sum', () => {
  expect(formatSum(UNKNOWN_STEP, 'metric')).toBe('');
});

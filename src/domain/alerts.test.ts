import { BLACK_ICE_STEP, createStep, UNKNOWN_STEP } from '@test/fixtures';
import { expect, test } from 'vitest';

import { createQuantitySchema } from '@/utils/quantity-input';

import { DEFAULT_THRESHOLDS, describeAlerts, getStepAlerts, THRESHOLD_LIMITS } from './alerts';

test.each([
  ['gust', 'gustMs', 20, 19.9],
  ['newSnow', 'newSnowCm', 5, 4.99],
  ['surfaceWater', 'surfaceWaterMm', 1, 0.99],
  ['lowVisibility', 'visibilityM', 200, 201],
])('the %s alert starts exactly at its threshold', (type, field, alertValue, safeValue) => {
  expect(getStepAlerts(createStep({ [field]: alertValue }), DEFAULT_THRESHOLDS)).toEqual([type]);
  expect(getStepAlerts(createStep({ [field]: safeValue }), DEFAULT_THRESHOLDS)).toEqual([]);
});

test('zero visibility is an alert', () => {
  expect(getStepAlerts(createStep({ visibilityM: 0 }), DEFAULT_THRESHOLDS)).toEqual([
    'lowVisibility',
  ]);
});

test('a step without data has no alerts', () => {
  expect(getStepAlerts(createStep(UNKNOWN_STEP), DEFAULT_THRESHOLDS)).toEqual([]);
});

test('mean wind raises the gust alert where gusts are missing', () => {
  expect(getStepAlerts(createStep({ gustMs: null, windMs: 22 }), DEFAULT_THRESHOLDS)).toEqual([
    'gust',
  ]);
});

test('a disabled threshold raises no alert and leaves ice', () => {
  const thresholds = { ...DEFAULT_THRESHOLDS, gust: { value: 20, enabled: false } };

  expect(getStepAlerts(createStep({ ...BLACK_ICE_STEP, gustMs: 30 }), thresholds)).toEqual(['ice']);
});

test.each([
  ['metric', ['Black ice', 'Frost', 'Strong gusts 24 m/s', 'Low visibility 150 m']],
  ['imperial', ['Black ice', 'Frost', 'Strong gusts 54 mph', 'Low visibility 492 ft']],
] as const)('alerts are named with their grade or %s value', (units, expected) => {
  const step = createStep({
    ...BLACK_ICE_STEP,
    alerts: ['ice', 'frost'],
    gustMs: 24,
    visibilityM: 150,
  });

  expect(describeAlerts(step, { thresholds: DEFAULT_THRESHOLDS, units })).toEqual(expected);
});

test('ice under snow is named by its grade', () => {
  const step = createStep({ surfaceState: 'snow', iceLevel: 'local', alerts: ['ice'] });

  expect(describeAlerts(step, { thresholds: DEFAULT_THRESHOLDS, units: 'metric' })).toEqual([
    'Local ice',
  ]);
});

test.each([
  ['gust', ['0.9', '1', '60', '60.1']],
  ['newSnow', ['0.09', '0.1', '100', '101']],
  ['surfaceWater', ['0.09', '0.1', '50', '51']],
  ['lowVisibility', ['9', '10', '10000', '10001']],
] as const)('the %s threshold accepts its limits and nothing beyond', (type, texts) => {
  const schema = createQuantitySchema(THRESHOLD_LIMITS[type], 'metric');

  expect(texts.map((text) => schema.safeParse(text).success)).toEqual([false, true, true, false]);
});

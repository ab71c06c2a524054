import { expect, test } from 'vitest';

import { createQuantitySchema, formatQuantityInput, type QuantityLimits } from './quantity-input';

const GUST_LIMITS: QuantityLimits = { quantity: 'speed', min: 1, max: 60 };
const TEMPERATURE_LIMITS: QuantityLimits = { quantity: 'temperature', min: -60, max: 80 };

test('converts imperial input to metric', () => {
  expect(createQuantitySchema(TEMPERATURE_LIMITS, 'imperial').parse('23')).toBe(-5);
});

test('reads blank input as null', () => {
  expect(createQuantitySchema(TEMPERATURE_LIMITS, 'metric').parse('')).toBeNull();
});

test('states the limits in the units of the field', () => {
  const { error } = createQuantitySchema(GUST_LIMITS, 'imperial').safeParse('140');

  expect(error?.issues[0]?.message).toBe('Enter a value from 2.24 to 134.2 mph.');
});

test('accepts a stated limit and keeps it within the metric limits', () => {
  const schema = createQuantitySchema({ quantity: 'water', min: 0.1, max: 50 }, 'imperial');

  expect(schema.parse(formatQuantityInput('water', 50, 'imperial'))).toBe(50);
});

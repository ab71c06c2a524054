import { afterEach, expect, test, vi } from 'vitest';

import { HOUR_MS } from '@/constants/time';
import type { UnitSystem } from '@/utils/units';
import { createObservationValues } from '@test/fake-observation-api';
import { createPlace, LILLEHAMMER, NOW_MS } from '@test/fixtures';

import type { ObservationValues } from './observation';
import {
  convertMeasurementText,
  createObservationInput,
  createObservationSchema,
  EMPTY_OBSERVATION_INPUT,
  getInputErrors,
  shiftObservedAt,
  type ObservationInput,
} from './observation-form';

function parseInput(
  input: Partial<ObservationInput>,
  units: UnitSystem = 'metric',
): ObservationValues {
  const schema = createObservationSchema({ units, viewedPlace: createPlace(LILLEHAMMER) });
  return schema.parse({ ...EMPTY_OBSERVATION_INPUT, surfaceState: 'snow', ...input });
}

afterEach(() => {
  vi.useRealTimers();
});

test('defaults to the viewed place, the current time and no measurements', () => {
  vi.setSystemTime(NOW_MS);

  expect(parseInput({ note: ' \n' })).toEqual(createObservationValues());
});

test('names a missing surface and a missing position', () => {
  const schema = createObservationSchema({ units: 'metric', viewedPlace: null });

  const issues = schema.safeParse(EMPTY_OBSERVATION_INPUT).error?.issues;

  expect(issues).toMatchObject([{ path: ['surfaceState'] }, { path: ['position'] }]);
});

test.each([
  ['-0,5', -0.5],
  ['−2.5', -2.5],
  ['0', 0],
  ['', null],
])('reads the temperature %j as %j', (surfaceTempC, expected) => {
  expect(parseInput({ surfaceTempC }).surfaceTempC).toBe(expected);
});

test('converts imperial input to metric', () => {
  expect(parseInput({ surfaceTempC: '23', snowDepthCm: '5' }, 'imperial')).toMatchObject({
    surfaceTempC: -5,
    snowDepthCm: 12.7,
  });
});

test.each<[Partial<ObservationInput>, string]>([
  [{ surfaceTempC: '-61' }, '−60 to 80 °C'],
  [{ snowDepthCm: '1001' }, '0 to 1000 cm'],
  [{ note: 'a'.repeat(281) }, 'at most 280 characters'],
])('states the limit that input %# exceeds', (input, expected) => {
  expect(() => parseInput(input)).toThrow(expected);
});

test('counts an emoji in the note as one character', () => {
  const note = '🚗'.repeat(280);

  expect(parseInput({ note }).note).toBe(note);
});

test.each(['metric', 'imperial'] as const)(
  'an edit in %s units keeps untouched values exactly',
  (units) => {
    const original = createObservationValues({
      observedAt: '2026-10-01T10:15:42.123456Z',
      surfaceTempC: -3.3333,
      snowDepthCm: 12.3456,
    });
    const input = { ...createObservationInput(original, 'Lillehammer', units), note: 'Bridge' };

    const values = createObservationSchema({ units, viewedPlace: createPlace(), original }).parse(
      input,
    );

    expect(values).toEqual({ ...original, note: 'Bridge' });
  },
);

test('an edit can set one measurement to 0 and clear the other', () => {
  const original = createObservationValues({ surfaceTempC: -3, snowDepthCm: 12 });
  const input = {
    ...createObservationInput(original, 'Lillehammer', 'metric'),
    surfaceTempC: '',
    snowDepthCm: '0',
  };

  const values = createObservationSchema({ units: 'metric', viewedPlace: null, original }).parse(
    input,
  );

  expect(values).toMatchObject({ surfaceTempC: null, snowDepthCm: 0 });
});

test.each([
  ['-5', '23'],
  ['', ''],
  ['-', '-'],
])('converts the typed temperature %j to %j in imperial units', (text, expected) => {
  expect(convertMeasurementText('surfaceTempC', text, { from: 'metric', to: 'imperial' })).toBe(
    expected,
  );
});

test('maps the server’s field errors to the fields that the form has', () => {
  const fieldErrors = { lat: 'Too large.', id: 'Required.', note: 'Too long.' };

  expect(getInputErrors({ status: 422, fieldErrors })).toEqual([
    { name: 'position', message: 'Too large.' },
    { name: 'note', message: 'Too long.' },
  ]);
});

test('a time shifted past the present becomes now', () => {
  const earlier = shiftObservedAt(null, -HOUR_MS, NOW_MS);

  expect(earlier).toBe('2027-01-08T12:00:00.000Z');
  expect(shiftObservedAt(earlier, 2 * HOUR_MS, NOW_MS)).toBeNull();
});

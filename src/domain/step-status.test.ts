import { describe, expect, test } from 'vitest';

import { DAY_MS } from '@/constants/time';
import {
  BLACK_ICE_STEP,
  createHazardPeriod,
  createRun,
  NOW_MS,
  UNKNOWN_STEP,
} from '@test/fixtures';
import {
  createHourlyPeriod,
  createWordingContext,
  fillSteps,
  FROST_PERIOD,
  FROST_STEP,
  SNOW_PERIOD,
} from '@test/wording-fixtures';

import type { ForecastRun } from './forecast';
import { getSlipperyPeriods } from './slippery-periods';
import { getStepStatus, type StepStatus } from './step-status';
import { getStep } from './steps';

/** Black ice on Saturday from 02:00 until 09:00. */
const ICY_RUN = createRun({
  steps: fillSteps(8, 11, BLACK_ICE_STEP),
  hazards: [createHourlyPeriod(26, 33)],
});

function getStatus(run: ForecastRun, index: number, nowMs = NOW_MS): StepStatus {
  const context = createWordingContext(run, { nowMs });
  return getStepStatus(context, getSlipperyPeriods(run), getStep(run, index));
}

describe('a slippery step', () => {
  test('says what, why, from when and until when', () => {
    expect(getStatus(ICY_RUN, 9)).toMatchObject({
      title: 'Ice warning',
      headline: 'Black ice',
      duration: 'Until 09:00',
      explanation: 'Water freezes on the road. Slippery from 02:00 until 09:00.',
      note: 'On an untreated road',
    });
  });

  test('names both days of a period that began the day before', () => {
    const run = createRun({ steps: { 9: BLACK_ICE_STEP }, hazards: [createHourlyPeriod(8, 33)] });

    expect(getStatus(run, 9).explanation).toContain('from Fri 08:00 until Sat 09:00.');
  });

  test('lasts through the frost that follows the ice', () => {
    const run = createRun({
      steps: { 9: BLACK_ICE_STEP, 10: FROST_STEP },
      hazards: [createHazardPeriod(9, 10), createHazardPeriod(10, 11, FROST_PERIOD)],
    });

    expect(getStatus(run, 9).duration).toBe('Until 09:00');
  });

  test.each([
    { name: 'at a step boundary', endHour: 33 },
    { name: 'inside a step', endHour: 31 },
  ])('claims no end where the data stops $name', ({ endHour }) => {
    const run = createRun({
      steps: { ...fillSteps(8, 11, BLACK_ICE_STEP), ...fillSteps(11, 128, UNKNOWN_STEP) },
      hazards: [createHourlyPeriod(26, endHour)],
    });

    expect(getStatus(run, 9)).toMatchObject({
      duration: 'End unknown',
      explanation:
        'Water freezes on the road. Slippery from 02:00 for as far as the forecast goes.',
    });
  });

  test('claims neither a start nor an end for a hazard that fills the run', () => {
    const run = createRun({ everyStep: BLACK_ICE_STEP, hazards: [createHazardPeriod(0, 128)] });

    expect(getStatus(run, 4).explanation).toContain('Slippery for as far as the forecast goes.');
  });

  test('has the times of its step if no period covers its alert', () => {
    const run = createRun({ steps: { 9: FROST_STEP } });

    expect(getStatus(run, 9).explanation).toBe(
      'Damp air freezes on the road. Slippery from 03:00 until 06:00.',
    );
  });

  test.each([
    { values: BLACK_ICE_STEP, expected: 'Black ice and snow' },
    { values: { surfaceState: 'slush', iceLevel: 'local' }, expected: 'Slush and local ice' },
    { values: { surfaceState: 'snow', snowDepthCm: 12 }, expected: 'Snow, 12 cm' },
    { values: { surfaceState: 'slush', snowDepthCm: 12 }, expected: 'Slush, 12 cm' },
  ] as const)('in a snow period has the headline "$expected"', ({ values, expected }) => {
    const run = createRun({
      steps: { 9: values },
      hazards: [createHazardPeriod(9, 10, SNOW_PERIOD)],
    });

    expect(getStatus(run, 9).headline).toBe(expected);
  });

  test('names freezing rain that falls on older ice', () => {
    const run = createRun({
      steps: { 9: { ...BLACK_ICE_STEP, precipType: 'freezingRain' } },
      hazards: [createHazardPeriod(8, 10, { cause: 'wetRoad' })],
    });

    expect(getStatus(run, 9).explanation).toMatch(/^Freezing rain glazes the road/);
  });

  test('shows the road low where the mean is above freezing', () => {
    const run = createRun({ steps: { 9: { ...BLACK_ICE_STEP, surfaceTempC: 1.9 } } });

    expect(getStatus(run, 9).keyField).toBe('surfaceTempMinC');
  });

  test('names every alert', () => {
    const run = createRun({
      steps: { 9: { ...BLACK_ICE_STEP, alerts: ['ice', 'frost'], gustMs: 24, visibilityM: 150 } },
    });

    expect(getStatus(run, 9).title).toBe('Ice and frost · Strong gusts · Low visibility');
  });
});

describe('a safe step', () => {
  test('names the next hazard and its cause', () => {
    expect(getStatus(ICY_RUN, 4)).toMatchObject({
      title: 'No ice or snow',
      headline: 'Dry road',
      duration: 'Until Sat 02:00',
      explanation: 'Next: black ice from Sat 02:00 until 09:00, as water freezes on the road.',
      note: 'Now · untreated road',
    });
  });

  test('names the ice that frost turns into', () => {
    const run = createRun({
      hazards: [createHourlyPeriod(22, 26, FROST_PERIOD), createHourlyPeriod(26, 33)],
    });

    expect(getStatus(run, 4).explanation).toBe(
      'Next: frost, then black ice, from 22:00 until Sat 09:00.',
    );
  });

  test('gives its gust alert no end time', () => {
    const run = createRun({ steps: { 4: { gustMs: 24 } }, hazards: ICY_RUN.hazards });

    expect(getStatus(run, 4)).toMatchObject({ title: 'Strong gusts', duration: undefined });
  });

  test('promises nothing beyond the data', () => {
    const status = getStatus(createRun({ steps: fillSteps(12, 128, UNKNOWN_STEP) }), 4);

    expect(status.explanation).toBe(
      'No ice, frost or snow for as far as the forecast goes, which is Sat 12:00.',
    );
  });

  test('promises nothing across a gap in the data', () => {
    const run = createRun({ steps: { 6: UNKNOWN_STEP }, hazards: ICY_RUN.hazards });

    const status = getStatus(run, 4);

    expect(status.duration).toBeUndefined();
    expect(status.explanation).toBe(
      'The forecast has a gap from 18:00. Next: black ice from Sat 02:00 until 09:00, as water freezes on the road.',
    );
  });
});

describe('the outlook', () => {
  const run = createRun({
    steps: fillSteps(23, 26, BLACK_ICE_STEP),
    hazards: [createHazardPeriod(23, 26), createHazardPeriod(40, 41)],
  });

  test('begins with day 4', () => {
    expect(getStatus(run, 23).title).toBe('Ice warning');
    expect(getStatus(run, 24)).toMatchObject({
      title: 'Ice possible',
      note: 'Outlook · untreated road',
    });
  });

  test('stays an outlook when an old run reaches it', () => {
    expect(getStatus(run, 24, NOW_MS + 2.5 * DAY_MS).title).toBe('Ice possible');
  });

  test('makes the next hazard a possibility', () => {
    expect(getStatus(run, 30).explanation).toMatch(/^Next: possibly black ice from Wed 00:00/);
  });
});

test('a step without data does not look safe', () => {
  expect(getStatus(createRun({ steps: { 127: UNKNOWN_STEP } }), 127)).toMatchObject({
    condition: 'unknown',
    title: 'Road state unknown',
    headline: 'No forecast yet',
  });
});

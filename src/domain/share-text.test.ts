import { BLACK_ICE_STEP, createPlace, createRun, NOW_MS } from '@test/fixtures';
import { expect, test } from 'vitest';

import { DAY_MS } from '@/constants/time';

import { createDefaultSettings } from './settings';
import { createOverviewText, createPlaceText, type ShareContext } from './share-text';

const CONTEXT: ShareContext = {
  nowMs: NOW_MS,
  settings: createDefaultSettings('NO'),
  uses24HourClock: true,
};
const ICY_RUN = createRun({ steps: { 7: BLACK_ICE_STEP } });

test('the overview lists the earliest hazard first, with forecast time, zone and source', () => {
  const entries = [
    { place: createPlace({ name: 'Moss' }), run: null },
    { place: createPlace(), run: ICY_RUN },
  ];
  expect(createOverviewText(entries, CONTEXT).split('\n')).toEqual([
    'Road forecast for the 48 hours from Fri 8 Jan 14:00 (UTC+1)',
    '',
    'Dombås',
    'Black ice from Fri 8 Jan 21:00. Slippery until Sat 9 Jan 00:00. Road low −1.0 °C.',
    'Forecast of Fri 8 Jan 14:00. Times are Europe/Oslo (UTC+1).',
    '',
    'Moss',
    'No forecast. The road’s state is unknown.',
    '',
    'Hazards are for an untreated road. From day 4 the forecast is an outlook.',
    'Source: Open-Meteo, through Rimeline.',
  ]);
});

test('one place has its coordinates and the 16-day summary', () => {
  const text = createPlaceText(createPlace(), ICY_RUN, CONTEXT);
  expect(text).toContain('Road forecast for Dombås (62.0755° N, 9.1278° E)');
  expect(text).toContain('Next 16 days\nBlack ice this evening.');
  expect(text).toMatch(/Forecast of Fri 8 Jan 14:00.*Europe\/Oslo.*untreated road.*Open-Meteo/s);
});

test.each([true, false])('treatment times follow roadCrewTools=%s', (roadCrewTools) => {
  const settings = { ...CONTEXT.settings, roadCrewTools };
  const text = createPlaceText(createPlace(), ICY_RUN, { ...CONTEXT, settings });
  expect(text.includes('Treat by Fri 8 Jan 19:00.')).toBe(roadCrewTools);
});

test('follows the units and the clock style', () => {
  const context = { ...CONTEXT, settings: createDefaultSettings('US'), uses24HourClock: false };
  expect(createPlaceText(createPlace(), ICY_RUN, context)).toMatch(
    /from Fri 8 Jan 9:00 PM\..*Road low 30\.2 °F/,
  );
});

test('an expired run states its age and promises nothing', () => {
  const text = createPlaceText(createPlace(), createRun(), {
    ...CONTEXT,
    nowMs: NOW_MS + 17 * DAY_MS,
  });
  expect(text).toMatch(/Forecast expired\. The road’s state is unknown\..*\(17 days ago\)/s);
  expect(text).not.toContain('No ice');
});

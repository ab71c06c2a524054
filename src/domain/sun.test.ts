import { describe, expect, it } from 'vitest';

import { getLightPhase, getSolarElevationDeg } from './sun';

const TROMSO = { lat: 69.65, lon: 18.96 };
const SYDNEY = { lat: -33.87, lon: 151.21 };

describe('getSolarElevationDeg', () => {
  it('returns 90° minus the latitude at solar noon of an equinox', () => {
    const elevationDeg = getSolarElevationDeg(Date.parse('2027-03-20T12:07:00Z'), {
      lat: 60,
      lon: 0,
    });

    expect(elevationDeg).toBeCloseTo(30, 0);
  });
});

describe('getLightPhase', () => {
  it.each([
    ['Tromsø', '2027-06-21T00:00:00+02:00', 'day', TROMSO],
    ['Tromsø', '2027-12-21T12:00:00+01:00', 'twilight', TROMSO],
    ['Tromsø', '2027-12-21T18:00:00+01:00', 'night', TROMSO],
    ['Sydney', '2027-12-21T12:00:00+11:00', 'day', SYDNEY],
    ['Sydney', '2027-12-21T00:00:00+11:00', 'night', SYDNEY],
  ])('classifies %s at %s as %s', (_name, time, expected, position) => {
    expect(getLightPhase(getSolarElevationDeg(Date.parse(time), position))).toBe(expected);
  });
});

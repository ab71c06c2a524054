import {
  createEpisode,
  createFog,
  createFrost,
  createPrecipitation,
  type Episode,
} from './episodes.ts';
import { findCell, hashPosition, type Position } from './geography.ts';

/** A day's values at noon. The hours between two noons are interpolated. */
export interface AirMass {
  meanTempC: number;
  /** Air temperature minus dew point in the coldest hour. */
  minDewDepressionC: number;
  lowCloudPct: number;
  midCloudPct: number;
  highCloudPct: number;
  windMs: number;
  windDirDeg: number;
  pressureHpa: number;
}

export interface Day extends AirMass {
  episodes: Episode[];
}

const SKIES = {
  clear: { lowCloudPct: 0, midCloudPct: 0, highCloudPct: 4, windMs: 2, pressureHpa: 1031 },
  cirrus: { lowCloudPct: 2, midCloudPct: 6, highCloudPct: 55, windMs: 3, pressureHpa: 1023 },
  cumulus: { lowCloudPct: 40, midCloudPct: 12, highCloudPct: 8, windMs: 5, pressureHpa: 1014 },
  overcast: { lowCloudPct: 88, midCloudPct: 60, highCloudPct: 30, windMs: 4, pressureHpa: 1001 },
};

function createDay(
  sky: keyof typeof SKIES,
  meanTempC: number,
  windDirDeg: number,
  episodes: Episode[] = [],
): Day {
  return { ...SKIES[sky], meanTempC, minDewDepressionC: 4.5, windDirDeg, episodes };
}

/** Also the weather before today and after the last day. */
export const DRY_DAY = createDay('cumulus', 2.5, 230);

/** Each variant leaves no water on the road by 03:00 tomorrow. */
const TODAY_VARIANTS: Day[] = [
  DRY_DAY,
  createDay('cirrus', 1.5, 200),
  createDay('clear', -1, 320, [createFrost(3, 9, -4), createFrost(19, 24, -2.5)]),
  createDay('overcast', -3, 110, [
    createEpisode(3, 24, { airTempC: -3 }),
    createPrecipitation('snow', 9, 17),
    createEpisode(24, 27, { airTempC: -0.5, groundOffsetC: -1, dewDepressionC: 2 }),
  ]),
  createDay('cumulus', 4, 190, [
    createPrecipitation('freezingRain', 6, 9, { airTempC: -1 }),
    createEpisode(13, 21, { dewDepressionC: 7, windMs: 6 }),
  ]),
  createDay('overcast', 5, 210, [
    createPrecipitation('rain', 6, 13),
    createEpisode(16, 23, { dewDepressionC: 7, windMs: 6 }),
  ]),
];

/**
 * From 03:00 to 06:00, 0.3 mm of drizzle falls on a dry road. Ground and dew point are both at
 * −1 °C, so none of it evaporates. The road thaws from 09:00.
 */
const BLACK_ICE_MORNING: Episode[] = [
  createEpisode(9, 10, { airTempC: 1.5, groundOffsetC: -1, dewDepressionC: 1.8 }),
  createPrecipitation('drizzle', 3, 6, { airTempC: 0.5, groundOffsetC: -1.5, dewDepressionC: 1.5 }),
];

const TOMORROW_VARIANTS: Day[] = [
  createDay('cumulus', 3.5, 220, BLACK_ICE_MORNING),
  createDay('overcast', 4.5, 200, [createPrecipitation('rain', 15, 19), ...BLACK_ICE_MORNING]),
  createDay('overcast', 4, 170, [createFog(18, 23), ...BLACK_ICE_MORNING]),
  createDay('overcast', 2, 140, [
    createPrecipitation('snow', 17, 22, { airTempC: -2.5 }),
    ...BLACK_ICE_MORNING,
  ]),
];

/** Days 2 to 4: gusts of 17 m/s on a dry road, then a storm, both from 12:00 to 15:00. */
const WINDY_PERIOD: Day[] = [
  createDay('cumulus', 6, 240, [createEpisode(12, 15, { windMs: 10, gustMs: 17 })]),
  createDay('overcast', 7, 225, [
    createPrecipitation('heavyShowers', 12, 15, { windMs: 14, gustMs: 24, capeJPerKg: 450 }),
  ]),
  createDay('cumulus', 5, 280),
];

const FROST_PERIOD: Day[] = [
  createDay('clear', -2, 340),
  createDay('clear', -7, 380),
  createDay('cirrus', -2, 300, [
    createFrost(1, 9, -4),
    // 0.1 mm on a frozen road leaves moderate ice.
    createPrecipitation('drizzle', 21, 22, { airTempC: 0.3, groundOffsetC: -2.5 }),
  ]),
  createDay('cumulus', 3, 220, [createFog(6, 10)]),
];

const SNOW_PERIOD: Day[] = [
  createDay('cirrus', -2, 150),
  createDay('overcast', -4, 70, [
    createPrecipitation('snow', 6, 18),
    createPrecipitation('heavySnow', 12, 15, { windMs: 8, gustMs: 13 }),
  ]),
  createDay('overcast', 4, 180, [
    createPrecipitation('freezingRain', 2, 5, { airTempC: -1 }),
    createPrecipitation('sleet', 9, 12, { airTempC: 1.8 }),
    createEpisode(14, 30, { airTempC: 6.5 }),
  ]),
  createDay('cumulus', 6, 240),
];

const DRY_PERIOD: Day[] = [
  createDay('cirrus', 2, 270),
  createDay('clear', 0, 310),
  createDay('cumulus', 2, 250),
];

const OUTLOOK_VARIANTS: Day[][] = [
  [...FROST_PERIOD, ...SNOW_PERIOD, ...DRY_PERIOD],
  [...SNOW_PERIOD, ...FROST_PERIOD, ...DRY_PERIOD],
  [...SNOW_PERIOD, ...DRY_PERIOD, ...FROST_PERIOD],
  [...FROST_PERIOD, ...DRY_PERIOD, ...SNOW_PERIOD],
  [...DRY_PERIOD, ...SNOW_PERIOD, ...FROST_PERIOD],
];

function selectVariant<Variant>(variants: Variant[], cell: Position, property: string): Variant[] {
  const index = Math.floor(hashPosition(cell, property) * variants.length);
  return variants.slice(index, index + 1);
}

/** The 16 days from today in the position's grid cell. */
export function buildScenario(position: Position): Day[] {
  const cell = findCell(position);
  const days = [
    ...selectVariant(TODAY_VARIANTS, cell, 'today'),
    ...selectVariant(TOMORROW_VARIANTS, cell, 'tomorrow'),
    ...WINDY_PERIOD,
    ...selectVariant(OUTLOOK_VARIANTS, cell, 'outlook').flat(),
  ];
  return days.map((day, index) => ({
    ...day,
    meanTempC: day.meanTempC + hashPosition(cell, `temperature ${index}`) - 0.5,
    windMs: day.windMs * (0.8 + 0.4 * hashPosition(cell, `wind speed ${index}`)),
    windDirDeg: day.windDirDeg + 50 * (hashPosition(cell, `wind direction ${index}`) - 0.5),
  }));
}

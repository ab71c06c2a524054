/** The quantities that change smoothly from hour to hour. */
export interface Conditions {
  airTempC: number;
  /** Air temperature minus dew point. */
  dewDepressionC: number;
  /** Ground temperature minus air temperature. */
  groundOffsetC: number;
  lowCloudPct: number;
  midCloudPct: number;
  highCloudPct: number;
  windMs: number;
  gustMs: number;
  windDirDeg: number;
  pressureHpa: number;
  visibilityM: number;
  capeJPerKg: number;
}

/** Amounts are per hour. */
export interface Precipitation {
  rainMm: number;
  snowCm: number;
  weatherCode: number;
  typeCode: number;
}

/** Overrides the rows after `startHour`, up to and including `endHour`, of its day. */
export interface Episode {
  startHour: number;
  endHour: number;
  conditions: Partial<Conditions>;
  precipitation?: Precipitation;
}

const OVERCAST = { lowCloudPct: 100, midCloudPct: 85, dewDepressionC: 1.2, groundOffsetC: 0 };

const PRECIPITATION = {
  drizzle: { rainMm: 0.1, snowCm: 0, weatherCode: 51, typeCode: 1, visibilityM: 8000 },
  rain: { rainMm: 0.5, snowCm: 0, weatherCode: 61, typeCode: 1, visibilityM: 7000 },
  heavyShowers: { rainMm: 3.2, snowCm: 0, weatherCode: 82, typeCode: 1, visibilityM: 2400 },
  freezingRain: { rainMm: 0.3, snowCm: 0, weatherCode: 66, typeCode: 3, visibilityM: 5000 },
  sleet: { rainMm: 0.6, snowCm: 0.42, weatherCode: 71, typeCode: 7, visibilityM: 2800 },
  snow: { rainMm: 0, snowCm: 0.35, weatherCode: 73, typeCode: 5, visibilityM: 1800 },
  heavySnow: { rainMm: 0, snowCm: 1.96, weatherCode: 75, typeCode: 5, visibilityM: 350 },
};

export function createEpisode(
  startHour: number,
  endHour: number,
  conditions: Partial<Conditions>,
): Episode {
  return { startHour, endHour, conditions };
}

export function createPrecipitation(
  type: keyof typeof PRECIPITATION,
  startHour: number,
  endHour: number,
  conditions: Partial<Conditions> = {},
): Episode {
  const { visibilityM, ...precipitation } = PRECIPITATION[type];
  return {
    ...createEpisode(startHour, endHour, { ...OVERCAST, visibilityM, ...conditions }),
    precipitation,
  };
}

export function createFog(startHour: number, endHour: number): Episode {
  return createEpisode(startHour, endHour, {
    dewDepressionC: 0,
    groundOffsetC: 0.3,
    lowCloudPct: 100,
    windMs: 0.6,
    gustMs: 1.4,
    visibilityM: 120,
  });
}

/** A clear, calm and humid sky under which the ground cools below the dew point. */
export function createFrost(startHour: number, endHour: number, airTempC: number): Episode {
  return createEpisode(startHour, endHour, {
    airTempC,
    dewDepressionC: 0.2,
    groundOffsetC: -2.2,
    lowCloudPct: 0,
    midCloudPct: 0,
    highCloudPct: 5,
    windMs: 1,
    gustMs: 2.2,
  });
}

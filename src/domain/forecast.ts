import type { components } from '@/services/api/schema';

type Schemas = components['schemas'];

export type CloudType = Schemas['CloudType'];
export type ForecastRun = Schemas['ForecastRun'];
export type ForecastStep = Schemas['ForecastStep'];
export type HazardCause = Schemas['HazardCause'];
export type HazardPeriod = Schemas['HazardPeriod'];
export type HazardType = Schemas['HazardType'];
export type IceLevel = Schemas['IceLevel'];
export type PrecipType = Schemas['PrecipType'];
export type TempTrend = Schemas['TempTrend'];

import type { DiagramVariable } from '@/domain/settings';

import type { ColorScheme } from './theme';

export interface ChartColors {
  /** Each has a contrast of 3:1 on the card, `airFill` and `groundFill`, also under `nightFill`. */
  series: Record<DiagramVariable, string>;
  /** The inside of a snow cover bar, pale so that other bars and the curves show on it. */
  snowCoverFill: string;
  airFill: string;
  groundFill: string;
  nightFill: string;
  gridLine: string;
  selectionFill: string;
}

export const CHART_COLORS: Record<ColorScheme, ChartColors> = {
  light: {
    series: {
      surfaceTempC: '#1A1A1A',
      airTempC: '#CC4408',
      dewPointC: '#00757A',
      dewDeficitC: '#8F5E00',
      surfaceWaterMm: '#2478C2',
      newSnowCm: '#7549B8',
      snowDepthCm: '#8868BD',
      evaporationMm: '#2B7A3B',
      windMs: '#3255A4',
      gustMs: '#3255A4',
      precipMm: '#2478C2',
      humidityPct: '#00757A',
      cloudCoverPct: '#5F6672',
      pressureHpa: '#A63A78',
      visibilityM: '#6B5B45',
    },
    snowCoverFill: '#DCCFF2',
    airFill: '#E8F1FB',
    groundFill: '#F5ECDA',
    nightFill: '#1B2A5513',
    gridLine: '#1A1A1A2E',
    selectionFill: '#FF48B02B',
  },
  dark: {
    series: {
      surfaceTempC: '#F5EFE0',
      airTempC: '#FF9A62',
      dewPointC: '#4FD1C9',
      dewDeficitC: '#F2C14E',
      surfaceWaterMm: '#62A8E5',
      newSnowCm: '#B794F0',
      snowDepthCm: '#9179C2',
      evaporationMm: '#6FCF85',
      windMs: '#8FB0FF',
      gustMs: '#8FB0FF',
      precipMm: '#62A8E5',
      humidityPct: '#4FD1C9',
      cloudCoverPct: '#B3BAC6',
      pressureHpa: '#F08CC4',
      visibilityM: '#CDB99A',
    },
    snowCoverFill: '#3B3154',
    airFill: '#212F3F',
    groundFill: '#302A1F',
    nightFill: '#00000042',
    gridLine: '#F5EFE029',
    selectionFill: '#FF48B033',
  },
};

import type { TempTrend } from '@/domain/forecast';

import type { ColorScheme } from './theme';

/** Wind arrow colors on a card: blue for a cold air mass, red for a warm one. */
export const TEMP_TREND_COLORS: Record<ColorScheme, Record<TempTrend, string>> = {
  light: { cold: '#1F5FD1', neutral: '#6B675C', warm: '#D11F35' },
  dark: { cold: '#62A8E5', neutral: '#A8A292', warm: '#FF6B7A' },
};

/** Compass sector fills, from calm to strong wind. */
export const WIND_SPEED_COLORS: Record<ColorScheme, [calm: string, strong: string]> = {
  light: ['#D5E6F7', '#27478F'],
  dark: ['#27384F', '#9CC9F5'],
};

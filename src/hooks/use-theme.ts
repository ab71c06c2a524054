import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';

const LARGE_FONT_SCALE = 1.3;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): ThemeColors {
  return THEME_COLORS[useAppColorScheme()];
}

/** True at font scales where rows stack their content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

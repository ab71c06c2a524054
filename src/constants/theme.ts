import type { TextStyle } from 'react-native';

import type { RoadCondition } from '@/domain/road-condition';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  page: '#F9F5EB',
  card: '#FFFDF8',
  text: '#1A1A1A',
  secondaryText: '#545149',
  /** Text on a fill of the `text` color. */
  inverseText: '#FFFDF8',
  /** Text on a CONDITION_COLORS fill. */
  conditionText: '#1A1A1A',
  outline: '#1A1A1A',
  controlOutline: '#1A1A1A',
  separator: '#DDD6C5',
  subtleFill: '#EFE9DA',
  switchTrack: '#8F8A7B',
  switchThumb: '#FFFFFF',
  link: '#3255A4',
  accent: '#FF48B0',
  alert: '#E0243A',
  alertOutline: '#FFFFFF',
  errorText: '#B3202F',
  errorFill: '#FBE3E0',
  warningFill: '#FFEFC7',
  infoFill: '#E3EEF8',
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#151513',
  card: '#1F1E1A',
  text: '#F5EFE0',
  secondaryText: '#A8A292',
  inverseText: '#151513',
  outline: '#4D4A40',
  controlOutline: '#757061',
  separator: '#312F28',
  subtleFill: '#2C2A24',
  link: '#62A8E5',
  alert: '#F0384C',
  errorText: '#FF8E98',
  errorFill: '#3A1D1E',
  warningFill: '#382D10',
  infoFill: '#1A2937',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Fills for both schemes. Their contrast is too low for text or thin lines on a light card. */
export const CONDITION_COLORS: Record<RoadCondition, string> = {
  dry: '#00A95C',
  wet: '#62A8E5',
  unknown: '#B4AFA2',
  localIce: '#FF6C2F',
  frost: '#FFB511',
  slush: '#BFA6E8',
  snow: '#9F7BD6',
  moderateIce: '#F15060',
  blackIce: '#F15060',
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { chip: 6, card: 10, pill: 999 } as const;
export const GUTTER = 16;
export const OUTLINE_WIDTH = 1.5;
export const SHADOW_OFFSET = 2;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 800;

export const HEADING_FONT = 'NationalPark-Bold';

export const TYPOGRAPHY = {
  headline: { fontFamily: HEADING_FONT, fontSize: 36, lineHeight: 42 },
  pageTitle: { fontFamily: HEADING_FONT, fontSize: 34, lineHeight: 40 },
  sheetTitle: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 34 },
  section: { fontFamily: HEADING_FONT, fontSize: 22, lineHeight: 27 },
  rowTitle: { fontFamily: HEADING_FONT, fontSize: 18, lineHeight: 23 },
  largeValue: { fontSize: 28, lineHeight: 34, fontWeight: '600', fontVariant: ['tabular-nums'] },
  value: { fontSize: 19, lineHeight: 24, fontWeight: '600', fontVariant: ['tabular-nums'] },
  body: { fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 17 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

import type { ReactNode } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';

import { OVERLAY_COLORS } from '@/constants/overlay-colors';
import { useSettings } from '@/hooks/use-settings';
import { clampValue } from '@/utils/numbers';

export const LABEL_LINE_HEIGHT = 14;

const LABEL_FONT_SIZE = 11;
const AIR_MINUS_SCALE = 1.25;

/** Eight hour labels still fit side by side in 320 points at this scale. */
const MAX_LABEL_SCALE = 1.35;

export function useOverlayLabelScale(): number {
  const { fontScale } = useWindowDimensions();
  const { airMinus } = useSettings();
  return clampValue(fontScale, airMinus ? AIR_MINUS_SCALE : 1, MAX_LABEL_SCALE);
}

/** Text whose size the chart's layout knows in advance. `scale` comes from useOverlayLabelScale. */
export function OverlayLabel({ scale, style, ...props }: TextProps & { scale: number }): ReactNode {
  const textStyle = {
    color: OVERLAY_COLORS.text,
    fontSize: LABEL_FONT_SIZE * scale,
    lineHeight: LABEL_LINE_HEIGHT * scale,
  };
  return <Text allowFontScaling={false} {...props} style={[textStyle, style]} />;
}

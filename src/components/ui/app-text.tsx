import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type TextVariant, type ThemeColors } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

/** Large variants stop scaling at this size, where a word or a signed value still fits 320 points. */
const MAX_SCALED_FONT_SIZE = 46;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize}
      {...props}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);

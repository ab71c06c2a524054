import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { OVERLAY_COLORS } from '@/constants/overlay-colors';

/** Text around the status card stops scaling here, so that the card stays on the first page. */
export const MAX_CHROME_FONT_SCALE = 1.3;

export function SceneText({ style, ...props }: AppTextProps): ReactNode {
  return (
    <AppText
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      {...props}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { color: OVERLAY_COLORS.text } });

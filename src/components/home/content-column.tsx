import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/theme';

/** Returns the width inside a ContentColumn. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
}

/** Adds the gutter and the maximum width inside a full-width part of Home. */
export function ContentColumn({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    width: '100%',
  },
});

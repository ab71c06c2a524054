import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useScreenInsets } from '@/hooks/use-screen-layout';

/** Holds a banner below the list, where it stays visible and moves no row when it appears. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const insets = useScreenInsets('tab');
  return <View style={[styles.bar, { marginBottom: insets.bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    width: '100%',
  },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-theme';

import { AppText } from './app-text';

export function Spinner({ caption }: { caption: string }): ReactNode {
  const colors = useColors();
  useAnnouncement(caption);
  return (
    <View aria-busy style={styles.spinner}>
      <ActivityIndicator color={colors.text} />
      <AppText color="secondaryText" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  caption: { flexShrink: 1 },
});

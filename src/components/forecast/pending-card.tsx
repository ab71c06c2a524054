import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-theme';

/** A skeleton of the status card. Its children take the place of the three values. */
export function PendingCard({
  caption,
  children,
}: PropsWithChildren<{ caption: string }>): ReactNode {
  const colors = useColors();
  useAnnouncement(caption);
  return (
    <Card isPadded={false}>
      <View
        aria-busy
        style={[styles.band, { backgroundColor: colors.subtleFill, borderColor: colors.outline }]}
      >
        <ActivityIndicator color={colors.text} />
        <AppText variant="secondaryStrong" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View style={styles.body}>
        <Skeleton width="55%" height={34} />
        <View style={styles.lines}>
          <Skeleton height={14} />
          <Skeleton width="70%" height={14} />
        </View>
        {children ?? (
          <View style={styles.values}>
            <Skeleton width="31%" height={44} />
            <Skeleton width="31%" height={44} />
            <Skeleton width="31%" height={44} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    borderBottomWidth: OUTLINE_WIDTH,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  caption: { flexShrink: 1 },
  body: { gap: SPACING.md, padding: SPACING.md },
  lines: { gap: 6 },
  values: { flexDirection: 'row', justifyContent: 'space-between' },
});

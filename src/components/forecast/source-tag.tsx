import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import { useColors } from '@/hooks/use-theme';

/** Names the source beside a verdict, so that sample weather is never taken for real weather. */
export function SourceTag({ run }: { run: ForecastRun }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors.subtleFill }]}>
      <AppText aria-label={`Source: ${run.source}`} variant="caption" style={styles.text}>
        {run.source}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: RADIUS.chip, flexShrink: 1, paddingHorizontal: 6, paddingVertical: 1 },
  text: { fontWeight: '600' },
});

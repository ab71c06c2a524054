import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/banner';
import { GUTTER, SPACING } from '@/constants/theme';
import { useServices, useStore } from '@/hooks/use-services';

/** Floats over the app while a change exists in memory only. */
export function SaveFailureBanner(): ReactNode {
  const { failedSaves } = useServices();
  const retries = [...useStore(failedSaves).values()];
  const { top } = useSafeAreaInsets();
  if (retries.length === 0) return null;

  return (
    <View style={[styles.overlay, { top: top + SPACING.sm }]}>
      <Banner
        tone="error"
        icon="error"
        message="Your latest change isn’t saved on this phone. Its storage may be full."
        action={{
          label: 'Save again',
          onPress: () => void Promise.all(retries.map((retry) => retry())),
        }}
        onDismiss={() => failedSaves.updateState(() => new Map())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { left: GUTTER, position: 'absolute', right: GUTTER },
});

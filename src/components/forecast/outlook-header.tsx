import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

/** Precedes the first row of a list that lies in the outlook. */
export function OutlookHeader(): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.header, { backgroundColor: colors.subtleFill }]}>
      <AppText role="heading" variant="label" color="secondaryText">
        Outlook · less certain
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
});

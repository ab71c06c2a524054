import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';

export interface SectionProps extends PropsWithChildren {
  title?: string;
  /** Short text at the end of the title row. */
  caption?: string;
  footer?: string;
}

export function Section({ title, caption, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title ? (
        <View style={styles.header}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {children}
      {footer ? (
        <AppText variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    alignItems: 'baseline',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: SPACING.sm,
  },
  footer: { paddingHorizontal: SPACING.xs },
});

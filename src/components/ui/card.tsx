import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, SHADOW_OFFSET, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  /** False lets rows and header bands reach the outline. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps): ReactNode {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    boxShadow: `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0 ${colors.outline}`,
  };
  return <View {...props} style={[styles.card, colorStyle, isPadded && styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: OUTLINE_WIDTH, overflow: 'hidden' },
  padded: { gap: SPACING.md, padding: SPACING.lg },
});

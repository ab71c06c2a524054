import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, SHADOW_OFFSET } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

const SHADOWED_OUTLINE_WIDTH = OUTLINE_WIDTH + SHADOW_OFFSET;

/** A horizontal slice of a Card, for the cells of a virtualized list, which have no common parent. */
export function CardSegment({
  edge,
  style,
  ...props
}: ViewProps & { edge?: 'top' | 'bottom' }): ReactNode {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.outline };
  return <View {...props} style={[styles.segment, edge && styles[edge], colorStyle, style]} />;
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: OUTLINE_WIDTH, borderRightWidth: SHADOWED_OUTLINE_WIDTH },
  top: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderTopWidth: OUTLINE_WIDTH,
  },
  bottom: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    borderBottomWidth: SHADOWED_OUTLINE_WIDTH,
  },
});

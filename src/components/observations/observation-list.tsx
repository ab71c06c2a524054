import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { ScreenFrame } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useScreenScrollProps, type ScreenKind } from '@/hooks/use-screen-layout';

/** A screen that is one virtualized column of cards. */
export function ObservationList<Item extends { id: string }>({
  kind,
  ...props
}: FlatListProps<Item> & { kind: ScreenKind }): ReactNode {
  const scrollProps = useScreenScrollProps(kind);
  return (
    <ScreenFrame kind={kind}>
      <FlatList
        {...scrollProps}
        {...props}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.column]}
        ListHeaderComponentStyle={styles.column}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.lg } });

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

export const MARKER_COLUMN_WIDTH = 60;

interface TimelineRowProps extends ViewProps {
  /** Drawn over the connector, at the top of the row. */
  marker: ReactNode;
  hasConnector?: boolean;
}

/** A row with a marker column, whose vertical connector joins the rows above and below. */
export function TimelineRow({
  marker,
  hasConnector = true,
  children,
  ...viewProps
}: TimelineRowProps): ReactNode {
  const colors = useColors();
  return (
    <View {...viewProps} style={styles.row}>
      <View style={styles.markerColumn}>
        {hasConnector && (
          <View style={[styles.connector, { backgroundColor: colors.controlOutline }]} />
        )}
        {marker}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  markerColumn: { alignItems: 'center', width: MARKER_COLUMN_WIDTH },
  connector: { bottom: 0, position: 'absolute', top: 0, width: 2 },
  content: { flex: 1, gap: 6 },
});

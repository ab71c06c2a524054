import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { CONDITION_COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { RoadCondition } from '@/domain/road-condition';
import type { Departure } from '@/domain/trip-rating';
import { describeSafestDeparture } from '@/domain/trip-wording';
import { useColors } from '@/hooks/use-theme';

import { useTripWordingContext } from './use-trip-wording-context';

interface RowContentProps {
  condition: RoadCondition;
  title: string;
  detail: string;
}

interface SafestDepartureRowProps {
  safestDeparture: Departure | undefined;
  departureMs: number;
  onSelect: (timeMs: number) => void;
}

function RowContent({ condition, title, detail }: RowContentProps): ReactNode {
  const colors = useColors();
  return (
    <>
      <View style={[styles.iconCircle, { backgroundColor: CONDITION_COLORS[condition] }]}>
        <Icon name="clock" size={18} color={colors.conditionText} />
      </View>
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
    </>
  );
}

/** Names the safest departure and selects it when pressed. */
export function SafestDepartureRow({
  safestDeparture,
  departureMs,
  onSelect,
}: SafestDepartureRowProps): ReactNode {
  const context = useTripWordingContext();
  if (!safestDeparture) {
    return (
      <View accessible style={styles.row}>
        <RowContent
          condition="unknown"
          title="No departure to suggest"
          detail="That needs a forecast for every stop"
        />
      </View>
    );
  }

  const { title, detail } = describeSafestDeparture(safestDeparture, context);
  const isSelected = safestDeparture.timeMs === departureMs;
  return (
    <Touchable
      aria-label={`${title}. ${detail}`}
      aria-selected={isSelected}
      style={styles.row}
      onPress={() => onSelect(safestDeparture.timeMs)}
    >
      <RowContent
        condition={safestDeparture.worstArrival.condition}
        title={title}
        detail={detail}
      />
      <Icon name={isSelected ? 'check' : 'chevronRight'} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  iconCircle: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: 26,
    justifyContent: 'center',
    width: 26,
  },
  texts: { flex: 1 },
});

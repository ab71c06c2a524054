import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { setLegDuration, type TripLeg } from '@/domain/trip';
import { formatDuration } from '@/domain/trip-duration';
import { useColors } from '@/hooks/use-theme';
import type { TripStore } from '@/services/trip-store';

import { LegDurationForm } from './leg-duration-form';
import { openStopPicker } from './open-stop-picker';
import { TimelineRow } from './timeline-row';

interface LegRowProps {
  store: TripStore;
  leg: TripLeg;
  /** The index of a stop added on this leg, or null if the trip is full. */
  insertIndex: number | null;
}

/** The drive between two stops. It expands to the form that edits its duration. */
export function LegRow({ store, leg, insertIndex }: LegRowProps): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const duration = formatDuration(leg.durationMinutes);
  const durationSource = leg.isEdited ? 'edited' : 'estimate';
  const addButton = insertIndex !== null && (
    <Touchable
      aria-label={`Add a stop between ${leg.from.name} and ${leg.to.name}`}
      style={styles.addButton}
      onPress={() => openStopPicker(insertIndex)}
    >
      <View
        style={[
          styles.addCircle,
          { backgroundColor: colors.card, borderColor: colors.controlOutline },
        ]}
      >
        <Icon name="add" size={16} />
      </View>
    </Touchable>
  );

  return (
    <>
      <TimelineRow marker={addButton}>
        <Touchable
          aria-label={`Driving time to ${leg.to.name}: ${duration}, ${durationSource}`}
          aria-expanded={isExpanded}
          style={styles.durationButton}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <View style={[styles.durationChip, { backgroundColor: colors.subtleFill }]}>
            <AppText variant="caption" style={styles.durationText}>
              {`${duration} · ${durationSource}`}
            </AppText>
            <Icon name={isExpanded ? 'chevronUp' : 'edit'} size={14} />
          </View>
        </Touchable>
      </TimelineRow>
      {isExpanded && (
        <LegDurationForm
          key={leg.to.id}
          leg={leg}
          onChange={(minutes) => store.updateTrip((trip) => setLegDuration(trip, leg, minutes))}
          onClose={() => setIsExpanded(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { alignItems: 'center', justifyContent: 'center' },
  addCircle: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: OUTLINE_WIDTH,
    height: 26,
    justifyContent: 'center',
    width: 26,
  },
  durationButton: { alignItems: 'flex-start', justifyContent: 'center', marginBottom: SPACING.sm },
  durationChip: {
    alignItems: 'center',
    borderRadius: 14,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  durationText: { flexShrink: 1 },
});

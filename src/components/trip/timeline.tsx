import { Fragment, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { MAX_STOP_COUNT, type TripLeg } from '@/domain/trip';
import type { Arrival } from '@/domain/trip-rating';
import type { TripStore } from '@/services/trip-store';
import { createTimeFormatter } from '@/utils/time';

import { ArrivalRow } from './arrival-row';
import { LegRow } from './leg-row';

/** Later stops are below the fold, so they render after the first frame. */
const INITIAL_STOP_COUNT = 2;

interface TimelineProps {
  store: TripStore;
  arrivals: readonly Arrival[];
  legs: readonly TripLeg[];
  canAddStop: boolean;
}

function isInForeignZone({ stop, timeMs }: Arrival): boolean {
  return createTimeFormatter(stop.run, true).formatZoneSuffix(timeMs) !== '';
}

export function Timeline({ store, arrivals, legs, canAddStop }: TimelineProps): ReactNode {
  const renderedCount = useDeferredValue(MAX_STOP_COUNT, INITIAL_STOP_COUNT);
  const hasForeignZone = arrivals.some(isInForeignZone);
  return (
    <Card style={styles.card}>
      {arrivals.slice(0, renderedCount).map((arrival, index) => {
        const leg = legs[index];
        return (
          <Fragment key={arrival.stop.id}>
            <ArrivalRow arrival={arrival} isLast={!leg} showsZone={hasForeignZone} />
            {leg && <LegRow store={store} leg={leg} insertIndex={canAddStop ? index + 1 : null} />}
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: SPACING.md } });

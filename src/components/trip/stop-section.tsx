import { sum } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { getLegs, MAX_STOP_COUNT, type TripRoute } from '@/domain/trip';
import { formatDuration } from '@/domain/trip-duration';
import type { Departure } from '@/domain/trip-rating';
import type { TripStore } from '@/services/trip-store';

import { openStopPicker } from './open-stop-picker';
import { StopEditor } from './stop-editor';
import { Timeline } from './timeline';

interface StopSectionProps {
  store: TripStore;
  route: TripRoute;
  departure: Departure;
}

/** The timeline, or the list that reorders and removes its stops. */
export function StopSection({ store, route, departure }: StopSectionProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const legs = getLegs(route);
  const canAddStop = route.stops.length < MAX_STOP_COUNT;
  const totalDuration = formatDuration(sum(legs, (leg) => leg.durationMinutes));

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="section">
            {`${route.stops.length} stops`}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {legs.every((leg) => leg.isEdited) ? totalDuration : `about ${totalDuration}`}
          </AppText>
        </View>
        <Button
          variant="link"
          label={isEditing ? 'Done' : 'Edit'}
          aria-label={isEditing ? 'Done editing stops' : 'Edit stops'}
          onPress={() => setIsEditing(!isEditing)}
        />
      </View>
      {isEditing ? (
        <StopEditor store={store} stops={route.stops} />
      ) : (
        <Timeline store={store} arrivals={departure.arrivals} legs={legs} canAddStop={canAddStop} />
      )}
      <AppText variant="secondary" color="secondaryText" style={styles.note}>
        {`Only the stops are checked, not the road between them. ${
          canAddStop
            ? 'Add the passes and bridges on your way: they freeze first.'
            : `A trip has at most ${MAX_STOP_COUNT} stops. Remove one to add a pass or a bridge.`
        }`}
      </AppText>
      {canAddStop && (
        <Button
          icon="add"
          label="Add a stop at the end"
          onPress={() => openStopPicker(route.stops.length)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -SPACING.sm },
  header: { alignItems: 'center', flexDirection: 'row' },
  titles: {
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  note: { marginVertical: SPACING.md },
});

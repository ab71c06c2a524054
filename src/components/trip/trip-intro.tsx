import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoadThumbnail } from '@/components/scene/road-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { CONDITION_COLORS, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { MAX_STOP_COUNT, removeStop, type TripStop } from '@/domain/trip';
import { useColors } from '@/hooks/use-theme';
import type { TripStore } from '@/services/trip-store';

import { openStopPicker } from './open-stop-picker';

const PICTURED_CONDITIONS = ['wet', 'snow', 'blackIce'] as const;

interface TripIntroProps {
  store: TripStore;
  origin: TripStop | undefined;
}

/** The state with fewer than two stops. */
export function TripIntro({ store, origin }: TripIntroProps): ReactNode {
  const colors = useColors();
  return (
    <>
      <Card isPadded={false}>
        <View style={[styles.pictures, { backgroundColor: colors.outline }]}>
          {PICTURED_CONDITIONS.map((condition) => (
            <View
              key={condition}
              style={[styles.picture, { backgroundColor: CONDITION_COLORS[condition] }]}
            >
              <RoadThumbnail condition={condition} style={styles.thumbnail} />
            </View>
          ))}
        </View>
        <View style={styles.content}>
          <AppText role="heading" variant="sheetTitle">
            {origin ? 'Where to?' : 'When is it safest to leave?'}
          </AppText>
          <AppText color="secondaryText">
            See the road at each stop for the time you get there, and compare every departure in the
            next two days.
          </AppText>
          {origin && (
            <ListGroup>
              <ListRow
                icon="pin"
                title={origin.name}
                subtitle="Start"
                trailing={
                  <IconButton
                    icon="close"
                    label={`Remove ${origin.name}`}
                    isOutlined={false}
                    onPress={() => store.updateTrip((trip) => removeStop(trip, origin.id))}
                  />
                }
              />
            </ListGroup>
          )}
          <Button
            variant="primary"
            icon="add"
            label={origin ? 'Choose the destination' : 'Choose the start'}
            onPress={() => openStopPicker(origin ? 1 : 0)}
          />
        </View>
      </Card>
      <AppText variant="caption" color="secondaryText" style={styles.note}>
        {`Pick up to ${MAX_STOP_COUNT} stops from your places, search or the map. Only the stops are checked, so add the passes and bridges on your way.`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', gap: OUTLINE_WIDTH, paddingBottom: OUTLINE_WIDTH },
  picture: { flex: 1, paddingBottom: SPACING.sm },
  thumbnail: { height: 104 },
  content: { gap: SPACING.md, padding: SPACING.lg },
  note: { paddingHorizontal: SPACING.xs },
});

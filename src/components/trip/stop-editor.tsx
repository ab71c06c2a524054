import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Separator } from '@/components/ui/separator';
import { SPACING } from '@/constants/theme';
import { EMPTY_TRIP, moveStop, removeStop, reverseStops, type TripStop } from '@/domain/trip';
import { useServices } from '@/hooks/use-services';
import { useIsLargeText } from '@/hooks/use-theme';
import type { TripStore } from '@/services/trip-store';

interface StopEditorProps {
  store: TripStore;
  stops: readonly TripStop[];
}

export function StopEditor({ store: { updateTrip }, stops }: StopEditorProps): ReactNode {
  const { confirmAction } = useServices().adapters;
  const isLargeText = useIsLargeText();

  async function clearTrip(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Clear this trip?',
      message: 'Its stops and driving times will be removed.',
      confirmLabel: 'Clear',
    });
    if (isConfirmed) updateTrip(() => EMPTY_TRIP);
  }

  return (
    <Card isPadded={false}>
      {stops.map((stop, index) => (
        <Fragment key={stop.id}>
          <View style={styles.row}>
            <AppText variant="rowTitle" style={isLargeText ? styles.stackedName : styles.name}>
              {`${index + 1}. ${stop.name}`}
            </AppText>
            <IconButton
              icon="arrowUp"
              label={`Move ${stop.name} earlier`}
              isOutlined={false}
              disabled={index === 0}
              onPress={() => updateTrip((trip) => moveStop(trip, stop, index - 1))}
            />
            <IconButton
              icon="arrowDown"
              label={`Move ${stop.name} later`}
              isOutlined={false}
              disabled={index === stops.length - 1}
              onPress={() => updateTrip((trip) => moveStop(trip, stop, index + 1))}
            />
            <IconButton
              icon="delete"
              label={`Remove ${stop.name}`}
              isOutlined={false}
              onPress={() => updateTrip((trip) => removeStop(trip, stop.id))}
            />
          </View>
          <Separator />
        </Fragment>
      ))}
      <View style={styles.actions}>
        <Button
          icon="swap"
          label="Reverse"
          style={styles.action}
          onPress={() => updateTrip(reverseStops)}
        />
        <Button
          variant="destructive"
          label="Clear trip"
          style={styles.action}
          onPress={() => void clearTrip()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
  stackedName: { width: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
  action: { flexGrow: 1 },
});

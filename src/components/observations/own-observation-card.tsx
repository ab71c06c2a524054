import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { describePosition, getObservedLabel } from '@/domain/observation';
import {
  describeRejection,
  isCreation,
  type ListedObservation,
} from '@/domain/queued-observations';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';

import { ObservationCard } from './observation-card';
import { useKnownPlaces } from './use-observation-places';

export function OwnObservationCard({ observation }: { observation: ListedObservation }): ReactNode {
  const { adapters, observationQueue } = useServices();
  const { id, userId, values, entry } = observation;
  const positionName = describePosition(values, useKnownPlaces(), useSettings().units);
  const summary = `${getObservedLabel(values.surfaceState)}, ${positionName}`;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await adapters.confirmAction({
      title: 'Delete this observation?',
      message: `${summary}. It will no longer correct the forecast.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed)
      await observationQueue.submitChange({ id, userId, values, operation: 'delete' });
  }

  return (
    <ObservationCard values={values} title={positionName}>
      <View style={styles.footer}>
        {entry?.rejection && (
          <Banner
            tone="error"
            icon="error"
            message={`Not accepted. ${describeRejection(entry.rejection)}`}
          />
        )}
        {entry && !entry.rejection && (
          <Banner
            tone="info"
            icon="send"
            message={isCreation(entry) ? 'Waiting to send' : 'Change waiting to send'}
          />
        )}
        <View style={styles.actions}>
          <Button
            icon="edit"
            label="Edit"
            aria-label={`Edit ${summary}`}
            style={styles.action}
            onPress={() => router.push({ pathname: '/edit-observation', params: { id } })}
          />
          <Button
            variant="destructive"
            icon="delete"
            label="Delete"
            aria-label={`Delete ${summary}`}
            style={styles.action}
            onPress={() => void confirmDeletion()}
          />
        </View>
      </View>
    </ObservationCard>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, padding: SPACING.md, paddingTop: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});

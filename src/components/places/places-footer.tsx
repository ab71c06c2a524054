import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceCredit } from '@/components/forecast/source-credit';
import { UntreatedRoadNote } from '@/components/forecast/untreated-road-note';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';

import { LocationPrompt } from './location-prompt';

export function PlacesFooter({ oldestRun }: { oldestRun: ForecastRun | undefined }): ReactNode {
  return (
    <View style={styles.footer}>
      {oldestRun && <UntreatedRoadNote />}
      <LocationPrompt />
      <Button
        variant={oldestRun ? 'primary' : 'secondary'}
        icon="trip"
        label="Plan a trip"
        onPress={() => router.push('/trip')}
      />
      {oldestRun && <SourceCredit run={oldestRun} />}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.md, paddingTop: SPACING.sm } });

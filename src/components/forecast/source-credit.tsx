import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { ForecastRun } from '@/domain/forecast';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/utils/time';

const PROVIDER_URL = 'https://open-meteo.com/';

/** The source and age of `run`, and the link that Open-Meteo's CC BY 4.0 licence requires. */
export function SourceCredit({ run }: { run: ForecastRun }): ReactNode {
  const age = formatAge(Date.parse(run.fetchedAt), useNow());
  return (
    <View style={styles.credit}>
      <AppText variant="caption" color="secondaryText" style={styles.source}>
        {`Source: ${run.source} · updated ${age}`}
      </AppText>
      <Button
        role="link"
        variant="link"
        label="Weather data by Open-Meteo.com"
        onPress={() => void openURL(PROVIDER_URL)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { alignItems: 'center' },
  source: { textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openSignIn } from '@/components/account/open-sign-in';
import { RoadThumbnail } from '@/components/scene/road-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen, TabHeader } from '@/components/ui/screen';
import { OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { OBSERVATION_RADIUS_KM } from '@/domain/observation';
import { useSettings } from '@/hooks/use-settings';
import { useColors } from '@/hooks/use-theme';
import { formatQuantity } from '@/utils/units';

import { NearbyReportsLink } from './nearby-reports-link';

const PICTURED_CONDITIONS = ['wet', 'snow', 'blackIce'] as const;

/** The Observe tab without an account. */
export function ObserveIntroduction(): ReactNode {
  const colors = useColors();
  const radius = formatQuantity('distance', OBSERVATION_RADIUS_KM, useSettings().units);
  return (
    <Screen kind="tab">
      <TabHeader title="Observe" />
      <Card isPadded={false}>
        <View style={[styles.pictures, { backgroundColor: colors.outline }]}>
          {PICTURED_CONDITIONS.map((condition) => (
            <RoadThumbnail key={condition} condition={condition} style={styles.picture} />
          ))}
        </View>
        <View style={styles.body}>
          <AppText role="heading" variant="section">
            Sign in to report the road
          </AppText>
          <AppText color="secondaryText">
            A report takes two taps and corrects the forecast at once, for you and everyone within{' '}
            {radius}. Nobody sees who sent it.
          </AppText>
          <Button variant="primary" label="Sign in" style={styles.button} onPress={openSignIn} />
        </View>
      </Card>
      <NearbyReportsLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', gap: OUTLINE_WIDTH, paddingBottom: OUTLINE_WIDTH },
  picture: { aspectRatio: 1, flex: 1 },
  body: { gap: SPACING.sm, padding: SPACING.lg },
  button: { marginTop: SPACING.sm },
});

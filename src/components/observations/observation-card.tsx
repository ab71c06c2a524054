import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoadThumbnail } from '@/components/scene/road-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ConditionBand } from '@/components/ui/condition-band';
import { RADIUS, SPACING } from '@/constants/theme';
import {
  describeMeasurements,
  formatObservedTime,
  getObservedCondition,
  getObservedLabel,
  type ObservationValues,
} from '@/domain/observation';
import { useNow } from '@/hooks/use-now';
import { useSettings } from '@/hooks/use-settings';
import { useIsLargeText } from '@/hooks/use-theme';
import { formatAge } from '@/utils/time';

import { usePositionTimeFormatter } from './use-observation-places';

interface ObservationCardProps extends PropsWithChildren {
  values: ObservationValues;
  /** Says where the observation was made. */
  title: string;
}

/** One observation in a list. Its children are rows at the bottom of the card. */
export function ObservationCard({ values, title, children }: ObservationCardProps): ReactNode {
  const nowMs = useNow();
  const isLargeText = useIsLargeText();
  const time = usePositionTimeFormatter(values);
  const measurements = describeMeasurements(values, useSettings().units);
  const condition = getObservedCondition(values.surfaceState);
  const observedMs = Date.parse(values.observedAt);

  return (
    <Card isPadded={false} testID="observation-card">
      <View accessible>
        <ConditionBand
          condition={condition}
          title={getObservedLabel(values.surfaceState)}
          detail={formatAge(observedMs, nowMs)}
        />
        <View style={styles.body}>
          <View style={styles.row}>
            {!isLargeText && <RoadThumbnail condition={condition} style={styles.picture} />}
            <View style={styles.texts}>
              <AppText variant="rowTitle">{title}</AppText>
              <AppText variant="caption" color="secondaryText">
                {formatObservedTime(observedMs, time)}
              </AppText>
              <View style={styles.measurements}>
                {measurements.map((measurement) => (
                  <AppText key={measurement} variant="secondaryStrong">
                    {measurement}
                  </AppText>
                ))}
              </View>
            </View>
          </View>
          {values.note ? <AppText variant="secondary">“{values.note}”</AppText> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  picture: { borderRadius: RADIUS.chip, height: 60, width: 60 },
  measurements: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
  texts: { flex: 1, gap: SPACING.xxs },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SourceTag } from '@/components/forecast/source-tag';
import { useContentWidth } from '@/components/home/content-column';
import { fitHeadingVariant } from '@/components/home/heading-variant';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ConditionBand } from '@/components/ui/condition-band';
import { Separator } from '@/components/ui/separator';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import type { Departure } from '@/domain/trip-rating';
import { formatDepartureTime, getTripVerdict, isArrivalOutlook } from '@/domain/trip-wording';

import { useTripWordingContext } from './use-trip-wording-context';

interface VerdictCardProps extends PropsWithChildren {
  departure: Departure;
  sourceRun: ForecastRun | undefined;
}

/** Says whether the selected departure is slippery, and where. Its children are its last row. */
export function VerdictCard({ departure, sourceRun, children }: VerdictCardProps): ReactNode {
  const context = useTripWordingContext();
  const { fontScale } = useWindowDimensions();
  const textWidth = (useContentWidth() - 2 * SPACING.md) / fontScale;
  const { title, headline, explanation } = getTripVerdict(departure, context);
  const { condition, alerts } = departure.worstArrival;
  const notePrefix = departure.arrivals.some(isArrivalOutlook) ? 'Outlook, leaving' : 'Leaving';

  return (
    <Card testID="trip-verdict" isPadded={false}>
      <ConditionBand condition={condition} title={title} hasAlert={alerts.length > 0} />
      <View style={styles.texts}>
        <View style={styles.headline}>
          <AppText role="heading" variant={fitHeadingVariant(headline, textWidth)}>
            {headline}
          </AppText>
        </View>
        <AppText variant="secondary" style={styles.explanation}>
          {explanation}
        </AppText>
        <View style={styles.notes}>
          <AppText variant="caption" color="secondaryText">
            {`${notePrefix} ${formatDepartureTime(departure, context)}`}
          </AppText>
          {sourceRun && <SourceTag run={sourceRun} />}
        </View>
      </View>
      <Separator />
      {children}
    </Card>
  );
}

// The minimum heights keep the strip below from moving while it is dragged.
const styles = StyleSheet.create({
  texts: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  headline: { justifyContent: 'center', minHeight: TYPOGRAPHY.headline.lineHeight },
  explanation: { marginTop: SPACING.xxs, minHeight: 2 * TYPOGRAPHY.secondary.lineHeight },
  notes: {
    alignItems: 'center',
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: SPACING.xxs,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AlertTriangle } from '@/components/ui/alert-triangle';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { isOutdated } from '@/domain/auto-update';
import type { ForecastRun } from '@/domain/forecast';
import { getOverviewStatus, getOverviewTreatment } from '@/domain/overview-status';
import type { Place } from '@/domain/place';
import { getPlaceOverview } from '@/domain/place-overview';
import { useSettings } from '@/hooks/use-settings';
import { useColors, useIsLargeText } from '@/hooks/use-theme';
import { useWordingContext } from '@/hooks/use-wording-context';
import { formatAge } from '@/utils/time';
import { formatQuantity, MISSING_VALUE } from '@/utils/units';

const ICON_SIZE = 16;

const MIN_WIDE_WIDTH = 360;

/** A narrow window gets shorter labels, which leave room for the name and the hazard. */
function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_WIDE_WIDTH;
}

function TitleLine({ place, roadLow }: { place: Place; roadLow: string }): ReactNode {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.titleLine, !isLargeText && styles.inline]}>
      <View style={[styles.inline, !isLargeText && styles.fill]}>
        {place.isCurrent && (
          <View collapsable={false} role="img" aria-label="Current position">
            <Icon name="location" size={ICON_SIZE} />
          </View>
        )}
        <AppText
          testID="overview-name"
          variant="rowTitle"
          numberOfLines={2}
          style={styles.shrinking}
        >
          {place.name}
        </AppText>
      </View>
      <AppText
        variant="caption"
        color="secondaryText"
        style={!isLargeText && [styles.roadLow, isNarrow && styles.narrowRoadLow]}
      >
        {isNarrow ? 'low ' : 'road low '}
        <AppText variant="secondaryStrong">{roadLow}</AppText>
      </AppText>
    </View>
  );
}

/** It has the lines of RunSummary, so that a row keeps its height when its run arrives. */
export function MissingRunSummary({
  place,
  isLoading,
}: {
  place: Place;
  isLoading: boolean;
}): ReactNode {
  return (
    <>
      <TitleLine place={place} roadLow={MISSING_VALUE} />
      <View style={styles.inline}>
        {!isLoading && <Icon name="error" size={ICON_SIZE} />}
        <AppText
          variant="secondaryStrong"
          color={isLoading ? 'secondaryText' : 'text'}
          style={styles.shrinking}
        >
          {isLoading ? 'Loading…' : 'Couldn’t load this forecast'}
        </AppText>
      </View>
      <AppText variant="caption" color="secondaryText">
        The road’s state is unknown
      </AppText>
    </>
  );
}

function AgeChip({ age }: { age: string }): ReactNode {
  const isNarrow = useIsNarrow();
  const colors = useColors();
  return (
    <View style={[styles.age, { backgroundColor: colors.warningFill }]}>
      {!isNarrow && <Icon name="clock" size={13} />}
      <AppText variant="caption" aria-label={`Updated ${age}`}>
        {age}
      </AppText>
    </View>
  );
}

interface RunSummaryProps {
  place: Place;
  run: ForecastRun;
  /** True if the latest request failed. The age of `run` is then shown even if it is recent. */
  hasFailed: boolean;
}

export function RunSummary({ place, run, hasFailed }: RunSummaryProps): ReactNode {
  const { roadCrewTools, treatmentLeadHours } = useSettings();
  const context = useWordingContext(run);
  const { nowMs, units } = context;
  const overview = getPlaceOverview(run, nowMs);
  const { kind, headline, detail, missingDataNote } = getOverviewStatus(context, overview);
  const treatment = roadCrewTools
    ? getOverviewTreatment(context, overview, treatmentLeadHours)
    : null;
  const notes = [missingDataNote && `${missingDataNote}.`, ...(treatment?.notes ?? [])].filter(
    Boolean,
  );
  const ageChip = (hasFailed || isOutdated(run.fetchedAt, nowMs)) && (
    <AgeChip age={formatAge(Date.parse(run.fetchedAt), nowMs)} />
  );
  const isSnow = overview.nextHazard?.type === 'snow';

  return (
    <>
      <TitleLine place={place} roadLow={formatQuantity('temperature', overview.roadLowC, units)} />
      <View style={styles.line}>
        <View style={[styles.inline, styles.shrinking]}>
          {kind === 'hazard' && !isSnow && <AlertTriangle size={ICON_SIZE} />}
          {(kind === 'unknown' || isSnow) && (
            <Icon name={isSnow ? 'snow' : 'error'} size={ICON_SIZE} />
          )}
          <AppText variant="secondaryStrong" style={styles.shrinking}>
            {headline}
          </AppText>
        </View>
        {treatment ? (
          <AppText variant="caption" style={styles.strong}>
            {treatment.action}
          </AppText>
        ) : (
          ageChip
        )}
      </View>
      <View style={styles.line}>
        <AppText
          variant="caption"
          color={overview.worseHazard ? 'errorText' : 'secondaryText'}
          style={[styles.shrinking, overview.worseHazard && styles.strong]}
        >
          {detail}
        </AppText>
        {treatment && ageChip}
      </View>
      {notes.length > 0 && <AppText variant="caption">{notes.join(' ')}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the row's actions button.
  titleLine: { paddingRight: SPACING.xxl },
  inline: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  line: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  strong: { fontWeight: '600' },
  roadLow: { minWidth: 112, textAlign: 'right' },
  narrowRoadLow: { minWidth: 80 },
  age: {
    alignItems: 'center',
    borderRadius: RADIUS.chip,
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: 5,
  },
});

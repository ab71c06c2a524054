import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { ForecastStep } from '@/domain/forecast';
import { getRoadTemperatureTerms } from '@/domain/step-variables';
import { useSettings } from '@/hooks/use-settings';
import { useColors, useIsLargeText } from '@/hooks/use-theme';

import { ValueRow } from './value-row';

/** Shows where the road temperature comes from: before correction + pavement correction = road. */
export function RoadTemperatureSum({ step }: { step: ForecastStep }): ReactNode {
  const { units, airMinus } = useSettings();
  const colors = useColors();
  const isStacked = useIsLargeText() || airMinus;
  const terms = getRoadTemperatureTerms(step, units);
  if (terms.length === 0) return null;

  return (
    <View style={[styles.sum, !isStacked && styles.inline, { backgroundColor: colors.subtleFill }]}>
      {terms.map(({ operator, label, value }) =>
        isStacked ? (
          <ValueRow
            key={label}
            label={`${operator} ${label}`.trim()}
            value={value}
            size={airMinus ? 'medium' : 'regular'}
          />
        ) : (
          <Fragment key={label}>
            {operator !== '' && (
              <AppText aria-hidden variant="secondary" color="secondaryText">
                {operator}
              </AppText>
            )}
            <View
              accessible
              aria-label={`${operator} ${label} ${value}`.trim()}
              style={operator !== '=' && styles.shrinking}
            >
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
              <AppText variant="secondaryStrong">{value}</AppText>
            </View>
          </Fragment>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sum: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
  inline: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'space-between',
  },
  shrinking: { flexShrink: 1 },
});

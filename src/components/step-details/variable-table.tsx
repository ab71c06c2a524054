import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { ForecastStep } from '@/domain/forecast';
import { getAirVariables, GROUND_VARIABLES } from '@/domain/step-variables';
import { useSettings } from '@/hooks/use-settings';
import { useColors, useIsLargeText } from '@/hooks/use-theme';

import { ValueRow } from './value-row';

/** The narrowest window, at font scale 1, in which two columns of regular text fit. */
const REGULAR_TEXT_WINDOW_WIDTH = 385;

/** RoadTemperatureSum shows the pavement correction. */
const GROUND_ROWS = GROUND_VARIABLES.filter(({ field }) => field !== 'pavementCorrectionC');

/** The variables of a step under Ground+ and Air+, side by side unless the text is large. */
export function VariableTable({ step }: { step: ForecastStep }): ReactNode {
  const { units, airMinus } = useSettings();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText() || airMinus;
  const size = isStacked || width / fontScale >= REGULAR_TEXT_WINDOW_WIDTH ? 'regular' : 'small';
  const dividerStyle = isStacked ? styles.topDivider : styles.leftDivider;
  const groups = [
    { title: 'Ground+', variables: GROUND_ROWS },
    { title: airMinus ? 'Air-' : 'Air+', variables: getAirVariables(airMinus) },
  ];

  return (
    <View style={!isStacked && styles.columns}>
      {groups.map(({ title, variables }, index) => (
        <View
          key={title}
          style={[
            styles.group,
            !isStacked && styles.column,
            index > 0 && dividerStyle,
            { borderColor: colors.separator },
          ]}
        >
          <AppText variant={airMinus ? 'section' : 'rowTitle'}>{title}</AppText>
          {variables.map(({ field, label, formatValue }) => (
            <ValueRow
              key={field}
              label={label}
              value={formatValue(step, units)}
              size={airMinus ? 'large' : size}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  group: { paddingHorizontal: 10, paddingVertical: SPACING.sm },
  leftDivider: { borderLeftWidth: 1 },
  topDivider: { borderTopWidth: 1 },
});

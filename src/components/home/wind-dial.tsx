import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createWindArrowPath } from '@/components/charts/wind-arrow-path';
import { OUTLINE_WIDTH, THEME_COLORS } from '@/constants/theme';
import { TEMP_TREND_COLORS } from '@/constants/wind-colors';
import type { ForecastStep, TempTrend } from '@/domain/forecast';
import { COMPASS_POINT_NAMES, getCompassPoint } from '@/utils/compass';
import { formatQuantity, type UnitSystem } from '@/utils/units';

import { SceneText } from './scene-text';

export const WIND_DIAL_WIDTH = 56;

const RADIUS = 25;
const MAX_ARROW_LENGTH = 44;
const TREND_DESCRIPTIONS: Record<TempTrend, string> = {
  cold: 'turning colder',
  neutral: 'steady temperature',
  warm: 'turning warmer',
};

/** The wind arrow on a disc that is light in both schemes, as it stands on the sky. Calm is a ring. */
export function WindDial({ step, units }: { step: ForecastStep; units: UnitSystem }): ReactNode {
  const path = createWindArrowPath(step, RADIUS, RADIUS, MAX_ARROW_LENGTH);
  const color = TEMP_TREND_COLORS.light[step.tempTrend];
  const speed = formatQuantity('speed', step.windMs, units);
  const origin =
    path && step.windDirDeg !== null
      ? ` from the ${COMPASS_POINT_NAMES[getCompassPoint(step.windDirDeg)].toLowerCase()}`
      : '';
  return (
    <View
      accessible
      role="img"
      aria-label={`Wind ${speed}${origin}, ${TREND_DESCRIPTIONS[step.tempTrend]}`}
      style={styles.dial}
    >
      <Svg width={2 * RADIUS} height={2 * RADIUS}>
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={RADIUS - OUTLINE_WIDTH / 2}
          fill={THEME_COLORS.light.card}
          stroke={THEME_COLORS.light.outline}
          strokeWidth={OUTLINE_WIDTH}
        />
        {path ? (
          <Path
            testID="wind-arrow"
            d={path}
            fill={color}
            stroke={color}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <Circle cx={RADIUS} cy={RADIUS} r={5} fill="none" stroke={color} strokeWidth={2.5} />
        )}
      </Svg>
      <SceneText variant="caption" style={styles.speed}>
        {speed}
      </SceneText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', minWidth: WIND_DIAL_WIDTH },
  speed: { fontWeight: '600' },
});

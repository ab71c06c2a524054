import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { arc, pointRadial } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { WIND_SPEED_COLORS } from '@/constants/wind-colors';
import type { WindSector } from '@/domain/wind-summary';
import { useAppColorScheme, useColors } from '@/hooks/use-theme';

const CARDINAL_POINTS = ['N', 'E', 'S', 'W'];
const LABEL_SIZE = 20;
const HUB_RADIUS = 6;
const RING_RATIOS = [1 / 3, 2 / 3, 1];

/** A light breeze keeps a pale fill even if it is the strongest wind of the period. */
const MIN_STRONG_SPEED_MS = 6;

const generateSector = arc().cornerRadius(3);

/** A sector's length is its frequency and its shade is its mean speed. The caller lists the values. */
export function WindCompass({
  sectors,
  size,
}: {
  sectors: readonly WindSector[];
  size: number;
}): ReactNode {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const radius = size / 2 - LABEL_SIZE;
  const sectorAngle = (2 * Math.PI) / sectors.length;
  const maxFrequencyPct = max(sectors, (sector) => sector.frequencyPct) ?? 0;
  const maxSpeedMs = max(sectors, (sector) => sector.meanSpeedMs) ?? 0;
  const getRadius = scaleLinear([0, maxFrequencyPct], [HUB_RADIUS, radius]);
  const getFill = scaleLinear(
    [0, Math.max(maxSpeedMs, MIN_STRONG_SPEED_MS)],
    WIND_SPEED_COLORS[colorScheme],
  );

  return (
    <View aria-hidden testID="wind-compass" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        {RING_RATIOS.map((ratio) => (
          <Circle key={ratio} r={radius * ratio} fill="none" stroke={colors.separator} />
        ))}
        {sectors.map(
          ({ point, frequencyPct, meanSpeedMs }, index) =>
            meanSpeedMs !== null && (
              <Path
                key={point}
                d={
                  generateSector({
                    innerRadius: HUB_RADIUS,
                    outerRadius: getRadius(frequencyPct),
                    startAngle: (index - 0.44) * sectorAngle,
                    endAngle: (index + 0.44) * sectorAngle,
                  }) ?? ''
                }
                fill={getFill(meanSpeedMs)}
                stroke={colors.text}
                strokeLinejoin="round"
              />
            ),
        )}
        <Circle r={HUB_RADIUS} fill={colors.card} stroke={colors.text} />
      </Svg>
      {CARDINAL_POINTS.map((point, index) => {
        const offset = (size - LABEL_SIZE) / 2;
        const [x, y] = pointRadial((index * Math.PI) / 2, offset);
        return (
          <View key={point} style={[styles.label, { left: offset + x, top: offset + y }]}>
            <AppText variant="label" maxFontSizeMultiplier={1.25}>
              {point}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    height: LABEL_SIZE,
    justifyContent: 'center',
    position: 'absolute',
    width: LABEL_SIZE,
  },
});

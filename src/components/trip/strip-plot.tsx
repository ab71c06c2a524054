import { groups } from 'd3-array';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createBarsPath } from '@/components/charts/chart-paths';
import { createTrianglePath } from '@/components/ui/alert-triangle';
import { CONDITION_COLORS } from '@/constants/theme';
import type { RoadCondition } from '@/domain/road-condition';
import type { Departure } from '@/domain/trip-rating';
import { useColors } from '@/hooks/use-theme';

const PLOT_HEIGHT = 58;
const BAR_GAP = 1.25;
const MAX_TRIANGLE_SIZE = 9;

/** A worse road has a taller bar, so that color is not the only signal. */
const BAR_HEIGHTS: Record<RoadCondition, number> = {
  dry: 10,
  wet: 15,
  unknown: 24,
  localIce: 26,
  frost: 29,
  slush: 32,
  snow: 36,
  moderateIce: 40,
  blackIce: 44,
};
const ALERT_BAR_HEIGHT = 22;

interface StripPlotProps {
  departures: readonly Departure[];
  safestDeparture: Departure | undefined;
  getX: (timeMs: number) => number;
  width: number;
}

function getBarTop({ worstArrival: { level, condition } }: Departure): number {
  return PLOT_HEIGHT - (level === 'alert' ? ALERT_BAR_HEIGHT : BAR_HEIGHTS[condition]);
}

/** Draws each departure's worst stop as a bar, with a triangle for an alert at any stop. */
export function StripPlot({ departures, safestDeparture, getX, width }: StripPlotProps): ReactNode {
  const colors = useColors();
  const slotWidth = width / departures.length;
  const triangleSize = Math.min(slotWidth, MAX_TRIANGLE_SIZE);
  const trianglesPath = departures
    .filter(({ arrivals }) => arrivals.some(({ alerts }) => alerts.length > 0))
    .map((departure) =>
      createTrianglePath(getX(departure.timeMs), getBarTop(departure) - 6, triangleSize),
    )
    .join('');

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {groups(departures, ({ worstArrival }) => worstArrival.condition).map(
        ([condition, group]) => (
          <Path
            key={condition}
            d={createBarsPath(
              group.map((departure) => ({ x: getX(departure.timeMs), y: getBarTop(departure) })),
              PLOT_HEIGHT,
              // A bar without data is a thin line, so that it does not read as a rating.
              condition === 'unknown' ? 2 : slotWidth - BAR_GAP,
            )}
            fill={CONDITION_COLORS[condition]}
          />
        ),
      )}
      <Path d={trianglesPath} fill={colors.alert} />
      {safestDeparture && (
        <Path
          d={`M${getX(safestDeparture.timeMs)} 0V${getBarTop(safestDeparture)}`}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeDasharray="2 2"
        />
      )}
    </Svg>
  );
}

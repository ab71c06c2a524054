import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useScrubGesture } from '@/components/charts/use-scrub-gesture';
import { useContentWidth } from '@/components/home/content-column';
import { Icon } from '@/components/ui/icon';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import { STRIP_HOUR_COUNT, type Departure } from '@/domain/trip-rating';
import { formatDepartureTime, getTripVerdict } from '@/domain/trip-wording';
import { useColors } from '@/hooks/use-theme';
import { clampValue } from '@/utils/numbers';

import { SafestMarker, StripAxis } from './strip-labels';
import { StripPlot } from './strip-plot';
import { useTripWordingContext } from './use-trip-wording-context';

const HANDLE_WIDTH = 30;
const HANDLE_HEIGHT = 18;

/** Keeps the handle inside the card, and the first bar clear of the iOS back gesture's screen edge. */
const PLOT_INSET = SPACING.md;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DepartureStripProps {
  originRun: ForecastRun | null;
  departures: readonly Departure[];
  /** May lie between two of `departures`, or after the last. */
  selectedDeparture: Departure;
  safestDeparture: Departure | undefined;
  onSelect: (timeMs: number) => void;
}

function SelectionCursor({ x, slotWidth }: { x: number; slotWidth: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.cursor, { transform: [{ translateX: x - HANDLE_WIDTH / 2 }] }]}>
      <View style={[styles.cursorFrame, { borderColor: colors.text, width: slotWidth + 4 }]} />
      <View style={[styles.handle, { backgroundColor: colors.text }]}>
        <Icon name="chevronLeft" size={12} color={colors.inverseText} />
        <Icon name="chevronRight" size={12} color={colors.inverseText} />
      </View>
    </View>
  );
}

/** One bar per hourly departure. A tap or a horizontal drag selects one; a vertical drag scrolls. */
export function DepartureStrip({
  originRun,
  departures,
  selectedDeparture,
  safestDeparture,
  onSelect,
}: DepartureStripProps): ReactNode {
  const context = useTripWordingContext();
  const width = useContentWidth() - 2 * (SPACING.md + OUTLINE_WIDTH + PLOT_INSET);
  const slotWidth = width / departures.length;
  const timesMs = departures.map(({ timeMs }) => timeMs);
  const getX = scaleLinear(
    timesMs,
    timesMs.map((_, index) => (index + 0.5) * slotWidth),
  );
  const selectedMs = selectedDeparture.timeMs;
  const { headline, explanation } = getTripVerdict(selectedDeparture, context);

  function selectDepartureAt({ x }: { x: number }): void {
    const index = Math.floor((x - PLOT_INSET) / slotWidth);
    const timeMs = timesMs[clampValue(index, 0, timesMs.length - 1)];
    if (timeMs !== undefined) onSelect(timeMs);
  }

  function adjustDeparture({ nativeEvent }: AccessibilityActionEvent): void {
    const nextMs =
      nativeEvent.actionName === 'increment'
        ? timesMs.find((timeMs) => timeMs > selectedMs)
        : timesMs.findLast((timeMs) => timeMs < selectedMs);
    if (nextMs !== undefined) onSelect(nextMs);
  }

  const gesture = useScrubGesture('departure', selectDepartureAt);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Departures in the next ${STRIP_HOUR_COUNT} hours`}
        aria-valuetext={`Leave ${formatDepartureTime(selectedDeparture, context)}. ${headline}. ${explanation}`}
        accessibilityActions={ADJUST_ACTIONS}
        collapsable={false}
        style={styles.strip}
        onAccessibilityAction={adjustDeparture}
      >
        <SafestMarker departure={safestDeparture} getX={getX} width={width} />
        <View style={styles.plot}>
          <StripPlot
            departures={departures}
            safestDeparture={safestDeparture}
            getX={getX}
            width={width}
          />
          {getX(selectedMs) <= width && (
            <SelectionCursor x={getX(selectedMs)} slotWidth={slotWidth} />
          )}
        </View>
        <StripAxis originRun={originRun} timesMs={timesMs} getX={getX} width={width} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: PLOT_INSET },
  plot: { paddingBottom: HANDLE_HEIGHT, pointerEvents: 'none' },
  cursor: { alignItems: 'center', bottom: 0, position: 'absolute', top: 0, width: HANDLE_WIDTH },
  cursorFrame: {
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.chip,
    borderTopRightRadius: RADIUS.chip,
    borderWidth: OUTLINE_WIDTH,
    flex: 1,
  },
  handle: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    height: HANDLE_HEIGHT,
    justifyContent: 'center',
    width: HANDLE_WIDTH,
  },
});

import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AlertTriangle } from '@/components/ui/alert-triangle';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import {
  CONDITION_COLORS,
  GUTTER,
  MAX_CONTENT_WIDTH,
  OUTLINE_WIDTH,
  RADIUS,
  SPACING,
} from '@/constants/theme';
import { ALERT_LABELS } from '@/domain/alerts';
import { getDayOverview, getWorstStep } from '@/domain/day-status';
import type { ForecastRun } from '@/domain/forecast';
import { getStepCondition, ROAD_CONDITION_LABELS } from '@/domain/road-condition';
import type { ForecastDay } from '@/domain/steps';
import { useSettings } from '@/hooks/use-settings';
import { useColors } from '@/hooks/use-theme';
import { useTimeFormatter } from '@/hooks/use-time-formatter';
import { clampValue } from '@/utils/numbers';

const CHIP_WIDTH = 54;
const CHIP_GAP = 6;
const MAX_FONT_SCALE = 1.3;

interface DayChipProps {
  run: ForecastRun;
  day: ForecastDay;
  width: number;
  isSelected: boolean;
  onSelect: (day: ForecastDay) => void;
}

function DayChip({ run, day, width, isSelected, onSelect }: DayChipProps): ReactNode {
  const time = useTimeFormatter(run);
  const colors = useColors();
  const { alerts } = getDayOverview(day, useSettings().thresholds);
  const condition = getStepCondition(getWorstStep(day.steps));
  const textProps = {
    color: isSelected ? 'inverseText' : 'text',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  const descriptions = [
    time.formatPattern(day.startMs, 'EEEE d MMMM'),
    ROAD_CONDITION_LABELS[condition],
    ...alerts.map((type) => `${ALERT_LABELS[type]} alert`),
  ];

  return (
    <Touchable
      testID="day-chip"
      aria-label={descriptions.join(', ')}
      aria-selected={isSelected}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.text : colors.card,
          borderColor: colors.controlOutline,
          width,
        },
      ]}
      onPress={() => onSelect(day)}
    >
      <AppText variant="caption" {...textProps}>
        {time.formatPattern(day.startMs, 'EEE')}
      </AppText>
      <View style={styles.date}>
        <AppText variant="secondaryStrong" {...textProps}>
          {time.formatPattern(day.startMs, 'd')}
        </AppText>
        {alerts.length > 0 && <AlertTriangle size={13} />}
      </View>
      <View style={[styles.condition, { backgroundColor: CONDITION_COLORS[condition] }]} />
    </Touchable>
  );
}

interface DayPickerProps {
  run: ForecastRun;
  days: ForecastDay[];
  selectedIndex: number;
  onSelect: (day: ForecastDay) => void;
}

/** One chip per day, with its worst condition and alerts. It keeps the selected chip in view. */
export function DayPicker({ run, days, selectedIndex, onSelect }: DayPickerProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const listRef = useRef<FlatList<ForecastDay>>(null);
  const chipWidth = CHIP_WIDTH * clampValue(fontScale, 1, MAX_FONT_SCALE);
  const itemWidth = chipWidth + CHIP_GAP;
  const visibleCount = Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / itemWidth);
  const firstIndex = Math.max(Math.min(selectedIndex - 2, days.length - visibleCount + 1), 0);
  const [initialIndex] = useState(firstIndex);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: firstIndex, animated: !isMotionReduced });
  }, [firstIndex, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={days}
      extraData={selectedIndex}
      keyExtractor={(day) => String(day.dayNumber)}
      renderItem={({ item, index }) => (
        <DayChip
          run={run}
          day={item}
          width={chipWidth}
          isSelected={index === selectedIndex}
          onSelect={onSelect}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
      initialScrollIndex={initialIndex}
      initialNumToRender={visibleCount + 1}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { paddingLeft: GUTTER, paddingRight: GUTTER - CHIP_GAP },
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: OUTLINE_WIDTH,
    marginRight: CHIP_GAP,
    paddingBottom: 5,
    paddingTop: SPACING.xxs,
  },
  date: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xxs },
  condition: { borderRadius: RADIUS.pill, height: 5, width: '66%' },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ForecastUnavailable } from '@/components/forecast/forecast-unavailable';
import { RunCaption } from '@/components/step-details/run-caption';
import { Button } from '@/components/ui/button';
import { Screen, ScreenFrame } from '@/components/ui/screen';
import { Separator } from '@/components/ui/separator';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import {
  getNearestStepIndex,
  getStepStartMs,
  groupStepsByDay,
  type ForecastDay,
} from '@/domain/steps';
import { useForecast } from '@/hooks/use-forecast';
import { useSelectedStep } from '@/hooks/use-step-selection';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

import { DayPicker } from './day-picker';
import { StepList } from './step-list';
import { createDaySections } from './text-sections';

/**
 * Steps differ in height, and a virtualized list cannot scroll to a row that it has not measured. A
 * jump therefore mounts a new list that begins at the target.
 */
function TextForecast({ run }: { run: ForecastRun }): ReactNode {
  const selectedMs = getStepStartMs(useSelectedStep(run).step);
  const time = useTimeFormatter(run);
  const [list, setList] = useState({ key: 0, startMs: selectedMs });
  const [visibleMs, setVisibleMs] = useState(selectedMs);
  const days = groupStepsByDay(run);
  const firstIndex = getNearestStepIndex(run, list.startMs);
  const earlierDay = days.findLast((day) => day.startIndex < firstIndex);
  const visibleDayIndex = days.findLastIndex((day) => day.startMs <= visibleMs);

  function jumpToDay({ startMs }: ForecastDay): void {
    setList(({ key }) => ({ key: key + 1, startMs }));
    setVisibleMs(startMs);
  }

  return (
    <ScreenFrame kind="pushed">
      <View style={styles.header}>
        <RunCaption run={run} />
        <DayPicker
          run={run}
          days={days}
          selectedIndex={Math.max(visibleDayIndex, 0)}
          onSelect={jumpToDay}
        />
      </View>
      <Separator />
      <StepList
        key={list.key}
        run={run}
        sections={createDaySections(days, firstIndex)}
        header={
          earlierDay && (
            <Button
              variant="link"
              icon="arrowUp"
              label={`Show all of ${time.formatPattern(earlierDay.startMs, 'EEEE')}`}
              onPress={() => jumpToDay(earlierDay)}
            />
          )
        }
        onVisibleDayChange={setVisibleMs}
      />
    </ScreenFrame>
  );
}

export function TextScreen(): ReactNode {
  const { run } = useForecast();
  if (run) return <TextForecast run={run} />;
  return (
    <Screen kind="pushed">
      <ForecastUnavailable />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignSelf: 'center',
    gap: SPACING.sm,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingBottom: SPACING.sm,
    paddingHorizontal: GUTTER,
    width: '100%',
  },
});

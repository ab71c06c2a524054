import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { ForecastRun } from '@/domain/forecast';
import { convertFromWallClock, convertToWallClock } from '@/domain/trip-clock';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-services';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

/** The last of a run's 16 days is this far ahead. */
const MAX_LEAD_TIME_MS = 15 * DAY_MS;

interface DepartureControlProps {
  originRun: ForecastRun | null;
  departureMs: number;
  onSelect: (timeMs: number) => void;
}

/** Sets the departure to any minute of the forecast, on the first stop's clock. */
export function DepartureControl({
  originRun,
  departureMs,
  onSelect,
}: DepartureControlProps): ReactNode {
  const { DateTimeField } = useServices().adapters;
  const nowMs = useNow();
  const zoneSuffix = useTimeFormatter(originRun).formatZoneSuffix(departureMs);
  const getPickerDate = (timeMs: number): Date =>
    convertToWallClock(originRun, timeMs - (timeMs % MINUTE_MS));

  return (
    <>
      <AppText role="heading" variant="label" color="secondaryText">
        {zoneSuffix ? `Departure ·${zoneSuffix}` : 'Departure'}
      </AppText>
      <View style={styles.row}>
        <DateTimeField
          label="Departure"
          value={getPickerDate(departureMs)}
          minimumDate={getPickerDate(nowMs)}
          maximumDate={getPickerDate(nowMs + MAX_LEAD_TIME_MS)}
          onChange={(value) => onSelect(convertFromWallClock(originRun, value))}
        />
        <Button
          label="Now"
          aria-label="Leave now"
          aria-selected={departureMs === nowMs}
          variant={departureMs === nowMs ? 'primary' : 'secondary'}
          onPress={() => onSelect(nowMs)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
  },
});

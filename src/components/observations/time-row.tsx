import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { formatObservedTime } from '@/domain/observation';
import { MAX_OBSERVATION_AGE_MS, shiftObservedAt } from '@/domain/observation-form';
import type { Position } from '@/domain/position';
import { useNow } from '@/hooks/use-now';
import { useColors, useIsLargeText } from '@/hooks/use-theme';
import { formatAge } from '@/utils/time';

import type { ObservationControl } from './use-observation-form';
import { usePositionTimeFormatter } from './use-observation-places';

const INCREMENTS = [
  { label: '5 min', spokenLabel: '5 minutes', durationMs: 5 * MINUTE_MS },
  { label: '1 h', spokenLabel: '1 hour', durationMs: HOUR_MS },
  { label: '1 day', spokenLabel: '1 day', durationMs: DAY_MS },
];

const DIRECTIONS = [
  { factor: -1, sign: '−', adverb: 'earlier' },
  { factor: 1, sign: '+', adverb: 'later' },
];

interface TimeRowProps {
  control: ObservationControl;
  position: Position | null;
}

/** Shows when the road was seen. It expands to step buttons, which work with gloves, unlike a picker wheel. */
export function TimeRow({ control, position }: TimeRowProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const nowMs = useNow();
  const time = usePositionTimeFormatter(position);
  const [isExpanded, setIsExpanded] = useState(false);
  const { value, onChange } = useController({ control, name: 'observedAt' }).field;
  const isNow = value === null;
  const timeMs = isNow ? nowMs : Date.parse(value);
  const title = isNow ? 'Now' : `Seen ${formatAge(timeMs, nowMs)}`;
  const subtitle = formatObservedTime(timeMs, time);

  return (
    <View>
      <ListRow
        icon="clock"
        title={title}
        subtitle={subtitle}
        aria-label={`Time: ${title}, ${subtitle}`}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevronUp' : 'chevronDown'}
            size={18}
            color={colors.secondaryText}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.buttons}>
          {DIRECTIONS.map(({ factor, sign, adverb }) => (
            <View key={factor} style={isLargeText ? styles.column : styles.row}>
              {INCREMENTS.map(({ label, spokenLabel, durationMs }) => (
                <Button
                  key={label}
                  label={`${sign}${label}`}
                  aria-label={`${spokenLabel} ${adverb}`}
                  aria-valuetext={subtitle}
                  disabled={
                    factor > 0 ? isNow : nowMs - timeMs + durationMs >= MAX_OBSERVATION_AGE_MS
                  }
                  style={[styles.button, !isLargeText && styles.equalWidth]}
                  onPress={() => onChange(shiftObservedAt(value, factor * durationMs, nowMs))}
                />
              ))}
            </View>
          ))}
          <Button
            label="Set to now"
            disabled={isNow}
            style={styles.button}
            onPress={() => onChange(null)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  row: { flexDirection: 'row', gap: 6, width: '100%' },
  column: { flexBasis: '45%', flexGrow: 1, gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  equalWidth: { flexBasis: 0 },
});

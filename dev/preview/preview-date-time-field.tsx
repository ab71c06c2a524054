import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import type { DateTimeFieldProps } from '@/components/trip/native-date-time-field';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

const INPUT_PATTERN = "yyyy-MM-dd'T'HH:mm";

/** The browser's stand-in for the native date and time picker. */
export function PreviewDateTimeField({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="datetime-local"
      aria-label={`${label} date and time`}
      value={format(value, INPUT_PATTERN)}
      min={format(minimumDate, INPUT_PATTERN)}
      max={format(maximumDate, INPUT_PATTERN)}
      style={{
        background: colors.subtleFill,
        border: 0,
        borderRadius: RADIUS.card,
        color: colors.text,
        font: '600 14px Arial, sans-serif',
        flexGrow: 1,
        width: 0,
        height: MIN_TOUCH_SIZE,
        padding: `0 ${SPACING.sm}px`,
      }}
      onChange={({ target }) => {
        if (target.value) onChange(new Date(target.value));
      }}
    />
  );
}

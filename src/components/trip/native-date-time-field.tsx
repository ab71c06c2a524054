import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { use, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { useAppColorScheme } from '@/hooks/use-theme';
import { Uses24HourClockContext, useTimeFormatter } from '@/hooks/use-time-formatter';

export interface DateTimeFieldProps {
  /** Read by screen readers. */
  label: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
}

/** Android has one dialog for the date and another for the time. */
function DialogButtons({ label, onChange, ...dateProps }: DateTimeFieldProps): ReactNode {
  const [dialogMode, setDialogMode] = useState<'date' | 'time' | null>(null);
  const colorScheme = useAppColorScheme();
  const uses24HourClock = use(Uses24HourClockContext);
  const time = useTimeFormatter(null);
  const valueMs = dateProps.value.getTime();
  const buttons = [
    { mode: 'date', text: time.formatDate(valueMs) },
    { mode: 'time', text: time.formatClock(valueMs) },
  ] as const;

  return (
    <View style={styles.buttons}>
      {buttons.map(({ mode, text }) => (
        <Button
          key={mode}
          label={text}
          aria-label={`${label} ${mode}, ${text}`}
          style={styles.button}
          onPress={() => setDialogMode(mode)}
        />
      ))}
      {dialogMode && (
        <DateTimePicker
          {...dateProps}
          mode={dialogMode}
          is24Hour={uses24HourClock}
          themeVariant={colorScheme}
          onDismiss={() => setDialogMode(null)}
          onValueChange={(_, value) => {
            setDialogMode(null);
            onChange(value);
          }}
        />
      )}
    </View>
  );
}

/** The platform's own date and time picker. */
export function NativeDateTimeField(props: DateTimeFieldProps): ReactNode {
  const colorScheme = useAppColorScheme();
  if (Platform.OS === 'android') return <DialogButtons {...props} />;
  return (
    <DateTimePicker
      mode="datetime"
      display="compact"
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      themeVariant={colorScheme}
      onValueChange={(_, value) => props.onChange(value)}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: 6 },
  button: { paddingHorizontal: SPACING.md },
});

import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { OVERLAY_DAY_OPTIONS } from '@/domain/step-selection';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { useStepActions } from '@/hooks/use-step-selection';

const INTERVAL_OPTIONS = [
  { value: null, label: 'Follow step mode' },
  ...OVERLAY_DAY_OPTIONS.map((value) => ({ value, label: `${value} days` })),
];

export function IntervalSettings(): ReactNode {
  const { overlayDays } = useSettings();
  const updateSettings = useUpdateSettings();
  const { setOverlayDays } = useStepActions();

  return (
    <ListGroup
      title="Default interval"
      footer="The span of the small diagram and its summary on the Forecast tab. Following the step mode, it is 24 hours for 3-hour steps and 4 days for 24-hour steps."
    >
      {INTERVAL_OPTIONS.map(({ value, label }) => (
        <ListRow
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={value === overlayDays}
          title={label}
          trailing={value === overlayDays ? <Icon name="check" /> : null}
          onPress={() => {
            updateSettings({ overlayDays: value });
            setOverlayDays(value);
          }}
        />
      ))}
    </ListGroup>
  );
}

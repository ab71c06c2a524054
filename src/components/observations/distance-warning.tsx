import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Banner } from '@/components/ui/banner';
import { getDistanceKm } from '@/domain/position';
import { useForecast } from '@/hooks/use-forecast';
import { useServices, useStore } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { formatQuantity } from '@/utils/units';

import type { ObservationControl } from './use-observation-form';

const WARNING_DISTANCE_KM = 1;

/** Renders nothing unless the phone is known to be far from the form's position. */
export function DistanceWarning({ control }: { control: ObservationControl }): ReactNode {
  const { phonePosition } = useStore(useServices().location);
  const { units } = useSettings();
  const { place } = useForecast();
  const { value, onChange } = useController({ control, name: 'position' }).field;
  const position = value ?? place;
  if (!phonePosition || !position) return null;
  const distanceKm = getDistanceKm(phonePosition, position);
  if (distanceKm <= WARNING_DISTANCE_KM) return null;

  return (
    <Banner
      tone="warning"
      icon="location"
      message={`This report is ${formatQuantity('distance', distanceKm, units)} from you.`}
      action={{
        label: 'Use my position',
        onPress: () => onChange({ ...phonePosition, name: 'My position' }),
      }}
    />
  );
}

import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import type { FormPosition } from '@/domain/observation-form';
import { getDistanceKm } from '@/domain/position';
import { useServices, useStore } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { formatQuantity } from '@/utils/units';

const WARNING_DISTANCE_KM = 1;

interface DistanceWarningProps {
  place: FormPosition;
  onChangePosition: (position: FormPosition) => void;
}

/** Renders nothing unless the phone is known to be far from `place`. */
export function DistanceWarning({ place, onChangePosition }: DistanceWarningProps): ReactNode {
  const { phonePosition } = useStore(useServices().location);
  const { units } = useSettings();
  if (!phonePosition) return null;
  const distanceKm = getDistanceKm(phonePosition, place);
  if (distanceKm <= WARNING_DISTANCE_KM) return null;

  return (
    <Banner
      tone="warning"
      icon="location"
      message={`This report is for ${place.name}, ${formatQuantity('distance', distanceKm, units)} from you.`}
      action={{
        label: 'Use my position',
        onPress: () => onChangePosition({ ...phonePosition, name: 'My position' }),
      }}
    />
  );
}

import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';

/** Belongs on every screen that names a road hazard. */
export function UntreatedRoadNote(): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText">
      Hazards are for an untreated road. From day 4 the forecast is an outlook.
    </AppText>
  );
}

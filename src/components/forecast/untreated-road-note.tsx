import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { UNTREATED_ROAD_NOTE } from '@/constants/notices';

/** Belongs on every screen that names a road hazard. */
export function UntreatedRoadNote(): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText">
      {UNTREATED_ROAD_NOTE}
    </AppText>
  );
}

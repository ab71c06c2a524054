import type { ReactNode } from 'react';

import { LazyTab } from '@/components/app/lazy-tab';
import { ObserveScreen } from '@/components/observations/observe-screen';

export default function ObserveRoute(): ReactNode {
  return (
    <LazyTab>
      <ObserveScreen />
    </LazyTab>
  );
}

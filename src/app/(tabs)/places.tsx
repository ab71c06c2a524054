import type { ReactNode } from 'react';

import { LazyTab } from '@/components/app/lazy-tab';
import { PlacesScreen } from '@/components/places/places-screen';

export default function PlacesRoute(): ReactNode {
  return (
    <LazyTab>
      <PlacesScreen />
    </LazyTab>
  );
}

import type { ReactNode } from 'react';

import { LazyTab } from '@/components/app/lazy-tab';
import { PlacesScreen } from '@/components/places/places-screen';
import { RunPreloader } from '@/components/places/run-preloader';

export default function PlacesRoute(): ReactNode {
  return (
    <>
      <RunPreloader />
      <LazyTab>
        <PlacesScreen />
      </LazyTab>
    </>
  );
}

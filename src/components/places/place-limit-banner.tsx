import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { MAX_SAVED_PLACE_COUNT } from '@/domain/saved-places';

export function PlaceLimitBanner({ wasRefused = false }: { wasRefused?: boolean }): ReactNode {
  const limit = `You’ve reached the limit of ${MAX_SAVED_PLACE_COUNT} saved places. Delete a place to add another.`;
  return (
    <Banner
      tone={wasRefused ? 'error' : 'warning'}
      icon="error"
      message={wasRefused ? `Not saved. ${limit}` : limit}
    />
  );
}

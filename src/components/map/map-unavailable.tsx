import type { PropsWithChildren, ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { MapFailure } from '@/services/platform-adapters';

interface MapUnavailableProps extends PropsWithChildren {
  failure: MapFailure;
  onRetry: () => void;
  onSearch: () => void;
}

/** Says why there is no map. Its children offer another way to give a position. */
export function MapUnavailable({
  failure,
  onRetry,
  onSearch,
  children,
}: MapUnavailableProps): ReactNode {
  return (
    <Screen kind="pushed">
      {failure === 'noToken' ? (
        <Banner
          tone="info"
          icon="map"
          message="The map isn’t set up in this version of Rimeline. Coordinates, search and saved places still work."
        />
      ) : (
        <Banner
          tone="warning"
          icon="map"
          message="Couldn’t load the map. Check your connection, or enter coordinates."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {children}
      <Button icon="search" label="Search by name" onPress={onSearch} />
    </Screen>
  );
}

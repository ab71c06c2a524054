import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { PickedPlace } from '@/domain/place';
import { formatPosition } from '@/domain/position';
import { useServices, useStore } from '@/hooks/use-services';
import { containsText } from '@/utils/text';

interface SavedPlaceListProps {
  query?: string;
  onSelect: (place: PickedPlace) => void;
}

/** The saved places whose name contains `query`, in alphabetical order. */
export function SavedPlaceList({ query = '', onSelect }: SavedPlaceListProps): ReactNode {
  const places = useStore(useServices().savedPlaces)
    .places.filter((place) => containsText(place.name, query))
    .sort((a, b) => a.name.localeCompare(b.name));
  if (places.length === 0) return null;
  return (
    <ListGroup title="Saved places">
      {places.map(({ id, name, lat, lon }) => (
        <ListRow
          key={id}
          icon="pin"
          title={name}
          aria-label={name}
          subtitle={formatPosition({ lat, lon })}
          onPress={() => onSelect({ id, name, lat, lon })}
        />
      ))}
    </ListGroup>
  );
}

import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { MessageCard } from '@/components/ui/message-card';
import { Spinner } from '@/components/ui/spinner';
import type { PickedPlace } from '@/domain/place';
import { findPlaceAt } from '@/domain/saved-places';
import { useIsOffline } from '@/hooks/use-connection';
import { usePlaceSearch } from '@/hooks/use-place-search';
import { useServices, useStore } from '@/hooks/use-services';
import { describeError } from '@/services/api/api-error';

import { SavedPlaceList } from './saved-place-list';

interface SearchResultsProps {
  query: string;
  /** False disables the results that are not saved places. */
  canSelectNewPlace?: boolean;
  onSelect: (place: PickedPlace) => void;
  onOpenMap: () => void;
}

function SearchFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const isOffline = useIsOffline();
  return (
    <MessageCard
      icon={isOffline ? 'offline' : 'error'}
      title={isOffline ? 'You’re offline' : 'Couldn’t search'}
      message={
        isOffline
          ? 'Search needs a connection. Your saved places still work.'
          : describeError(error)
      }
    >
      <Button variant="primary" icon="refresh" label="Retry search" onPress={onRetry} />
    </MessageCard>
  );
}

function GazetteerResults({
  query,
  canSelectNewPlace = true,
  onSelect,
  onOpenMap,
}: SearchResultsProps): ReactNode {
  const { places } = useStore(useServices().savedPlaces);
  const { results, isSearching, error, retrySearch } = usePlaceSearch(query);

  if (error) return <SearchFailure error={error} onRetry={retrySearch} />;
  if (results.length === 0 && isSearching) return <Spinner caption="Searching…" />;
  if (results.length === 0) {
    return (
      <MessageCard
        icon="search"
        title="No places found"
        message="Check the spelling or try a nearby town. For a pass, a bridge or a street, use the map."
      >
        <Button icon="map" label="Choose on the map" onPress={onOpenMap} />
      </MessageCard>
    );
  }
  return (
    <ListGroup
      title="Results"
      caption={isSearching ? 'Searching…' : undefined}
      footer="Place names from GeoNames."
    >
      {results.map(({ name, lat, lon, description }) => {
        const savedPlace = findPlaceAt(places, { lat, lon });
        return (
          <ListRow
            key={`${name} ${lat} ${lon}`}
            testID="search-result"
            title={name}
            subtitle={description}
            disabled={!savedPlace && !canSelectNewPlace}
            trailing={
              savedPlace && (
                <AppText variant="label" color="secondaryText">
                  Saved
                </AppText>
              )
            }
            onPress={() => onSelect(savedPlace ?? { name, lat, lon })}
          />
        );
      })}
    </ListGroup>
  );
}

/** The saved places that match `query`, which need no connection, and the gazetteer's matches. */
export function SearchResults({ onSelect, ...props }: SearchResultsProps): ReactNode {
  function selectPlace({ id, name, lat, lon }: PickedPlace): void {
    Keyboard.dismiss();
    onSelect({ id, name, lat, lon });
  }
  return (
    <>
      <SavedPlaceList query={props.query} onSelect={selectPlace} />
      <GazetteerResults {...props} onSelect={selectPlace} />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { MapPicker } from '@/components/map/map-picker';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import type { PickedPlace } from '@/domain/place';
import { getDistanceKm } from '@/domain/position';
import { parseSearchQuery } from '@/domain/search-query';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useServices } from '@/hooks/use-services';
import { useColors } from '@/hooks/use-theme';
import type { AppServices } from '@/services/app-services';
import { checkLocationPermission, getPhonePosition } from '@/services/location';
import { namePosition } from '@/services/place-queries';

import { LocationBanner } from './location-banner';
import { SavedPlaceList } from './saved-place-list';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';

/** Within this distance the current place's name and stored run apply, also offline. */
const CURRENT_PLACE_DISTANCE_KM = 0.5;

interface PlacePickerProps {
  onSelect: (place: PickedPlace) => void;
}

/** Resolves to null if location is denied. */
async function pickPhonePosition(services: AppServices): Promise<PickedPlace | null> {
  if (!(await checkLocationPermission(true))) return null;
  const position = await getPhonePosition({ isPrecise: false });
  const { currentPlace } = services.placeSelection.getState();
  return currentPlace && getDistanceKm(currentPlace, position) <= CURRENT_PLACE_DISTANCE_KM
    ? { ...position, id: currentPlace.id, name: currentPlace.name }
    : namePosition(services, position);
}

function PositionSources({
  onSelect,
  onOpenMap,
}: PlacePickerProps & { onOpenMap: () => void }): ReactNode {
  const services = useServices();
  const colors = useColors();
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: () => pickPhonePosition(services),
  });

  function selectPhonePosition(): void {
    mutate(undefined, {
      onSuccess: (place) => {
        if (place) onSelect(place);
      },
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="location"
          title="Current position"
          aria-label="Current position"
          aria-busy={isPending}
          trailing={isPending ? <ActivityIndicator color={colors.text} /> : undefined}
          onPress={selectPhonePosition}
        />
        <ListRow
          icon="map"
          title="Choose on the map"
          aria-label="Choose on the map"
          onPress={onOpenMap}
        />
      </ListGroup>
      {(isError || data === null) && <LocationBanner status={isError ? 'failed' : 'denied'} />}
    </>
  );
}

/** The content of a pushed screen that picks a position by search, list or map. It saves nothing. */
export function PlacePicker({ onSelect }: PlacePickerProps): ReactNode {
  const [text, setText] = useState('');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { query } = parseSearchQuery(text);
  const openMap = (): void => setIsMapOpen(true);
  const closeMap = (): void => setIsMapOpen(false);
  useAndroidBack(isMapOpen, closeMap);

  if (isMapOpen) {
    return <MapPicker confirmLabel="Use this spot" onConfirm={onSelect} onSearch={closeMap} />;
  }
  return (
    <Screen kind="pushed">
      <SearchField text={text} onChangeText={setText} />
      {query === null ? (
        <>
          <PositionSources onSelect={onSelect} onOpenMap={openMap} />
          <SavedPlaceList onSelect={onSelect} />
        </>
      ) : (
        <SearchResults query={query} onSelect={onSelect} onOpenMap={openMap} />
      )}
    </Screen>
  );
}

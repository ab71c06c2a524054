import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { TabHeader } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { parseSearchQuery } from '@/domain/search-query';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useIsAtPlaceLimit, useOpenPlace } from '@/hooks/use-open-place';

import { PlaceLimitBanner } from './place-limit-banner';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';

/** With more places, "Plan a trip" below the list is off screen, so the header offers it too. */
const MAX_SHORT_LIST_LENGTH = 4;

/** The window width, at font scale 1, that fits the title, two icon buttons and a labelled one. */
const MIN_FULL_HEADER_WIDTH = 350;

interface PlacesHeaderProps {
  searchText: string;
  placeCount: number;
  isUpdating: boolean;
  onChangeSearchText: (text: string) => void;
  onShare: () => void;
}

function openMap(): void {
  router.push('/map');
}

function PlaceSearch({ query, onClose }: { query: string; onClose: () => void }): ReactNode {
  const openPlace = useOpenPlace();
  const isAtLimit = useIsAtPlaceLimit();
  return (
    <>
      {isAtLimit && <PlaceLimitBanner />}
      <SearchResults
        query={query}
        canSelectNewPlace={!isAtLimit}
        onSelect={(place) => {
          if (openPlace(place)) onClose();
        }}
        onOpenMap={() => {
          onClose();
          openMap();
        }}
      />
    </>
  );
}

/** Everything above the overview's rows. During a search it also holds the results. */
export function PlacesHeader({
  searchText,
  placeCount,
  isUpdating,
  onChangeSearchText,
  onShare,
}: PlacesHeaderProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { query } = parseSearchQuery(searchText);
  const hasTripButton = placeCount > MAX_SHORT_LIST_LENGTH;
  useAndroidBack(searchText !== '', () => onChangeSearchText(''));
  return (
    <View style={styles.header}>
      <TabHeader title="Places">
        {placeCount > 0 && <IconButton icon="share" label="Share overview" onPress={onShare} />}
        {hasTripButton && (
          <IconButton icon="trip" label="Trip" onPress={() => router.push('/trip')} />
        )}
        {hasTripButton && width / fontScale < MIN_FULL_HEADER_WIDTH ? (
          <IconButton icon="map" label="Map" onPress={openMap} />
        ) : (
          <Button icon="map" label="Map" onPress={openMap} />
        )}
      </TabHeader>
      <SearchField text={searchText} onChangeText={onChangeSearchText} />
      {query !== null && <PlaceSearch query={query} onClose={() => onChangeSearchText('')} />}
      {query === null && placeCount > 0 && (
        <Section
          title="Next 48 hours"
          caption={isUpdating ? 'Updating…' : 'Earliest hazard first'}
        />
      )}
      {query === null && placeCount === 0 && (
        <MessageCard
          icon="pin"
          title="No places yet"
          message="Search for a town, or drop a pin on a bridge or a pass. Each place shows its next ice, frost or snow here."
        >
          <Button variant="primary" icon="map" label="Choose on the map" onPress={openMap} />
        </MessageCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.sm } });

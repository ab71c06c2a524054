import { least } from 'd3-array';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { RefreshControl, SectionList } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ScreenFrame } from '@/components/ui/screen';
import { getOverviewAxis } from '@/domain/overview-axis';
import { parseSearchQuery } from '@/domain/search-query';
import { createOverviewText } from '@/domain/share-text';
import { useNow } from '@/hooks/use-now';
import { useScreenScrollProps } from '@/hooks/use-screen-layout';
import { useServices } from '@/hooks/use-services';
import { useColors } from '@/hooks/use-theme';
import { refreshCurrentPlace } from '@/services/current-place';
import { syncPlaces } from '@/services/place-sync';

import { BottomBar } from './bottom-bar';
import { OverviewBanner } from './overview-banner';
import { OverviewRow } from './overview-row';
import { PlacesFooter } from './places-footer';
import { PlacesHeader } from './places-header';
import { StripLegend } from './strip-legend';
import { TimeAxis } from './time-axis';
import { useOverviewEntries } from './use-overview-entries';
import { usePlaceDeletion } from './use-place-deletion';
import { useShareText } from './use-share-text';

/** The axis and the six rows that fit a tall phone. */
const INITIAL_CELL_COUNT = 7;

export function PlacesScreen(): ReactNode {
  const services = useServices();
  const colors = useColors();
  const nowMs = useNow();
  const isFocused = useIsFocused();
  const scrollProps = useScreenScrollProps('tab');
  const shareText = useShareText();
  const [searchText, setSearchText] = useState('');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { deletedPlace, deleteWithUndo, undoDeletion } = usePlaceDeletion();
  const { entries, placeCount, isFetching, isSorted, refreshForecasts, deferReorder } =
    useOverviewEntries();

  useEffect(() => {
    if (isFocused) void syncPlaces(services);
  }, [isFocused, services]);

  const runs = entries.flatMap((entry) => entry.run ?? []);
  const axis = getOverviewAxis(runs, nowMs);
  const showsOverview =
    parseSearchQuery(searchText).query === null && entries.length === placeCount;

  async function refreshPlaces(): Promise<void> {
    setIsRefreshing(true);
    refreshCurrentPlace(services);
    await Promise.all([syncPlaces(services), refreshForecasts()]);
    setIsRefreshing(false);
  }

  return (
    <ScreenFrame kind="tab">
      <SectionList
        {...scrollProps}
        testID="places-list"
        sections={showsOverview && placeCount > 0 ? [{ data: entries }] : []}
        keyExtractor={(entry) => entry.place.id}
        initialNumToRender={INITIAL_CELL_COUNT}
        maxToRenderPerBatch={4}
        windowSize={7}
        stickySectionHeadersEnabled
        // Android drops the focus of a text field whose cell is clipped.
        removeClippedSubviews={false}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.text}
            onRefresh={() => void refreshPlaces()}
          />
        }
        ListHeaderComponent={
          <PlacesHeader
            searchText={searchText}
            placeCount={placeCount}
            isUpdating={isFetching || !isSorted}
            onChangeSearchText={setSearchText}
            onShare={() => shareText((context) => createOverviewText(entries, context))}
          />
        }
        renderSectionHeader={() => <TimeAxis {...axis} />}
        renderItem={({ item }) => (
          <OverviewRow {...item} axisStartMs={axis.startMs} onDelete={deleteWithUndo} />
        )}
        renderSectionFooter={() => <StripLegend />}
        ListFooterComponent={
          showsOverview ? (
            <PlacesFooter oldestRun={least(runs, (run) => Date.parse(run.fetchedAt))} />
          ) : undefined
        }
        onTouchStart={deferReorder}
        onTouchMove={deferReorder}
        onScroll={deferReorder}
      />
      {deletedPlace && (
        <BottomBar>
          <Banner
            tone="info"
            icon="delete"
            message={`${deletedPlace.name} deleted.`}
            action={{ label: 'Undo', onPress: undoDeletion }}
          />
        </BottomBar>
      )}
      {!deletedPlace && showsOverview && (
        <OverviewBanner
          entries={entries}
          isFetching={isFetching}
          onRetry={() => void refreshForecasts()}
        />
      )}
    </ScreenFrame>
  );
}

import { useFocusEffect } from 'expo-router';
import { useDeferredValue, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { OVERLAY_COLORS } from '@/constants/overlay-colors';
import type { ForecastRun } from '@/domain/forecast';
import { useForecast } from '@/hooks/use-forecast';
import { useScreenInsets } from '@/hooks/use-screen-layout';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useColors } from '@/hooks/use-theme';

import { CompactHeader } from './compact-header';
import { FirstPage } from './first-page';
import { HomeDetails } from './home-details';
import { getHomeLayout } from './home-layout';
import { SceneStatusBar } from './scene-status-bar';
import { STEP_BAR_HEIGHT, StepBar } from './step-bar';

/** The scroll offset at which the place name has left the screen. */
const COMPACT_HEADER_OFFSET = 48;

/** The step bar stands outside the scroll view, so that no content can move it or push it away. */
export function ForecastHome({
  placeName,
  run,
}: {
  placeName: string;
  run: ForecastRun;
}): ReactNode {
  const { refreshForecast } = useForecast();
  const { isHomeScrollResetPending } = useServices();
  const { airMinus } = useSettings();
  const colors = useColors();
  const insets = useScreenInsets('tab');
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isSceneVisible, setIsSceneVisible] = useState(true);
  const [isRefreshing, setIsRefreshing] = useState(false);
  // What lies below the first page renders at low priority, after the first paint.
  const showsDetails = useDeferredValue(true, false);

  const viewportHeight = measuredHeight ?? windowHeight - insets.bottom - STEP_BAR_HEIGHT;
  const layout = getHomeLayout({ viewportHeight, topInset: insets.top, fontScale, airMinus });

  useFocusEffect(() => {
    if (isHomeScrollResetPending.getState())
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    isHomeScrollResetPending.updateState(() => false);
    // The first page fills the screen exactly, so the indicator is the hint that more follows.
    scrollViewRef.current?.flashScrollIndicators();
  });

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshForecast();
    setIsRefreshing(false);
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <View style={styles.overscrollBackdrop} />
      <ScrollView
        ref={scrollViewRef}
        testID="home-scroll-view"
        contentContainerStyle={{ backgroundColor: colors.page }}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => {
          // A hidden screen reports an empty layout.
          if (nativeEvent.layout.height > 0) setMeasuredHeight(nativeEvent.layout.height);
        }}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsScrolled(contentOffset.y > COMPACT_HEADER_OFFSET);
          setIsSceneVisible(contentOffset.y <= layout.sceneHeight);
        }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void handleRefresh()}
            progressViewOffset={insets.top}
            tintColor={OVERLAY_COLORS.text}
            style={styles.refreshControl}
          />
        }
      >
        <FirstPage
          placeName={placeName}
          run={run}
          height={viewportHeight}
          layout={layout}
          isSceneVisible={isSceneVisible}
        />
        {showsDetails && (
          <HomeDetails
            run={run}
            hasOverlay={!layout.isOverlayOnScene}
            onSelectDay={() => scrollViewRef.current?.scrollTo({ y: 0 })}
          />
        )}
      </ScrollView>
      {isScrolled ? <CompactHeader placeName={placeName} run={run} /> : <SceneStatusBar />}
      <StepBar run={run} hasSeparator={isScrolled} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overscrollBackdrop: {
    backgroundColor: OVERLAY_COLORS.backdrop,
    height: '45%',
    position: 'absolute',
    width: '100%',
  },
  // iOS otherwise draws the offset spinner behind the scene.
  refreshControl: { zIndex: 1 },
});

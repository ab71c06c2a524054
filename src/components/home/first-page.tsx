import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreshnessBanner } from '@/components/forecast/freshness-banner';
import { ObservationNotices } from '@/components/observations/observation-notices';
import { RoadScene } from '@/components/scene/road-scene';
import { OVERLAY_FADE_HEIGHT, OVERLAY_SCRIM } from '@/constants/overlay-colors';
import { SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import { getSlipperyPeriods } from '@/domain/slippery-periods';
import { useScreenInsets } from '@/hooks/use-screen-layout';
import { useSelectedStep } from '@/hooks/use-step-selection';
import { useColors } from '@/hooks/use-theme';

import { ContentColumn, useContentWidth } from './content-column';
import type { HomeLayout } from './home-layout';
import { Overlay } from './overlay';
import { RefinementNotice } from './refine-control';
import { SceneActions } from './scene-actions';
import { SceneTitle, TITLE_HEIGHT } from './scene-title';
import { StatusCard } from './status-card';
import { SwipeArea } from './swipe-area';

interface FirstPageProps {
  placeName: string;
  run: ForecastRun;
  height: number;
  layout: HomeLayout;
  isSceneVisible: boolean;
}

interface SelectedSceneProps {
  run: ForecastRun;
  isVisible: boolean;
  headerHeight: number;
}

/** How far the scene reaches behind the status card. */
const CARD_OVERLAP = 18;

/** The scene cross-fades, so it can follow at low priority and let the values paint first. */
function SelectedScene({ run, isVisible, headerHeight }: SelectedSceneProps): ReactNode {
  const step = useDeferredValue(useSelectedStep(run).step);
  const isActive = useIsFocused() && isVisible;
  return <RoadScene run={run} step={step} isActive={isActive} headerHeight={headerHeight} />;
}

/** What Home shows without scrolling: the scene with its controls, and the status card. */
export function FirstPage({
  placeName,
  run,
  height,
  layout,
  isSceneVisible,
}: FirstPageProps): ReactNode {
  const { isOverlayOnScene, sceneHeight, skyCropHeight } = layout;
  const colors = useColors();
  const contentWidth = useContentWidth();
  const paddingTop = useScreenInsets('tab').top + SPACING.sm;
  const [titleHeight, setTitleHeight] = useState(TITLE_HEIGHT);

  return (
    <View style={[styles.page, { minHeight: height }]}>
      <View style={styles.grow}>
        <View
          style={[
            styles.scene,
            { top: -skyCropHeight, minHeight: skyCropHeight + sceneHeight + CARD_OVERLAP },
          ]}
        >
          <SelectedScene
            run={run}
            isVisible={isSceneVisible}
            headerHeight={skyCropHeight + paddingTop + titleHeight}
          />
        </View>
        <SwipeArea run={run} testID="scene-swipe" style={styles.grow}>
          <ContentColumn style={[styles.header, { paddingTop }]}>
            <View onLayout={({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height)}>
              <SceneTitle placeName={placeName} run={run} />
            </View>
            <SceneActions />
            <RefinementNotice />
            <FreshnessBanner />
            <ObservationNotices />
          </ContentColumn>
        </SwipeArea>
        {isOverlayOnScene && (
          <View>
            <View style={styles.scrim} />
            <ContentColumn>
              <Overlay run={run} width={contentWidth} />
            </ContentColumn>
          </View>
        )}
      </View>
      <SwipeArea run={run} testID="card-swipe">
        <View style={[styles.cardBackdrop, { backgroundColor: colors.page }]} />
        <ContentColumn style={styles.card}>
          <StatusCard run={run} periods={getSlipperyPeriods(run)} />
        </ContentColumn>
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  grow: { flexGrow: 1 },
  scene: { bottom: -CARD_OVERLAP, position: 'absolute', width: '100%' },
  header: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  scrim: {
    backgroundImage: OVERLAY_SCRIM,
    bottom: -CARD_OVERLAP,
    pointerEvents: 'none',
    position: 'absolute',
    top: -OVERLAY_FADE_HEIGHT,
    width: '100%',
  },
  cardBackdrop: { bottom: 0, position: 'absolute', top: CARD_OVERLAP, width: '100%' },
  card: { paddingBottom: SPACING.xs },
});

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ForecastUnavailable } from '@/components/forecast/forecast-unavailable';
import { UnknownRoadScene } from '@/components/scene/road-scene';
import { SPACING } from '@/constants/theme';
import { useScreenInsets } from '@/hooks/use-screen-layout';

import { ContentColumn, useContentWidth } from './content-column';
import { fitHeadingVariant } from './heading-variant';
import { SceneChip } from './scene-chip';
import { SceneStatusBar } from './scene-status-bar';
import { SceneText } from './scene-text';
import { TITLE_HEIGHT } from './scene-title';

const MAP_CHIP_WIDTH = 84;

/** Home without a run: locating, loading, failed or expired. It shows no road state. */
export function UnavailableHome({ title }: { title: string }): ReactNode {
  const insets = useScreenInsets('tab');
  const titleWidth = useContentWidth() - MAP_CHIP_WIDTH;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <SceneStatusBar />
      <UnknownRoadScene headerHeight={insets.top + TITLE_HEIGHT} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.grow}>
        <ContentColumn style={[styles.column, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <View style={styles.header}>
            <SceneText
              role="heading"
              variant={fitHeadingVariant(title, titleWidth)}
              numberOfLines={2}
              maxFontSizeMultiplier={1}
              style={styles.title}
            >
              {title}
            </SceneText>
            <SceneChip label="Map" icon="map" onPress={() => router.push('/map')} />
          </View>
          <ForecastUnavailable />
        </ContentColumn>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACING.lg, justifyContent: 'space-between', paddingTop: SPACING.sm },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
});

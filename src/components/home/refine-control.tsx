import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { OVERLAY_COLORS } from '@/constants/overlay-colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { describeRefinement } from '@/domain/refinement';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOffline } from '@/hooks/use-connection';
import { useForecast } from '@/hooks/use-forecast';
import { useSettings } from '@/hooks/use-settings';

import { SceneChip } from './scene-chip';
import { SceneText } from './scene-text';

/** "Refine here", and once there is a refined run, the choice between it and the area's. */
export function RefineControl(): ReactNode {
  const { run, areaRun, refinedRun, refinement } = useForecast();
  const isOffline = useIsOffline();

  if (!refinedRun || refinement.isRefining) {
    return (
      <SceneChip
        label={refinement.isRefining ? 'Refining…' : 'Refine here'}
        icon="refine"
        accessibilityHint="Recalculates the forecast for the exact spot and its elevation"
        isBusy={refinement.isRefining}
        disabled={isOffline}
        onPress={refinement.refinePlace}
      />
    );
  }

  const showsRefinedRun = run === refinedRun;
  // Pressing the selected chip refines again, which takes a new precise position.
  const canRefineAgain = showsRefinedRun && !isOffline;
  return (
    <View role="radiogroup" aria-label="Forecast for" style={styles.variants}>
      <SceneChip
        label="Area"
        role="radio"
        aria-checked={!showsRefinedRun}
        disabled={!areaRun}
        onPress={() => refinement.selectVariant('area')}
      />
      <SceneChip
        label="Exact spot"
        role="radio"
        aria-checked={showsRefinedRun}
        accessibilityHint={canRefineAgain ? 'Refines again' : undefined}
        onPress={
          canRefineAgain ? refinement.refinePlace : () => refinement.selectVariant('refined')
        }
      />
    </View>
  );
}

/** Says what refining changed, or why it failed. */
export function RefinementNotice(): ReactNode {
  const { run, areaRun, refinedRun, refinement } = useForecast();
  const { units } = useSettings();
  const description =
    refinedRun && run === refinedRun ? describeRefinement(refinedRun, areaRun, units) : undefined;
  useAnnouncement(description);

  if (refinement.failureMessage) {
    return (
      <Banner
        tone="error"
        icon="error"
        message={`Couldn’t refine. ${refinement.failureMessage}`}
        onDismiss={refinement.dismissFailure}
      />
    );
  }
  if (!description) return null;
  return (
    <View style={styles.result}>
      <Icon name="refine" size={14} color={OVERLAY_COLORS.text} />
      <SceneText variant="caption" style={styles.resultText}>
        {description}
      </SceneText>
    </View>
  );
}

const styles = StyleSheet.create({
  variants: { flexDirection: 'row', gap: SPACING.xxs },
  result: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    backgroundColor: OVERLAY_COLORS.chipFill,
    borderRadius: RADIUS.chip,
    flexDirection: 'row',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  resultText: { flexShrink: 1, fontWeight: '600' },
});

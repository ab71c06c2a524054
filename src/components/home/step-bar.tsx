import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import { getStepCondition, ROAD_CONDITION_LABELS } from '@/domain/road-condition';
import { findAdjacentTimeMs, getSelectedIndex } from '@/domain/step-selection';
import { getStep } from '@/domain/steps';
import { useScreenInsets } from '@/hooks/use-screen-layout';
import { useServices } from '@/hooks/use-services';
import { useSelectedStep, useStepActions } from '@/hooks/use-step-selection';
import { useColors } from '@/hooks/use-theme';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

import { ContentColumn } from './content-column';
import { MAX_CHROME_FONT_SCALE } from './scene-text';

const BUTTON_HEIGHT = 46;

export const STEP_BAR_HEIGHT = BUTTON_HEIGHT + 2 * SPACING.sm;

const MOVES = {
  'Back 24 hours': { stepMode: '24h', direction: -1, label: '24 h', icon: 'doubleChevronLeft' },
  'Back 3 hours': { stepMode: '3h', direction: -1, label: '3 h', icon: 'chevronLeft' },
  'Forward 3 hours': { stepMode: '3h', direction: 1, label: '3 h', icon: 'chevronRight' },
  'Forward 24 hours': { stepMode: '24h', direction: 1, label: '24 h', icon: 'doubleChevronRight' },
} as const;

interface BarButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  isPrimary?: boolean;
}

/** Unlike Button, it keeps its height and one line at every font scale. */
function BarButton({ label, icon, isPrimary = false, style, ...props }: BarButtonProps): ReactNode {
  const colors = useColors();
  const colorStyle = isPrimary
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.card, borderColor: colors.controlOutline };
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, colorStyle, style]}>
      {icon && <Icon name={icon} size={14} />}
      <AppText
        variant="secondaryStrong"
        color={isPrimary ? 'inverseText' : 'text'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Returns a function that reads the selected step out, as a screen reader's focus stays on the button. */
function useAnnounceStep(run: ForecastRun): () => void {
  const { stepSelection } = useServices();
  const time = useTimeFormatter(run);
  return () => {
    const step = getStep(run, getSelectedIndex(stepSelection.getState(), run, Date.now()));
    AccessibilityInfo.announceForAccessibility(
      `${time.formatStep(step)}. ${ROAD_CONDITION_LABELS[getStepCondition(step)]}`,
    );
  };
}

function MoveButton({ run, name }: { run: ForecastRun; name: keyof typeof MOVES }): ReactNode {
  const { stepMode, direction, label, icon } = MOVES[name];
  const { index } = useSelectedStep(run);
  const { moveStep } = useStepActions();
  const announceStep = useAnnounceStep(run);
  return (
    <BarButton
      label={label}
      icon={icon}
      aria-label={name}
      disabled={findAdjacentTimeMs(run, index, stepMode, direction) === null}
      style={direction === 1 && styles.trailingIcon}
      onPress={() => {
        moveStep(run, stepMode, direction);
        announceStep();
      }}
    />
  );
}

export function StepBar({
  run,
  hasSeparator,
}: {
  run: ForecastRun;
  hasSeparator: boolean;
}): ReactNode {
  const colors = useColors();
  const { selectNow } = useStepActions();
  const announceStep = useAnnounceStep(run);
  const { bottom } = useScreenInsets('tab');
  return (
    <View
      style={[
        styles.bar,
        { borderColor: hasSeparator ? colors.separator : colors.page, paddingBottom: bottom },
      ]}
    >
      <ContentColumn style={styles.row}>
        <MoveButton run={run} name="Back 24 hours" />
        <MoveButton run={run} name="Back 3 hours" />
        <BarButton
          label="Now"
          isPrimary
          onPress={() => {
            selectNow();
            announceStep();
          }}
        />
        <MoveButton run={run} name="Forward 3 hours" />
        <MoveButton run={run} name="Forward 24 hours" />
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 5, height: STEP_BAR_HEIGHT - 1 },
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: OUTLINE_WIDTH,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 1,
    height: BUTTON_HEIGHT,
    justifyContent: 'center',
  },
  trailingIcon: { flexDirection: 'row-reverse' },
});

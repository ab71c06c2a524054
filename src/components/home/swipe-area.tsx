import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { ForecastRun } from '@/domain/forecast';
import { useServices } from '@/hooks/use-services';
import { useStepActions } from '@/hooks/use-step-selection';

const MIN_SWIPE_DISTANCE = 40;

/** A flick counts with the distance that it would cover in this time. */
const FLICK_DURATION_SECONDS = 0.1;

/** A horizontal swipe moves one step of the current mode. A vertical drag is left to the scroll view. */
export function SwipeArea({ run, ...viewProps }: ViewProps & { run: ForecastRun }): ReactNode {
  const { stepSelection } = useServices();
  const { moveStep } = useStepActions();
  const swipe = usePanGesture({
    testID: viewProps.testID,
    disableReanimated: true,
    activeOffsetX: [-12, 12],
    failOffsetY: [-12, 12],
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      const distance = translationX + velocityX * FLICK_DURATION_SECONDS;
      if (canceled || Math.abs(distance) < MIN_SWIPE_DISTANCE) return;
      moveStep(run, stepSelection.getState().stepMode, distance < 0 ? 1 : -1);
    },
  });
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}

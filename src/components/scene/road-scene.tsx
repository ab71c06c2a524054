import { useDeferredValue, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import { getStepCondition } from '@/domain/road-condition';
import { getScene, NO_FORECAST_SCENE } from '@/domain/scene';
import { useIsForeground } from '@/hooks/use-is-foreground';

import { SceneView } from './scene-view';

interface RoadSceneProps {
  run: ForecastRun;
  step: ForecastStep;
  /** False stops all motion, for example while another screen is in front. */
  isActive: boolean;
  headerHeight?: number;
}

/** The road, its surroundings and the sky at `step`. Fills its parent. */
export function RoadScene({ run, step, isActive, headerHeight }: RoadSceneProps): ReactNode {
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  const scene = getScene(run, step);
  // The layers fade in anyway, so they yield to the step's text and values.
  const layers = useDeferredValue(scene);

  return (
    <SceneView
      scene={layers}
      isMoving={isActive && isForeground && !isMotionReduced}
      headerHeight={headerHeight}
      accessible
      accessibilityRole="image"
      aria-label={scene.label}
      testID={`road-scene-${getStepCondition(step)}`}
    />
  );
}

/** A still, decorative scene that implies no road state, for screens without a forecast. */
export function UnknownRoadScene({ headerHeight }: { headerHeight?: number }): ReactNode {
  return (
    <SceneView scene={NO_FORECAST_SCENE} isMoving={false} headerHeight={headerHeight} aria-hidden />
  );
}

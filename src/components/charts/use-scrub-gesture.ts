import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

/**
 * Calls `onScrub` for a tap and throughout a horizontal drag, and leaves a vertical drag to the scroll
 * view. The test ids are `<testIdPrefix>-tap` and `<testIdPrefix>-drag`.
 */
export function useScrubGesture(
  testIdPrefix: string,
  onScrub: (position: { x: number }) => void,
): ReturnType<typeof useCompetingGestures> {
  const tap = useTapGesture({
    testID: `${testIdPrefix}-tap`,
    disableReanimated: true,
    maxDistance: 10,
    onActivate: onScrub,
  });
  const drag = usePanGesture({
    testID: `${testIdPrefix}-drag`,
    disableReanimated: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: onScrub,
    onUpdate: onScrub,
  });
  return useCompetingGestures(drag, tap);
}

import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

/**
 * Returns a value that cycles through [0, 1) on the UI thread. A negative `cyclesPerSecond` runs
 * backward and 0 pauses. A change of rate continues from the current value.
 */
export function useLoopProgress(cyclesPerSecond: number): DerivedValue<number> {
  const cycles = useSharedValue(0);

  useEffect(() => {
    if (cyclesPerSecond === 0) return;
    const start = cycles.get() % 1;
    const timing = { duration: 1000 / Math.abs(cyclesPerSecond), easing: Easing.linear };
    cycles.set(start);
    cycles.set(withRepeat(withTiming(start + Math.sign(cyclesPerSecond), timing), -1));
    return () => cancelAnimation(cycles);
  }, [cycles, cyclesPerSecond]);

  return useDerivedValue(() => cycles.get() - Math.floor(cycles.get()));
}

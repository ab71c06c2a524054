import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

export function useIsMotionAllowed(): boolean {
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const isMotionReduced = useReducedMotion();
  return !isInBackground && !isMotionReduced;
}

import { router } from 'expo-router';

/** The picked place becomes the stop at `index`. */
export function openStopPicker(index: number): void {
  router.navigate({ pathname: '/trip-stop', params: { index } });
}

import * as Location from 'expo-location';

import { SECOND_MS } from '@/constants/time';
import type { Position } from '@/domain/position';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

/** Resolves to whether location is allowed. The system prompt shows only if `canPrompt` is true. */
export async function checkLocationPermission(canPrompt: boolean): Promise<boolean> {
  const permission = await (canPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  return permission.granted;
}

/** Rejects if there is no position within POSITION_TIMEOUT_MS. */
export function getPhonePosition({ isPrecise }: { isPrecise: boolean }): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      accuracy: isPrecise ? Location.Accuracy.Highest : Location.Accuracy.Balanced,
      // Android would otherwise ask to turn on location services at every launch and refresh.
      mayShowUserSettingsDialog: isPrecise,
    })
      .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}

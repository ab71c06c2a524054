import * as Location from 'expo-location';

import { SECOND_MS } from '@/constants/time';
import type { Position } from '@/domain/position';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

/** A user who allows only approximate location gets fixes that are kilometres off. */
const MAX_PRECISE_ERROR_M = 200;

/** Resolves to whether location is allowed. The system prompt shows only if `canPrompt` is true. */
export async function checkLocationPermission(canPrompt: boolean): Promise<boolean> {
  const permission = await (canPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  return permission.granted;
}

async function requestPosition(isPrecise: boolean): Promise<Position> {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced,
    // Android would otherwise ask to turn on location services at every launch and refresh.
    mayShowUserSettingsDialog: isPrecise,
  });
  const errorM = coords.accuracy ?? 0;
  if (isPrecise && errorM > MAX_PRECISE_ERROR_M) {
    throw new Error(`Position accuracy is ${errorM} m; the limit is ${MAX_PRECISE_ERROR_M} m.`);
  }
  return { lat: coords.latitude, lon: coords.longitude };
}

/** Rejects if there is no usable position within POSITION_TIMEOUT_MS. */
export function getPhonePosition({ isPrecise }: { isPrecise: boolean }): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    requestPosition(isPrecise)
      .finally(() => clearTimeout(timer))
      .then(resolve)
      .catch(reject);
  });
}

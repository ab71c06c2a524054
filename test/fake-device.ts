import { act } from '@testing-library/react-native';
import { getLocales, useCalendars, type Calendar, type Locale } from 'expo-localization';
import * as Location from 'expo-location';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

import type { Position } from '@/domain/position';

import { fakeApi } from './fake-api';
import { LILLEHAMMER } from './fixtures';
import { createMemorySecureStore } from './memory-secure-store';

const networkListeners = new Set<(state: NetworkState) => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();

export const secureItems = new Map<string, string>();
export const fakeSecureStore = createMemorySecureStore(secureItems);

function addListener<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): { remove: () => void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setLocationPermission(granted: boolean): void {
  const response = { granted } as Location.LocationPermissionResponse;
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);
}

/** With `pending`, a position request never settles. */
export function setPhonePosition(position: Position | 'pending', accuracyM = 10): void {
  jest.mocked(Location.getCurrentPositionAsync).mockImplementation(
    () =>
      new Promise((resolve) => {
        if (position === 'pending') return;
        const coords = { latitude: position.lat, longitude: position.lon, accuracy: accuracyM };
        resolve({ coords } as Location.LocationObject);
      }),
  );
}

export function setRegion(regionCode: string, uses24hourClock: boolean): void {
  jest.mocked(getLocales).mockReturnValue([{ regionCode } as Locale]);
  jest.mocked(useCalendars).mockReturnValue([{ uses24hourClock } as Calendar]);
}

/** Call before launchApp. */
export function setWindow(size: { width: number; height: number; fontScale: number }): void {
  Dimensions.set({ window: { ...size, scale: 3 }, screen: { ...size, scale: 3 } });
}

/** Connects or disconnects the fake API and sends the matching network event. */
export async function setConnected(isConnected: boolean): Promise<void> {
  fakeApi.isReachable = isConnected;
  await act(() => {
    for (const listener of networkListeners) listener({ isConnected });
  });
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  Object.assign(AppState, { currentState: state });
  await act(() => {
    for (const listener of new Set(appStateListeners)) listener(state);
  });
}

export function resetFakeDevice(): void {
  secureItems.clear();
  jest
    .mocked(addNetworkStateListener)
    .mockImplementation((listener) => addListener(networkListeners, listener));
  Object.assign(AppState, {
    currentState: 'active',
    addEventListener: (_type: string, listener: (state: AppStateStatus) => void) =>
      addListener(appStateListeners, listener),
  });
  setLocationPermission(true);
  setPhonePosition(LILLEHAMMER);
  setRegion('NO', true);
  setWindow({ width: 390, height: 844, fontScale: 1 });
}

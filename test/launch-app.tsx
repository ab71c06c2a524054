import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { lazy, type PropsWithChildren, type ReactNode } from 'react';

import { EnvironmentContext } from '@/components/app/environment-context';
import type * as MapboxMapModule from '@/components/map/mapbox-map';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import { nativeAdapters } from '@/services/native/native-adapters';
import type { PlatformAdapters } from '@/services/platform-adapters';
import type { User } from '@/services/session';

import { fakeSecureStore, secureItems } from './fake-device';
import { seedStoredState } from './memory-storage';

export const TEST_USER: User = {
  id: '22222222-2222-4222-8222-222222222222',
  email: 'kari@example.com',
  hasPassword: false,
};
export const TEST_TOKEN = 'test-token';

interface LaunchedApp {
  adapters: PlatformAdapters;
  getPathname: () => string;
}

export function seedSettings(overrides: Partial<Settings>): void {
  seedStoredState('settings', { ...createDefaultSettings('NO'), ...overrides });
}

export function seedSession(user = TEST_USER, token = TEST_TOKEN): void {
  seedStoredState('account', { user });
  secureItems.set('session.token', token);
}

/** Runs the timers and promises of the next `durationMs`. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets chains of renders, effects and immediate responses finish. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < 6; round += 1) await advanceTime(1);
}

function createTestAdapters(): PlatformAdapters {
  return {
    ...nativeAdapters,
    // Jest cannot run the native adapter's import(), so the same module is required instead.
    MapView: lazy(() =>
      Promise.resolve(jest.requireActual<typeof MapboxMapModule>('@/components/map/mapbox-map')),
    ),
    secureStore: fakeSecureStore,
    confirmAction: jest.fn(() => Promise.resolve(true)),
    shareText: jest.fn(() => Promise.resolve()),
    openSystemSettings: jest.fn(() => Promise.resolve()),
    setColorScheme: jest.fn(),
  };
}

/** Starts the whole app on the fake device and API. To restart it, call `screen.unmount()` first. */
export async function launchApp(
  adapterOverrides: Partial<PlatformAdapters> = {},
): Promise<LaunchedApp> {
  const environment = {
    adapters: { ...createTestAdapters(), ...adapterOverrides },
    apiUrl: 'https://api.test',
  };
  function Wrapper({ children }: PropsWithChildren): ReactNode {
    return <EnvironmentContext value={environment}>{children}</EnvironmentContext>;
  }
  const result = await renderRouter('src/app', { wrapper: Wrapper });
  await flushUpdates();
  return { adapters: environment.adapters, getPathname: () => result.getPathname() };
}

/** Launches the app and closes the Summary sheet if it opened. */
export async function launchHome(
  adapterOverrides?: Partial<PlatformAdapters>,
): Promise<LaunchedApp> {
  const app = await launchApp(adapterOverrides);
  if (app.getPathname() === '/summary') {
    await act(() => router.back());
    await flushUpdates();
  }
  return app;
}

export async function navigateTo(href: Href): Promise<void> {
  await act(() => router.navigate(href));
  await flushUpdates();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

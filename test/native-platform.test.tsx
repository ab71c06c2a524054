import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  StyleSheet,
  type ViewProps,
} from 'react-native';

import { Icon } from '@/components/ui/icon';
import { MINUTE_MS } from '@/constants/time';

import { setConnected, setWindow } from './fake-device';
import { createPlace } from './fixtures';
import {
  advanceTime,
  flushUpdates,
  launchApp,
  launchHome,
  navigateTo,
  pressButton,
} from './launch-app';
import { seedStoredState } from './memory-storage';

type HostElement = ReturnType<typeof screen.getByTestId>;

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

/** Returns the host elements between `element` and its screen's content wrapper. */
function getWrappers({ parent }: HostElement): HostElement[] {
  if (!parent) throw new Error('The element has no RNSScreenContentWrapper ancestor.');
  return parent.type === 'RNSScreenContentWrapper' ? [] : [parent, ...getWrappers(parent)];
}

function getAnnouncements(pattern: RegExp): string[] {
  return jest
    .mocked(AccessibilityInfo)
    .announceForAccessibility.mock.calls.map(([text]) => text)
    .filter((text) => pattern.test(text));
}

function getStatusBarStyles(): unknown[] {
  return screen.container
    .queryAll(({ type }) => type === 'RNSScreen')
    .map(({ props }) => props.statusBarStyle as unknown);
}

async function pressAndroidBack(): Promise<void> {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

test('a sheet has no background view that iOS would take for its header', async () => {
  await launchApp();

  const backgroundColors = getWrappers(screen.getByTestId('summary')).flatMap(
    ({ props }) => StyleSheet.flatten((props as ViewProps).style)?.backgroundColor ?? [],
  );

  expect(backgroundColors).toEqual([]);
});

testOnAndroid('an icon fits its frame at font scale 2', async () => {
  setWindow({ width: 390, height: 844, fontScale: 2 });

  await render(<Icon name="snow" size={20} />);
  await flushUpdates();

  const glyph = screen.getByText(/./, { includeHiddenElements: true });
  expect(glyph).toHaveStyle({ fontSize: 10 });
  expect(glyph.parent).toHaveStyle({ height: 20, width: 20 });
});

test('the screen reader announces a field error', async () => {
  await launchHome();
  await navigateTo('/settings');

  await fireEvent.changeText(screen.getByLabelText('Gust threshold'), 'strong');
  await advanceTime(1000);

  expect(getAnnouncements(/^Enter a number/)).toHaveLength(1);
});

test('the screen reader announces a warning once, although its age changes', async () => {
  await launchHome();

  await setConnected(false);
  await advanceTime(2 * MINUTE_MS);

  expect(getAnnouncements(/^Offline/)).toHaveLength(1);
});

test('the screen reader does not announce a banner on a hidden screen', async () => {
  await launchHome();
  await navigateTo('/credits');

  await setConnected(false);

  expect(screen.getByText(/^Offline/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(getAnnouncements(/^Offline/)).toEqual([]);
});

test.each([
  ['/', 'light'],
  ['/settings', 'dark'],
] as const)('at %s the native screen asks for a %s status bar', async (path, expectedStyle) => {
  await launchHome();

  await navigateTo(path);

  expect(getStatusBarStyles()).toEqual([expectedStyle]);
});

testOnAndroid('back clears a search before it leaves Places', async () => {
  const app = await launchHome();
  await navigateTo('/places');
  await fireEvent.changeText(screen.getByLabelText('Search places'), 'Dom');

  await pressAndroidBack();
  expect(screen.getByLabelText('Search places')).toHaveDisplayValue('');
  expect(app.getPathname()).toBe('/places');

  await pressAndroidBack();
  expect(app.getPathname()).toBe('/');
});

testOnAndroid('back ignores a search on a hidden screen', async () => {
  const app = await launchHome();
  await navigateTo('/places');
  await fireEvent.changeText(screen.getByLabelText('Search places'), 'Dom');
  await navigateTo('/credits');

  await pressAndroidBack();

  expect(app.getPathname()).toBe('/places');
  expect(screen.getByLabelText('Search places')).toHaveDisplayValue('Dom');
});

testOnAndroid('back cancels a rename', async () => {
  const place = createPlace();
  seedStoredState('saved-places', { places: [place] });
  const app = await launchHome();
  await navigateTo('/places');
  await pressButton(`Actions for ${place.name}`);
  await pressButton('Rename');

  await pressAndroidBack();

  expect(screen.queryByLabelText('Place name')).toBeNull();
  expect(app.getPathname()).toBe('/places');
});

testOnAndroid('back returns from the picker’s map to its list', async () => {
  await launchHome();
  await navigateTo('/trip-stop');
  await pressButton(/Choose on the map/);
  expect(screen.queryByLabelText('Search places')).toBeNull();

  await pressAndroidBack();

  expect(screen.getByLabelText('Search places')).toBeOnTheScreen();
});

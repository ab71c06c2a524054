import { setRegion } from '@test/fake-device';
import { pressControl, typeText } from '@test/form-events';
import {
  advanceTime,
  flushUpdates,
  launchHome,
  navigateTo,
  pressButton,
  seedSettings,
} from '@test/launch-app';
import { storedItems } from '@test/memory-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { DEFAULT_THRESHOLDS } from '@/domain/alerts';
import type { Settings } from '@/domain/settings';

/** Testing Library's switch matchers do not know Android's native switch, whose props differ. */
const SWITCH_VALUE_PROP = Platform.OS === 'android' ? 'on' : 'value';
const LOCKED_SWITCH_PROPS =
  Platform.OS === 'android' ? { on: true, enabled: false } : { value: true, disabled: true };

async function openSettings(): Promise<void> {
  await launchHome();
  await navigateTo('/settings');
}

/** Replaces the field's text one character at a time, and waits for a delayed error. */
async function typeByCharacter(label: string, text: string): Promise<void> {
  for (let length = 0; length <= text.length; length += 1)
    await typeText(label, text.slice(0, length));
  await advanceTime(1000);
}

function readStoredSettings(): Settings {
  return (JSON.parse(String(storedItems.get('settings'))) as { data: Settings }).data;
}

test('settings persist across a restart', async () => {
  await openSettings();
  for (const name of ['Imperial', 'Dark', '14 days']) await pressControl('radio', name);
  await pressControl('checkbox', 'Pressure');
  await fireEvent(screen.getByLabelText('Auto-update'), 'valueChange', false);
  await fireEvent(screen.getByLabelText('Road crew tools'), 'valueChange', true);
  await pressButton('Longer lead time');
  await typeByCharacter('Gust threshold', '35');
  await screen.unmount();

  await openSettings();

  for (const name of ['Imperial', 'Dark', '14 days'])
    expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Pressure' })).toBeChecked();
  expect(screen.getByLabelText('Auto-update')).toHaveProp(SWITCH_VALUE_PROP, false);
  expect(screen.getByLabelText('Road crew tools')).toHaveProp(SWITCH_VALUE_PROP, true);
  expect(screen.getByText('2.5 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gust threshold')).toHaveDisplayValue('35');
});

test('a phone in the United States starts with imperial inputs', async () => {
  setRegion('US', false);

  await openSettings();

  expect(screen.getByLabelText('Gust threshold')).toHaveDisplayValue('44.7');
});

test('ice and frost alerts are locked on', async () => {
  await openSettings();

  for (const name of ['Ice', 'Frost']) {
    expect(screen.getByLabelText(name).props).toMatchObject(LOCKED_SWITCH_PROPS);
  }
});

test('a threshold with a decimal comma is saved without a further tap', async () => {
  await openSettings();

  await typeByCharacter('Surface water threshold', '0,5');

  expect(readStoredSettings().thresholds.surfaceWater.value).toBe(0.5);
  expect(screen.queryByText(/The alert stays/)).not.toBeOnTheScreen();
});

test.each([
  ['150', 'Enter a value from 1 to 60 m/s.'],
  ['15x', 'Enter a number, such as 12 or 2.5.'],
  ['', 'Enter a value.'],
])('the gust threshold "%s" shows its error and saves no prefix', async (text, message) => {
  await openSettings();

  await typeByCharacter('Gust threshold', text);

  expect(screen.getByText(`${message} The alert stays at 20 m/s.`)).toBeOnTheScreen();
  expect(readStoredSettings().thresholds.gust.value).toBe(20);
});

test('an invalid edit keeps the value of the previous edit', async () => {
  await openSettings();
  await typeByCharacter('Gust threshold', '15');
  await fireEvent(screen.getByLabelText('Gust threshold'), 'blur');

  await typeByCharacter('Gust threshold', '99');

  expect(readStoredSettings().thresholds.gust.value).toBe(15);
});

test('switching units and leaving a field changes no stored threshold', async () => {
  await openSettings();

  await pressControl('radio', 'Imperial');
  await fireEvent(screen.getByLabelText('Gust threshold'), 'blur');
  await pressControl('radio', 'Metric');

  expect(readStoredSettings().thresholds).toEqual(DEFAULT_THRESHOLDS);
  expect(screen.getByLabelText('Gust threshold')).toHaveDisplayValue('20');
});

test('an alert that is switched off keeps its threshold', async () => {
  await openSettings();

  await fireEvent(screen.getByLabelText('Strong gusts'), 'valueChange', false);
  await flushUpdates();

  expect(readStoredSettings().thresholds.gust).toEqual({ value: 20, enabled: false });
});

test('the lead time stops at half an hour', async () => {
  seedSettings({ treatmentLeadHours: 1 });
  await openSettings();

  await pressButton('Shorter lead time');

  expect(screen.getByText('0.5 h')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Shorter lead time' })).toBeDisabled();
});

test('the credits link the weather licence and declare the modification', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openSettings();

  await pressButton(/Credits and licences/);
  await pressControl('link', /CC BY 4.0 licence/);

  expect(screen.getByText(/The data is modified/)).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith('https://creativecommons.org/licenses/by/4.0/');
});

test('the default interval applies to the overlay at once', async () => {
  await openSettings();

  await pressControl('radio', '7 days');
  await navigateTo('/');

  expect(screen.getByRole('adjustable', { name: /7 days/ })).toBeOnTheScreen();
});

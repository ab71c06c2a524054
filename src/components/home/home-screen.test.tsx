import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fakeApi } from '@test/fake-api';
import { setWindow } from '@test/fake-device';
import { BLACK_ICE_STEP, createHazardPeriod, createRun, UNKNOWN_STEP } from '@test/fixtures';
import { flushUpdates, launchApp, launchHome, pressButton, seedSettings } from '@test/launch-app';

// Gesture Handler's test utilities ask for the UI runtime on import, and Jest has none.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual<object>('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

const ICY_RUN = createRun({ steps: { 9: BLACK_ICE_STEP }, hazards: [createHazardPeriod(9, 10)] });

function getStatusCard(): ReturnType<typeof within> {
  return within(screen.getByTestId('status-card'));
}

async function fireGesture(testId: string, event: Record<string, number>): Promise<void> {
  await act(() => fireGestureHandler(getByGestureTestId(testId), [event]));
}

beforeEach(() => {
  fakeApi.setRun(ICY_RUN);
});

test('acceptance 3: the 24-hour button advances a day and the overlay spans 4 days', async () => {
  await launchHome();
  expect(screen.getByTestId('step-label')).toHaveTextContent('Fri 8 Jan · 12:00–15:00');
  expect(screen.getByRole('adjustable')).toHaveAccessibleName('Forecast chart, 24 h');

  await pressButton('Forward 24 hours');

  expect(screen.getByTestId('step-label')).toHaveTextContent('Sat 9 Jan · 12:00–15:00');
  expect(screen.getByRole('adjustable')).toHaveTextContent(/Fri 8Sat 9Sun 10Mon 11$/);
});

test('acceptance 4: overlayDays 16 gives an overlay and a text summary of 16 days', async () => {
  seedSettings({ overlayDays: 16 });

  await launchHome();

  expect(screen.getByRole('adjustable')).toHaveAccessibleName('Forecast chart, 16 days');
  expect(screen.getByRole('adjustable')).toHaveTextContent(/8910.*212223$/);
  expect(screen.getByTestId('overlay-summary')).toHaveTextContent(/Slippery on 1 of 16 days/);
});

test('acceptance 5: −1 °C and 0.3 mm show black ice, a triangle and an icy road', async () => {
  await launchHome();

  await pressButton(/^Tomorrow: Black ice/);

  expect(getStatusCard().getByRole('heading')).toHaveTextContent('Black ice');
  expect(getStatusCard().getByLabelText('Road −1.0 °C')).toBeOnTheScreen();
  expect(getStatusCard().getByLabelText('Water 0.3 mm')).toBeOnTheScreen();
  expect(getStatusCard().getByTestId('alert-triangle')).toBeOnTheScreen();
  expect(screen.getByTestId('road-scene-blackIce')).toBeOnTheScreen();
});

describe('stepping', () => {
  test('24-hour mode names the icy night between two dry noons', async () => {
    await launchHome();

    await pressButton('Forward 24 hours');

    expect(getStatusCard().getByRole('heading')).toHaveTextContent('Dry road');
    expect(getStatusCard().getByText('Worst on Saturday: black ice')).toBeOnTheScreen();
  });

  test('a swipe moves one step of the current mode, with haptics', async () => {
    await launchHome();
    await pressButton('Forward 24 hours');
    const selectionAsync = jest.spyOn(Haptics, 'selectionAsync');

    await fireGesture('scene-swipe', { translationX: -80, velocityX: 0 });

    expect(screen.getByTestId('step-label')).toHaveTextContent(/^Sun 10 Jan · 12:00/);
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('a button is disabled where it would leave the run', async () => {
    await launchHome();

    expect(screen.getByRole('button', { name: 'Back 24 hours' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Back 3 hours' })).toBeEnabled();
  });

  test('Now returns to the current step', async () => {
    await launchHome();
    await pressButton('Forward 3 hours');

    await pressButton('Now');

    expect(screen.getByTestId('step-label')).toHaveTextContent(/^Fri 8 Jan · 12:00/);
  });

  test('a short drag does not step', async () => {
    await launchHome();

    await fireGesture('scene-swipe', { translationX: -20, velocityX: 0 });

    expect(screen.getByTestId('step-label')).toHaveTextContent(/^Fri 8 Jan · 12:00/);
  });

  test('a screen reader steps through the chart as one control', async () => {
    await launchHome();

    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByTestId('step-label')).toHaveTextContent(/^Fri 8 Jan · 15:00/);
  });

  test('a drag past the edge of the chart stops at its last step', async () => {
    await launchHome();

    await fireGesture('overlay-drag', { x: 900 });

    expect(screen.getByTestId('step-label')).toHaveTextContent(/^Sat 9 Jan · 09:00/);
  });
});

test('a step without data shows no road state and no values', async () => {
  fakeApi.setRun(createRun({ steps: { 4: UNKNOWN_STEP } }));

  await launchHome();

  expect(getStatusCard().getByRole('heading')).toHaveTextContent('No forecast yet');
  expect(getStatusCard().getByLabelText('Road –')).toBeOnTheScreen();
  expect(screen.queryByTestId('wind-arrow')).toBeNull();
});

test('the status card names the source', async () => {
  fakeApi.setRun(createRun({ source: 'Sample data' }));

  await launchHome();

  expect(getStatusCard().getByText('Sample data')).toBeOnTheScreen();
});

test('Air- hides the wind but keeps its alert and the ground values', async () => {
  fakeApi.setRun(createRun({ everyStep: { gustMs: 24 } }));
  await launchHome();
  expect(getStatusCard().getByLabelText('Gusts 24 m/s')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('switch', { name: 'Air-' }));
  await flushUpdates();

  expect(screen.queryByText(/m\/s|hPa/)).toBeNull();
  expect(getStatusCard().getByText('Strong gusts')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dew point −2.0 °C')).toBeOnTheScreen();
});

test('font scale 2 in Air- at 320 points keeps the hazard, the sign and the buttons', async () => {
  setWindow({ width: 320, height: 568, fontScale: 2 });
  seedSettings({ airMinus: true, units: 'imperial' });
  fakeApi.setRun(createRun({ everyStep: { ...BLACK_ICE_STEP, surfaceTempC: -30.3 } }));

  await launchHome();

  const scrollView = screen.getByTestId('home-scroll-view');
  const headline = getStatusCard().getByRole('heading', { name: 'Black ice' });
  expect(headline.props.maxFontSizeMultiplier).toBeLessThan(2);
  expect(getStatusCard().getByLabelText('Road −22.5 °F')).toHaveStyle({ flexBasis: '100%' });
  expect(scrollView).not.toContainElement(screen.getByRole('button', { name: 'Forward 3 hours' }));
});

test('scrolling shows the place and the step in a compact bar', async () => {
  await launchHome();

  await fireEvent.scroll(screen.getByTestId('home-scroll-view'), {
    nativeEvent: { contentOffset: { y: 300 } },
  });

  expect(screen.getByTestId('compact-header')).toHaveTextContent(/^LillehammerFri 8 Jan · 12:00/);
});

describe('Summary', () => {
  test('an extreme jumps to its step', async () => {
    const app = await launchApp();

    await pressButton('Coldest, Tomorrow, −2.6 °C');

    expect(app.getPathname()).toBe('/');
    expect(screen.getByTestId('step-label')).toHaveTextContent(/^Sat 9 Jan · 03:00/);
  });

  test('its interval applies to its text and to the overlay', async () => {
    await launchApp();
    expect(screen.getByTestId('text-summary')).toHaveTextContent(/1 of 16 days/);

    await fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

    expect(screen.getByTestId('text-summary')).toHaveTextContent(/1 of 7 days/);
    await pressButton('Close');
    expect(screen.getByRole('adjustable')).toHaveAccessibleName('Forecast chart, 7 days');
  });

  test('a period without snow says so', async () => {
    await launchApp();

    expect(screen.getByLabelText('Snowiest, No snow')).toBeOnTheScreen();
  });

  test('the compass lists frequency and mean speed by direction', async () => {
    await launchApp();

    expect(screen.getByLabelText('North-west, 100% of the time, Mean 4 m/s')).toBeOnTheScreen();
  });
});

import { fakeApi } from '@test/fake-api';
import { setWindow } from '@test/fake-device';
import { BLACK_ICE_STEP, createRun, UNKNOWN_STEP } from '@test/fixtures';
import { flushUpdates, launchHome, navigateTo, pressButton, seedSettings } from '@test/launch-app';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as indexRanges from './index-ranges';

/** The chart's parts are hidden from screen readers, which get one adjustable control instead. */
const HIDDEN = { includeHiddenElements: true };

async function openDiagram(): Promise<void> {
  await launchHome();
  await navigateTo('/diagram');
}

/** Leaves the Diagram, runs `change` on the Settings tab, and opens the Diagram again. */
async function changeSettings(change: () => Promise<unknown>): Promise<void> {
  await act(() => router.back());
  await navigateTo('/settings');
  await change();
  await navigateTo('/diagram');
}

async function tapStep(index: number): Promise<void> {
  await fireEvent.press(screen.getByTestId(`diagram-step-${index}`, HIDDEN));
}

function getTriangleIds(): unknown[] {
  return screen.getAllByTestId(/^diagram-alert-/, HIDDEN).map(({ props }): unknown => props.testID);
}

function getCard(): ReturnType<typeof within> {
  return within(screen.getByTestId('enlarged-step'));
}

test('acceptance 6: imperial units show °F and mph, on the diagram axes too', async () => {
  await openDiagram();
  expect(screen.getByTestId('diagram-axes', HIDDEN)).toHaveTextContent(/0 °C.*m\/s/);

  await changeSettings(() => fireEvent.press(screen.getByRole('radio', { name: 'Imperial' })));

  expect(screen.getByTestId('diagram-axes', HIDDEN)).toHaveTextContent(/32 °F.*mph/);
  expect(getCard().getByLabelText('Road 37.4 °F')).toBeOnTheScreen();
  expect(getCard().getByLabelText('Wind 9 mph')).toBeOnTheScreen();
  expect(screen.queryAllByText(/°C|m\/s|\bmm\b/, HIDDEN)).toHaveLength(0);
});

test('acceptance 10: a gust threshold of 15 adds triangles at 15 to 20 m/s', async () => {
  fakeApi.setRun(
    createRun({
      steps: { 5: { gustMs: 14.9 }, 6: { gustMs: 15 }, 7: { gustMs: 19 }, 8: { gustMs: 20 } },
    }),
  );
  await openDiagram();
  expect(getTriangleIds()).toEqual(['diagram-alert-8']);

  await changeSettings(() => fireEvent.changeText(screen.getByLabelText('Gust threshold'), '15'));

  expect(getTriangleIds()).toEqual(['diagram-alert-6', 'diagram-alert-7', 'diagram-alert-8']);
});

test('acceptance 11: turning dew point off removes its curve', async () => {
  await openDiagram();
  expect(screen.queryAllByTestId('series-dewPointC', HIDDEN)).not.toHaveLength(0);

  await changeSettings(() => fireEvent.press(screen.getByRole('checkbox', { name: 'Dew point' })));

  expect(screen.queryAllByTestId('series-dewPointC', HIDDEN)).toHaveLength(0);
  expect(screen.queryAllByTestId('series-surfaceTempC', HIDDEN)).not.toHaveLength(0);
});

test('a tap enlarges the step and shows where its road temperature comes from', async () => {
  fakeApi.setRun(createRun({ steps: { 9: { ...BLACK_ICE_STEP, pavementCorrectionC: -1.4 } } }));
  await openDiagram();

  await tapStep(9);

  expect(getCard().getByText('Black ice')).toBeOnTheScreen();
  expect(getCard().getByText('Sat 9 · 03:00–06:00')).toBeOnTheScreen();
  for (const label of [
    'Before correction 0.4 °C',
    '+ Pavement correction −1.4 °C',
    '= Road −1.0 °C',
  ])
    expect(getCard().getByLabelText(label)).toBeOnTheScreen();
});

test('the enlarged card converts dew point as a temperature and dew deficit as a difference', async () => {
  seedSettings({ units: 'imperial' });
  fakeApi.setRun(createRun({ everyStep: { dewPointC: -5, dewDeficitC: 1 } }));
  await openDiagram();

  await pressButton('All values');

  expect(getCard().getByLabelText('Dew point 23.0 °F')).toBeOnTheScreen();
  expect(getCard().getByLabelText('Dew deficit 1.8 °F')).toBeOnTheScreen();
});

test('a step without data is never shown as safe', async () => {
  fakeApi.setRun(createRun({ steps: { 5: UNKNOWN_STEP } }));
  await openDiagram();

  await pressButton('Next step');

  expect(getCard().getByText('No forecast yet')).toBeOnTheScreen();
  expect(getCard().getByText(/the road may be slippery/)).toBeOnTheScreen();
});

test('a screen reader steps through the diagram as one adjustable control', async () => {
  fakeApi.setRun(createRun({ steps: { 5: { ...BLACK_ICE_STEP, gustMs: 24 } } }));
  await openDiagram();
  const chart = screen.getByRole('adjustable', { name: '16-day diagram' });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({
    text: 'Fri 8 Jan · 15:00–18:00. Black ice. Road −1.0 °C. Alerts: Black ice, Strong gusts 24 m/s',
  });
});

test('opens with only the segments of one viewport, from the selected day', async () => {
  await openDiagram();
  await tapStep(19);
  await act(() => router.back());

  await navigateTo('/diagram');

  expect(screen.getAllByTestId('diagram-segment', HIDDEN)).toHaveLength(3);
  expect(screen.getAllByTestId(/^diagram-step-/, HIDDEN)[0]).toHaveProp(
    'testID',
    'diagram-step-16',
  );
});

test('a selection redraws no segment', async () => {
  const findNightRanges = jest.spyOn(indexRanges, 'findNightRanges');
  await openDiagram();
  expect(findNightRanges).toHaveBeenCalled();
  findNightRanges.mockClear();

  await tapStep(9);
  await flushUpdates();

  expect(findNightRanges).not.toHaveBeenCalled();
});

test('without a variable, the diagram keeps its alerts and leads to the checkboxes', async () => {
  seedSettings({ diagramVars: [] });
  fakeApi.setRun(createRun({ steps: { 9: BLACK_ICE_STEP } }));
  await openDiagram();
  expect(screen.getByTestId('diagram-alert-9', HIDDEN)).toBeOnTheScreen();

  await pressButton('Choose variables');

  expect(screen.getByRole('checkbox', { name: 'Road temperature' })).not.toBeChecked();
});

test('Air- at font scale 2 hides the wind curves and keeps the gust alert and the sign', async () => {
  setWindow({ width: 320, height: 568, fontScale: 2 });
  seedSettings({ airMinus: true, units: 'imperial' });
  fakeApi.setRun(createRun({ everyStep: { gustMs: 24, surfaceTempC: -30.3 } }));

  await openDiagram();
  await tapStep(5);

  expect(screen.queryAllByTestId(/series-(wind|gust)Ms|diagram-wind-arrow/, HIDDEN)).toHaveLength(
    0,
  );
  expect(getCard().getByText('Strong gusts 54 mph')).toBeOnTheScreen();
  expect(getCard().getByLabelText('Road −22.5 °F')).toBeOnTheScreen();
});

test('on a small phone the step card stays minimized until a tap', async () => {
  setWindow({ width: 320, height: 568, fontScale: 1 });
  await openDiagram();
  expect(getCard().queryByLabelText('Air 4.0 °C')).not.toBeOnTheScreen();

  await tapStep(4);

  expect(getCard().getByLabelText('Air 4.0 °C')).toBeOnTheScreen();
});

import { fakeApi } from '@test/fake-api';
import { setConnected, setRegion } from '@test/fake-device';
import { BLACK_ICE_STEP, createRun, UNKNOWN_STEP } from '@test/fixtures';
import { launchHome, navigateTo, pressButton, seedSettings } from '@test/launch-app';
import { screen, within } from '@testing-library/react-native';

async function openText(): Promise<void> {
  await launchHome();
  await navigateTo('/text');
}

function getFirstStep(): ReturnType<typeof within> {
  const [firstStep] = screen.getAllByTestId('text-step');
  if (!firstStep) throw new Error('The list has no text-step element.');
  return within(firstStep);
}

test('starts at the current step and lists every variable with its unit', async () => {
  await openText();

  for (const text of ['Now · 12:00–15:00', 'Ground+', 'Air+'])
    expect(getFirstStep().getByText(text)).toBeOnTheScreen();
  expect(
    getFirstStep()
      .getAllByLabelText(/./)
      .map(({ props }): unknown => props['aria-label']),
  ).toEqual([
    'Road 3.0 °C',
    'Road low 2.5 °C',
    'Ice None',
    'Frost No',
    'Dew point −2.0 °C',
    'Dew deficit 5.0 °C',
    'Water 0 mm',
    'Evaporation 0 mm',
    'New snow 0 cm',
    'Snow cover 0 cm',
    'Melt 0 mm',
    'Run-off 0 mm',
    'Precipitation type None',
    'Air 4.0 °C',
    '24 h trend Steady',
    'Precipitation 0 mm',
    'Wind 4 m/s',
    'Gusts 7 m/s',
    'Wind from NW',
    'Humidity 65%',
    'Pressure 1013 hPa',
    'Visibility 15 km',
    'Cloud cover 40%',
    'Sky Cumulus',
    'Before correction 3.0 °C',
    '+ Pavement correction 0.0 °C',
    '= Road 3.0 °C',
  ]);
});

test('renders one step at first', async () => {
  await openText();

  expect(screen.getAllByTestId('text-step')).toHaveLength(1);
});

test('starts at the selected step', async () => {
  await launchHome();
  await navigateTo('/diagram');
  await pressButton('Next step');

  await navigateTo('/text');

  expect(getFirstStep().getByText('Selected · 15:00–18:00')).toBeOnTheScreen();
});

test('a day chip names the day’s worst condition and jumps to its first step', async () => {
  fakeApi.setRun(createRun({ steps: { 24: BLACK_ICE_STEP } }));
  await openText();

  await pressButton('Monday 11 January, Black ice, Ice alert');

  expect(screen.getByRole('heading', { name: /Mon 11.*Outlook/ })).toBeOnTheScreen();
  expect(getFirstStep().getByText('Black ice')).toBeOnTheScreen();
});

test('the earlier steps of the day are one tap away', async () => {
  await openText();

  await pressButton('Show all of Friday');

  expect(getFirstStep().getByText('00:00–03:00')).toBeOnTheScreen();
});

test('converts dew point as a temperature and dew deficit as a difference', async () => {
  seedSettings({ units: 'imperial' });
  fakeApi.setRun(createRun({ everyStep: { dewPointC: -5, dewDeficitC: 1 } }));

  await openText();

  expect(getFirstStep().getByLabelText('Dew point 23.0 °F')).toBeOnTheScreen();
  expect(getFirstStep().getByLabelText('Dew deficit 1.8 °F')).toBeOnTheScreen();
});

test('Air- keeps the air temperature, the ground variables and every alert', async () => {
  seedSettings({ airMinus: true });
  fakeApi.setRun(createRun({ everyStep: { gustMs: 24 } }));

  await openText();

  for (const label of ['Air 4.0 °C', 'Run-off 0 mm', 'Alert: Strong gusts 24 m/s'])
    expect(getFirstStep().getByLabelText(label)).toBeOnTheScreen();
  expect(getFirstStep().queryByLabelText(/^(Wind|Pressure)/)).not.toBeOnTheScreen();
});

test('a step without data shows no values', async () => {
  fakeApi.setRun(createRun({ steps: { 4: UNKNOWN_STEP } }));

  await openText();

  expect(getFirstStep().getByText('No forecast yet')).toBeOnTheScreen();
  expect(getFirstStep().queryByText('Ground+')).not.toBeOnTheScreen();
});

test('uses the place’s zone and the phone’s 12-hour clock', async () => {
  setRegion('NO', false);
  fakeApi.setRun(
    createRun({
      startMs: Date.parse('2027-01-08T07:00Z'),
      everyStep: { utcOffsetSeconds: -7 * 3600 },
    }),
  );

  await openText();

  expect(screen.getByText(/times in UTC−7/)).toBeOnTheScreen();
  expect(getFirstStep().getByText('Now · 6 AM–9 AM')).toBeOnTheScreen();
});

test('says when the phone is offline', async () => {
  await openText();

  await setConnected(false);

  expect(screen.getByText(/^Offline, updated 14:00/)).toBeOnTheScreen();
});

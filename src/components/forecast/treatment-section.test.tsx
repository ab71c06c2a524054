import { fakeApi } from '@test/fake-api';
import { createHazardPeriod, createRun } from '@test/fixtures';
import { advanceTime, launchHome, pressButton, seedSettings } from '@test/launch-app';
import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/constants/time';
import type { Settings } from '@/domain/settings';

const RUN = createRun({
  steps: { 7: { precipMm: 1, precipType: 'rain' } },
  hazards: [8, 40, 48, 56, 64].map((startIndex) => createHazardPeriod(startIndex, startIndex + 2)),
});

/** Waits for the part of Home below the first page. */
async function launchWithSettings(settings: Partial<Settings>, run = RUN): Promise<void> {
  fakeApi.setRun(run);
  seedSettings(settings);
  await launchHome();
  await advanceTime(SECOND_MS);
  expect(screen.getByText('Day by day')).toBeOnTheScreen();
}

test('shows no treatment times by default', async () => {
  await launchWithSettings({});

  expect(screen.queryByText('Treatment times')).toBeNull();
});

test('shows a hazard’s treatment time for the lead time in Settings', async () => {
  await launchWithSettings({ roadCrewTools: true, treatmentLeadHours: 3 });

  expect(screen.getAllByTestId('treatment-row')[0]).toHaveTextContent(
    /^Treat by 21:00Black ice from Sat 00:00 · road low −1.0 °C.*Rain may wash the salt off\.$/,
  );
});

test('expands the hazards in the outlook', async () => {
  await launchWithSettings({ roadCrewTools: true });

  await pressButton('Show 2 more in the outlook');

  expect(screen.getAllByTestId('treatment-row')).toHaveLength(5);
});

test('says so when there is nothing to treat', async () => {
  await launchWithSettings({ roadCrewTools: true }, createRun());

  expect(screen.getByTestId('treatment-list')).toHaveTextContent(/No ice, frost or snow expected/);
});

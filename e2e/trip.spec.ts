import { formatStepTime } from './support/clock.ts';
import { pressButton } from './support/home.ts';
import { expect, fetchForecast, getStep, goOffline, test } from './support/index.ts';
import {
  addStop,
  KAUTOKEINO,
  ALTA,
  HAMMERFEST,
  matchForecastUrl,
  openTrip,
  MUONIO,
  planTrip,
  SAFEST_BUTTON_NAME,
  setDeparture,
} from './support/trip.ts';

test('trip: shows the road at each stop at its arrival time', async ({ page }) => {
  const step = getStep(await fetchForecast(HAMMERFEST), 1, 3);
  await planTrip(page, [HAMMERFEST, KAUTOKEINO]);
  await addStop(page, 'Add a stop between Hammerfest and Kautokeino', ALTA);

  await setDeparture(page, step, 10);

  await expect(page.getByTestId('trip-verdict')).toContainText(
    /^Slippery at . of 3 stopsBlack ice/,
  );
  await expect(page.getByTestId('trip-stop')).toHaveText([
    new RegExp(
      String.raw`^Hammerfest${formatStepTime(step, 10)}Black iceTomorrowRoad−1\.0 °CGusts.+Visibility`,
    ),
    new RegExp(`^Alta${formatStepTime(step, 10 + 88)}Black ice`),
    new RegExp(`^Kautokeino${formatStepTime(step, 10 + 88 + 119)}`),
  ]);
});

test('trip: an edited leg sets the local arrival time in another time zone', async ({ page }) => {
  // The storm is placed by Muonio's date, which changes an hour before Kautokeino's.
  const stormStep = getStep(await fetchForecast(MUONIO), 3, 12);
  await planTrip(page, [KAUTOKEINO, MUONIO]);
  await setDeparture(page, stormStep, -180);

  await page.getByRole('button', { name: /^Driving time to Muonio: .+, estimate/ }).click();
  await page.getByRole('textbox', { name: 'Time to Muonio' }).fill('2,5 h');
  await pressButton(page, 'Done');

  await expect(page.getByTestId('trip-stop')).toHaveText([
    new RegExp(String.raw`^Kautokeino${formatStepTime(stormStep, -180)}.+UTC\+[12]`),
    new RegExp(
      String.raw`^Muonio${formatStepTime(stormStep, 30)}.+UTC\+[23].+Strong gusts 24 m/s.*Outlook`,
    ),
  ]);
});

test('trip: one tap selects the safest departure', async ({ page }) => {
  await planTrip(page, [HAMMERFEST, ALTA]);
  await setDeparture(page, getStep(await fetchForecast(HAMMERFEST), 1, 3));

  await expect(page.getByTestId('trip-verdict')).toContainText('Black ice');

  await page.getByRole('button', { name: SAFEST_BUTTON_NAME }).click();

  await expect(page.getByTestId('trip-verdict')).not.toContainText('Black ice');
  await expect(page.getByTestId('trip-verdict')).toContainText(
    /Leaving (.+)Sample data.*: leave \1/,
  );
});

test('trip: the timeline follows a drag on the strip before it is released', async ({ page }) => {
  await planTrip(page, [HAMMERFEST, ALTA]);
  await setDeparture(page, getStep(await fetchForecast(HAMMERFEST), 5, 3), 20);
  const strip = page.getByRole('slider', { name: 'Departures in the next 48 hours' });

  await strip.hover({ position: { x: 60, y: 60 } });
  await page.mouse.down();
  await strip.hover({ position: { x: 120, y: 60 } });
  await strip.hover({ position: { x: 180, y: 60 } });
  await expect(page.getByTestId('trip-stop').first()).toHaveText(/^Hammerfest\d\d:00/);

  await strip.hover({ position: { x: 2, y: 60 } });
  await expect(page.getByTestId('trip-verdict')).toContainText('Leaving now');
});

test('trip: a stop without data never counts as safe, and a retry loads it', async ({ page }) => {
  await page.route(matchForecastUrl(ALTA), (route) => route.fulfill({ status: 503 }));
  await planTrip(page, [HAMMERFEST, ALTA]);
  await expect(page.getByTestId('trip-stop').last()).toContainText('No forecast');
  await expect(page.getByTestId('trip-verdict')).toContainText('No departure to suggest');

  await page.unrouteAll();
  await pressButton(page, 'Retry');

  await expect(page.getByRole('button', { name: SAFEST_BUTTON_NAME })).toBeVisible();
});

test('trip: the last trip opens offline after a restart', async ({ page }) => {
  const step = getStep(await fetchForecast(HAMMERFEST), 1, 3);
  const expectedStops = [
    new RegExp(`^Hammerfest${formatStepTime(step, 0)}Black ice`),
    new RegExp(`^Alta${formatStepTime(step, 88)}Black ice`),
  ];
  await planTrip(page, [HAMMERFEST, ALTA]);
  await setDeparture(page, step);
  await expect(page.getByTestId('trip-stop')).toHaveText(expectedStops);

  await goOffline(page);
  await openTrip(page);

  await expect(page.getByRole('alert')).toContainText('Offline, updated');
  await expect(page.getByTestId('trip-stop')).toHaveText(expectedStops);
});

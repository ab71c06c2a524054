import { pressButton } from './support/home.ts';
import { expect, fetchForecast, getStep, goOffline, test } from './support/index.ts';
import {
  addStop,
  HAPARANDA,
  KALIX,
  LULEA,
  matchForecastUrl,
  openTrip,
  OULU,
  planTrip,
  setDeparture,
} from './support/trip.ts';

test('trip: shows the road at each stop at its arrival time', async ({ page }) => {
  await planTrip(page, [LULEA, HAPARANDA]);
  await addStop(page, 'Add a stop between Luleå and Haparanda', KALIX);

  await setDeparture(page, getStep(await fetchForecast(LULEA), 1, 3), 10);

  await expect(page.getByTestId('trip-verdict')).toContainText('Slippery at 3 of 3 stops');
  await expect(page.getByTestId('trip-stop')).toHaveText([
    /^Luleå03:10Black iceTomorrowRoad−1\.0 °CGusts.+Visibility/,
    /^Kalix04:11Black ice/,
    /^Haparanda05:01Black ice/,
  ]);
});

test('trip: an edited leg sets the local arrival time in another time zone', async ({ page }) => {
  await planTrip(page, [HAPARANDA, OULU]);
  await setDeparture(page, getStep(await fetchForecast(HAPARANDA), 3, 9));

  await page.getByRole('button', { name: /^Driving time to Oulu: .+, estimate/ }).click();
  await page.getByRole('textbox', { name: 'Time to Oulu' }).fill('2,5 h');
  await pressButton(page, 'Done');

  await expect(page.getByTestId('trip-stop')).toHaveText([
    /^Haparanda09:00.+UTC\+[12]/,
    /^Oulu12:30.+UTC\+[23].+Strong gusts 24 m\/s.*Outlook/,
  ]);
});

test('trip: one tap selects the safest departure', async ({ page }) => {
  await planTrip(page, [LULEA, KALIX]);
  await setDeparture(page, getStep(await fetchForecast(LULEA), 1, 3));

  await page.getByRole('button', { name: /^Safest: leave/ }).click();

  await expect(page.getByTestId('trip-verdict')).toContainText('No ice or snow at the stops');
});

test('trip: the timeline follows a drag on the strip before it is released', async ({ page }) => {
  await planTrip(page, [LULEA, KALIX]);
  await setDeparture(page, getStep(await fetchForecast(LULEA), 5, 3), 20);
  const strip = page.getByRole('slider', { name: 'Departures in the next 48 hours' });

  await strip.hover({ position: { x: 60, y: 60 } });
  await page.mouse.down();
  await strip.hover({ position: { x: 120, y: 60 } });
  await strip.hover({ position: { x: 180, y: 60 } });
  await expect(page.getByTestId('trip-stop').first()).toHaveText(/^Luleå\d\d:00/);

  await strip.hover({ position: { x: 2, y: 60 } });
  await expect(page.getByTestId('trip-verdict')).toContainText('Leaving now');
});

test('trip: a stop without data never counts as safe, and a retry loads it', async ({ page }) => {
  await page.route(matchForecastUrl(KALIX), (route) => route.fulfill({ status: 503 }));
  await planTrip(page, [LULEA, KALIX]);
  await expect(page.getByTestId('trip-stop').last()).toContainText('No forecast');
  await expect(page.getByTestId('trip-verdict')).toContainText('No departure to suggest');

  await page.unrouteAll();
  await pressButton(page, 'Retry');

  await expect(page.getByRole('button', { name: /^Safest: leave/ })).toBeVisible();
});

test('trip: the last trip opens offline after a restart', async ({ page }) => {
  const expectedStops = [/^Luleå03:00Black ice/, /^Kalix04:01Black ice/];
  await planTrip(page, [LULEA, KALIX]);
  await setDeparture(page, getStep(await fetchForecast(LULEA), 1, 3));
  await expect(page.getByTestId('trip-stop')).toHaveText(expectedStops);

  await goOffline(page);
  await openTrip(page);

  await expect(page.getByRole('alert')).toContainText('Offline, updated');
  await expect(page.getByTestId('trip-stop')).toHaveText(expectedStops);
});

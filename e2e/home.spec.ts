import type { Locator, Page } from '@playwright/test';

import { openHome, pressButton, readSelectedIndex, selectStep } from './support/home.ts';
import {
  createPosition,
  expect,
  fetchForecast,
  getStep,
  goOffline,
  LILLEHAMMER,
  openApp,
  test,
} from './support/index.ts';

/** Drags horizontally across `target`, between two ratios of its width. */
async function dragAcross(target: Locator, startRatio: number, endRatio: number): Promise<void> {
  const { x, y, width, height } = await readBox(target);
  const { mouse } = target.page();
  await mouse.move(x + width * startRatio, y + height * 0.8);
  await mouse.down();
  await mouse.move(x + width * endRatio, y + height * 0.8, { steps: 8 });
  await mouse.up();
}

async function readBox(target: Locator): Promise<Record<'x' | 'y' | 'width' | 'height', number>> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${String(target)} is not visible.`);
  return box;
}

function getStatusCard(page: Page): Locator {
  return page.getByTestId('status-card');
}

test('acceptance 1: a fresh install loads the current place and shows Summary', async ({
  page,
}) => {
  await openApp(page, LILLEHAMMER);

  await expect(page.getByRole('heading', { name: 'Next 16 days' })).toBeVisible();
  await expect(page.getByText(/^Lillehammer · /)).toBeVisible();
  await expect(page.getByTestId('text-summary')).toContainText('of 16 days');
  await expect(page.getByRole('button', { name: /^Windiest, .*, 24 m\/s$/ })).toBeVisible();
});

test('acceptance 3: the 24-hour button advances a day and the overlay spans 4 days', async ({
  page,
}) => {
  const position = createPosition();
  const run = await fetchForecast(position);
  await openHome(page, position);
  await selectStep(page, run, getStep(run, 1, 0));
  await expect(page.getByRole('slider')).toHaveAccessibleName('Forecast chart, 24 h');

  await pressButton(page, 'Forward 24 hours');

  await expect.poll(() => readSelectedIndex(page, run)).toBe(16);
  await expect(page.getByRole('slider')).toHaveAccessibleName('Forecast chart, 4 days');
  await expect(page.getByRole('slider').getByText(/^\w{3} \d+$/)).toHaveCount(4);
});

test('acceptance 4: 16 days in Settings gives an overlay and a text summary of 16 days', async ({
  page,
}) => {
  await openHome(page, createPosition());

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: '16 days' }).click();
  await page.getByRole('tab', { name: 'Forecast' }).click();

  await expect(page.getByRole('slider')).toHaveAccessibleName('Forecast chart, 16 days');
  await expect(page.getByRole('slider').getByText(/^\d+$/)).toHaveCount(16);
  await expect(page.getByTestId('overlay-summary')).toContainText('of 16 days');
});

test('acceptance 5: −1 °C and 0.3 mm show black ice, a triangle and an icy road', async ({
  page,
}) => {
  const position = createPosition();
  const run = await fetchForecast(position);
  await openHome(page, position);

  await selectStep(page, run, getStep(run, 1, 3));

  await expect(getStatusCard(page).getByRole('heading')).toContainText('Black ice');
  await expect(getStatusCard(page).getByLabel('Road −1.0 °C')).toBeVisible();
  await expect(getStatusCard(page).getByLabel('Water 0.3 mm')).toBeVisible();
  await expect(getStatusCard(page).getByTestId('alert-triangle')).toBeVisible();
  await expect(page.getByTestId('road-scene-blackIce')).toBeVisible();
});

test('acceptance 9: reopening offline shows the same data with the offline banner', async ({
  page,
}) => {
  await openHome(page, createPosition());
  const dayRows = page.getByTestId('day-list').getByRole('button');
  await expect(dayRows).toHaveCount(16);
  const expectedTexts = await dayRows.allTextContents();

  await goOffline(page);
  await page.goto('/');

  await expect(page.getByText(/^Offline, updated /)).toBeVisible();
  await expect(dayRows).toHaveText(expectedTexts);
  await expect(page.getByRole('button', { name: 'Refine here' })).toBeDisabled();
});

test('Refine shows the exact spot’s elevation and keeps the area one tap away', async ({
  page,
}) => {
  const position = createPosition();
  const { elevationM } = await fetchForecast(position, { refine: true });
  const result = page.getByText(/colder than the area$/);
  await openHome(page, position);

  await pressButton(page, 'Refine here');
  await expect(result).toContainText(`${String(elevationM)} m, `);

  await page.getByRole('radio', { name: 'Area' }).click();
  await expect(result).toBeHidden();
});

test('a swipe over the scene moves one step', async ({ page }) => {
  const position = createPosition();
  const run = await fetchForecast(position);
  await openHome(page, position);
  await selectStep(page, run, getStep(run, 1, 0));

  await dragAcross(page.getByTestId('scene-swipe'), 0.8, 0.2);

  await expect.poll(() => readSelectedIndex(page, run)).toBe(9);
});

test('a vertical touch drag over the chart scrolls without stepping', async ({ page }) => {
  const position = createPosition();
  const run = await fetchForecast(position);
  await openHome(page, position);
  await selectStep(page, run, getStep(run, 1, 0));
  const { x, y } = await readBox(page.getByRole('slider'));
  const session = await page.context().newCDPSession(page);

  for (let distance = 0; distance <= 200; distance += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + 100, y: y + 40 - distance }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByTestId('compact-header')).toBeVisible();
  expect(await readSelectedIndex(page, run)).toBe(8);
});

test('a tap on the chart selects that step', async ({ page }) => {
  const position = createPosition();
  const run = await fetchForecast(position);
  await openHome(page, position);
  await pressButton(page, 'Forward 24 hours');
  const { width } = await readBox(page.getByRole('slider'));

  await page.getByRole('slider').tap({ position: { x: width - 4, y: 50 } });

  await expect.poll(() => readSelectedIndex(page, run)).toBeGreaterThanOrEqual(31);
});

test('a drag over the chart selects the step where it ends', async ({ page }) => {
  const position = createPosition();
  const run = await fetchForecast(position);
  await openHome(page, position);
  await pressButton(page, 'Interval: 24 h');
  await page.getByRole('radio', { name: '16 days' }).click();

  await dragAcross(page.getByRole('slider'), 0.3, 0.999);

  await expect.poll(() => readSelectedIndex(page, run)).toBe(127);
});

test('the step buttons keep their position at 320×568 through Air-, a banner and a step', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openHome(page, createPosition());
  const button = page.getByRole('button', { name: 'Forward 24 hours' });
  const expectedBox = await readBox(button);

  await page.getByRole('switch', { name: 'Air-' }).click();
  await goOffline(page);
  await expect(page.getByText(/^Offline, updated /)).toBeVisible();
  await button.click();

  await expect(button).toBeInViewport({ ratio: 1 });
  await expect(getStatusCard(page).getByRole('heading')).toBeInViewport({ ratio: 1 });
  expect(await readBox(button)).toEqual(expectedBox);
});

import {
  captureScreen,
  expect,
  fetchForecast,
  getStep,
  LILLEHAMMER,
  openApp,
  test,
} from '../support/index.ts';

test('intervals and wind', async ({ page }) => {
  await openApp(page, LILLEHAMMER);
  for (const dayCount of [4, 7, 14, 16]) {
    await page.getByRole('radio', { name: `${dayCount} days`, exact: true }).click();
    await expect(page.getByTestId('text-summary')).toContainText(`${dayCount} days`);
    await captureScreen(page, `summary-${dayCount}-days`);
  }
  await page.getByTestId('summary').getByRole('link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'summary-wind');
});

test('dry and calm', async ({ page }) => {
  const run = await fetchForecast(LILLEHAMMER);
  const calmStep = { ...getStep(run, 2, 12), windMs: 0.2, gustMs: 0.8, precipMm: 0, newSnowCm: 0 };
  const steps = run.steps.map(({ time, airTempC }) => ({ ...calmStep, time, airTempC }));
  await page.route('**/api/forecast*', (route) =>
    route.fulfill({ json: { ...run, hazards: [], steps } }),
  );
  await openApp(page, LILLEHAMMER);
  await expect(page.getByText('No rain and no snow.')).toBeVisible();
  await captureScreen(page, 'summary-dry-and-calm');
});

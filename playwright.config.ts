import { defineConfig } from '@playwright/test';

import { loadEnvironment } from './dev/services/environment.ts';
import { getLaunchOptions } from './e2e/support/chromium.ts';
import { TEST_TIMEOUT_MS } from './e2e/support/clock.ts';

loadEnvironment();

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: 'e2e/{benchmarks,screenshots}/**',
      timeout: TEST_TIMEOUT_MS,
    },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000, workers: 1 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});

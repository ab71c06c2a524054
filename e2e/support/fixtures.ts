import { test as baseTest, expect } from '@playwright/test';

import { readVariable } from '../../dev/services/environment.ts';
import { LOOPBACK_HOST } from '../../dev/services/loopback.ts';
import { TEST_TIMEOUT_MS, waitPastHourBoundary } from './clock.ts';

/** Blocks requests that leave loopback, and fails a test whose page throws an uncaught error. */
export const test = baseTest.extend<{ hourBoundaryGuard: null }>({
  hourBoundaryGuard: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      await waitPastHourBoundary();
      await provide(null);
    },
    { auto: true, timeout: 2 * TEST_TIMEOUT_MS },
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  baseURL: async ({}, provide) => {
    await provide(readVariable('E2E_APP_URL'));
  },
  context: async ({ context }, provide) => {
    const pageErrors: Error[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await context.route(
      (url) => url.hostname !== LOOPBACK_HOST,
      (route) => route.abort('blockedbyclient'),
    );
    await provide(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

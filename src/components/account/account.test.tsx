import { screen } from '@testing-library/react-native';

import { fakeApi } from '@test/fake-api';
import { fakeSecureStore, secureItems, setConnected } from '@test/fake-device';
import { createObservationValues } from '@test/fake-observation-api';
import { createRun } from '@test/fixtures';
import { typeText } from '@test/form-events';
import {
  advanceTime,
  flushUpdates,
  launchHome,
  navigateTo,
  pressButton,
  seedSession,
  TEST_TOKEN,
  TEST_USER,
} from '@test/launch-app';
import { seedStoredState, storedItems } from '@test/memory-storage';

const NEW_SESSION = { token: 'new-token', user: TEST_USER };
const PASSPHRASE = 'gritty winter road';

async function launchSettings(): ReturnType<typeof launchHome> {
  const app = await launchHome();
  await navigateTo('/settings');
  return app;
}

async function launchSignIn(): ReturnType<typeof launchHome> {
  const app = await launchSettings();
  await pressButton('Sign in');
  await typeText('E-mail address', ' Kari@Example.com ');
  return app;
}

function seedUnsentReport(): void {
  fakeApi.setHandler('POST /observations', () => ({ status: 503 }));
  seedStoredState('observation-queue', [
    {
      id: 'queued',
      userId: TEST_USER.id,
      values: createObservationValues(),
      operation: 'create',
      revision: 0,
      rejection: null,
    },
  ]);
}

beforeEach(() => {
  fakeApi.setHandler('POST /auth/code', () => ({ status: 202 }));
  fakeApi.setHandler('POST /auth/verify', () => ({ body: NEW_SESSION }));
  fakeApi.setHandler('DELETE /auth/session', () => ({ status: 204 }));
  fakeApi.setHandler('DELETE /account', () => ({ status: 204 }));
});

describe('sign-in', () => {
  test('a pasted code signs in and returns to the previous screen', async () => {
    const app = await launchSignIn();
    await pressButton('Send code');

    await typeText('Six-digit code', 'Code: 012 345');

    expect(fakeApi.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'kari@example.com', code: '012345' } },
    ]);
    expect(app.getPathname()).toBe('/settings');
    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });

  test('a wrong code is named beside the field', async () => {
    fakeApi.setHandler('POST /auth/verify', () => ({ status: 401 }));
    await launchSignIn();
    await pressButton('Send code');

    await typeText('Six-digit code', '123456');

    expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('the resend countdown lasts a minute, then follows Retry-After', async () => {
    await launchSignIn();
    await pressButton('Send code');
    expect(screen.getByText('Send a new code in 60 seconds')).toBeOnTheScreen();
    await advanceTime(59_000);
    await advanceTime(1000);
    fakeApi.setHandler('POST /auth/code', () => ({
      status: 429,
      headers: { 'retry-after': '1500' },
    }));

    await pressButton('Send a new code');

    expect(screen.getByText('Send a new code in 25 minutes')).toBeOnTheScreen();
  });

  test('a rate-limited user can still enter an earlier code', async () => {
    fakeApi.setHandler('POST /auth/code', () => ({
      status: 429,
      headers: { 'retry-after': '42' },
    }));
    await launchSignIn();
    await pressButton('Send code');
    expect(screen.getByText('Too many attempts. Try again in 42 seconds.')).toBeOnTheScreen();

    await pressButton('I already have a code');
    await typeText('Six-digit code', '123456');

    expect(secureItems.get('session.token')).toBe('new-token');
  });

  test('a password sign-in that times out can be retried', async () => {
    fakeApi.setHandler('POST /auth/password', () => 'timeout');
    await launchSignIn();
    await pressButton('Use a password instead');
    await typeText('Password', PASSPHRASE);
    await pressButton('Sign in');
    await advanceTime(10_000);
    fakeApi.setHandler('POST /auth/password', () => ({ body: NEW_SESSION }));

    await pressButton('Retry');

    expect(secureItems.get('session.token')).toBe('new-token');
  });
});

describe('a signed-in user', () => {
  beforeEach(() => seedSession());

  test('confirms a code after a 403 and returns to the typed password', async () => {
    fakeApi.setHandler('PUT /account/password', ({ token }) => ({
      status: token === TEST_TOKEN ? 403 : 204,
    }));
    await launchSettings();
    await pressButton(/Set a password/);
    await typeText('New password', PASSPHRASE);
    await pressButton('Save password');

    await pressButton('Send code');
    await typeText('Six-digit code', '123456');

    expect(screen.getByLabelText('New password')).toHaveDisplayValue(PASSPHRASE);
    await pressButton('Save password');
    await pressButton('Done');
    expect(screen.getByText('Change password')).toBeOnTheScreen();
  });

  test('signs out offline, and the session is revoked once the connection returns', async () => {
    await launchSettings();
    await setConnected(false);

    await pressButton(/Sign out/);
    expect(secureItems.size).toBe(0);

    fakeApi.requests = [];
    await setConnected(true);
    await advanceTime(30_000);
    expect(fakeApi.getRequests('DELETE /auth/session')).toMatchObject([{ token: TEST_TOKEN }]);
  });

  test('is warned about an unsent report, which sign-out keeps', async () => {
    seedUnsentReport();
    const { adapters } = await launchSettings();

    await pressButton(/Sign out/);

    expect(jest.mocked(adapters.confirmAction).mock.calls[0]?.[0].message).toMatch(
      /^1 report will wait/,
    );
    expect(storedItems.get('observation-queue')).toContain('queued');
  });

  test('deletes the account together with its data on the phone', async () => {
    seedUnsentReport();
    await launchSettings();

    await pressButton(/Delete account/);

    expect([...storedItems.values()].join(' ')).not.toContain(TEST_USER.id);
    expect(secureItems.size).toBe(0);
  });

  test('stays signed in if the deletion fails', async () => {
    fakeApi.setHandler('DELETE /account', () => ({ status: 503 }));
    await launchSettings();

    await pressButton(/Delete account/);

    expect(screen.getByText(/^Couldn’t delete your account/)).toBeOnTheScreen();
    expect(secureItems.get('session.token')).toBe(TEST_TOKEN);
  });

  test('sees the forecast and a dismissible notice after the token is rejected', async () => {
    fakeApi.setHandler('GET /forecast', ({ token }) =>
      token ? { status: 401 } : { body: createRun() },
    );
    await launchHome();
    expect(screen.getByText('You were signed out')).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText('You were signed out')).toBeNull();
    expect(screen.getByTestId('status-card')).toBeOnTheScreen();
  });

  test('sees the forecast if the secure store cannot be read', async () => {
    const secureStore = {
      ...fakeSecureStore,
      getItemAsync: () => Promise.reject(new Error('Could not decrypt.')),
    };

    await launchHome({ secureStore });
    await flushUpdates();

    expect(fakeApi.getRequests('GET /forecast')).toMatchObject([{ token: null }]);
    expect(screen.getByTestId('status-card')).toBeOnTheScreen();
  });
});

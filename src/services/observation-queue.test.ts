import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { fakeApi, resetFakeApi, type FakeResponse } from '@test/fake-api';
import {
  handleCreation,
  listServerObservations,
  seedServerObservation,
  serveObservations,
  serverObservations,
} from '@test/fake-observation-api';
import { AUTHOR, createChange, launchQueue, type LaunchedQueue } from '@test/launch-queue';
import { memoryStorage, storedItems } from '@test/memory-storage';

const TOO_OLD: FakeResponse = {
  status: 422,
  body: { fieldErrors: { observedAt: 'Must be within the last 30 days.' } },
};

let app: LaunchedQueue;

beforeEach(async () => {
  vi.useFakeTimers();
  resetFakeApi();
  serverObservations.clear();
  serveObservations(AUTHOR.id);
  app = await launchQueue();
});

afterEach(() => {
  vi.useRealTimers();
});

/** Answers the creation of the observation `id` with `response`, and stores any other. */
function failCreation(id: string, response: FakeResponse): void {
  fakeApi.setHandler('POST /observations', (request) =>
    (request.body as { id: string }).id === id ? response : handleCreation(request, AUTHOR.id),
  );
}

function timeOutAfterNextCommit(): void {
  fakeApi.setHandler('POST /observations', (request) => {
    handleCreation(request, AUTHOR.id);
    serveObservations(AUTHOR.id);
    return 'timeout';
  });
}

async function queueOffline(...ids: string[]): Promise<void> {
  fakeApi.isReachable = false;
  for (const id of ids) await app.queue.submitChange(createChange('create', id));
  fakeApi.isReachable = true;
  fakeApi.requests = [];
}

async function reportReconnection(): Promise<void> {
  app.isOffline.updateState(() => false);
  await vi.advanceTimersByTimeAsync(0);
}

describe('durability', () => {
  test('writes an entry before sending it', async () => {
    let storedText: string | undefined;
    fakeApi.setHandler('POST /observations', () => {
      storedText = storedItems.get('observation-queue');
      return 'networkError';
    });

    await app.queue.submitChange(createChange('create', 'a'));

    expect(storedText).toContain('"id":"a"');
  });

  test('sends an entry although storage is full', async () => {
    vi.spyOn(memoryStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    expect(await app.queue.submitChange(createChange('create', 'a'))).toEqual({ status: 'sent' });
  });

  test.each<[string, FakeResponse]>([
    ['a network error', 'networkError'],
    ['a 401', { status: 401 }],
    ['a proxy’s 404', { status: 404 }],
    ['a 429', { status: 429 }],
    ['a 500', { status: 500 }],
    ['a captive portal’s page', { body: '<html>', headers: { 'content-type': 'text/html' } }],
  ])('sends an entry once after %s and a restart', async (_name, response) => {
    failCreation('a', response);
    await app.queue.submitChange(createChange('create', 'a', { surfaceTempC: 0 }));
    app.stopSending();
    serveObservations(AUTHOR.id);

    const { queue } = await launchQueue();

    expect(listServerObservations()).toMatchObject([
      { id: 'a', surfaceTempC: 0, snowDepthCm: null },
    ]);
    expect(queue.getState()).toEqual([]);
  });

  test('does not duplicate an entry that timed out after its commit', async () => {
    timeOutAfterNextCommit();
    void app.queue.submitChange(createChange('create', 'a'));

    await vi.runAllTimersAsync();

    expect(fakeApi.requests.map(({ body }) => body)).toMatchObject([{ id: 'a' }, { id: 'a' }]);
    expect(app.queue.getState()).toEqual([]);
  });
});

describe.each([
  ['while its committed request is in flight', 1000],
  ['after its committed request has timed out', 11_000],
])('a change to an entry %s', (_name, delayMs) => {
  beforeEach(async () => {
    timeOutAfterNextCommit();
    void app.queue.submitChange(createChange('create', 'a', { snowDepthCm: 12 }));
    await vi.advanceTimersByTimeAsync(delayMs);
  });

  test('updates the stored observation', async () => {
    void app.queue.submitChange(createChange('update', 'a', { snowDepthCm: 0 }));
    await vi.runAllTimersAsync();

    expect(listServerObservations()).toMatchObject([{ id: 'a', snowDepthCm: 0 }]);
  });

  test('deletes the stored observation', async () => {
    void app.queue.submitChange(createChange('delete', 'a'));
    await vi.runAllTimersAsync();

    expect(listServerObservations()).toEqual([]);
  });
});

describe('a response to an earlier revision', () => {
  test.each([
    ['update', [{ surfaceState: 'ice' }]],
    ['delete', []],
  ] as const)('does not remove a later %s', async (operation, expected) => {
    fakeApi.setHandler('POST /observations', (request) => {
      serveObservations(AUTHOR.id);
      void app.queue.submitChange(createChange(operation, 'a', { surfaceState: 'ice' }));
      return handleCreation(request, AUTHOR.id);
    });

    await app.queue.submitChange(createChange('create', 'a'));

    expect(listServerObservations()).toMatchObject(expected);
  });

  test('does not reject a later edit', async () => {
    fakeApi.setHandler('POST /observations', () => {
      serveObservations(AUTHOR.id);
      void app.queue.submitChange(createChange('update', 'a'));
      return TOO_OLD;
    });

    expect(await app.queue.submitChange(createChange('create', 'a'))).toEqual({ status: 'sent' });
  });
});

describe('authorship', () => {
  test('sends an entry only once its author has signed in again', async () => {
    await queueOffline('a');
    await app.session.startSession({ token: 'other-token', user: { ...AUTHOR, id: 'other' } });
    await vi.runAllTimersAsync();

    await app.session.startSession({ token: 'new-token', user: AUTHOR });
    await vi.advanceTimersByTimeAsync(0);

    expect(fakeApi.requests.map(({ token }) => token)).toEqual(['new-token']);
  });

  test('stops when another user signs in during a flush', async () => {
    await queueOffline('a', 'b');
    fakeApi.setHandler('POST /observations', async (request) => {
      await app.session.startSession({ token: 'other-token', user: { ...AUTHOR, id: 'other' } });
      return handleCreation(request, AUTHOR.id);
    });

    await reportReconnection();

    expect(app.queue.getState()).toMatchObject([{ id: 'b' }]);
  });

  test('removes only the entries of a deleted account', async () => {
    await queueOffline('a');
    await app.queue.submitChange({ ...createChange('create', 'b'), userId: 'other' });

    await app.queue.removeUserEntries(AUTHOR.id);

    expect(app.queue.getState()).toMatchObject([{ id: 'b' }]);
  });
});

describe('rejection', () => {
  test.each([TOO_OLD, { status: 500 }])(
    'sends the entries behind one that fails with $status',
    async (response) => {
      await queueOffline('a', 'b');
      failCreation('a', response);

      await reportReconnection();

      expect(listServerObservations()).toMatchObject([{ id: 'b' }]);
    },
  );

  test('keeps a rejected entry with its reason across a restart, and does not resend it', async () => {
    failCreation('a', TOO_OLD);
    await app.queue.submitChange(createChange('create', 'a'));

    const { queue } = await launchQueue();
    await vi.runAllTimersAsync();

    expect(queue.getState()[0]?.rejection?.fieldErrors).toHaveProperty('observedAt');
    expect(fakeApi.requests).toHaveLength(1);
  });

  test.each(['update', 'delete'] as const)('clears a rejected entry by %s', async (operation) => {
    failCreation('a', TOO_OLD);
    await app.queue.submitChange(createChange('create', 'a'));
    serveObservations(AUTHOR.id);

    await app.queue.submitChange(createChange(operation, 'a'));

    expect(app.queue.getState()).toEqual([]);
  });

  test('does not recreate an observation that another device has deleted', async () => {
    const result = await app.queue.submitChange(createChange('update', 'a'));

    expect(result).toMatchObject({ status: 'rejected', rejection: { status: 404 } });
    expect(listServerObservations()).toEqual([]);
  });
});

describe('retries', () => {
  test('sends every entry on reconnect and reports one batch', async () => {
    await queueOffline('a', 'b', 'c');

    await reportReconnection();

    expect(listServerObservations().map(({ id }) => id)).toEqual(['a', 'b', 'c']);
    expect(app.onBatchSent).toHaveBeenCalledOnce();
  });

  test('backs off from 5 seconds to 2 minutes', async () => {
    const startMs = Date.now();
    const attemptSeconds: number[] = [];
    fakeApi.setHandler('POST /observations', () => {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      return { status: 503 };
    });

    await app.queue.submitChange(createChange('create', 'a'));
    await vi.advanceTimersByTimeAsync(400_000);

    expect(attemptSeconds).toEqual([0, 5, 15, 35, 75, 155, 275, 395]);
  });

  test('waits for Retry-After before it creates again', async () => {
    failCreation('a', { status: 429, headers: { 'retry-after': '600' } });
    await app.queue.submitChange(createChange('create', 'a'));
    serveObservations(AUTHOR.id);

    await vi.advanceTimersByTimeAsync(599_000);
    expect(fakeApi.requests).toHaveLength(1);

    await vi.advanceTimersByTimeAsync(121_000);
    expect(listServerObservations()).toHaveLength(1);
  });

  test('sends a deletion while creations are rate limited', async () => {
    seedServerObservation({ id: 'b' });
    await queueOffline('a');
    fakeApi.isReachable = false;
    await app.queue.submitChange(createChange('delete', 'b'));
    fakeApi.isReachable = true;
    failCreation('a', { status: 429, headers: { 'retry-after': '600' } });

    await reportReconnection();

    expect(listServerObservations()).toEqual([]);
  });

  test('sends nothing once stopped', async () => {
    await queueOffline('a');

    app.stopSending();
    await reportReconnection();
    await vi.runAllTimersAsync();

    expect(fakeApi.requests).toEqual([]);
  });
});

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { fakeSockets, getLatestSocket, resetFakeWebSocket } from '@test/fake-web-socket';

import { subscribeToLiveUpdates } from './live-updates';

const refreshData = vi.fn<() => Promise<void>>();
const isDataStale = vi.fn<() => boolean>();
let unsubscribe: () => void;

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
  resetFakeWebSocket();
  refreshData.mockReset().mockResolvedValue();
  isDataStale.mockReturnValue(false);
  unsubscribe = subscribeToLiveUpdates({ url: 'wss://api.test', isDataStale, refreshData });
});

afterEach(() => {
  vi.useRealTimers();
});

async function measureReconnectDelayMs(): Promise<number> {
  await vi.runAllTimersAsync();
  const closedMs = Date.now();
  getLatestSocket().emitEvent('close');
  await vi.runAllTimersAsync();
  return Date.now() - closedMs;
}

test.each([
  [false, 0],
  [true, 1],
])(
  'on the first connection with isDataStale %s, refreshes %i times',
  async (isStale, expectedCount) => {
    isDataStale.mockReturnValue(isStale);

    getLatestSocket().emitEvent('open');
    await vi.runAllTimersAsync();

    expect(refreshData).toHaveBeenCalledTimes(expectedCount);
  },
);

test('refreshes stale data once if the socket never opens', async () => {
  isDataStale.mockReturnValue(true);

  await measureReconnectDelayMs();
  await measureReconnectDelayMs();

  expect(refreshData).toHaveBeenCalledOnce();
});

test('refreshes once for a burst of messages', async () => {
  for (let index = 0; index < 50; index += 1) getLatestSocket().emitEvent('message');
  await vi.runAllTimersAsync();

  expect(refreshData).toHaveBeenCalledOnce();
});

test('refreshes again after a slow refresh during which a message arrived', async () => {
  refreshData.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 8000)));
  getLatestSocket().emitEvent('message');
  await vi.advanceTimersByTimeAsync(2000);

  getLatestSocket().emitEvent('message');
  await vi.advanceTimersByTimeAsync(6000);
  expect(refreshData).toHaveBeenCalledOnce();

  await vi.runAllTimersAsync();
  expect(refreshData).toHaveBeenCalledTimes(2);
});

test('refreshes after a reconnection', async () => {
  getLatestSocket().emitEvent('open');
  await measureReconnectDelayMs();

  getLatestSocket().emitEvent('open');
  await vi.runAllTimersAsync();

  expect(refreshData).toHaveBeenCalledOnce();
});

test('backs off up to 30 seconds while connections close at once', async () => {
  const delaysMs: number[] = [];
  for (let index = 0; index < 7; index += 1) {
    delaysMs.push(await measureReconnectDelayMs());
    getLatestSocket().emitEvent('open');
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the backoff after a stable connection', async () => {
  await measureReconnectDelayMs();
  await measureReconnectDelayMs();

  getLatestSocket().emitEvent('open');
  await vi.advanceTimersByTimeAsync(10_000);

  expect(await measureReconnectDelayMs()).toBe(1000);
});

test('neither reconnects nor refreshes after the subscription ends', async () => {
  getLatestSocket().emitEvent('message');

  unsubscribe();
  await vi.runAllTimersAsync();

  expect(fakeSockets).toMatchObject([{ isClosed: true }]);
  expect(refreshData).not.toHaveBeenCalled();
});

test('closes a socket that opens after the subscription has ended', () => {
  vi.spyOn(getLatestSocket(), 'close').mockReturnValueOnce();
  unsubscribe();

  getLatestSocket().emitEvent('open');

  expect(getLatestSocket().isClosed).toBe(true);
});

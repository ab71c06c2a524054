import { resetFakeApi } from './fake-api';
import { resetFakeDevice } from './fake-device';
import { serverObservations } from './fake-observation-api';
import { resetFakeWebSocket } from './fake-web-socket';
import { NOW_MS } from './fixtures';
import { storedItems } from './memory-storage';

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
  storedItems.clear();
  serverObservations.clear();
  resetFakeApi();
  resetFakeDevice();
  resetFakeWebSocket();
});

import { afterEach, expect, test, vi } from 'vitest';

import createConfig from './app.config';

function setBuildEnvironment(nodeEnv: string, apiUrl?: string): void {
  vi.stubEnv('NODE_ENV', nodeEnv);
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
}

afterEach(() => vi.unstubAllEnvs());

test.each([
  undefined,
  '',
  'http://localhost:8080',
  'api.example.com',
  'https:api.example.com',
  'https://api.example.com ',
])('a release build refuses the API address %j', (apiUrl) => {
  setBuildEnvironment('production', apiUrl);

  expect(createConfig).toThrow('requires an https URL in EXPO_PUBLIC_API_URL');
});

test('a release build accepts an https API address', () => {
  setBuildEnvironment('production', 'https://api.example.com');

  expect(createConfig().name).toBe('Rimeline');
});

test('a development build needs no API address', () => {
  setBuildEnvironment('development');

  expect(createConfig().name).toBe('Rimeline');
});

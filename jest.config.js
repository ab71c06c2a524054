import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const ES_MODULE_PACKAGES = 'd3-|internmap|uuid|suncalc|@rnmapbox|';

process.env.TZ = 'Europe/Oslo';

function createProject(platform, preset) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform[String.raw`\.[jt]sx?$`] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}`),
    ),
    setupFiles: ['<rootDir>/test/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

export default {
  testTimeout: 120_000,
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
};

import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Rimeline',
  slug: 'rimeline',
  scheme: 'rimeline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;

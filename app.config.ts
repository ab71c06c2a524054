import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = 'app.rimeline';

/** Expo sets NODE_ENV to production when it bundles a release. */
function validateReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  // The app uses the text as it is, so forms that the URL parser would repair are invalid too.
  const isValid = /^https:\/\/\S+$/.test(apiUrl) && URL.canParse(apiUrl);
  if (process.env.NODE_ENV === 'production' && !isValid) {
    throw new Error(
      `A release build requires an https URL in EXPO_PUBLIC_API_URL; received "${apiUrl}".`,
    );
  }
}

/** @rnmapbox/maps 10.3 uses proguard-android.txt, which Android Gradle Plugin 9 rejects by default. */
function withMapboxProguardFile(config: ExpoConfig): ExpoConfig {
  const key = 'android.r8.proguardAndroidTxt.disallowed';
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: [
      ...modConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: 'false' },
    ],
  }));
}

export default function createConfig(): ExpoConfig {
  validateReleaseApiUrl();
  return withMapboxProguardFile({
    name: 'Rimeline',
    slug: 'rimeline',
    scheme: 'rimeline',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-foreground.png',
        backgroundImage: './assets/icons/adaptive-background.png',
        monochromeImage: './assets/icons/adaptive-monochrome.png',
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      // A right-to-left layout would mirror the charts' labels and touch targets, but not their SVG.
      ['expo-localization', { supportsRTL: false }],
      '@rnmapbox/maps',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Rimeline uses your location to forecast ice, frost and snow on the road where you are.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/icons/splash.png',
          imageWidth: 180,
          backgroundColor: '#F9F5EB',
          dark: { backgroundColor: '#151513' },
        },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
  });
}

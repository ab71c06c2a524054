import Constants from 'expo-constants';

/** Without EXPO_PUBLIC_API_URL, a development build calls the API on the host that runs Metro. */
export function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!__DEV__ || !metroAddress) throw new Error('EXPO_PUBLIC_API_URL is not set.');
  const { hostname } = new URL(`http://${metroAddress}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8080'}`;
}

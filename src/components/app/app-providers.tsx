import { NationalPark_700Bold } from '@expo-google-fonts/national-park/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFontAsync } from 'expo-font';
import { useCalendars } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { HEADING_FONT } from '@/constants/theme';
import { ForecastProvider } from '@/hooks/use-forecast';
import { NowProvider } from '@/hooks/use-now';
import { ServicesContext, useRequiredContext } from '@/hooks/use-services';
import { Uses24HourClockContext } from '@/hooks/use-time-formatter';
import { loadAppServices, type AppServices } from '@/services/app-services';

import { EnvironmentContext } from './environment-context';
import { ThemeProvider } from './theme-provider';

/** Returns null until stored state and the heading font have loaded. */
function useLoadedServices(): AppServices | null {
  const environment = useRequiredContext(EnvironmentContext, 'Root');
  const [result, setResult] = useState<PromiseSettledResult<AppServices> | null>(null);

  useEffect(() => {
    // Headings fall back to the system font if theirs fails to load.
    void Promise.allSettled([
      loadAppServices(environment),
      loadFontAsync(HEADING_FONT, NationalPark_700Bold),
    ]).then(([servicesResult]) => setResult(servicesResult));
  }, [environment]);

  if (result?.status === 'rejected') throw result.reason;
  return result?.value ?? null;
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const services = useLoadedServices();
  const [calendar] = useCalendars();
  if (!services) return null;

  const recordInteraction = (): boolean => {
    services.lastInteractionMs.updateState(() => Date.now());
    return false;
  };

  return (
    <GestureHandlerRootView style={styles.fill}>
      <View
        style={styles.fill}
        onLayout={hideSplashScreen}
        onStartShouldSetResponderCapture={recordInteraction}
      >
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <Uses24HourClockContext value={calendar.uses24hourClock ?? true}>
              <ThemeProvider>
                <NowProvider>
                  <ForecastProvider>{children}</ForecastProvider>
                </NowProvider>
              </ThemeProvider>
            </Uses24HourClockContext>
          </QueryClientProvider>
        </ServicesContext>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { VariablesButton } from '@/components/diagram/variables-button';
import { HEADING_FONT } from '@/constants/theme';
import { LightStatusBarContext } from '@/hooks/use-light-status-bar';
import { useAppColorScheme } from '@/hooks/use-theme';

const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleStyle: { fontFamily: HEADING_FONT, fontSize: 22 },
  // Charts and the map take horizontal drags, so the iOS back gesture starts at the edge only.
  fullScreenGestureEnabled: false,
};

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: [1],
  sheetCornerRadius: 24,
  sheetGrabberVisible: true,
};

const DIAGRAM_OPTIONS: NativeStackNavigationOptions = {
  title: '16-day diagram',
  headerRight: () => <VariablesButton />,
};

export function RootStack(): ReactNode {
  const colorScheme = useAppColorScheme();
  // The app opens on Home's scene.
  const [isStatusBarLight, setIsStatusBarLight] = useState(true);
  // On iOS the native stack controls the status bar, so a StatusBar component has no effect.
  const statusBarStyle = isStatusBarLight || colorScheme === 'dark' ? 'light' : 'dark';

  return (
    <LightStatusBarContext value={setIsStatusBarLight}>
      <Stack screenOptions={{ ...STACK_OPTIONS, statusBarStyle }}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Rimeline' }} />
        <Stack.Screen name="summary" options={SHEET_OPTIONS} />
        <Stack.Screen name="sign-in" options={SHEET_OPTIONS} />
        <Stack.Screen name="nearby-reports" options={SHEET_OPTIONS} />
        <Stack.Screen name="diagram" options={DIAGRAM_OPTIONS} />
        <Stack.Screen name="diagram-variables" options={{ title: 'Diagram variables' }} />
        <Stack.Screen name="text" options={{ title: 'Text forecast' }} />
        <Stack.Screen name="map" options={{ title: 'Map' }} />
        <Stack.Screen name="trip" options={{ title: 'Trip' }} />
        <Stack.Screen name="my-observations" options={{ title: 'My observations' }} />
        <Stack.Screen name="edit-observation" options={{ title: 'Edit observation' }} />
        <Stack.Screen name="observation-position" options={{ title: 'Position' }} />
        <Stack.Screen name="set-password" options={{ title: 'Password' }} />
        <Stack.Screen name="credits" options={{ title: 'Credits and licences' }} />
        <Stack.Screen name="+not-found" options={{ title: 'Not found' }} />
      </Stack>
    </LightStatusBarContext>
  );
}

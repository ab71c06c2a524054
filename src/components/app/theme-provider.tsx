import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { ColorSchemeContext } from '@/hooks/use-theme';

/** Applies the appearance setting to components, navigation chrome and native views. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { adapters } = useServices();
  const { appearance } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosenScheme = appearance === 'system' ? null : appearance;
  const colorScheme = chosenScheme ?? systemScheme;
  const colors = THEME_COLORS[colorScheme];

  useEffect(() => adapters.setColorScheme(chosenScheme), [adapters, chosenScheme]);
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.page,
    border: colors.separator,
    card: colors.page,
    primary: colors.text,
    text: colors.text,
  };

  return (
    <ColorSchemeContext value={colorScheme}>
      <NavigationThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
        {children}
      </NavigationThemeProvider>
    </ColorSchemeContext>
  );
}

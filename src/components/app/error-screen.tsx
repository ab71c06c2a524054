import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';

import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { GUTTER, THEME_COLORS } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/use-theme';

/** The root error boundary. It renders outside AppProviders and the stack that sets the status bar. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style="auto" />
      <ScrollView
        onLayout={hideSplashScreen}
        style={{ backgroundColor: THEME_COLORS[colorScheme].page }}
        contentContainerStyle={styles.content}
      >
        <MessageCard
          icon="error"
          title="Something went wrong"
          message="Rimeline couldn’t show this screen. Your places and reports are safe."
        >
          <Button variant="primary" label="Try again" onPress={() => void retry()} />
        </MessageCard>
      </ScrollView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
});

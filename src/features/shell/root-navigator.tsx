import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';
import { ToastHost } from '../../ui/toast';
import { useApp } from '../use-app';

function useScreenOptions(): { headerShown: boolean; animation: 'fade' | 'default' } {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : 'default' };
}

/** Holds every screen that needs onboarding to be complete. */
export function MainNavigator(): ReactElement {
  return <Stack screenOptions={useScreenOptions()} />;
}

export const RootNavigator = observer(function RootNavigator() {
  const isOnboarded = useApp().profile.profile !== null;
  const { isDark, colors } = useUnistyles().theme;
  const screenOptions = useScreenOptions();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  };
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, ...navigationColors } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={screenOptions}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
});

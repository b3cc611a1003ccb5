import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useReducedMotion } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';
import { ToastHost } from '../../ui/toast';
import { useApp } from '../use-app';

export const RootNavigator = observer(function RootNavigator() {
  const isOnboarded = useApp().profile.profile !== null;
  const { isDark, colors } = useUnistyles().theme;
  const isMotionReduced = useReducedMotion();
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
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="tool/[toolId]" />
          <Stack.Screen name="result/[entryId]" />
          <Stack.Screen name="paywall" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
});

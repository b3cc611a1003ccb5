import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const TOKENS = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { field: 16, card: 24, pill: 999 },
  /** The smallest size of anything that can be tapped. */
  touchTarget: 44,
  /** The size of a screen's main action. */
  largeTouchTarget: 52,
  fonts: {
    heading: Platform.select({ ios: 'ui-rounded' }),
    mono: Platform.select({ ios: 'ui-monospace', default: 'monospace' }),
  },
};

const themes = {
  light: { ...TOKENS, isDark: false, colors: LIGHT_PALETTE },
  dark: { ...TOKENS, isDark: true, colors: DARK_PALETTE },
};

export type Theme = typeof themes.light;

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });

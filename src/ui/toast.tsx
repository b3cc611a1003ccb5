import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { StyleSheet } from 'react-native-unistyles';
import { announceMessage } from './announce-message';
import { Icon, TONE_ICONS } from './icon';
import { Text } from './text';

const TOAST_DURATION_MS = 2500;
const ERROR_TOAST_DURATION_MS = 6000;
/** Clears the tab bar and the action bar. */
const TOAST_BOTTOM_OFFSET = 92;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: TOAST_DURATION_MS });
  announceMessage(message);
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_TOAST_DURATION_MS });
  announceMessage(message);
}

/** Awaits a write and shows a toast if it fails. Resolves to whether it succeeded. */
export async function saveOrShowError(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    showErrorToast('Could not save the change. Free up some storage and try again.');
    return false;
  }
}

function ToastBody({ tone, message }: { tone: 'good' | 'bad'; message?: string }): ReactElement {
  return (
    <View role="status" style={[styles.toast, tone === 'bad' && styles.error]}>
      <Icon isInline icon={TONE_ICONS[tone]} color="onInverse" />
      <Text variant="strong" color="onInverse">
        {message}
      </Text>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastBody tone="good" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastBody tone="bad" message={text1} />,
};

/** Mounted at the root and inside each modal, which is drawn above the root. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      bottomOffset={insets.bottom + TOAST_BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    maxWidth: '90%',
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.inverse,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.22)',
  },
  error: { backgroundColor: theme.colors.bad },
}));

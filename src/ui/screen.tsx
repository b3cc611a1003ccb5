import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from './layout';
import { Text } from './text';

/** A title bar does not scroll, so a larger title would take the content's room. */
const MAX_BAR_TITLE_SCALE = 1.5;

/** The root of a screen: the ground color, the safe area and room for the keyboard. */
export function Screen({
  children,
  onAccessibilityEscape,
}: Pick<ViewProps, 'children' | 'onAccessibilityEscape'>): ReactElement {
  return (
    <View role="main" onAccessibilityEscape={onAccessibilityEscape} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A scrolling column, centered and no wider than `maxWidth`. */
export function ScrollColumn({
  maxWidth = 640,
  children,
}: {
  maxWidth?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View style={styles.column(maxWidth)}>{children}</View>
    </ScrollView>
  );
}

/** As high as its content, and scrolls only when there is less room than that. */
export function FittedScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.fitted}
    >
      {children}
    </ScrollView>
  );
}

export function ScreenTitle({
  title,
  accessory,
}: {
  title: string;
  accessory?: ReactNode;
}): ReactElement {
  return (
    <Row justify="space-between" isWrapping style={styles.title}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

export function BarTitle({ title, level }: { title: string; level: 1 | 2 }): ReactElement {
  return (
    <Text
      variant="title"
      role="heading"
      aria-level={level}
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_BAR_TITLE_SCALE}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    paddingTop: runtime.insets.top,
    paddingLeft: runtime.insets.left,
    paddingRight: runtime.insets.right,
    backgroundColor: theme.colors.background,
  },
  content: { flex: 1 },
  // Yoga, unlike a browser, stretches a parent around a child that can grow.
  fitted: { flexGrow: 0 },
  column: (maxWidth: number) => ({
    alignSelf: 'center',
    width: '100%',
    maxWidth,
    gap: theme.space.md,
    padding: theme.space.lg,
    paddingBottom: runtime.insets.bottom + theme.space.xl,
  }),
  title: { minHeight: theme.touchTarget, alignContent: 'center', paddingLeft: theme.space.xs },
}));

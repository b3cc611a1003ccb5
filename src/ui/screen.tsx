import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from './layout';
import { Text } from './text';

/** The root of a screen: the ground color, the safe area and room for the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return (
    <View role="main" style={styles.screen}>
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

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    paddingTop: runtime.insets.top,
    paddingLeft: runtime.insets.left,
    paddingRight: runtime.insets.right,
    backgroundColor: theme.colors.background,
  },
  content: { flex: 1 },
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

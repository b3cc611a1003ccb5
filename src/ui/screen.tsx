import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from './layout';
import { Text } from './text';

interface ScreenProps {
  /** Whether a navigation bar above the screen already clears the status bar. */
  hasNavigationBar?: boolean;
  children: ReactNode;
}

/** The root of a screen: the ground color and the safe area. */
export function Screen({ hasNavigationBar, children }: ScreenProps): ReactElement {
  return (
    <View style={[styles.screen, !hasNavigationBar && styles.belowStatusBar]}>{children}</View>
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
    paddingLeft: runtime.insets.left,
    paddingRight: runtime.insets.right,
    backgroundColor: theme.colors.background,
  },
  belowStatusBar: { paddingTop: runtime.insets.top },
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

import { memo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Theme } from './theme';

type Gap = keyof Theme['space'] | 'none';

interface ColumnProps extends ViewProps {
  gap?: Gap;
  /** Takes the remaining space in its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[styles.gap(gap), isFlexible && styles.flexible, style]} />;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
  align?: 'center' | 'flex-start' | 'baseline' | 'stretch';
  justify?: 'flex-start' | 'center' | 'space-between' | 'flex-end';
}

export function Row({
  gap = 'sm',
  isFlexible,
  isWrapping,
  align = 'center',
  justify = 'flex-start',
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.gap(gap),
        styles.row(align, justify),
        isWrapping && styles.wrapping,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

export const Divider = memo(function Divider(): ReactElement {
  return <View style={styles.divider} />;
});

const styles = StyleSheet.create((theme) => ({
  gap: (gap: Gap) => ({ gap: gap === 'none' ? 0 : theme.space[gap], maxWidth: '100%' }),
  row: (alignItems: RowProps['align'], justifyContent: RowProps['justify']) => ({
    flexDirection: 'row',
    alignItems,
    justifyContent,
  }),
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
  divider: { height: 1, backgroundColor: theme.colors.border },
}));

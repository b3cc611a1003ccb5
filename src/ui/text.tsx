import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ForegroundColor } from './palette';

export type TextVariant =
  | 'display'
  | 'title'
  | 'heading'
  | 'figure'
  | 'body'
  | 'strong'
  | 'caption'
  | 'label'
  | 'mono'
  | 'monoSmall';

/** Large type grows less than body text, as both systems' own styles do, so that words stay whole. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.7,
  figure: 2,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[styles[variant], styles.base(color), isCentered && styles.centered, style]}
    />
  );
});

/** A remark between cards. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" isCentered style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  base: (color: ForegroundColor) => ({
    color: theme.colors[color],
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
  }),
  centered: { textAlign: 'center' },
  footnote: { paddingHorizontal: theme.space.lg },
  display: {
    fontFamily: theme.fonts.heading,
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: theme.fonts.heading,
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  heading: { fontFamily: theme.fonts.heading, fontSize: 17, lineHeight: 23, fontWeight: '600' },
  figure: {
    fontFamily: theme.fonts.heading,
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600', fontVariant: ['tabular-nums'] },
  mono: { fontFamily: theme.fonts.mono, fontSize: 14, lineHeight: 20 },
  monoSmall: { fontFamily: theme.fonts.mono, fontSize: 12, lineHeight: 18 },
}));

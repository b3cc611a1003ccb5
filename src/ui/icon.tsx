import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import type { Tone } from '../text/tone';
import { ICONS, type IconName } from './icon-set';
import type { ForegroundColor } from './palette';

/** A name from the shared set, or a component from `lucide-react-native/icons/*`. */
export type IconSource = IconName | (typeof ICONS)[IconName];

export const TONE_ICONS: Record<Tone, IconName> = {
  good: 'circle-check',
  warning: 'triangle-alert',
  bad: 'circle-alert',
  neutral: 'info',
};

const MAX_INLINE_ICON_SCALE = 1.7;

interface IconProps {
  icon: IconSource;
  color?: ForegroundColor;
  size?: number;
  /** Grows with the system's text size, to match the text beside it. */
  isInline?: boolean;
}

/** Decorative: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon,
  color = 'text',
  size = 20,
  isInline,
}: IconProps): ReactElement {
  const { theme, rt: runtime } = useUnistyles();
  const scale = isInline ? Math.min(runtime.fontScale, MAX_INLINE_ICON_SCALE) : 1;
  const Glyph = typeof icon === 'string' ? ICONS[icon] : icon;
  return (
    <View aria-hidden>
      <Glyph color={theme.colors[color]} size={size * scale} />
    </View>
  );
});

interface IconCircleProps {
  icon: IconSource;
  tone?: Tone | 'accent';
  size?: number;
}

export const IconCircle = memo(function IconCircle({
  icon,
  tone = 'accent',
  size = 40,
}: IconCircleProps): ReactElement {
  return (
    <View style={styles.circle(tone, size)}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  circle: (tone: Tone | 'accent', size: number) => ({
    width: size,
    height: size,
    borderRadius: theme.radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
}));

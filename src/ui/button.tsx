import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconSource } from './icon';
import type { ForegroundColor, Palette } from './palette';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'inverse' | 'secondary' | 'plain' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ForegroundColor; background?: keyof Palette }
> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  inverse: { foreground: 'onInverse', background: 'inverse' },
  secondary: { foreground: 'accent', background: 'accentSoft' },
  plain: { foreground: 'accent' },
  danger: { foreground: 'bad', background: 'badSoft' },
};

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where the visible word alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconSource;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel,
  icon,
  variant = 'primary',
  isDisabled,
  onPress,
}: ButtonProps): ReactElement {
  const { foreground, background } = VARIANT_COLORS[variant];
  const isLarge = variant === 'primary' || variant === 'inverse';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.pill(background), styles.labelled, isLarge && styles.large]}
    >
      {icon && <Icon isInline icon={icon} color={foreground} size={18} />}
      <Text variant="strong" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<ButtonProps, 'accessibilityLabel'> & {
  icon: IconSource;
  /** Matches the height of a primary button. */
  isLarge?: boolean;
};

export function IconButton({
  label,
  icon,
  variant = 'plain',
  isLarge,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.pill(background), isLarge && styles.large]}
    >
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: (background: keyof Palette | undefined) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    // Not a full pill: a label that wraps at large text sizes would spill over its corners.
    borderRadius: theme.space.xxl,
    backgroundColor: background ? theme.colors[background] : 'transparent',
  }),
  labelled: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  large: { minHeight: theme.largeTouchTarget, minWidth: theme.largeTouchTarget },
}));

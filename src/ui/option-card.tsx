import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface OptionCardProps extends Pick<
  TouchableProps,
  'label' | 'accessibilityHint' | 'onPress' | 'children'
> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** A large choice: its children in a row, then a check mark. */
export function OptionCard({
  isSelected,
  children,
  ...touchableProps
}: OptionCardProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
    >
      {children}
      <Icon
        icon={isSelected ? 'circle-check' : 'circle'}
        color={isSelected ? 'accent' : 'muted'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    padding: theme.space.md,
    borderWidth: 2,
    borderColor: theme.colors.surface,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  selected: { borderColor: theme.colors.accent },
}));

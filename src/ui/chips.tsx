import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { FieldFrame, type FieldProps } from './field';
import { Row } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  style?: TouchableProps['style'];
  onPress: () => void;
}

export function Chip({
  label,
  role,
  isSelected,
  isDisabled,
  style,
  onPress,
}: ChipProps): ReactElement {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <Text variant="label" color={isSelected ? 'accent' : 'muted'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceChipsProps<Value extends string> extends Omit<FieldProps, 'onChange'> {
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

/** One choice of several. The chips join into a segmented control. */
export function ChoiceChips<Value extends string>({
  options,
  value,
  isDisabled,
  onChange,
  ...frameProps
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <Row
        gap="none"
        isWrapping
        role="radiogroup"
        aria-label={frameProps.label}
        style={styles.track}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** `value` is the comma-separated list of selected option values. */
export function MultiChoiceChips({
  options,
  value,
  isDisabled,
  onChange,
  ...frameProps
}: ChoiceChipsProps<string>): ReactElement {
  const selectedValues = new Set(value.split(','));

  function toggleOption(toggledValue: string): void {
    const nextValues = new Set(selectedValues);
    if (!nextValues.delete(toggledValue)) nextValues.add(toggledValue);
    onChange(
      options
        .map((option) => option.value)
        .filter((optionValue) => nextValues.has(optionValue))
        .join(','),
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs" isWrapping role="group" aria-label={frameProps.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={selectedValues.has(option.value)}
            isDisabled={isDisabled}
            style={styles.compact}
            onPress={() => toggleOption(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.space.md,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.neutralSoft,
  },
  selected: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accentSoft },
  track: { borderRadius: theme.radius.card, backgroundColor: theme.colors.neutralSoft },
  // As high as a text field beside it.
  segment: { flexGrow: 1, minHeight: 48, paddingHorizontal: 2 },
  compact: { paddingHorizontal: theme.space.sm },
}));

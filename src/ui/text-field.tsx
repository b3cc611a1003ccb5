import { useState, type ReactElement } from 'react';
import { Platform, TextInput, type KeyboardTypeOptions } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { FieldFrame, type FieldProps } from './field';

type TextFieldKind = 'address' | 'integer' | 'decimal' | 'numberList' | 'text';

// An address never uses a decimal keypad, which has a comma and no dot in many regions.
const KEYBOARD_TYPES: Record<TextFieldKind, KeyboardTypeOptions> = {
  address: 'url',
  integer: 'number-pad',
  decimal: 'decimal-pad',
  numberList: Platform.select({ ios: 'numbers-and-punctuation', default: 'default' }),
  text: 'default',
};

interface TextFieldProps extends FieldProps {
  /** Picks the keyboard. Every kind but `text` is monospace. */
  kind: TextFieldKind;
  placeholder?: string;
  maxLength?: number;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export function TextField({
  kind,
  label,
  value,
  error,
  note,
  isDisabled,
  onChange,
  onSubmit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} note={note}>
      <TextInput
        {...inputProps}
        aria-label={label}
        accessibilityHint={error ?? note}
        value={value}
        readOnly={isDisabled}
        keyboardType={KEYBOARD_TYPES[kind]}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        autoCapitalize={kind === 'text' ? 'sentences' : 'none'}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        clearButtonMode="while-editing"
        returnKeyType={onSubmit ? 'go' : 'done'}
        placeholderTextColor={theme.colors.muted}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          kind !== 'text' && styles.mono,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    minHeight: 48,
    minWidth: 0,
    width: '100%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderWidth: 2,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.field,
    backgroundColor: theme.colors.surfaceMuted,
    color: theme.colors.text,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  mono: { fontFamily: theme.fonts.mono },
  focused: { borderColor: theme.colors.accent },
  invalid: { borderColor: theme.colors.bad },
  disabled: { borderColor: theme.colors.surfaceMuted, color: theme.colors.muted },
}));

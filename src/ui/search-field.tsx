import { memo, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { IconButton } from './button';
import type { FieldProps } from './field';
import { Icon } from './icon';

/** Filters the list below it. `label` is also the placeholder. */
export const SearchField = memo(function SearchField({
  label,
  value,
  onChange,
}: Pick<FieldProps, 'label' | 'value' | 'onChange'>): ReactElement {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon icon="search" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="search"
        placeholderTextColor={theme.colors.muted}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && <IconButton label="Clear search" icon="x" onPress={() => onChange('')} />}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.space.md,
    borderWidth: 2,
    borderColor: theme.colors.surface,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  focused: { borderColor: theme.colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.touchTarget,
    padding: theme.space.sm,
    color: theme.colors.text,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

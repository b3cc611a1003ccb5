import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { FieldProps } from './field';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** `value` is "true" or "false". The whole row is the control: a bare `Switch` is under 44 points. */
export function SwitchField({
  label,
  value,
  note,
  isDisabled,
  onChange,
}: FieldProps): ReactElement {
  const isOn = value === 'true';
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={isOn}
      accessibilityHint={note}
      disabled={isDisabled}
      onPress={() => onChange(String(!isOn))}
      style={styles.row}
    >
      <Column gap="none" isFlexible>
        <Text>{label}</Text>
        {note !== undefined && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </Column>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  track: {
    width: 52,
    padding: 3,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
  },
}));

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { announceMessage } from './announce-message';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useWindowLayout } from './use-window-layout';

export interface FieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  /** Shown under the control when there is no error. */
  note?: string;
  isDisabled?: boolean;
}

function FieldError({ message }: { message: string }): ReactElement {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') announceMessage(message);
  }, [message]);
  return (
    <Row gap="xs" align="flex-start" accessible role="alert" aria-live="polite">
      <Icon isInline icon="circle-alert" color="bad" size={17} />
      <Text variant="caption" color="bad">
        {message}
      </Text>
    </Row>
  );
}

type FieldFrameProps = Pick<FieldProps, 'label' | 'error' | 'note'> & { children: ReactNode };

/** A control with its label above, and its error or note below. */
export function FieldFrame({ label, error, note, children }: FieldFrameProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && note !== undefined && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}

interface FieldRowProps {
  /** The least width of each field at normal text size. They share spare room in this proportion. */
  minWidths: [number, number];
  children: [ReactElement, ReactElement];
}

/** Two fields, side by side if they fit. */
export function FieldRow({ minWidths, children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowLayout();
  return (
    <Row gap="md" align="flex-start" isWrapping>
      <View style={styles.cell(minWidths[0] * fontScale)}>{children[0]}</View>
      <View style={styles.cell(minWidths[1] * fontScale)}>{children[1]}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: (minWidth: number) => ({ flexBasis: minWidth, flexGrow: minWidth, flexShrink: 1 }),
});

import type { ReactElement, ReactNode } from 'react';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  /** Shown under the control when there is no error. */
  note?: string;
  isDisabled?: boolean;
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
      {error !== undefined && (
        <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
          <Icon icon="circle-alert" color="bad" size={17} />
          <Text variant="caption" color="bad">
            {error}
          </Text>
        </Row>
      )}
      {error === undefined && note !== undefined && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}

import type { ReactElement } from 'react';
import type { FormProps } from '../../runs/tool-ui';
import { TextField } from '../../ui/text-field';

export function HealthForm({ bindField }: FormProps): ReactElement {
  return (
    <TextField
      kind="address"
      label="Server name"
      placeholder="example.com"
      {...bindField('target')}
    />
  );
}

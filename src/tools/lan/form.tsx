import type { ReactElement } from 'react';
import type { FormProps } from '../../runs/tool-ui';
import { TextField } from '../../ui/text-field';

export function LanForm({ bindField }: FormProps): ReactElement {
  return (
    <TextField
      kind="address"
      label="Subnet"
      placeholder="192.168.1.0/24"
      {...bindField('target')}
    />
  );
}

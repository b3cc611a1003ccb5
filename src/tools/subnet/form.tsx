import type { ReactElement } from 'react';
import type { FormProps } from '../../runs/tool-ui';
import { TextField } from '../../ui/text-field';

export function SubnetForm({ bindField }: FormProps): ReactElement {
  return (
    <>
      <TextField
        kind="address"
        label="Address and prefix"
        placeholder="192.168.1.10/24"
        {...bindField('target')}
      />
      <TextField
        kind="integer"
        label="Split into (optional)"
        placeholder="A prefix, like 26"
        {...bindField('split')}
      />
    </>
  );
}

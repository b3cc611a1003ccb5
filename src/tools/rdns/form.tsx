import type { ReactElement } from 'react';
import type { FormProps } from '../../runs/tool-ui';
import { TextField } from '../../ui/text-field';

export function RdnsForm({ bindField }: FormProps): ReactElement {
  return (
    <>
      <TextField
        kind="address"
        label="IP address"
        placeholder="192.0.2.10"
        {...bindField('target')}
      />
      <TextField
        kind="address"
        label="DNS server"
        placeholder="System default"
        {...bindField('server')}
      />
    </>
  );
}

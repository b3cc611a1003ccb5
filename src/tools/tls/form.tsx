import type { ReactElement } from 'react';
import type { FormProps } from '../../runs/tool-ui';
import { TextField } from '../../ui/text-field';

export function TlsForm({ bindField }: FormProps): ReactElement {
  return (
    <>
      <TextField kind="address" label="Host" placeholder="example.com" {...bindField('target')} />
      <TextField kind="integer" label="Port" placeholder="443" {...bindField('port')} />
    </>
  );
}

import type { ReactElement } from 'react';
import type { FormProps } from '../../runs/tool-ui';
import { TextField } from '../../ui/text-field';

export function WhoisForm({ bindField }: FormProps): ReactElement {
  return (
    <TextField
      kind="address"
      label="Domain or IP address"
      placeholder="example.com"
      {...bindField('target')}
    />
  );
}

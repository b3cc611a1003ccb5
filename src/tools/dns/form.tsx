import type { ReactElement } from 'react';
import type { FormProps } from '../../runs/tool-ui';
import { MultiChoiceChips } from '../../ui/chips';
import { TextField } from '../../ui/text-field';
import { QUERY_TYPES } from './query-types';

const TYPE_OPTIONS = QUERY_TYPES.map((type) => ({ value: type, label: type }));

export function DnsForm({ bindField }: FormProps): ReactElement {
  return (
    <>
      <TextField kind="address" label="Name" placeholder="example.com" {...bindField('target')} />
      <MultiChoiceChips label="Record types" options={TYPE_OPTIONS} {...bindField('types')} />
      <TextField
        kind="address"
        label="DNS server"
        placeholder="System default"
        {...bindField('server')}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import type { FormProps } from '../../runs/tool-ui';
import { ChoiceChips } from '../../ui/chips';
import { TextField } from '../../ui/text-field';
import { HTTP_METHODS } from './input';

const METHOD_OPTIONS = HTTP_METHODS.map((method) => ({ value: method, label: method }));

export function HttpForm({ bindField }: FormProps): ReactElement {
  return (
    <>
      <TextField
        kind="address"
        label="Web address"
        placeholder="example.com/page"
        {...bindField('target')}
      />
      <ChoiceChips label="Method" options={METHOD_OPTIONS} {...bindField('method')} />
    </>
  );
}

import type { ReactElement } from 'react';
import { FAMILY_OPTIONS } from '../../net/icmp/family-choice';
import type { FormProps } from '../../runs/tool-ui';
import { ChoiceChips } from '../../ui/chips';
import { FieldRow } from '../../ui/field';
import { SwitchField } from '../../ui/switch-field';
import { TextField } from '../../ui/text-field';

export function TraceForm({ bindField }: FormProps): ReactElement {
  return (
    <>
      <TextField kind="address" label="Host" placeholder="example.com" {...bindField('target')} />
      <FieldRow minWidths={[76, 168]}>
        <TextField kind="integer" label="Max hops" {...bindField('maxHops')} />
        <ChoiceChips label="IP version" options={FAMILY_OPTIONS} {...bindField('family')} />
      </FieldRow>
      <SwitchField
        label="Keep running"
        {...bindField('keepRunning')}
        note="Tracks delay and loss at each hop"
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { FAMILY_OPTIONS } from '../../net/icmp/family-choice';
import type { FormProps } from '../../runs/tool-ui';
import { ChoiceChips } from '../../ui/chips';
import { FieldRow } from '../../ui/field';
import { TextField } from '../../ui/text-field';

export function PingForm({ values, setValues, bindField }: FormProps): ReactElement {
  const intervalBinding = bindField('intervalSeconds');
  return (
    <>
      <TextField kind="address" label="Host" placeholder="example.com" {...bindField('target')} />
      <FieldRow minWidths={[120, 120]}>
        <TextField
          kind="decimal"
          label="Interval (seconds)"
          {...intervalBinding}
          // A link can set `intervalMs`, which takes precedence until the field is edited.
          value={
            values.intervalMs === undefined
              ? intervalBinding.value
              : String(Number(values.intervalMs) / 1000)
          }
          onChange={(intervalSeconds) => setValues({ intervalSeconds, intervalMs: undefined })}
        />
        <TextField kind="integer" label="Count" placeholder="No limit" {...bindField('count')} />
      </FieldRow>
      <ChoiceChips label="IP version" options={FAMILY_OPTIONS} {...bindField('family')} />
    </>
  );
}

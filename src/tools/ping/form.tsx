import type { ReactElement } from 'react';
import { FAMILY_OPTIONS } from '../../net/icmp/family-choice';
import type { FormProps } from '../../runs/tool-ui';
import { ChoiceChips } from '../../ui/chips';
import { Column, Row } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { useWindowLayout } from '../../ui/use-window-layout';

export function PingForm({ values, setValues, bindField }: FormProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const intervalBinding = bindField('intervalSeconds');
  const intervalField = (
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
  );
  const countField = (
    <TextField kind="integer" label="Count" placeholder="No limit" {...bindField('count')} />
  );
  return (
    <>
      <TextField kind="address" label="Host" placeholder="example.com" {...bindField('target')} />
      {hasLargeText ? (
        <>
          {intervalField}
          {countField}
        </>
      ) : (
        <Row align="flex-start" gap="md">
          <Column isFlexible>{intervalField}</Column>
          <Column isFlexible>{countField}</Column>
        </Row>
      )}
      <ChoiceChips label="IP version" options={FAMILY_OPTIONS} {...bindField('family')} />
    </>
  );
}

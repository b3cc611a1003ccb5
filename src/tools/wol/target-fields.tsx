import type { ReactElement } from 'react';
import type { FormProps } from '../../runs/tool-ui';
import { FieldRow } from '../../ui/field';
import { TextField } from '../../ui/text-field';
import { DEFAULT_PORT, getDefaultBroadcastIp, MAX_NAME_LENGTH } from './input';

export function TargetFields({ bindField, services }: FormProps): ReactElement {
  return (
    <>
      <TextField
        kind="address"
        label="MAC address"
        placeholder="AA:BB:CC:DD:EE:FF"
        {...bindField('target')}
      />
      <TextField
        kind="text"
        label="Name (optional)"
        placeholder="Office PC"
        maxLength={MAX_NAME_LENGTH}
        {...bindField('name')}
      />
      <TextField
        kind="address"
        label="IP address (optional)"
        placeholder="To see when it wakes"
        {...bindField('deviceIp')}
      />
      <FieldRow minWidths={[176, 80]}>
        <TextField
          kind="address"
          label="Broadcast address"
          placeholder={getDefaultBroadcastIp(services.network)}
          {...bindField('broadcastIp')}
        />
        <TextField
          kind="integer"
          label="Port"
          placeholder={String(DEFAULT_PORT)}
          {...bindField('port')}
        />
      </FieldRow>
    </>
  );
}

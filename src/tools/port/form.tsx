import type { ReactElement } from 'react';
import { addPorts, formatRanges } from '../../net/ports/port-ranges';
import type { FormProps } from '../../runs/tool-ui';
import { ChoiceChips } from '../../ui/chips';
import { TextField } from '../../ui/text-field';
import { COMMON_PORTS, findPreset, PORT_PRESETS, type PortPreset } from './presets';

const CUSTOM_OPTION = { value: 'custom', label: 'Custom' };
const DEFAULT_CUSTOM_PORTS = '1-1024';

function describePreset({ ports }: PortPreset): string {
  return ports === COMMON_PORTS
    ? 'Common services on home and office networks'
    : formatRanges(addPorts([], ports));
}

export function PortForm({ bindField }: FormProps): ReactElement {
  const portsField = bindField('ports');
  const preset = findPreset(portsField.value);
  return (
    <>
      <TextField kind="address" label="Host" placeholder="192.168.1.1" {...bindField('target')} />
      <ChoiceChips
        label="Ports"
        options={[...PORT_PRESETS, CUSTOM_OPTION]}
        value={(preset ?? CUSTOM_OPTION).value}
        note={preset && describePreset(preset)}
        isDisabled={portsField.isDisabled}
        onChange={(value) =>
          portsField.onChange(value === CUSTOM_OPTION.value ? DEFAULT_CUSTOM_PORTS : value)
        }
      />
      {!preset && (
        <TextField
          kind="numberList"
          label="Ports and ranges"
          placeholder="22, 80, 8000-8010"
          {...portsField}
        />
      )}
    </>
  );
}

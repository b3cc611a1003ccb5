import { describeHostUse, formatHostBothWays, formatHostPort } from '../../net/host';
import { acceptValue, rejectValue, type Parsed } from '../../net/parsed';
import { parsePortList } from '../../net/ports/port-list';
import { addPorts, countPorts, formatRanges, type PortRange } from '../../net/ports/port-ranges';
import { parseUnicastHost } from '../../net/unicast-host';
import type { FormEnvironment, FormValues, ParsedInput } from '../../runs/tool';
import { formatCount, formatInteger } from '../../text/numbers';
import { findPreset } from './presets';

/** Bounds a scan of a host that drops every packet to about three minutes. */
export const MAX_PORT_COUNT = 10_000;

export interface PortParams {
  host: string;
  ranges: PortRange[];
}

/** `extraPort` is a port that was typed with the host. */
function parseRanges(text: string | undefined, extraPort: number | null): Parsed<PortRange[]> {
  const preset = findPreset(text);
  const selection = preset ? acceptValue(addPorts([], preset.ports)) : parsePortList(text);
  if (!selection.ok) return selection;

  const ranges = addPorts(selection.value, extraPort === null ? [] : [extraPort]);
  const portCount = countPorts(ranges);
  if (portCount > MAX_PORT_COUNT) {
    return rejectValue(
      `That is ${formatInteger(portCount)} ports. Scan at most ${formatInteger(MAX_PORT_COUNT)} at a time.`,
    );
  }
  return acceptValue(ranges);
}

export function parsePortInput(
  values: FormValues,
  { network }: Pick<FormEnvironment, 'network'>,
): ParsedInput<PortParams> {
  const target = parseUnicastHost(values.target, network);
  const ranges = parseRanges(values.ports, target.ok ? target.value.port : null);
  if (!target.ok || !ranges.ok) {
    return { ok: false, errors: { target: target.message, ports: ranges.message } };
  }

  const { host, port } = target.value;
  return {
    ok: true,
    params: { host, ranges: ranges.value },
    target: host,
    hosts: [host],
    values: {
      target: port === null ? host : formatHostPort(host, port),
      ports: findPreset(values.ports)?.value ?? formatRanges(ranges.value),
    },
    notes: {
      target:
        port === null
          ? describeHostUse(values.target, host)
          : `Will use ${formatHostBothWays(host)}, and include port ${port}`,
      ports: formatCount(countPorts(ranges.value), 'port'),
    },
  };
}

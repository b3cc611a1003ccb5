import { parsePortList } from '../../src/net/ports/port-list';
import { addPorts, formatRanges } from '../../src/net/ports/port-ranges';
import type { PortState } from '../../src/ports/probe-primitives';
import type { PortResult } from '../../src/tools/port/result';
import type { Lab } from './runtime/lab';

/** The ports in each state, such as "1-21, 23". */
export type PortsByState = Record<PortState, string>;

/** nmap lists the ports of a common state in one `extraports` element, and the others singly. */
function findPorts(xml: string, state: PortState): string {
  const singlePorts = xml.matchAll(new RegExp(`portid="(\\d+)"><state state="${state}"`, 'g'));
  const extraPorts =
    new RegExp(`<extraports state="${state}"[^]*?</extraports>`).exec(xml)?.[0] ?? '';
  const lists = [...singlePorts, ...extraPorts.matchAll(/ ports="([^"]+)"/g)].map(
    ([, list]) => list,
  );
  const ranges = parsePortList(lists.join(','));
  return ranges.ok ? formatRanges(ranges.value) : '';
}

/** Runs `nmap -sT` on the phone. The duration is nmap's own figure, from its XML output. */
export async function scanWithNmap(
  lab: Lab,
  ip: string,
  ports: string,
): Promise<{ portsByState: PortsByState; durationMs: number }> {
  const familyArgs = ip.includes(':') ? ['-6'] : [];
  // Without host discovery, nmap would assume an RTT of 1 s until the first answer.
  const scanArgs = ['-sT', '-n', '-Pn', '--initial-rtt-timeout=100ms', '-oX', '-', '-p', ports];
  const xml = await lab.execChecked('phone', ['nmap', ...familyArgs, ...scanArgs, ip]);
  return {
    portsByState: {
      open: findPorts(xml, 'open'),
      closed: findPorts(xml, 'closed'),
      filtered: findPorts(xml, 'filtered'),
    },
    durationMs: Number(/ elapsed="([\d.]+)"/.exec(xml)?.[1]) * 1000,
  };
}

export function groupPortsByState({ open, closed, filtered }: PortResult): PortsByState {
  const openPorts = open.map(({ port }) => port);
  return {
    open: formatRanges(addPorts([], openPorts)),
    closed: formatRanges(closed),
    filtered: formatRanges(filtered),
  };
}

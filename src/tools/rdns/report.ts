import { formatAnsweringServer } from '../../net/dns/server-choice';
import { formatHostBothWays } from '../../net/host';
import type { Summary, Table } from '../../runs/tool';
import { formatMs } from '../../text/numbers';
import { formatFields } from '../../text/strings';
import type { Tone } from '../../text/tone';
import type { ForwardCheck, RdnsResult, ReverseName } from './result';

/** `clause` follows the host name in a summary. */
export const FORWARD_CHECK_TEXT: Record<
  ForwardCheck,
  { label: string; clause: string; tone: Tone }
> = {
  unchecked: { label: 'Not checked', clause: '', tone: 'neutral' },
  confirmed: { label: 'Points back', clause: ', which points back to this address', tone: 'good' },
  mismatch: {
    label: 'Points elsewhere',
    clause: ', which points to another address',
    tone: 'warning',
  },
  'no-address': { label: 'No address', clause: ', which does not point back', tone: 'warning' },
  failed: { label: 'Check failed', clause: ', which could not be checked', tone: 'neutral' },
};

export function summarizeResult({ names, response }: RdnsResult): Summary {
  const [firstName] = names;
  if (firstName === undefined) {
    return response?.omittedNameCount
      ? { text: 'The server’s answer could not be read', tone: 'warning' }
      : { text: 'No name found for this address', tone: 'neutral' };
  }
  if (names.length === 1) {
    const { clause, tone } = FORWARD_CHECK_TEXT[firstName.forwardCheck];
    return { text: `${firstName.hostname}${clause}`, tone };
  }
  if (names.some((name) => name.forwardCheck === 'unchecked')) {
    return { text: `${names.length} names`, tone: 'neutral' };
  }
  const confirmedCount = names.filter((name) => name.forwardCheck === 'confirmed').length;
  return confirmedCount === names.length
    ? { text: `${names.length} names, all pointing back`, tone: 'good' }
    : { text: `${names.length} names, ${confirmedCount} confirmed to point back`, tone: 'warning' };
}

function formatNameLine({ hostname, ttl, forwardCheck, addresses }: ReverseName): string {
  const addressText = addresses.length > 0 ? ` (${addresses.join(', ')})` : '';
  const { label } = FORWARD_CHECK_TEXT[forwardCheck];
  return `${formatHostBothWays(hostname)}\tTTL ${ttl}\t${label}${addressText}`;
}

export function formatText({ reverseName, serverLabel, response, names }: RdnsResult): string {
  const header = formatFields([
    ['Asked for', reverseName],
    ['Status', response?.status],
    ['Server', formatAnsweringServer(serverLabel, response?.server ?? null)],
    ['Time', response && formatMs(response.elapsedMs)],
  ]);
  return [header, names.map(formatNameLine).join('\n')].filter(Boolean).join('\n\n');
}

export function toTable({ ip, names }: RdnsResult): Table {
  return {
    columns: ['Address', 'Name', 'TTL (s)', 'Check', 'Name’s addresses'],
    rows: names.map(({ hostname, ttl, forwardCheck, addresses }) => [
      ip,
      hostname,
      ttl,
      FORWARD_CHECK_TEXT[forwardCheck].label,
      addresses.join(' '),
    ]),
  };
}

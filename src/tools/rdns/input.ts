import { stripZone } from '../../net/address';
import { parseServerChoice, type NamedServer } from '../../net/dns/server-choice';
import { describeHostUse, parseHost } from '../../net/host';
import { acceptValue, normalizeTypedText, rejectValue, type Parsed } from '../../net/parsed';
import type { FormEnvironment, FormValues, ParsedInput } from '../../runs/tool';

export interface RdnsParams {
  ip: string;
  /** Null for the system's resolver. */
  server: NamedServer | null;
  serverLabel: string;
}

function parseTarget(text: string | undefined): Parsed<string> {
  if (normalizeTypedText(text) === '') return rejectValue('Enter an IPv4 or IPv6 address.');
  const target = parseHost(text);
  if (!target.ok) return target;
  return target.value.isIp
    ? acceptValue(stripZone(target.value.host))
    : rejectValue('Enter an IP address. To look up a name, use DNS lookup.');
}

export function parseInput(
  values: FormValues,
  { network }: FormEnvironment,
): ParsedInput<RdnsParams> {
  const ip = parseTarget(values.target);
  const choice = parseServerChoice(values.server, network);
  if (!ip.ok || !choice.ok) {
    return { ok: false, errors: { target: ip.message, server: choice.message } };
  }
  const { server, label, text, note } = choice.value;
  return {
    ok: true,
    params: { ip: ip.value, server, serverLabel: label },
    target: ip.value,
    values: { target: ip.value, server: text },
    hosts: server ? [server.host] : [],
    notes: { target: describeHostUse(values.target, ip.value), server: note },
  };
}

import { describeHostUse } from '../../net/host';
import { parseFamilyChoice } from '../../net/icmp/family-choice';
import { parseInteger } from '../../net/parsed';
import { parseUnicastHost } from '../../net/unicast-host';
import type { IpFamily } from '../../ports/network';
import type { FormEnvironment, FormValues, ParsedInput } from '../../runs/tool';

export const DEFAULT_MAX_HOPS = 30;
/** Most hosts reply with a TTL of 64, so a reply from further away would not arrive. */
export const MAX_HOP_COUNT = 64;

export interface TraceParams {
  host: string;
  family: IpFamily | null;
  maxHops: number;
  keepRunning: boolean;
}

export function parseTraceInput(
  values: FormValues,
  { network }: Pick<FormEnvironment, 'network'>,
): ParsedInput<TraceParams> {
  const target = parseUnicastHost(values.target, network);
  const family = parseFamilyChoice(values.family, target);
  const maxHops = parseInteger(values.maxHops, {
    min: 1,
    max: MAX_HOP_COUNT,
    subject: 'The number of hops',
  });
  if (!target.ok || !family.ok || !maxHops.ok) {
    return {
      ok: false,
      errors: { target: target.message, family: family.message, maxHops: maxHops.message },
    };
  }

  const { host } = target.value;
  const keepRunning = values.keepRunning === 'true';
  return {
    ok: true,
    params: { host, family: family.value, maxHops: maxHops.value, keepRunning },
    target: host,
    hosts: [host],
    values: {
      target: host,
      family: String(family.value ?? 'auto'),
      maxHops: String(maxHops.value),
      keepRunning: String(keepRunning),
    },
    notes: { target: describeHostUse(values.target, host) },
  };
}

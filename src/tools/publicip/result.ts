import * as v from 'valibot';
import { getIpFamily } from '../../net/address';
import type { IpFamily } from '../../ports/network';

const observationSchema = v.object({
  /** The address that the backend saw. */
  ip: v.string(),
  /** The source address of the connection. It is of the other family behind NAT64. */
  localIp: v.string(),
  hostname: v.nullable(v.string()),
  isHostnameChecked: v.boolean(),
  nat: v.picklist(['yes', 'no', 'unknown']),
  /** `bypassed` means that a VPN was up and the connection did not use it. */
  vpn: v.picklist(['none', 'used', 'bypassed']),
});

export type Observation = v.InferOutput<typeof observationSchema>;

/** `no-route`: this network lacks the family. `not-offered`: the backend's name lacks it. */
const ABSENCE_REASONS = ['unchecked', 'no-route', 'not-offered', 'failed'] as const;

export type AbsenceReason = (typeof ABSENCE_REASONS)[number];

const familyResultSchema = v.variant('status', [
  v.object({ status: v.literal('found'), ...observationSchema.entries }),
  v.object({ status: v.picklist(ABSENCE_REASONS) }),
]);

export type FamilyResult = v.InferOutput<typeof familyResultSchema>;

export const resultSchema = v.object({ ipv4: familyResultSchema, ipv6: familyResultSchema });

export type PublicIpResult = v.InferOutput<typeof resultSchema>;

export type PublicIpEvent =
  | { kind: 'observation'; observation: Observation }
  | { kind: 'absence'; family: IpFamily; reason: AbsenceReason };

export const FAMILIES: IpFamily[] = [4, 6];

export function createResult(): PublicIpResult {
  return { ipv4: { status: 'unchecked' }, ipv6: { status: 'unchecked' } };
}

export function isCrossFamily({ ip, localIp }: Pick<Observation, 'ip' | 'localIp'>): boolean {
  return getIpFamily(ip) !== getIpFamily(localIp);
}

/** An address seen directly outranks one seen through a translator, which outranks none. */
function rankFamilyResult(familyResult: FamilyResult): number {
  if (familyResult.status !== 'found') return 0;
  return isCrossFamily(familyResult) ? 1 : 2;
}

function reduceEvent(result: PublicIpResult, event: PublicIpEvent): PublicIpResult {
  const family = event.kind === 'absence' ? event.family : getIpFamily(event.observation.ip);
  const next: FamilyResult =
    event.kind === 'absence' ? { status: event.reason } : { status: 'found', ...event.observation };
  if (rankFamilyResult(next) < rankFamilyResult(result[`ipv${family}`])) return result;
  return { ...result, [`ipv${family}`]: next };
}

export function reduceEvents(result: PublicIpResult, events: PublicIpEvent[]): PublicIpResult {
  return events.reduce(reduceEvent, result);
}

/** IPv4 first. */
export function listObservations({ ipv4, ipv6 }: PublicIpResult): Observation[] {
  return [ipv4, ipv6].filter((familyResult) => familyResult.status === 'found');
}

import * as v from 'valibot';
import { ADDRESS_BITS, convertIntegerToIp, getIpFamily } from '../../net/address';
import { getBroadcastIp, getHostBounds, getSubnetBounds, type Subnet } from '../../net/subnet';
import type { SubnetParams } from './input';
import { getRangeKind, RANGE_KINDS } from './range-kind';

/** A split can have 2^128 parts. This many are listed, on every keystroke and in History. */
export const MAX_LISTED_SUBNETS = 256;

/** Decimal digits, because IPv6 counts overflow a JSON number. */
const countSchema = v.pipe(v.string(), v.digits());

const rangeSchema = v.object({
  networkIp: v.string(),
  prefixLength: v.number(),
  broadcastIp: v.nullable(v.string()),
  firstHostIp: v.string(),
  lastHostIp: v.string(),
  hostCount: countSchema,
});

const splitSchema = v.object({ subnetCount: countSchema, subnets: v.array(rangeSchema) });

export const resultSchema = v.object({
  ip: v.string(),
  ...rangeSchema.entries,
  mask: v.string(),
  wildcardMask: v.string(),
  rangeKind: v.picklist(RANGE_KINDS),
  split: v.nullable(splitSchema),
});

export type SubnetRange = v.InferOutput<typeof rangeSchema>;
export type SubnetSplit = v.InferOutput<typeof splitSchema>;
export type SubnetResult = v.InferOutput<typeof resultSchema>;

function calculateRange(subnet: Subnet): SubnetRange {
  const family = getIpFamily(subnet.ip);
  const hosts = getHostBounds(subnet);
  return {
    networkIp: convertIntegerToIp(getSubnetBounds(subnet).first, family),
    prefixLength: subnet.prefixLength,
    broadcastIp: getBroadcastIp(subnet),
    firstHostIp: convertIntegerToIp(hosts.first, family),
    lastHostIp: convertIntegerToIp(hosts.last, family),
    hostCount: String(hosts.last - hosts.first + 1n),
  };
}

function splitSubnet(subnet: Subnet, prefixLength: number): SubnetSplit {
  const family = getIpFamily(subnet.ip);
  const { first } = getSubnetBounds(subnet);
  const subnetCount = 1n << BigInt(prefixLength - subnet.prefixLength);
  const subnetSize = 1n << BigInt(ADDRESS_BITS[family] - prefixLength);
  const listedCount = Math.min(Number(subnetCount), MAX_LISTED_SUBNETS);
  const subnets = Array.from({ length: listedCount }, (_, index) => {
    const ip = convertIntegerToIp(first + BigInt(index) * subnetSize, family);
    return calculateRange({ ip, prefixLength });
  });
  return { subnetCount: String(subnetCount), subnets };
}

export function calculateSubnet({ subnet, splitPrefixLength }: SubnetParams): SubnetResult {
  const family = getIpFamily(subnet.ip);
  const addressCount = 1n << BigInt(ADDRESS_BITS[family]);
  const subnetSize = addressCount >> BigInt(subnet.prefixLength);
  return {
    ip: subnet.ip,
    ...calculateRange(subnet),
    mask: convertIntegerToIp(addressCount - subnetSize, family),
    wildcardMask: convertIntegerToIp(subnetSize - 1n, family),
    rangeKind: getRangeKind(subnet),
    split: splitPrefixLength === null ? null : splitSubnet(subnet, splitPrefixLength),
  };
}

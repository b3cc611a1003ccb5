import { getIpFamily } from '../../net/address';
import { isInSubnet, type Subnet } from '../../net/subnet';

export const RANGE_KINDS = [
  'public',
  'private',
  'cgnat',
  'link-local',
  'loopback',
  'multicast',
  'documentation',
  'translation',
  'reserved',
  'mixed',
] as const;

export type RangeKind = (typeof RANGE_KINDS)[number];

export const RANGE_KIND_LABELS: Record<RangeKind, string> = {
  public: 'Public',
  private: 'Private',
  cgnat: 'Carrier-grade NAT (CGNAT)',
  'link-local': 'Link-local',
  loopback: 'Loopback',
  multicast: 'Multicast',
  documentation: 'Documentation',
  translation: 'IPv4 inside IPv6',
  reserved: 'Reserved',
  mixed: 'Several kinds',
};

/**
 * From IANA's special-purpose address registries. ipaddr.js classifies only single addresses, and
 * a subnet can span several ranges.
 */
const SPECIAL_RANGES: (Subnet & { kind: RangeKind })[] = [
  { ip: '0.0.0.0', prefixLength: 8, kind: 'reserved' },
  { ip: '10.0.0.0', prefixLength: 8, kind: 'private' },
  { ip: '100.64.0.0', prefixLength: 10, kind: 'cgnat' },
  { ip: '127.0.0.0', prefixLength: 8, kind: 'loopback' },
  { ip: '169.254.0.0', prefixLength: 16, kind: 'link-local' },
  { ip: '172.16.0.0', prefixLength: 12, kind: 'private' },
  { ip: '192.0.0.0', prefixLength: 24, kind: 'reserved' },
  { ip: '192.0.2.0', prefixLength: 24, kind: 'documentation' },
  { ip: '192.168.0.0', prefixLength: 16, kind: 'private' },
  { ip: '198.18.0.0', prefixLength: 15, kind: 'reserved' },
  { ip: '198.51.100.0', prefixLength: 24, kind: 'documentation' },
  { ip: '203.0.113.0', prefixLength: 24, kind: 'documentation' },
  { ip: '224.0.0.0', prefixLength: 4, kind: 'multicast' },
  { ip: '240.0.0.0', prefixLength: 4, kind: 'reserved' },
  { ip: '::1', prefixLength: 128, kind: 'loopback' },
  { ip: '::ffff:0:0', prefixLength: 96, kind: 'translation' },
  { ip: '64:ff9b::', prefixLength: 96, kind: 'translation' },
  { ip: '2001::', prefixLength: 23, kind: 'reserved' },
  { ip: '2001:db8::', prefixLength: 32, kind: 'documentation' },
  { ip: '2002::', prefixLength: 16, kind: 'translation' },
  { ip: '3fff::', prefixLength: 20, kind: 'documentation' },
  { ip: 'fc00::', prefixLength: 7, kind: 'private' },
  { ip: 'fe80::', prefixLength: 10, kind: 'link-local' },
  { ip: 'ff00::', prefixLength: 8, kind: 'multicast' },
];

/** Every public IPv6 address is in this range. The rest of the space is unassigned. */
const IPV6_GLOBAL_UNICAST: Subnet = { ip: '2000::', prefixLength: 3 };

function containsSubnet(outer: Subnet, inner: Subnet): boolean {
  return outer.prefixLength <= inner.prefixLength && isInSubnet(inner.ip, outer);
}

export function getRangeKind(subnet: Subnet): RangeKind {
  const enclosingRange = SPECIAL_RANGES.find((range) => containsSubnet(range, subnet));
  if (enclosingRange) return enclosingRange.kind;
  if (SPECIAL_RANGES.some((range) => containsSubnet(subnet, range))) return 'mixed';
  const isPublic = getIpFamily(subnet.ip) === 4 || containsSubnet(IPV6_GLOBAL_UNICAST, subnet);
  return isPublic ? 'public' : 'reserved';
}

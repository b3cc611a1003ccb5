import { convertIntegerToIp, getIpFamily, getIpRange, type IpRange } from '../../net/address';
import { findGateway, findIpv4Address, findLanLink, listLanLinks } from '../../net/links';
import {
  formatCidr,
  getBroadcastIp,
  getHostBounds,
  getSubnetBounds,
  isInSubnet,
  parseSubnet,
  type Subnet,
} from '../../net/subnet';
import type { NetworkState } from '../../ports/network';
import type { Confirmation, FormEnvironment, FormValues, ParsedInput } from '../../runs/tool';
import { formatInteger } from '../../text/numbers';

/** 1,024 addresses, which is also what a stock Linux kernel's neighbor table holds. */
const MIN_PREFIX_LENGTH = 22;
const HOSTLESS_RANGES: IpRange[] = ['unspecified', 'multicast', 'broadcast'];

/** The phone's own network, where the scanned range overlaps it. */
export interface ScanLink {
  interfaceName: string;
  /** The phone's address and the network's real prefix length. */
  address: Subnet;
  gatewayIp: string | null;
}

export interface LanParams {
  range: Subnet;
  /** Null for a routed range. */
  link: ScanLink | null;
}

function findScanLink(range: Subnet, network: NetworkState): ScanLink | null {
  for (const link of listLanLinks(network)) {
    const address = link.addresses.find(
      (candidate) => isInSubnet(range.ip, candidate) || isInSubnet(candidate.ip, range),
    );
    if (address)
      return { interfaceName: link.interfaceName, address, gatewayIp: findGateway(link) };
  }
  return null;
}

function listIps({ first, last }: { first: bigint; last: bigint }): string[] {
  return Array.from({ length: Number(last - first) + 1 }, (_, index) =>
    convertIntegerToIp(first + BigInt(index), 4),
  );
}

/** Lists the addresses to probe. The network and broadcast address of the link are never among them. */
export function listScanAddresses({ range, link }: LanParams): {
  onLinkIps: string[];
  routedIps: string[];
} {
  if (link === null) return { onLinkIps: [], routedIps: listIps(getHostBounds(range)) };
  // Inside a wider network, the first and last address of the range are ordinary hosts.
  const rangeBounds = getSubnetBounds(range);
  const linkHosts = getHostBounds(link.address);
  const onLinkIps = listIps({
    first: rangeBounds.first > linkHosts.first ? rangeBounds.first : linkHosts.first,
    last: rangeBounds.last < linkHosts.last ? rangeBounds.last : linkHosts.last,
  });
  if (range.prefixLength >= link.address.prefixLength) return { onLinkIps, routedIps: [] };
  const routedIps = listIps(getHostBounds(range)).filter((ip) => !isInSubnet(ip, link.address));
  return { onLinkIps, routedIps };
}

/** Where a Wake-on-LAN packet for a scanned device goes. */
export function getScanBroadcastIp({ range, link }: LanParams): string | null {
  return getBroadcastIp(link?.address ?? range);
}

export function getDefaultLanValues({ network }: FormEnvironment): FormValues {
  const address = findIpv4Address(findLanLink(network));
  if (address === undefined) return { target: '' };
  const prefixLength = Math.max(address.prefixLength, MIN_PREFIX_LENGTH);
  return { target: formatCidr({ ip: address.ip, prefixLength }) };
}

function findRangeError(range: Subnet): string | null {
  if (getIpFamily(range.ip) === 6) {
    return 'An IPv6 network is too large to scan. Enter an IPv4 range, like 192.168.1.0/24.';
  }
  if (range.prefixLength < MIN_PREFIX_LENGTH) {
    const example = formatCidr({ ip: range.ip, prefixLength: MIN_PREFIX_LENGTH });
    return `This range is too large. Narrow it to a /${MIN_PREFIX_LENGTH} or smaller, like ${example}.`;
  }
  return HOSTLESS_RANGES.includes(getIpRange(range.ip))
    ? 'No device can have an address in this range. Enter one like 192.168.1.0/24.'
    : null;
}

function countAddresses({ prefixLength }: Subnet): number {
  return 2 ** (32 - prefixLength);
}

function describeScope({ range, link }: LanParams): string | null {
  if (link === null) {
    return 'This range is beyond your router, so only devices that answer will be found.';
  }
  const omittedCount = countAddresses(link.address) - countAddresses(range);
  return omittedCount > 0
    ? `Your network is ${formatCidr(link.address)}. This scan leaves out its other ${formatInteger(omittedCount)} addresses.`
    : null;
}

export function parseLanInput(
  values: FormValues,
  { network }: FormEnvironment,
): ParsedInput<LanParams> {
  const range = parseSubnet(values.target);
  if (!range.ok) return { ok: false, errors: { target: range.message } };
  const rangeError = findRangeError(range.value);
  if (rangeError !== null) return { ok: false, errors: { target: rangeError } };

  const params = { range: range.value, link: findScanLink(range.value, network) };
  const target = formatCidr(range.value);
  const remarks = [
    values.target?.trim() === target ? null : `Will scan ${target}.`,
    describeScope(params),
  ];
  const note = remarks.filter((remark) => remark !== null).join(' ');
  return { ok: true, params, target, values: { target }, notes: { target: note || undefined } };
}

export function getLanConfirmation({ range, link }: LanParams): Confirmation | null {
  if (link !== null || getIpRange(range.ip) !== 'unicast') return null;
  return {
    title: 'Scan addresses on the internet?',
    message: `${formatCidr(range)} is not a private network. Scan it only if you own it or are authorised to test it.`,
    confirmLabel: 'Scan',
  };
}

import ipaddr from 'ipaddr.js';
import type { IpFamily } from '../ports/network';
import {
  ADDRESS_BITS,
  convertIntegerToIp,
  convertIpToBytes,
  convertIpToInteger,
  getIpFamily,
  parseIp,
  stripZone,
} from './address';
import {
  acceptValue,
  normalizeTypedText,
  parseInteger,
  rejectValue,
  removeQuotes,
  type Parsed,
} from './parsed';

/** An address and its prefix length. The address may have host bits set. */
export interface Subnet {
  ip: string;
  prefixLength: number;
}

function parsePrefixLength(text: string, family: IpFamily): Parsed<number> {
  if (family === 6 || !text.includes('.')) {
    return parseInteger(text, { min: 0, max: ADDRESS_BITS[family], subject: 'The prefix' });
  }
  const mask = parseIp(text);
  if (!mask.ok || getIpFamily(mask.value) !== 4) {
    return rejectValue('A mask has four numbers from 0 to 255, like 255.255.255.0.');
  }
  const prefixLength = ipaddr.IPv4.parse(mask.value).prefixLengthFromSubnetMask();
  if (prefixLength !== null) return acceptValue(prefixLength);
  const invertedMask = new ipaddr.IPv4(convertIpToBytes(mask.value).map((octet) => 255 - octet));
  const wildcardPrefixLength = invertedMask.prefixLengthFromSubnetMask();
  return wildcardPrefixLength === null
    ? rejectValue(`${text} is not a valid mask: its 1 bits must all come first, with no holes.`)
    : rejectValue(`${text} is a wildcard mask. Enter /${wildcardPrefixLength} instead.`);
}

/** Parses "192.0.2.10/24", "192.0.2.10/255.255.255.0", "192.0.2.10 255.255.255.0" or an IPv6 prefix. */
export function parseSubnet(text: string | undefined): Parsed<Subnet> {
  const subnetText = normalizeTypedText(removeQuotes(text));
  if (/^(\d+\.){3}(\d+ ?-|[*x]$)/i.test(subnetText)) {
    return rejectValue('Write a range as an address and its prefix, like 192.168.1.0/24.');
  }
  const [ipText = '', prefixText, ...extraParts] = subnetText.split(/[\s/\\]+/);
  if (ipText === '' || extraParts.length > 0) {
    return rejectValue('Enter one address and its prefix, like 192.168.1.0/24.');
  }
  const ip = parseIp(ipText.replace(/^\[(.*)\]$/, '$1'));
  if (!ip.ok) return ip;
  const family = getIpFamily(ip.value);
  if (!prefixText) {
    return rejectValue(`Add the prefix, like ${ip.value}/${family === 4 ? 24 : 64}.`);
  }
  const prefixLength = parsePrefixLength(prefixText, family);
  if (!prefixLength.ok) return prefixLength;
  return acceptValue({ ip: stripZone(ip.value), prefixLength: prefixLength.value });
}

/** Returns the subnet's lowest and highest address as integers. */
export function getSubnetBounds(subnet: Subnet): { first: bigint; last: bigint } {
  const hostBitCount = ADDRESS_BITS[getIpFamily(subnet.ip)] - subnet.prefixLength;
  const hostMask = (1n << BigInt(hostBitCount)) - 1n;
  const value = convertIpToInteger(subnet.ip);
  return { first: value & ~hostMask, last: value | hostMask };
}

/** IPv6 subnets, /31 (RFC 3021) and /32 have no broadcast address. */
function hasBroadcast(subnet: Subnet): boolean {
  return getIpFamily(subnet.ip) === 4 && subnet.prefixLength <= 30;
}

/** Returns the first and last usable host address as integers. */
export function getHostBounds(subnet: Subnet): { first: bigint; last: bigint } {
  const { first, last } = getSubnetBounds(subnet);
  return hasBroadcast(subnet) ? { first: first + 1n, last: last - 1n } : { first, last };
}

export function getBroadcastIp(subnet: Subnet): string | null {
  return hasBroadcast(subnet) ? convertIntegerToIp(getSubnetBounds(subnet).last, 4) : null;
}

/** Formats the network address with its prefix: "192.0.2.0/24". */
export function formatCidr(subnet: Subnet): string {
  const networkIp = convertIntegerToIp(getSubnetBounds(subnet).first, getIpFamily(subnet.ip));
  return `${networkIp}/${subnet.prefixLength}`;
}

export function isInSubnet(ip: string, subnet: Subnet): boolean {
  if (getIpFamily(ip) !== getIpFamily(subnet.ip)) return false;
  const { first, last } = getSubnetBounds(subnet);
  const value = convertIpToInteger(ip);
  return value >= first && value <= last;
}

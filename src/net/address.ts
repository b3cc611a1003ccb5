import ipaddr from 'ipaddr.js';
import type { IpFamily } from '../ports/network';
import { acceptValue, rejectValue, type Parsed } from './parsed';

export const ADDRESS_BITS: Record<IpFamily, number> = { 4: 32, 6: 128 };

export function getIpFamily(ip: string): IpFamily {
  return ip.includes(':') ? 6 : 4;
}

export function stripZone(ip: string): string {
  return ip.replace(/%.*$/, '');
}

function readAddress(ip: string): ipaddr.IPv4 | ipaddr.IPv6 {
  // ipaddr.js would read "::192.0.2.1" as "::ffff:192.0.2.1", which is another address.
  return ipaddr.parse(stripZone(ip).replace(/^::(?=\d+\.)/, '::0:'));
}

/** Accepts dotted decimal only. ipaddr.js would read "1.2" and "010.1.1.1" as other addresses. */
function parseIpv4(text: string): Parsed<string> {
  if (/^(\d+\.){3}\d+-[\d.]+$/.test(text)) return rejectValue('Enter one address, not a range.');
  const octets = text.split('.');
  if (octets.length !== 4 || !octets.every((octet) => /^\d+$/.test(octet))) {
    return rejectValue('An IPv4 address has four numbers with dots between, like 192.168.1.10.');
  }
  const paddedOctet = octets.find((octet) => /^0\d/.test(octet));
  if (paddedOctet !== undefined) {
    return rejectValue(
      `Remove the leading zero from ${paddedOctet}: systems read it in different ways.`,
    );
  }
  const oversizedOctet = octets.find((octet) => Number(octet) > 255);
  if (oversizedOctet !== undefined) {
    return rejectValue(`${oversizedOctet} is too big. Each part of an IPv4 address is 0 to 255.`);
  }
  return acceptValue(text);
}

function parseIpv6(text: string): Parsed<string> {
  const address = stripZone(text);
  const zoneSuffix = text.slice(address.length);
  if (address.includes('.')) {
    const embeddedIpv4 = parseIpv4(address.slice(address.lastIndexOf(':') + 1));
    if (!embeddedIpv4.ok) return embeddedIpv4;
  }
  if (!ipaddr.IPv6.isValid(address) || !/^(%[\w.-]{1,15})?$/.test(zoneSuffix)) {
    return rejectValue('This is not a valid IPv6 address. One looks like 2001:db8::1.');
  }
  return acceptValue(convertBytesToIp(convertIpToBytes(address)) + zoneSuffix);
}

/** Parses a bare IP literal into its canonical text, keeping an IPv6 zone. */
export function parseIp(text: string): Parsed<string> {
  return getIpFamily(text) === 6 ? parseIpv6(text) : parseIpv4(text);
}

export function isIp(text: string): boolean {
  return parseIp(text).ok;
}

export function convertIpToBytes(ip: string): number[] {
  return readAddress(ip).toByteArray();
}

export function convertBytesToIp(bytes: ArrayLike<number>): string {
  const address = ipaddr.fromByteArray(Array.from(bytes));
  return address instanceof ipaddr.IPv6 ? address.toRFC5952String() : address.toString();
}

/** Converts "::ffff:192.0.2.1", as dual-stack servers log an IPv4 client, to "192.0.2.1". */
export function unmapIpv4(ip: string): string {
  return getIpRange(ip) === 'ipv4Mapped' ? convertBytesToIp(convertIpToBytes(ip).slice(-4)) : ip;
}

export function convertIpToInteger(ip: string): bigint {
  return convertIpToBytes(ip).reduce((value, byte) => (value << 8n) | BigInt(byte), 0n);
}

export function convertIntegerToIp(value: bigint, family: IpFamily): string {
  const byteCount = ADDRESS_BITS[family] / 8;
  return convertBytesToIp(
    Array.from({ length: byteCount }, (_, index) =>
      Number((value >> BigInt(8 * (byteCount - 1 - index))) & 0xffn),
    ),
  );
}

export function isSameIp(first: string, second: string): boolean {
  return (
    getIpFamily(first) === getIpFamily(second) &&
    convertIpToInteger(first) === convertIpToInteger(second)
  );
}

export type IpRange = ReturnType<ipaddr.IPv4['range']> | ReturnType<ipaddr.IPv6['range']>;

/** Returns the special-purpose range that holds `ip`, or `unicast` for a public address. */
export function getIpRange(ip: string): IpRange {
  return readAddress(ip).range();
}

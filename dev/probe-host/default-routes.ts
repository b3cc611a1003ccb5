import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { convertBytesToIp, getIpRange, isIp } from '../../src/net/address';

export interface DefaultRoute {
  interfaceName: string;
  gateway: string | null;
}

function splitRows(table: string): string[][] {
  return table.split('\n').map((line) => line.trim().split(/\s+/));
}

function describeRoute(interfaceName: string, gatewayBytes: Uint8Array): DefaultRoute {
  if (gatewayBytes.every((byte) => byte === 0)) return { interfaceName, gateway: null };
  const ip = convertBytesToIp(gatewayBytes);
  const needsZone = gatewayBytes.length === 16 && getIpRange(ip) === 'linkLocal';
  return { interfaceName, gateway: needsZone ? `${ip}%${interfaceName}` : ip };
}

/** Parses /proc/net/route, which lists the routes of one prefix in order of preference. */
export function parseIpv4Routes(table: string): DefaultRoute[] {
  return splitRows(table).flatMap(
    ([interfaceName = '', destination, gateway = '', , , , , mask]) =>
      destination === '00000000' && mask === '00000000'
        ? [describeRoute(interfaceName, Buffer.from(gateway, 'hex').reverse())]
        : [],
  );
}

/** Parses /proc/net/ipv6_route, where routes through `lo` are the kernel's reject entries. */
export function parseIpv6Routes(table: string): DefaultRoute[] {
  return splitRows(table).flatMap(
    ([, prefixLength, , , gateway = '', , , , , interfaceName = 'lo']) =>
      prefixLength === '00' && interfaceName !== 'lo'
        ? [describeRoute(interfaceName, Buffer.from(gateway, 'hex'))]
        : [],
  );
}

/** Parses the output of macOS's `netstat -rn`. */
export function parseNetstatRoutes(table: string): DefaultRoute[] {
  return splitRows(table).flatMap(([destination, gateway = '', , interfaceName = '']) =>
    destination === 'default' ? [{ interfaceName, gateway: isIp(gateway) ? gateway : null }] : [],
  );
}

/** The preferred route comes first, and IPv4 before IPv6. */
export async function readDefaultRoutes(): Promise<DefaultRoute[]> {
  if (process.platform !== 'linux') {
    return parseNetstatRoutes((await promisify(execFile)('netstat', ['-rn'])).stdout);
  }
  const ipv4Table = await readFile('/proc/net/route', 'utf8');
  // The file is missing where IPv6 is disabled.
  const ipv6Table = await readFile('/proc/net/ipv6_route', 'utf8').catch(() => '');
  return [...parseIpv4Routes(ipv4Table), ...parseIpv6Routes(ipv6Table)];
}

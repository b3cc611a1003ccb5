import { getIpRange, isSameIp, type IpRange } from '../../net/address';
import type { NetworkState } from '../../ports/network';
import { isCrossFamily, type Observation } from './result';

const PRIVATE_RANGES: IpRange[] = [
  'private',
  'uniqueLocal',
  'carrierGradeNat',
  'linkLocal',
  'loopback',
];

export function isPrivateIp(ip: string): boolean {
  return PRIVATE_RANGES.includes(getIpRange(ip));
}

/** Compares the address that the backend saw with the source address of the same connection. */
export function classifyNat(ip: string, localIp: string): Observation['nat'] {
  if (isCrossFamily({ ip, localIp }) || getIpRange(ip) === 'loopback') return 'unknown';
  if (!isSameIp(ip, localIp)) return 'yes';
  // A private address arrives unchanged only if the request never reached the internet.
  return isPrivateIp(ip) ? 'unknown' : 'no';
}

export function classifyVpn(localIp: string, network: NetworkState): Observation['vpn'] {
  const vpnLinks = network.links.filter((link) => link.transport === 'vpn');
  if (vpnLinks.length === 0) return 'none';
  const vpnAddresses = vpnLinks.flatMap((link) => link.addresses);
  return vpnAddresses.some(({ ip }) => isSameIp(ip, localIp)) ? 'used' : 'bypassed';
}

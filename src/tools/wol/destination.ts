import { findLanLink, listLanLinks } from '../../net/links';
import { getBroadcastIp, isInSubnet } from '../../net/subnet';
import type { NetworkLink, NetworkState } from '../../ports/network';

export const LIMITED_BROADCAST_IP = '255.255.255.255';

/** The LAN link that `ip` is on. Sending through it keeps the packet out of a VPN or mobile data. */
export function findOutgoingLink(ip: string, network: NetworkState): NetworkLink | undefined {
  if (ip === LIMITED_BROADCAST_IP) return findLanLink(network);
  return listLanLinks(network).find((link) =>
    link.addresses.some((address) => isInSubnet(ip, address)),
  );
}

/** Another subnet's broadcast address does not count: the phone sends that as unicast. */
export function isBroadcastIp(ip: string, network: NetworkState): boolean {
  return (
    ip === LIMITED_BROADCAST_IP ||
    network.links.some((link) => link.addresses.some((address) => getBroadcastIp(address) === ip))
  );
}

import type { InterfaceAddress, NetworkLink, NetworkState, Transport } from '../ports/network';
import { getIpFamily, getIpRange, isIp } from './address';
import { isInSubnet } from './subnet';

export const TRANSPORT_LABELS: Record<Transport, string> = {
  wifi: 'Wi-Fi',
  ethernet: 'Ethernet',
  hotspot: 'Hotspot',
  cellular: 'Mobile data',
  vpn: 'VPN',
  other: 'Other',
};

/** In order of preference. */
const LAN_TRANSPORTS: Transport[] = ['wifi', 'ethernet', 'hotspot'];

export function listLanLinks(network: NetworkState): NetworkLink[] {
  return LAN_TRANSPORTS.flatMap((transport) =>
    network.links.filter((link) => link.transport === transport),
  );
}

/** The link that the network card, the widget and LAN tools use. Never a VPN. */
export function findLanLink(network: NetworkState): NetworkLink | undefined {
  return listLanLinks(network)[0];
}

export function findVpnLink(network: NetworkState): NetworkLink | undefined {
  return network.links.find((link) => link.transport === 'vpn');
}

export function findIpv4Address(link: NetworkLink | undefined): InterfaceAddress | undefined {
  return link?.addresses.find((address) => address.family === 4);
}

/** The link's IPv4 address or, on an IPv6-only network, its first routable one. */
export function findLocalIp(link: NetworkLink | undefined): string | null {
  const address =
    findIpv4Address(link) ?? link?.addresses.find(({ ip }) => getIpRange(ip) !== 'linkLocal');
  return address?.ip ?? null;
}

/** Prefers the IPv4 gateway. */
export function findGateway(link: NetworkLink | undefined): string | null {
  return link?.gateways.find((ip) => getIpFamily(ip) === 4) ?? link?.gateways[0] ?? null;
}

export function isOffline(network: NetworkState): boolean {
  return network.links.length === 0;
}

/** Whether internet traffic leaves over mobile data, directly or under a VPN. */
export function isUsingCellular(network: NetworkState): boolean {
  const hasLanUplink = listLanLinks(network).some((link) => link.transport !== 'hotspot');
  return network.links.some(
    (link) => link.transport === 'cellular' && (link.isDefault || !hasLanUplink),
  );
}

/** Whether traffic to `host` needs the local network permission. */
export function isLocalHost(host: string, network: NetworkState): boolean {
  if (!isIp(host)) {
    return host !== 'localhost' && /^[^.]+$|\.(local|lan|home\.arpa)$/.test(host);
  }
  return (
    ['linkLocal', 'multicast', 'broadcast'].includes(getIpRange(host)) ||
    listLanLinks(network).some((link) =>
      link.addresses.some((address) => isInSubnet(host, address)),
    )
  );
}

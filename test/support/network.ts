import type { NetworkLink, NetworkState } from '../../src/ports/network';

export function createLink(overrides: Partial<NetworkLink> = {}): NetworkLink {
  return {
    interfaceName: 'wlan0',
    transport: 'wifi',
    isDefault: true,
    addresses: [{ ip: '192.168.1.100', prefixLength: 24, family: 4 }],
    gateways: ['192.168.1.1'],
    dnsServers: ['192.168.1.1'],
    isPrivateDnsActive: false,
    mtu: 1500,
    ...overrides,
  };
}

export const WIFI_NETWORK: NetworkState = { links: [createLink()] };

export const CELLULAR_LINK = createLink({
  interfaceName: 'rmnet0',
  transport: 'cellular',
  addresses: [{ ip: '100.64.0.2', prefixLength: 30, family: 4 }],
  gateways: ['100.64.0.1'],
  dnsServers: ['100.64.0.1'],
});

export const CELLULAR_NETWORK: NetworkState = { links: [CELLULAR_LINK] };

export const OFFLINE_NETWORK: NetworkState = { links: [] };

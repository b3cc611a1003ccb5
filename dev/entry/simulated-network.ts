import { reaction } from 'mobx';
import type { NetworkLink, NetworkMonitor, NetworkState } from '../../src/ports/network';
import type { DevState } from '../dev-protocol';
import type { DevStore } from './dev-store';

const VPN_LINK: NetworkLink = {
  interfaceName: 'tun0',
  transport: 'vpn',
  isDefault: true,
  addresses: [{ ip: '10.8.0.2', prefixLength: 32, family: 4 }],
  gateways: [],
  dnsServers: [],
  isPrivateDnsActive: false,
  mtu: 1420,
};

function applyConnection(
  { links }: NetworkState,
  connection: DevState['connection'],
): NetworkState {
  if (connection === 'actual') return { links };
  if (connection === 'offline') return { links: [] };
  if (connection === 'vpn')
    return { links: [VPN_LINK, ...links.map((link) => ({ ...link, isDefault: false }))] };
  return { links: links.map((link) => ({ ...link, transport: connection })) };
}

/** Reports the connection type that the dev panel sets. Packets still take the real route. */
export function simulateConnection(monitor: NetworkMonitor, dev: DevStore): NetworkMonitor {
  const getState = async (): Promise<NetworkState> =>
    applyConnection(await monitor.getState(), dev.state.connection);
  return {
    getState,
    subscribe(listener) {
      const subscriptions = [
        monitor.subscribe((state) => listener(applyConnection(state, dev.state.connection))),
        reaction(
          () => dev.state.connection,
          () => void getState().then(listener),
        ),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { getIpRange } from '../../src/net/address';
import { isInSubnet } from '../../src/net/subnet';
import type { NetworkState, Transport } from '../../src/ports/network';
import type { NetworkInterface } from '../../src/ports/probe-primitives';
import type { Unsubscribe } from '../../src/ports/subscription';
import type { DefaultRoute } from './default-routes';

/** Node has no notification of link changes. */
const POLL_INTERVAL_MS = 250;

const TRANSPORT_PATTERNS: [RegExp, Transport][] = [
  [/^(wl|en0$)/, 'wifi'],
  [/^(u?tun|tap|wg|ppp|ipsec|tailscale)/, 'vpn'],
  [/^(rmnet|ww)/, 'cellular'],
  [/^ap\d/, 'hotspot'],
  [/^(eth|en)/, 'ethernet'],
];

function classifyTransport(interfaceName: string): Transport {
  return TRANSPORT_PATTERNS.find(([pattern]) => pattern.test(interfaceName))?.[1] ?? 'other';
}

/** Every interface that is up has an IPv6 link-local address, connected or not. */
function isConnected({ isUp, isLoopback, addresses }: NetworkInterface): boolean {
  const hasAddress = addresses.some(
    ({ ip, family }) => family === 4 || getIpRange(ip) !== 'linkLocal',
  );
  return isUp && !isLoopback && hasAddress;
}

export function describeNetwork(
  interfaces: NetworkInterface[],
  routes: DefaultRoute[],
  resolverIps: string[],
): NetworkState {
  const connectedInterfaces = interfaces.filter(isConnected);
  const preferredRoute = routes.find((route) =>
    connectedInterfaces.some(({ name }) => name === route.interfaceName),
  );
  const links = connectedInterfaces.map(({ name, addresses, mtu }) => {
    const isDefault = name === preferredRoute?.interfaceName;
    const gateways = routes.flatMap(({ interfaceName, gateway }) =>
      interfaceName === name && gateway ? [gateway] : [],
    );
    return {
      interfaceName: name,
      transport: classifyTransport(name),
      isDefault,
      addresses,
      gateways: [...new Set(gateways)],
      dnsServers: resolverIps.filter(
        (ip) => isDefault || addresses.some((subnet) => isInSubnet(ip, subnet)),
      ),
      isPrivateDnsActive: false,
      mtu,
    };
  });
  return { links };
}

/**
 * Reports the first reading too, because the state may have changed since the subscriber read it.
 * Does not keep the process alive.
 */
export function watchNetwork(
  readState: () => Promise<NetworkState>,
  onChange: () => void,
): Unsubscribe {
  let isWatching = true;
  async function pollState(): Promise<void> {
    let previousJson: string | null = null;
    while (isWatching) {
      const json: string | null = await readState().then(JSON.stringify, () => previousJson);
      if (json !== previousJson) onChange();
      previousJson = json;
      await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
  void pollState();
  return () => {
    isWatching = false;
  };
}

import { ADDRESSES, type DualStackAddress } from './addresses';
import { listDefaultRoutes } from './routing';
import { renderDropPolicy } from './services';
import type { HostSpec } from './types';

/** A host without services in 198.51.100.0/24 and 2001:db8:100::/64, behind the provider. */
export function describeServer(name: string, { ipv4, ipv6 }: DualStackAddress): HostSpec {
  return {
    name,
    interfaces: [{ name: 'eth0', segment: 'servers', addresses: [`${ipv4}/24`, `${ipv6}/64`] }],
    routes: listDefaultRoutes(ADDRESSES.serverGateway),
    resolvConf: `nameserver ${ADDRESSES.dns.ipv4}\n`,
  };
}

/** Runs iperf3. `startBackend` starts the app's backend here. */
export function describeBackendServer(): HostSpec {
  return {
    ...describeServer('backend', ADDRESSES.backend),
    services: [{ command: ['iperf3', '--server', '--forceflush'], readyPattern: /listening/ }],
  };
}

export function describeBlackholeServer(): HostSpec {
  return { ...describeServer('blackhole', ADDRESSES.blackhole), firewall: renderDropPolicy() };
}

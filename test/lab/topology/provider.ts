import { ADDRESSES, type DualStackAddress } from './addresses';
import { FORWARDING_SYSCTLS, listDefaultRoutes } from './routing';
import type { HostSpec, InterfaceSpec } from './types';

/** A provider router. `ipv4` and `ipv6` face the phone, so a traceroute reports them. */
export interface ProviderHop extends DualStackAddress {
  /** The lab host name, and the name of the segment that faces the phone. */
  name: string;
  /** The previous router's addresses on that segment. */
  peer: DualStackAddress;
  dnsName: string | null;
  /** Forwards packets, but sends neither "time exceeded" nor echo replies. */
  isSilent?: boolean;
}

/** Hops 2 to 5 as seen from the phone. Hop 1 is the router, and the servers are hop 6. */
export const PROVIDER_HOPS: [ProviderHop, ...ProviderHop[]] = [
  {
    name: 'provider-1',
    ipv4: '203.0.113.1',
    ipv6: '2001:db8:f:1::1',
    peer: ADDRESSES.routerWan,
    dnsName: 'access.provider.example.net',
  },
  {
    name: 'provider-2',
    ipv4: '203.0.113.5',
    ipv6: '2001:db8:f:2::1',
    peer: { ipv4: '203.0.113.6', ipv6: '2001:db8:f:2::2' },
    dnsName: 'core.provider.example.net',
  },
  {
    name: 'provider-3',
    ipv4: '203.0.113.9',
    ipv6: '2001:db8:f:3::1',
    peer: { ipv4: '203.0.113.10', ipv6: '2001:db8:f:3::2' },
    dnsName: null,
    isSilent: true,
  },
  {
    name: 'provider-4',
    ipv4: '203.0.113.13',
    ipv6: '2001:db8:f:4::1',
    peer: { ipv4: '203.0.113.14', ipv6: '2001:db8:f:4::2' },
    dnsName: null,
  },
];

const SILENT_ROUTER_RULESET = `table inet firewall {
  chain output {
    type filter hook output priority filter;
    icmp type { time-exceeded, echo-reply } drop
    icmpv6 type { time-exceeded, echo-reply } drop
  }
}`;

function describeUplink(nextHop: ProviderHop | undefined): InterfaceSpec {
  if (nextHop) {
    const { ipv4, ipv6 } = nextHop.peer;
    return { name: 'eth1', segment: nextHop.name, addresses: [`${ipv4}/30`, `${ipv6}/64`] };
  }
  const { ipv4, ipv6 } = ADDRESSES.serverGateway;
  return { name: 'eth1', segment: 'servers', addresses: [`${ipv4}/24`, `${ipv6}/64`] };
}

export function describeProviderRouters(): HostSpec[] {
  return PROVIDER_HOPS.map((hop, index) => {
    const nextHop = PROVIDER_HOPS[index + 1];
    return {
      name: hop.name,
      interfaces: [
        { name: 'eth0', segment: hop.name, addresses: [`${hop.ipv4}/30`, `${hop.ipv6}/64`] },
        describeUplink(nextHop),
      ],
      routes: [
        `2001:db8:1::/64 via ${hop.peer.ipv6}`,
        `${ADDRESSES.routerWan.ipv4} via ${hop.peer.ipv4}`,
        `${ADDRESSES.routerWan.ipv6} via ${hop.peer.ipv6}`,
        ...(nextHop ? listDefaultRoutes(nextHop) : []),
      ],
      sysctls: FORWARDING_SYSCTLS,
      firewall: hop.isSilent ? SILENT_ROUTER_RULESET : undefined,
    };
  });
}

import { ADDRESSES, LAN_DOMAIN } from './addresses';
import type { LabDevice } from './devices';
import { PROVIDER_HOPS } from './provider';
import { FORWARDING_SYSCTLS, listDefaultRoutes } from './routing';
import type { HostSpec } from './types';

export type IcmpMode = 'datagram' | 'raw';

/** Every lab process has group ID 0. An empty range refuses datagram ICMP sockets. */
export const PING_GROUP_RANGES: Record<IcmpMode, string> = { datagram: '0 0', raw: '1 0' };

export function describePhone(lanPrefixLength: number, icmpMode: IcmpMode): HostSpec {
  return {
    name: 'phone',
    interfaces: [
      {
        name: 'wlan0',
        segment: 'lan',
        mac: '02:00:5e:00:53:64',
        addresses: [`${ADDRESSES.phone.ipv4}/${lanPrefixLength}`, `${ADDRESSES.phone.ipv6}/64`],
      },
    ],
    routes: listDefaultRoutes(ADDRESSES.router),
    // A new namespace starts with the empty range, which a user namespace is unable to write.
    sysctls: icmpMode === 'raw' ? {} : { 'net.ipv4.ping_group_range': PING_GROUP_RANGES.datagram },
    resolvConf: `nameserver ${ADDRESSES.router.ipv4}\nsearch ${LAN_DOMAIN}\n`,
  };
}

const NAT_RULESET = `table ip nat {
  chain postrouting {
    type nat hook postrouting priority srcnat;
    oifname "wan0" masquerade
  }
}`;

interface RouterOptions {
  lanPrefixLength: number;
  devices: LabDevice[];
  hasProvider: boolean;
  hasDnsServer: boolean;
}

function renderDnsmasqConfiguration({ devices, hasDnsServer }: RouterOptions): string {
  const { router, phone, dns } = ADDRESSES;
  return [
    'no-resolv',
    'no-hosts',
    // Without a cache, TTLs are constant and a fault on the DNS server's link affects every query.
    'cache-size=0',
    `local=/${LAN_DOMAIN}/168.192.in-addr.arpa/`,
    hasDnsServer ? `server=${dns.ipv4}` : 'local=/#/',
    `host-record=router.${LAN_DOMAIN},${router.ipv4},${router.ipv6}`,
    `host-record=phone.${LAN_DOMAIN},${phone.ipv4},${phone.ipv6}`,
    // Found only by a client that appends the search suffix to "suffixed.example.com".
    `host-record=suffixed.example.com.${LAN_DOMAIN},192.0.2.77`,
    ...devices
      .filter((device) => device.hasDnsName)
      .map(({ name, ip }) => `host-record=${name}.${LAN_DOMAIN},${ip}`),
  ].join('\n');
}

export function describeRouter(options: RouterOptions): HostSpec {
  const { router, routerWan } = ADDRESSES;
  const lanOnlyRouter: HostSpec = {
    name: 'router',
    interfaces: [
      {
        name: 'lan0',
        segment: 'lan',
        mac: '02:00:5e:00:53:01',
        addresses: [`${router.ipv4}/${options.lanPrefixLength}`, `${router.ipv6}/64`, 'fe80::1/64'],
      },
    ],
    sysctls: FORWARDING_SYSCTLS,
    files: { 'dnsmasq.conf': renderDnsmasqConfiguration(options) },
    services: [
      {
        command: ['dnsmasq', '--no-daemon', '--conf-file=/run/dnsmasq.conf'],
        readyPattern: /started/,
      },
    ],
  };
  if (!options.hasProvider) return lanOnlyRouter;

  const [firstHop] = PROVIDER_HOPS;
  return {
    ...lanOnlyRouter,
    interfaces: [
      ...lanOnlyRouter.interfaces,
      {
        name: 'wan0',
        segment: firstHop.name,
        addresses: [`${routerWan.ipv4}/30`, `${routerWan.ipv6}/64`],
      },
    ],
    routes: listDefaultRoutes(firstHop),
    firewall: NAT_RULESET,
  };
}

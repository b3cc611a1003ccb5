import { ADDRESSES, LAN_DOMAIN } from './addresses';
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
    routes: [`default via ${ADDRESSES.router.ipv4}`, `default via ${ADDRESSES.router.ipv6}`],
    sysctls: { 'net.ipv4.ping_group_range': PING_GROUP_RANGES[icmpMode] },
    resolvConf: `nameserver ${ADDRESSES.router.ipv4}\nsearch ${LAN_DOMAIN}\n`,
  };
}

export function describeRouter(lanPrefixLength: number): HostSpec {
  return {
    name: 'router',
    interfaces: [
      {
        name: 'lan0',
        segment: 'lan',
        addresses: [`${ADDRESSES.router.ipv4}/${lanPrefixLength}`, `${ADDRESSES.router.ipv6}/64`],
      },
    ],
    files: {
      'dnsmasq.conf': `no-resolv\nno-hosts\nlocal=/#/\nhost-record=router.lan,${ADDRESSES.router.ipv4}\n`,
    },
    services: [
      {
        command: ['dnsmasq', '--no-daemon', '--conf-file=/run/dnsmasq.conf'],
        readyPattern: /started/,
      },
    ],
  };
}

export interface DualStackAddress {
  ipv4: string;
  ipv6: string;
}

/** Outside the LAN, every address is in a documentation range (RFC 5737 and RFC 3849). */
export const ADDRESSES = {
  phone: { ipv4: '192.168.1.100', ipv6: '2001:db8:1::100' },
  router: { ipv4: '192.168.1.1', ipv6: '2001:db8:1::1' },
  /** The IPv4 address is the phone's public address. IPv6 is routed without NAT. */
  routerWan: { ipv4: '203.0.113.2', ipv6: '2001:db8:f:1::2' },
  dns: { ipv4: '198.51.100.53', ipv6: '2001:db8:100::53' },
  web: { ipv4: '198.51.100.80', ipv6: '2001:db8:100::80' },
  backend: { ipv4: '198.51.100.10', ipv6: '2001:db8:100::10' },
  registry: { ipv4: '198.51.100.43', ipv6: '2001:db8:100::43' },
  blackhole: { ipv4: '198.51.100.99', ipv6: '2001:db8:100::99' },
  /** Exists only in DNS. */
  mail: { ipv4: '198.51.100.25', ipv6: '2001:db8:100::25' },
  serverGateway: { ipv4: '198.51.100.1', ipv6: '2001:db8:100::1' },
} as const satisfies Record<string, DualStackAddress>;

/** The router's local domain, and the search suffix in the phone's resolv.conf. */
export const LAN_DOMAIN = 'lan';

import ipaddr from 'ipaddr.js';

import { ADDRESSES, type DualStackAddress } from './addresses';
import { PROVIDER_HOPS } from './provider';
import { describeServer } from './servers';
import type { HostSpec } from './types';
import { TLS_SITES } from './web-server';

/** The strings of one TXT record, `k1._domainkey.example.com`. */
export const SPLIT_KEY_STRINGS = [`v=DKIM1; k=rsa; p=${'A'.repeat(237)}`, 'B'.repeat(155)];

/** The TXT records of `big.example.com`: over 5 KB, more than any EDNS datagram size in use. */
export const LARGE_TXT_RECORDS = Array.from(
  { length: 24 },
  (_unused, index) => `record-${index}=${'x'.repeat(200)}`,
);

function renderAddressRecords(name: string, { ipv4, ipv6 }: DualStackAddress): string[] {
  return [`${name} A ${ipv4}`, `${name} AAAA ${ipv6}`];
}

function getReverseName(address: string): string {
  const bytes = ipaddr.parse(address).toByteArray();
  if (bytes.length === 4) return `${bytes.reverse().join('.')}.in-addr.arpa.`;
  return `${Buffer.from(bytes).toString('hex').split('').reverse().join('.')}.ip6.arpa.`;
}

const NAMED_HOPS = PROVIDER_HOPS.flatMap((hop) =>
  hop.dnsName === null ? [] : [{ name: hop.dnsName, address: hop }],
);

const POINTERS: { name: string; address: DualStackAddress }[] = [
  { name: 'example.com', address: ADDRESSES.web },
  { name: 'ns1.example.com', address: ADDRESSES.dns },
  { name: 'blackhole.example.com', address: ADDRESSES.blackhole },
  { name: 'api.example.net', address: ADDRESSES.backend },
  { name: 'customer.provider.example.net', address: ADDRESSES.routerWan },
  ...NAMED_HOPS,
  // Four names for one host: two point back, one points elsewhere and one does not exist.
  { name: 'mail.example.com', address: ADDRESSES.mail },
  { name: 'smtp.example.com', address: ADDRESSES.mail },
  { name: 'moved.example.com', address: ADDRESSES.mail },
  { name: 'deleted.example.com', address: ADDRESSES.mail },
];

const ZONES: Record<string, string[]> = {
  // Serving the root zone makes every other name NXDOMAIN instead of REFUSED.
  '.': [],
  'example.com.': [
    ...TLS_SITES.flatMap(({ hostname }) => renderAddressRecords(`${hostname}.`, ADDRESSES.web)),
    '@ 3600 MX 10 mail',
    '@ 3600 MX 20 smtp',
    '@ TXT "v=spf1 mx -all"',
    '@ TXT "site-verification=lab"',
    '@ CAA 0 issue "ca.example.net"',
    `@ HTTPS 1 . alpn=h2,http/1.1 ipv4hint=${ADDRESSES.web.ipv4} ipv6hint=${ADDRESSES.web.ipv6}`,
    'www CNAME example.com.',
    '_sip._tcp SRV 10 60 5060 mail',
    '_dmarc TXT "v=DMARC1; p=reject"',
    `k1._domainkey TXT ${SPLIT_KEY_STRINGS.map((text) => `"${text}"`).join(' ')}`,
    ...LARGE_TXT_RECORDS.map((text) => `big TXT "${text}"`),
    `ipv4-only A ${ADDRESSES.web.ipv4}`,
    `ipv6-only AAAA ${ADDRESSES.web.ipv6}`,
    ...renderAddressRecords('ns1', ADDRESSES.dns),
    ...renderAddressRecords('ns2', ADDRESSES.dns),
    ...renderAddressRecords('mail', ADDRESSES.mail),
    ...renderAddressRecords('smtp', ADDRESSES.mail),
    ...renderAddressRecords('moved', ADDRESSES.web),
    ...renderAddressRecords('blackhole', ADDRESSES.blackhole),
  ],
  'example.net.': [
    ...renderAddressRecords('api', ADDRESSES.backend),
    ...renderAddressRecords('rdap', ADDRESSES.registry),
    ...renderAddressRecords('whois', ADDRESSES.registry),
    ...renderAddressRecords('customer.provider', ADDRESSES.routerWan),
    ...NAMED_HOPS.flatMap(({ name, address }) => renderAddressRecords(`${name}.`, address)),
  ],
  'example.org.': renderAddressRecords('@', ADDRESSES.web),
  // mañana.example
  'xn--maana-pta.example.': renderAddressRecords('@', ADDRESSES.web),
  'in-addr.arpa.': POINTERS.map(
    ({ name, address }) => `${getReverseName(address.ipv4)} PTR ${name}.`,
  ),
  'ip6.arpa.': POINTERS.map(({ name, address }) => `${getReverseName(address.ipv6)} PTR ${name}.`),
};

function renderZone(origin: string, records: string[]): string {
  return [
    `$ORIGIN ${origin}`,
    '$TTL 300',
    '@ SOA ns1.example.com. hostmaster.example.com. 2024010101 7200 900 1209600 300',
    '@ NS ns1.example.com.',
    '@ NS ns2.example.com.',
    ...records,
    '',
  ].join('\n');
}

const NSD_CONFIGURATION = `server:
  ip-address: ${ADDRESSES.dns.ipv4}
  ip-address: ${ADDRESSES.dns.ipv6}
  username: ""
  database: ""
  pidfile: ""
  zonesdir: /run/nsd
  zonelistfile: /run/nsd/zone.list
  xfrdfile: ""
  xfrdir: /run/nsd
  rrl-size: 1000
  rrl-ratelimit: 0
remote-control:
  control-enable: no
${Object.keys(ZONES)
  .map((origin) => `zone:\n  name: "${origin}"\n  zonefile: "${origin}zone"\n`)
  .join('')}`;

export function describeDnsServer(): HostSpec {
  const zoneFiles = Object.entries(ZONES).map(
    ([origin, records]) => [`nsd/${origin}zone`, renderZone(origin, records)] as const,
  );
  return {
    ...describeServer('dns', ADDRESSES.dns),
    files: { 'nsd/nsd.conf': NSD_CONFIGURATION, ...Object.fromEntries(zoneFiles) },
    services: [{ command: ['nsd', '-d', '-c', '/run/nsd/nsd.conf'], readyPattern: /nsd started/ }],
  };
}

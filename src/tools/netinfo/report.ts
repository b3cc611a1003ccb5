import ipaddr from 'ipaddr.js';
import { getIpRange } from '../../net/address';
import { findLocalIp, findVpnLink, TRANSPORT_LABELS } from '../../net/links';
import { formatCidr } from '../../net/subnet';
import type { InterfaceAddress, NetworkLink, Transport } from '../../ports/network';
import type { Summary, Table } from '../../runs/tool';
import { formatMs } from '../../text/numbers';
import { formatFields } from '../../text/strings';
import { rateLatency } from '../../text/tone';
import type { GatewayPing, NetinfoResult } from './result';
import { addZone } from './run';

const CONNECTION_PHRASES: Record<Transport, string> = {
  wifi: 'On Wi-Fi',
  ethernet: 'On Ethernet',
  hotspot: 'Hosting a hotspot',
  cellular: 'On mobile data',
  vpn: 'On a VPN',
  other: 'Connected',
};

export interface LinkField {
  label: string;
  value: string;
  kind: 'text' | 'mono' | 'host';
}

function listAddressFields(address: InterfaceAddress, link: NetworkLink): LinkField[] {
  const { ip, prefixLength, family } = address;
  if (family === 6) {
    const label = getIpRange(ip) === 'linkLocal' ? 'IPv6 link-local' : 'IPv6 address';
    return [{ label: `${label} (/${prefixLength})`, value: addZone(ip, link), kind: 'host' }];
  }
  const mask = ipaddr.IPv4.subnetMaskFromPrefixLength(prefixLength).toString();
  return [
    { label: 'IPv4 address', value: ip, kind: 'host' },
    { label: 'Netmask', value: mask, kind: 'mono' },
    { label: 'Subnet', value: formatCidr(address), kind: 'mono' },
  ];
}

/** A link's details, for the screen, the shared text and the table alike. */
export function listLinkFields(link: NetworkLink): LinkField[] {
  const listHosts = (label: string, ips: string[]): LinkField[] =>
    ips.map((ip) => ({ label, value: addZone(ip, link), kind: 'host' }));
  const fields = [
    ...link.addresses.flatMap((address) => listAddressFields(address, link)),
    ...listHosts('Gateway', link.gateways),
    ...listHosts('DNS server', link.dnsServers),
  ];
  if (link.isPrivateDnsActive) fields.push({ label: 'Private DNS', value: 'On', kind: 'text' });
  if (link.mtu !== null) fields.push({ label: 'MTU', value: String(link.mtu), kind: 'mono' });
  return fields;
}

export function describeGatewayPing({ rttMs, error }: GatewayPing): string {
  return error ?? (rttMs === null ? 'No reply' : formatMs(rttMs));
}

export function summarizeResult({ links, gatewayPing }: NetinfoResult): Summary {
  const [mainLink] = links;
  if (mainLink === undefined) return { text: 'No connection', tone: 'bad' };
  const localIp = findLocalIp(mainLink);
  const hasSeparateVpn = mainLink.transport !== 'vpn' && findVpnLink({ links }) !== undefined;
  const text = [
    CONNECTION_PHRASES[mainLink.transport],
    localIp === null ? '' : ` as ${localIp}`,
    hasSeparateVpn ? ' with a VPN' : '',
  ].join('');

  if (gatewayPing === null || gatewayPing.error !== null) return { text, tone: 'neutral' };
  const { rttMs } = gatewayPing;
  const pingText =
    rttMs === null ? 'no reply from the gateway' : `gateway replied in ${formatMs(rttMs)}`;
  return { text: `${text}, ${pingText}`, tone: rateLatency(rttMs).tone };
}

export function formatText({ links, gatewayPing }: NetinfoResult): string {
  const sections = links.map((link) => {
    const fields = formatFields(listLinkFields(link).map(({ label, value }) => [label, value]));
    return `${TRANSPORT_LABELS[link.transport]} (${link.interfaceName})\n${fields}`;
  });
  if (gatewayPing) sections.push(`Ping to ${gatewayPing.ip}: ${describeGatewayPing(gatewayPing)}`);
  return sections.join('\n\n');
}

export function toTable({ links }: NetinfoResult): Table {
  return {
    columns: ['Interface', 'Connection', 'Detail', 'Value'],
    rows: links.flatMap((link) =>
      listLinkFields(link).map(({ label, value }) => [
        link.interfaceName,
        TRANSPORT_LABELS[link.transport],
        label,
        value,
      ]),
    ),
  };
}

import { ADDRESSES } from './addresses';
import { describeAvahi, describeMiniDlna, describeNmbd, type Announcer } from './announcers';
import { describeTcpListener, renderDropPolicy } from './services';
import type { HostSpec } from './types';

/**
 * What a device answers besides ARP.
 * - `responsive`: ICMP, TCP and UDP, as a host without a firewall does.
 * - `tcp-only`: TCP on `openPorts`, or a refusal on every port if it has none.
 * - `silent`: nothing.
 */
export type DeviceBehavior = 'responsive' | 'tcp-only' | 'silent';

export interface LabDevice {
  /** The lab host name, and the mDNS host name where the device runs Avahi. */
  name: string;
  ip: string;
  mac: string;
  behavior: DeviceBehavior;
  /** Whether the router has A and PTR records for `<name>.lan`. */
  hasDnsName?: boolean;
  openPorts?: number[];
  announcer?: Announcer;
}

const ANNOUNCING_DEVICES: LabDevice[] = [
  {
    name: 'printer',
    ip: '192.168.1.20',
    mac: '00:80:77:00:00:20',
    behavior: 'responsive',
    openPorts: [631],
    announcer: describeAvahi([
      {
        instanceName: 'Office Printer',
        type: '_ipp._tcp',
        port: 631,
        txtRecords: [
          'txtvers=1',
          'rp=ipp/print',
          'ty=Brother HL-L2350DW',
          'usb_MFG=Brother',
          'usb_MDL=HL-L2350DW',
          'UUID=e3248000-80ce-11db-8000-008077000020',
        ],
      },
    ]),
  },
  {
    name: 'cast',
    ip: '192.168.1.21',
    mac: 'f4:f5:d8:00:00:21',
    behavior: 'responsive',
    openPorts: [8009],
    announcer: describeAvahi([
      {
        instanceName: 'Chromecast-5f1c0a7e9b2d4c68a3e1f0b7d9c24e21',
        type: '_googlecast._tcp',
        port: 8009,
        txtRecords: ['id=5f1c0a7e9b2d4c68a3e1f0b7d9c24e21', 'md=Chromecast', 'fn=Living Room TV'],
      },
    ]),
  },
  {
    name: 'airplay',
    ip: '192.168.1.22',
    mac: 'f0:18:98:00:00:22',
    behavior: 'responsive',
    openPorts: [7000],
    announcer: describeAvahi([
      {
        instanceName: 'Bedroom',
        type: '_airplay._tcp',
        port: 7000,
        txtRecords: ['deviceid=F0:18:98:00:00:22', 'model=AppleTV6,2'],
      },
      {
        instanceName: 'F01898000022@Bedroom',
        type: '_raop._tcp',
        port: 7000,
        txtRecords: ['am=AppleTV6,2'],
      },
    ]),
  },
  {
    name: 'workstation',
    ip: '192.168.1.23',
    mac: 'b8:27:eb:00:00:23',
    behavior: 'responsive',
    hasDnsName: true,
    openPorts: [22],
    announcer: describeAvahi([{ instanceName: 'workstation', type: '_ssh._tcp', port: 22 }], {
      publishWorkstation: true,
    }),
  },
  {
    name: 'desktop',
    ip: '192.168.1.24',
    mac: '00:14:22:00:00:24',
    behavior: 'responsive',
    openPorts: [445],
    announcer: describeNmbd('STUDY-PC'),
  },
  {
    name: 'media',
    ip: '192.168.1.25',
    mac: '00:11:32:00:00:25',
    behavior: 'responsive',
    announcer: describeMiniDlna(
      'Family Media',
      'Media Box 2',
      '4d696e69-444c-164e-9d41-001132000025',
    ),
  },
];

const TCP_ONLY_DEVICES: LabDevice[] = [
  {
    name: 'laptop',
    ip: '192.168.1.30',
    mac: '02:00:5e:00:53:1e',
    behavior: 'tcp-only',
    hasDnsName: true,
  },
  { name: 'tablet', ip: '192.168.1.31', mac: '02:00:5e:00:53:1f', behavior: 'tcp-only' },
  {
    name: 'camera',
    ip: '192.168.1.32',
    mac: '02:00:5e:00:53:20',
    behavior: 'tcp-only',
    openPorts: [80],
  },
  {
    name: 'hub',
    ip: '192.168.1.33',
    mac: '02:00:5e:00:53:21',
    behavior: 'tcp-only',
    openPorts: [443],
  },
];

/** `count` devices on consecutive addresses. Those with an odd number have a DNS name. */
function createDeviceSeries(
  namePrefix: string,
  behavior: DeviceBehavior,
  { firstHostNumber, count }: { firstHostNumber: number; count: number },
): LabDevice[] {
  return Array.from({ length: count }, (_unused, index) => ({
    name: `${namePrefix}-${index + 1}`,
    ip: `192.168.1.${firstHostNumber + index}`,
    mac: `02:00:5e:00:53:${(firstHostNumber + index).toString(16)}`,
    behavior,
    hasDnsName: index % 2 === 0,
  }));
}

/** The 32 devices on the LAN, not counting the phone and the router. */
export const DEVICES: LabDevice[] = [
  ...ANNOUNCING_DEVICES,
  ...TCP_ONLY_DEVICES,
  ...createDeviceSeries('sensor', 'responsive', { firstHostNumber: 40, count: 12 }),
  ...createDeviceSeries('silent', 'silent', { firstHostNumber: 200, count: 10 }),
];

function renderFirewall({ behavior, openPorts }: LabDevice): string | undefined {
  switch (behavior) {
    case 'responsive':
      return undefined;
    case 'tcp-only':
      return renderDropPolicy([
        openPorts ? `tcp dport { ${openPorts.join(', ')} } accept` : 'meta l4proto tcp accept',
      ]);
    case 'silent':
      return renderDropPolicy();
  }
}

export function describeDevice(device: LabDevice, lanPrefixLength = 24): HostSpec {
  const { name, ip, mac, announcer, openPorts = [] } = device;
  return {
    name,
    interfaces: [{ name: 'eth0', segment: 'lan', mac, addresses: [`${ip}/${lanPrefixLength}`] }],
    routes: [`default via ${ADDRESSES.router.ipv4}`],
    firewall: renderFirewall(device),
    ...announcer,
    services: [
      ...(announcer?.services ?? []),
      ...openPorts.map((port) => describeTcpListener(port)),
    ],
  };
}

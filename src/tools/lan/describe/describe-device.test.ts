import { describe, expect, test } from 'vitest';
import type { DiscoveredService } from '../../../ports/probe-primitives';
import type { LanDevice } from '../result';
import { describeDevice } from './describe-device';
import { createObservations, type Observations } from './observations';

const IP = '192.0.2.20';
const MAC = '00:00:5E:00:53:01';

function createService(type: string, name: string, txt = {}): DiscoveredService {
  return { type, name, txt, host: 'device.local', ip: IP, port: 80 };
}

const CASES: [string, Partial<Observations>, Partial<LanDevice>][] = [
  [
    'a printer',
    {
      services: [
        createService('_ipp._tcp', 'Office Printer', { ty: 'Laser 2', usb_mfg: 'Example' }),
      ],
    },
    { name: 'Office Printer', kind: 'printer', model: 'Laser 2', manufacturer: 'Example' },
  ],
  [
    'a Cast speaker by its friendly name',
    {
      services: [
        createService('_googlecast._tcp', 'Mini-5f1c', { fn: 'Kitchen', md: 'Google Nest Mini' }),
      ],
    },
    { name: 'Kitchen', kind: 'speaker' },
  ],
  [
    'a Cast device that hosts a speaker group',
    {
      services: [
        createService('_googlecast._tcp', 'Group', { fn: 'Everywhere', md: 'Google Cast Group' }),
        createService('_googlecast._tcp', 'Mini', { fn: 'Kitchen' }),
      ],
    },
    { name: 'Kitchen' },
  ],
  [
    'a Mac that receives AirPlay',
    { services: [createService('_raop._tcp', '00005E005301@Study', { am: 'Mac14,2' })] },
    { name: 'Study', kind: 'computer', mac: MAC },
  ],
  [
    'an Avahi workstation',
    { services: [createService('_workstation._tcp', 'garage [00:00:5e:00:53:01]')] },
    { name: 'garage', kind: 'computer', mac: MAC },
  ],
  [
    'a HomeKit accessory, whose ID only looks like a MAC',
    { services: [createService('_hap._tcp', 'Lamp', { id: MAC })] },
    { kind: 'smart-home', mac: null, identities: ['homekit:00:00:5e:00:53:01', 'mdns:device'] },
  ],
  [
    "Samba's all-zero MAC",
    { nodeStatus: { name: 'STUDY', mac: '000000000000' } },
    { hostname: 'STUDY', kind: 'computer', mac: null },
  ],
  [
    'a MAC inside an IPv6 address',
    { ipv6Addresses: ['fe80::1234', 'fe80::200:5eff:fe00:5301'] },
    { mac: MAC },
  ],
  [
    'an iPhone that announces nothing',
    { openPorts: new Set([62078]) },
    { name: null, kind: 'phone' },
  ],
  [
    'a factory host name, which identifies nothing',
    { mdnsHostname: 'iPhone-2.local' },
    { name: 'iPhone-2', identities: [] },
  ],
  [
    'a reverse DNS name, which belongs to the address',
    { dnsHostname: 'laptop.lan' },
    { name: 'laptop', hostname: 'laptop.lan', identities: [] },
  ],
  [
    'a name with control characters',
    { services: [createService('_ipp._tcp', 'Of\u202efice\n')] },
    { name: 'Of fice' },
  ],
];

describe('describeDevice', () => {
  test.each(CASES)('describes %s', (_name, observations, expected) => {
    expect(describeDevice({ ...createObservations(IP), ...observations }, null)).toMatchObject(
      expected,
    );
  });
});

import type { CannedNetwork } from '../../canned/network';
import {
  createMdnsHost,
  createUpnpHost,
  encodeNodeStatus,
  renderUpnpDescription,
} from '../../support/discovery';

const ROUTER_DESCRIPTION = renderUpnpDescription(
  '<friendlyName>Home Hub</friendlyName><manufacturer>Example Networks</manufacturer><modelName>HH-600</modelName>',
);

const network: CannedNetwork = {
  hosts: {
    '192.168.1.1': createUpnpHost(
      'http://192.168.1.1:8200/',
      'router-0001',
      `HTTP/1.1 200 OK\r\n\r\n${ROUTER_DESCRIPTION}`,
    ),
    '192.168.1.20': createMdnsHost('192.168.1.20', 'printer.local', [
      {
        name: 'Office Printer',
        type: '_ipp._tcp',
        port: 631,
        txt: ['ty=Laser 2350', 'usb_MFG=Example', 'UUID=printer-0001'],
      },
      { name: 'Office Printer', type: '_http._tcp' },
    ]),
    '192.168.1.21': {
      rttMs: 12.4,
      ...createMdnsHost('192.168.1.21', 'cast.local', [
        {
          name: 'Cast-0001',
          type: '_googlecast._tcp',
          port: 8009,
          txt: ['id=cast-0001', 'md=Chromecast', 'fn=Living Room TV'],
        },
      ]),
    },
    '192.168.1.22': {
      rttMs: 6.1,
      ...createMdnsHost('192.168.1.22', 'Kitchen.local', [
        {
          name: 'F01898000022@Kitchen',
          type: '_raop._tcp',
          port: 7000,
          txt: ['am=AudioAccessory5,1'],
        },
      ]),
    },
    '192.168.1.24': {
      udp: { 137: () => [encodeNodeStatus('STUDY-PC', [0x00, 0x14, 0x22, 0x00, 0x00, 0x24])] },
    },
    '192.168.1.31': { rttMs: 84, tcp: { 62078: {} } },
    '192.168.1.40': { rttMs: 190 },
    '192.168.1.41': { rttMs: 3.2 },
    '192.168.1.200': { ignoresPing: true, defaultPortState: 'filtered' },
  },
};

export default network;

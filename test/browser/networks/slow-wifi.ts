import type { CannedNetwork } from '../../canned/network';
import { createZoneResolver } from '../../support/dns';

const ROUTER = { ip: '192.168.1.1', rttMs: 45 };
const PROVIDER = { ip: '203.0.113.1', rttMs: 54 };

const network: CannedNetwork = {
  hosts: {
    [ROUTER.ip]: ROUTER,
    [PROVIDER.ip]: PROVIDER,
    '192.0.2.1': { route: [ROUTER, PROVIDER], ignoresPing: true },
  },
  answerSystemDns: createZoneResolver([{ type: 'A', name: 'example.com', data: '198.51.100.80' }]),
  systemDnsServer: PROVIDER.ip,
};

export default network;

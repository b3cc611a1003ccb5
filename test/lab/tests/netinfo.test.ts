import { expect, test } from 'vitest';

import { ADDRESSES, runProbe, withLab } from '..';
import type { NetinfoResult } from '../../../src/tools/netinfo/result';

test('reports the configuration of the phone and a round trip to its gateway', async () => {
  const { phone, router } = ADDRESSES;
  const { entry } = await withLab({ lanPrefixLength: 20 }, async (lab) => {
    await lab.execChecked('phone', 'ip link set dev wlan0 mtu 1400');
    return runProbe<NetinfoResult>(lab, 'netinfo', '', {}, { unprivileged: true });
  });

  expect(entry.resultJson).toMatchObject({
    links: [
      {
        interfaceName: 'wlan0',
        transport: 'wifi',
        addresses: expect.arrayContaining([
          { ip: phone.ipv4, prefixLength: 20, family: 4 },
          { ip: phone.ipv6, prefixLength: 64, family: 6 },
        ]),
        gateways: [router.ipv4, router.ipv6],
        dnsServers: [router.ipv4],
        mtu: 1400,
      },
    ],
    gatewayPing: { ip: router.ipv4, rttMs: expect.any(Number) },
  });
});

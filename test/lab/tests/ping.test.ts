import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import {
  addFirewallTable,
  ADDRESSES,
  runProbe,
  setLinkDown,
  startLab,
  startProbe,
  withLab,
  type Lab,
} from '..';
import type { PingResult } from '../../../src/tools/ping/result';

describe.each(['datagram', 'raw'] as const)('ping over a %s socket', (icmpMode) => {
  let lab: Lab;

  beforeEach(async () => {
    lab = await startLab({ parts: ['dns'], icmpMode });
  });
  afterEach(() => lab.stop());

  it.each([
    { target: 'ns1.example.com', family: 4, ip: ADDRESSES.dns.ipv4 },
    { target: 'ns1.example.com', family: 6, ip: ADDRESSES.dns.ipv6 },
    { target: 'fe80::1%wlan0', family: 'auto', ip: 'fe80::1%wlan0' },
  ])('gets every reply from $ip', async ({ target, family, ip }) => {
    const { entry } = await runProbe(lab, 'ping', target, { family, count: 3, intervalMs: 10 });

    expect(entry).toMatchObject({
      status: 'success',
      resultJson: { ip, statistics: { answeredCount: 3, lossPercent: 0 } },
    });
  });

  it("marks exactly the dropped pings as lost, despite another program's replies", async () => {
    // The other program's pings are the only ones of 1,028 bytes.
    const dropRule = 'icmp type echo-request ip length != 1028 numgen inc mod 2 == 1 drop';
    await addFirewallTable(
      lab,
      'router',
      `chain input { type filter hook input priority filter; ${dropRule}; }`,
    );
    lab.spawn('phone', [
      'ping',
      '-q',
      '-s',
      '1000',
      '-i',
      '0.01',
      '-c',
      '3000',
      ADDRESSES.router.ipv4,
    ]);

    const { entry } = await runProbe<PingResult>(lab, 'ping', ADDRESSES.router.ipv4, {
      count: 6,
      intervalMs: 10,
    });

    const lostSamples = entry.resultJson.samples.filter(({ rttMs }) => rttMs === null);
    expect(lostSamples.map(({ seq }) => seq)).toEqual([2, 4, 6]);
  });

  it('keeps its samples, and counts no loss, when Wi-Fi drops', async () => {
    const probe = startProbe<PingResult>(lab, 'ping', ADDRESSES.router.ipv4, { intervalMs: 50 });
    await probe.waitForEntry(({ resultJson }) => resultJson !== null);

    await setLinkDown(lab, 'wifi');

    const { entry } = await probe.waitForExit();
    expect(entry).toMatchObject({
      status: 'partial',
      resultJson: { statistics: { lossPercent: 0 } },
    });
  });
});

it('names ping_group_range where both kinds of ICMP socket are refused', () =>
  withLab({ icmpMode: 'raw' }, async (lab) => {
    const { entry } = await runProbe(
      lab,
      'ping',
      ADDRESSES.router.ipv4,
      { count: 1 },
      { unprivileged: true },
    );

    expect(entry.status).toBe('failed');
    expect(entry.failure?.advice).toContain('net.ipv4.ping_group_range');
  }));

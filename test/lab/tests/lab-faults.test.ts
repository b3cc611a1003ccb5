import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import {
  addDelay,
  addLoss,
  ADDRESSES,
  enableProxyArp,
  limitPingReplies,
  limitRate,
  setLinkDown,
  startCapture,
  startLab,
  type Lab,
} from '..';

let lab: Lab;

beforeEach(async () => {
  lab = await startLab({ parts: ['backend'] });
});
afterEach(() => lab.stop());

/** The round-trip times that iputils reports, in milliseconds. */
async function collectRtts(
  address: string,
  count = 1,
  extraArgs: string[] = [],
): Promise<number[]> {
  const args = ['-n', '-c', String(count), '-i', '0.01', '-W', '0.5', ...extraArgs, address];
  const { stdout } = await lab.exec('phone', ['ping', ...args]);
  return [...stdout.matchAll(/time=([\d.]+)/g)].map(([, rttMs]) => Number(rttMs));
}

describe('lab faults', () => {
  it.each([
    ['total loss', () => addLoss(lab, 'provider', 100)],
    ['a Wi-Fi link that is down', () => setLinkDown(lab, 'wifi')],
    ['a provider link that is down', () => setLinkDown(lab, 'provider')],
  ])('%s blocks traffic until it is removed', async (_name, applyFault) => {
    expect(await collectRtts(ADDRESSES.backend.ipv4)).toHaveLength(1);

    const fault = await applyFault();
    expect(await collectRtts(ADDRESSES.backend.ipv4)).toHaveLength(0);

    await fault.remove();
    expect(await collectRtts(ADDRESSES.backend.ipv4)).toHaveLength(1);
  });

  it('delay adds to the round trip until it is removed', async () => {
    const fault = await addDelay(lab, 'provider', { roundTripMs: 50 });
    const [delayedRttMs] = await collectRtts(ADDRESSES.backend.ipv4);
    await fault.remove();
    const [restoredRttMs] = await collectRtts(ADDRESSES.backend.ipv4);

    expect(delayedRttMs).toBeGreaterThanOrEqual(48);
    expect(restoredRttMs).toBeLessThan(48);
  });

  it('a rate limit adds the serialization delay', async () => {
    await limitRate(lab, 'provider', { megabitsPerSecond: 1, queueMs: 500 });

    // 10,000 bytes exceed the burst by 7,000, which take 56 ms in each direction.
    const [rttMs] = await collectRtts(ADDRESSES.backend.ipv4, 1, ['-s', '10000']);

    expect(rttMs).toBeGreaterThan(100);
  });

  it('a proxy ARP router answers for an absent address until the fault is removed', async () => {
    const fault = await enableProxyArp(lab, { answersIp: true });
    expect(await collectRtts('192.168.1.77')).toHaveLength(1);

    await fault.remove();
    expect(await collectRtts('192.168.1.77')).toHaveLength(0);
  });

  it('a router that limits its ping replies still forwards every ping', async () => {
    await limitPingReplies(lab, 'router', 1);

    expect((await collectRtts(ADDRESSES.router.ipv4, 10)).length).toBeLessThan(5);
    expect(await collectRtts(ADDRESSES.backend.ipv4, 10)).toHaveLength(10);
  });

  it('a capture behind the NAT shows the public address and the payload', async () => {
    const capture = await startCapture(lab, 'backend', 'icmp[icmptype] = icmp-echo');
    await collectRtts(ADDRESSES.backend.ipv4, 1, ['-p', 'ab']);
    const packets = await capture.stop();

    expect(packets).toHaveLength(1);
    expect(packets[0]?.summary).toContain(ADDRESSES.routerWan.ipv4);
    expect(packets[0]?.bytes.subarray(-4).toString('hex')).toBe('abababab');
  });
});

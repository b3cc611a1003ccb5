import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { ADDRESSES, runProbe, startCapture, startLab, startProbe, type Lab } from '..';
import type { TraceResult } from '../../../src/tools/trace/result';

const IPV4_HEADER_LENGTH = 20;
/** Type, code, checksum and identifier: the bytes that load balancers hash. */
const ICMP_FLOW_LENGTH = 6;

describe.each(['datagram', 'raw'] as const)('traceroute over a %s socket', (icmpMode) => {
  let lab: Lab;

  beforeAll(async () => {
    lab = await startLab({ parts: ['dns', 'blackhole'], icmpMode });
  });
  afterAll(() => lab.stop());

  /** The address of each hop according to traceroute(8), with null for a silent hop. */
  async function listExpectedIps(target: string): Promise<(string | null)[]> {
    const output = await lab.execChecked('phone', [
      'traceroute',
      '-n',
      '-q',
      '1',
      '-w',
      '1',
      target,
    ]);
    return [...output.matchAll(/^ *\d+ +(\S+)/gm)].map(([, ip]) => (ip === '*' ? null : ip!));
  }

  it.concurrent.each([ADDRESSES.dns.ipv4, ADDRESSES.dns.ipv6])(
    'finds the same hops to %s as traceroute, and names them',
    async (target) => {
      const [{ entry }, expectedIps] = await Promise.all([
        runProbe<TraceResult>(lab, 'trace', target),
        listExpectedIps(target),
      ]);

      const responders = entry.resultJson.hops.map((hop) => hop.responders[0]);
      expect(responders.map((responder) => responder?.ip ?? null)).toEqual(expectedIps);
      expect(responders.map((responder) => responder?.hostname ?? null)).toEqual([
        'router.lan',
        'access.provider.example.net',
        'core.provider.example.net',
        null,
        null,
        'ns1.example.com',
      ]);
    },
  );

  it.concurrent('probes all 30 hops to a silent target on one flow', async () => {
    const capture = await startCapture(lab, 'phone', `dst host ${ADDRESSES.blackhole.ipv4}`);
    const { entry } = await runProbe(lab, 'trace', ADDRESSES.blackhole.ipv4);
    const packets = await capture.stop();

    const flows = packets.map(({ bytes }) =>
      bytes.toString('hex', IPV4_HEADER_LENGTH, IPV4_HEADER_LENGTH + ICMP_FLOW_LENGTH),
    );
    expect(entry.resultSummary).toBe('No reply after hop 5');
    expect(flows.length).toBeGreaterThan(30);
    expect(new Set(flows).size).toBe(1);
  });

  it.concurrent('keeps sampling every hop until it is stopped', async () => {
    const probe = startProbe<TraceResult | null>(lab, 'trace', '203.0.113.5', {
      keepRunning: true,
    });
    await probe.waitForEntry(
      ({ resultJson }) => (resultJson?.hops[2]?.statistics.answeredCount ?? 0) >= 3,
    );

    const { entry } = await probe.stop();

    expect(entry.status).toBe('cancelled');
    expect(entry.resultJson?.hops.map(({ statistics }) => statistics.lossPercent)).toEqual([
      0, 0, 0,
    ]);
  });
});

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedHost } from '../../../test/canned/network';
import { startTool } from '../../../test/support/run-tool';
import type { FormValues } from '../../runs/tool';
import { pingTool } from './tool';

const IP = '192.0.2.10';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

function startPing(values: FormValues, host: CannedHost) {
  return startTool(
    pingTool,
    { target: IP, ...values },
    createCannedPrimitives({ hosts: { [IP]: host } }),
  );
}

async function runPing(values: FormValues, host: CannedHost) {
  const { waitForEnd } = await startPing(values, host);
  await vi.runAllTimersAsync();
  const entry = await waitForEnd();
  return { ...entry, result: entry.result! };
}

describe('ping', () => {
  it('averages only the answered pings when half are lost', async () => {
    const { summary } = await runPing({ count: '4' }, { echoRttsMs: [10, null, 30, null] });

    expect(summary).toEqual({ text: 'Replies in 20.0 ms on average, 50% lost', tone: 'bad' });
  });

  it('says so when the name has no address in the chosen family', async () => {
    const primitives = createCannedPrimitives({ names: { 'example.com': [IP] } });

    const run = await startTool(pingTool, { target: 'example.com', family: '6' }, primitives);

    expect((await run.waitForEnd()).failure?.message).toBe('No IPv6 address for this name');
  });

  it('sends on schedule while a ping is unanswered', async () => {
    const { result } = await runPing(
      { count: '3', intervalSeconds: '0.5' },
      { echoRttsMs: [null, 5, 5] },
    );

    const sendTimesMs = result.samples.map(({ at }) => Date.parse(at));
    expect(sendTimesMs.map((timeMs) => timeMs - sendTimesMs[0]!)).toEqual([0, 500, 1000]);
  });

  it('takes jitter in sending order when replies are reordered', async () => {
    const { result } = await runPing(
      { count: '3', intervalSeconds: '0.1' },
      { echoRttsMs: [10, 510, 10] },
    );

    expect(result.statistics.jitterMs).toBe(500);
  });

  it('does not count a ping that is in flight at Stop as lost', async () => {
    const ping = await startPing({}, { echoRttsMs: [5, null] });
    await vi.advanceTimersByTimeAsync(1500);
    ping.stop();

    expect(await ping.waitForEnd()).toMatchObject({
      status: 'cancelled',
      result: { statistics: { answeredCount: 1, lostCount: 0 } },
    });
  });

  it('keeps the last 120 samples and the statistics of the whole run', async () => {
    const echoRttsMs = [210, ...Array<number>(199).fill(10)];
    const { result } = await runPing({ count: '200' }, { echoRttsMs });

    expect(result.samples).toHaveLength(120);
    expect(result.samples[0]?.seq).toBe(81);
    expect(result.statistics).toMatchObject({
      answeredCount: 200,
      maxMs: 210,
      averageMs: expect.closeTo(11),
    });
  });

  it("counts a router's unreachable message as loss, not as a reply", async () => {
    const { result } = await runPing(
      { count: '1' },
      { route: [{ ip: '203.0.113.1', isUnreachable: true }] },
    );

    expect(result).toMatchObject({
      samples: [{ rttMs: null }],
      unreachableReporterIp: '203.0.113.1',
    });
  });
});

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedHost } from '../../../test/canned/network';
import { startTool } from '../../../test/support/run-tool';
import type { FormValues } from '../../runs/tool';
import { traceTool } from './tool';

const TARGET_IP = '198.51.100.80';
const GATEWAY = { ip: '192.168.1.1', rttMs: 2 };
const PROVIDER = { ip: '203.0.113.1', rttMs: 8 };

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function startTrace(host: CannedHost, values: FormValues = {}) {
  const primitives = createCannedPrimitives({ hosts: { [TARGET_IP]: host } });
  return {
    ...(await startTool(traceTool, { target: TARGET_IP, ...values }, primitives)),
    primitives,
  };
}

async function runTrace(host: CannedHost, values?: FormValues) {
  const { waitForEnd } = await startTrace(host, values);
  await vi.runAllTimersAsync();
  const entry = await waitForEnd();
  return { ...entry, result: entry.result! };
}

describe('traceroute', () => {
  it('continues past a silent hop', async () => {
    const { result, summary } = await runTrace({ rttMs: 20, route: [GATEWAY, null, PROVIDER] });

    expect(summary.text).toBe('Reached in 4 hops, 20.0 ms');
    expect(traceTool.formatText(result).split('\n')).toEqual([
      'Address: 198.51.100.80',
      '1. 192.168.1.1: 2.0 ms',
      '2. No reply',
      '3. 203.0.113.1: 8.0 ms',
      '4. 198.51.100.80: 20.0 ms',
    ]);
  });

  it('folds the hops after the last answer into one row when the target is silent', async () => {
    const { result, summary } = await runTrace({ ignoresPing: true, route: [GATEWAY, PROVIDER] });

    expect(summary.text).toBe('No reply after hop 2');
    expect(traceTool.formatText(result)).toContain('3-30. No reply');
  });

  it('names the hop that reports the target as unreachable', async () => {
    const { summary } = await runTrace({ route: [GATEWAY, { ...PROVIDER, isUnreachable: true }] });

    expect(summary.text).toBe('Hop 2 says the host cannot be reached');
  });

  it('stops at the maximum number of hops', async () => {
    const { summary } = await runTrace({ route: [GATEWAY, PROVIDER] }, { maxHops: '2' });

    expect(summary.text).toBe('Not reached within 2 hops');
  });

  it('measures loss, best, average and worst while it keeps running', async () => {
    const trace = await startTrace(
      { route: [GATEWAY], echoRttsMs: [10, null, 20, 60] },
      { keepRunning: 'true', maxHops: '2' },
    );
    await vi.advanceTimersByTimeAsync(3500);
    trace.stop();
    const { result } = await trace.waitForEnd();

    expect(traceTool.toTable?.(result!).rows).toEqual([
      [1, GATEWAY.ip, null, 4, 0, 2, 2, 2],
      [2, TARGET_IP, null, 4, 25, 10, 30, 60],
    ]);
  });

  it('ends with the error, and counts no loss, when the route disappears', async () => {
    const trace = await startTrace({ route: [GATEWAY] }, { keepRunning: 'true' });
    await vi.advanceTimersByTimeAsync(1500);
    trace.primitives.network.errors = { sendEchoes: 'no-route' };
    await vi.runAllTimersAsync();
    const { failure, result } = await trace.waitForEnd();

    expect(failure?.message).toBe('This network has no route to that address');
    expect(result?.hops.map(({ statistics }) => statistics.lostCount)).toEqual([0, 0]);
    expect(trace.primitives.getOpenSocketCount()).toBe(0);
  });
});

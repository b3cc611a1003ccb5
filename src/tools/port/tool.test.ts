import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedHost, CannedNetwork } from '../../../test/canned/network';
import { startTool } from '../../../test/support/run-tool';
import { portTool } from './tool';

const IP = '192.0.2.10';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function startScan(ports: string, host: CannedHost, errors?: CannedNetwork['errors']) {
  const primitives = createCannedPrimitives({ hosts: { [IP]: host }, errors });
  const run = await startTool(portTool, { target: IP, ports }, primitives);
  await vi.dynamicImportSettled();
  return { ...run, primitives };
}

async function runScan(...args: Parameters<typeof startScan>) {
  const { waitForEnd, primitives } = await startScan(...args);
  await vi.runAllTimersAsync();
  const entry = await waitForEnd();
  return { ...entry, result: entry.result!, primitives };
}

describe('port scan', () => {
  it('lists open ports with name and greeting, and folds the rest into ranges', async () => {
    const { result, summary } = await runScan('20-100', {
      tcp: { 22: { greeting: 'SSH-2.0-Example\r\n' }, 80: {}, 90: 'filtered' },
    });

    expect(result).toMatchObject({
      open: [
        { port: 22, service: 'ssh', greeting: 'SSH-2.0-Example' },
        { port: 80, service: 'http', greeting: null },
      ],
      closed: [
        [20, 21],
        [23, 79],
        [81, 89],
        [91, 100],
      ],
      filtered: [[90, 90]],
    });
    expect(summary.text).toBe('2 open ports out of 81 checked');
  });

  it('lists an uncommon open port before any silent port is called filtered', async () => {
    const scan = await startScan('1-1024', {
      defaultPortState: 'filtered',
      tcp: { 977: { greeting: 'hello' } },
    });
    await vi.advanceTimersByTimeAsync(1000);
    scan.stop();

    expect((await scan.waitForEnd()).result).toMatchObject({ open: [{ port: 977 }], filtered: [] });
  });

  it('gives the full timeout to a host that is too slow for the quick pass', async () => {
    const { result } = await runScan('1000-1020', { rttMs: 1400, tcp: { 1020: {} } });

    expect(result).toMatchObject({ open: [{ port: 1020 }], closed: [[1000, 1019]], filtered: [] });
  });

  it('keeps at most 100 sockets open', async () => {
    const { primitives } = await runScan('1-500', { defaultPortState: 'filtered' });

    expect(primitives.getPeakSocketCount()).toBe(100);
  });

  it('says that the host may be off when no port answers', async () => {
    const { status, summary } = await runScan('web', {
      defaultPortState: 'filtered',
      ignoresPing: true,
    });

    expect(status).toBe('success');
    expect(summary.text).toBe('No port answered: the host is off or behind a firewall');
  });

  it('scans on a system that refuses ICMP', async () => {
    const { status, result } = await runScan('1-50', {}, { sendEchoes: 'icmp-unavailable' });

    expect(status).toBe('success');
    expect(result.closed).toEqual([[1, 50]]);
  });

  it('fails on a missing route instead of calling the ports filtered', async () => {
    const { status, result } = await runScan('1-50', {}, { connectEndpoints: 'no-route' });

    expect(status).toBe('failed');
    expect(result).toBeNull();
  });

  it('exports open ports first, then one row for each range', async () => {
    const { result } = await runScan('20-25', { rttMs: 3, tcp: { 22: { greeting: 'hello' } } });

    expect(portTool.toTable?.(result).rows).toEqual([
      [22, 22, 'open', 'ssh', 3, 'hello'],
      [20, 21, 'closed', null, null, null],
      [23, 25, 'closed', null, null, null],
    ]);
  });
});

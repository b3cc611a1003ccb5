import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { HistoryEntry } from '../../../src/runs/history-entry';
import { TOOLS } from '../../../src/tools/registry';
import {
  addFirewallTable,
  ADDRESSES,
  createTypeScriptCommand,
  describeDevice,
  limitRate,
  PROJECT_ROOT,
  STALLING_PORT,
  startBackend,
  startLab,
  withLab,
  type Lab,
} from '..';
import type { RunAndStopReport } from '../stress/run-and-stop';
import type { RunToEndReport } from '../stress/run-to-end';
import type { ValuesByTool } from '../stress/tool-runs';

async function runScript<Report>(
  lab: Lab,
  scriptName: string,
  valuesByTool: ValuesByTool,
  env: Record<string, string>,
): Promise<Report> {
  const path = `test/lab/stress/${scriptName}.ts`;
  const command = createTypeScriptCommand(path, [JSON.stringify(valuesByTool)]);
  // tsx starts a compiler thread at its first cache miss, which must come before the baseline count.
  const options = { cwd: PROJECT_ROOT, env: { ...env, TSX_DISABLE_CACHE: '1' } };
  return JSON.parse(await lab.execChecked('phone', command, options)) as Report;
}

/** 3,200 runs in one process, on a machine that may be fully loaded. */
const ROUNDS_TIMEOUT_MS = 240_000;

describe('200 rounds of Run and Stop leak nothing', { timeout: ROUNDS_TIMEOUT_MS }, () => {
  const WEB_SITE = { target: 'example.com' };
  const EVERY_TOOL: ValuesByTool = {
    lan: { target: '192.168.1.0/27' },
    port: WEB_SITE,
    netinfo: {},
    publicip: {},
    wifi: {},
    ping: WEB_SITE,
    trace: WEB_SITE,
    speed: {},
    health: WEB_SITE,
    dns: { target: 'big.example.com', server: ADDRESSES.dns.ipv4 },
    rdns: { target: '198.51.100.25' },
    whois: WEB_SITE,
    tls: WEB_SITE,
    http: { target: 'https://example.com/redirect' },
    subnet: {},
    wol: { target: '00:00:5e:00:53:01', deviceIp: '192.168.1.40' },
  };

  it('covers every registered tool', () => {
    expect(Object.keys(EVERY_TOOL).sort()).toEqual(TOOLS.map(({ id }) => id).sort());
  });

  it.concurrent('when peers answer', () =>
    withLab({ parts: ['dns', 'web', 'backend'] }, async (lab) => {
      await limitRate(lab, 'backend', { megabitsPerSecond: 50, queueMs: 20 });
      const { url } = await startBackend(lab);

      const report = await runScript<RunAndStopReport>(lab, 'run-and-stop', EVERY_TOOL, {
        API_URL: url,
      });

      expect(report.after).toEqual(report.before);
      // This backend has no database, so it answers a WHOIS lookup with a 503.
      expect(report.failures.filter((failure) => !failure.startsWith('whois'))).toEqual([]);
    }),
  );

  it.concurrent('when peers stall', () =>
    withLab({ parts: ['web', 'blackhole'] }, async (lab) => {
      const stallingUrl = `http://${ADDRESSES.web.ipv4}:${STALLING_PORT}`;
      const blackholeIp = ADDRESSES.blackhole.ipv4;
      // The other tools wait for absent devices in the test above, or have no peer that can stall.
      const valuesByTool = {
        publicip: {},
        wifi: {},
        speed: {},
        whois: WEB_SITE,
        port: { target: blackholeIp },
        ping: { target: blackholeIp },
        trace: { target: blackholeIp },
        dns: { ...WEB_SITE, server: blackholeIp },
        rdns: { target: blackholeIp, server: blackholeIp },
        health: { target: stallingUrl },
        tls: { target: stallingUrl },
        http: { target: stallingUrl },
      };

      const report = await runScript<RunAndStopReport>(lab, 'run-and-stop', valuesByTool, {
        API_URL: stallingUrl,
      });

      expect(report).toMatchObject({ after: report.before, failures: [] });
    }),
  );
});

// getaddrinfo cannot be cancelled, so a stopped run holds its thread until the resolver gives up.
describe('200 rounds of Run and Stop against a dead resolver', () => {
  const PING_BY_NAME = { ping: { target: 'example.com' } };
  let lab: Lab;

  beforeAll(async () => {
    lab = await startLab();
    const chains = 'chain input { type filter hook input priority 0; udp dport 53 drop; }';
    await addFirewallTable(lab, 'router', chains);
  });

  afterAll(() => lab.stop());

  it.concurrent('release their descriptors and threads when it gives up', async () => {
    const env = { RES_OPTIONS: 'timeout:1 attempts:1' };

    const report = await runScript<RunAndStopReport>(lab, 'run-and-stop', PING_BY_NAME, env);

    expect(report.after).toEqual(report.before);
  });

  it.concurrent('do not hold up a later run', async () => {
    // Longer than this test may take, so a run that waited for a thread would never end.
    const env = { RES_OPTIONS: 'timeout:30 attempts:5' };
    const valuesByTool = { ...PING_BY_NAME, netinfo: {} };

    const entry = await runScript<HistoryEntry>(lab, 'run-after-stops', valuesByTool, env);

    expect(entry.summary.text).toContain('gateway replied');
  });
});

describe('a peer that floods', () => {
  const FLOOD_IP = '192.168.1.20';
  const MAX_MEMORY_GROWTH_KILOBYTES = 150_000;
  const FLOOD_URL = `http://${FLOOD_IP}`;
  let lab: Lab;
  let report: RunToEndReport;

  beforeAll(async () => {
    const device = describeDevice({
      name: 'flood',
      ip: FLOOD_IP,
      mac: '00:00:5e:00:53:20',
      behavior: 'responsive',
    });
    lab = await startLab({ extraHosts: [device] });
    const command = createTypeScriptCommand('test/lab/stress/flood-server.ts', [FLOOD_IP]);
    await lab.spawn('flood', command, { cwd: PROJECT_ROOT }).waitForOutput(/listening/);
    const valuesByTool = {
      lan: { target: '192.168.1.0/27' },
      port: { target: FLOOD_IP },
      dns: { target: 'example.com', server: FLOOD_IP },
      rdns: { target: FLOOD_IP, server: FLOOD_IP },
      tls: { target: FLOOD_IP },
      http: { target: FLOOD_URL },
      health: { target: FLOOD_URL },
      publicip: {},
      speed: {},
      whois: { target: 'example.com' },
    };
    report = await runScript(lab, 'run-to-end', valuesByTool, { API_URL: FLOOD_URL });
  });

  afterAll(() => lab.stop());

  it.each([
    ['lan', 'success', /^2 devices found/],
    ['port', 'success', /^2 open ports/],
    ['dns', 'failed', /did not answer/],
    ['rdns', 'failed', /did not answer/],
    ['tls', 'failed', /No secure connection/],
    ['http', 'success', /^200 OK/],
    ['health', 'success', /^Healthy/],
    ['publicip', 'failed', /unreachable/],
    ['speed', 'failed', /unreachable/],
    ['whois', 'failed', /unreachable/],
  ])('lets %s end as %s', (toolId, status, expectedSummary) => {
    expect(report.entries[toolId]).toMatchObject({
      status,
      summary: { text: expect.stringMatching(expectedSummary) },
    });
  });

  it('costs a bounded amount of memory', () => {
    expect(report.memoryGrowthKilobytes).toBeLessThan(MAX_MEMORY_GROWTH_KILOBYTES);
  });
});

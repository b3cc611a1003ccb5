import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { INTERRUPTIONS } from '../../../src/runs/interruption';
import {
  ADDRESSES,
  limitRate,
  setLinkDown,
  STALLING_PORT,
  startBackend,
  startLab,
  startProbe,
  type Lab,
  type ProbeValues,
} from '..';

const STALLING_URL = `https://example.com:${STALLING_PORT}`;

let lab: Lab;
let apiUrl: string;

beforeAll(async () => {
  lab = await startLab({ parts: ['dns', 'web', 'backend', 'blackhole'] });
  await limitRate(lab, 'backend', { megabitsPerSecond: 20, queueMs: 20 });
  apiUrl = (await startBackend(lab)).url;
});

afterAll(() => lab.stop());

async function dropWifi(): Promise<void> {
  const fault = await setLinkDown(lab, 'wifi');
  onTestFinished(() => fault.remove());
}

// Ping and the port scan have this test in their own files.
describe('when Wi-Fi drops in mid-run', () => {
  it.each<[string, string, ProbeValues]>([
    ['lan', '192.168.1.0/27', {}],
    ['trace', ADDRESSES.web.ipv4, { keepRunning: true }],
    ['speed', '', {}],
    ['wifi', '', {}],
    ['health', STALLING_URL, {}],
    ['http', 'https://example.com/drip', {}],
    ['wol', '00:00:5e:00:53:01', { deviceIp: '192.168.1.40' }],
  ])('%s keeps its results as partial', async (toolId, target, values) => {
    const probe = startProbe(lab, toolId, target, values, { env: { API_URL: apiUrl } });
    await probe.waitForEntry(({ resultJson }) => resultJson !== null);

    await dropWifi();

    expect((await probe.waitForExit()).entry).toMatchObject({
      status: 'partial',
      failure: INTERRUPTIONS.networkLost,
      resultJson: expect.anything(),
    });
  });

  it.each<[string, string, ProbeValues]>([
    ['dns', 'example.com', { server: ADDRESSES.blackhole.ipv4 }],
    ['tls', STALLING_URL, {}],
    ['whois', 'example.com', {}],
  ])(
    '%s names the lost connection, not the peer that it waits for',
    async (toolId, target, values) => {
      const probe = startProbe(lab, toolId, target, values, { env: { API_URL: STALLING_URL } });
      await probe.waitForEntry(({ status }) => status === 'running');

      await dropWifi();

      expect((await probe.waitForExit()).entry).toMatchObject({
        status: 'failed',
        failure: INTERRUPTIONS.networkLost,
      });
    },
  );
});

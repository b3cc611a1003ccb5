import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedHost, CannedNetwork } from '../../../test/canned/network';
import { createLink } from '../../../test/support/network';
import { runTool, startTool } from '../../../test/support/run-tool';
import { sleep } from '../../net/abort';
import { wolTool } from './tool';

const MAC = '00:00:5E:00:53:01';
const DEVICE_IP = '192.168.1.24';
const WATCHED_TARGET = { target: MAC, name: 'Study PC', deviceIp: DEVICE_IP };

beforeEach(() => {
  vi.useFakeTimers().setTimerTickMode('nextTimerAsync');
});
afterEach(() => {
  vi.useRealTimers();
});

describe('sending', () => {
  test('broadcasts six 0xFF bytes and the MAC sixteen times', async () => {
    const probes = createCannedPrimitives();
    await runTool(wolTool, { target: MAC }, probes);
    const bytes = new Uint8Array(Buffer.from('ff'.repeat(6) + '00005e005301'.repeat(16), 'hex'));
    expect(probes.sentDatagrams).toMatchObject([{ ip: '192.168.1.255', port: 9, bytes }]);
  });

  test('a successful send has the toast', async () => {
    const { result } = await runTool(wolTool, { target: MAC }, createCannedPrimitives());
    expect(wolTool.getToast!(result!)).toBe('Packet sent');
  });

  test('sends through the Wi-Fi while a VPN is the default link', async () => {
    const links = [
      createLink({ interfaceName: 'tun0', transport: 'vpn' }),
      createLink({ isDefault: false }),
    ];
    const probes = createCannedPrimitives();
    await runTool(wolTool, { target: MAC, broadcastIp: '255.255.255.255' }, probes, {
      network: { links },
    });
    expect(probes.calls).toMatchObject([
      { name: 'exchangeDatagrams', request: { interfaceName: 'wlan0' } },
    ]);
  });

  test.each<[string, CannedNetwork]>([
    [
      'The system refused to send the packet',
      { errors: { exchangeDatagrams: 'permission-denied' } },
    ],
    ['This network has no route to 192.168.1.255', { errors: { exchangeDatagrams: 'no-route' } }],
    ['The packet could not be sent', { errors: { exchangeDatagrams: 'system-error' } }],
    [
      'iOS does not let this version of the app broadcast',
      { capabilities: { canMulticast: false } },
    ],
  ])('fails with "%s" and no result to announce', async (message, network) => {
    const entry = await runTool(wolTool, { target: MAC }, createCannedPrimitives(network));
    expect(entry).toMatchObject({ status: 'failed', failure: { message }, result: null });
  });

  test('unicast needs no multicast entitlement', async () => {
    const probes = createCannedPrimitives({ capabilities: { canMulticast: false } });
    await runTool(wolTool, { target: MAC, broadcastIp: DEVICE_IP }, probes);
    expect(probes.sentDatagrams).toMatchObject([{ ip: DEVICE_IP }]);
  });
});

describe('watching', () => {
  test.each<[string, CannedHost]>([
    ['answers only ping', { defaultPortState: 'filtered' }],
    [
      'has only one open port',
      { ignoresPing: true, defaultPortState: 'filtered', tcp: { 3389: {} } },
    ],
    ['only refuses connections', { ignoresPing: true }],
  ])('says when a device that %s woke', async (_description, host) => {
    const probes = createCannedPrimitives();
    const run = await startTool(wolTool, WATCHED_TARGET, probes);
    await sleep(11_500);
    probes.network.hosts = { [DEVICE_IP]: host };
    expect((await run.waitForEnd()).summary.text).toBe('Study PC woke after 12 seconds');
  });

  test('a device that answers at once was already awake', async () => {
    const { summary } = await runTool(
      wolTool,
      WATCHED_TARGET,
      createCannedPrimitives({ hosts: { [DEVICE_IP]: {} } }),
    );
    expect(summary.text).toBe('Study PC is already awake');
  });

  test('ends after two minutes without an answer', async () => {
    expect(await runTool(wolTool, WATCHED_TARGET, createCannedPrimitives())).toMatchObject({
      status: 'success',
      result: { watch: { state: 'no-answer', elapsedMs: 120_000 } },
    });
  });

  test('uses connections alone where ping is unavailable', async () => {
    const probes = createCannedPrimitives({
      hosts: { [DEVICE_IP]: {} },
      errors: { sendEchoes: 'icmp-unavailable' },
    });
    expect((await runTool(wolTool, WATCHED_TARGET, probes)).result?.watch?.state).toBe(
      'already-awake',
    );
  });

  test('blocked probes are not reported as a device that stayed off', async () => {
    const probes = createCannedPrimitives({
      errors: { sendEchoes: 'permission-denied', connectEndpoints: 'permission-denied' },
    });
    expect((await runTool(wolTool, WATCHED_TARGET, probes)).result?.watch?.state).toBe(
      'unavailable',
    );
  });

  test('Stop keeps the fact that the packet was sent', async () => {
    const run = await startTool(wolTool, WATCHED_TARGET, createCannedPrimitives());
    await sleep(3000);
    run.stop();
    expect(await run.waitForEnd()).toMatchObject({
      status: 'cancelled',
      summary: { text: 'Wake signal sent to Study PC' },
    });
  });
});

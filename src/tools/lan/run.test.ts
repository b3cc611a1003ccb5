import { afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedHost, CannedNetwork } from '../../../test/canned/network';
import {
  createMdnsHost,
  createUpnpHost,
  encodeNodeStatus,
  renderUpnpDescription,
} from '../../../test/support/discovery';
import { createLink } from '../../../test/support/network';
import { startTool, type RunOptions } from '../../../test/support/run-tool';
import type { EchoRequest } from '../../ports/probe-primitives';
import { lanTool } from './tool';

const SMALL_RANGE = '192.168.1.0/27';
const SILENT_HOST: CannedHost = { ignoresPing: true, defaultPortState: 'filtered' };
const IOS_CAPABILITIES = {
  canProbeNeighbors: false,
  canMulticast: false,
  hasSystemServiceBrowser: true,
};
const MEDIA_RESPONSE = `HTTP/1.1 200 OK\r\n\r\n${renderUpnpDescription('<friendlyName>Family Media</friendlyName>')}`;
const ANNOUNCING_HOSTS = {
  '192.168.1.20': createMdnsHost('192.168.1.20', 'printer.local', [
    { name: 'Office Printer', type: '_ipp._tcp' },
  ]),
  '192.168.1.24': {
    udp: { 137: () => [encodeNodeStatus('STUDY-PC', [0x00, 0x14, 0x22, 0, 0, 1])] },
  },
  '192.168.1.25': createUpnpHost('http://192.168.1.25:8200/', 'media-uuid', MEDIA_RESPONSE),
};

function createHosts(prefix: string, count: number, host: CannedHost): Record<string, CannedHost> {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`${prefix}.${index + 1}`, host]),
  );
}

async function startScan(network: CannedNetwork, target = SMALL_RANGE, options?: RunOptions) {
  const primitives = createCannedPrimitives(network);
  const run = await startTool(lanTool, { target }, primitives, options);
  async function finishScan() {
    for (
      let stepCount = 0;
      run.updates.at(-1)?.status === 'running' && stepCount < 600;
      stepCount += 1
    ) {
      await vi.advanceTimersByTimeAsync(100);
    }
    const entry = await run.waitForEnd();
    const devices = entry.result?.devices ?? [];
    return { entry, devices, ips: devices.map(({ ip }) => ip), updates: run.updates, primitives };
  }
  return { ...run, primitives, finishScan };
}

async function runScan(...args: Parameters<typeof startScan>) {
  return (await startScan(...args)).finishScan();
}

// Loaded beforehand, because a dynamic import takes real time and the timers are fake.
beforeAll(() =>
  Promise.all([
    import('../../net/oui/oui-table.generated'),
    import('../../net/ssdp/parse-description'),
  ]),
);
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('discovery', () => {
  test('lists devices in address order, and marks the router and the phone', async () => {
    const hosts = { '192.168.1.1': {}, '192.168.1.9': {}, '192.168.1.110': {} };
    const { devices } = await runScan({ hosts }, '192.168.1.0/25');
    expect(devices.map(({ ip, role }) => [ip, role])).toEqual([
      ['192.168.1.1', 'router'],
      ['192.168.1.9', null],
      ['192.168.1.100', 'self'],
      ['192.168.1.110', null],
    ]);
  });

  test('shows a device that answers only ARP as seen, not answering', async () => {
    const { devices } = await runScan({ hosts: { '192.168.1.9': SILENT_HOST } });
    expect(devices).toMatchObject([{ ip: '192.168.1.9', isAnswering: false, rttMs: null }]);
  });

  test('times a device that ignores ping by its TCP refusal', async () => {
    const { devices } = await runScan({
      hosts: { '192.168.1.9': { ignoresPing: true, rttMs: 7 } },
    });
    expect(devices).toMatchObject([{ isAnswering: true, rttMs: 7 }]);
  });

  test('reports the shortest round trip, since the first includes ARP', async () => {
    const { devices } = await runScan({ hosts: { '192.168.1.9': { echoRttsMs: [180, 4] } } });
    expect(devices[0]?.rttMs).toBe(4);
  });

  test('never trusts ARP or multicasts for a routed range', async () => {
    const { ips, primitives } = await runScan(
      { hosts: { '10.9.0.1': {}, '10.9.0.2': SILENT_HOST } },
      '10.9.0.0/28',
    );
    expect(ips).toEqual(['10.9.0.1']);
    expect(primitives.sentDatagrams.filter(({ ip }) => !ip.startsWith('10.9.0.'))).toEqual([]);
  });

  test('ends with an empty result when nothing answers', async () => {
    const { entry } = await runScan({}, '10.9.0.0/29');
    expect(entry).toMatchObject({ status: 'success', summary: { text: 'No devices found' } });
  });

  test.each([
    ['ICMP sockets', { sendEchoes: 'icmp-unavailable' }],
    ['the neighbor probe', { probeNeighbors: 'unsupported' }],
  ] as const)('carries on when the system refuses %s', async (_name, errors) => {
    const { entry, devices } = await runScan({ hosts: { '192.168.1.9': {} }, errors });
    expect(entry.status).toBe('success');
    expect(devices).toMatchObject([{ ip: '192.168.1.9', isAnswering: true }]);
  });
});

describe("iOS's methods", () => {
  test.each<[string, CannedHost]>([
    ['ping', { defaultPortState: 'filtered' }],
    ['one TCP port', { ...SILENT_HOST, tcp: { 445: {} } }],
    ['TCP, and slowly', { ignoresPing: true, rttMs: 800 }],
    ['mDNS', { ...SILENT_HOST, ...createMdnsHost('192.168.1.9', 'plug.local') }],
    ['NetBIOS', { ...SILENT_HOST, ...ANNOUNCING_HOSTS['192.168.1.24'] }],
  ])('finds a device that answers only %s', async (_name, host) => {
    const { devices } = await runScan({
      hosts: { '192.168.1.9': host },
      capabilities: IOS_CAPABILITIES,
    });
    expect(devices).toMatchObject([{ ip: '192.168.1.9', isAnswering: true }]);
  });

  test.each([true, false])('names devices with canMulticast=%s', async (canMulticast) => {
    const { devices } = await runScan({
      hosts: ANNOUNCING_HOSTS,
      capabilities: { ...IOS_CAPABILITIES, canMulticast },
    });
    expect(devices.map(({ name }) => name)).toEqual(['Office Printer', 'STUDY-PC', 'Family Media']);
  });
});

describe('announcements', () => {
  test('looks up the vendor of an announced MAC', async () => {
    const { devices } = await runScan({ hosts: ANNOUNCING_HOSTS });
    expect(devices[1]).toMatchObject({ mac: '00:14:22:00:00:01', vendor: 'Dell' });
  });

  test('finds a service whose type is not in the fixed list', async () => {
    const host = createMdnsHost('192.168.1.9', 'octo.local', [
      { name: 'Octo', type: '_octoprint._tcp' },
    ]);
    const { devices } = await runScan({ hosts: { '192.168.1.9': host } });
    expect(devices).toMatchObject([{ hostname: 'octo.local', services: ['_octoprint._tcp'] }]);
  });

  test('fetches no description from another host than the announcer', async () => {
    const host = createUpnpHost('http://192.168.1.1:8200/', 'media-uuid', MEDIA_RESPONSE);
    const { primitives } = await runScan({ hosts: { '192.168.1.9': host } });
    expect(primitives.calls.filter(({ name }) => name === 'openStream')).toEqual([]);
  });

  test('neither lists nor contacts an announced address outside the range', async () => {
    const host = createMdnsHost('203.0.113.9', 'far.local', [{ name: 'Far', type: '_http._tcp' }]);
    const { ips, primitives } = await runScan({ hosts: { '192.168.1.9': host } });
    expect(ips).toEqual(['192.168.1.9']);
    expect(JSON.stringify(primitives.calls)).not.toContain('203.0.113.9');
  });

  test("asks the LAN's DNS server for names while a VPN is up", async () => {
    const network = {
      links: [createLink({ transport: 'vpn', interfaceName: 'tun0', addresses: [] }), createLink()],
    };
    const { primitives } = await runScan({ hosts: { '192.168.1.9': {} } }, SMALL_RANGE, {
      network,
    });
    expect(primitives.sentDatagrams).toContainEqual(
      expect.objectContaining({ ip: '192.168.1.1', port: 53 }),
    );
  });

  test('stops looking up names when the resolver is dead', async () => {
    const { primitives } = await runScan(
      { hosts: createHosts('192.168.1', 60, {}), answerSystemDns: () => null },
      '192.168.1.0/25',
    );
    expect(
      primitives.calls.filter(({ name }) => name === 'querySystemDns').length,
    ).toBeLessThanOrEqual(32);
  });
});

describe('a router that answers for every address', () => {
  const RANGE = '192.168.1.0/26';

  test.each<[string, CannedHost]>([
    ['ARP', SILENT_HOST],
    ['TCP', { ignoresPing: true }],
    ['ping', {}],
  ])('gives a warning and no invented device when it answers %s', async (_name, proxiedHost) => {
    const { entry, ips } = await runScan(
      { hosts: { ...createHosts('192.168.1', 63, proxiedHost), ...ANNOUNCING_HOSTS } },
      RANGE,
    );
    expect(ips).toEqual(['192.168.1.1', ...Object.keys(ANNOUNCING_HOSTS)]);
    expect(entry).toMatchObject({
      summary: { tone: 'warning' },
      result: { proxiedAddressCount: 59 },
    });
  });

  test('shows no proxy ARP address even for one redraw', async () => {
    const { updates } = await runScan({ hosts: createHosts('192.168.1', 63, SILENT_HOST) }, RANGE);
    expect(Math.max(...updates.map(({ result }) => result?.devices.length ?? 0))).toBe(1);
  });

  test('is not assumed of a network with many firewalled devices', async () => {
    const { entry, ips } = await runScan(
      { hosts: createHosts('192.168.1', 30, SILENT_HOST) },
      RANGE,
    );
    expect(ips).toHaveLength(30);
    expect(entry.result?.proxiedAddressCount).toBe(0);
  });
});

describe('limits', () => {
  test('holds at most 64 sockets', async () => {
    const hosts = createHosts('192.168.1', 120, { ignoresPing: true });
    const { primitives } = await runScan(
      { hosts, capabilities: IOS_CAPABILITIES, answerSystemDns: () => null },
      '192.168.1.0/24',
    );
    expect(primitives.getPeakSocketCount()).toBeLessThanOrEqual(64);
  });

  test('reaches at most 500 new addresses a second', async () => {
    const { primitives, stop, finishScan } = await startScan(
      { capabilities: IOS_CAPABILITIES },
      '192.168.0.0/22',
    );
    await vi.advanceTimersByTimeAsync(1023);
    const echoRequests = primitives.calls
      .filter(({ name }) => name === 'sendEchoes')
      .map(({ request }) => request as EchoRequest);
    stop();
    await finishScan();
    expect(echoRequests.flatMap(({ probes }) => probes)).toHaveLength(512);
    expect(new Set(echoRequests.map(({ probeIntervalMs }) => probeIntervalMs))).toEqual(
      new Set([2]),
    );
  });
});

describe('an early end', () => {
  test('Stop closes every socket and keeps the devices found', async () => {
    const { primitives, stop, finishScan } = await startScan({ hosts: ANNOUNCING_HOSTS });
    await vi.advanceTimersByTimeAsync(450);
    stop();
    await vi.advanceTimersByTimeAsync(0);
    expect(primitives.getOpenSocketCount()).toBe(0);
    expect(await finishScan()).toMatchObject({
      entry: { status: 'cancelled' },
      ips: Object.keys(ANNOUNCING_HOSTS),
    });
  });

  test('a lost network leaves a partial result and no socket', async () => {
    const { primitives, finishScan } = await startScan({ hosts: ANNOUNCING_HOSTS });
    await vi.advanceTimersByTimeAsync(200);
    primitives.network.errors = { sendEchoes: 'no-route' };
    expect(await finishScan()).toMatchObject({
      entry: { status: 'partial' },
      ips: Object.keys(ANNOUNCING_HOSTS),
    });
    expect(primitives.getOpenSocketCount()).toBe(0);
  });

  test('a denied permission is a failure, not an empty network', async () => {
    const { entry } = await runScan({ errors: { probeNeighbors: 'permission-denied' } });
    expect(entry).toMatchObject({
      status: 'failed',
      failure: { message: 'The system blocked this traffic' },
    });
  });
});

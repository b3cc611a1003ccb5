import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { openMemoryDatabase } from '../../../dev/node-sqlite';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedHost, CannedNetwork } from '../../../test/canned/network';
import {
  createWebServer,
  describeHandshake,
  formatRedirect,
  formatResponse,
} from '../../../test/support/canned-web';
import { createCertificate } from '../../../test/support/certificates';
import { createZoneResolver } from '../../../test/support/dns';
import { CELLULAR_LINK, createLink } from '../../../test/support/network';
import { startTool, type RunOptions } from '../../../test/support/run-tool';
import { chargeFreeRun, listUsedUpTools } from '../../db/daily-usage';
import { loadCertificateParser } from '../../net/x509/load-parser';
import { formatLocalDay } from '../../text/time';
import { LATENCY_PATH } from '../../wire/speed';
import { wifiTool } from './tool';

const ROUTER_IP = '192.168.1.1';
const PROVIDER_IP = '203.0.113.1';
const TRANSIT_IP = '203.0.113.5';
const BACKEND_IP = '198.51.100.10';
const BACKEND_NAME = 'api.example.net';
const ROUTE = [{ ip: ROUTER_IP }, { ip: PROVIDER_IP }, { ip: TRANSIT_IP }];
/** Serves no payloads. The lab tests cover the load. */
const BACKEND_ROUTES = { [LATENCY_PATH]: formatResponse('204 No Content') };

function createNetwork(hosts: Record<string, CannedHost> = {}): CannedNetwork {
  const backend = { route: ROUTE, tcp: { 443: createWebServer(BACKEND_ROUTES, {}) } };
  return {
    hosts: {
      [ROUTER_IP]: { rttMs: 3 },
      [PROVIDER_IP]: { rttMs: 12 },
      [TRANSIT_IP]: { rttMs: 15 },
      '192.0.2.1': { route: ROUTE, ignoresPing: true },
      ...hosts,
      [BACKEND_IP]: { rttMs: 20, ...backend, ...hosts[BACKEND_IP] },
    },
    names: { [BACKEND_NAME]: [BACKEND_IP] },
    answerSystemDns: createZoneResolver([
      { type: 'A', name: BACKEND_NAME, data: BACKEND_IP },
      { type: 'A', name: 'example.com', data: '198.51.100.80' },
    ]),
  };
}

function createSlowWifiNetwork(): CannedNetwork {
  const ips = [ROUTER_IP, PROVIDER_IP, TRANSIT_IP, BACKEND_IP];
  return createNetwork(Object.fromEntries(ips.map((ip, index) => [ip, { rttMs: 45 + 5 * index }])));
}

async function startCheck(network: CannedNetwork, options?: RunOptions) {
  const primitives = createCannedPrimitives(network);
  const apiUrl = `https://${BACKEND_NAME}`;
  return { ...(await startTool(wifiTool, {}, primitives, { apiUrl, ...options })), primitives };
}

async function runCheck(network: CannedNetwork, options?: RunOptions) {
  const { waitForEnd, primitives } = await startCheck(network, options);
  await vi.advanceTimersByTimeAsync(20_000);
  const entry = await waitForEnd();
  return { ...entry, primitives, kind: entry.result?.verdict?.kind };
}

async function createFreeUser(usedUpToolIds: string[] = []) {
  const database = await openMemoryDatabase();
  const date = formatLocalDay(Date.now());
  for (const tool of usedUpToolIds) await chargeFreeRun(database, { date, tool });
  return {
    options: { database, isPremium: () => false },
    listUsedUp: () => listUsedUpTools(database, date),
  };
}

beforeEach(async () => {
  // Fake timers would pass the whole run while the module loads.
  await loadCertificateParser();
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

describe('the Wi-Fi check', () => {
  it('contacts only the router, the path and the backend', async () => {
    const { primitives } = await runCheck(createNetwork());

    const contactedIps = JSON.stringify(primitives.calls).match(/(?<="ip":")[^"]+/g);
    expect(new Set(contactedIps)).toEqual(new Set([ROUTER_IP, PROVIDER_IP, BACKEND_IP]));
  });

  it('gives the widget the idle round trip of this gateway only', async () => {
    const { result } = await runCheck(createNetwork());

    expect(wifiTool.findGatewayRtt?.(result!, ROUTER_IP)).toBe(3);
    expect(wifiTool.findGatewayRtt?.(result!, '192.168.0.1')).toBeNull();
  });

  it('does not take a second home router for the provider', async () => {
    const route = [{ ip: ROUTER_IP }, { ip: '192.168.0.1' }, { ip: PROVIDER_IP }];

    const { result } = await runCheck(createNetwork({ [BACKEND_IP]: { route } }));

    expect(result?.provider?.ip).toBe(PROVIDER_IP);
  });

  it('does not take a distant router for the provider when the nearer ones are silent', async () => {
    const route = [{ ip: ROUTER_IP }, null, null, null, { ip: TRANSIT_IP }];

    const { result } = await runCheck(createNetwork({ [BACKEND_IP]: { route } }));

    expect(result?.provider).toBeNull();
  });

  it('does not blame the provider for the delay of a VPN', async () => {
    const slow = { rttMs: 120 };
    const vpnLink = createLink({ interfaceName: 'tun0', transport: 'vpn', addresses: [] });
    const network = { links: [createLink({ isDefault: false }), vpnLink] };

    const { kind } = await runCheck(createNetwork({ [PROVIDER_IP]: slow, [BACKEND_IP]: slow }), {
      network,
    });

    expect(kind).toBe('undecided-delay');
  });

  it('spends the time for the load on locating slight loss', async () => {
    const lossy = { echoRttsMs: [...Array<number>(69).fill(15), null] };

    const { kind, result } = await runCheck(
      createNetwork({ [PROVIDER_IP]: lossy, [BACKEND_IP]: lossy }),
    );

    expect(kind).toBe('provider-loss');
    expect(result?.loadSkipReason).toBe('loss');
  });

  it('keeps its evidence, gives no verdict and closes its sockets when stopped', async () => {
    const { stop, waitForEnd, primitives } = await startCheck(createNetwork());
    await vi.advanceTimersByTimeAsync(3000);

    stop();

    const { result } = await waitForEnd();
    expect(result).toMatchObject({ router: { idleMs: 3 }, verdict: null });
    expect(primitives.getOpenSocketCount()).toBe(0);
  });

  it('fails instead of counting loss when the system blocks its probes', async () => {
    const { failure } = await runCheck({
      ...createNetwork(),
      errors: { sendEchoes: 'permission-denied' },
    });

    expect(failure?.message).toBe('The system blocked this traffic');
  });

  it('sends nothing while mobile data carries the traffic', async () => {
    const network = { links: [createLink({ isDefault: false }), CELLULAR_LINK] };

    const { failure, primitives } = await runCheck(createNetwork(), { network });

    expect(failure?.message).toBe('Your phone is using mobile data instead of this Wi-Fi');
    expect(primitives.calls).toEqual([]);
  });
});

describe('an https backend that does not answer', () => {
  const createRedirect = (location: string) =>
    createWebServer({ [LATENCY_PATH]: formatRedirect(location) });
  const createUntrustedServer = (name: string) =>
    createWebServer(
      BACKEND_ROUTES,
      describeHandshake([createCertificate({ sans: [name] })], 'untrusted'),
    );

  it.each<[string, string, CannedHost['tcp']]>([
    [
      'portal',
      'http leads to another host',
      { 443: 'filtered', 80: createRedirect('http://portal.example/') },
    ],
    [
      'backend-down',
      'http leads to its own https',
      { 80: createRedirect(`https://${BACKEND_NAME}/`) },
    ],
    [
      'portal',
      'the certificate names another host',
      { 443: createUntrustedServer('portal.example') },
    ],
    [
      'backend-down',
      'its own certificate is rejected',
      { 443: createUntrustedServer(BACKEND_NAME) },
    ],
  ])('gives %s when %s', async (expectedKind, _condition, tcp) => {
    const { kind } = await runCheck(createNetwork({ [BACKEND_IP]: { tcp } }));

    expect(kind).toBe(expectedKind);
  });
});

describe('a free user', () => {
  it('uses one run each of traceroute and the speed test', async () => {
    const { options, listUsedUp } = await createFreeUser();

    await runCheck(createNetwork(), options);

    expect((await listUsedUp()).sort()).toEqual(['speed', 'trace']);
  });

  it('keeps the speed test when the backend is down', async () => {
    const { options, listUsedUp } = await createFreeUser();

    await runCheck(createNetwork({ [BACKEND_IP]: { tcp: {} } }), options);

    expect(await listUsedUp()).toEqual(['trace']);
  });

  it('sends no trace and no load when both are used up', async () => {
    const { options } = await createFreeUser(['trace', 'speed']);
    const backend = createWebServer(BACKEND_ROUTES, {});

    const { primitives } = await runCheck(
      createNetwork({ [BACKEND_IP]: { tcp: { 443: backend } } }),
      options,
    );

    expect(JSON.stringify(primitives.calls)).not.toContain('"ttl"');
    expect(backend.requests).toHaveLength(1);
  });

  it('still learns of slow Wi-Fi when both are used up', async () => {
    const { options } = await createFreeUser(['trace', 'speed']);

    expect((await runCheck(createSlowWifiNetwork(), options)).kind).toBe('wifi-delay');
  });

  it.each<[string, CannedHost]>([
    ['dns-dead', {}],
    ['dns-dead', { ignoresPing: true }],
    ['no-internet', { ignoresPing: true, tcp: {}, defaultPortState: 'filtered' }],
  ])(
    'gets %s without DNS or a trace, from an earlier backend address with %j',
    async (expectedKind, backend) => {
      const { options } = await createFreeUser();
      await runCheck(createNetwork(), options);
      const network = {
        ...createNetwork({ [BACKEND_IP]: backend }),
        names: {},
        answerSystemDns: () => null,
      };

      expect((await runCheck(network, options)).kind).toBe(expectedKind);
    },
  );
});

describe.each([null, 'http://127.0.0.1:8080', 'http://192.168.1.20:8080'])(
  'with apiUrl=%s',
  (apiUrl) => {
    it('still finds slow Wi-Fi', async () => {
      expect((await runCheck(createSlowWifiNetwork(), { apiUrl })).kind).toBe('wifi-delay');
    });

    it('says that speed was not checked', async () => {
      const { summary } = await runCheck(createNetwork(), { apiUrl });

      expect(summary.text).toBe('No problems found, with speed not checked');
    });
  },
);

import { afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  addFirewallTable,
  ADDRESSES,
  createTypeScriptCommand,
  describeDevice,
  PROVIDER_HOPS,
  setLinkDown,
  startCapture,
  startLab,
  type Lab,
} from '..';
import { buildAddon } from '../../../dev/probe-host/native-core';
import { encodeQuery } from '../../../src/net/dns/query';
import type { NetworkState } from '../../../src/ports/network';
import type { BatchMethod, CallReport, RequestOf } from '../../contract/lab-driver';
import { CONTRACT_CHECKS } from '../../contract/suite';

const DRIVER_PATH = 'test/contract/lab-driver.ts';
const ROUTER_IP = ADDRESSES.router.ipv4;
const SILENT_IP = '192.168.3.200';
const ABSENT_IP = '192.168.1.77';
const LAN_IPS = Array.from(
  { length: 1022 },
  (_, index) => `192.168.${(index + 1) >> 8}.${(index + 1) & 0xff}`,
);
const DNS_QUERY = encodeQuery([{ name: 'router.lan', typeCode: 1 }]);

let lab: Lab;

async function startCoreLab(icmpMode: 'datagram' | 'raw' = 'datagram'): Promise<void> {
  const silentDevice = describeDevice(
    { name: 'silent', ip: SILENT_IP, mac: '02:00:5e:00:53:c8', behavior: 'silent' },
    22,
  );
  lab = await startLab({
    parts: ['provider'],
    lanPrefixLength: 22,
    extraHosts: [silentDevice],
    icmpMode,
  });
}

beforeAll(() => void buildAddon());
afterEach(() => lab.stop());

async function runCalls<Method extends BatchMethod>(
  method: Method,
  requests: RequestOf<Method>[],
  unprivileged = true,
): Promise<CallReport<Method>[]> {
  const command = createTypeScriptCommand(DRIVER_PATH, ['calls']);
  return JSON.parse(
    await lab.execChecked('phone', command, {
      unprivileged,
      input: JSON.stringify({ method, requests }),
    }),
  );
}

async function runCall<Method extends BatchMethod>(
  method: Method,
  request: RequestOf<Method>,
  unprivileged = true,
): Promise<CallReport<Method>> {
  return (await runCalls(method, [request], unprivileged))[0]!;
}

function probeNeighbors(ips: string[], timeoutMs: number): Promise<CallReport<'probeNeighbors'>> {
  return runCall('probeNeighbors', { ips, timeoutMs, probeIntervalMs: 2, maxSockets: 64 });
}

function addFilterRule(hostName: string, hook: string, rule: string): Promise<unknown> {
  return addFirewallTable(
    lab,
    hostName,
    `chain ${hook} { type filter hook ${hook} priority filter; ${rule}; }`,
  );
}

describe.each(['datagram', 'raw'] as const)('ICMP over %s sockets', (icmpMode) => {
  const unprivileged = icmpMode === 'datagram';
  beforeEach(() => startCoreLab(icmpMode));

  it('passes the whole contract', async () => {
    const output = await lab.execChecked(
      'phone',
      createTypeScriptCommand(DRIVER_PATH, ['contract']),
      { unprivileged },
    );
    expect(JSON.parse(output)).toEqual(
      CONTRACT_CHECKS.map(({ name }) => ({ name, failure: null })),
    );
  });

  it.each([
    ['ipv4', 'icmp[0] == 8', 20],
    ['ipv6', 'icmp6 and ip6[40] == 128', 40],
  ] as const)('traces %s on one flow from concurrent calls', async (family, filter, icmpOffset) => {
    const capture = await startCapture(lab, 'phone', filter);
    const ip = ADDRESSES.serverGateway[family];
    const requests = [1, 2, 3, 4, 5].map((ttl) => ({
      probes: [{ ip, ttl }],
      timeoutMs: 400,
      flowId: 0x1234,
    }));

    const reports = await runCalls('sendEchoes', requests, unprivileged);

    expect(reports.flatMap(({ results }) => results)).toMatchObject([
      { outcome: 'time-exceeded', ip: ADDRESSES.router[family] },
      { outcome: 'time-exceeded', ip: PROVIDER_HOPS[0][family] },
      { outcome: 'time-exceeded', ip: PROVIDER_HOPS[1]![family] },
      { outcome: 'timeout', ip: null, rttMs: null },
      { outcome: 'reply', ip },
    ]);
    const checksumsAndIdentifiers = (await capture.stop()).map(({ bytes }) =>
      bytes.toString('hex', icmpOffset + 2, icmpOffset + 6),
    );
    expect([...new Set(checksumsAndIdentifiers)]).toEqual([expect.stringMatching(/1234$/)]);
  });

  it('reports a rejecting router as unreachable', async () => {
    await addFilterRule('router', 'forward', 'reject with icmpx admin-prohibited');
    const requests = Object.values(ADDRESSES.serverGateway).map((ip) => ({
      probes: [{ ip }],
      timeoutMs: 2000,
    }));

    const reports = await runCalls('sendEchoes', requests, unprivileged);

    expect(reports.flatMap(({ results }) => results)).toMatchObject(
      Object.values(ADDRESSES.router).map((ip) => ({ outcome: 'unreachable', ip })),
    );
  });
});

it('names the sysctl when both kinds of ICMP socket are refused', async () => {
  await startCoreLab('raw');
  const { error } = await runCall('sendEchoes', { probes: [{ ip: ROUTER_IP }], timeoutMs: 500 });
  expect(error).toEqual({
    code: 'icmp-unavailable',
    message: expect.stringContaining('net.ipv4.ping_group_range'),
  });
});

describe('coded errors', () => {
  beforeEach(() => startCoreLab());

  async function collectErrorCodes(ip: string): Promise<unknown[]> {
    const reports = await Promise.all([
      runCall('sendEchoes', { probes: [{ ip }], timeoutMs: 500 }),
      runCall('exchangeDatagrams', {
        datagrams: [{ ip, port: 53, bytes: DNS_QUERY }],
        listenMs: 0,
      }),
      probeNeighbors([ip], 500),
    ]);
    return reports.map(({ error }) => error?.code);
  }

  it('reports a link that is down as no-route, not as loss or filtering', async () => {
    await setLinkDown(lab, 'wifi');
    const connect = runCall('connectEndpoints', {
      endpoints: [{ ip: ROUTER_IP, port: 53 }],
      timeoutMs: 500,
      maxSockets: 1,
    });
    expect(await collectErrorCodes(ROUTER_IP)).toEqual(new Array(3).fill('no-route'));
    expect(await connect).toMatchObject({ results: [], error: { code: 'no-route' } });
  });

  it('reports a send that the OS forbids as permission-denied', async () => {
    await addFilterRule('phone', 'output', 'drop');
    expect(await collectErrorCodes(ROUTER_IP)).toEqual(new Array(3).fill('permission-denied'));
  });
});

describe('absent neighbors', () => {
  beforeEach(() => startCoreLab());

  const ipsEndingWithRouter = [...LAN_IPS.filter((ip) => !ip.startsWith('192.168.1.')), ROUTER_IP];

  it('leave a port filtered when ARP fails', async () => {
    await lab.execChecked('phone', 'echo 50 >/proc/sys/net/ipv4/neigh/wlan0/retrans_time_ms');
    const report = await runCall('connectEndpoints', {
      endpoints: [{ ip: ABSENT_IP, port: 80 }],
      timeoutMs: 20_000,
      maxSockets: 1,
    });
    expect(report).toMatchObject({ results: [{ state: 'filtered', rttMs: null }], error: null });
    expect(report.elapsedMs).toBeLessThan(10_000);
  });

  // A stall would last until ARP gives up, after 3 s.
  it('do not stall an echo sweep', async () => {
    const { results } = await runCall('sendEchoes', {
      probes: ipsEndingWithRouter.map((ip) => ({ ip })),
      timeoutMs: 300,
    });
    const replies = results.filter(({ outcome }) => outcome === 'reply');
    expect(results).toHaveLength(ipsEndingWithRouter.length);
    expect(replies).toMatchObject([{ ip: ROUTER_IP }]);
    expect(replies[0]!.sentAtMs).toBeLessThan(2500);
  });

  it('do not stall a UDP batch', async () => {
    const datagrams = ipsEndingWithRouter.map((ip) => ({ ip, port: 53, bytes: DNS_QUERY }));
    const { results } = await runCall('exchangeDatagrams', { datagrams, listenMs: 500 });
    expect(results).toMatchObject([{ ip: ROUTER_IP, port: 53 }]);
    expect(results[0]!.receivedAtMs).toBeLessThan(2500);
  });
});

it('sends a datagram again when a full queue refuses it', async () => {
  await startCoreLab();
  await lab.execChecked(
    'phone',
    `ping -n -c 1 ${ROUTER_IP}; tc qdisc add dev wlan0 root tbf rate 200kbit burst 1600 limit 300`,
  );
  const datagrams = new Array(60).fill({ ip: ROUTER_IP, port: 53, bytes: DNS_QUERY });

  const { results } = await runCall('exchangeDatagrams', { datagrams, listenMs: 500 });

  expect(await lab.execChecked('phone', 'tc -s qdisc show dev wlan0')).toMatch(/dropped [1-9]/);
  expect(results).toHaveLength(60);
});

describe('the neighbor probe', () => {
  beforeEach(() => startCoreLab());

  it('finds exactly the hosts of a /22, each as its turn comes', async () => {
    const { results } = await probeNeighbors(LAN_IPS, 3200);
    expect(results.map(({ ip }) => ip)).toEqual([ROUTER_IP, ADDRESSES.phone.ipv4, SILENT_IP]);
    for (const { ip, deliveredAtMs } of results) {
      expect(deliveredAtMs).toBeGreaterThanOrEqual(LAN_IPS.indexOf(ip) * 2);
      expect(deliveredAtMs).toBeLessThan(LAN_IPS.indexOf(ip) * 2 + 2000);
    }
  });

  it('finds a device that answers only the last ARP request', async () => {
    await lab.execChecked('silent', [
      'nft',
      'table arp doze { chain input { type filter hook input priority filter; numgen inc mod 3 < 2 drop; }; }',
    ]);
    const { results } = await probeNeighbors([SILENT_IP], 3000);
    expect(results).toMatchObject([{ ip: SILENT_IP }]);
    expect(results[0]!.deliveredAtMs).toBeGreaterThan(1500);
  });

  it('reports neither routed nor broadcast addresses', async () => {
    const { results } = await probeNeighbors(
      [ADDRESSES.serverGateway.ipv4, '192.168.3.255', ROUTER_IP],
      300,
    );
    expect(results).toMatchObject([{ ip: ROUTER_IP }]);
  });

  it('invents no device when a tunnel or a gateway takes the routes of the LAN', async () => {
    await lab.execChecked(
      'phone',
      [
        'ip link add tun0 type veth peer name tun1',
        'ip link set tun1 up',
        'ip link set tun0 up arp off',
        'ip route add 192.168.3.0/24 dev tun0',
        `ip route add ${ABSENT_IP} via ${ROUTER_IP}`,
      ].join(';'),
    );
    const report = await probeNeighbors([ABSENT_IP, '192.168.3.77', SILENT_IP], 300);
    expect(report).toMatchObject({ results: [{ ip: SILENT_IP }], error: null });
  });
});

it('reports the link state and its changes', async () => {
  await startCoreLab();
  const watcher = lab.spawn('phone', createTypeScriptCommand(DRIVER_PATH, ['watch-network']));
  await watcher.waitForOutput(/wlan0/);
  await setLinkDown(lab, 'wifi');
  await watcher.waitForOutput(/"links":\[\]/);

  const [firstLine = ''] = (await watcher.stop()).stdout.split('\n');
  expect((JSON.parse(firstLine) as NetworkState).links).toMatchObject([
    {
      transport: 'wifi',
      isDefault: true,
      addresses: expect.arrayContaining([
        { ip: ADDRESSES.phone.ipv4, prefixLength: 22, family: 4 },
      ]),
      gateways: [ROUTER_IP, ADDRESSES.router.ipv6],
      dnsServers: [ROUTER_IP],
      mtu: 1500,
    },
  ]);
});

import { describe, expect, it } from 'vitest';
import { createCheckResult, type EvidenceChanges } from '../../../../test/support/wifi-evidence';
import type { Point } from '../result';

type Case = [name: string, changes: EvidenceChanges, expectedFindings: string[]];

const SILENT: Partial<Point> = { lostCount: 400, idleMs: null };
const TRANSIT_IP = '203.0.113.13';
const NO_LOAD: EvidenceChanges = { downloadMbps: null, uploadMbps: null };
const NO_TRACE: EvidenceChanges = { provider: null, outsideHopCount: null };
const NO_BACKEND: EvidenceChanges = {
  ...NO_LOAD,
  backend: 'not-configured',
  backendIp: null,
  internet: { ip: TRANSIT_IP },
};
const BACKEND_DOWN: EvidenceChanges = { ...NO_LOAD, backend: 'unreachable', internet: SILENT };
const DEAD_DNS: EvidenceChanges = {
  dns: { sentCount: 5, lostCount: 5, minMs: null, medianMs: null },
};
const NO_NAMES: EvidenceChanges = { ...BACKEND_DOWN, ...DEAD_DNS, backendIp: null, internet: null };
const NO_HOPS: EvidenceChanges = { provider: null, outsideHopCount: 0 };

/** Sets one field at the router, the provider and the backend. */
function setAlongPath(field: keyof Point, values: [number, number, number]) {
  const [router, provider, internet] = values.map((value): Partial<Point> => ({ [field]: value }));
  return { router, provider, internet };
}

function setDnsTimes(minMs: number, medianMs: number, lostCount = 0): EvidenceChanges {
  return { dns: { sentCount: 5, lostCount, minMs, medianMs } };
}

const CASES: Record<string, Case[]> = {
  loss: [
    ['none', {}, []],
    ['a stray lost probe at each point', setAlongPath('lostCount', [1, 2, 1]), []],
    ['at every point', setAlongPath('lostCount', [12, 17, 15]), ['wifi-loss: wifi']],
    ['from the provider on', setAlongPath('lostCount', [0, 14, 17]), ['provider-loss: provider']],
    [
      'slight on Wi-Fi and heavy from the provider on',
      setAlongPath('lostCount', [5, 80, 85]),
      ['provider-loss: provider'],
    ],
    [
      'so little that the router may have escaped it by chance',
      setAlongPath('lostCount', [1, 6, 6]),
      ['undecided-loss: wifi, provider'],
    ],
    [
      'slight on Wi-Fi and perhaps more from the provider on',
      setAlongPath('lostCount', [4, 16, 17]),
      ['undecided-loss: wifi, provider'],
    ],
    ['at the backend alone', setAlongPath('lostCount', [0, 0, 30]), ['undecided-loss: internet']],
    [
      'beyond the router, without a trace',
      { ...NO_TRACE, internet: { lostCount: 20 } },
      ['undecided-loss: provider, internet'],
    ],
    [
      'on Wi-Fi, without a trace',
      { ...setAlongPath('lostCount', [15, 0, 18]), ...NO_TRACE },
      ['wifi-loss: wifi'],
    ],
    [
      'at two provider routers, without a backend',
      { ...NO_BACKEND, provider: { lostCount: 18 }, internet: { ip: TRANSIT_IP, lostCount: 20 } },
      ['provider-loss: provider'],
    ],
    [
      'so severe that every lookup fails',
      {
        ...NO_NAMES,
        ...NO_HOPS,
        router: { lostCount: 300 },
        routerHandshakes: { sentCount: 100, lostCount: 72 },
      },
      ['wifi-loss: wifi'],
    ],
  ],
  'ping limits': [
    ['at the router', { router: { lostCount: 380 } }, []],
    ['at the router and the provider', setAlongPath('lostCount', [380, 380, 0]), []],
    ['a router that ignores ping', { router: SILENT }, []],
    ['at the furthest router', { ...NO_BACKEND, internet: { ip: TRANSIT_IP, lostCount: 300 } }, []],
    [
      'at the only point',
      { ...NO_BACKEND, ...NO_TRACE, internet: null, router: { lostCount: 380 } },
      ['undecided-loss: wifi'],
    ],
    [
      'alike at both routers, with nothing beyond them',
      { ...setAlongPath('lostCount', [380, 380, 0]), ...NO_BACKEND, internet: null },
      ['undecided-loss: wifi'],
    ],
    [
      'at the router, with loss beyond it',
      setAlongPath('lostCount', [380, 24, 26]),
      ['undecided-loss: wifi, provider'],
    ],
    [
      'at the router, with loss beyond it and none over TCP',
      {
        ...setAlongPath('lostCount', [380, 24, 26]),
        routerHandshakes: { sentCount: 160, lostCount: 0 },
      },
      ['provider-loss: provider'],
    ],
    [
      'at the router, with loss beyond it and over TCP',
      {
        ...setAlongPath('lostCount', [380, 24, 26]),
        routerHandshakes: { sentCount: 160, lostCount: 9 },
      },
      ['wifi-loss: wifi'],
    ],
  ],
  delay: [
    ['45 ms to the router', setAlongPath('idleMs', [45, 55, 70]), ['wifi-delay: wifi']],
    ['45 ms to the provider', setAlongPath('idleMs', [4, 45, 60]), []],
    ['a router that is only slow to answer', { router: { idleMs: 90 } }, []],
    ['a provider router that is only slow to answer', { provider: { idleMs: 200 } }, []],
    ['at the provider', setAlongPath('idleMs', [4, 110, 125]), ['provider-delay: provider']],
    [
      'on both links',
      setAlongPath('idleMs', [60, 200, 215]),
      ['wifi-delay: wifi', 'provider-delay: provider'],
    ],
    ['a distant backend', { internet: { idleMs: 280 } }, ['undecided-delay: internet']],
    [
      'behind a silent router',
      { ...setAlongPath('idleMs', [0, 110, 125]), router: SILENT },
      ['undecided-delay: wifi, provider'],
    ],
    [
      'beyond the router, without a trace',
      { ...NO_TRACE, internet: { idleMs: 125 } },
      ['undecided-delay: provider, internet'],
    ],
    ['spikes at every point', setAlongPath('idleP90Ms', [180, 190, 210]), ['wifi-spikes: wifi']],
    ['spikes at the router alone', { router: { idleP90Ms: 180 } }, []],
  ],
  load: [
    ['a short queue', setAlongPath('downloadMs', [8, 60, 75]), []],
    [
      'a download queue on the line',
      setAlongPath('downloadMs', [8, 320, 335]),
      ['provider-queue: provider'],
    ],
    ['an upload queue on Wi-Fi', setAlongPath('uploadMs', [250, 262, 280]), ['wifi-queue: wifi']],
    ['a busy router that is only slow to answer', { router: { downloadMs: 400 } }, []],
    ['a queue at the backend', { internet: { downloadMs: 400 } }, ['undecided-queue: internet']],
    [
      'a queue behind a router that stops answering',
      { ...setAlongPath('downloadMs', [0, 320, 335]), router: { downloadMs: null } },
      ['undecided-queue: wifi, provider'],
    ],
    [
      'a low rate that queues on Wi-Fi',
      { ...setAlongPath('downloadMs', [44, 55, 70]), downloadMbps: 3 },
      ['wifi-low-speed: wifi'],
    ],
    [
      'a low rate that queues on the line',
      { ...setAlongPath('downloadMs', [4, 55, 70]), downloadMbps: 3 },
      ['provider-low-speed: provider'],
    ],
    [
      'a low rate with no queue',
      { downloadMbps: 3 },
      ['undecided-low-speed: wifi, provider, internet'],
    ],
  ],
  DNS: [
    ['slow', setDnsTimes(300, 320), ['dns-slow: dns']],
    ['mostly failing', setDnsTimes(40, 50, 3), ['dns-slow: dns']],
    [
      'slowed by the line',
      { ...setAlongPath('idleMs', [4, 600, 615]), ...setDnsTimes(640, 1040) },
      ['provider-delay: provider'],
    ],
    [
      'retransmitted because of loss',
      { ...setAlongPath('lostCount', [60, 60, 60]), ...setDnsTimes(40, 2040, 2) },
      ['wifi-loss: wifi'],
    ],
    [
      'always slow on a lossy link',
      { ...setAlongPath('lostCount', [60, 60, 60]), ...setDnsTimes(900, 2040) },
      ['wifi-loss: wifi', 'undecided-delay: dns'],
    ],
    [
      'slow, with the line unmeasured',
      { ...NO_BACKEND, ...NO_TRACE, internet: null, ...setDnsTimes(300, 320) },
      ['undecided-delay: provider, dns'],
    ],
    ['dead, with the backend’s name in a cache', DEAD_DNS, ['dns-dead: dns']],
    ['dead, with several provider routers answering', NO_NAMES, ['dns-dead: dns']],
    [
      'dead, with the backend answering at its earlier address',
      { ...DEAD_DNS, ...NO_TRACE, backend: 'unreachable' },
      ['dns-dead: dns'],
    ],
  ],
  outages: [
    ['nothing beyond the router', { ...NO_NAMES, ...NO_HOPS }, ['no-internet: provider']],
    ['nothing at all', { ...NO_NAMES, ...NO_HOPS, router: SILENT }, ['router-down: wifi']],
    [
      'no DNS and one provider router',
      { ...NO_NAMES, outsideHopCount: 1 },
      ['undecided-outage: provider, dns'],
    ],
    ['no DNS and no trace', { ...NO_NAMES, ...NO_TRACE }, ['undecided-outage: provider, dns']],
    [
      'no DNS, and silence at the backend’s earlier address',
      { ...BACKEND_DOWN, ...DEAD_DNS, ...NO_TRACE },
      ['no-internet: provider'],
    ],
    ['a portal', { ...NO_NAMES, ...NO_HOPS, backend: 'intercepted' }, ['portal: provider']],
    ['a silent backend', BACKEND_DOWN, ['backend-down: ']],
    ['a backend that answers with errors', { ...NO_LOAD, backend: 'faulty' }, ['backend-down: ']],
    [
      'DNS answers and nothing else does',
      { ...BACKEND_DOWN, ...NO_HOPS },
      ['undecided-outage: provider, internet'],
    ],
    ['no backend to reach', NO_BACKEND, []],
  ],
};

describe.each(Object.entries(CASES))('%s', (_group, cases) => {
  it.each(cases)('%s', (_name, changes, expectedFindings) => {
    const { findings } = createCheckResult(changes).verdict;

    expect(findings.map(({ kind, parts }) => `${kind}: ${parts.join(', ')}`)).toEqual(
      expectedFindings,
    );
  });
});

describe('statuses', () => {
  it.each<[string, EvidenceChanges, string[]]>([
    ['a healthy network', {}, ['good', 'good', 'good', 'good']],
    ['slow Wi-Fi', setAlongPath('idleMs', [45, 55, 70]), ['weak', 'good', 'good', 'good']],
    [
      'an undecided delay',
      { ...NO_TRACE, internet: { idleMs: 125 } },
      ['good', 'suspect', 'suspect', 'good'],
    ],
    ['no internet', { ...NO_NAMES, ...NO_HOPS }, ['good', 'down', 'unchecked', 'unchecked']],
    ['a portal', { backend: 'intercepted' }, ['good', 'blocked', 'unchecked', 'unchecked']],
    ['a silent backend', BACKEND_DOWN, ['good', 'good', 'unchecked', 'good']],
  ])('%s', (_name, changes, [wifi, provider, internet, dns]) => {
    expect(createCheckResult(changes).verdict.statuses).toEqual({ wifi, provider, internet, dns });
  });
});

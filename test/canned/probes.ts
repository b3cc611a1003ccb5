import { getIpRange, isIp } from '../../src/net/address';
import { ProbeError } from '../../src/ports/probe-error';
import type {
  BatchListener,
  ConnectRequest,
  ConnectResult,
  Datagram,
  EchoRequest,
  EchoResult,
  NeighborRequest,
  NeighborResult,
  ReceivedDatagram,
  UdpRequest,
} from '../../src/ports/probe-primitives';
import {
  convertToBytes,
  DEFAULT_RTT_MS,
  findListener,
  getRttMs,
  type CannedNetwork,
} from './network';
import type { ScheduleAction } from './timeline';

const DEFAULT_TTL = 64;

export interface Simulation {
  network: CannedNetwork;
  schedule: ScheduleAction;
  /** Echoes that have reached each host, across calls. */
  echoCountsByIp: Map<string, number>;
  sentDatagrams: Datagram[];
}

type EchoResponse = Pick<EchoResult, 'outcome' | 'ip' | 'rttMs'>;

const NO_RESPONSE: EchoResponse = { outcome: 'timeout', ip: null, rttMs: null };

export function requireIps(destinations: { ip: string }[]): void {
  const invalid = destinations.find(({ ip }) => !isIp(ip));
  if (invalid) throw new ProbeError('invalid-argument', `ip="${invalid.ip}" is not an IP literal`);
}

function answerEcho(
  { network, echoCountsByIp }: Simulation,
  ip: string,
  ttl: number,
): EchoResponse {
  const host = network.hosts?.[ip];
  if (!host) return NO_RESPONSE;
  for (const [hopIndex, hop] of (host.route ?? []).entries()) {
    if (!hop?.isUnreachable && hopIndex + 1 < ttl) continue;
    if (!hop) return NO_RESPONSE;
    const outcome = hop.isUnreachable ? 'unreachable' : 'time-exceeded';
    return { outcome, ip: hop.ip, rttMs: hop.rttMs ?? DEFAULT_RTT_MS };
  }
  const echoCount = echoCountsByIp.get(ip) ?? 0;
  echoCountsByIp.set(ip, echoCount + 1);
  const rttsMs = host.echoRttsMs ?? [getRttMs(network, ip)];
  const rttMs = rttsMs[echoCount % rttsMs.length] ?? null;
  return host.ignoresPing || rttMs === null ? NO_RESPONSE : { outcome: 'reply', ip, rttMs };
}

export function planEchoes(
  simulation: Simulation,
  request: EchoRequest,
  onResults: BatchListener<EchoResult>,
): void {
  const { probes, timeoutMs, roundCount = 1, probeIntervalMs = 0, roundIntervalMs = 0 } = request;
  requireIps(probes);
  if (probes.length === 0) return;
  const roundMs = Math.max(roundIntervalMs, probes.length * probeIntervalMs);
  if (roundCount === 0 && roundMs === 0) {
    throw new ProbeError('invalid-argument', 'roundCount=0 needs an interval above 0');
  }

  function planRound(roundIndex: number): void {
    probes.forEach(({ ip, ttl = DEFAULT_TTL }, probeIndex) => {
      const sentAtMs = roundIndex * roundMs + probeIndex * probeIntervalMs;
      const answer = answerEcho(simulation, ip, ttl);
      const response = answer.rttMs !== null && answer.rttMs <= timeoutMs ? answer : NO_RESPONSE;
      simulation.schedule(sentAtMs + (response.rttMs ?? timeoutMs), () =>
        onResults([{ probeIndex, roundIndex, sentAtMs, ...response }]),
      );
    });
    if (roundIndex + 1 !== roundCount) {
      simulation.schedule((roundIndex + 1) * roundMs, () => planRound(roundIndex + 1));
    }
  }
  planRound(0);
}

export function planConnects(
  { network, schedule }: Simulation,
  request: ConnectRequest,
  onResults: BatchListener<ConnectResult>,
): void {
  const { endpoints, timeoutMs, connectIntervalMs = 0, greetingTimeoutMs = 0 } = request;
  requireIps(endpoints);
  let nextIndex = 0;
  let nextStartMs = 0;

  function planNextConnect(socketFreeAtMs: number): void {
    const endpointIndex = nextIndex++;
    const endpoint = endpoints[endpointIndex];
    if (!endpoint) return;
    const startMs = Math.max(socketFreeAtMs, nextStartMs);
    nextStartMs = startMs + connectIntervalMs;
    const listener = findListener(network, endpoint);
    const rttMs = getRttMs(network, endpoint.ip);
    const result: ConnectResult = { endpointIndex, state: 'open', rttMs, greeting: null };
    const planResults = (results: ConnectResult[], delayMs: number, holdMs = 0): void => {
      const endMs = startMs + delayMs + holdMs;
      schedule(startMs + delayMs, () => onResults(results));
      schedule(endMs, () => planNextConnect(endMs));
    };

    if (listener === 'filtered' || rttMs > timeoutMs) {
      planResults([{ ...result, state: 'filtered', rttMs: null }], timeoutMs);
    } else if (listener === 'closed') {
      planResults([{ ...result, state: 'closed' }], rttMs);
    } else if (listener.greeting && greetingTimeoutMs > 0) {
      planResults([result, { ...result, greeting: convertToBytes(listener.greeting) }], rttMs);
    } else {
      planResults([result], rttMs, greetingTimeoutMs);
    }
  }
  endpoints.slice(0, request.maxSockets).forEach(() => planNextConnect(0));
}

export function planDatagrams(
  { network, schedule, sentDatagrams }: Simulation,
  request: UdpRequest,
  onResults: BatchListener<ReceivedDatagram>,
): void {
  requireIps(request.datagrams);
  if (request.datagrams.length === 0) return;
  const endMs = Math.max(...request.datagrams.map(({ delayMs = 0 }) => delayMs)) + request.listenMs;

  function sendDatagram(datagram: Datagram, sentAtMs: number): void {
    const { port } = datagram;
    const isToGroup = datagram.ip.endsWith('.255') || getIpRange(datagram.ip) === 'multicast';
    if (isToGroup && network.capabilities?.canMulticast === false) {
      throw new ProbeError('permission-denied', `Sending to ip=${datagram.ip} is not permitted`);
    }
    sentDatagrams.push(datagram);
    for (const ip of isToGroup ? Object.keys(network.hosts ?? {}) : [datagram.ip]) {
      const replies = network.hosts?.[ip]?.udp?.[port]?.(datagram) ?? [];
      const receivedAtMs = sentAtMs + getRttMs(network, ip);
      if (replies.length === 0 || receivedAtMs > endMs) continue;
      schedule(receivedAtMs, () =>
        onResults(replies.map((bytes) => ({ ip, port, bytes, receivedAtMs }))),
      );
    }
  }

  for (const { delayMs = 0, ...datagram } of request.datagrams) {
    schedule(delayMs, () => sendDatagram(datagram, delayMs));
  }
  schedule(endMs, () => undefined);
}

export function planNeighbors(
  { network, schedule }: Simulation,
  request: NeighborRequest,
  onResults: BatchListener<NeighborResult>,
): void {
  requireIps(request.ips.map((ip) => ({ ip })));
  request.ips.forEach((ip, index) => {
    const sentAtMs = index * request.probeIntervalMs;
    if (network.hosts?.[ip]) schedule(sentAtMs + getRttMs(network, ip), () => onResults([{ ip }]));
    else schedule(sentAtMs + request.timeoutMs, () => undefined);
  });
}

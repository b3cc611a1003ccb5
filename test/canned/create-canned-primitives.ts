import { sleep } from '../../src/net/abort';
import { getIpFamily, isIp } from '../../src/net/address';
import { ProbeError } from '../../src/ports/probe-error';
import type {
  Cancellable,
  Datagram,
  NetworkInterface,
  ProbeCapabilities,
  ProbePrimitives,
  SystemDnsRequest,
} from '../../src/ports/probe-primitives';
import {
  convertToBytes,
  DEFAULT_LOCAL_IP,
  DEFAULT_RTT_MS,
  getRttMs,
  type CannedNetwork,
  type PrimitiveName,
} from './network';
import { planConnects, planDatagrams, planEchoes, planNeighbors, type Simulation } from './probes';
import { openCannedStream } from './stream';
import { runTimeline } from './timeline';

export interface CannedPrimitives extends ProbePrimitives {
  readonly network: CannedNetwork;
  /** Every call so far, with its first argument. */
  readonly calls: { name: PrimitiveName; request: unknown }[];
  readonly sentDatagrams: Datagram[];
  getOpenSocketCount(): number;
  getPeakSocketCount(): number;
}

function encodeNameError({ name, recordType }: SystemDnsRequest): Uint8Array {
  const header = [0, 0, 0x81, 0x83, 0, 1, 0, 0, 0, 0, 0, 0];
  const labels = name.split('.').filter(Boolean);
  const encodedName = labels.flatMap((label) => [label.length, ...convertToBytes(label)]);
  return Uint8Array.from([...header, ...encodedName, 0, recordType >> 8, recordType & 0xff, 0, 1]);
}

function listDefaultInterfaces(localIp: string): NetworkInterface[] {
  const describeInterface = (name: string, ip: string, prefixLength: number): NetworkInterface => ({
    name,
    isUp: true,
    isLoopback: name === 'lo',
    isPointToPoint: false,
    mtu: 1500,
    addresses: [{ ip, prefixLength, family: getIpFamily(ip) }],
  });
  return [describeInterface('lo', '127.0.0.1', 8), describeInterface('wlan0', localIp, 24)];
}

/** Simulates `network` with `setTimeout` alone, so it runs under fake timers and in any runtime. */
export function createCannedPrimitives(network: CannedNetwork = {}): CannedPrimitives {
  const calls: CannedPrimitives['calls'] = [];
  const sentDatagrams: Datagram[] = [];
  const echoCountsByIp = new Map<string, number>();
  let openSocketCount = 0;
  let peakSocketCount = 0;

  /** Returns an idempotent function that closes the sockets. */
  function openSockets(socketCount: number): () => void {
    openSocketCount += socketCount;
    peakSocketCount = Math.max(peakSocketCount, openSocketCount);
    let isOpen = true;
    return () => {
      if (isOpen) openSocketCount -= socketCount;
      isOpen = false;
    };
  }

  function getCapabilities(): ProbeCapabilities {
    const defaults = {
      canProbeNeighbors: true,
      canMulticast: true,
      hasSystemServiceBrowser: false,
    };
    return { ...defaults, ...network.capabilities };
  }

  function requireCapability(name: keyof ProbeCapabilities): void {
    if (!getCapabilities()[name]) throw new ProbeError('unsupported', `${name} is false`);
  }

  function throwConfiguredError(name: PrimitiveName): void {
    const code = network.errors?.[name];
    if (code) throw new ProbeError(code, `${name} failed with code=${code}`);
  }

  function beginCall(name: PrimitiveName, request: unknown, signal?: AbortSignal): void {
    signal?.throwIfAborted();
    calls.push({ name, request });
    throwConfiguredError(name);
  }

  async function simulateCall(
    name: PrimitiveName,
    request: Cancellable,
    socketCount: number,
    plan: (simulation: Simulation) => void,
  ): Promise<void> {
    beginCall(name, request, request.signal);
    await runTimeline(
      request.signal,
      () => throwConfiguredError(name),
      (schedule) => plan({ network, schedule, echoCountsByIp, sentDatagrams }),
    ).finally(openSockets(socketCount));
  }

  return {
    network,
    calls,
    sentDatagrams,
    getOpenSocketCount: () => openSocketCount,
    getPeakSocketCount: () => peakSocketCount,
    get capabilities() {
      return getCapabilities();
    },

    sendEchoes: (request, onResults) =>
      simulateCall('sendEchoes', request, 1, (simulation) =>
        planEchoes(simulation, request, onResults),
      ),

    connectEndpoints(request, onResults) {
      const socketCount = Math.min(request.maxSockets, request.endpoints.length);
      return simulateCall('connectEndpoints', request, socketCount, (simulation) =>
        planConnects(simulation, request, onResults),
      );
    },

    exchangeDatagrams: (request, onResults) =>
      simulateCall('exchangeDatagrams', request, 1, (simulation) =>
        planDatagrams(simulation, request, onResults),
      ),

    probeNeighbors: (request, onResults) =>
      simulateCall('probeNeighbors', request, 1, (simulation) => {
        requireCapability('canProbeNeighbors');
        planNeighbors(simulation, request, onResults);
      }),

    browseSystemServices: (request, onResults) =>
      simulateCall('browseSystemServices', request, 1, ({ schedule }) => {
        requireCapability('hasSystemServiceBrowser');
        for (const service of network.systemServices ?? []) {
          const rttMs = getRttMs(network, service.ip);
          if (request.types.includes(service.type) && rttMs <= request.durationMs) {
            schedule(rttMs, () => onResults([service]));
          }
        }
        schedule(request.durationMs, () => undefined);
      }),

    async resolveHost(host, { family, signal, onTiming } = {}) {
      beginCall('resolveHost', host, signal);
      const ips = network.names?.[host] ?? (isIp(host) ? [host] : []);
      const [firstIp, ...otherIps] = ips.filter((ip) => !family || getIpFamily(ip) === family);
      if (!firstIp) throw new ProbeError('name-not-found', `host="${host}" has no address`);
      onTiming?.(0);
      return [firstIp, ...otherIps];
    },

    async querySystemDns(request) {
      beginCall('querySystemDns', request, request.signal);
      const message = (network.answerSystemDns ?? encodeNameError)(request);
      const server = network.systemDnsServer ?? null;
      const elapsedMs = server ? getRttMs(network, server) : DEFAULT_RTT_MS;
      const isAnswered = message !== null && elapsedMs <= request.timeoutMs;
      await sleep(isAnswered ? elapsedMs : request.timeoutMs, request.signal).finally(
        openSockets(1),
      );
      throwConfiguredError('querySystemDns');
      if (!isAnswered) {
        throw new ProbeError('timeout', `Query exceeded timeoutMs=${request.timeoutMs}`);
      }
      return { message, server, elapsedMs };
    },

    async openStream(request) {
      beginCall('openStream', request, request.signal);
      const closeSocket = openSockets(1);
      try {
        return await openCannedStream(network, request, closeSocket);
      } catch (error) {
        closeSocket();
        throw error;
      }
    },

    async interfaces() {
      beginCall('interfaces', null);
      return network.interfaces ?? listDefaultInterfaces(network.localIp ?? DEFAULT_LOCAL_IP);
    },
  };
}

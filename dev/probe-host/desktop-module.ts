import { EventEmitter } from 'node:events';
import { createNetworkMonitor } from '../../modules/net-probe/src/create-network-monitor';
import { createProbePrimitives } from '../../modules/net-probe/src/create-probe-primitives';
import type { RawEvents, RawNetProbeModule } from '../../modules/net-probe/src/raw-module';
import type { NetworkMonitor, NetworkState } from '../../src/ports/network';
import { ProbeError } from '../../src/ports/probe-error';
import type { ProbeCapabilities, ProbePrimitives } from '../../src/ports/probe-primitives';
import { readDefaultRoutes } from './default-routes';
import { DesktopStream } from './desktop-stream';
import { loadCore, startCoreCall } from './native-core';
import { describeNetwork, watchNetwork } from './network-state';
import { queryResolvers, readSystemResolvers, type ResolverAddress } from './system-resolver';

export interface DesktopOptions {
  /** The servers behind `querySystemDns`, in place of resolv.conf's. `resolveHost` ignores them. */
  resolvers?: ResolverAddress[];
  /** PEM root certificates, in place of Node's. */
  trustedCertificates?: string[];
  /** Overrides what the module reports, so that tools use another platform's methods. */
  capabilities?: Partial<ProbeCapabilities>;
}

export interface DesktopModule extends RawNetProbeModule {
  cancelAllCalls(): void;
}

/** The desktop's counterpart of the Swift and Kotlin shells. Builds the addon if needed. */
export function createDesktopModule(options: DesktopOptions = {}): DesktopModule {
  loadCore();
  const events = new EventEmitter().setMaxListeners(Infinity);
  const cancelersByCallId = new Map<number, () => void>();
  const streamsByCallId = new Map<number, DesktopStream>();
  let internalPrimitives: ProbePrimitives | undefined;

  /** A second module, because the caller allocates the call IDs of this one. */
  function getInternalPrimitives(): ProbePrimitives {
    internalPrimitives ??= createDesktopPrimitives();
    return internalPrimitives;
  }

  function emitEvent<Name extends keyof RawEvents>(eventName: Name, event: RawEvents[Name]): void {
    events.emit(eventName, event);
  }

  function getStream(callId: number): DesktopStream {
    const stream = streamsByCallId.get(callId);
    if (!stream) throw new ProbeError('connection-reset', `callId=${callId} is not an open stream`);
    return stream;
  }

  function cancelCall(callId: number): void {
    cancelersByCallId.get(callId)?.();
    cancelersByCallId.delete(callId);
    streamsByCallId.delete(callId);
  }

  async function listResolvers(): Promise<ResolverAddress[]> {
    return options.resolvers ?? readSystemResolvers();
  }

  async function getNetworkState(): Promise<NetworkState> {
    const [interfaces, routes, resolvers] = await Promise.all([
      getInternalPrimitives().interfaces(),
      readDefaultRoutes(),
      listResolvers(),
    ]);
    const resolverIps = resolvers.map(({ ip }) => ip);
    return describeNetwork(interfaces, routes, resolverIps);
  }

  return {
    getCapabilities: () => ({
      canProbeNeighbors: process.platform === 'linux',
      canMulticast: true,
      hasSystemServiceBrowser: false,
      ...options.capabilities,
    }),
    getNetworkState,
    cancelCall: async (callId) => cancelCall(callId),
    cancelAllCalls: () => [...cancelersByCallId.keys()].forEach(cancelCall),
    setMulticastLock: async () => undefined,

    async startCoreCall(callId, request) {
      const cancel = startCoreCall(request, (batch) => emitEvent('onCoreBatch', { callId, batch }));
      cancelersByCallId.set(callId, cancel);
    },

    async openStream(callId, ip, port, serverName, alpnProtocols) {
      const { trustedCertificates } = options;
      const stream = new DesktopStream({
        ip,
        port,
        serverName,
        alpnProtocols,
        trustedCertificates,
      });
      streamsByCallId.set(callId, stream);
      cancelersByCallId.set(callId, () => stream.close());
      return stream.waitUntilOpen();
    },
    readStream: async (callId) => getStream(callId).read(),
    writeStream: async (callId, bytes) => getStream(callId).write(bytes),
    discardStreamBytes: async (callId, byteCount) =>
      getStream(callId).discardBytes(byteCount, (progress) =>
        emitEvent('onStreamProgress', { callId, isWrite: false, ...progress }),
      ),
    writeRandomStreamBytes: async (callId, byteCount) =>
      getStream(callId).writeRandomBytes(byteCount, (progress) =>
        emitEvent('onStreamProgress', { callId, isWrite: true, ...progress }),
      ),

    async querySystemDns(callId, name, recordType) {
      const controller = new AbortController();
      cancelersByCallId.set(callId, () => controller.abort());
      const question = { name, recordType, signal: controller.signal };
      return queryResolvers(getInternalPrimitives(), await listResolvers(), question);
    },

    async browseServices() {
      throw new ProbeError('unsupported', 'The desktop has no system service browser');
    },

    addListener(eventName, listener) {
      events.on(eventName, listener);
      const stopWatching =
        eventName === 'onNetworkChange'
          ? watchNetwork(getNetworkState, () => emitEvent('onNetworkChange', {}))
          : undefined;
      return {
        remove() {
          events.off(eventName, listener);
          stopWatching?.();
        },
      };
    },
  };
}

export function createDesktopPrimitives(options?: DesktopOptions): ProbePrimitives {
  return createProbePrimitives(createDesktopModule(options));
}

export function createDesktopNetworkMonitor(options?: DesktopOptions): NetworkMonitor {
  return createNetworkMonitor(createDesktopModule(options));
}

import { encodeErrorBatch } from '../../modules/net-probe/src/core-call';
import { convertToProbeError } from '../../modules/net-probe/src/native-call';
import type { RawEvents, RawNetProbeModule } from '../../modules/net-probe/src/raw-module';
import { ProbeError } from '../../src/ports/probe-error';
import type { ProbeCapabilities } from '../../src/ports/probe-primitives';
import {
  decodeMessage,
  encodeMessage,
  REMOTE_METHODS,
  type HostMessage,
  type RemoteMethod,
} from './messages';

interface PendingRequest {
  resolve(value: unknown): void;
  reject(error: ProbeError): void;
}

interface Subscription {
  eventName: keyof RawEvents;
  listener(event: unknown): void;
}

function createDisconnectError(): ProbeError {
  return new ProbeError('system-error', 'The probe host is not connected');
}

/** Runs in a browser. A client in Node passes `openSocket` to set its Origin header. */
export function connectProbeHost(
  url: string,
  openSocket = (socketUrl: string): WebSocket => new WebSocket(socketUrl),
): Promise<RawNetProbeModule> {
  const socket = openSocket(url);
  const pendingRequests = new Map<number, PendingRequest>();
  const subscriptions = new Set<Subscription>();
  const activeCoreCallIds = new Set<number>();
  let lastRequestId = 0;

  function callMethod(method: RemoteMethod, args: unknown[]): Promise<unknown> {
    const requestId = ++lastRequestId;
    if (method === 'startCoreCall') activeCoreCallIds.add(Number(args[0]));
    if (method === 'cancelCall') activeCoreCallIds.delete(Number(args[0]));
    return new Promise((resolve, reject) => {
      if (socket.readyState !== socket.OPEN) throw createDisconnectError();
      pendingRequests.set(requestId, { resolve, reject });
      socket.send(encodeMessage({ requestId, method, args }));
    }).finally(() => pendingRequests.delete(requestId));
  }

  function emitEvent(eventName: keyof RawEvents, event: unknown): void {
    for (const subscription of [...subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(event);
    }
  }

  function failPendingCalls(error: ProbeError): void {
    for (const request of pendingRequests.values()) request.reject(error);
    // A core call ends with a batch, not with a promise.
    for (const callId of activeCoreCallIds) {
      emitEvent('onCoreBatch', { callId, batch: encodeErrorBatch(error) });
    }
  }

  function createModule(capabilities: ProbeCapabilities): RawNetProbeModule {
    const remoteMethods = Object.fromEntries(
      REMOTE_METHODS.map((method) => [method, (...args: unknown[]) => callMethod(method, args)]),
    ) as Pick<RawNetProbeModule, RemoteMethod>;
    return {
      ...remoteMethods,
      getCapabilities: () => capabilities,
      addListener(eventName, listener) {
        const subscription: Subscription = { eventName, listener };
        subscriptions.add(subscription);
        return { remove: () => subscriptions.delete(subscription) };
      },
    };
  }

  return new Promise((resolve, reject) => {
    const handleDisconnect = (): void => {
      reject(createDisconnectError());
      failPendingCalls(createDisconnectError());
    };
    socket.addEventListener('error', handleDisconnect);
    socket.addEventListener('close', handleDisconnect);
    socket.addEventListener('message', ({ data }) => {
      const message = decodeMessage(String(data)) as HostMessage;
      switch (message.kind) {
        case 'ready':
          return resolve(createModule(message.capabilities));
        case 'event':
          return emitEvent(message.eventName, message.event);
        case 'result':
          return pendingRequests.get(message.requestId)?.resolve(message.value);
        case 'error':
          return pendingRequests.get(message.requestId)?.reject(convertToProbeError(message));
      }
    });
  });
}

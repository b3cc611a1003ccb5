import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import * as v from 'valibot';
import { WebSocketServer, type WebSocket } from 'ws';
import { convertToProbeError } from '../../modules/net-probe/src/native-call';
import { createDesktopModule, type DesktopOptions } from './desktop-module';
import {
  clientMessageSchema,
  decodeMessage,
  encodeMessage,
  type ClientMessage,
  type HostMessage,
} from './messages';
import { loadCore } from './native-core';

const LOOPBACK_IP = '127.0.0.1';
const TOKEN_BYTES = 24;
/** Several times the request of a scan of 65,535 ports. */
const MAX_MESSAGE_BYTES = 16 * 1024 * 1024;
const FORWARDED_EVENTS = ['onCoreBatch', 'onStreamProgress', 'onNetworkChange'] as const;

export interface ProbeHostOptions extends DesktopOptions {
  /** Origins of the pages that may connect, such as "http://localhost:8081". */
  allowedOrigins: string[];
  /** Defaults to a free port. */
  port?: number;
}

export interface ProbeHost {
  /** Holds the token of this start, so it is a secret. */
  url: string;
  close(): Promise<void>;
}

function isSameSecret(actual: string, expected: string): boolean {
  const [actualBytes, expectedBytes] = [Buffer.from(actual), Buffer.from(expected)];
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}

function serveClient(socket: WebSocket, options: DesktopOptions): void {
  const desktopModule = createDesktopModule(options);
  const sendMessage = (message: HostMessage): void => socket.send(encodeMessage(message));
  const subscriptions = FORWARDED_EVENTS.map((eventName) =>
    desktopModule.addListener(eventName, (event) =>
      sendMessage({ kind: 'event', eventName, event }),
    ),
  );

  async function answerRequest({ requestId, method, args }: ClientMessage): Promise<void> {
    try {
      const value: unknown = await Reflect.apply(desktopModule[method], desktopModule, args);
      sendMessage({ kind: 'result', requestId, value });
    } catch (error) {
      const { code, message } = convertToProbeError(error);
      sendMessage({ kind: 'error', requestId, code, message });
    }
  }

  socket.on('message', (data: Buffer) => {
    try {
      void answerRequest(v.parse(clientMessageSchema, decodeMessage(data.toString())));
    } catch {
      socket.terminate();
    }
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => {
    for (const subscription of subscriptions) subscription.remove();
    desktopModule.cancelAllCalls();
  });
  sendMessage({ kind: 'ready', capabilities: desktopModule.getCapabilities() });
}

/** Gives real sockets to the pages that have both an allowed origin and the returned URL. */
export async function startProbeHost(options: ProbeHostOptions): Promise<ProbeHost> {
  loadCore();
  const secretPath = `/${randomBytes(TOKEN_BYTES).toString('hex')}`;
  const server = new WebSocketServer({
    host: LOOPBACK_IP,
    port: options.port ?? 0,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({ origin, req }: { origin: string; req: IncomingMessage }) =>
      options.allowedOrigins.includes(origin) && isSameSecret(req.url ?? '', secretPath),
  });
  server.on('connection', (socket) => serveClient(socket, options));
  await once(server, 'listening');

  return {
    url: `ws://${LOOPBACK_IP}:${(server.address() as AddressInfo).port}${secretPath}`,
    close() {
      for (const client of server.clients) client.terminate();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}

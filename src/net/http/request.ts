import { ProbeError } from '../../ports/probe-error';
import type { TlsHandshake } from '../../ports/stream';
import { runWithTimeout } from '../abort';
import type { ConnectOptions, HostConnection, StreamPrimitives } from './connect-host';
import { openHttpConnection } from './connection';
import { HttpError } from './http-error';
import { writeRequestHead, type RequestHead } from './request-head';
import { hasResponseBody, readResponseBody, type ResponseBody } from './response-body';
import { readResponseHead, type ResponseHead } from './response-head';

/** Consecutive phases of one request. A phase that did not happen is null. */
export interface HttpTiming {
  dnsMs: number | null;
  /** Time lost on addresses that did not answer. */
  fallbackMs: number;
  connectMs: number;
  tlsMs: number | null;
  /** From sending the request to the first byte of the response. */
  firstByteMs: number | null;
  /** The phases and the body's transfer, without this client's own work between phases. */
  totalMs: number;
}

export interface HttpResponseStart extends ResponseHead {
  ip: string;
  localIp: string;
  tls: TlsHandshake | null;
  timing: HttpTiming;
}

export type HttpResponse = HttpResponseStart & ResponseBody;

export interface HttpRequest extends RequestHead, ConnectOptions {
  /** Covers the whole request, from name resolution to the last byte. */
  timeoutMs: number;
  maxBodyBytes: number;
  /** A string is sent as UTF-8. Content-Length is added. */
  body?: Uint8Array | string;
  /** Called before the body is read. */
  onHead?: (response: HttpResponseStart) => void;
}

const EMPTY_BODY: ResponseBody = { body: new Uint8Array(), bodyEnd: 'complete' };

/** The phase times up to the point where a request could be sent. */
export function getConnectionTiming({ stream, dnsMs, fallbackMs }: HostConnection): HttpTiming {
  const tlsMs = stream.tls?.handshakeMs ?? null;
  const totalMs = (dnsMs ?? 0) + fallbackMs + stream.connectMs + (tlsMs ?? 0);
  return { dnsMs, fallbackMs, connectMs: stream.connectMs, tlsMs, firstByteMs: null, totalMs };
}

/**
 * Sends one request on a new connection and follows no redirect. Once the head has arrived, a body
 * that is too large, too slow or cut short is not an error: `bodyEnd` says how it ended.
 */
export function sendHttpRequest(
  primitives: StreamPrimitives,
  request: HttpRequest,
): Promise<HttpResponse> {
  const { url, method, ip, family, timeoutMs } = request;
  const body =
    typeof request.body === 'string' ? new TextEncoder().encode(request.body) : request.body;
  const headers = {
    ...request.headers,
    ...(body && { 'Content-Length': String(body.length) }),
  };

  // `runWithTimeout` aborts its signal when the task settles, which closes the stream.
  return runWithTimeout(timeoutMs, request.signal, async (signal) => {
    const connection = await openHttpConnection(primitives, url, { ip, family, timeoutMs, signal });
    const { stream } = connection;
    const connectionTiming = getConnectionTiming(connection);
    let firstByteMs: number | null = null;

    async function readTimedBytes(): Promise<Uint8Array | null> {
      const bytes = await stream.read();
      firstByteMs ??= stream.getResponseMs();
      return bytes;
    }

    async function writeRequest(): Promise<void> {
      await writeRequestHead(stream, { url, method, headers });
      if (body?.length) await stream.write(body);
    }

    // The read starts first, so that it is already pending natively when the response arrives.
    const [received] = await Promise.all([
      readResponseHead({ read: readTimedBytes }),
      writeRequest(),
    ]);

    const describeResponse = (): HttpResponseStart => ({
      ...received.head,
      ip: connection.ip,
      localIp: stream.localIp,
      tls: stream.tls,
      timing: {
        ...connectionTiming,
        firstByteMs,
        totalMs: connectionTiming.totalMs + (stream.getResponseMs() ?? 0),
      },
    });
    request.onHead?.(describeResponse());

    const responseBody = hasResponseBody(method, received.head)
      ? await readResponseBody(stream, received, request.maxBodyBytes)
      : EMPTY_BODY;
    return { ...describeResponse(), ...responseBody };
  });
}

/** Like `sendHttpRequest`, but throws unless the whole body arrived, and decodes it as UTF-8. */
export async function fetchHttpText(
  primitives: StreamPrimitives,
  request: HttpRequest,
): Promise<HttpResponse & { text: string }> {
  const response = await sendHttpRequest(primitives, request);
  switch (response.bodyEnd) {
    case 'complete':
      return { ...response, text: new TextDecoder().decode(response.body) };
    case 'time-limit':
      throw new ProbeError('timeout', `Response body exceeded timeoutMs=${request.timeoutMs}`);
    case 'size-limit':
      throw new HttpError('body-too-large', `Body exceeds maxBodyBytes=${request.maxBodyBytes}`);
    case 'interrupted':
    case 'malformed':
      throw new HttpError('body-incomplete', `Response body is ${response.bodyEnd}`);
  }
}

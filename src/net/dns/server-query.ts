import { ProbeError } from '../../ports/probe-error';
import type {
  ProbePrimitives,
  SystemDnsRequest,
  SystemDnsResponse,
} from '../../ports/probe-primitives';
import type { ByteStream } from '../../ports/stream';
import { runWithTimeout } from '../abort';
import { isSameIp } from '../address';
import { decodeMessage, INTERNET_CLASS, type DnsMessage } from './message';
import { isSameName } from './name';
import { encodeQuery, encodeUint16 } from './query';

export const DNS_PORT = 53;
/** When the query is sent, as fractions of its timeout: two retries if it goes unanswered. */
const SEND_TIME_FRACTIONS = [0, 0.2, 0.5];
const LENGTH_PREFIX_BYTES = 2;
const MAX_FRAME_BYTES = LENGTH_PREFIX_BYTES + 0xffff;

export interface DnsServer {
  ip: string;
  /** Defaults to 53. */
  port?: number;
}

export type DnsTransport = Pick<ProbePrimitives, 'exchangeDatagrams' | 'openStream'>;

export interface ServerResponse extends SystemDnsResponse {
  server: string;
  protocol: 'UDP' | 'TCP';
}

interface Exchange {
  transport: DnsTransport;
  ip: string;
  port: number;
  id: number;
  name: string;
  typeCode: number;
  hasEdns: boolean;
  timeoutMs: number;
  signal: AbortSignal;
}

interface Reply {
  bytes: Uint8Array;
  message: DnsMessage;
  elapsedMs: number;
}

function encodeExchange({ id, name, typeCode, hasEdns }: Exchange): Uint8Array {
  return encodeQuery([{ name, typeCode }], { id, isRecursionDesired: true, hasEdns });
}

/** Servers that predate EDNS answer FORMERR, often without repeating the question (RFC 6891). */
function isEdnsRejection(message: DnsMessage, exchange: Exchange): boolean {
  return exchange.hasEdns && message.id === exchange.id && message.rcode === 'FORMERR';
}

function isMatchingResponse(message: DnsMessage, exchange: Exchange): boolean {
  const [question, ...extraQuestions] = message.questions;
  return (
    message.id === exchange.id &&
    message.flags.includes('qr') &&
    extraQuestions.length === 0 &&
    question?.typeCode === exchange.typeCode &&
    question.classCode === INTERNET_CLASS &&
    isSameName(question.name, exchange.name)
  );
}

/** Resolves at the first valid reply. The socket closes when `exchange.signal` aborts. */
function exchangeOverUdp(exchange: Exchange): Promise<Reply> {
  const { transport, ip, port, timeoutMs, signal } = exchange;
  const query = encodeExchange(exchange);
  const datagrams = SEND_TIME_FRACTIONS.map((fraction) => ({
    ip,
    port,
    bytes: query,
    delayMs: Math.round(fraction * timeoutMs),
  }));
  return new Promise((resolve, reject) => {
    transport
      .exchangeDatagrams({ datagrams, listenMs: timeoutMs, signal }, (received) => {
        for (const { bytes, receivedAtMs, ...source } of received) {
          if (source.port !== port || !isSameIp(source.ip, ip)) continue;
          const message = decodeMessage(bytes);
          if (message === null) continue;
          if (isMatchingResponse(message, exchange) || isEdnsRejection(message, exchange)) {
            resolve({ bytes, message, elapsedMs: receivedAtMs });
          }
        }
      })
      .then(() => reject(new ProbeError('timeout', `No DNS reply from ip=${ip}`)), reject);
  });
}

async function readFrame(stream: ByteStream): Promise<Uint8Array> {
  const frame = new Uint8Array(MAX_FRAME_BYTES);
  const getFrameLength = (): number =>
    LENGTH_PREFIX_BYTES + new DataView(frame.buffer).getUint16(0);
  let byteCount = 0;
  while (byteCount < getFrameLength()) {
    const chunk = await stream.read();
    if (chunk === null) {
      throw new ProbeError('connection-reset', `DNS stream ended at byteCount=${byteCount}`);
    }
    frame.set(chunk.subarray(0, MAX_FRAME_BYTES - byteCount), byteCount);
    byteCount += chunk.length;
  }
  return frame.slice(LENGTH_PREFIX_BYTES, getFrameLength());
}

async function exchangeOverTcp(exchange: Exchange): Promise<Reply> {
  const { transport, ip, port, timeoutMs, signal } = exchange;
  const query = encodeExchange(exchange);
  const startMs = performance.now();
  const stream = await transport.openStream({ ip, port, timeoutMs, signal });
  try {
    await stream.write(Uint8Array.from([...encodeUint16(query.length), ...query]));
    const bytes = await readFrame(stream);
    const elapsedMs = performance.now() - startMs;
    const message = decodeMessage(bytes);
    if (message === null || !isMatchingResponse(message, exchange)) {
      throw new ProbeError('resolver-failed', `TCP reply from ip=${ip} does not match the query`);
    }
    return { bytes, message, elapsedMs };
  } finally {
    stream.close();
  }
}

async function runExchange(exchange: Exchange): Promise<ServerResponse> {
  const udpReply = await runWithTimeout(exchange.timeoutMs, exchange.signal, (signal) =>
    exchangeOverUdp({ ...exchange, signal }),
  );
  if (isEdnsRejection(udpReply.message, exchange)) {
    const response = await runExchange({ ...exchange, hasEdns: false });
    return { ...response, elapsedMs: udpReply.elapsedMs + response.elapsedMs };
  }
  const server = exchange.ip;
  if (!udpReply.message.flags.includes('tc')) {
    return { message: udpReply.bytes, server, protocol: 'UDP', elapsedMs: udpReply.elapsedMs };
  }
  const tcpReply = await exchangeOverTcp(exchange);
  const elapsedMs = udpReply.elapsedMs + tcpReply.elapsedMs;
  return { message: tcpReply.bytes, server, protocol: 'TCP', elapsedMs };
}

/**
 * Asks one server: over UDP with EDNS, without EDNS if the server rejects it, and over TCP if the
 * reply is truncated. A reply counts only if its source, ID and question match. `timeoutMs` covers
 * all of that, and passing it rejects with a `timeout` ProbeError.
 */
export function queryServer(
  transport: DnsTransport,
  { ip, port = DNS_PORT }: DnsServer,
  { name, recordType, timeoutMs, signal: parentSignal }: SystemDnsRequest,
): Promise<ServerResponse> {
  return runWithTimeout(timeoutMs, parentSignal, (signal) =>
    runExchange({
      transport,
      ip,
      port,
      // Hermes has no `crypto`. Each query also leaves from its own port, which the OS randomizes.
      id: Math.floor(Math.random() * 0x10000),
      name: name.replace(/([^\\])\.$/, '$1'),
      typeCode: recordType,
      hasEdns: true,
      timeoutMs,
      signal,
    }),
  );
}

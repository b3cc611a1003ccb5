import { sleep } from '../../src/net/abort';
import { ProbeError, type ProbeErrorCode } from '../../src/ports/probe-error';
import type { ProbePrimitives } from '../../src/ports/probe-primitives';
import type { ByteStream } from '../../src/ports/stream';
import { createResolver } from '../support/dns';

/** Replaces what peers send. Each function receives what a healthy peer would have sent. */
export interface PeerFault {
  readStream(bytes: Uint8Array, signal: AbortSignal | undefined): Promise<Uint8Array>;
  receiveDatagrams(bytes: Uint8Array): Uint8Array[];
  /** Null is a timeout. */
  answerDns(bytes: Uint8Array, question: { name: string; recordType: number }): Uint8Array | null;
  sendChain(chain: Uint8Array[], timeoutMs: number, signal?: AbortSignal): Promise<Uint8Array[]>;
}

const DAY_MS = 86_400_000;
const FLOOD_COUNT = 300;
const FLOOD_BYTES = new TextEncoder().encode('X-Flood: flood\r\n'.repeat(4096));
const NONSENSE_BYTES = Uint8Array.from({ length: 300 }, (_, index) => index * 37);

/** Fails every handshake and every read from a stream. */
export function createStreamFailure(code: ProbeErrorCode): PeerFault {
  const rejectWithError = () =>
    Promise.reject(new ProbeError(code, `Stream failed with code=${code}`));
  return {
    ...createCorruption((bytes) => bytes),
    readStream: rejectWithError,
    sendChain: rejectWithError,
  };
}

const answerWithFlood = createResolver((name, type) => ({
  answers: Array.from({ length: FLOOD_COUNT }, (_, index) =>
    type === 'PTR'
      ? { name, type: 'PTR', data: `host-${index}.example.com` }
      : { name, type: 'A', data: `198.18.${index >> 8}.${index & 0xff}` },
  ),
}));

/** Passes everything that peers send through `replaceBytes`. */
export function createCorruption(replaceBytes: (bytes: Uint8Array) => Uint8Array): PeerFault {
  return {
    readStream: async (bytes) => replaceBytes(bytes),
    receiveDatagrams: (bytes) => [replaceBytes(bytes)],
    answerDns: (bytes) => replaceBytes(bytes),
    sendChain: async (chain) => chain.map((der) => replaceBytes(der)),
  };
}

export const PEER_FAULTS = {
  stall: {
    readStream: (bytes, signal) => sleep(DAY_MS, signal).then(() => bytes),
    receiveDatagrams: () => [],
    answerDns: () => null,
    async sendChain(_chain, timeoutMs, signal) {
      await sleep(timeoutMs, signal);
      throw new ProbeError('timeout', `Handshake exceeded timeoutMs=${timeoutMs}`);
    },
  },
  reset: createStreamFailure('connection-reset'),
  flood: {
    readStream: (_bytes, signal) => sleep(1, signal).then(() => FLOOD_BYTES),
    receiveDatagrams: (bytes) => Array<Uint8Array>(FLOOD_COUNT).fill(bytes),
    answerDns: (_bytes, question) => answerWithFlood(question),
    sendChain: async (chain) => Array<Uint8Array[]>(FLOOD_COUNT).fill(chain).flat(),
  },
  nonsense: createCorruption(() => NONSENSE_BYTES),
} satisfies Record<string, PeerFault>;

export type PeerFaultName = keyof typeof PEER_FAULTS;

/** Applies the fault that `getFault` returns at the time, so that it can begin in mid-run. */
export function injectPeerFault(
  primitives: ProbePrimitives,
  getFault: () => PeerFault | null,
): ProbePrimitives {
  function wrapStream(stream: ByteStream, signal: AbortSignal | undefined): ByteStream {
    return {
      ...stream,
      async read() {
        const bytes = await stream.read();
        return bytes && (getFault()?.readStream(bytes, signal) ?? bytes);
      },
    };
  }

  const receiveDatagrams = (bytes: Uint8Array) => getFault()?.receiveDatagrams(bytes) ?? [bytes];

  return {
    ...primitives,
    connectEndpoints: (request, onResults) =>
      primitives.connectEndpoints(request, (results) =>
        onResults(
          results.map(({ greeting, ...result }) => ({
            ...result,
            greeting: greeting && Buffer.concat(receiveDatagrams(greeting)),
          })),
        ),
      ),
    exchangeDatagrams: (request, onResults) =>
      primitives.exchangeDatagrams(request, (datagrams) =>
        onResults(
          datagrams.flatMap((datagram) =>
            receiveDatagrams(datagram.bytes).map((bytes) => ({ ...datagram, bytes })),
          ),
        ),
      ),
    async querySystemDns(request) {
      const response = await primitives.querySystemDns(request);
      const fault = getFault();
      const message = fault ? fault.answerDns(response.message, request) : response.message;
      if (message) return { ...response, message };
      await sleep(request.timeoutMs, request.signal);
      throw new ProbeError('timeout', `Query exceeded timeoutMs=${request.timeoutMs}`);
    },
    async openStream(request) {
      const stream = wrapStream(await primitives.openStream(request), request.signal);
      const fault = getFault();
      if (!fault || !stream.tls) return stream;
      try {
        const chain = await fault.sendChain(stream.tls.chain, request.timeoutMs, request.signal);
        return { ...stream, tls: { ...stream.tls, chain } };
      } catch (error) {
        stream.close();
        throw error;
      }
    },
  };
}

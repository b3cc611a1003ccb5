import { sleep } from '../../src/net/abort';
import { ProbeError } from '../../src/ports/probe-error';
import type { BulkProgress, ByteStream, StreamRequest, TlsHandshake } from '../../src/ports/stream';
import {
  convertToBytes,
  DEFAULT_LOCAL_IP,
  findListener,
  getRttMs,
  type CannedListener,
  type CannedNetwork,
} from './network';
import { requireIps } from './probes';

const MAX_CHUNK_BYTES = 64 * 1024;
const RANDOM_BLOCK = new Uint8Array(MAX_CHUNK_BYTES).map(() => Math.random() * 256);

/** One direction of a connection, with an unbounded buffer. */
class BytePipe {
  private readonly chunks: Uint8Array[] = [];
  private isEnded = false;
  private failure: { reason: unknown } | null = null;
  private wakeReader: (() => void) | null = null;

  write(bytes: Uint8Array): void {
    if (this.isEnded || bytes.length === 0) return;
    this.chunks.push(bytes);
    this.wakeReader?.();
  }

  end(): void {
    this.isEnded = true;
    this.wakeReader?.();
  }

  fail(reason: unknown): void {
    this.failure ??= { reason };
    this.end();
  }

  throwIfFailed(): void {
    if (this.failure) throw this.failure.reason;
  }

  async read(maxByteCount = MAX_CHUNK_BYTES): Promise<Uint8Array | null> {
    if (this.chunks.length === 0 && !this.isEnded) {
      await new Promise<void>((resolve) => (this.wakeReader = resolve));
    }
    this.throwIfFailed();
    const chunk = this.chunks.shift();
    if (!chunk) return null;
    if (chunk.length > maxByteCount) this.chunks.unshift(chunk.subarray(maxByteCount));
    return chunk.subarray(0, maxByteCount);
  }
}

async function connect(network: CannedNetwork, request: StreamRequest): Promise<CannedListener> {
  requireIps([request]);
  const listener = findListener(network, request);
  const durationMs = getRttMs(network, request.ip) * (request.tls ? 2 : 1);
  const isStalled = request.tls && typeof listener === 'object' && listener.stallsHandshake;
  if (listener === 'filtered' || isStalled || durationMs > request.timeoutMs) {
    await sleep(request.timeoutMs, request.signal);
    throw new ProbeError('timeout', `Connect exceeded timeoutMs=${request.timeoutMs}`);
  }
  await sleep(durationMs, request.signal);
  if (listener === 'closed') {
    throw new ProbeError('connection-refused', `port=${request.port} is closed`);
  }
  if (request.tls && !listener.tls) {
    throw new ProbeError('tls-handshake-failed', `port=${request.port} does not speak TLS`);
  }
  return listener;
}

function describeHandshake(
  listener: CannedListener,
  serverName: string,
  handshakeMs: number,
): TlsHandshake {
  const isNameValid = listener.certificateNames?.includes(serverName) ?? true;
  return {
    chain: [],
    isChainTrusted: true,
    trustError: null,
    isAccepted: isNameValid && (listener.tls?.isChainTrusted ?? true),
    version: 'TLSv1.3',
    cipher: 'TLS_AES_128_GCM_SHA256',
    alpn: null,
    handshakeMs,
    ...listener.tls,
  };
}

/** Calls `onClose` each time that the returned stream is closed. */
export async function openCannedStream(
  network: CannedNetwork,
  request: StreamRequest,
  onClose: () => void,
): Promise<ByteStream> {
  const { signal } = request;
  const listener = await connect(network, request);
  signal?.throwIfAborted();
  const rttMs = getRttMs(network, request.ip);
  const tls = request.tls ? describeHandshake(listener, request.tls.serverName, rttMs) : null;
  const inbound = new BytePipe();
  const outbound = new BytePipe();
  let firstWriteAtMs: number | null = null;
  let responseMs: number | null = null;

  function close(): void {
    signal?.removeEventListener('abort', close);
    inbound.fail(
      signal?.aborted ? signal.reason : new ProbeError('connection-reset', 'The stream is closed'),
    );
    outbound.end();
    onClose();
  }

  async function serveConnection(): Promise<void> {
    if (listener.greeting) inbound.write(convertToBytes(listener.greeting));
    await listener.onConnection?.({
      request,
      read: () => outbound.read(),
      write: (data) => inbound.write(convertToBytes(data)),
      end: () => inbound.end(),
      reset: () => inbound.fail(new ProbeError('connection-reset', 'The peer reset the stream')),
    });
  }

  signal?.addEventListener('abort', close);
  if (tls && !tls.isAccepted) close();
  else serveConnection().catch((error: unknown) => inbound.fail(error));

  return {
    localIp: network.localIp ?? DEFAULT_LOCAL_IP,
    connectMs: rttMs,
    tls,
    close,
    async read() {
      const bytes = await inbound.read();
      if (firstWriteAtMs !== null) responseMs = performance.now() - firstWriteAtMs;
      return bytes;
    },
    getResponseMs: () => responseMs,
    async write(bytes) {
      firstWriteAtMs ??= performance.now();
      inbound.throwIfFailed();
      outbound.write(bytes);
    },
    async discardBytes(byteCount, onProgress) {
      const startMs = performance.now();
      let progress: BulkProgress = { byteCount: 0, elapsedMs: 0 };
      while (progress.byteCount < byteCount) {
        const chunk = await inbound.read(byteCount - progress.byteCount);
        if (!chunk) break;
        const elapsedMs = performance.now() - startMs;
        progress = { byteCount: progress.byteCount + chunk.length, elapsedMs };
        onProgress?.(progress);
      }
      return progress;
    },
    async writeRandomBytes(byteCount, onProgress) {
      await sleep(rttMs, signal);
      inbound.throwIfFailed();
      for (let offset = 0; offset < byteCount; offset += RANDOM_BLOCK.length) {
        outbound.write(RANDOM_BLOCK.subarray(0, byteCount - offset));
      }
      const progress = { byteCount, elapsedMs: rttMs };
      onProgress?.(progress);
      return progress;
    },
  };
}

import { randomBytes } from 'node:crypto';
import net from 'node:net';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import tls from 'node:tls';
import type { RawStreamChunk, RawStreamInfo } from '../../modules/net-probe/src/raw-module';
import { ProbeError } from '../../src/ports/probe-error';
import type { BulkProgress } from '../../src/ports/stream';
import { convertSocketError } from './socket-error';
import { describeHandshake } from './tls-handshake';

const CHUNK_BYTES = 64 * 1024;
/** Reading pauses above this, so that a flooding peer cannot grow the heap. */
const MAX_BUFFERED_BYTES = 4 * CHUNK_BYTES;
/** Larger than the window of any compressor on a network path. */
const RANDOM_POOL_BYTES = 64 * CHUNK_BYTES;
const PROGRESS_INTERVAL_MS = 50;

/** Shared by all streams, because each read is consumed or copied before the next. */
const receiveBuffer = new Uint8Array(CHUNK_BYTES);
let randomPool: Uint8Array | undefined;

export interface StreamTarget {
  ip: string;
  port: number;
  serverName: string | null;
  alpnProtocols: string[];
  trustedCertificates?: string[];
}

type ProgressListener = (progress: BulkProgress) => void;

class TransferMeter {
  progress: BulkProgress = { byteCount: 0, elapsedMs: 0 };
  private readonly startMs = performance.now();
  private reportedAtMs = 0;

  constructor(
    private readonly totalByteCount: number,
    private readonly onProgress: ProgressListener,
  ) {}

  getRemainingByteCount(): number {
    return this.totalByteCount - this.progress.byteCount;
  }

  /** Counts up to `availableByteCount` bytes, and returns how many the transfer took. */
  takeBytes(availableByteCount: number): number {
    const byteCount = Math.min(availableByteCount, this.getRemainingByteCount());
    const elapsedMs = performance.now() - this.startMs;
    this.progress = { byteCount: this.progress.byteCount + byteCount, elapsedMs };
    if (elapsedMs - this.reportedAtMs >= PROGRESS_INTERVAL_MS) {
      this.reportedAtMs = elapsedMs;
      this.onProgress(this.progress);
    }
    return byteCount;
  }
}

function connectSocket(target: StreamTarget, onread: net.OnReadOpts): net.Socket {
  const options = { host: target.ip, port: target.port, allowHalfOpen: true, onread };
  if (target.serverName === null) return net.connect(options);
  return tls.connect({
    ...options,
    servername: net.isIP(target.serverName) ? undefined : target.serverName,
    ALPNProtocols: target.alpnProtocols,
    ca: target.trustedCertificates,
    // `waitUntilOpen` reports both verdicts, and closes a rejected stream before any data flows.
    rejectUnauthorized: false,
    checkServerIdentity: () => undefined,
  });
}

/** A TCP or TLS connection over `node:net` and `node:tls`. */
export class DesktopStream {
  private readonly socket: net.Socket;
  private chunks: Uint8Array[] = [];
  private bufferedByteCount = 0;
  private discardMeter: TransferMeter | null = null;
  private isEnded = false;
  private failure: ProbeError | null = null;
  private firstWriteAtMs: number | null = null;
  private wakeReader: (() => void) | null = null;

  constructor(private readonly target: StreamTarget) {
    this.socket = connectSocket(target, {
      buffer: receiveBuffer,
      callback: (byteCount) => {
        this.acceptBytes(receiveBuffer.subarray(0, byteCount));
        return this.bufferedByteCount < MAX_BUFFERED_BYTES;
      },
    });
    this.socket.setNoDelay(true);
    this.socket.on('end', () => this.endReading());
    this.socket.on('close', () => this.endReading());
    this.socket.on('error', (error) => {
      if (!this.isEnded) this.failure = convertSocketError(error, 'connection-reset');
    });
  }

  waitUntilOpen(): Promise<RawStreamInfo> {
    const { socket } = this;
    const { serverName } = this.target;
    return new Promise((resolve, reject) => {
      let startMs = performance.now();
      let isConnected = false;
      socket.once('connectionAttempt', () => (startMs = performance.now()));
      socket.once('error', (error) =>
        reject(
          isConnected
            ? new ProbeError('tls-handshake-failed', error.message)
            : convertSocketError(error, 'system-error'),
        ),
      );
      socket.once('close', () => reject(new ProbeError('connection-reset', 'The stream closed')));
      // Runs ahead of the listener that starts the TLS handshake.
      socket.prependOnceListener('connect', () => {
        isConnected = true;
        const connectedAtMs = performance.now();
        const info = { localIp: socket.localAddress ?? '', connectMs: connectedAtMs - startMs };
        if (serverName === null) return resolve({ ...info, tls: null });
        socket.once('secureConnect', () => {
          const handshakeMs = performance.now() - connectedAtMs;
          const handshake = describeHandshake(socket as tls.TLSSocket, serverName, handshakeMs);
          if (!handshake.isAccepted) this.close();
          resolve({ ...info, tls: handshake });
        });
      });
    });
  }

  async read(): Promise<RawStreamChunk> {
    await this.receiveUntil(() => this.chunks.length > 0);
    const bytes = this.chunks.shift() ?? new Uint8Array();
    this.bufferedByteCount -= bytes.length;
    const { firstWriteAtMs } = this;
    return {
      bytes,
      responseMs: firstWriteAtMs === null ? null : performance.now() - firstWriteAtMs,
    };
  }

  async discardBytes(byteCount: number, onProgress: ProgressListener): Promise<BulkProgress> {
    const meter = new TransferMeter(byteCount, onProgress);
    const bufferedChunks = this.chunks;
    this.chunks = [];
    this.bufferedByteCount = 0;
    this.discardMeter = meter;
    try {
      for (const chunk of bufferedChunks) this.acceptBytes(chunk);
      await this.receiveUntil(() => meter.getRemainingByteCount() <= 0);
      return meter.progress;
    } finally {
      this.discardMeter = null;
    }
  }

  write(bytes: Uint8Array): Promise<void> {
    this.firstWriteAtMs ??= performance.now();
    return new Promise((resolve, reject) => {
      this.socket.write(bytes, (error) =>
        error ? reject(convertSocketError(error, 'connection-reset')) : resolve(),
      );
    });
  }

  async writeRandomBytes(byteCount: number, onProgress: ProgressListener): Promise<BulkProgress> {
    randomPool ??= randomBytes(RANDOM_POOL_BYTES);
    const meter = new TransferMeter(byteCount, onProgress);
    while (meter.getRemainingByteCount() > 0) {
      const offset = meter.progress.byteCount % RANDOM_POOL_BYTES;
      const length = Math.min(CHUNK_BYTES, meter.getRemainingByteCount());
      await this.write(randomPool.subarray(offset, offset + length));
      meter.takeBytes(length);
      // Writes that the kernel accepts at once would otherwise starve reads and timers.
      await yieldToEventLoop();
    }
    return meter.progress;
  }

  close(): void {
    this.socket.destroy();
  }

  private acceptBytes(bytes: Uint8Array): void {
    const discardedByteCount = this.discardMeter?.takeBytes(bytes.length) ?? 0;
    if (discardedByteCount < bytes.length) {
      this.chunks.push(bytes.slice(discardedByteCount));
      this.bufferedByteCount += bytes.length - discardedByteCount;
    }
    this.wakeReader?.();
  }

  private endReading(): void {
    this.isEnded = true;
    this.wakeReader?.();
  }

  /** Also returns at the end of the stream. Bytes that arrived before a failure are delivered. */
  private async receiveUntil(isSatisfied: () => boolean): Promise<void> {
    while (!isSatisfied() && !this.isEnded) {
      await new Promise<void>((resolve) => {
        this.wakeReader = resolve;
        this.socket.resume();
      });
    }
    if (!isSatisfied() && this.failure) throw this.failure;
  }
}

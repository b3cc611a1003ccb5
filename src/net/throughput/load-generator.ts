import { MAX_PAYLOAD_BYTES } from '../../wire/speed';
import { BackendError } from '../backend/backend-error';
import { convertTransportError } from '../backend/client';
import { choosePayloadBytes } from './payload-size';
import type { ByteSample } from './rate';
import { TestConnection, type TestServer } from './test-server';
import type { ByteListener, Transfer } from './transfers';

/** Enough that one stream's recovery from loss leaves the link full. */
const STREAM_COUNT = 4;
/** Over all streams. Beyond it the path is broken rather than lossy. */
const MAX_DROPPED_CONNECTIONS = 12;

export interface ByteCounters {
  /** Bytes that the receiving end is known to have. Only these count toward the rate. */
  confirmedBytes: number;
  /** Payload bytes received or handed to a socket, confirmed or not. */
  transferredBytes: number;
}

/** Keeps the link to the test server full in one direction, and counts the bytes. */
export class LoadGenerator {
  readonly counters: ByteCounters = { confirmedBytes: 0, transferredBytes: 0 };
  /** Each stream's confirmed bytes over time. */
  readonly streamSamples: ByteSample[][] = Array.from({ length: STREAM_COUNT }, () => []);
  private readonly startedAtMs = performance.now();
  private readonly server: TestServer;
  private readonly transfer: Transfer;
  private unreservedBytes: number;
  private maxPayloadBytes = MAX_PAYLOAD_BYTES;
  private canPipeline = true;
  private droppedConnectionCount = 0;

  constructor(server: TestServer, transfer: Transfer, maxBytes: number) {
    this.server = server;
    this.transfer = transfer;
    this.unreservedBytes = maxBytes;
  }

  getElapsedMs(): number {
    return performance.now() - this.startedAtMs;
  }

  /**
   * Resolves when `maxBytes` leaves a stream without work, since the link may not be full after
   * that. The other streams run until `server.signal` aborts.
   */
  runStreams(): Promise<void> {
    return Promise.race(
      this.streamSamples.map((samples) => this.runStream(this.createListener(samples))),
    );
  }

  private createListener(samples: ByteSample[]): ByteListener {
    return {
      onTransferred: (increment) => {
        this.counters.transferredBytes += increment;
      },
      onConfirmed: (increment) => {
        this.counters.confirmedBytes += increment;
        const byteCount = (samples.at(-1)?.byteCount ?? 0) + increment;
        samples.push({ elapsedMs: this.getElapsedMs(), byteCount });
      },
    };
  }

  private hasUnreservedBytes(): boolean {
    return this.unreservedBytes >= this.transfer.minPayloadBytes;
  }

  private reservePayload(): number {
    const pipelinedBytes = choosePayloadBytes(this.transfer, {
      elapsedMs: this.getElapsedMs(),
      byteCount: this.counters.confirmedBytes / STREAM_COUNT,
    });
    const idealBytes = pipelinedBytes * (this.canPipeline ? 1 : this.transfer.pipelineDepth);
    const byteCount = Math.min(idealBytes, this.maxPayloadBytes, this.unreservedBytes);
    this.unreservedBytes -= byteCount;
    return byteCount;
  }

  private async runStream(listener: ByteListener): Promise<void> {
    while (this.hasUnreservedBytes()) {
      const connection = await TestConnection.open(this.server);
      try {
        await this.runConnection(connection, listener);
      } finally {
        connection.stream.close();
      }
    }
  }

  /** Resolves when the bytes are used up, or when the stream needs a new connection. */
  private async runConnection(connection: TestConnection, listener: ByteListener): Promise<void> {
    const { transfer } = this;
    const pendingSizes: number[] = [];
    let lastWrite = Promise.resolve();

    for (;;) {
      const depth = this.canPipeline ? transfer.pipelineDepth : 1;
      while (pendingSizes.length < depth && this.hasUnreservedBytes()) {
        const byteCount = this.reservePayload();
        pendingSizes.push(byteCount);
        lastWrite = lastWrite.then(() => transfer.sendRequest(connection, byteCount, listener));
        // A failed write also fails the read below, which may first find the reason, such as a 413.
        lastWrite.catch(() => undefined);
      }

      const byteCount = pendingSizes.shift();
      if (byteCount === undefined) return;
      try {
        const { isReusable } = await transfer.readResponse(connection, byteCount, listener);
        if (isReusable) continue;
        this.canPipeline = false;
      } catch (error) {
        this.recoverOrThrow(convertTransportError(error, this.server.signal), byteCount);
      }
      return;
    }
  }

  /** A proxy with a body limit answers 413 or just resets, so both lead to smaller payloads. */
  private recoverOrThrow(error: unknown, payloadBytes: number): void {
    if (!(error instanceof BackendError)) throw error;
    const { minPayloadBytes } = this.transfer;
    if (error.kind === 'unreachable') {
      this.droppedConnectionCount += 1;
      if (this.droppedConnectionCount > MAX_DROPPED_CONNECTIONS) throw error;
    } else if (error.refusal?.status !== 413 || payloadBytes <= minPayloadBytes) {
      throw error;
    }
    const halvedBytes = Math.max(minPayloadBytes, Math.floor(payloadBytes / 2));
    this.maxPayloadBytes = Math.min(this.maxPayloadBytes, halvedBytes);
  }
}

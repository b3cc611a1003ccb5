import { randomBytes } from 'node:crypto';
import { finished, Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Larger than the windows of gzip, Brotli and HTTP's zstd, so no proxy can find a repetition. */
const RANDOM_POOL_BYTES = 16 * 1024 * 1024;
/** What one download writes in a turn of the event loop, so that it cannot delay other requests. */
const CHUNK_BYTES = 64 * 1024;

/** Every download sends views of this one buffer, so memory does not grow with their number. */
const randomPool = randomBytes(RANDOM_POOL_BYTES);

async function* generateChunks(byteCount: number): AsyncGenerator<Buffer> {
  for (let sentBytes = 0; sentBytes < byteCount; sentBytes += CHUNK_BYTES) {
    const offset = sentBytes % RANDOM_POOL_BYTES;
    yield randomPool.subarray(offset, offset + Math.min(CHUNK_BYTES, byteCount - sentBytes));
    await yieldToEventLoop();
  }
}

export function createPayloadStream(byteCount: number): Readable {
  return Readable.from(generateChunks(byteCount), { objectMode: false });
}

/** Drops the bytes of `stream`, and resolves with their count when it ends or is aborted. */
export function countStreamBytes(stream: Readable): Promise<number> {
  let byteCount = 0;
  stream.on('data', (chunk: Buffer) => (byteCount += chunk.length));
  return new Promise((resolve) => finished(stream, () => resolve(byteCount)));
}

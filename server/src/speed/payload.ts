import { randomBytes } from 'node:crypto';
import { finished, Readable } from 'node:stream';

/** Larger than the windows of gzip, Brotli and HTTP's zstd, so no proxy can find a repetition. */
const RANDOM_POOL_BYTES = 16 * 1024 * 1024;
/** Small enough that a slow reader completes writes within the socket's idle timeout. */
const CHUNK_BYTES = 256 * 1024;

/** Every download sends views of this one buffer, so memory does not grow with their number. */
const randomPool = randomBytes(RANDOM_POOL_BYTES);

function* generateChunks(byteCount: number): Generator<Buffer> {
  for (let sentBytes = 0; sentBytes < byteCount; sentBytes += CHUNK_BYTES) {
    const offset = sentBytes % RANDOM_POOL_BYTES;
    yield randomPool.subarray(offset, offset + Math.min(CHUNK_BYTES, byteCount - sentBytes));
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

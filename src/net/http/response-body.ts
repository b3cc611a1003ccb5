import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import { hasProbeErrorCode } from '../../ports/probe-error';
import type { ByteStream } from '../../ports/stream';
import type { ReceivedHead, ResponseHead } from './response-head';

/** Chunk sizes, extensions and trailers may add this much beyond the body's own limit. */
const MAX_FRAMING_BYTES = 64 * 1024;

/** Puts a new parser into the state that follows the head of a chunked response. */
const CHUNKED_HEAD = 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n';

export const BODY_ENDS = [
  'complete',
  'size-limit',
  'time-limit',
  'interrupted',
  'malformed',
] as const;

export type BodyEnd = (typeof BODY_ENDS)[number];

export interface ResponseBody {
  /** Without transfer coding. At most `maxBodyBytes` long. */
  body: Uint8Array;
  bodyEnd: BodyEnd;
}

/** Receives wire bytes, passes on the body's bytes, and returns how the body ended, if it has. */
type BodyDecoder = (bytes: Uint8Array) => 'complete' | 'malformed' | null;

function createChunkedDecoder(onData: (bytes: Uint8Array) => void): BodyDecoder {
  let isComplete = false;
  const parser = new HTTPParser(HTTPParser.RESPONSE);
  parser[HTTPParser.kOnBody] = (chunk, offset, length) => {
    if (!isComplete) onData(chunk.subarray(offset, offset + length));
  };
  parser[HTTPParser.kOnMessageComplete] = () => {
    isComplete = true;
  };
  parser.execute(Buffer.from(CHUNKED_HEAD));
  return (bytes) => {
    const consumedCount = parser.execute(Buffer.from(bytes));
    if (isComplete) return 'complete';
    return typeof consumedCount === 'number' ? null : 'malformed';
  };
}

function createSizedDecoder(length: number, onData: (bytes: Uint8Array) => void): BodyDecoder {
  let remainingCount = length;
  return (bytes) => {
    onData(bytes.subarray(0, remainingCount));
    remainingCount -= bytes.length;
    return remainingCount <= 0 ? 'complete' : null;
  };
}

/** RFC 9112, section 6.3: these responses have no body, whatever their headers say. */
export function hasResponseBody(method: string, { status }: ResponseHead): boolean {
  return method !== 'HEAD' && status >= 200 && status !== 204 && status !== 304;
}

/** Reads the body until it ends or a limit is reached, and returns what arrived either way. */
export async function readResponseBody(
  stream: Pick<ByteStream, 'read'>,
  { head, leftoverBytes }: ReceivedHead,
  maxBodyBytes: number,
): Promise<ResponseBody> {
  const chunks: Uint8Array[] = [];
  let bodyByteCount = 0;
  const appendChunk = (chunk: Uint8Array): void => {
    chunks.push(chunk);
    bodyByteCount += chunk.length;
  };
  const decodeBytes = head.isChunked
    ? createChunkedDecoder(appendChunk)
    : createSizedDecoder(head.contentLength ?? Infinity, appendChunk);

  async function readToEnd(): Promise<BodyEnd> {
    let wireByteCount = 0;
    for (let bytes: Uint8Array | null = leftoverBytes; bytes; bytes = await stream.read()) {
      const end = decodeBytes(bytes);
      wireByteCount += bytes.length;
      if (bodyByteCount > maxBodyBytes) return 'size-limit';
      if (end) return end;
      if (wireByteCount > maxBodyBytes + MAX_FRAMING_BYTES) return 'size-limit';
    }
    return head.isChunked || head.contentLength !== null ? 'interrupted' : 'complete';
  }

  const bodyEnd = await readToEnd().catch((error: unknown): BodyEnd => {
    if (hasProbeErrorCode(error, 'timeout')) return 'time-limit';
    if (hasProbeErrorCode(error, 'connection-reset')) return 'interrupted';
    throw error;
  });
  return { body: Buffer.concat(chunks).subarray(0, maxBodyBytes), bodyEnd };
}

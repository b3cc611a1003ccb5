import { Buffer } from 'buffer';
import { HTTPParser, type OnHeadersCompleteParser } from 'http-parser-js';
import type { ByteStream } from '../../ports/stream';
import { getHeader, getHeaderValues, type HttpHeader } from './headers';
import { HttpError } from './http-error';

/** Covers the status line, the headers and any interim responses. Servers allow 8 to 64 KiB. */
export const MAX_HEAD_BYTES = 64 * 1024;

/** Makes http-parser-js stop after the head and return the number of bytes that it consumed. */
const STOP_AFTER_HEAD = 2;
const SWITCHING_PROTOCOLS_STATUS = 101;

// The default, "ascii", drops the high bit, which would turn the byte 0x8a into a line feed.
HTTPParser.encoding = 'latin1';

export interface ResponseHead {
  status: number;
  statusText: string;
  /** Such as "1.1". */
  httpVersion: string;
  /** In the order sent, with duplicates. */
  headers: HttpHeader[];
  /** Null when the body is chunked or ends with the connection. */
  contentLength: number | null;
  isChunked: boolean;
  /** Whether the connection can carry another request once the body has been read. */
  isKeepAlive: boolean;
}

export interface ReceivedHead {
  head: ResponseHead;
  /** Bytes that were read past the head: the start of the body. */
  leftoverBytes: Uint8Array;
}

type ParserInfo = Parameters<OnHeadersCompleteParser>[0];

/** Header bytes have no declared encoding. Most servers that go beyond ASCII send UTF-8. */
function decodeHeaderText(latin1Text: string): string {
  const utf8Text = Buffer.from(latin1Text, 'latin1').toString('utf8');
  return utf8Text.includes('\ufffd') ? latin1Text : utf8Text;
}

function convertParserInfo(info: ParserInfo): ResponseHead {
  const headers = Array.from({ length: info.headers.length / 2 }, (_, index) => ({
    name: info.headers[2 * index] ?? '',
    value: decodeHeaderText(info.headers[2 * index + 1] ?? ''),
  }));
  const transferCodings = getHeaderValues(headers, 'transfer-encoding').join(',');
  const isChunked = transferCodings.split(',').at(-1)?.trim().toLowerCase() === 'chunked';
  const contentLength = isChunked ? null : getHeader(headers, 'content-length');
  return {
    status: info.statusCode,
    statusText: decodeHeaderText(info.statusMessage),
    httpVersion: `${info.versionMajor}.${info.versionMinor}`,
    headers,
    contentLength: contentLength === null ? null : Number(contentLength),
    isChunked,
    isKeepAlive: info.shouldKeepAlive,
  };
}

function isInterimStatus(status: number): boolean {
  return status >= 100 && status < 200 && status !== SWITCHING_PROTOCOLS_STATUS;
}

/** Reads the final response's head, skipping interim ones. The stream's signal bounds the time. */
export async function readResponseHead(stream: Pick<ByteStream, 'read'>): Promise<ReceivedHead> {
  const parsedHeads: ResponseHead[] = [];
  const parser = new HTTPParser(HTTPParser.RESPONSE);
  parser[HTTPParser.kOnHeadersComplete] = (info) => {
    parsedHeads.push(convertParserInfo(info));
    return STOP_AFTER_HEAD;
  };

  async function readBuffer(): Promise<Buffer | null> {
    const bytes = await stream.read();
    return bytes && Buffer.from(bytes);
  }

  let buffer = await readBuffer();
  let headByteCount = 0;
  while (buffer !== null) {
    const consumedCount = parser.execute(buffer);
    const isValid = typeof consumedCount === 'number';
    headByteCount += isValid ? consumedCount : buffer.length;
    if (headByteCount > MAX_HEAD_BYTES) {
      throw new HttpError('head-too-large', `Response head exceeds ${MAX_HEAD_BYTES} bytes`);
    }
    if (!isValid) throw new HttpError('invalid-response', 'Response head is not valid HTTP/1.x');
    const leftoverBytes: Buffer = buffer.slice(consumedCount);
    const head = parsedHeads.pop();
    if (head && !isInterimStatus(head.status)) return { head, leftoverBytes };
    buffer = leftoverBytes.length > 0 ? leftoverBytes : await readBuffer();
  }
  throw new HttpError('connection-closed', `Stream ended after ${headByteCount} bytes of the head`);
}

import {
  DOWNLOAD_PATH,
  PAYLOAD_CONTENT_TYPE,
  RECEIVED_BYTES_HEADER,
  UPLOAD_PATH,
} from '../../wire/speed';
import { BackendError } from '../backend/backend-error';
import { getHeader } from '../http/headers';
import { HttpError } from '../http/http-error';
import type { TestConnection } from './test-server';

export type Direction = 'download' | 'upload';

/** Receives one stream's increments. `ByteCounters` defines the two kinds. */
export interface ByteListener {
  onConfirmed: (byteCount: number) => void;
  onTransferred: (byteCount: number) => void;
}

/** How one payload travels in one direction. */
export interface Transfer {
  minPayloadBytes: number;
  /** Payloads grow until each takes about this long. */
  payloadDurationMs: number;
  /** Requests in flight on a stream. Above one, it does not idle for a round trip between them. */
  pipelineDepth: number;
  sendRequest(connection: TestConnection, byteCount: number, listener: ByteListener): Promise<void>;
  readResponse(
    connection: TestConnection,
    byteCount: number,
    listener: ByteListener,
  ): Promise<{ isReusable: boolean }>;
}

const download: Transfer = {
  minPayloadBytes: 256 * 1024,
  payloadDurationMs: 500,
  pipelineDepth: 2,

  async sendRequest(connection, byteCount) {
    const path = `${DOWNLOAD_PATH}?bytes=${byteCount}`;
    const head = connection.encodeHead('GET', path, { 'Accept-Encoding': 'identity' });
    await connection.stream.write(head);
  },

  async readResponse(connection, byteCount, listener) {
    const { headers, contentLength, isKeepAlive } = await connection.readHead(200);
    const isPayload = getHeader(headers, 'content-type') === PAYLOAD_CONTENT_TYPE;
    if (!isPayload || (contentLength ?? byteCount) < byteCount) {
      throw new BackendError('invalid-response', `Response is not a payload of ${byteCount} bytes`);
    }
    const isComplete = await connection.discardBody(byteCount, (increment) => {
      listener.onConfirmed(increment);
      listener.onTransferred(increment);
    });
    if (!isComplete) throw new HttpError('body-incomplete', 'Stream ended inside a payload');
    // A proxy that compresses or chunks random bytes only lengthens them. The excess is left unread.
    return { isReusable: isKeepAlive && contentLength === byteCount };
  },
};

function encodeUploadHead(connection: TestConnection, byteCount: number): Uint8Array {
  return connection.encodeHead('POST', UPLOAD_PATH, {
    'Content-Type': PAYLOAD_CONTENT_TYPE,
    'Content-Length': String(byteCount),
  });
}

/** Payloads are short, because none of one counts until the server confirms all of it. */
const upload: Transfer = {
  minPayloadBytes: 4 * 1024,
  payloadDurationMs: 200,
  pipelineDepth: 4,

  async sendRequest(connection, byteCount, listener) {
    await connection.stream.write(encodeUploadHead(connection, byteCount));
    await connection.writeRandomBody(byteCount, listener.onTransferred);
  },

  async readResponse(connection, byteCount, listener) {
    const { headers, isKeepAlive } = await connection.readHead(204);
    if (getHeader(headers, RECEIVED_BYTES_HEADER) !== String(byteCount)) {
      throw new BackendError('invalid-response', `Response does not confirm ${byteCount} bytes`);
    }
    // The head arrived too. With the small payloads of a slow link it is up to 4% of the traffic.
    listener.onConfirmed(encodeUploadHead(connection, byteCount).length + byteCount);
    return { isReusable: isKeepAlive };
  },
};

export const TRANSFERS: Record<Direction, Transfer> = { download, upload };

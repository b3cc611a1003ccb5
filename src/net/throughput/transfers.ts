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

export interface ByteCounters {
  /** Payload bytes that the receiving end is known to have. Only these count toward the rate. */
  confirmedBytes: number;
  /** Payload bytes received or handed to a socket, confirmed or not. */
  transferredBytes: number;
}

/** How one payload travels in one direction. */
export interface Transfer {
  minPayloadBytes: number;
  /** Payloads grow until each takes about this long. */
  payloadDurationMs: number;
  /** Requests in flight on a stream. Above one, it does not idle for a round trip between them. */
  pipelineDepth: number;
  sendRequest(connection: TestConnection, byteCount: number, counters: ByteCounters): Promise<void>;
  readResponse(
    connection: TestConnection,
    byteCount: number,
    counters: ByteCounters,
  ): Promise<{ isReusable: boolean }>;
}

const download: Transfer = {
  minPayloadBytes: 256 * 1024,
  payloadDurationMs: 500,
  pipelineDepth: 2,

  sendRequest: (connection, byteCount) =>
    connection.writeHead('GET', `${DOWNLOAD_PATH}?bytes=${byteCount}`, {
      'Accept-Encoding': 'identity',
    }),

  async readResponse(connection, byteCount, counters) {
    const { headers, contentLength, isKeepAlive } = await connection.readHead(200);
    const isPayload = getHeader(headers, 'content-type') === PAYLOAD_CONTENT_TYPE;
    if (!isPayload || (contentLength ?? byteCount) < byteCount) {
      throw new BackendError('invalid-response', `Response is not a payload of ${byteCount} bytes`);
    }
    const isComplete = await connection.discardBody(byteCount, (increment) => {
      counters.confirmedBytes += increment;
      counters.transferredBytes += increment;
    });
    if (!isComplete) throw new HttpError('body-incomplete', 'Stream ended inside a payload');
    // A proxy that compresses or chunks random bytes only lengthens them. The excess is left unread.
    return { isReusable: isKeepAlive && contentLength === byteCount };
  },
};

/** Payloads are short, because none of one counts until the server confirms all of it. */
const upload: Transfer = {
  minPayloadBytes: 8 * 1024,
  payloadDurationMs: 200,
  pipelineDepth: 4,

  async sendRequest(connection, byteCount, counters) {
    await connection.writeHead('POST', UPLOAD_PATH, {
      'Content-Type': PAYLOAD_CONTENT_TYPE,
      'Content-Length': String(byteCount),
    });
    await connection.writeRandomBody(byteCount, (increment) => {
      counters.transferredBytes += increment;
    });
  },

  async readResponse(connection, byteCount, counters) {
    const { headers, isKeepAlive } = await connection.readHead(204);
    if (getHeader(headers, RECEIVED_BYTES_HEADER) !== String(byteCount)) {
      throw new BackendError('invalid-response', `Response does not confirm ${byteCount} bytes`);
    }
    counters.confirmedBytes += byteCount;
    return { isReusable: isKeepAlive };
  },
};

export const TRANSFERS: Record<Direction, Transfer> = { download, upload };

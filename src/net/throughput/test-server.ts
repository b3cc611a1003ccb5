import type { BulkProgress, ByteStream } from '../../ports/stream';
import { LATENCY_PATH } from '../../wire/speed';
import { createStatusError } from '../backend/backend-error';
import { convertTransportError, getBackendUrl, type Backend } from '../backend/client';
import { openHttpConnection } from '../http/connection';
import { fetchHttpText } from '../http/request';
import { encodeRequestHead, type RequestHead } from '../http/request-head';
import { readResponseHead, type ResponseHead } from '../http/response-head';

/** Allows two lost SYNs, which are retransmitted after one and three seconds. */
export const CONNECT_TIMEOUT_MS = 5000;

/** The backend pinned to one address, so that every stream of a test takes the same path. */
export interface TestServer extends Backend {
  ip: string;
}

/** Picks the backend's address, and checks that the backend and not a captive portal answers. */
export async function findTestServer({ probes, apiUrl, signal }: Backend): Promise<TestServer> {
  const response = await fetchHttpText(probes, {
    method: 'GET',
    url: getBackendUrl({ apiUrl }, LATENCY_PATH),
    timeoutMs: CONNECT_TIMEOUT_MS,
    maxBodyBytes: 64 * 1024,
    signal,
  }).catch((error: unknown) => {
    throw convertTransportError(error, signal);
  });
  if (response.status !== 204) throw createStatusError(response, response.text);
  return { probes, apiUrl, signal, ip: response.ip };
}

/** A keep-alive HTTP connection on which requests may be pipelined. */
export class TestConnection {
  readonly stream: ByteStream;
  private readonly server: TestServer;
  /** Bytes that were read past the last response head. */
  private bufferedBytes: Uint8Array = new Uint8Array();

  private constructor(server: TestServer, stream: ByteStream) {
    this.server = server;
    this.stream = stream;
  }

  /** The connection closes when `server.signal` aborts. */
  static async open(server: TestServer): Promise<TestConnection> {
    const { stream } = await openHttpConnection(server.probes, getBackendUrl(server, '/'), {
      ip: server.ip,
      timeoutMs: CONNECT_TIMEOUT_MS,
      signal: server.signal,
    });
    return new TestConnection(server, stream);
  }

  encodeHead(
    method: RequestHead['method'],
    path: string,
    headers?: RequestHead['headers'],
  ): Uint8Array {
    return encodeRequestHead({ method, url: getBackendUrl(this.server, path), headers });
  }

  /** Throws a `BackendError` for any other status. */
  async readHead(expectedStatus: number): Promise<ResponseHead> {
    const { head, leftoverBytes } = await readResponseHead({
      read: async () =>
        this.bufferedBytes.length > 0 ? this.takeBufferedBytes(Infinity) : this.stream.read(),
    });
    this.bufferedBytes = leftoverBytes;
    if (head.status !== expectedStatus) throw createStatusError(head, '');
    return head;
  }

  /** Drops a body natively, reporting each increment. Returns false if the stream ends first. */
  async discardBody(byteCount: number, onBytes: (byteCount: number) => void): Promise<boolean> {
    const bufferedCount = this.takeBufferedBytes(byteCount).length;
    onBytes(bufferedCount);
    const remainingCount = byteCount - bufferedCount;
    if (remainingCount === 0) return true;
    const reportProgress = convertToIncrements(onBytes);
    const progress = await this.stream.discardBytes(remainingCount, reportProgress);
    reportProgress(progress);
    return progress.byteCount === remainingCount;
  }

  /** Writes a natively generated body, reporting each increment that the socket accepts. */
  async writeRandomBody(byteCount: number, onBytes: (byteCount: number) => void): Promise<void> {
    const reportProgress = convertToIncrements(onBytes);
    reportProgress(await this.stream.writeRandomBytes(byteCount, reportProgress));
  }

  private takeBufferedBytes(maxCount: number): Uint8Array {
    const bytes = this.bufferedBytes.subarray(0, maxCount);
    this.bufferedBytes = this.bufferedBytes.subarray(bytes.length);
    return bytes;
  }
}

function convertToIncrements(
  onBytes: (byteCount: number) => void,
): (progress: BulkProgress) => void {
  let reportedCount = 0;
  return ({ byteCount }) => {
    onBytes(byteCount - reportedCount);
    reportedCount = byteCount;
  };
}

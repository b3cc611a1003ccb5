import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import {
  DOWNLOAD_PATH,
  LATENCY_PATH,
  MAX_PAYLOAD_BYTES,
  RECEIVED_BYTES_HEADER,
  UPLOAD_PATH,
} from '../../src/wire/speed';
import { startServerWithoutDatabase } from './backend';
import { getDownloadStatus, uploadBytes } from './requests';

async function downloadPayload(byteCount: number): Promise<ArrayBuffer> {
  const url = await startServerWithoutDatabase();
  return (await fetch(`${url}${DOWNLOAD_PATH}?bytes=${byteCount}`)).arrayBuffer();
}

/** Sends an upload's head with no body, and returns what arrives until the server closes. */
function sendUploadHead(url: string, headerLine: string): Promise<string> {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  socket.write(`POST ${UPLOAD_PATH} HTTP/1.1\r\nHost: localhost\r\n${headerLine}\r\n\r\n`);
  return text(socket);
}

describe('latency', () => {
  it('answers 204, uncacheable', async () => {
    const response = await fetch((await startServerWithoutDatabase()) + LATENCY_PATH);

    expect(response.status).toBe(204);
    expect(response.headers.get('cache-control')).toBe('no-store');
  });
});

describe('download', () => {
  it.each([1, 262_145, 20_000_000])('sends exactly %d bytes', async (byteCount) => {
    expect((await downloadPayload(byteCount)).byteLength).toBe(byteCount);
  });

  it('cannot be compressed', async () => {
    const payload = await downloadPayload(2_000_000);

    expect(gzipSync(payload).length).toBeGreaterThan(payload.byteLength);
  });

  it.each(['', '0', '-1', '1.5', '1e3', 'many', '1&bytes=2', MAX_PAYLOAD_BYTES + 1])(
    'refuses bytes=%s',
    async (byteCount) => {
      expect(await getDownloadStatus(await startServerWithoutDatabase(), byteCount)).toBe(400);
    },
  );
});

describe('upload', () => {
  it.each([0, 1, 5_000_000])('confirms %d bytes', async (byteCount) => {
    const response = await uploadBytes(await startServerWithoutDatabase(), byteCount);

    expect(response.headers.get(RECEIVED_BYTES_HEADER)).toBe(String(byteCount));
  });

  it.each([
    [`Content-Length: ${MAX_PAYLOAD_BYTES + 1}`, 413],
    ['Transfer-Encoding: chunked', 411],
  ])('answers "%s" with %d and closes before the body', async (headerLine, status) => {
    const response = await sendUploadHead(await startServerWithoutDatabase(), headerLine);

    expect(response).toContain(`HTTP/1.1 ${status}`);
  });
});

import { describe, expect, it } from 'vitest';
import { createDesktopPrimitives } from '../../../dev/probe-host/desktop-module';
import { startServerWithoutDatabase } from '../../../server/test/backend';
import { startHttpServer, startProxy } from '../../../server/test/proxy';
import type { StreamPrimitives } from '../http/connect-host';
import { measureThroughput, type ThroughputOptions } from './throughput';
import type { Direction } from './transfers';

const MAX_BYTES = 20_000_000;
const DIRECTIONS: Direction[] = ['download', 'upload'];

const primitives = createDesktopPrimitives();

function measure(
  apiUrl: string,
  direction: Direction,
  options: Partial<ThroughputOptions> = {},
  probes: StreamPrimitives = primitives,
) {
  return measureThroughput(
    { probes, apiUrl, ip: '127.0.0.1' },
    { direction, minDurationMs: 20_000, maxDurationMs: 20_000, maxBytes: MAX_BYTES, ...options },
  );
}

describe.each(DIRECTIONS)('the %s', (direction) => {
  it('ends within maxBytes', async () => {
    const measurement = await measure(await startServerWithoutDatabase(), direction);

    expect(measurement.confirmedBytes).toBeGreaterThan(0);
    expect(measurement.transferredBytes).toBeLessThanOrEqual(MAX_BYTES);
  });

  it("does not count a captive portal's 200", async () => {
    const url = await startHttpServer((_request, response) => response.end('<h1>Sign in</h1>'));

    await expect(measure(url, direction)).rejects.toMatchObject({ kind: 'invalid-response' });
  });

  it('fails when the server accepts and never answers', async () => {
    const url = await startHttpServer((request) => request.resume());

    await expect(measure(url, direction, { maxDurationMs: 200 })).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });

  it('gives up on a server that resets every connection', async () => {
    const url = await startHttpServer((request) => request.socket.destroy());

    await expect(measure(url, direction)).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

it('keeps the bulk of a download out of JavaScript', async () => {
  let readByteCount = 0;
  const openStream: StreamPrimitives['openStream'] = async (request) => {
    const stream = await primitives.openStream(request);
    async function read() {
      const bytes = await stream.read();
      readByteCount += bytes?.length ?? 0;
      return bytes;
    }
    return { ...stream, read };
  };

  const { confirmedBytes } = await measure(
    await startServerWithoutDatabase(),
    'download',
    { maxBytes: 200_000_000 },
    { ...primitives, openStream },
  );

  expect(readByteCount).toBeLessThan(confirmedBytes / 10);
});

describe('through a proxy', () => {
  it('shrinks uploads after a 413, and does not count the refused bytes', async () => {
    const url = await startProxy(await startServerWithoutDatabase(), { maxBodyBytes: 100_000 });

    const { confirmedBytes, transferredBytes } = await measure(url, 'upload');

    expect(confirmedBytes).toBeGreaterThan(MAX_BYTES / 2);
    expect(confirmedBytes).toBeLessThan(transferredBytes);
  });

  it('fails when every upload gets a 413', async () => {
    const url = await startProxy(await startServerWithoutDatabase(), { maxBodyBytes: 0 });

    await expect(measure(url, 'upload')).rejects.toMatchObject({ refusal: { status: 413 } });
  });

  it('does not count an upload that is accepted without a confirmation', async () => {
    const url = await startHttpServer((_request, response) => response.writeHead(204).end());

    await expect(measure(url, 'upload')).rejects.toMatchObject({ kind: 'invalid-response' });
  });

  it('measures a download that the proxy compresses', async () => {
    const url = await startProxy(await startServerWithoutDatabase(), { compresses: true });

    expect((await measure(url, 'download')).confirmedBytes).toBeGreaterThan(MAX_BYTES / 4);
  });
});

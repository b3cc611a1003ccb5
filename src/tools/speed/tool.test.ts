import { describe, expect, it } from 'vitest';
import { createDesktopPrimitives } from '../../../dev/probe-host/desktop-module';
import { startServerWithoutDatabase, startTestBackend } from '../../../server/test/backend';
import { startHttpServer, startProxy } from '../../../server/test/proxy';
import { getDownloadStatus } from '../../../server/test/requests';
import { CELLULAR_NETWORK, WIFI_NETWORK } from '../../../test/support/network';
import { runTool } from '../../../test/support/run-tool';
import { speedTool } from './tool';

const primitives = createDesktopPrimitives();

function runSpeedTest(apiUrl: string | null, network = CELLULAR_NETWORK) {
  return runTool(speedTool, {}, primitives, { apiUrl, network });
}

describe('the speed test', () => {
  it.each([
    ['Wi-Fi', WIFI_NETWORK, 500_000_000],
    ['mobile data', CELLULAR_NETWORK, 100_000_000],
  ])('finishes within the data limit on %s', async (_name, network, maxBytes) => {
    const { status, result } = await runSpeedTest(await startServerWithoutDatabase(), network);

    expect(status).toBe('success');
    expect(result?.dataUsedBytes).toBeGreaterThan(0);
    expect(result?.dataUsedBytes).toBeLessThan(maxBytes);
  });

  it('asks first only on mobile data', () => {
    expect(speedTool.getConfirmation?.(null, CELLULAR_NETWORK)?.message).toContain('100 MB');
    expect(speedTool.getConfirmation?.(null, WIFI_NETWORK)).toBeNull();
  });

  it('explains a budget that was used up through another replica', async () => {
    const backend = await startTestBackend({
      environment: { SPEED_MEGABYTES_PER_HOUR: '1' },
      dependencies: { now: () => Date.parse('2027-01-08T10:48:00Z') },
    });
    await getDownloadStatus((await backend.startReplica()).url, 1_000_000);

    const { status, failure } = await runSpeedTest(backend.url);

    expect(status).toBe('failed');
    expect(failure?.message).toBe('Too many requests from your network');
    expect(failure?.advice).toContain('Try again in 12 minutes');
  });

  it('keeps the download and gives no upload figure when a proxy answers 413', async () => {
    const url = await startProxy(await startServerWithoutDatabase(), { maxBodyBytes: 0 });

    const { result, failure } = await runSpeedTest(url);

    expect(failure?.message).toBe('The upload was refused');
    expect(result).toMatchObject({ downloadMbps: expect.any(Number), uploadMbps: null });
  });

  it.each<[string, () => Promise<string | null>]>([
    ['the build has no server', async () => null],
    ['the connection is reset', () => startHttpServer((request) => request.socket.destroy())],
    [
      'a gateway answers 502',
      () => startHttpServer((_, response) => response.writeHead(502).end()),
    ],
    [
      'a captive portal redirects',
      () => startHttpServer((_, response) => response.writeHead(302).end()),
    ],
  ])('reads "Test server unreachable" when %s', async (_name, startServer) => {
    const { status, failure } = await runSpeedTest(await startServer());

    expect(status).toBe('failed');
    expect(failure?.message).toBe('Test server unreachable');
  });
});

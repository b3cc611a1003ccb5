import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { ECHO_PATH } from '../../src/wire/echo';
import { startBackend, startServerWithoutDatabase, type TestBackend } from './backend';
import { getDownloadStatus, uploadBytes } from './requests';

const DEGRADED_STATUSES = { echo: 200, download: 200, upload: 204, health: 200, database: 503 };

async function getStatus(url: string): Promise<number> {
  const response = await fetch(url);
  await response.text();
  return response.status;
}

async function getStatuses(url: string): Promise<typeof DEGRADED_STATUSES> {
  return {
    echo: await getStatus(url + ECHO_PATH),
    download: await getDownloadStatus(url, 1000),
    upload: (await uploadBytes(url, 1000)).status,
    health: await getStatus(`${url}/health`),
    database: await getStatus(`${url}/health/database`),
  };
}

async function waitForRecovery(url: string): Promise<void> {
  await expect.poll(() => getStatus(`${url}/health/database`), { timeout: 20_000 }).toBe(200);
}

describe('without a usable database', () => {
  it('serves echo and speed when DATABASE_URL is unset', async () => {
    expect(await getStatuses(await startServerWithoutDatabase())).toEqual(DEGRADED_STATUSES);
  });

  it('serves echo and speed when the database accepts and never answers', async () => {
    const silentServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
    onTestFinished(() => void silentServer.close());
    await once(silentServer, 'listening');
    const { port } = silentServer.address() as AddressInfo;

    const url = await startServerWithoutDatabase({
      DATABASE_URL: `postgresql://test@127.0.0.1:${port}/test`,
    });

    expect(await getStatuses(url)).toEqual(DEGRADED_STATUSES);
  });
});

describe('during a database outage', () => {
  let backend: TestBackend;
  beforeAll(async () => {
    backend = await startBackend({ environment: { SPEED_MEGABYTES_PER_HOUR: '1' } });
  });
  afterEach(() => backend.database.setAvailable(true));
  afterAll(() => backend.close());

  it('a running replica serves echo and speed, and recovers afterwards', async () => {
    await backend.database.setAvailable(false);
    expect(await getStatuses(backend.url)).toEqual(DEGRADED_STATUSES);

    await backend.database.setAvailable(true);
    await waitForRecovery(backend.url);
  });

  it('a replica starts, and enforces budgets afterwards', async () => {
    await backend.database.setAvailable(false);
    const { url } = await backend.startReplica();

    await backend.database.setAvailable(true);
    await waitForRecovery(url);

    expect(await getDownloadStatus(url, 600_000)).toBe(200);
    expect(await getDownloadStatus(url, 600_000)).toBe(429);
  });
});

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DOWNLOAD_PATH } from '../../src/wire/speed';
import { HOUR_MS } from '../src/budgets/budgets';
import { startBackend, type TestBackend } from './backend';
import { getDownloadStatus, uploadBytes } from './requests';

const BUDGET_BYTES = 1_000_000;

let nowMs = Date.parse('2027-01-08T10:45:00Z');
let backend: TestBackend;
let secondUrl: string;

beforeAll(async () => {
  backend = await startBackend({
    environment: { SPEED_MEGABYTES_PER_HOUR: '1', TRUSTED_PROXIES: '127.0.0.1' },
    dependencies: { now: () => nowMs },
  });
  secondUrl = (await backend.startReplica()).url;
});
beforeEach(() => {
  nowMs += HOUR_MS;
});
afterAll(() => backend.close());

describe('the speed budget', () => {
  it('answers 429 with the time left in the window', async () => {
    await getDownloadStatus(backend.url, BUDGET_BYTES);

    const response = await fetch(`${backend.url}${DOWNLOAD_PATH}?bytes=1`);

    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toBe('900');
    expect(await response.json()).toMatchObject({ code: 'budget-exceeded' });
  });

  it('admits exactly its limit from concurrent requests to two replicas', async () => {
    const statuses = await Promise.all(
      Array.from({ length: 40 }, (_, index) =>
        getDownloadStatus(index % 2 === 0 ? backend.url : secondUrl, BUDGET_BYTES / 10),
      ),
    );

    expect(statuses.filter((status) => status === 200)).toHaveLength(10);
    expect(statuses.filter((status) => status === 429)).toHaveLength(30);
  });

  it('counts uploads and downloads together', async () => {
    await uploadBytes(backend.url, 600_000);

    expect(await getDownloadStatus(backend.url, 600_000)).toBe(429);
  });

  it('refuses an upload once it is used up', async () => {
    await getDownloadStatus(backend.url, BUDGET_BYTES);

    expect((await uploadBytes(backend.url, 1000)).status).toBe(429);
  });

  it('does not charge for a refused request', async () => {
    await getDownloadStatus(backend.url, 600_000);
    await getDownloadStatus(backend.url, 600_000);

    expect(await getDownloadStatus(backend.url, 400_000)).toBe(200);
  });

  it('starts again in the next window', async () => {
    await getDownloadStatus(backend.url, BUDGET_BYTES);
    nowMs += HOUR_MS;

    expect(await getDownloadStatus(backend.url, BUDGET_BYTES)).toBe(200);
  });

  it.each([
    ['203.0.113.7', '203.0.113.8', 200],
    ['203.0.113.7', '::ffff:203.0.113.7', 429],
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ])('once %s has used it up, answers %s with %d', async (firstIp, secondIp, status) => {
    await getDownloadStatus(backend.url, BUDGET_BYTES, firstIp);

    expect(await getDownloadStatus(backend.url, 1, secondIp)).toBe(status);
  });

  it('gives one caller a different hash in each window', async () => {
    await backend.database.query('TRUNCATE budget_usage');
    await getDownloadStatus(backend.url, 1);
    nowMs += HOUR_MS;
    await getDownloadStatus(backend.url, 1);

    expect(
      await backend.database.query('SELECT DISTINCT caller_hash FROM budget_usage'),
    ).toHaveLength(2);
  });

  it('deletes expired hashes and their keys', async () => {
    await getDownloadStatus(backend.url, 1);
    nowMs += HOUR_MS;

    await backend.startReplica();

    expect(await backend.database.query('TABLE budget_usage')).toEqual([]);
    expect(await backend.database.query('TABLE budget_keys')).toEqual([]);
  });
});

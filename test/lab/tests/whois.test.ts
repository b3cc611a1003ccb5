import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { ADDRESSES, runProbe, startBackend, startLab, type Lab, type RunningBackend } from '..';
import { createTestDatabase, type TestDatabase } from '../../../dev/database/test-database';
import type { WhoisResult } from '../../../src/tools/whois/result';
import { describeRegistry, REGISTRY_ENVIRONMENT } from '../topology/registry';

let lab: Lab;
let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
  lab = await startLab({ parts: ['dns', 'backend'], extraHosts: [describeRegistry()] });
});

afterAll(async () => {
  await lab.stop();
  await database.drop();
});

function startWhoisBackend(overrides: Record<string, string> = {}) {
  return startBackend(lab, { DATABASE_URL: database.url, ...REGISTRY_ENVIRONMENT, ...overrides });
}

async function runWhois(backend: RunningBackend, target: string) {
  const env = { API_URL: backend.url };
  return (await runProbe<WhoisResult>(lab, 'whois', target, {}, { env })).entry;
}

describe('with a trusted registry', () => {
  let backend: RunningBackend;
  beforeAll(async () => {
    backend = await startWhoisBackend();
  });
  afterAll(() => backend.process.stop());

  test("reads a URL's domain over RDAP, with the owner from its registrar", async () => {
    const entry = await runWhois(backend, 'https://www.example.com/page');

    expect(entry.resultSummary).toMatch(/^example\.com is registered, expires in \d+ days$/);
    expect(entry.resultJson.answer).toMatchObject({
      record: { registrar: 'Example Registrar, Inc.', owner: 'Example Ltd' },
    });
  });

  test('uses port 43 for a TLD without RDAP', async () => {
    expect((await runWhois(backend, 'example.org')).resultJson.answer).toMatchObject({
      record: { expiresOn: '2032-02-03' },
      replies: [{ protocol: 'whois', server: 'whois.example.net' }],
    });
  });

  test('names the owner of an address', async () => {
    const entry = await runWhois(backend, ADDRESSES.web.ipv4);

    expect(entry.resultSummary).toBe(`${ADDRESSES.web.ipv4} belongs to Example Transit B.V.`);
  });

  test("fails on the registry's rate limit", async () => {
    expect(await runWhois(backend, 'example.net')).toMatchObject({
      status: 'failed',
      resultSummary: 'Rate limited by the registry',
    });
  });
});

test.each([
  ['an untrusted certificate', { NODE_EXTRA_CA_CERTS: '' }],
  ['a certificate for another name', { RDAP_BOOTSTRAP_URL: 'https://whois.example.net/' }],
])('refuses an RDAP server with %s', async (_fault, overrides) => {
  const backend = await startWhoisBackend(overrides);
  onTestFinished(async () => void (await backend.process.stop()));
  await database.query('DELETE FROM whois_cache');

  expect(await runWhois(backend, 'example.com')).toMatchObject({
    status: 'failed',
    resultSummary: 'Registry unreachable',
  });
});

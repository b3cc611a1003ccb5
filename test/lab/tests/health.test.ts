import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ADDRESSES, runProbe, startBackend, startLab, type Lab, type RunningBackend } from '..';
import { createTestDatabase, type TestDatabase } from '../../../dev/database/test-database';
import type { HealthResult } from '../../../src/tools/health/result';
import { describeRegistry, REGISTRY_ENVIRONMENT } from '../topology/registry';

let lab: Lab;
let database: TestDatabase;
let backend: RunningBackend;

beforeAll(async () => {
  database = await createTestDatabase();
  lab = await startLab({ parts: ['dns', 'web', 'backend'], extraHosts: [describeRegistry()] });
  backend = await startBackend(lab, { DATABASE_URL: database.url, ...REGISTRY_ENVIRONMENT });
});

afterAll(async () => {
  await lab.stop();
  await database.drop();
});

async function checkServer(host: string) {
  const env = { API_URL: backend.url };
  return (await runProbe<HealthResult>(lab, 'health', host, {}, { env })).entry;
}

describe('the server check', () => {
  it('passes every step for a healthy server behind an alias', async () => {
    const { resultSummary, resultJson } = await checkServer('www.example.com');
    expect(resultSummary).toBe('Healthy on both addresses');
    expect(resultJson.findings.map(({ topic }) => topic).join(' ')).toBe(
      'dns connection connection tls tls http http whois',
    );
  });

  it('finds an expired certificate that only the IPv6 address serves', async () => {
    const { resultSummary, resultJson } = await checkServer('expired-ipv6.example.com');
    expect(resultSummary).toBe('Certificate: expired 10 days ago, on IPv6 only');
    expect(resultJson.findings[0]).toMatchObject({
      topic: 'tls',
      tone: 'bad',
      ip: ADDRESSES.web.ipv6,
    });
  });

  it('does not blame the server when the phone has no IPv6 route', async () => {
    await lab.execChecked('phone', 'ip -6 route delete default');
    const { findings } = (await checkServer('example.com')).resultJson;
    expect(findings.filter(({ tone }) => tone !== 'good')).toMatchObject([
      { ip: ADDRESSES.web.ipv6, isUnchecked: true },
    ]);
  });
});

import { expect, test } from 'vitest';
import { HOUR_MS } from '../src/budgets/budgets';
import { createRdapDomain } from './registry-samples';
import { setUpWhoisFixture } from './whois-backend';

const RDAP_URL = 'rdap.example/domain/example.com';
const START_MS = Date.parse('2090-01-01T10:17:23Z');

const fixture = setUpWhoisFixture();

function countRequests(url: string): number {
  return fixture.registry.requests.filter((request) => request === url).length;
}

test('a hundred requests to two replicas reach the registry at most once a replica', async () => {
  fixture.registry.httpAnswers.set(RDAP_URL, createRdapDomain('example.com'));
  const replicas = [await fixture.startReplica(), await fixture.startReplica()];

  const responses = await Promise.all(
    Array.from({ length: 100 }, (_, index) => replicas[index % 2]!.lookUpQuery('example.com')),
  );

  expect(responses.filter(({ outcome }) => outcome === 'registered')).toHaveLength(100);
  expect(countRequests(RDAP_URL)).toBeLessThanOrEqual(2);
});

test('a second replica answers from the cache that the first filled', async () => {
  fixture.registry.httpAnswers.set(RDAP_URL, createRdapDomain('example.com'));
  const expected = await (await fixture.startReplica()).lookUpQuery('example.com');

  expect(await (await fixture.startReplica()).lookUpQuery('www.example.com')).toEqual(expected);
  expect(countRequests(RDAP_URL)).toBe(1);
});

test('the bootstrap is fetched at first use, and shared by replicas', async () => {
  const [first, second] = [await fixture.startReplica(), await fixture.startReplica()];
  expect(fixture.registry.requests).toEqual([]);

  await first.lookUpQuery('example.com');
  await second.lookUpQuery('example.co.uk');

  expect(countRequests('bootstrap.example/dns.json')).toBe(1);
});

test('a record is fetched again after two hours', async () => {
  fixture.registry.httpAnswers.set(RDAP_URL, createRdapDomain('example.com'));
  let nowMs = START_MS;
  const replica = await fixture.startReplica({ dependencies: { now: () => nowMs } });
  await replica.lookUpQuery('example.com');

  nowMs += 2 * HOUR_MS;
  await replica.lookUpQuery('example.com');

  expect(countRequests(RDAP_URL)).toBe(2);
});

test('"not registered" is cached for at most ten minutes', async () => {
  let nowMs = START_MS;
  const replica = await fixture.startReplica({ dependencies: { now: () => nowMs } });
  await replica.lookUpQuery('example.com');
  fixture.registry.httpAnswers.set(RDAP_URL, createRdapDomain('example.com'));

  expect(await replica.lookUpQuery('example.com')).toMatchObject({ outcome: 'not-registered' });
  nowMs += HOUR_MS / 6;
  expect(await replica.lookUpQuery('example.com')).toMatchObject({ outcome: 'registered' });
});

test.each([
  [429, 'rate-limited'],
  [503, 'unreachable'],
])('status %i (%s) is not cached', async (status, outcome) => {
  const replica = await fixture.startReplica();
  fixture.registry.httpAnswers.set(RDAP_URL, (response) => response.writeHead(status).end());
  expect(await replica.lookUpQuery('example.com')).toMatchObject({ outcome });

  fixture.registry.httpAnswers.set(RDAP_URL, createRdapDomain('example.com'));

  expect(await replica.lookUpQuery('example.com')).toMatchObject({ outcome: 'registered' });
});

test('two replicas share one lookup budget', async () => {
  const options = {
    environment: { WHOIS_LOOKUPS_PER_HOUR: '1' },
    dependencies: { now: () => START_MS },
  };
  const [first, second] = [
    await fixture.startReplica(options),
    await fixture.startReplica(options),
  ];

  expect((await first.postQuery('example.com')).status).toBe(200);
  expect((await second.postQuery('example.com')).status).toBe(429);
});

test('the log never names the domain, even when its lookup fails', async () => {
  fixture.registry.network.resolveHost = () => Promise.reject(new Error('No whois.example.com'));
  const replica = await fixture.startReplica();

  await replica.lookUpQuery('example.com');

  expect(fixture.backend.logLines.join()).toContain('Registry request failed');
  expect(fixture.backend.logLines.join()).not.toContain('example.com');
});

test('the tables hold neither the caller, the full name nor the time of the request', async () => {
  fixture.registry.httpAnswers.set(RDAP_URL, createRdapDomain('example.com'));
  const replica = await fixture.startReplica({ dependencies: { now: () => START_MS } });

  await replica.lookUpQuery('intranet.example.com');

  const tables = await fixture.backend.dumpTables();
  expect(tables).toContain('answer:example.com');
  expect(tables).not.toMatch(/127\.0\.0\.1|intranet|:17:23/);
});

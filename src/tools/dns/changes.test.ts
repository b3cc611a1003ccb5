import { expect, test } from 'vitest';
import type { EndedRun } from '../../runs/tool';
import { compareRuns } from './changes';
import { createUnansweredQueryResult } from './query-result';
import type { QueryType } from './query-types';
import type { DnsResult, QueryResult } from './result';

function createQuery(
  type: QueryType,
  values: string[],
  { name = 'example.com', ttl = 300 } = {},
): QueryResult {
  const records = values.map((value) => ({ name, type, ttl, value, host: null }));
  return { ...createUnansweredQueryResult(type), outcome: 'answered', status: 'NOERROR', records };
}

function createRun(queries: QueryResult[], serverLabel = 'System default'): EndedRun<DnsResult> {
  const types = queries.map((query) => query.type);
  return {
    result: { name: 'example.com', types, serverLabel, queries },
    status: 'success',
    startedAt: new Date(0),
  };
}

const ADDRESS_QUERY = createQuery('A', ['192.0.2.1']);
const MAIL_QUERY = createQuery('MX', ['10 a.example.com', '20 b.example.com']);

test('lists added and removed records', () => {
  expect(
    compareRuns(createRun([ADDRESS_QUERY]), createRun([createQuery('A', ['192.0.2.2'])])),
  ).toEqual([
    { kind: 'added', text: 'Added: A 192.0.2.2' },
    { kind: 'removed', text: 'Removed: A 192.0.2.1' },
  ]);
});

test.each([
  ['TTL countdown', createQuery('MX', ['10 a.example.com', '20 b.example.com'], { ttl: 17 })],
  ['record order', createQuery('MX', ['20 b.example.com', '10 a.example.com'])],
  [
    'the case of names',
    createQuery('MX', ['10 A.Example.com', '20 b.example.COM'], { name: 'EXAMPLE.com' }),
  ],
])('ignores %s', (_description, query) => {
  expect(compareRuns(createRun([MAIL_QUERY]), createRun([query]))).toEqual([]);
});

test('the case of TXT data is a change', () => {
  const changes = compareRuns(
    createRun([createQuery('TXT', ['p=abc'])]),
    createRun([createQuery('TXT', ['p=ABC'])]),
  );
  expect(changes?.map(({ kind }) => kind)).toEqual(['added', 'removed']);
});

test.each([
  ['was not asked', []],
  ['timed out', [createUnansweredQueryResult('MX')]],
  ['had omitted records', [{ ...createQuery('MX', []), omittedRecordCount: 2 }]],
])('claims no removal for a type that %s', (_description, mailQueries) => {
  expect(
    compareRuns(createRun([ADDRESS_QUERY, MAIL_QUERY]), createRun([ADDRESS_QUERY, ...mailQueries])),
  ).toEqual([]);
});

test('runs with no type in common are not comparable', () => {
  expect(compareRuns(createRun([ADDRESS_QUERY]), createRun([MAIL_QUERY]))).toBeNull();
});

test('a stopped run is not comparable', () => {
  expect(
    compareRuns(createRun([ADDRESS_QUERY]), {
      ...createRun([createQuery('A', [])]),
      status: 'cancelled',
    }),
  ).toBeNull();
});

test('says when different answers came from different servers', () => {
  const changes = compareRuns(
    createRun([ADDRESS_QUERY]),
    createRun([createQuery('A', [])], '192.0.2.53'),
  );
  expect(changes?.[0]).toEqual({
    kind: 'changed',
    text: 'DNS server: 192.0.2.53, last time System default',
  });
});

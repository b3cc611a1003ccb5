import { describe, expect, test } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedConnection } from '../../../test/canned/network';
import { runTool } from '../../../test/support/run-tool';
import type { DomainRecord, WhoisAnswer } from '../../wire/whois';
import { compareWhoisRuns } from './changes';
import { formatWhoisText, summarizeWhois } from './report';
import { explainStatuses } from './statuses';
import { whoisTool } from './tool';

const BACKEND_IP = '198.51.100.10';
const NOT_REGISTERED: WhoisAnswer = {
  outcome: 'not-registered',
  subject: 'example.com',
  replies: [],
};

function createAnswer(overrides: Partial<DomainRecord> = {}): WhoisAnswer {
  return {
    outcome: 'registered',
    subject: 'example.com',
    replies: [{ protocol: 'whois', server: 'whois.example.net', text: 'Domain Name: EXAMPLE.COM' }],
    record: {
      kind: 'domain',
      registrar: 'Example Registrar',
      owner: null,
      isOwnerRedacted: false,
      createdOn: '1995-08-14',
      updatedOn: null,
      expiresOn: '2030-03-11',
      nameServers: ['ns1.example.com'],
      statuses: ['ok'],
      isDnssecSigned: null,
      abuseEmail: null,
      ...overrides,
    },
  };
}

function runWithResponse(body: object, { status = 200, localTime = '2030-03-01T12:00' } = {}) {
  async function onConnection(connection: CannedConnection) {
    await connection.read();
    const text = JSON.stringify(body);
    connection.write(`HTTP/1.1 ${status} \r\nContent-Length: ${text.length}\r\n\r\n${text}`);
  }
  const primitives = createCannedPrimitives({
    hosts: { [BACKEND_IP]: { tcp: { 80: { onConnection } } } },
  });
  return runTool(whoisTool, { target: 'example.com' }, primitives, {
    apiUrl: `http://${BACKEND_IP}`,
    now: () => Date.parse(localTime),
  });
}

describe('run', () => {
  test.each(['2030-03-01T00:01', '2030-03-01T23:59'])(
    'counts calendar days at %s',
    async (localTime) => {
      expect((await runWithResponse(createAnswer(), { localTime })).result).toEqual({
        answer: createAnswer(),
        daysLeft: 10,
      });
    },
  );

  test('"not registered" is a successful run', async () => {
    expect(await runWithResponse(NOT_REGISTERED)).toMatchObject({
      status: 'success',
      result: { answer: NOT_REGISTERED },
    });
  });

  test.each([
    ['rate-limited', 'Rate limited by the registry'],
    ['unreachable', 'Registry unreachable'],
    ['no-registry', 'No registry publishes this record'],
    ['public-suffix', 'This is a domain ending, not a domain'],
  ])('%s is a failure with its own message', async (outcome, message) => {
    expect(await runWithResponse({ outcome, retryAfterSeconds: null })).toMatchObject({
      status: 'failed',
      failure: { message },
    });
  });

  test("the backend's own limit is told apart from the registry's", async () => {
    const entry = await runWithResponse({ code: 'budget-exceeded', message: '' }, { status: 429 });

    expect(entry.failure?.message).toBe('Too many requests from your network');
  });
});

describe('summary', () => {
  test.each([
    [31, 'example.com is registered, expires in 31 days', 'good'],
    [30, 'example.com is registered, expires in 30 days', 'warning'],
    [0, 'example.com is registered, expires today', 'warning'],
    [-1, 'example.com expired 1 day ago', 'bad'],
    [null, 'example.com is registered, with no published expiry date', 'neutral'],
  ])('with %s days left', (daysLeft, text, tone) => {
    expect(summarizeWhois({ answer: createAnswer(), daysLeft })).toEqual({ text, tone });
  });

  test('puts a suspension before the expiry date', () => {
    const answer = createAnswer({ statuses: ['client transfer prohibited', 'server hold'] });

    expect(summarizeWhois({ answer, daysLeft: 200 })).toEqual({
      text: 'example.com is suspended by the registry',
      tone: 'bad',
    });
  });
});

describe('statuses', () => {
  test('the EPP and RDAP spellings share one explanation', () => {
    const statuses = ['clientTransferProhibited', 'client transfer prohibited'];

    expect(explainStatuses(statuses)).toMatchObject([{ title: 'Transfer lock' }]);
  });

  test('an unknown status is kept as written', () => {
    expect(explainStatuses(['VERIFIED'])).toEqual([
      { title: 'VERIFIED', meaning: null, tone: 'neutral' },
    ]);
  });
});

describe('shared text', () => {
  test.each([
    [{ owner: 'Example Ltd' }, 'Owner: Example Ltd'],
    [{ isOwnerRedacted: true }, 'Owner: Redacted'],
    [{}, 'Owner: Not published'],
  ])('for %j has "%s"', (overrides, line) => {
    expect(formatWhoisText({ answer: createAnswer(overrides), daysLeft: 10 })).toContain(line);
  });

  test('ends with the raw text', () => {
    expect(formatWhoisText({ answer: createAnswer(), daysLeft: 10 })).toMatch(
      /\(WHOIS\):\nDomain Name: EXAMPLE\.COM$/,
    );
  });
});

describe('changes', () => {
  function listChanges(before: WhoisAnswer, after: WhoisAnswer) {
    const createRun = (answer: WhoisAnswer) => ({
      result: { answer, daysLeft: null },
      status: 'success' as const,
      startedAt: new Date(0),
    });
    return compareWhoisRuns(createRun(before), createRun(after))?.map(({ text }) => text);
  }

  test('lists replaced name servers', () => {
    expect(listChanges(createAnswer(), createAnswer({ nameServers: ['ns.example.net'] }))).toEqual([
      'Name server added: ns.example.net',
      'Name server removed: ns1.example.com',
    ]);
  });

  test('ignores an owner that only one run could read', () => {
    expect(listChanges(createAnswer({ owner: 'Example Ltd' }), createAnswer())).toEqual([]);
  });

  test('reports a lapsed registration', () => {
    expect(listChanges(createAnswer(), NOT_REGISTERED)).toEqual(['No longer registered']);
  });
});

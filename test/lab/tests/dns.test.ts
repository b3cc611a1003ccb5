import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ADDRESSES, LARGE_TXT_RECORDS, runProbe, SPLIT_KEY_STRINGS, startLab, type Lab } from '..';
import { QUERY_TYPES } from '../../../src/tools/dns/query-types';
import type { DnsResult } from '../../../src/tools/dns/result';
import type { RdnsResult } from '../../../src/tools/rdns/result';

const SYSTEM_RESOLVER = '';

let lab: Lab;

beforeAll(async () => {
  lab = await startLab({ parts: ['dns'] });
});
afterAll(() => lab.stop());

/** The app shows names without the trailing dot, and a TXT record's strings joined and unquoted. */
function convertDigLine(line: string): string {
  const match = /^(\S+)\.\s+(\d+)\s+IN\s+(\S+)\s+(.*)$/.exec(line);
  if (!match) throw new Error(`dig printed no record: line="${line}"`);
  const [, name, ttl, type, data = ''] = match;
  const value =
    type === 'TXT' ? data.slice(1, -1).replaceAll('" "', '') : data.replace(/(\w)\.(?= |$)/g, '$1');
  return [name, ttl, type, value].join(' ');
}

async function listDigAnswers(server: string, questions: string[]): Promise<string[]> {
  const serverArgs = server === SYSTEM_RESOLVER ? [] : [`@${server}`];
  const output = await lab.execChecked('phone', [
    'dig',
    ...serverArgs,
    '+noall',
    '+answer',
    ...questions,
  ]);
  return output.trim().split('\n').map(convertDigLine).sort();
}

async function runLookup(name: string, types: readonly string[], server = SYSTEM_RESOLVER) {
  return (await runProbe<DnsResult>(lab, 'dns', name, { types: types.join(','), server })).entry;
}

function listRecordLines({ queries }: DnsResult): string[] {
  return queries
    .flatMap((query) => query.records)
    .map(({ name, ttl, type, value }) => [name, ttl, type, value].join(' '))
    .sort();
}

describe('DNS lookup', () => {
  test.each([
    { name: 'example.com', server: SYSTEM_RESOLVER },
    { name: 'example.com', server: ADDRESSES.dns.ipv4 },
    { name: 'example.com', server: ADDRESSES.dns.ipv6 },
    { name: 'www.example.com', server: 'ns1.example.com' },
    { name: '_sip._tcp.example.com', server: 'fe80::1%wlan0' },
  ])('every type of $name with server="$server" matches dig', async ({ name, server }) => {
    const { resultJson } = await runLookup(name, QUERY_TYPES, server);
    const expected = await listDigAnswers(
      server,
      QUERY_TYPES.flatMap((type) => [name, type]),
    );
    expect(listRecordLines(resultJson)).toEqual(expected);
  });

  test.each([
    { server: SYSTEM_RESOLVER, answeringIp: ADDRESSES.router.ipv4 },
    { server: ADDRESSES.dns.ipv6, answeringIp: ADDRESSES.dns.ipv6 },
  ])(
    'a TXT set larger than a datagram arrives whole from $answeringIp',
    async ({ server, answeringIp }) => {
      const [query] = (await runLookup('big.example.com', ['TXT'], server)).resultJson.queries;
      expect(query!.server).toBe(answeringIp);
      expect(query!.records.map(({ value }) => value).sort()).toEqual(
        [...LARGE_TXT_RECORDS].sort(),
      );
    },
  );

  test('a key that is split over several strings is joined', async () => {
    const { resultJson } = await runLookup('k1._domainkey.example.com', ['TXT']);
    expect(resultJson.queries[0]!.records).toMatchObject([{ value: SPLIT_KEY_STRINGS.join('') }]);
  });

  test('the search suffix is not applied', async () => {
    const name = 'suffixed.example.com';
    expect(await lab.execChecked('phone', ['getent', 'ahostsv4', name])).toContain(`${name}.lan`);
    expect(await runLookup(name, ['A'])).toMatchObject({
      status: 'failed',
      resultSummary: 'No such name',
    });
  });
});

describe('Reverse DNS', () => {
  test.each([
    { ip: ADDRESSES.mail.ipv4, server: SYSTEM_RESOLVER },
    { ip: ADDRESSES.mail.ipv6, server: ADDRESSES.dns.ipv6 },
  ])('lists the names that dig finds for $ip, each with its verdict', async ({ ip, server }) => {
    const { reverseName, names } = (await runProbe<RdnsResult>(lab, 'rdns', ip, { server })).entry
      .resultJson;
    const recordLines = names.map(({ hostname, ttl }) => `${reverseName} ${ttl} PTR ${hostname}`);
    expect(recordLines.sort()).toEqual(await listDigAnswers(server, ['-x', ip]));
    expect(Object.fromEntries(names.map((name) => [name.hostname, name.forwardCheck]))).toEqual({
      'mail.example.com': 'confirmed',
      'smtp.example.com': 'confirmed',
      'moved.example.com': 'mismatch',
      'deleted.example.com': 'no-address',
    });
  });
});

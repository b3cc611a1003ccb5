import type { Answer, Packet } from '@dnsquery/dns-packet';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import {
  createResolver,
  createZoneResolver,
  encodeReply,
  findInZone,
  RCODES,
} from '../../../test/support/dns';
import { runTool, startTool } from '../../../test/support/run-tool';
import { sleep } from '../../net/abort';
import { MAX_RECORDS_PER_QUERY } from './query-result';
import { formatText, toTable } from './report';
import { dnsTool } from './tool';

const NAME = 'example.com';
const ADDRESS_RECORD: Answer = { type: 'A', name: NAME, ttl: 300, data: '192.0.2.1' };

function runLookup(types: string, getPacket: (name: string, type: string) => Packet | null) {
  return runTool(
    dnsTool,
    { target: NAME, types },
    createCannedPrimitives({
      answerSystemDns: createResolver(getPacket),
      systemDnsServer: '192.168.1.1',
    }),
  );
}

function runZoneLookup(types: string, records: Answer[]) {
  return runLookup(types, (name, type) => findInZone(records, name, type));
}

beforeEach(() => {
  vi.useFakeTimers().setTimerTickMode('nextTimerAsync');
});
afterEach(() => {
  vi.useRealTimers();
});

test('asks the system resolver for six types in parallel, and sends nothing itself', async () => {
  const probes = createCannedPrimitives({ answerSystemDns: createZoneResolver([ADDRESS_RECORD]) });
  await runTool(dnsTool, { target: NAME }, probes);
  expect(probes.calls.map(({ name }) => name)).toEqual(Array(6).fill('querySystemDns'));
  expect(probes.getPeakSocketCount()).toBe(6);
});

test('reports the TTL, status, server and time of a named server', async () => {
  const probes = createCannedPrimitives({
    names: { 'ns.example.net': ['192.0.2.53'] },
    hosts: {
      '192.0.2.53': {
        rttMs: 12,
        udp: { 5353: ({ bytes }) => [encodeReply(bytes, { answers: [ADDRESS_RECORD] })] },
      },
    },
  });
  const { result } = await runTool(
    dnsTool,
    { target: NAME, types: 'A', server: 'ns.example.net:5353' },
    probes,
  );
  expect(formatText(result!).split('\n')).toEqual([
    'Name: example.com',
    'Server: ns.example.net:5353 (192.0.2.53)',
    'Time: 12.0 ms',
    '',
    'example.com\t300\tA\t192.0.2.1',
    '',
    'A: NOERROR · 12.0 ms · UDP · qr',
  ]);
});

test('joins the strings of one TXT record and keeps separate records separate', async () => {
  const { result } = await runZoneLookup('TXT', [
    { type: 'TXT', name: NAME, data: ['p=AAAA', 'BBBB'] },
    { type: 'TXT', name: NAME, data: ['v=spf1 -all'] },
  ]);
  expect(result!.queries[0]!.records.map(({ value }) => value)).toEqual([
    'p=AAAABBBB',
    'v=spf1 -all',
  ]);
});

test('orders mail servers by priority and offers their host names', async () => {
  const { result } = await runZoneLookup('MX', [
    { type: 'MX', name: NAME, data: { preference: 20, exchange: 'backup.example.com' } },
    { type: 'MX', name: NAME, data: { preference: 5, exchange: 'mail.example.com' } },
  ]);
  expect(result!.queries[0]!.records).toMatchObject([
    { value: '5 mail.example.com', host: 'mail.example.com' },
    { value: '20 backup.example.com', host: 'backup.example.com' },
  ]);
});

test('the table lists an alias once, although every answer repeats it', async () => {
  const alias: Answer = { type: 'CNAME', name: NAME, ttl: 60, data: 'cdn.example.net' };
  const { result } = await runLookup('A,CNAME,MX', (_name, type) => ({
    answers: type === 'A' ? [alias, { ...ADDRESS_RECORD, name: 'cdn.example.net' }] : [alias],
  }));
  expect(toTable(result!).rows).toEqual([
    [NAME, 'CNAME', 60, 'cdn.example.net'],
    ['cdn.example.net', 'A', 300, '192.0.2.1'],
  ]);
});

test('no records of the type is a result', async () => {
  expect(await runZoneLookup('MX,TXT', [ADDRESS_RECORD])).toMatchObject({
    status: 'success',
    summary: { text: 'No MX or TXT records for this name' },
  });
});

test('does not claim that a name exists when the system hides the response code', async () => {
  const probes = createCannedPrimitives({ answerSystemDns: createResolver(() => ({})) });
  const { summary } = await runTool(dnsTool, { target: NAME, types: 'A' }, probes);
  expect(summary.text).toBe('No A records, or no such name');
});

test.each<[string, Packet | null]>([
  ['No such name', { flags: RCODES.NXDOMAIN }],
  ['The DNS server could not get an answer', { flags: RCODES.SERVFAIL }],
  ['The DNS server refused to answer', { flags: RCODES.REFUSED }],
  [
    'This server does not look up that name',
    { authorities: [{ type: 'NS', name: 'com', data: 'ns.example.net' }] },
  ],
  ['The DNS server did not answer', null],
])('fails with "%s"', async (message, packet) => {
  expect(await runLookup('A,MX', () => packet)).toMatchObject({
    status: 'failed',
    failure: { message },
  });
});

test('fails when the name of the server does not exist', async () => {
  const entry = await runTool(
    dnsTool,
    { target: NAME, server: 'missing.example' },
    createCannedPrimitives(),
  );
  expect(entry.failure?.message).toBe('The DNS server’s own name was not found');
});

test('a blocked socket is not reported as a silent server', async () => {
  const probes = createCannedPrimitives({ errors: { exchangeDatagrams: 'permission-denied' } });
  const entry = await runTool(dnsTool, { target: NAME, server: '192.0.2.53' }, probes);
  expect(entry.failure?.message).toBe('The system blocked this traffic');
});

test('a type that times out does not hide the other types', async () => {
  const entry = await runLookup('A,AAAA', (_name, type) =>
    type === 'A' ? { answers: [ADDRESS_RECORD] } : null,
  );
  expect(entry).toMatchObject({
    status: 'success',
    summary: { text: '1 record found, but no answer for AAAA', tone: 'warning' },
  });
});

test('names the missing target of an alias', async () => {
  const answers: Answer[] = [{ type: 'CNAME', name: NAME, data: 'gone.example.net' }];
  const { summary } = await runLookup('A,CNAME', (_name, type) => ({
    answers,
    flags: type === 'CNAME' ? 0 : RCODES.NXDOMAIN,
  }));
  expect(summary.text).toBe('An alias for gone.example.net, which does not exist');
});

test('counts the records beyond the limit instead of storing them', async () => {
  const records = Array.from({ length: MAX_RECORDS_PER_QUERY + 5 }, (_, index): Answer => ({
    type: 'TXT',
    name: NAME,
    data: `${index}`,
  }));
  const { summary } = await runZoneLookup('TXT', records);
  expect(summary.text).toBe(`${MAX_RECORDS_PER_QUERY} records found, and 5 that cannot be shown`);
});

test('Stop keeps the answers so far', async () => {
  const answerSystemDns = createResolver((_name, type) =>
    type === 'A' ? { answers: [ADDRESS_RECORD] } : null,
  );
  const run = await startTool(
    dnsTool,
    { target: NAME },
    createCannedPrimitives({ answerSystemDns }),
  );
  await sleep(500);
  run.stop();
  expect(await run.waitForEnd()).toMatchObject({
    status: 'cancelled',
    result: { queries: [{ type: 'A' }] },
  });
});

import { decode, type Answer } from '@dnsquery/dns-packet';
import { describe, expect, test } from 'vitest';
import { encodeResponse } from '../../../test/support/dns';
import { decodeMessage, MAX_RECORD_COUNT } from './message';
import { encodeName, splitName } from './name';
import { encodeQuery, encodeUint16 } from './query';
import { formatRecordData, joinTxtStrings } from './record-data';
import { RECORD_TYPE_CODES } from './record-types';

const { A, HTTPS, OPT, PTR, SRV, TXT } = RECORD_TYPE_CODES;
const HEADER_BYTE_COUNT = 12;

function encodeText(text: string): number[] {
  return [...new TextEncoder().encode(text)];
}

function encodeRecord(
  typeCode: number,
  data: number[],
  { name = encodeName('example.com'), classField = 1, ttl = [0, 0, 0, 60] } = {},
): number[] {
  return [
    ...name,
    ...encodeUint16(typeCode),
    ...encodeUint16(classField),
    ...ttl,
    ...encodeUint16(data.length),
    ...data,
  ];
}

function decodeRecords(...records: number[][]) {
  const header = [0, 0x8400, 0, records.length, 0, 0].flatMap(encodeUint16);
  return decodeMessage(Uint8Array.from([...header, ...records.flat()]))!;
}

const VALID_RECORD = encodeRecord(A, [192, 0, 2, 1]);

describe('record data', () => {
  test.each<[Omit<Answer, 'name'>, string]>([
    [{ type: 'A', data: '192.0.2.1' }, '192.0.2.1'],
    [{ type: 'AAAA', data: '2001:db8:0:1:0:0:0:1' }, '2001:db8:0:1::1'],
    [{ type: 'AAAA', data: '::ffff:c000:201' }, '::ffff:192.0.2.1'],
    [{ type: 'MX', data: { preference: 0, exchange: '.' } }, '0 .'],
    [
      { type: 'SRV', data: { priority: 1, weight: 2, port: 5060, target: 'sip.example.com' } },
      '1 2 5060 sip.example.com.',
    ],
    [{ type: 'TXT', data: ['say "hi"', 'é'] }, '"say \\"hi\\"" "\\195\\169"'],
    [
      { type: 'CAA', data: { flags: 128, tag: 'issue', value: 'ca.example' } },
      '128 issue "ca.example"',
    ],
    [
      {
        type: 'SOA',
        data: { mname: 'ns.example', rname: 'admin.example', serial: 0xffffffff, minimum: 5 },
      },
      'ns.example. admin.example. 4294967295 0 0 0 5',
    ],
    [
      {
        type: 'DS',
        data: { keyTag: 7, algorithm: 13, digestType: 2, digest: Uint8Array.of(0xab, 1) },
      },
      '7 13 2 AB01',
    ],
  ])('formats %j as zone file text', (record, expected) => {
    const bytes = encodeResponse({ answers: [{ name: 'example.com', ...record } as Answer] });
    expect(decodeMessage(bytes)!.answers.map((answer) => formatRecordData(answer))).toEqual([
      expected,
    ]);
  });

  test('formats the parameters of an HTTPS record', () => {
    const parameters = [
      [0, 0, 0, 2, 0, 1],
      [0, 1, 0, 6, 2, ...encodeText('h3'), 2, ...encodeText('h2')],
      [0, 2, 0, 0],
      [0, 3, 0, 2, 0x20, 0xfb],
      [0, 4, 0, 8, 192, 0, 2, 1, 192, 0, 2, 2],
      [2, 155, 0, 2, ...encodeText('hi')],
    ];
    const { answers } = decodeRecords(encodeRecord(HTTPS, [0, 1, 0, ...parameters.flat()]));
    expect(formatRecordData(answers[0]!)).toBe(
      '1 . mandatory=alpn alpn="h3,h2" no-default-alpn port=8443 ipv4hint=192.0.2.1,192.0.2.2 key667="hi"',
    );
  });

  test('formats an unknown type in the generic form', () => {
    const { answers } = decodeRecords(encodeRecord(65280, [0x0a, 0xff]));
    expect(formatRecordData(answers[0]!)).toBe('\\# 2 0AFF');
  });

  test('joins TXT strings that split a character', () => {
    expect(joinTxtStrings([Uint8Array.of(0x61, 0xc3), Uint8Array.of(0xa9)])).toBe('aé');
  });

  test('escapes control characters in joined TXT strings', () => {
    expect(joinTxtStrings([Uint8Array.from(encodeText('a\n\u001b[2J'))])).toBe('a\\010\\027[2J');
  });
});

describe('malformed input', () => {
  test.each([
    ['a short address', encodeRecord(A, [192, 0])],
    ['a long address', encodeRecord(A, [192, 0, 2, 9, 9])],
    ['a TXT string longer than its record', encodeRecord(TXT, [9, 0x61])],
    ['a name that runs into the next record', encodeRecord(PTR, [1, 0x61])],
    ['an SRV record with no target', encodeRecord(SRV, [0, 0, 0, 0, 0, 80])],
    ['a pointer past the end of the message', encodeRecord(PTR, [0xff, 0xff])],
    [
      'an owner name that points to itself',
      encodeRecord(A, [192, 0, 2, 9], { name: [0xc0, HEADER_BYTE_COUNT] }),
    ],
    [
      'an owner name that loops through a label',
      encodeRecord(A, [192, 0, 2, 9], { name: [1, 0x61, 0xc0, HEADER_BYTE_COUNT] }),
    ],
  ])('%s does not affect the next record', (_description, malformedRecord) => {
    expect(decodeRecords(malformedRecord, VALID_RECORD)).toMatchObject({
      answers: [{ type: 'A', ip: '192.0.2.1' }],
      malformedRecordCount: 1,
    });
  });

  test('keeps the records before the point where a message is truncated', () => {
    expect(decodeRecords(VALID_RECORD, VALID_RECORD.slice(0, -2))).toMatchObject({
      answers: [{ ip: '192.0.2.1' }],
      malformedRecordCount: 1,
    });
  });

  test('counts the records past the limit without decoding them', () => {
    const message = decodeRecords(...Array<number[]>(MAX_RECORD_COUNT + 2).fill(VALID_RECORD));
    expect([message.answers.length, message.malformedRecordCount]).toEqual([MAX_RECORD_COUNT, 2]);
  });

  test('returns null for a message shorter than a header', () => {
    expect(decodeMessage(new Uint8Array(HEADER_BYTE_COUNT - 1))).toBeNull();
  });
});

describe('mDNS', () => {
  test('separates the cache-flush bit from the class', () => {
    const { answers } = decodeRecords(encodeRecord(A, [192, 0, 2, 1], { classField: 0x8001 }));
    expect(answers).toMatchObject([{ classCode: 1, isCacheFlush: true }]);
  });

  test('keeps a UTF-8 instance name with a dot as one label', () => {
    const label = encodeText('Café v1.2');
    const name = [label.length, ...label, ...encodeName('_ipp._tcp.local')];
    const { answers } = decodeRecords(encodeRecord(TXT, [0], { name }));
    expect(splitName(answers[0]!.name)).toEqual(['Café v1.2', '_ipp', '_tcp', 'local']);
  });

  test('encodes an escaped dot inside its label, and the unicast-response bit', () => {
    const query = encodeQuery([{ name: 'a\\.b.local', typeCode: SRV, isUnicastResponse: true }]);
    expect([...query.subarray(HEADER_BYTE_COUNT)]).toEqual(
      [[3], encodeText('a.b'), [5], encodeText('local'), [0, 0, SRV, 0x80, 1]].flat(),
    );
  });
});

describe('EDNS', () => {
  test('a query advertises a 1232-byte payload', () => {
    const query = encodeQuery([{ name: 'example.com', typeCode: A }], { hasEdns: true });
    expect(decode(query).additionals).toMatchObject([{ type: 'OPT', udpPayloadSize: 1232 }]);
  });

  test('an extended response code is not read as NOERROR', () => {
    expect(decodeRecords(encodeRecord(OPT, [], { name: [0], ttl: [1, 0, 0, 0] })).rcode).toBe(
      'RCODE_16',
    );
  });
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeMessage } from './message';
import { encodeName, formatName } from './name';
import { encodeUint16 } from './query';
import { MessageReader } from './reader';
import { formatRecordData } from './record-data';
import { RECORD_TYPE_CODES } from './record-types';

/** NAPTR, DS, SSHFP, RRSIG, NSEC and DNSKEY. */
const DISPLAY_ONLY_TYPE_CODES = [35, 43, 44, 46, 47, 48];

const typeCodes = fc.constantFrom(...Object.values(RECORD_TYPE_CODES), ...DISPLAY_ONLY_TYPE_CODES);
/** Small values are valid lengths and counts, so they take the decoder further than uniform ones. */
const byteLists = fc.array(fc.oneof(fc.nat(4), fc.constant(0xc0), fc.nat(255)), {
  maxLength: 80,
  size: 'max',
});

function encodeRootRecord(typeCode: number, data: number[]): number[] {
  return [0, ...[typeCode, 1, 0, 60, data.length].flatMap(encodeUint16), ...data];
}

function decodeWithValidLastRecord(typeCode: number, data: number[]) {
  const header = [0, 0x8400, 0, 2, 0, 0].flatMap(encodeUint16);
  const lastRecord = encodeRootRecord(RECORD_TYPE_CODES.A, [192, 0, 2, 1]);
  return decodeMessage(
    Uint8Array.from([...header, ...encodeRootRecord(typeCode, data), ...lastRecord]),
  )!;
}

test('decoding arbitrary bytes never throws', async () => {
  await fc.assert(
    fc.property(byteLists, (bytes) => {
      expect(() => decodeMessage(Uint8Array.from(bytes))).not.toThrow();
    }),
  );
});

test('arbitrary record data never affects the next record', async () => {
  await fc.assert(
    fc.property(typeCodes, byteLists, (typeCode, data) => {
      expect(decodeWithValidLastRecord(typeCode, data).answers.at(-1)).toMatchObject({
        ip: '192.0.2.1',
      });
    }),
  );
});

test('any decoded record formats as printable ASCII', async () => {
  await fc.assert(
    fc.property(typeCodes, byteLists, (typeCode, data) => {
      const [record] = decodeWithValidLastRecord(typeCode, data).answers;
      expect(formatRecordData(record!)).toMatch(/^[ -~]*$/);
    }),
  );
});

test('any name encodes back to the same bytes, from its text and from its display form', async () => {
  const labelLists = fc.array(fc.uint8Array({ minLength: 1, maxLength: 63 }), { maxLength: 3 });
  await fc.assert(
    fc.property(labelLists, (labels) => {
      const bytes = [...labels.flatMap((label) => [label.length, ...label]), 0];
      const name = new MessageReader(Uint8Array.from(bytes)).readName();
      expect([encodeName(name), encodeName(formatName(name))]).toEqual([bytes, bytes]);
    }),
  );
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertIntegerToIp, convertIpToInteger, getIpFamily, parseIp } from './address';
import { parseHost } from './host';
import { parseMac } from './mac';
import { parseSubnet } from './subnet';

const FRAGMENTS = [
  'http://',
  '[',
  ']',
  '::',
  ':',
  '.',
  '/',
  '%',
  '%25',
  '@',
  '-',
  ' ',
  '0',
  '1',
  '255',
  '256',
  'a',
  'xn--',
  'ñ',
  '192.0.2.1',
  'fe80',
];
const typedText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
  fc.webUrl(),
);

test('any text gives a value or a message', async () => {
  await fc.assert(
    fc.property(typedText, (text) => {
      for (const parsed of [parseHost(text), parseSubnet(text), parseMac(text)]) {
        expect(parsed.ok || parsed.message.length > 0).toBe(true);
      }
    }),
  );
});

test('a parsed host parses to itself', async () => {
  await fc.assert(
    fc.property(typedText, (text) => {
      const parsed = parseHost(text);
      if (parsed.ok)
        expect(parseHost(parsed.value.host)).toMatchObject({ value: { host: parsed.value.host } });
    }),
  );
});

test('an address survives the conversion to an integer', async () => {
  await fc.assert(
    fc.property(fc.oneof(fc.ipV4(), fc.ipV6()), (ip) => {
      expect(parseIp(ip)).toEqual({
        ok: true,
        value: convertIntegerToIp(convertIpToInteger(ip), getIpFamily(ip)),
      });
    }),
  );
});

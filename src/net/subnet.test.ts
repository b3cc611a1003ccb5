import { expect, test } from 'vitest';
import { formatCidr, getBroadcastIp, isInSubnet, parseSubnet } from './subnet';

test.each([
  '192.0.2.10/24',
  ' 192.0.2.10 / 24 ',
  '192.0.2.10\\24',
  '"192.0.2.10/24"',
  '192.0.2.10 255.255.255.0',
  '192.0.2.10/255.255.255.0',
])('parseSubnet reads %j as a /24', (text) => {
  expect(parseSubnet(text)).toEqual({ ok: true, value: { ip: '192.0.2.10', prefixLength: 24 } });
});

test.each([
  ['192.0.2.10/255.0.255.0', 'no holes'],
  ['192.0.2.0 0.0.0.255', 'wildcard mask. Enter /24'],
  ['192.0.2.1 - 192.0.2.254', 'Write a range as'],
  ['192.0.2.*', 'Write a range as'],
  ['192.0.2.10/33', 'from 0 to 32'],
  ['2001:db8::/129', 'from 0 to 128'],
  ['192.0.2.10', 'Add the prefix'],
  ['192.0.2/24', 'four numbers'],
])('parseSubnet rejects %j', (text, expectedMessage) => {
  expect(parseSubnet(text).message).toContain(expectedMessage);
});

test('formatCidr clears the host bits', () => {
  expect(formatCidr({ ip: '2001:db8:0:ff::1', prefixLength: 60 })).toBe('2001:db8:0:f0::/60');
});

test.each([
  [22, '10.0.3.255'],
  [31, null],
  [32, null],
])('a /%i has the broadcast address %s', (prefixLength, expected) => {
  expect(getBroadcastIp({ ip: '10.0.1.2', prefixLength })).toBe(expected);
});

test('isInSubnet never matches across address families', () => {
  expect(isInSubnet('::1', { ip: '0.0.0.0', prefixLength: 0 })).toBe(false);
});

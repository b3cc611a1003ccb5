import { expect, test } from 'vitest';
import { parseWhoisInput } from './input';

test.each([
  [' https://Example.com:8443/a?b ', 'example.com'],
  ['someone@example.com', 'example.com'],
  ['mañana.example', 'xn--maana-pta.example'],
  ['[2001:DB8::1]:443', '2001:db8::1'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
])('reads "%s" as %s', (target, query) => {
  expect(parseWhoisInput({ target })).toMatchObject({
    params: { query },
    values: { target: query },
  });
});

test('says that a subdomain is reduced to its domain', () => {
  expect(parseWhoisInput({ target: 'www.example.co.uk' })).toHaveProperty(
    'notes.target',
    'Will look up the domain that www.example.co.uk belongs to',
  );
});

test.each([
  ['', 'Enter a domain'],
  ['example', 'with its ending'],
  ['printer.local', 'only on a local network'],
  ['192.168.1.1', 'a private address'],
  ['::ffff:10.0.0.1', 'a private address'],
  ['fd00::1', 'a private address'],
  ['100.64.0.1', 'providers’ networks'],
  ['fe80::1%wlan0', 'give themselves'],
  ['127.0.0.1', 'for itself'],
  ['192.0.2.256', 'too big'],
])('refuses "%s" with an explanation', (target, explanation) => {
  expect(parseWhoisInput({ target })).toEqual({
    ok: false,
    errors: { target: expect.stringContaining(explanation) },
  });
});

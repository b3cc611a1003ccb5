import { expect, test } from 'vitest';
import { createLink, WIFI_NETWORK } from '../../../test/support/network';
import type { FormValues } from '../../runs/tool';
import { parseInput } from './input';

function parseValues(values: FormValues, network = WIFI_NETWORK) {
  return parseInput(
    { target: 'example.com', types: 'A', ...values },
    { network, pingIntervalMs: 1000 },
  );
}

test.each([
  [' example.com ', 'example.com'],
  ['Example.COM.', 'example.com'],
  ['https://Example.com:8443/a?b', 'example.com'],
  ['someone@example.com', 'example.com'],
  ['_dmarc.example.com', '_dmarc.example.com'],
  ['k1._domainkey.example.com', 'k1._domainkey.example.com'],
  ['*.example.com', '*.example.com'],
  ['.', '.'],
])('asks for %j as %s', (target, name) => {
  expect(parseValues({ target })).toMatchObject({ params: { name }, target: name });
});

test('sends an internationalized name as punycode and shows both forms', () => {
  expect(parseValues({ target: 'mañana.example' })).toMatchObject({
    params: { name: 'xn--maana-pta.example' },
    notes: { target: 'Will use mañana.example (xn--maana-pta.example)' },
  });
});

test('asks for the PTR record of an address', () => {
  expect(parseValues({ target: '192.0.2.10' })).toMatchObject({
    params: { name: '10.2.0.192.in-addr.arpa', types: ['PTR'] },
  });
});

test('does not store the password of a URL', () => {
  expect(JSON.stringify(parseValues({ target: 'https://user:secret@example.com/' }))).not.toContain(
    'secret',
  );
});

test('reads types in any case and order, once each', () => {
  expect(parseValues({ types: 'txt, a,A https' })).toMatchObject({
    params: { types: ['A', 'TXT', 'HTTPS'] },
  });
});

test.each([
  ['', null],
  ['@192.0.2.53', { host: '192.0.2.53', port: 53 }],
  ['192.0.2.53:5353', { host: '192.0.2.53', port: 5353 }],
  ['192.0.2.53#5353', { host: '192.0.2.53', port: 5353 }],
  ['2001:db8::53', { host: '2001:db8::53', port: 53 }],
  ['[2001:db8::53]:5353', { host: '2001:db8::53', port: 5353 }],
  ['ns1.example.com', { host: 'ns1.example.com', port: 53 }],
])('reads the server %j', (server, expected) => {
  expect(parseValues({ server })).toMatchObject({ params: { server: expected } });
});

test('says that a named server bypasses Private DNS', () => {
  const network = { links: [createLink({ isPrivateDnsActive: true })] };
  expect(parseValues({ server: '192.0.2.53' }, network)).toMatchObject({
    notes: { server: expect.stringContaining('without Private DNS') },
  });
});

test.each([
  ['target', '', 'Enter a domain name'],
  ['target', '1.2', 'four numbers'],
  ['target', 'a..example', 'two dots'],
  ['target', '*.', 'cannot contain'],
  ['types', '', 'at least one'],
  ['types', 'A,AXFR', '“AXFR”'],
  ['server', '192.0.2.256', '256 is too big'],
  ['server', '192.0.2.53#0', 'The port'],
  ['server', 'https://dns.example/dns-query', 'Encrypted DNS'],
])('refuses %s=%j', (field, text, expected) => {
  expect(parseValues({ [field]: text })).toMatchObject({
    ok: false,
    errors: { [field]: expect.stringContaining(expected) },
  });
});

import { isIP } from 'node:net';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { whoisRequestSchema } from '../../src/wire/whois';
import { ApiError } from './api-error';
import { getCallerNetwork } from './caller-address';
import { findRdapUrl } from './whois/rdap/bootstrap';
import { findSubject } from './whois/subject';

const addressArbitrary = fc.oneof(
  fc.ipV4(),
  fc.ipV4Extended(),
  fc.ipV6(),
  fc.string({ unit: fc.constantFrom('::', ':', 'ffff', '0', '1', '.', '192.0.2.1', '%', 'eth0') }),
);

function joinFragments(...fragments: string[]): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...fragments), maxLength: 4 });
}

test('any forwarded address gives a network or a 400', async () => {
  await fc.assert(
    fc.property(addressArbitrary, (ip) => {
      try {
        return isIP(getCallerNetwork({ ip })) !== 0;
      } catch (error) {
        if (error instanceof ApiError) return isIP(ip) === 0;
        throw error;
      }
    }),
  );
});

test('any accepted query and any bootstrap file give an HTTP URL or none', async () => {
  const entry = fc.oneof(
    fc.constantFrom('com', 'uk', '0.0.0.0/0', '::/0'),
    joinFragments('192.0.2.0', '2001:db8::', '/', '0', '24', '200', '%a'),
  );
  const baseUrl = fc
    .tuple(
      fc.constantFrom('https://', 'http://', 'https:', 'file://', ''),
      joinFragments('rdap.example', '/', ':', '443', '?', '#', '@', '[', ' ', '\\'),
    )
    .map((parts) => parts.join(''));
  const services = fc.array(fc.tuple(fc.array(entry), fc.array(baseUrl, { maxLength: 2 })));
  const query = fc
    .oneof(addressArbitrary, fc.domain(), fc.constantFrom('www.example.com', 'co.uk'))
    .filter((text) => v.is(whoisRequestSchema, { query: text }));
  await fc.assert(
    fc.property(query, services, (queryText, serviceList) => {
      const subject = findSubject(queryText);
      const url = subject && findRdapUrl({ services: serviceList }, subject);
      expect(url?.protocol ?? 'https:').toMatch(/^https?:$/);
    }),
  );
});

import { expect, test } from 'vitest';
import { createEntity, createRdapDomain, createRdapNetwork } from '../../../test/registry-samples';
import { findRdapUrl, type Bootstrap } from './bootstrap';
import { parseRdap } from './parse-rdap';

const DOMAIN = createRdapDomain('example.com');

test('reads a domain', () => {
  expect(parseRdap(DOMAIN)).toHaveProperty('record', {
    kind: 'domain',
    registrar: 'Example Registrar, Inc.',
    owner: null,
    isOwnerRedacted: false,
    createdOn: '1995-08-14',
    updatedOn: '2024-08-14',
    expiresOn: '2031-08-13',
    nameServers: ['ns1.example.com', 'ns2.example.com'],
    statuses: ['client transfer prohibited', 'client delete prohibited'],
    isDnssecSigned: true,
    abuseEmail: 'abuse@example.net',
  });
});

test.each([
  [
    'a placeholder name',
    { entities: [createEntity('registrant', { fn: 'REDACTED FOR PRIVACY' })] },
  ],
  ['a remark', { entities: [{ roles: ['registrant'], remarks: [{ title: 'Data redacted' }] }] }],
  ['RFC 9537', { redacted: [{ name: { type: 'Registrant Name' } }] }],
])('recognizes redaction by %s', (_kind, members) => {
  expect(parseRdap({ ...DOMAIN, ...members })).toMatchObject({
    record: { owner: null, isOwnerRedacted: true },
  });
});

test('keeps the other members when some are malformed', () => {
  expect(parseRdap({ ...DOMAIN, status: 7, events: [null, ...DOMAIN.events] })).toMatchObject({
    record: { statuses: [], expiresOn: '2031-08-13' },
  });
});

test("skips a network's maintainer when naming its owner", () => {
  const network = createRdapNetwork('192.0.2.0', '192.0.2.255');
  const maintainer = {
    ...createEntity('registrant', { fn: 'EXAMPLE-MNT' }),
    handle: 'EXAMPLE-MNT',
  };

  expect(parseRdap({ ...network, entities: [maintainer, ...network.entities] })).toHaveProperty(
    'record.owner',
    'Example Transit B.V.',
  );
});

test('selects the https service of the longest matching prefix', () => {
  const bootstrap: Bootstrap = {
    services: [
      [['192.0.2.0/24', 'malformed'], ['https://wide.example/']],
      [['192.0.2.0/28'], ['http://narrow.example/', 'https://narrow.example/rdap']],
    ],
  };

  expect(findRdapUrl(bootstrap, { type: 'ipv4', name: '192.0.2.7' })?.href).toBe(
    'https://narrow.example/rdap/ip/192.0.2.7',
  );
});

import { describe, expect, test } from 'vitest';
import { ROOT_HOST } from './registry';
import {
  createEntity,
  createRdapDomain,
  createRdapNetwork,
  createWhoisText,
} from './registry-samples';
import { setUpWhoisFixture } from './whois-backend';

const RDAP_URL = 'rdap.example/domain/example.com';
const REGISTRAR_URL = 'registrar.example/domain/example.com';
const THIN_RECORD = {
  ...createRdapDomain('example.com'),
  links: [{ rel: 'related', type: 'application/rdap+json', href: `http://${REGISTRAR_URL}` }],
};

const fixture = setUpWhoisFixture();

async function lookUpQuery(query: string) {
  return (await fixture.startReplica()).lookUpQuery(query);
}

describe('RDAP', () => {
  test('answers from the service that the bootstrap lists, without port 43', async () => {
    fixture.registry.httpAnswers.set(RDAP_URL, createRdapDomain('example.com'));

    expect(await lookUpQuery('example.com')).toMatchObject({
      outcome: 'registered',
      record: { registrar: 'Example Registrar, Inc.', expiresOn: '2031-08-13' },
      replies: [
        { protocol: 'rdap', server: 'rdap.example', text: expect.stringContaining('ldhName') },
      ],
    });
    expect(fixture.registry.requests).toEqual(['bootstrap.example/dns.json', RDAP_URL]);
  });

  test('looks up example.co.uk for www.example.co.uk', async () => {
    fixture.registry.httpAnswers.set(
      'rdap.example/domain/example.co.uk',
      createRdapDomain('example.co.uk'),
    );

    expect(await lookUpQuery('www.example.co.uk')).toMatchObject({
      outcome: 'registered',
      subject: 'example.co.uk',
    });
  });

  test("takes the owner from the registrar and keeps the registry's dates", async () => {
    fixture.registry.httpAnswers.set(RDAP_URL, THIN_RECORD).set(REGISTRAR_URL, {
      ...createRdapDomain('example.com', '2040-01-01T00:00:00Z'),
      entities: [createEntity('registrant', { org: 'Example Ltd' })],
    });

    expect(await lookUpQuery('example.com')).toMatchObject({
      record: { owner: 'Example Ltd', expiresOn: '2031-08-13' },
      replies: [{ server: 'rdap.example' }, { server: 'registrar.example' }],
    });
  });

  test("keeps the registry's record when the registrar answers 404", async () => {
    fixture.registry.httpAnswers.set(RDAP_URL, THIN_RECORD);

    expect(await lookUpQuery('example.com')).toMatchObject({ outcome: 'registered' });
    expect(fixture.registry.requests).toContain(REGISTRAR_URL);
  });

  test.each([
    ['203.0.113.7', '203.0.113.7'],
    ['::ffff:203.0.113.7', '203.0.113.7'],
    ['2001:db8:0::7', '2001:db8::7'],
  ])('looks up the address %s as %s', async (query, subject) => {
    fixture.registry.httpAnswers.set(
      `rdap.example/ip/${subject}`,
      createRdapNetwork(subject, subject),
    );

    expect(await lookUpQuery(query)).toMatchObject({
      subject,
      record: { kind: 'network', owner: 'Example Transit B.V.' },
    });
  });

  test('follows a redirect to another registry', async () => {
    fixture.registry.httpAnswers
      .set(RDAP_URL, (response) =>
        response.writeHead(301, { location: 'http://other.example/1' }).end(),
      )
      .set('other.example/1', createRdapDomain('example.com'));

    expect(await lookUpQuery('example.com')).toMatchObject({
      outcome: 'registered',
      replies: [{ server: 'other.example' }],
    });
  });

  test("rejects another domain's record", async () => {
    fixture.registry.httpAnswers.set(RDAP_URL, createRdapDomain('example.org'));

    expect(await lookUpQuery('example.com')).toMatchObject({ outcome: 'unreachable' });
  });
});

describe('port 43', () => {
  test("follows the root's referral and then the registry's", async () => {
    fixture.registry.port43Answers
      .set('whois.nic.example', createWhoisText('example.org', 'whois.registrar.example'))
      .set(
        'whois.registrar.example',
        `${createWhoisText('example.org')}Registrant Organization: Example Ltd`,
      );

    expect(await lookUpQuery('example.org')).toMatchObject({
      record: { owner: 'Example Ltd', expiresOn: '2032-02-03' },
    });
    expect(fixture.registry.requests.slice(1)).toEqual([
      `${ROOT_HOST} org`,
      'whois.nic.example example.org',
      'whois.registrar.example example.org',
    ]);
  });

  test.each([RDAP_URL, 'bootstrap.example/dns.json'])(
    'is the fallback when %s fails',
    async (url) => {
      fixture.registry.httpAnswers.set(url, (response) => response.writeHead(500).end());
      fixture.registry.port43Answers.set('whois.nic.example', createWhoisText('example.com'));

      expect(await lookUpQuery('example.com')).toMatchObject({
        outcome: 'registered',
        replies: [{ protocol: 'whois' }],
      });
    },
  );

  test('asks each server of a referral loop once', async () => {
    fixture.registry.port43Answers
      .set('whois.nic.example', createWhoisText('example.org', 'whois.registrar.example'))
      .set('whois.registrar.example', createWhoisText('example.org', 'whois.nic.example'));

    expect(await lookUpQuery('example.org')).toHaveProperty('replies.length', 2);
  });

  test.each([
    ['whois.denic.de', '-T dn,ace example.org'],
    ['whois.jprs.jp', 'example.org/e'],
    ['whois.verisign-grs.com', 'domain example.org'],
  ])('uses the query syntax of %s', async (host, expectedQuery) => {
    fixture.registry.port43Answers.set(ROOT_HOST, `whois: ${host}`);

    await lookUpQuery('example.org');

    expect(fixture.registry.requests).toContain(`${host} ${expectedQuery}`);
  });

  test.each([
    ['whois.registro.br', [0x53, 0xe3, 0x6f], 'São'],
    ['whois.kg', [0xcc, 0xe8, 0xf0], 'Мир'],
  ])('decodes the encoding of %s', async (host, ownerBytes, owner) => {
    const reply = Buffer.concat([
      Buffer.from(`${createWhoisText('example.org')}owner: `),
      Buffer.from(ownerBytes),
    ]);
    fixture.registry.port43Answers.set(ROOT_HOST, `whois: ${host}`).set(host, reply);

    expect(await lookUpQuery('example.org')).toMatchObject({ record: { owner } });
  });

  test("gives an address's record from the registry that it was transferred to", async () => {
    fixture.registry.port43Answers
      .set(
        'whois.nic.example',
        'NetRange: 192.0.2.0 - 192.0.2.255\nOrgName: Other Registry\nReferralServer: whois://whois.other.example',
      )
      .set('whois.other.example', 'inetnum: 192.0.2.0 - 192.0.2.15\ndescr: Example Hosting');

    expect(await lookUpQuery('192.0.2.7')).toMatchObject({
      record: { owner: 'Example Hosting', range: '192.0.2.0 - 192.0.2.15' },
    });
  });
});

describe('negative answers', () => {
  test('an RDAP 404 is "not registered"', async () => {
    expect(await lookUpQuery('example.com')).toMatchObject({ outcome: 'not-registered' });
  });

  test('an RDAP 429 is "rate limited", with its Retry-After', async () => {
    fixture.registry.httpAnswers.set(RDAP_URL, (response) =>
      response.writeHead(429, { 'retry-after': '120' }).end(),
    );

    expect(await lookUpQuery('example.com')).toEqual({
      outcome: 'rate-limited',
      retryAfterSeconds: 120,
    });
  });

  test.each([
    ['No match for "EXAMPLE.ORG".', 'not-registered'],
    ['Query limit exceeded', 'rate-limited'],
    ['Service temporarily unavailable', 'unreachable'],
    ['', 'unreachable'],
  ])('the port 43 reply "%s" is %s', async (text, outcome) => {
    fixture.registry.port43Answers.set('whois.nic.example', text);

    expect(await lookUpQuery('example.org')).toMatchObject({ outcome });
  });

  test('a TLD with neither service is "no registry"', async () => {
    fixture.registry.port43Answers.set(ROOT_HOST, 'domain: ORG\nwhois:\n\nstatus: ACTIVE');

    expect(await lookUpQuery('example.org')).toMatchObject({ outcome: 'no-registry' });
  });

  test('a failed RDAP service of a TLD with no port 43 server is "unreachable"', async () => {
    fixture.registry.httpAnswers.set(RDAP_URL, (response) => response.destroy());
    fixture.registry.port43Answers.set(ROOT_HOST, 'domain: COM\nwhois:\n\nstatus: ACTIVE');

    expect(await lookUpQuery('example.com')).toMatchObject({ outcome: 'unreachable' });
  });

  test('a public suffix reaches no registry', async () => {
    expect(await lookUpQuery('co.uk')).toMatchObject({ outcome: 'public-suffix' });
    expect(fixture.registry.requests).toEqual([]);
  });
});

test.each([
  'example.com\r\nexample.org',
  '-h.example.com',
  'example.com/..',
  '010.1.1.1',
  'fe80::1%eth0',
  'com',
  7,
])('refuses the query %j with a 400', async (query) => {
  const replica = await fixture.startReplica();

  expect((await replica.postQuery(query)).status).toBe(400);
});

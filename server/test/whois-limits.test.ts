import { describe, expect, test } from 'vitest';
import { MAX_REPLY_COUNT, MAX_REPLY_TEXT_LENGTH } from '../../src/wire/whois';
import { MAX_REPLY_BYTES } from '../src/whois/transport/connection';
import { ROOT_HOST } from './registry';
import { createRdapDomain, createWhoisText } from './registry-samples';
import { setUpWhoisFixture } from './whois-backend';

const RDAP_URL = 'rdap.example/domain/example.com';

const fixture = setUpWhoisFixture();

async function lookUpQuery(query: string, environment = {}) {
  return (await fixture.startReplica({ environment })).lookUpQuery(query);
}

/** The test registry's dialer only records the address; it always connects to loopback. */
function listUnexpectedDials(): string[] {
  return fixture.registry.dialedAddresses.filter((ip) => !ip.startsWith('198.51.100.'));
}

describe('address guard', () => {
  test.each(['127.0.0.1', '10.0.0.5', '169.254.0.5', '::ffff:10.0.0.5', '64:ff9b::a00:5'])(
    'does not dial a port 43 referral that resolves to %s',
    async (ip) => {
      fixture.registry.hostAddresses.set('whois.inside.example', [ip]);
      fixture.registry.port43Answers.set(
        'whois.nic.example',
        createWhoisText('example.org', 'whois.inside.example'),
      );

      expect(await lookUpQuery('example.org')).toMatchObject({ outcome: 'registered' });
      expect(listUnexpectedDials()).toEqual([]);
    },
  );

  test.each([
    'http://inside.example/',
    'http://[::1]/',
    'http://2130706433/',
    'file:///record.json',
  ])('does not follow a redirect to %s', async (location) => {
    fixture.registry.hostAddresses.set('inside.example', ['192.168.0.5']);
    fixture.registry.httpAnswers.set(RDAP_URL, (response) =>
      response.writeHead(302, { location }).end(),
    );

    expect(await lookUpQuery('example.com')).toMatchObject({ outcome: 'unreachable' });
    expect(listUnexpectedDials()).toEqual([]);
  });

  test('does not follow an RDAP link to a private address', async () => {
    const links = [{ rel: 'related', href: 'http://10.0.0.5/domain/example.com' }];
    fixture.registry.httpAnswers.set(RDAP_URL, { ...createRdapDomain('example.com'), links });

    expect(await lookUpQuery('example.com')).toMatchObject({ outcome: 'registered' });
    expect(listUnexpectedDials()).toEqual([]);
  });

  test('guards the servers that the bootstrap and the root name', async () => {
    fixture.registry.hostAddresses.set('rdap.example', ['10.0.0.5']);
    fixture.registry.port43Answers.set(ROOT_HOST, 'whois: 127.0.0.1');

    expect(await lookUpQuery('example.com')).toMatchObject({ outcome: 'unreachable' });
    expect(listUnexpectedDials()).toEqual([]);
  });

  test('dials only the public addresses of a host that has both kinds', async () => {
    fixture.registry.hostAddresses.set('rdap.example', ['10.0.0.5', '198.51.100.200']);

    await lookUpQuery('example.com');

    expect(fixture.registry.dialedAddresses).toEqual([expect.any(String), '198.51.100.200']);
  });

  test('reaches a configured private mirror, but not through a referral', async () => {
    const links = [{ rel: 'related', href: 'http://bootstrap.example/domain/example.com' }];
    fixture.registry.hostAddresses.set('bootstrap.example', ['10.0.0.5']);
    fixture.registry.httpAnswers.set(RDAP_URL, { ...createRdapDomain('example.com'), links });

    await lookUpQuery('example.com');

    expect(fixture.registry.requests).toEqual(['bootstrap.example/dns.json', RDAP_URL]);
  });
});

describe('limits', () => {
  const padding = ' '.repeat(MAX_REPLY_BYTES);
  const shortTimeout = { WHOIS_REQUEST_TIMEOUT_MS: '300' };

  test('rejects an oversized port 43 reply', async () => {
    fixture.registry.port43Answers.set(
      'whois.nic.example',
      createWhoisText('example.org') + padding,
    );

    expect(await lookUpQuery('example.org')).toMatchObject({ outcome: 'unreachable' });
  });

  test('rejects an oversized RDAP reply', async () => {
    fixture.registry.httpAnswers.set(RDAP_URL, { ...createRdapDomain('example.com'), padding });

    expect(await lookUpQuery('example.com')).toMatchObject({ outcome: 'unreachable' });
  });

  test('rejects deeply nested JSON', async () => {
    const nested: unknown = JSON.parse('['.repeat(100) + ']'.repeat(100));
    fixture.registry.httpAnswers.set(RDAP_URL, { ...createRdapDomain('example.com'), nested });

    expect(await lookUpQuery('example.com')).toMatchObject({ outcome: 'unreachable' });
  });

  test('truncates long raw text', async () => {
    fixture.registry.port43Answers.set(
      'whois.nic.example',
      createWhoisText('example.org') + 'terms\n'.repeat(10_000),
    );

    const response = await lookUpQuery('example.org');

    expect(response).toHaveProperty(
      'replies.0.text',
      expect.stringMatching(new RegExp(`^[^]{1,${MAX_REPLY_TEXT_LENGTH - 1}}…$`)),
    );
  });

  test('times out on a port 43 server that never closes', async () => {
    fixture.registry.port43Answers.set('whois.nic.example', (socket) => socket.write('Domain'));

    expect(await lookUpQuery('example.org', shortTimeout)).toMatchObject({
      outcome: 'unreachable',
    });
  });

  test('times out on an RDAP body that never ends', async () => {
    fixture.registry.httpAnswers.set(RDAP_URL, (response) => response.write('{'));

    expect(await lookUpQuery('example.com', shortTimeout)).toMatchObject({
      outcome: 'unreachable',
    });
  });

  test('times out on a resolver that never answers', async () => {
    fixture.registry.network.resolveHost = () => new Promise(() => undefined);

    expect(await lookUpQuery('example.com', shortTimeout)).toMatchObject({
      outcome: 'unreachable',
    });
  });

  test('ends a redirect loop', async () => {
    fixture.registry.httpAnswers.set(RDAP_URL, (response) =>
      response.writeHead(302, { location: `http://${RDAP_URL}` }).end(),
    );

    await lookUpQuery('example.com');

    expect(fixture.registry.requests.filter((url) => url === RDAP_URL)).toHaveLength(5);
  });

  test('ends a long chain of referrals', async () => {
    fixture.registry.port43Answers.set(ROOT_HOST, 'whois: whois0.example');
    for (let index = 0; index < 10; index++) {
      fixture.registry.port43Answers.set(
        `whois${index}.example`,
        createWhoisText('example.org', `whois${index + 1}.example`),
      );
    }

    expect(await lookUpQuery('example.org')).toHaveProperty('replies.length', MAX_REPLY_COUNT);
  });
});

import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { decode, type Answer } from '@dnsquery/dns-packet';
import { encodeReply, findInZone } from '../support/dns';
import { expect, test as appTest } from './harness';

const NAME = 'example.org';
const REVERSE_NAME = '25.2.0.192.in-addr.arpa';
const ZONE: Answer[] = [
  { type: 'A', name: NAME, ttl: 287, data: '192.0.2.80' },
  { type: 'AAAA', name: NAME, ttl: 300, data: '2001:db8:85a3:8d3:1319:8a2e:370:7348' },
  { type: 'MX', name: NAME, ttl: 3600, data: { preference: 10, exchange: 'mail.example.org' } },
  { type: 'TXT', name: NAME, ttl: 3600, data: [`v=DKIM1; k=rsa; p=${'MIGf'.repeat(12)}`, 'AQAB'] },
  { type: 'A', name: 'mail.example.org', data: '192.0.2.25' },
  { type: 'PTR', name: REVERSE_NAME, ttl: 3600, data: 'mail.example.org' },
  { type: 'PTR', name: REVERSE_NAME, ttl: 3600, data: NAME },
];

/** `resolver` is a DNS server on loopback that answers from its `records`. */
const test = appTest.extend<{
  resolver: { address: { ip: string; port: number }; records: Answer[] };
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  resolver: async ({}, runTest) => {
    const records = [...ZONE];
    const socket = createSocket('udp4', (query, client) => {
      const { name, type } = decode(query).questions![0]!;
      socket.send(encodeReply(query, findInZone(records, name, type)), client.port, client.address);
    });
    await once(socket.bind(0, '127.0.0.1'), 'listening');
    await runTest({ address: { ip: '127.0.0.1', port: socket.address().port }, records });
    socket.close();
  },
});

test('acceptance 9: a starred name survives a relaunch and prefills DNS', async ({ app, page }) => {
  await app.launch({ path: '/tool/dns' });
  await app.getField('Name').fill(NAME);
  await app.press('Add to Favourites');
  await expect(app.getText('Added to Favourites')).toBeVisible();

  await app.relaunch('/favourites');
  await app.press(/^example\.org/);

  await expect(page.getByRole('heading', { name: 'DNS lookup' })).toBeVisible();
  await expect(app.getField('Name')).toHaveValue(NAME);
});

test('a second DNS look-up says what changed', async ({ app, resolver }) => {
  await app.launch({ path: `/tool/dns?target=${NAME}`, resolvers: [resolver.address] });
  await app.pressRun();
  await app.waitForStatus('Finished');
  await expect(app.summary).toHaveText('4 records found');

  resolver.records.push({ type: 'A', name: NAME, ttl: 287, data: '192.0.2.81' });
  await app.pressRun();

  await expect(app.getText('What changed')).toBeVisible();
  await expect(app.getText('Added: A 192.0.2.81')).toBeVisible();
  await app.press('Each query');
  await app.reviewScreen('dns');
});

test('Reverse DNS shows whether each name points back', async ({ app, resolver }) => {
  await app.launch({ path: '/tool/rdns?target=192.0.2.25', resolvers: [resolver.address] });

  await app.pressRun();

  await expect(app.getButton(/^mail\.example\.org Points back/)).toBeVisible();
  await expect(app.getButton(/^example\.org Points elsewhere/)).toBeVisible();
  await app.reviewScreen('rdns');
});

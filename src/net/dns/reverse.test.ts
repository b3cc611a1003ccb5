import { expect, test } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import { createResolver } from '../../../test/support/dns';
import { getReverseName, lookUpHostname } from './reverse';

test.each([
  ['192.0.2.10', '10.2.0.192.in-addr.arpa'],
  ['2001:db8::ab', `b.a.${'0.'.repeat(22)}8.b.d.0.1.0.0.2.ip6.arpa`],
  ['fe80::1%wlan0', `1.${'0.'.repeat(28)}8.e.f.ip6.arpa`],
])('the reverse name of %s is %s', (ip, expected) => {
  expect(getReverseName(ip)).toBe(expected);
});

test('follows the alias of a classless delegation', async () => {
  const alias = '10.0/25.2.0.192.in-addr.arpa';
  const answerSystemDns = createResolver((name) => ({
    answers: [
      { type: 'CNAME', name, data: alias },
      { type: 'PTR', name: alias, data: 'host.example.com' },
    ],
  }));
  expect(await lookUpHostname(createCannedPrimitives({ answerSystemDns }), '192.0.2.10')).toBe(
    'host.example.com',
  );
});

test('returns null for an address with no name', async () => {
  expect(await lookUpHostname(createCannedPrimitives(), '192.0.2.10')).toBeNull();
});

test('returns null on a timeout', async () => {
  const probes = createCannedPrimitives({ answerSystemDns: () => null });
  expect(await lookUpHostname(probes, '192.0.2.10', { timeoutMs: 1 })).toBeNull();
});

test('rejects on an abort', async () => {
  const signal = AbortSignal.abort(new Error('stopped'));
  await expect(lookUpHostname(createCannedPrimitives(), '192.0.2.10', { signal })).rejects.toThrow(
    'stopped',
  );
});

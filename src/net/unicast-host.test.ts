import { expect, test } from 'vitest';
import { CELLULAR_LINK, createLink } from '../../test/support/network';
import { parseUnicastHost } from './unicast-host';

const NETWORK = { links: [CELLULAR_LINK, createLink()] };

test.each([
  ['fe80::1', 'fe80::1%wlan0'],
  ['fe80::1%12', 'fe80::1%wlan0'],
  ['fe80::1%rmnet0', 'fe80::1%rmnet0'],
  ['169.254.1.1', '169.254.1.1'],
  ['192.168.2.255', '192.168.2.255'],
])('reads %s as %s', (text, host) => {
  expect(parseUnicastHost(text, NETWORK)).toMatchObject({ value: { host } });
});

test.each([
  ['192.168.1.255', 'broadcast address'],
  ['255.255.255.255', 'broadcast address'],
  ['ff02::1', 'multicast address'],
  ['0.0.0.0', 'placeholder'],
])('refuses %s and says what it is', (text, expectedMessage) => {
  expect(parseUnicastHost(text, NETWORK).message).toContain(expectedMessage);
});

import { expect, test } from 'vitest';
import { CELLULAR_LINK, createLink, WIFI_NETWORK } from '../../test/support/network';
import { findLanLink, findLocalIp, isLocalHost, isUsingCellular } from './links';

const VPN_LINK = createLink({
  interfaceName: 'tun0',
  transport: 'vpn',
  addresses: [{ ip: '10.8.0.2', prefixLength: 32, family: 4 }],
});

test('a VPN never takes the place of the Wi-Fi', () => {
  expect(findLanLink({ links: [VPN_LINK, createLink({ isDefault: false })] })?.transport).toBe(
    'wifi',
  );
});

test.each(['ethernet', 'hotspot'] as const)('%s counts as a LAN', (transport) => {
  expect(findLanLink({ links: [CELLULAR_LINK, createLink({ transport })] })?.transport).toBe(
    transport,
  );
});

test('a VPN over mobile data counts as cellular', () => {
  expect(isUsingCellular({ links: [VPN_LINK, { ...CELLULAR_LINK, isDefault: false }] })).toBe(true);
});

test('an idle mobile link beside Wi-Fi does not count as cellular', () => {
  expect(isUsingCellular({ links: [createLink(), { ...CELLULAR_LINK, isDefault: false }] })).toBe(
    false,
  );
});

test('the local address of an IPv6-only link is its routable one', () => {
  const addresses = ['fe80::2', '2001:db8::2'].map((ip) => ({
    ip,
    prefixLength: 64,
    family: 6 as const,
  }));
  expect(findLocalIp(createLink({ addresses }))).toBe('2001:db8::2');
});

test.each([
  ['192.168.1.7', true],
  ['fe80::1%wlan0', true],
  ['printer.local', true],
  ['nas', true],
  ['192.168.2.7', false],
  ['example.com', false],
  ['localhost', false],
])('isLocalHost(%s) is %s', (host, expected) => {
  expect(isLocalHost(host, WIFI_NETWORK)).toBe(expected);
});

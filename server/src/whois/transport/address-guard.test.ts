import { expect, test } from 'vitest';
import { isInternalAddress } from './address-guard';

test.each([
  ['unspecified', ['0.0.0.0', '::']],
  ['loopback', ['127.0.0.1', '127.255.255.254', '::1']],
  ['private', ['10.1.2.3', '172.16.0.1', '172.31.255.255', '192.168.1.1', 'fd00::1', 'fec0::1']],
  ['carrier NAT', ['100.64.0.1', '100.127.255.255']],
  ['link-local', ['169.254.0.1', 'fe80::1', 'fe80::1%eth0']],
  ['multicast and broadcast', ['224.0.0.1', '255.255.255.255', 'ff02::1']],
  ['IPv4-mapped', ['::ffff:127.0.0.1', '::ffff:a00:1']],
  ['IPv4-compatible and translated', ['::7f00:1', '::ffff:0:a00:1']],
  ['NAT64', ['64:ff9b::7f00:1', '64:ff9b::192.168.1.1', '64:ff9b:1::1']],
  ['tunneled', ['2002:7f00:1::', '2001::1']],
])('treats %s addresses as internal', (_kind, addresses) => {
  expect(addresses.filter(isInternalAddress)).toEqual(addresses);
});

test.each(['203.0.113.7', '2001:db8::7', '::ffff:203.0.113.7', '64:ff9b::203.0.113.7'])(
  'allows %s',
  (ip) => {
    expect(isInternalAddress(ip)).toBe(false);
  },
);

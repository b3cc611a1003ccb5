import * as fc from 'fast-check';
import ipaddr from 'ipaddr.js';
import { expect, test } from 'vitest';
import { calculateSubnet } from './result';

test('IPv4 results agree with the CIDR functions of ipaddr.js', async () => {
  await fc.assert(
    fc.property(fc.ipV4(), fc.nat(30), (ip, prefixLength) => {
      const cidr = `${ip}/${prefixLength}`;
      expect(
        calculateSubnet({ subnet: { ip, prefixLength }, splitPrefixLength: null }),
      ).toMatchObject({
        networkIp: ipaddr.IPv4.networkAddressFromCIDR(cidr).toString(),
        broadcastIp: ipaddr.IPv4.broadcastAddressFromCIDR(cidr).toString(),
        mask: ipaddr.IPv4.subnetMaskFromPrefixLength(prefixLength).toString(),
      });
    }),
  );
});

test('the parts of an IPv6 split start and end where the whole subnet does', async () => {
  await fc.assert(
    fc.property(
      fc.ipV6(),
      fc.nat(124),
      fc.integer({ min: 1, max: 4 }),
      (ip, prefixLength, extraBitCount) => {
        const result = calculateSubnet({
          subnet: { ip, prefixLength },
          splitPrefixLength: prefixLength + extraBitCount,
        });
        const { subnets } = result.split!;
        expect([subnets[0]!.firstHostIp, subnets.at(-1)!.lastHostIp]).toEqual([
          result.firstHostIp,
          result.lastHostIp,
        ]);
      },
    ),
  );
});

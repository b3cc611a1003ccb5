import { describe, expect, test } from 'vitest';
import { lookUpVendor } from './vendor';

describe('lookUpVendor', () => {
  test.each([
    ['the first prefix', '00:00:00:00:00:01', 'Xerox'],
    ['a vendor with many prefixes', 'F0:18:98:00:00:01', 'Apple'],
    ['a vendor with one prefix', 'B8:27:EB:00:00:01', 'Raspberry Pi Foundation'],
    ['a 28-bit prefix', 'C8:5C:E2:70:00:01', 'Synergy Systems AND Solutions'],
    ['a 36-bit prefix', '00:1B:C5:00:00:01', 'Converging Systems'],
    ['an unassigned prefix', 'FC:FF:FF:00:00:01', null],
    ['a locally administered address', '02:60:8C:00:00:01', null],
  ])('looks up %s', async (_name, mac, expected) => {
    expect(await lookUpVendor(mac)).toBe(expected);
  });
});

import { describe, expect, it } from 'vitest';
import { findMatchingSan } from './host-match';

describe('findMatchingSan', () => {
  it.each([
    ['example.com', 'dns', 'Example.COM', true],
    ['www.example.com', 'dns', 'example.com', false],
    ['a.example.com', 'dns', '*.example.com', true],
    ['example.com', 'dns', '*.example.com', false],
    ['b.a.example.com', 'dns', '*.example.com', false],
    ['example.com', 'dns', '*.com', false],
    ['www.example.com', 'dns', 'w*.example.com', false],
    ['a.b.example.com', 'dns', 'a.*.example.com', false],
    ['192.0.2.1', 'ip', '192.0.2.1', true],
    ['192.0.2.1', 'dns', '192.0.2.1', false],
    ['192.0.2.1', 'dns', '*.0.2.1', false],
    ['192.0.2.1', 'ip', '192.0.2.0/24', false],
    ['fe80::1%wlan0', 'ip', 'fe80:0:0:0:0:0:0:1', true],
  ] as const)('%s against the %s SAN %s: %s', (host, type, value, expected) => {
    expect(findMatchingSan(host, [{ type, value }]) !== null).toBe(expected);
  });
});

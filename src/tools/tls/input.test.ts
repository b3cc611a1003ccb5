import { describe, expect, it } from 'vitest';
import { parseTlsInput } from './input';

describe('parseTlsInput', () => {
  it.each([
    [' example.com ', '443', 'example.com', undefined],
    ['example.com', '', 'example.com', undefined],
    ['example.com', '993', 'example.com:993', undefined],
    ['https://Example.com:8443/a?b', '443', 'example.com:8443', 'Will use example.com, port 8443'],
    ['[2001:db8::1]:8443', 'x', '[2001:db8::1]:8443', 'Will use 2001:db8::1, port 8443'],
    ['fe80::1%wlan0', '443', 'fe80::1%wlan0', undefined],
    [
      'mañana.example',
      '443',
      'xn--maana-pta.example',
      'Will use mañana.example (xn--maana-pta.example)',
    ],
  ])('reads %j with port %j as %s', (target, port, expectedTarget, expectedNote) => {
    expect(parseTlsInput({ target, port })).toMatchObject({
      target: expectedTarget,
      notes: { target: expectedNote },
    });
  });

  it('keeps a pasted password out of everything that it returns', () => {
    const input = parseTlsInput({ target: 'https://user:secret@example.com/' });
    expect(input.ok).toBe(true);
    expect(JSON.stringify(input)).not.toContain('secret');
  });

  it('reports each invalid field', () => {
    expect(parseTlsInput({ target: '192.0.2.256', port: '0' })).toEqual({
      ok: false,
      errors: {
        target: expect.stringContaining('256 is too big'),
        port: expect.stringContaining('from 1 to 65535'),
      },
    });
  });
});

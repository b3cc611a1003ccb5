import { describe, expect, it } from 'vitest';
import {
  formatHostHeader,
  formatHttpUrl,
  parseHttpUrl,
  requireHttpUrl,
  resolveHttpUrl,
} from './url';

describe('parseHttpUrl', () => {
  it.each([
    [' example.com ', 'https://example.com/'],
    ['example.com:80', 'http://example.com/'],
    ['https://Example.com:8443/a?b', 'https://example.com:8443/a?b'],
    ['HTTP://example.com:80?q#fragment', 'http://example.com/?q'],
    ['mañana.example/año nuevo', 'https://xn--maana-pta.example/a%C3%B1o%20nuevo'],
    ['[2001:db8::1]:443', 'https://[2001:db8::1]/'],
    ['fe80::1%wlan0', 'https://[fe80::1%25wlan0]/'],
    ['example.com//other.example/../a', 'https://example.com//a'],
    ['https://user:password@example.com/', 'https://example.com/'],
    ['example.com/a\r\nInjected: 1', 'https://example.com/aInjected:%201'],
  ])('reads %j as %s', (text, expected) => {
    expect(formatHttpUrl(requireHttpUrl(text))).toBe(expected);
  });

  it.each([
    ['ftp://example.com', /starts with https/],
    ['http://1.2/', /four numbers/],
    ['http://010.1.1.1/', /leading zero/],
    ['example.com:65536', /port/],
  ])('rejects %s with its cause', (text, expectedMessage) => {
    expect(parseHttpUrl(text).message).toMatch(expectedMessage);
  });
});

describe('resolveHttpUrl', () => {
  const baseText = 'https://example.com:8443/a/b?q';
  const base = requireHttpUrl(baseText);

  it.each([
    'c',
    '../c',
    '/c?d#e',
    '?other',
    '//example.org/c',
    '\\\\example.org/c',
    '/\\example.org',
    '/\t/example.org',
    'https:c',
    'http:example.org',
    'HTTP://Example.org',
    'https:///example.org/c',
    '/café',
  ])('resolves %j as a browser does', (reference) => {
    const expected = new URL(reference, baseText);
    expected.hash = '';
    const resolved = resolveHttpUrl(reference, base);
    expect(resolved.ok && formatHttpUrl(resolved.value)).toBe(expected.href);
  });

  it.each(['javascript:alert(1)', 'file:///etc/hosts', 'myapp://open', 'https://'])(
    'rejects %s',
    (reference) => {
      expect(resolveHttpUrl(reference, base).ok).toBe(false);
    },
  );
});

describe('formatHostHeader', () => {
  it('omits the zone of a link-local address', () => {
    expect(formatHostHeader(requireHttpUrl('[fe80::1%wlan0]:8443'))).toBe('[fe80::1]:8443');
  });
});

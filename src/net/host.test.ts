import { describe, expect, test } from 'vitest';
import { describeHostUse, parseHost } from './host';

describe('parseHost', () => {
  test.each([
    [
      'https://Example.com:8443/a?b',
      { host: 'example.com', port: 8443, scheme: 'https', suffix: '/a?b' },
    ],
    [' example.com ', { host: 'example.com', port: null, scheme: null }],
    ['example.com.', { host: 'example.com' }],
    ['"example.com"', { host: 'example.com' }],
    ['\u200bexample。com\n', { host: 'example.com' }],
    ['mañana.example', { host: 'xn--maana-pta.example', displayHost: 'mañana.example' }],
    ['MAN\u0303ANA.example', { host: 'xn--maana-pta.example' }],
    ['k1._domainkey.example.com', { host: 'k1._domainkey.example.com' }],
    ['１９２．０．２．１', { host: '192.0.2.1', isIp: true }],
    ['١٩٢٫٠٫۲٫۱', { host: '192.0.2.1' }],
    ['(192.0.2.1)', { host: '192.0.2.1' }],
    ['example.com\u200d\ufe0f', { host: 'example.com' }],
    ['उदाहरण.example', { host: 'xn--p1b6ci4b4b3a.example' }],
    ['::ffff:192.0.2.1', { host: '192.0.2.1' }],
    ['::192.0.2.1', { host: '::c000:201' }],
    ['xn--a.example', { displayHost: 'xn--a.example' }],
    ['192.0.2.1:80', { host: '192.0.2.1', port: 80 }],
    ['[2001:db8::1]:443', { host: '2001:db8::1', port: 443, isIp: true }],
    ['2001:0DB8:0:0::1', { host: '2001:db8::1', port: null }],
    ['fe80::1%wlan0', { host: 'fe80::1%wlan0' }],
    ['http://[fe80::1%25wlan0]/', { host: 'fe80::1%wlan0' }],
    ['ssh://user:p@ss@example.com', { host: 'example.com', userInfo: 'user:p@ss' }],
  ])('accepts %j', (text, expected) => {
    expect(parseHost(text)).toMatchObject({ ok: true, value: expected });
  });

  test.each([
    ['', 'Enter a host'],
    ['1.2', 'four numbers'],
    ['3232235777', 'four numbers'],
    ['0x7f.0.0.0x1', 'four numbers'],
    ['192,168,1,1', 'dots between'],
    ['192.0.2.256', '256 is too big'],
    ['010.1.1.1', 'leading zero from 010'],
    ['::ffff:010.1.1.1', 'leading zero'],
    ['2001:db8:::1', 'not a valid IPv6'],
    ['example.com:0', 'from 1 to 65535'],
    ['example.com example.org', 'no spaces'],
    ['example..com', 'two dots'],
    ['-example.com', 'hyphen'],
    ['-ñ.example', 'hyphen'],
    ['example.com”', 'cannot contain'],
    ['exam\u0085ple.com', 'invisible character'],
    ['192.168.1.x', 'four numbers'],
    ['192.168.1.1O', 'four numbers'],
    ['192.168.1.1-50', 'not a range'],
    ['00:00:5e:00:53:01', 'MAC address'],
    ['https//example.com', 'start of this link'],
    ['https://https://example.com', 'start of this link'],
    ['example,com', 'cannot contain “,”'],
    [`${'a'.repeat(64)}.example`, 'at most 63'],
    [`${'a.'.repeat(127)}example`, 'at most 253'],
    ['a'.repeat(9000), 'too long'],
  ])('rejects case %# with a message that names the cause', (text, expectedMessage) => {
    expect(parseHost(text).message).toContain(expectedMessage);
  });
});

describe('describeHostUse', () => {
  test('says nothing when the typed text is used as it is', () => {
    expect(describeHostUse('example.com', 'example.com')).toBeUndefined();
  });

  test('names the host and port taken from a URL', () => {
    expect(describeHostUse('https://Example.com:8443/a', 'example.com', 8443)).toBe(
      'Will use example.com, port 8443',
    );
  });

  test('shows an internationalized name both ways', () => {
    expect(describeHostUse('mañana.example', 'xn--maana-pta.example')).toBe(
      'Will use mañana.example (xn--maana-pta.example)',
    );
  });
});

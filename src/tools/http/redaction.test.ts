import { describe, expect, it } from 'vitest';
import { redactHeaderValue } from './redaction';

describe('redactHeaderValue', () => {
  it.each([
    ['id=secret; Path=/; Secure; HttpOnly', 'id=[hidden]; Path=/; Secure; HttpOnly'],
    [
      'id=secret; Expires=Wed, 01 Jan 2031 00:00:00 GMT;',
      'id=[hidden]; Expires=Wed, 01 Jan 2031 00:00:00 GMT;',
    ],
    ['id=; Max-Age=0', 'id=; Max-Age=0'],
    ['id=a=secret,b=secret', 'id=[hidden]'],
    ['id="part;secret"', 'id=[hidden]; [hidden]'],
    ['id=secret; Path=/, other=secret; Secure', 'id=[hidden]; [hidden]; Secure'],
    ['secret; Secure', '[hidden]; Secure'],
    ['c2VjcmV0c2VjcmV0c2VjcmV0IQ==', '[hidden]'],
  ])('shows the cookie %j as %j', (value, expected) => {
    expect(redactHeaderValue({ name: 'set-COOKIE', value }, [])).toBe(expected);
  });

  it.each([
    ['Location', 'https://user:secret@example.com/a@b', 'https://[hidden]@example.com/a@b'],
    ['Location', '//user:p@ss word@example.com/', '//[hidden]@example.com/'],
    ['Location', 'http:\\\\user:secret@example.com', 'http:\\\\[hidden]@example.com'],
    ['Location', 'http:user:secret@example.com', 'http:[hidden]@example.com'],
    ['Location', '/profile/@name?to=a@example.com', '/profile/@name?to=a@example.com'],
    ['Refresh', '0; url=ftp://user:secret@example.com/', '0; url=ftp://[hidden]@example.com/'],
    [
      'Link',
      '<https://a:b@example.com>, <//c:d@example.org>',
      '<https://[hidden]@example.com>, <//[hidden]@example.org>',
    ],
  ])('shows %s: %j as %j', (name, value, expected) => {
    expect(redactHeaderValue({ name, value }, [])).toBe(expected);
  });

  it('leaves text that matches a short cookie value by chance', () => {
    expect(redactHeaderValue({ name: 'Content-Language', value: 'en-GB' }, ['en-GB', ''])).toBe(
      'en-GB',
    );
  });
});

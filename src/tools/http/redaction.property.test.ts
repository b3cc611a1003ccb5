import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCredentials } from './credentials';
import { redactHeaderValue } from './redaction';

const SECRET = 's3cr3tv4lu3';

/** The secret, between characters that its context allows. */
function surroundSecret(characters: string): fc.Arbitrary<string> {
  const padding = fc.string({ unit: fc.constantFrom(...characters), maxLength: 6 });
  return fc.tuple(padding, padding).map((parts) => parts.join(SECRET));
}

test('no cookie value survives, also when several cookies share one header', async () => {
  const attributes = fc.subarray([
    '; Path=/',
    '; Expires=Wed, 21 Oct 2037 07:28:00 GMT',
    '; Secure',
    ';SameSite=Lax',
  ]);
  const cookie = fc
    .tuple(fc.constantFrom('id', '__Host-session'), surroundSecret('a1="%,/+ '), attributes)
    .map(([name, value, attributeList]) => `${name}=${value}${attributeList.join('')}`);
  await fc.assert(
    fc.property(fc.array(cookie, { minLength: 1, maxLength: 3 }), (cookies) => {
      const header = { name: 'Set-Cookie', value: cookies.join(', ') };
      expect(redactHeaderValue(header, [])).not.toContain(SECRET);
    }),
  );
});

test('no password in a redirect survives', async () => {
  const prefix = fc.constantFrom('https://', 'HTTP://', '//', 'https:\\\\', 'http:/', ' ftp://');
  await fc.assert(
    fc.property(prefix, surroundSecret('a1:@%!$&=;, \t'), (urlPrefix, password) => {
      const header = { name: 'Location', value: `${urlPrefix}user:${password}@example.com/a` };
      expect(redactHeaderValue(header, [])).not.toContain(SECRET);
    }),
  );
});

test('no typed password survives when a server repeats it', async () => {
  await fc.assert(
    fc.property(surroundSecret('a14:%é$&'), fc.string(), (password, prefix) => {
      const { secrets } = createCredentials(`user:${password}`);
      const header = { name: 'X-Debug', value: prefix + password };
      expect(redactHeaderValue(header, secrets)).not.toContain(SECRET);
    }),
  );
});

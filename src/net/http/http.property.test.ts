import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HttpError } from './http-error';
import { encodeRequestHead } from './request-head';
import { readResponseBody } from './response-body';
import { readResponseHead } from './response-head';
import { formatHttpUrl, parseHttpUrl, requireHttpUrl, resolveHttpUrl } from './url';

const MAX_BODY_BYTES = 64;
const VALID_RESPONSE = Buffer.from(
  'HTTP/1.1 100 Continue\r\n\r\nHTTP/1.1 200 OK\r\nX-Name: café\r\nTransfer-Encoding: chunked\r\n\r\n2\r\nhe\r\n3\r\nllo\r\n0\r\n\r\n',
);

const urlTextArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        'http:',
        'https:',
        '//',
        '/',
        '\\',
        '..',
        'example.com',
        '[::1]',
        ':81',
        '@',
        '?',
        '#',
        '%',
        '\r\n',
        '\0',
        ' ',
      ),
      fc.string({ unit: 'binary', maxLength: 2 }),
    ),
  )
  .map((parts) => parts.join(''));

async function readResponse(bytes: Uint8Array, readSize: number) {
  let offset = 0;
  const stream = {
    read: async () => (offset < bytes.length ? bytes.subarray(offset, (offset += readSize)) : null),
  };
  const received = await readResponseHead(stream);
  return { ...received.head, ...(await readResponseBody(stream, received, MAX_BODY_BYTES)) };
}

describe('response parsing', () => {
  it('gives the same response however the bytes are split', async () => {
    const expected = await readResponse(VALID_RESPONSE, VALID_RESPONSE.length);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: VALID_RESPONSE.length }), async (readSize) => {
        expect(await readResponse(VALID_RESPONSE, readSize)).toEqual(expected);
      }),
    );
  });

  it('returns a bounded body or an HttpError for a corrupted response', async () => {
    const mutation = fc.tuple(fc.nat(VALID_RESPONSE.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(mutation), async (mutations) => {
        const bytes = Uint8Array.from(VALID_RESPONSE);
        for (const [index, byte] of mutations) bytes[index] = byte;
        await readResponse(bytes, 16).then(
          ({ body }) => expect(body.length).toBeLessThanOrEqual(MAX_BODY_BYTES),
          (error: unknown) => expect(error).toBeInstanceOf(HttpError),
        );
      }),
    );
  });
});

describe.each([
  ['parseHttpUrl', parseHttpUrl],
  ['resolveHttpUrl', (text: string) => resolveHttpUrl(text, requireHttpUrl('example.com/a/b'))],
])('%s', (_, parseUrl) => {
  it('accepts only URLs that survive formatting and fit one request line', async () => {
    await fc.assert(
      fc.property(urlTextArbitrary, (text) => {
        const url = parseUrl(text);
        if (!url.ok) return;
        expect(requireHttpUrl(formatHttpUrl(url.value))).toEqual({ ...url.value, userInfo: null });
        const head = new TextDecoder().decode(encodeRequestHead({ method: 'GET', url: url.value }));
        expect(head).toMatch(/^GET \S+ HTTP\/1\.1\r\nHost: \S+\r\nUser-Agent: /);
      }),
    );
  });
});

import { describe, expect, it } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import {
  createWebServer,
  formatResponse,
  type CannedRoute,
} from '../../../test/support/canned-web';
import type { TlsHandshake } from '../../ports/stream';
import { fetchHttpText, sendHttpRequest, type HttpRequest } from './request';
import { encodeRequestHead } from './request-head';
import { MAX_HEAD_BYTES } from './response-head';

const REQUEST: HttpRequest = {
  method: 'GET',
  url: 'https://192.0.2.1/',
  timeoutMs: 10_000,
  maxBodyBytes: 10,
};
const CHUNKED_HEAD = 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n';

function createNetwork(route: CannedRoute, tls: Partial<TlsHandshake> = {}) {
  const server = createWebServer({ '/': route }, tls);
  return {
    server,
    primitives: createCannedPrimitives({ hosts: { '192.0.2.1': { tcp: { 443: server } } } }),
  };
}

function writeAndClose(text: string | Uint8Array): CannedRoute {
  return (connection) => {
    connection.write(text);
    connection.end();
  };
}

function sendRequest(route: CannedRoute, overrides: Partial<HttpRequest> = {}) {
  return sendHttpRequest(createNetwork(route).primitives, { ...REQUEST, ...overrides });
}

describe('sendHttpRequest', () => {
  it('keeps the order, case and duplicates of headers', async () => {
    const { headers } = await sendRequest(formatResponse('200 OK', ['X-A: 1', 'x-b: 2', 'X-A: 3']));
    expect(headers.map(({ name, value }) => `${name}: ${value}`)).toEqual([
      'X-A: 1',
      'x-b: 2',
      'X-A: 3',
      'Content-Length: 0',
    ]);
  });

  it.each(['utf8', 'latin1'] as const)('decodes a header value sent as %s', async (encoding) => {
    const bytes = Buffer.from(formatResponse('200 OK', ['X-Name: Êcafé']), encoding);
    expect((await sendRequest(writeAndClose(bytes))).headers[0]?.value).toBe('Êcafé');
  });

  it('skips interim responses', async () => {
    const response = await sendRequest(
      `HTTP/1.1 103 Early Hints\r\nLink: </a>\r\n\r\n${formatResponse('200 OK')}`,
    );
    expect(response.status).toBe(200);
  });

  it.each([
    ['a sized body', formatResponse('200 OK', [], 'hello') + 'extra', 'hello', 'complete'],
    [
      'a body of exactly the limit',
      formatResponse('200 OK', [], '0123456789'),
      '0123456789',
      'complete',
    ],
    [
      'a chunked body',
      `${CHUNKED_HEAD}2;x=y\r\nhe\r\n3\r\nllo\r\n0\r\nA: b\r\n\r\n`,
      'hello',
      'complete',
    ],
    ['a body that ends with the connection', 'HTTP/1.0 200 OK\n\nhello', 'hello', 'complete'],
    ['an oversized body', formatResponse('200 OK', [], '0123456789x'), '0123456789', 'size-limit'],
    ['an endless chunk extension', `${CHUNKED_HEAD}1;${'x'.repeat(200_000)}`, '', 'size-limit'],
    [
      'a truncated sized body',
      'HTTP/1.1 200 OK\r\nContent-Length: 9\r\n\r\nhe',
      'he',
      'interrupted',
    ],
    ['a truncated chunked body', `${CHUNKED_HEAD}2\r\nhe\r\n`, 'he', 'interrupted'],
    ['an invalid chunk size', `${CHUNKED_HEAD}2\r\nhe\r\n-1\r\n`, 'he', 'malformed'],
  ])('reads %s', async (_, responseText, expectedText, expectedEnd) => {
    const { body, bodyEnd } = await sendRequest(writeAndClose(responseText));
    expect([new TextDecoder().decode(body), bodyEnd]).toEqual([expectedText, expectedEnd]);
  });

  it.each([
    ['HEAD', '200 OK'],
    ['GET', '204 No Content'],
    ['GET', '304 Not Modified'],
  ] as const)('expects no body for %s answered with %s', async (method, status) => {
    const response = await sendRequest(`HTTP/1.1 ${status}\r\nContent-Length: 5\r\n\r\n`, {
      method,
    });
    expect(response.bodyEnd).toBe('complete');
  });

  it.each([
    ['connection-closed', 'HTTP/1.1 200 OK\r\n'],
    ['invalid-response', 'SSH-2.0-Example\r\n'],
    ['head-too-large', formatResponse('200 OK', [`X-Large: ${'x'.repeat(MAX_HEAD_BYTES)}`])],
    ['head-too-large', 'HTTP/1.1 100 Continue\r\n\r\n'.repeat(3000)],
  ])('throws %s (case %#)', async (code, responseText) => {
    await expect(sendRequest(writeAndClose(responseText))).rejects.toMatchObject({ code });
  });

  it('sends nothing when the system does not accept the certificate', async () => {
    const { primitives, server } = createNetwork(formatResponse('200 OK'), { isAccepted: false });
    await expect(sendHttpRequest(primitives, REQUEST)).rejects.toMatchObject({
      code: 'certificate-rejected',
    });
    expect(server.requests).toEqual([]);
  });

  it('closes the connection', async () => {
    const { primitives } = createNetwork(formatResponse('200 OK'));
    await sendHttpRequest(primitives, REQUEST);
    expect(primitives.getOpenSocketCount()).toBe(0);
  });

  it('counts the Content-Length of a text body in bytes', async () => {
    const { primitives, server } = createNetwork(formatResponse('200 OK'));
    await sendHttpRequest(primitives, { ...REQUEST, method: 'POST', body: 'ñ' });
    expect(server.requests[0]).toContain('\r\nContent-Length: 2\r\n');
  });
});

describe('fetchHttpText', () => {
  it('throws rather than return part of a body', async () => {
    const { primitives } = createNetwork(formatResponse('200 OK', [], '0123456789x'));
    await expect(fetchHttpText(primitives, REQUEST)).rejects.toMatchObject({
      code: 'body-too-large',
    });
  });
});

describe('encodeRequestHead', () => {
  it('lets a header replace a default of the same name', () => {
    const bytes = encodeRequestHead({
      method: 'GET',
      url: 'example.com:8443/a',
      headers: { 'user-agent': 'x' },
    });
    expect(new TextDecoder().decode(bytes)).toBe(
      'GET /a HTTP/1.1\r\nHost: example.com:8443\r\nuser-agent: x\r\nAccept: */*\r\n\r\n',
    );
  });

  it.each([
    ['X-A', 'b\r\nInjected: 1'],
    ['X-A', 'b\nInjected: 1'],
    ['X-A', 'b\u010aInjected: 1'],
    ['X-A: b\r\nInjected', '1'],
    ['', 'b'],
  ])('refuses the header %j: %j', (name, value) => {
    expect(() => encodeRequestHead({ ...REQUEST, headers: { [name]: value } })).toThrow(
      'Invalid request header',
    );
  });
});

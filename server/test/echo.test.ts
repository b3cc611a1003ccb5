import { describe, expect, it } from 'vitest';
import { ECHO_PATH } from '../../src/wire/echo';
import { startServerWithoutDatabase } from './backend';

async function fetchEcho(url: string, forwardedFor?: string): Promise<Response> {
  return fetch(url + ECHO_PATH, {
    headers: forwardedFor ? { 'x-forwarded-for': forwardedFor } : {},
  });
}

describe('echo', () => {
  it("answers with the caller's address as uncacheable plain text", async () => {
    const response = await fetchEcho(await startServerWithoutDatabase());

    expect(await response.text()).toBe('127.0.0.1');
    expect(response.headers.get('content-type')).toMatch(/^text\/plain/);
    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  it.each([
    ['no proxy is configured', ''],
    ['the peer is not a configured proxy', '192.0.2.0/24'],
  ])('ignores X-Forwarded-For when %s', async (_name, TRUSTED_PROXIES) => {
    const url = await startServerWithoutDatabase({ TRUSTED_PROXIES });

    expect(await (await fetchEcho(url, '203.0.113.7')).text()).toBe('127.0.0.1');
  });

  it.each([
    ['the forwarded address', '203.0.113.7', '203.0.113.7'],
    ["the proxy's entry, not the caller's own", '198.51.100.1, 203.0.113.7', '203.0.113.7'],
    ['canonical IPv6', '2001:DB8:0:0:0:0:0:7', '2001:db8::7'],
    ['IPv4 for an IPv4-mapped address', '::ffff:203.0.113.7', '203.0.113.7'],
  ])('behind a configured proxy, answers with %s', async (_name, forwardedFor, expected) => {
    const url = await startServerWithoutDatabase({ TRUSTED_PROXIES: '127.0.0.1' });

    expect(await (await fetchEcho(url, forwardedFor)).text()).toBe(expected);
  });

  it('refuses a forwarded value that is not an address', async () => {
    const url = await startServerWithoutDatabase({ TRUSTED_PROXIES: '127.0.0.1' });

    expect((await fetchEcho(url, 'unknown')).status).toBe(400);
  });
});

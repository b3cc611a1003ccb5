import { afterEach, describe, expect, it, vi } from 'vitest';
import { openMemoryDatabase } from '../../../dev/node-sqlite';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import {
  createWebServer,
  describeHandshake,
  formatRedirect,
  formatResponse,
  type CannedRoute,
} from '../../../test/support/canned-web';
import { createCertificate } from '../../../test/support/certificates';
import { runTool, startTool } from '../../../test/support/run-tool';
import { historyEntries } from '../../db/schema/history';
import { sleep } from '../../net/abort';
import { formatEntryText } from '../../runs/export';
import type { AnyTool } from '../../runs/tool';
import { parseHttpInput } from './input';
import {
  HOP_TIMEOUT_MS,
  MAX_BODY_BYTES,
  MAX_HEADER_COUNT,
  MAX_REDIRECT_COUNT,
  RUN_TIMEOUT_MS,
} from './limits';
import { httpTool } from './tool';

const OK_RESPONSE = formatResponse('200 OK', [], 'hello');

type Routes = Record<string, CannedRoute>;

/** example.com and example.org share one machine, with a self-signed certificate on port 444. */
function createNetwork(routes: Routes) {
  const secureServer = createWebServer(routes, {});
  const plainServer = createWebServer(routes);
  const selfSigned = describeHandshake(
    [createCertificate({ sans: ['example.com'] })],
    'self-signed certificate',
  );
  const tcp = {
    80: plainServer,
    443: secureServer,
    8443: secureServer,
    444: createWebServer(routes, selfSigned),
  };
  const primitives = createCannedPrimitives({
    names: { 'example.com': ['192.0.2.1'], 'example.org': ['192.0.2.1'] },
    hosts: { '192.0.2.1': { tcp } },
  });
  return { primitives, listRequests: () => [...secureServer.requests, ...plainServer.requests] };
}

function inspectSite(routes: Routes) {
  return runTool(httpTool, { target: 'example.com' }, createNetwork(routes).primitives);
}

async function inspectSlowSite(routes: Routes, elapsedMs: number) {
  vi.useFakeTimers();
  const { primitives } = createNetwork(routes);
  const run = await startTool(httpTool, { target: 'example.com' }, primitives);
  await vi.advanceTimersByTimeAsync(elapsedMs);
  const entry = await run.waitForEnd();
  expect(primitives.getOpenSocketCount()).toBe(0);
  return entry;
}

/** "/" redirects to "/1", "/1" to "/2", and so on past the limit. */
function createRedirectChain(createRoute: (redirect: string) => CannedRoute): Routes {
  return Object.fromEntries(
    Array.from({ length: MAX_REDIRECT_COUNT + 2 }, (_, index) => [
      `/${index || ''}`,
      createRoute(formatRedirect(`/${index + 1}`)),
    ]),
  );
}

afterEach(() => vi.useRealTimers());

describe('input', () => {
  it('says that a bare host means https', () => {
    expect(parseHttpInput({ target: 'example.com', method: 'head' })).toMatchObject({
      values: { target: 'https://example.com/', method: 'HEAD' },
      notes: { target: 'Will use https://example.com/' },
    });
  });

  it('refuses any method but GET and HEAD', () => {
    expect(parseHttpInput({ target: 'example.com', method: 'POST' })).toMatchObject({
      errors: { method: 'Choose GET or HEAD.' },
    });
  });
});

describe('redirects', () => {
  it('records each hop', async () => {
    const { result, summary } = await inspectSite({
      '/': formatRedirect('a'),
      '/a': formatRedirect('//example.org/b'),
      '/b': OK_RESPONSE,
    });
    expect(httpTool.toTable?.(result!).rows.map((row) => row.slice(0, 4))).toEqual([
      [1, 'https://example.com/', '192.0.2.1', 302],
      [2, 'https://example.com/a', '192.0.2.1', 302],
      [3, 'https://example.org/b', '192.0.2.1', 200],
    ]);
    expect(summary).toEqual({
      text: expect.stringMatching(/^200 OK in .+ ms, after 2 redirects$/),
      tone: 'good',
    });
  });

  it('names a loop', async () => {
    const entry = await inspectSite({ '/': formatRedirect('/a'), '/a': formatRedirect('/#again') });
    expect(entry).toMatchObject({
      status: 'success',
      summary: { text: 'Redirect loop', tone: 'bad' },
    });
    expect(entry.result?.hops).toHaveLength(2);
  });

  it('stops at the redirect limit', async () => {
    const { result, summary } = await inspectSite(createRedirectChain((redirect) => redirect));
    expect(summary.text).toBe('Too many redirects');
    expect(result?.hops).toHaveLength(MAX_REDIRECT_COUNT + 1);
  });

  it('names a step down from https to http', async () => {
    const { summary } = await inspectSite({
      '/': formatRedirect('http://example.com/a'),
      '/a': OK_RESPONSE,
    });
    expect(summary).toEqual({ text: '200 OK, steps down from https to http', tone: 'warning' });
  });

  it('does not follow another scheme', async () => {
    const { summary } = await inspectSite({ '/': formatRedirect('myapp://open') });
    expect(summary.text).toBe('Redirect not followed');
  });

  it('keeps the earlier hops when it is stopped at one that stalls', async () => {
    vi.useFakeTimers();
    const { primitives } = createNetwork({ '/': formatRedirect('/stall'), '/stall': '' });
    const run = await startTool(httpTool, { target: 'example.com' }, primitives);
    await vi.advanceTimersByTimeAsync(50);
    run.stop();
    expect(await run.waitForEnd()).toMatchObject({
      status: 'cancelled',
      summary: { text: 'No final answer after 1 redirect' },
    });
    expect(primitives.getOpenSocketCount()).toBe(0);
  });

  it('keeps the earlier hops when a later one fails', async () => {
    const entry = await inspectSite({ '/': formatRedirect('https://missing.example/') });
    expect(entry).toMatchObject({
      status: 'failed',
      failure: {
        message: 'No such name',
        advice: expect.stringContaining('redirect to https://missing.example'),
      },
      result: { hops: [{ response: { status: 302 } }] },
    });
  });
});

describe('results', () => {
  it('treats an HTTP 500 as a result', async () => {
    const entry = await inspectSite({ '/': formatResponse('500 Internal Server Error') });
    expect(entry).toMatchObject({ status: 'success', summary: { tone: 'bad' } });
  });

  it('treats a bad certificate as a result, with its reason', async () => {
    const entry = await inspectSite({ '/': formatRedirect('https://example.com:444/') });
    expect(entry).toMatchObject({
      status: 'success',
      summary: { text: 'Certificate rejected: self-signed', tone: 'bad' },
    });
    expect(entry.result?.hops[1]).toMatchObject({ response: null, timing: { firstByteMs: null } });
  });

  it('lists the security headers that are present and missing', async () => {
    const headerLines = [
      'strict-transport-security: max-age=60',
      "Content-Security-Policy: img-src *; frame-ancestors 'none'",
    ];
    const { result } = await inspectSite({ '/': formatResponse('200 OK', headerLines) });
    expect(
      Object.fromEntries(result!.securityHeaders.map(({ name, state }) => [name, state])),
    ).toEqual({
      'Strict-Transport-Security': 'present',
      'Content-Security-Policy': 'present',
      'X-Content-Type-Options': 'missing',
      'X-Frame-Options': 'covered',
      'Referrer-Policy': 'missing',
      'Permissions-Policy': 'missing',
    });
  });
});

describe('limits', () => {
  function createEndlessBody(bytesPerSecond: number): CannedRoute {
    return async ({ write, request }) => {
      write('HTTP/1.1 200 OK\r\n\r\n');
      for (let second = 0; second < 60; second++) {
        write(new Uint8Array(bytesPerSecond));
        await sleep(1000, request.signal);
      }
    };
  }

  it('ends an endless body at the size limit', async () => {
    const { status, result } = await inspectSlowSite(
      { '/': createEndlessBody(MAX_BODY_BYTES) },
      2000,
    );
    expect(status).toBe('success');
    expect(result?.hops[0]?.response?.body).toEqual({
      byteCount: MAX_BODY_BYTES,
      end: 'size-limit',
    });
  });

  it('ends a dripping body at the time limit', async () => {
    const entry = await inspectSlowSite({ '/': createEndlessBody(1) }, HOP_TIMEOUT_MS);
    expect(entry).toMatchObject({
      status: 'success',
      summary: { text: '200 OK, body never finished' },
    });
  });

  it('fails when no head arrives', async () => {
    const entry = await inspectSlowSite({ '/': 'HTTP/1.1 200' }, HOP_TIMEOUT_MS);
    expect(entry).toMatchObject({ status: 'failed', failure: { message: 'No answer in time' } });
  });

  it('ends a chain of slow redirects at the limit for the run', async () => {
    const routes = createRedirectChain((redirect) => async ({ write, request }) => {
      await sleep(9000, request.signal);
      write(redirect);
    });
    const { status, result } = await inspectSlowSite(routes, RUN_TIMEOUT_MS);
    expect([status, result?.hops.length]).toEqual(['failed', 3]);
  });

  it('keeps a bounded number of headers, and says so', async () => {
    const { result } = await inspectSite({
      '/': formatResponse('200 OK', Array(MAX_HEADER_COUNT + 4).fill('A: b')),
    });
    expect(result?.hops[0]?.response?.headers).toHaveLength(MAX_HEADER_COUNT);
    expect(httpTool.formatText(result!)).toContain('5 more headers not shown');
  });
});

describe('secrets', () => {
  const target = 'https://user:secret%20word@example.com/';
  const token = btoa('user:secret word');

  it.each([
    ['the same origin', '/a', [true, true]],
    ['another host', 'https://example.org/a', [true, false]],
    ['another port', 'https://example.com:8443/a', [true, false]],
    ['plain http', 'http://example.com/a', [true, false]],
    ['another host and back', 'https://example.org/back', [true, false, false]],
  ])('sends credentials rightly through a redirect to %s', async (_, location, expected) => {
    const routes = {
      '/': formatRedirect(location),
      '/back': formatRedirect('https://example.com/a'),
      '/a': OK_RESPONSE,
    };
    const { primitives, listRequests } = createNetwork(routes);
    await runTool(httpTool, { target }, primitives);
    expect(
      listRequests().map((request) => request.includes(`\r\nAuthorization: Basic ${token}\r\n`)),
    ).toEqual(expected);
  });

  it('never shows, stores or shares a password or a cookie value', async () => {
    const { primitives } = createNetwork({
      '/': formatRedirect(
        'https://other:secret-two@example.org/a;id=secret-cookie',
        'Set-Cookie: id=secret-cookie',
        `X-Echo: Basic ${token}`,
      ),
      '/a;id=secret-cookie': formatResponse('200 OK', [
        'X-Session: secret-cookie',
        'Set-Cookie: b=secret',
      ]),
    });
    const database = await openMemoryDatabase();
    const run = await startTool(httpTool, { target }, primitives, { database });
    const entry = await run.waitForEnd();

    const output = JSON.stringify([
      await database.select().from(historyEntries),
      run.updates,
      formatEntryText(httpTool as AnyTool, entry),
      httpTool.toTable?.(entry.result!),
    ]);
    expect(entry.result?.hops[1]?.response?.status).toBe(200);
    expect(output).not.toContain('secret');
    expect(output).not.toContain(token);
  });
});

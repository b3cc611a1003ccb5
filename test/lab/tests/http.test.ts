import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  addFirewallTable,
  ADDRESSES,
  requirePrograms,
  runProbe,
  STALLING_PORT,
  startLab,
  type Lab,
} from '..';
import { MAX_BODY_BYTES } from '../../../src/tools/http/limits';
import type { HttpResult } from '../../../src/tools/http/result';
import { runCurl } from '../curl';

let lab: Lab;

beforeAll(async () => {
  requirePrograms(['curl']);
  lab = await startLab({ parts: ['dns', 'web'] });
});
afterAll(() => lab.stop());

async function inspectUrl(url: string, method = 'GET') {
  return (await runProbe<HttpResult>(lab, 'http', url, { method })).entry;
}

/** The two clients ask at different times. */
function omitDateValue(headerLine: string): string {
  return headerLine.replace(/^Date: .*/, 'Date');
}

describe.concurrent('the HTTP inspector', () => {
  it('ends a dripping body cleanly', async () => {
    expect(await inspectUrl('example.com/drip')).toMatchObject({
      status: 'success',
      resultSummary: '200 OK, body never finished',
    });
  });

  it.each([
    [`http://example.com:${STALLING_PORT}`, 'failed', 'No answer in time'],
    ['example.com/close', 'failed', 'The server hung up without answering'],
    ['http://example.com:22', 'failed', 'The answer was not valid HTTP'],
    ['example.com/loop', 'success', 'Redirect loop'],
    ['example.com/downgrade', 'success', '200 OK, steps down from https to http'],
    ['expired.example.com', 'success', 'Certificate rejected: expired 10 days ago'],
  ])('reports %s as %s: %s', async (url, status, resultSummary) => {
    expect(await inspectUrl(url)).toMatchObject({ status, resultSummary });
  });

  it.each([
    'https://ipv4-only.example.com/redirect',
    'http://ipv6-only.example.com/upgrade',
    `https://[${ADDRESSES.web.ipv6}]/duplicate-headers`,
    `http://${ADDRESSES.web.ipv4}/status/500`,
  ])('gets the same hops and headers as curl from %s', async (url) => {
    const { hops } = (await inspectUrl(url)).resultJson;
    const expected = await runCurl(lab, url);
    expect(
      hops.map(({ response }) => [
        response?.status,
        response?.headers.map(({ name, value }) => omitDateValue(`${name}: ${value}`)),
      ]),
    ).toEqual(
      expected.responses.map(({ status, headerLines }) => [status, headerLines.map(omitDateValue)]),
    );
    expect(hops.at(-1)).toMatchObject({
      url: expected.finalUrl,
      ip: expected.ip,
      response: { body: { byteCount: expected.bodyByteCount, end: 'complete' } },
    });
  });

  it.each([
    ['GET', { byteCount: MAX_BODY_BYTES, end: 'size-limit' }],
    ['HEAD', { byteCount: 0, end: 'complete' }],
  ])('does not download a 1 GB file for %s', async (method, expectedBody) => {
    const { hops } = (await inspectUrl('example.com/large', method)).resultJson;
    expect(hops[0]?.response).toMatchObject({ status: 200, body: expectedBody });
  });

  it('prints no cookie value or password', async () => {
    const output = JSON.stringify(
      await runProbe(lab, 'http', 'https://user:secret@example.com/cookies'),
    );
    expect(output).toContain('session=[hidden]; Path=/; Secure; HttpOnly');
    expect(output).not.toContain('secret');
  });
});

describe('with a dead IPv6 path', () => {
  it('falls back to IPv4', async () => {
    const firewall = await addFirewallTable(
      lab,
      'web',
      'chain input { type filter hook input priority 0; meta nfproto ipv6 tcp dport 443 drop; }',
    );
    onTestFinished(() => firewall.remove());
    const [hop] = (await inspectUrl('example.com')).resultJson.hops;
    expect(hop).toMatchObject({ ip: ADDRESSES.web.ipv4, response: { status: 200 } });
    expect(hop?.timing.fallbackMs).toBeGreaterThan(0);
  });
});

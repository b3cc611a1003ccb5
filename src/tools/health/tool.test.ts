import { encode, type Answer } from '@dnsquery/dns-packet';
import { describe, expect, it } from 'vitest';
import { openMemoryDatabase } from '../../../dev/node-sqlite';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedHost, CannedListener } from '../../../test/canned/network';
import {
  createWebServer,
  describeHandshake,
  formatRedirect,
  formatResponse,
} from '../../../test/support/canned-web';
import {
  createAuthority,
  createCertificate,
  getDateInDays,
} from '../../../test/support/certificates';
import { createLink, WIFI_NETWORK } from '../../../test/support/network';
import { runTool, type RunOptions } from '../../../test/support/run-tool';
import { chargeFreeRun, listUsedUpTools } from '../../db/daily-usage';
import { getIpFamily } from '../../net/address';
import { RECORD_TYPE_CODES } from '../../net/dns/record-types';
import { DAY_MS, formatLocalDay } from '../../text/time';
import { WHOIS_PATH, type WhoisResponse } from '../../wire/whois';
import { MAX_ADDRESS_COUNT } from './address-checks';
import { healthTool } from './tool';

const IPV4 = '192.0.2.1';
const IPV6 = '2001:db8::1';
const BACKEND_IP = '198.51.100.10';
const NOW_MS = Date.now();
const TODAY = formatLocalDay(NOW_MS);
const DUAL_STACK_NETWORK = {
  links: [
    createLink({
      addresses: [
        ...createLink().addresses,
        { ip: '2001:db8:1::100', prefixLength: 64, family: 6 },
      ],
    }),
  ],
};

const { intermediate } = createAuthority();
const leafOptions = { sans: ['example.com'], issuer: intermediate };
const validHandshake = describeHandshake([createCertificate(leafOptions), intermediate]);
const expiredLeaf = createCertificate({ ...leafOptions, notAfter: getDateInDays(-3.5) });

const healthyServer = createWebServer({ '/': formatResponse('200 OK') }, validHandshake);
const expiredServer = createWebServer(
  {},
  describeHandshake([expiredLeaf, intermediate], 'certificate has expired'),
);

function createRegistration(daysLeft: number): WhoisResponse {
  const expiresOn = new Date(Date.parse(TODAY) + daysLeft * DAY_MS).toISOString().slice(0, 10);
  const unknownFields = {
    registrar: null,
    owner: null,
    createdOn: null,
    updatedOn: null,
    abuseEmail: null,
    isDnssecSigned: null,
  };
  return {
    outcome: 'registered',
    subject: 'example.com',
    replies: [],
    record: {
      ...unknownFields,
      kind: 'domain',
      expiresOn,
      nameServers: [],
      statuses: [],
      isOwnerRedacted: false,
    },
  };
}

function encodeAddressResponse(name: string, recordType: number, ips: string[]): Uint8Array {
  const [type, family] =
    recordType === RECORD_TYPE_CODES.A ? (['A', 4] as const) : (['AAAA', 6] as const);
  const answers = ips
    .filter((ip) => getIpFamily(ip) === family)
    .map((data): Answer => ({ type, name, ttl: 60, data }));
  return encode({ type: 'response', questions: [{ type, name }], answers });
}

interface CheckOptions extends RunOptions {
  target?: string;
  whois?: WhoisResponse;
}

/** `servers` gives what listens on port 443 at each address of the name. None means NXDOMAIN. */
async function checkServer(
  servers: Record<string, CannedListener | 'closed'>,
  options: CheckOptions = {},
) {
  const { target = 'example.com', whois = createRegistration(200), ...runOptions } = options;
  const ips = Object.keys(servers);
  const backend = createWebServer({
    [WHOIS_PATH]: formatResponse('200 OK', [], JSON.stringify(whois)),
  });
  const hosts: Record<string, CannedHost> = { [BACKEND_IP]: { tcp: { 80: backend } } };
  for (const [ip, server] of Object.entries(servers)) hosts[ip] = { tcp: { 443: server } };
  const primitives = createCannedPrimitives({
    hosts,
    answerSystemDns:
      ips.length > 0
        ? ({ name, recordType }) => encodeAddressResponse(name, recordType, ips)
        : undefined,
  });
  const entry = await runTool(healthTool, { target }, primitives, {
    network: DUAL_STACK_NETWORK,
    apiUrl: `http://${BACKEND_IP}`,
    now: () => NOW_MS,
    ...runOptions,
  });
  return {
    ...entry,
    findings: entry.result!.findings,
    report: healthTool.formatText(entry.result!),
  };
}

describe('findings', () => {
  it('passes every step on every address of a healthy server', async () => {
    const { summary, findings } = await checkServer({
      [IPV4]: healthyServer,
      [IPV6]: healthyServer,
    });
    expect(summary).toEqual({ text: 'Healthy on both addresses', tone: 'good' });
    expect(findings.map(({ topic, ip }) => [topic, ip])).toEqual([
      ['dns', null],
      ...['connection', 'tls', 'http'].flatMap((topic) => [
        [topic, IPV4],
        [topic, IPV6],
      ]),
      ['whois', null],
    ]);
  });

  it('leads with an expired certificate that only the IPv6 address serves', async () => {
    const { summary, findings } = await checkServer({
      [IPV4]: healthyServer,
      [IPV6]: expiredServer,
    });
    expect(summary).toEqual({ text: 'Certificate: expired 3 days ago, on IPv6 only', tone: 'bad' });
    expect(findings[0]).toMatchObject({
      ip: IPV6,
      evidence: { kind: 'tls', result: { inspection: { connection: { ip: IPV6 } } } },
    });
  });

  it('puts a problem before a warning, and counts the rest', async () => {
    const servers = { [IPV4]: healthyServer, '192.0.2.2': 'closed' } as const;
    const { summary, findings } = await checkServer(servers, { whois: createRegistration(9) });
    expect(summary.text).toBe(
      'Port 443 refuses connections, on 1 of 2 addresses, and 1 more problem',
    );
    expect(findings[1]).toMatchObject({ topic: 'whois', tone: 'warning' });
  });

  it('does not blame an IPv6 address on a network without IPv6', async () => {
    const { summary } = await checkServer(
      { [IPV4]: healthyServer, [IPV6]: 'closed' },
      { network: WIFI_NETWORK },
    );
    expect(summary).toEqual({
      text: 'No problems found, with some addresses not checked',
      tone: 'neutral',
    });
  });

  it('does not blame the server for a registry that is unreachable', async () => {
    const whois = { outcome: 'unreachable', retryAfterSeconds: null } as const;
    const { summary } = await checkServer({ [IPV4]: healthyServer }, { whois });
    expect(summary).toEqual({
      text: 'No problems found, with domain expiry not checked',
      tone: 'neutral',
    });
  });

  it('fails for a name that does not exist, and still finds its expired domain', async () => {
    const { status, findings } = await checkServer({}, { whois: createRegistration(-4) });
    expect(status).toBe('failed');
    expect(findings.map(({ title }) => title)).toEqual([
      'No such name',
      'example.com expired 4 days ago',
    ]);
  });

  it('skips DNS and the domain for an address', async () => {
    const { findings } = await checkServer({ [IPV4]: 'closed' }, { target: IPV4 });
    expect(findings.map(({ topic }) => topic)).toEqual(['connection']);
  });

  it('checks both families of a name with too many addresses, and says what it left out', async () => {
    const ipv4Servers = Array.from(
      { length: 20 },
      (_, index) => [`192.0.2.${index + 1}`, 'closed'] as const,
    );
    const { result, report } = await checkServer({
      ...Object.fromEntries(ipv4Servers),
      [IPV6]: 'closed',
    });
    expect(result?.ips).toHaveLength(MAX_ADDRESS_COUNT);
    expect(result?.ips).toContain(IPV6);
    expect(report).toContain(
      `The name has 21 addresses, and only ${MAX_ADDRESS_COUNT} are checked.`,
    );
  });

  it('never calls a stopped check healthy', async () => {
    const { result } = await checkServer({ [IPV4]: healthyServer });
    expect(healthTool.summarizeResult(result!, 'cancelled').tone).toBe('neutral');
  });
});

describe('a free user', () => {
  async function checkAsFreeUser(server: CannedListener | 'closed', usedUpTools: string[] = []) {
    const database = await openMemoryDatabase();
    for (const tool of usedUpTools) await chargeFreeRun(database, { date: TODAY, tool });
    const entry = await checkServer(
      { [IPV4]: server, [IPV6]: server },
      { database, isPremium: () => false },
    );
    return { ...entry, usedUpTools: (await listUsedUpTools(database, TODAY)).sort() };
  }

  it('pays one daily run of each premium tool for all addresses', async () => {
    expect(await checkAsFreeUser(healthyServer)).toMatchObject({
      summary: { tone: 'good' },
      usedUpTools: ['http', 'tls', 'whois'],
    });
  });

  it('gets the other steps when one is used up, and is told so', async () => {
    const { summary, findings } = await checkAsFreeUser(healthyServer, ['tls']);
    expect(summary).toEqual({
      text: 'No problems found, with certificate not checked',
      tone: 'neutral',
    });
    expect(findings[0]).toMatchObject({
      evidence: null,
      advice: expect.stringContaining('free TLS inspector run is used up'),
    });
    expect(findings.filter(({ topic, tone }) => topic === 'http' && tone === 'good')).toHaveLength(
      2,
    );
  });

  it('learns of a bad certificate from the page when the TLS step is used up', async () => {
    const { summary } = await checkAsFreeUser(expiredServer, ['tls']);
    expect(summary).toEqual({ text: 'Certificate rejected: expired 3 days ago', tone: 'bad' });
  });

  it('pays no HTTP run when no certificate is valid', async () => {
    expect((await checkAsFreeUser(expiredServer)).usedUpTools).toEqual(['tls', 'whois']);
  });

  it('pays no TLS or HTTP run for a server that is down', async () => {
    expect((await checkAsFreeUser('closed')).usedUpTools).toEqual(['whois']);
  });
});

describe('the shared report', () => {
  it('gives the problem first and one line for each step that passed', async () => {
    const { report } = await checkServer({ [IPV4]: healthyServer, [IPV6]: 'closed' });
    expect(report.split('\n')).toEqual([
      '[Problem] Port 443 refuses connections',
      `At ${IPV6}`,
      'Check that the web server is running and listens on this address.',
      '',
      '[Passed] Name has 1 IPv4 and 1 IPv6 address',
      `[Passed] Connection at ${IPV4}`,
      `[Passed] Certificate at ${IPV4}`,
      `[Passed] Web page at ${IPV4}`,
      '[Passed] example.com is registered, expires in 200 days',
    ]);
  });

  it('holds neither the public address nor the MAC of the user, even when the server echoes them', async () => {
    const path = '/portal?ip=203.0.113.7&mac=00:00:5e:00:53:01';
    const routes = {
      '/': formatRedirect(path, 'X-Client: 203.0.113.7'),
      [path]: formatRedirect(`http://${BACKEND_IP}${path}`),
    };
    const { report } = await checkServer({ [IPV4]: createWebServer(routes, validHandshake) });
    expect(report).toContain('steps down from https to http');
    expect(report).not.toMatch(/203\.0\.113\.7|00:00:5e|2001:db8:1::100/);
  });
});

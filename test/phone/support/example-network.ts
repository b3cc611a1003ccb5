import { LATENCY_PATH } from '../../../src/wire/speed';
import { WHOIS_PATH, type WhoisAnswer } from '../../../src/wire/whois';
import { ECHO_PATH } from '../../../src/wire/echo';
import type { CannedConnection, CannedNetwork } from '../../canned/network';
import { createWebServer, describeHandshake, formatResponse } from '../../support/canned-web';
import { createAuthority, createCertificate } from '../../support/certificates';
import { createZoneResolver } from '../../support/dns';

export const API_URL = 'https://api.example.net';
export const SITE_IP = '198.51.100.20';
const BACKEND_IP = '198.51.100.10';
const ROUTER_IP = '192.168.1.1';

const WHOIS_ANSWER: WhoisAnswer = {
  outcome: 'not-registered',
  subject: 'example.com',
  replies: [{ protocol: 'whois', server: 'whois.example.net', text: 'No match' }],
};

const BACKEND_RESPONSES: Record<string, string> = {
  [ECHO_PATH]: formatResponse('200 OK', [], '203.0.113.7'),
  [LATENCY_PATH]: formatResponse('204 No Content'),
  [WHOIS_PATH]: formatResponse('200 OK', [], JSON.stringify(WHOIS_ANSWER)),
};

/** It has no speed test payloads. */
async function serveBackend(connection: CannedConnection): Promise<void> {
  for (let bytes = await connection.read(); bytes; bytes = await connection.read()) {
    const path = /^(?:GET|POST) (\S+)/.exec(new TextDecoder().decode(bytes))?.[1];
    if (path) connection.write(BACKEND_RESPONSES[path] ?? formatResponse('404 Not Found'));
  }
}

const { intermediate } = createAuthority();
const leaf = createCertificate({ sans: ['example.com'], issuer: intermediate });
const site = createWebServer(
  { '/': formatResponse('200 OK') },
  describeHandshake([leaf, intermediate]),
);

/** A router, a computer, a website and the backend. */
export const EXAMPLE_NETWORK: CannedNetwork = {
  hosts: {
    [ROUTER_IP]: { tcp: { 80: {} } },
    '192.168.1.20': { tcp: { 22: { greeting: 'SSH-2.0-Example\r\n' } } },
    [SITE_IP]: { rttMs: 20, route: [{ ip: ROUTER_IP }, null], tcp: { 443: site } },
    [BACKEND_IP]: { rttMs: 20, tcp: { 443: { tls: {}, onConnection: serveBackend } } },
  },
  names: { 'example.com': [SITE_IP], 'api.example.net': [BACKEND_IP] },
  answerSystemDns: createZoneResolver([
    { name: 'example.com', type: 'A', ttl: 300, data: SITE_IP },
    { name: '20.100.51.198.in-addr.arpa', type: 'PTR', ttl: 300, data: 'example.com' },
  ]),
};

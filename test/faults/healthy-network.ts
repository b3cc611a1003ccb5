import { sleep } from '../../src/net/abort';
import { getReverseName } from '../../src/net/dns/reverse';
import { ECHO_PATH } from '../../src/wire/echo';
import {
  DOWNLOAD_PATH,
  LATENCY_PATH,
  PAYLOAD_CONTENT_TYPE,
  RECEIVED_BYTES_HEADER,
  UPLOAD_PATH,
} from '../../src/wire/speed';
import { WHOIS_PATH, type WhoisAnswer } from '../../src/wire/whois';
import type { CannedConnection, CannedHost, CannedNetwork } from '../canned/network';
import { describeHandshake, formatRedirect, formatResponse } from '../support/canned-web';
import { createAuthority, createCertificate } from '../support/certificates';
import {
  createMdnsHost,
  createUpnpHost,
  encodeNodeStatus,
  renderUpnpDescription,
} from '../support/discovery';
import { createZoneResolver } from '../support/dns';

export const API_URL = 'https://api.example.net';
export const WEB_IP = '198.51.100.80';
export const ABSENT_DEVICE_IP = '192.168.1.40';

const BACKEND_IP = '198.51.100.10';
const ROUTER_IP = '192.168.1.1';
const PUBLIC_IP = '203.0.113.2';
const SERVER_RTT_MS = 40;
/** 4 Mbit/s on each connection, which keeps a speed test's payloads small. */
const BYTES_PER_MS = 500;

const { intermediate } = createAuthority();
const leaf = createCertificate({ sans: ['example.com', 'api.example.net'], issuer: intermediate });

const WHOIS_ANSWER: WhoisAnswer = {
  outcome: 'registered',
  subject: 'example.com',
  replies: [{ protocol: 'whois', server: 'whois.example.net', text: 'Domain Name: EXAMPLE.COM' }],
  record: {
    kind: 'domain',
    registrar: 'Example Registrar',
    owner: null,
    isOwnerRedacted: true,
    createdOn: '1995-08-14',
    updatedOn: null,
    expiresOn: '2099-08-13',
    nameServers: ['ns1.example.com'],
    statuses: ['ok'],
    isDnssecSigned: true,
    abuseEmail: null,
  },
};

/** Returns the response's text, and the size of the payload that follows it. */
function createResponse(path: string, uploadedBytes: number): [string, number?] {
  const { pathname, searchParams } = new URL(path, API_URL);
  switch (pathname) {
    case LATENCY_PATH:
      return [formatResponse('204 No Content')];
    case DOWNLOAD_PATH: {
      const byteCount = Number(searchParams.get('bytes'));
      const headers = `Content-Type: ${PAYLOAD_CONTENT_TYPE}\r\nContent-Length: ${byteCount}`;
      return [`HTTP/1.1 200 OK\r\n${headers}\r\n\r\n`, byteCount];
    }
    case UPLOAD_PATH:
      return [formatResponse('204 No Content', [`${RECEIVED_BYTES_HEADER}: ${uploadedBytes}`])];
    case ECHO_PATH:
      return [formatResponse('200 OK', [], PUBLIC_IP)];
    case WHOIS_PATH:
      return [formatResponse('200 OK', [], JSON.stringify(WHOIS_ANSWER))];
    case '/':
      return [formatRedirect('/home', 'Set-Cookie: session=0123456789; Secure')];
    default:
      return [formatResponse('200 OK', ['Strict-Transport-Security: max-age=600'], 'Hello')];
  }
}

/** A keep-alive server for both the web site and the backend. */
async function serveHttp(connection: CannedConnection): Promise<void> {
  for (let bytes = await connection.read(); bytes; bytes = await connection.read()) {
    const head = new TextDecoder().decode(bytes);
    const uploadedBytes = Number(/^Content-Length: (\d+)/m.exec(head)?.[1] ?? 0);
    for (let unreadBytes = uploadedBytes; unreadBytes > 0;) {
      unreadBytes -= (await connection.read())?.length ?? unreadBytes;
    }
    const [text, payloadBytes = 0] = createResponse(head.split(' ')[1] ?? '', uploadedBytes);
    await sleep(SERVER_RTT_MS + (uploadedBytes + payloadBytes) / BYTES_PER_MS);
    connection.write(text);
    connection.write(new Uint8Array(payloadBytes));
  }
}

function createServer(): CannedHost {
  return {
    rttMs: SERVER_RTT_MS,
    route: [
      { ip: ROUTER_IP, rttMs: 8 },
      { ip: '203.0.113.1', rttMs: 20 },
    ],
    tcp: {
      22: { greeting: 'SSH-2.0-OpenSSH_9.2\r\n' },
      443: { tls: describeHandshake([leaf, intermediate]), onConnection: serveHttp },
    },
  };
}

/** A home network, a web site and the backend, on which every tool succeeds and nothing is lost. */
export function createHealthyNetwork(): CannedNetwork {
  const description = renderUpnpDescription('<friendlyName>Media server</friendlyName>');
  return {
    hosts: {
      [ROUTER_IP]: { rttMs: 8 },
      '192.168.1.20': createMdnsHost('192.168.1.20', 'printer.local', [
        { name: 'Office printer', type: '_ipp._tcp', txt: ['ty=Laser'] },
      ]),
      '192.168.1.21': { udp: { 137: () => [encodeNodeStatus('STUDY', [0, 0, 0x5e, 0, 0x53, 1])] } },
      '192.168.1.22': createUpnpHost(
        'http://192.168.1.22:8200/root.xml',
        'abcd-1234-5678',
        formatResponse('200 OK', [], description),
      ),
      '203.0.113.1': { rttMs: 20 },
      [WEB_IP]: createServer(),
      [BACKEND_IP]: createServer(),
    },
    names: { 'example.com': [WEB_IP], 'api.example.net': [BACKEND_IP] },
    systemDnsServer: ROUTER_IP,
    answerSystemDns: createZoneResolver([
      { name: 'example.com', type: 'A', data: WEB_IP },
      { name: 'example.com', type: 'MX', data: { preference: 10, exchange: 'mail.example.com' } },
      { name: 'example.com', type: 'TXT', data: 'v=spf1 -all' },
      { name: 'api.example.net', type: 'A', data: BACKEND_IP },
      { name: getReverseName(WEB_IP), type: 'PTR', data: 'example.com' },
      { name: getReverseName(PUBLIC_IP), type: 'PTR', data: 'home.example.net' },
    ]),
  };
}
